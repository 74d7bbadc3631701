// A sketch of each engine's waveform, for drawing. It follows the main parameters; it is not the engine's output.
import { interpolateLinear, wrapNumber } from '../core/numbers';
import type { ParameterValues } from '../core/parameters';
import type { SynthEngine } from '../project/schema';
import { ANALOG_WAVE, EXPERIMENTAL_METHOD } from './engines/subtractiveEngines';

const HARMONIC_COUNT = 16;
/** For each FM algorithm, the operators (counted from 1) that modulate operators 1, 2 and 3. */
const FM_MODULATORS: readonly (readonly (readonly number[])[])[] = [
  [[2], [3], [4]],
  [[2], [3, 4], []],
  [[2, 3], [], [4]],
  [[2], [], [4]],
  [[2, 3, 4], [], []],
  [[4], [4], [4]],
  [[], [], [4]],
  [[], [], []],
];
/** In cycles, at full level and depth. */
const FM_FULL_INDEX = 1.2;
/** The frequency ratios of each physical model's first partials, in the order of MODEL. */
const MODEL_PARTIAL_RATIOS: readonly (readonly number[])[] = [
  [1, 2.01, 3.02, 4.05, 5.1, 6.17],
  [1, 2, 7.1],
  [1, 4, 9.9],
  [1, 4, 10.1],
  [1, 6.3],
  [0.5, 1, 1.2, 1.5, 2, 2.5],
  [1, 2, 3, 4, 5],
  [1, 2, 3],
  [1, 2, 3, 4, 5, 6, 7, 8, 9],
  [1, 2],
];

/** `phase` counts cycles of the note's pitch. */
export type WaveSketch = (phase: number) => number;
type AmplitudeCurve = (harmonic: number, position: number) => number;

const getSine = (phase: number): number => Math.sin(2 * Math.PI * phase);
const getPeak = (distance: number, width: number): number => 1 / (1 + (distance / width) ** 2);

const getSawAmplitude: AmplitudeCurve = (harmonic, position) =>
  harmonic ** interpolateLinear(-3, -0.8, position);
const getVowelAmplitude: AmplitudeCurve = (harmonic, position) =>
  getPeak(harmonic - 2 - 2 * Math.sin(Math.PI * position), 0.7) +
  0.5 * getPeak(harmonic - 4 - 7 * position, 0.8);
const getOrganAmplitude: AmplitudeCurve = (harmonic, position) =>
  [1, 2, 3, 4, 6, 8].includes(harmonic) ? harmonic ** (1.5 * position - 1.8) : 0;
const getGlassAmplitude: AmplitudeCurve = (harmonic, position) =>
  [1, 2, 4, 6, 9, 12].includes(harmonic) ? harmonic ** (1.2 * position - 1.8) : 0;
const getReedAmplitude: AmplitudeCurve = (harmonic, position) =>
  ((harmonic % 2 === 1 ? 1 : 0.7 * position ** 2) * getPeak(harmonic, 4 + 16 * position)) / harmonic;

/** In the order of WAVETABLE. */
const TABLE_CURVES: readonly AmplitudeCurve[] = [
  (harmonic, position) =>
    getSawAmplitude(harmonic, Math.min(1, 2 * position)) *
    (harmonic % 2 || Math.min(1, 2.5 * (1 - position))),
  (harmonic, position) => (1 + 4 * getPeak(harmonic - 2 ** (1 + 2.5 * position), 1)) / harmonic ** 1.3,
  getVowelAmplitude,
  getOrganAmplitude,
  (harmonic, position) => getPeak(harmonic - 1.4 - 6.2 * position, 0.55) + 0.4 / harmonic,
  getGlassAmplitude,
  (harmonic, position) => getSine(0.25 + (harmonic - 1) ** 2 * (0.013 + 0.08 * position)) ** 4 / harmonic,
  getReedAmplitude,
];
/** In the order of PAD_TIMBRE. */
const PAD_CURVES: readonly AmplitudeCurve[] = [
  (harmonic) => 1 / harmonic,
  getVowelAmplitude,
  getGlassAmplitude,
  getReedAmplitude,
  getOrganAmplitude,
  getSawAmplitude,
];

function sumHarmonics(getAmplitude: AmplitudeCurve = getSawAmplitude, position = 0): WaveSketch {
  const amplitudes = Array.from({ length: HARMONIC_COUNT }, (_, index) => getAmplitude(index + 1, position));
  return (phase) =>
    amplitudes.reduce((sum, amplitude, index) => sum + amplitude * getSine((index + 1) * phase), 0);
}

function sampleAnalogWave(wave: number, phase: number, pulseWidth = 0.5): number {
  const ratio = wrapNumber(phase, 1);
  if (wave === ANALOG_WAVE.saw) return 1 - 2 * ratio;
  if (wave === ANALOG_WAVE.pulse) return ratio < pulseWidth ? 1 : -1;
  return wave === ANALOG_WAVE.triangle ? 1 - 4 * Math.abs(wrapNumber(phase + 0.25, 1) - 0.5) : getSine(phase);
}

function sketchAnalog({
  wave1 = 0,
  wave2 = 0,
  balance = 0,
  interval = 0,
  pulseWidth,
  sub = 0,
}: ParameterValues): WaveSketch {
  return (phase) =>
    interpolateLinear(
      sampleAnalogWave(wave1, phase, pulseWidth),
      sampleAnalogWave(wave2, phase * 2 ** (interval / 12), pulseWidth),
      balance,
    ) +
    sub * getSine(phase / 2);
}

function sketchBass({ shape = 0, sub = 0, drive = 0 }: ParameterValues): WaveSketch {
  const otherWave = shape < 0.5 ? ANALOG_WAVE.sine : ANALOG_WAVE.pulse;
  return (phase) => {
    const saw = sampleAnalogWave(ANALOG_WAVE.saw, phase);
    const wave = interpolateLinear(saw, sampleAnalogWave(otherWave, phase), Math.abs(2 * shape - 1));
    return Math.tanh(wave * (0.5 + 4 * drive)) + sub * getSine(phase / 2);
  };
}

function sketchFm(values: ParameterValues): WaveSketch {
  const modulators = FM_MODULATORS[values.algorithm ?? 0] ?? [];
  const carriers = [1, 2, 3, 4].filter((operator) => !modulators.flat().includes(operator));
  function sumOperators(operators: readonly number[], phase: number): number {
    return operators.reduce((sum, operator) => {
      const modulation =
        sumOperators(modulators[operator - 1] ?? [], phase) * (values.depth ?? 0) * FM_FULL_INDEX;
      const level = (values[`op${operator}Level`] ?? 0) ** 2;
      return sum + level * getSine(phase * (values[`op${operator}Ratio`] ?? 1) + modulation);
    }, 0);
  }
  return (phase) => sumOperators(carriers, phase);
}

function sketchExperimental({ method, color = 0, texture = 0 }: ParameterValues): WaveSketch {
  if (method === EXPERIMENTAL_METHOD.formant) return sumHarmonics(getVowelAmplitude, color);
  if (method === EXPERIMENTAL_METHOD.fold)
    return (phase) => getSine((0.2 + color) * (getSine(phase) + 0.4 * texture));
  return (phase) => getSine(phase * (3 + 5 * color)) * getSine(phase * (0.5 + texture)) ** 4;
}

function sketchPluck({ position = 0, brightness = 0 }: ParameterValues): WaveSketch {
  return sumHarmonics(
    (harmonic) => getSine((harmonic * position) / 2) * harmonic ** (1.2 * brightness - 2.2),
  );
}

function sketchModel({ model = 0, hardness = 0, character = 0 }: ParameterValues): WaveSketch {
  const ratios = MODEL_PARTIAL_RATIOS[model] ?? [];
  return (phase) =>
    ratios.reduce(
      (sum, ratio, index) =>
        sum + getSine(ratio * phase + index * character * 0.2) * (index + 1) ** (1.5 * hardness - 2),
      0,
    );
}

/** The sketches are not normalized. */
export const WAVE_SKETCHES: Readonly<Record<SynthEngine, (values: ParameterValues) => WaveSketch>> = {
  wavetable: ({ table = 0, position }) => sumHarmonics(TABLE_CURVES[table], position),
  va: sketchAnalog,
  fm: sketchFm,
  bass: sketchBass,
  pad: ({ timbre = 0, shimmer = 0 }) => sumHarmonics(PAD_CURVES[timbre], 0.4 + 0.6 * shimmer),
  pluck: sketchPluck,
  experimental: sketchExperimental,
  modelled: sketchModel,
};
