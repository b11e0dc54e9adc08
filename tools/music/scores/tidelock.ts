import { createPart } from '../instruments.ts';
import { ground, koharu, noemi, progression, sayo } from '../motifs.ts';
import { repeatBars } from '../notation.ts';
import { defineScore } from '../score.ts';

const groove = 'C2:2 D2:1 C2:3 D2:2';
const shake = 'A#5:1 A#5 A#5 A#5 A#5 A#5 A#5 A#5';
const walk = `G1:3 G2 G1:2 | A1:3 A2 A1:2 | F#1:3 F#2 F#2:2 | B1:3 F#2 B1:2 |
  E2:3 B1 E2:2 | F#2:3 D2 F#2:2 | G2:3 G2:1 A2:2 A1 | D2:3 A1 D2:2`;

/** D major, 4/4. Each motif alone, a flute melody in F, then all three together. */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 2.2,
  parts: {
    guitar: createPart('steelGuitar', { level: -1, pan: -0.25 }),
    piano: createPart('piano', { level: -1, pan: 0.05 }),
    // The music box decays too fast for long notes, so it only doubles the electric piano.
    ePiano: createPart('fmPiano', { level: -2, pan: 0.3 }),
    musicBox: createPart('musicBox', { level: -9, pan: 0.3 }),
    leftHand: createPart('softPiano', { level: -4, pan: 0, pedal: true }),
    harp: createPart('harp', { level: -7, pan: -0.4, pedal: true }),
    flute: createPart('flute', { level: -1, pan: 0.15 }),
    violins: createPart('violins', { level: -6, pan: -0.25 }),
    highViolins: createPart('slowViolins', { level: -12, pan: 0.25 }),
    violas: createPart('slowViolas', { level: -10, pan: -0.1 }),
    celli: createPart('slowCelli', { level: -11, pan: 0.25 }),
    bass: createPart('uprightBass', { level: -8, pan: 0 }),
    drums: createPart('brushes', { level: -16, pan: 0 }),
    shaker: createPart('drumKit', { level: -21, pan: 0.2 }),
  },
  sections: [
    {
      name: 'Intro: Noemi',
      bpm: 100,
      ritardando: 0.12,
      dynamics: [62, 65, 69, 63],
      chords: 'Gmaj7 | A/G | F#m7 | Bm7 | Em7 | D/F# | G6 A7 | D',
      notes: {
        ePiano: noemi,
        musicBox: noemi,
        leftHand: `G2:2 D3 B3 F#4 | G2 E3 C#4 A4 | F#2 C#3 A3 E4 | B2 F#3 D4 A4 |
          E2:1 B2 G3 D4 G4:4 | F#2:1 D3 A3 E4 A4:4 | G2:1 D3 B3 E4 A2 E3 G3 C#4 |
          D2 A2 F#3 A3 D4 E4 F#4 A4`,
      },
    },
    {
      name: 'A1: Sayo',
      bpm: 100,
      dynamics: [66, 70, 67, 78, 67],
      chords: progression,
      notes: {
        piano: sayo,
        leftHand: `G2:1 D3 A3 B3 D4 B3 F#4 D4 | A2 E3 A3 B3 C#4 E4 A4 E4 |
          F#2 C#3 F#3 A3 E4 A3 F#4 E4 | B2 F#3 A3 B3 F#4 D4 A4 F#4 |
          E2 B2 G3 B3 D4 E4 B4 G4 | F#2 D3 A3 D4 A4 D4 F#4 A4 |
          G2 D3 B3 G4 A2 E3 G3 E4 | D2 A2 F#3 A3 E4 F#4 A4:2`,
        violas: `${repeatBars('r:8', 4)} | G3+D4 | A3+D4 | B3+D4:4 G3+E4 | A3+F#4:8`,
        celli: `${repeatBars('r:8', 4)} | E2 | F#2 | G2:4 A2 | D3:8`,
        guitar: `${repeatBars('r:8', 7)} | r:5 D3:1 F#3 A3`,
      },
    },
    {
      name: 'A2: Koharu',
      bpm: 104,
      dynamics: [72, 74, 76, 82, 76],
      emphasis: { leftHand: -6 },
      chords: progression,
      notes: {
        guitar: koharu,
        leftHand: `G2+D3:3 G3+B3 D3:2 | A2+E3:3 A3+C#4 E3:2 | F#2+E3:3 A3+C#4 F#3:2 |
          B2+F#3:3 A3+D4 F#3:2 | E3+G3:3 B3+D4 G3:2 | F#3+A3:3 A3+D4 F#3:2 |
          G3+B3:4 E3+A3+C#4 | D3+F#3:3 A3+D4+F#4:5`,
        harp: `r:8 | r:5 C#5:1 E5 A5 | r:8 | r:5 D5:1 F#5 B5 | r:8 | r:5 F#5:1 A5 D6 | r:8 |
          r:4 D4:.5 E4 F#4 A4 D5 E5 F#5 A5`,
        bass: walk,
        shaker: repeatBars(shake, 8),
        drums: `${repeatBars('r:8', 3)} | r:6 D2:1 D2 | ${repeatBars(groove, 3)} |
          C2:2 D2:1 C2:2 D2:1 D2 D2`,
      },
    },
    {
      name: 'B: beyond the wall (F major)',
      bpm: 104,
      ritardando: 0.18,
      dynamics: [72, 78, 76, 92, 84],
      chords: 'Bbmaj7 | F/A | Gm7 C7 | Fmaj7 | Em7b5 A7 | Dm7 F/C | Bbmaj7 C | Dsus4 D7',
      notes: {
        flute: `D5:3 F5:1 A5:4~ | A5:2 G5:1 F5 C5:4 | D5:3 F5:1 Bb5:4 | A5:5 r:1 G5 A5 |
          Bb5:2 G5 A5 C#6 | D6:4 C6:2 A5:1 r | F5:2 A5:1 Bb5 C6:2 G5~ | G5:4 F#5:3 r:1`,
        violins: `${repeatBars('r:8', 3)} | r:2 C4:1 E4 F4:2 G4:1 A4 |
          Bb4:2 G4 A4 C#5 | D5:4 C5:2 A4 | D5:4 E5 | D5 C5`,
        violas: `D4+F4:8 | C4+F4 | Bb3+F4:4 G3+E4 | A3+C4:8 | Bb3+D4:4 G3+E4 | A3+F4:8 |
          Bb3+F4:4 C4+G4 | D4+A4:8`,
        celli: 'Bb2:8 | A2 | G2:4 C3 | F2:8 | E2:4 A2 | D3 C3 | Bb2 C3 | D3:8',
        harp: `Bb2:1 F3 Bb3 D4 F4 A4 D5 A4 | A2 F3 A3 C4 F4 G4 A4 F4 | G2 D3 Bb3 F4 C3 G3 E4 G4 |
          F2 C3 A3 C4 G4 A4 C5 A4 | E3 Bb3 D4 G4 A2 E3 C#4 G4 | D3 A3 F4 A4 C3 A3 F4 A4 |
          Bb2 F3 D4 F4 C3 G3 E4 G4 | D3 A3 D4 G4 D4:.5 F#4 A4 C5 D5 F#5 A5 C6`,
        bass: 'Bb1:8 | A1 | G1:4 C2 | F2:6 F2:2 | E2:4 A1 | D2 C2 | Bb1 C2 | D2:6 F#1:2',
        drums: `D#3:8 | r | D#3 | r:6 D2:1 D2 | ${repeatBars('C2+D#3:2 D2+D#3 C2+D#3 D2+D#3', 3)} |
          C2+D#3:4 D2:1 D2 D2:.5 D2 D2 D2`,
      },
    },
    {
      name: "A': all three",
      bpm: 102,
      ritardando: 0.12,
      dynamics: [82, 83, 82, 92, 74],
      chords: progression,
      notes: {
        guitar: koharu,
        piano: sayo,
        ePiano: noemi,
        musicBox: noemi,
        highViolins: noemi,
        violas: `D3+B3:8 | E3+A3:4 E3+C#4 | F#3+A3:8 | F#3+B3 | G3+B3 | A3+D4 |
          G3+B3:4 G3+A3 | F#3+A3:8`,
        celli: ground,
        bass: walk,
        shaker: `${repeatBars(shake, 7)} | A#5:8`,
        drums: `C2+C#3:2 D2:1 C2:3 D2:2 | ${repeatBars(groove, 6)} | C2+D#3:8`,
      },
    },
    {
      name: 'Turnaround',
      bpm: 92,
      ritardando: 0.15,
      dynamics: [68, 60, 52],
      chords: 'Gm6/D | Dadd9',
      notes: {
        piano: 'E5:2 D5 Bb4:4 | A4:8',
        leftHand: 'D2:1 D3 G3 Bb3 E4 G4 E4 D4 | D2 A2 F#3 A3 E4 F#4:3',
        violas: 'G3+Bb3:8 | F#3+A3:6 r:2',
        celli: 'D2:8~ | D2:6 r:2',
      },
    },
  ],
});
