import { selectBacklog } from '@tidelock/app/store/reader/selectors';
import { rewindLine } from '@tidelock/app/store/reader/step-thunks';
import { selectHasUnsavedProgress, selectSave } from '@tidelock/app/store/saves/selectors';
import {
  attachThumbnail,
  deleteSave,
  quickSave,
  restoreSave,
  saveToSlot,
} from '@tidelock/app/store/saves/thunks';
import { shopChanged } from '@tidelock/app/store/shop/slice';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import {
  createSaveSlot,
  decodeRecord,
  encodeRecord,
  SAVE_SLOTS,
  saveSlotSchema,
} from '@tidelock/shared';
import {
  CHAPTER_IDS,
  createChapterScript,
  getCurrentStop,
  resumeRun,
  startRun,
} from '@tidelock/story/runtime';
import { playToEnd } from '@tidelock/story/testing';
import { beforeEach, describe, expect, it } from 'vitest';
import { builtStory } from '../support/built-story';
import { launchHeadlessApp } from '../support/headless-app';
import { createSeededRandom } from '../support/seeded-random';

const getSave = (slot) => selectSave(app.getState(), slot);

let app;
beforeEach(async () => {
  app = await launchHeadlessApp();
  await app.openChapter('prologue');
});

it.each(CHAPTER_IDS)(
  'restores the run and the stage at every line of a random path through %s',
  async (chapterId) => {
    const getRandomInt = createSeededRandom(CHAPTER_IDS.indexOf(chapterId) * 7919);
    const script = createChapterScript(
      chapterId,
      JSON.parse(await builtStory.readFile(`script/${chapterId}`)),
    );
    const text = JSON.parse(await builtStory.readFile(`en/${chapterId}`));
    const secretFlags = Object.fromEntries(
      [...builtStory.index.secrets, { id: 'night' }].map(({ id }) => [`secret_${id}`, 1]),
    );
    const start = startRun(
      script,
      { affinityA: getRandomInt(80), affinityB: getRandomInt(80), affinityC: getRandomInt(80) },
      secretFlags,
    );

    for (const run of playToEnd(
      script,
      start,
      (options) => options[getRandomInt(options.length)],
      secretFlags,
    )) {
      const { stage, line } = getCurrentStop(script, run);
      const save = createSaveSlot({ run, isReplay: false, replayResults: [] }, stage, {
        key: line.id,
        text: text[line.textKey] ?? '',
        locale: 'en',
      });
      const { value } = decodeRecord(encodeRecord(save), saveSlotSchema);
      const loadedRun = resumeRun(script, value.reading.run, secretFlags);
      expect([loadedRun, getCurrentStop(script, loadedRun).stage, value.stage]).toEqual([
        run,
        stage,
        stage,
      ]);
    }
  },
);

it.each([
  ['at a choice', 'a1', ({ line }) => line.type === 'choice'],
  ['on a picture', 'c1', ({ line }) => line.type === 'cg'],
  [
    'inside a Synchro scene',
    'a1',
    ({ stage }) => stage.isSynchro && stage.background?.startsWith('sea-'),
  ],
  ['inside a far-side passage', 'a1', ({ stage }) => stage.farSide],
])('loads a save made %s, with its backlog and Rewind', async (_name, chapterId, isTarget) => {
  await app.readChapters(['c1']);
  await app.openChapter(chapterId);
  app.readUntil(isTarget);
  await app.dispatch(saveToSlot(4));
  const restarted = await app.relaunch();
  await restarted.loadSlot(4);
  const describeReading = (device) => [
    device.getRun(),
    device.getStop(),
    selectBacklog(device.getState()),
  ];
  expect(describeReading(restarted)).toEqual(describeReading(app));
  for (const device of [app, restarted]) device.dispatch(rewindLine());
  expect(restarted.getStop()).toEqual(app.getStop());
});

it('keeps the old save, and says so, when storage is full', async () => {
  await app.dispatch(saveToSlot(1));
  const oldSave = getSave(1);
  app.readLines(2);
  app.storage.isFull = true;
  await app.dispatch(saveToSlot(1));
  expect(app.getState().notice.key).toBe('saveFailed');
  expect([getSave(1), selectSave((await app.relaunch()).getState(), 1)]).toEqual([
    oldSave,
    oldSave,
  ]);
});

it.each([
  ['an overwrite', saveToSlot],
  ['a deletion', deleteSave],
])('undoes %s', async (_name, changeSlot) => {
  await app.dispatch(saveToSlot(1));
  const oldSave = getSave(1);
  app.readLines(2);
  await app.dispatch(changeSlot(1));
  expect(getSave(1)).not.toEqual(oldSave);
  await app.dispatch(restoreSave(1, app.getState().notice.undoSave));
  expect(getSave(1)).toEqual(oldSave);
});

it.each([0, 13])('refuses to write slot %i by hand', async (slot) => {
  await app.dispatch(saveToSlot(slot));
  expect(app.getState().notice.key).toBe('saveFailed');
});

describe('a quick save', () => {
  it('takes the first empty slot each time, even twice at once', async () => {
    await app.dispatch(saveToSlot(2));
    await Promise.all([app.dispatch(quickSave()), app.dispatch(quickSave())]);
    expect(SAVE_SLOTS.filter(getSave)).toEqual([1, 2, 3]);
  });

  it('never overwrites', async () => {
    for (const slot of SAVE_SLOTS) await app.dispatch(saveToSlot(slot));
    const before = SAVE_SLOTS.map(getSave);
    app.readLines(1);
    await app.dispatch(quickSave());
    expect([SAVE_SLOTS.map(getSave), app.getState().notice.key]).toEqual([before, 'slotsFull']);
  });
});

it.each([
  ['is attached to its write', 'AAAA', true, 'AAAA'],
  ['is dropped when it is over 20 KB', 'A'.repeat(20_001), true, ''],
  ['is dropped when the slot has been written again', 'AAAA', false, ''],
])('a thumbnail %s', async (_name, thumbnail, isSameWrite, expected) => {
  await app.dispatch(saveToSlot(1));
  await app.dispatch(
    attachThumbnail(1, isSameWrite ? app.getData().saves[1].writeId : 'older', thumbnail),
  );
  expect([getSave(1).thumbnail, app.getState().notice.key]).toEqual([expected, 'saved']);
});

it('knows whether a slot holds the current position', async () => {
  await app.dispatch(saveToSlot(1));
  expect(selectHasUnsavedProgress(app.getState())).toBe(false);
  app.readLines(1);
  expect(selectHasUnsavedProgress(app.getState())).toBe(true);
});

it('keeps a save whose chapter is locked, and does not open it', async () => {
  await app.dispatch(buyProduct('route_a'));
  await app.openChapter('a4');
  await app.dispatch(saveToSlot(1));
  app.dispatch(shopChanged({ entitlements: [] }));
  expect([await app.loadSlot(1), getSave(1).chapterId]).toEqual(['locked', 'a4']);
});
