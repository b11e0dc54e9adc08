import {
  SAVE_SLOTS,
  saveSlotSchema,
  stampValue,
  type SaveSlot,
  type Stamped,
} from '@tidelock/shared';
import { noticeShown } from '../notice-slice';
import { displacedSaveDropped, slotFaultCleared, slotWritten } from '../profile/slice';
import { createCurrentSave } from '../reader/selectors';
import { getProfileKey } from '../storage/profile-records';
import type { AppThunk, RootState } from '../types';
import { createWriteContext } from '../write-context';
import { selectFirstEmptySlot, selectSave, selectSlotFault } from './selectors';

const getSlotKey = (state: RootState, slot: number) =>
  getProfileKey(state.profile.id, `saves/${slot}`);

/** Runs `task` in the write queue. Reports a failure, and resolves to whether it succeeded. */
const runSlotTask =
  (task: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { records }) => {
    try {
      await records.enqueue(() => dispatch(task));
      return true;
    } catch {
      dispatch(noticeShown({ key: 'saveFailed', tone: 'error' }));
      return false;
    }
  };

/** Writes before it dispatches, so that the screen never shows a save that storage refused. */
const storeSlotRecord =
  (slot: number, record: Stamped<SaveSlot>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    if (!SAVE_SLOTS.includes(slot) || selectSlotFault(getState(), slot))
      throw new Error(`Slot ${slot} is not writable.`);
    await records.write(getSlotKey(getState(), slot), record);
    dispatch(slotWritten({ slot, record }));
  };

const replaceSlot =
  (
    slot: number,
    save: SaveSlot | null,
    key: 'saved' | 'saveDeleted' | 'saveRestored',
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, context) => {
    const previous = getState().profile.data.saves[slot];
    await dispatch(storeSlotRecord(slot, stampValue(save, previous, createWriteContext(context))));
    const undoSave = key === 'saveRestored' ? undefined : (previous?.value ?? undefined);
    dispatch(noticeShown({ key, tone: 'success', slot, undoSave }));
  };

export const saveToSlot =
  (slot: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const save = createCurrentSave(getState());
    if (save) await dispatch(runSlotTask(replaceSlot(slot, save, 'saved')));
  };

/** Saves to the first empty slot, and never overwrites. */
export const quickSave = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const save = createCurrentSave(getState());
  if (!save) return;
  await dispatch(
    runSlotTask(async () => {
      const slot = selectFirstEmptySlot(getState());
      if (slot) await dispatch(replaceSlot(slot, save, 'saved'));
      else dispatch(noticeShown({ key: 'slotsFull', tone: 'error' }));
    }),
  );
};

export const restoreSave = (slot: number, save: SaveSlot) =>
  runSlotTask(replaceSlot(slot, save, 'saveRestored'));

export const deleteSave = (slot: number) =>
  runSlotTask(async (dispatch, getState, { records }) => {
    if (selectSlotFault(getState(), slot) !== 'damaged')
      return dispatch(replaceSlot(slot, null, 'saveDeleted'));
    // No deletion marker: it would erase a good copy on the server.
    await records.remove(getSlotKey(getState(), slot));
    dispatch(slotFaultCleared(slot));
    dispatch(noticeShown({ key: 'saveDeleted', tone: 'success', slot }));
  });

/** Takes back a save that sync replaced. */
export const restoreDisplacedSave =
  (slot: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const save = getState().profile.displacedSaves[slot];
    if (save && (await dispatch(runSlotTask(replaceSlot(slot, save, 'saved')))))
      dispatch(displacedSaveDropped(slot));
  };

/** Adds a thumbnail to the write `writeId`. Any failure leaves the save as it is, unreported. */
export const attachThumbnail =
  (slot: number, writeId: string, thumbnail: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { records }) =>
    records
      .enqueue(async () => {
        const record = getState().profile.data.saves[slot];
        if (record?.writeId !== writeId) return;
        const value = saveSlotSchema.parse({ ...selectSave(getState(), slot), thumbnail });
        await dispatch(storeSlotRecord(slot, { ...record, value }));
      })
      .catch(() => undefined);
