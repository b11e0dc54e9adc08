import { isReadable, PRODUCT_BY_ROUTE } from '@tidelock/shared';
import {
  getChapterNumber,
  getRouteId,
  type ChapterId,
  type RouteId,
} from '@tidelock/story/runtime';
import { View } from 'react-native';
import { addAlpha } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useLocale } from '../../hooks/use-locale';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterLabels } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { formatChapterDays } from '../../locales/formats';
import { selectChapterAccess } from '../../store/profile/selectors';
import { watchVideo } from '../../store/profile/unlock-thunks';
import { setRemindersEnabled } from '../../store/settings/reminder-thunks';
import { Bust } from '../art/Bust';
import { Water } from '../art/Water';
import { BuyButton } from '../shop/BuyButton';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { SwitchRow } from '../ui/SwitchRow';
import { AccessPill } from './AccessPill';
import { Countdown } from './Countdown';

function UnlockOptions({
  chapterId,
  routeId,
  isWaiting,
}: {
  chapterId: ChapterId;
  routeId: RouteId;
  isWaiting: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWatching = useAppSelector((state) => state.shop.activity === 'video');
  const remindersEnabled = useAppSelector((state) => state.settings.remindersEnabled);
  return (
    <View className={`gap-2.5 px-4 pt-6 ${isWaiting ? 'pb-1.5' : 'pb-4'}`}>
      <Water width={useLayout().contentWidth} top={-7} />
      {isWaiting && (
        <ActionButton
          icon="play-circle"
          label={t('unlock.watchVideo')}
          isBusy={isWatching}
          onPress={() => dispatch(watchVideo(chapterId))}
        />
      )}
      <View className="flex-row gap-2">
        <BuyButton
          productId={PRODUCT_BY_ROUTE[routeId]}
          variant="secondary"
          label={t('unlock.buyRoute')}
          className="flex-1"
        />
        <BuyButton
          productId="all_routes"
          variant="secondary"
          label={t('unlock.buyAll')}
          className="flex-1"
        />
      </View>
      {isWaiting && (
        <SwitchRow
          variant="caption"
          color="mist"
          label={t('unlock.remind')}
          value={remindersEnabled}
          onChange={(value) => dispatch(setRemindersEnabled(value))}
        />
      )}
    </View>
  );
}

/** A chapter's lock state, and the three ways to open it. */
export function UnlockCard({ chapterId }: { chapterId: ChapterId }) {
  const { t } = useTranslation();

  const access = useAppSelector((state) => selectChapterAccess(state, chapterId));
  const routeId = getRouteId(chapterId);
  const days = formatChapterDays(getChapterNumber(chapterId), useLocale());
  return (
    <View testID="unlock-card" className="overflow-hidden rounded-2xl border border-rail bg-hull">
      <View className="min-h-[116px] gap-1 overflow-hidden px-4 pb-2 pt-3.5">
        <View
          className="absolute bottom-7 right-14 h-px w-px rounded-full"
          style={{ boxShadow: `0 0 40px 38px ${addAlpha('urchin', 0.5)}` }}
        />
        {routeId && (
          <Bust isSilhouette routeId={routeId} width={76} style={{ right: 18, bottom: -22 }} />
        )}
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5">
            <AppText variant="subheading" size={20}>
              {useChapterLabels(chapterId).ordinal}
            </AppText>
            <AppText variant="caption" color="mist">
              {days.join(' – ')}
            </AppText>
          </View>
          <AccessPill access={access} />
        </View>
        {access === 'waiting' ? (
          <View>
            <AppText variant="caption" color="mist">
              {t('unlock.opensIn')}
            </AppText>
            <Countdown
              key={chapterId}
              testID="countdown"
              chapterId={chapterId}
              face="monoLight"
              size={38}
              maxFontSizeMultiplier={1}
            />
          </View>
        ) : (
          <AppText color="mist" className="pb-2 pr-24">
            {t(isReadable(access) ? 'unlock.ready' : 'unlock.needsPrevious')}
          </AppText>
        )}
      </View>
      {routeId && !isReadable(access) && (
        <UnlockOptions chapterId={chapterId} routeId={routeId} isWaiting={access === 'waiting'} />
      )}
    </View>
  );
}
