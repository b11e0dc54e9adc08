import { cutSnippet, type SaveSlot } from '@tidelock/shared';
import {
  createChapterScript,
  type ChapterId,
  type ChapterScript,
  type Locale,
} from '@tidelock/story/runtime';
import type { StorySource } from '../../services';
import type { AppThunk } from '../types';
import {
  lookUpText,
  readLocalizedTable,
  type LocalizedTable,
  type LocalizedText,
} from './localized-text';
import { storyLoaded } from './slice';

function readChapterText(story: StorySource, locale: Locale, script: ChapterScript) {
  const keys = script.lines
    .flatMap((line) => [line, ...line.options])
    .flatMap(({ textKey }) => textKey || []);
  return readLocalizedTable(story, locale, script.id, keys);
}

export const readChapter =
  (
    chapterId: ChapterId,
  ): AppThunk<Promise<{ script: ChapterScript; chapterText: LocalizedTable }>> =>
  async (_dispatch, getState, { story }) => {
    const loaded = getState().story;
    if (loaded.script?.id === chapterId)
      return { script: loaded.script, chapterText: loaded.chapterText };
    const script = createChapterScript(
      chapterId,
      JSON.parse(await story.readFile(`script/${chapterId}`)),
    );
    const chapterText = await readChapterText(story, getState().settings.locale, script);
    // Immer does not walk a frozen object.
    return { script: Object.freeze(script), chapterText: Object.freeze(chapterText) };
  };

/** Loads the menu text and the open chapter's text in the current locale. */
export const loadStoryText =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { story }) => {
    const { locale } = getState().settings;
    const { script } = getState().story;
    const [menuText, chapterText] = await Promise.all([
      readLocalizedTable(story, locale, 'menu'),
      script && readChapterText(story, locale, script),
    ]);
    if (getState().settings.locale !== locale) return;
    dispatch(
      storyLoaded(
        chapterText && getState().story.script === script
          ? { menuText, chapterText }
          : { menuText },
      ),
    );
  };

/** Reads a save's snippet in `locale`, without keeping its chapter in memory. */
export const readSnippet =
  (
    { chapterId, snippet, snippetKey, snippetLocale }: SaveSlot,
    locale: Locale,
  ): AppThunk<Promise<LocalizedText>> =>
  async (_dispatch, _getState, { story }) => {
    const stored = { text: snippet, locale: snippetLocale };
    if (!snippetKey || locale === snippetLocale) return stored;
    const line = lookUpText(
      await readLocalizedTable(story, locale, chapterId, [snippetKey]),
      snippetKey,
    );
    return line.text ? { ...line, text: cutSnippet(line.text) } : stored;
  };
