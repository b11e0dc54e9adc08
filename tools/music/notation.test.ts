import { describe, expect, it } from 'vitest';
import { parseNotes, parsePitch, shiftOctaves } from './notation.ts';

describe('parsePitch', () => {
  it.each([
    ['C4', 60],
    ['F#5', 78],
    ['Bb1', 34],
  ])('parses %s as MIDI key %i', (name, expectedKey) => {
    expect(parsePitch(name)).toBe(expectedKey);
  });

  it('rejects an unknown letter', () => {
    expect(() => parsePitch('H4')).toThrow('"H4" is not a pitch');
  });
});

describe('parseNotes', () => {
  it('keeps a length until it is changed', () => {
    expect(parseNotes('C4:1 D4 E4:2', 4).map((note) => note.length)).toEqual([1, 1, 2]);
  });

  it('advances over rests and silent bars', () => {
    expect(parseNotes('- | r:1 C4:3', 4)).toMatchObject([{ at: 5, length: 3 }]);
  });

  it('parses a chord as one note with several keys', () => {
    expect(parseNotes('C4+E4+G4:4', 4)).toMatchObject([{ keys: [60, 64, 67] }]);
  });

  it('joins a tie across the bar line', () => {
    expect(parseNotes('r:2 C4~ | C4:4', 4)).toMatchObject([{ at: 2, length: 6 }]);
  });

  it('marks staccato notes', () => {
    expect(parseNotes("C4:2' D4", 4).map((note) => note.isStaccato)).toEqual([true, false]);
  });

  it('repeats the previous bar for a percent sign', () => {
    expect(parseNotes('C4:2 D4 | %', 4)).toEqual(parseNotes('C4:2 D4 | C4 D4', 4));
  });

  it('rejects a bar of the wrong length', () => {
    expect(() => parseNotes('C4:4 | D4:3', 4)).toThrow('Bar 2 (D4:3): expected 4 eighths, got 3');
  });

  it('rejects a tie between different pitches', () => {
    expect(() => parseNotes('C4:2~ D4', 4)).toThrow('a tie changes pitch');
  });
});

describe('shiftOctaves', () => {
  it('shifts every pitch and leaves lengths unchanged', () => {
    expect(shiftOctaves('Bb3+D4:2 r:1 F#4', 1)).toBe('Bb4+D5:2 r:1 F#5');
  });
});
