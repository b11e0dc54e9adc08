import { View } from 'react-native';
import { useLocale } from '../../hooks/use-locale';
import { useAppSelector } from '../../hooks/use-store';
import { useHeroineName } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { Artwork } from '../art/Artwork';
import { Bust } from '../art/Bust';
import { TypedText } from '../reader/TypedText';
import { useReadingSize, WindowFrame } from '../reader/WindowFrame';

/** The real text window, which types its line again when the speed changes. */
export function TextPreview() {
  const { t } = useTranslation();
  const textSpeed = useAppSelector((state) => state.settings.textSpeed);
  return (
    <View className="overflow-hidden rounded-2xl p-2 pt-[72px]">
      <Artwork path="backgrounds/wall-walk-sunset" />
      <Bust routeId="B" width={136} style={{ right: 24, top: 0 }} />
      <WindowFrame speakerName={useHeroineName()('B')} speakerColor="sayo">
        <TypedText
          key={textSpeed}
          testID="text-preview"
          text={t('settings.sample')}
          locale={useLocale()}
          size={useReadingSize()}
          isComplete={false}
        />
      </WindowFrame>
    </View>
  );
}
