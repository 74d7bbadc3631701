// Writes the files of an export plan, from the same graph that playback uses.
import type { JobControls } from '../audio/engineJobs';
import { buildRenderGraph } from '../audio/graph/buildRenderGraph';
import { removeWhere } from '../core/arrays';
import { applyRecipe } from '../core/drafts';
import { throwIfCancelled } from '../core/errors';
import { findMissingSamples } from '../library/sampleRecords';
import { listPads } from '../project/lookups';
import type { Project, Sample } from '../project/schema';
import type { StorageContext } from '../storage/documentStore';
import { isLoopExport, type ExportPlan } from './exportPlan';
import { createMidiFile } from './midiFile';

/** `peak` is linear and taken before over-range samples are clamped. Both are 0 for MIDI. */
export type FileLevels = Readonly<{ peak: number; clippedSampleCount: number }>;

function omitSamples(project: Project, samples: readonly Sample[]): Project {
  const sampleIds = new Set<string | undefined>(samples.map(({ id }) => id));
  return applyRecipe(project, (draft) => {
    for (const pad of listPads(draft)) if (sampleIds.has(pad.sampleId)) delete pad.sampleId;
    removeWhere(draft.clips, (clip) => sampleIds.has(clip.refId));
  }).next;
}

/** Returns the levels of plan.files, in their order. Samples whose file is missing at the start stay silent. */
export async function renderExport(
  { audioEngine, fileSystem, taskRunner }: StorageContext,
  project: Project,
  plan: ExportPlan,
  directory: string,
  controls: JobControls,
): Promise<readonly FileLevels[]> {
  const { options, renderScope: scope } = plan;
  const outputs = plan.files.map((file) => ({ nodeId: file.stripId, path: `${directory}/${file.fileName}` }));
  if (options.format === 'midi') {
    const { includesArpeggiator } = options;
    const notes = await audioEngine.listEvents(buildRenderGraph(project), { scope, includesArpeggiator });
    const bytes = await taskRunner.runTask(createMidiFile(project, notes, plan.lengthTicks));
    throwIfCancelled(controls.signal);
    for (const { path } of outputs) await fileSystem.writeBytes(path, bytes);
    return outputs.map(() => ({ peak: 0, clippedSampleCount: 0 }));
  }
  const graph = buildRenderGraph(omitSamples(project, await findMissingSamples(fileSystem, project.samples)));
  const { sampleRate, bitDepth } = options;
  const tailMode = isLoopExport(options) ? 'wrap' : 'ring';
  return (
    await audioEngine.renderOffline(graph, { scope, sampleRate, bitDepth, tailMode, outputs }, controls)
  ).outputs;
}
