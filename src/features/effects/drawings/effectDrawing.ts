// The shape of an effect's drawing, and the helpers that drawings share. Paths are SVG text, for Skia and SVG alike.
import { clampNumber } from '../../../core/numbers';
import type { ParameterValues } from '../../../core/parameters';

export type DrawingFrame = Readonly<{ width: number; height: number; sampleRate: number }>;

/** `curve` is the main line, which a chain's slot shows too. `detail` is drawn faintly behind it. */
export type DrawingPaths = Readonly<{ curve: string; detail: string }>;

/** `ratio` runs from the left, or from the bottom. */
export type AxisMark = Readonly<{ ratio: number; label: string }>;

export type EffectDrawing = Readonly<{
  /** A worklet. `values` holds every parameter of the effect. */
  buildPaths: (values: ParameterValues, frame: DrawingFrame) => DrawingPaths;
  /** What the axes show, such as "Output against input, dB". */
  caption: string;
  xMarks: readonly AxisMark[];
  yMarks: readonly AxisMark[];
  /** Draws the live spectrum behind the curve; the x axis is then 20 Hz to 20 kHz. */
  hasSpectrum?: boolean;
  /** How to show the effect's live readout. */
  readout?: 'reduction' | 'cutoff';
}>;

const POINT_SPACING = 2;
/** A curve may leave the frame by this ratio, so that it runs off the edge instead of along it. */
const OVERSHOOT_RATIO = 0.1;

/** `getY` maps a ratio from the left to a ratio from the bottom. */
export function traceCurve(frame: DrawingFrame, getY: (xRatio: number) => number): string {
  'worklet';
  const segmentCount = Math.ceil(frame.width / POINT_SPACING);
  let path = '';
  for (let index = 0; index <= segmentCount; index += 1) {
    const xRatio = index / segmentCount;
    const yRatio = clampNumber(getY(xRatio), -OVERSHOOT_RATIO, 1 + OVERSHOOT_RATIO);
    path += `${index === 0 ? 'M' : 'L'}${(xRatio * frame.width).toFixed(1)} ${((1 - yRatio) * frame.height).toFixed(1)}`;
  }
  return path;
}

export function traceVerticalLine(
  frame: DrawingFrame,
  xRatio: number,
  fromRatio: number,
  toRatio: number,
): string {
  'worklet';
  return `M${(xRatio * frame.width).toFixed(1)} ${((1 - fromRatio) * frame.height).toFixed(1)}V${((1 - toRatio) * frame.height).toFixed(1)}`;
}
