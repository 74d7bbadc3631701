import { createEngineRig } from '../../../test/support/createEngineRig';
import { createRandomSource } from '../../core/random';
import { detectDrums, learnDrumSound } from '../detectDrums';

const SAMPLE_RATE = 48000;
const GAP_SECONDS = 0.35;

function createNoise(seconds, gain) {
  const random = createRandomSource(1);
  return Float32Array.from({ length: seconds * SAMPLE_RATE }, () => gain * (random() - 0.5));
}

/** Noise through a resonator, with an exponential decay and a peak of `peak`. */
function createBurst(centreHz, bandwidthHz, decaySeconds, peak) {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * centreHz) / SAMPLE_RATE);
  const noise = createNoise(0.3, 1);
  let [previous, beforePrevious] = [0, 0];
  const samples = noise.map((sample, frame) => {
    const input = sample - (noise[frame - 2] ?? 0);
    [previous, beforePrevious] = [input + feedback * previous - radius ** 2 * beforePrevious, previous];
    return previous * Math.exp(-frame / SAMPLE_RATE / decaySeconds);
  });
  const gain = peak / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample * gain);
}

const BOOM = createBurst(80, 30, 0.05, 0.8);
const KAH = createBurst(1600, 1200, 0.05, 0.6);
const TSS = createBurst(8500, 2000, 0.03, 0.2);

function recordSounds(rig, sounds) {
  const samples = createNoise(0.5 + sounds.length * GAP_SECONDS, 0.0005);
  sounds.forEach((sound, index) =>
    samples.set(sound, Math.round((0.25 + index * GAP_SECONDS) * SAMPLE_RATE)),
  );
  return rig.addAudio([samples]).filePath;
}

test('a low, a middle and a high sound are a kick, a snare and a hi-hat', async () => {
  const rig = createEngineRig();
  const hits = await detectDrums(rig.engine, recordSounds(rig, [BOOM, TSS, KAH, TSS, BOOM, KAH]));
  expect(hits.map((hit) => hit.label)).toEqual(['kick', 'hihat', 'snare', 'hihat', 'kick', 'snare']);
});

test('each hit is within 10 ms of its attack', async () => {
  const rig = createEngineRig();
  const hits = await detectDrums(rig.engine, recordSounds(rig, [BOOM, TSS, KAH]));
  const errors = [0, 1, 2].map((index) => Math.abs(hits[index].onsetSeconds - 0.25 - index * GAP_SECONDS));
  expect(Math.max(...errors)).toBeLessThan(0.01);
});

test('taught sounds override the default labels', async () => {
  const rig = createEngineRig();
  const teachSound = (sound) => learnDrumSound(rig.engine, recordSounds(rig, [sound, sound, sound]));
  const taught = { kick: await teachSound(KAH), snare: await teachSound(TSS), hihat: await teachSound(BOOM) };
  const hits = await detectDrums(rig.engine, recordSounds(rig, [BOOM, TSS, KAH]), taught);
  expect(hits.map((hit) => hit.label)).toEqual(['hihat', 'snare', 'kick']);
});

test('a quieter kick gets a lower velocity', async () => {
  const rig = createEngineRig();
  const hits = await detectDrums(rig.engine, recordSounds(rig, [BOOM, BOOM.map((sample) => sample / 3)]));
  expect(hits[1].velocity).toBeLessThan(hits[0].velocity);
});

test.each([
  ['silence', 0],
  ['steady noise', 0.3],
])('%s gives no hits', async (_, gain) => {
  const rig = createEngineRig();
  expect(await detectDrums(rig.engine, rig.addAudio([createNoise(3, gain)]).filePath)).toEqual([]);
});
