import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { disposePlayer } from './dispose-player';

const FADE_MS = 1200;
const FADE_STEP_MS = 50;

interface Voice {
  source: number;
  player: AudioPlayer;
  /** Position in the fade, from 0 to 1. */
  gain: number;
}

/** Plays one looping file at a time, and crossfades when the file changes. */
export class LoopChannel {
  private voices: Voice[] = [];
  private source: number | null = null;
  private volume = 0;
  private isPaused = true;
  private fadeInterval: ReturnType<typeof setInterval> | undefined;

  setSource(source: number | null): void {
    this.source = source;
    if (source !== null && !this.voices.some((voice) => voice.source === source)) {
      const player = createAudioPlayer(source);
      player.loop = true;
      player.volume = 0;
      if (!this.isPaused) player.play();
      this.voices.push({ source, player, gain: 0 });
    }
    this.fadeInterval ??= setInterval(() => this.stepFade(), FADE_STEP_MS);
  }

  setVolume(volume: number): void {
    this.volume = volume;
    for (const { player, gain } of this.voices)
      player.volume = volume * Math.sin((gain * Math.PI) / 2);
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    for (const { player } of this.voices) {
      if (isPaused) player.pause();
      else player.play();
    }
  }

  private stepFade(): void {
    const step = FADE_STEP_MS / FADE_MS;
    for (const voice of this.voices) {
      voice.gain = Math.min(
        1,
        Math.max(0, voice.gain + (voice.source === this.source ? step : -step)),
      );
      if (voice.gain === 0) disposePlayer(voice.player);
    }
    this.voices = this.voices.filter(({ gain }) => gain > 0);
    this.setVolume(this.volume);
    if (this.voices.every(({ gain }) => gain === 1)) {
      clearInterval(this.fadeInterval);
      this.fadeInterval = undefined;
    }
  }
}
