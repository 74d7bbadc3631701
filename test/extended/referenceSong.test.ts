// The benchmark's level check cannot detect a missing effect, so these show that every one is at work.
// Needs the test data's bench/.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createReferenceProject } from '../../dev/bench/referenceSong';
import { createNodeAudioEngine } from '../../dev/engine/createNodeAudioEngine';
import { createDiskFileStore } from '../../dev/storage/createDiskFileStore';
import { getTestDataPath } from '../../dev/testData';
import { buildRenderGraph } from '../../src/audio/graph/buildRenderGraph';
import { SILENCE_DB } from '../../src/core/decibels';
import { applyRecipe } from '../../src/core/drafts';
import { MASTER_STRIP_ID, type Project } from '../../src/project/schema';
import { decodeEngineWav, measureLargestDifference } from '../support/signals';

const BENCH_DIRECTORY = getTestDataPath('bench');
const directory = fs.mkdtempSync(path.join(tmpdir(), 'tactus-song-'));
const { audioEngine } = createNodeAudioEngine(createDiskFileStore(directory));
let project: Project;
let original: Float32Array;

async function renderFourBars(recipe: (draft: Project) => unknown = () => undefined) {
  const graph = buildRenderGraph(applyRecipe(project, recipe).next);
  const scope = { type: 'song', startTick: 0, endTick: 4 * 3840 } as const;
  await audioEngine.renderOffline(graph, {
    scope,
    sampleRate: 48000,
    bitDepth: 32,
    tailMode: 'cut',
    outputs: [{ nodeId: MASTER_STRIP_ID, path: 'song.wav' }],
  });
  return decodeEngineWav(fs.readFileSync(path.join(directory, 'song.wav'))).left;
}

beforeAll(async () => {
  execFileSync('node', [path.join(BENCH_DIRECTORY, 'generate-inputs.mjs'), directory]);
  const infos = new Map();
  for (const file of fs.readdirSync(directory))
    infos.set(file, await audioEngine.runJob('readAudioInfo', { path: file }));
  project = createReferenceProject(
    JSON.parse(fs.readFileSync(path.join(BENCH_DIRECTORY, 'reference-song.json'), 'utf8')),
    (file) => infos.get(file),
  );
  original = await renderFourBars();
});
afterAll(() => fs.rmSync(directory, { recursive: true }));

test('16 tracks each have four active EQ bands, a compressor and both sends', () => {
  const tracks = buildRenderGraph(project).nodes.filter(({ effects, parameters }) => {
    const [eq, compressor] = effects.filter((effect) => !effect.bypass);
    const hasBands =
      eq?.type === 'eq' && [1, 2, 3, 4].every((band) => Math.abs(eq.parameters[`band${band}Gain`]!) > 0);
    return (
      hasBands &&
      compressor?.type === 'comp' &&
      Math.min(parameters.sendReverb, parameters.sendDelay) > SILENCE_DB
    );
  });
  expect(tracks).toHaveLength(16);
});

test.each(['eq', 'comp', 'reverb', 'delay', 'limiter'])(
  'bypassing every %s changes the render',
  async (type) => {
    // The song peaks under the limiter's ceiling, so for that one the master is turned up in both renders.
    const raiseMaster = (draft: Project) => type === 'limiter' && (draft.strips[0]!.volumeDb = 6);
    const bypassed = await renderFourBars((draft) => {
      raiseMaster(draft);
      draft.strips
        .flatMap((strip) => strip.effects)
        .forEach((effect) => (effect.bypass = effect.type === type));
    });
    expect(
      measureLargestDifference(bypassed, type === 'limiter' ? await renderFourBars(raiseMaster) : original),
    ).toBeGreaterThan(0.005);
  },
);
