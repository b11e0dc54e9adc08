import { useEffect } from 'react';
import { AccessibilityInfo, Platform, Pressable, ScrollView, Text, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterText } from '../../hooks/use-story-text';
import { lineCompleted } from '../../store/reader/slice';
import { tapStage } from '../../store/reader/step-thunks';
import type { AppTextProps } from '../ui/AppText';
import { TypedText } from './TypedText';

const IS_WEB = Platform.OS === 'web';

/** Announces a line once, whole. Browsers have no announcement call, so they get a live region. */
function LineAnnouncer({ announcement }: { announcement: string }) {
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return (
    IS_WEB && (
      <Text aria-live="polite" className="absolute h-px w-px overflow-hidden opacity-0">
        {announcement}
      </Text>
    )
  );
}

interface StoryLineProps extends Pick<AppTextProps, 'face' | 'size' | 'color' | 'className'> {
  textKey: string;
  speakerName: string | null;
}

/** The current line. It scrolls when the screen is too small for it. */
export function StoryLine({ textKey, speakerName, ...textProps }: StoryLineProps) {
  const dispatch = useAppDispatch();
  const line = useChapterText()(textKey);
  const moveCount = useAppSelector((state) => state.reader.moveCount);
  const isComplete = useAppSelector((state) => state.reader.isLineComplete);
  const isSkipping = useAppSelector((state) => state.reader.mode === 'skip');
  const spokenLine = speakerName ? `${speakerName}: ${line.text}` : line.text;

  return (
    <ScrollView bounces={false} contentContainerClassName="grow">
      <LineAnnouncer announcement={isSkipping ? '' : spokenLine} />
      <View aria-hidden={IS_WEB} className="grow">
        <Pressable
          aria-label={spokenLine}
          tabIndex={-1}
          className="grow select-none"
          onPress={() => dispatch(tapStage())}
        >
          <TypedText
            key={moveCount}
            testID="story-line"
            {...line}
            {...textProps}
            isComplete={isComplete}
            onComplete={() => dispatch(lineCompleted())}
          />
        </Pressable>
      </View>
    </ScrollView>
  );
}
