import { getPresetSound } from '../../../test/support/presetChecks';
import { renderNotes } from '../../../test/support/renderSound';
import {
  convertPitchToHz,
  convertToDb,
  createToneMeter,
  measureBrightnessHz,
  measureCentsOffset,
  measureEnergy,
  measureLargestStep,
  measureToneDb,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../../test/support/signalMeasurements';
import { measureRmsDb } from '../../../test/support/signals';
import type { ParameterValues } from '../../core/parameters';
import { SYNTH_ENGINES, type Sound, type SynthEngine } from '../../project/schema';
import { ENGINE_DEFINITIONS } from '../engines/engineDefinitions';
import { FM_ALGORITHM } from '../engines/fmEngine';
import { PLUCK_RESONATOR } from '../engines/physicalEngines';
import { VOICE_MODE } from '../engines/sharedSections';
import { ANALOG_WAVE, EXPERIMENTAL_METHOD } from '../engines/subtractiveEngines';

/** Close to 100 Hz. */
const LOW_PITCH = 43;
const CLICK_RATIO = 4;
const SINE_PARAMS = { wave1: ANALOG_WAVE.sine, balance: 0, sustain: 1, release: 8 };

const createSound = (engine: SynthEngine, params: ParameterValues = {}): Sound => ({
  engine,
  params,
  morph: 0,
});

async function renderHeldNote(sound: Sound, pitch = 57) {
  const { left } = await renderNotes(sound, [{ pitch, seconds: 1.2 }], 1.2);
  return sliceSeconds(left, 0.2);
}

async function getLargestSineStep() {
  return measureLargestStep(await renderHeldNote(createSound('va', SINE_PARAMS), LOW_PITCH));
}

/** Values under which every parameter of an engine has something to act on. */
const RESPONSIVE_PARAMS = {
  filterEnvelope: 1,
  filterSustain: 0.5,
  cutoff: 1500,
  lfoCutoff: 0.5,
  vibrato: 10,
  tremolo: 0.3,
  punch: 5,
  wave1: ANALOG_WAVE.pulse,
  secondString: 1,
  sustain: 0.5,
  op1Sustain: 0.5,
};

test.each(SYNTH_ENGINES)('every parameter of %s changes the sound', async (engine) => {
  const notes = [
    { pitch: 50, seconds: 0.1 },
    { pitch: 55, startSeconds: 0.05, seconds: 0.1 },
  ];
  const renderPhrase = async (params: ParameterValues) =>
    (await renderNotes(createSound(engine, { ...RESPONSIVE_PARAMS, attack: 2, ...params }), notes, 0.25))
      .right;
  const inertIds = [];
  for (const { id, minimum, maximum } of ENGINE_DEFINITIONS[engine].parameters) {
    const [lowest, highest] = [await renderPhrase({ [id]: minimum }), await renderPhrase({ [id]: maximum })];
    if (lowest.every((sample, frame) => sample === highest[frame])) inertIds.push(id);
  }
  expect(inertIds).toEqual([]);
});

test.each([96, 108])('the plain saw has no alias above -90 dB at note %i', async (pitch) => {
  const fundamentalHz = convertPitchToHz(pitch);
  const measureTone = createToneMeter(await renderHeldNote(getPresetSound('va-init'), pitch));
  const aliasLevels = Array.from({ length: 100 }, (_, index) => (index + 1) * fundamentalHz)
    .filter((frequencyHz) => frequencyHz > SAMPLE_RATE / 2)
    .map((frequencyHz) => measureTone(frequencyHz));
  expect(convertToDb(Math.max(...aliasLevels) / measureTone(fundamentalHz))).toBeLessThan(-90);
});

test('the plain saw has harmonics that fall as 1 / n', async () => {
  const samples = await renderHeldNote(getPresetSound('va-init'));
  expect(measureToneDb(samples, 20 * 220) - measureToneDb(samples, 220)).toBeCloseTo(convertToDb(1 / 20), 0);
});

test('analog oscillators are detuned to either side of the pitch', async () => {
  const samples = await renderHeldNote(createSound('va', { detune: 30, sustain: 1 }), 81);
  const [flatDb, centreDb, sharpDb] = [-30, 0, 30].map((cents) =>
    measureToneDb(samples, 880 * 2 ** (cents / 1200)),
  );
  expect(Math.min(flatDb!, sharpDb!) - centreDb!).toBeGreaterThan(40);
});

test.each([
  ['a square', createSound('va', { wave1: ANALOG_WAVE.pulse, balance: 0 })],
  ['a plucked tube', createSound('pluck', { resonator: PLUCK_RESONATOR.tube })],
  [
    'FM with a modulator at twice the pitch',
    createSound('fm', { algorithm: FM_ALGORITHM.stack, op2Ratio: 2, op3Level: 0 }),
  ],
])('%s has no even harmonics', async (_, sound) => {
  const samples = await renderHeldNote(sound);
  expect(measureToneDb(samples, 660) - measureToneDb(samples, 440)).toBeGreaterThan(40);
});

test.each([
  ['wavetable', 'position', {}],
  ['fm', 'depth', {}],
  ['fm', 'feedback', { algorithm: FM_ALGORITHM.organ, op4Level: 1, op4Sustain: 1 }],
  ['bass', 'shape', { cutoff: 8000 }],
  ['experimental', 'color', {}],
] as const)('%s gets brighter with %s', async (engine, id, params) => {
  const measureAt = async (value: number) =>
    measureBrightnessHz(await renderHeldNote(createSound(engine, { ...params, [id]: value })));
  expect(await measureAt(0.9)).toBeGreaterThan(1.2 * (await measureAt(0.05)));
});

test('a formant stays in place when the pitch rises an octave', async () => {
  const sound = createSound('experimental', {
    method: EXPERIMENTAL_METHOD.formant,
    color: 0.5,
    texture: 0.5,
  });
  const ratio =
    measureBrightnessHz(await renderHeldNote(sound, 57)) /
    measureBrightnessHz(await renderHeldNote(sound, 45));
  expect(ratio).toBeCloseTo(1, 0);
});

test('the pad has different left and right channels', async () => {
  const { left, right } = await renderNotes(createSound('pad'), [{ pitch: 60, seconds: 2 }], 2);
  expect(measureEnergy(left.map((sample, frame) => sample - right[frame]!))).toBeGreaterThan(
    0.3 * measureEnergy(left),
  );
});

test("a plucked string's fundamental falls 60 dB in its ring time", async () => {
  const samples = await renderHeldNote(createSound('pluck', { ring: 2 }), 60);
  const measureFrom = (seconds: number) =>
    measureToneDb(sliceSeconds(samples, seconds, seconds + 0.2), convertPitchToHz(60));
  expect(measureFrom(0) - measureFrom(0.5)).toBeCloseTo(15, 0);
});

test('a legato bass glides between overlapping notes', async () => {
  const notes = [
    { pitch: 57, seconds: 0.6 },
    { pitch: 69, startSeconds: 0.5, seconds: 1.5 },
  ];
  const { left } = await renderNotes(createSound('bass', { shape: 0, glide: 300 }), notes, 2);
  expect(measureBrightnessHz(sliceSeconds(left, 0.55, 0.6))).toBeCloseTo(320, -2);
  expect(measureCentsOffset(sliceSeconds(left, 1.3), 440)).toBeCloseTo(0, 0);
});

describe.each(Object.entries(VOICE_MODE))('back-to-back notes of one pitch in %s mode', (_, voiceMode) => {
  const notes = [0, 0.253].map((startSeconds) => ({ pitch: LOW_PITCH, startSeconds, seconds: 0.253 }));
  const renderPair = () => renderNotes(createSound('va', { ...SINE_PARAMS, voiceMode }), notes, 0.6);

  test('both sound', async () => {
    const { left } = await renderPair();
    expect(measureRmsDb(sliceSeconds(left, 0.3, 0.5))).toBeCloseTo(
      measureRmsDb(sliceSeconds(left, 0.05, 0.25)),
      0,
    );
  });

  test('make no click', async () => {
    expect(measureLargestStep((await renderPair()).left)).toBeLessThan(
      CLICK_RATIO * (await getLargestSineStep()),
    );
  });
});

test.each([
  { id: 'cutoff', from: 20000, to: 20 },
  { id: 'cutoff', from: 20, to: 20000 },
  { id: 'level', from: -24, to: 0 },
  { id: 'balance', from: 0, to: 1 },
])('a jump of $id from $from to $to makes no click', async (jump) => {
  const sound = createSound('va', { ...SINE_PARAMS, wave2: ANALOG_WAVE.sine });
  const { left } = await renderNotes(sound, [{ pitch: LOW_PITCH, seconds: 0.5 }], 0.5, {
    jump: { ...jump, seconds: 0.253 },
  });
  expect(measureLargestStep(left)).toBeLessThan(CLICK_RATIO * (await getLargestSineStep()));
});

describe('a morph from A to B on a held note', () => {
  const sound: Sound = {
    engine: 'hybrid',
    sides: { a: { engine: 'va' }, b: { engine: 'va' } },
    morph: 0,
    params: {
      'a.wave1': ANALOG_WAVE.sine,
      'a.balance': 0,
      'b.wave2': ANALOG_WAVE.sine,
      'b.balance': 1,
      'b.interval': 7,
      'b.detune': 0,
    },
  };
  const renderMorph = () =>
    renderNotes(sound, [{ pitch: LOW_PITCH, seconds: 1.1 }], 1.1, {
      jump: { id: 'morph', from: 0, to: 1, seconds: 0.503 },
    });

  test('replaces the sound of A with that of B', async () => {
    const { left } = await renderMorph();
    const measureBalanceDb = (samples: Float32Array) =>
      measureToneDb(samples, convertPitchToHz(LOW_PITCH + 7)) -
      measureToneDb(samples, convertPitchToHz(LOW_PITCH));
    expect(measureBalanceDb(sliceSeconds(left, 0, 0.5))).toBeLessThan(-60);
    expect(measureBalanceDb(sliceSeconds(left, 0.6))).toBeGreaterThan(60);
  });

  test('makes no click', async () => {
    expect(measureLargestStep((await renderMorph()).left)).toBeLessThan(
      CLICK_RATIO * (await getLargestSineStep()),
    );
  });
});
