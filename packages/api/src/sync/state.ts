import {
  buildTables,
  idListSchema,
  listRecordVersions,
  TABLE_NAMES,
  type RecordTable,
  type SyncDocument,
  type TableName,
} from '@tidelock/shared';
import type { RecordBodies, SyncState } from './types';

/** Half the body limit, so that a device can always upload a whole account again. */
const MAX_TOTAL_RECORD_LENGTH = 1_000_000;
const MAX_READ_RANGE_COUNT = 30_000;

function parseTable(recordBodies: RecordBodies, tableName: TableName): RecordTable {
  const prefix = `${tableName}.`;
  const table: RecordTable = {};
  for (const [name, body] of Object.entries(recordBodies)) {
    if (name.startsWith(prefix)) table[name.slice(prefix.length)] = JSON.parse(body);
  }
  return table;
}

export function buildDocument({ summary, recordBodies }: SyncState): SyncDocument {
  const tables = buildTables((tableName) => parseTable(recordBodies, tableName));
  return { data: { progress: summary.progress, ...tables }, timerStartMs: summary.timerStartMs };
}

/** Returns what to write so that `stored` becomes `merged`. It holds only the changed records. */
export function buildUpdatedState(stored: SyncState, merged: SyncDocument): SyncState {
  const { data, timerStartMs } = merged;
  const versions = { ...stored.versions, ...listRecordVersions(data) };
  const recordBodies: RecordBodies = {};
  let { totalRecordLength } = stored.summary;

  for (const tableName of TABLE_NAMES) {
    for (const [key, record] of Object.entries(data[tableName])) {
      const name = `${tableName}.${key}`;
      if (versions[name] === stored.versions[name]) continue;
      const body = JSON.stringify(record);
      recordBodies[name] = body;
      totalRecordLength += body.length - (stored.recordBodies[name]?.length ?? 0);
    }
  }

  const summary = { progress: data.progress, timerStartMs, totalRecordLength };
  return { revision: stored.revision, summary, versions, recordBodies };
}

/** Valid requests can add up to an account whose reply the app's schema would refuse. */
export function isWithinLimits({ summary, versions }: SyncState): boolean {
  const { readLineIds, chapterStates, unlockedCgIds, endingsReached } = summary.progress;
  const idLists = [
    Object.keys(versions),
    Object.keys(readLineIds),
    Object.keys(chapterStates),
    unlockedCgIds,
    endingsReached,
  ];
  const rangeCount = Object.values(readLineIds).reduce((sum, ranges) => sum + ranges.length, 0);
  return (
    summary.totalRecordLength <= MAX_TOTAL_RECORD_LENGTH &&
    rangeCount <= MAX_READ_RANGE_COUNT &&
    idLists.every((ids) => idListSchema.safeParse(ids).success)
  );
}
