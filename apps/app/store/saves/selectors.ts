import { SAVE_SLOTS, type SaveSlot } from '@tidelock/shared';
import { selectContinueReading } from '../profile/selectors';
import type { SlotFault } from '../profile/slice';
import type { RootState } from '../types';

export function selectSlotFault({ profile }: RootState, slot: number): SlotFault | null {
  const fault = profile.slotFaults[slot] ?? null;
  // A damaged slot gives way to a good copy from the server.
  return fault === 'damaged' && profile.data.saves[slot] ? null : fault;
}

export function selectSave(state: RootState, slot: number): SaveSlot | null {
  return selectSlotFault(state, slot) ? null : (state.profile.data.saves[slot]?.value ?? null);
}

export const selectSavedAt = (state: RootState, slot: number) =>
  state.profile.data.saves[slot]?.savedAt ?? '';

export function selectFirstEmptySlot(state: RootState): number | undefined {
  return SAVE_SLOTS.find(
    (slot) =>
      !selectSave(state, slot) &&
      !selectSlotFault(state, slot) &&
      !state.profile.displacedSaves[slot],
  );
}

export function selectNewestSlot(state: RootState): number | undefined {
  return SAVE_SLOTS.filter((slot) => selectSave(state, slot)).sort(
    (a, b) => Date.parse(selectSavedAt(state, b)) - Date.parse(selectSavedAt(state, a)),
  )[0];
}

/** True when the last reading is mid-chapter, at a position that none of the twelve slots holds. */
export function selectHasUnsavedProgress(state: RootState): boolean {
  const run = (state.reader.reading ?? selectContinueReading(state))?.run;
  if (!run || run.isFinished) return false;
  const describePosition = ({ chapterId, trail, picks }: typeof run) =>
    JSON.stringify([chapterId, trail, picks]);
  return !SAVE_SLOTS.some((slot) => {
    const save = selectSave(state, slot);
    return save && describePosition(save.reading.run) === describePosition(run);
  });
}
