import { listFilePaths } from '../../../dev/storage/wholeFiles';
import { createEngineRig, getTestPad, type EngineRig } from '../../../test/support/createEngineRig';
import { enableSteps } from '../../../test/support/projectFixtures';
import { measureMagnitude } from '../../../test/support/signalMeasurements';
import {
  createSine,
  findOnsets,
  joinSamples,
  measureCents,
  measureClickRatio,
  measureFrequencyHz,
  measurePeak,
} from '../../../test/support/signals';
import type { PadSlot } from '../../project/schema';

/** In one second of a 100 Hz sine, these fractions fall on a crest and on a trough. */
const CREST = 0.1025;
const TROUGH = 0.2075;

function createSineRig(pad: Partial<PadSlot> = {}) {
  const rig = createEngineRig();
  rig.setPadAudio(0, [createSine(100, 1)]);
  rig.editProject((project) => void Object.assign(getTestPad(project, 0), pad));
  rig.renderSeconds(0.01);
  return rig;
}

function tapPad(rig: EngineRig, padIndex: number, seconds: number) {
  rig.engine.triggerPad(getTestPad(rig.getProject(), padIndex).id, 127);
  return rig.renderSeconds(seconds);
}

test.each<[string, Partial<PadSlot>]>([
  ['start and end points', { start: CREST, end: TROUGH, releaseMs: 0 }],
  ['a reversed range', { start: CREST, end: TROUGH, reversed: true, releaseMs: 0 }],
  ['loop wraps', { start: CREST, end: TROUGH, playMode: 'loop' }],
])('%s make no click', (_name, pad) => {
  expect(
    measureClickRatio(joinSamples(new Float32Array(1), tapPad(createSineRig(pad), 0, 0.5))),
  ).toBeLessThan(4);
});

test('retriggers past the polyphony make no click', () => {
  const rig = createSineRig();
  const taps = Array.from({ length: 40 }, () => tapPad(rig, 0, 0.0135));
  expect(measureClickRatio(joinSamples(...taps))).toBeLessThan(4);
});

test('a pad chokes another of its group without a click', () => {
  const rig = createSineRig({ chokeGroup: 1 });
  rig.setPadAudio(1, [new Float32Array(100)]);
  rig.editProject((project) => void (getTestPad(project, 1).chokeGroup = 1));
  const output = joinSamples(tapPad(rig, 0, CREST), tapPad(rig, 1, 0.1));
  expect(measureClickRatio(output)).toBeLessThan(4);
  expect(measurePeak(output.subarray(-4000))).toBe(0);
});

test('a gate pad stops when it is released', () => {
  const rig = createSineRig({ playMode: 'gate' });
  tapPad(rig, 0, 0.1);
  rig.engine.releasePad(getTestPad(rig.getProject(), 0).id);
  expect(measurePeak(rig.renderSeconds(0.1).subarray(1000))).toBe(0);
});

test('stop ends a one-shot while the transport is stopped', () => {
  const rig = createSineRig();
  tapPad(rig, 0, 0.1);
  rig.engine.stop();
  expect(measurePeak(rig.renderSeconds(0.1).subarray(1000))).toBe(0);
});

test('a pad that is hit right after stop sounds', () => {
  const rig = createSineRig();
  rig.engine.stop();
  expect(measurePeak(tapPad(rig, 0, 0.1).subarray(1000))).toBeGreaterThan(0.3);
});

test('a sample played from frame 0 keeps its attack', () => {
  expect(tapPad(createSineRig(), 1, 0.01)[0]).toBeCloseTo(0.5 * Math.SQRT1_2, 6);
});

test('a reversed range plays its frames backward', () => {
  const rig = createEngineRig();
  rig.setPadAudio(0, [Float32Array.from({ length: 4000 }, (_, frame) => frame / 4000)]);
  rig.editProject(
    (project) => void Object.assign(getTestPad(project, 0), { start: 0.25, end: 0.75, reversed: true }),
  );
  expect(tapPad(rig, 0, 0.05)[500]! / Math.SQRT1_2).toBeCloseTo(2499 / 4000, 5);
});

test('a range of no length is silent', () => {
  expect(measurePeak(tapPad(createSineRig({ start: 0.5, end: 0.5 }), 0, 0.1))).toBe(0);
});

test.each(
  [8000, 22050, 44100, 48000, 96000].flatMap((rate) => [
    [rate, 1],
    [rate, 2],
  ]),
)('a 440 Hz file at %i Hz with %i channels plays within 1 cent', (fileRate, channelCount) => {
  const rig = createEngineRig();
  rig.setPadAudio(0, Array(channelCount).fill(createSine(440, 1, 0.5, fileRate)), fileRate);
  expect(measureCents(measureFrequencyHz(tapPad(rig, 0, 0.9)), 440)).toBeLessThan(1);
});

test('replacing a sounding sample fades it out', () => {
  const rig = createSineRig();
  const before = tapPad(rig, 0, CREST);
  rig.setPadAudio(0, [createSine(200, 1)]);
  const after = rig.renderSeconds(0.1);
  expect(measureClickRatio(joinSamples(before, after))).toBeLessThan(4);
  expect(measurePeak(after.subarray(1000))).toBe(0);
});

test.each([40, 300])('a warped 4-bar loop lasts 4 bars at %i BPM with unchanged pitch', async (tempo) => {
  const rig = createEngineRig({ tempo });
  rig.setPadAudio(0, [createSine(440, 8)]);
  rig.editProject((project) => {
    Object.assign(getTestPad(project, 0), { warp: true, sourceTempoBpm: 120 });
    enableSteps(project, 0, [0]);
  });
  const { left } = await rig.exportMaster({ tailMode: 'ring' });
  expect(Math.abs(left.length - (16 * 60 * 48000) / tempo)).toBeLessThanOrEqual(64);
  expect(measureCents(measureFrequencyHz(left.subarray(9600, -9600)), 440)).toBeLessThan(1);
});

describe('a warped slice', () => {
  /** Plays the middle third of three seconds of `samples`, at 0.75 of its length. */
  async function exportWarpedSlice(samples: Float32Array, pad: Partial<PadSlot> = {}) {
    const rig = createEngineRig({ tempo: 120 });
    rig.setPadAudio(0, [samples]);
    rig.editProject((project) => {
      Object.assign(getTestPad(project, 0), {
        warp: true,
        sourceTempoBpm: 90,
        start: 1 / 3,
        end: 2 / 3,
        ...pad,
      });
      enableSteps(project, 0, [0]);
    });
    return { rig, left: (await rig.exportMaster()).left };
  }

  test('stretches only its own range of the file', async () => {
    const { rig } = await exportWarpedSlice(createSine(440, 3));
    const path = listFilePaths(rig.fileStore).find((filePath) => filePath.includes('/derived/'))!;
    expect((await rig.engine.runJob('readAudioInfo', { path })).frameCount).toBe(36000);
  });

  test('keeps a burst that comes before its main attack', async () => {
    const samples = new Float32Array(3 * 48000);
    samples.set(createSine(3000, 0.002, 0.2), 48000 + 48);
    samples.set(createSine(1000, 0.1, 0.8), 48000 + 1100);
    const { left } = await exportWarpedSlice(samples);
    const burstShare = measurePeak(left.subarray(0, 200)) / measurePeak(left);
    expect(burstShare).toBeCloseTo(0.25, 1);
  });

  test('stretches the silence before a hit that starts after the cut', async () => {
    const samples = new Float32Array(3 * 48000);
    samples.set(createSine(1000, 0.005, 0.8), 48000 + 1600);
    const { left } = await exportWarpedSlice(samples);
    expect(Math.abs(left.findIndex((sample) => Math.abs(sample) > 0.05) - 1200)).toBeLessThan(48);
  });

  test('keeps the notes of a short chord apart', async () => {
    const third = createSine(277, 3, 0.3);
    const chord = createSine(220, 3, 0.3).map((sample, frame) => sample + third[frame]!);
    const slice = await exportWarpedSlice(chord, { end: 0.5 });
    const whole = await exportWarpedSlice(chord, { start: 0, end: 1 });
    const measureThird = ({ left }: typeof slice) => measureMagnitude(left.subarray(4000, 14000), 277);
    expect(measureThird(slice) / measureThird(whole)).toBeCloseTo(1, 2);
  });

  test('makes no click where it loops', async () => {
    const samples = createSine(100, 3.01).subarray(120, 120 + 3 * 48000);
    const { left } = await exportWarpedSlice(samples, { end: 0.35, playMode: 'loop' });
    expect(measureClickRatio(left.subarray(1000, 4000))).toBeLessThan(4);
  });

  test('makes no click where it cuts into a wave', async () => {
    const { left } = await exportWarpedSlice(createSine(100, 3.01).subarray(120, 120 + 3 * 48000));
    expect(measureClickRatio(joinSamples(new Float32Array(1), left))).toBeLessThan(2);
  });
});

test('a held pad repeats on the grid of the transport until it is released', () => {
  const rig = createEngineRig();
  rig.engine.setNoteRepeat(320);
  rig.startPlaying();
  const output = joinSamples(rig.renderSeconds(0.1), tapPad(rig, 0, 0.5));
  rig.engine.releasePad(getTestPad(rig.getProject(), 0).id);
  expect(findOnsets(joinSamples(output, rig.renderSeconds(0.5)))).toEqual([8000, 16000, 24000]);
});

test('a missing file is reported and the other pads still play', () => {
  const rig = createEngineRig();
  const events: unknown[] = [];
  const { filePath } = rig.getProject().samples[0]!;
  rig.engine.subscribe((event) => event.type === 'fileError' && events.push(event));
  rig.fileStore.removePath(filePath);
  rig.editProject((project) => [0, 1].forEach((track) => enableSteps(project, track, [4 * track])));
  rig.startPlaying();
  expect(findOnsets(rig.renderSeconds(1))).toEqual([24000]);
  expect(events).toEqual([{ type: 'fileError', path: filePath, code: 'fileNotFound' }]);
});

test('a preview plays its range of a file and reports its end', () => {
  const rig = createEngineRig();
  const eventTypes: string[] = [];
  rig.engine.subscribe((event) => eventTypes.push(event.type));
  rig.engine.playPreview({
    path: rig.addAudio([createSine(440, 2)]).filePath,
    startSeconds: 1,
    endSeconds: 1.25,
  });
  const output = rig.renderSeconds(0.5);
  expect(measurePeak(output.subarray(10000, 12000))).toBeGreaterThan(0.3);
  expect(measurePeak(output.subarray(13000))).toBe(0);
  expect(eventTypes).toContain('previewEnded');
});
