import { line, rect, type Artwork } from '../kit/atlas';
import { times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { deskFan } from '../props/household';
import { addKettle, addRadio } from '../props/indoor/containers';
import { addDial, createClockFace, POLISHED_BRASS } from '../props/indoor/furniture';
import { addPlanks } from '../props/indoor/shell';
import { KITCHEN_TIMBER } from './sea-kitchen';

export const PASSAGE_X = 2.7;
const STOPPED_CLOCK = createClockFace(11, 55);

const JOB_LABEL: Artwork = {
  size: [40, 72],
  draw(pen) {
    rect(pen, '#f0c078', 0, 0, 40, 72);
    times(3, (i) =>
      line(pen, '#684028', 3, [
        [7, 26 + i * 14],
        [33 - i * 5, 26 + i * 14],
      ]),
    );
  },
};

/** The belongings that Koharu means to repair. Each is about 0.35 m tall and stands on the origin. */
const BELONGINGS: ((s: Stage) => void)[] = [
  (s) => addRadio(s, [0, 0, 0], paint.gloss(s.random.pick([0xd86848, 0x68a8c8, 0xe8d8b0]))),
  (s) => addKettle(s, [0, 0, 0], 0.12, s.random.pick([POLISHED_BRASS, paint.gloss(0xe85840)])),
  (s) => addDial(s, [0, 0.16, 0], 0.14, STOPPED_CLOCK),
  (s) => s.at([0, 0, 0], { scale: 0.9 }, () => deskFan(s)),
  (s) => {
    s.box([0, 0, 0], [0.24, 0.1, 0.24], KITCHEN_TIMBER);
    s.at([0.05, 0.1, 0], { roll: 0.6, pitch: 0.5 }, () =>
      s.lathe([0, 0, 0], [0.012, 0, 0.03, 0.13, 0.07, 0.21, 0.15, 0.26], POLISHED_BRASS, 10),
    );
  },
];

export function addLabelledBelonging(s: Stage): void {
  s.random.pick(BELONGINGS)(s);
  s.at([s.random.spread(0.1), 0.04, 0.2], { roll: s.random.spread(0.5) }, () =>
    s.sign([0, -0.08, 0], 0.07, JOB_LABEL, paint.litSign(0xffffff, 0.9)),
  );
}

/** A passage far longer than the house, lined with racks. */
export function addPassage(s: Stage, rackCount: number): void {
  const floorLength = rackCount ** 2 * 0.24;
  s.at([PASSAGE_X, 0, -floorLength], {}, () =>
    addPlanks(s, [-1.2, 1.2], 0, floorLength, paint.plain(0xd8a068), 0.2),
  );
  times(rackCount, (rack) => {
    const z = -0.7 - rack * 1.15 - rack * rack * 0.07;
    s.box([PASSAGE_X, 2.5, z], [2.2, 0.08, 0.08], KITCHEN_TIMBER);
    s.blob([PASSAGE_X, 2.4, z], [0.055, 0.07, 0.055], paint.glow(0xffe0a0, 1.5));
    if (rack % 2 === 0) s.lamp([PASSAGE_X, 1.7, z + 0.3], 0xffb868, 2.1, 2.6);
    for (const side of [-1, 1]) {
      s.box([PASSAGE_X + side * 0.98, 0, z], [0.06, 2.5, 0.3], KITCHEN_TIMBER);
      times(5, (level) =>
        s.at([PASSAGE_X + side * 0.7, 0.12 + level * 0.47, z], { yaw: -side * 0.2 }, () => {
          s.box([0, -0.03, 0], [0.55, 0.03, 0.36], KITCHEN_TIMBER);
          if (rack < 8) addLabelledBelonging(s);
        }),
      );
    }
  });
  for (const side of [-1, 1])
    s.box(
      [PASSAGE_X + side * 1.1, 0, -rackCount / 2 - 0.2],
      [0.05, 2.6, rackCount],
      paint.plain(0x584838),
    );
  s.box([PASSAGE_X, 2.58, -rackCount / 2 - 0.2], [2.3, 0.04, rackCount], paint.plain(0x584838));
}
