import type { SceneLight, StageSprite } from '@tidelock/story/runtime';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS, SCENE_TINTS } from '../../constants/theme';
import { Artwork } from '../art/Artwork';
import { SPRITE_CANVAS, type SpritePlacement } from '../art/sprite-layout';
import { Entrance } from '../ui/Entrance';
import { BASE_SCALE, BODY_FRAME, FACE_FRAME } from './stage-frames';

const EYES_ORIGIN = `50% ${(100 * SPRITE_CANVAS.eyeY) / SPRITE_CANVAS.height}%`;
const FILL = { flex: 1 };
const LISTENER_DIMMING = 0.12;
const BLINK_KEYFRAMES = {
  '0%': { opacity: 0 },
  '96.5%': { opacity: 0 },
  '97%': { opacity: 1 },
  '99.5%': { opacity: 1 },
  '100%': { opacity: 0 },
};

interface LiveSpriteProps extends StageSprite, SpritePlacement {
  light: SceneLight;
  isListener: boolean;
}

export const LiveSprite = memo(function LiveSprite({
  character,
  outfit,
  expression,
  x,
  eyeY,
  scale,
  light,
  isListener,
}: LiveSpriteProps) {
  const isMotionReduced = useReducedMotion();
  const bodyPath = `sprites/${character}-${outfit}`;
  const facePath = `sprites/${character}-${expression}`;
  const tint = SCENE_TINTS[light];
  const tintOpacity = tint.opacity + (isListener ? LISTENER_DIMMING : 0);
  // A different period for each character keeps them from blinking together.
  const blinkPeriodMs = 3600 + (character.charCodeAt(0) % 7) * 310;

  return (
    <Animated.View
      testID={`sprite-${character}`}
      style={[
        BODY_FRAME,
        {
          transformOrigin: EYES_ORIGIN,
          zIndex: isListener ? 0 : 1,
          transform: [{ translateX: x }, { translateY: eyeY }, { scale: scale / BASE_SCALE }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : DURATIONS_MS.fade,
        },
      ]}
    >
      <Entrance style={FILL}>
        <Artwork path={bodyPath} />
        <Artwork path={facePath} style={FACE_FRAME} transition={DURATIONS_MS.expression} />
        {!isMotionReduced && (
          <Animated.View
            style={[
              FACE_FRAME,
              {
                opacity: 0,
                animationName: BLINK_KEYFRAMES,
                animationDuration: blinkPeriodMs,
                animationIterationCount: 'infinite',
              },
            ]}
          >
            <Artwork path={`${facePath}-blink`} />
          </Animated.View>
        )}
        {tintOpacity > 0 && (
          <View className="absolute inset-0" style={{ opacity: tintOpacity }}>
            <Artwork path={bodyPath} tintColor={tint.color} />
          </View>
        )}
      </Entrance>
    </Animated.View>
  );
});
