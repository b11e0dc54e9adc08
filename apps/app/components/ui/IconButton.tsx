import type { ColorToken } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  isBare?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'foam',
  isBare,
  className = '',
  ...props
}: IconButtonProps) {
  const surface = isBare
    ? ''
    : `border bg-night/90 ${color === 'moon' ? 'border-moonRail' : 'border-silt/50'}`;
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${surface} ${className}`}
      {...props}
    >
      <Icon name={icon} color={props.disabled ? 'silt' : color} />
    </Touchable>
  );
}
