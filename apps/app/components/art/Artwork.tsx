import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { getMedia } from '../../constants/media';

interface ArtworkProps extends Omit<ImageProps, 'source'> {
  /** `<directory>/<name>` under assets/. */
  path: string;
}

/** A decorative bundled picture. It covers its parent unless `style` says otherwise. */
export function Artwork({ path, style = StyleSheet.absoluteFill, ...props }: ArtworkProps) {
  return (
    <Image
      source={getMedia(path)}
      accessibilityLabel=""
      accessible={false}
      loading="eager"
      cachePolicy="memory"
      draggable={false}
      style={style}
      {...props}
    />
  );
}
