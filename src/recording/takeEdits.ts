// A project's takes, and the clips that play them.
import { findById } from '../core/arrays';
import { convertSecondsToTicks, convertTicksToSeconds, getTicksPerBar } from '../core/ticks';
import { addSample } from '../project/edits/samples';
import { requireEntity } from '../project/lookups';
import { parseName } from '../project/names';
import type { Clip, Project, Sample, Take } from '../project/schema';

export type NewTake = Pick<Take, 'id' | 'recordingSessionId' | 'startTick' | 'offsetMs'>;

export function getTake(project: Project, takeId: string): Take {
  return requireEntity(findById(project.takes, takeId), 'take');
}

export function getTakeSample(project: Project, take: Take): Sample {
  return requireEntity(findById(project.samples, take.sampleId), 'take');
}

/** Counted from 1, as a take's name shows it. */
export function getNextTakeNumber(project: Project): number {
  return project.takes.reduce((next, take) => Math.max(next, take.index + 2), 1);
}

/** Does nothing when the project has the take already, as it may when a recovery repeats. */
export function addTake(project: Project, take: NewTake, sample: Sample): void {
  if (findById(project.takes, take.id)) return;
  const number = getNextTakeNumber(project);
  const sampleId = addSample(project, { ...sample, name: `Take ${number}` });
  project.takes.push({ ...take, sampleId, index: number - 1, createdAt: new Date().toISOString() });
}

/** Puts a deleted take back in recording order. Does nothing when the project has it. */
export function reinsertTake(project: Project, take: Take, sample: Sample): void {
  if (findById(project.takes, take.id)) return;
  project.takes.push({ ...take, sampleId: addSample(project, sample) });
  project.takes.sort((first, second) => first.index - second.index);
}

export function renameTake(project: Project, takeId: string, name: string): void {
  getTakeSample(project, getTake(project, takeId)).name = parseName(name);
}

export function setTakeSourceTempo(project: Project, takeId: string, tempoBpm: number | undefined): void {
  const sample = getTakeSample(project, getTake(project, takeId));
  if (tempoBpm === undefined) delete sample.sourceTempoBpm;
  else sample.sourceTempoBpm = tempoBpm;
}

/** A clip cannot start before its audio does, so it is trimmed by as much as `offsetMs` is below 0. */
export function setClipOffset(project: Project, clip: Clip, offsetMs: number): void {
  const missingBars =
    convertSecondsToTicks((Math.max(0, -offsetMs) * clip.stretch) / 1000, project.tempo) /
    getTicksPerBar(project.timeSig);
  clip.offsetMs = Math.max(0, offsetMs);
  clip.startBar += missingBars;
  if (missingBars < clip.lengthBars) clip.lengthBars -= missingBars;
}

/** A larger offset plays the take earlier. Its clips move their audio with it. */
export function setTakeOffset(project: Project, takeId: string, offsetMs: number): void {
  const take = getTake(project, takeId);
  for (const clip of project.clips) {
    if (clip.refId === take.sampleId)
      setClipOffset(project, clip, clip.offsetMs + (clip.reversed ? -1 : 1) * (offsetMs - take.offsetMs));
  }
  take.offsetMs = offsetMs;
}

/** The takes that a recorded clip can switch between, oldest first. */
export function listClipTakes(project: Project, clip: Clip): Take[] {
  return project.takes.filter((take) => take.recordingSessionId === clip.recordingSessionId);
}

/** The clip then plays the same part of the song from another take. */
export function switchClipTake(project: Project, clipId: string, takeId: string): void {
  const clip = requireEntity(findById(project.clips, clipId), 'clip');
  const next = getTake(project, takeId);
  const current = project.takes.find((take) => take.sampleId === clip.refId);
  const getSongStartMs = (take: Take): number =>
    take.offsetMs - 1000 * convertTicksToSeconds(take.startTick, project.tempo);
  // When the clip's own take has been deleted, the clip is taken to be where it was recorded.
  const clipStartMs =
    1000 * convertTicksToSeconds(clip.startBar * getTicksPerBar(project.timeSig), project.tempo);
  const songMs = current ? clip.offsetMs - getSongStartMs(current) : clipStartMs;
  clip.refId = next.sampleId;
  setClipOffset(project, clip, songMs + getSongStartMs(next));
}
