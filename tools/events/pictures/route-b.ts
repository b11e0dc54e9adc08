import { paintBedside } from './bedside';
import { paintLongWatch } from './long-watch';
import { paintMarginOfError } from './margin-of-error';
import { paintNumberSplit } from './number-split';
import { paintSunkTub } from './sunk-tub';
import { paintSurfacing } from './surfacing';
import { paintTrenchFloor } from './trench-floor';
import type { EventPicture } from './types';

export const ROUTE_B_PICTURES: Record<string, EventPicture> = {
  surfacing: { plates: ['pool-lit'], paint: paintSurfacing },
  'sunk-tub': { plates: ['sandbar'], paint: paintSunkTub },
  bedside: { plates: ['clinic-window'], paint: paintBedside },
  'number-split': { plates: ['clinic-window-rain'], paint: paintNumberSplit },
  'trench-floor': { plates: ['trench-well'], paint: paintTrenchFloor },
  'margin-of-error': { plates: ['september-wall'], paint: paintMarginOfError },
  'long-watch': { plates: [], paint: paintLongWatch },
};
