import { createPart } from '../instruments.ts';
import { repeatBars, shiftOctaves } from '../notation.ts';
import { defineScore } from '../score.ts';

const themeChords = `A | E/G# | D/F# | A/E | D | A/C# | Bm7 | E | A | C#m7 | D | F#m | G | D/F# | Esus4 E | A`;
const theme = `E5:2 A5:1 A5:2 B5:1 | G#5:3 E5 | F#5:2 A5:1 D6:2 C#6:1 | A5:5 r:1 | F#5:2 G#5:1 A5:2 F#5:1 | E5:2 C#5:1 A4:3 | B4:1 C#5 D5 F#5:2 E5:1 | E5:4 r:2 | E5:2 A5:1 A5:2 B5:1 | C#6:3 G#5 | A5:2 B5:1 D6:2 E6:1 | C#6:5 r:1 | B5:2 A5:1 G5:2 D5:1 | F#5:2 A5:1 D5:3 | E5:1 A5 B5 B5:2 G#5:1 | A5:5 r:1`;
const themeGuitar = `A2:1 E3 A3 C#4 E4 A3 | G#2 E3 B3 E4 B3 G#3 | F#2 D3 A3 D4 F#4 A3 | E2 E3 A3 C#4 E4 C#4 | D3 A3 D4 F#4 D4 A3 | C#3 E3 A3 E4 C#4 A3 | B2 F#3 A3 D4 A3 F#3 | E3 G#3 B3 E4 D4 B3 | A2 E3 A3 C#4 E4 A3 | C#3 G#3 B3 E4 B3 G#3 | D3 A3 D4 F#4 D4 A3 | F#2 C#3 F#3 A3 C#4 F#4 | G2 D3 G3 B3 D4 B3 | F#2 D3 A3 D4 A3 F#3 | E2 B2 A3 E3 G#3 B3 | A2 E3 A3 C#4:3`;
const themeBass = `A1:6 | G#1 | F#1 | E2:3 C#2 | D2:6 | C#2 | B1:3 D2 | E2 G#1 | A1:5 B1:1 | C#2:6 | D2:5 E2:1 | F#2:6 | G2 | F#2 | E2:3 E2 | A1:6`;

/** A major, 6/8. A flute air over a rolling guitar; the accordion crosses the beat in C major. */
export default defineScore({
  eighthsPerBar: 6,
  reverbSec: 1.9,
  parts: {
    flute: createPart('flute', { level: -1, pan: 0.15 }),
    accordion: createPart('accordion', { level: -2, pan: -0.15 }),
    guitar: createPart('steelGuitar', { level: -5, pan: -0.35, pedal: true }),
    violas: createPart('slowViolas', { level: -11, pan: 0.35 }),
    bass: createPart('uprightBass', { level: -8, pan: 0 }),
    brushes: createPart('brushes', { level: -19, pan: 0.1 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 104,
      dynamics: [62, 68],
      chords: `Aadd9 | G/A | D/A | Esus4 E`,
      notes: {
        guitar: `A2:1 E3 B3 C#4 E4 B3 | A2 G3 B3 D4 G4 D4 | A2 F#3 A3 D4 F#4 D4 | E2 B2 A3 E3 G#3 B3`,
        accordion: `- | r:3 B4 | A4:4 F#4:2 | E4:5 r:1`,
      },
    },
    {
      name: 'A: flute',
      bpm: 104,
      dynamics: [68, 72, 68, 78, 70],
      chords: themeChords,
      notes: {
        flute: theme,
        guitar: themeGuitar,
        bass: themeBass,
        violas: `- | - | - | - | - | - | - | - | C#4+E4:6 | B3+E4 | A3+F#4 | C#4+A4 | B3+G4 | A3+F#4 | B3+E4 | C#4+E4`,
      },
    },
    {
      name: 'B: accordion, C major',
      bpm: 106,
      ritardando: 0.12,
      dynamics: [66, 72, 70, 80, 66],
      emphasis: { flute: -8 },
      chords: `C | G/B | Bb | F/A | Dm7 | C/E | F | G | C | G/B | Gm/Bb | A7 | Dm | F/C | Bm7b5 | E7`,
      notes: {
        accordion: `G4:2 C5 E5 | D5:6 | F4:2 Bb4 D5 | C5:5 r:1 | A4:2 C5 F5 | E5 D5 C5 | A4:3 C5:2 A4:1 | B4:5 r:1 | G4:2 C5 E5 | G5:6 | G5:2 F5 D5 | E5:3 C#5:2 r:1 | D5:2 E5 F5 | A5 F5 C5 | D5:4 A4:2 | G#4:5 r:1`,
        flute: `- | r:2 G5:1 B5 A5 G5 | F5:3 r | r:2 F5:1 A5 G5 F5 | D5:3 r | - | - | r:2 D5:1 G5 A5 B5 | C6:5 r:1 | - | - | - | - | - | - | r:3 B4:1 C#5 D5`,
        guitar: `C3:2 G3:1 C4+E4:3 | B2:2 G3:1 B3+D4:3 | Bb2:2 F3:1 Bb3+D4:3 | A2:2 F3:1 A3+C4:3 | D3:2 A3:1 C4+F4:3 | E3:2 G3:1 C4+G4:3 | F3:2 A3:1 C4+F4:3 | G2:2 G3:1 B3+D4:3 | C3:2 G3:1 C4+E4:3 | B2:2 G3:1 D4+G4:3 | Bb2:2 G3:1 D4+G4:3 | A2:2 G3:1 C#4+E4:3 | D3:2 A3:1 D4+F4:3 | C3:2 A3:1 C4+F4:3 | B2:2 A3:1 D4+F4:3 | E2:1 B2 E3 G#3 B3 D4`,
        bass: `C2:6 | B1 | Bb1 | A1 | D2 | E2 | F2 | G2:3 G1 | C2:6 | B1 | Bb1 | A1 | D2 | C2 | B1 | E2:3 G#1`,
        brushes: `${repeatBars('C2:3 D2:2 D2:1', 15)} | D#3:6`,
      },
    },
    {
      name: 'A2: accordion with a flute descant',
      bpm: 104,
      dynamics: [74, 77, 74, 84, 72],
      emphasis: { flute: -12 },
      chords: themeChords,
      notes: {
        accordion: shiftOctaves(theme, -1),
        flute: `C#5:6 | r:1 B4 E5 G#5:3 | A5:3 F#5 | E5:2 C#5:1 E5 F#5 G#5 | A5:6~ | A5:3 E5:2 r:1 | F#5:3 A5 | G#5:2 A5:1 B5:2 r:1 | C#6:6 | B5:2 G#5:1 E5:3 | F#5:5 r:1 | r:1 F#5 G#5 A5:2 C#6:1 | D6:3 B5 | A5 F#5:2 r:1 | B5:3 E5 | C#5:5 r:1`,
        guitar: themeGuitar,
        bass: themeBass,
        brushes: `${repeatBars('C2:2 D2:1 D2:2 D2:1', 15)} | C2+D#3:6`,
      },
    },
    {
      name: 'Coda',
      bpm: 98,
      ritardando: 0.2,
      dynamics: [68, 62, 54],
      chords: `G | D/F# | Dm6/F | Esus4 | Aadd9`,
      notes: {
        flute: `B5:2 A5:1 G5:2 D5:1 | F#5:2 A5:1 D5:3 | D5:2 F5:1 B4:3~ | B4:3 E5 | C#5:4 r:2`,
        guitar: `G2:1 D3 G3 B3 D4 B3 | F#2 D3 A3 D4 A3 F#3 | F2 D3 A3 B3 D4 A3 | E2 B2 E3 A3 B3 E4 | A2+E3+B3+C#4+E4:6`,
        violas: `B3+G4:6 | A3+F#4 | A3+F4 | A3+E4~ | A3+E4:4 r:2`,
        bass: `G1:6 | F#1 | F1 | E1 | A1`,
      },
    },
  ],
});
