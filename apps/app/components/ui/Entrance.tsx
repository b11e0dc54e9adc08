import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';

const FADE_KEYFRAMES = { from: { opacity: 0 } };
const RISE_KEYFRAMES = { from: { opacity: 0, transform: [{ translateY: 8 }] } };

interface EntranceProps {
  durationMs?: number;
  rises?: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its children in when it mounts. */
export function Entrance({
  durationMs = DURATIONS_MS.entrance,
  rises = true,
  style,
  children,
}: EntranceProps) {
  const animationName = useReducedMotion() || !rises ? FADE_KEYFRAMES : RISE_KEYFRAMES;
  return (
    <Animated.View
      style={[
        style,
        { animationName, animationDuration: durationMs, animationTimingFunction: 'ease-out' },
      ]}
    >
      {children}
    </Animated.View>
  );
}
