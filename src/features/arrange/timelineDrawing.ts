// Draws the timeline on the UI thread: overview, ruler, rows and playhead. Every function is a worklet.
import type { SkPoint } from '@shopify/react-native-skia';
import type { BarRange } from '../../project/edits/bars';
import { getEndBar } from '../../sequencer/clipTiming';
import { drawLane, drawLanePlayhead } from '../automation/laneDrawing';
import { clipCanvas, fillRect, fillText, strokeLines, type DrawingContext } from '../controls/canvasDrawing';
import { drawClip } from './clipDrawing';
import type { ClipSketches } from './clipSketches';
import type { TitleParagraphs } from './clipTitles';
import {
  convertBarToX,
  convertTickToX,
  convertXToBar,
  getGridBars,
  getOverviewPointsPerBar,
  getRowY,
  getSnapBars,
  getVisibleBarCount,
  HEADER_WIDTH,
  isClipVisible,
  RULER_HEIGHT,
  type TimelineFrame,
  type TimelineView,
} from './timelineGeometry';
import type { TimelineRow } from './timelineRows';
import type { PointSelection } from './useArrangeEditor';

const OVERVIEW_TOP = 4;
const OVERVIEW_HEIGHT = 31;
const OVERVIEW_ROW_PITCH = 4;
const MINIMUM_NUMBER_SPACING = 40;
const MINIMUM_TICK_SPACING = 9;
const PLAYHEAD_MARK_SIZE = 6;

export type TimelineScene = TimelineView &
  Readonly<{
    /** Only those on screen. */
    rows: readonly TimelineRow[];
    sketches: ClipSketches;
    titleParagraphs: TitleParagraphs;
    selectedIds: readonly string[];
    selectedPoint: PointSelection | undefined;
    loop: BarRange | undefined;
  }>;

/** The bars of the grid lines on screen, `spacingBars` apart. */
function listGridBars({ frame, viewport }: TimelineView, spacingBars: number): number[] {
  'worklet';
  const firstIndex = Math.floor(viewport.startBar / spacingBars);
  const endIndex = Math.ceil(convertXToBar(viewport, frame.width) / spacingBars);
  return Array.from({ length: endIndex - firstIndex }, (_, index) => (firstIndex + index) * spacingBars);
}

function drawGridLines(
  context: DrawingContext,
  view: TimelineView,
  spacingBars: number,
  color: string,
  top: number,
  bottom: number,
): void {
  'worklet';
  const lines = listGridBars(view, spacingBars).flatMap((bar) => {
    const x = convertBarToX(view.viewport, bar) + 0.5;
    return x < HEADER_WIDTH
      ? []
      : [
          { x, y: top },
          { x, y: bottom },
        ];
  });
  strokeLines(context, color, lines, 1);
}

function drawRuler(context: DrawingContext, scene: TimelineScene): void {
  'worklet';
  const { colors } = context;
  const { frame, viewport, loop } = scene;
  const numberBars = Math.max(1, getGridBars(scene, MINIMUM_NUMBER_SPACING));
  const middleY = frame.rulerTop + RULER_HEIGHT / 2 - 2;
  fillText(context, colors.textSecondary, 'BAR', frame.margin, middleY);
  clipCanvas(context, HEADER_WIDTH, frame.rulerTop, frame.width, frame.rowsTop);
  if (loop) {
    const left = convertBarToX(viewport, loop.startBar);
    const width = convertBarToX(viewport, loop.endBar) - left;
    fillRect(context, colors.surfaceRaised, left, frame.rulerTop, width, RULER_HEIGHT);
    fillRect(context, colors.text, left, frame.rulerTop, width, 2);
    for (const x of [left, left + width - 2])
      fillRect(context, colors.text, x, frame.rulerTop, 2, RULER_HEIGHT);
  }
  drawGridLines(
    context,
    scene,
    getGridBars(scene, MINIMUM_TICK_SPACING),
    colors.border,
    frame.rowsTop - 5,
    frame.rowsTop,
  );
  drawGridLines(context, scene, numberBars, colors.border, frame.rulerTop + 4, frame.rowsTop);
  for (const bar of listGridBars(scene, numberBars)) {
    fillText(
      context,
      bar % 4 === 0 ? colors.text : colors.textSecondary,
      String(bar + 1),
      convertBarToX(viewport, bar) + 5,
      middleY,
    );
  }
  context.canvas.restore();
  fillRect(context, colors.divider, 0, frame.rowsTop - 1, frame.width, 1);
}

function drawRow(context: DrawingContext, scene: TimelineScene, row: TimelineRow): void {
  'worklet';
  const { frame, selectedPoint } = scene;
  const rowY = getRowY(scene, row);
  if (row.kind === 'lane') {
    fillRect(context, context.colors.surface, 0, rowY, frame.width, row.height);
    drawLane(context, scene, row, selectedPoint?.laneId === row.id ? selectedPoint.index : undefined);
  } else {
    for (const clip of row.clips) {
      if (isClipVisible(scene, clip))
        drawClip(context, scene, clip, {
          rowY,
          isSelected: scene.selectedIds.includes(clip.id),
          isMuted: row.flag === 'mute',
        });
    }
  }
  fillRect(context, context.colors.divider, 0, rowY + row.height - 1, frame.width, 1);
}

export function drawTimeline(context: DrawingContext, scene: TimelineScene): void {
  'worklet';
  const { frame, viewport } = scene;
  const lastChannel = scene.rows.filter(({ kind }) => kind === 'channel').pop();
  const gridBottom = lastChannel ? getRowY(scene, lastChannel) + lastChannel.height : frame.rowsTop;
  drawRuler(context, scene);
  clipCanvas(context, 0, frame.rowsTop, frame.width, frame.height);
  drawGridLines(context, scene, getSnapBars(scene), context.colors.surface, frame.rowsTop, gridBottom);
  drawGridLines(
    context,
    scene,
    Math.max(1, getGridBars(scene, MINIMUM_NUMBER_SPACING)),
    context.colors.divider,
    frame.rowsTop,
    gridBottom,
  );
  for (const row of scene.rows) drawRow(context, scene, row);
  context.canvas.restore();
  if (frame.rulerTop === 0) return;
  const left = frame.margin + viewport.startBar * getOverviewPointsPerBar(frame);
  const right =
    left + Math.max(3, getVisibleBarCount(frame, viewport.pointsPerBar) * getOverviewPointsPerBar(frame));
  const bottom = OVERVIEW_TOP + OVERVIEW_HEIGHT;
  const corners = [
    { x: left, y: OVERVIEW_TOP },
    { x: right, y: OVERVIEW_TOP },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  strokeLines(context, context.colors.text, [...corners, ...corners.slice(0, 1)], 1, true);
}

/** The whole song in miniature. It does not depend on the viewport, so panning does not draw it again. */
export function drawOverview(
  context: DrawingContext,
  frame: TimelineFrame,
  rows: readonly TimelineRow[],
): void {
  'worklet';
  if (frame.rulerTop === 0) return;
  const channels = rows.flatMap((row) => (row.kind === 'channel' ? [row.clips] : []));
  const pitch = Math.min(OVERVIEW_ROW_PITCH, (OVERVIEW_HEIGHT - 6) / Math.max(1, channels.length));
  const top = OVERVIEW_TOP + (OVERVIEW_HEIGHT - pitch * (channels.length - 1)) / 2;
  const getX = (bar: number): number => frame.margin + bar * getOverviewPointsPerBar(frame);
  const lines: SkPoint[] = channels.flatMap((clips, index) =>
    clips.flatMap((clip) => [
      { x: getX(clip.startBar), y: top + index * pitch },
      { x: getX(getEndBar(clip)), y: top + index * pitch },
    ]),
  );
  fillRect(
    context,
    context.colors.surface,
    frame.margin,
    OVERVIEW_TOP,
    frame.width - 2 * frame.margin,
    OVERVIEW_HEIGHT,
  );
  strokeLines(context, context.colors.textDisabled, lines, Math.max(0.75, pitch * 0.6));
}

export function drawPlayhead(
  context: DrawingContext,
  view: TimelineView,
  visibleRows: readonly TimelineRow[],
  tick: number,
): void {
  'worklet';
  const { accent } = context.colors;
  const { frame } = view;
  const overviewX = frame.margin + (tick / frame.ticksPerBar) * getOverviewPointsPerBar(frame);
  if (frame.rulerTop > 0) fillRect(context, accent, overviewX - 0.75, OVERVIEW_TOP, 1.5, OVERVIEW_HEIGHT);
  const x = convertTickToX(view, tick);
  if (x < HEADER_WIDTH - 1 || x > frame.width) return;
  const top = frame.rowsTop - PLAYHEAD_MARK_SIZE - 2;
  fillRect(
    context,
    accent,
    x - 0.75,
    top,
    1.5,
    Math.min(frame.height, frame.rowsTop + frame.rowsHeight) - top,
  );
  for (let line = 0; line < PLAYHEAD_MARK_SIZE; line += 0.5) {
    const halfWidth = (PLAYHEAD_MARK_SIZE - line) * 0.85;
    fillRect(context, accent, x - halfWidth, top + line, 2 * halfWidth, 1);
  }
  for (const row of visibleRows) if (row.kind === 'lane') drawLanePlayhead(context, view, row, tick);
}
