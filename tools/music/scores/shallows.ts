import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const themeChords = `Cadd9 | D/C | Cadd9 | D/C | Em7 | Bm7 | Am7 | Dsus2`;
const themeKalimba = `C4:1 G4 D5 E5:2 G4:1 D5:2 G4:1 | C4 A4 D5 F#5:2 A4:1 E5:2 A4:1 | C4 G4 D5 E5:2 G4:1 D5 C5 G4 | C4 A4 D5 F#5:2 E5:1 D5:3 | E4:1 B4 D5 G5:2 B4:1 E5:2 B4:1 | B3 F#4 A4 D5:2 F#4:1 B4:2 F#4:1 | A3 E4 G4 C5:2 E4:1 A4:2 G4:1 | D4 A4 D5 E5:2 D5:1 A4:3`;
const themePad = `E3+G3+D4:9 | F#3+A3+D4 | E3+G3+D4 | F#3+A3+D4 | G3+B3+D4 | F#3+A3+D4 | G3+C4+E4 | A3+D4+E4`;
const themeBass = `C2:9~ | C2:6 A1:3 | C2:9~ | C2:6 D2:3 | E2:9 | B1:6 F#2:3 | A1:6 E2:3 | D2:9`;

/** C Lydian, 9/8. A flute floats on kalimba ripples; the harp follows the light into E Lydian. */
export default defineScore({
  eighthsPerBar: 9,
  reverbSec: 2.8,
  parts: {
    flute: createPart('flute', { level: -1, pan: 0.1 }),
    kalimba: createPart('kalimba', { level: -5, pan: -0.35 }),
    harp: createPart('harp', { level: -3, pan: 0.35 }),
    celesta: createPart('celesta', { level: -4, pan: -0.1 }),
    pad: createPart('warmPad', { level: -11, pan: 0 }),
    bass: createPart('fretlessBass', { level: -9, pan: 0 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 96,
      dynamics: [60, 64],
      chords: `Cadd9 | D/C`,
      notes: {
        kalimba: `C4:1 G4 D5 E5:3 r | C4:1 A4 D5 F#5:2 A4:1 E5:2 A4:1`,
        pad: `C3+G3+E4:9 | C3+A3+D4`,
      },
    },
    {
      name: 'A',
      bpm: 96,
      dynamics: [64, 68, 72, 64],
      chords: themeChords,
      notes: {
        flute: `r:3 E5 G5 | F#5:6 A5:2 F#5:1 | G5:3 E5:2 D5:1 E5:3 | D5:6 r:3 | r G5 B5 | A5:6 F#5:2 D5:1 | E5:3 G5:2 A5:1 C5:3 | E5:7 r:2`,
        kalimba: themeKalimba,
        pad: themePad,
        bass: themeBass,
      },
    },
    {
      name: 'A2',
      bpm: 96,
      dynamics: [66, 74, 64],
      chords: `Fmaj7 | G/F | Em7 | Am7 | Cmaj7 | Bsus4`,
      notes: {
        flute: `r:3 A5 C6 | B5:6 D6:2 B5:1 | G5:3 E5:2 G5:1 B5:3 | A5:7 r:2 | G5:3 F#5 E5 | F#5:6 r:3`,
        kalimba: `F4:1 A4 C5 E5:2 A4:1 C5:2 A4:1 | F4 B4 D5 G5:2 B4:1 D5:2 B4:1 | E4 G4 B4 D5:2 G4:1 B4:2 G4:1 | A3 E4 A4 C5:2 E5:1 G5 E5 C5 | C4 G4 B4 E5:2 G4:1 B4:2 G4:1 | B3 F#4 B4 E5:6`,
        pad: `A3+C4+E4:9 | G3+B3+D4 | G3+B3+E4 | G3+C4+E4 | G3+B3+E4 | F#3+B3+E4`,
        bass: `F2:9~ | F2:6 D2:3 | E2:9 | A1:6 B1:3 | C2:9 | B1`,
        harp: `- | - | - | - | - | r:3 B2:1 F#3 B3 C#4 E4 F#4`,
      },
    },
    {
      name: 'B: celesta and harp, E Lydian',
      bpm: 94,
      ritardando: 0.12,
      dynamics: [64, 70, 74, 62],
      emphasis: { celesta: 12, harp: -6 },
      chords: `Emaj7 | F#/E | G#m7 | C#m9 | Amaj7 | E/G# | Gmaj7 | Dadd9`,
      notes: {
        celesta: `B5:2 G#5:1 D#6:6 | C#6:2 A#5:1 F#5:3 G#5:2 A#5:1 | B5:2 D#6:1 F#6:3 D#6 | E6:2 D#6:1 B5:6 | C#6:2 A5:1 G#6:6 | F#6:2 E6:1 B5:3 G#5:2 A5:1 | B5:2 D6:1 F#6:3 D6 | E6 A5:6`,
        harp: `E3:1 B3 F#4 G#4:3 B4:1 G#4 B3 | E3 A#3 C#4 F#4:6 | G#2:1 D#3 B3 F#4:3 B4:1 F#4 D#4 | C#3 G#3 B3 E4:3 G#4:1 B4 D#5 | A2 E3 C#4 G#4:3 C#5:1 G#4 E4 | G#2 E3 B3 E4:6 | G2:1 D3 B3 F#4:3 B4:1 F#4 D4 | D3 A3 E4 F#4 A4 D5 E5:3`,
        pad: `G#3+B3+D#4:9 | F#3+A#3+C#4 | F#3+B3+D#4 | G#3+B3+E4 | G#3+C#4+E4 | G#3+B3+E4 | F#3+B3+D4 | F#3+A3+D4`,
        bass: `E2:9~ | E2 | G#1 | C#2 | A1 | G#1 | G1 | D2`,
      },
    },
    {
      name: 'A3: with celesta echoes',
      bpm: 96,
      dynamics: [68, 72, 76, 66],
      emphasis: { harp: -12 },
      chords: themeChords,
      notes: {
        flute: `r:2 D5:1 E5:3 G5 | F#5:3 A5 D6:2 A5:1 | B5:3 G5:2 F#5:1 G5:3 | A5:6 r:3 | r:2 E5:1 G5:3 B5 | D6:6 B5:2 A5:1 | G5:3 E5:2 D5:1 C5:3 | D5:7 r:2`,
        celesta: `- | - | - | r:3 D6:2 A5:1 F#6:3 | E6:9 | - | - | r:3 A5:2 E6:1 D6:3`,
        kalimba: themeKalimba,
        pad: themePad,
        bass: themeBass,
        harp: `C3+G3+E4:9 | - | C3+G3+E4:9 | - | E3+B3+G4:9 | - | A2+E3+C4:9 | -`,
      },
    },
    {
      name: 'Coda',
      bpm: 90,
      dynamics: [64, 52],
      chords: `Bbmaj7 | Fadd9/A | D/C | Cadd9`,
      notes: {
        flute: `r:3 D5 F5 | G5:6 C5:3 | D5:6 F#5:3 | E5:5 r:4`,
        kalimba: `Bb3:1 F4 A4 D5:2 F4:1 A4:3 | A3:1 F4 G4 C5:2 F4:1 A4:3 | C4:1 F#4 A4 D5:6 | C4:1 G4 D5 G5:6`,
        pad: `F3+A3+D4:9 | F3+A3+C4 | A3+D4 | G3+E4:5 r:4`,
        bass: `Bb1:9 | A1 | C2~ | C2:6 r:3`,
        harp: `- | - | - | C3+G3+D4+E4:9`,
      },
    },
  ],
});
