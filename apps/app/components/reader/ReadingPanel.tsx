import { getRouteId, type ChapterId } from '@tidelock/story/runtime';
import { memo } from 'react';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useAppSelector } from '../../hooks/use-store';
import { selectIsAtChoice, selectStage, selectSynchroAffinity } from '../../store/reader/selectors';
import { ChoiceList } from './ChoiceList';
import { FarSideView } from './FarSideView';
import { SyncGauge } from './SyncGauge';
import { TextWindow } from './TextWindow';

/** The height, inside the safe area, that the tall gauge needs above a text window. */
const TALL_GAUGE_MIN_HEIGHT = 750;

export function useHasTallGauge(): boolean {
  const { height, insets } = useLayout();
  const hasRoom = height - insets.top - insets.bottom >= TALL_GAUGE_MIN_HEIGHT;
  return useAppSelector(
    (state) => hasRoom && selectStage(state).isSynchro && !selectIsAtChoice(state),
  );
}

/** Everything between the reader's header and its toolbar. */
export const ReadingPanel = memo(function ReadingPanel({ chapterId }: { chapterId: ChapterId }) {
  const isFarSide = useAppSelector((state) => selectStage(state).farSide !== null);
  const synchroAffinity = useAppSelector(selectSynchroAffinity);
  const choiceMove = useAppSelector((state) =>
    selectIsAtChoice(state) ? state.reader.moveCount : null,
  );
  const hasTallGauge = useHasTallGauge();
  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-[784px] flex-1 justify-end self-center px-3"
    >
      {synchroAffinity !== null && !isFarSide && (
        <View className="pointer-events-none absolute inset-x-3 top-1.5">
          <SyncGauge
            affinity={synchroAffinity}
            color={getRouteColor(getRouteId(chapterId))}
            isCompact={!hasTallGauge}
          />
        </View>
      )}
      {isFarSide ? <FarSideView /> : <TextWindow />}
      {choiceMove !== null && <ChoiceList key={choiceMove} />}
    </View>
  );
});
