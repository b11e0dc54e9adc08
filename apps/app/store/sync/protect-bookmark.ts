import { getBookmarkKey, planLoad, type ReadingData } from '@tidelock/shared';
import { readingFellBehind } from '../reader/slice';
import type { AppThunk } from '../types';

/** After a merge, keeps the open reading from pulling back a bookmark that has moved past it. */
export const protectBookmark =
  (dataBeforeMerge: ReadingData): AppThunk =>
  (dispatch, getState) => {
    const {
      reader: { reading },
      profile: { data },
    } = getState();
    if (!reading || reading.isReplay) return;
    const key = getBookmarkKey(reading.run.chapterId);
    if (data.bookmarks[key] !== dataBeforeMerge.bookmarks[key] && planLoad(data, reading).isReplay)
      dispatch(readingFellBehind());
  };
