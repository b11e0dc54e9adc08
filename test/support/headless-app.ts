import type { Services } from '@tidelock/app/services';
import { createAppStore } from '@tidelock/app/store/create-store';
import { launchApp } from '@tidelock/app/store/lifecycle';
import { openReading, recordOpenReading } from '@tidelock/app/store/reader/open-thunks';
import {
  selectIsAtChoice,
  selectOptions,
  selectRun,
  selectStop,
} from '@tidelock/app/store/reader/selectors';
import { revealDismissed } from '@tidelock/app/store/reader/slice';
import { advanceLine, pickOption, skipLines } from '@tidelock/app/store/reader/step-thunks';
import { saveToSlot } from '@tidelock/app/store/saves/thunks';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { persistState } from '@tidelock/app/store/storage/persist';
import {
  planChapter,
  planLoad,
  planReplay,
  SAVE_SLOTS,
  type Reading,
  type ReadingData,
} from '@tidelock/shared';
import {
  CHAPTER_IDS,
  isAffinityFlag,
  type ChapterId,
  type ScriptOption,
  type Stop,
} from '@tidelock/story/runtime';
import { MemoryStorage } from './memory-storage';
import { createTestServices } from './test-services';

type Strategy = (options: ScriptOption[]) => ScriptOption;

const getScore = ({ flagDelta }: ScriptOption) =>
  Object.entries(flagDelta).find(([name]) => isAffinityFlag(name))?.[1] ?? 0;
export const pickBest: Strategy = (options) =>
  options.toSorted((a, b) => getScore(b) - getScore(a))[0];
export const pickWorst: Strategy = (options) =>
  options.toSorted((a, b) => getScore(a) - getScore(b))[0];
export const pickNeutral: Strategy = (options) => options.find((option) => getScore(option) === 0);

/** The real store and the real story, without screens. */
export async function launchHeadlessApp({
  storage = new MemoryStorage(),
  ...overrides
}: Partial<Services> & { storage?: MemoryStorage } = {}) {
  const services = createTestServices({ storage, ...overrides });
  const { dispatch, getState } = createAppStore(services);
  await dispatch(launchApp());

  const app = {
    services,
    storage,
    dispatch,
    getState,
    getData: () => getState().profile.data,
    getRun: () => selectRun(getState()),
    getStop: () => selectStop(getState()),
    persist: () => dispatch(persistState()),
    /** Launches a second app from a copy of what this one has stored so far. */
    relaunch: (changes: Partial<Services> = {}) =>
      launchHeadlessApp({ ...services, ...changes, storage: new MemoryStorage(storage.items) }),
    openPlanned(planReading: (data: ReadingData) => Reading) {
      dispatch(recordOpenReading());
      return dispatch(openReading(planReading(app.getData())));
    },
    openChapter: (chapterId: ChapterId) => app.openPlanned((data) => planChapter(data, chapterId)),
    replayChapter: (chapterId: ChapterId) => app.openPlanned((data) => planReplay(data, chapterId)),
    loadSlot: (slot: number) =>
      app.openPlanned((data) => planLoad(data, data.saves[slot].value.reading)),
    readLines(lineCount: number, strategy = pickBest) {
      for (let index = 0; index < lineCount; index += 1) {
        if (getState().reader.reveal) dispatch(revealDismissed());
        dispatch(
          selectIsAtChoice(getState())
            ? pickOption(strategy(selectOptions(getState())).serial)
            : advanceLine(),
        );
      }
    },
    readUntil(isTarget: (stop: Stop) => unknown, strategy = pickBest) {
      while (!isTarget(app.getStop())) {
        if (app.getRun().isFinished) throw new Error('The chapter ended before the target stop.');
        app.readLines(1, strategy);
      }
    },
    finishChapter(strategy = pickBest) {
      while (!app.getRun().isFinished) {
        dispatch(skipLines(Infinity, false));
        app.readLines(1, strategy);
      }
    },
    async readChapters(chapterIds: ChapterId[], strategy = pickBest) {
      for (const chapterId of chapterIds) {
        if ((await app.openChapter(chapterId)) !== 'opened')
          throw new Error(`Chapter ${chapterId} did not open.`);
        app.finishChapter(strategy);
      }
    },
    /** Buys and reads every chapter, then fills the twelve slots from different chapters. */
    async readEverything() {
      await dispatch(buyProduct('all_routes'));
      await app.readChapters(CHAPTER_IDS);
      for (const slot of SAVE_SLOTS) {
        await app.replayChapter(CHAPTER_IDS[slot * 2]);
        app.readLines(40);
        await dispatch(saveToSlot(slot));
      }
    },
  };
  return app;
}

export type HeadlessApp = Awaited<ReturnType<typeof launchHeadlessApp>>;
