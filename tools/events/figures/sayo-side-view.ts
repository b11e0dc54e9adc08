/** Sayo's torso from her left side, facing left, without arms. In head space. */
import { COAT, NAVY, piping } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cast, cel } from '../../cast/kit/cel';
import type { Art } from '../../cast/kit/svg';

const LAPEL = '62,138! 78,176! 30,214 2,246! -16,236! -14,268! -50,330 -72,410! -62,300 -22,204';

export const sayoSideTorso: Art = [
  cel('-30,80! -18,130 -18,180! 60,170! 54,60!', SKIN, {
    shadows: ['-40,50! 70,50! 70,190! -40,190!'],
  }),
  cel('-22,176! -58,250 -94,340 -92,410 -76,500 -74,760! 40,760! 60,170!', NAVY, {
    trim: piping('-20,190 -52,256 -86,342 -84,410 -68,500'),
  }),
  cel('-24,138! 16,134 56,112! 66,160! 24,184 -24,188!', NAVY, {
    round: 14,
    trim: piping('-24,145 16,141 57,119'),
  }),
  cel(
    '62,150! 104,210 128,300 122,430 104,560! 150,760! -56,760! -54,560 -72,410! -60,300 -16,206',
    COAT,
    {
      round: 28,
      shadows: [cast(LAPEL, 6, 14)],
      folds: [
        ['104,560 50,540 -10,470', 12],
        ['-54,560 -10,600 20,720', -10],
      ],
    },
  ),
  cel(LAPEL, COAT, { round: 6 }),
];
