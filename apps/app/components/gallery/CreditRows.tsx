import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

export function CreditRows() {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 py-3">
      {t('credits.rows', { returnObjects: true }).map(({ role, name }) => (
        <View key={role} className="flex-row items-baseline gap-4">
          <AppText variant="overline" color="haze" className="flex-[4] text-right">
            {role}
          </AppText>
          <AppText variant="list" className="flex-[5]">
            {name}
          </AppText>
        </View>
      ))}
      <AppText variant="aside" color="mist" className="mt-3 text-center">
        {t('credits.thanks')}
      </AppText>
    </View>
  );
}
