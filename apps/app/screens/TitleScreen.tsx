import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import { Artwork } from '../components/art/Artwork';
import { Scrim } from '../components/art/Scrim';
import { MoonButton } from '../components/secrets/MoonButton';
import { TitleMenu } from '../components/title/TitleMenu';
import { AppText } from '../components/ui/AppText';
import { PRODUCT_NAME } from '../constants/product';
import { useLayout } from '../hooks/use-layout';
import { useTranslation } from '../hooks/use-translation';

const WORDMARK_ASPECT_RATIO = 711 / 214;

function KeyArt() {
  const { width, height, isLandscape } = useLayout();
  // The heroines fill the middle half of the square. On its side, the menu takes the left.
  const size = isLandscape
    ? Math.max(width * 0.84, height)
    : Math.max(width, Math.min(height, width * 1.92));
  const frame = isLandscape
    ? { left: width * 0.66 - size / 2, top: Math.min(0, height / 2 - size * 0.47) }
    : { left: (width - size) / 2 - size * 0.022, top: 0 };
  return (
    <>
      <View className="absolute" style={{ ...frame, width: size, height: size }}>
        <Artwork path="pictures/key-art" priority="high" />
        {!isLandscape && (
          <Scrim
            stops={[
              [0, 0.45],
              [0.24, 0],
              [0.68, 0],
              [0.88, 0.88],
              [1, 1],
            ]}
          />
        )}
      </View>
      {isLandscape && (
        <Scrim
          isHorizontal
          stops={[
            [0.25, 1],
            [0.36, 0.7],
            [0.5, 0],
          ]}
        />
      )}
    </>
  );
}

export function TitleScreen() {
  const { t } = useTranslation();
  const { width, height, insets, isLandscape, isShort } = useLayout();
  const columnWidth = isLandscape
    ? Math.min(400, Math.max(300, width * 0.4))
    : Math.min(width, 480);
  const wordmarkWidth = Math.min(columnWidth * 0.74, height * 0.42);

  return (
    <View className="flex-1 overflow-hidden bg-night">
      <KeyArt />
      <ScrollView
        bounces={false}
        contentContainerClassName={`grow ${isLandscape ? 'items-start' : 'items-center'}`}
      >
        <View
          className={`grow gap-3 px-5 ${isLandscape ? 'justify-evenly' : 'justify-between'}`}
          style={{
            width: columnWidth,
            marginLeft: isLandscape ? Math.max(insets.left, isShort ? 0 : width * 0.04) : 0,
            paddingTop: Math.max(insets.top + 4, isShort ? 12 : 36),
            paddingBottom: insets.bottom + 8,
          }}
        >
          <View className={`gap-2 ${isLandscape ? 'items-start' : 'items-center'}`}>
            <View role="heading">
              <Image
                source={require('../assets/brand/wordmark.png')}
                accessible
                accessibilityLabel={PRODUCT_NAME}
                loading="eager"
                style={{ width: wordmarkWidth, aspectRatio: WORDMARK_ASPECT_RATIO }}
              />
            </View>
            {isLandscape && !isShort && (
              <AppText variant="aside" color="mist" className="mb-2">
                {t('title.tagline')}
              </AppText>
            )}
            <MoonButton showsNightName />
          </View>
          <View>
            {!isLandscape && (
              <Scrim
                stops={[
                  [0, 0],
                  [0.35, 0.8],
                  [1, 0.9],
                ]}
                style={{ left: -width, right: -width, bottom: -insets.bottom - 8 }}
              />
            )}
            <TitleMenu isStacked={isLandscape && !isShort} />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
