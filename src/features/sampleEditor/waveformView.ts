// The geometry of the waveform editor. A view is the range of frames that fills its width.
import type { FrameRange } from '../../core/frameRange';
import { clampNumber } from '../../core/numbers';
import { formatMinutes } from '../projects/projectText';

export const OVERVIEW_HEIGHT = 30;
export const FLAG_TOP = OVERVIEW_HEIGHT + 10;
export const FLAG_HEIGHT = 22;
export const WAVEFORM_TOP = FLAG_TOP + FLAG_HEIGHT;
export const RULER_HEIGHT = 24;
export const HANDLE_WIDTH = 18;
export const HANDLE_HEIGHT = 44;
/** Room on each side of the view for the handles, which stand outside the selection. */
export const SIDE_INSET = HANDLE_WIDTH + 4;
export const FEWEST_VISIBLE_FRAMES = 24;

const GRAB_DISTANCE = 22;
const RULER_STEPS_SECONDS = [
  0.0001, 0.0002, 0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120,
  300, 600,
];
const MOST_RULER_LABELS = 6;

/** `intervalFrames` is the distance to the next mark. */
export type RulerMark = Readonly<{ frame: number; intervalFrames: number; label: string }>;

export function getFramesPerPoint(view: FrameRange, width: number): number {
  'worklet';
  return (view.endFrame - view.startFrame) / (width - 2 * SIDE_INSET);
}

export function convertFrameToX(view: FrameRange, width: number, frame: number): number {
  'worklet';
  return SIDE_INSET + (frame - view.startFrame) / getFramesPerPoint(view, width);
}

export function convertXToFrame(view: FrameRange, width: number, x: number): number {
  'worklet';
  return view.startFrame + (x - SIDE_INSET) * getFramesPerPoint(view, width);
}

/** Returns a view of about `spanFrames` inside the sample, with `anchorFrame` at `anchorRatio` of its width. */
export function createConstrainedView(
  frameCount: number,
  spanFrames: number,
  anchorFrame: number,
  anchorRatio = 0.5,
): FrameRange {
  'worklet';
  const span = Math.min(frameCount, Math.max(FEWEST_VISIBLE_FRAMES, spanFrames));
  const startFrame = clampNumber(anchorFrame - anchorRatio * span, 0, frameCount - span);
  return { startFrame, endFrame: startFrame + span };
}

/** Returns the index of the edge that a finger at `x` holds, or -1. */
export function findEdgeAt(edges: readonly number[], view: FrameRange, width: number, x: number): number {
  'worklet';
  let nearest = { index: -1, distance: GRAB_DISTANCE };
  for (let index = 0; index < edges.length; index += 1) {
    const side = Number(index === edges.length - 1) - Number(index === 0);
    const distance = Math.abs(
      convertFrameToX(view, width, edges[index] ?? 0) + (side * HANDLE_WIDTH) / 2 - x,
    );
    if (distance < nearest.distance) nearest = { index, distance };
  }
  return nearest.index;
}

/** The first and last edge pass over slice markers, which are dropped; a marker stops at its neighbours. */
export function moveEdge(
  edges: readonly number[],
  index: number,
  frame: number,
  frameCount: number,
): number[] {
  'worklet';
  const startFrame = edges[0] ?? 0;
  const endFrame = edges[edges.length - 1] ?? frameCount;
  if (index === 0) {
    const moved = clampNumber(Math.round(frame), 0, endFrame - 1);
    return [moved, ...edges.slice(1).filter((edge) => edge > moved)];
  }
  if (index === edges.length - 1) {
    const moved = clampNumber(Math.round(frame), startFrame + 1, frameCount);
    return [...edges.slice(0, -1).filter((edge) => edge < moved), moved];
  }
  const moved = clampNumber(Math.round(frame), (edges[index - 1] ?? 0) + 1, (edges[index + 1] ?? 0) - 1);
  return edges.map((edge, other) => (other === index ? moved : edge));
}

/** Returns the slice that holds `frame`, or -1. */
export function findSliceIndex(edges: readonly number[], frame: number): number {
  'worklet';
  return edges.findIndex((edge, index) => frame >= edge && frame < (edges[index + 1] ?? -1));
}

/** Minutes need the room of the decimals, so they are shown only between whole seconds. */
function formatRulerTime(seconds: number, stepSeconds: number): string {
  return seconds >= 60 && stepSeconds >= 1 ? formatMinutes(seconds) : `${Number(seconds.toFixed(4))}s`;
}

export function listRulerMarks(view: FrameRange, sampleRate: number): RulerMark[] {
  const spanSeconds = (view.endFrame - view.startFrame) / sampleRate;
  const step =
    RULER_STEPS_SECONDS.find((seconds) => spanSeconds / seconds <= MOST_RULER_LABELS) ?? spanSeconds;
  // Starts before the view, so that the ticks between marks reach its left edge.
  const firstIndex = Math.floor(view.startFrame / sampleRate / step);
  return Array.from({ length: MOST_RULER_LABELS + 2 }, (_, index) => (firstIndex + index) * step)
    .filter((seconds) => seconds * sampleRate <= view.endFrame)
    .map((seconds) => ({
      frame: seconds * sampleRate,
      intervalFrames: step * sampleRate,
      label: formatRulerTime(seconds, step),
    }));
}
