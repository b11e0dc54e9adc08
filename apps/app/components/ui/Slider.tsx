import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const THUMB_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_BY_INPUT: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

export interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  /** Draws the track, `width` long, with the thumb at `thumbX`. */
  renderTrack?: (width: number, thumbX: number) => ReactNode;
}

function renderPlainTrack(width: number, thumbX: number) {
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-rail" style={{ width }}>
      <View className="h-full bg-coral" style={{ width: thumbX }} />
    </View>
  );
}

export function Slider({
  label,
  value,
  valueText,
  range: { min, max, step },
  onChange,
  renderTrack = renderPlainTrack,
}: SliderProps) {
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbLeft = (travel * (value - min)) / (max - min);

  function changeValue(rawValue: number) {
    const steppedValue = Number((Math.round(rawValue / step) * step).toFixed(2));
    const nextValue = Math.min(max, Math.max(min, steppedValue));
    if (nextValue !== value) onChange(nextValue);
  }
  const moveThumb = ({ x }: { x: number }) =>
    changeValue(min + ((max - min) * (x - THUMB_SIZE / 2)) / travel);
  const stepValue = (input: string) =>
    input in STEP_BY_INPUT && changeValue(value + step * (STEP_BY_INPUT[input] ?? 0));
  const keyboardProps = { onKeyDown: ({ key }: { key: string }) => stepValue(key) } as object;
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-4, 4]).runOnJS(true).onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onEnd(moveThumb),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * (value - min)) / (max - min))}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => stepValue(nativeEvent.actionName)}
        {...keyboardProps}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11 justify-center"
      >
        <View className="absolute">
          {width > 0 && renderTrack(width, thumbLeft + THUMB_SIZE / 2)}
        </View>
        <View
          className="rounded-full border-2 border-night bg-foam"
          style={{ width: THUMB_SIZE, height: THUMB_SIZE, left: thumbLeft }}
        />
      </View>
    </GestureDetector>
  );
}
