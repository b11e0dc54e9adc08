import { View } from 'react-native';
import { COLORS, type ColorToken } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const POOL_BY_COLOR = {
  coralText: 'coralPool',
  urchinText: 'urchinPool',
  moon: 'moonPool',
  koharu: 'koharuPool',
  sayo: 'sayoPool',
  noemi: 'noemiPool',
  kelp: 'kelpPool',
  flare: 'flarePool',
  buoy: 'buoyPool',
  haze: 'deckLit',
} satisfies Partial<Record<ColorToken, ColorToken>>;

/** A colour that has a dark container of its own. */
export type PooledColor = keyof typeof POOL_BY_COLOR;

export const getPoolColor = (color: PooledColor) => COLORS[POOL_BY_COLOR[color]];

export function Pill({
  label,
  icon,
  color,
}: {
  label: string;
  icon?: IconName;
  color: PooledColor;
}) {
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: getPoolColor(color) }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" size={12} color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function IconDisc({
  icon,
  color,
  size = 44,
}: {
  icon: IconName;
  color: PooledColor;
  size?: number;
}) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getPoolColor(color) }}
    >
      <Icon name={icon} size={Math.min(24, size * 0.6)} color={color} />
    </View>
  );
}
