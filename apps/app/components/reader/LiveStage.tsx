import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import { selectIsAtChoice, selectStage, selectWindowLine } from '../../store/reader/selectors';
import type { RootState } from '../../store/types';
import { Artwork } from '../art/Artwork';
import { NightSky } from '../art/NightSky';
import { Scrim } from '../art/Scrim';
import { layOutSprites } from '../art/sprite-layout';
import { LiveSprite } from './LiveSprite';
import { Rain } from './Rain';
import { PAN_DISTANCE, SCENERY_FRAME } from './stage-frames';
import { StageEffects } from './StageEffects';
import { StagePreloader } from './StagePreloader';

const PAN_STYLE = {
  animationName: {
    from: { transform: [{ translateX: -PAN_DISTANCE }] },
    to: { transform: [{ translateX: PAN_DISTANCE }] },
  },
  animationDuration: 26_000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

function selectSceneryPath(state: RootState): string {
  const { cgId, background, farSide } = selectStage(state);
  if (cgId) return `pictures/${cgId}`;
  return background && !farSide ? `backgrounds/${background}` : '';
}

function Scenery() {
  const path = useAppSelector(selectSceneryPath);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View testID="scenery" style={[SCENERY_FRAME, !isMotionReduced && PAN_STYLE]}>
      {path !== '' && <Artwork path={path} transition={DURATIONS_MS.fade} />}
    </Animated.View>
  );
}

/** The speaker, if she shares the stage with someone. */
function selectLeadingCharacter(state: RootState): string | null {
  const { sprites } = selectStage(state);
  const speakerKey = selectWindowLine(state)?.speakerKey;
  return (
    (sprites.length > 1 && sprites.find(({ character }) => character === speakerKey)?.character) ||
    null
  );
}

function Cast({ insetLeft }: { insetLeft: number }) {
  const { width, height } = useWindowDimensions();
  const sprites = useAppSelector((state) => selectStage(state).sprites);
  const light = useAppSelector(
    (state) => state.story.index.lightByBackground[selectStage(state).background ?? ''] ?? 'dark',
  );
  const leadingCharacter = useAppSelector(selectLeadingCharacter);
  const placements = layOutSprites(sprites, leadingCharacter, { width, height, insetLeft });
  return (
    <View className="absolute inset-0">
      {placements.map((sprite) => (
        <LiveSprite
          key={sprite.character}
          {...sprite}
          light={light}
          isListener={leadingCharacter !== null && leadingCharacter !== sprite.character}
        />
      ))}
    </View>
  );
}

interface LiveStageProps {
  /** Width on the left that the sync gauge covers. */
  insetLeft: number;
  hasScrim: boolean;
}

export const LiveStage = memo(function LiveStage({ insetLeft, hasScrim }: LiveStageProps) {
  const { height } = useWindowDimensions();
  const isFarSide = useAppSelector((state) => selectStage(state).farSide !== null);
  const hasPicture = useAppSelector((state) => selectStage(state).cgId !== null);
  const isAtChoice = useAppSelector(selectIsAtChoice);
  const weather = useAppSelector((state) => selectStage(state).weather);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <StagePreloader />
      {isFarSide && <NightSky height={height * 0.9} />}
      <StageEffects>
        <Scenery />
        {!isFarSide && !hasPicture && <Cast insetLeft={insetLeft} />}
        {!isFarSide && weather && <Rain weather={weather} />}
      </StageEffects>
      {hasScrim && isAtChoice && (
        <Scrim
          stops={[
            [0.36, 0],
            [0.6, 0.85],
          ]}
        />
      )}
      {/* The scrim also hides the lower edge of the sprites, so only a picture goes without. */}
      {(hasScrim || !hasPicture) && (
        <Scrim
          stops={
            hasPicture && !isFarSide
              ? [
                  [0.78, 0],
                  [0.92, 0.88],
                ]
              : [
                  [0.56, 0],
                  [0.8, 0.96],
                  [1, 1],
                ]
          }
        />
      )}
    </View>
  );
});
