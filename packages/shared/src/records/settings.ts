import { LOCALES } from '@tidelock/story/runtime';
import { z } from 'zod';

export const TEXT_SIZES = ['S', 'M', 'L'] as const;

/** Shared by the schema and the sliders. */
export const SETTING_RANGES = {
  textSpeed: { min: 1, max: 5, step: 1 },
  autoDelayMs: { min: 500, max: 5000, step: 500 },
  bgmVol: { min: 0, max: 1, step: 0.05 },
  sfxVol: { min: 0, max: 1, step: 0.05 },
  // Below the minimum, narration over a white background falls under 4.5:1 contrast.
  windowOpacity: { min: 0.8, max: 1, step: 0.01 },
};

function createRangeSchema(name: keyof typeof SETTING_RANGES) {
  return z.number().min(SETTING_RANGES[name].min).max(SETTING_RANGES[name].max);
}

export const settingsSchema = z.object({
  textSize: z.enum(TEXT_SIZES),
  textSpeed: createRangeSchema('textSpeed').int(),
  autoDelayMs: createRangeSchema('autoDelayMs').int(),
  bgmVol: createRangeSchema('bgmVol'),
  sfxVol: createRangeSchema('sfxVol'),
  locale: z.enum(LOCALES),
  skipReadOnly: z.boolean(),
  windowOpacity: createRangeSchema('windowOpacity'),
  remindersEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  textSize: 'M',
  textSpeed: 3,
  autoDelayMs: 1500,
  bgmVol: 0.8,
  sfxVol: 0.7,
  locale: 'en',
  skipReadOnly: true,
  windowOpacity: 0.97,
  remindersEnabled: false,
};
