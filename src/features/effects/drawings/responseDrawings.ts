// The frequency responses of the equalizer and the filter, and the axes that they share.
import type { ParameterValues } from '../../../core/parameters';
import { getEqResponseDb, getFilterResponseDb, readEqBands } from '../../../mixer/effects/filterResponse';
import { formatNumber } from '../../controls/parameterText';
import { traceCurve, type DrawingFrame, type DrawingPaths, type EffectDrawing } from './effectDrawing';

const LOWEST_HZ = 20;
const HIGHEST_HZ = 20000;
/** The graph covers this many dB, centred on 0, so that every band gain is within reach. */
export const GAIN_SPAN_DB = 42;

export function convertRatioToHz(ratio: number): number {
  'worklet';
  return LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** ratio;
}

export function convertHzToRatio(frequencyHz: number): number {
  'worklet';
  return Math.log(frequencyHz / LOWEST_HZ) / Math.log(HIGHEST_HZ / LOWEST_HZ);
}

export function convertGainToRatio(gainDb: number): number {
  'worklet';
  return 0.5 + gainDb / GAIN_SPAN_DB;
}

export function formatShortFrequency(frequencyHz: number): string {
  return frequencyHz >= 999.5
    ? `${formatNumber(frequencyHz / 1000, frequencyHz < 10000 ? 1 : 0)}k`
    : formatNumber(frequencyHz);
}

function buildEqualizerPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const bands = readEqBands(values);
  return {
    curve: traceCurve(frame, (ratio) =>
      convertGainToRatio(getEqResponseDb(bands, convertRatioToHz(ratio), frame.sampleRate)),
    ),
    detail: `M0 ${frame.height / 2}h${frame.width}`,
  };
}

function traceFilter(values: ParameterValues, frame: DrawingFrame, octaveOffset: number): string {
  'worklet';
  const { mode = 0, cutoff = HIGHEST_HZ, resonance = 0 } = values;
  const filter = { mode, cutoffHz: cutoff * 2 ** octaveOffset, resonance };
  return traceCurve(frame, (ratio) =>
    convertGainToRatio(getFilterResponseDb(filter, convertRatioToHz(ratio), frame.sampleRate)),
  );
}

/** The detail shows the two ends of the LFO's sweep. */
function buildFilterPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const { lfoDepth = 0 } = values;
  return {
    curve: traceFilter(values, frame, 0),
    detail: traceFilter(values, frame, -lfoDepth) + traceFilter(values, frame, lfoDepth),
  };
}

const RESPONSE_AXES = {
  caption: 'Gain in dB, by frequency',
  xMarks: [50, 100, 200, 500, 1000, 2000, 5000, 10000].map((hz) => ({
    ratio: convertHzToRatio(hz),
    label: formatShortFrequency(hz),
  })),
  yMarks: [-18, -12, -6, 0, 6, 12].map((gainDb) => ({
    ratio: convertGainToRatio(gainDb),
    label: formatNumber(gainDb, 0, true),
  })),
  hasSpectrum: true,
};

export const EQUALIZER_DRAWING: EffectDrawing = { ...RESPONSE_AXES, buildPaths: buildEqualizerPaths };
export const FILTER_DRAWING: EffectDrawing = {
  ...RESPONSE_AXES,
  buildPaths: buildFilterPaths,
  readout: 'cutoff',
};
