import { CATALOG_KEYS } from '@tidelock/story/runtime';
import { memo } from 'react';
import { View } from 'react-native';
import { getSpeakerColor, type ColorToken } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useAppSelector } from '../../hooks/use-store';
import { useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectIsAtChoice, selectStop, selectWindowLine } from '../../store/reader/selectors';
import { Ripples } from '../art/Ripples';
import { Announcer } from '../ui/Announcer';
import { AppText } from '../ui/AppText';
import { RewindButton } from './RewindButton';
import { StoryLine } from './StoryLine';
import { useReadingSize, WindowFrame } from './WindowFrame';

const LineStatus = memo(function LineStatus({ color }: { color: ColorToken }) {
  const { t } = useTranslation();
  const wasRead = useAppSelector((state) => state.reader.wasRead);
  const isLineComplete = useAppSelector((state) => state.reader.isLineComplete);
  return (
    <View className="pointer-events-none absolute bottom-1.5 right-5 h-4 flex-row items-center gap-2.5">
      {wasRead && (
        <AppText variant="small" color="mist">
          {t('reader.alreadyRead')}
        </AppText>
      )}
      <View style={{ opacity: isLineComplete ? 1 : 0 }}>
        <Ripples width={20} height={14} count={3} color={color} />
      </View>
    </View>
  );
});

export function TextWindow() {
  const line = useAppSelector(selectWindowLine);
  const isAtChoice = useAppSelector(selectIsAtChoice);
  const getMenuText = useMenuText();
  const size = useReadingSize();
  const { height } = useLayout();
  const cgId = useAppSelector((state) => selectStop(state)?.line.cgId);
  if (!line) return <Announcer message={cgId ? getMenuText(CATALOG_KEYS.picture(cgId)) : ''} />;

  const { speakerKey, isSpeakerHidden, textKey } = line;
  const speakerName =
    speakerKey && getMenuText(CATALOG_KEYS.speaker(isSpeakerHidden ? 'unknown' : speakerKey));
  const speakerColor = getSpeakerColor(speakerKey);
  return (
    <WindowFrame
      speakerName={speakerName}
      speakerColor={speakerColor}
      minHeight={isAtChoice ? 78 : Math.min(156, height * 0.27)}
    >
      <StoryLine
        textKey={textKey}
        speakerName={speakerName}
        size={size}
        face={speakerKey ? 'body' : 'italic'}
        color={speakerKey ? 'foam' : 'mist'}
      />
      {!isAtChoice && <LineStatus color={speakerColor} />}
      <RewindButton className="absolute -top-[22px] right-3" />
    </WindowFrame>
  );
}
