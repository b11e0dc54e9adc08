import {
  selectHasUnreadFarSide,
  selectHintedEndingId,
  selectKnownSecrets,
} from '@tidelock/app/store/profile/selectors';
import { openFarSide } from '@tidelock/app/store/reader/open-thunks';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { createReading, planNewGame, planNextChapter } from '@tidelock/shared';
import { includesSerial, listRouteChapterIds } from '@tidelock/story/runtime';
import { beforeEach, describe, expect, it } from 'vitest';
import { builtStory } from '../support/built-story';
import { launchHeadlessApp, pickBest, pickNeutral, pickWorst } from '../support/headless-app';

let app;
beforeEach(async () => {
  app = await launchHeadlessApp();
  await app.dispatch(buyProduct('all_routes'));
});

describe.each([
  ['A', 'bare-hands', 'ballast'],
  ['B', 'margin-of-error', 'long-watch'],
  ['C', 'all-clear', 'long-wave'],
])('route %s', (routeId, firstEnding, secondEnding) => {
  const chapterIds = listRouteChapterIds(routeId);

  async function readAtAffinity(chapterId, affinity) {
    await app.openPlanned(() =>
      createReading(chapterId, { [`affinity${routeId}`]: affinity }, false),
    );
    app.finishChapter(pickNeutral);
  }

  it.each([
    [firstEnding, pickBest, secondEnding],
    [secondEnding, pickWorst, firstEnding],
  ])('plays from New Game to %s', async (endingId, strategy, otherEndingId) => {
    await app.openPlanned(planNewGame);
    app.finishChapter(
      (options) =>
        options.find(({ flagDelta }) => flagDelta[`keel${routeId}`]) ?? strategy(options),
    );
    for (const chapterId of chapterIds) {
      await app.openPlanned((data) =>
        planNextChapter(data, app.getState().reader.reading, chapterId),
      );
      app.finishChapter(strategy);
    }
    expect(app.getData().progress).toMatchObject({
      endingsReached: [endingId],
      unlockedCgIds: expect.arrayContaining([endingId]),
    });
    expect(selectHintedEndingId(app.getState(), routeId)).toBe(otherEndingId);
  });

  it.each([
    [59, secondEnding],
    [60, firstEnding],
  ])('ends at affinity %i with %s', async (affinity, expected) => {
    await readAtAffinity(chapterIds.at(-1), affinity);
    expect(app.getData().progress.endingsReached).toEqual([expected]);
  });

  it.each([
    [39, 1],
    [40, 2],
    [69, 2],
    [70, 3],
  ])(
    'dives at affinity %i to depth %i in all five Synchro scenes',
    async (affinity, expectedDepth) => {
      for (const chapterId of chapterIds.filter((_, index) => index % 2 === 0)) {
        await readAtAffinity(chapterId, affinity);
        const played = builtStory.index.chapters[chapterId].depthSerials.map((serial) =>
          includesSerial(app.getRun().trail, serial),
        );
        expect(played).toEqual([1, 2, 3].map((depth) => depth === expectedDepth));
      }
    },
  );
});

it.each(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'])(
  'reaches the full moon and the Night in the order %s',
  async (order) => {
    await app.readChapters(['prologue', ...[...order].flatMap(listRouteChapterIds)]);
    expect(selectKnownSecrets(app.getState())).toHaveLength(15);
    expect(selectHasUnreadFarSide(app.getState(), 'prologue')).toBe(true);
    await app.dispatch(openFarSide('prologue'));
    expect(app.getStop().stage).toMatchObject({
      farSide: { secretId: 'night' },
      cgId: 'four-children',
    });
  },
);
