/** Koharu pointing her spanner up at the reading. The origin is mid-head. */
import { koharu } from '../../cast/cast/koharu';
import { fist, hangingArm, spanner } from '../../cast/cast/koharu/arms';
import { JACKET, LINING, tape } from '../../cast/cast/koharu/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { place, type Art } from '../../cast/kit/svg';
import { without } from '../kit/bend';
import { drawStanding } from './standing';

const raisedArm: Art = [
  cel(
    '300,592! 256,608 212,650! 170,660 138,690 134,740 176,770! 250,750 320,716! 324,640',
    JACKET,
    {
      round: 16,
      trim: tape('226,626 250,690 268,752'),
      folds: [['212,650 216,700 190,750', 9]],
    },
  ),
  place('translate(192 400) rotate(-96) scale(1.1)', spanner),
  cel('170,500! 150,580 138,680! 210,686! 214,590 214,504!', SKIN, { round: 14 }),
  cel('130,654! 172,654 216,662! 220,684 214,708! 170,708 126,696! 124,674', LINING, { round: 10 }),
  place('translate(194 486) rotate(184) scale(-1.04 1.04)', fist),
];

export const koharuPointing = drawStanding(
  { ...koharu, body: [raisedArm, without(koharu.body, hangingArm)] },
  14,
  {
    open: 1.1,
    gaze: [-6, -8],
    irisScale: 0.8,
    brow: [-4, -12, -8],
    mouth: { top: '-14,6 0,-7 16,6', bottom: '-14,6 1,20 16,6', teeth: 3, fang: true },
  },
);
