import { randomBytes } from 'node:crypto';
import { recordOpenReading } from '@tidelock/app/store/reader/open-thunks';
import { saveToSlot } from '@tidelock/app/store/saves/thunks';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { SAVE_SLOTS, type ReadingData } from '@tidelock/shared';
import { CHAPTER_IDS } from '@tidelock/story/runtime';
import { launchHeadlessApp } from '../../support/headless-app';

/** The app captures a thumbnail for each numbered slot, and none for the autosave. */
function addThumbnails(data: ReadingData, thumbnail: string): ReadingData {
  const saves = { ...data.saves };
  for (const slot of SAVE_SLOTS) {
    const record = saves[slot];
    if (record?.value) saves[slot] = { ...record, value: { ...record.value, thumbnail } };
  }
  return { ...data, saves };
}

/** Plays the real story with all 13 saves filled. Returns the data around the last chapter. */
export async function createFullAccount(thumbnailLength: number) {
  const thumbnail = randomBytes(thumbnailLength).toString('base64').slice(0, thumbnailLength);
  const app = await launchHeadlessApp();
  function captureData() {
    app.dispatch(recordOpenReading());
    return addThumbnails(app.getData(), thumbnail);
  }

  await app.dispatch(buyProduct('all_routes'));
  for (const [index, chapterId] of CHAPTER_IDS.slice(0, -1).entries()) {
    await app.openChapter(chapterId);
    app.readLines(40);
    await app.dispatch(saveToSlot((index % SAVE_SLOTS.length) + 1));
    app.finishChapter();
  }
  const beforeLastChapter = captureData();
  await app.readChapters(CHAPTER_IDS.slice(-1));
  return { beforeLastChapter, afterLastChapter: captureData() };
}
