import { createPart } from '../instruments.ts';
import { shiftOctaves } from '../notation.ts';
import { defineScore } from '../score.ts';

const mirrorChords = `Gmaj7 | D/F# | Em7 | Bm7 | Cmaj7 | Em/B | A7 | Bm`;
/** Sayo's motif inverted: every step down becomes a step up. */
const mirror = `B4:2 C#5 D5:4 | E5:2 D5 C#5:4 | C#5:2 D5 E5:4 | F#5:2 E5 D5:4 | D5:2 C5:1 B4 A4:4 | G4:2 A4 B4:4 | C#5:2 D5 E5:4 | D5:8`;

/**
 * G Lydian and B minor, 4/4. The motifs one at a time and reversed: Sayo's inverted, Noemi's in
 * retrograde, Koharu's falling. It opens on the melody, because far-side passages are short.
 */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 3,
  parts: {
    celesta: createPart('celesta', { level: -1, pan: 0.2 }),
    keys: createPart('tinePiano', { level: -5, pan: 0.1 }),
    harp: createPart('harp', { level: -4, pan: -0.3, pedal: true }),
    englishHorn: createPart('englishHorn', { level: -1, pan: -0.1 }),
    violas: createPart('slowViolas', { level: -10, pan: 0.35 }),
    celli: createPart('slowCelli', { level: -11, pan: -0.2 }),
  },
  sections: [
    {
      name: 'A: Sayo inverted',
      bpm: 74,
      ritardando: 0.1,
      dynamics: [64, 68, 62, 66],
      chords: mirrorChords,
      notes: {
        celesta: shiftOctaves(mirror, 1),
        keys: mirror,
        harp: `G2+F#4:2 D4 B3 D3 | F#2+F#4 D4 A3 F#3 | E2+G4 E4 B3 G3 | B2+A4 F#4 D4 F#3 | C3+G4 E4 G3 E3 | B2+E4 B3 G3 E3 | A2+G4 E4 C#4 E3 | B2+F#4 D4 B3 F#3`,
      },
    },
    {
      name: 'B: Noemi in retrograde',
      bpm: 76,
      ritardando: 0.1,
      dynamics: [62, 68, 74, 64],
      emphasis: { celesta: -12 },
      chords: `D | Em7 F#m7 | Gmaj7 | A6 E/G# | Bm7 | F#m7 | Cmaj7 | Bm7 Em7`,
      notes: {
        englishHorn: `F#4:8 | A4:4 B4 | D5:7 r:1 | E5:4 B4 | D5:7 r:1 | E5:2 A4:6 | E5:7 r:1 | F#5:2 B4:5 r:1`,
        harp: `D3:1 A4 F#4 E4 D4 A3 F#3 A3 | E3 G4 D4 B3 F#3 E4 C#4 A3 | G2 B4 F#4 D4 B3 A3 G3 D3 | A2 F#4 C#4 A3 G#2 E4 B3 G#3 | B2 A4 F#4 D4 C#4 B3 F#3 D3 | F#2 F#4 E4 C#4 A3 F#3 E3 C#3 | C3 B4 G4 E4 D4 B3 G3 E3 | B2 F#4 D4 A3 E3 G4 D4 B3`,
        celesta: `r:4 A5:2 E6 | - | r:4 B5:2 F#6 | - | r:4 F#5:2 A5 | - | r:4 G5:2 B5 | -`,
        celli: `D3:8 | E3:4 F#3 | G3:8 | A3:4 G#3 | F#3:8~ | F#3 | G3 | F#3:4 E3`,
      },
    },
    {
      name: 'C: Koharu falling, B flat major',
      bpm: 80,
      ritardando: 0.2,
      dynamics: [66, 72, 78, 62],
      chords: `Ebmaj7 | Bb/D | Cm7 | Gm7 | Ebmaj7 | Dm7 | Gm6 | Dsus4 D`,
      notes: {
        celesta: `G6:1 F6:2 D6 Eb6:1 D6 Bb5~ | Bb5:2 F6:1 Bb5:5 | F6:1 Eb6:2 C6 D6:1 C6 Bb5~ | Bb5:2 D6:1 G5:5 | - | - | - | r:4 F#5:2 A5`,
        englishHorn: `- | r:4 F4 | G4:6 r:2 | r:4 Bb4:2 D5 | G5:1 Eb5:2 Bb4 C5:1 Bb4 A4~ | A4:2 C5:1 D5:3 r:2 | E5:1 Bb4:2 D5 E5:1 D5 A4~ | A4:6 r:2`,
        harp: `Eb2+Bb2:3 G3 D4:2 | D3:3 Bb3 F4:2 | C3:3 G3 Eb4:2 | G2:3 D3 Bb3:2 | Eb2+Bb2:3 G3 Bb3:2 | D3:3 A3 F4:2 | G2:3 D3 Bb3:2 | D3:1 A3 D4 G4 F#4 D4 A3 F#3`,
        violas: `Bb3+G4:8 | Bb3+F4 | Bb3+Eb4 | Bb3+F4 | Bb3+G4 | C4+F4 | Bb3+E4 | A3+D4`,
        celli: `Eb3:8 | D3 | C3 | G2 | Eb3 | D3 | G2 | D3`,
      },
    },
    {
      name: 'A2: with English horn',
      bpm: 74,
      dynamics: [68, 72, 66, 64],
      emphasis: { englishHorn: -12 },
      chords: mirrorChords,
      notes: {
        celesta: shiftOctaves(mirror, 1),
        keys: mirror,
        englishHorn: `r:4 F#4:2 G4 | A4:6 F#4:2 | G4:6 B4:2 | A4:4 F#4:2 r | E4:8 | r:4 E4:2 F#4 | G4:6 A4:2 | F#4:6 r:2`,
        harp: `G2:1 F#4 D4 B3 G3 D3 B3 D4 | F#2 F#4 D4 A3 F#3 D3 A3 E4 | E2 E4 D4 B3 G3 E3 B3 D4 | B2 F#4 D4 B3 A3 F#3 B3 D4 | C3 G4 E4 B3 G3 E3 G3 C4 | B2 E4 B3 G3 E3 G3 B3 G3 | A2 E4 A3 G3 E3 G3 A3 C#4 | B2 F#4 D4 B3 F#3:4`,
        celli: `G2:8 | F#2 | E2 | B2 | C3 | B2 | A2 | B2`,
      },
    },
    {
      name: 'Coda',
      bpm: 68,
      dynamics: [60, 52],
      chords: `Em7 | Gmaj7`,
      notes: {
        celesta: `G5:2 A5 B5:4 | B5:1 C#6 D6:6`,
        keys: `G4:2 A4 B4:4 | F#4+D5:8`,
        harp: `E2+E4:2 D4 B3 G3 | G2+D3+B3:8`,
        violas: `G3+D4:8 | B3+D4:5 r:3`,
      },
    },
  ],
});
