/** The Sounder's luminous numerals. They are strokes, so the output does not depend on fonts. */
import { curve, sweep } from '../../cast/kit/curve';
import { blur, group, place, vertical, type Art } from '../../cast/kit/svg';

/** Each digit fills a box 100 wide and 160 high. */
const GLYPHS: Record<string, string> = {
  '0': '50,2 84,26 92,80 84,134 50,158 16,134 8,80 16,26 50,2 56,2.4',
  '3': '14,16 48,2 82,18 78,56 42,76! 80,88 90,124 54,158 10,143',
  '7': '8,4 92,4! 58,74 38,158',
  '9': '92,56 74,87 44,96 14,80 6,48 20,13 52,2 83,19 93,62 85,116 58,152 20,155',
  '.': '18,155 18,156',
};
const GLYPH_GAP = 28;

const getAdvance = (character: string): number => (character === '.' ? 24 : 100) + GLYPH_GAP;

/** `text` centred on the origin, 160 high. Screen it over the scene. */
export function drawReadout(text: string, colour: string): Art {
  let cursor = 0;
  const polylines = [...text].map((character) => {
    const points = curve(GLYPHS[character]).map(([x, y]) => `${x + cursor},${y}`);
    cursor += getAdvance(character);
    return `<polyline points="${points.join(' ')}"/>`;
  });
  const drawStroke = (width: number, paint: string): Art =>
    group(
      `fill="none" stroke="${paint}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`,
      polylines,
    );
  return place(
    `translate(${(GLYPH_GAP - cursor) / 2} -80)`,
    blur(12, drawStroke(22, colour)),
    drawStroke(21, '#fff'),
    drawStroke(
      17,
      vertical(-10, 170, ...sweep(61, (_, index) => (index % 3 ? colour : '#f4ffff'))),
    ),
    blur(2.5, drawStroke(4, '#fff')),
  );
}

/** A ring of 100 ticks about the origin, clockwise from the top, of which a range is drawn. */
export function drawGaugeArc(
  radius: number,
  fromPercent: number,
  toPercent: number,
  colour: string,
): Art {
  const ticks = sweep(toPercent - fromPercent, (_, index) => {
    const angle = (fromPercent + index + 0.5) * 3.6;
    return `<rect transform="rotate(${angle})" x="${-radius * 0.02}" y="${-radius}" width="${radius * 0.04}" height="${radius * 0.07}"/>`;
  });
  const arc = group(`fill="${colour}"`, ticks);
  return [blur(radius * 0.025, arc), arc];
}
