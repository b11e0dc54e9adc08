import { BLACKOUT } from './blackout';
import { skyMatte } from './matte';

export const ROUTE_A_PLATES = {
  blackout: BLACKOUT,
  'blackout-sky': skyMatte(BLACKOUT),
};
