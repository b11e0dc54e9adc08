import { View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './Pill';

export function EmptyCard({ icon, title, hint }: { icon: IconName; title: string; hint: string }) {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl border border-dashed border-silt/70 p-4">
      <IconDisc icon={icon} color="haze" size={48} />
      <View className="flex-1 gap-0.5">
        <AppText variant="subheading" color="mist">
          {title}
        </AppText>
        <AppText variant="caption" color="haze">
          {hint}
        </AppText>
      </View>
    </View>
  );
}
