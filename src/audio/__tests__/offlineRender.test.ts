import { listFilePaths, readWholeFile } from '../../../dev/storage/wholeFiles';
import { createEngineRig, getTestPad, getTestStrip } from '../../../test/support/createEngineRig';
import { enableSteps } from '../../../test/support/projectFixtures';
import {
  createSine,
  findOnsets,
  measureCents,
  measureFrequencyHz,
  measureLargestDifference,
  measurePeak,
  measureRmsDb,
} from '../../../test/support/signals';
import { createEffect } from '../../project/defaults';
import { DELAY_RETURN_ID, MASTER_STRIP_ID, REVERB_RETURN_ID } from '../../project/schema';
import { buildRenderGraph } from '../graph/buildRenderGraph';

function createToneRig(amplitude = 0.5, options = {}) {
  const rig = createEngineRig(options);
  rig.setPadAudio(0, [createSine(440, 0.5, amplitude)]);
  rig.editProject((project) => enableSteps(project, 0, [0, 14]));
  return rig;
}

test('two dithered exports are byte-identical', async () => {
  const rig = createToneRig();
  rig.editProject((project) => void (getTestStrip(project, 0).sendReverb = -6));
  const exportBytes = async () => {
    await rig.exportMaster({ bitDepth: 16, tailMode: 'ring' });
    return Buffer.from(readWholeFile(rig.fileStore, `exports/${MASTER_STRIP_ID}.wav`));
  };
  expect((await exportBytes()).equals(await exportBytes())).toBe(true);
});

test('an export holds no tail of earlier playback and no metronome', async () => {
  const rig = createToneRig();
  rig.editProject((project) => void (getTestStrip(project, 0).sendReverb = 0));
  const before = await rig.exportMaster();
  rig.engine.setMetronome(true);
  rig.startPlaying();
  rig.renderSeconds(0.3);
  expect(measureLargestDifference(before.left, (await rig.exportMaster()).left)).toBe(0);
});

test('an export ignores an edit made while it runs', async () => {
  const rig = createToneRig();
  const running = rig.exportMaster();
  rig.editProject((project) => void (getTestStrip(project, 0).mute = true));
  expect(measurePeak((await running).left)).toBeGreaterThan(0.2);
});

test("the master limiter's latency is removed", async () => {
  const rig = createEngineRig({ hasLimiter: true });
  rig.editProject((project) => enableSteps(project, 0, [0, 4]));
  expect(findOnsets((await rig.exportMaster()).left)).toEqual([0, 24000]);
});

test('a tail rings out to below -80 dBFS', async () => {
  const rig = createToneRig();
  rig.editProject((project) => void Object.assign(getTestStrip(project, 0), { sendReverb: 0, sendDelay: 0 }));
  const { left } = await rig.exportMaster({ tailMode: 'ring' });
  expect(left.length).toBeGreaterThan(3 * 48000);
  expect(measurePeak(left.subarray(-64))).toBeLessThan(2e-4);
});

test('a tail that does not end is faded out at 30 s', async () => {
  const rig = createEngineRig();
  rig.setPadAudio(0, [createSine(440, 40)]);
  rig.editProject((project) => enableSteps(project, 0, [0]));
  const { left } = await rig.exportMaster({ tailMode: 'ring' });
  expect(left).toHaveLength(32 * 48000);
  expect(measurePeak(left.subarray(-48))).toBeLessThan(1e-3);
});

test("a loop has exactly the pattern's frames, with its tail added to its start", async () => {
  const rig = createToneRig(0.5, { tempo: 133 });
  const ringing = (await rig.exportMaster({ tailMode: 'ring' })).left;
  const { left } = await rig.exportMaster({ tailMode: 'wrap' });
  expect(left).toHaveLength(Math.round((4 * 60 * 48000) / 133));
  expect(left[1000]).toBeCloseTo(ringing[1000]! + ringing[left.length + 1000]!, 6);
});

test("a loop's stems keep their balance when one passes full scale", async () => {
  const rig = createToneRig(4);
  rig.setPadAudio(1, [createSine(440, 0.5, 0.5)]);
  rig.editProject((project) => enableSteps(project, 1, [8]));
  const stemIds = [0, 1].map((index) => getTestStrip(rig.getProject(), index).id);
  const measureBalance = async (tailMode) => {
    const [, loud, quiet] = await rig.exportNodes([MASTER_STRIP_ID, ...stemIds], { tailMode });
    return measurePeak(loud!.left.subarray(14000, 20000)) / measurePeak(quiet!.left);
  };
  expect(await measureBalance('wrap')).toBeCloseTo(await measureBalance('cut'), 3);
});

test('exports at 44.1 and 48 kHz agree within 1 cent and 1 ms', async () => {
  const rig = createToneRig();
  const { left } = await rig.exportMaster({ sampleRate: 44100 });
  expect(measureCents(measureFrequencyHz(left.subarray(0, 20000), 44100), 440)).toBeLessThan(1);
  expect(Math.abs(findOnsets(left)[1]! / 44100 - 1.75)).toBeLessThan(0.001);
});

test('track stems and returns share their length and sum to the master within -90 dBFS', async () => {
  const rig = createToneRig(0.3);
  rig.editProject((project) => {
    enableSteps(project, 1, [2]);
    [0, 1].forEach((index) => (getTestPad(project, index).chokeGroup = 1));
    Object.assign(getTestStrip(project, 0), {
      sendReverb: -6,
      sendDelay: -9,
      pan: 0.3,
      effects: [createEffect('limiter')],
    });
  });
  const stemIds = [0, 1].map((index) => getTestStrip(rig.getProject(), index).id);
  const [master, ...stems] = await rig.exportNodes(
    [MASTER_STRIP_ID, ...stemIds, REVERB_RETURN_ID, DELAY_RETURN_ID],
    { bitDepth: 24, tailMode: 'ring' },
  );
  const sum = master!.left.map((_, frame) => stems.reduce((total, stem) => total + stem.left[frame]!, 0));
  expect(stems.map((stem) => stem.frameCount)).toEqual(Array(4).fill(master!.frameCount));
  expect(measureLargestDifference(sum, master!.left)).toBeLessThan(10 ** (-90 / 20));
});

test('a stem is ducked by its sidechain', async () => {
  const rig = createToneRig(0.9);
  rig.setPadAudio(1, [createSine(1000, 2, 0.05)]);
  rig.editProject((project) => {
    enableSteps(project, 1, [0]);
    const sidechainStripId = getTestStrip(project, 0).id;
    getTestStrip(project, 1).effects.push({
      ...createEffect('comp', { threshold: -20, ratio: 8 }),
      sidechainStripId,
    });
  });
  const [stem] = await rig.exportNodes([getTestStrip(rig.getProject(), 1).id]);
  expect(measureRmsDb(stem!.left.subarray(2400, 9600))).toBeLessThan(
    measureRmsDb(createSine(1000, 1, 0.05)) - 10,
  );
});

test('over-range samples clamp instead of wrapping', async () => {
  const rig = createToneRig(4);
  const [clamped, exact] = [await rig.exportMaster({ bitDepth: 24 }), await rig.exportMaster()];
  expect(
    measureLargestDifference(
      clamped.left,
      exact.left.map((sample) => Math.max(-1, Math.min(1, sample))),
    ),
  ).toBeLessThan(1e-6);
});

function renderMaster(rig: ReturnType<typeof createToneRig>, controls = {}) {
  const project = rig.getProject();
  const scope = { type: 'pattern', patternId: project.patterns[0]!.id, passCount: 4 } as const;
  const outputs = [{ nodeId: MASTER_STRIP_ID, path: 'exports/mix.wav' }];
  return rig.engine.renderOffline(
    buildRenderGraph(project),
    { scope, sampleRate: 48000, bitDepth: 24, tailMode: 'cut', outputs },
    controls,
  );
}

test('over-range samples are reported', async () => {
  const [levels] = (await renderMaster(createToneRig(4))).outputs;
  expect(levels!.peak).toBeGreaterThan(2);
  expect(levels!.clippedSampleCount).toBeGreaterThan(1000);
});

test('16-bit output has triangular dither', async () => {
  const { left } = await createEngineRig().exportMaster({ bitDepth: 16 });
  // Half a step RMS.
  expect(measureRmsDb(left)).toBeCloseTo(20 * Math.log10(0.5 / 32768), 0);
});

test('a cancelled render leaves no file', async () => {
  const rig = createToneRig();
  const controller = new AbortController();
  await expect(
    renderMaster(rig, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(listFilePaths(rig.fileStore, 'exports')).toEqual([]);
});

test('a render that fills the disk fails and leaves no file', async () => {
  const rig = createToneRig();
  rig.fileStore.setFreeBytes(500_000);
  await expect(renderMaster(rig)).rejects.toMatchObject({ code: 'storageFull' });
  expect(listFilePaths(rig.fileStore, 'exports')).toEqual([]);
});

test('a sample that cannot be read fails the render', async () => {
  const rig = createToneRig();
  rig.fileStore.writeBytes(rig.getProject().samples.at(-1)!.filePath, 0, new Uint8Array(16));
  await expect(renderMaster(rig)).rejects.toMatchObject({ code: 'readFailed' });
});
