import { isReadable } from '@tidelock/shared';
import { listRouteChapterIds, ROUTE_IDS, type RouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { COLORS, getRouteColor } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import { selectChapterAccess, selectKnownSecrets } from '../../store/profile/selectors';
import { createStarPath } from '../art/shapes';
import { getColumnX, traceThread, type MapLayout } from './map-layout';

const STEM_LENGTH = 9;

/** A short stem above each node, so that no line runs through a title. */
function RouteStems({ layout, routeId }: { layout: MapLayout; routeId: RouteId }) {
  const openCount = useAppSelector(
    (state) =>
      listRouteChapterIds(routeId).filter((id) => isReadable(selectChapterAccess(state, id)))
        .length,
  );
  const x = getColumnX(layout, ROUTE_IDS.indexOf(routeId));
  const stems = layout.rowYs
    .slice(0, -1)
    .map((y, row) => `M${x} ${y}V${row === 0 ? 0 : y - layout.nodeSize / 2 - STEM_LENGTH}`);
  const stroke = COLORS[getRouteColor(routeId)];
  return (
    <>
      <Path d={stems.slice(0, openCount).join('')} stroke={stroke} strokeWidth={2} />
      <Path
        d={stems.slice(openCount).join('')}
        stroke={stroke}
        strokeWidth={1.5}
        strokeDasharray="1.5 3.5"
        opacity={0.6}
      />
    </>
  );
}

export function MapLines({ layout }: { layout: MapLayout }) {
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <Svg width={layout.width} height={layout.height}>
        <Path
          d={`M2.5 0V${layout.rowYs.at(-2)}`}
          stroke={COLORS.silt}
          strokeWidth={5}
          strokeDasharray="1 7"
        />
        {ROUTE_IDS.map((routeId) => (
          <RouteStems key={routeId} layout={layout} routeId={routeId} />
        ))}
      </Svg>
    </View>
  );
}

/** A thread for each known secret, from a ring where it is hidden to a star where it is told. */
export function SecretThreads({ layout }: { layout: MapLayout }) {
  const secrets = useAppSelector(selectKnownSecrets);
  return (
    <View aria-hidden pointerEvents="none" className="absolute">
      <Svg width={layout.width} height={layout.height}>
        {secrets.map(({ id, hiddenIn, revealedIn }) => {
          const { start, end, path } = traceThread(layout, hiddenIn, revealedIn);
          return (
            <G key={id} testID={`thread-${id}`} stroke={COLORS.moon} strokeWidth={1.2} fill="none">
              <Path d={path} strokeWidth={5} opacity={0.12} />
              <Path d={path} />
              <Circle cx={start.x} cy={start.y} r={2.6} fill={COLORS.night} />
              <Path d={createStarPath(end.x, end.y, 6)} fill={COLORS.moonText} stroke="none" />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
