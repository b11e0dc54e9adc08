import { milkyWay } from './milky-way';
import type { EventPicture } from './types';

export const ROUTE_A_PICTURES: Record<string, EventPicture> = {
  'milky-way': { plates: ['blackout', 'blackout-sky'], paint: milkyWay },
};
