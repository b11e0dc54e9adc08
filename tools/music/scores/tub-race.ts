import { createPart } from '../instruments.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

const themeChords = `Bb | Bb | Eb Bb | F7 | F7 | Bb G7 | C7 | F7 | Bb | Bb7 | Eb | Edim7 | Bb/F | G7 | C7 F7 | Bb`;
const theme = `F4:1' Bb4' D5' F5:2 D5:1' Bb4' D5' | F5:2' F5' F5:3 r:1 | G5' F5' Eb5' G5' F5:2 D5' | C5:5 r:3 | F4:1' A4' C5' Eb5:2 C5:1' A4' C5' | D5:2' F5' D5:3 B4:1 | C5' D5' E5' G5' E5:2 C5' | F5:4 r | F4:1' Bb4' D5' F5:2 D5:1' Bb4' D5' | F5:2' G5' Ab5:3 r:1 | G5:3 Eb5:1 Bb4:2' Eb5' | G5:3 E5:1 Db5:2' E5' | F5:1' G5' F5' D5' Bb4:2 r | D5:1' Eb5' D5' B4' G4:2 r | C5:1' E5' G5:2 F5:1' Eb5' C5:2 | Bb4:2' Bb4' r:4`;
const themeTuba = `Bb1:2' F2' Bb1' F2' | Bb1' F2' D2' Bb1' | Eb2' G2' Bb1' D2' | F2' C2' A1' C2' | F2' C2' F2' A1' | Bb1' D2' G1' B1' | C2' G1' C2' E2' | F2' Eb2' D2' C2' | Bb1' F2' Bb1' F2' | Bb1' C2' D2' Bb1' | Eb2' Bb1' Eb2' Eb2' | E2' Bb1' E2' E2' | F2' D2' F2' D2' | G2' D2' G1' B1' | C2' E2' F2' F1' | Bb1' Bb1' r:4`;
const themePiano = `r:1 D4+F4' r D4+F4' r D4+F4' r D4+F4' | % | r Eb4+G4' r Eb4+G4' r D4+F4' r D4+F4' | r A3+Eb4' r A3+Eb4' r A3+Eb4' r A3+Eb4' | % | r Bb3+F4' r Bb3+F4' r B3+F4' r B3+F4' | r Bb3+E4' r Bb3+E4' r Bb3+E4' r Bb3+E4' | A3+Eb4+F4:2' r:6 | r:1 D4+F4' r D4+F4' r D4+F4' r D4+F4' | r D4+Ab4' r D4+F4' r D4+Ab4' r D4+Ab4' | r Eb4+G4' r Eb4+G4' r Eb4+G4' r Eb4+G4' | r Db4+G4' r Db4+G4' r Db4+G4' r Db4+G4' | r D4+F4' r D4+F4' r D4+F4' r D4+F4' | r B3+F4' r B3+F4' r B3+F4' r B3+F4' | r Bb3+E4' r Bb3+E4' r A3+Eb4' r A3+Eb4' | Bb3+D4+F4:2' Bb3+D4+F4' r:4`;
const gallop = `C2:1 D2 C2 D2 C2 D2:.5 D2 C2:1 D2`;
const roll = `C2+D2:2 D2:.5 D2 D2 D2 D2:1 D2 D2 D2`;
const themeDrums = `${repeatBars(gallop, 7)} | ${roll} | ${repeatBars(gallop, 7)} | C2+D2:2 C2+C#3:6`;

/** B flat major, a town band's galop. A chase in G minor, a trombone trio in E flat, a sinking. */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 1.3,
  parts: {
    trumpet: createPart('trumpet', { level: -1, pan: 0.15 }),
    clarinet: createPart('clarinet', { level: -2, pan: -0.25 }),
    flute: createPart('flute', { level: -6, pan: 0.35 }),
    trombone: createPart('trombone', { level: -3, pan: -0.15 }),
    piano: createPart('piano', { level: -8, pan: -0.35 }),
    tuba: createPart('tuba', { level: -6, pan: 0 }),
    drums: createPart('drumKit', { level: -13, pan: 0.1 }),
  },
  sections: [
    {
      name: 'Fanfare',
      bpm: 148,
      dynamics: [70, 78],
      chords: `F | F | Gb7 | F7`,
      notes: {
        trumpet: `F4:1' F4:.5 F4 F4:1' A4' C5:2 r | A4:1' A4:.5 A4 A4:1' C5' F5:2 r | Db5:2' r E5' r | F5:2' r:6`,
        trombone: `- | F3:2' r A3 r | Bb3' r Bb3' r | A3' r:6`,
        tuba: `F2:2' r:6 | % | Gb2:2' r Gb1' r | F1' r G1' A1'`,
        drums: `r:6 D2:1 D2 | % | C2+D2:4 C2+D2 | ${roll}`,
      },
    },
    {
      name: 'A: trumpet',
      bpm: 152,
      dynamics: [72, 74, 80, 74],
      emphasis: { trombone: -10 },
      chords: themeChords,
      notes: {
        trumpet: theme,
        tuba: themeTuba,
        piano: themePiano,
        drums: themeDrums,
        trombone: `- | - | - | r:2 F3:1' G3' A3' C4' A3:2 | - | - | - | r:2 C4' Bb3' A3' | Bb3:4 r | - | G3:8 | G3:4 Bb3 | D4 r:2 Bb3' | B3:4 r:2 G3' | Bb3:4 A3 | F3:2' D3' r:4`,
      },
    },
    {
      name: 'B: chase, G minor',
      bpm: 154,
      dynamics: [66, 72, 70, 80],
      emphasis: { flute: 12 },
      chords: `Gm | D7 | D7 | Gm | Cm | Gm | A7 | D7 | Gm | Cm | F7 | Bb7`,
      notes: {
        clarinet: `G4:1 A4 Bb4 C5 D5' G5' D5' Bb4' | A4:2' F#4' r:4 | F#4:1 G4 A4 Bb4 C5' F#5' C5' A4' | Bb4:2' G4' r:4 | C5:1 D5 Eb5 F5 G5:2' Eb5' | D5:1 Eb5 D5 C5 Bb4:2' G4' | A4:1 B4 C#5 D5 E5' G5' E5' C#5' | D5:2' r:6 | Bb4:1 D5 G5:2' r:4 | C5:1 Eb5 G5:2' r:4 | C5:1 D5 Eb5 E5 F5 G5 A5 F5 | Bb5:2' r:6`,
        flute: `- | D5:1 E5 F#5 G5 A5' D6' A5' F#5' | A5:2' r:6 | G5:1 A5 Bb5 C6 D6' Bb5' G5' D5' | Eb5:2' r:6 | r:4 D6:2' Bb5' | C#6' r:6 | r:1 D6 C6 Bb5 A5 G5 F#5 A5 | G5:2' r G5:1 Bb5 D6:2' | r:4 G5:1 C6 Eb6:2' | A5:1 Bb5 C6 C#6 D6 Eb6 C6 A5 | D6:2' r:6`,
        piano: `r:2 Bb3+D4' r Bb3+D4' | r C4+F#4' r C4+F#4' | r A3+D4' r A3+D4' | r Bb3+D4' r Bb3+D4' | r C4+Eb4' r C4+Eb4' | r Bb3+D4' r Bb3+D4' | r C#4+G4' r C#4+G4' | C4+F#4' r:6 | r:2 D4+G4' r D4+G4' | r Eb4+G4' r Eb4+G4' | r Eb4+A4' r Eb4+A4' | D4+Ab4' r:6`,
        tuba: `G2:4' D2' | A1' D2' | F#2' D2' | G2' G1' | C2' Eb2' | D2' Bb1' | A1' E2' | D2' F#2' | G2' F2' | Eb2' C2' | F2' A1' | Bb1:2' Bb1' C2' D2'`,
        drums: `${repeatBars('F5:1 E5 F5 E5 F5 E5 F5 E5', 11)} | ${roll}`,
      },
    },
    {
      name: 'Trio: trombone, E flat major',
      bpm: 150,
      dynamics: [68, 74, 70, 82],
      chords: `Eb | Eb | Ab | Eb | Bb7 | Eb | F7 | Bb7 | Eb | G7 | Cm | Ab`,
      notes: {
        trombone: `Bb3:6 G3:2 | Eb4:6 D4:2 | C4:3 Eb4:1 F4:2 C4 | Bb3:6 r:2 | Ab3:3 Bb3:1 D4:2 F4 | Eb4:4 G3 | A3:2 C4 Eb4 C4 | D4:6 r:2 | Bb3:4 Eb4 | F4:6 D4:2 | Eb4:3 F4:1 G4:4 | Ab4:6 r:2`,
        flute: `r:2 G5:1 Ab5 Bb5' G5' Eb6:2' | r G5:1 Ab5 Bb5' G5' Bb5:2' | Ab5' r:6 | r:2 Eb6:1 D6 C6 Bb5 Ab5 G5 | F5:2' r:6 | r:2 G5:1 Bb5 Eb6' Bb5' G5:2' | F5' r:6 | r:2 F5:1 G5 Ab5 Bb5 C6 D6 | Eb6:2' r:6 | r:2 G5:1 B5 D6' B5' G5:2' | C6' r:6 | Ab5:1 Bb5 C6 D6 Eb6:2' r`,
        piano: `r:2 G4+Bb4' r G4+Bb4' | % | r Ab4+C5' r Ab4+C5' | r G4+Bb4' r G4+Bb4' | r F4+Ab4' r F4+Ab4' | r G4+Bb4' r G4+Bb4' | r F4+A4' r F4+A4' | r F4+Ab4' r F4+Ab4' | r G4+Bb4' r G4+Bb4' | r G4+B4' r G4+B4' | r G4+C5' r G4+C5' | r Ab4+C5' r Ab4+C5'`,
        tuba: `Eb2:4' Bb1' | Eb2' G1' | Ab1' C2' | Eb2' Bb1' | F2' Bb1' | Eb2' Bb1' | C2' F2' | Bb1' D2' | Eb2' Bb1' | D2' G1' | C2' Bb1' | Ab1' C2'`,
        drums: repeatBars('C2:2 F#2 C2 F#2:1 F#2', 12),
      },
    },
    {
      name: 'A tub sinks',
      bpm: 126,
      dynamics: [72, 60, 76],
      chords: `Eb | Ebm | Gb7 | F7`,
      notes: {
        trombone: `G4:3 r:1 G4:3 r:1 | Gb4:3 r:1 F4:3 r:1 | E4:6 r:2 | -`,
        clarinet: `Bb4:3 r:1 Bb4:3 r:1 | Bb4:3 r:1 Bb4:3 r:1 | r:2 Bb4:1' Gb4' E4' Db4' Bb3' r | r:2 F4:1 G4 A4 C5 D5 Eb5`,
        tuba: `Eb2:6 r:2 | Eb2:6 r:2 | Gb1:6 r:2 | F1' r:6`,
        drums: `- | - | r:7 F5:1 | ${roll}`,
      },
    },
    {
      name: 'A2: full band',
      bpm: 160,
      dynamics: [76, 78, 84, 80],
      emphasis: { trombone: -14 },
      chords: themeChords,
      notes: {
        trumpet: theme,
        tuba: themeTuba,
        piano: themePiano,
        drums: themeDrums,
        flute: `D6:6 r:2 | D6:1 C6 Bb5 C6 D6 Eb6 F6 D6 | Eb6:4 D6:2 r | r:1 A5 Bb5 C6 D6 Eb6 D6 C6 | A5:6 r:2 | Bb5:4 B5 | C6:6 r:2 | r:1 F5 G5 A5 Bb5 B5 C6 C#6 | D6:6 r:2 | D6:1 C6 Bb5 C6 D6:4 | Eb6:6 r:2 | Db6:6 r:2 | D6:4 r:1 F6' D6' Bb5' | B5:4 r:1 D6' B5' G5' | E6:4 Eb6 | D6:2' D6' r:4`,
        trombone: `Bb3:4 F3 | D4:3 C4:1 Bb3:2 r | Bb3:4 D4 | Eb4:2' C4' A3' F3' | A3:4 C4 | Bb3 G3 | E4 Bb3 | A3:2' C4' Bb3' A3' | Bb3:4 D4 | Ab3:6 r:2 | G3:4 Bb3 | Db4 Bb3 | Bb3 F3:2 r | G3:4 B3:2 r | Bb3:4 A3 | F3:2' F3' r:4`,
      },
    },
    {
      name: 'Finish',
      bpm: 160,
      dynamics: [78, 74],
      chords: `Gb F7 | Bb`,
      notes: {
        trumpet: `Db5:1' Gb5' Gb5:2 C5:1' F5' F5:2 | Bb4:4 r`,
        trombone: `Bb3:4 A3 | D4 r`,
        tuba: `Gb1:4 F1 | Bb1 r`,
        piano: `Db4+Gb4:4 C4+Eb4 | Bb2+Bb3+D4+F4:8`,
        drums: `C2+D2:4 C2+D2 | C2+C#3:8`,
      },
    },
  ],
});
