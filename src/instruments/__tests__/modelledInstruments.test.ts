import { getPresetSound } from '../../../test/support/presetChecks';
import { renderNotes } from '../../../test/support/renderSound';
import {
  convertPitchToHz,
  measureBrightnessHz,
  measureCentsOffset,
  measureEnergy,
  measureToneDb,
  sliceSeconds,
} from '../../../test/support/signalMeasurements';
import { measureRmsDb } from '../../../test/support/signals';
import type { ParameterValues } from '../../core/parameters';

const MIDDLE_C_HZ = convertPitchToHz(60);

type Performance = Readonly<{
  pitch?: number;
  velocity?: number;
  seconds?: number;
  params?: ParameterValues;
}>;

/** Plays one held note with no vibrato, tremolo or body, which would blur the measurements. */
async function playModel(
  presetName: string,
  { pitch = 60, velocity = 100, seconds = 1, params }: Performance = {},
) {
  const sound = getPresetSound(`modelled-${presetName}`, { vibrato: 0, tremolo: 0, body: 0, ...params });
  return (await renderNotes(sound, [{ pitch, velocity, seconds }], seconds)).left;
}

function measureDecayDbPerSecond(
  samples: Float32Array,
  frequencyHz: number,
  startSeconds: number,
  endSeconds: number,
) {
  const measureFrom = (seconds: number) =>
    measureToneDb(sliceSeconds(samples, seconds, seconds + 0.1), frequencyHz);
  return (measureFrom(startSeconds) - measureFrom(endSeconds)) / (endSeconds - startSeconds);
}

test("the piano's tenth partial is stretched by 20 to 45 cents at middle C", async () => {
  const cents = measureCentsOffset(await playModel('concert-grand'), 10 * MIDDLE_C_HZ);
  expect(cents).toBeGreaterThan(20);
  expect(cents).toBeLessThan(45);
});

test('the piano decays quickly at first and then slowly', async () => {
  const samples = await playModel('concert-grand', { seconds: 5 });
  expect(measureDecayDbPerSecond(samples, MIDDLE_C_HZ, 0.1, 0.7)).toBeGreaterThan(
    2 * measureDecayDbPerSecond(samples, MIDDLE_C_HZ, 3.5, 4.8),
  );
});

test("the piano's bass notes ring longer than its treble notes", async () => {
  const measureAt = async (pitch: number) =>
    measureDecayDbPerSecond(await playModel('concert-grand', { pitch }), convertPitchToHz(pitch), 0.1, 0.6);
  expect(await measureAt(84)).toBeGreaterThan(2 * (await measureAt(45)));
});

test.each(['concert-grand', 'suitcase-keys', 'rosewood-marimba', 'nylon-guitar'])(
  '%s is brighter when played harder',
  async (name) => {
    const measureAt = async (velocity: number) =>
      measureBrightnessHz(sliceSeconds(await playModel(name, { velocity }), 0, 0.1));
    expect(await measureAt(127)).toBeGreaterThan(1.2 * (await measureAt(30)));
  },
);

test("the electric piano's pickup adds a second harmonic that fades faster than the tine", async () => {
  const samples = await playModel('suitcase-keys', { seconds: 3 });
  expect(measureDecayDbPerSecond(samples, 2 * MIDDLE_C_HZ, 1, 2.8)).toBeGreaterThan(
    1.5 * measureDecayDbPerSecond(samples, MIDDLE_C_HZ, 1, 2.8),
  );
});

test.each(['rosewood-marimba', 'midnight-vibes'])(
  '%s has modes at 1, 4 and 10 times its pitch',
  async (name) => {
    const samples = sliceSeconds(await playModel(name, { params: { noise: 0 } }), 0, 0.1);
    const measureRatios = (ratios: number[]) =>
      ratios.map((ratio) => measureToneDb(samples, ratio * MIDDLE_C_HZ));
    expect(Math.min(...measureRatios([1, 4, 10]))).toBeGreaterThan(
      Math.max(...measureRatios([2, 3, 5, 6, 7, 8, 9])) + 30,
    );
  },
);

test('the vibraphone rings much longer than the marimba', async () => {
  const measureModel = async (name: string) =>
    measureDecayDbPerSecond(await playModel(name), MIDDLE_C_HZ, 0.1, 0.8);
  expect(await measureModel('rosewood-marimba')).toBeGreaterThan(4 * (await measureModel('midnight-vibes')));
});

test('the bell has a minor third above its pitch', async () => {
  const samples = await playModel('tower-bell');
  expect(measureToneDb(samples, convertPitchToHz(63))).toBeGreaterThan(
    measureToneDb(samples, convertPitchToHz(64)) + 30,
  );
});

test('a guitar string plucked at a fifth of its length lacks the fifth harmonic', async () => {
  const samples = await playModel('steel-guitar', { pitch: 45, params: { character: 0.4545 } });
  expect(measureToneDb(samples, 5 * 110)).toBeLessThan(measureToneDb(samples, 6 * 110) - 15);
});

test("the guitar's body resonates near 200 Hz", async () => {
  const measureWith = async (body: number) =>
    measureToneDb(await playModel('nylon-guitar', { pitch: 57, params: { body } }), 220);
  expect((await measureWith(1)) - (await measureWith(0))).toBeGreaterThan(6);
});

test('the upright bass loses its overtones faster than the guitar', async () => {
  const measureModel = async (name: string) =>
    measureDecayDbPerSecond(await playModel(name, { pitch: 45 }), 7 * 110, 0.1, 0.4);
  expect(await measureModel('upright-bass')).toBeGreaterThan(2 * (await measureModel('nylon-guitar')));
});

test.each(['solo-cello', 'silver-flute'])('%s sustains for as long as it is played', async (name) => {
  const samples = await playModel(name, { seconds: 4 });
  expect(measureRmsDb(sliceSeconds(samples, 3.5))).toBeCloseTo(
    measureRmsDb(sliceSeconds(samples, 0.5, 1)),
    0,
  );
});

test.each([36, 55, 76, 91])('the bow holds the sawtooth of one slip a cycle at note %i', async (pitch) => {
  const samples = sliceSeconds(await playModel('solo-cello', { pitch, seconds: 1.5 }), 0.5);
  const frequencyHz = convertPitchToHz(pitch);
  expect(measureToneDb(samples, frequencyHz) - measureToneDb(samples, 2 * frequencyHz)).toBeCloseTo(6, -0.7);
});

test('the flute has most of its power in the fundamental', async () => {
  const samples = sliceSeconds(await playModel('silver-flute'), 0.5);
  const fundamentalPower = 10 ** (measureToneDb(samples, MIDDLE_C_HZ) / 10) / 2;
  expect(fundamentalPower).toBeGreaterThan((0.7 * measureEnergy(samples)) / samples.length);
});

test('the flute has breath noise between its harmonics', async () => {
  const measureWith = async (noise: number) =>
    measureToneDb(
      sliceSeconds(await playModel('silver-flute', { params: { noise } }), 0.5),
      7.5 * MIDDLE_C_HZ,
    );
  expect(await measureWith(0.5)).toBeGreaterThan((await measureWith(0)) + 30);
});
