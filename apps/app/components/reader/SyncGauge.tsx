import { getSynchroDepth, MAX_AFFINITY } from '@tidelock/story/runtime';
import { memo } from 'react';
import { View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { PROTAGONIST_SYNC_RATE } from '../../constants/product';
import { addAlpha, COLORS, createHalo, DURATIONS_MS, type ColorToken } from '../../constants/theme';
import { useLocale } from '../../hooks/use-locale';
import { useTranslation } from '../../hooks/use-translation';
import { formatSyncRate } from '../../locales/formats';
import { Water } from '../art/Water';
import { AppText } from '../ui/AppText';
import { ClosenessBar, DEPTH_BANDS } from './ClosenessBar';

export const GAUGE_WIDTH = 136;
const SCALE_HEIGHT = 264;
const getScaleY = (affinity: number) => (SCALE_HEIGHT * affinity) / MAX_AFFINITY;

interface GaugeProps {
  affinity: number;
  color: ColorToken;
}

function RateRing() {
  const { t } = useTranslation();
  return (
    <View
      className="m-3 items-center justify-center rounded-full"
      style={{ boxShadow: createHalo('coral') }}
    >
      <ProgressCircle
        size={110}
        thickness={5}
        borderWidth={0}
        animated={false}
        strokeCap="round"
        fill="transparent"
        color={COLORS.coral}
        progress={PROTAGONIST_SYNC_RATE / 100}
      />
      <View className="absolute w-[92px] items-center">
        <AppText variant="figure" size={22} maxFontSizeMultiplier={1}>
          {formatSyncRate(PROTAGONIST_SYNC_RATE, useLocale())}
        </AppText>
        <AppText
          variant="small"
          color="coralText"
          maxFontSizeMultiplier={1}
          className="text-center"
        >
          {t('synchro.syncRate')}
        </AppText>
      </View>
    </View>
  );
}

function DepthScale({ affinity, color }: GaugeProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const reachedDepth = getSynchroDepth(affinity);
  return (
    <View className="mt-2" style={{ height: SCALE_HEIGHT + 20 }}>
      {DEPTH_BANDS.map(({ depth, from, to }) => (
        <View
          key={depth}
          className="justify-center pl-[50px] pr-1 pt-2"
          style={{ height: getScaleY(to - from) }}
        >
          <Water width={GAUGE_WIDTH} top={-5} color="sayo" opacity={0.3 / depth} />
          <AppText
            variant="name"
            size={depth === reachedDepth ? 16 : 14}
            color={depth === reachedDepth ? 'foam' : 'mist'}
            maxFontSizeMultiplier={1}
          >
            {t(`synchro.depth${depth}`)}
          </AppText>
          <AppText
            variant="small"
            color={depth === reachedDepth ? color : 'mist'}
            maxFontSizeMultiplier={1}
          >
            {depth > reachedDepth
              ? t('synchro.opensAt', { affinity: from })
              : t(`synchro.meaning${depth}`)}
          </AppText>
        </View>
      ))}
      <View
        className="absolute left-[23px] w-1.5 rounded-full bg-silt/50"
        style={{ height: SCALE_HEIGHT }}
      >
        <Animated.View
          style={[
            { height: getScaleY(affinity), borderRadius: 3, backgroundColor: COLORS[color] },
            !isMotionReduced && {
              animationName: { from: { height: 0 } },
              animationDuration: DURATIONS_MS.gauge,
              animationTimingFunction: 'ease-out',
            },
          ]}
        >
          <View
            className="absolute -bottom-4 -left-[13px] h-8 w-8 items-center justify-center rounded-full border border-foam"
            style={{ backgroundColor: COLORS[color] }}
          >
            <AppText variant="figure" color="night" maxFontSizeMultiplier={1}>
              {affinity}
            </AppText>
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

/** The tall gauge, or a bar when `isCompact`. */
export const SyncGauge = memo(function SyncGauge({
  isCompact,
  color,
  ...props
}: GaugeProps & { isCompact: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const affinity = Math.min(MAX_AFFINITY, props.affinity);
  const borderColor = addAlpha(color, 0.5);
  return isCompact ? (
    <View
      testID="sync-gauge"
      className="max-w-[296px] flex-row items-center gap-3 rounded-2xl border bg-night/95 px-3 py-2"
      style={{ borderColor }}
    >
      <View>
        <AppText variant="figure" size={17}>
          {formatSyncRate(PROTAGONIST_SYNC_RATE, locale)}
        </AppText>
        <AppText variant="small" color="coralText">
          {t('synchro.syncRate')}
        </AppText>
      </View>
      <View className="flex-1">
        <ClosenessBar affinity={affinity} color={color} />
      </View>
    </View>
  ) : (
    <View
      testID="sync-gauge"
      className="overflow-hidden rounded-b-2xl rounded-t-[68px] border bg-night/95"
      style={{ width: GAUGE_WIDTH, borderColor }}
    >
      <RateRing />
      <AppText
        variant="overline"
        color={color}
        maxFontSizeMultiplier={1}
        className="mb-2 text-center"
      >
        {t('synchro.closeness')}
      </AppText>
      <DepthScale affinity={affinity} color={color} />
    </View>
  );
});
