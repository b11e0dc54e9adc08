import { CHAPTER_IDS, ROUTE_IDS } from '@tidelock/story/runtime';
import { SAVE_SLOTS } from '../records/reading';
import type { ReadingData, RecordTable, TableName } from '../records/reading-data';
import { stampValue, type WriteContext } from '../records/stamp';
import { comparePositions, getBookmark, getBookmarkKey } from '../rules/opening';
import type { DisplacedSaves } from './client';
import { mergeReadingData } from './merge';

/** Moves a guest's reading into an account. Unlike a merge, it loses no save of either. */
export function adoptGuestData(
  account: ReadingData,
  guest: ReadingData,
  context: WriteContext,
): { data: ReadingData; displacedSaves: DisplacedSaves } {
  // The merge returns new tables, so they are safe to modify.
  const data = mergeReadingData(account, guest);
  const displacedSaves: DisplacedSaves = {};

  /** Restamps a record that lost the merge, so that it also wins later merges. */
  function preferRecord(source: ReadingData, name: TableName, key: string | number) {
    const table: RecordTable = data[name];
    const record = source[name][key];
    if (record && table[key] !== record)
      table[key] = stampValue<unknown>(record.value, table[key], context);
  }

  for (const key of ['prologue', ...ROUTE_IDS]) {
    const guestRun = getBookmark(guest, key)?.run;
    const accountRun = getBookmark(account, key)?.run;
    if (!guestRun || !accountRun) continue;
    const further = comparePositions(guestRun, accountRun) > 0 ? guest : account;
    preferRecord(further, 'bookmarks', key);
    for (const chapterId of CHAPTER_IDS.filter((id) => getBookmarkKey(id) === key)) {
      preferRecord(further, 'entryFlags', chapterId);
      preferRecord(further, 'results', chapterId);
    }
  }

  for (const slot of SAVE_SLOTS)
    preferRecord(account.saves[slot]?.value ? account : guest, 'saves', slot);
  for (const slot of SAVE_SLOTS) {
    const guestSave = guest.saves[slot];
    const accountSave = account.saves[slot];
    if (!guestSave?.value || !accountSave?.value || guestSave.writeId === accountSave.writeId)
      continue;
    const emptySlot = SAVE_SLOTS.find((candidate) => !data.saves[candidate]?.value);
    if (emptySlot)
      data.saves[emptySlot] = stampValue(guestSave.value, data.saves[emptySlot], context);
    else displacedSaves[slot] = guestSave.value;
  }
  return { data, displacedSaves };
}
