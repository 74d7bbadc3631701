// Writes the files of an export plan, from the same graph that playback uses.
import type { JobControls } from '../audio/engineJobs';
import { buildRenderGraph } from '../audio/graph/buildRenderGraph';
import { throwIfCancelled } from '../core/errors';
import type { Project } from '../project/schema';
import type { StorageContext } from '../storage/documentStore';
import { isLoopExport, type ExportPlan } from './exportPlan';
import { createMidiFile } from './midiFile';

/** `peak` is linear and taken before over-range samples are clamped. Both are 0 for MIDI. */
export type FileLevels = Readonly<{ peak: number; clippedSampleCount: number }>;

/** Returns the levels of plan.files, in their order. A sample whose file is missing stays silent. */
export async function renderExport(
  { audioEngine, fileSystem, taskRunner }: StorageContext,
  project: Project,
  plan: ExportPlan,
  directory: string,
  controls: JobControls,
): Promise<readonly FileLevels[]> {
  const { options, renderScope: scope } = plan;
  const graph = buildRenderGraph(project);
  const outputs = plan.files.map((file) => ({ nodeId: file.stripId, path: `${directory}/${file.fileName}` }));
  if (options.format === 'midi') {
    const { includesArpeggiator } = options;
    const notes = await audioEngine.listEvents(graph, { scope, includesArpeggiator });
    const bytes = await taskRunner.runTask(createMidiFile(project, notes, plan.lengthTicks));
    throwIfCancelled(controls.signal);
    for (const { path } of outputs) await fileSystem.writeBytes(path, bytes);
    return outputs.map(() => ({ peak: 0, clippedSampleCount: 0 }));
  }
  const { sampleRate, bitDepth } = options;
  const tailMode = isLoopExport(options) ? 'wrap' : 'ring';
  return (
    await audioEngine.renderOffline(graph, { scope, sampleRate, bitDepth, tailMode, outputs }, controls)
  ).outputs;
}
