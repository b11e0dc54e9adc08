import { useNavigation } from '@react-navigation/native';
import { CATALOG_KEYS } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import { joinLabels, useHeroineName, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectEndingsReached, selectStoryIndex } from '../../store/profile/selectors';
import { EndingDiamond } from '../art/EndingDiamond';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { getColumnX, type MapLayout } from './map-layout';

const TARGET_SIZE = 44;

/** Two endings under each column. One that has been reached replays its credits. */
export function EndingNodes({ layout }: { layout: MapLayout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMenuText = useMenuText();
  const getHeroineName = useHeroineName();
  const { routes } = useAppSelector(selectStoryIndex);
  const endingsReached = useAppSelector(selectEndingsReached);
  const top = (layout.rowYs.at(-1) ?? 0) - TARGET_SIZE / 2;

  return routes.map(({ id: routeId, endingIds }, columnIndex) => (
    <View
      key={routeId}
      className="absolute flex-row"
      style={{ top, left: getColumnX(layout, columnIndex) - TARGET_SIZE }}
    >
      {endingIds.map((endingId) => {
        const isReached = endingsReached.includes(endingId);
        return (
          <Touchable
            key={endingId}
            testID="ending-node"
            aria-label={joinLabels(
              getHeroineName(routeId),
              isReached
                ? getMenuText(CATALOG_KEYS.ending(endingId, 'title'))
                : t('map.lockedEnding'),
            )}
            disabled={!isReached}
            className="h-11 w-11 items-center justify-center"
            onPress={() => navigation.navigate('Ending', { endingId })}
          >
            <EndingDiamond routeId={routeId} isReached={isReached} size={24} />
            <View className="absolute">
              <Icon
                name={isReached ? 'checkmark' : 'lock-closed'}
                size={12}
                color={isReached ? 'night' : getRouteColor(routeId)}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  ));
}
