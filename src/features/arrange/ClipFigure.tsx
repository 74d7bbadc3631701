// A clip's notes or waveform in a small inverted tile, as the timeline draws a selected clip.
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Pattern } from '../../project/schema';
import { useColors } from '../../theme/useColors';
import { getSourceLevel } from './clipDrawing';
import { sketchPattern } from './clipSketches';
import type { AudioContent } from './timelineRows';

const WIDTH = 72;
const PADDING = 5;
const INNER_WIDTH = WIDTH - 2 * PADDING;
const HEIGHT = 58;
const ROW_HEIGHT = 34;

function Tile({
  path,
  height,
  strokeWidth,
  isInverted,
}: Readonly<{ path: string; height: number; strokeWidth: number; isInverted: boolean }>): ReactElement {
  const colors = useColors();
  return (
    <Svg width={WIDTH} height={height} aria-hidden>
      <Rect width={WIDTH} height={height} fill={isInverted ? colors.text : colors.surfaceRaised} />
      {path !== '' && (
        <Path d={path} stroke={isInverted ? colors.background : colors.text} strokeWidth={strokeWidth} />
      )}
    </Svg>
  );
}

/** `isInRow` makes it lower and quieter, for a list. */
export function PatternFigure({
  pattern,
  isInRow = false,
}: Readonly<{ pattern: Pattern; isInRow?: boolean }>): ReactElement {
  const height = isInRow ? ROW_HEIGHT : HEIGHT;
  const innerHeight = height - 2 * PADDING;
  const strokes = sketchPattern(pattern).map(({ start, length, y, strength }) => {
    const origin = `M${PADDING + 1 + start * INNER_WIDTH} ${PADDING + (y - strength * 0.45) * innerHeight}`;
    return (
      origin + (length > 0 ? `h${Math.max(1, length * INNER_WIDTH - 1)}` : `v${strength * 0.9 * innerHeight}`)
    );
  });
  return <Tile path={strokes.join('')} height={height} strokeWidth={1.75} isInverted={!isInRow} />;
}

export function AudioFigure({
  content,
  lengthBars,
  levels,
}: Readonly<{ content: AudioContent; lengthBars: number; levels: readonly number[] }>): ReactElement {
  const columnMs = (lengthBars * content.msPerBar) / INNER_WIDTH;
  const columns = Array.from({ length: INNER_WIDTH }, (_, column) => {
    const halfHeight =
      0.4 +
      getSourceLevel(content, levels, content.offsetMs + column * columnMs, columnMs) *
        (HEIGHT / 2 - 2 * PADDING);
    return `M${PADDING + column + 0.5} ${HEIGHT / 2 - halfHeight}v${2 * halfHeight}`;
  });
  return <Tile path={columns.join('')} height={HEIGHT} strokeWidth={1} isInverted />;
}
