import {
  CATALOG_KEYS,
  getRouteId,
  HEROINE_BY_ROUTE,
  ROUTE_IDS,
  type SecretSummary,
} from '@tidelock/story/runtime';
import { View } from 'react-native';
import { COLORS, createHalo, getRouteColor } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useAppSelector } from '../../hooks/use-store';
import { useHeroineName, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectSecretStatus, selectStoryIndex } from '../../store/profile/selectors';
import { Avatar } from '../art/Avatar';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { getPoolColor } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

interface SecretGridProps {
  selectedId: string | undefined;
  onSelect: (secretId: string) => void;
}

function SecretToken({
  secret,
  selectedId,
  onSelect,
}: SecretGridProps & { secret: SecretSummary }) {
  const { t } = useTranslation();
  const getMenuText = useMenuText();
  const status = useAppSelector((state) => selectSecretStatus(state, secret));
  const isSelected = secret.id === selectedId;
  const { label, icon, color } = {
    known: {
      label: getMenuText(CATALOG_KEYS.secret(secret.id, 'title')),
      icon: secret.icon,
      color: 'moon' as const,
    },
    question: {
      label: getMenuText(CATALOG_KEYS.secret(secret.id, 'question')),
      icon: 'help',
      color: getRouteColor(getRouteId(secret.hiddenIn)),
    },
    unseen: { label: t('secrets.unseen'), icon: 'ellipse', color: 'haze' as const },
  }[status];
  const restingStyle = status !== 'unseen' && {
    backgroundColor: getPoolColor(color),
    borderColor: COLORS[status === 'known' ? 'moonRail' : color],
  };

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isSelected}
      className={`h-11 w-11 items-center justify-center rounded-full border border-silt ${status === 'unseen' ? 'border-dashed' : ''}`}
      style={
        isSelected
          ? {
              backgroundColor: COLORS[color],
              borderColor: COLORS[color],
              boxShadow: createHalo(color),
            }
          : restingStyle
      }
      onPress={() => onSelect(secret.id)}
    >
      <Icon
        name={icon as IconName}
        size={status === 'unseen' ? 5 : 19}
        color={isSelected ? 'night' : color}
      />
    </Touchable>
  );
}

/** The fifteen secrets, in a row for the route that hides them. */
export function SecretGrid(props: SecretGridProps) {
  const { secrets } = useAppSelector(selectStoryIndex);
  const getHeroineName = useHeroineName();
  const { isNarrow } = useLayout();
  return (
    <View className="gap-1.5">
      {ROUTE_IDS.map((routeId) => (
        <View
          key={routeId}
          role="group"
          aria-label={getHeroineName(routeId)}
          className="flex-row items-center gap-1.5"
        >
          <Avatar character={HEROINE_BY_ROUTE[routeId]} size={30} />
          <AppText variant="name" color={getRouteColor(routeId)} className="flex-1">
            {isNarrow ? '' : getHeroineName(routeId)}
          </AppText>
          {secrets
            .filter(({ hiddenIn }) => getRouteId(hiddenIn) === routeId)
            .map((secret) => (
              <SecretToken key={secret.id} secret={secret} {...props} />
            ))}
        </View>
      ))}
    </View>
  );
}
