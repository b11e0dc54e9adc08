import { createPart } from '../instruments.ts';
import { repeatBars, shiftOctaves } from '../notation.ts';
import { defineScore } from '../score.ts';

const subjectChords = `Dm | Dm | Gm | A7 | Dm | Bb7 | E7 A7 | Dm`;
const subject = `D4:2' r:1 F4 A4:2' G#4:1 A4 | r:2 F4' D4' r | G4' r:1 Bb4 D5:2' C#5:1 D5 | E5:2' C#5' A4' r | F5:1 E5 D5:2' A4' F4' | Ab4:3 F4:1 D4:2' r | E4:1 G#4 B4:2' A4:1 G4 E4:2' | D4' r:6`;
const countersubject = `r:2 A5' r:4 | D5:1 E5 F5:2' r:1 A5 F5 D5 | Bb5:4 r | r:2 E5' r:1 G5 F5 E5 | A5:6 r:2 | r:4 r:1 Bb5 Ab5 F5 | G#5:4 E5:2 C#5 | F5' r:1 A5 G#5 A5 D5:2'`;
const walkingBass = `D2:2 F2 A2 F2 | D2 A1 D2 F2 | G2 D2 Bb1 G1 | A1 E2 G2 C#2 | D2 F2 D2 A1 | Bb1 D2 F2 Bb1 | B1 E2 A1 C#2 | D2 A1 D2 r`;
const hiHat = `F#2:2 G#2:1 F#2 F#2:2 G#2`;

/** D minor, a swung fugato. Three voices break in one after another and hide in F major. */
export default defineScore({
  eighthsPerBar: 8,
  swing: 0.3,
  reverbSec: 1.4,
  parts: {
    flute: createPart('flute', { level: -2, pan: 0.35 }),
    harpsichord: createPart('harpsichord', { level: -4, pan: -0.35 }),
    guitar: createPart('jazzGuitar', { level: -1, pan: 0.05 }),
    vibraphone: createPart('vibraphone', { level: -4, pan: -0.15 }),
    bass: createPart('uprightBass', { level: -6, pan: 0 }),
    drums: createPart('brushes', { level: -17, pan: 0.2 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 116,
      dynamics: [64, 68],
      chords: `Dm | Bb7 A7`,
      notes: {
        bass: `D2:2' r F2' r | Bb1' r A1' r:1 C#2`,
        vibraphone: `r:2 F4+A4' r:4 | r:2 D4+Ab4' r C#4+G4'`,
        drums: `r:2 G#2 r G#2 | %`,
      },
    },
    {
      name: 'First entry: flute',
      bpm: 116,
      dynamics: [66, 70, 66],
      emphasis: { vibraphone: -10 },
      chords: subjectChords,
      notes: {
        flute: shiftOctaves(subject, 1),
        bass: `D2:2' r A1' r | D2' r F2' r | G2' r D2' r | A1' r C#2' r | D2' r F2' r | Bb1' r F2' r | E2' r A1' r | D2 C2 B1 G#1`,
        vibraphone: `- | r:6 F4+A4:2' | - | r:6 C#4+G4:2' | - | r:6 D4+Ab4:2' | - | r:2 F4+A4' r E4+B4'`,
        drums: repeatBars('r:2 G#2 r G#2', 8),
      },
    },
    {
      name: 'Second entry: harpsichord, A minor',
      bpm: 116,
      dynamics: [68, 72, 68],
      emphasis: { harpsichord: 10, flute: -10 },
      chords: `Am | Am | Dm | E7 | Am | F7 | B7 E7 | Am A7`,
      notes: {
        harpsichord: `A3:2' r:1 C4 E4:2' D#4:1 E4 | r:2 C4' A3' r | D4' r:1 F4 A4:2' G#4:1 A4 | B4:2' G#4' E4' r | C5:1 B4 A4:2' E4' C4' | Eb4:3 C4:1 A3:2' r | B3:1 D#4 F#4:2' E4:1 D4 B3:2' | A3' r:6`,
        flute: `r:2 E5' r:4 | A4:1 B4 C5:2' r:1 E5 C5 A4 | F5:4 r | r:2 B4' r:1 D5 C5 B4 | E5:6 r:2 | r:5 F5:1 Eb5 C5 | D#5:4 B4:2 G#4 | C5' r:1 E5 G5 E5 C#5:2'`,
        bass: `A1:2' r E2' r | A1' r C2' r | D2' r F2' r | E2' r G#1' r | A1' r C2' r | F2' r C2' r | B1' r E2' r | A1 G2 E2 A1`,
        drums: repeatBars(hiHat, 8),
      },
    },
    {
      name: 'Third entry: guitar',
      bpm: 118,
      dynamics: [70, 76, 70],
      emphasis: { guitar: 6, flute: -14 },
      chords: subjectChords,
      notes: {
        guitar: shiftOctaves(subject, -1),
        harpsichord: shiftOctaves(countersubject, -1),
        flute: `F5:8~ | F5:4 r | r:2 D5:1 G5 Bb5:4 | A5:6 r:2 | r F5:1 A5 D6:4~ | D6 r | D6 C#6:2 A5 | A5' r:6`,
        bass: walkingBass,
        drums: repeatBars(hiHat, 8),
      },
    },
    {
      name: 'Episode: vibraphone, F major',
      bpm: 116,
      dynamics: [62, 68, 66, 74],
      emphasis: { vibraphone: 12, guitar: -16, flute: -8 },
      chords: `Gm7 | C7 | Fmaj7 | D7 | Gm7 | Bbm6 | Am7 | Abdim7 | Gm7 | Em7b5 | Bb7 | A7`,
      notes: {
        vibraphone: `r:1 Bb4 D5 F5:3 D5:2 | E5:3 Bb4:5 | r:1 A4 C5 E5:3 C5:2 | Eb5:1 D5:2 F#4:5 | r:1 G4 Bb4 D5 F5:2 E5:1 D5 | Db5:3 G4 Bb4:2 | C5:3 E5:1 C5 A4 G4:2 | B4:3 F4:5 | Bb4:2' r D5' r | Bb4' r E5' r | F5:1 D5 Bb4 Ab4:3 r:2 | G4+C#5' r:6`,
        guitar: `F3+Bb3+D4:3 F3+Bb3+D4:1' r:4 | E3+Bb3+D4:3 E3+Bb3+D4:1' r:4 | E3+A3+C4:3 E3+A3+C4:1' r:4 | F#3+A3+C4:3 F#3+A3+C4:1' r:4 | F3+Bb3+D4:3 F3+Bb3+D4:1' r:4 | G3+Db4+F4:6 r:2 | G3+C4+E4:6 r:2 | F3+B3+D4:6 r:2 | r F3+Bb3' r:4 | r:2 G3+D4' r:4 | - | r:4 A2:1 C#3 E3 G3`,
        flute: `- | r:5 G5:1 A5 Bb5 | A5:2' r:6 | r:5 A5:1 Bb5 C6 | Bb5:2' r:6 | - | - | r:4 D5:1 F5 Ab5 B5 | r:6 Bb5:2' | r:6 G5:2' | - | -`,
        harpsichord: `- | - | - | - | - | - | - | - | - | - | r:5 D4:1 F4 Ab4 | A3+E4:2' r:6`,
        bass: `G1:2 Bb1 D2 G2 | C2 E2 G2 E2 | F2 C2 A1 F1 | F#1 A1 D2 A1 | G1 D2 G2 D2 | Bb1 Db2 F2 Bb1 | A1 C2 E2 A1 | Ab1 B1 D2 Ab1 | G1' r:6 | E2:2' r:6 | Bb1:2' r:6 | A1:2' r:6`,
        drums: `${repeatBars('D#3:2 D2:1 D#3 D#3:2 D2', 8)} | - | - | - | r:6 D2:1 D2`,
      },
    },
    {
      name: 'Tutti: the subject changes hands',
      bpm: 120,
      dynamics: [72, 80, 74],
      chords: subjectChords,
      notes: {
        guitar: subject,
        flute: countersubject,
        harpsichord: `r:2 F3+A3' r F3+D4' | r:5 A3:1 G#3 A3 | r:2 G3+Bb3' r G3+Bb3' | r:5 E4:1 D4 C#4 | r:2 F3+A3' r A3+D4' | r Ab3+D4' r Ab3+Bb3' | r G#3+D4' r G3+C#4' | F3+A3' r:6`,
        bass: walkingBass,
        drums: repeatBars('C2+F#2:2 D2:1 F#2 F#2:2 D2', 8),
      },
    },
    {
      name: 'Three exits',
      bpm: 114,
      dynamics: [70, 62, 56],
      chords: `Dm | Dm/C | Bb7 | A7 | A7 | Dm6`,
      notes: {
        flute: `D5:2' r:1 F5 A5:2' G#5:1 A5 | - | - | - | - | r:2 D6' r:4`,
        harpsichord: `- | D4:2' r:1 F4 A4:2' G#4:1 A4 | - | - | - | -`,
        guitar: `- | - | D3:2' r:1 F3 Ab3:2' G3:1 F3 | E3:2' r:6 | - | -`,
        bass: `D2:4 r | C2 r | Bb1 r | A1:2' r:6 | r:2 A1' B1' C#2' | D2:8`,
        vibraphone: `- | - | - | r:4 G4+C#5 | - | F4+A4+B4+E5:8`,
        drums: `r:2 G#2 r G#2 | % | % | - | - | -`,
      },
    },
  ],
});
