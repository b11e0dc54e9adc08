import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { createWavePath } from './shapes';

interface WaveTrackProps {
  width: number;
  /** The wave is lit up to here. */
  thumbX: number;
  wavelength: number;
  amplitude: number;
}

/** A slider track for sound: a wave that swells towards its middle. */
export function WaveTrack({ width, thumbX, wavelength, amplitude }: WaveTrackProps) {
  const middleY = amplitude + 2;
  const createPath = (length: number) =>
    createWavePath(length, middleY, wavelength, (x) => amplitude * Math.sin((Math.PI * x) / width));
  return (
    <Svg width={width} height={middleY * 2} fill="none" strokeWidth={2.5} strokeLinecap="round">
      <Path d={createPath(width)} stroke={COLORS.silt} opacity={0.6} />
      <Path d={createPath(thumbX)} stroke={COLORS.urchin} />
    </Svg>
  );
}
