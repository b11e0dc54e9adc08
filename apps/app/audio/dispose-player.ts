import type { AudioPlayer } from 'expo-audio';

/** On Android, `release` alone leaves the player in the audio module's registry. */
export function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}
