import { createPart } from '../instruments.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

const drive = `C3:3 C4:2 C4:1 C3:3 C4:1 C4 C4`;
const halfDrive = `C3:6 C3:5 C4:1`;
const drumFill = `C3:2 C3 C3 C4:1 C4 C4 C3 C3 C3`;

/**
 * B minor to D major, 12/8. A storm theme frames the finale's three acts, one motif at a time:
 * the siren (Noemi), the minute (Sayo) and the crank (Koharu).
 */
export default defineScore({
  eighthsPerBar: 12,
  reverbSec: 2.3,
  parts: {
    horns: createPart('horns', { level: -1, pan: -0.2 }),
    violins: createPart('violins', { level: 0, pan: -0.3 }),
    trumpet: createPart('trumpet', { level: -3, pan: 0.2 }),
    piano: createPart('piano', { level: 0, pan: 0.1 }),
    ostinato: createPart('piano', { level: -5, pan: 0.2 }),
    violas: createPart('tremoloViolas', { level: -9, pan: 0.35 }),
    celli: createPart('celli', { level: -7, pan: 0.15 }),
    taiko: createPart('taiko', { level: -10, pan: 0 }),
    cymbal: createPart('drumKit', { level: -18, pan: -0.3 }),
    bell: createPart('tubularBells', { level: -9, pan: 0.4, pedal: true }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 156,
      dynamics: [62, 72],
      chords: `Bm | % | C/B | Bm`,
      notes: {
        ostinato: `B2:1 F#3 B3 D4 B3 F#3 B2 F#3 B3 C#4 B3 F#3 | % | B2 G3 C4 E4 C4 G3 B2 G3 C4 E4 C4 G3 | B2 F#3 B3 D4 B3 F#3 B2 F#3 B3 C#4 D4 E4`,
        celli: `B2:12~ | B2~ | B2~ | B2`,
        taiko: `C3:12 | % | ${halfDrive} | ${drumFill}`,
      },
    },
    {
      name: 'Storm theme',
      bpm: 156,
      dynamics: [72, 76, 80, 74],
      chords: `Bm | G | Em | F#m | Bm | C | Em6 | F#sus4 F#`,
      notes: {
        violins: `B4:3 F#5:6 E5:3 | D5:6 B4:3 D5 | E5 B5:6 A5:3 | F#5:10 r:2 | B4:3 F#5:6 B5:3 | G5:6 E5:3 G5 | B5:4 G5 E5 | F#5:10 r:2`,
        ostinato: `B2:1 F#3 B3 D4 B3 F#3 B2 F#3 B3 D4 B3 F#3 | G2 G3 B3 D4 B3 G3 G2 G3 B3 D4 B3 G3 | E2 G3 B3 E4 B3 G3 E2 G3 B3 E4 B3 G3 | F#2 F#3 A3 C#4 A3 F#3 F#2 F#3 A3 C#4 D4 E4 | B2 B3 D4 F#4 D4 B3 B2 B3 D4 F#4 D4 B3 | C3 C4 E4 G4 E4 C4 C3 C4 E4 G4 E4 C4 | E2 B3 C#4 G4 C#4 B3 G2 B3 C#4 E4 C#4 B3 | F#2 F#3 B3 C#4 B3 F#3 F#2 F#3 A#3 C#4 A#3 F#3`,
        violas: `D4+F#4:12 | D4+G4 | E4+G4 | C#4+A4 | D4+B4 | E4+G4 | C#4+G4 | C#4+F#4`,
        celli: `B2:12 | G2 | E2 | F#2 | B2 | C3 | E2:6 G2 | F#2:12`,
        taiko: `${repeatBars(drive, 7)} | ${drumFill}`,
        cymbal: `C#3:12 | - | - | - | - | - | - | -`,
      },
    },
    {
      name: 'The siren',
      bpm: 156,
      ritardando: 0.1,
      dynamics: [76, 80, 82, 70],
      emphasis: { violins: -14 },
      chords: `Bm | A | F#m | G | Em | Bm/D | Em F#m | F#sus4 F#`,
      notes: {
        horns: `B3:9 F#4:3 | E4:11 r:1 | A3:9 E4:3 | D4:11 r:1 | B3:6 E4 | D4:11 r:1 | B3:6 A3 | F#3:10 r:2`,
        trumpet: `B4:9 F#5:3 | E5:10 r:2 | A4:9 E5:3 | D5:10 r:2 | B4:6 E5 | D5:10 r:2 | B4:6 A4 | F#4:9 r:3`,
        violins: `- | r:3 A5 B5 C#6~ | C#6:9 r:3 | r G5 A5 B5~ | B5:9 r:3 | r F#5:6 B5:3 | G5:6 C#5 | C#5:10 r:2`,
        ostinato: `B1+B2:2 F#3+B3:1 F#3+B3:3 B2:2 F#3+B3 F#3+B3 | A1+A2:2 E3+A3:1 E3+A3:3 A2:2 A3+C#4 A3+C#4 | F#1+F#2:2 F#3+A3:1 F#3+A3:3 F#2:2 A3+C#4 A3+C#4 | G1+G2:2 G3+B3:1 G3+B3:3 G2:2 G3+B3 G3+B3 | E2:2 E3+G3:1 E3+G3:3 E2:2 G3+B3 G3+B3 | D2:2 F#3+B3:1 F#3+B3:3 D2:2 F#3+B3 F#3+B3 | E2 E3+G3 E3+G3 F#2 F#3+C#4 F#3+C#4 | F#2+B3+C#4:6 F#2+A#3+C#4`,
        celli: `B2:12 | A2 | F#2 | G2 | E2 | D2 | E2:6 F#2 | F#2:10 r:2`,
        taiko: `${repeatBars(halfDrive, 7)} | C3:12`,
      },
    },
    {
      name: 'The minute',
      bpm: 148,
      dynamics: [60, 62, 68, 66],
      chords: `Bm | F#m/A | C#m7b5/G | Bm/F# | Em7 | D/F# | F#7 | G`,
      notes: {
        piano: `F#5+F#6:3 E5+E6 D5+D6:6 | C#5+C#6:3 D5+D6 E5+E6:6 | E5+E6:3 D5+D6 C#5+C#6:6 | B4+B5:3 C#5+C#6 D5+D6:6 | D5+D6:3 E5+E6:2 F#5+F#6:1 G5+G6:6 | A5+A6:3 G5+G6 F#5+F#6:6 | E5+E6:3 D5+D6 C#5+C#6:6 | D5+D6:12`,
        ostinato: `B3:3' F#4' B3' F#4' | A3' F#4' A3' F#4' | G3' E4' G3' E4' | F#3' D4' F#3' F#4' | G3' E4' B3' E4' | A3' D4' A3' D4' | A#3' F#4' A#3' E4' | G3:1 B3 D4 G3 B3 D4 G3 B3 D4 G4 D4 B3`,
        violas: `F#3+D4:12 | F#3+A3 | G3+B3 | F#3+B3 | G3+B3 | A3+D4 | A#3+E4 | B3+D4`,
        celli: `B2:12 | A2 | G2 | F#2 | E2 | F#2~ | F#2 | G2`,
        bell: `- | - | - | - | - | - | - | D5:3 B4 D5 B4`,
      },
    },
    {
      name: 'The crank',
      bpm: 160,
      ritardando: 0.15,
      dynamics: [68, 74, 80, 88],
      chords: `Em9 | A/E | F#m7 | Bm/F# | G | D/A | Em7 | Bb | C | Asus4 A`,
      notes: {
        horns: `B3:2 D4:3 F#4 E4:1 F#4:2 A4:1~ | A4:3 E4:2 A4:4 r:3 | C#4:2 E4:3 F#4 E4:1 F#4:2 A4:1~ | A4:3 F#4:2 B4:4 r:3 | D4:2 G4:3 B4 A4:1 B4:2 D5:1~ | D5:3 B4:2 A4:4 r:3 | G4:12 | F4 | G4 | A4:10 r:2`,
        trumpet: `- | - | - | - | - | - | E4:2 B4:3 G4 A4:1 B4:2 D5:1~ | D5:3 Bb4:2 F5:4 r:3 | G4:2 C5:3 E5 D5:1 E5:2 G5:1 | E5:10 r:2`,
        ostinato: `E2:1 B2 E3 G3 E3 B2 E2 B2 E3 G3 E3 B2 | E2 C#3 E3 A3 E3 C#3 E2 C#3 E3 A3 C#4 E4 | F#2 C#3 F#3 A3 F#3 C#3 F#2 C#3 F#3 A3 F#3 C#3 | F#2 D3 F#3 B3 F#3 D3 F#2 D3 F#3 B3 D4 F#4 | G2 D3 G3 B3 G3 D3 G2 D3 G3 B3 G3 D3 | A2 F#3 A3 D4 A3 F#3 A2 F#3 A3 D4 F#4 A4 | B2 G3 B3 E4 B3 G3 B2 G3 B3 E4 B3 G3 | Bb2 F3 Bb3 D4 Bb3 F3 Bb2 F3 Bb3 D4 F4 Bb4 | C3 G3 C4 E4 C4 G3 C3 G3 C4 E4 G4 C5 | A2+A3+D4:2 A3+D4 A3+D4 A2+A3+C#4 A3+C#4 A3+C#4`,
        violas: `- | - | - | - | B3+D4:12 | D4+F#4 | B3+E4 | Bb3+D4 | C4+E4 | D4+E4:6 C#4+E4`,
        celli: `E2:12~ | E2 | F#2~ | F#2 | G2 | A2 | B2 | Bb2 | C3 | A2`,
        taiko: `${repeatBars(halfDrive, 4)} | ${repeatBars(drive, 5)} | ${drumFill}`,
      },
    },
    {
      name: 'The gate opens: storm theme in D major',
      bpm: 150,
      ritardando: 0.15,
      dynamics: [84, 86, 90, 76],
      emphasis: { horns: -14, ostinato: -10 },
      chords: `D | Bm7 | G | A | D/F# | G | Em7 | Asus4 A | Bb | C`,
      notes: {
        violins: `D5:3 A5:6 G5:3 | F#5:6 D5:3 F#5 | G5 D6:6 B5:3 | A5:10 r:2 | D5:3 A5:6 D6:3 | E6:6 D6:3 B5 | B5:4 A5 G5 | A5:10 r:2 | F5:3 Bb5:6 D6:3 | E6:12`,
        horns: `F#4:9 r:3 | B3:3 F#4:6 D4:3 | B4:9 r:3 | A3:3 E4:6 G4:3 | F#4:9 r:3 | G4:3 B4:6 G4:3 | G4:6 E4 | D4 C#4:4 r:2 | D4:6 F4 | G4:12`,
        ostinato: `D2:1 A2 F#3 A3 D4 F#4 A4 F#4 D4 A3 F#3 D3 | B1 F#2 D3 A3 D4 F#4 A4 F#4 D4 B3 F#3 D3 | G2 D3 G3 B3 D4 G4 B4 G4 D4 B3 G3 D3 | A2 E3 A3 C#4 E4 A4 C#5 A4 E4 C#4 A3 E3 | F#2 D3 A3 D4 F#4 A4 D5 A4 F#4 D4 A3 F#3 | G2 D3 B3 D4 G4 B4 D5 B4 G4 D4 B3 G3 | E2 B2 G3 D4 E4 G4 B4 G4 E4 D4 B3 G3 | A2 E3 A3 D4 E4 A4 C#5 A4 E4 C#4 A3 E3 | Bb1+Bb2:2 F3+Bb3+D4 F3+Bb3+D4 Bb2 Bb3+D4+F4 Bb3+D4+F4 | C2+C3 G3+C4+E4 G3+C4+E4 C3 C4+E4+G4 C4+E4+G4`,
        violas: `A3+D4:12 | A3+D4 | B3+D4 | C#4+E4 | A3+D4 | B3+D4 | B3+E4 | A3+E4 | Bb3+F4 | C4+E4`,
        celli: `D3:12 | B2 | G2 | A2 | F#2 | G2 | E2 | A2 | Bb2 | C3`,
        taiko: `${repeatBars(drive, 9)} | ${drumFill}`,
        cymbal: `C#3:12 | - | - | - | C#3:12 | - | - | - | C#3:12 | -`,
      },
    },
    {
      name: 'Coda',
      bpm: 132,
      ritardando: 0.1,
      dynamics: [80, 64, 50],
      chords: `D | G/D | Em/B | Bsus2`,
      notes: {
        violins: `D6:12~ | D6:6 B5 | G5:12 | F#5:8 r:4`,
        horns: `F#4+A4:12 | G4+B4:10 r:2 | E4:12 | B3:7 r:5`,
        celli: `D3:12~ | D3 | B2~ | B2:8 r:4`,
        ostinato: `D2+D3+A3+F#4:12 | - | - | B1+B2+F#3+C#4:12`,
        bell: `D5:12 | r:6 B4 | - | B4:12`,
        taiko: `C3:12 | - | - | -`,
        cymbal: `C#3:12 | - | - | -`,
      },
    },
  ],
});
