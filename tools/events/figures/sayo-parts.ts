/** Parts that Sayo's poses share. All are in head space: the origin is mid-head. */
import { stoppedWatch } from '../../cast/cast/sayo/arms';
import { LENGTHS } from '../../cast/cast/sayo/hair';
import { COAT, CYAN, GRAPHITE, NAVY, piping, SILVER } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cast, cel } from '../../cast/kit/cel';
import { between, oval, resample, seeded, sweep } from '../../cast/kit/curve';
import { hair, lock, type HairStyle, type Lock } from '../../cast/kit/hair';
import { ink, PEN } from '../../cast/kit/ink';
import { fill, place, type Art } from '../../cast/kit/svg';

const FAR_PANEL =
  '-38,160! -86,190 -134,212! -140,310 -142,400 -124,500 -118,570! -150,720! -66,720! -58,570 -74,400 -60,260';
const NEAR_PANEL =
  '54,152! 108,182 158,204! 152,320 136,440 124,560! 164,720! 44,720! 34,570 28,400 50,250';
const FAR_LAPEL = '-32,148! -64,174 -94,230! -74,242! -100,262! -90,330 -72,400! -56,270';
const NEAR_LAPEL = '48,140! 84,164 116,224! 90,238! 116,260! 76,340 26,416! 44,270';
const LOCK_PROFILE = [0.5, 0.9, 1, 0.95, 0.7, 0.32, 0];
const KNOT_COUNT = 8;

const badge = cel('74,364! 108,365! 106,412! 72,411!', COAT, {
  lineWidth: 1.4,
  trim: [
    ink('70,370 110,371', 13, NAVY.base, PEN.even),
    fill(oval(90, 391, 7), '#3cb4d0'),
    fill(oval(90, 391, 4), '#fff'),
    ink('91,360 91,371', 6, CYAN, PEN.even),
  ],
});

/** Her uniform down to the hips, without arms or their shadows. */
export const sayoTorso: Art = [
  cel('-30,70! -26,130 -28,170! 46,170! 42,120 46,50!', SKIN, {
    shadows: ['-40,40! 60,40! 60,180! -40,180!'],
  }),
  cel('-32,166! 50,160! 84,260 70,720! -90,720! -92,380 -70,240', NAVY, {
    lights: ['-30,230! -52,330! 0,320!'],
    trim: [
      piping('-4,180 -4,210! 26,236! 16,400 20,590'),
      cel('-90,580! -10,588 70,578! 70,606! -10,616 -90,608!', GRAPHITE, {
        trim: cel('-28,588! 4,588! 4,615! -28,615!', SILVER),
      }),
    ],
    shadows: [cast(FAR_LAPEL, 12, 4), '-40,160! 60,160! 54,200! 0,202 -40,192!'],
    folds: [['-70,420 -40,470 -30,570', -9]],
  }),
  cel('-32,128! -4,141! 24,136 49,118! 50,142 56,166! 26,182 -4,186! -22,182 -36,172!', NAVY, {
    round: 16,
    trim: piping('-32,135 -4,148! 24,143 50,125') + piping('-4,148 -4,186'),
  }),
  cel(FAR_PANEL, COAT, {
    shadows: [cast(FAR_LAPEL, -6, 12), '-136,240! -120,380 -104,560 -112,720! -160,720!'],
    folds: [['-118,570 -98,520 -92,450', 7]],
  }),
  cel(NEAR_PANEL, COAT, {
    round: 26,
    trim: badge,
    shadows: [cast(NEAR_LAPEL, 8, 14)],
    folds: [
      ['146,340 118,440 70,520', 11],
      ['124,560 96,590 80,680', 9],
    ],
  }),
  cel(FAR_LAPEL, COAT, {
    folds: [['-74,242 -60,236 -44,224', 0]],
    shadows: ['-30,146! -56,220 -74,380! -40,340!'],
  }),
  cel(NEAR_LAPEL, COAT, { round: 7, folds: [['90,238 68,232 40,218', 0]] }),
];

/** In hand space: the wrist is at the origin and the fingers point to -x. */
export const sayoCuff = cel('26,-26! 70,-29! 70,29! 26,26! 22,0', NAVY, {
  trim: piping('32,-26 28,0 32,26'),
});
export const sayoWatch = place('translate(4 0) rotate(-10)', stoppedWatch);

/** Long hair that fills the area between `guides`, each of which runs from root to tip. */
export function drawLongHair(
  seed: number,
  guides: readonly string[],
  style: HairStyle = LENGTHS,
): Art {
  const random = seeded(seed);
  const spines = guides.map((guide) => resample(guide, KNOT_COUNT));
  function createLock(position: number, width: number, maxDrift: number): Lock {
    const guideIndex = position * (spines.length - 1.001);
    const [first, second] = spines.slice(Math.floor(guideIndex));
    const [driftX, driftY] = [random(-maxDrift, maxDrift), random(-maxDrift, maxDrift)];
    const knots = first.map((point, index) => {
      const [x, y] = between(point, second[index], guideIndex % 1);
      const weight = (index / (KNOT_COUNT - 1)) ** 2;
      return `${x + driftX * weight},${y + driftY * weight}`;
    });
    return lock(resample(knots.join(' '), 120).slice(0, random(96, 120)), width, LOCK_PROFILE);
  }
  const lockCount = guides.length * 3;
  return hair(
    [
      ...sweep(lockCount, (t) => createLock(t, random(44, 66), 16)),
      ...sweep(lockCount, (t) => createLock(t, random(7, 20), 60)),
    ],
    style,
  );
}
