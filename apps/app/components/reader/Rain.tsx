import type { Weather } from '@tidelock/story/runtime';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { getScatter } from '../art/shapes';

const RAIN_STYLES: Record<
  Weather,
  { spacing: number; length: number; fallMs: number; slantDegrees: number; opacity: number }
> = {
  drizzle: { spacing: 6, length: 12, fallMs: 1700, slantDegrees: 3, opacity: 0.3 },
  rain: { spacing: 3.5, length: 28, fallMs: 850, slantDegrees: 7, opacity: 0.32 },
  storm: { spacing: 2.2, length: 52, fallMs: 520, slantDegrees: 20, opacity: 0.36 },
};

/** One tile of streaks, drawn twice and scrolled by its own height. */
export const Rain = memo(function Rain({ weather }: { weather: Weather }) {
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { spacing, length, fallMs, slantDegrees, opacity } = RAIN_STYLES[weather];
  // Large enough to cover the screen once it is rotated.
  const overhang = Math.sin((slantDegrees * Math.PI) / 180);
  const width = Math.round(window.width + window.height * overhang);
  const height = Math.round(window.height + window.width * overhang);
  const streaks = Array.from({ length: width / spacing }, (_, index) => {
    const [x, y] = [
      Math.round(getScatter(index, 1) * width),
      Math.round(getScatter(index, 2) * height),
    ];
    const streakLength = Math.round(length * (0.5 + getScatter(index, 3)));
    return `M${x} ${y}v${streakLength}M${x} ${y + height}v${streakLength}`;
  });
  const fall = {
    animationName: { to: { transform: [{ translateY: height }] } },
    animationDuration: fallMs,
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  } as const;

  return (
    <View
      className="absolute"
      style={{
        width,
        height,
        left: (window.width - width) / 2,
        top: (window.height - height) / 2,
        transform: [{ rotate: `${slantDegrees}deg` }],
      }}
    >
      <Animated.View style={[{ top: -height }, !isMotionReduced && fall]}>
        <Svg width={width} height={height * 2}>
          <Path d={streaks.join('')} stroke={COLORS.foam} opacity={opacity} />
        </Svg>
      </Animated.View>
    </View>
  );
});
