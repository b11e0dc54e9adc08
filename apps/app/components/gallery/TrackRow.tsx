import { CATALOG_KEYS, type TrackSummary } from '@tidelock/story/runtime';
import { View } from 'react-native';
import measurements from '../../assets/music/measurements.json';
import { useMenuText } from '../../hooks/use-story-text';
import { formatTrackTime, padTwoDigits } from '../../locales/formats';
import { Avatar } from '../art/Avatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const getTrackDurationSec = (trackId: string) =>
  (measurements as Record<string, { durationSec: number }>)[trackId]?.durationSec ?? 0;

interface TrackRowProps {
  track: TrackSummary;
  number: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function TrackRow({ track, number, isCurrent, onPress }: TrackRowProps) {
  const title = useMenuText()(CATALOG_KEYS.track(track.id));
  return (
    <Touchable
      testID="track"
      aria-label={title}
      className={`min-h-[50px] flex-row items-center gap-3 border px-3 ${isCurrent ? 'rounded-xl border-coral/50 bg-deckLit' : 'border-transparent border-b-seam'}`}
      onPress={onPress}
    >
      <View className="min-w-5">
        {isCurrent ? (
          <Icon name="stats-chart" size={16} color="coralText" />
        ) : (
          <AppText variant="figure" color="haze">
            {padTwoDigits(number)}
          </AppText>
        )}
      </View>
      <AppText variant="list" color={isCurrent ? 'coralText' : 'foam'} className="flex-1">
        {title}
      </AppText>
      {track.heroineKey && <Avatar character={track.heroineKey} size={28} />}
      <AppText variant="figure" color="haze">
        {formatTrackTime(getTrackDurationSec(track.id))}
      </AppText>
    </Touchable>
  );
}
