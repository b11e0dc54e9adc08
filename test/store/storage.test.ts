import { selectChapterAccess, selectContinueReading } from '@tidelock/app/store/profile/selectors';
import { selectSave, selectSlotFault } from '@tidelock/app/store/saves/selectors';
import { attachThumbnail, deleteSave, saveToSlot } from '@tidelock/app/store/saves/thunks';
import { settingsChanged } from '@tidelock/app/store/settings/slice';
import { MAX_THUMBNAIL_LENGTH, SAVE_SLOTS } from '@tidelock/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { launchHeadlessApp } from '../support/headless-app';
import { MemoryStorage } from '../support/memory-storage';

const getKey = (name) => `tidelock/profiles/guest/${name}`;
const sumLengths = (entries) =>
  [...entries].reduce((total, [key, value]) => total + key.length + value.length, 0);

let app;
beforeEach(async () => {
  app = await launchHeadlessApp();
  await app.readChapters(['prologue']);
  await app.openChapter('a1');
  for (const slot of SAVE_SLOTS) await app.dispatch(saveToSlot(slot));
  app.dispatch(settingsChanged({ textSize: 'L' }));
  await app.persist();
});

function relaunchWithEdit(key, edit) {
  app.storage.items.set(key, edit(app.storage.items.get(key)));
  return app.relaunch();
}

describe.each([
  ['cut-off JSON', (text) => text.slice(0, 90)],
  ['null', () => 'null'],
  ['a wrong type', (text) => text.replace('"isFinished":false', '"isFinished":"no"')],
  ['affinity 900', (text) => text.replaceAll('"affinityA":15', '"affinityA":900')],
  ['3 MB of text', (text) => text.replace('"snippet":"', `"snippet":"${'x'.repeat(3_000_000)}`)],
])('a slot that holds %s', (_name, damage) => {
  it('is damaged, and the other eleven load', async () => {
    const restarted = await relaunchWithEdit(getKey('saves/8'), damage);
    expect(selectSlotFault(restarted.getState(), 8)).toBe('damaged');
    for (const slot of SAVE_SLOTS.filter((other) => other !== 8))
      expect(await restarted.loadSlot(slot)).toBe('opened');
  });

  it('can only be deleted', async () => {
    const restarted = await relaunchWithEdit(getKey('saves/8'), damage);
    await restarted.dispatch(saveToSlot(8));
    expect(selectSave(restarted.getState(), 8)).toBeNull();
    await restarted.dispatch(deleteSave(8));
    expect(selectSlotFault((await restarted.relaunch()).getState(), 8)).toBeNull();
  });
});

it('leaves a slot from a newer format alone', async () => {
  const restarted = await relaunchWithEdit(getKey('saves/8'), () => '{"version":2,"data":"new"}');
  await restarted.dispatch(saveToSlot(8));
  await restarted.dispatch(deleteSave(8));
  expect([
    selectSlotFault(restarted.getState(), 8),
    restarted.storage.items.get(getKey('saves/8')),
  ]).toEqual(['newer', '{"version":2,"data":"new"}']);
});

it('continues from the bookmark when the autosave is damaged', async () => {
  const restarted = await relaunchWithEdit(getKey('saves/0'), () => '{');
  expect(selectContinueReading(restarted.getState()).run).toEqual(app.getRun());
});

it.each([getKey('progress'), getKey('read/prologue'), 'tidelock/settings'])(
  'sets a damaged %s aside and uses its last good copy',
  async (key) => {
    const restarted = await relaunchWithEdit(key, () => '{');
    expect(restarted.storage.items.get(`${key}.damaged`)).toBe('{');
    const again = await restarted.relaunch();
    expect([again.getData(), again.getState().settings]).toEqual([
      app.getData(),
      app.getState().settings,
    ]);
  },
);

it('never writes over a record that it failed to read', async () => {
  const storage = new MemoryStorage(app.storage.items);
  storage.unreadableKeys.add(getKey('progress')).add(getKey('progress.backup'));
  const restarted = await launchHeadlessApp({ storage });
  await restarted.readChapters(['b1']);
  await restarted.persist();
  expect(storage.items.get(getKey('progress'))).toBe(app.storage.items.get(getKey('progress')));
});

it('reports a failed autosave, and writes it once there is room', async () => {
  app.storage.isFull = true;
  app.readLines(3);
  await app.persist();
  expect(app.getState().notice.key).toBe('storageFailed');
  app.storage.isFull = false;
  await app.persist();
  expect(selectContinueReading((await app.relaunch()).getState()).run).toEqual(app.getRun());
});

it.each([
  ['a save', () => app.dispatch(saveToSlot(1))],
  ['a choice', () => app.readLines(1)],
  ['a chapter end', () => app.finishChapter()],
])('opens whole when the app dies after any single write of %s', async (_name, act) => {
  app.readUntil(({ line }) => line.type === 'choice');
  await app.persist();
  const oldItems = [...app.storage.items];
  const oldData = app.getData();
  app.storage.writes.length = 0;
  await act();
  await app.persist();
  expect(app.storage.writes).not.toEqual([]);

  for (let count = 1; count <= app.storage.writes.length; count += 1) {
    const restarted = await launchHeadlessApp({
      storage: new MemoryStorage([...oldItems, ...app.storage.writes.slice(0, count)]),
    });
    for (const table of ['saves', 'bookmarks', 'entryFlags', 'results']) {
      for (const [key, newRecord] of Object.entries(app.getData()[table])) {
        expect([oldData[table][key], newRecord]).toContainEqual(restarted.getData()[table][key]);
      }
    }
    const result = await restarted.openPlanned(() => selectContinueReading(restarted.getState()));
    expect(
      result === 'opened' || selectChapterAccess(restarted.getState(), 'a2') === 'waiting',
    ).toBe(true);
  }
});

describe('with everything read and every slot full', () => {
  async function measureLineWrite(device) {
    await device.replayChapter('a1');
    await device.persist();
    device.storage.writes.length = 0;
    device.readLines(1);
    await device.persist();
    return sumLengths(device.storage.writes);
  }

  it('stays under 500 KB a key and 1.5 MB in all', async () => {
    await app.readEverything();
    for (const slot of SAVE_SLOTS)
      await app.dispatch(
        attachThumbnail(slot, app.getData().saves[slot].writeId, 'A'.repeat(MAX_THUMBNAIL_LENGTH)),
      );
    await app.persist();
    expect(Math.max(...[...app.storage.items.values()].map(({ length }) => length))).toBeLessThan(
      500_000,
    );
    expect(sumLengths(app.storage.items)).toBeLessThan(1_500_000);
  });

  it('writes no more for a line than it did at the start', async () => {
    const earlyLength = await measureLineWrite(app);
    await app.readEverything();
    // Write ids gain digits as the test runs.
    expect(await measureLineWrite(app)).toBeLessThan(earlyLength + 10);
  });
});
