import type { AdService } from '../services';

/** The release has no ad vendor, so the app answers "Video unavailable, try again later." */
export const unavailableAds: AdService = {
  isReady: async () => false,
  show: async () => 'failed',
};
