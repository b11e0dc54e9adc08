import { ActivityIndicator, View } from 'react-native';
import { COLORS, createHalo, type ColorToken } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { surface: 'border-coral bg-coral', color: 'night' },
  secondary: { surface: 'border-urchin/50 bg-urchinPool', color: 'urchinText' },
  farSide: { surface: 'border-moonRail bg-moonPool', color: 'moon' },
  danger: { surface: 'border-flare/50 bg-flarePool', color: 'flare' },
  outline: { surface: 'border-silt/60 bg-night/60', color: 'foam' },
  ghost: { surface: 'border-transparent', color: 'mist' },
} satisfies Record<string, { surface: string; color: ColorToken }>;

export interface ActionButtonProps extends TouchableProps {
  label: string;
  /** A price. */
  detail?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  detail,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  className = '',
  ...props
}: ActionButtonProps) {
  const { surface, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl border px-2.5 py-1.5 ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
      style={variant === 'primary' && !disabled && { boxShadow: createHalo('coral') }}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <View className="shrink flex-row flex-wrap items-baseline justify-center gap-x-2">
        <AppText variant="label" color={color} className="max-w-full text-center">
          {label}
        </AppText>
        {detail && (
          <AppText variant="figure" color={variant === 'primary' ? color : 'foam'}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
