import { View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full border border-rail bg-deck"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 min-w-11 grow p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-full px-4 ${isSelected ? 'bg-coral' : ''}`}
            >
              <AppText variant="label" color={isSelected ? 'night' : 'mist'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
