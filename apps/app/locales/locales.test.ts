import { LOCALES } from '@tidelock/story/runtime';
import { expect, it } from 'vitest';
import { readInterfaceStrings } from '../../../test/support/interface-strings';
import { formatStoryDate, formatSyncRate } from './formats';

/** Maps each key's path to its placeholders. */
function listPlaceholders(value, path = '') {
  if (typeof value === 'string') return { [path]: (value.match(/{{.*?}}/g) ?? []).sort() };
  return Object.assign(
    {},
    ...Object.entries(value).map(([key, child]) => listPlaceholders(child, `${path}.${key}`)),
  );
}

it.each(LOCALES)('has every string, placeholder and plural form in %s', (locale) => {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const expected = Object.entries(listPlaceholders(readInterfaceStrings('en'))).flatMap(
    ([path, placeholders]) =>
      pluralCategories.map((category) => [
        path.replace(/_(one|other)$/, `_${category}`),
        placeholders,
      ]),
  );
  expect(listPlaceholders(readInterfaceStrings(locale))).toEqual(Object.fromEntries(expected));
});

it.each([
  ['en', '17 July', '97.3%'],
  ['de', '17. Juli', '97,3\u00a0%'],
  ['ja', '7月17日', '97.3%'],
])('formats dates and numbers in %s', (locale, date, rate) => {
  expect([formatStoryDate('07-17', locale), formatSyncRate(97.3, locale)]).toEqual([date, rate]);
});
