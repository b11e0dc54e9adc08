import { expect, it } from 'vitest';
import { matchLocale } from './locale';

it.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['es-MX'], 'es'],
  [['pt-BR'], 'en'],
  [['pt-BR', 'fr-CA'], 'fr'],
  [[], 'en'],
])('matches %j to %s', (tags, expected) => {
  expect(matchLocale(tags)).toBe(expected);
});
