import type { EventPicture } from './types';

export const ROUTE_B_PICTURES: Record<string, EventPicture> = {};
