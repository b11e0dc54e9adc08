import { label } from '../kit/atlas';
import { add, polar, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { bookPile } from '../props/household';
import { addBottle, addBowl, addKettle, addRadio, addSpoon } from '../props/indoor/containers';
import { addFloorCushion } from '../props/indoor/fabric';
import { addDial, addFramedArt, POLISHED_BRASS } from '../props/indoor/furniture';
import { GAUGE_FACE } from '../props/indoor/machinery';
import { addPanel, varyPaint } from '../props/indoor/shell';
import { BACKLIT, BAKELITE, CHROME } from '../props/instruments';

export const CYPRESS = paint.wood(0xe0a868);
export const DARK_CEDAR = paint.wood(0x94583c);

function addTelephone(s: Stage, foot: Vec3): void {
  const enamel = paint.gloss(0xf08888);
  s.box(foot, [0.2, 0.15, 0.18], enamel, { taper: 0.7, chamfer: 0.02 });
  s.hoop(add(foot, [0, 0.07, 0.085]), 0.036, 0.01, paint.gloss(0xffffff));
  s.rod(add(foot, [-0.1, 0.185, 0]), add(foot, [0.1, 0.185, 0]), 0.016, enamel);
  for (const x of [-0.1, 0.1]) s.blob(add(foot, [x, 0.17, 0]), [0.035, 0.03, 0.035], enamel);
}

export function addReceptionCounter(s: Stage): void {
  s.box([0, 0, 0], [1.1, 0.98, 0.55], DARK_CEDAR);
  times(14, (_, t) =>
    s.box([(t - 0.5) * 1.03, 0.08, 0.28], [0.055, 0.86, 0.025], varyPaint(s, CYPRESS, 0.08)),
  );
  s.box([0, 0.98, 0], [1.26, 0.05, 0.7], CYPRESS, { chamfer: 0.03 });
  addFramedArt(s, [0, 0.74, 0.29], 0.52, label('小田湯', '#fcf0d0', '#283c68'), DARK_CEDAR);
  addRadio(s, [-0.38, 1.03, 0], paint.gloss(0xa85830));
  addTelephone(s, [0.08, 1.03, 0.08]);
  bookPile(s, [-0.16, 1.03, 0.24], 1);
  times(6, (i) =>
    s.blob(
      [0.43, 1.055 + i * 0.044, 0.08],
      [0.15, 0.025, 0.12],
      paint.plain([0xffffff, 0x98d0f0, 0xffe0a0][i % 3]),
      0.45,
    ),
  );
}

export function addMilkFridge(s: Stage): void {
  const enamel = paint.gloss(0xfcf8ec);
  s.box([0, 0, 0], [0.66, 0.34, 0.5], enamel);
  s.box([0, 1.26, 0], [0.66, 0.24, 0.5], enamel);
  for (const x of [-0.31, 0.31]) s.box([x, 0.34, 0], [0.04, 0.92, 0.5], enamel);
  addPanel(s, [-0.3, 0.34, 0.3, 1.26], 0, 0.2, paint.glow(0xa0dce8, 0.9));
  s.sign([0, 1.38, 0.253], 0.6, label('冷たい牛乳', '#fff', '#e04838'), BACKLIT);
  times(5, (i) => s.box([0, 0.07 + i * 0.04, 0.25], [0.5, 0.014, 0.006], BAKELITE));
  s.rod([-0.28, 0.65, 0.28], [-0.28, 0.98, 0.28], 0.012, CHROME);
  [0xf8b0b8, 0xffcc68, 0xb87848, 0xffffff].forEach((milk, level) => {
    const y = 0.36 + level * 0.225;
    s.box([0, y - 0.015, 0.1], [0.58, 0.015, 0.26], CHROME);
    times(7, (i) => addBottle(s, [i * 0.078 - 0.235, y, 0.17], 0.175, paint.gloss(milk, 1.15)));
  });
  s.lamp([0, 0.85, 0.55], 0xd0f4ff, 1.2, 1.3);
}

export function addLowTable(s: Stage): void {
  s.lathe([0, 0.29, 0], [0, 0, 0.47, 0, 0.49, 0.035, 0, 0.035], paint.gloss(0xb86838), 40);
  times(4, (i) => s.box(polar(i * 1.57 + 0.6, 0.34), [0.045, 0.29, 0.045], DARK_CEDAR));
  addKettle(s, [-0.18, 0.325, -0.12], 0.085, POLISHED_BRASS);
  for (const x of [-0.27, -0.1]) addBowl(s, [x, 0.325, 0.18], 0.048, 0xa0d0c0);
  s.lathe([0.19, 0.325, 0], [0.2, 0.02, 0.14, 0.005, 0, 0.005], paint.gloss(0xf0f8ff), 24);
  times(3, (i) =>
    s.at([0.09 + i * 0.1, 0.335, (i % 2) * 0.09 - 0.03], { yaw: 0.2 }, () => {
      s.extrude(
        [
          [-0.055, 0.024],
          [0.055, 0.024],
          [0, 0.13],
        ],
        -0.014,
        0.014,
        paint.plain(0xff5050),
      );
      s.box([0, 0.012, 0], [0.116, 0.012, 0.03], paint.plain(0xf0f8d0));
      s.box([0, 0, 0], [0.124, 0.012, 0.032], paint.plain(0x288840));
      times(3, (k) =>
        s.blob(
          [k * 0.02 - 0.02, 0.05 + (k % 2) * 0.025, 0.014],
          [0.003, 0.006, 0.002],
          BAKELITE,
          1,
          3,
        ),
      );
    }),
  );
  addSpoon(s, [0.12, 0.325, 0.3]);
  addFloorCushion(s, [0.75, 0, 0.05], 0xd85048);
  addFloorCushion(s, [-0.72, 0, -0.15], 0x4068b0);
}

export function addBathScale(s: Stage): void {
  const enamel = paint.gloss(0x98d0b8);
  s.box([0, 0, 0.1], [0.4, 0.12, 0.48], enamel, { chamfer: 0.04 });
  s.box([0, 0.12, -0.1], [0.11, 0.85, 0.08], enamel, { taper: 0.7 });
  addDial(s, [0, 1.12, -0.08], 0.2, GAUGE_FACE, enamel);
}

export function addWashBowlRack(s: Stage): void {
  s.box([0, 0, 0], [0.8, 0.4, 0.32], CYPRESS);
  times(3, (row) =>
    times(3 - row, (i) =>
      s.lathe(
        [(i + row / 2 - 1) * 0.25, 0.4 + row * 0.115, 0],
        [0.122, 0, 0.12, 0.015, 0.11, 0.015, 0.095, 0.115, 0, 0.115],
        paint.gloss(0xffd428),
        20,
      ),
    ),
  );
}
