import type { Locale } from '@tidelock/story/runtime';
import { createContext, use } from 'react';

/** The locale on screen. It follows the setting once that locale's fonts and text have loaded. */
export const LocaleContext = createContext<Locale>('en');

export const useLocale = () => use(LocaleContext);
