import { View } from 'react-native';
import { useLocale } from '../../hooks/use-locale';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { formatTimestamp } from '../../locales/formats';
import { signIn, syncNow } from '../../store/sync/account-thunks';
import type { RootState } from '../../store/types';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconDisc } from '../ui/Pill';

const STATUS_MARKS = {
  off: { icon: 'cloud-offline-outline', color: 'haze' },
  running: { icon: 'sync', color: 'buoy' },
  expired: { icon: 'key-outline', color: 'flare' },
  failed: { icon: 'cloud-offline-outline', color: 'flare' },
  on: { icon: 'cloud-done-outline', color: 'kelp' },
} as const;

function selectSyncStatus({ sync }: RootState): keyof typeof STATUS_MARKS {
  if (!sync.session) return 'off';
  if (sync.isRunning) return 'running';
  if (sync.lastError === 'unauthorized') return 'expired';
  return sync.lastError ? 'failed' : 'on';
}

export function SyncCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const status = useAppSelector(selectSyncStatus);
  const lastSyncedAt = useAppSelector((state) => state.profile.lastSyncedAt);
  const needsSignIn = status === 'off' || status === 'expired';
  const lastSync = lastSyncedAt
    ? t('sync.last', { time: formatTimestamp(lastSyncedAt, locale) })
    : t('sync.never');
  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-2xl border border-rail bg-hull p-3.5">
      <IconDisc {...STATUS_MARKS[status]} size={40} />
      <View role="status" className="min-w-[150px] flex-[9]">
        <AppText variant="name">{t(`sync.${status}`)}</AppText>
        <AppText variant="caption" size={12} color="haze">
          {status === 'off' ? t('sync.offHint') : lastSync}
        </AppText>
      </View>
      <ActionButton
        variant="secondary"
        label={t(needsSignIn ? 'sync.signIn' : 'sync.now')}
        disabled={status === 'running'}
        className="grow"
        onPress={() => dispatch(needsSignIn ? signIn() : syncNow())}
      />
    </View>
  );
}
