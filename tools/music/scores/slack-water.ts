import { createPart } from '../instruments.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

/** D flat major, a slow swing ballad on Noemi's motif. The guitar wanders off into A major. */
export default defineScore({
  eighthsPerBar: 8,
  swing: 0.28,
  reverbSec: 2,
  parts: {
    lead: createPart('fmPiano', { level: 0, pan: 0.15 }),
    musicBox: createPart('musicBox', { level: -12, pan: 0.35 }),
    guitar: createPart('jazzGuitar', { level: -2, pan: -0.3 }),
    keys: createPart('tinePiano', { level: -6, pan: -0.05 }),
    bass: createPart('uprightBass', { level: -6, pan: 0 }),
    brushes: createPart('brushes', { level: -19, pan: 0.2 }),
  },
  sections: [
    {
      name: 'Station signal',
      bpm: 72,
      dynamics: [58, 62],
      chords: `Ebm9 | Ab13`,
      notes: { musicBox: `Bb5:2 F6 Db6:4 | r:2 F6 C6:4`, keys: `Eb3+Gb3+Db4+F4:8 | Ab2+Gb3+C4+F4` },
    },
    {
      name: 'A: motif',
      bpm: 72,
      dynamics: [62, 66, 68, 60],
      chords: `Gbmaj7 | Ab6 | Fm7 | Bbm7 | Ebm9 | Db/F | Gb6 Ab7 | Db69`,
      notes: {
        lead: `Bb4:6 F5:2 | Eb5:8 | Ab4:6 Eb5:2 | Db5:8 | Bb4:4 Eb5 | Db5:8 | Bb4:4 Ab4 | F4:8`,
        keys: `F3+Bb3+Db4:3 F3+Bb3+Db4:5 | F3+Ab3+C4:4 Ab3+C4+F4 | Eb3+Ab3+C4:3 Eb3+Ab3+C4:5 | F3+Ab3+Db4:4 Ab3+Db4+F4 | Gb3+Db4+F4:8 | Ab3+Db4+F4:3 Ab3+Db4+Eb4:5 | Gb3+Db4+Eb4:4 Gb3+C4+Eb4 | F3+Bb3+Eb4:8`,
        guitar: `- | - | - | r:3 F4:1 Ab4 F4 Eb4 Db4 | Bb3:4 r | - | - | r:3 Ab3:1 Bb3 Db4 Eb4 F4`,
        bass: `Gb1:6 Db2:2 | Ab1:6 Gb2:2 | F2:6 C2:2 | Bb1:6 F2:2 | Eb2:6 Bb1:2 | F2:6 F1:2 | Gb1:4 Ab1 | Db2:6 Ab1:2`,
      },
    },
    {
      name: 'A2: motif embellished',
      bpm: 74,
      dynamics: [64, 70, 72, 62],
      chords: `Ebm9 | Ab13 | Fm7 | Bbm7 Eb9 | Ebm7 | Gbm6 | Ebm7 Ab7 | Db6`,
      notes: {
        lead: `r:1 Bb4:4 Db5:1 Eb5 F5 | Eb5:5 F5:1 Eb5 C5 | Ab4:5 Bb4:1 C5 Eb5 | Db5:3 F5:1 Db5:4 | r:1 Bb4 Db5 Eb5 Gb5:2 F5:1 Eb5 | Db5:5 A4:1 Db5 Eb5 | Bb4:3 Gb4:1 Ab4:2 Eb4 | F4:6 r:2`,
        guitar: `Gb4:4 r | - | r:2 C4:1 Eb4 F4:4 | r:4 G4:1 F4 Eb4:2 | - | r:2 Gb4:1 Eb4 A3:4 | - | r:5 Ab3:1 Db4 Eb4`,
        keys: `Gb3+Bb3+Db4:3 Gb3+Bb3+Db4:5 | Gb3+C4+F4:3 Gb3+C4+F4:5 | Eb3+Ab3+C4:8 | F3+Ab3+Db4:4 F3+G3+Db4 | Gb3+Bb3+Db4:3 Gb3+Db4+Eb4:5 | Gb3+A3+Db4:8 | Gb3+Bb3+Db4:4 Gb3+Ab3+C4 | F3+Bb3+Db4:8`,
        bass: `Eb2:4 Bb1:3 A1:1 | Ab1:4 Eb2:3 Gb2:1 | F2:4 C2:3 F2:1 | Bb1:4 Eb2 | Eb2 Bb1 | Gb1 A1 | Bb1 Ab1 | Db2:4 Ab1`,
        brushes: repeatBars(`D#3:2 G#2+D2:1 D#3 D#3:2 G#2+D2`, 8),
      },
    },
    {
      name: 'B: guitar, A major',
      bpm: 76,
      ritardando: 0.15,
      dynamics: [66, 72, 76, 62],
      chords: `Amaj7 | F#m9 | Bm7 E7 | Amaj7 | Dmaj7 | C#m7 F#7 | Ebm7b5 | Ab7sus4 Ab7`,
      notes: {
        guitar: `E4:3 G#4:1 B4 G#4 E4 C#4 | G#4:5 r:1 F#4 E4 | D4 F#4 A4 C#5 B4:2 G#4:1 D4 | C#4 E4:5 r:2 | F#4:3 A4:1 C#5 E5 C#5 A4 | B4:3 G#4:1 A#4:2 C#5 | A4:3 Gb4:1 Eb4 Gb4 A4 Db5~ | Db5:4 C5:2 r`,
        keys: `G#3+C#4+E4:3 G#3+B3+E4:5 | A3+C#4+E4:8 | A3+B3+D4:4 G#3+B3+D4 | E3+G#3+C#4:3 E3+G#3+B3:5 | F#3+A3+C#4:8 | G#3+B3+E4:4 F#3+A#3+E4 | Gb3+A3+Db4:8 | Gb3+Db4+Eb4:4 Gb3+C4+Eb4`,
        musicBox: `- | - | - | r:4 C#6:2 G#6 | F#6:8 | - | - | -`,
        bass: `A1:2 C#2 E2 G#2 | F#2 C#2 A1 F#1 | B1 D2 E2 G#1 | A1 B1 C#2 E2 | D2 F#2 A2 D2 | C#2 G#1 F#1 E2 | Eb2:4 A1 | Ab1:8`,
        brushes: `${repeatBars('C2+D#3:2 G#2+D2:1 D#3 D#3:2 G#2+D2:1 D2', 7)} | D#3:8`,
      },
    },
    {
      name: 'A3: motif an octave up',
      bpm: 70,
      ritardando: 0.1,
      dynamics: [64, 68, 64, 52],
      chords: `Gbmaj7 | Ab/Gb | Fm7 | Bbm7 | Gm7b5 | Gbm6 | Ebm7 Ab7 | Dmaj7 | Db69`,
      notes: {
        lead: `Bb5:6 F6:2 | Eb6:8 | Ab5:6 Eb6:2 | Db6:8 | Bb5:4 Eb6 | Db6:8 | Bb5:4 Ab5 | F#5:8 | F5:6 r:2`,
        guitar: `Db5:3 Bb4:1 F4:4 | r:2 Eb4:1 F4 Ab4:2 C5 | C5:3 Ab4:1 Eb4:4 | r:2 Db4:1 Eb4 F4:2 Ab4 | G4:8 | r:2 Eb4:1 Gb4 A4:4 | Gb4:4 Eb4 | E4:2 F#4 A4:4 | Ab4:6 r:2`,
        keys: `F3+Bb3+Db4:8 | Eb3+Ab3+C4 | F3+Ab3+C4 | F3+Ab3+Bb3 | F3+Bb3+Db4 | Eb3+A3+Db4 | Gb3+Bb3+Db4:4 Gb3+Ab3+C4 | F#3+A3+C#4:8 | F3+Bb3+Eb4:7 r:1`,
        musicBox: `- | - | - | - | - | - | - | - | r:2 Bb5:1 F6 Db6:4`,
        bass: `Gb2:6 Db2:2 | Gb2:8 | F2:6 C2:2 | Bb1:6 Ab1:2 | G1:8 | Gb1 | Eb2:4 Ab1 | D2:8 | Db2`,
      },
    },
  ],
});
