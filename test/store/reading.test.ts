import { foregroundChanged } from '@tidelock/app/store/device-slice';
import { selectContinueReading } from '@tidelock/app/store/profile/selectors';
import { selectBacklog, selectOptions } from '@tidelock/app/store/reader/selectors';
import { modeChanged } from '@tidelock/app/store/reader/slice';
import {
  jumpToNextStop,
  pickOption,
  rewindLine,
  rewindTo,
  skipLines,
  tapStage,
} from '@tidelock/app/store/reader/step-thunks';
import { settingsChanged } from '@tidelock/app/store/settings/slice';
import { lookUpText } from '@tidelock/app/store/story/localized-text';
import { loadStoryText } from '@tidelock/app/store/story/thunks';
import { assignLineIds, compileChapter } from '@tidelock/story/compiler';
import { getScriptPath, readCatalog, readTextFile } from '@tidelock/story/content';
import { countSerials, getRunFlags } from '@tidelock/story/runtime';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { builtStory } from '../support/built-story';
import { launchHeadlessApp, pickBest } from '../support/headless-app';

const isScoredChoice = ({ line }) => line.options.some(({ flagDelta }) => flagDelta.affinityA);
const replaceFiles = (files) => ({
  ...builtStory,
  readFile: async (name) =>
    name in files ? JSON.stringify(files[name]) : builtStory.readFile(name),
});
const getTrailLength = () => countSerials(app.getRun().trail);

let app;
beforeEach(async () => {
  app = await launchHeadlessApp();
  await app.openChapter('prologue');
});
afterEach(() => vi.useRealTimers());

describe('a tap', () => {
  it('completes the line before it advances', () => {
    app.dispatch(tapStage());
    expect([getTrailLength(), app.getState().reader.isLineComplete]).toEqual([1, true]);
    app.dispatch(tapStage());
    expect(getTrailLength()).toBe(2);
  });

  it.each(['auto', 'skip'])('ends %s without advancing', (mode) => {
    app.dispatch(modeChanged(mode));
    app.dispatch(tapStage());
    expect([getTrailLength(), app.getState().reader.mode]).toEqual([1, 'manual']);
  });
});

describe('a choice', () => {
  beforeEach(() => app.readUntil(isScoredChoice));

  it('scores once when it is picked twice', () => {
    const { serial } = pickBest(selectOptions(app.getState()));
    app.dispatch(pickOption(serial));
    app.dispatch(pickOption(serial));
    expect(getRunFlags(app.getRun()).affinityA).toBe(5);
  });

  it('scores once when it is picked again after a rewind', () => {
    app.readLines(1);
    app.dispatch(rewindLine());
    app.readLines(1);
    expect(getRunFlags(app.getRun()).affinityA).toBe(5);
  });

  it('marks the option that was picked before', () => {
    app.readLines(1);
    app.dispatch(rewindLine());
    const options = selectOptions(app.getState());
    expect(options.filter(({ wasPicked }) => wasPicked)).toEqual([pickBest(options)]);
  });
});

describe('Skip', () => {
  it('stops on the first unread line', () => {
    app.readLines(9);
    app.dispatch(rewindTo(0));
    app.dispatch(jumpToNextStop());
    expect([getTrailLength(), app.getState().reader.wasRead]).toEqual([11, false]);
  });

  it('does not move inside unread text', () => {
    app.dispatch(jumpToNextStop());
    expect([getTrailLength(), app.getState().notice.key]).toEqual([1, 'nothingToSkip']);
  });

  it('passes unread lines up to a choice when allowed to', () => {
    app.dispatch(skipLines(Infinity, false));
    expect(app.getStop().line.type).toBe('choice');
  });

  it('unlocks the pictures that it passes', () => {
    app.dispatch(skipLines(Infinity, false));
    expect(app.getData().progress.unlockedCgIds).toEqual(['the-ring']);
  });

  it('plays no cue', () => {
    app.dispatch(skipLines(3, false));
    expect([app.getStop().line.cue, app.getState().reader.isPerformed]).toEqual([
      'ferry-horn',
      false,
    ]);
  });
});

it('keeps the last 200 lines in the backlog', () => {
  app.readLines(260);
  const backlog = selectBacklog(app.getState());
  expect([backlog.length, backlog.at(-1).index]).toEqual([200, app.getStop().index]);
});

describe('the autosave', () => {
  const readStoredRun = async () => selectContinueReading((await app.relaunch()).getState()).run;

  it('follows a line within a second', async () => {
    vi.useFakeTimers();
    app.readLines(2);
    await vi.advanceTimersByTimeAsync(1000);
    expect(await readStoredRun()).toEqual(app.getRun());
  });

  it('is written at once on leaving the foreground', async () => {
    vi.useFakeTimers();
    app.readLines(2);
    app.dispatch(foregroundChanged(false));
    await vi.advanceTimersByTimeAsync(0);
    expect(await readStoredRun()).toEqual(app.getRun());
  });
});

it('leaves only an inserted line unread after a rebuild', async () => {
  app.finishChapter();
  await app.persist();
  const source = readTextFile(getScriptPath('prologue')).replace(
    'Then he gave me his lunch.',
    'A new line.\n$&',
  );
  const { lines, text } = compileChapter('prologue', assignLineIds(source), readCatalog());
  const updated = await app.relaunch({
    story: replaceFiles({ 'script/prologue': lines, 'en/prologue': text }),
  });
  await updated.replayChapter('prologue');

  const unreadTexts = [];
  for (; !updated.getRun().isFinished; updated.readLines(1)) {
    if (!updated.getState().reader.wasRead) unreadTexts.push(text[updated.getStop().line.textKey]);
  }
  expect(unreadTexts).toEqual(['A new line.']);
});

it('falls back to English for each line that a translation lacks', async () => {
  const { textKey } = app.getStop().line;
  const german = await launchHeadlessApp({
    story: replaceFiles({ 'de/prologue': { [textKey]: 'Übersetzt.' } }),
  });
  await german.openChapter('prologue');
  german.dispatch(settingsChanged({ locale: 'de' }));
  await german.dispatch(loadStoryText());
  german.readLines(1);
  const { chapterText } = german.getState().story;
  expect(lookUpText(chapterText, textKey)).toEqual({ text: 'Übersetzt.', locale: 'de' });
  expect(lookUpText(chapterText, german.getStop().line.textKey)).toEqual({
    text: expect.stringContaining('cowlick'),
    locale: 'en',
  });
});
