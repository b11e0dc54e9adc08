import { View } from 'react-native';
import { COLORS, type ColorToken } from '../../constants/theme';
import { Icon, type IconName } from '../ui/Icon';

const BADGES = {
  read: { icon: 'checkmark', color: 'kelp', fill: 'kelpPool' },
  unlocked: { icon: 'play', color: 'night', fill: 'coral' },
  waiting: { icon: 'hourglass', color: 'night', fill: 'urchinText' },
  locked: { icon: 'lock-closed', color: 'mist', fill: 'deckLit' },
  bookmark: { icon: 'bookmark', color: 'night', fill: 'foam' },
  farSide: { icon: 'moon', color: 'night', fill: 'moon' },
} satisfies Record<string, { icon: IconName; color: ColorToken; fill: ColorToken }>;

interface NodeBadgeProps {
  kind: keyof typeof BADGES;
  size?: number;
  className?: string;
}

export function NodeBadge({ kind, size = 18, className = '' }: NodeBadgeProps) {
  const { icon, color, fill } = BADGES[kind];
  return (
    <View
      testID={`badge-${kind}`}
      className={`items-center justify-center rounded-full border border-night ${className}`}
      style={{ width: size, height: size, backgroundColor: COLORS[fill] }}
    >
      <Icon name={icon} size={size * 0.58} color={color} />
    </View>
  );
}
