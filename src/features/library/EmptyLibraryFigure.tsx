// The drawing of an empty Library: three filled pads and an empty one.
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { useLayout } from '../controls/useLayout';
import { buildWaveformPath } from '../controls/Waveform';

const PAD_SIZE = 104;
const PAD_PITCH = 108;
const FIGURE_SIZE = PAD_PITCH + PAD_SIZE;
const COMPACT_FIGURE_SIZE = 150;
const BIN_COUNT = 120;

/** `getLevel` takes a position from 0 to 1. */
function drawSound(getLevel: (position: number) => number): string {
  const peaks = Array.from({ length: BIN_COUNT }, (_, bin) => getLevel(bin / BIN_COUNT)).flatMap((level) => [
    -level,
    level,
  ]);
  return buildWaveformPath(peaks, 82, 52);
}

const SOUND_PATHS = [
  drawSound((position) => Math.exp(-2.6 * position) * Math.abs(Math.sin(30 * position ** 0.7))),
  drawSound((position) => Math.exp(position < 0.24 ? -20 * (position % 0.08) : -5 * (position - 0.24))),
  drawSound((position) => Math.exp(-3 * position) * (0.55 + 0.45 * Math.cos(110 * position))),
];

export function EmptyLibraryFigure(): ReactElement {
  const colors = useColors();
  const size = useLayout().isCompactHeight ? COMPACT_FIGURE_SIZE : FIGURE_SIZE;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}`} aria-hidden>
      {SOUND_PATHS.map((path, index) => (
        <G
          key={index}
          transform={`translate(${(index % 2) * PAD_PITCH} ${Math.floor(index / 2) * PAD_PITCH})`}
        >
          <Rect width={PAD_SIZE} height={PAD_SIZE} fill={index === 0 ? colors.text : colors.surfaceRaised} />
          <Path d={path} transform="translate(11 26)" fill={index === 0 ? colors.background : colors.text} />
        </G>
      ))}
      <Path d="M108.5 108.5h103v103h-103zM160 151v18M151 160h18" fill="none" stroke={colors.text} />
    </Svg>
  );
}
