import { createPart } from '../instruments.ts';
import { repeatBars, shiftOctaves } from '../notation.ts';
import { defineScore } from '../score.ts';

const themeChords = `C | C | G7 | G7 | G7 | G7 | C | C | C7 | C7 | F | F#dim7 | C/G | A7 | D7 G7 | C`;
const theme = `G3:1' F#3:.5 G3 E3:1' C3' | E3' G3' C4' r | B3' A#3:.5 B3 G3:1' D3' | F3:2 r | F3:1' E3:.5 F3 D3:1' B2' | D3' F3' A3:1.5 G3:.5 | D#3:1 E3' G3' r | - | G3:1' F#3:.5 G3 E3:1' C3' | E3' G3' Bb3:2 | A3:1' C4' F4' r | Eb4:1.5 C4:.5 A3:1' F#3' | G3' C4' E4' r | C#4:.5 D4 E4 C#4 A3:1' G3' | F#3' A3' G3' B2' | C3' r:3`;
const themePizzicato = `C2:1 E4+G4 G2 E4+G4 | C2 E4+G4 E2 E4+G4 | D2 F4+G4 G2 F4+G4 | B1 D4+G4 G2 D4+G4 | D2 B3+F4 G2 B3+F4 | B1 D4+F4 G2 D4+F4 | C2 C4+G4 G2 C4+E4 | C2 r G2 r | C2 E4+Bb4 G2 E4+Bb4 | C2 E4+G4 E2 E4+G4 | F2 F4+A4 C2 F4+A4 | F#2 Eb4+A4 A2 Eb4+A4 | G2 E4+G4 G2 E4+G4 | A2 E4+G4 C#2 E4+A4 | D2 C4+F#4 G2 B3+F4 | C2+C4+E4 r:3`;

/** C major, a 2/4 polka on tiptoe. It trips into 5/8, then acts innocent in an A flat waltz. */
export default defineScore({
  eighthsPerBar: 4,
  reverbSec: 1.2,
  parts: {
    bassoon: createPart('bassoon', { level: -1, pan: -0.15 }),
    clarinet: createPart('clarinet', { level: -1, pan: 0.2 }),
    xylophone: createPart('xylophone', { level: -8, pan: 0.4 }),
    pizzicato: createPart('pizzicato', { level: -5, pan: -0.25 }),
    percussion: createPart('drumKit', { level: -18, pan: 0.3 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 104,
      dynamics: [62, 70],
      chords: `C | C | Ab7 | G7`,
      notes: {
        pizzicato: `C3:1 r G2 r | C3 r:3 | Ab2:1 r C3 Eb3 | G2 r:3`,
        percussion: `- | r:2 E5:.5 E5 F5:1 | - | r:1 E5:.5 E5 F5:1 r`,
      },
    },
    {
      name: 'A: bassoon',
      bpm: 104,
      dynamics: [68, 70, 76, 70],
      chords: themeChords,
      notes: {
        bassoon: theme,
        pizzicato: themePizzicato,
        xylophone: `- | - | - | r:2 A#5:.5 B5 G5:1 | - | - | - | G5:.5 A5 G5 E5 C5:1 r | - | - | r:3 A5:1 | - | r:3 G5:1 | - | - | r:2 C6`,
      },
    },
    {
      name: 'A2: clarinet variation',
      bpm: 106,
      dynamics: [70, 72, 80, 72],
      emphasis: { bassoon: -14 },
      chords: themeChords,
      notes: {
        clarinet: `G4:.5 A4 G4 F#4 G4:1' E5' | C5:.5 D5 C5 B4 C5:1' G5' | F5' D5' B4:.5 C5 D5 B4 | G4:2 r | F4:.5 G4 F4 E4 F4:1' D5' | B4:.5 C5 B4 A#4 B4:1' F5' | D#5 E5' C5' G4' | - | E5:.5 F5 E5 D#5 E5:1' C5' | G5' E5' Bb4:2 | A4:.5 Bb4 C5 F5 A5:1' r | A5:.5 F#5 Eb5 C5 A4:1' r | G4:.5 C5 E5 G5 E5:1' r | E5:.5 F5 G5 E5 C#5:1' A4' | D5' C5' B4' D5' | C5' r:3`,
        bassoon: `E3:2' G3' | E3' C3' | D3' F3' | r:1 G3:.5 A3 B3:1' G3' | D3:2' B2' | G3' D3' | C3' E3' | G3:1' F#3:.5 G3 E3:1' C3' | Bb3:4 | G3:2' E3' | F3:3 r:1 | F#3:3 r:1 | E3:2' G3' | G3' E3' | F#3' F3' | E3:1' r:3`,
        pizzicato: themePizzicato,
        percussion: repeatBars(`r:1 E5 r E5 | r E5 F5:2`, 8),
      },
    },
    {
      name: 'B: 5/8',
      bpm: 110,
      eighthsPerBar: 5,
      dynamics: [66, 74, 82],
      chords: `Am | E7/B | Am/C | E7 | Dm | A7/E | Dm/F | A7 | Bb | Bdim7 | Cm | Eb7`,
      notes: {
        clarinet: `A4:1' C5' E5 D#5 E5' | G#4' B4' E5:2 r:1 | A4' C5' E5 F5 E5' | - | D5:1' F5' A5 G#5 A5' | C#5' E5' G5:2 r:1 | F5' D5' A4 Bb4 A4' | - | D5:1' F5' r:3 | D5:1' Ab5' r:3 | Eb5:1' G5' r:3 | G5:1 Eb5 Db5 Bb4 r`,
        xylophone: `- | - | - | D6:1 B5 G#5 F5 E5 | - | - | - | G5:1 E5 C#5 Bb4 A4 | r:2 Bb5:1 A5 Bb5 | r:2 B5:1 A#5 B5 | r:2 C6:1 B5 C6 | -`,
        pizzicato: `A2:2 C4+E4:3 | B2:2 D4+E4:3 | C3:2 A3+E4:3 | E2:2 G#3+D4:3 | D2:2 A3+F4:3 | E2:2 C#4+G4:3 | F2:2 D4+A4:3 | A2:2 C#4+G4:3 | Bb2:2 D4+F4:3 | B2:2 D4+F4:3 | C3:2 Eb4+G4:3 | Eb2+Db4+G4:5`,
        percussion: repeatBars(`F5:2 E5 E5:1`, 12),
      },
    },
    {
      name: 'C: waltz, A flat major',
      bpm: 138,
      eighthsPerBar: 6,
      ritardando: 0.4,
      dynamics: [62, 70, 64, 74, 64],
      emphasis: { bassoon: -18 },
      chords: `Ab | Ab | Eb7 | Eb7 | Bbm7 | Eb7 | Ab | Ab | Ab7 | Ab7 | Db | Dbm6 | Ab/Eb | Fm | Dm7b5 | G7`,
      notes: {
        clarinet: `C5:4 B4:1 C5 | Eb5:4 C5:2 | Bb4:6 | G4:2' r:4 | Db5:4 C5:1 Db5 | G5:4 F5:2 | Eb5:6 | C5:2' r:4 | C5:4 B4:1 C5 | Gb5:4 Eb5:2 | F5 Ab5 F5 | E5:4 r:2 | Eb5 C5 Ab4 | F4 Ab4 C5 | D5:4 C5:2 | B4:2' r:4`,
        bassoon: `- | - | r:2 G3' Bb3' | Db4:4 Bb3:2 | F3:6 | Bb3:4 r:2 | r Ab3' C4' | Eb4:4 C4:2 | Gb3:6 | Ab3:2 Bb3 C4 | Db4:6 | Bb3:4 r:2 | C4:6 | Ab3 | F3 | G3:2' F3' D3'`,
        pizzicato: `Ab2:2 C4+Eb4 C4+Eb4 | Eb2 C4+Eb4 C4+Eb4 | Bb2 Db4+Eb4 Db4+Eb4 | Eb2 Db4+G4 Db4+G4 | Bb2 Db4+F4 Db4+F4 | Eb2 Db4+G4 Db4+G4 | Ab2 C4+Ab4 C4+Ab4 | Eb2 C4+Ab4 C4+Ab4 | Ab2 Eb4+Gb4 Eb4+Gb4 | C2 Eb4+Ab4 Eb4+Ab4 | Db2 F4+Ab4 F4+Ab4 | Db2 E4+Ab4 E4+Ab4 | Eb2 C4+Eb4 C4+Eb4 | F2 C4+F4 C4+F4 | Ab2 C4+F4 C4+F4 | G2+B3+F4 r:4`,
      },
    },
    {
      name: 'A3: all together',
      bpm: 108,
      dynamics: [72, 74, 82, 74],
      emphasis: { clarinet: -12 },
      chords: themeChords,
      notes: {
        bassoon: theme,
        xylophone: shiftOctaves(theme, 2),
        pizzicato: themePizzicato,
        clarinet: `E5:4 | C5:3 r:1 | D5:4 | r:1 B4:.5 C5 D5:1' G4' | B4:4 | D5:3 r:1 | C5:2 r | E5:.5 F5 E5 D5 C5:1' G4' | Bb4:4 | C5:2 E5 | F5:3 r:1 | C5:2 Eb5 | E5:3 r:1 | A4:2 C#5 | C5:1' D5' F5' D5' | E5' r:3`,
        percussion: repeatBars(`F5:1 E5 F5 E5 | F5 E5:.5 E5 F5:2`, 8),
      },
    },
    {
      name: 'Coda',
      bpm: 100,
      dynamics: [72, 64, 74],
      chords: `C | C | Ab7 | Ab7 | G7 | G7 | C`,
      notes: {
        bassoon: `G3:1' F#3:.5 G3 E3:1' r | - | Gb3:1' F3:.5 Gb3 Eb3:1' r | - | D3:1' r G2' r | - | r:2 C2`,
        pizzicato: `C2:4 | r:1 E4+G4 r:2 | Ab1:4 | r:1 Eb4+Gb4 r:2 | G1:4 | - | r:2 C2+E4+C5`,
        xylophone: `- | - | - | - | - | r:1 G5:.5 G#5 A5 A#5 B5:1 | C6:4`,
        percussion: `- | r:2 E5:.5 E5 F5:1 | - | r:2 E5:.5 E5 F5:1 | - | - | r:2 A5`,
      },
    },
  ],
});
