// Draws an automation lane. The curve is sampled once a column, so its cost does not grow with its points.
import { Skia, type SkPoint } from '@shopify/react-native-skia';
import { countPointsUpTo, getLanePosition } from '../../sequencer/automationCurves';
import {
  convertPositionToY,
  convertTickToX,
  convertXToTick,
  getRowY,
  HEADER_WIDTH,
  type TimelineView,
} from '../arrange/timelineGeometry';
import type { LaneRow } from '../arrange/timelineRows';
import { fillRect, fillText, strokeLines, type DrawingContext } from '../controls/canvasDrawing';

const HANDLE_SIZE = 8;
const SELECTED_HANDLE_SIZE = 12;
/** With more points than this on screen, their handles would hide the curve. */
const MAXIMUM_HANDLE_COUNT = 64;
const PLAYHEAD_DOT_RADIUS = 4;

function drawCurve(context: DrawingContext, view: TimelineView, row: LaneRow): void {
  'worklet';
  const { colors } = context;
  const bottom = getRowY(view, row) + row.height;
  const curve: SkPoint[] = [];
  const columns: SkPoint[] = [];
  for (let x = HEADER_WIDTH + 0.5; x < view.frame.width + 1; x += 1) {
    const y = convertPositionToY(
      view,
      row,
      getLanePosition(row.points, convertXToTick(view, x)) ?? row.staticPosition,
    );
    curve.push({ x, y });
    columns.push({ x, y }, { x, y: bottom });
  }
  const hasPoints = row.points.length > 0;
  if (hasPoints) strokeLines(context, colors.surfaceRaised, columns, 1);
  strokeLines(context, hasPoints ? colors.text : colors.textDisabled, curve, hasPoints ? 1.5 : 1, true);
}

export function drawLane(
  context: DrawingContext,
  view: TimelineView,
  row: LaneRow,
  selectedIndex: number | undefined,
): void {
  'worklet';
  const { colors } = context;
  drawCurve(context, view, row);
  if (row.points.length === 0) {
    const y = convertPositionToY(view, row, row.staticPosition > 0.5 ? 0.2 : 0.8);
    fillText(context, colors.textSecondary, 'TAP TO ADD A POINT', HEADER_WIDTH + HANDLE_SIZE, y);
  }
  const firstIndex = countPointsUpTo(row.points, convertXToTick(view, HEADER_WIDTH - 1));
  const endIndex = countPointsUpTo(row.points, convertXToTick(view, view.frame.width));
  const drawHandle = (index: number, size: number, fill: string): void => {
    const point = row.points[index];
    if (!point || index < firstIndex || index >= endIndex) return;
    const left = convertTickToX(view, point.tick) - size / 2;
    const top = convertPositionToY(view, row, point.value) - size / 2;
    fillRect(context, colors.text, left, top, size, size);
    fillRect(context, fill, left + 1.5, top + 1.5, size - 3, size - 3);
  };
  // A handle that would overlap the one before it is left out, so a dense recording still shows its curve.
  let previous: SkPoint | undefined;
  const handleEndIndex = endIndex - firstIndex <= MAXIMUM_HANDLE_COUNT ? endIndex : firstIndex;
  row.points.slice(firstIndex, handleEndIndex).forEach(({ tick, value }, offset) => {
    const center = { x: convertTickToX(view, tick), y: convertPositionToY(view, row, value) };
    if (previous && Math.hypot(center.x - previous.x, center.y - previous.y) < 2 * HANDLE_SIZE) return;
    previous = center;
    drawHandle(firstIndex + offset, HANDLE_SIZE, colors.background);
  });
  if (selectedIndex !== undefined) drawHandle(selectedIndex, SELECTED_HANDLE_SIZE, colors.text);
}

export function drawLanePlayhead(
  { canvas, paint, colors }: DrawingContext,
  view: TimelineView,
  row: LaneRow,
  tick: number,
): void {
  'worklet';
  const position = getLanePosition(row.points, tick);
  const y = convertPositionToY(view, row, position ?? 0);
  if (position === undefined || y < view.frame.rowsTop) return;
  paint.setColor(Skia.Color(colors.accent));
  canvas.drawCircle(convertTickToX(view, tick), y, PLAYHEAD_DOT_RADIUS, paint);
}
