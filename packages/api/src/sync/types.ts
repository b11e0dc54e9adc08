import type { Progress, RecordVersions, SyncDocument } from '@tidelock/shared';

/** JSON text of records, by `<table>.<key>`. */
export type RecordBodies = Record<string, string>;

export interface SyncSummary {
  progress: Progress;
  timerStartMs: SyncDocument['timerStartMs'];
  /** Of all the account's records, including those that were not loaded. */
  totalRecordLength: number;
}

/** An account's data, with only some of its records. */
export interface SyncState {
  /** The stored revision that this state was read at, or derives from. 0 before the first write. */
  revision: number;
  summary: SyncSummary;
  /** Of every record. */
  versions: RecordVersions;
  recordBodies: RecordBodies;
}
