import { View } from 'react-native';
import { useTranslation } from '../../hooks/use-translation';
import { AppText } from '../ui/AppText';

const ROLE_STYLE = { letterSpacing: 0.8 };

export function CreditRows() {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 py-3">
      {t('credits.rows', { returnObjects: true }).map(({ role, name }) => (
        <View key={role} className="flex-row items-baseline">
          <AppText
            variant="overline"
            color="haze"
            className="w-1/2 pr-2 text-right"
            style={ROLE_STYLE}
          >
            {role}
          </AppText>
          <AppText variant="list" className="w-1/2 pl-2">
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
