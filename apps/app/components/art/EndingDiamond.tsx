import type { RouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { addAlpha, getRouteColor } from '../../constants/theme';

export function EndingDiamond({
  routeId,
  isReached,
  size,
}: {
  routeId: RouteId;
  isReached: boolean;
  size: number;
}) {
  const color = getRouteColor(routeId);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderWidth: 1,
        borderRadius: size / 5,
        borderColor: addAlpha(color, 0.7),
        backgroundColor: addAlpha(color, isReached ? 1 : 0.15),
        transform: [{ rotate: '45deg' }],
      }}
    />
  );
}
