/** Pinch from behind, holding up a spoon. The origin is on the ground beneath him. */
import { claws, drawHose, drawScrew, legs } from '../../cast/cast/pinch/limbs';
import { CREAM_ENAMEL, ENAMEL, JOINT_RUBBER } from '../../cast/cast/pinch/materials';
import { cel } from '../../cast/kit/cel';
import { oval } from '../../cast/kit/curve';
import { band, dashes, ink } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';

const BUMPER = '254,646 450,694 648,640';

export const pinchFromBehind: Art = place(
  'scale(-1 1) translate(-450 -880)',
  claws,
  legs,
  [370, 524].map((x) => [
    drawHose(`${x},520 ${x},420`, 32),
    cel(oval(x, 386, 64), CREAM_ENAMEL, { round: 20, trim: drawScrew(x, 390, 14) }),
  ]),
  cel('266,640! 640,630! 590,720 450,760 310,724', CREAM_ENAMEL, { round: 24 }),
  cel('252,640! 290,534 450,476 612,530 650,634! 450,690', ENAMEL, {
    round: 30,
    trim: dashes('380,590 450,598 524,590', 50, JOINT_RUBBER.base, 12, 14),
    glaze: ink('290,570 330,524 400,500', 12, '#fff6ea'),
  }),
  band(BUMPER, 20, '#ffd45c', JOINT_RUBBER.line),
  dashes(BUMPER, 20, JOINT_RUBBER.base, 20, 22),
);
