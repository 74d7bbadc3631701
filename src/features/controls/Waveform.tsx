// Audio drawn from its peaks: a path for a Skia canvas, and a small static view for pads and lists.
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getHighestPeak } from '../../core/numbers';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { useMeasuredSize } from './useMeasuredSize';

/** Silence still draws a hairline. */
const MINIMUM_HALF_HEIGHT = 0.35;

/** A minimum and a maximum, -1 to 1, for each bin, as the engine's readPeaks job returns them. */
export type Peaks = ArrayLike<number>;

/** Returns a closed SVG path, which Skia's Path also accepts. */
export function buildWaveformPath(peaks: Peaks, width: number, height: number, gain = 1): string {
  'worklet';
  const binCount = Math.floor(peaks.length / 2);
  if (binCount === 0) return '';
  const middle = height / 2;
  const upperPoints: string[] = [];
  const lowerPoints: string[] = [];
  const getOffset = (peak = 0): number =>
    Math.max(-1, Math.min(1, peak * gain)) * (middle - MINIMUM_HALF_HEIGHT);
  for (let bin = 0; bin < binCount; bin += 1) {
    const x = ((bin * width) / Math.max(1, binCount - 1)).toFixed(1);
    upperPoints.push(`${x} ${(middle - getOffset(peaks[2 * bin + 1]) - MINIMUM_HALF_HEIGHT).toFixed(1)}`);
    lowerPoints.push(`${x} ${(middle - getOffset(peaks[2 * bin]) + MINIMUM_HALF_HEIGHT).toFixed(1)}`);
  }
  return `M${[...upperPoints, ...lowerPoints.reverse()].join('L')}Z`;
}

function getNormalizingGain(peaks: Peaks): number {
  const highestPeak = getHighestPeak(peaks);
  return highestPeak > 0 ? 1 / highestPeak : 1;
}

type WaveformProps = Readonly<{
  /** Undefined while they load. */
  peaks: Peaks | undefined;
  color?: ColorName;
  isReversed?: boolean;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}>;

/** Scaled so that its highest peak fills the height. */
export const Waveform = memo(function Waveform({
  peaks,
  color = 'text',
  isReversed,
  style,
}: WaveformProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} style={[style, isReversed && { transform: [{ scaleX: -1 }] }]}>
      {peaks && width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }} aria-hidden>
          <Path d={buildWaveformPath(peaks, width, height, getNormalizingGain(peaks))} fill={colors[color]} />
        </Svg>
      )}
    </View>
  );
});
