import { createEngineRig, getTestPad, type EngineRig } from '../../../test/support/createEngineRig';
import { enableSteps } from '../../../test/support/projectFixtures';
import { createSine, findOnsets, joinSamples, measurePeak } from '../../../test/support/signals';
import { createRandomSource } from '../../core/random';
import { updateStep, type StepChanges } from '../../project/edits/steps';

/** At 120 BPM and 48 kHz. */
const STEP_FRAMES = 6000;
const BAR_FRAMES = 16 * STEP_FRAMES;

function setStep(rig: EngineRig, index: number, changes: StepChanges = {}) {
  rig.editProject((project) =>
    updateStep(project, 1, project.patterns[0]!.tracks[0]!.id, index, { on: true, ...changes }),
  );
}

function playOnsets(rig: EngineRig, seconds: number) {
  rig.startPlaying();
  return findOnsets(rig.renderSeconds(seconds));
}

test('steps 1, 5, 9 and 13 sound on the four beats', () => {
  const rig = createEngineRig();
  rig.editProject((project) => enableSteps(project, 0, [0, 4, 8, 12]));
  expect(playOnsets(rig, 2)).toEqual([0, 24000, 48000, 72000]);
});

describe.each([44100, 48000])('at %i Hz', (sampleRate) => {
  const random = createRandomSource(7);
  test.each([
    ['fixed', 512],
    ['random', () => 1 + Math.floor(random() * 2000)],
  ])('every onset of 10 minutes at 133 BPM is within 1 frame, with %s buffers', (_name, bufferFrames) => {
    const rig = createEngineRig({ sampleRate, tempo: 133 });
    rig.editProject((project) => enableSteps(project, 0, [0, 4, 8, 12]));
    rig.startPlaying();
    const onsets = findOnsets(rig.renderSeconds(599.9, bufferFrames));
    const errors = onsets.map((frame, beat) => Math.abs(frame - (beat * 60 * sampleRate) / 133));
    expect(onsets).toHaveLength(1330);
    expect(Math.max(...errors)).toBeLessThan(1);
  });
});

test('an event on a block and pattern boundary fires once on every pass', () => {
  const rig = createEngineRig();
  setStep(rig, 0, { velocity: 127 });
  rig.startPlaying();
  const output = rig.renderSeconds(8);
  expect(findOnsets(output)).toEqual([0, 1, 2, 3].map((pass) => pass * BAR_FRAMES));
  expect(measurePeak(output)).toBeCloseTo(0.5 * Math.SQRT1_2, 5);
});

test('step 1 nudged by -50% sounds once on every pass, the first included', () => {
  const rig = createEngineRig();
  setStep(rig, 0, { nudge: -0.5 });
  expect(playOnsets(rig, 4)).toEqual([0, BAR_FRAMES - 3000, 2 * BAR_FRAMES - 3000]);
});

test('the last step with +50% nudge, 75% swing and 8 repeats loses no hit', () => {
  const rig = createEngineRig();
  setStep(rig, 15, { nudge: 0.5, swing: 0.75, repeat: 8 });
  const firstFrame = (15.5 + 0.375) * STEP_FRAMES;
  expect(playOnsets(rig, 3)).toEqual([0, 1, 2, 3, 4, 5, 6, 7].map((hit) => firstFrame + hit * 750));
});

test('an export of one pass keeps the hits that fall after the end of the pattern', async () => {
  const rig = createEngineRig();
  setStep(rig, 15, { nudge: 0.5, swing: 0.75, repeat: 8 });
  expect(findOnsets((await rig.exportMaster({ tailMode: 'ring' })).left)).toHaveLength(8);
});

test('swing delays only the even steps', () => {
  const rig = createEngineRig();
  rig.editProject((project) => {
    enableSteps(project, 0, [0, 1, 2, 3]);
    project.patterns[0]!.swing = 0.5;
  });
  expect(playOnsets(rig, 1)).toEqual([0, 7500, 12000, 19500]);
});

test('two steps whose order nudge and swing reverse both sound', () => {
  const rig = createEngineRig();
  setStep(rig, 1, { nudge: 0.5, swing: 0.75 });
  setStep(rig, 2, { nudge: -0.5 });
  expect(playOnsets(rig, 1)).toEqual([9000, 11250]);
});

test('a step at 50% probability sounds on about half of the passes', async () => {
  const rig = createEngineRig({ tempo: 300 });
  setStep(rig, 0, { probability: 0.5 });
  const hitCount = playOnsets(rig, 80).length;
  expect(hitCount).toBeGreaterThan(35);
  expect(hitCount).toBeLessThan(65);
});

test('a tempo change keeps the musical position', () => {
  const rig = createEngineRig();
  rig.editProject((project) => enableSteps(project, 0, [12]));
  rig.startPlaying();
  rig.renderSeconds(1);
  rig.editProject((project) => void (project.tempo = 60));
  expect(findOnsets(rig.renderSeconds(2))).toEqual([48000]);
});

describe('a pattern switch', () => {
  /** Pattern 1 plays every step softly; pattern 2 plays only its first step, loudly. */
  function switchPattern(rig: EngineRig, quantize: 'none' | 'beat' | 'bar') {
    rig.editProject((project) => {
      const [first, second] = project.patterns;
      for (let index = 0; index < first!.lengthSteps; index += 1)
        updateStep(project, 1, first!.tracks[0]!.id, index, { on: true, velocity: 30 });
      updateStep(project, 2, second!.tracks[0]!.id, 0, { on: true, velocity: 127 });
    });
    rig.startPlaying();
    const before = rig.renderSeconds(0.6);
    rig.engine.schedulePattern(rig.getProject().patterns[1]!.id, quantize);
    return joinSamples(before, rig.renderSeconds(1.8));
  }

  test.each([
    [[4, 4], 16],
    [[3, 4], 12],
    [[6, 8], 12],
    [[7, 8], 14],
  ] as const)('at the bar waits for the next bar of %j', (timeSig, stepsPerBar) => {
    const output = switchPattern(createEngineRig({ timeSig }), 'bar');
    expect(findOnsets(output, 0.2)).toEqual([stepsPerBar * STEP_FRAMES]);
  });

  test('plays no later step of the old pattern', () => {
    expect(findOnsets(switchPattern(createEngineRig(), 'bar'))).toHaveLength(17);
  });

  test('at the beat waits for the next beat', () => {
    expect(findOnsets(switchPattern(createEngineRig(), 'beat'), 0.2)).toEqual([48000]);
  });

  test('without quantization starts within a block', () => {
    const [onset] = findOnsets(switchPattern(createEngineRig(), 'none'), 0.2);
    expect(Math.abs(onset! - 28800)).toBeLessThan(64);
  });

  test('is called off by choosing the playing pattern again', () => {
    const rig = createEngineRig();
    setStep(rig, 0);
    rig.startPlaying();
    rig.renderSeconds(1);
    rig.engine.schedulePattern(rig.getProject().patterns[1]!.id, 'bar');
    rig.engine.schedulePattern(rig.getProject().patterns[0]!.id, 'bar');
    expect(findOnsets(rig.renderSeconds(2))).toEqual([48000]);
  });
});

describe('a sounding note ends', () => {
  const getNotes = (project: ReturnType<EngineRig['getProject']>) => project.patterns[0]!.tracks[0]!.notes;
  const actions: [string, (rig: EngineRig) => void][] = [
    ['on stop', (rig) => rig.engine.stop()],
    ['on a seek', (rig) => rig.engine.play({ mode: 'pattern', startTick: 3100 })],
    ['on a pattern switch', (rig) => rig.engine.schedulePattern(rig.getProject().patterns[1]!.id, 'none')],
    ['when it is deleted', (rig) => rig.editProject((project) => void getNotes(project).pop())],
    [
      'when it is moved',
      (rig) => rig.editProject((project) => void (getNotes(project)[0]!.startTick = 2900)),
    ],
    ['when it is transposed', (rig) => rig.editProject((project) => void (getNotes(project)[0]!.pitch = 62))],
    [
      'when its track is muted',
      (rig) => rig.editProject((project) => void (project.patterns[0]!.tracks[0]!.muted = true)),
    ],
  ];

  function playLongNote() {
    const rig = createEngineRig();
    rig.setPadAudio(0, [createSine(100, 0.1)]);
    rig.editProject((project) => {
      getTestPad(project, 0).playMode = 'loop';
      getNotes(project).push({ id: 'note', startTick: 0, lengthTicks: 3000, pitch: 60, velocity: 100 });
    });
    rig.startPlaying();
    rig.renderSeconds(0.2);
    return rig;
  }

  test.each(actions)('%s', (_name, runAction) => {
    const rig = playLongNote();
    expect(rig.engine.pollStatus().activeVoiceCount).toBe(1);
    runAction(rig);
    rig.renderSeconds(0.05);
    expect(rig.engine.pollStatus().activeVoiceCount).toBe(0);
  });

  test('not when another note of its track is edited', () => {
    const rig = playLongNote();
    setStep(rig, 15);
    rig.renderSeconds(0.05);
    expect(rig.engine.pollStatus().activeVoiceCount).toBe(1);
  });
});

test('the metronome clicks on each beat', () => {
  const rig = createEngineRig();
  rig.engine.setMetronome(true);
  rig.startPlaying();
  expect(findOnsets(rig.renderSeconds(2), 0.05, 5000)).toEqual([0, 24000, 48000, 72000]);
});

test('a count-in clicks for a bar before the first step', () => {
  const rig = createEngineRig();
  setStep(rig, 1);
  rig.startPlaying({ countInBars: 1 });
  expect(findOnsets(rig.renderSeconds(3), 0.05, 5000)).toEqual([
    0,
    24000,
    48000,
    72000,
    BAR_FRAMES + STEP_FRAMES,
  ]);
});

test('after a change of sample rate, the graph plays again without a new setGraph', () => {
  const rig = createEngineRig();
  setStep(rig, 4);
  rig.host.changeSampleRate(96000);
  expect(playOnsets(rig, 1.5)).toEqual([48000]);
});
