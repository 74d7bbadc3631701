import { findCutFrames, measureCutDelays } from '../../../test/support/drumSequence';
import { createRandomSource } from '../../core/random';
import { FACTORY_KITS } from '../../instruments/kits/factoryKits';
import { findLeadIn, listCuts } from '../slicing';

/** One second of white noise whose amplitude follows `getGain`, which takes the time in seconds. */
function createShapedNoise(getGain: (seconds: number) => number, sampleRate = 48000) {
  const random = createRandomSource(1);
  return new Float32Array(sampleRate).map((_, frame) => (random() - 0.5) * getGain(frame / sampleRate));
}

const getDecay = (seconds: number, decaySeconds: number) =>
  seconds < 0 ? 0 : Math.exp(-seconds / decaySeconds);

/** The first cut that can belong to a sound that starts at 500 ms. */
async function findCutMs(getGain: (seconds: number) => number, sampleRate = 48000) {
  const cutFrames = await findCutFrames(createShapedNoise(getGain, sampleRate), sampleRate);
  return cutFrames.map((frame) => (1000 * frame) / sampleRate).find((cutMs) => cutMs > 450);
}

describe.each([8000, 22050, 44100, 48000, 192000])('at %i Hz', (sampleRate) => {
  test('a sharp hit is cut less than 2 ms before its attack', async () => {
    const cutMs = await findCutMs((seconds) => 0.02 + getDecay(seconds - 0.5, 0.03), sampleRate);
    expect(cutMs).toBeGreaterThan(498);
    expect(cutMs).toBeLessThanOrEqual(500);
  });

  test('a hit with a quiet first stage is cut before that stage', async () => {
    const getGain = (seconds: number) =>
      0.1 + 0.15 * getDecay(seconds - 0.5, 0.03) + getDecay(seconds - 0.515, 0.03);
    const cutMs = await findCutMs(getGain, sampleRate);
    expect(cutMs).toBeGreaterThan(495);
    expect(cutMs).toBeLessThanOrEqual(502);
  });
});

test('a sound that swells out of louder noise is cut before its swell', async () => {
  const getSwell = (seconds: number) =>
    seconds < 0.025 ? Math.max(0, seconds) / 0.025 : getDecay(seconds - 0.025, 0.03);
  const cutMs = await findCutMs((seconds) => Math.hypot(0.2, 0.45 * getSwell(seconds - 0.5)));
  expect(cutMs).toBeGreaterThan(475);
  expect(cutMs).toBeLessThanOrEqual(502);
});

test('a clap is cut before its first and weakest burst', async () => {
  const getBurst = (seconds: number) => getDecay(seconds, 0.001);
  const cutMs = await findCutMs(
    (seconds) => 0.05 + 0.3 * getBurst(seconds - 0.5) + getDecay(seconds - 0.515, 0.03),
  );
  expect(cutMs).toBeGreaterThan(495);
  expect(cutMs).toBeLessThanOrEqual(502);
});

test('a faint noise ahead of a hit does not move the cut', async () => {
  const getGain = (seconds: number) => 0.02 * getDecay(seconds - 0.48, 1) + getDecay(seconds - 0.5, 0.03);
  expect(await findCutMs(getGain)).toBeGreaterThan(498);
});

test('each hit of a roll at 40 ms is cut within 2 ms', async () => {
  const samples = createShapedNoise((seconds) => getDecay(seconds % 0.04, 0.01));
  const errorsMs = (await findCutFrames(samples)).map((frame, index) => Math.abs(frame / 48 - 40 * index));
  expect(errorsMs.map((errorMs) => errorMs <= 2)).toEqual(Array(25).fill(true));
});

test.each(FACTORY_KITS)('no overlapping hit of $name is cut over 2 ms late', async (kit) => {
  const delays = await measureCutDelays(kit, { hitCount: 100, spacingSeconds: 0.15, seed: 1 });
  expect(delays.length).toBeGreaterThanOrEqual(98);
  expect(delays.filter(({ delayMs }) => delayMs > 2)).toEqual([]);
});

test('two sounds that start within 30 ms share the earlier cut', () => {
  const onsets = [
    { frame: 1000, seconds: 1000 / 48000, startFrame: 1000, strength: 0.2 },
    { frame: 2500, seconds: 2500 / 48000, startFrame: 1100, strength: 1 },
  ];
  expect(listCuts(onsets, 48000)).toEqual([{ frame: 1000, strength: 1 }]);
});

test.each([
  ['a range that starts with a hit has no lead-in', 100, undefined],
  ['the lead-in ends at the first hit', 9000, { startFrame: 0, endFrame: 9000 }],
])('%s', (_, firstFrame, expectedLeadIn) => {
  const onsets = [firstFrame, 20000].map((frame) => ({
    frame,
    seconds: frame / 48000,
    startFrame: frame,
    strength: 1,
  }));
  expect(findLeadIn({ startFrame: 0, endFrame: 48000 }, onsets, 0.7, 48000)).toEqual(expectedLeadIn);
});
