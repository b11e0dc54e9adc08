import { Platform, Pressable, ScrollView, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterText } from '../../hooks/use-story-text';
import { lineCompleted } from '../../store/reader/slice';
import { tapStage } from '../../store/reader/step-thunks';
import { Announcer } from '../ui/Announcer';
import type { AppTextProps } from '../ui/AppText';
import { TypedText } from './TypedText';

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
      <Announcer messageId={textKey} message={isSkipping ? '' : spokenLine} />
      <View aria-hidden={Platform.OS === 'web'} className="grow">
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
