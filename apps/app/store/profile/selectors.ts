import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  AUTOSAVE_SLOT,
  computeSecretFlags,
  getBookmarkedChapterId,
  getChapterAccess,
  getSecretStatus,
  listUnreadFarSide,
  planContinue,
} from '@tidelock/shared';
import {
  getSecretFlag,
  type ChapterId,
  type RouteId,
  type SecretSummary,
} from '@tidelock/story/runtime';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../types';

export const selectStoryIndex = (state: RootState) => state.story.index;
export const selectReadingData = (state: RootState) => state.profile.data;
export const selectReadLineIds = (state: RootState) => state.profile.data.progress.readLineIds;
export const selectEndingsReached = (state: RootState) =>
  state.profile.data.progress.endingsReached;
export const selectUnlockedCgIds = (state: RootState) => state.profile.data.progress.unlockedCgIds;

export const selectChapterAccess = (state: RootState, chapterId: ChapterId) =>
  getChapterAccess(chapterId, state.profile.data.progress.chapterStates, state.shop.entitlements);

/** A chapter's title and cover stay hidden until the reader has opened it. */
export const selectHasOpenedChapter = (state: RootState, chapterId: ChapterId) =>
  chapterId in selectReadLineIds(state);

export const selectBookmarkedChapterId = (state: RootState, routeId: RouteId) =>
  getBookmarkedChapterId(state.profile.data, routeId);

export const selectSecretFlags = createSelector(
  [(state: RootState) => state.story.index.secrets, selectReadLineIds],
  computeSecretFlags,
  // Read marks change on every line, and the flags almost never do.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectSecretStatus = (state: RootState, secret: SecretSummary) =>
  getSecretStatus(secret, selectReadLineIds(state));

export const selectKnownSecrets = createSelector(
  [selectStoryIndex, selectSecretFlags],
  ({ secrets }, flags) => secrets.filter(({ id }) => flags[getSecretFlag(id)]),
);

export const selectHasUnreadFarSide = (state: RootState, chapterId: ChapterId) =>
  selectHasOpenedChapter(state, chapterId) &&
  listUnreadFarSide(
    state.story.index.chapters[chapterId],
    selectSecretFlags(state),
    selectReadLineIds(state),
  ).length > 0;

/** The ending to hint at: the one still missing once the route's other is reached. */
export function selectHintedEndingId(state: RootState, routeId: RouteId | null): string | null {
  const missing = state.story.index.endings.filter(
    (ending) => ending.routeId === routeId && !selectEndingsReached(state).includes(ending.id),
  );
  return missing.length === 1 ? (missing[0]?.id ?? null) : null;
}

/** What was read last on this device. */
export const selectContinueReading = ({ profile }: RootState) =>
  profile.displacedSaves[AUTOSAVE_SLOT]?.reading ?? planContinue(profile.data);

/** What another device has read since. */
export const selectOtherDeviceReading = ({ profile }: RootState) =>
  profile.displacedSaves[AUTOSAVE_SLOT] ? planContinue(profile.data) : null;

/** In gallery order. */
export const selectUnlockedPictures = createSelector(
  [selectStoryIndex, selectUnlockedCgIds],
  ({ pictures }, unlockedIds) => pictures.filter(({ id }) => unlockedIds.includes(id)),
);
