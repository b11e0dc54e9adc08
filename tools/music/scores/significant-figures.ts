import { createPart } from '../instruments.ts';
import { shiftOctaves } from '../notation.ts';
import { defineScore } from '../score.ts';

const themeChords = `Abmaj7 | Bb | Gm7 | Cm7 | Fm7 | Eb/G | Bb7 | Eb`;
/** Sayo's motif in E flat, with one beat left over in every bar. */
const theme = `G5:2 F5 Eb5:6 | D5:2 Eb5 F5:6 | F5:2 Eb5 D5:6 | C5:2 D5 Eb5:6 | Eb5:2 F5:1 G5 Ab5:6 | Bb5:2 Ab5 G5:6 | F5:2 Eb5 D5:6 | Eb5:10`;

/** E flat major, 5/4, on Sayo's motif. The middle is a two-part invention in C minor, in 3/4. */
export default defineScore({
  eighthsPerBar: 10,
  reverbSec: 1.8,
  parts: {
    piano: createPart('piano', { level: 0, pan: 0.1 }),
    leftHand: createPart('softPiano', { level: -4, pan: -0.1, pedal: true }),
    lowerVoice: createPart('piano', { level: -2, pan: -0.2 }),
    cello: createPart('cello', { level: -3, pan: 0.3 }),
    pizzicato: createPart('pizzicato', { level: -11, pan: -0.35 }),
    celesta: createPart('celesta', { level: -11, pan: 0.4 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 116,
      dynamics: [60, 64],
      chords: `Ebadd9 | Eb/G`,
      notes: { leftHand: `Eb3:2 Bb3 F4 G4 Bb3 | G2 Eb3 Bb3 Eb4 Bb3`, celesta: `r:6 Bb5:2 Bb5 | %` },
    },
    {
      name: 'A: motif',
      bpm: 116,
      dynamics: [64, 68, 66, 74, 64],
      chords: themeChords,
      notes: {
        piano: theme,
        leftHand: `Ab2:2 Eb3 C4 G4 C4 | Bb2 F3 D4 Bb4 D4 | G2 G3 Bb3 F4 Bb3 | C3 G3 Bb3 G4 Eb4 | F2 C3 Ab3 Eb4 C4 | G2 Eb3 Bb3 Eb4 Bb4 | Bb2 F3 Ab3 F4 Ab4 | Eb3 Bb3 G4 F4 Eb4`,
        celesta: `- | - | - | r:6 G5:2 G5 | - | - | - | r:6 Bb5:2 Bb5`,
      },
    },
    {
      name: 'A2: cello answers',
      bpm: 116,
      ritardando: 0.1,
      dynamics: [66, 72, 76, 64],
      emphasis: { piano: -10 },
      chords: `Cm | Gm/Bb | Ab | Eb/G | Db | Ab/C | Dm7b5 | G7`,
      notes: {
        cello: `C4:2 D4 Eb4:6 | D4:2 C4 Bb3:5 r:1 | Ab3:2 Bb3 C4:6 | Bb3:2 Ab3 G3:5 r:1 | Db4:2 Eb4 F4:6 | Eb4:2 Db4 C4:5 r:1 | C4:2 D4 F4:4 C4:2 | B3:8 r:2`,
        piano: `r:6 G5:2 Eb5 | G5:6 r:4 | r:6 Eb5:2 C5 | Eb5:6 r:4 | r:6 Ab5:2 Bb5 | C6:6 Bb5:2 Ab5 | Ab5:6 G5:2 F5 | D5:6 r:4`,
        leftHand: `C3:2 G3 G4:6 | Bb2:2 G3 G4:6 | Ab2:2 Eb3 Eb4:6 | G2:2 Eb3 Eb4:6 | Db3:2 Ab3 Ab4:6 | C3:2 Ab3 Ab4:6 | D3:2 Ab3 Ab4:6 | G2:2 D3 F4:6`,
        pizzicato: `r:6 Eb4:2 G4 | r:6 D4:2 G4 | r:6 Eb4:2 Ab4 | r:6 Eb4:2 Bb4 | r:6 Db4:2 F4 | r:6 Eb4:2 C4 | r:6 D4:2 F4 | r:6 D4:2 G3`,
      },
    },
    {
      name: 'B: invention',
      bpm: 100,
      eighthsPerBar: 6,
      ritardando: 0.3,
      dynamics: [64, 68, 74, 80, 62],
      chords: `Cm | G/B | Cm | G7 | Cm | Fm7 | Bb7 | Ebmaj7 | Abmaj7 | Dm7b5 | G7 | C7 | Fm | Eb/G | F7/A | Bb7`,
      notes: {
        piano: `Eb5:1 D5 C5 D5 Eb5 F5 | G5:2 D5' G5~ | G5 F5:1 G5 Eb5:2 | D5:1 C5 B4 C5 D5 F5 | Eb5:2 G5' C6 | Ab5:1 G5 F5 G5 Ab5 C6 | D5:2 F5' Bb5 | G5:1 F5 Eb5 F5 G5 Bb5 | C5:2 Eb5' Ab5 | F5:1 Eb5 D5 Eb5 F5 Ab5 | B4 C5 D5 Eb5 F5 D5 | E5 F5 G5 Ab5 Bb5 G5 | Ab5:2 C6 Ab5 | Bb5:1 Ab5 G5 F5 Eb5:2 | F5:1 Eb5 C5 D5 Eb5:2 | D5 F5 Ab5`,
        lowerVoice: `C3:4 r:2 | B2:4 r:2 | Eb3:1 D3 C3 D3 Eb3 F3 | G3:2 D3' B3 | C4:1 D4 Eb4 D4 C4 Bb3 | F3:2 Ab3' F3' | Bb3:1 C4 D4 C4 Bb3 Ab3 | Eb3:2 G3' Eb3' | Ab3:1 Bb3 C4 Bb3 Ab3 G3 | Ab3:2 F3' D3' | G3 B3' G3' | C4 Bb3 E3 | F3:1 G3 Ab3 G3 F3 Eb3 | G3:2 Bb3 G3 | A3 F3 A3 | Bb3 Ab3 Bb2`,
        pizzicato: `- | - | - | - | C2:6 | F2 | Bb1 | Eb2 | Ab1 | D2 | G1 | C2 | F2 | G2 | A2 | Bb1`,
      },
    },
    {
      name: 'A3: motif with cello',
      bpm: 112,
      ritardando: 0.1,
      dynamics: [68, 72, 72, 82, 66],
      emphasis: { cello: -10, leftHand: -8 },
      chords: themeChords,
      notes: {
        piano: theme,
        celesta: shiftOctaves(theme, 1),
        cello: `C4:6 Bb3:2 Ab3 | Bb3:6 C4:2 D4 | Bb3:6 G3:2 Bb3 | G3:6 r:2 Bb3 | C4:6 Eb4:2 F4 | Eb4:6 Bb3:2 G3 | Ab3:6 Bb3:2 Ab3 | G3:8 r:2`,
        leftHand: `Ab2:1 Eb3 Ab3 C4 Eb4 G4 C5:2 G4 | Bb2:1 F3 Bb3 C4 D4 F4 Bb4:2 F4 | G2:1 D3 G3 Bb3 D4 F4 Bb4:2 F4 | C3:1 G3 Bb3 C4 Eb4 G4 Bb4:2 G4 | F2:1 C3 F3 Ab3 Eb4 Ab4 C5:2 Ab4 | G2:1 Eb3 Bb3 Eb4 G4 Bb4 Eb5:2 Bb4 | Bb2:1 F3 Bb3 C4 D4 F4 Ab4:2 F4 | Eb2:1 Bb2 Eb3 Bb3 Eb4 F4 G4:2 Bb4`,
      },
    },
    {
      name: 'Coda: her one leap',
      bpm: 104,
      dynamics: [64, 60, 52],
      chords: `Abmaj7 | Abm6 | Ebadd9`,
      notes: {
        piano: `G5:2 F5 Eb5:6 | F5:2 Eb5 F5:6 | Bb5:10`,
        cello: `C4:10 | B3 | Bb3:6 r:4`,
        leftHand: `Ab2:2 Eb3 Ab3 Eb4 G4 | Ab2 Eb3 Ab3 Eb4 F4 | Eb2+Bb2+G3+F4:10`,
        celesta: `- | - | r:4 Eb6:6`,
      },
    },
  ],
});
