import {
  createEngineRig,
  getStripById,
  getTestPad,
  getTestStrip,
  type EngineRig,
} from '../../../test/support/createEngineRig';
import { enableSteps } from '../../../test/support/projectFixtures';
import {
  createSine,
  findOnsets,
  joinSamples,
  measureClickRatio,
  measureLargestDifference,
  measurePeak,
  measureRmsDb,
} from '../../../test/support/signals';
import { convertGainToDb, SILENCE_DB } from '../../core/decibels';
import { createRandomSource } from '../../core/random';
import { EFFECT_DEFINITIONS } from '../../mixer/effects/effectDefinitions';
import { createEffect } from '../../project/defaults';
import { removeBus } from '../../project/edits/mixer';
import { addStrip } from '../../project/edits/strips';
import { MASTER_STRIP_ID, REVERB_RETURN_ID, type EffectType, type Project } from '../../project/schema';

const EFFECT_TYPES = Object.keys(EFFECT_DEFINITIONS) as EffectType[];

/** Tracks 0 and 1 play an impulse on beats 1 and 3. */
function createTwoTrackRig(recipe: (project: Project) => void) {
  const rig = createEngineRig();
  rig.editProject((project) => {
    enableSteps(project, 0, [0]);
    enableSteps(project, 1, [8]);
    recipe(project);
  });
  return rig;
}

async function exportOnsets(recipe: (project: Project) => void) {
  return findOnsets((await createTwoTrackRig(recipe).exportMaster()).left, 0.1);
}

/** The peak between the two impulses, where only a return can sound. */
async function exportReturnPeak(recipe: (project: Project) => void) {
  return measurePeak((await createTwoTrackRig(recipe).exportMaster()).left.subarray(100, 47000));
}

function holdSine(rig: EngineRig, padIndex = 0, sine = createSine(100, 0.1)) {
  rig.setPadAudio(padIndex, [sine]);
  rig.editProject((project) => void (getTestPad(project, padIndex).playMode = 'loop'));
  rig.engine.triggerPad(getTestPad(rig.getProject(), padIndex).id, 127);
}

describe('mute and solo', () => {
  test('a muted track is silent', async () => {
    expect(await exportOnsets((project) => (getTestStrip(project, 0).mute = true))).toEqual([48000]);
  });

  test('a track that is muted and soloed is heard alone', async () => {
    expect(
      await exportOnsets((project) => Object.assign(getTestStrip(project, 0), { mute: true, solo: true })),
    ).toEqual([0]);
  });

  test("solo overrides the track's mute in its pattern", async () => {
    const onsets = await exportOnsets((project) => {
      project.patterns[0]!.tracks[0]!.muted = true;
      getTestStrip(project, 0).solo = true;
    });
    expect(onsets).toEqual([0]);
  });

  test('a soloed track is heard through its muted bus', async () => {
    const onsets = await exportOnsets((project) => {
      getStripById(project, project.kits[0]!.busId).mute = true;
      getTestStrip(project, 1).solo = true;
    });
    expect(onsets).toEqual([48000]);
  });

  test('a soloed track keeps its send return', async () => {
    expect(
      await exportReturnPeak((project) =>
        Object.assign(getTestStrip(project, 0), { solo: true, sendReverb: 0 }),
      ),
    ).toBeGreaterThan(1e-3);
  });

  test('a soloed bus keeps its sources and no other track', async () => {
    const onsets = await exportOnsets(
      (project) => (getTestStrip(project, 1).routeTo = addStrip(project, 'bus', { solo: true })),
    );
    expect(onsets).toEqual([48000]);
  });

  test('a soloed return is heard without the dry signal', async () => {
    const soloReturn = (project: Project) => {
      getTestStrip(project, 0).sendReverb = 0;
      getStripById(project, REVERB_RETURN_ID).solo = true;
    };
    expect(await exportOnsets(soloReturn)).toEqual([]);
    expect(await exportReturnPeak(soloReturn)).toBeGreaterThan(1e-3);
  });

  test('clearing solo restores the earlier mute', async () => {
    const rig = createTwoTrackRig((project) =>
      Object.assign(getTestStrip(project, 0), { mute: true, solo: true }),
    );
    rig.editProject((project) => void (getTestStrip(project, 0).solo = false));
    rig.startPlaying();
    expect(findOnsets(rig.renderSeconds(1.5))).toEqual([48000]);
  });
});

describe('with the fader at minus infinity', () => {
  const closeFader = (sendPre: boolean) => (project: Project) =>
    Object.assign(getTestStrip(project, 0), { volumeDb: SILENCE_DB, sendReverb: 0, sendPre });

  test('a pre-fader send is audible', async () => {
    expect(await exportReturnPeak(closeFader(true))).toBeGreaterThan(1e-3);
  });

  test('a post-fader send is silent', async () => {
    expect(await exportReturnPeak(closeFader(false))).toBe(0);
  });
});

test.each([
  [0, Math.SQRT1_2, Math.SQRT1_2],
  [-1, 1, 0],
  [1, 0, 1],
])('a mono track at pan %d has gains %d and %d', async (pan, leftGain, rightGain) => {
  const { left, right } = await createTwoTrackRig((project) => {
    getTestStrip(project, 0).pan = pan;
    project.patterns[0]!.tracks[0]!.steps[0]!.velocity = 127;
  }).exportMaster();
  expect(left[0]).toBeCloseTo(0.5 * leftGain, 5);
  expect(right[0]).toBeCloseTo(0.5 * rightGain, 5);
});

test.each<[string, (project: Project) => void]>([
  ['a fader move', (project) => (getTestStrip(project, 0).volumeDb = SILENCE_DB)],
  ['a pan move', (project) => (getTestStrip(project, 0).pan = 1)],
  ['a mute', (project) => (getTestStrip(project, 0).mute = true)],
  ['a bypass', (project) => (getTestStrip(project, 0).effects[0]!.bypass = true)],
  [
    'a new route',
    (project) => (getTestStrip(project, 0).routeTo = addStrip(project, 'bus', { volumeDb: -12 })),
  ],
  ['a removed effect', (project) => getTestStrip(project, 0).effects.pop()],
  [
    'an added effect with latency',
    (project) => getTestStrip(project, 0).effects.push(createEffect('limiter')),
  ],
  ['latency on another track', (project) => getTestStrip(project, 1).effects.push(createEffect('limiter'))],
  [
    'a limiter added to the master',
    (project) => getStripById(project, MASTER_STRIP_ID).effects.push(createEffect('limiter')),
  ],
])('%s makes no click', (_name, recipe) => {
  const rig = createEngineRig();
  rig.editProject(
    (project) => void getTestStrip(project, 0).effects.push(createEffect('limiter', { ceiling: -12 })),
  );
  holdSine(rig);
  // It ends near a crest of the sine.
  const before = rig.renderSeconds(0.2035).subarray(4800);
  rig.editProject((project) => void recipe(project));
  expect(measureClickRatio(joinSamples(before, rig.renderSeconds(0.1)))).toBeLessThan(4);
});

test('an unrelated edit does not cut a reverb tail', () => {
  const [edited, untouched] = [true, false].map((isEdited) => {
    const rig = createTwoTrackRig((project) => (getTestStrip(project, 0).sendReverb = 0));
    rig.startPlaying();
    rig.renderSeconds(0.2);
    if (isEdited)
      rig.editProject((project) => void getTestStrip(project, 2).effects.push(createEffect('eq')));
    return rig.renderSeconds(0.5);
  });
  expect(measurePeak(untouched!)).toBeGreaterThan(1e-4);
  expect(measureLargestDifference(edited!, untouched!)).toBe(0);
});

test.each(EFFECT_TYPES)('the tail of %s reaches exact zero with no subnormal sample', (type) => {
  const rig = createEngineRig();
  rig.editProject((project) => void getTestStrip(project, 0).effects.push(createEffect(type)));
  rig.engine.triggerPad(getTestPad(rig.getProject(), 0).id, 127);
  const output = rig.renderSeconds(12);
  expect(output.some((sample) => sample !== 0 && sample < 1.2e-38 && sample > -1.2e-38)).toBe(false);
  expect(measurePeak(output.subarray(-4800))).toBe(0);
});

test.each([false, true])(
  'a track with latency stays aligned with the others when bypass is %s',
  async (bypass) => {
    const onsets = await exportOnsets((project) => {
      enableSteps(project, 1, [0]);
      getTestStrip(project, 0).effects.push({ ...createEffect('limiter'), bypass });
    });
    expect(onsets).toEqual([0, 48000]);
  },
);

describe('meters', () => {
  function meterFullScaleSine(volumeDb = 0) {
    const rig = createEngineRig({ hasLimiter: true });
    rig.editProject((project) => void Object.assign(getTestStrip(project, 0), { pan: -1, volumeDb }));
    holdSine(rig, 0, createSine(1000, 0.1, 1));
    rig.renderSeconds(1);
    const readMeter = (stripId = getTestStrip(rig.getProject(), 0).id) =>
      rig.engine.pollStatus().meters.get(stripId)!;
    return { rig, readMeter };
  }

  test('a full-scale sine reads 0 dB peak and -3.01 dB RMS', () => {
    const { peak, rms } = meterFullScaleSine().readMeter();
    expect(convertGainToDb(peak[0])).toBeCloseTo(0, 1);
    expect(convertGainToDb(rms[0])).toBeCloseTo(-3.01, 1);
  });

  test('the peak is held for 1.5 s', () => {
    const { rig, readMeter } = meterFullScaleSine();
    rig.editProject((project) => void (getTestStrip(project, 0).volumeDb = -20));
    rig.renderSeconds(1.4);
    expect(readMeter().hold[0]).toBeCloseTo(1, 2);
    rig.renderSeconds(0.2);
    expect(readMeter().hold[0]).toBeCloseTo(0.1, 2);
  });

  test("the master's clip indicator reads the signal before its limiter", () => {
    const { maximum, peak } = meterFullScaleSine(6).readMeter(MASTER_STRIP_ID);
    expect(maximum).toBeGreaterThan(1.9);
    expect(peak[0]).toBeLessThanOrEqual(1);
  });
});

test("the spectrum peaks at the frequency of the tapped effect's output", () => {
  const rig = createEngineRig();
  const effect = createEffect('eq');
  rig.editProject((project) => void getTestStrip(project, 0).effects.push(effect));
  rig.engine.setSpectrumTap(effect.id);
  holdSine(rig, 0, createSine(1000, 0.1));
  rig.renderSeconds(0.3);
  const { spectrumDb } = rig.engine.pollStatus();
  const loudestBand = spectrumDb.indexOf(Math.max(...spectrumDb));
  expect((20 * 1000 ** ((loudestBand + 0.5) / spectrumDb.length)) / 1000).toBeCloseTo(1, 1);
  expect(spectrumDb[loudestBand]).toBeGreaterThan(-8);
});

test.each<[string, (project: Project) => void]>([
  ['muted', (project) => (getTestStrip(project, 0).mute = true)],
  ['silenced by solo', (project) => (getTestStrip(project, 1).solo = true)],
])('a sidechain strip that is %s still ducks', async (_name, recipe) => {
  const rig = createEngineRig();
  rig.setPadAudio(0, [createSine(60, 0.4, 0.9)]);
  rig.setPadAudio(1, [createSine(1000, 2, 0.05)]);
  rig.editProject((project) => {
    enableSteps(project, 0, [8]);
    enableSteps(project, 1, [0]);
    getTestStrip(project, 1).effects.push({
      ...createEffect('comp', { threshold: -20, ratio: 8 }),
      sidechainStripId: getTestStrip(project, 0).id,
    });
    recipe(project);
  });
  const { left } = await rig.exportMaster();
  expect(
    measureRmsDb(left.subarray(24000, 36000)) - measureRmsDb(left.subarray(54000, 64000)),
  ).toBeGreaterThan(8);
});

test('a track on a muted bus is heard again when the bus is deleted', async () => {
  const onsets = await exportOnsets((project) => {
    const busId = addStrip(project, 'bus', { mute: true });
    getTestStrip(project, 0).routeTo = busId;
    removeBus(project, busId);
  });
  expect(onsets).toEqual([0, 48000]);
});

const random = createRandomSource(3);
test.each([64, 128, 441, () => 1 + Math.floor(random() * 1000)])(
  'with every effect in use, playback in buffers of %p equals the export',
  async (bufferFrames) => {
    const rig = createEngineRig();
    rig.setPadAudio(0, [createSine(220, 0.3)]);
    rig.editProject((project) => {
      enableSteps(project, 0, [0, 5, 11]);
      Object.assign(getTestStrip(project, 0), { sendReverb: -6, sendDelay: -6 });
      const chains = [
        getTestPad(project, 0),
        getTestStrip(project, 0),
        getStripById(project, project.kits[0]!.busId),
      ];
      EFFECT_TYPES.forEach((type, index) => chains[index % chains.length]!.effects.push(createEffect(type)));
    });
    const { left } = await rig.exportMaster();
    rig.startPlaying();
    const live = rig.renderSeconds(2.2, bufferFrames);
    const latencyFrames = Math.round(rig.engine.pollStatus().latencySeconds * 48000);
    expect(measurePeak(left)).toBeGreaterThan(0.01);
    expect(measureLargestDifference(left.subarray(0, 95000), live.subarray(latencyFrames))).toBe(0);
  },
);
