import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const themeChords = `F#m9 | B/F# | Amaj7 | E/G# | Dmaj7 | C#m7`;
const themeKeys = `F#3:2 C#4 E4 G#4 A4 E4 C#4 | F#3 B3 D#4 F#4 B4 F#4 D#4 | A3 C#4 E4 G#4 B4 G#4 E4 | G#3 B3 E4 F#4 B4 F#4 E4 | F#3 A3 C#4 E4 A4 E4 C#4 | E3 G#3 B3 E4 G#4:6`;
const themeBass = `F#2:8 C#2:6 | F#2:14 | A1:8 E2:6 | G#1:14 | D2:8 A1:6 | C#2:14`;

/** F sharp Dorian, a slow 7/4. A low clarinet over electric piano; voices open a 3/2 middle in D. */
export default defineScore({
  eighthsPerBar: 14,
  reverbSec: 3.2,
  parts: {
    clarinet: createPart('clarinet', { level: 0, pan: 0.15 }),
    keys: createPart('fmPiano', { level: -5, pan: -0.25, pedal: true }),
    vibraphone: createPart('vibraphone', { level: -3, pan: 0.35 }),
    choir: createPart('choir', { level: -9, pan: -0.1 }),
    bass: createPart('fretlessBass', { level: -9, pan: 0 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 92,
      dynamics: [56, 60],
      chords: `F#m9`,
      notes: { keys: `F#3:2 C#4 E4 G#4 A4:6`, bass: `F#2:14` },
    },
    {
      name: 'A',
      bpm: 92,
      dynamics: [62, 66, 70, 60],
      chords: themeChords,
      notes: {
        clarinet: `r:2 F#4 A4 C#5:6 B4:1 A4 | B4:4 F#4:2 D#4:6 r:2 | r E4 G#4 C#5:4 E5:2 C#5 | B4:10 r:4 | r:2 A4 C#5 F#5:4 E5:2 C#5 | B4:3 G#4:1 E4:2 G#4:6 r:2`,
        keys: themeKeys,
        bass: themeBass,
      },
    },
    {
      name: 'A2',
      bpm: 92,
      ritardando: 0.1,
      dynamics: [64, 72, 60],
      chords: `Bm9 | F#m/A | G#m7 | C#7sus4`,
      notes: {
        clarinet: `r:2 B4 D5 F#5:6 E5:1 D5 | C#5:4 A4:2 F#4:6 r:2 | r D#4 F#4 B4:4 A#4:2 G#4 | F#4:4 G#4:8 r:2`,
        keys: `B2:2 F#3 A3 D4 F#4 C#4 A3 | A2 F#3 A3 C#4 F#4 C#4 A3 | G#2 D#3 B3 D#4 F#4 D#4 B3 | C#3 G#3 B3 C#4 F#4:6`,
        vibraphone: `- | r:8 C#5:2 E5 F#5 | D#5:14 | r:8 B4:2 C#5 E5`,
        bass: `B1:14 | A1 | G#1 | C#2`,
      },
    },
    {
      name: 'B: vibraphone and voices',
      bpm: 92,
      eighthsPerBar: 12,
      ritardando: 0.12,
      dynamics: [62, 68, 74, 60],
      emphasis: { clarinet: -16, vibraphone: 6 },
      chords: `Dmaj7 | A/C# | Gmaj7/B | D/A | Gmaj7 | F#m7 | Em9 | C#7sus4`,
      notes: {
        vibraphone: `F#5:4 E5:2 C#5 A4:4 | E5:6 C#5:2 B4 A4 | D5:4 B4:2 A4 F#4:4 | A4:6 r:2 B4 C#5 | D5:4 F#5:2 E5 B4:4 | C#5 E5:2 C#5 A4:4 | B4:3 D5:1 F#5:2 E5 D5 B4 | C#5:12`,
        choir: `A3+F#4:12 | A3+E4 | B3+D4 | A3+D4:10 r:2 | B3+D4:12 | A3+E4 | G3+D4 | G#3+F#4:10 r:2`,
        keys: `D3:4 A3 C#4 | C#3 A3 C#4 | B2 G3 B3 | A2 F#3 E4 | G2 D3 A3 | F#2 C#3 F#3 | E2 B2 B3 | C#3 G#3 B3`,
        clarinet: `- | - | - | r:4 D4 F#4 | G4:8 B4:4 | A4:10 r:2 | G4:8 F#4:4 | G#4:8 r:4`,
        bass: `D2:12 | C#2 | B1 | A1 | G1 | F#1 | E1 | C#2`,
      },
    },
    {
      name: 'A3: in imitation',
      bpm: 92,
      dynamics: [66, 70, 74, 62],
      chords: themeChords,
      notes: {
        clarinet: `r:2 F#4 A4 C#5:6 E5:2 | D#5:4 B4:2 F#4:6 r:2 | r G#4 B4 E5:4 F#5:2 G#5 | E5:10 r:4 | F#5:4 E5:2 C#5:4 A4:2 F#4 | G#4:3 B4:1 G#4:2 E4:6 r:2`,
        vibraphone: `r:8 F#4:2 A4 C#5 | B4:8 D#5:2 C#5 B4 | C#5:14 | r:4 G#4:2 B4 E5 F#5 E5 | A4:14 | r:8 B4:2 C#5 E5`,
        keys: themeKeys,
        bass: themeBass,
        choir: `- | - | A3+C#4:14 | G#3+B3 | F#3+A3 | G#3+B3:12 r:2`,
      },
    },
    {
      name: 'Coda',
      bpm: 86,
      eighthsPerBar: 10,
      dynamics: [60, 50],
      chords: `B/F# | F#m9`,
      notes: {
        clarinet: `D#4:4 C#4:2 B3:4 | C#4:7 r:3`,
        vibraphone: `D#5:10 | r:2 G#4 C#5:6`,
        keys: `F#3:2 B3 D#4 F#4:4 | F#3+A3+E4:10`,
        bass: `F#2:10~ | F#2:7 r:3`,
      },
    },
  ],
});
