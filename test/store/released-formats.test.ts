import {
  selectChapterAccess,
  selectContinueReading,
  selectKnownSecrets,
} from '@tidelock/app/store/profile/selectors';
import { readRemainingMs } from '@tidelock/app/store/profile/unlock-thunks';
import { getRunFlags } from '@tidelock/story/runtime';
import { beforeEach, describe, expect, it } from 'vitest';
import storedRecords from '../fixtures/released/storage-v1.json';
import { launchHeadlessApp } from '../support/headless-app';
import { MemoryStorage } from '../support/memory-storage';

// The fixture is what a released build stored. Never regenerate it: add a migration instead.
describe('records of format 1', () => {
  let app;
  beforeEach(async () => {
    const clock = {
      getSample: () => ({ wallMs: Date.UTC(2027, 0, 1, 6), monotonicMs: 0, processId: 'second' }),
    };
    app = await launchHeadlessApp({
      storage: new MemoryStorage(Object.entries(storedRecords)),
      clock,
    });
  });

  it('all decode', () => {
    const { notice, profile, settings } = app.getState();
    expect([
      notice,
      profile.slotFaults,
      Object.keys(profile.displacedSaves),
      settings.textSize,
    ]).toEqual([null, {}, ['12'], 'L']);
  });

  it('keep access, purchases and the timer', () => {
    expect(['a1', 'a2', 'b2', 'c9'].map((id) => selectChapterAccess(app.getState(), id))).toEqual([
      'read',
      'waiting',
      'locked',
      'unlocked',
    ]);
    // The stored timer had run for 320 ms, and the clock is 6 hours later.
    expect(app.dispatch(readRemainingMs('a2'))).toBe(14 * 3_600_000 - 320);
  });

  it('keep the known secrets', () => {
    expect(selectKnownSecrets(app.getState()).map(({ id }) => id)).toEqual(['wish', 'bicycle']);
  });

  it('keep the autosave', () => {
    expect(selectContinueReading(app.getState()).run.chapterId).toBe('c2');
  });

  it.each([1, 2, 12])('open slot %i at its line, with its flags', async (slot) => {
    const { lineId, flagsSnapshot } = JSON.parse(
      storedRecords[`tidelock/profiles/one/saves/${slot}`],
    ).data.value;
    await app.loadSlot(slot);
    expect([app.getStop().line.id, getRunFlags(app.getRun())]).toEqual([lineId, flagsSnapshot]);
  });
});
