import { View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onChange, variant = 'list', color }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      className="min-h-11 flex-row items-center gap-3"
      onPress={() => onChange(!value)}
    >
      <AppText variant={variant} color={color} className="flex-1">
        {label}
      </AppText>
      <View
        className={`h-8 w-[52px] justify-center rounded-full border px-[3px] ${value ? 'items-end border-coral bg-coral' : 'border-silt bg-deck'}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full ${value ? 'bg-night' : 'bg-haze'}`}
        >
          {value && <Icon name="checkmark" size={14} />}
        </View>
      </View>
    </Touchable>
  );
}
