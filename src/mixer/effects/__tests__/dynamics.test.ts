import { renderEffect } from '../../../../test/support/renderSound';
import {
  createTone,
  measurePeakDb,
  measureToneDb,
  sliceSeconds,
} from '../../../../test/support/signalMeasurements';
import { measurePeak } from '../../../../test/support/signals';
import { resolveValues } from '../../../core/parameters';
import { createRandomSource } from '../../../core/random';
import { COMPRESSOR, GATE, LIMITER } from '../dynamics';
import { getCompressorOutputDb, getGateOutputDb, getLimiterOutputDb } from '../transferCurves';

/** Its peaks fall on frames, and there is one in every gain segment. */
const PROBE_HZ = 3000;
const ONE_TIME_CONSTANT = 1 - 1 / Math.E;

const measureAt = (samples: Float32Array, seconds: number) =>
  measurePeakDb(sliceSeconds(samples, seconds, seconds + 0.0005));

describe('the compressor', () => {
  const params = { threshold: -30, ratio: 4, knee: 0, attack: 20, release: 100 };
  /** 24 dB above the threshold from 0.2 s to 0.7 s, which asks for 18 dB of reduction. */
  const step = createTone(PROBE_HZ, 1.2, (time) => (time >= 0.2 && time < 0.7 ? -6 : -40));

  test.each([2, 4, 20])('holds a ratio of %i', async (ratio) => {
    const { left } = await renderEffect('comp', { ...params, ratio }, step);
    expect(measureAt(left, 0.69)).toBeCloseTo(-30 + 24 / ratio, 1);
  });

  test('holds its ratio on a bass tone', async () => {
    const { left } = await renderEffect('comp', params, createTone(80, 1, -6));
    expect(measurePeakDb(sliceSeconds(left, 0.8, 0.9))).toBeCloseTo(-24, 0);
  });

  test('covers 63% of the reduction in the attack time', async () => {
    const { left } = await renderEffect('comp', params, step);
    expect(-6 - measureAt(left, 0.22)).toBeCloseTo(18 * ONE_TIME_CONSTANT, 0);
  });

  test('gives back 63% of the reduction in the release time', async () => {
    const { left } = await renderEffect('comp', { ...params, attack: 1 }, step);
    expect(-40 - measureAt(left, 0.8)).toBeCloseTo(18 * (1 - ONE_TIME_CONSTANT), 0);
  });

  test.each([-40, -25, -20, -15, -3])('follows its drawn curve at %i dB', async (inputDb) => {
    const values = resolveValues(COMPRESSOR.parameters, { threshold: -20, knee: 14, makeup: 3, mix: 0.8 });
    const { left } = await renderEffect('comp', values, createTone(PROBE_HZ, 0.5, inputDb));
    expect(measureAt(left, 0.4)).toBeCloseTo(getCompressorOutputDb(values, inputDb), 1);
  });

  test('ducks a quiet signal by the reduction that its muted sidechain asks for', async () => {
    const { left } = await renderEffect('comp', params, createTone(PROBE_HZ, 1.2, -36), { sidechain: step });
    expect(measureAt(left, 0.1)).toBeCloseTo(-36, 1);
    expect(measureAt(left, 0.69)).toBeCloseTo(-36 - 18, 1);
  });
});

describe('the limiter', () => {
  test.each([1, 2, 3, 4])('never passes its ceiling on random bursts %i', async (seed) => {
    const getRandom = createRandomSource(seed);
    const input = Float32Array.from(
      { length: 48000 },
      () => (2 * getRandom() - 1) * (getRandom() < 0.002 ? 1 : 0.03),
    );
    const { left } = await renderEffect('limiter', { gain: 24, ceiling: -6, release: 10 }, input);
    expect(measurePeakDb(left)).toBeLessThanOrEqual(-6 + 1e-5);
  });

  test('leaves a signal below its ceiling unchanged', async () => {
    const input = createTone(440, 0.5, -1);
    const limited = await renderEffect('limiter', {}, input);
    const flat = await renderEffect('eq', {}, input);
    expect(measurePeak(limited.left.map((sample, frame) => sample - flat.left[frame]!))).toBe(0);
  });

  test('follows its drawn curve above its ceiling', async () => {
    const values = resolveValues(LIMITER.parameters, { gain: 12, ceiling: -3 });
    const { left } = await renderEffect('limiter', values, createTone(PROBE_HZ, 0.5, -6));
    expect(measureAt(left, 0.4)).toBeCloseTo(getLimiterOutputDb(values, -6), 1);
  });

  test('turns a bass tone down by 12 dB without distorting it', async () => {
    const samples = sliceSeconds(
      (await renderEffect('limiter', { gain: 12 }, createTone(50, 1.5, -0.3))).left,
      0.4,
      1.4,
    );
    expect(measureToneDb(samples, 150) - measureToneDb(samples, 50)).toBeLessThan(-60);
  });
});

describe('the gate', () => {
  const values = resolveValues(GATE.parameters, { threshold: -24, range: -20, hold: 100, release: 100 });
  const burst = createTone(PROBE_HZ, 1, (time) => (time >= 0.2 && time < 0.4 ? -12 : -36));

  test.each([-30, -20])('follows its drawn curve at %i dB', async (inputDb) => {
    const { left } = await renderEffect('gate', values, createTone(PROBE_HZ, 0.3, inputDb));
    expect(measureAt(left, 0.2)).toBeCloseTo(getGateOutputDb(values, inputDb), 1);
  });

  test('stays open for its hold time', async () => {
    expect(measureAt((await renderEffect('gate', values, burst)).left, 0.495)).toBeCloseTo(-36, 1);
  });

  test('closes halfway in half of its release time', async () => {
    expect(measureAt((await renderEffect('gate', values, burst)).left, 0.55)).toBeCloseTo(-46, 0);
  });

  test('is opened by its sidechain', async () => {
    const { left } = await renderEffect('gate', values, createTone(PROBE_HZ, 1, -30), { sidechain: burst });
    expect(measureAt(left, 0.3) - measureAt(left, 0.1)).toBeCloseTo(20, 1);
  });
});
