import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const themeChords = `Badd9 | Emaj7/B | Badd9 | D#m7 | Emaj7 | B/D# | C#m7 | F#sus4`;
const theme = `r:2 F#5 D#6 | B5:6 | r:2 F#5 C#6 | A#5:4 F#5:2 | G#5:3 A#5:1 B5:2 | F#5:4 D#5:2 | E5:3 D#5:1 B4:2 | C#5:6`;

/** B major, a 3/4 nocturne. The piano is alone until the stars come out in G Lydian. */
export default defineScore({
  eighthsPerBar: 6,
  reverbSec: 3.2,
  parts: {
    piano: createPart('piano', { level: 0, pan: 0.1 }),
    leftHand: createPart('softPiano', { level: -3, pan: -0.1, pedal: true }),
    celesta: createPart('celesta', { level: -8, pan: 0.4 }),
    violins: createPart('slowViolins', { level: -4, pan: -0.3 }),
    violas: createPart('slowViolas', { level: -10, pan: 0.25 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 64,
      dynamics: [58, 60],
      chords: `Badd9 | Emaj7/B`,
      notes: { leftHand: `B2:1 F#3 C#4 D#4 F#4:2 | B2:1 G#3 D#4 E4 G#4:2` },
    },
    {
      name: 'A',
      bpm: 66,
      ritardando: 0.12,
      dynamics: [60, 64, 68, 58],
      chords: themeChords,
      notes: {
        piano: theme,
        leftHand: `B2:1 F#3 C#4 D#4 F#4:2 | B2:1 G#3 E4 G#4 D#5:2 | B2:1 F#3 C#4 D#4 F#4:2 | D#3:1 A#3 C#4 F#4 A#4:2 | E3:1 B3 D#4 G#4 B4:2 | D#3:1 B3 F#4 B4 F#4:2 | C#3:1 G#3 B3 E4 G#4:2 | F#2:1 C#3 B3 C#4 F#4 G#4`,
      },
    },
    {
      name: 'A2',
      bpm: 68,
      ritardando: 0.15,
      dynamics: [62, 70, 74, 58],
      chords: `G#m7 | C#9/E# | Emaj7 | B/D# | Amaj7 | E/G# | F#7sus4 | Badd9`,
      notes: {
        piano: `r:2 B4+G#5 D#5+D#6 | C#6:4 G#5:2 | r G#5 F#6 | D#6:4 B5:2 | C#6:3 B5:1 G#5:2 | B5:3 G#5:1 E5:2 | F#5:3 E5:1 C#5:2 | B4:6`,
        leftHand: `G#2:1 D#3 B3 D#4 F#4:2 | E#2:1 C#3 B3 D#4 G#4:2 | E2:1 B2 G#3 D#4 G#4 B4 | D#3 B3 F#4 B4 F#4:2 | A2:1 E3 C#4 E4 G#4:2 | G#2:1 E3 B3 E4 G#4:2 | F#2:1 C#3 B3 E4 F#4:2 | B1:1 F#2 D#3 C#4 D#4 F#4`,
        violas: `- | - | G#3+D#4:6 | F#3+D#4 | A3+E4 | B3+E4~ | B3+E4 | B3+D#4`,
      },
    },
    {
      name: 'B: violins, G Lydian',
      bpm: 70,
      ritardando: 0.25,
      dynamics: [60, 68, 78, 62],
      emphasis: { violins: 10, leftHand: -6 },
      chords: `Gmaj7 | A/G | Dmaj7/F# | Bm7 | Cmaj7 | G/B | Em9 | Em6 | F#sus4 | F#`,
      notes: {
        violins: `B4:4 D5:2 | C#5:4 E5:2 | F#5:6~ | F#5:2 D5:3 r:1 | E5:4 G5:2 | B5:6~ | B5:2 A5 F#5 | G5:4 E5:2 | F#5:6~ | F#5:4 r:2`,
        celesta: `r:2 F#6:1 B6:3 | r:3 E6:1 A6:2 | r:1 C#7:2 A6:1 E6:2 | r:3 F#6:1 B5:2 | r G6:1 B6:3 | r:1 D7:2 A6:1 D6:2 | - | r:3 C#6:1 G6:2 | r C#6:1 B6:3 | A#6:6`,
        leftHand: `G2:1 D3 A3 B3 F#4 D4 | G2 E3 A3 C#4 A4 E4 | F#2 D3 A3 C#4 A4 E4 | B2 F#3 A3 D4 A4 F#4 | C2 G2 E3 B3 G4 E4 | B1 G2 D3 B3 G4 D4 | E2 B2 G3 D4 F#4 B3 | E2 B2 G3 C#4 G4 E4 | F#2 C#3 F#3 B3 C#4 F#4 | F#2 C#3 A#3 C#4:3`,
        violas: `B3+F#4:6 | A3+E4 | A3+F#4 | B3+F#4 | B3+E4 | D4+G4 | B3+D4 | B3+C#4~ | B3+C#4 | A#3+C#4:4 r:2`,
      },
    },
    {
      name: 'A3: duet',
      bpm: 66,
      ritardando: 0.15,
      dynamics: [64, 68, 72, 60],
      chords: themeChords,
      notes: {
        piano: theme,
        violins: `D#4:6 | r:2 E4 G#4 | F#4:6 | r:2 F#4 A#4 | B4:4 G#4:2 | B4:4 F#4:2 | G#4:6 | F#4:5 r:1`,
        celesta: `- | r:4 D#6:2 | - | r:3 C#7 | - | - | - | r:2 F#6 B6`,
        leftHand: `B1:1 F#2 D#3 F#3 C#4 F#3 | B1 B2 G#3 B3 E4 B3 | B1 F#2 D#3 F#3 C#4 D#4 | D#2 A#2 F#3 A#3 C#4 A#3 | E2 B2 G#3 B3 D#4 B3 | D#2 B2 F#3 B3 D#4 B3 | C#2 G#2 E3 B3 E4 B3 | F#2 C#3 F#3 B3 C#4:2`,
      },
    },
    {
      name: 'Coda',
      bpm: 60,
      ritardando: 0.1,
      dynamics: [58, 50],
      chords: `Emaj7 | Em6 | Badd9`,
      notes: {
        piano: `r:2 B4 G#5 | G5:3 E5:1 C#5:2 | D#5+B5:6`,
        leftHand: `E2:1 B2 G#3 D#4:3 | E2:1 B2 G3 C#4:3 | B1+F#2+D#3+C#4:6`,
        violas: `B3+G#4:6 | B3+G4 | B3+F#4:4 r:2`,
        celesta: `- | - | r:2 F#6:4`,
      },
    },
  ],
});
