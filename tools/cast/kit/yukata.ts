/** A yukata's trunk, wrapped left over right, in body space. Each wearer adds her own sleeves. */
import { cast, cel, type Material, type Painting } from './cel';
import { band, ink, PEN } from './ink';
import { airbrush, place, type Art } from './svg';
import { scatterPrint, type TextilePrint } from './textile';

export interface YukataDesign {
  skin: Material;
  cloth: Material;
  print: TextilePrint;
  /** The strip of lining that shows along the collar and cuffs. */
  collarAccent: string;
  obi: Material;
  obiStripe: string;
  cord: string;
  /** Threaded on the cord; drawn around its own centre. */
  clasp: Art;
}

const UNDER_PANEL = '404,524! 360,550 312,572! 304,660 312,730 332,810! 480,810! 446,614! 410,570';
const OVER_PANEL = '496,516! 546,542 596,564! 590,680 566,810! 344,810! 394,700 444,616 478,564';
const UNDER_COLLAR = '412,504! 417,552 450,610! 426,642! 394,586 386,532!';
const OVER_COLLAR = '484,494! 512,522! 492,588 440,674 372,802! 340,794! 400,672 452,590 477,542';
const OBI = '324,786! 440,800 572,782! 568,850 566,916! 446,934 328,920! 326,850';
const WAIST_FOLD = '332,914! 562,910! 576,950 584,984! 520,994 450,1004! 380,996 316,988! 322,950';
const SKIRT =
  '322,975! 578,972! 598,1080 598,1240 584,1400 582,1560! 330,1560! 322,1400 304,1220 306,1080';

/** One piece of the printed cloth. */
export const drawYukataPanel = (
  { cloth, print }: YukataDesign,
  shape: string,
  painting: Painting,
): Art => cel(shape, cloth, { ...painting, trim: [scatterPrint(shape, print), painting.trim] });

export const drawCuffPiping = ({ cloth, collarAccent }: YukataDesign, path: string): Art =>
  band(path, 5, collarAccent, cloth.line);

/** The part of the obi's bow that shows behind the near hip. */
export const drawObiBow = ({ obi }: YukataDesign): Art => [
  cel('550,860! 604,890 640,990! 616,990 596,1010! 560,950', obi, {
    round: 14,
    folds: [['616,990 600,930 574,886', -8]],
  }),
  cel('550,820! 590,776 632,760! 644,820 630,884! 590,878 550,866!', obi, {
    round: 12,
    shadows: ['550,780! 586,780! 584,890! 550,890!'],
    folds: [
      ['560,836 596,816 636,800', -8],
      ['560,850 600,850 638,858', -7],
    ],
  }),
];

function drawObi({ obi, obiStripe, cord, clasp }: YukataDesign, shadows: Painting['shadows']): Art {
  return [
    cel(OBI, obi, {
      round: 26,
      lights: ['350,810! 420,816! 420,910! 350,904!'],
      trim: [
        band('320,792 440,807 576,788', 13, obiStripe, obi.line),
        ink('322,904 446,918 572,900', 4, obiStripe, PEN.even),
        ink('322,895 446,909 572,891', 1.6, obiStripe, PEN.even),
      ],
      shadows,
      folds: [
        ['570,828 530,838 470,840', -5],
        ['326,880 356,888 400,890', 4],
      ],
    }),
    band('325,856 440,870 569,852', 7, cord, obi.line),
    place('translate(424 869)', clasp),
  ];
}

/** `overlaps` are the sleeves and coats that cast a shadow on the trunk. */
export function drawYukataTrunk(design: YukataDesign, overlaps: readonly string[]): Art {
  const { skin, cloth, collarAccent } = design;
  const overlapShadows = overlaps.flatMap((shape) => [cast(shape, 14, 20), cast(shape, -10, 20)]);
  return [
    cel('400,518! 412,502 446,490 486,494! 506,540! 396,550!', cloth, {
      shadows: ['390,480! 510,480! 510,560! 390,560!'],
    }),
    cel('410,410! 416,480 414,526 400,552! 436,650! 496,540! 484,514 481,470 486,390!', skin, {
      shadows: ['400,400! 500,380! 506,550! 478,540 468,504! 440,516 408,500!'],
      folds: [
        ['446,562 456,555 474,551', -2],
        ['434,562 426,556 414,554', 2],
      ],
      glaze: airbrush(446, 464, 60, 26, '#d08484', 0.55),
    }),
    drawYukataPanel(design, SKIRT, {
      round: 34,
      lights: ['380,1040! 440,1040! 430,1400! 384,1400!'],
      shadows: [
        cast(WAIST_FOLD, 4, 18),
        '352,990! 350,1250 372,1560! 356,1560! 336,1250 340,990!',
        '556,1000! 560,1180 520,1340 450,1450! 524,1390! 520,1560! 620,1560! 620,1000!',
        ...overlapShadows,
      ],
      glaze: ink('352,990 350,1250 372,1560', 2.2, cloth.line, PEN.even),
      folds: [
        ['596,1080 540,1150 450,1210', 11],
        ['596,1250 550,1310 480,1360', 9],
        ['420,1004 414,1060 418,1140', -7],
      ],
    }),
    drawYukataPanel(design, WAIST_FOLD, {
      round: 18,
      shadows: [cast(OBI, 2, 14), ...overlapShadows],
      folds: [
        ['354,994 356,950 362,900', 5],
        ['450,1004 454,970 452,930', -6],
        ['530,920 540,950 544,990', -6],
      ],
    }),
    drawYukataPanel(design, UNDER_PANEL, {
      shadows: [cast(OVER_COLLAR, -9, 4), cast(UNDER_COLLAR, -4, 9), ...overlapShadows],
      folds: [['338,790 334,750 340,690', 7]],
    }),
    cel(UNDER_COLLAR, cloth, {
      trim: band('410,504 415,553 448,612', 11, collarAccent, cloth.line),
      shadows: [cast(OVER_COLLAR, -7, 0)],
    }),
    drawYukataPanel(design, OVER_PANEL, {
      round: 22,
      shadows: [
        cast(OVER_COLLAR, 6, 9),
        '590,640! 548,730 490,772 380,784! 370,820! 590,820!',
        ...overlapShadows,
      ],
      folds: [
        ['500,798 516,750 548,690', 8],
        ['440,800 450,770 472,730', 6],
      ],
    }),
    cel(OVER_COLLAR, cloth, {
      round: 6,
      trim: [
        band('486,494 479,543 454,591 402,673 342,795', 11, collarAccent, cloth.line),
        ink('392,700 416,714', 1.4, cloth.line, PEN.even),
      ],
    }),
    drawObi(design, overlapShadows),
  ];
}
