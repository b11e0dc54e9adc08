import { EMPTY_READING_DATA, type ReadingData } from '../records/reading-data';
import { UNLOCK_DURATION_SEC } from '../rules/timer';
import { mergeMaps, mergeReadingData } from './merge';
import { createSyncMessage, type RecordVersions, type SyncRequest } from './protocol';

/** What a backend stores for one account. */
export interface SyncDocument {
  data: ReadingData;
  /** The earliest start of each waiting chapter's timer, by the backend's clock. */
  timerStartMs: Record<string, number>;
}

export const EMPTY_SYNC_DOCUMENT: SyncDocument = { data: EMPTY_READING_DATA, timerStartMs: {} };

export function applySyncRequest(
  document: SyncDocument,
  request: SyncRequest,
  nowMs: number,
): SyncDocument {
  const data = mergeReadingData(document.data, request);
  const reportedStarts = Object.fromEntries(
    Object.entries(request.timerElapsedMs).map(([chapterId, elapsedMs]) => [
      chapterId,
      nowMs - elapsedMs,
    ]),
  );
  const waitingStarts = Object.entries(
    mergeMaps(document.timerStartMs, reportedStarts, Math.min),
  ).filter(([chapterId]) => data.progress.chapterStates[chapterId] === 'waiting');
  return { data, timerStartMs: Object.fromEntries(waitingStarts) };
}

/** Builds a reply without its entitlements. `GET /sync` passes no `clientVersions`. */
export function createSyncReply(
  document: SyncDocument,
  nowMs: number,
  clientVersions: RecordVersions = {},
): SyncRequest {
  const timerElapsedMs = Object.fromEntries(
    Object.entries(document.timerStartMs).map(([chapterId, startMs]) => [
      chapterId,
      Math.min(UNLOCK_DURATION_SEC * 1000, Math.max(0, nowMs - startMs)),
    ]),
  );
  return createSyncMessage(document.data, timerElapsedMs, clientVersions);
}
