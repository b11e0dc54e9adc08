import { createPart } from '../instruments.ts';
import { ground, koharu, noemi, progression, sayo } from '../motifs.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

const refrainChords = `D | A/C# | Bm7 | D7/A | G | F#m7 Bm7 | Em7 | A7sus4 A7`;
const refrain = `A4:2 D5:1 E5 F#5:2 A5 | A5:3 E5:1 E5:4 | F#5:2 B5:1 C#6 D6:2 B5 | A5:6 r:2 | B5:3 A5:1 G5:2 D5 | E5 A5 F#5 D5 | G5:3 F#5:1 E5:2 B4 | E5:6 r:2`;
const refrainPiano = `D3:1 A3 D4 F#4 D4 A3 D4 F#4 | C#3 A3 C#4 E4 A4 E4 C#4 A3 | B2 F#3 B3 D4 A4 F#4 D4 B3 | A2 F#3 C4 D4 F#4 A4 C5 A4 | G2 D3 B3 D4 G4 D4 B3 G3 | F#2 C#3 A3 E4 B2 F#3 A3 D4 | E2 B2 G3 B3 D4 G4 D4 B3 | A2 E3 G3 D4 A2 G3 C#4 E4`;
const refrainBass = `D2:6 D2:2 | C#2:6 C#2:2 | B1:6 B1:2 | A1:6 A1:2 | G1:6 G2:2 | F#2:4 B1 | E2:6 E2:2 | A1:4 A1`;
const groove = `C2+D#3:2 D2+D#3 D#3:1 C2 D2+D#3:2`;

/**
 * D major. Each motif takes a bow as a waltz in a key of its own (A, F, then D), a new refrain
 * gathers the orchestra in 4/4, and the three motifs sound together.
 */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 2.4,
  parts: {
    guitar: createPart('steelGuitar', { level: -1, pan: -0.3 }),
    piano: createPart('piano', { level: -1, pan: 0.05 }),
    ePiano: createPart('fmPiano', { level: -2, pan: 0.3 }),
    flute: createPart('flute', { level: -3, pan: 0.25 }),
    violins: createPart('violins', { level: -1, pan: -0.2 }),
    horns: createPart('horns', { level: -5, pan: 0.2 }),
    leftHand: createPart('softPiano', { level: -5, pan: 0, pedal: true }),
    harp: createPart('harp', { level: -5, pan: -0.4, pedal: true }),
    violas: createPart('slowViolas', { level: -10, pan: 0.35 }),
    bass: createPart('uprightBass', { level: -8, pan: 0 }),
    drums: createPart('brushes', { level: -17, pan: 0.1 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 96,
      eighthsPerBar: 6,
      ritardando: 0.15,
      dynamics: [58, 64],
      chords: `Dadd9 | A/C# | Bm7 | Esus4`,
      notes: {
        piano: `A5:2 D6:1 E6 F#6:2 | E6:6 | F#5:2 B5:1 C#6 D6:2 | B5:6`,
        harp: `D3:1 A3 E4 F#4 A4:2 | C#3:1 A3 E4 A4 C#5:2 | B2:1 F#3 D4 F#4 A4:2 | E3:1 B3 E4 A4 B4:2`,
      },
    },
    {
      name: 'Koharu, A major',
      bpm: 104,
      eighthsPerBar: 6,
      dynamics: [66, 70, 74, 64],
      chords: `Dmaj7 | E | C#m7 | F#m7 | Bm7 | A/C# | E7sus4 | A | Am | C7`,
      notes: {
        guitar: `F#3:1 A3 C#4 B3 C#4 E4~ | E4:2 B3:1 E4:3 | G#3:1 B3 C#4 B3 C#4 E4~ | E4:2 C#4:1 F#4:3 | A3:1 D4 F#4 E4 F#4 A4~ | A4:2 F#4:1 E4:3 | B3:1 F#4 D4 C#4 D4 E4~ | E4:2 F#4:1 A4:3 | E4:1 A4 C5 B4 A4 G4~ | G4:6`,
        harp: `D3:2 F#4+A4 A4+C#5 | E3 G#4+B4 B4+E5 | C#3 G#4+B4 B4+E5 | F#3 A4+C#5 C#5+E5 | B2 B4+D5 D5+F#5 | C#3 C#5+E5 A4+C#5 | E3 A4+B4 A4+D5 | A2 C#5+E5 E5+A5 | A2 E5+A5:4 | C3:1 G3 Bb3 E4 Bb4 C5`,
        bass: `D2:6 | E2 | C#2 | F#2 | B1 | C#2 | E2 | A1 | A1 | C2`,
      },
    },
    {
      name: 'Sayo, F major',
      bpm: 100,
      eighthsPerBar: 6,
      dynamics: [64, 68, 74, 62],
      chords: `Bbmaj7 | C | Am7 | Dm7 | Gm7 | F/A | C7 | F | Dm6 | Dsus4`,
      notes: {
        piano: `A5:1 G5 F5:4 | E5:1 F5 G5:4 | G5:1 F5 E5:4 | D5:1 E5 F5:4 | F5:1 G5:.5 A5 Bb5:4 | C6:1 Bb5 A5:4 | G5:1 F5 E5:4 | F5:6 | F5:1 G5 A5:4 | G5:1 A5:5`,
        leftHand: `Bb2:2 F3+D4 D4+A4 | C3 G3+E4 E4+G4 | A2 G3+C4 E4+A4 | D3 A3+C4 F4+A4 | G2 F3+Bb3 D4+Bb4 | A2 F3+C4 F4+C5 | C3 G3+Bb3 E4+Bb4 | F2:1 C3 A3 C4 F4 A4 | D3:2 A3+F4 F4+B4 | D3 A3+G4 D4+A4`,
        violas: `- | - | - | - | Bb3+D4:6 | C4+F4 | Bb3+E4 | A3+F4 | B3+F4 | A3+G4`,
      },
    },
    {
      name: 'Noemi, D major',
      bpm: 96,
      eighthsPerBar: 6,
      ritardando: 0.2,
      dynamics: [60, 64, 62, 72],
      chords: `Em9 | A6 | Dmaj7 | Bm7 | G6 | D/F# | Em7 | Bm7 | Gm6 | A7`,
      notes: {
        ePiano: `B4:4 F#5:2 | E5:6 | A4:4 E5:2 | D5:6 | B4:3 E5 | D5:6 | B4:3 A4 | F#4:6 | G4:4 D5:2 | C#5:6`,
        harp: `E2:1 B2 G3 D4:3 | A2:1 E3 C#4 F#4 A5 C#6 | D3 A3 C#4 F#4:3 | B2:1 F#3 D4 A4 F#5 B5 | G2 D3 B3 E4:3 | F#2:1 D3 A3 F#4 F#5 A5 | E2 B2 G3 D4:3 | B2:1 F#3 A3 D4 D5 F#5 | G2 D3 Bb3 E4 Bb4 E5 | A2:.5 E3 A3 C#4 E4 G4 A4 C#5 E5 G5 A5:1`,
        violas: `G3+D4:6 | A3+C#4~ | A3+C#4 | A3+D4 | B3+D4 | A3+D4 | G3+D4 | A3+D4 | Bb3+E4 | A3+G4`,
      },
    },
    {
      name: 'Refrain: violins',
      bpm: 92,
      dynamics: [70, 76, 74, 78],
      chords: refrainChords,
      notes: {
        violins: refrain,
        leftHand: refrainPiano,
        bass: refrainBass,
        violas: `A3+F#4:8 | A3+E4 | B3+F#4 | C4+F#4 | B3+G4 | A3+E4:4 A3+F#4 | B3+G4:8 | D4+G4:4 C#4+G4`,
        drums: `D#3:8 | - | D#3:8 | r:6 D2:1 D2 | ${repeatBars(groove, 3)} | C2+D#3:4 D2:1 D2 D2 D2`,
      },
    },
    {
      name: 'All three',
      bpm: 94,
      dynamics: [78, 80, 86, 80],
      chords: progression,
      notes: {
        guitar: koharu,
        horns: koharu,
        violins: sayo,
        flute: noemi,
        ePiano: noemi,
        harp: `G2:1 D3 G3 B3 G2 D3 G3 B3 | A2 E3 A3 C#4 A2 E3 A3 C#4 | F#2 C#3 F#3 A3 F#2 C#3 F#3 A3 | B2 F#3 A3 B3 B2 F#3 B3 D4 | E2 B2 E3 G3 E2 B2 G3 B3 | F#2 D3 A3 D4 F#2 D3 A3 D4 | G2 D3 G3 B3 A2 E3 G3 C#4 | D3 A3 D4 F#4 D4:.5 E4 F#4 A4 D5 E5 F#5 A5`,
        bass: ground,
        drums: `C2+C#3:2 D2 D#3:1 C2 D2+D#3:2 | ${repeatBars(groove, 6)} | C2+D#3:2 D2 D2:1 D2 D2:.5 D2 D2 D2`,
      },
    },
    {
      name: 'Refrain: tutti',
      bpm: 94,
      ritardando: 0.25,
      dynamics: [82, 88, 84, 70],
      emphasis: { flute: -14, horns: -8 },
      chords: refrainChords,
      notes: {
        violins: refrain,
        piano: refrain,
        leftHand: refrainPiano,
        bass: refrainBass,
        horns: `F#4:6 r:2 | r A3:1 C#4 E4:2 A4 | F#4:6 r:2 | r D4:1 E4 F#4:2 A4 | G4:6 B4:2 | A4:6 r:2 | B4:4 G4 | G4:6 r:2`,
        flute: `- | r:4 A5:2 C#6 | D6:4 F#6~ | F#6:2 E6:1 D6 C6:3 r:1 | D6:8 | C#6:4 D6:3 r:1 | B5:8 | A5:6 r:2`,
        violas: `A3+D4:8 | A3+E4 | B3+D4 | C4+D4 | B3+D4 | A3+C#4:4 A3+D4 | B3+E4:8 | D4+E4:4 C#4+E4`,
        drums: `C2+C#3:2 D2 D#3:1 C2 D2+D#3:2 | ${repeatBars(groove, 6)} | C2+D#3:8`,
      },
    },
    {
      name: 'All three, unaccompanied but for the bass',
      bpm: 84,
      ritardando: 0.15,
      dynamics: [62, 64, 68, 58],
      chords: progression,
      notes: { guitar: koharu, piano: sayo, ePiano: noemi, bass: ground },
    },
    {
      name: 'Coda',
      bpm: 72,
      dynamics: [66, 64, 60],
      chords: `Gmaj7/D | Em7/D | Dadd9`,
      notes: {
        piano: `A4:2 D5:1 E5 F#5:2 A5 | B5:4 E6 | D6:8`,
        harp: `D2:1 D3 G3 B3 F#4:4 | D3:1 G3 B3 E4 G4:4 | D2:.5 A2 F#3 A3 E4 F#4 A4:5`,
        violas: `B3+F#4:8 | B3+G4 | A3+F#4:5 r:3`,
      },
    },
  ],
});
