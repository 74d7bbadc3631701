// The checks that every factory preset must pass. `npm test` runs them on a sample, the extended run on all.
import { createRandomSource } from '../../src/core/random';
import { findFactoryPreset } from '../../src/instruments/presets/factoryPresets';
import type { FactoryPreset } from '../../src/instruments/presets/factoryPreset';
import { getSoundParameters } from '../../src/instruments/soundParameters';
import type { Sound } from '../../src/project/schema';
import { renderNotes } from './renderSound';
import { convertPitchToHz, measureCentsOffset, measurePeakDb, sliceSeconds } from './signalMeasurements';
import { measurePeak, measureRmsDb } from './signals';

/** Clouds of scattered grains have no single pitch. */
const UNPITCHED_TAGS = ['Texture', 'Sparkling'];
/** Long enough for the slow beats of an ensemble to average out at C2. */
const TUNING_SECONDS = 8;
const DECIMATION_FACTOR = 8;
/** Sixteen voices at the highest level, resonance and drive. */
const HIGHEST_EXTREME_PEAK_DB = 40;
const LONGEST_RELEASE_SECONDS = 6;

export function getPresetSound(presetId: string, params: Sound['params'] = {}): Sound {
  const { sound } = findFactoryPreset(presetId)!;
  return { ...sound, params: { ...sound.params, ...params } };
}

/** Puts half of the parameters at one of their limits. */
function createExtremeSound(sound: Sound, seed: number): Sound {
  const getRandom = createRandomSource(seed);
  const extremes = getSoundParameters(sound)
    .filter(() => getRandom() < 0.5)
    .map(({ id, minimum, maximum }) => [id, getRandom() < 0.5 ? minimum : maximum]);
  return { ...sound, params: { ...sound.params, ...Object.fromEntries(extremes) } };
}

/** The level of the loudest 200 ms. */
function measureLoudnessDb(samples: Float32Array) {
  const startTimes = Array.from({ length: 28 }, (_, index) => index / 10);
  return Math.max(
    ...startTimes.map((seconds) => measureRmsDb(sliceSeconds(samples, seconds, seconds + 0.2))),
  );
}

/** Sums to mono at a lower rate, which is quicker to analyse, and drops the end that is below -60 dB. */
function extractAudibleMono(left: Float32Array, right: Float32Array) {
  const mono = new Float32Array(Math.ceil(left.length / DECIMATION_FACTOR));
  for (let frame = 0; frame < left.length; frame += 1)
    mono[(frame / DECIMATION_FACTOR) | 0]! += left[frame]! + right[frame]!;
  const floor = measurePeak(mono) / 1000;
  const lastAudibleFrame = mono.findLastIndex((sample) => sample > floor);
  return mono.subarray(0, Math.max(mono.length / TUNING_SECONDS, lastAudibleFrame));
}

type Sweep = Readonly<{ pitches: readonly number[]; sampleRates: readonly number[]; extremeCount: number }>;

export function definePresetChecks(
  { id, tags, sound }: FactoryPreset,
  { pitches, sampleRates, extremeCount }: Sweep,
) {
  const isBass = sound.engine === 'bass' || tags.includes('Bass');

  test(`${id} is finite and bounded on notes 0-127 at parameter extremes`, async () => {
    const notes = Array.from({ length: 128 }, (_, pitch) => ({
      pitch,
      startSeconds: pitch / 100,
      seconds: 0.05,
      velocity: 127,
    }));
    for (let seed = 0; seed < extremeCount; seed += 1) {
      const { left, faultCount } = await renderNotes(
        createExtremeSound(sound, seed + 1000 * id.length),
        notes,
        1.5,
      );
      expect(faultCount).toBe(0);
      expect(measurePeakDb(left)).toBeLessThan(HIGHEST_EXTREME_PEAK_DB);
    }
  });

  test(`${id} ends in exact silence after note-off`, async () => {
    const { left } = await renderNotes(sound, [{ pitch: 57, seconds: 0.4 }], LONGEST_RELEASE_SECONDS + 1);
    expect(measurePeak(sliceSeconds(left, LONGEST_RELEASE_SECONDS + 0.5))).toBe(0);
  });

  test(`${id} is as loud as the other presets`, async () => {
    const { left } = await renderNotes(sound, [{ pitch: isBass ? 43 : 60, seconds: 3 }], 3);
    expect(Math.abs(measureLoudnessDb(left) - (isBass ? -17 : -21))).toBeLessThan(3);
  });

  if (tags.some((tag) => UNPITCHED_TAGS.includes(tag))) return;
  test(`${id} is within 5 cents`, async () => {
    for (const sampleRate of sampleRates) {
      for (const pitch of pitches) {
        const { left, right } = await renderNotes(
          sound,
          [{ pitch, seconds: TUNING_SECONDS }],
          TUNING_SECONDS,
          { sampleRate },
        );
        const cents = measureCentsOffset(
          extractAudibleMono(left, right),
          convertPitchToHz(pitch),
          sampleRate / DECIMATION_FACTOR,
        );
        expect({ sampleRate, pitch, cents }).toEqual({ sampleRate, pitch, cents: expect.closeTo(0, -1) });
      }
    }
  });
}
