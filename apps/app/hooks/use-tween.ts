import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Eases from 0 to 1 once, re-rendering on each frame. For values that no style can animate. */
export function useTween(durationMs: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (isMotionReduced) return;
    let startMs: number | undefined;
    let frame = requestAnimationFrame(function updateProgress(nowMs) {
      startMs ??= nowMs;
      const share = Math.min(1, (nowMs - startMs) / durationMs);
      setProgress(1 - (1 - share) ** 3);
      if (share < 1) frame = requestAnimationFrame(updateProgress);
    });
    return () => cancelAnimationFrame(frame);
  }, [durationMs, isMotionReduced]);
  return isMotionReduced ? 1 : progress;
}
