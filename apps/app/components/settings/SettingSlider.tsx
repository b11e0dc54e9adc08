import { SETTING_RANGES } from '@tidelock/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { settingsChanged } from '../../store/settings/slice';
import { AppText } from '../ui/AppText';
import { Slider, type SliderProps } from '../ui/Slider';

/** A label beside its control, or above it when the two do not fit. */
export function LabelledControl({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <AppText aria-hidden variant="list" className="min-w-[38%] max-w-full">
        {label}
      </AppText>
      <View className="min-w-[170px] flex-1">{children}</View>
    </View>
  );
}

interface SettingSliderProps extends Pick<SliderProps, 'label' | 'renderTrack'> {
  name: keyof typeof SETTING_RANGES;
  formatValue: (value: number) => string;
}

export function SettingSlider({ name, formatValue, ...props }: SettingSliderProps) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[name]);
  return (
    <LabelledControl label={props.label}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Slider
            {...props}
            value={value}
            valueText={formatValue(value)}
            range={SETTING_RANGES[name]}
            onChange={(next) => dispatch(settingsChanged({ [name]: next }))}
          />
        </View>
        <AppText aria-hidden variant="caption" color="mist" className="min-w-12 text-right">
          {formatValue(value)}
        </AppText>
      </View>
    </LabelledControl>
  );
}
