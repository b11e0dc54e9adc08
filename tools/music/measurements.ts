import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ASSETS_DIRECTORY } from '@tidelock/story/content';

export interface Measurement {
  durationSec: number;
  loudnessLufs: number;
  truePeakDb: number;
  seamStep: number;
}

const MEASUREMENTS_PATH = join(ASSETS_DIRECTORY, 'music/measurements.json');

export const getTrackPath = (trackId: string) => join(ASSETS_DIRECTORY, `music/${trackId}.m4a`);

export const readMeasurements = (): Record<string, Measurement> =>
  JSON.parse(readFileSync(MEASUREMENTS_PATH, 'utf8'));

export function saveMeasurement(trackId: string, measurement: Measurement): void {
  const entries = Object.entries({ ...readMeasurements(), [trackId]: measurement });
  entries.sort(([a], [b]) => a.localeCompare(b, 'en'));
  writeFileSync(MEASUREMENTS_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
