import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChapterScript, StoryIndex } from '@tidelock/story/runtime';
import { EMPTY_TEXT, type LocalizedTable } from './localized-text';

interface StoryState {
  index: StoryIndex;
  menuText: LocalizedTable;
  /** The one chapter in memory. */
  script: ChapterScript | null;
  chapterText: LocalizedTable;
}

export const storySlice = createSlice({
  name: 'story',
  // `createAppStore` preloads `index`.
  initialState: { menuText: EMPTY_TEXT, script: null, chapterText: EMPTY_TEXT } as StoryState,
  reducers: {
    storyLoaded(state, { payload }: PayloadAction<Partial<Omit<StoryState, 'index'>>>) {
      Object.assign(state, payload);
    },
  },
});

export const { storyLoaded } = storySlice.actions;
