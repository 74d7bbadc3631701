import { createEngineRig } from '../../../test/support/createEngineRig';
import { createSine } from '../../../test/support/signals';
import { createRandomSource } from '../../core/random';
import { detectOnsets, selectOnsets } from '../onsets';
import { estimateTempo } from '../tempoEstimation';

const HIT_FRAMES = [0, 11111, 30000, 41234, 70001];

/** Decaying noise bursts over a held bass note. */
function createHits(gain: number) {
  const random = createRandomSource(1);
  const samples = createSine(55, 2, 0.2 * gain);
  for (const start of HIT_FRAMES) {
    for (let frame = 0; frame < 9000; frame += 1)
      samples[start + frame]! += gain * (random() - 0.5) * Math.exp(-frame / 1200);
  }
  return samples;
}

async function findOnsetFrames(samples: Float32Array) {
  const rig = createEngineRig();
  return selectOnsets(await detectOnsets(rig.engine, rig.addAudio([samples]).filePath)).map(
    (onset) => onset.frame,
  );
}

test.each([1, 0.02])(
  'at gain %d, each onset is at most 2 ms before its attack and never after it',
  async (gain) => {
    const leads = (await findOnsetFrames(createHits(gain))).map((frame, index) => HIT_FRAMES[index]! - frame);
    expect(leads.map((lead) => lead >= 0 && lead <= 96)).toEqual(HIT_FRAMES.map(() => true));
  },
);

describe('a kick with no click has its onset within 2 ms of its start', () => {
  const KICK_FRAME = 24000;

  function createKickAndNoise(noiseFrame: number, noiseDecayFrames: number) {
    const random = createRandomSource(1);
    let previousNoise = 0;
    return new Float32Array(48000).map((_, frame) => {
      const kickFrames = Math.max(0, frame - KICK_FRAME);
      const kick = 0.5 * Math.sin((2 * Math.PI * 80 * kickFrames) / 48000) * Math.exp(-kickFrames / 4000);
      const noise = random() - 0.5;
      const treble = noise - previousNoise;
      previousNoise = noise;
      const noiseGain = frame < noiseFrame ? 0 : 0.3 * Math.exp((noiseFrame - frame) / noiseDecayFrames);
      return kick + noiseGain * treble;
    });
  }

  test.each([
    ['under a ringing cymbal', 0, 48000],
    ['10 ms before a hi-hat', KICK_FRAME + 480, 1500],
  ])('%s', async (_, noiseFrame, noiseDecayFrames) => {
    const frames = await findOnsetFrames(createKickAndNoise(noiseFrame, noiseDecayFrames));
    expect(Math.min(...frames.map((frame) => Math.abs(frame - KICK_FRAME)))).toBeLessThanOrEqual(96);
  });
});

test('hits with opposite polarity in the two channels are found', async () => {
  const rig = createEngineRig();
  const left = createHits(1);
  const { filePath } = rig.addAudio([left, left.map((sample) => -sample)]);
  expect(selectOnsets(await detectOnsets(rig.engine, filePath))).toHaveLength(HIT_FRAMES.length);
});

test('silence has no onset', async () => {
  expect(await findOnsetFrames(new Float32Array(48000))).toEqual([]);
});

test('a steady tone has only its start', async () => {
  expect(await findOnsetFrames(createSine(440, 2))).toEqual([0]);
});

const createEighths = (tempoBpm: number) =>
  Array.from({ length: 32 }, (_, index) => ({
    seconds: (index * 30) / tempoBpm,
    strength: index % 2 ? 0.3 : 1,
  }));

test.each([84, 110, 140])('accented eighth notes at %i BPM give that tempo', (tempoBpm) => {
  expect(Math.abs(estimateTempo(createEighths(tempoBpm))! - tempoBpm)).toBeLessThan(0.5);
});

test('a loop of whole bars gets its exact tempo', () => {
  expect(estimateTempo(createEighths(92.37), (16 * 60) / 92.37)).toBeCloseTo(92.37, 6);
});

test('a short tail after a loop does not change its tempo', () => {
  expect(estimateTempo(createEighths(93), (16 * 60) / 93 + 0.1)).toBeCloseTo(93, 0);
});

test('a loop that is played a little fast keeps the whole tempo of its length', () => {
  expect(estimateTempo(createEighths(98), (16 * 60) / 97)).toBeCloseTo(97, 6);
});

test('three hits give no tempo', () => {
  expect(estimateTempo(createEighths(120).slice(0, 3))).toBeUndefined();
});
