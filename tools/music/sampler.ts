import { readFileSync } from 'node:fs';
import {
  type BasicSoundBank,
  MIDIControllers,
  SoundBankLoader,
  SpessaSynthProcessor,
} from 'spessasynth_core';
import { countFrames, SAMPLE_RATE, type Stereo } from './audio.ts';
import { clampMidi, type MidiEvent } from './performance.ts';
import type { Part } from './score.ts';

const SOUNDFONT_PATH = process.env.SOUNDFONT ?? '/usr/share/sounds/sf2/MuseScore_General_Full.sf2';
const BLOCK_FRAMES = 128;
const CHANNEL = 0;
/** Rendered before the first beat, for notes played ahead of it. */
export const LEAD_IN_SEC = 0.15;

let soundBank: BasicSoundBank | undefined;

async function createSynth(part: Part): Promise<SpessaSynthProcessor> {
  soundBank ??= SoundBankLoader.fromArrayBuffer(
    new Uint8Array(readFileSync(SOUNDFONT_PATH)).buffer,
  );
  const preset = soundBank.presets.find(({ name }) => name === part.preset);
  if (!preset) throw new Error(`The SoundFont has no preset "${part.preset}"`);
  const synth = new SpessaSynthProcessor(SAMPLE_RATE, { effectsEnabled: false });
  await synth.ready;
  synth.soundBankManager.addSoundBank(soundBank, 'main');
  if (preset.isGMGSDrum) synth.midiChannels[CHANNEL].setDrums(true);
  else synth.controllerChange(CHANNEL, MIDIControllers.bankSelect, preset.bankMSB);
  synth.programChange(CHANNEL, preset.program);
  const selectedName = synth.midiChannels[CHANNEL].preset?.name;
  if (selectedName !== preset.name) {
    throw new Error(`Expected preset "${preset.name}", got "${selectedName}"`);
  }
  synth.controllerChange(CHANNEL, MIDIControllers.pan, clampMidi(64 + 63 * part.pan));
  return synth;
}

function sendEvent(synth: SpessaSynthProcessor, event: MidiEvent): void {
  if (event.type === 'noteOn') synth.noteOn(CHANNEL, event.key, event.velocity);
  else if (event.type === 'noteOff') synth.noteOff(CHANNEL, event.key);
  else synth.controllerChange(CHANNEL, MIDIControllers[event.type], event.value);
}

/** Plays `events`, sorted by time, on the part's SoundFont preset. */
export async function renderStem(
  part: Part,
  events: MidiEvent[],
  frameCount: number,
): Promise<Stereo> {
  const synth = await createSynth(part);
  const left = new Float32Array(frameCount);
  const right = new Float32Array(frameCount);
  let frameIndex = 0;
  const renderUntil = (endFrame: number) => {
    while (frameIndex < endFrame) {
      const count = Math.min(BLOCK_FRAMES, endFrame - frameIndex);
      synth.process(left, right, frameIndex, count);
      frameIndex += count;
    }
  };
  for (const event of events) {
    renderUntil(countFrames(LEAD_IN_SEC + event.seconds));
    sendEvent(synth, event);
  }
  renderUntil(frameCount);

  const stem = new Float32Array(2 * frameCount);
  for (let i = 0; i < frameCount; i++) {
    stem[2 * i] = left[i];
    stem[2 * i + 1] = right[i];
  }
  return stem;
}
