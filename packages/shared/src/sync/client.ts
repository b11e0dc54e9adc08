import { AUTOSAVE_SLOT, SAVE_SLOTS, type SaveSlot } from '../records/reading';
import type { ReadingData } from '../records/reading-data';
import type { UnlockTimers } from '../rules/unlocks';
import { createSyncMessage, type RecordVersions, type SyncRequest } from './protocol';

/** Saves that a merge replaced, by slot, kept on the device until the reader decides. */
export type DisplacedSaves = Record<string, SaveSlot>;

export function createSyncRequest(
  data: ReadingData,
  timers: UnlockTimers,
  serverVersions: RecordVersions,
): SyncRequest {
  const timerElapsedMs = Object.fromEntries(
    Object.values(timers).map(({ chapterId, elapsedMs }) => [chapterId, Math.floor(elapsedMs)]),
  );
  return createSyncMessage(data, timerElapsedMs, serverVersions);
}

/**
 * Finds the saves of `local` that `merged` replaced and the server never acknowledged. The autosave
 * counts whenever it moved, so that Continue can still open this device's position.
 */
export function findDisplacedSaves(
  local: ReadingData,
  merged: ReadingData,
  serverVersions: RecordVersions,
): DisplacedSaves {
  const displaced: DisplacedSaves = {};
  for (const slot of [AUTOSAVE_SLOT, ...SAVE_SLOTS]) {
    const before = local.saves[slot];
    const after = merged.saves[slot];
    if (!before?.value || before.writeId === after?.writeId) continue;
    const isWorthKeeping =
      slot === AUTOSAVE_SLOT
        ? before.value.lineId !== after?.value?.lineId
        : !serverVersions[`saves.${slot}`]?.startsWith(before.writeId);
    if (isWorthKeeping) displaced[slot] = before.value;
  }
  return displaced;
}
