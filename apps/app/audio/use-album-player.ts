import { useIsFocused } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus, type AudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { getMedia } from '../constants/media';
import { useAppSelector } from '../hooks/use-store';
import { selectStoryIndex } from '../store/profile/selectors';

function configurePlayer(player: AudioPlayer, volume: number, loop: boolean) {
  player.volume = volume;
  player.loop = loop;
}

/** The music room's player. It sounds only while its tab is in view. */
export function useAlbumPlayer() {
  const { tracks } = useAppSelector(selectStoryIndex);
  const volume = useAppSelector((state) => state.settings.bgmVol);
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const isFocused = useIsFocused();
  const [trackIndex, setTrackIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isRepeating, setIsRepeating] = useState(false);
  const [isShuffling, setIsShuffling] = useState(false);
  const player = useAudioPlayer(getMedia(`music/${tracks[trackIndex]?.id}`));
  const { currentTime } = useAudioPlayerStatus(player);

  function playTrack(index: number) {
    setTrackIndex((index + tracks.length) % tracks.length);
    setIsPlaying(true);
  }
  function playNext() {
    playTrack(trackIndex + 1 + (isShuffling ? Math.floor(Math.random() * (tracks.length - 1)) : 0));
  }
  const handleTrackEnd = useEffectEvent(() => isRepeating || playNext());

  useEffect(() => configurePlayer(player, volume, isRepeating), [player, volume, isRepeating]);
  useEffect(() => {
    if (isPlaying && isFocused && isForeground) player.play();
    else player.pause();
  }, [player, isPlaying, isFocused, isForeground]);
  useEffect(() => {
    const subscription = player.addListener(
      'playbackStatusUpdate',
      ({ didJustFinish }) => didJustFinish && handleTrackEnd(),
    );
    return () => subscription.remove();
  }, [player]);

  return {
    tracks,
    trackIndex,
    currentTime,
    isPlaying,
    isRepeating,
    isShuffling,
    playTrack,
    playNext,
    setIsPlaying,
    setIsRepeating,
    setIsShuffling,
    seekTo: (seconds: number) => void player.seekTo(seconds),
  };
}

export type AlbumPlayer = ReturnType<typeof useAlbumPlayer>;
