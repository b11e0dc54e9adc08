/** Sky layers that a lighting opts into: the Milky Way and a closed cloud deck. */
export const WEATHER = /* glsl */ `
uniform float uOvercast;
uniform vec3 uGalaxy;

vec3 withGalaxy(vec3 c, vec2 s) {
  float bulge = exp(-(s.y - .42) * (s.y - .42) * 7.), lumps = fineFbm(s * 5. + 11.);
  float offset = (s.x - uGalaxy.x - s.y * uGalaxy.y * (1. + s.y * .5)) / (.17 + .07 * bulge);
  offset += (fineFbm(s * 3.2 + 40.) - .5) * .8;
  float grit = .6 * fineFbm(turn(.6) * s * vec2(15., 9.)) + .4 * fineFbm(s * 37.);
  float rift = offset - .1 + (lumps - .5) * 1.3;
  float clear = 1. - .85 * ramp(.48, .82, exp(-rift * rift * 22.) * .28 + grit)
    * exp(-offset * offset * .7);
  float knots = ramp(.2, .8, fineFbm(s * 17. + 70.) * .6 + lumps * .4);
  float halo = exp(-offset * offset * .25) * (.2 + .35 * knots);
  float core = exp(-offset * offset * 1.7) * (.3 + knots * .7) * (.55 + .45 * bulge) * clear;
  vec3 light = mix(vec3(.14, .52, .78), vec3(.38, .28, .7), ramp(-1.3, .7, offset)) * halo
    * (.35 + .65 * clear) + mix(vec3(.66, .78, 1.), vec3(1., .82, .74), bulge) * core;
  light += vec3(.8, .88, 1.) * starLayer(turn(1.1) * s, 210., .05 + halo * .7 + core, .0009) * .7;
  light += vec3(1., .92, .85) * starLayer(turn(2.) * s, 60., .1 + halo, .0014);
  return screen(c, light * uGalaxy.z * ramp(0., .25, s.y));
}

float getDeckDensity(vec2 p) {
  p += .5 * vec2(fbm(p * 1.3), fbm(p * 1.3 + 20.));
  return .62 * fbm(p) + .26 * fbm(p * 3.7 + 9.) + .12 * fbm(p * 12.);
}

vec3 withOvercast(vec3 c, vec2 s) {
  vec2 p = turn(.25) * vec2(s.x * 2.1 / (s.y + .55), log(s.y + .2) * 3.6) + uDrift;
  float density = getDeckDensity(p), relief = density - getDeckDensity(p + vec2(-.04, .13));
  float glow = exp(-distance(s, uOrb.xy) * 1.6);
  float key = .4 + relief * 1.15 + (.5 - density) * .95 + glow * .26 - s.y * .1;
  vec3 blended = mix(uCloudTones[0], uCloudTones[2], ramp(.1, .75, key));
  vec3 deck = mix(cloudColour(key, 1. - density * 1.15), blended, .4);
  // Ragged scud, darker than the deck above it.
  float scud = ramp(.55, .61, getDeckDensity(p * vec2(.8, 1.7) + 31.));
  deck = mix(deck, uCloudTones[0], scud * .55);
  return mix(c, deck, uOvercast * ramp(-.04, .3, s.y));
}`;
