import { getPreviousChapterId, listRouteChapterIds, ROUTE_IDS } from '@tidelock/story/runtime';
import type { Entitlement } from '../records/entitlement';
import type { ChapterStates } from '../records/progress';
import { findWaitingChapterId, getChapterAccess } from './access';
import { getRemainingMs, startTimer, type ClockSample, type UnlockTimer } from './timer';

/** By chapter id. */
export type UnlockTimers = Record<string, UnlockTimer>;

export interface Unlocks {
  chapterStates: ChapterStates;
  timers: UnlockTimers;
}

/**
 * Opens chapters whose timer has run out, and keeps one timer on each route's earliest locked
 * chapter that follows a read one. `timers` must already be ticked to `now`.
 * `remoteElapsedMs` holds other devices' elapsed time, by chapter id; the larger value wins.
 */
export function reconcileUnlocks(
  unlocks: Unlocks,
  entitlements: readonly Entitlement[],
  now: ClockSample,
  remoteElapsedMs: Record<string, number> = {},
): Unlocks {
  const chapterStates = { ...unlocks.chapterStates };
  const timers: UnlockTimers = {};
  for (const routeId of ROUTE_IDS) {
    const chapterId =
      findWaitingChapterId(routeId, chapterStates) ??
      listRouteChapterIds(routeId).find(
        (id) =>
          getChapterAccess(id, chapterStates, entitlements) === 'locked' &&
          chapterStates[getPreviousChapterId(id) ?? ''] === 'read',
      );
    if (!chapterId) continue;

    const localTimer = unlocks.timers[chapterId] ?? startTimer(chapterId, now);
    const timer = {
      ...localTimer,
      elapsedMs: Math.max(localTimer.elapsedMs, remoteElapsedMs[chapterId] ?? 0),
    };
    const isWaiting = getRemainingMs(timer) > 0;
    chapterStates[chapterId] = isWaiting ? 'waiting' : 'unlocked';
    if (isWaiting) timers[chapterId] = timer;
  }
  return { chapterStates, timers };
}
