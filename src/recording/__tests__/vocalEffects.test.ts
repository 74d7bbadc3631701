import { readWholeFile } from '../../../dev/storage/wholeFiles';
import { createEngineRig, getTestStrip } from '../../../test/support/createEngineRig';
import { enableSteps } from '../../../test/support/projectFixtures';
import {
  createSine,
  decodeEngineWav,
  measureCents,
  measureFrequencyHz,
  measureLargestDifference,
  measureRmsDb,
} from '../../../test/support/signals';
import { createRandomSource } from '../../core/random';
import { createEffect } from '../../project/defaults';
import { renderCorrectedCopy, type PitchSettings } from '../renderCorrectedCopy';

const { cos, sin, exp, hypot, PI } = Math;
const getSteadyPart = (samples: Float32Array) => samples.subarray(14400, 43200);

/** Harmonics under one formant. */
function createVowel(pitchHz: number, formantHz = 1000) {
  const samples = new Float32Array(48000);
  for (let hz = pitchHz; hz < 4000; hz += pitchHz) {
    const amplitude = 0.1 * exp(-(((hz - formantHz) / 400) ** 2)) + 4 / hz;
    samples.forEach(
      (sample, frame) => (samples[frame] = sample + amplitude * cos((2 * PI * hz * frame) / 48000)),
    );
  }
  return samples;
}

function createNoise(amplitude = 0.3) {
  const random = createRandomSource(2);
  return new Float32Array(48000).map(() => amplitude * (random() - 0.5));
}

function measureAmplitude(samples: Float32Array, hz: number) {
  const part = getSteadyPart(samples);
  const project = (wave: (angle: number) => number) =>
    part.reduce((sum, sample, frame) => sum + sample * wave((2 * PI * hz * frame) / 48000), 0);
  return (2 * hypot(project(cos), project(sin))) / part.length;
}

/** The mean frequency of the harmonics from 500 Hz to 2 kHz, weighted by power. */
function measureFormantHz(samples: Float32Array, pitchHz: number) {
  const harmonics = Array.from({ length: 20 }, (_, index) => (index + 1) * pitchHz).filter(
    (hz) => hz > 500 && hz < 2000,
  );
  const powers = harmonics.map((hz) => measureAmplitude(samples, hz) ** 2);
  return (
    harmonics.reduce((sum, hz, index) => sum + hz * powers[index]!, 0) /
    powers.reduce((sum, power) => sum + power)
  );
}

async function correctPitch(samples: Float32Array, settings: Partial<PitchSettings> = {}) {
  const rig = createEngineRig();
  await renderCorrectedCopy(
    rig.engine,
    rig.addAudio([samples]),
    { key: 'C', scale: 'major', strength: 1, retuneMs: 0, ...settings },
    'corrected.wav',
  );
  return decodeEngineWav(readWholeFile(rig.fileStore, 'corrected.wav')).left;
}

async function applyVocal(samples: Float32Array, params: Record<string, number>) {
  const rig = createEngineRig();
  rig.setPadAudio(0, [samples]);
  rig.editProject((project) => {
    enableSteps(project, 0, [0]);
    getTestStrip(project, 0).effects.push(createEffect('vocal', { deEss: 0, ...params }));
  });
  return rig.exportMaster();
}

describe('pitch correction', () => {
  const flatten = (hz: number) => hz * 2 ** (-40 / 1200);

  test.each([82.407, 220, 440, 880])('brings a tone 40 cents under %d Hz within 5 cents', async (hz) => {
    expect(
      measureCents(measureFrequencyHz(getSteadyPart(await correctPitch(createSine(flatten(hz), 1)))), hz),
    ).toBeLessThan(5);
  });

  test('corrects about half at strength 50', async () => {
    const output = await correctPitch(createSine(flatten(220), 1), { strength: 0.5 });
    expect(Math.abs(measureCents(measureFrequencyHz(getSteadyPart(output)), 220) - 20)).toBeLessThan(3);
  });

  test('changes nothing at strength 0', async () => {
    const input = createVowel(flatten(220));
    expect(measureLargestDifference(input, await correctPitch(input, { strength: 0 }))).toBeLessThan(1e-5);
  });

  test('moves a note outside the scale to the nearest one in it', async () => {
    const output = await correctPitch(createSine(250, 1), { key: 'A', scale: 'minorPentatonic' });
    expect(measureCents(measureFrequencyHz(getSteadyPart(output)), 261.63)).toBeLessThan(5);
  });

  test('leaves an in-tune step in tune at a slow retune', async () => {
    let phase = 0;
    const step = new Float32Array(48000).map(
      (_, frame) => 0.3 * sin((phase += (2 * PI * (frame < 24000 ? 220 : 261.63)) / 48000)),
    );
    const output = await correctPitch(step, { retuneMs: 25 });
    expect(measureCents(measureFrequencyHz(output.subarray(24480, 26400)), 261.63)).toBeLessThan(15);
  });

  test('keeps the formant where it was', async () => {
    const output = await correctPitch(createVowel(118), { key: 'A', scale: 'minorPentatonic' });
    expect(measureFormantHz(output, 110) / measureFormantHz(createVowel(118), 118)).toBeCloseTo(1, 1);
  });

  test('leaves a consonant unchanged', async () => {
    expect(measureLargestDifference(createNoise(), await correctPitch(createNoise()))).toBeLessThan(1e-5);
  });

  test('adds at most 25 ms of latency', () => {
    const rig = createEngineRig();
    rig.editProject((project) => void getTestStrip(project, 0).effects.push(createEffect('pitchCorrect')));
    rig.renderSeconds(0.01);
    expect(rig.engine.pollStatus().latencySeconds).toBeLessThanOrEqual(0.025);
  });
});

describe('the vocal effect', () => {
  async function measureChangeDb(samples: Float32Array, params: Record<string, number>) {
    const [changed, plain] = [
      await applyVocal(samples, params),
      await applyVocal(samples, { highPass: 20, gate: -80 }),
    ];
    return measureRmsDb(getSteadyPart(changed.left)) - measureRmsDb(getSteadyPart(plain.left));
  }

  test('cuts rumble', async () => {
    expect(await measureChangeDb(createSine(40, 1), { highPass: 160 })).toBeLessThan(-20);
  });

  test('gates noise below its threshold', async () => {
    expect(await measureChangeDb(createNoise(0.004), { gate: -40 })).toBeLessThan(-30);
  });

  test('de-esses a sibilant and leaves a vowel', async () => {
    expect(await measureChangeDb(createSine(7500, 1), { deEss: 1 })).toBeLessThan(-10);
    expect(await measureChangeDb(createVowel(220), { deEss: 1 })).toBeGreaterThan(-0.5);
  });

  test('shifts the formant and keeps the pitch', async () => {
    const { left } = await applyVocal(createVowel(125), { formant: 4 });
    expect(measureFormantHz(left, 125) / measureFormantHz(createVowel(125), 125)).toBeGreaterThan(1.15);
    expect(measureAmplitude(left, 1250)).toBeGreaterThan(0.02);
  });

  test.each([
    ['a major third above C', 261.63, 329.63],
    ['a minor third above A', 220, 261.63],
  ])('harmonizes in C major with %s', async (_name, pitchHz, harmonyHz) => {
    const { left } = await applyVocal(createVowel(pitchHz), { harmony: 1 });
    expect(measureAmplitude(left, 3 * harmonyHz)).toBeGreaterThan(0.01);
  });

  test("as a robot sings the key's root", async () => {
    const { left } = await applyVocal(createVowel(170), { robot: 1 });
    expect(measureAmplitude(left, 7 * 130.81)).toBeGreaterThan(10 * measureAmplitude(left, 5 * 170));
  });

  test('doubles a mono voice into stereo', async () => {
    const { left, right } = await applyVocal(createVowel(220), { doubler: 1 });
    expect(measureLargestDifference(left, right)).toBeGreaterThan(0.05);
  });

  test.each([100, 10000])('as a telephone cuts %i Hz', async (hz) => {
    expect(await measureChangeDb(createSine(hz, 1, 0.1), { telephone: 1 })).toBeLessThan(-18);
  });
});
