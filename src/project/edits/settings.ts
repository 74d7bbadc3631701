// Edits of a project's name, tempo, time signature, key and scale.
import { UserError } from '../../core/errors';
import type { KeyName, ScaleId } from '../../core/scales';
import { getStepsPerBar, getTicksPerBar, type TimeSignature } from '../../core/ticks';
import { getSourceMsPerBar, type SongGrid } from '../../sequencer/clipTiming';
import { MAXIMUM_BAR_COUNT, MAXIMUM_TEMPO_BPM, MINIMUM_PATTERN_STEPS, MINIMUM_TEMPO_BPM } from '../limits';
import { parseName } from '../names';
import { projectSchema, type Project } from '../schema';

/** Absorbs the binary residue in the length of a clip that follows the tempo. */
const SCALE_TOLERANCE = 1e-9;

/** Returns the message to show beside a tempo field, or undefined for a valid tempo. */
export function getTempoError(tempoBpm: number): string | undefined {
  const isValid = tempoBpm >= MINIMUM_TEMPO_BPM && tempoBpm <= MAXIMUM_TEMPO_BPM;
  return isValid ? undefined : `Choose a tempo from ${MINIMUM_TEMPO_BPM} to ${MAXIMUM_TEMPO_BPM} BPM.`;
}

/** Returns the fewest whole bars, in steps, that make a valid pattern. */
export function getDefaultPatternSteps(timeSig: TimeSignature): number {
  const stepsPerBar = getStepsPerBar(timeSig);
  return Math.ceil(MINIMUM_PATTERN_STEPS / stepsPerBar) * stepsPerBar;
}

export function setProjectName(project: Project, name: string): void {
  project.name = parseName(name);
}

/** Every clip keeps its start bar. An audio clip that plays once keeps its audio, so its end bar may move. */
function changeSongGrid(project: Project, grid: SongGrid): void {
  for (const clip of project.clips) {
    if (clip.kind !== 'audio' || clip.loop) continue;
    const scale = getSourceMsPerBar(clip, project) / getSourceMsPerBar(clip, grid);
    if (Math.abs(scale - 1) > SCALE_TOLERANCE)
      clip.lengthBars = Math.min(clip.lengthBars * scale, MAXIMUM_BAR_COUNT - clip.startBar);
  }
  Object.assign(project, grid);
}

/** Rounds to 0.01 BPM. */
export function setTempo(project: Project, tempoBpm: number): void {
  const message = getTempoError(tempoBpm);
  if (message) throw new UserError(message);
  changeSongGrid(project, { tempo: Math.round(tempoBpm * 100) / 100, timeSig: project.timeSig });
}

/** Clips are placed in bars; this keeps what is placed in ticks on the same bars when a bar's length changes. */
function scaleSongTicks(project: Project, scale: number): void {
  for (const lane of project.automationLanes) {
    lane.points = lane.points.map((point) => ({ ...point, tick: Math.round(point.tick * scale) }));
  }
  for (const take of project.takes) take.startTick *= scale;
  project.loopStartTick = Math.round(project.loopStartTick * scale);
  project.loopEndTick = Math.round(project.loopEndTick * scale);
}

/** Patterns without any step or note take the default length of the new signature. */
export function setTimeSignature(project: Project, timeSig: TimeSignature): void {
  const result = projectSchema.shape.timeSig.safeParse(timeSig);
  if (!result.success) throw new UserError('Choose 1 to 12 quarter or eighth notes a bar.');
  if (project.timeSig.join() === timeSig.join()) return;
  scaleSongTicks(project, getTicksPerBar(result.data) / getTicksPerBar(project.timeSig));
  changeSongGrid(project, { tempo: project.tempo, timeSig: result.data });
  for (const pattern of project.patterns) {
    const isUnused = pattern.tracks.every((track) => track.steps.length + track.notes.length === 0);
    if (isUnused) pattern.lengthSteps = getDefaultPatternSteps(timeSig);
  }
}

export function setKey(project: Project, key: KeyName): void {
  project.key = key;
}

export function setScale(project: Project, scale: ScaleId): void {
  project.scale = scale;
}
