import { ScrollView, View } from 'react-native';
import { useAlbumPlayer } from '../audio/use-album-player';
import { Artwork } from '../components/art/Artwork';
import { Scrim } from '../components/art/Scrim';
import { NowPlaying } from '../components/gallery/NowPlaying';
import { TrackRow } from '../components/gallery/TrackRow';
import { MenuScreen } from '../components/ui/MenuScreen';
import { Pill } from '../components/ui/Pill';
import { useLayout } from '../hooks/use-layout';
import { useTranslation } from '../hooks/use-translation';

export function MusicScreen() {
  const { t } = useTranslation();
  const { insets, contentWidth, isShort } = useLayout();
  const player = useAlbumPlayer();
  const { tracks, trackIndex } = player;
  const currentTrack = tracks[trackIndex];
  const nowPlaying = currentTrack && (
    <View className="pb-3">
      <NowPlaying player={player} track={currentTrack} />
    </View>
  );
  const backdrop = (
    <View
      className="absolute inset-x-0 top-0"
      style={{ height: insets.top + (isShort ? 130 : 300) }}
    >
      <Artwork path="backgrounds/radio-booth-moon" />
      <Scrim
        stops={[
          [0, 0.65],
          [0.35, isShort ? 0.7 : 0.1],
          [0.7, 0.8],
          [1, 1],
        ]}
      />
    </View>
  );

  return (
    <MenuScreen
      isBare
      title={t('gallery.music')}
      backdrop={backdrop}
      accessory={<Pill color="urchinText" label={t('music.tracks', { count: tracks.length })} />}
    >
      <View
        className={`flex-1 self-center ${isShort ? '' : 'pt-[150px]'}`}
        style={{ width: contentWidth }}
      >
        {!isShort && nowPlaying}
        <ScrollView>
          {isShort && nowPlaying}
          {tracks.map((track, index) => (
            <TrackRow
              key={track.id}
              track={track}
              number={index + 1}
              isCurrent={index === trackIndex}
              onPress={() => player.playTrack(index)}
            />
          ))}
        </ScrollView>
      </View>
    </MenuScreen>
  );
}
