import { memo } from 'react';
import { View } from 'react-native';
import { COLORS, type ColorToken } from '../../constants/theme';

interface RipplesProps {
  width: number;
  height: number;
  count: number;
  color: ColorToken;
}

/** The moon's reflection from the wordmark: lines that shorten downwards. */
export const Ripples = memo(function Ripples({ width, height, count, color }: RipplesProps) {
  return (
    <View className="items-center justify-between" style={{ width, height }}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={{
            width: (width * (count - index)) / count,
            height: 2.5,
            borderRadius: '50%',
            opacity: 1 - index * 0.15,
            backgroundColor: COLORS[color],
          }}
        />
      ))}
    </View>
  );
});
