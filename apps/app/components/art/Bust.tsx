import { HEROINE_BY_ROUTE, type RouteId } from '@tidelock/story/runtime';
import type { ImageStyle } from 'react-native';
import { Artwork } from './Artwork';

interface BustProps {
  routeId: RouteId;
  width: number;
  isSilhouette?: boolean;
  style?: ImageStyle;
}

/** A heroine from head to chest, positioned absolutely. */
export function Bust({ routeId, width, isSilhouette, style }: BustProps) {
  return (
    <Artwork
      path={`portraits/${HEROINE_BY_ROUTE[routeId]}-${isSilhouette ? 'silhouette' : 'bust'}`}
      style={{ position: 'absolute', width, height: width * 1.25, ...style }}
    />
  );
}
