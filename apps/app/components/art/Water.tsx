import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, type ColorToken } from '../../constants/theme';
import { Scrim } from './Scrim';
import { createWavePath } from './shapes';

const SURFACE_HEIGHT = 10;

interface WaterProps {
  width: number;
  top: number;
  color?: ColorToken;
  opacity?: number;
  left?: number;
}

/** Fills its parent from `top` down, under a rippled surface. */
export function Water({ width, top, color = 'urchin', opacity = 0.2, left = 0 }: WaterProps) {
  const surface = createWavePath(width, SURFACE_HEIGHT / 2, width / 2.5, () => 3);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0"
      style={{ top: Math.round(top), width, left }}
    >
      <Svg width={width} height={SURFACE_HEIGHT}>
        <Path d={`${surface}V${SURFACE_HEIGHT}H0Z`} fill={COLORS[color]} opacity={opacity} />
        <Path d={surface} fill="none" stroke={COLORS[color]} opacity={0.7} />
      </Svg>
      <Scrim
        color={color}
        stops={[
          [0, opacity],
          [1, opacity / 8],
        ]}
        style={{ top: SURFACE_HEIGHT }}
      />
    </View>
  );
}
