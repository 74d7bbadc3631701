// Random sequences of factory drums that ring into each other, and how far from each hit auto-chop cuts.
import { createRandomSource } from '../../src/core/random';
import type { FactoryKit } from '../../src/instruments/kits/drumRecipe';
import { detectOnsets } from '../../src/library/onsets';
import { listCuts } from '../../src/library/slicing';
import { createEngineRig } from './createEngineRig';
import { renderDrum } from './renderSound';

const SAMPLE_RATE = 48000;
const TIMING_SPREAD_SECONDS = 0.02;
const VELOCITY_RANGE_DB = 9;
/** A hit with no cut this near was not detected. */
const MATCH_WINDOW_MS = 50;

type SequenceOptions = { hitCount: number; spacingSeconds: number; seed: number };

async function mixSequence({ pads }: FactoryKit, { hitCount, spacingSeconds, seed }: SequenceOptions) {
  const random = createRandomSource(seed);
  const sounds = [];
  for (const pad of pads) sounds.push({ ...pad, samples: await renderDrum(pad.recipe) });
  const mix = new Float32Array(Math.ceil((hitCount + 2) * spacingSeconds * SAMPLE_RATE));
  const hits = [];
  for (let index = 1; index <= hitCount; index += 1) {
    const { name, gainDb, samples } = sounds[Math.floor(random() * sounds.length)]!;
    const frame = Math.round((index * spacingSeconds + random() * TIMING_SPREAD_SECONDS) * SAMPLE_RATE);
    const gain = 10 ** ((gainDb - random() * VELOCITY_RANGE_DB) / 20);
    samples
      .subarray(0, mix.length - frame)
      .forEach((sample, offset) => (mix[frame + offset]! += gain * sample));
    hits.push({ name, frame });
  }
  return { mix, hits };
}

export async function findCutFrames(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  const rig = createEngineRig();
  const onsets = await detectOnsets(rig.engine, rig.addAudio([samples], sampleRate).filePath);
  return listCuts(onsets, sampleRate).map(({ frame }) => frame);
}

/** For each detected hit, the time from its first frame to the nearest cut. */
export async function measureCutDelays(kit: FactoryKit, options: SequenceOptions) {
  const { mix, hits } = await mixSequence(kit, options);
  const cutFrames = await findCutFrames(mix);
  return hits.flatMap(({ name, frame }) => {
    const delaysMs = cutFrames.map((cutFrame) => (1000 * (cutFrame - frame)) / SAMPLE_RATE);
    const delayMs = delaysMs.sort((first, second) => Math.abs(first) - Math.abs(second))[0]!;
    return Math.abs(delayMs) < MATCH_WINDOW_MS ? [{ name, delayMs }] : [];
  });
}
