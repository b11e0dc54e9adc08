import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const descentChords = `Am | % | E/G# | % | Gm6 | % | D/F# | % | Fmaj7 | % | C/E | % | Ebmaj7 | % | Dm6 | E7`;
const ostinato = `A3:1 E4 C4 E4 B3 C4 E4 | % | G#3 E4 B3 E4 G#3 B3 D4 | % | G3 E4 Bb3 E4 A3 Bb3 D4 | % | F#3 D4 A3 D4 F#3 A3 C4 | % | F3 E4 A3 E4 G3 A3 C4 | % | E3 C4 G3 C4 E3 G3 C4 | % | Eb3 D4 G3 D4 A3 Bb3 D4 | % | D3 D4 F3 D4 A3 B3 D4 | E3 D4 G#3 D4 A3 B3 D4`;
const descentBass = `A2:7~ | A2 | G#2~ | G#2 | G2~ | G2 | F#2~ | F#2 | F2~ | F2 | E2~ | E2 | Eb2~ | Eb2 | D2 | E2`;
const descentPizzicato = `A1:4 A2:3 | % | G#1:4 G#2:3 | % | G1:4 G2:3 | % | F#1:4 F#2:3 | % | F1:4 F2:3 | % | E2:4 E3:3 | % | Eb2:4 Eb3:3 | % | D2:4 D3:3 | E2:2 E2 E2:3`;

/** A minor, 7/8. The bass falls by semitones like a barometer; oboe and bassoon quarrel in 3/4. */
export default defineScore({
  eighthsPerBar: 7,
  reverbSec: 1.9,
  parts: {
    oboe: createPart('oboe', { level: -1, pan: 0.2 }),
    bassoon: createPart('bassoon', { level: -3, pan: -0.3 }),
    violins: createPart('violins', { level: -1, pan: -0.2 }),
    marimba: createPart('marimba', { level: -5, pan: 0.3 }),
    violas: createPart('tremoloViolas', { level: -9, pan: -0.1 }),
    celli: createPart('celli', { level: -9, pan: 0.2 }),
    pizzicato: createPart('pizzicato', { level: -8, pan: 0 }),
    timpani: createPart('timpani', { level: -10, pan: -0.1 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 120,
      dynamics: [58, 64],
      chords: `Am | % | % | %`,
      notes: {
        marimba: `A3:1 E4 C4:2 r:3 | A3:1 E4 C4 E4 B3:3 | A3:1 E4 C4 E4 B3 C4 E4 | %`,
        pizzicato: `A1:7 | % | A1:4 A2:3 | %`,
      },
    },
    {
      name: 'A: oboe',
      bpm: 120,
      dynamics: [64, 68, 70, 74],
      chords: descentChords,
      notes: {
        oboe: `r:4 E5:3~ | E5:4 D5:1 C5 D5 | B4:7~ | B4:2 r:5 | r:4 D5:3~ | D5:4 C5:1 Bb4 C5 | A4:7~ | A4:2 r:5 | A4:2 C5 E5:3 | A5:4 G5:1 F5 G5 | E5:7 | r:4 C5:1 D5 E5 | G5:4 D5:3 | Bb4:4 C5:1 D5 Eb5 | F5:4 B4:3 | G#4:5 r:2`,
        marimba: ostinato,
        celli: descentBass,
        pizzicato: descentPizzicato,
      },
    },
    {
      name: 'B: quarrel, F minor',
      bpm: 124,
      eighthsPerBar: 6,
      dynamics: [68, 72, 78, 84],
      chords: `Fm | Fm | Db | C7 | Fm | Gb | Db/F | C7/E | Abm | E | Bbm7b5 | Eb7 | Bdim7 | E7`,
      notes: {
        oboe: `C5:1' C5' F5:3 G5:1 | Ab5:2' r:4 | Db5:1' Db5' F5:3 Ab5:1 | G5:2' r:4 | Ab5:1 G5 F5:2' r | Bb5:1 Ab5 Gb5:2' r | Ab5:3 F5:1 Db5:2 | C5' r:4 | Eb5:1' Eb5' Ab5:4 | G#5:2' r B5~ | B5:1 Bb5 Ab5:2 E5 | Eb5' r G5 | Ab5:1 F5 Ab5:2 B5~ | B5:2 r:4`,
        bassoon: `- | r:1 F3' F3' C4:2 Ab3:1 | F3:2' r:4 | r:1 E3' E3' Bb3:2 G3:1 | F3:2' r C4:1 Db4 | Bb3:2' r Db4:1 Eb4 | F4:2' r:4 | r:1 E4 C4 Bb3 G3 E3 | Eb3:2' r:1 Ab3' B3 Eb4 | E4:3 B3:1 G#3:2 | Db4:4 Bb3:2 | G3:1 Bb3 Db4:4 | D4:1 B3 D4:2 F4 | E4:2 r:4`,
        violas: `Ab3+F4:6~ | Ab3+F4 | Ab3+F4 | G3+E4 | Ab3+F4 | Bb3+Gb4 | Db4+Ab4 | Bb3+G4 | B3+Ab4 | B3+G#4 | Db4+Ab4 | Db4+G4 | D4+Ab4 | D4+G#4:2 r:4`,
        pizzicato: `F2:3 C3 | F2 C3 | Db2 Ab2 | C2 G2 | F2 C3 | Gb2 Db3 | F2 Db3 | E2 C3 | Ab2:2 Ab2 Ab2 | E2 E2 E2 | Bb2 Bb2 Bb2 | Eb2 Eb2 Eb2 | F2 F2 F2 | E2:6`,
        timpani: `F2:6 | - | - | - | F2:6 | - | - | - | Ab2:6 | - | Bb2:6 | - | F2:1 F2 F2 F2 F2 F2 | E2:6`,
      },
    },
    {
      name: 'Lull',
      bpm: 104,
      dynamics: [54, 58, 66],
      chords: `Fmaj7#11 | % | Dm6/F | % | Esus4 | E7`,
      notes: {
        violas: `A3+E4:7~ | A3+E4 | A3+D4~ | A3+D4 | A3+B3 | G#3+D4`,
        celli: `F2:7~ | F2~ | F2~ | F2 | E2~ | E2`,
        marimba: `r:4 B4:3 | r:2 E5 B4:3 | r:4 A4:3 | r:2 D5 B4:3 | E4:2 A4 B4:1 A4 E4 | E4 D4 B3 D4 G#3 B3 D4`,
      },
    },
    {
      name: 'A2: violins',
      bpm: 124,
      dynamics: [70, 74, 82, 76],
      emphasis: { oboe: -12, bassoon: -18 },
      chords: descentChords,
      notes: {
        violins: `E5:7~ | E5:4 A5:3 | G#5:4 B4:3~ | B4:5 r:2 | D5:7~ | D5:4 G5:3 | F#5:4 A4:3~ | A4:5 r:2 | C5:4 E5:3 | A5:4 C6:3 | G5:7~ | G5:4 E5:3 | G5:4 Bb5:3 | D6:7 | B5:4 F5:3 | E5:5 r:2`,
        oboe: `- | - | - | r:2 E5:1 D5 E5 F5 E5 | Bb4:4 r:3 | - | - | r:2 D5:1 C5 D5 E5 D5 | A4:7~ | A4:4 r:3 | - | E5:1 D5 C5:2 G4:3 | Bb4:7~ | Bb4:4 r:3 | A4:7 | G#4:5 r:2`,
        bassoon: `C4:7~ | C4:4 r:3 | B3:7 | G#3:4 r:3 | Bb3:7~ | Bb3:4 r:3 | A3:7 | F#3:4 r:3 | A3:7 | C4:5 r:2 | C4:7~ | C4:4 r:3 | G3:7~ | G3:5 r:2 | F3:7 | B3:5 r:2`,
        marimba: ostinato,
        celli: descentBass,
        pizzicato: descentPizzicato,
        timpani: `A2:7 | - | - | - | G2:7 | - | - | - | F2:7 | - | E2:7 | - | Eb2:7 | - | D2:4 D2:3 | E2:2 E2 E2:3`,
      },
    },
    {
      name: 'Coda',
      bpm: 118,
      dynamics: [68, 50],
      chords: `Am | Bb/A | Am | Asus2`,
      notes: {
        marimba: `A3:1 E4 C4 E4 B3 C4 E4 | A3 F4 D4 F4 Bb3 D4 F4 | A3 E4 C4:2 r:3 | A3+B3+E4:7`,
        celli: `A2:7~ | A2~ | A2~ | A2:4 r:3`,
        oboe: `A4:7 | Bb4:4 D5:3 | E5:7~ | E5:3 r:4`,
        timpani: `A2:7 | - | - | A2:7`,
      },
    },
  ],
});
