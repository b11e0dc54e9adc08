/** The bottom of Sayo's Trench: pale ground inside a shaft of bookcases. */
import { polar, times } from '../../scenery/kit/math';
import { paint } from '../../scenery/kit/paint';
import type { Stage } from '../../scenery/kit/stage';
import type { Picture } from '../../scenery/kit/types';
import {
  addBookcase,
  addIcicle,
  SHELF_PITCH,
  type BookcaseShape,
} from '../../scenery/places/library-stacks';
import { SEA_LIBRARY_TRENCH } from '../../scenery/places/sea-library-trench';
import { bookPile } from '../../scenery/props/household';

const LEVEL_COUNT = 30;
const FLOOR_RADIUS = 4.6;

/** The shaft narrows as it rises, because the level camera cannot tilt to make verticals converge. */
const getShaftPoint: BookcaseShape = (run, height, out) =>
  polar(Math.PI + (0.5 - run) * 3.6, FLOOR_RADIUS - height * 0.2 - out, height);

function buildShaft(s: Stage): void {
  s.lathe([0, 0, 0], [FLOOR_RADIUS + 1, 0, 0, 0], paint.plaster(0xd8e4fc), 48);
  addBookcase(s, [11, LEVEL_COUNT], paint.plain(0xb0c0f0), getShaftPoint, paint.sign(0xc0d0ff));
  times(420, () => {
    const height = Math.round(s.random.range(2, LEVEL_COUNT)) * SHELF_PITCH;
    addIcicle(
      s,
      getShaftPoint(s.random.next(), height, 0.14),
      0.1 + s.random.next() ** 3 * 0.7,
      paint.gloss(0xc8e8ff, 1.3),
    );
  });
  times(26, () =>
    bookPile(
      s,
      getShaftPoint(s.random.next(), 0, s.random.range(0.4, 1.5)),
      s.random.pick([2, 4, 7, 11]),
    ),
  );
  s.lamp([-0.3, 0.8, 0], 0xffd0a0, 1.7, 4.6);
  s.lamp([0, 7, -0.5], 0x58a8ff, 1.6, 7);
  for (const x of [-3, 3]) s.lamp([x, 2, -1.5], 0x8868ff, 0.9, 4);
}

export const TRENCH_WELL: Picture = {
  ...SEA_LIBRARY_TRENCH,
  camera: { eye: [0, 1.1, 0], focal: 1, horizon: -0.36 },
  mirrors: {},
  build: (s) => s.at([0, 0, -3], {}, () => s.parts(buildShaft)),
};
