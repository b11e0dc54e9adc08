import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SaveSlot } from '@tidelock/shared';
import type { ChapterId } from '@tidelock/story/runtime';
import type english from '../locales/en.json';

export interface Notice {
  key: keyof typeof english.notice;
  tone: 'success' | 'info' | 'error';
  slot?: number;
  chapterId?: ChapterId;
  /** Offers Undo, which writes this back to `slot`. */
  undoSave?: SaveSlot;
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_state, { payload }: PayloadAction<Notice>) => payload,
  },
});

export const { noticeShown } = noticeSlice.actions;
