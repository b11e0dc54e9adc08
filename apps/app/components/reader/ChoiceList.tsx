import { CHOICE_GUARD_MS } from '@tidelock/shared';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { cuePlayer } from '../../audio/cue-player';
import { useInputGuard } from '../../hooks/use-input-guard';
import { useKeys } from '../../hooks/use-keys';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectOptions, type OfferedOption } from '../../store/reader/selectors';
import { pickOption } from '../../store/reader/step-thunks';
import { Moon } from '../art/Moon';
import { Announcer } from '../ui/Announcer';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/Entrance';
import { IconDisc, Pill } from '../ui/Pill';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const OPTION_SIZES = { S: 15, M: 16, L: 18 };

function OptionButton({ option, ...props }: TouchableProps & { option: OfferedOption }) {
  const { t } = useTranslation();
  const { text, locale } = useChapterText()(option.textKey);
  const size = useAppSelector((state) => OPTION_SIZES[state.settings.textSize]);
  const { secretId, wasPicked, isRecordedPick } = option;
  const plainSurface = `min-h-[50px] bg-cabin ${wasPicked ? 'border-urchin/70' : 'border-silt/50'}`;

  return (
    <Touchable
      testID="choice"
      className={`flex-row items-center gap-3 rounded-xl border py-2 pl-5 pr-3 ${secretId ? 'min-h-[68px] border-moon bg-moonPool' : plainSurface}`}
      {...props}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        {secretId && (
          <AppText variant="overline" color="moon" className="w-full">
            {t('common.farSide')}
          </AppText>
        )}
        <AppText
          locale={locale}
          size={secretId ? size + 1 : size}
          variant={secretId ? 'aside' : 'body'}
          color={secretId ? 'moonText' : 'foam'}
          className="shrink"
        >
          {text}
        </AppText>
        {wasPicked && (
          <Pill
            icon="checkmark"
            color={isRecordedPick ? 'coralText' : 'urchinText'}
            label={t(isRecordedPick ? 'reader.recordedPick' : 'reader.pickedBefore')}
          />
        )}
      </View>
      {secretId && <Moon size={40} phase={0.45} />}
    </Touchable>
  );
}

/** Mount it anew for each choice: the guard against a stray tap starts on mount. */
export function ChoiceList() {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectOptions);
  const getChapterText = useChapterText();
  const acceptsInput = useInputGuard(CHOICE_GUARD_MS);

  const [contentHeight, setContentHeight] = useState(0);
  const [visibleBottom, setVisibleBottom] = useState(Infinity);
  const hasMoreBelow = contentHeight > visibleBottom + 1;

  function choose({ serial }: OfferedOption) {
    if (!acceptsInput) return;
    dispatch(pickOption(serial));
    cuePlayer.play('interface/choose');
    void selectionAsync();
  }
  useKeys(Object.fromEntries(options.map((option, index) => [index + 1, () => choose(option)])));

  return (
    <View className="mt-3 min-h-[64px] shrink-[100]">
      <ScrollView
        bounces={false}
        scrollEventThrottle={100}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={({ nativeEvent }) => setVisibleBottom(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setVisibleBottom(nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height)
        }
      >
        <Announcer
          message={options
            .map(({ textKey }, index) => `${index + 1}. ${getChapterText(textKey).text}`)
            .join(' ')}
        />
        <Entrance durationMs={CHOICE_GUARD_MS} style={{ gap: 8 }}>
          {options.map((option) => (
            <OptionButton
              key={option.id}
              option={option}
              disabled={!acceptsInput}
              onPress={() => choose(option)}
            />
          ))}
        </Entrance>
      </ScrollView>
      {hasMoreBelow && (
        <View className="pointer-events-none absolute inset-x-0 -bottom-3 items-center">
          <IconDisc icon="chevron-down" color="coralText" size={26} />
        </View>
      )}
    </View>
  );
}
