import { View } from 'react-native';
import { COLORS, getSpeakerColor } from '../../constants/theme';
import { Artwork } from './Artwork';

export function Avatar({ character, size }: { character: string; size: number }) {
  return (
    <View
      className="overflow-hidden rounded-full border bg-deckLit"
      style={{ width: size, height: size, borderColor: COLORS[getSpeakerColor(character)] }}
    >
      <Artwork path={`portraits/${character}`} />
    </View>
  );
}
