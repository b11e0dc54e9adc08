import { AUTOSAVE_SLOT, planLoad, SAVE_SLOTS } from '@tidelock/shared';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { SlotCard } from '../components/saves/SlotCard';
import { SLOT_DIALOGS, StoredSaveRow } from '../components/saves/SlotDialogs';
import { EmptyCard } from '../components/ui/EmptyCard';
import { MenuScreen } from '../components/ui/MenuScreen';
import { Segmented } from '../components/ui/Segmented';
import { Touchable } from '../components/ui/Touchable';
import { useLayout } from '../hooks/use-layout';
import { useOpenReading } from '../hooks/use-open-reading';
import { useAppSelector, useAppStore } from '../hooks/use-store';
import { useTranslation } from '../hooks/use-translation';
import type { ScreenProps } from '../navigation/routes';
import { recordOpenReading } from '../store/reader/open-thunks';
import { selectHasUnsavedProgress, selectSave, selectSlotFault } from '../store/saves/selectors';
import { saveToSlot } from '../store/saves/thunks';

const GRID_GAP = 8;

function AutosaveRow({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const hasAutosave = useAppSelector((state) => selectSave(state, AUTOSAVE_SLOT) !== null);
  const fault = useAppSelector((state) => selectSlotFault(state, AUTOSAVE_SLOT));
  if (!hasAutosave)
    return (
      <EmptyCard
        icon="time-outline"
        title={t('saves.autosave')}
        hint={t(`saves.${fault ?? 'autosaveEmpty'}`)}
      />
    );
  return (
    <Touchable testID="autosave" disabled={!onPress} onPress={onPress}>
      <StoredSaveRow slot={AUTOSAVE_SLOT} overline={t('saves.autosave')} />
    </Touchable>
  );
}

export function SavesScreen({ route: { params } }: ScreenProps<'Saves'>) {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { openPlanned } = useOpenReading();
  const { contentWidth, isNarrow, isWide } = useLayout();
  const [mode, setMode] = useState(params.mode);
  const [prompt, setPrompt] = useState<{ kind: keyof typeof SLOT_DIALOGS; slot: number } | null>(
    null,
  );
  // The autosave trails the reading by a moment; its row must show the current line.
  useLayoutEffect(() => dispatch(recordOpenReading()), [dispatch]);

  const columnCount = 3 + Number(isWide) - Number(isNarrow);
  const cardWidth = Math.floor((contentWidth - GRID_GAP * (columnCount - 1)) / columnCount);

  function loadSlot(slot: number) {
    const save = selectSave(getState(), slot);
    if (save) void openPlanned((data) => planLoad(data, save.reading));
  }

  function handleSlotPress(slot: number) {
    if (mode === 'save' && selectSave(getState(), slot)) setPrompt({ kind: 'overwrite', slot });
    else if (mode === 'save') void dispatch(saveToSlot(slot));
    else if (selectHasUnsavedProgress(getState())) setPrompt({ kind: 'load', slot });
    else loadSlot(slot);
  }

  const modeOptions = (['save', 'load'] as const).map((value) => ({
    value,
    label: t(`reader.${value}`),
  }));
  const modeSwitch = params.isInStory && (
    <Segmented label={t('saves.title')} options={modeOptions} value={mode} onChange={setMode} />
  );
  const PromptDialog = prompt && SLOT_DIALOGS[prompt.kind];

  return (
    <MenuScreen title={t('saves.title')} accessory={modeSwitch}>
      <AutosaveRow onPress={mode === 'load' ? () => loadSlot(AUTOSAVE_SLOT) : undefined} />
      <View className="flex-row flex-wrap justify-between gap-y-2">
        {SAVE_SLOTS.map((slot) => (
          <SlotCard
            key={slot}
            slot={slot}
            width={cardWidth}
            canSave={mode === 'save'}
            onPress={() => handleSlotPress(slot)}
            onDelete={() => setPrompt({ kind: 'delete', slot })}
            onReviewDisplaced={() => setPrompt({ kind: 'displaced', slot })}
          />
        ))}
      </View>
      {PromptDialog && (
        <PromptDialog
          slot={prompt.slot}
          onLoad={() => loadSlot(prompt.slot)}
          onClose={() => setPrompt(null)}
        />
      )}
    </MenuScreen>
  );
}
