import { BLACKOUT } from './blackout';
import { EMBANKMENT_VIEW } from './embankment-view';
import { GATE_OPENING } from './gate-opening';
import { skyMatte } from './matte';

export const ROUTE_A_PLATES = {
  blackout: BLACKOUT,
  'blackout-sky': skyMatte(BLACKOUT),
  'embankment-view': EMBANKMENT_VIEW,
  'gate-opening': GATE_OPENING,
};
