import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { cuePlayer } from '../../audio/cue-player';
import { SHADOWS } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterLabels } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import type { Notice } from '../../store/notice-slice';
import { restoreSave } from '../../store/saves/thunks';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  success: { name: 'checkmark-circle', color: 'kelp' },
  info: { name: 'information-circle', color: 'buoy' },
  error: { name: 'alert-circle', color: 'flare' },
} as const;

const SOUND_BY_KEY: Partial<Record<Notice['key'], string>> = {
  saved: 'save',
  chapterOpened: 'unlock',
  purchased: 'unlock',
};
const VISIBLE_MS = { short: 3000, long: 7000 };
/** Clears a screen's header, so that its back button stays in reach. */
const HEADER_HEIGHT = 60;

function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { key, tone, slot, chapterId = 'prologue', undoSave } = notice;
  const message = t(`notice.${key}`, { slot, chapter: useChapterLabels(chapterId).position });
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View
      role="alert"
      className="mx-4 min-h-12 max-w-[480px] flex-row items-center gap-2.5 rounded-2xl border border-silt/60 bg-deckLit px-4"
      style={{ boxShadow: SHADOWS.dialog }}
    >
      <Icon {...TONES[tone]} />
      <AppText className="shrink py-2.5">{message}</AppText>
      {slot !== undefined && undoSave && (
        <Touchable
          className="min-h-11 min-w-11 justify-center pl-2"
          onPress={() => dispatch(restoreSave(slot, undoSave))}
        >
          <AppText variant="label" color="coralText">
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <NoticeCard notice={props.notice} />,
};

/** Notices appear in the host that was mounted last. A modal needs its own, or it would cover them. */
export function ToastHost() {
  return (
    <Toast config={TOAST_CONFIG} type="notice" topOffset={useLayout().insets.top + HEADER_HEIGHT} />
  );
}

/** Shows each notice that the store raises. */
export function NoticeToast() {
  const notice = useAppSelector((state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    const isLong = notice.tone === 'error' || notice.undoSave;
    Toast.show({
      type: 'notice',
      props: { notice },
      visibilityTime: isLong ? VISIBLE_MS.long : VISIBLE_MS.short,
    });
    const sound = SOUND_BY_KEY[notice.key];
    if (sound) cuePlayer.play(`interface/${sound}`);
  }, [notice]);
  return <ToastHost />;
}
