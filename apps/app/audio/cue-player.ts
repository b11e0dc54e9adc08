import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { getMedia } from '../constants/media';
import { disposePlayer } from './dispose-player';

const MAX_PLAYER_COUNT = 3;

/** Plays one-shot sounds. */
class CuePlayer {
  private players: AudioPlayer[] = [];
  private volume = 0;

  /** A volume of 0 also ends the cues that are sounding. */
  setVolume(volume: number): void {
    this.volume = volume;
    for (const player of this.players) player.volume = volume;
    if (volume === 0) this.players.splice(0).forEach(disposePlayer);
  }

  play(path: string): void {
    const source = getMedia(path);
    if (source === null || this.volume === 0) return;
    const player = createAudioPlayer(source);
    player.volume = this.volume;
    player.play();
    this.players.push(player);
    this.players.splice(0, this.players.length - MAX_PLAYER_COUNT).forEach(disposePlayer);
  }
}

export const cuePlayer = new CuePlayer();
