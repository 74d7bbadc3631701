// Output against input, for the dynamics, the distortion and the bitcrusher.
import type { ParameterValues } from '../../../core/parameters';
import {
  getBitcrusherOutput,
  getCompressorOutputDb,
  getDistortionOutput,
  getGateOutputDb,
  getLimiterOutputDb,
} from '../../../mixer/effects/transferCurves';
import { formatNumber } from '../../controls/parameterText';
import {
  traceCurve,
  traceVerticalLine,
  type AxisMark,
  type DrawingFrame,
  type DrawingPaths,
  type EffectDrawing,
} from './effectDrawing';

/** The level axes run from a floor to this many dB over full scale. */
const HEADROOM_DB = 6;
const TEST_TONE_HZ = 100;
const TEST_TONE_PEAK = 0.8;

function convertLevelToRatio(levelDb: number, floorDb: number): number {
  'worklet';
  return (levelDb - floorDb) / (HEADROOM_DB - floorDb);
}

function defineDynamicsDrawing(
  getOutputDb: (values: ParameterValues, inputDb: number) => number,
  floorDb: number,
): EffectDrawing {
  const marks = [0.8, 0.6, 0.4, 0.2, 0].map((fraction): AxisMark => ({
    ratio: convertLevelToRatio(fraction * floorDb, floorDb),
    label: formatNumber(fraction * floorDb),
  }));
  return {
    caption: 'Output against input, dB',
    xMarks: marks,
    yMarks: marks,
    readout: 'reduction',
    buildPaths: (values, frame) => {
      'worklet';
      const thresholdDb = values.threshold ?? (values.ceiling ?? 0) - (values.gain ?? 0);
      return {
        curve: traceCurve(frame, (ratio) =>
          convertLevelToRatio(getOutputDb(values, floorDb + ratio * (HEADROOM_DB - floorDb)), floorDb),
        ),
        detail: `M0 ${frame.height}L${frame.width} 0${traceVerticalLine(frame, convertLevelToRatio(thresholdDb, floorDb), 0, 1)}`,
      };
    },
  };
}

function getTestTone(ratio: number): number {
  'worklet';
  return TEST_TONE_PEAK * Math.sin(2 * Math.PI * ratio);
}

function buildDistortionPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  return {
    curve: traceCurve(frame, (ratio) => 0.5 + getDistortionOutput(values, getTestTone(ratio)) / 2),
    detail: traceCurve(frame, (ratio) => 0.5 + getTestTone(ratio) / 2),
  };
}

function buildBitcrusherPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const holdCount = (values.rate ?? frame.sampleRate) / TEST_TONE_HZ;
  return {
    curve: traceCurve(
      frame,
      (ratio) =>
        0.5 + getBitcrusherOutput(values, getTestTone(Math.floor(ratio * holdCount) / holdCount)) / 2,
    ),
    detail: traceCurve(frame, (ratio) => 0.5 + getTestTone(ratio) / 2),
  };
}

const TONE_AXES = {
  caption: `A ${TEST_TONE_HZ} Hz tone, in and out`,
  xMarks: [0.2, 0.4, 0.6, 0.8].map((ratio) => ({
    ratio,
    label: `${formatNumber((1000 * ratio) / TEST_TONE_HZ)} ms`,
  })),
  yMarks: [-0.5, 0, 0.5].map((sample) => ({ ratio: 0.5 + sample / 2, label: formatNumber(sample, 1, true) })),
};

export const COMPRESSOR_DRAWING = defineDynamicsDrawing(getCompressorOutputDb, -60);
export const LIMITER_DRAWING = defineDynamicsDrawing(getLimiterOutputDb, -30);
export const GATE_DRAWING = defineDynamicsDrawing(getGateOutputDb, -80);
export const DISTORTION_DRAWING: EffectDrawing = { ...TONE_AXES, buildPaths: buildDistortionPaths };
export const BITCRUSHER_DRAWING: EffectDrawing = { ...TONE_AXES, buildPaths: buildBitcrusherPaths };
