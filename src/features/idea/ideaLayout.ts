// Where an idea's rows, events, grid lines and pitch contour are drawn.
import { formatPitch, isBlackKey } from '../../core/pitches';
import { convertTicksToSeconds, getTicksPerBeat, TICKS_PER_STEP, type TimeSignature } from '../../core/ticks';
import type { IdeaMode } from '../../idea/idea';
import { MAXIMUM_VELOCITY } from '../../project/limits';
import { CELL_GAP } from '../../theme/metrics';
import { MAXIMUM_IDEA_SECONDS } from '../../transcription/detectMelody';
import { FRAME_SECONDS } from '../../transcription/voiceFrames';
import type { Size } from '../controls/useMeasuredSize';
import type { IdeaResult } from './useIdeaDraft';

export const LABEL_WIDTH = 42;
export const WAVEFORM_HEIGHT = 56;
/** In the order of DRUM_LABELS. */
export const DRUM_NAMES = ['Kick', 'Snare', 'Hat'] as const;
const GRID_TOP = 6;
const MINIMUM_POINTS_PER_SECOND = 44;
const MINIMUM_PITCH_ROW_COUNT = 13;
const DEFAULT_CENTER_PITCH = 62;
const MINIMUM_LABEL_ROW_HEIGHT = 11;
const EMPTY_BEAT_COUNT = 8;
const MINIMUM_EVENT_WIDTH = 4;
const TAP_RADIUS = 28;
/** A larger move between two frames starts a new stroke of the contour. */
const CONTOUR_BREAK_SEMITONES = 3;

export type Box = Readonly<{ x: number; y: number; width: number; height: number }>;
type EventBox = Box & Readonly<{ id: number }>;
type Row = Readonly<{ y: number; label: string | undefined; isShaded: boolean }>;

/** An x is counted from the first beat, right of the labels. */
export type IdeaLayout = Readonly<{
  rows: readonly Row[];
  rowHeight: number;
  gridTop: number;
  gridHeight: number;
  viewWidth: number;
  contentWidth: number;
  originSeconds: number;
  endSeconds: number;
  pointsPerSecond: number;
  beatLines: readonly Readonly<{ x: number; isBarLine: boolean }>[];
  /** The lines that divide drum rows into step cells. Empty for a melody. */
  stepLineXs: readonly number[];
  eventBoxes: readonly EventBox[];
  contourPath: string;
}>;

/** From the top row to the bottom one. */
function listRowValues(mode: IdeaMode, result: IdeaResult | undefined): number[] {
  if (mode === 'drums') return DRUM_NAMES.map((_, row) => row);
  const pitches = result?.shownEvents.map((event) => event.row) ?? [DEFAULT_CENTER_PITCH];
  const [lowest, highest] = [Math.min(...pitches), Math.max(...pitches)];
  const rowCount = Math.max(MINIMUM_PITCH_ROW_COUNT, highest - lowest + 3);
  const topPitch = Math.floor((lowest + highest + rowCount) / 2);
  return Array.from({ length: rowCount }, (_, index) => topPitch - index);
}

function describeRow(mode: IdeaMode, value: number, rowHeight: number): Omit<Row, 'y'> {
  if (mode === 'drums') return { label: DRUM_NAMES[value]?.toUpperCase(), isShaded: true };
  const name = formatPitch(value);
  const hasLabel = !isBlackKey(value) && (rowHeight >= MINIMUM_LABEL_ROW_HEIGHT || /^[CG]/.test(name));
  return { label: hasLabel ? name : undefined, isShaded: !isBlackKey(value) };
}

function buildContourPath(
  contour: readonly number[],
  getX: (seconds: number) => number,
  getY: (pitch: number) => number,
): string {
  const commands = contour.map((pitch, frame) => {
    if (pitch === 0) return '';
    const isJoined = Math.abs(pitch - (contour[frame - 1] ?? 0)) < CONTOUR_BREAK_SEMITONES;
    return `${isJoined ? 'L' : 'M'}${getX(frame * FRAME_SECONDS).toFixed(1)} ${getY(pitch).toFixed(1)}`;
  });
  return `M0 0${commands.join('')}`;
}

export function getIdeaSeconds(durationMs: number): number {
  return Math.min(MAXIMUM_IDEA_SECONDS, durationMs / 1000);
}

/** Without a `result` it lays out an empty grid. */
export function layOutIdea(
  { width, height }: Size,
  mode: IdeaMode,
  timeSig: TimeSignature,
  result: IdeaResult | undefined,
): IdeaLayout {
  const viewWidth = Math.max(1, width - LABEL_WIDTH);
  const gridHeight = Math.max(1, height - GRID_TOP - WAVEFORM_HEIGHT);
  const rowValues = listRowValues(mode, result);
  const rowHeight = gridHeight / rowValues.length;
  const getRowY = (value: number): number => GRID_TOP + Math.abs(value - (rowValues[0] ?? 0)) * rowHeight;

  const { originSeconds = 0, tempoBpm = 60 } = result?.timing ?? {};
  const beatSeconds = convertTicksToSeconds(getTicksPerBeat(timeSig), tempoBpm);
  const endSeconds = result ? getIdeaSeconds(result.idea.sample.durationMs) : EMPTY_BEAT_COUNT * beatSeconds;
  const lastEvent = result?.shownEvents.at(-1);
  const eventSeconds = lastEvent
    ? convertTicksToSeconds(lastEvent.startTick + lastEvent.lengthTicks, tempoBpm)
    : endSeconds;
  const beatCount = Math.max(timeSig[0], Math.ceil(eventSeconds / beatSeconds));
  const pointsPerSecond = Math.max(
    result ? MINIMUM_POINTS_PER_SECOND : 0,
    (viewWidth - 1) / (beatCount * beatSeconds),
  );
  const convertTicksToPoints = (ticks: number): number =>
    convertTicksToSeconds(ticks, tempoBpm) * pointsPerSecond;

  const stepWidth = convertTicksToPoints(TICKS_PER_STEP);
  const stepLineCount = mode === 'drums' ? (beatCount * getTicksPerBeat(timeSig)) / TICKS_PER_STEP : 0;
  const eventBoxes = (result?.shownEvents ?? []).map(({ id, startTick, lengthTicks, row, velocity }) => {
    const fullWidth = Math.max(MINIMUM_EVENT_WIDTH, convertTicksToPoints(lengthTicks) - 1);
    const boxHeight = (rowHeight - 1) * (mode === 'drums' ? 0.2 + (0.8 * velocity) / MAXIMUM_VELOCITY : 1);
    return {
      id,
      x: convertTicksToPoints(startTick),
      y: getRowY(row) + rowHeight - 1 - boxHeight,
      width: mode === 'drums' ? Math.max(MINIMUM_EVENT_WIDTH, stepWidth - CELL_GAP) : fullWidth,
      height: boxHeight,
    };
  });
  return {
    rows: rowValues.map((value) => ({ y: getRowY(value), ...describeRow(mode, value, rowHeight) })),
    rowHeight,
    gridTop: GRID_TOP,
    gridHeight,
    viewWidth,
    contentWidth: beatCount * beatSeconds * pointsPerSecond + 1,
    originSeconds,
    endSeconds,
    pointsPerSecond,
    beatLines: Array.from({ length: beatCount + 1 }, (_, index) => ({
      x: index * beatSeconds * pointsPerSecond,
      isBarLine: index % timeSig[0] === 0,
    })),
    stepLineXs: Array.from({ length: stepLineCount }, (_, index) => index * stepWidth),
    eventBoxes,
    contourPath: buildContourPath(
      result?.idea.contour ?? [],
      (seconds) => (seconds - originSeconds) * pointsPerSecond,
      (pitch) => GRID_TOP + ((rowValues[0] ?? 0) - pitch + 0.5) * rowHeight,
    ),
  };
}

export function buildBoxesPath(boxes: readonly Box[]): string {
  return `M0 0${boxes.map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}Z`).join('')}`;
}

/** Returns the id of the nearest event within a finger's reach. */
export function findEventId({ eventBoxes }: IdeaLayout, x: number, y: number): number | undefined {
  const distances = eventBoxes.map((box) =>
    Math.hypot(Math.max(0, box.x - x, x - box.x - box.width), Math.max(0, box.y - y, y - box.y - box.height)),
  );
  const shortest = Math.min(...distances);
  return shortest <= TAP_RADIUS ? eventBoxes[distances.indexOf(shortest)]?.id : undefined;
}
