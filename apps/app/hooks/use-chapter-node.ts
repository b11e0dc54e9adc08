import { getBookmark } from '@tidelock/shared';
import { getRouteId, type ChapterId } from '@tidelock/story/runtime';
import {
  selectBookmarkedChapterId,
  selectChapterAccess,
  selectHasUnreadFarSide,
} from '../store/profile/selectors';
import { useAppSelector } from './use-store';
import { joinLabels, useChapterLabels } from './use-story-text';
import { useTranslation } from './use-translation';

/** What the map shows of a chapter, with the same facts as one label for screen readers. */
export function useChapterNode(chapterId: ChapterId) {
  const { t } = useTranslation();
  const { title, full } = useChapterLabels(chapterId);
  const routeId = getRouteId(chapterId);
  const access = useAppSelector((state) => selectChapterAccess(state, chapterId));
  const hasUnreadFarSide = useAppSelector((state) => selectHasUnreadFarSide(state, chapterId));
  const hasBookmark = useAppSelector(
    (state) =>
      routeId !== null &&
      getBookmark(state.profile.data, routeId) !== null &&
      selectBookmarkedChapterId(state, routeId) === chapterId,
  );
  const label = joinLabels(
    full,
    t(`access.${access}`),
    hasBookmark && t('map.bookmark'),
    hasUnreadFarSide && t('map.farSideUnread'),
  );
  return { title, access, hasBookmark, hasUnreadFarSide, label };
}

export type ChapterNodeState = ReturnType<typeof useChapterNode>;
