// What the reverb, the delay and the chorus do over time.
import type { ParameterValues } from '../../../core/parameters';
import { DELAY_TIMES } from '../../../mixer/effects/timeEffects';
import { formatNumber } from '../../controls/parameterText';
import {
  traceCurve,
  traceVerticalLine,
  type DrawingFrame,
  type DrawingPaths,
  type EffectDrawing,
} from './effectDrawing';

/** The reverb's time axis is a square root, so that pre-delay and a long tail both show. */
const REVERB_SECONDS = 9;
/** The ratio of the height at which 0 dB lies; the bottom is -60 dB. */
const REVERB_TOP_RATIO = 0.8;
const DELAY_QUARTERS = DELAY_TIMES.map((time) => time.quarters);
const SHOWN_QUARTERS = 8;
const ECHO_HEIGHT_RATIO = 0.38;
const QUIETEST_ECHO = 0.01;
const PING_PONG_MODE = 1;
const CHORUS_SECONDS = 4;

/** The detail sketches the reflections: a larger room spaces them out, and damping shortens their treble. */
function buildReverbPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const { decay = 1, preDelay = 0, size = 0, damping = 0 } = values;
  const getLevel = (ratio: number, decaySeconds: number): number => {
    const seconds = ratio ** 2 * REVERB_SECONDS - preDelay / 1000;
    return seconds < 0 ? 0 : REVERB_TOP_RATIO * Math.max(0, 1 - seconds / decaySeconds);
  };
  let detail = 'M0 0';
  for (let ratio = 0; ratio < 1; ratio += (3 + 6 * size) / frame.width) {
    detail += traceVerticalLine(frame, ratio, 0, getLevel(ratio, decay * (1 - 0.8 * damping)));
  }
  return { curve: traceCurve(frame, (ratio) => getLevel(ratio, decay)), detail };
}

/** The left channel points up and the right one down. */
function buildDelayPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const { time = 0, mode = 0, feedback = 0 } = values;
  const quarters = DELAY_QUARTERS[Math.round(time)] ?? 1;
  let curve = 'M0 0';
  for (
    let index = 0;
    (index + 1) * quarters < SHOWN_QUARTERS && feedback ** index > QUIETEST_ECHO;
    index += 1
  ) {
    const reach = ECHO_HEIGHT_RATIO * Math.sqrt(feedback ** index);
    const hasLeft = mode !== PING_PONG_MODE || index % 2 === 0;
    const hasRight = mode !== PING_PONG_MODE || index % 2 === 1;
    curve += traceVerticalLine(
      frame,
      ((index + 1) * quarters) / SHOWN_QUARTERS,
      0.5 - (hasRight ? reach : 0),
      0.5 + (hasLeft ? reach : 0),
    );
  }
  return { curve, detail: `M0 ${frame.height / 2}h${frame.width}` };
}

/** The curve is the left side's modulation and the detail is the right side's. */
function buildChorusPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const { rate = 1, depth = 0, width = 0 } = values;
  const traceSide = (phase: number): string =>
    traceCurve(
      frame,
      (ratio) => 0.5 + 0.4 * depth * Math.sin(2 * Math.PI * (ratio * CHORUS_SECONDS * rate + phase)),
    );
  return { curve: traceSide(0), detail: traceSide(width / 2) };
}

export const REVERB_DRAWING: EffectDrawing = {
  buildPaths: buildReverbPaths,
  caption: 'The tail in dB, over time',
  xMarks: [0.1, 0.5, 2, 4, 7].map((seconds) => ({
    ratio: Math.sqrt(seconds / REVERB_SECONDS),
    label: `${seconds} s`,
  })),
  yMarks: [-40, -20, 0].map((levelDb) => ({
    ratio: REVERB_TOP_RATIO * (1 + levelDb / 60),
    label: formatNumber(levelDb),
  })),
};

export const DELAY_DRAWING: EffectDrawing = {
  buildPaths: buildDelayPaths,
  caption: 'Echoes, in quarter notes',
  xMarks: [1, 2, 3, 4, 5, 6, 7].map((quarter) => ({
    ratio: quarter / SHOWN_QUARTERS,
    label: String(quarter),
  })),
  yMarks: [
    { ratio: 0.25, label: 'R' },
    { ratio: 0.75, label: 'L' },
  ],
};

export const CHORUS_DRAWING: EffectDrawing = {
  buildPaths: buildChorusPaths,
  caption: 'Delay sweep, left and right',
  xMarks: [1, 2, 3].map((seconds) => ({ ratio: seconds / CHORUS_SECONDS, label: `${seconds} s` })),
  yMarks: [{ ratio: 0.5, label: '0' }],
};
