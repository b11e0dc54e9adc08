import type { EventPicture } from './types';
import { wish } from './wish';

export const ROUTE_C_PICTURES: Record<string, EventPicture> = {
  wish: { plates: ['festival'], paint: wish },
};
