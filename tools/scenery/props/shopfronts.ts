import { circle, label, rect, text, type Artwork } from '../kit/atlas';
import { lerp, Random, times } from '../kit/math';
import { paint, type Paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { aerial, buildRoof, sashWindow } from './houses';
import { bush, vine } from './plants';

const TIMBER = paint.wood(0x6c4c3c);
const WHITE = paint.plain(0xf4f2e8);
const DEPTH = 7;

export interface Shop {
  name: string;
  /** Lettering of the sign that projects over the street. */
  trade: string;
  /** Colour of the lettering and the awning. */
  colour: number;
  wall: Paint;
  width: number;
  height: number;
  /** A tiled roof of this colour; without it the shop has a parapet and an awning. */
  roof?: number;
}

export const formatCssColour = (hex: number) => `#${hex.toString(16).padStart(6, '0')}`;

const SHELVES: Artwork = {
  size: [600, 260],
  draw(pen) {
    const random = new Random(4);
    const goods = ['#e0603c', '#f4d060', '#5c9c78', '#fff4dc', '#4c80b8', '#a86040', '#f0a090'];
    rect(pen, '#d89c5c', 0, 0, 600, 260);
    times(5, (row) => {
      rect(pen, '#8c5c3c', 0, row * 50 + 6, 600, 14);
      times(34, (i) =>
        rect(
          pen,
          random.pick(goods),
          i * 18,
          row * 50 + 52,
          random.range(10, 17),
          -random.range(14, 32),
        ),
      );
      rect(pen, '#5c3c30', 0, row * 50 + 52, 600, 6);
    });
  },
};

/** A striped canopy with a scalloped hem, reaching `reach` metres towards +z from the local origin. */
export function buildAwning(s: Stage, width: number, reach: number, hex: number): void {
  const stripeCount = Math.round(width / 0.6) * 2 + 1;
  const [step, hem] = [width / stripeCount, -reach * 0.4];
  times(stripeCount, (i) => {
    const [x, coat] = [i * step - width / 2, paint.cloth(i % 2 ? 0xfffaf0 : hex)];
    s.quad([x, 0, 0], [x + step, 0, 0], [x + step, hem, reach], [x, hem, reach], coat);
    const scallop = times(7, (_, t): [number, number, number] => [
      x + step * t,
      hem - 0.16 - Math.sin(t * Math.PI) * 0.08,
      reach,
    ]);
    s.poly([[x + step, hem, reach], [x, hem, reach], ...scallop], coat);
  });
  for (const x of [-width / 2, width / 2])
    s.poly(
      [
        [x, 0, 0],
        [x, hem, reach],
        [x, hem, 0],
      ],
      paint.cloth(hex),
    );
}

/** A split curtain with one character of `words` on each panel. */
export function createCurtainArtwork(words: string, ground: string): Artwork {
  const letters = [...words];
  return {
    size: [letters.length * 110, 130],
    draw(pen) {
      rect(pen, ground, 0, 0, letters.length * 110, 24);
      letters.forEach((letter, i) => {
        rect(pen, ground, i * 110 + 3, 0, 104, 130 - (i % 2) * 4);
        circle(pen, '#fff', i * 110 + 55, 70, 42, 4);
        text(pen, '#fff', letter, i * 110 + 55, 69, 56);
      });
    },
  };
}

function buildGroundFloor(s: Stage, { width, wall, roof, colour, trade }: Shop): void {
  for (const side of [-1, 1]) s.box([side * (width / 2 - 0.25), 0, -0.3], [0.5, 2.7, 0.6], wall);
  s.sign([0, 1.35, -0.55], width - 1, SHELVES, paint.litSign(0xffe4b8));
  s.box([0, 0, 0], [width, 0.14, 0.7], paint.concrete(0xc8c4b8));
  times(5, (_, t) => s.box([(t - 0.5) * (width - 1), 0, -0.45], [0.07, 2.7, 0.07], TIMBER));
  s.box([0, 2.05, -0.45], [width - 1, 0.07, 0.07], TIMBER);
  for (const side of [-1, 1])
    s.box(
      [side * (width - 1) * 0.375, 0, -0.45],
      [(width - 1) / 4, 0.8, 0.05],
      paint.boards(0x94735a),
    );
  if (-s.world([0, 0, 0])[2] < 60) s.lamp([0, 1.9, 0.8], 0xffa850, 1.5, 5.2);
  if (roof === undefined)
    return s.at([0, 3.1, 0], {}, () => buildAwning(s, width - 0.5, 1.45, colour));
  const x = width / 2;
  s.quad([-x, 2.75, 1.2], [x, 2.75, 1.2], [x, 3.4, 0], [-x, 3.4, 0], paint.tile(roof));
  s.rod([-x, 2.72, 1.22], [x, 2.72, 1.22], 0.06, paint.plain(roof));
  times(12, (_, t) => s.rod([lerp(-x, x, t), 2.68, 1.15], [lerp(-x, x, t), 3.3, 0], 0.04, TIMBER));
  s.sign([0, 2.3, 0.5], trade.length * 0.62, createCurtainArtwork(trade, formatCssColour(colour)));
}

function buildUpperFloor(s: Stage, { width, height }: Shop): void {
  for (let y = 4.3; y < height - 1.3; y += 2.5) {
    for (const side of [-1, 1]) {
      const x = (side * width) / 4.4;
      sashWindow(s, [x, y, 0], 1.6, 1.15, s.random.chance(0.6));
      s.at([(side * width) / 2, 0, -1.8], { yaw: (side * Math.PI) / 2 }, () =>
        sashWindow(s, [0, y, 0], 1.3, 1.1, s.random.chance(0.5)),
      );
      s.box([x, y - 0.1, 0.25], [1.8, 0.06, 0.5], TIMBER);
      s.box([x, y + 0.4, 0.48], [1.8, 0.04, 0.04], TIMBER);
      times(10, (i) => s.box([x + i * 0.196 - 0.88, y - 0.1, 0.48], [0.025, 0.5, 0.025], TIMBER));
      if (s.random.chance(0.5)) bush(s, [x + s.random.spread(0.5), y + 0.25, 0.4], 0.36, 0.075);
    }
  }
  s.rod(
    [width / 2 - 0.12, 0, 0.08],
    [width / 2 - 0.12, height, 0.08],
    0.045,
    paint.steel(0x8c949c),
  );
  if (s.random.chance(0.5))
    vine(
      s,
      [0.3 - width / 2, 0.3, 0.3],
      [0.3 - width / 2, 4.5, 0.15],
      0.45,
      0.09,
      [0x5a78f0, 0xf080c0],
    );
}

/** A shop with its front on the local x axis, facing +z. `signSide` picks the end for its sign. */
export function buildShop(s: Stage, shop: Shop, signSide: number): void {
  const { name, trade, colour, wall, width, height, roof } = shop;
  const ink = formatCssColour(colour);
  s.box([0, 0, -DEPTH / 2 - 0.3], [width, 2.7, DEPTH - 0.6], wall);
  s.box([0, 2.7, -DEPTH / 2], [width, height - 2.7, DEPTH], wall);
  if (roof === undefined) {
    s.box([0, height, -DEPTH / 2], [width + 0.3, 0.22, DEPTH + 0.4], WHITE);
    s.box([0, height - 0.4, -DEPTH / 2], [width + 0.08, 0.16, DEPTH + 0.08], paint.plain(colour));
    s.box([0, height, -0.1], [width * 0.45, 0.8, 0.3], wall, { taper: 0.7 });
  } else
    s.at([0, 0, -DEPTH / 2], {}, () =>
      buildRoof(s, height, width, DEPTH, 0, paint.tile(roof), wall),
    );
  aerial(s, [0, height, -1.5], 3);
  buildGroundFloor(s, shop);
  buildUpperFloor(s, shop);
  s.sign([0, 3.72, 0.3], name.length * 0.5 + 0.3, label(name, ink, '#fff6e0'));
  const blade = label(trade, '#fff', ink, true);
  const bladeHeight = (0.62 * blade.size[1]) / blade.size[0];
  s.at([signSide * (width / 2 - 0.3), 3.6, 1.05], { yaw: (signSide * Math.PI) / 2 }, () => {
    s.box([0, -0.04, 0], [0.7, bladeHeight + 0.08, 0.16], WHITE);
    s.sign([0, bladeHeight / 2, 0.09], 0.62, blade, paint.litSign(0xffffff));
    for (const y of [0.2, bladeHeight - 0.2])
      s.rod([0, y, 0], [signSide * 1.05, y, 0], 0.025, TIMBER);
  });
}
