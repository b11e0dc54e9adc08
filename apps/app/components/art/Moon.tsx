import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { addAlpha, COLORS } from '../../constants/theme';
import { createMoonShadowPath } from './shapes';

const TILT = 'rotate(24)';

/** `phase` runs from 0 (new) to 1 (full). */
export function Moon({ size, phase }: { size: number; phase: number }) {
  return (
    <View
      aria-hidden
      className="rounded-full"
      style={{
        width: size,
        height: size,
        boxShadow: `0 0 ${size / 3}px ${addAlpha('moon', 0.18 + phase * 0.3)}`,
      }}
    >
      <Image
        source={require('../../assets/brand/moon.webp')}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Path
            d={createMoonShadowPath(50, Math.max(0, phase === 1 ? 1 : phase - 0.015))}
            transform={TILT}
            fill={COLORS.sky}
            opacity={0.45}
          />
          <Path
            d={createMoonShadowPath(50, phase)}
            transform={TILT}
            fill={COLORS.sky}
            opacity={0.86}
          />
          <Circle r={49.7} fill="none" stroke={COLORS.moon} strokeWidth={60 / size} opacity={0.6} />
        </Svg>
      </View>
    </View>
  );
}

interface MoonDialProps {
  size: number;
  /** May be fractional while the moon waxes. */
  knownCount: number;
  totalCount: number;
}

/** The moon inside a ring of nights, one for each secret. */
export function MoonDial({ size, knownCount, totalCount }: MoonDialProps) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute">
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={46} fill="none" stroke={COLORS.silt} strokeWidth={0.3} />
          {Array.from({ length: totalCount }, (_, index) => {
            const angle = (2 * Math.PI * (index + 0.5)) / totalCount;
            const isKnown = index + 0.5 < knownCount;
            return (
              <G
                key={index}
                transform={`translate(${46 * Math.sin(angle)} ${-46 * Math.cos(angle)}) ${TILT}`}
              >
                <Circle
                  r={3}
                  fill={COLORS[isKnown ? 'moon' : 'sky']}
                  stroke={COLORS[isKnown ? 'moon' : 'haze']}
                  strokeWidth={0.45}
                />
                {isKnown && (
                  <Path d={createMoonShadowPath(2.8, (index + 1) / totalCount)} fill={COLORS.sky} />
                )}
              </G>
            );
          })}
        </Svg>
      </View>
      <Moon size={Math.round(size * 0.64)} phase={knownCount / totalCount} />
    </View>
  );
}
