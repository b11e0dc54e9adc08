import { getTranslator } from '../locales/i18n';
import { useLocale } from './use-locale';

/** Interface strings in the locale on screen. */
export function useTranslation() {
  return { t: getTranslator(useLocale()) };
}
