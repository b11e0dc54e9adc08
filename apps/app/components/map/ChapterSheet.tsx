import { isReadable } from '@tidelock/shared';
import { getChapterNumber, getRouteId, type ChapterId } from '@tidelock/story/runtime';
import { ScrollView, View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useChapterNode } from '../../hooks/use-chapter-node';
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
  const { title, ordinal, position, heroineName, full } = useChapterLabels(chapterId);
  const { access, hasUnreadFarSide } = useChapterNode(chapterId);
  const routeId = getRouteId(chapterId);
  const days = formatChapterDays(getChapterNumber(chapterId), useLocale()).join(' – ');

  return (
    <Sheet label={full} onClose={onClose}>
      <IconButton
        icon="close"
        label={t('common.close')}
        className="absolute left-4 top-3 z-10"
        onPress={onClose}
      />
      <ScrollView tabIndex={0} contentContainerClassName="gap-5 px-5 pb-5 pt-[132px]">
        <ChapterBanner chapterId={chapterId} height={200} pageColor="cabin" />
        <View>
          <AppText variant="overline" color={getRouteColor(routeId)}>
            {joinLabels(title ? position : heroineName, days)}
          </AppText>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText role="heading" variant="title" size={30} className="max-w-full">
              {title ?? ordinal}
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
