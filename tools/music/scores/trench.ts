import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const passacagliaChords = `Cm | Db/C | Bbm | Abmaj7 | Fm | Dbmaj7`;
const passacagliaBass = `C2:6~ | C2 | Bb1 | Ab1 | F1 | Db2`;

/** C Phrygian, a slow 3/4 passacaglia on six bars. At the bottom it turns to a distant E major. */
export default defineScore({
  eighthsPerBar: 6,
  reverbSec: 4,
  parts: {
    piano: createPart('mellowPiano', { level: -1, pan: 0.1, pedal: true }),
    cello: createPart('cello', { level: -1, pan: -0.2 }),
    horns: createPart('horns', { level: -4, pan: 0.25 }),
    choir: createPart('choir', { level: -7, pan: 0 }),
    violas: createPart('slowViolas', { level: -9, pan: -0.35 }),
    basses: createPart('slowBasses', { level: -8, pan: 0.1 }),
    harp: createPart('harp', { level: -7, pan: 0.4 }),
  },
  sections: [
    {
      name: 'Theme: piano',
      bpm: 54,
      dynamics: [60, 66, 60],
      chords: passacagliaChords,
      notes: {
        basses: passacagliaBass,
        piano: `C3+G3:2 G4 C5 | Db5:4 Ab4:2 | r F4 Db5 | C5:4 Eb4:2 | r Ab4 G4 | F4:6`,
        violas: `Eb3+G3:6 | F3+Ab3 | F3+Bb3 | Eb3+C4 | F3+C4 | F3+Ab3`,
      },
    },
    {
      name: 'Variation 1: cello',
      bpm: 56,
      dynamics: [60, 68, 70, 60],
      chords: passacagliaChords,
      notes: {
        basses: passacagliaBass,
        cello: `G3:3 C4:1 Eb4:2 | F4:5 r:1 | F4:2 Eb4 Db4 | C4:3 Bb3:1 G3:2 | Ab3:3 Bb3:1 C4:2~ | C4 Ab3:3 r:1`,
        piano: `r:2 G5:4 | r:2 Ab5:4 | r:2 Bb5:4 | r:2 G5 Eb5 | r F5:4 | r:2 C5 F5`,
        harp: `C3:2 G3 C4 | C3 Ab3 F3 | Bb2 F3 Bb3 | Ab2 Eb3 Eb4 | F2 C3 F3 | Db3 Ab3 F4`,
      },
    },
    {
      name: 'Variation 2: horns',
      bpm: 58,
      ritardando: 0.2,
      dynamics: [62, 72, 76, 60],
      emphasis: { cello: -14 },
      chords: passacagliaChords,
      notes: {
        basses: passacagliaBass,
        horns: `C4:2 G4:4 | Ab4 F4:2 | Bb4:3 Ab4:1 F4:2 | G4:4 Eb4:1 r | F4:2 Ab4 C5 | Ab4:5 r:1`,
        cello: `Eb3:4 G3:2 | F3 Ab3:4 | Db4:6 | C4:5 r:1 | C4:4 Ab3:2 | F3:5 r:1`,
        harp: `C3:1 G3 C4 Eb4 G4 C5 | F3 Ab3 Db4 F4 Ab4 Db5 | Bb2 F3 Bb3 Db4 F4 Db5 | Ab2 Eb3 C4 Eb4 G4 C5 | F2 C3 Ab3 C4 F4 Ab4 | Db3 Ab3 F4 C5:3`,
      },
    },
    {
      name: 'Interlude: E major',
      bpm: 54,
      ritardando: 0.15,
      dynamics: [58, 64, 68, 56],
      chords: `E | B/D# | C#m7 | Amaj7 | E/G# | Am6 | Fm6 | Gsus4`,
      notes: {
        piano: `E4+G#5:3 F#5:1 E5:2 | F#5 B5:4 | G#5:3 E5:1 B4:2 | C#5 E5 G#5 | B5:4 G#5:2 | F#5:3 E5:1 C5:2 | D5:3 C5:1 Ab4:2 | G4:6`,
        choir: `B3+G#4:6 | B3+F#4 | B3+E4 | C#4+E4:5 r:1 | B3+E4:6 | C4+E4 | C4+F4 | C4+D4:5 r:1`,
        violas: `E3:6 | D#3 | C#3 | A3 | G#3 | A3 | F3 | G3`,
      },
    },
    {
      name: 'Variation 3: theme and cello',
      bpm: 54,
      dynamics: [64, 72, 60],
      emphasis: { cello: -12 },
      chords: passacagliaChords,
      notes: {
        basses: passacagliaBass,
        piano: `C2+C3:2 G4+G5 C5+C6 | Db5+Db6:4 Ab4+Ab5:2 | Bb2 F4+F5 Db5+Db6 | C5+C6:4 Eb5:2 | F2 Ab4+Ab5 G4+G5 | F4+F5:6`,
        cello: `Eb4:6 | r:1 F4 Eb4 Db4 F4:2 | Db4:4 Bb3:2 | r:1 Eb4 Db4 C4 Bb3:2 | C4:6 | Ab3:5 r:1`,
        choir: `G3+G4:6 | Ab3+Ab4 | F3+F4 | Eb3+G4 | Ab3+F4 | F3+F4:5 r:1`,
      },
    },
    {
      name: 'Coda',
      bpm: 50,
      dynamics: [58, 48],
      chords: `Bbm/Db | Csus2`,
      notes: {
        basses: `Db2:6 | C2:4 r:2`,
        piano: `r:2 F4 Db5 | C3+G3+D4+G4+C5:6`,
        violas: `F3+Bb3:6 | G3+C4:4 r:2`,
      },
    },
  ],
});
