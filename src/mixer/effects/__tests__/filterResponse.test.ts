import { renderEffect, renderImpulseResponse } from '../../../../test/support/renderSound';
import {
  convertToDb,
  createTone,
  measureMagnitude,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../../../test/support/signalMeasurements';
import { measureRmsDb } from '../../../../test/support/signals';
import { convertPositionToValue, resolveValues, type ParameterValues } from '../../../core/parameters';
import { createRandomSource } from '../../../core/random';
import { EQUALIZER } from '../equalizer';
import { getEqResponseDb, getFilterResponseDb, readEqBands } from '../filterResponse';
import { FILTER, FILTER_MODE } from '../toneEffects';

const FREQUENCIES_HZ = Array.from({ length: 40 }, (_, index) => 20 * 1000 ** (index / 39));
/** Editors draw nothing below this. */
const LOWEST_DRAWN_DB = -48;

function measureLargestErrorDb(response: Float32Array, getDrawnDb: (frequencyHz: number) => number) {
  const errorsDb = FREQUENCIES_HZ.filter((frequencyHz) => getDrawnDb(frequencyHz) > LOWEST_DRAWN_DB).map(
    (frequencyHz) => Math.abs(convertToDb(measureMagnitude(response, frequencyHz)) - getDrawnDb(frequencyHz)),
  );
  return Math.max(0, ...errorsDb);
}

async function measureEqErrorDb(params: ParameterValues) {
  const bands = readEqBands(resolveValues(EQUALIZER.parameters, params));
  const { left } = await renderImpulseResponse('eq', params, 4);
  return measureLargestErrorDb(left, (frequencyHz) => getEqResponseDb(bands, frequencyHz, SAMPLE_RATE));
}

test.each(EQUALIZER.presets)(
  'the drawn curve of the equalizer preset $id is within 0.1 dB',
  async ({ params }) => {
    expect(await measureEqErrorDb(params)).toBeLessThan(0.1);
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the drawn curve of random equalizer %i is within 0.1 dB',
  async (seed) => {
    const getRandom = createRandomSource(seed);
    const entries = EQUALIZER.parameters.map((definition) => [
      definition.id,
      convertPositionToValue(definition, getRandom()),
    ]);
    expect(await measureEqErrorDb(Object.fromEntries(entries))).toBeLessThan(0.1);
  },
);

test('a bell has its set gain at its frequency', async () => {
  const { left } = await renderImpulseResponse('eq', { band3Frequency: 2500, band3Gain: -7 }, 0.5);
  expect(convertToDb(measureMagnitude(left, 2500))).toBeCloseTo(-7, 1);
});

test.each(Object.entries(FILTER_MODE))(
  'the drawn curve of the %s filter is within 0.1 dB',
  async (_, mode) => {
    const { left } = await renderImpulseResponse('filter', { mode, cutoff: 900, resonance: 0.7 }, 1);
    const getDrawnDb = (frequencyHz: number) =>
      getFilterResponseDb({ mode, cutoffHz: 900, resonance: 0.7 }, frequencyHz, SAMPLE_RATE);
    expect(measureLargestErrorDb(left, getDrawnDb)).toBeLessThan(0.1);
  },
);

test("the filter's LFO follows the beat", async () => {
  const findChoice = (id: string, label: string) =>
    FILTER.parameters.find((definition) => definition.id === id)!.choices!.indexOf(label);
  const params = {
    cutoff: 1000,
    lfoDepth: 2,
    lfoRate: findChoice('lfoRate', '1/4'),
    lfoShape: findChoice('lfoShape', 'Square'),
  };
  const { left } = await renderEffect('filter', params, createTone(1000, 2, -12));
  const measureFrom = (seconds: number) => measureRmsDb(sliceSeconds(left, seconds + 0.05, seconds + 0.24));
  expect(measureFrom(1.5) - measureFrom(1.75)).toBeGreaterThan(40);
});
