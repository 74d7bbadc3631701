// The input-to-output curves that the dynamics and distortion editors draw. They repeat the formulas of
// engine/effects/, and tests compare them with the engine. `values` holds every parameter of the effect.
import { convertDbToGain } from '../../core/decibels';
import { clampNumber, interpolateLinear } from '../../core/numbers';
import type { ParameterValues } from '../../core/parameters';
import { DISTORTION_SHAPE } from './toneEffects';

const HARD_KNEE_DB = 0.001;
const TUBE_BIAS = 0.4;
/** The distortion turns its output down as drive rises, so that a peak of this size keeps its level. */
const REFERENCE_PEAK = 0.3;

/** The steady peak level out of the compressor, with makeup and mix, for a peak level in. */
export function getCompressorOutputDb(values: ParameterValues, inputDb: number): number {
  'worklet';
  const { threshold = 0, ratio = 1, knee = 0, makeup = 0, mix = 1 } = values;
  const kneeDb = Math.max(knee, HARD_KNEE_DB);
  const excessDb = inputDb - threshold;
  const kneeDepthDb = clampNumber(excessDb + kneeDb / 2, 0, kneeDb);
  const reductionDb =
    (1 - 1 / ratio) * (kneeDepthDb ** 2 / (2 * kneeDb) + Math.max(0, excessDb - kneeDb / 2));
  return inputDb + 20 * Math.log10(interpolateLinear(1, convertDbToGain(makeup - reductionDb), mix));
}

export function getLimiterOutputDb(values: ParameterValues, inputDb: number): number {
  'worklet';
  const { gain = 0, ceiling = 0 } = values;
  return Math.min(inputDb + gain, ceiling);
}

/** For a rising level. An open gate closes 3 dB below its threshold. */
export function getGateOutputDb(values: ParameterValues, inputDb: number): number {
  'worklet';
  const { threshold = 0, range = 0 } = values;
  return inputDb > threshold ? inputDb : inputDb + range;
}

function saturateSample(sample: number): number {
  'worklet';
  const limited = clampNumber(sample, -3, 3);
  return (limited * (27 + limited ** 2)) / (27 + 9 * limited ** 2);
}

function applyShape(shape: number, sample: number): number {
  'worklet';
  if (shape === DISTORTION_SHAPE.tube) return saturateSample(sample + TUBE_BIAS) - saturateSample(TUBE_BIAS);
  if (shape === DISTORTION_SHAPE.fold) return Math.sin(sample);
  if (shape === DISTORTION_SHAPE.soft) return saturateSample(sample);
  const limited = clampNumber(sample * 0.8, -1, 1);
  return limited * (1.25 - 0.25 * limited ** 4);
}

/** The distortion's output for one input sample, before its tone filter. */
export function getDistortionOutput(values: ParameterValues, sample: number): number {
  'worklet';
  const { shape = 0, drive = 0, output = 0, mix = 1 } = values;
  const driveGain = convertDbToGain(drive);
  const outputGain = (convertDbToGain(output) * REFERENCE_PEAK) / saturateSample(REFERENCE_PEAK * driveGain);
  return interpolateLinear(sample, applyShape(shape, sample * driveGain) * outputGain, mix);
}

/** The bitcrusher's output for one held input sample. */
export function getBitcrusherOutput(values: ParameterValues, sample: number): number {
  'worklet';
  const { bits = 16, mix = 1 } = values;
  const levelCount = 2 ** (bits - 1);
  return interpolateLinear(sample, Math.round(sample * levelCount) / levelCount, mix);
}
