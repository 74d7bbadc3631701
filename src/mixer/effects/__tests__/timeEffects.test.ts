import { renderEffect, renderImpulseResponse } from '../../../../test/support/renderSound';
import {
  convertToDb,
  createTone,
  measureBrightnessHz,
  measureCentsOffset,
  measureEnergy,
  measureMagnitude,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../../../test/support/signalMeasurements';
import { measurePeak } from '../../../../test/support/signals';
import { DELAY_TIMES } from '../timeEffects';

const findOnsetFrame = (samples: Float32Array) => samples.findIndex((sample) => Math.abs(sample) > 0.005);

describe('the reverb', () => {
  /** The energy from 300 Hz to 1 kHz, where decay times are quoted. */
  function measureMidrangeDb(samples: Float32Array) {
    const windowed = samples.map((sample, frame) => sample * Math.sin((Math.PI * frame) / samples.length));
    const powers = Array.from(
      { length: 70 },
      (_, index) => measureMagnitude(windowed, 300 + 10 * index) ** 2,
    );
    return 10 * Math.log10(powers.reduce((sum, power) => sum + power));
  }

  test.each([
    { decay: 0.4, size: 0.1 },
    { decay: 1.8, size: 0.6 },
    { decay: 4, size: 1 },
    { decay: 12, size: 0.3 },
  ])('decays within 15% of $decay s at size $size', async ({ decay, size }) => {
    const { left } = await renderImpulseResponse('reverb', { decay, size, mix: 1 }, decay);
    const measureFrom = (ratio: number) =>
      measureMidrangeDb(sliceSeconds(left, ratio * decay, (ratio + 0.25) * decay));
    const measuredSeconds = (0.5 * decay * 60) / (measureFrom(0.15) - measureFrom(0.65));
    expect(Math.abs(measuredSeconds / decay - 1)).toBeLessThan(0.15);
  });

  test('starts after its pre-delay', async () => {
    const { left } = await renderImpulseResponse('reverb', { preDelay: 80, mix: 1 }, 0.3);
    expect(findOnsetFrame(left)).toBe(0.08 * SAMPLE_RATE);
  });

  test('has a darker tail with more damping', async () => {
    const measureWith = async (damping: number) =>
      measureBrightnessHz(
        sliceSeconds((await renderImpulseResponse('reverb', { damping, mix: 1 }, 1)).left, 0.7),
      );
    expect(await measureWith(0.9)).toBeLessThan(0.6 * (await measureWith(0.1)));
  });

  test('turns a click into a tail as dense as noise, with no single echo standing out', async () => {
    const samples = sliceSeconds((await renderImpulseResponse('reverb', { mix: 1 }, 0.4)).left, 0.2, 0.3);
    const crestFactor = measurePeak(samples) / Math.sqrt(measureEnergy(samples) / samples.length);
    expect(crestFactor).toBeLessThan(5.5);
  });

  test('has uncorrelated channels', async () => {
    const { left, right } = await renderImpulseResponse('reverb', { mix: 1 }, 1);
    const correlation =
      left.reduce((sum, sample, frame) => sum + sample * right[frame]!, 0) / measureEnergy(left);
    expect(Math.abs(correlation)).toBeLessThan(0.15);
  });
});

describe('the delay', () => {
  const QUARTER = DELAY_TIMES.findIndex(({ label }) => label === '1/4');
  const params = { time: QUARTER, feedback: 0.5, lowCut: 20, highCut: 20000, mix: 1 };
  /** `echoNumber` counts from 1, at 120 BPM. */
  const measureEchoDb = (samples: Float32Array, echoNumber: number, frequencyHz = 1000) =>
    convertToDb(measureMagnitude(sliceSeconds(samples, echoNumber / 2, (echoNumber + 1) / 2), frequencyHz));

  test.each(DELAY_TIMES.map((choice, time) => ({ ...choice, time })))(
    'echoes after $label at 93 BPM',
    async ({ quarters, time }) => {
      const { left } = await renderImpulseResponse('delay', { ...params, time }, 1.5, 93);
      expect(findOnsetFrame(left)).toBe(Math.round((quarters * 60 * SAMPLE_RATE) / 93));
    },
  );

  test('scales each echo by its feedback', async () => {
    const { left } = await renderImpulseResponse('delay', params, 2);
    expect(measureEchoDb(left, 3) - measureEchoDb(left, 2)).toBeCloseTo(convertToDb(0.5), 1);
  });

  test('filters each echo again', async () => {
    const { left } = await renderImpulseResponse('delay', { ...params, highCut: 1000 }, 2);
    expect(measureEchoDb(left, 3) - measureEchoDb(left, 2)).toBeCloseTo(convertToDb(0.5) - 3, 0);
  });

  test('alternates sides in ping-pong mode', async () => {
    const { left, right } = await renderImpulseResponse('delay', { ...params, mode: 1 }, 2);
    expect(
      [1, 2, 3].map((echoNumber) => measureEchoDb(left, echoNumber) > measureEchoDb(right, echoNumber) + 60),
    ).toEqual([true, false, true]);
    expect(measureEchoDb(right, 2)).toBeGreaterThan(-6);
  });
});

test('the chorus bends the two channels in opposite directions', async () => {
  const { left, right } = await renderEffect(
    'chorus',
    { rate: 0.5, depth: 0.5, mix: 1 },
    createTone(1000, 1.5, -12),
  );
  // A swing of 2.5 ms at 0.5 Hz detunes by up to 13.6 cents.
  expect(measureCentsOffset(sliceSeconds(left, 0.85, 1.15), 1000)).toBeCloseTo(13.4, 0);
  expect(measureCentsOffset(sliceSeconds(right, 0.85, 1.15), 1000)).toBeCloseTo(-13.4, 0);
});
