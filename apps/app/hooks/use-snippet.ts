import type { SaveSlot } from '@tidelock/shared';
import { useEffect, useState } from 'react';
import type { LocalizedText } from '../store/story/localized-text';
import { readSnippet } from '../store/story/thunks';
import { useLocale } from './use-locale';
import { useAppDispatch } from './use-store';

/** Returns a save's snippet in the current language, and the stored one until that has loaded. */
export function useSnippet(save: SaveSlot): LocalizedText {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const [loaded, setLoaded] = useState<{ requestKey: string; snippet: LocalizedText }>();
  const requestKey = `${locale} ${save.snippetKey}`;

  useEffect(() => {
    if (locale === save.snippetLocale) return;
    dispatch(readSnippet(save, locale)).then(
      (snippet) => setLoaded({ requestKey, snippet }),
      () => undefined,
    );
  }, [dispatch, save, locale, requestKey]);

  return loaded?.requestKey === requestKey
    ? loaded.snippet
    : { text: save.snippet, locale: save.snippetLocale };
}
