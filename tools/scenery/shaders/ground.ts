export const MAX_PUDDLES = 10;

/** Outdoor ground and masonry, flood stains, and reflections in wet ground. */
export const GROUND = /* glsl */ `
uniform vec4 uPuddles[${MAX_PUDDLES}];
uniform float uWetness, uFloorLevel, uFloodLevel;

vec3 paintMasonry(vec3 c, vec2 uv, vec2 px, vec2 block) {
  uv += .035 * vec2(noise(uv * 3.), noise(uv * 3. + 9.));
  uv.x += hash(vec2(uv.y / block.y, 3.)) * 5.;
  c *= mix(vec3(.86, .89, .94), vec3(1.07, 1.04, .98), hash(uv / block));
  float joint = max(rule(uv.x, block.x, .025, px.x), rule(uv.y, block.y, .03, px.y));
  float lip = max(rule(uv.x - .03, block.x, .02, px.x), rule(uv.y + .035, block.y, .025, px.y));
  c *= 1. + (.14 * lip - .5 * joint) * ramp(.05, .6, noise(uv * 2.3));
  c *= 1. - .13 * ramp(.8, .88, noise(uv * 30.)) * ramp(.04, .01, px.y) - .3 * cracks(uv, px.y);
  return c * mix(vec3(1.), vec3(.74, .82, .64), .55 * ramp(.68, .74, fineFbm(uv * 1.3) + joint * .2));
}

vec3 paintAsphalt(vec3 c, vec2 uv, vec2 px) {
  c *= 1. - .1 * step(.8, hash(uv / vec2(1.3, 2.9) + 4.)) + .1 * (fbm(uv * vec2(2.4, .12)) - .5);
  c *= 1. + .16 * (noise(uv * 42.) - .5) * ramp(.05, .01, px.y);
  return c * (1. - .5 * cracks(uv * 1.3, px.y));
}

vec3 paintSilt(vec3 c, vec2 uv, vec2 px) {
  float dryness = ramp(.4, .55, fbm(uv * .33 + 5.));
  float crack = ramp(.24, .4, caustics(uv * 2.6)) * ramp(.16, .02, px.y);
  float ripple = ramp(.3, .9, sin(uv.y * 15. + fbm(uv * 1.4) * 16.)) * ramp(.14, .02, px.y);
  c *= mix(vec3(.82, .82, .84) * (1. - .09 * ripple), vec3(1.04, 1.02, .98), dryness);
  return c * mix(vec3(1.), vec3(.6, .55, .56), crack * dryness * (1. - .7 * uWetness));
}

// Silt below uFloodLevel, a tide line for each pause in the pumping, and weed along the top.
vec3 withFloodStain(vec3 c, vec3 p, vec3 n) {
  float run = p.x + p.z, drop = uFloodLevel - p.y + .1 * (fbm(vec2(run * 3., p.y)) - .5);
  // Near-black paint stands for an opening, which takes no stain.
  if (drop < 0. || luma(c) < .24) return c;
  float streak = fbm(vec2(run * 6., p.y * .6));
  c = mix(c, vec3(.74, .6, .42) * (.55 + .6 * luma(c)), .42 + .4 * streak);
  float band = fract(drop * 1.25 + .3 * sin(drop * 2.));
  c *= 1. - (.3 * ramp(.3, 0., band) - .12 * ramp(.9, .97, band)) * (1. - abs(n.y) * .6);
  c = mix(c, vec3(.24, .34, .22), .75 * ramp(.04, 0., drop - .12 - streak * streak * 1.1));
  float shells = ramp(.78, .84, noise(vec2(run, p.y) * 26.)) * ramp(.5, .7, noise(vec2(run, p.y)));
  return mix(c, vec3(.95, .93, .85), max(shells * .7, ramp(.06, .03, drop) * .8));
}

bool isGround(int material) {
  return (HAS_STONE || HAS_ASPHALT || HAS_SILT) && material >= M_STONE && material <= M_SILT;
}

vec3 withGround(vec3 c, int material, vec4 pattern, vec3 p, vec3 n) {
  vec2 uv = pattern.xy, px = pattern.zw;
  if (isGround(material)) c = washes(c, uv * .6, .7);
  if (HAS_SILT && material == M_SILT) c = paintSilt(c, p.xz, px);
  if (HAS_ASPHALT && material == M_ASPHALT) c = paintAsphalt(c, uv, px);
  if (HAS_STONE && material == M_STONE)
    c = paintMasonry(c, uv, px, abs(n.y) > .9 ? vec2(.85, .55) : vec2(.9, .45));
  if (HAS_FLOOD && material != M_LEAF && material != M_SILT) c = withFloodStain(c, p, n);
  return c;
}

vec3 withWetGround(vec3 c, vec2 uv, vec3 p) {
  float shore = 9.;
  for (int i = 0; i < ${MAX_PUDDLES}; i++) {
    if (uPuddles[i].z > 0.) shore = min(shore, length((p.xz - uPuddles[i].xy) / uPuddles[i].zw));
  }
  float damp = fineFbm(p.xz * vec2(.9, 1.3));
  shore += (damp - .5) * 1.5;
  if (uWetness == 0. && shore > 1.3) return c;
  float puddle = ramp(1., .97 - uWetness * .15, shore);
  float blur = mix(.007, .0005 + .001 * uWetness, puddle) * (.4 + damp);
  float shiver = (noise(p.xz * vec2(5., 22.)) - .5) * mix(.012, .002 + .003 * uWetness, puddle);
  vec3 seen = vec3(0.);
  for (int i = -3; i <= 3; i++) {
    vec2 offset = vec2(shiver, (float(i) + hash(gl_FragCoord.xy) - .5) * blur);
    seen += min(textureLod(tFloor, uv + offset, 0.).rgb, 1.6) / 7.;
  }
  c *= mix(vec3(1.), vec3(.74, .76, .84), max(uWetness, ramp(1.3, 1.1, shore)));
  c = mix(c, seen, uWetness * (.12 + .3 * damp)) + seen * seen * .22 * uWetness;
  return mix(c, seen, puddle * .72);
}`;
