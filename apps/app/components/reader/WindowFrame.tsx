import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addAlpha, COLORS, type ColorToken } from '../../constants/theme';
import { READING_SIZES } from '../../constants/typography';
import { useLayout } from '../../hooks/use-layout';
import { useAppSelector } from '../../hooks/use-store';
import { AppText } from '../ui/AppText';

export function useReadingSize(): number {
  const { isWide, isShort } = useLayout();
  return useAppSelector(
    (state) => READING_SIZES[isWide && !isShort ? 'large' : 'regular'][state.settings.textSize],
  );
}

interface WindowFrameProps {
  speakerName: string | null;
  speakerColor: ColorToken;
  minHeight?: number;
  children: ReactNode;
}

/** The text window and its name box. Taps on the frame itself fall through to the stage. */
export function WindowFrame({ speakerName, speakerColor, minHeight, children }: WindowFrameProps) {
  const opacity = useAppSelector((state) => state.settings.windowOpacity);
  return (
    <View
      pointerEvents="box-none"
      className="mt-[22px] shrink rounded-2xl border border-silt/40 px-5 pb-6 pt-7"
      style={{ minHeight, backgroundColor: addAlpha('cabin', opacity) }}
    >
      {speakerName !== null && (
        <View
          aria-hidden
          className="pointer-events-none absolute -top-[17px] left-4 min-h-[34px] justify-center rounded-full px-[18px]"
          style={{ backgroundColor: COLORS[speakerColor] }}
        >
          <AppText testID="speaker" variant="subheading" color="night">
            {speakerName}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}
