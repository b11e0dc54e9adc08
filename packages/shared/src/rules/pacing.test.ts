import { expect, it } from 'vitest';
import { getAutoDelayMs } from './pacing';

it.each([
  ['Hello', 1500, 1650],
  ['𠮷野家', 500, 590],
  ['', 500, 2000],
  ['', 5000, 5000],
])('waits under Auto on %j with a delay of %i', (text, autoDelayMs, expected) => {
  expect(getAutoDelayMs(text, autoDelayMs)).toBe(expected);
});
