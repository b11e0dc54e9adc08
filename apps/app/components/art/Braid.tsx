import { ROUTE_IDS } from '@tidelock/story/runtime';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, getRouteColor } from '../../constants/theme';

interface BraidProps {
  width: number;
  height: number;
  /** The edge at which the three lines meet. */
  joinsAt: 'top' | 'bottom';
}

/** Three lines in the routes' colours, between three equal columns and their middle. */
export function Braid({ width, height, joinsAt }: BraidProps) {
  const [joinY, columnY] = joinsAt === 'top' ? [0, height] : [height, 0];
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {ROUTE_IDS.map((routeId, index) => {
          const x = (width * (index + 0.5)) / ROUTE_IDS.length;
          const path = `M${width / 2} ${joinY}C${width / 2} ${columnY} ${x} ${joinY} ${x} ${columnY}`;
          return (
            <Path
              key={routeId}
              d={path}
              fill="none"
              stroke={COLORS[getRouteColor(routeId)]}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
    </View>
  );
}
