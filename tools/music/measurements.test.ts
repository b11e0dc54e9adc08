import { describe, expect, it } from 'vitest';
import { readMeasurements } from './measurements.ts';
import { listTrackIds } from './tracks.ts';

const measurements = readMeasurements();

it('has a measurement for every score', () => {
  expect(Object.keys(measurements).sort()).toEqual(listTrackIds().sort());
});

describe.each(Object.entries(measurements))('%s', (_trackId, measurement) => {
  it('lasts 90 to 180 seconds', () => {
    expect(measurement.durationSec).toBeGreaterThanOrEqual(90);
    expect(measurement.durationSec).toBeLessThanOrEqual(180);
  });

  it('is within 1 LU of -18 LUFS', () => {
    expect(Math.abs(measurement.loudnessLufs + 18)).toBeLessThanOrEqual(1);
  });

  it('has a true peak under -1 dB', () => {
    expect(measurement.truePeakDb).toBeLessThan(-1);
  });

  it('has a seam step under -60 dB', () => {
    expect(measurement.seamStep).toBeLessThan(0.001);
  });
});
