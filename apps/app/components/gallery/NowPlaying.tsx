import { CATALOG_KEYS, type TrackSummary } from '@tidelock/story/runtime';
import { View } from 'react-native';
import type { AlbumPlayer } from '../../audio/use-album-player';
import { createHalo } from '../../constants/theme';
import { joinLabels, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { formatTrackTime } from '../../locales/formats';
import { WaveTrack } from '../art/WaveTrack';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Slider } from '../ui/Slider';
import { Touchable } from '../ui/Touchable';
import { getTrackDurationSec } from './TrackRow';

function ModeSwitch({
  name,
  isOn,
  onChange,
}: {
  name: 'shuffle' | 'repeat';
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      isBare={!isOn}
      role="switch"
      aria-checked={isOn}
      icon={name}
      color={isOn ? 'coralText' : 'haze'}
      label={t(`music.${name}`)}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function NowPlaying({ player, track }: { player: AlbumPlayer; track: TrackSummary }) {
  const { t } = useTranslation();
  const getMenuText = useMenuText();
  const { trackIndex, isPlaying } = player;
  const durationSec = getTrackDurationSec(track.id);
  const positionSec = Math.min(durationSec, player.currentTime || 0);
  const theme =
    track.heroineKey &&
    t('music.theme', { name: getMenuText(CATALOG_KEYS.speaker(track.heroineKey)) });

  return (
    <View>
      <AppText variant="overline" color={track.heroineKey ?? 'urchinText'} className="text-center">
        {joinLabels(t('music.track', { number: trackIndex + 1 }), theme)}
      </AppText>
      <AppText testID="now-playing" variant="title" size={30} className="text-center">
        {getMenuText(CATALOG_KEYS.track(track.id))}
      </AppText>
      <Slider
        label={t('music.position')}
        value={positionSec}
        valueText={formatTrackTime(positionSec)}
        range={{ min: 0, max: durationSec, step: 2 }}
        onChange={player.seekTo}
        renderTrack={(width, thumbX) => (
          <WaveTrack width={width} thumbX={thumbX} wavelength={52} amplitude={15} />
        )}
      />
      <View className="flex-row justify-between">
        {[positionSec, durationSec].map((seconds, index) => (
          <AppText key={index} variant="figure" size={12} color="mist">
            {formatTrackTime(seconds)}
          </AppText>
        ))}
      </View>
      <View className="flex-row items-center justify-center gap-2.5">
        <ModeSwitch name="shuffle" isOn={player.isShuffling} onChange={player.setIsShuffling} />
        <IconButton
          isBare
          icon="play-skip-back"
          label={t('gallery.previous')}
          onPress={() => player.playTrack(trackIndex - 1)}
        />
        <Touchable
          aria-label={t(isPlaying ? 'music.pause' : 'music.play')}
          className="h-[60px] w-[60px] items-center justify-center rounded-full bg-coral"
          style={{ boxShadow: createHalo('coral') }}
          onPress={() => player.setIsPlaying(!isPlaying)}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={26} color="night" />
        </Touchable>
        <IconButton
          isBare
          icon="play-skip-forward"
          label={t('gallery.next')}
          onPress={player.playNext}
        />
        <ModeSwitch name="repeat" isOn={player.isRepeating} onChange={player.setIsRepeating} />
      </View>
    </View>
  );
}
