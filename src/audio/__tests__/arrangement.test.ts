import {
  createEngineRig,
  getStripById,
  getTestPad,
  getTestStrip,
  type EngineRig,
} from '../../../test/support/createEngineRig';
import { addTestClip, enableSteps } from '../../../test/support/projectFixtures';
import {
  createSine,
  findOnsets,
  joinSamples,
  measureClickRatio,
  measureLargestDifference,
  measurePeak,
  measureRmsDb,
} from '../../../test/support/signals';
import { convertDbToFaderPosition } from '../../core/decibels';
import { createId } from '../../core/ids';
import { createRandomSource } from '../../core/random';
import type { AutomationPoint, Clip, Project } from '../../project/schema';

/** At 120 BPM and 48 kHz. */
const BAR_FRAMES = 96000;
const BAR_TICKS = 3840;

function createNoise(seconds: number) {
  const random = createRandomSource(5);
  return new Float32Array(seconds * 48000).map(() => random() - 0.5);
}

/** A stereo clip, so that the left output equals the file. */
function createClipRig(samples: Float32Array, clip: Partial<Clip> = {}) {
  const rig = createEngineRig();
  const sample = rig.addAudio([samples, samples]);
  rig.editProject((project) => addTestClip(project, { kind: 'audio', refId: sample.id, ...clip }));
  return rig;
}

function addSecondClip(rig: EngineRig, changes: Partial<Clip>) {
  rig.editProject((project) => void project.clips.push({ ...project.clips[0]!, id: createId(), ...changes }));
}

const getChannelStrip = (project: Project, index = 0) =>
  getStripById(project, project.channels[index]!.mixerChannelId);

function automateVolume(rig: EngineRig, points: (Omit<AutomationPoint, 'value'> & { levelDb: number })[]) {
  rig.editProject((project) => {
    const lanePoints = points.map(({ levelDb, ...point }) => ({
      ...point,
      value: convertDbToFaderPosition(levelDb),
    }));
    project.automationLanes.push({
      id: createId(),
      targetId: getChannelStrip(project).id,
      param: 'volumeDb',
      points: lanePoints,
    });
  });
}

describe('audio clips', () => {
  test('a clip plays its file unchanged from its start frame', async () => {
    const noise = createNoise(2);
    const { left } = await createClipRig(noise, { startBar: 0.3 }).exportSong();
    expect(measureLargestDifference(noise.subarray(0, 95000), left.subarray(0.3 * BAR_FRAMES))).toBeLessThan(
      1e-6,
    );
  });

  test('a reversed clip plays its file backward', async () => {
    const noise = createNoise(2);
    const { left } = await createClipRig(noise, { reversed: true }).exportSong();
    expect(
      measureLargestDifference(noise.slice().reverse().subarray(100, 95000), left.subarray(100)),
    ).toBeLessThan(1e-6);
  });

  test.each<[string, Partial<Clip>]>([
    ['plain', {}],
    ['reversed', { reversed: true }],
    ['looped', { loop: true, loopStartMs: 100, loopEndMs: 400 }],
    ['stretched', { stretch: 1.25 }],
  ])('splitting a %s clip leaves the render unchanged', async (_name, clip) => {
    const rig = createClipRig(createNoise(2), clip);
    const before = await rig.exportSong();
    const splitBar = 51237 / BAR_FRAMES;
    addSecondClip(rig, {
      startBar: splitBar,
      lengthBars: 1 - splitBar,
      offsetMs: (splitBar * 2000) / (clip.stretch ?? 1),
    });
    rig.editProject((project) => void (project.clips[0]!.lengthBars = splitBar));
    expect(measureLargestDifference(before.left, (await rig.exportSong()).left)).toBe(0);
  });

  test.each<[string, Partial<Clip>]>([
    ['trimmed', { offsetMs: 2.5, lengthBars: 0.5025 }],
    ['looped', { loop: true, loopStartMs: 2.5, loopEndMs: 107.5 }],
    ['stretched', { stretch: 1.5 }],
  ])('a %s clip makes no click', async (_name, clip) => {
    const { left } = await createClipRig(createSine(100, 2), { startBar: 0.1, ...clip }).exportSong({
      tailMode: 'ring',
    });
    expect(measureClickRatio(joinSamples(left, new Float32Array(1)))).toBeLessThan(4);
  });

  test('a stretched clip keeps its hits on their stretched times', async () => {
    const hits = new Float32Array(96000);
    [12000, 48000, 72000].forEach((frame) => hits.set(createSine(3000, 0.002), frame));
    const onsets = findOnsets(
      (await createClipRig(hits, { stretch: 1.5, lengthBars: 1.5 }).exportSong()).left,
    );
    expect(onsets.map((frame) => Math.round(frame / 100))).toEqual([180, 720, 1080]);
  });

  test('playback that starts inside a clip plays the matching source position', () => {
    const noise = createNoise(4);
    const rig = createClipRig(noise, { lengthBars: 2 });
    rig.startPlaying({ mode: 'song', startTick: BAR_TICKS });
    expect(
      measureLargestDifference(rig.renderSeconds(1).subarray(200), noise.subarray(BAR_FRAMES + 200)),
    ).toBeLessThan(1e-6);
  });

  test('the loop range repeats a clip without a click', () => {
    const rig = createClipRig(createSine(100, 2));
    rig.editProject(
      (project) => void Object.assign(project, { loopEnabled: true, loopStartTick: 965, loopEndTick: 1935 }),
    );
    rig.startPlaying({ mode: 'song' });
    const output = rig.renderSeconds(4);
    expect(measurePeak(output.subarray(-4800))).toBeGreaterThan(0.4);
    expect(measureClickRatio(output)).toBeLessThan(4);
  });

  test.each<[string, (rig: EngineRig) => void]>([
    ['a stop', (rig) => rig.engine.stop()],
    ['a tempo change', (rig) => rig.editProject((project) => void (project.tempo = 131))],
    ['deleting the clip', (rig) => rig.editProject((project) => void project.clips.pop())],
  ])('%s in the middle of a clip makes no click', (_name, runAction) => {
    const rig = createClipRig(createSine(100, 2));
    rig.startPlaying({ mode: 'song' });
    const before = rig.renderSeconds(0.2025);
    runAction(rig);
    expect(measureClickRatio(joinSamples(before, rig.renderSeconds(0.2)))).toBeLessThan(4);
  });

  test('fades longer than the clip meet in its middle', async () => {
    const { left } = await createClipRig(new Float32Array(96000).fill(0.5), {
      fadeInMs: 9000,
      fadeOutMs: 9000,
    }).exportSong();
    expect([0, 48000, 95999].map((frame) => left[frame]!.toFixed(2))).toEqual(['0.00', '0.50', '0.00']);
  });

  test('overlapping clips crossfade at equal power', async () => {
    const rig = createClipRig(createNoise(4));
    addSecondClip(rig, { startBar: 0.5, offsetMs: 2000 });
    const { left } = await rig.exportSong();
    expect(measureRmsDb(left.subarray(66000, 78000))).toBeCloseTo(measureRmsDb(left.subarray(0, 40000)), 0);
  });

  test('a clip inside another replaces that part of it', async () => {
    const noise = createNoise(2);
    const rig = createClipRig(noise);
    addSecondClip(rig, {
      startBar: 0.25,
      lengthBars: 0.25,
      refId: rig.addAudio([new Float32Array(96000)]).id,
    });
    const { left } = await rig.exportSong();
    expect(measurePeak(left.subarray(25000, 47000))).toBe(0);
    expect(measureLargestDifference(left.subarray(49000, 95000), noise.subarray(49000))).toBeLessThan(1e-6);
  });
});

describe('pattern clips', () => {
  function createPatternRig(clip: Partial<Clip>) {
    const rig = createEngineRig();
    rig.editProject((project) => {
      enableSteps(project, 0, [0, 4]);
      addTestClip(project, clip);
    });
    return rig;
  }

  test('a clip repeats its pattern from its offset', async () => {
    const { left } = await createPatternRig({ startBar: 1, lengthBars: 1, offsetTicks: 960 }).exportSong();
    expect(findOnsets(left)).toEqual([BAR_FRAMES, 1.75 * BAR_FRAMES]);
  });

  test('a clip keeps its bar after a tempo change', async () => {
    const rig = createPatternRig({ startBar: 1 });
    rig.editProject((project) => void (project.tempo = 60));
    expect(findOnsets((await rig.exportSong()).left)[0]).toBe(2 * BAR_FRAMES);
  });

  test("a clip's end releases its notes", async () => {
    const rig = createPatternRig({ lengthBars: 0.125 });
    rig.setPadAudio(0, [createSine(100, 0.1)]);
    rig.editProject((project) => {
      getTestPad(project, 0).playMode = 'loop';
      project.patterns[0]!.tracks[0]!.steps[0]!.lengthTicks = BAR_TICKS;
    });
    expect((await rig.exportSong({ tailMode: 'ring' })).frameCount).toBeLessThan(12000 + 600);
  });

  test("a channel's fader acts on the tracks that it plays", async () => {
    const rig = createPatternRig({});
    const before = measurePeak((await rig.exportSong()).left);
    rig.editProject((project) => void (getChannelStrip(project).volumeDb = -6.0206));
    expect(measurePeak((await rig.exportSong()).left)).toBeCloseTo(before / 2, 4);
  });

  test.each<[string, (project: Project) => void]>([
    ['muting the first channel', (project) => (getChannelStrip(project, 0).mute = true)],
    ['soloing the second channel', (project) => (getChannelStrip(project, 1).solo = true)],
  ])('%s leaves only the second, though both play one track', async (_name, recipe) => {
    const rig = createPatternRig({});
    rig.editProject((project) => {
      addTestClip(project, { startBar: 1 });
      recipe(project);
    });
    expect(findOnsets((await rig.exportSong()).left)).toEqual([BAR_FRAMES, 1.25 * BAR_FRAMES]);
  });

  test('a soloed track is heard in the song', async () => {
    const rig = createPatternRig({});
    rig.editProject((project) => void (getTestStrip(project, 0).solo = true));
    expect(findOnsets((await rig.exportSong()).left)).toHaveLength(2);
  });

  test('the song stops after its last clip', () => {
    const rig = createPatternRig({});
    rig.startPlaying({ mode: 'song' });
    rig.renderSeconds(2.5);
    expect(rig.engine.pollStatus().phase).toBe('stopped');
  });
});

describe('automation', () => {
  const createSteadyRig = () => createClipRig(new Float32Array(96000).fill(0.5));
  const RAMP = [
    { tick: 0, levelDb: 0 },
    { tick: BAR_TICKS, levelDb: -12 },
  ];

  test('a linear segment passes its midpoint halfway', async () => {
    const rig = createSteadyRig();
    automateVolume(rig, RAMP);
    expect((await rig.exportSong()).left[48000]).toBeCloseTo(0.25, 2);
  });

  test('a stepped segment holds its value', async () => {
    const rig = createSteadyRig();
    automateVolume(rig, [{ ...RAMP[0]!, shape: 'stepped' }, RAMP[1]!]);
    expect((await rig.exportSong()).left[90000]).toBeCloseTo(0.5, 5);
  });

  test('playback that starts in the middle is already at the value there', () => {
    const rig = createSteadyRig();
    automateVolume(rig, RAMP);
    rig.startPlaying({ mode: 'song', startTick: BAR_TICKS / 2 });
    expect(measurePeak(rig.renderSeconds(0.02))).toBeCloseTo(0.25, 2);
  });

  test('playback equals the export', async () => {
    const rig = createSteadyRig();
    automateVolume(rig, [{ ...RAMP[0]!, shape: 'curved', curvature: 0.5 }, RAMP[1]!]);
    const { left } = await rig.exportSong();
    rig.startPlaying({ mode: 'song' });
    expect(measureLargestDifference(left, rig.renderSeconds(2, 441))).toBe(0);
  });
});
