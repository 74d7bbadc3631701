// The frequency responses that the equalizer and filter editors draw. They repeat the designs of
// engine/dsp/StateVariableFilter.h and engine/effects/Equalizer.cpp, and tests compare them with the engine.
import { clampNumber } from '../../core/numbers';
import type { ParameterValues } from '../../core/parameters';
import { EQ_BAND_COUNT, EQ_BAND_TYPE, getEqBandParameterIds } from './equalizer';
import { FILTER_MODE } from './toneEffects';

const HIGHEST_CYCLES_PER_FRAME = 0.48;
/** Keeps the bottom of a notch or a cut finite. */
const LOWEST_POWER_GAIN = 1e-12;

export type EqBand = Readonly<{ type: number; frequencyHz: number; gainDb: number; q: number }>;

/** The filter effect's settings, or a synth filter's. `mode` is a FILTER_MODE value. */
export type FilterSettings = Readonly<{ mode: number; cutoffHz: number; resonance: number }>;

/** How much of a two-pole filter's input, band-pass and low-pass outputs is heard. */
type OutputGains = readonly [input: number, band: number, low: number];

/** `frequencyHz` over `cutoffHz` on the warped frequency axis of the bilinear transform. */
function getWarpedRatio(frequencyHz: number, cutoffHz: number, sampleRate: number): number {
  'worklet';
  const frequency = clampNumber(frequencyHz / sampleRate, 0, 0.5);
  const cutoff = clampNumber(cutoffHz / sampleRate, 0, HIGHEST_CYCLES_PER_FRAME);
  return Math.tan(Math.PI * frequency) / Math.tan(Math.PI * cutoff);
}

function getStageResponseDb(ratio: number, damping: number, gains: OutputGains): number {
  'worklet';
  const poleReal = 1 - ratio * ratio;
  const poleImaginary = damping * ratio;
  const real = gains[0] * poleReal + gains[2];
  const imaginary = gains[0] * poleImaginary + gains[1] * ratio;
  const powerGain = (real ** 2 + imaginary ** 2) / (poleReal ** 2 + poleImaginary ** 2);
  return 10 * Math.log10(Math.max(LOWEST_POWER_GAIN, powerGain));
}

/** `values` holds every parameter of the equalizer, as `resolveValues` returns them. */
export function readEqBands(values: ParameterValues): EqBand[] {
  'worklet';
  const bands: EqBand[] = [];
  for (let bandIndex = 0; bandIndex < EQ_BAND_COUNT; bandIndex += 1) {
    const ids = getEqBandParameterIds(bandIndex);
    bands.push({
      type: values[ids.type] ?? EQ_BAND_TYPE.bell,
      frequencyHz: values[ids.frequency] ?? 1000,
      gainDb: values[ids.gain] ?? 0,
      q: values[ids.q] ?? 1,
    });
  }
  return bands;
}

export function getEqBandResponseDb(band: EqBand, frequencyHz: number, sampleRate: number): number {
  'worklet';
  const ratio = getWarpedRatio(frequencyHz, band.frequencyHz, sampleRate);
  const damping = 1 / band.q;
  const root = 10 ** (band.gainDb / 40);
  const gain = root * root;
  switch (band.type) {
    case EQ_BAND_TYPE.lowCut:
      return getStageResponseDb(ratio, damping, [1, -damping, -1]);
    case EQ_BAND_TYPE.highCut:
      return getStageResponseDb(ratio, damping, [0, 0, 1]);
    case EQ_BAND_TYPE.lowShelf:
      return getStageResponseDb(ratio * Math.sqrt(root), damping, [1, (root - 1) * damping, gain - 1]);
    case EQ_BAND_TYPE.highShelf:
      return getStageResponseDb(ratio / Math.sqrt(root), damping, [gain, (root - gain) * damping, 1 - gain]);
    default:
      return getStageResponseDb(ratio, damping / root, [1, ((gain - 1) * damping) / root, 0]);
  }
}

export function getEqResponseDb(bands: readonly EqBand[], frequencyHz: number, sampleRate: number): number {
  'worklet';
  let responseDb = 0;
  for (const band of bands) responseDb += getEqBandResponseDb(band, frequencyHz, sampleRate);
  return responseDb;
}

/** The fully wet response, with the LFO and any envelope at rest. */
export function getFilterResponseDb(filter: FilterSettings, frequencyHz: number, sampleRate: number): number {
  'worklet';
  const ratio = getWarpedRatio(frequencyHz, filter.cutoffHz, sampleRate);
  const damping = 2 ** (1 - 5 * filter.resonance);
  const gain = Math.sqrt(Math.min(1, 2 * damping));
  switch (filter.mode) {
    case FILTER_MODE.bandPass:
      return getStageResponseDb(ratio, damping, [0, Math.sqrt(2 * damping), 0]);
    case FILTER_MODE.highPass:
      return getStageResponseDb(ratio, damping, [gain, -damping * gain, -gain]);
    case FILTER_MODE.notch:
      return getStageResponseDb(ratio, damping, [1, -damping, 0]);
    case FILTER_MODE.lowPass24:
      return (
        getStageResponseDb(ratio, damping, [0, 0, gain]) + getStageResponseDb(ratio, Math.SQRT2, [0, 0, 1])
      );
    default:
      return getStageResponseDb(ratio, damping, [0, 0, gain]);
  }
}
