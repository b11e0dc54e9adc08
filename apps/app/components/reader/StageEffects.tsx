import type { StageEffect } from '@tidelock/story/runtime';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { COLORS } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import { selectStop } from '../../store/reader/selectors';

const SHAKE_OFFSETS = [-10, 9, -7, 5, -2, 0];
const FLASH_STYLE = {
  backgroundColor: COLORS.foam,
  opacity: 0,
  animationName: { from: { opacity: 0.8 } },
  animationDuration: 600,
};

/** Returns the move that triggered `effect`, or 0 while it is not playing. */
function useEffectMove(effect: StageEffect): number {
  const isMotionReduced = useReducedMotion();
  return useAppSelector((state) =>
    !isMotionReduced &&
    state.reader.isPerformed &&
    selectStop(state)?.line.effects?.includes(effect)
      ? state.reader.moveCount
      : 0,
  );
}

export function StageEffects({ children }: { children: ReactNode }) {
  const shakeMove = useEffectMove('shake');
  const flashMove = useEffectMove('flash');
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (shakeMove)
      offset.set(
        withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))),
      );
  }, [shakeMove, offset]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, shakeStyle]}>
      {children}
      {flashMove > 0 && (
        <Animated.View key={flashMove} style={[StyleSheet.absoluteFill, FLASH_STYLE]} />
      )}
    </Animated.View>
  );
}
