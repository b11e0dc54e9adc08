import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

/** E minor, a 4/4 hymn whose lines stop before their last chord. At the end, voices finish it. */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 2.8,
  parts: {
    organMelody: createPart('reedOrgan', { level: -2, pan: -0.1 }),
    organHarmony: createPart('reedOrgan', { level: -5, pan: 0.1 }),
    piano: createPart('mellowPiano', { level: -3, pan: 0.25, pedal: true }),
    clarinet: createPart('clarinet', { level: -1, pan: -0.25 }),
    choir: createPart('choir', { level: -2, pan: 0 }),
    violas: createPart('slowViolas', { level: -7, pan: 0.3 }),
    celli: createPart('slowCelli', { level: -9, pan: -0.2 }),
  },
  sections: [
    {
      name: 'Hymn, broken off',
      bpm: 66,
      dynamics: [60, 64, 66, 58],
      chords: `Em D/F# | G Am/C | Em/B B7 | B5 | C G/B | Am Em/G | F F#m7b5 | B5`,
      notes: {
        organMelody: `G4:2 G4 A4:4 | B4:3 B4:1 A4:4 | G4:2 E4 F#4:4 | - | G4:2 C5 D5:4 | C5:3 C5:1 B4:4 | A4:2 C5 A4:4 | -`,
        organHarmony: `E3+B3+E4:4 F#3+A3+D4 | G3+D4 C3+A3+E4 | B2+G3+B3 B2+A3+D#4 | - | C3+G3+E4:4 B2+G3+G4 | A2+A3+E4 G2+G3+E4 | F2+A3+C4 F#2+C4+E4 | -`,
        piano: `- | - | - | B1+B2:3 B5 B5:2 | - | - | - | B1+B2:3 B5 B5:2`,
      },
    },
    {
      name: 'One note held against the harmony',
      bpm: 70,
      dynamics: [58, 62, 66, 64],
      emphasis: { clarinet: 6, piano: -6 },
      chords: `Em | Cmaj7 | G#m | G | Fmaj7#11 | Am9 | C#m7b5 | Bsus4 B`,
      notes: {
        piano: `E3+B4:3 B4 B4:2 | C3+B4:3 B4 B4:2 | G#2+B4:3 B4 B4:2 | G2+B4:3 B4 B5:2 | F2+B4:3 B4 B4:2 | A2+B4:3 B4 B4:2 | C#3+B4:3 B4 B4:2 | B2+B4:3 B4 B5:2`,
        clarinet: `r:4 E4:2 F#4 | G4:6 r:2 | r D#4 E4 F#4 | G4:3 D4 r:2 | r E4 G4 A4~ | A4 G4 E4 r | G4:3 F#4:1 E4:2 G4 | F#4:6 r:2`,
        violas: `G3+B3:8~ | G3+B3 | G#3+B3 | G3+B3 | A3+C4~ | A3+C4 | G3+B3 | F#3+E4:4 F#3+D#4`,
        celli: `E2:8 | C2 | G#2 | G2 | F2 | A2 | C#3 | B2`,
      },
    },
    {
      name: 'The note gives way',
      bpm: 72,
      ritardando: 0.25,
      dynamics: [64, 72, 80, 60],
      chords: `Am | Bb | Gm6 | C/E | F#m7b5 B7`,
      notes: {
        piano: `A2+C5:3 C5 E5:2 | Bb2+D5:3 D5 F5:2 | G2+E5:3 E5 G5:2 | E2+G5:3 G5 C6:2 | F#2+A5:4 B1+B2+F#5`,
        clarinet: `A4:2 B4:1 C5:5 | D5:2 Bb4 F4 r | Bb4:3 C5:1 D5:4 | E5:6 C5:2~ | C5:4 B4:2 r`,
        violas: `A3+E4:8 | Bb3+D4 | Bb3+E4 | C4+G4 | A3+E4:4 A3+D#4`,
        celli: `A2:8 | Bb2 | G2 | E2 | F#2:4 B2`,
      },
    },
    {
      name: 'Hymn, completed',
      bpm: 64,
      ritardando: 0.1,
      dynamics: [64, 70, 72, 52],
      chords: `Em D/F# | G Am/C | Em/B B7 | C | C G/B | Am Em/G | F F#m7b5 | Bsus4 B7 | Esus2`,
      notes: {
        choir: `G4:2 G4 A4:4 | B4:3 B4:1 A4:4 | G4:2 E4 F#4:4 | E4:6 r:2 | G4 C5 D5:4 | E5:3 C5:1 B4:4 | A4:2 C5 A4:4 | F#4:8 | E4:6 r:2`,
        violas: `B3+E4:4 A3+D4 | G3+D4 A3+E4 | G3+B3 A3+D#4 | G3+C4:6 r:2 | G3+E4:4 G3+G4 | C4+E4 B3+E4 | A3+C4 C4+E4 | B3+E4 A3+D#4 | F#3+B3:6 r:2`,
        celli: `E3:4 F#3 | G3 C3 | B2:8 | C3:6 r:2 | C3:4 B2 | A2 G2 | F2 F#2 | B2:8 | E2:6 r:2`,
        piano: `E2+B5:8 | - | - | C2+C3:3 B5 G5:2 | - | - | - | r:4 B5 | E2+B2+F#5+B5:8`,
      },
    },
  ],
});
