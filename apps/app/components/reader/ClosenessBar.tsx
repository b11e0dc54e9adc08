import {
  getSynchroDepth,
  MAX_AFFINITY,
  SHELF_AFFINITY,
  TRENCH_AFFINITY,
} from '@tidelock/story/runtime';
import { View } from 'react-native';
import { COLORS, type ColorToken } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { AppText } from '../ui/AppText';

export const DEPTH_BANDS = [
  { depth: 1, from: 0, to: SHELF_AFFINITY },
  { depth: 2, from: SHELF_AFFINITY, to: TRENCH_AFFINITY },
  { depth: 3, from: TRENCH_AFFINITY, to: MAX_AFFINITY },
] as const;

interface ClosenessBarProps {
  affinity: number;
  /** The gain since this value is drawn in white. */
  previousAffinity?: number;
  color: ColorToken;
}

export function ClosenessBar({ affinity, previousAffinity = affinity, color }: ClosenessBarProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="absolute inset-x-0 top-1 h-2 overflow-hidden rounded-full bg-rail">
        <View className="absolute h-full rounded-full bg-foam" style={{ width: `${affinity}%` }} />
        <View
          className="absolute h-full"
          style={{
            width: `${Math.min(affinity, previousAffinity)}%`,
            backgroundColor: COLORS[color],
          }}
        />
      </View>
      <View className="flex-row">
        {DEPTH_BANDS.map(({ depth, from, to }) => (
          <View
            key={depth}
            className={`pt-4 ${from > 0 ? 'border-l border-haze pl-1.5' : ''}`}
            style={{ width: `${to - from}%` }}
          >
            <AppText
              variant="caption"
              size={12}
              color={getSynchroDepth(affinity) === depth ? color : 'haze'}
            >
              {`${from || ''} ${t(`synchro.depth${depth}`)}`.trim()}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
