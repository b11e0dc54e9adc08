import { createPart } from '../instruments.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

const themeChords = `G | G6 | C6 | G | Em7 | Am7 | A7 | D7 | G | G7/B | C6 | G/D | Am7 D7 | G`;
const theme = `D5:1 D5 D5 E5 D5:2 B4 | A4:1 B4 G4 E4 D4:2 r | E4:1 G4 A4:2 A4:1 G4 A4 E5 | D5:4 r | E5:1 E5 E5 G5 E5:2 D5 | E5:1 D5 B4 A4 G4:2 E4 | A4:3 B4:1 A4 G4 E4 G4 | A4:4 r | D5:1 D5 D5 E5 D5:2 B4 | D5:1 E5 G5:2 G5:1 A5 G5:2 | E5:3 G5:1 E5 D5 A4:2 | B4:3 D5:1 B4 A4 G4:2 | E4:1 G4 A4:2 D5:1 B4 A4:2 | G4:4 r`;
const themeUkulele = `r:2 D4+G4+B4' r:1 D4+G4' D4+G4+B4:2' | r E4+G4+B4' r E4+G4+B4' | r C4+E4+A4' r:1 C4+E4' C4+E4+A4:2' | r B3+D4+G4' r B3+D4+G4' | r B3+E4+G4' r:1 B3+E4' B3+E4+G4:2' | r C4+E4+G4' r C4+E4+G4' | r C#4+E4+G4' r:1 C#4+E4' C#4+E4+G4:2' | r C4+D4+F#4' r C4+D4+F#4' | r B3+D4+G4' r:1 B3+D4' B3+D4+G4:2' | r D4+F4+G4' r D4+F4+G4' | r C4+E4+A4' r:1 C4+E4' C4+E4+A4:2' | r B3+D4+G4' r B3+D4+G4' | r C4+E4+G4' r C4+D4+F#4' | r B3+D4+G4' B3+D4+G4' r`;
const themeBass = `G2:4 D2 | G2 B1 | C2 E2 | G2 D2 | E2 B1 | A1 C2 | C#2 A1 | D2 F#2 | G2 D2 | B1 G1 | C2 E2 | D2 B1 | A1 D2 | G1:6 r:2`;

/** G pentatonic, a swung festival dance. The koto scolds, the bassoon answers, the ocarina relents. */
export default defineScore({
  eighthsPerBar: 8,
  swing: 0.3,
  reverbSec: 1.6,
  parts: {
    koto: createPart('koto', { level: -1, pan: 0.15 }),
    ocarina: createPart('ocarina', { level: -2, pan: -0.1 }),
    bassoon: createPart('bassoon', { level: -5, pan: -0.25 }),
    ukulele: createPart('ukulele', { level: -8, pan: 0.4 }),
    bass: createPart('uprightBass', { level: -7, pan: 0 }),
    woodblocks: createPart('drumKit', { level: -20, pan: -0.35 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 100,
      dynamics: [66, 68],
      chords: `G | Am7 D7`,
      notes: {
        bassoon: `G3:2' D3' E3:1 G3 B3:2' | A3' E3' F#3:1 E3 D3:2'`,
        ukulele: `r:2 B3+D4+G4' r B3+D4+G4' | r C4+E4+G4' r C4+D4+F#4'`,
        woodblocks: `F5:2 r:1 E5 E5:2 r | F5:2 r:1 E5 E5:2 E5`,
      },
    },
    {
      name: 'A: koto',
      bpm: 100,
      dynamics: [68, 72, 70, 77, 68],
      chords: themeChords,
      notes: {
        koto: theme,
        ukulele: themeUkulele,
        bass: themeBass,
        bassoon: `- | r:6 B2:1 D3 | C3:2' r:6 | r:3 D3:1 G3 A3 B3:2' | - | - | - | r:2 D4:1 C4 A3 F#3 D3:2' | - | - | - | - | - | r:3 D3:1 G3 A3 B3 D4`,
      },
    },
    {
      name: 'B: ocarina, E minor',
      bpm: 94,
      ritardando: 0.15,
      dynamics: [62, 68, 74, 62],
      chords: `Em | Bm7 | Cmaj7 | G/B | Am7 | Em/G | F#m7b5 | B7 | Cmaj7 | Cm6 | G/D | D7sus4 D7`,
      notes: {
        ocarina: `B4:2 E5 G5:3 F#5:1 | F#5:2 D5 B4:3 r:1 | E5:2 G5 B5:3 A5:1 | G5:6 r:2 | A5:3 G5:1 E5:2 C5 | B4 E5 G5:3 r:1 | A5:2 F#5 E5 C5 | B4:6 r:2 | E5:2 G5 B5:4 | A5:3 G5:1 Eb5:3 r:1 | D5:2 G5 B4 D5 | A4:6 r:2`,
        bassoon: `E4:4 B3 | D4:6 r:2 | C4:4 G3 | B3:2 A3 G3 r | C4:4 A3 | G3:6 r:2 | F#3:4 A3 | D#3:2 F#3 A3 r | G3:8 | A3:4 C4 | B3:6 r:2 | G3:4 F#3:2 r`,
        ukulele: `B3:2 E4 G4 E4 | B3 D4 A4 F#4 | C4 E4 B4 G4 | B3 D4 G4 B4 | C4 E4 A4 E4 | B3 E4 G4 E4 | C4 E4 A4 F#4 | B3 D#4 F#4 A4 | C4 E4 B4 G4 | C4 Eb4 A4 G4 | B3 D4 G4 D4 | C4+D4+G4:4 C4+D4+F#4`,
        bass: `E2:8 | B1 | C2 | B1 | A1 | G1 | F#1 | B1 | C2 | C2 | D2 | D2:4 F#2`,
      },
    },
    {
      name: 'A2: trio',
      bpm: 100,
      dynamics: [70, 74, 72, 80, 68],
      emphasis: { ocarina: -12, bassoon: -8 },
      chords: themeChords,
      notes: {
        koto: theme,
        ukulele: themeUkulele,
        bass: themeBass,
        ocarina: `- | r:4 B4:1 D5 E5:2 | G5:6 r:2 | r:3 G5:1 B5 A5 G5:2 | B5:6 r:2 | A5:4 G5 | E5:6 r:2 | r:2 D5:1 E5 F#5:2 A5 | G5:6 r:2 | B5:8 | A5:6 r:2 | G5:4 D5 | C5 F#5 | G5:4 r`,
        bassoon: `B3:2' r G3' r | E3' G3' B3' r | G3' r E3' r | B3' A3' G3' r | G3' r B3' r | C4' r A3' r | G3' r C#4' r | D4' C4' A3' F#3' | G3' r B3' r | F3:6 r:2 | E3:4 G3 | G3:6 r:2 | A3:4 C4 | B3:2' G3' r:4`,
        woodblocks: repeatBars(`F5:2 r:1 E5 E5:2 r | F5:4 E5`, 7),
      },
    },
    {
      name: 'Coda',
      bpm: 94,
      dynamics: [66, 58],
      chords: `C6 | Am7 D7 | G6`,
      notes: {
        bassoon: `E3:1 G3 A3:2 A3:1 G3 E3:2 | r:4 D3 | G2:4 r`,
        koto: `- | E5:1 E5 E5 G5 D5:2 A4 | G3+D4+G4+B4:8`,
        ukulele: `C4+E4+A4:8 | C4+E4+G4:4 C4+D4+F#4 | B3+E4+G4:8`,
        bass: `C2:8 | A1:4 D2 | G1:8`,
      },
    },
  ],
});
