import { createPart } from '../instruments.ts';
import { defineScore } from '../score.ts';

const verseChords = `Ab | Eb/G | Fm7 | Cm7 | Db | Ab/C | Bbm7 | Ebsus4 Eb`;
const refrainChords = `Dbmaj7 | C7 | Fm7 | Ebm7 Ab7 | Db | Ab/C Fm7 | Bbm7 Eb7 | Ab`;

/** A flat major, a 4/4 song. Cello and violin speak in turn, falter in F minor, then sing together. */
export default defineScore({
  eighthsPerBar: 8,
  reverbSec: 2.5,
  parts: {
    violin: createPart('violin', { level: 0, pan: -0.2 }),
    cello: createPart('cello', { level: -1, pan: 0.25 }),
    piano: createPart('piano', { level: -1, pan: 0.05 }),
    leftHand: createPart('softPiano', { level: -4, pan: 0, pedal: true }),
    violas: createPart('slowViolas', { level: -11, pan: -0.35 }),
    basses: createPart('slowBasses', { level: -13, pan: 0.2 }),
  },
  sections: [
    {
      name: 'Introduction',
      bpm: 68,
      dynamics: [58, 60],
      chords: `Dbadd9 | Ebsus4 Eb`,
      notes: {
        piano: `r:2 Ab5 F5 Eb5 | Bb4:8`,
        leftHand: `Db3:1 Ab3 Eb4 F4:5 | Eb3:1 Bb3 Ab4:2 G4:4`,
      },
    },
    {
      name: 'Verse: cello',
      bpm: 70,
      ritardando: 0.1,
      dynamics: [60, 66, 68, 62],
      chords: verseChords,
      notes: {
        cello: `r:2 Eb3 Ab3 C4 | C4:3 Bb3:1 Bb3:4 | r:2 F3 Ab3 Eb4 | Eb4:3 C4:1 G3:3 r:1 | F4:4 Eb4:2 Db4 | Eb4:3 C4:1 Ab3:4 | Bb3:2 C4 Db4 F3 | Ab3:4 G3:3 r:1`,
        leftHand: `Ab2:2 Eb4+Ab4 Eb4+C5 Eb4+Ab4 | G2 Eb4+G4 Eb4+Bb4 Eb4+G4 | F2 Eb4+Ab4 F4+C5 F4+Ab4 | C3 Eb4+G4 Eb4+Bb4 Eb4+G4 | Db2+Db3 Ab3+Ab4 Ab4+Db5 F4+Ab4 | C3 Ab3+Ab4 Eb4+C5 Eb4+Ab4 | Bb2 F4+Ab4 F4+Db5 F4+Ab4 | Eb2+Eb3 Eb4+Bb4 Eb3 Eb4+Bb4`,
      },
    },
    {
      name: 'Refrain: violin',
      bpm: 72,
      ritardando: 0.15,
      dynamics: [66, 72, 74, 60],
      chords: refrainChords,
      notes: {
        violin: `Ab4:2 F5:4 Ab5:2 | G5:3 F5:1 E5:2 G5 | Ab5:3 G5:1 F5:2 C5 | Eb5:6 r:2 | F5 Bb5:4 Ab5:2 | Eb5:4 C5:2 Ab4 | Db5:3 C5:1 Bb4:4 | Ab4:6 r:2`,
        leftHand: `Db2:1 Ab2 F3 Ab3 C4 F4 C4 Ab3 | C2 G2 E3 Bb3 C4 E4 C4 Bb3 | F2 C3 Ab3 C4 Eb4 Ab4 Eb4 C4 | Eb2 Bb2 Gb3 Db4 Ab2 Eb3 Gb3 C4 | Db2 Ab2 F3 Ab3 Db4 F4 Db4 Ab3 | C3 Eb3 Ab3 Eb4 F2 C3 Ab3 Eb4 | Bb2 F3 Ab3 F4 Eb2 Bb2 G3 Db4 | Ab2 Eb3 Ab3 Bb3 C4 Eb4:3`,
      },
    },
    {
      name: 'Middle: piano, F minor',
      bpm: 66,
      ritardando: 0.2,
      dynamics: [56, 60, 66, 78],
      emphasis: { piano: 6, cello: -12 },
      chords: `Fm | Cm/Eb | Dbmaj7 | Abm/B | Emaj7 | Ebsus4 Eb7`,
      notes: {
        piano: `r:1 C6 C6 C6 Bb5:2 Ab5 | G5:6 r:2 | r:1 Ab5 Ab5 Ab5 G5:2 F5 | Eb5:6 r:2 | r:1 G#5 G#5 G#5 B5:2 D#6 | Bb5:8`,
        leftHand: `F3+C4+Ab4:8 | Eb3+C4+G4:4 Eb4 | Db3+Ab3+F4:8 | B2+Ab3+Eb4:4 B3 | E2+B2:2 G#3 D#4 G#4 | Eb2:1 Bb2 Eb3 Ab3 G3 Bb3 Db4 Eb4`,
        cello: `- | r:4 G3:2 Bb3 | C4:6 r:2 | r:4 Ab3:2 Bb3 | B3:8 | Bb3:4 Db4:3 r:1`,
        violas: `- | - | - | - | G#3+D#4:8 | Ab3+Eb4:4 G3+Eb4`,
      },
    },
    {
      name: 'Refrain: duet',
      bpm: 72,
      ritardando: 0.15,
      dynamics: [74, 80, 82, 62],
      emphasis: { cello: -12, leftHand: -8 },
      chords: refrainChords,
      notes: {
        violin: `Ab4:2 F5:4 Ab5:2 | G5:3 F5:1 E5:2 Bb5 | Ab5:3 Bb5:1 C6:4 | Db6 C6:3 r:1 | F5:2 Bb5:4 Ab5:2 | Eb5:4 Ab5:2 C5 | Db5:3 C5:1 Bb4:4 | Ab4:7 r:1`,
        cello: `F4:4 Db4:2 C4 | Bb3:4 C4:2 E4 | F4:4 Eb4:2 C4 | Bb3 Gb4:4 Eb4:1 r | Db4:4 F4 | Ab4:2 Eb4 C4 Eb4 | F4:4 Eb4:2 Db4 | C4:7 r:1`,
        leftHand: `Db2:1 Ab2 F3 Ab3 F4 Ab4 C5 Ab4 | C2 G2 E3 G3 E4 G4 C5 G4 | F2 C3 F3 Ab3 F4 Ab4 C5 Ab4 | Eb2 Bb2 Gb3 Db4 Ab2 Eb3 C4 Ab4 | Db2 Ab2 F3 Ab3 F4 Ab4 Db5 Ab4 | C3 Eb3 Ab3 C4 F2 C3 Ab3 F4 | Bb2 F3 Ab3 Db4 Eb2 Bb2 G3 G4 | Ab1 Eb2 Ab2 Eb3 Ab3 Eb4:3`,
        violas: `F3+Ab3:8 | E3+G3 | F3+Ab3 | Gb3+Bb3:4 Gb3+Ab3 | F3+Ab3:8 | Eb3+Ab3 | F3+Ab3:4 Eb3+G3 | Eb3+Ab3:7 r:1`,
        basses: `Db2:8 | C2 | F2 | Eb2:4 Ab1 | Db2:8 | C2:4 F2 | Bb1 Eb2 | Ab1:7 r:1`,
      },
    },
    {
      name: 'Coda',
      bpm: 62,
      dynamics: [64, 58],
      chords: `Db/Ab | Abadd9`,
      notes: {
        piano: `r:2 Eb5 Ab5 Db6 | C6:8`,
        leftHand: `Ab2:1 F3 Ab3 Db4 F4:4 | Ab2+Eb3+Bb3+C4+Eb4:8`,
        violas: `Db4+F4:8 | C4+Eb4:5 r:3`,
      },
    },
  ],
});
