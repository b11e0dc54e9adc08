import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const themeChords = `G | Am7/G | Gmaj7 | G7 | C | G/B | A7 | D | G | B7 | Em | C#m7b5 | G/D | Am7 | D7 | G`;
const theme = `D5:3 B4:1 G4:2 | A4 C5 E5 | D5:6 | r:2 B4 D5 | G5:3 E5:1 C5:2 | B4 D5 G5 | E5:3 C#5:1 B4:2 | A4:4 r:2 | D5:3 B4:1 G4:2 | A4 B4 F#5 | G5:6 | r:2 G5 A5 | B5:3 G5:1 D5:2 | E5 G5 C5 | B4:4 A4:2 | G4:5 r:1`;

/** G major, an unhurried waltz. Its middle walks the motifs' chords in B flat, with a new tune. */
export default defineScore({
  eighthsPerBar: 6,
  reverbSec: 2.1,
  parts: {
    piano: createPart('piano', { level: 0, pan: 0.1 }),
    oboe: createPart('oboe', { level: -1, pan: -0.1 }),
    horns: createPart('horns', { level: -3, pan: 0.25 }),
    guitar: createPart('nylonGuitar', { level: -5, pan: -0.3, pedal: true }),
    violas: createPart('slowViolas', { level: -11, pan: 0.35 }),
    bass: createPart('uprightBass', { level: -9, pan: 0 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 92,
      dynamics: [58, 62],
      chords: `Cadd9 | G/B | Am7 | D7sus4`,
      notes: {
        guitar: `C3:1 G3 D4 E4 G4:2 | B2:1 G3 D4 G4 B4:2 | A2:1 E3 C4 G4 E4:2 | D3:1 A3 C4 G4 D4:2`,
      },
    },
    {
      name: 'A: piano',
      bpm: 96,
      ritardando: 0.1,
      dynamics: [62, 66, 64, 72, 62],
      chords: themeChords,
      notes: {
        piano: theme,
        guitar: `G2:2 G3+B3 D4 | G2 G3+C4 E4 | G2:1 D3 B3 D4 F#4:2 | G2 G3+B3 F4 | C3 G3+C4 E4 | B2 G3+D4 G4 | A2 G3+C#4 E4 | D3:1 A3 D4 F#4 E4 D4 | G2:2 G3+B3 D4 | B2 F#3+A3 D#4 | E2:1 B2 G3 B3 E4:2 | C#3 G3+B3 E4 | D3 B3+D4 G4 | A2 G3+C4 E4 | D3 F#3+C4 D4 | G2:1 D3 G3 B3 D4:2`,
        violas: `- | - | - | - | - | - | - | - | B3+D4:6 | B3+D#4 | B3+E4~ | B3+E4 | B3+G4 | C4+G4 | C4+F#4 | B3+D4`,
      },
    },
    {
      name: 'B: horns, B flat major',
      bpm: 98,
      ritardando: 0.25,
      dynamics: [64, 70, 68, 78, 66],
      emphasis: { piano: -14, guitar: -6 },
      chords: `Ebmaj7 | F | Dm7 | Gm7 | Cm7 | Bb/D | Eb6 | Bb | Ebmaj7 | F | Dm7 | Gm7 | Em7b5 | Ebmaj7 | Dsus4 | D7`,
      notes: {
        horns: `G4:6~ | G4:2 F4 C4 | F4:6~ | F4:2 D4:3 r:1 | Eb4:2 G4 Bb4 | F4:4 D4:2 | Eb4:3 D4:1 C4:2 | D4:4 r:2 | Bb3:6 | C4 | D4~ | D4:4 r:2 | E4:6 | G4~ | G4 | F#4:4 r:2`,
        oboe: `- | - | - | - | - | - | - | r:2 D5 F5 | G5:6~ | G5:2 F5 A5 | C6:4 A5:2 | Bb5 F5:3 r:1 | G5:2 A5 Bb5 | G5:4 Eb5:2 | D5:6~ | D5:3 r`,
        piano: `r:2 Bb5:1 G5 D5:2 | - | r:2 A5:1 F5 C5:2 | - | - | r:2 Bb4:1 D5 F5:2 | G5:6 | - | - | - | - | - | - | - | - | r:3 F#4:1 A4 C5`,
        guitar: `Eb3:1 G3 Bb3 D4 Bb3 G3 | F3 A3 C4 F4 C4 A3 | D3 F3 A3 C4 A3 F3 | G2 D3 F3 Bb3 F3 D3 | C3 G3 Bb3 Eb4 Bb3 G3 | D3 F3 Bb3 D4 Bb3 F3 | Eb3 G3 Bb3 C4 Bb3 G3 | Bb2 F3 Bb3 D4 F4 D4 | Eb3 Bb3 D4 G4 D4 Bb3 | F3 A3 C4 F4 C4 A3 | D3 A3 C4 F4 C4 A3 | G3 Bb3 D4 F4 D4 Bb3 | E3 Bb3 D4 G4 D4 Bb3 | Eb3 G3 Bb3 G4 Bb3 G3 | D3 A3 D4 G4 D4 A3 | D3 A3 C4:4`,
        bass: `Eb2:6 | F2 | D2 | G1 | C2 | D2 | Eb2 | Bb1 | Eb2 | F2 | D2 | G2 | E2 | Eb2 | D2 | D2:4 F#1:2`,
      },
    },
    {
      name: 'A2: oboe',
      bpm: 96,
      ritardando: 0.1,
      dynamics: [68, 72, 70, 80, 64],
      emphasis: { piano: -14, horns: -12 },
      chords: themeChords,
      notes: {
        oboe: theme,
        horns: `B3:6 | C4 | r:2 B3 D4 | F4:5 r:1 | E4:6 | D4 | C#4:4 E4:2 | F#4:4 r:2 | D4:6 | D#4 | E4:2 F#4 G4~ | G4 E4:3 r:1 | D4:6 | C4:4 E4:2 | D4:4 C4:2 | B3:5 r:1`,
        piano: `- | - | r:1 G5 B5 D6 F#6:2 | D6:6 | - | - | - | r:1 D5 F#5 A5 D6 C6 | B5:6 | - | r:1 B5 E6 F#6 G6:2 | E6:6 | - | - | - | r:2 B4 D5`,
        guitar: `G2:1 D3 G3 B3 D4 B3 | G2 E3 A3 C4 E4 C4 | G2 D3 G3 B3 F#4 B3 | G2 D3 G3 B3 D4 B3 | C3 E3 G3 C4 G4 C4 | B2 D3 G3 B3 G4 B3 | A2 E3 G3 A3 E4 A3 | D3 F#3 A3 D4 A3 F#3 | G2 D3 G3 B3 D4 B3 | B2 F#3 A3 B3 F#4 B3 | E3 G3 B3 E4 B3 G3 | C#3 G3 B3 E4 B3 G3 | D3 G3 B3 D4 G4 B3 | A2 E3 G3 C4 G4 C4 | D3 F#3 A3 D4 F#4 A3 | G2 D3 G3 B3 D4:2`,
        bass: `G1:6 | G1 | G1 | G1:4 B1:2 | C2:6 | B1 | A1 | D2 | G1 | B1 | E2 | C#2 | D2 | A1 | D2 | G1`,
      },
    },
    {
      name: 'Coda',
      bpm: 86,
      ritardando: 0.2,
      dynamics: [64, 58, 50],
      chords: `C | G/B | Am7 | Cm6 | Gadd9 | Gadd9`,
      notes: {
        piano: `G5:3 E5:1 C5:2 | B4 D5 G5 | A5:6 | G5:2 Eb5 A4 | B4:6 | D5+A5+D6`,
        guitar: `C3:2 G3+C4 E4 | B2 G3+D4 G4 | A2 G3+C4 E4 | C3 G3+A3 Eb4 | G2:1 D3 A3 B3 D4 G4 | G2+D3+B3:6`,
        violas: `C4+G4:6 | D4+G4 | E4+G4 | Eb4+G4 | D4+G4~ | D4+G4:3 r`,
      },
    },
  ],
});
