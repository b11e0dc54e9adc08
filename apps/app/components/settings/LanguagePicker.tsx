import { LOCALES } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { LANGUAGE_NAMES } from '../../constants/product';
import { getLanguageNameFamily } from '../../constants/typography';
import { useLayout } from '../../hooks/use-layout';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { settingsChanged } from '../../store/settings/slice';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const GAP = 6;

export function LanguagePicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLocale = useAppSelector((state) => state.settings.locale);
  const { contentWidth, isNarrow } = useLayout();
  const columnCount = isNarrow ? 3 : 5;
  const width = Math.floor((contentWidth - GAP * (columnCount - 1)) / columnCount);
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      className="flex-row flex-wrap"
      style={{ gap: GAP }}
    >
      {LOCALES.map((locale) => {
        const isSelected = locale === currentLocale;
        return (
          <Touchable
            key={locale}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-11 items-center justify-center rounded-xl border ${isSelected ? 'border-coral bg-coralPool' : 'border-seam bg-hull'}`}
            style={{ width }}
            onPress={() => dispatch(settingsChanged({ locale }))}
          >
            <AppText
              variant="caption"
              locale={locale}
              color={isSelected ? 'coralText' : 'mist'}
              style={{ fontFamily: getLanguageNameFamily(locale) }}
            >
              {LANGUAGE_NAMES[locale]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
