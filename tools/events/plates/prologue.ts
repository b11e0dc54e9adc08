import { FERRY_VIEW } from './ferry-view';
import { MOONRISE } from './moonrise';
import { POOL_LIT } from './pool-views';
import { STORM_WALK } from './storm-walk';

export const PROLOGUE_PLATES = {
  moonrise: MOONRISE,
  'ferry-view': FERRY_VIEW,
  'pool-lit': POOL_LIT,
  'storm-walk': STORM_WALK,
};
