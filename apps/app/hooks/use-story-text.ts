import {
  CATALOG_KEYS,
  getChapterNumber,
  getRouteId,
  HEROINE_BY_ROUTE,
  type ChapterId,
  type RouteId,
} from '@tidelock/story/runtime';
import { selectHasOpenedChapter } from '../store/profile/selectors';
import { lookUpText } from '../store/story/localized-text';
import { useAppSelector } from './use-store';
import { useTranslation } from './use-translation';

export function useChapterText() {
  const table = useAppSelector((state) => state.story.chapterText);
  return (key: string) => lookUpText(table, key);
}

export function useMenuText() {
  const table = useAppSelector((state) => state.story.menuText);
  return (key: string) => lookUpText(table, key).text;
}

export function useHeroineName() {
  const getMenuText = useMenuText();
  return (routeId: RouteId | null) =>
    routeId ? getMenuText(CATALOG_KEYS.speaker(HEROINE_BY_ROUTE[routeId])) : '';
}

export const joinLabels = (...labels: (string | number | null | false | undefined)[]) =>
  labels.filter(Boolean).join(' · ');

/** Returns a function that names a chapter by route and number, which spoils nothing. */
export function useChapterPosition() {
  const { t } = useTranslation();
  const getHeroineName = useHeroineName();
  return (chapterId: ChapterId) => {
    const heroineName = getHeroineName(getRouteId(chapterId));
    const number = getChapterNumber(chapterId);
    const ordinal = number === 0 ? t('common.prologue') : t('common.chapter', { number });
    return {
      heroineName,
      /** "Chapter 3" */
      ordinal,
      /** "Koharu · Chapter 3" */
      position: joinLabels(heroineName, ordinal),
    };
  };
}

/** The only source of chapter titles, so that an unopened chapter's title is never shown. */
export function useChapterLabels(chapterId: ChapterId) {
  const title = useAppSelector((state) =>
    selectHasOpenedChapter(state, chapterId)
      ? lookUpText(state.story.menuText, state.story.index.chapters[chapterId].titleKey).text
      : null,
  );
  const labels = useChapterPosition()(chapterId);
  const { heroineName, ordinal, position } = labels;
  return {
    ...labels,
    title,
    /** "Koharu · 3 · Salvage Rights", or `position` while the title is hidden. */
    full: title ? joinLabels(heroineName, getChapterNumber(chapterId) || ordinal, title) : position,
  };
}
