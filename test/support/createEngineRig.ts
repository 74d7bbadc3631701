// A project on the real engine with no runtime around it, for tests that measure rendered audio.
import { createNodeAudioEngine } from '../../dev/engine/createNodeAudioEngine';
import { createMemoryFileStore } from '../../dev/storage/createMemoryFileStore';
import { readWholeFile, writeFileWithParents } from '../../dev/storage/wholeFiles';
import type { PlayOptions } from '../../src/audio/AudioEngine';
import type { RenderOptions } from '../../src/audio/engineJobs';
import { buildRenderGraph } from '../../src/audio/graph/buildRenderGraph';
import { applyRecipe } from '../../src/core/drafts';
import { createId } from '../../src/core/ids';
import { createSample } from '../../src/library/sampleRecords';
import type { ProjectOptions } from '../../src/project/createProject';
import { MASTER_STRIP_ID, type Project } from '../../src/project/schema';
import { createTestProject } from './projectFixtures';
import { createImpulse, decodeEngineWav, encodeFloatWav } from './signals';

export const getTestPad = (project: Project, index: number) => project.kits[0]!.pads[index]!;
export const getStripById = (project: Project, id: string) =>
  project.strips.find((strip) => strip.id === id)!;
/** The strip of pattern 1's track at `index`. */
export const getTestStrip = (project: Project, index: number) =>
  getStripById(project, project.patterns[0]!.tracks[index]!.mixerChannelId);

type RigOptions = Partial<ProjectOptions> & { sampleRate?: number; hasLimiter?: boolean };

/** Three pad tracks that each play an impulse. Without the master's limiter, live output has no latency. */
export function createEngineRig({
  sampleRate = 48000,
  hasLimiter = false,
  ...projectOptions
}: RigOptions = {}) {
  const fileStore = createMemoryFileStore();
  const host = createNodeAudioEngine(fileStore, sampleRate);
  const engine = host.audioEngine;
  let project = createTestProject(projectOptions);
  project.seed = 1;
  if (!hasLimiter) getStripById(project, MASTER_STRIP_ID).effects = [];
  for (const { filePath } of project.samples)
    writeFileWithParents(fileStore, filePath, encodeFloatWav([createImpulse()], sampleRate));

  function editProject<Value>(recipe: (draft: Project) => Value) {
    const { next, value } = applyRecipe(project, recipe);
    project = next;
    engine.setGraph(buildRenderGraph(project));
    return value;
  }

  /** Writes an audio file and adds its Sample to the project. */
  function addAudio(channels: Float32Array[], fileRate = sampleRate) {
    const info = { frameCount: channels[0]!.length, channelCount: channels.length, sampleRate: fileRate };
    const sample = createSample('Test', `audio/${createId()}.wav`, info);
    writeFileWithParents(fileStore, sample.filePath, encodeFloatWav(channels, fileRate));
    editProject((draft) => void draft.samples.push(sample));
    return sample;
  }

  /** Floating point, with the tail cut, of pattern 1, unless `options` says otherwise. One file for each node id. */
  async function exportNodes(nodeIds: string[], options: Partial<RenderOptions> = {}) {
    const outputs = nodeIds.map((nodeId) => ({ nodeId, path: `exports/${nodeId}.wav` }));
    const scope = { type: 'pattern', patternId: project.patterns[0]!.id, passCount: 1 } as const;
    await engine.renderOffline(buildRenderGraph(project), {
      scope,
      sampleRate,
      bitDepth: 32,
      tailMode: 'cut',
      outputs,
      ...options,
    });
    return outputs.map(({ path }) => decodeEngineWav(readWholeFile(fileStore, path)));
  }

  const exportMaster = async (options?: Partial<RenderOptions>) =>
    (await exportNodes([MASTER_STRIP_ID], options))[0]!;

  editProject(() => undefined);
  engine.schedulePattern(project.patterns[0]!.id, 'none');

  return {
    engine,
    host,
    fileStore,
    getProject: () => project,
    editProject,
    addAudio,
    exportNodes,
    exportMaster,
    exportSong: (options?: Partial<RenderOptions>) =>
      exportMaster({
        scope: { type: 'song', startTick: 0, endTick: buildRenderGraph(project).timing.songEndTick },
        ...options,
      }),
    setPadAudio(padIndex: number, channels: Float32Array[], fileRate?: number) {
      const { id } = addAudio(channels, fileRate);
      editProject((draft) => void (getTestPad(draft, padIndex).sampleId = id));
    },
    /** Starts the transport so that the next rendered frame is its first. */
    startPlaying(options: Partial<PlayOptions> = {}) {
      const request = { mode: 'pattern', startTick: 0, ...options } as const;
      // A discarded start of a count-in loads the audio without playing a note.
      engine.play({ ...request, countInBars: 1 });
      host.renderFrames(512, 64);
      engine.stop();
      host.renderFrames(8192);
      engine.play(request);
    },
    /** The left channel of the next `seconds` of live output, rounded up to whole blocks. */
    renderSeconds: (seconds: number, bufferFrames?: number | (() => number)) =>
      host.renderFrames(Math.ceil((seconds * sampleRate) / 64) * 64, bufferFrames)[0],
  };
}

export type EngineRig = ReturnType<typeof createEngineRig>;
