import Ionicons from '@expo/vector-icons/Ionicons';
import { LOCALES, type Locale } from '@tidelock/story/runtime';
import { loadAsync } from 'expo-font';
import { getFontFamilies, getLanguageNameFamily } from '../constants/typography';

const FONT_FILES: Record<string, number> = {
  'inter-regular': require('../assets/fonts/inter-regular.ttf'),
  'inter-semibold': require('../assets/fonts/inter-semibold.ttf'),
  'inter-italic': require('../assets/fonts/inter-italic.ttf'),
  'fraunces-semibold': require('../assets/fonts/fraunces-semibold.ttf'),
  'fraunces-regular': require('../assets/fonts/fraunces-regular.ttf'),
  'fraunces-italic': require('../assets/fonts/fraunces-italic.ttf'),
  'mono-regular': require('../assets/fonts/mono-regular.ttf'),
  'mono-light': require('../assets/fonts/mono-light.ttf'),
  'cyrillic-semibold': require('../assets/fonts/cyrillic-semibold.ttf'),
  'cyrillic-regular': require('../assets/fonts/cyrillic-regular.ttf'),
  'cyrillic-italic': require('../assets/fonts/cyrillic-italic.ttf'),
  'jp-regular': require('../assets/fonts/jp-regular.ttf'),
  'jp-bold': require('../assets/fonts/jp-bold.ttf'),
  'jp-name': require('../assets/fonts/jp-name.ttf'),
  'kr-regular': require('../assets/fonts/kr-regular.ttf'),
  'kr-bold': require('../assets/fonts/kr-bold.ttf'),
  'kr-name': require('../assets/fonts/kr-name.ttf'),
  'sc-regular': require('../assets/fonts/sc-regular.ttf'),
  'sc-bold': require('../assets/fonts/sc-bold.ttf'),
  'sc-name': require('../assets/fonts/sc-name.ttf'),
  'tc-regular': require('../assets/fonts/tc-regular.ttf'),
  'tc-bold': require('../assets/fonts/tc-bold.ttf'),
  'tc-name': require('../assets/fonts/tc-name.ttf'),
};

/** Loads the icons, and the fonts of `locale`, of untranslated lines and of the language picker. */
export function loadFonts(locale: Locale): Promise<void> {
  const families = [
    ...Object.values(getFontFamilies(locale)),
    ...Object.values(getFontFamilies('en')),
    ...LOCALES.map(getLanguageNameFamily),
  ];
  const files = Object.entries(FONT_FILES).filter(([family]) => families.includes(family));
  return loadAsync({ ...Object.fromEntries(files), ...Ionicons.font });
}
