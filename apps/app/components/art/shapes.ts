/** Spreads indices evenly over [0, 1) without a visible pattern; each `axis` gives another spread. */
export function getScatter(index: number, axis: number): number {
  const value = Math.sin((index + 1) * 127.1 + axis * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

/** An SVG path along a sine wave, from x = 0 to `width`, around `y`. */
export function createWavePath(
  width: number,
  y: number,
  wavelength: number,
  getAmplitude: (x: number) => number,
): string {
  const pointCount = Math.max(1, Math.ceil(width / 2));
  const points = Array.from({ length: pointCount + 1 }, (_, index) => {
    const x = (width * index) / pointCount;
    return `${x.toFixed(1)} ${(y + Math.sin((2 * Math.PI * x) / wavelength) * getAmplitude(x)).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

/** An SVG path of a four-pointed star. */
export function createStarPath(x: number, y: number, radius: number): string {
  const tips = [
    [x + radius, y],
    [x, y + radius],
    [x - radius, y],
    [x, y - radius],
  ];
  return `M${x} ${y - radius}${tips.map((tip) => `Q${x} ${y} ${tip.join(' ')}`).join('')}Z`;
}

/** An SVG path of the unlit part of a moon centred on the origin. `phase` runs from 0 (new) to 1 (full). */
export function createMoonShadowPath(radius: number, phase: number): string {
  const terminatorRadius = radius * Math.abs(1 - 2 * phase);
  return `M0 ${-radius}A${radius} ${radius} 0 0 0 0 ${radius}A${terminatorRadius} ${radius} 0 0 ${phase < 0.5 ? 0 : 1} 0 ${-radius}Z`;
}
