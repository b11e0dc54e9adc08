import { View } from 'react-native';
import { useMoon } from '../../hooks/use-moon';
import { AppText } from '../ui/AppText';

export function NightCount({ size }: { size: number }) {
  const { knownCount, totalCount, nightName } = useMoon();
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="aside" size={size} color="moon">
        {nightName}
      </AppText>
      <AppText variant="figure" size={12} color="mist">{`${knownCount}/${totalCount}`}</AppText>
    </View>
  );
}
