import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS, type ColorToken } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foam' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
