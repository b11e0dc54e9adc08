import { useEffect, useState } from 'react';
import { getMedia } from '../constants/media';
import { CREDITS_TRACK, TITLE_TRACK } from '../constants/product';
import { useAppSelector, useAppStore } from '../hooks/use-store';
import { selectStage, selectStop } from '../store/reader/selectors';
import { cuePlayer } from './cue-player';
import { LoopChannel } from './loop-channel';
import { prepareAudio } from './prepare-audio';

export type SoundScene = 'menu' | 'story' | 'credits' | 'silent';

/** While `isHeld`, the channel keeps playing what it has. */
function useLoopChannel(path: string | null, volume: number, isPaused: boolean, isHeld: boolean) {
  const [channel] = useState(() => new LoopChannel());
  useEffect(() => channel.setVolume(volume), [channel, volume]);
  // A muted player would still take the audio focus from the reader's own music.
  const isSilent = isPaused || volume === 0;
  useEffect(() => channel.setPaused(isSilent), [channel, isSilent]);
  useEffect(() => {
    if (!isHeld) channel.setSource(path ? getMedia(path) : null);
  }, [channel, path, isHeld]);
  useEffect(() => () => channel.setSource(null), [channel]);
}

/** Plays the music, ambience and cues that the store and `scene` call for. */
export function useSoundtrack(scene: SoundScene): void {
  const store = useAppStore();
  const [isPrepared, setIsPrepared] = useState(false);
  const { bgmVol, sfxVol } = useAppSelector((state) => state.settings);
  const isInterrupted = useAppSelector(
    ({ device, shop }) => !device.isForeground || shop.activity === 'video',
  );
  const isSkipping = useAppSelector((state) => state.reader.mode === 'skip');
  const storyTrack = useAppSelector((state) => selectStage(state).track);
  const ambience = useAppSelector((state) =>
    scene === 'story' ? selectStage(state).ambience : null,
  );

  const track = { menu: TITLE_TRACK, story: storyTrack, credits: CREDITS_TRACK, silent: null }[
    scene
  ];
  const isPaused = isInterrupted || !isPrepared;
  const isHeld = isSkipping || !isPrepared;
  useLoopChannel(track && `music/${track}`, bgmVol, isPaused, isHeld);
  useLoopChannel(ambience && `ambience/${ambience}`, sfxVol, isPaused, isHeld);

  useEffect(() => void prepareAudio().then(() => setIsPrepared(true)), []);
  useEffect(() => cuePlayer.setVolume(isPaused ? 0 : sfxVol), [isPaused, sfxVol]);

  useEffect(() => {
    let handledMoveCount = store.getState().reader.moveCount;
    return store.subscribe(() => {
      const state = store.getState();
      if (state.reader.moveCount === handledMoveCount) return;
      handledMoveCount = state.reader.moveCount;
      const cue = selectStop(state)?.line.cue;
      if (cue && state.reader.isPerformed) cuePlayer.play(`sounds/${cue}`);
    });
  }, [store]);
}
