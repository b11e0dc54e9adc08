import { isReadable } from '@tidelock/shared';
import { getChapterNumber, getRouteId, type ChapterId } from '@tidelock/story/runtime';
import { ScrollView, View } from 'react-native';
import { PRODUCT_NAME } from '../../constants/product';
import { getRouteColor } from '../../constants/theme';
import { useChapterNode } from '../../hooks/use-chapter-node';
import { useLayout } from '../../hooks/use-layout';
import { useLocale } from '../../hooks/use-locale';
import { joinLabels, useChapterLabels } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { formatChapterDays } from '../../locales/formats';
import { ChapterBanner } from '../art/ChapterBanner';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { AccessPill } from '../unlock/AccessPill';
import { EndingHint } from '../unlock/EndingHint';
import { UnlockCard } from '../unlock/UnlockCard';
import { ChapterActions } from './ChapterActions';
import { ChapterRecord } from './ChapterRecord';
import { ChapterSecrets } from './ChapterSecrets';
import { NodeBadge } from './NodeBadge';

export function ChapterSheet({
  chapterId,
  onClose,
}: {
  chapterId: ChapterId;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { title, position, heroineName, full } = useChapterLabels(chapterId);
  const { access, hasUnreadFarSide } = useChapterNode(chapterId);
  const routeId = getRouteId(chapterId);
  const days = formatChapterDays(getChapterNumber(chapterId), useLocale()).join(' – ');

  const { isShort } = useLayout();
  // An unopened chapter has little to list, so its art takes the room.
  const bannerHeight = title || isShort ? 200 : 360;

  return (
    <Sheet label={full} onClose={onClose}>
      <IconButton
        icon="close"
        label={t('common.close')}
        className="absolute left-4 top-3 z-10"
        onPress={onClose}
      />
      <ScrollView tabIndex={0} contentContainerClassName="gap-5 px-5 pb-5">
        <ChapterBanner chapterId={chapterId} height={bannerHeight} pageColor="cabin" />
        <View style={{ marginTop: bannerHeight - 68 }}>
          <AppText variant="overline" color={getRouteColor(routeId)}>
            {title
              ? joinLabels(position, days)
              : t(routeId ? `shop.pitch${routeId}` : 'title.tagline')}
          </AppText>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText role="heading" variant="title" size={30} className="max-w-full">
              {title ?? (heroineName || PRODUCT_NAME)}
            </AppText>
            {title && <AccessPill access={access} />}
          </View>
        </View>
        {!(title && isReadable(access)) && <UnlockCard chapterId={chapterId} />}
        {title && <ChapterRecord chapterId={chapterId} />}
        <ChapterSecrets chapterId={chapterId} />
        {hasUnreadFarSide && (
          <View className="flex-row items-center gap-2">
            <NodeBadge kind="farSide" size={21} />
            <AppText variant="aside" size={15} color="moonText" className="flex-1">
              {t('map.farSideUnread')}
            </AppText>
          </View>
        )}
        <EndingHint routeId={routeId} />
      </ScrollView>
      {isReadable(access) && <ChapterActions chapterId={chapterId} />}
    </Sheet>
  );
}
