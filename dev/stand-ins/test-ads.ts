import type { AdResult, AdService } from '@tidelock/app/services';
import { showPrompt } from './prompt';

export const testAds: AdService = {
  isReady: async () => true,
  show: () =>
    showPrompt<AdResult>(
      {
        title: 'Test video',
        body: 'This card stands in for a rewarded video.',
        artworkPath: 'pictures/key-art',
      },
      [
        ['Finish video', 'completed'],
        ['Fail to load', 'failed'],
        ['Close video', 'aborted'],
      ],
    ),
};
