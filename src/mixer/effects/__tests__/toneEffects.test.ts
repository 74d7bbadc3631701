import { renderEffect } from '../../../../test/support/renderSound';
import {
  convertToDb,
  createTone,
  createToneMeter,
  measureToneDb,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../../../test/support/signalMeasurements';
import { measurePeak } from '../../../../test/support/signals';
import { resolveValues } from '../../../core/parameters';
import { BITCRUSHER, DISTORTION, DISTORTION_SHAPE } from '../toneEffects';
import { getBitcrusherOutput, getDistortionOutput } from '../transferCurves';

describe.each(Object.entries(DISTORTION_SHAPE))('the %s distortion', (_, shape) => {
  const values = resolveValues(DISTORTION.parameters, { shape, drive: 12, tone: 20000 });

  test.each([1010, 4990])(
    'has no alias above -60 dB on a %i Hz tone at 12 dB of drive',
    async (frequencyHz) => {
      const { left } = await renderEffect('distortion', values, createTone(frequencyHz, 1, -6));
      const measureTone = createToneMeter(sliceSeconds(left, 0.2, 0.9));
      const aliasLevels = Array.from({ length: 250 }, (_item, index) => (index + 1) * frequencyHz)
        .filter((harmonicHz) => harmonicHz > SAMPLE_RATE / 2)
        .map((harmonicHz) => Math.abs(harmonicHz - SAMPLE_RATE * Math.round(harmonicHz / SAMPLE_RATE)))
        .filter((aliasHz) => aliasHz < 20000)
        .map((aliasHz) => measureTone(aliasHz));
      expect(convertToDb(Math.max(...aliasLevels) / measureTone(frequencyHz))).toBeLessThan(-60);
    },
  );

  test('adds the harmonics of its drawn curve', async () => {
    const input = createTone(200, 0.6, -6);
    const rendered = sliceSeconds((await renderEffect('distortion', values, input)).left, 0.2, 0.5);
    const drawn = input.map((sample) => getDistortionOutput(values, sample));
    for (const frequencyHz of [200, 600])
      expect(measureToneDb(rendered, frequencyHz)).toBeCloseTo(measureToneDb(drawn, frequencyHz), 1);
  });
});

test("the distortion's dry and wet signals are aligned", async () => {
  const { left } = await renderEffect(
    'distortion',
    { drive: 0, tone: 20000, mix: 0.5 },
    createTone(8000, 0.5, -30),
  );
  expect(measureToneDb(left, 8000)).toBeCloseTo(-30, 0);
});

test('the bitcrusher rounds to the steps of its drawn curve', async () => {
  const values = resolveValues(BITCRUSHER.parameters, { bits: 3, rate: 48000 });
  const input = createTone(100, 0.2, -2);
  const { left } = await renderEffect('bitcrusher', values, input);
  const errors = left.map((sample, frame) => sample - getBitcrusherOutput(values, input[frame]!));
  expect(measurePeak(sliceSeconds(errors, 0.05, 0.15))).toBeLessThan(1e-6);
});

test('the bitcrusher mirrors a tone around its rate', async () => {
  const { left } = await renderEffect('bitcrusher', { bits: 16, rate: 6000 }, createTone(1000, 0.5, -6));
  expect(measureToneDb(left, 5000) - measureToneDb(left, 1000)).toBeCloseTo(convertToDb(1 / 5), 0);
});
