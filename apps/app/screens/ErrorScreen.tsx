import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { IconDisc } from '../components/ui/Pill';
import { LocaleContext } from '../hooks/use-locale';
import { useAppSelector } from '../hooks/use-store';
import { getTranslator } from '../locales/i18n';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  // The boundary is above the app's own locale provider.
  const locale = useAppSelector((state) => state.settings.locale);
  const t = getTranslator(locale);
  return (
    <LocaleContext value={locale}>
      <View role="alert" className="flex-1 items-center justify-center gap-3 bg-night p-6">
        <IconDisc icon="help-buoy-outline" color="flare" size={56} />
        <AppText role="heading" variant="heading" className="text-center">
          {t('error.title')}
        </AppText>
        <AppText color="mist" className="text-center">
          {t('error.body')}
        </AppText>
        <ActionButton
          label={t('common.toTitle')}
          className="mt-2 w-full max-w-[320px]"
          onPress={() => resetErrorBoundary()}
        />
      </View>
    </LocaleContext>
  );
}
