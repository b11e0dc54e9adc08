import { label, rect, type Artwork } from '../kit/atlas';
import { add, times, type Vec3 } from '../kit/math';
import { paint, type Paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { aerial, buildRoof, sashWindow } from './houses';
import { grass, vine } from './plants';

const TIMBER = paint.wood(0x6c5444);
const DARK_INTERIOR = paint.plain(0x201c2c);
const DEPTH = 6;

/** A hallway in darkness, with daylight in a window at its far end. */
const HALLWAY: Artwork = {
  size: [120, 205],
  draw(pen) {
    rect(pen, '#181624', 0, 0, 120, 205);
    rect(pen, '#28242e', 30, 34, 66, 112);
    times(4, (i) => rect(pen, '#3e3634', 30 - i * 10, 146 + i * 15, 66 + i * 18, 12));
    times(12, (i) => rect(pen, '#8cb0b8', 46 + (i % 3) * 12, 54 + Math.floor(i / 3) * 13, 9, 10));
  },
};

interface Ruin {
  width: number;
  storeys: number;
  wall: Paint;
  roof: number;
  sign?: string;
}

function buildLatticePanel(s: Stage, width: number, height: number): void {
  times(7, (_, t) =>
    s.box([(t - 0.5) * width, 0, 0], [t % 1 ? 0.025 : 0.06, height, 0.04], TIMBER),
  );
  times(5, (_, t) => s.box([0, t * height, 0], [width, 0.04, 0.04], TIMBER));
}

/** A doorway facing +z, with its door hanging open. */
function buildOpenDoor(s: Stage, foot: Vec3): void {
  s.at(foot, {}, () => {
    s.sign([0, 1.025, 0.04], 1.2, HALLWAY);
    for (const x of [-0.64, 0.64]) s.box([x, 0, 0], [0.1, 2.1, 0.2], TIMBER);
    s.box([0, 2.05, 0], [1.5, 0.12, 0.24], TIMBER);
    s.blob([0, 0, 0.2], [1, 0.22, 0.8], paint.silt(0xd8c8a8));
    s.at([0.6, 0.1, 0.1], { yaw: -s.random.range(0.5, 1.1), roll: -0.05 }, () =>
      s.at([0.45, 0, 0], {}, () => {
        buildLatticePanel(s, 0.9, 1.9);
        s.box([0, 0, 0], [0.9, 0.7, 0.05], paint.boards(0xb08c64));
      }),
    );
  });
}

function buildRuinedFace(s: Stage, span: number, { storeys, roof }: Ruin): void {
  buildOpenDoor(s, [-span / 4, 0, 0]);
  s.box([span / 4, 0.9, 0], [1.7, 1.1, 0.06], DARK_INTERIOR);
  s.at([span / 4, 0.9, 0.1], { roll: s.random.spread(0.12) }, () => buildLatticePanel(s, 1.7, 1.1));
  for (const x of [-span / 2, 0, span / 2]) s.box([x, 0, 0], [0.16, storeys * 2.8, 0.14], TIMBER);
  s.blob([span / 4, 0, 0], [span / 3, 0.4, 0.9], paint.silt(0xd8c8a8));
  if (storeys === 1) return;
  const x = span / 2 + 0.3;
  s.quad([-x, 2.55, 0.9], [x, 2.55, 0.9], [x, 3, 0], [-x, 3, 0], paint.tile(roof));
  s.rod([-x, 2.52, 0.92], [x, 2.52, 0.92], 0.05, TIMBER);
  times(26, () => {
    const root: Vec3 = [s.random.spread(x), 2.52, 0.95];
    s.poly(
      [
        root,
        add(root, [s.random.range(0.05, 0.2), 0, 0]),
        add(root, [0.04, -s.random.range(0.15, 0.6), 0]),
      ],
      paint.leaf(0x647040),
    );
  });
  for (const side of [-1, 1]) sashWindow(s, [(side * span) / 4, 3.9, 0], 1.6, 1.1, false);
  vine(s, [s.random.spread(x), 5.4, 0.2], [s.random.spread(x), 3.9, 0.1], 0.45, 0.1, [0x6a80f0]);
}

/** A flooded house with its front on the local x axis, facing +z. */
export function buildRuin(s: Stage, ruin: Ruin): void {
  const { width, storeys, wall, roof, sign } = ruin;
  const height = storeys * 2.8;
  s.box([0, -0.5, -DEPTH / 2], [width, height + 0.5, DEPTH], wall);
  s.at([0, 0, -DEPTH / 2], {}, () => buildRoof(s, height, width, DEPTH, 0, paint.tile(roof), wall));
  buildRuinedFace(s, width, ruin);
  for (const side of [-1, 1])
    s.at([(side * width) / 2, 0, -DEPTH / 2], { yaw: (side * Math.PI) / 2 }, () =>
      buildRuinedFace(s, DEPTH, ruin),
    );
  if (storeys === 1) return;
  aerial(s, [0, height + 1.6, -DEPTH / 2], 2);
  times(8, () => grass(s, [s.random.spread(width / 2), height - 0.15, 0.55], 0.5, 12));
  if (sign) s.sign([0, 3.35, 0.35], sign.length * 0.55, label(sign, '#a83830', '#f8f0e0'));
}

/** The crossing keeper's hut, with the bell switch beside its door. */
export function buildCrossingHut(s: Stage): void {
  const boards = paint.boards(0x88d0c4);
  s.box([0, 0, 0], [2.5, 2.7, 2.2], boards);
  s.box([0, 0, 0], [2.6, 0.35, 2.15], paint.concrete(0xc8c4b8));
  buildRoof(s, 2.85, 2.1, 1.8, 1.2, paint.ribbed(0xe05838), boards);
  buildOpenDoor(s, [0.3, 0, 1.1]);
  s.sign([0.1, 2.38, 1.3], 1.5, label('踏切番小屋', '#202838', '#fffaf0'));
  s.box([-0.8, 1.15, 1.18], [0.36, 0.5, 0.18], paint.gloss(0xf03820));
  s.blob([-0.8, 1.4, 1.28], [0.06, 0.06, 0.03], paint.brass(0xf0c860));
  s.rod([-0.8, 1.6, 1.16], [-0.8, 2.7, 1.16], 0.02, TIMBER);
  s.cylinder([0.7, 3, -0.4], 0.08, 1.2, paint.rusty(0x606878));
  s.at([-1.25, 0, 0], { yaw: -Math.PI / 2 }, () => sashWindow(s, [0, 1.1, 0], 1.3, 0.95, false));
}
