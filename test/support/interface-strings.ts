import { readFileSync } from 'node:fs';
import type { Locale } from '@tidelock/story/runtime';

export function readInterfaceStrings(locale: Locale) {
  return JSON.parse(readFileSync(`apps/app/locales/${locale}.json`, 'utf8'));
}
