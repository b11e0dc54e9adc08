import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewStyle } from 'react-native';
import { addAlpha, type ColorToken } from '../../constants/theme';

type GradientStop = [location: number, opacity: number];

interface ScrimProps {
  color?: ColorToken;
  stops: [GradientStop, GradientStop, ...GradientStop[]];
  isHorizontal?: boolean;
  style?: ViewStyle;
}

/** A one-colour gradient over its parent, from the top or from the left. */
export function Scrim({ color = 'night', stops, isHorizontal, style }: ScrimProps) {
  return (
    <LinearGradient
      colors={stops.map(([, opacity]) => addAlpha(color, opacity)) as [string, string]}
      locations={stops.map(([location]) => location) as [number, number]}
      start={{ x: 0, y: 0 }}
      end={isHorizontal ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}
    />
  );
}
