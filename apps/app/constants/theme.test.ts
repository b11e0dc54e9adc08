import { SETTING_RANGES } from '@tidelock/shared';
import { expect, it } from 'vitest';
import { COLORS } from './theme';

const parseChannels = (hex) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(['foam', 'mist'])('keeps %s text at 4.5:1 in the clearest window over white', (token) => {
  const opacity = SETTING_RANGES.windowOpacity.min;
  const windowChannels = parseChannels(COLORS.cabin).map(
    (value) => value * opacity + (1 - opacity),
  );
  expect(
    (getLuminance(parseChannels(COLORS[token])) + 0.05) / (getLuminance(windowChannels) + 0.05),
  ).toBeGreaterThan(4.5);
});
