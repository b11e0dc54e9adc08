import { describe, expect, it } from 'vitest';
import { findCounterpointFaults } from './counterpoint.ts';
import { findScoreFaults } from './harmony.ts';
import { createPart } from './instruments.ts';
import { ground, koharu, noemi, progression, sayo } from './motifs.ts';
import { defineScore } from './score.ts';
import { listTrackIds, loadScore } from './tracks.ts';

const createDuet = (chords: string, flute: string, cello: string) =>
  defineScore({
    eighthsPerBar: 8,
    reverbSec: 2,
    parts: {
      flute: createPart('flute', { level: 0, pan: 0 }),
      cello: createPart('cello', { level: 0, pan: 0 }),
    },
    sections: [{ name: 'A', bpm: 80, dynamics: [64], chords, notes: { flute, cello } }],
  });

describe('findScoreFaults', () => {
  it("reports a note outside the instrument's range", () => {
    expect(findScoreFaults(createDuet('C', 'G3:8', 'C3:8'))).toEqual([
      'A, bar 1: flute G3 is out of range',
    ]);
  });

  it('reports a held note a semitone above a chord tone', () => {
    expect(findScoreFaults(createDuet('C', 'F5:8', 'C3:8'))).toEqual([
      'A, bar 1: flute F5 is unresolved over C',
    ]);
  });

  it('reports a held minor ninth between parts', () => {
    expect(findScoreFaults(createDuet('Cmaj7', 'C5:8', 'B3:8'))).toEqual([
      'A, bar 1: flute C5 clashes with cello B3',
    ]);
  });

  it('accepts a dissonant passing note', () => {
    expect(findScoreFaults(createDuet('C', 'E5:2 F5 G5:4', 'E4:8'))).toEqual([]);
  });

  it.each(listTrackIds())('finds no fault in %s', async (trackId) => {
    expect(findScoreFaults(await loadScore(trackId))).toEqual([]);
  });
});

describe('findCounterpointFaults', () => {
  it('reports parallel fifths', () => {
    const faults = findCounterpointFaults('C | D', { bass: 'C3:8 | D3', tenor: 'G3:8 | A3' });
    expect(faults).toContain('bass and tenor: parallel fifths at bar 1 beat 1');
  });

  it('finds no fault among the three motifs and their bass', () => {
    expect(findCounterpointFaults(progression, { ground, koharu, sayo, noemi })).toEqual([]);
  });
});
