import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Artwork } from '../art/Artwork';

const MAX_SCALE = 5;

interface ZoomablePictureProps {
  pictureId: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Shows the whole square picture. A pinch zooms it, and a double tap fills the screen with it. */
export function ZoomablePicture({ pictureId, isZoomed, onZoomChange }: ZoomablePictureProps) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  function clampOffset(x: number, y: number) {
    'worklet';
    const limitX = Math.max(0, (size * scale.get() - width) / 2);
    const limitY = Math.max(0, (size * scale.get() - height) / 2);
    return { x: clamp(x, -limitX, limitX), y: clamp(y, -limitY, limitY) };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) =>
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : Math.max(width, height) / size));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <Animated.View
        collapsable={false}
        style={{
          width,
          height,
          alignItems: 'center',
          justifyContent: 'center',
          overflow: 'hidden',
        }}
      >
        <Animated.View testID="viewer-picture" style={[{ width: size, height: size }, zoomStyle]}>
          <Artwork path={`pictures/${pictureId}`} allowDownscaling={false} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
