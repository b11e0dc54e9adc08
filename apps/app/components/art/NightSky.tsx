import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { Scrim } from './Scrim';
import { createStarPath, getScatter } from './shapes';

const AREA_PER_STAR = 4500;

/** A violet sky with stars that fades into the page. */
export const NightSky = memo(function NightSky({ height = 320 }: { height?: number }) {
  const { width } = useWindowDimensions();
  const stars = Array.from({ length: (width * height) / AREA_PER_STAR }, (_, index) =>
    createStarPath(
      Math.round(getScatter(index, 1) * width),
      Math.round(getScatter(index, 2) ** 1.6 * height),
      1 + getScatter(index, 3) ** 4 * 2,
    ),
  );
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0" style={{ height }}>
      <Scrim
        color="sky"
        stops={[
          [0, 1],
          [1, 0],
        ]}
      />
      <View>
        <Svg width={width} height={height}>
          <Path d={stars.join('')} fill={COLORS.foam} opacity={0.5} />
        </Svg>
      </View>
    </View>
  );
});
