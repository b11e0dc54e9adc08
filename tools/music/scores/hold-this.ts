import { createPart } from '../instruments.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

const themeChords = `Amaj7 | B | G#m7 | C#m7 | F#m7 | E/G# | A6 B7 | E`;
/** Koharu's motif in E major. */
const theme = `C#4:1 E4:2 G#4 F#4:1 G#4 B4~ | B4:2 F#4:1 B4:3 r:2 | D#4:1 F#4:2 G#4 F#4:1 G#4 B4~ | B4:2 G#4:1 C#5:3 r:2 | E4:1 A4:2 C#5 B4:1 C#5 E5~ | E5:2 C#5:1 B4:3 r:2 | F#4:1 C#5:2 A4 G#4:1 A4 B4~ | B4:2 C#5:1 E5:5`;
const themePiano = `E3+A3+C#4:3 E3+A3+C#4 E3+A3:2' | F#3+B3+D#4:3 F#3+B3+D#4 F#3+B3:2' | F#3+G#3+B3:3 F#3+B3+D#4 F#3+B3:2' | G#3+B3+E4:3 G#3+B3+E4 G#3+C#4:2' | A3+C#4+E4:3 A3+C#4+E4 F#3+C#4:2' | G#3+B3+E4:3 G#3+B3+E4 G#3+B3:2' | A3+C#4+E4:4 A3+B3+D#4 | G#3+B3+E4:3 G#3+B3+E4:5`;
const themeBass = `A1:3 A1:1 r E2 A2:2 | B1:3 B1:1 r F#2 A1:2 | G#1:3 G#1:1 r D#2 G#2:2 | C#2:3 C#2:1 r B1 G#1:2 | F#1:3 F#2:1 r C#2 F#1:2 | G#1:3 G#2:1 r E2 G#1:2 | A1:3 A1:1 B1:3 B1:1 | E2:3 B1:1 E2 F#2 G#2:2`;
const riff = `E3:1 E3' B3 D4:2 C#4:1 B3 G#3 | A3 A3' C#4 E4:2 C#4:1 B3:2 | E3:1 E3' B3 D4:2 E4:1 G4 G#4 | A4 E4 C#4 B3:3 r:2`;
const riffBass = `E2:3 E2:1 r:2 G#1 | A1:3 A1:1 r:2 B1 | E2:3 E2:1 r:2 G#1 | A1:3 B1 r:2`;
const backbeat = `C2+F#2:1 F#2 C#2+F#2 C2+F#2 F#2 C2+F#2 C#2+F#2 F#2`;
const drumFill = `C2+F#2:1 F#2 C#2 C2 r C3 A2 F2`;

/** E major, 4/4 folk rock on Koharu's motif. The middle drops to half time, in C sharp minor. */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 1.3,
  parts: {
    guitar: createPart('steelGuitar', { level: 0, pan: -0.2 }),
    harmonica: createPart('harmonica', { level: -3, pan: 0.25 }),
    piano: createPart('piano', { level: -6, pan: 0.2 }),
    cello: createPart('cello', { level: -6, pan: -0.3 }),
    bass: createPart('electricBass', { level: -7, pan: 0 }),
    drums: createPart('drumKit', { level: -12, pan: 0 }),
  },
  sections: [
    {
      name: 'Riff',
      bpm: 118,
      dynamics: [68, 74],
      chords: `E7 | A | E7 | A B`,
      notes: { guitar: riff, bass: riffBass, drums: `r:2 C#2 r C#2 | % | % | ${drumFill}` },
    },
    {
      name: 'A: motif',
      bpm: 118,
      dynamics: [70, 73, 78, 74],
      chords: themeChords,
      notes: {
        guitar: theme,
        piano: themePiano,
        bass: themeBass,
        drums: `${repeatBars(backbeat, 7)} | ${drumFill}`,
      },
    },
    {
      name: 'B: harmonica runs the motif downhill',
      bpm: 118,
      dynamics: [74, 76, 82, 72],
      emphasis: { harmonica: 10, guitar: -8 },
      chords: `D | A/C# | E | E | D | A/C# | F#7 | B7 | A | G#7 | C#m7 F#7 | B7sus4 G#7`,
      notes: {
        harmonica: `F#5:1 E5:2 D5 E5:1 D5 A4~ | A4:2 C#5:1 E5:3 r:2 | G#5:1 F#5:2 E5 C#5:1 B4:2~ | B4:3 r:5 | A5:1 F#5:2 D5 E5:1 F#5 E5~ | E5:2 C#5:1 A4:3 r:2 | A#4:1 C#5:2 E5 F#5:1 G#5 F#5~ | F#5:5 r:3 | E5:1 F#5:2 A5 F#5:1 E5:2 | D#5:3 C5:1 G#4:2 r | C#5:1 E5:2 G#5:1 F#5:2 C#5 | E5:4 D#5:2 r`,
        guitar: `- | - | - | r:2 E3:1 G3 G#3 B3 C#4 E4 | D4:4 r | - | - | r:2 B3:1 D#4 F#4 A4 F#4 D#4 | C#4:4 r | r:5 G#3:1 C4 D#4 | E4:4 A#3 | B3 C4`,
        piano: `A3+D4+F#4:3 A3+D4+F#4 A3+D4:2' | A3+C#4+E4:3 A3+C#4+E4 A3+E4:2' | G#3+B3+E4:3 B3+E4+G#4 B3+E4:2' | B3+E4+G#4:2' r:6 | A3+D4+F#4:3 A3+D4+F#4 A3+D4:2' | A3+C#4+E4:3 A3+C#4+E4 A3+E4:2' | A#3+E4+F#4:3 A#3+E4+F#4 A#3+C#4:2' | A3+D#4+F#4:2' r:6 | A3+E4+A4:3 A3+E4+A4 C#4+E4:2' | C4+F#4+G#4:3 C4+F#4+G#4:2 r:3 | B3+E4+G#4:4 C#4+E4+F#4 | A3+E4+F#4 G#3+D#4+F#4`,
        bass: `D2:3 D2:1 r A1 D2:2 | C#2:3 C#2:1 r A1 B1:2 | E2:3 E2:1 r B1 E2:2 | E1:2 r:4 C#2:2 | D2:3 D2:1 r A1 D2:2 | C#2:3 C#2:1 r E2 A1:2 | F#1:3 F#2:1 r C#2 A#1:2 | B1:2 r:4 B1:2 | A1:3 A1:1 r E2 A1:2 | G#1:3 G#1:1 r D#2 C2:2 | C#2:4 F#1 | B1 G#1`,
        drums: `${repeatBars(backbeat, 3)} | C2+F3:8 | ${repeatBars(backbeat, 3)} | C2+F3:8 | ${repeatBars(backbeat, 3)} | C2+D#3:8`,
      },
    },
    {
      name: 'C: half time',
      bpm: 108,
      ritardando: 0.1,
      dynamics: [60, 64, 68, 60, 72],
      chords: `C#m | Amaj7 | E | B/D# | C#m | F#m7 | Am6 | E/G# | F#m7 | Bsus4 B`,
      notes: {
        guitar: `C#4:2 E4:4 G#4:2~ | G#4 F#4 G#4 B4~ | B4:4 G#4:2 E4 | F#4:6 r:2 | E4 G#4:4 C#5:2~ | C#5 B4 A4 E4 | F#4:3 A4:1 C5:4 | B4:6 r:2 | A3:1 C#4:2 E4:5 | B3:1 E4:2 F#4:3 r:2`,
        cello: `G#3:8 | A3:4 C#4 | B3:8~ | B3:4 A3:2 F#3 | G#3:8 | A3 | C4:4 A3 | G#3:7 r:1 | F#3:8 | E3:4 D#3`,
        piano: `C#2+G#2:4 E3+G#3 | A1+A2 E3+C#4 | E2+B2 E3+G#3 | D#2+B2 F#3+B3 | C#2+G#2 E3+C#4 | F#2+C#3 E3+C#4 | A2+E3 F#3+E4 | G#2+E3 B3+E4 | F#2+C#3:8 | B1+B2`,
        drums: `- | - | - | - | - | - | - | - | G#2:2 G#2 G#2 G#2 | ${drumFill}`,
      },
    },
    {
      name: 'A2: motif with replies',
      bpm: 118,
      dynamics: [76, 78, 84, 78],
      chords: themeChords,
      notes: {
        guitar: theme,
        piano: themePiano,
        bass: themeBass,
        harmonica: `- | r:4 F#5:1 D#5 C#5 D#5~ | D#5:4 r | r:4 G#5:1 E5 F#5 A5~ | A5:6 r:2 | r:3 G#5:2 F#5:1 E5:2 | E5:4 D#5:2 F#5 | G#5:6 r:2`,
        drums: `${repeatBars(backbeat, 7)} | ${drumFill}`,
      },
    },
    {
      name: 'A3: extended cadence',
      bpm: 118,
      dynamics: [80, 84, 74],
      chords: `F#m7 | E/G# | A | A#m7b5 | E/B | C D`,
      notes: {
        guitar: `E4:1 A4:2 C#5 B4:1 C#5 E5~ | E5:2 C#5:1 B4:3 r:2 | A4:1 C#5:2 E5 C#5:1 E5 F#5~ | F#5:2 E5:1 C#5:3 r:2 | G#5:1 E5:2 B4 G#4:1 B4:2 | C5:1 E5:3 D5:1 F#5:3`,
        cello: `A3:8 | B3 | C#4 | E4 | E4:4 B3 | G3 A3`,
        piano: `A3+C#4+E4:3 A3+C#4+E4:5 | B3+E4+G#4:3 B3+E4+G#4:5 | C#4+E4+A4:3 C#4+E4+A4:5 | C#4+E4+G#4:3 C#4+E4+G#4:5 | B3+E4+G#4:3 B3+E4+G#4:5 | C4+E4+G4:4 D4+F#4+A4`,
        bass: `F#1:3 F#1 F#2:2 | G#1:3 G#1 G#2:2 | A1:3 A1 A2:2 | A#1:3 A#1 A#1:2 | B1:3 B1 B1:2 | C2:4 D2`,
        drums: `${repeatBars(backbeat, 5)} | ${drumFill}`,
      },
    },
    {
      name: 'Closing riff',
      bpm: 118,
      dynamics: [76, 70, 64],
      chords: `E7 | A | E7 | A B | E`,
      notes: {
        guitar: `${riff} | E2+B2+G#3+B3+E4:8`,
        harmonica: `G#5:6 r:2 | - | - | - | -`,
        bass: `${riffBass} | E1:6 r:2`,
        drums: `${repeatBars(backbeat, 3)} | C2:3 C2:5 | C2+F3:8`,
      },
    },
  ],
});
