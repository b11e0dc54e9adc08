import { CATALOG_KEYS, listPassageStops } from '@tidelock/story/runtime';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { addAlpha, COLORS, DURATIONS_MS, getSpeakerColor } from '../../constants/theme';
import { READING_SIZES } from '../../constants/typography';
import { useLayout } from '../../hooks/use-layout';
import { useAppSelector } from '../../hooks/use-store';
import { useMenuText } from '../../hooks/use-story-text';
import {
  selectScript,
  selectStage,
  selectStop,
  selectWindowLine,
} from '../../store/reader/selectors';
import { Ripples } from '../art/Ripples';
import { createStarPath } from '../art/shapes';
import { StagePicture } from '../art/StagePicture';
import { AppText } from '../ui/AppText';
import { RewindButton } from './RewindButton';
import { StoryLine } from './StoryLine';

const DISC_SIZE = 336;
const RIM_MARGIN = 20;
const RIPPLES_HEIGHT = 56;
const CLOSE_IN_KEYFRAMES = { from: { opacity: 0, transform: [{ scale: 2.4 }] } };

function DiscRim() {
  const radius = DISC_SIZE / 2;
  const extent = radius + RIM_MARGIN;
  return (
    <View className="absolute" style={{ left: -RIM_MARGIN, top: -RIM_MARGIN }}>
      <Svg
        width={extent * 2}
        height={extent * 2}
        viewBox={`${-extent} ${-extent} ${extent * 2} ${extent * 2}`}
      >
        <Circle
          r={radius + 11}
          fill="none"
          stroke={COLORS.moon}
          strokeWidth={4}
          strokeDasharray="1 8"
          opacity={0.3}
        />
        <Circle r={radius} fill="none" stroke={COLORS.moon} strokeWidth={1.5} />
        <Path
          d={`M0 ${-radius}A${radius + 2} ${radius} 0 0 1 0 ${radius}A${radius - 9} ${radius} 0 0 0 0 ${-radius}Z`}
          transform="rotate(24)"
          fill={COLORS.moonText}
        />
        <Path d={createStarPath(radius * 0.9, radius * 0.41, 24)} fill={COLORS.foam} />
      </Svg>
    </View>
  );
}

/** The scene inside a moon. It shrinks to the room that the text leaves. */
function FarSideDisc() {
  const stage = useAppSelector(selectStage);
  const isMotionReduced = useReducedMotion();
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      className="pointer-events-none flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(
          Math.min(
            1.3,
            layout.width / (DISC_SIZE + 30),
            layout.height / (DISC_SIZE + RIPPLES_HEIGHT + RIM_MARGIN),
          ),
        )
      }
    >
      {!stage.cgId && (
        <View className="absolute items-center gap-6" style={{ transform: [{ scale }] }}>
          <Animated.View
            style={
              !isMotionReduced && {
                animationName: CLOSE_IN_KEYFRAMES,
                animationDuration: DURATIONS_MS.disc,
                animationTimingFunction: 'ease-out',
              }
            }
          >
            <View
              className="overflow-hidden rounded-full"
              style={{ boxShadow: `6px 4px 56px ${addAlpha('moon', 0.4)}` }}
            >
              <StagePicture
                stage={stage}
                size={DISC_SIZE}
                distance={1.3}
                transitionMs={DURATIONS_MS.expression}
              />
            </View>
            <DiscRim />
          </Animated.View>
          <View className="opacity-60">
            <Ripples width={240} height={36} count={4} color="moon" />
          </View>
        </View>
      )}
    </View>
  );
}

function PassageProgress() {
  const script = useAppSelector(selectScript);
  const stop = useAppSelector(selectStop);
  if (!script || !stop) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none h-5 flex-row items-center justify-center gap-2"
    >
      {listPassageStops(script, stop).map(({ index }) => (
        <View
          key={index}
          className={`rounded-full ${index === stop.index ? 'h-2 w-2' : 'h-1 w-1'} ${index <= stop.index ? 'bg-moon' : 'bg-silt'}`}
        />
      ))}
    </View>
  );
}

/** A far-side passage: no window, and the hidden person's own view. */
export function FarSideView() {
  const line = useAppSelector(selectWindowLine);
  const { farSide, cgId } = useAppSelector(selectStage);
  const { isShort, isLandscape } = useLayout();
  const size = useAppSelector(
    (state) => READING_SIZES[isShort ? 'regular' : 'large'][state.settings.textSize],
  );
  const speakerKey = line?.speakerKey ?? farSide?.narratorKey ?? '';
  const speakerName = useMenuText()(
    CATALOG_KEYS.speaker(line?.isSpeakerHidden ? 'unknown' : speakerKey),
  );
  const isSideBySide = isShort && isLandscape;

  return (
    <View
      testID="far-side"
      pointerEvents="box-none"
      className={`flex-1 ${isSideBySide ? 'flex-row' : ''}`}
    >
      <FarSideDisc />
      {line && (
        <View
          pointerEvents="box-none"
          className={`shrink gap-2 rounded-2xl px-3 ${isSideBySide ? 'flex-[2]' : 'min-h-[212px]'} ${cgId ? 'bg-night/80' : ''}`}
        >
          <View pointerEvents="box-none" className="h-11 items-center justify-center">
            <AppText
              aria-hidden
              testID="speaker"
              variant="subheading"
              color={getSpeakerColor(speakerKey)}
            >
              {speakerName}
            </AppText>
            <RewindButton color="moon" className="absolute right-0" />
          </View>
          <StoryLine
            textKey={line.textKey}
            speakerName={line.speakerKey && speakerName}
            size={size}
            face={line.speakerKey ? 'serif' : 'serifItalic'}
            color="moonText"
            className="text-center"
          />
          <PassageProgress />
        </View>
      )}
    </View>
  );
}
