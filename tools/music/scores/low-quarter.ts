import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const themeChords = `Gm | Dm/F | Ebmaj7 | Bb/D | Cm7 | Gm/Bb | Am7b5 | Dsus4 D | Gm | C/E | Ebmaj7 | Bb/F | Cm7 Dm7 | Gm`;
const theme = `D5:1.5 Eb5:.5 D5:1 Bb4:2 G4:1 | A4:2 D5:1 A4:3 | G4:1.5 A4:.5 Bb4:1 D5:2 C5:1 | Bb4:2 F4:3 r:1 | Eb5:1.5 F5:.5 Eb5:1 C5:2 G4:1 | Bb4:2 D5:1 G4:3 | A4:1.5 Bb4:.5 C5:1 Eb5:2 C5:1 | A4:5 r:1 | D5:1.5 Eb5:.5 D5:1 G5:2 F5:1 | E5:2 C5:1 G4:3 | Bb4:1.5 C5:.5 D5:1 F5:2 Eb5:1 | D5:5 r:1 | C5:1.5 Bb4:.5 G4:1 A4:2 F4:1 | G4:5 r:1`;
const themeGuitar = `G2:1 D3 G3 Bb3 D4 Bb3 | F2 D3 A3 D4 F4 D4 | Eb3 G3 Bb3 D4 Bb3 G3 | D3 F3 Bb3 D4 C4 Bb3 | C3 G3 Bb3 Eb4 C4 G3 | Bb2 D3 G3 D4 Bb3 G3 | A2 Eb3 G3 C4 Eb4 C4 | D3 A3 G4 F#4 D4 A3 | G2 D3 G3 Bb3 D4 Bb3 | E2 C3 G3 C4 E4 C4 | Eb3 G3 Bb3 G4 Bb3 G3 | F2 D3 Bb3 D4 F4 D4 | C3 G3 Eb4 D3 A3 C4 | G2 D3 A3 Bb3:3`;

/** G minor, a 6/8 siciliana under a distant bell. The middle recalls a street waltz in G major. */
export default defineScore({
  eighthsPerBar: 6,
  reverbSec: 2.6,
  parts: {
    englishHorn: createPart('englishHorn', { level: 0, pan: 0.15 }),
    guitar: createPart('nylonGuitar', { level: -3, pan: -0.25, pedal: true }),
    cello: createPart('cello', { level: -5, pan: 0.3 }),
    accordion: createPart('accordion', { level: -3, pan: -0.1 }),
    musicBox: createPart('musicBox', { level: -10, pan: 0.35 }),
    bell: createPart('tubularBells', { level: -13, pan: -0.45, pedal: true }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 68,
      dynamics: [58, 60],
      chords: `Gmadd9 | Cm/G`,
      notes: { guitar: `G2:1 D3 A3 Bb3 D4 Bb3 | G2 Eb3 G3 C4 Eb4 C4`, bell: `G4:6 | G4` },
    },
    {
      name: 'A: English horn',
      bpm: 72,
      ritardando: 0.15,
      dynamics: [62, 66, 64, 74, 58],
      chords: themeChords,
      notes: { englishHorn: theme, guitar: themeGuitar },
    },
    {
      name: 'B: waltz, G major',
      bpm: 126,
      ritardando: 0.6,
      dynamics: [60, 66, 64, 72, 54],
      emphasis: { accordion: 8, guitar: -8 },
      chords: `G | G/F# | Em | G/D | C | E7/B | Am | D7 | G | B7/F# | Em | C | Cm6 | G/D | Eb | D7`,
      notes: {
        accordion: `B4:4 D5:2 | G5:3 F#5:1 D5:2 | E5:4 B4:2 | D5:4 r:2 | E5 G5 E5 | D5:3 B4:1 G#4:2 | A4 C5 E5 | D5:4 r:2 | B4:4 D5:2 | A5:3 F#5:1 D#5:2 | E5 G5 B5 | G5:4 r:2 | A5:3 G5:1 Eb5:2 | D5:4 r:2 | - | -`,
        musicBox: `- | - | - | r:2 B5 D6 | G6:6 | - | - | r:2 A5 F#6 | G6:6 | - | - | r:2 E6 C6 | - | r:2 B5 D6 | G6:3 F6:1 Eb6:2 | D6:6`,
        guitar: `G2:2 B3+D4 B3+D4 | F#2 B3+D4 B3+D4 | E2 G3+B3 G3+E4 | D3 G3+B3 G3+D4 | C3 G3+E4 G3+E4 | B2 G#3+E4 G#3+D4 | A2 A3+C4 A3+E4 | D3 F#3+C4 A3+C4 | G2 B3+D4 B3+D4 | F#2 A3+D#4 B3+D#4 | E2 G3+E4 B3+E4 | C3 G3+E4 C4+E4 | C3 A3+Eb4 G3+Eb4 | D3 G3+B3 G3+D4 | Eb3 G3+Bb3:4 | D3:2 F#3+C4:4`,
      },
    },
    {
      name: 'A2: with cello',
      bpm: 72,
      ritardando: 0.12,
      dynamics: [62, 68, 66, 78, 60],
      chords: themeChords,
      notes: {
        englishHorn: theme,
        guitar: themeGuitar,
        cello: `Bb3:6 | A3:3 F3:1.5 G3:.5 A3:1 | Bb3:3 G3 | F3:2 r:1 Bb3:1.5 C4:.5 D4:1 | C4:3 Eb4 | D4 D4:1.5 C4:.5 Bb3:1 | C4:3 G3 | G3 F#3:2 r:1 | G3:3 Bb3 | C4 E4:1.5 F4:.5 E4:1 | Eb4:3 G3 | Bb3:2 r:1 F4:1.5 Eb4:.5 D4:1 | Eb4:3 C4 | Bb3:5 r:1`,
        bell: `G4:6 | - | - | - | - | - | - | D4:6 | - | - | - | - | - | -`,
      },
    },
    {
      name: 'Coda',
      bpm: 62,
      ritardando: 0.2,
      dynamics: [58, 50],
      chords: `Cm6/G | Gsus2`,
      notes: {
        guitar: `G2:1 Eb3 A3 C4 Eb4 G4 | G2+D3+A3+D4+G4:6`,
        cello: `C4:1.5 D4:.5 C4:1 A3:3 | G3:4 r:2`,
        bell: `- | G4:6`,
      },
    },
  ],
});
