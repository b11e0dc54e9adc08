import { ActionButton } from '@tidelock/app/components/ui/ActionButton';
import { AppText } from '@tidelock/app/components/ui/AppText';
import { COLORS } from '@tidelock/app/constants/theme';
import { useOpenReading } from '@tidelock/app/hooks/use-open-reading';
import { useAppStore } from '@tidelock/app/hooks/use-store';
import { selectChapterAccess } from '@tidelock/app/store/profile/selectors';
import { unlocksChanged } from '@tidelock/app/store/profile/slice';
import { createReading, flagsSchema, isReadable } from '@tidelock/shared';
import { isChapterId } from '@tidelock/story/runtime';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

const INPUT_STYLE = {
  minHeight: 44,
  paddingHorizontal: 12,
  borderRadius: 12,
  color: COLORS.foam,
  backgroundColor: COLORS.deckLit,
};

function Field({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (value: string) => void;
}) {
  return (
    <View style={{ gap: 2 }}>
      <AppText variant="caption" color="mist">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        style={INPUT_STYLE}
        value={value}
        onChangeText={onChange}
      />
    </View>
  );
}

function parseFlags(text: string) {
  const pairs = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((pair) => pair.split('='));
  return flagsSchema.safeParse(
    Object.fromEntries(pairs.map(([name, value = '1']) => [name, Number(value)])),
  ).data;
}

export function ChapterOpener({ onOpened }: { onOpened: () => void }) {
  const { dispatch, getState } = useAppStore();
  const { openPlanned } = useOpenReading();
  const [chapterId, setChapterId] = useState('a1');
  const [flagsText, setFlagsText] = useState('affinityA=15');
  const flags = parseFlags(flagsText);
  const isValid = isChapterId(chapterId) && flags !== undefined;

  function openChapter() {
    if (!isValid) return;
    if (!isReadable(selectChapterAccess(getState(), chapterId))) {
      dispatch(
        unlocksChanged({
          chapterStates: { [chapterId]: 'unlocked' },
          timers: getState().profile.timers,
        }),
      );
    }
    void openPlanned(() => createReading(chapterId, flags, false));
    onOpened();
  }

  return (
    <>
      <Field label="Chapter" value={chapterId} onChange={setChapterId} />
      <Field label="Flags" value={flagsText} onChange={setFlagsText} />
      {!isValid && (
        <AppText variant="caption" color="flare">
          Chapters are prologue and a1 to c9. Flags look like affinityC=72 ice_melon.
        </AppText>
      )}
      <ActionButton
        variant="secondary"
        label="Open chapter"
        disabled={!isValid}
        onPress={openChapter}
      />
    </>
  );
}
