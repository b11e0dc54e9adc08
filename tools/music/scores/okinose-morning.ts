import { createPart } from '../instruments.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

const openingChords = `F6 | Am7 D7 | Gm7 | C9 | Am7 | Abdim7 | Gm7 | C7`;
const opening = `r:1 C5 A4 C5 D5:2 F5 | E5:3 C5:1 A4:2 F#4 | G4:1 Bb4 D5 F5:3 D5:2 | E5:1 D5:5 r:2 | r:1 C5 A4 C5 E5:2 G5 | F5:3 D5:1 B4:4 | Bb4:1 D5:2 A4:1 G4:2 A4:1 Bb4 | G4:5 r:3`;
const openingGuitar = `A3+D4+F4:2 A3+D4+F4:3 A3+C4+F4 | G3+C4+E4:3 G3+C4+E4:1 r F#3+C4+D4:3 | F3+Bb3+D4:2 F3+Bb3+D4:3 F3+Bb3+D4 | r:1 E3+Bb3+D4:3 E3+Bb3+D4:2 G3+Bb3+E4 | G3+C4+E4:2 G3+C4+E4:3 G3+C4+E4 | r:1 F3+B3+D4:3 F3+B3+D4:4 | F3+Bb3+D4:2 F3+Bb3+D4:3 F3+Bb3+D4 | r:1 E3+Bb3+C4:3 G3+Bb3+E4:4`;
const openingBass = `F2:3 C2:1 C2:4 | A1:3 A1:1 D2:4 | G1:3 D2:1 D2:4 | C2:3 G1:1 Bb1:4 | A1:3 E2:1 A1:4 | Ab1:3 D2:1 Ab1:4 | G1:3 D2:1 G2:4 | C2:3 C2:1 D2:2 E2`;
const answerChords = `F6 | Cm7 F7 | Bbmaj7 | Eb9 | Am7 D7 | Gm7 C7 | F6 | F6`;
const answer = `r:1 C5 A4 C5 D5:2 F5 | G5:3 Eb5:1 C5:2 Eb5 | D5:1 F5 G5 A5:3 F5:2 | G5:1 F5:3 Db5:2 r | C5:1 E5:2 G5:1 F#5:2 D5 | Bb4:1 D5:2 F5:1 E5:2 G4 | A4:1 C5 D5 F5:5~ | F5:3 r:5`;
const answerGuitar = `A3+D4+F4:2 A3+D4+F4:3 A3+C4+F4 | G3+Bb3+Eb4:3 G3+Bb3+Eb4:1 r F3+A3+Eb4:3 | F3+A3+D4:2 F3+A3+D4:3 F3+A3+D4 | r:1 G3+Db4+F4:3 G3+Db4+F4:4 | G3+C4+E4:3 G3+C4+E4:1 r F#3+C4+D4:3 | F3+Bb3+D4:3 F3+Bb3+D4:1 r E3+Bb3+C4:3 | F3+A3+D4:2 F3+A3+D4:3 F3+A3+D4 | r:1 F3+A3+C4:3 A3+D4+F4:4`;
const answerBass = `F2:3 C2:1 F2:4 | C2:3 C2:1 F2:4 | Bb1:3 F2:1 Bb1:4 | Eb2:3 Eb2:1 Bb1:4 | A1:3 A1:1 D2:4 | G1:3 G1:1 C2:4 | F2:3 C2:1 C2:4 | F1:4 F2`;
const rimPattern = `A#5+C#2:1 A#5 A#5 A#5+C#2 A#5 A#5 A#5+C#2 A#5 | A#5 A#5 A#5+C#2 A#5 A#5 A#5+C#2 A#5:2`;

/** F major, 4/4. A clarinet bossa nova; a marimba takes the tram through D major. */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 1.5,
  parts: {
    clarinet: createPart('clarinet', { level: 0, pan: 0.1 }),
    marimba: createPart('marimba', { level: -3, pan: 0.35 }),
    flute: createPart('flute', { level: -5, pan: -0.2 }),
    guitar: createPart('nylonGuitar', { level: -5, pan: -0.35 }),
    bass: createPart('uprightBass', { level: -7, pan: 0 }),
    percussion: createPart('drumKit', { level: -20, pan: 0.25 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 112,
      dynamics: [62, 68],
      chords: `F6 | Gm7 | Am7 | Gm7 C7`,
      notes: {
        guitar: `F2:2 A3+D4+F4:3 A3+D4+F4 | G2:2 Bb3+D4+F4:3 Bb3+D4+F4 | A2:2 C4+E4+G4:3 C4+E4+G4 | G2:1 Bb3+D4+F4:3 C3:1 Bb3+C4+E4:3`,
        marimba: `r:4 C6:1 C6:3 | - | r:4 C6:1 C6:3 | r:1 Bb5 F5 D5 E5 C5 G4:2`,
      },
    },
    {
      name: 'A',
      bpm: 112,
      dynamics: [68, 72, 68],
      chords: openingChords,
      notes: { clarinet: opening, guitar: openingGuitar, bass: openingBass },
    },
    {
      name: 'A2',
      bpm: 112,
      dynamics: [70, 78, 72, 68],
      chords: answerChords,
      notes: {
        clarinet: answer,
        guitar: answerGuitar,
        bass: answerBass,
        percussion: repeatBars(rimPattern, 4),
        marimba: `- | - | - | r:5 Bb4:1 G4 F4 | E4:2 r:6 | - | - | r:3 C5:1 A4 F4 G4 A4`,
      },
    },
    {
      name: 'B: marimba, D major',
      bpm: 114,
      ritardando: 0.08,
      dynamics: [70, 74, 68, 78],
      emphasis: { clarinet: -18, marimba: 6 },
      chords: `D | Gmaj7 | D/F# | Em7 A7 | D | F#m7 | Gmaj7 | Gm6 | F/A | Bb | G7/B | C7sus4 C7`,
      notes: {
        marimba: `A5:1 A5:2 F#5:1 D5 E5 F#5 A5 | B5:2 F#5:1 D5:2 B4:1 D5 E5 | F#5 F#5:2 D5:1 A4 B4 D5 F#5 | G5:2 E5:1 B4 C#5 E5:3 | A5:1 A5:2 F#5:1 D5 E5 F#5 A5 | C#6:2 A5:1 E5:2 C#5:1 E5 A5 | B5 D6:2 B5:1 F#5 G5 A5 B5 | Bb5:2 G5:1 E5:2 D5:1 E5 G5 | A5:2 F5:1 C5:5 | Bb5:2 F5:1 D5:5 | B5:2 G5:1 F5:2 D5:1 F5 G5 | C6 C6:3 r:4`,
        clarinet: `- | - | - | - | F#4:8 | E4:6 r:2 | D4:4 B4 | Bb4:6 r:2 | r:4 F4:1 G4 A4:2 | r:4 F4:1 A4 Bb4:2 | D5:4 B4 | Bb4:6 r:2`,
        guitar: `D3:2 A3+D4+F#4' A2 A3+D4+F#4' | G2 B3+D4+F#4' D3 B3+D4+F#4' | F#2 A3+D4+F#4' D3 A3+D4+F#4' | E3 G3+D4+E4' A2 G3+C#4+E4' | D3 F#3+A3+D4' A2 F#3+A3+D4' | F#2 E3+A3+C#4' C#3 E3+A3+C#4' | G2 F#3+B3+D4' D3 F#3+B3+D4' | G2 E3+Bb3+D4' D3 E3+Bb3+D4' | A2 F3+C4+F4:6 | Bb2:2 F3+D4+F4:6 | B2:2 G3+D4+F4:6 | G3+Bb3+F4:4 G3+Bb3+E4`,
        bass: `D2:4 A1 | G1 D2 | F#2 D2 | E2 A1 | D2 A1 | F#1 C#2 | G1 D2 | G1:8 | A1 | Bb1 | B1 | C2:6 E2:2`,
        percussion: `${repeatBars('A#5:2 A#5:1 A#5 A#5:2 A#5:1 A#5', 11)} | A5:8`,
      },
    },
    {
      name: 'A3: with flute',
      bpm: 112,
      dynamics: [72, 76, 72],
      chords: openingChords,
      notes: {
        clarinet: opening,
        guitar: openingGuitar,
        bass: openingBass,
        percussion: repeatBars(rimPattern, 4),
        flute: `A5:8 | G5:4 F#5:2 A5 | Bb5:6 r:2 | r:2 G5:1 A5 Bb5 C6 D6:2 | C6:7 r:1 | B5:4 Ab5:2 F5 | F5:6 r:2 | r:2 E5:1 G5 C6 Bb5 A5 G5`,
      },
    },
    {
      name: 'A4',
      bpm: 112,
      dynamics: [74, 82, 74, 66],
      chords: answerChords,
      notes: {
        clarinet: answer,
        guitar: answerGuitar,
        bass: answerBass,
        percussion: repeatBars(rimPattern, 4),
        flute: `A5:7 r:1 | Bb5:4 A5 | Bb5:2 C6:1 D6:5 | Db6:4 Bb5:2 r | C6:4 A5 | G5:2 A5 Bb5:4 | A5:7 r:1 | -`,
        marimba: `- | - | - | - | - | - | - | r:1 C5 A4 C5 D5:2 F5`,
      },
    },
    {
      name: 'Coda',
      bpm: 106,
      ritardando: 0.1,
      dynamics: [66, 56],
      chords: `Bbmaj7 | Bbm6 | F69`,
      notes: {
        clarinet: `r:1 D5 Bb4 D5 F5:4 | Db5:3 Bb4:1 G4:4 | A4:5 r:3`,
        guitar: `Bb2:1 F3 A3 D4:5 | Bb2:1 F3 G3 Db4:5 | F2+C3+A3+D4+G4:8`,
        bass: `Bb1:8 | Bb1 | F1`,
        marimba: `- | - | r:2 C6:1 C6:5`,
      },
    },
  ],
});
