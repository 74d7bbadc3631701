// The Skia layers of an idea: the rows, the events under the sung pitch, the waveform and the playhead.
import { Group, Path, Rect, Text as SkiaText, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { Colors } from '../../theme/colors';
import { CELL_GAP } from '../../theme/metrics';
import type { ReadableValue } from '../controls/ReadableValue';
import { buildBoxesPath, LABEL_WIDTH, WAVEFORM_HEIGHT, type IdeaLayout } from './ideaLayout';

const SELECTION_OUTSET = 3;
const OFFSCREEN_X = -100;

type IdeaDrawingProps = Readonly<{
  layout: IdeaLayout;
  /** From the first beat to the end of the recording. */
  waveformPath: string;
  selectedId: number | undefined;
  scrollX: ReadableValue<number>;
  playheadX: ReadableValue<number | undefined>;
  colors: Colors;
  font: SkFont | null;
}>;

export function IdeaDrawing({
  layout,
  waveformPath,
  selectedId,
  scrollX,
  playheadX,
  colors,
  font,
}: IdeaDrawingProps): ReactElement {
  const {
    rows,
    rowHeight,
    gridTop,
    gridHeight,
    viewWidth,
    contentWidth,
    beatLines,
    stepLineXs,
    eventBoxes,
    contourPath,
  } = layout;
  const gridBottom = gridTop + gridHeight;
  const height = gridBottom + WAVEFORM_HEIGHT;
  const eventsPath = buildBoxesPath(eventBoxes);
  const cellGapsPath = buildBoxesPath(
    stepLineXs.map((x) => ({ x: x - CELL_GAP, y: gridTop, width: CELL_GAP, height: gridHeight })),
  );
  const selectedBox = eventBoxes.find((box) => box.id === selectedId);
  const buildLinesPath = (isBarLine: boolean): string =>
    buildBoxesPath(
      beatLines
        .filter((line) => line.isBarLine === isBarLine)
        .map(({ x }) => ({ x, y: gridTop, width: 1, height: gridHeight })),
    );

  const scrollTransform = useDerivedValue(() => [{ translateX: LABEL_WIDTH - scrollX.get() }]);
  const playheadTransform = useDerivedValue(() => [{ translateX: playheadX.get() ?? OFFSCREEN_X }]);
  const soundingRect = useDerivedValue(() => {
    const x = playheadX.get() ?? OFFSCREEN_X;
    return (
      eventBoxes.find((box) => x >= box.x && x < box.x + box.width) ?? { x: 0, y: 0, width: 0, height: 0 }
    );
  });
  const scrollBarX = useDerivedValue(() => LABEL_WIDTH + (scrollX.get() * viewWidth) / contentWidth);

  return (
    <>
      {rows.map(({ y, label, isShaded }) => (
        <Group key={y}>
          {isShaded && (
            <Rect x={LABEL_WIDTH} y={y} width={viewWidth} height={rowHeight - 1} color={colors.surface} />
          )}
          {label !== undefined && (
            <SkiaText x={0} y={y + rowHeight / 2 + 3} text={label} font={font} color={colors.textSecondary} />
          )}
        </Group>
      ))}
      <Rect
        x={LABEL_WIDTH}
        y={gridBottom + WAVEFORM_HEIGHT / 2 - 0.5}
        width={viewWidth}
        height={1}
        color={colors.textDisabled}
      />
      <Group clip={{ x: LABEL_WIDTH, y: 0, width: viewWidth, height }}>
        <Group transform={scrollTransform}>
          <Path path={cellGapsPath} color={colors.background} />
          <Path path={buildLinesPath(false)} color={colors.divider} />
          <Path path={buildLinesPath(true)} color={colors.border} />
          <Group clip={{ x: 0, y: gridTop, width: contentWidth, height: gridHeight }}>
            <Path path={contourPath} style="stroke" strokeWidth={1} color={colors.text} />
          </Group>
          <Path path={eventsPath} color={colors.text} />
          <Rect rect={soundingRect} color={colors.accent} />
          <Group clip={eventsPath}>
            <Path path={contourPath} style="stroke" strokeWidth={1} color={colors.background} />
          </Group>
          {selectedBox && (
            <Rect
              x={selectedBox.x - SELECTION_OUTSET}
              y={selectedBox.y - SELECTION_OUTSET}
              width={selectedBox.width + 2 * SELECTION_OUTSET}
              height={selectedBox.height + 2 * SELECTION_OUTSET}
              style="stroke"
              strokeWidth={1.5}
              color={colors.text}
            />
          )}
          <Group transform={[{ translateY: gridBottom }]}>
            <Path path={waveformPath} color={colors.textSecondary} />
          </Group>
          <Group transform={playheadTransform}>
            <Path path={`M-3.5 0h8.5l-3.5 5V${height}h-1.5V5Z`} color={colors.accent} />
          </Group>
        </Group>
      </Group>
      {contentWidth > viewWidth + 1 && (
        <Rect
          x={scrollBarX}
          y={height - 2}
          width={viewWidth ** 2 / contentWidth}
          height={2}
          color={colors.textDisabled}
        />
      )}
    </>
  );
}
