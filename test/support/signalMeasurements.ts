// Level, spectrum and pitch measurements of effects and instruments.
import { measurePeak } from './signals';

const { sin, PI } = Math;

export const SAMPLE_RATE = 48000;

export const convertToDb = (amplitude: number) => 20 * Math.log10(amplitude);
export const convertPitchToHz = (pitch: number) => 440 * 2 ** ((pitch - 69) / 12);

export function sliceSeconds(
  samples: Float32Array,
  startSeconds: number,
  endSeconds = Infinity,
  sampleRate = SAMPLE_RATE,
) {
  return samples.subarray(
    Math.round(startSeconds * sampleRate),
    Math.min(samples.length, Math.round(endSeconds * sampleRate)),
  );
}

/** `levelDb` is the peak level, or gives it for each time in seconds. */
export function createTone(
  frequencyHz: number,
  seconds: number,
  levelDb: number | ((time: number) => number),
) {
  return Float32Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, frame) => {
    const time = frame / SAMPLE_RATE;
    const amplitude = 10 ** ((typeof levelDb === 'number' ? levelDb : levelDb(time)) / 20);
    return amplitude * sin(2 * PI * frequencyHz * time);
  });
}

export const measurePeakDb = (samples: Float32Array) => convertToDb(measurePeak(samples));
export const measureEnergy = (samples: Float32Array) =>
  samples.reduce((sum, sample) => sum + sample * sample, 0);

const getDifferences = (samples: Float32Array) =>
  samples.subarray(1).map((sample, frame) => sample - samples[frame]!);
export const measureLargestStep = (samples: Float32Array) => measurePeak(getDifferences(samples));

/** The root-mean-square frequency of the spectrum, which rises with brightness. */
export function measureBrightnessHz(samples: Float32Array) {
  return (
    (Math.sqrt(measureEnergy(getDifferences(samples)) / measureEnergy(samples)) * SAMPLE_RATE) / (2 * Math.PI)
  );
}

/** The magnitude of the Fourier transform at one frequency. Of an impulse response, that is the gain. */
export function measureMagnitude(samples: Float32Array, frequencyHz: number, sampleRate = SAMPLE_RATE) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / sampleRate);
  let [newer, older] = [0, 0];
  for (let frame = 0; frame < samples.length; frame += 1) {
    const next = samples[frame]! + coefficient * newer - older;
    older = newer;
    newer = next;
  }
  return Math.sqrt(Math.max(0, newer * newer + older * older - coefficient * newer * older));
}

/** Returns a function that gives the amplitude of a sine at a frequency, through a squared Hann window. */
export function createToneMeter(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  const windowed = samples.map((sample, frame) => sample * sin((PI * frame) / samples.length) ** 4);
  return (frequencyHz: number) =>
    (measureMagnitude(windowed, frequencyHz, sampleRate) * 16) / (3 * samples.length);
}

export const measureToneDb = (samples: Float32Array, frequencyHz: number) =>
  convertToDb(createToneMeter(samples)(frequencyHz));

/** The centre of the power within `rangeCents` of `frequencyHz`, in cents from it. */
export function measureCentsOffset(
  samples: Float32Array,
  frequencyHz: number,
  sampleRate = SAMPLE_RATE,
  rangeCents = 80,
) {
  const measureTone = createToneMeter(samples, sampleRate);
  const rangeHz = frequencyHz * (2 ** (rangeCents / 1200) - 1);
  const binHz = sampleRate / samples.length;
  const binCount = Math.floor(rangeHz / binHz);
  let [totalPower, weightedHz] = [0, 0];
  for (let bin = -binCount; bin <= binCount; bin += 1) {
    const power = measureTone(frequencyHz + bin * binHz) ** 2;
    totalPower += power;
    weightedHz += power * bin * binHz;
  }
  return 1200 * Math.log2(1 + weightedHz / totalPower / frequencyHz);
}
