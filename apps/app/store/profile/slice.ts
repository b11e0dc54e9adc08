import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  EMPTY_READING_DATA,
  recordVisit,
  type DisplacedSaves,
  type ReadingData,
  type RecordVersions,
  type SaveSlot,
  type Stamped,
  type Unlocks,
  type UnlockTimers,
} from '@tidelock/shared';
import { readingMoved } from '../reader/slice';

export const GUEST_PROFILE_ID = 'guest';
export type SlotFault = 'damaged' | 'newer';

/** One account's data on this device. */
export interface Profile {
  id: string;
  data: ReadingData;
  timers: UnlockTimers;
  displacedSaves: DisplacedSaves;
  /** The record versions in the server's last reply. */
  serverVersions: RecordVersions;
  lastSyncedAt: string | null;
  /** Slots whose stored record could not be read. They are absent from `data.saves`. */
  slotFaults: Record<string, SlotFault>;
}

const initialState: Profile = {
  id: GUEST_PROFILE_ID,
  data: EMPTY_READING_DATA,
  timers: {},
  displacedSaves: {},
  serverVersions: {},
  lastSyncedAt: null,
  slotFaults: {},
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileChanged(state, { payload }: PayloadAction<Partial<Profile>>) {
      Object.assign(state, payload);
    },
    unlocksChanged(state, { payload }: PayloadAction<Unlocks>) {
      Object.assign(state.data.progress.chapterStates, payload.chapterStates);
      state.timers = payload.timers;
    },
    slotWritten(state, { payload }: PayloadAction<{ slot: number; record: Stamped<SaveSlot> }>) {
      state.data.saves[payload.slot] = payload.record;
    },
    slotFaultCleared(state, { payload: slot }: PayloadAction<number>) {
      delete state.slotFaults[slot];
    },
    displacedSaveDropped(state, { payload: slot }: PayloadAction<number>) {
      delete state.displacedSaves[slot];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(readingMoved, (state, { payload }) => {
      const { progress } = original(state.data) as ReadingData;
      state.data.progress = recordVisit(progress, payload.reading.run, payload.visitedLines);
    }),
});

export const {
  profileChanged,
  unlocksChanged,
  slotWritten,
  slotFaultCleared,
  displacedSaveDropped,
} = profileSlice.actions;
