import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform, Pressable, View } from 'react-native';
import { Backlog } from '../components/reader/Backlog';
import { LiveStage } from '../components/reader/LiveStage';
import { ReaderHeader } from '../components/reader/ReaderHeader';
import { ReadingPanel, useHasTallGauge } from '../components/reader/ReadingPanel';
import { GAUGE_WIDTH } from '../components/reader/SyncGauge';
import { Toolbar } from '../components/reader/Toolbar';
import { SecretReveal } from '../components/secrets/SecretReveal';
import { useKeys } from '../hooks/use-keys';
import { useLayout } from '../hooks/use-layout';
import { usePlayback } from '../hooks/use-playback';
import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { useTranslation } from '../hooks/use-translation';
import { selectOpenChapterId, selectRun, selectStop } from '../store/reader/selectors';
import { modeChanged } from '../store/reader/slice';
import { rewindLine, tapStage } from '../store/reader/step-thunks';

/** Auto has no touches to keep the screen on. */
function ScreenWakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Leaves the Reader when its chapter is over or its reading has been closed. */
function useReaderExit() {
  const navigation = useNavigation();
  const isClosed = useAppSelector((state) => selectRun(state) === null);
  const isFinished = useAppSelector((state) => selectRun(state)?.isFinished);
  const endingId = useAppSelector((state) => selectStop(state)?.line.endingId);
  useFocusEffect(
    useCallback(() => {
      if (isClosed) navigation.goBack();
      else if (isFinished)
        navigation.dispatch(
          endingId
            ? StackActions.replace('Ending', { endingId })
            : StackActions.replace('ChapterEnd'),
        );
    }, [navigation, isClosed, isFinished, endingId]),
  );
}

export function ReaderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { insets } = useLayout();
  const chapterId = useAppSelector(selectOpenChapterId);
  const isAuto = useAppSelector((state) => state.reader.mode === 'auto');
  const shownSecretId = useAppSelector(({ reader }) =>
    reader.reveal?.isShown ? reader.reveal.secretId : null,
  );
  const hasTallGauge = useHasTallGauge();
  const [layer, setLayer] = useState<'backlog' | 'artOnly' | null>(null);
  const isArtOnly = layer === 'artOnly';

  usePlayback();
  useReaderExit();
  useFocusEffect(useCallback(() => () => void dispatch(modeChanged('manual')), [dispatch]));
  useEffect(() => {
    if (!isArtOnly || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setLayer(null);
      return true;
    });
    return () => subscription.remove();
  }, [isArtOnly]);

  const handleTap = () => (isArtOnly ? setLayer(null) : dispatch(tapStage()));
  useKeys(
    {
      ' ': handleTap,
      Enter: handleTap,
      ArrowRight: handleTap,
      ArrowDown: handleTap,
      ArrowLeft: () => dispatch(rewindLine()),
      ArrowUp: () => dispatch(rewindLine()),
      Control: () => dispatch(modeChanged('skip')),
      Escape: () => (isArtOnly ? setLayer(null) : navigation.goBack()),
    },
    { Control: () => dispatch(modeChanged('manual')) },
  );

  return (
    <View className="flex-1 overflow-hidden bg-abyss">
      <Pressable
        role="button"
        aria-label={t(isArtOnly ? 'reader.showUi' : 'reader.nextLine')}
        className="absolute inset-0"
        onPress={handleTap}
      >
        <LiveStage insetLeft={hasTallGauge && !isArtOnly ? GAUGE_WIDTH : 0} hasScrim={!isArtOnly} />
      </Pressable>
      {chapterId && !isArtOnly && (
        <View
          pointerEvents="box-none"
          className="flex-1"
          style={{
            paddingTop: insets.top + 6,
            paddingBottom: Math.max(insets.bottom, 6),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <ReaderHeader chapterId={chapterId} />
          <ReadingPanel chapterId={chapterId} />
          <Toolbar onShowLayer={setLayer} />
        </View>
      )}
      {chapterId && layer === 'backlog' && (
        <Backlog chapterId={chapterId} onClose={() => setLayer(null)} />
      )}
      {shownSecretId && <SecretReveal secretId={shownSecretId} />}
      {isAuto && Platform.OS !== 'web' && <ScreenWakeLock />}
    </View>
  );
}
