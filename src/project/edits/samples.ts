// A project's own copies of sample records, and their assignment to pads.
import { sumBy } from '../../core/arrays';
import { BYTES_PER_MEGABYTE } from '../../core/byteSizes';
import { UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { MAXIMUM_PAD_AUDIO_MEGABYTES } from '../limits';
import { getPad, listPads } from '../lookups';
import { guessPadRole } from '../padRoles';
import type { Project, Sample } from '../schema';
import { removeDanglingReferences } from './removal';

/** The engine holds pad audio as 32-bit floats. */
const BYTES_PER_SAMPLE = 4;

/** Returns the id of the project's own record of `sample`, after adding one if there is none. */
export function addSample(project: Project, sample: Sample): string {
  const existing = project.samples.find(
    ({ filePath, name }) => filePath === sample.filePath && name === sample.name,
  );
  if (existing) return existing.id;
  const copy = { ...sample, id: createId(), favorite: false };
  delete copy.folderId;
  project.samples.push(copy);
  return copy.id;
}

/** Call after an edit that puts more audio on pads. Pads with the same range of a file share one copy. */
export function assertPadAudioFits(project: Project): void {
  const samplesById = new Map(project.samples.map((sample) => [sample.id, sample]));
  const bytesByRange = new Map<string, number>();
  for (const { sampleId, start, end } of listPads(project)) {
    const sample = samplesById.get(sampleId ?? '');
    if (!sample) continue;
    const byteCount = (end - start) * sample.frameCount * sample.channels * BYTES_PER_SAMPLE;
    bytesByRange.set(`${sample.filePath} ${start} ${end}`, byteCount);
  }
  if (sumBy([...bytesByRange.values()], Number) > MAXIMUM_PAD_AUDIO_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserError(
      `A project's pads hold at most ${MAXIMUM_PAD_AUDIO_MEGABYTES} MB of audio. Crop the sample, or place it in Arrange.`,
    );
  }
}

/** Resets what belonged to the previous sound (name, range, pitch, level) and keeps how the pad plays. */
export function assignPadSample(project: Project, padId: string, sample: Sample): void {
  const pad = getPad(project, padId);
  const role = guessPadRole(sample.name);
  Object.assign(pad, { start: 0, end: 1, reversed: false, pitch: 0, gainDb: 0, warp: false });
  pad.sampleId = addSample(project, sample);
  if (role !== 'other') pad.role = role;
  delete pad.name;
  if (sample.sourceTempoBpm === undefined) delete pad.sourceTempoBpm;
  else pad.sourceTempoBpm = sample.sourceTempoBpm;
  assertPadAudioFits(project);
  removeDanglingReferences(project);
}
