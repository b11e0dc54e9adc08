import {
  AUTOSAVE_SLOT,
  createMapSchema,
  EMPTY_PROGRESS,
  progressSchema,
  RECORD_SCHEMA_BY_TABLE,
  recordVersionsSchema,
  SAVE_SLOTS,
  saveSlotSchema,
  serialRangesSchema,
  TABLE_NAMES,
  timestampSchema,
  unlockTimerSchema,
} from '@tidelock/shared';
import { z } from 'zod';
import type { Profile } from '../profile/slice';
import type { RecordStore } from './record-store';

export type StoredRecord = [key: string, value: unknown, hasBackup?: boolean];

/** Read marks have a key for each chapter, so that a line's write does not grow with the story. */
const progressRecordSchema = progressSchema.omit({ readLineIds: true });
const timersSchema = createMapSchema(unlockTimerSchema);
const displacedSavesSchema = createMapSchema(saveSlotSchema);
const syncRecordSchema = z.object({
  serverVersions: recordVersionsSchema,
  lastSyncedAt: timestampSchema.nullable(),
});

export const getProfileKey = (profileId: string, name: string) =>
  `tidelock/profiles/${profileId}/${name}`;

/** In write order. Positions come last, so that none points past the progress stored with it. */
export function listProfileRecords({
  id,
  data,
  timers,
  displacedSaves,
  serverVersions,
  lastSyncedAt,
}: Profile): StoredRecord[] {
  const { readLineIds, ...progress } = data.progress;
  const listTable = (name: string, table: object, hasBackup: boolean) =>
    Object.entries(table).map(([key, value]): StoredRecord => [
      getProfileKey(id, `${name}/${key}`),
      value,
      hasBackup,
    ]);
  return [
    ...listTable('read', readLineIds, true),
    [getProfileKey(id, 'progress'), progress, true],
    [getProfileKey(id, 'timers'), timers, true],
    [getProfileKey(id, 'displacedSaves'), displacedSaves],
    ...[...TABLE_NAMES].reverse().flatMap((name) => listTable(name, data[name], false)),
    [getProfileKey(id, 'sync'), { serverVersions, lastSyncedAt }],
  ];
}

async function readSlots(records: RecordStore, profileId: string) {
  const saves: Profile['data']['saves'] = {};
  const slotFaults: Profile['slotFaults'] = {};
  await Promise.all(
    [AUTOSAVE_SLOT, ...SAVE_SLOTS].map(async (slot) => {
      const result = await records.read(
        getProfileKey(profileId, `saves/${slot}`),
        RECORD_SCHEMA_BY_TABLE.saves,
      );
      if (result.status === 'ok') saves[slot] = result.value;
      else if (result.status !== 'missing')
        slotFaults[slot] = result.status === 'newer' ? 'newer' : 'damaged';
    }),
  );
  return { saves, slotFaults };
}

export async function readProfile(records: RecordStore, id: string): Promise<Profile> {
  const storedKeys = await records.listKeys();
  const readRecord = <Value>(name: string, schema: z.ZodType<Value>) =>
    records.readOrRecover(getProfileKey(id, name), schema);

  async function readTable<Value>(name: string, schema: z.ZodType<Value>) {
    const prefix = getProfileKey(id, `${name}/`);
    const table: Record<string, Value> = {};
    await Promise.all(
      storedKeys
        .filter((key) => key.startsWith(prefix))
        .map(async (key) => {
          const value = await records.readOrRecover(key, schema);
          if (value !== undefined) table[key.slice(prefix.length)] = value;
        }),
    );
    return table;
  }

  const [
    { saves, slotFaults },
    bookmarks,
    entryFlags,
    results,
    readLineIds,
    progress,
    timers,
    displacedSaves,
    sync,
  ] = await Promise.all([
    readSlots(records, id),
    readTable('bookmarks', RECORD_SCHEMA_BY_TABLE.bookmarks),
    readTable('entryFlags', RECORD_SCHEMA_BY_TABLE.entryFlags),
    readTable('results', RECORD_SCHEMA_BY_TABLE.results),
    readTable('read', serialRangesSchema),
    readRecord('progress', progressRecordSchema),
    readRecord('timers', timersSchema),
    readRecord('displacedSaves', displacedSavesSchema),
    readRecord('sync', syncRecordSchema),
  ]);
  const profile: Profile = {
    id,
    data: {
      progress: { ...EMPTY_PROGRESS, ...progress, readLineIds },
      saves,
      bookmarks,
      entryFlags,
      results,
    },
    timers: timers ?? {},
    displacedSaves: displacedSaves ?? {},
    serverVersions: sync?.serverVersions ?? {},
    lastSyncedAt: sync?.lastSyncedAt ?? null,
    slotFaults,
  };
  for (const [key, value] of listProfileRecords(profile)) records.markStored(key, value);
  return profile;
}

export async function removeProfile(records: RecordStore, profile: Profile): Promise<void> {
  for (const [key] of listProfileRecords(profile)) await records.remove(key);
}
