// The few figures from which a project's thumbnail and list outline are drawn, small enough for the index.
import { z } from 'zod';
import { findById, sumBy } from '../core/arrays';
import {
  convertTicksToSeconds,
  getStepsPerBar,
  getTicksPerBar,
  TICKS_PER_STEP,
  type TimeSignature,
} from '../core/ticks';
import { findPad, getPatternTicks, getSongTicks, hasTrackEvents, isPatternEmpty } from './lookups';
import type { PadRole, Pattern, Project, Track } from './schema';

const MAXIMUM_OUTLINE_LENGTH = 56;
const MAXIMUM_VELOCITY = 127;
const VOICE_ROLES: readonly (readonly PadRole[])[] = [['kick'], ['snare', 'clap'], ['closedHat', 'openHat']];

export const projectOverviewSchema = z.object({
  /** Low, middle and high voices of one bar: a velocity for each step, 0 for a rest. */
  rhythm: z.array(z.array(z.number())),
  /** Of the song, or of the first pattern with notes while there is no song. */
  durationSeconds: z.number(),
  /** How much plays over that duration, 0-1. */
  outline: z.array(z.number()),
});

export type ProjectOverview = z.infer<typeof projectOverviewSchema>;
export type Rhythm = ProjectOverview['rhythm'];

/** Returns the highest velocity that `tracks` start on each step. */
function getStepVelocities(tracks: readonly Track[], stepCount: number): number[] {
  const velocities = new Array<number>(stepCount).fill(0);
  function addOnset(index: number, velocity: number): void {
    if (index < stepCount) velocities[index] = Math.max(velocities[index] ?? 0, velocity);
  }
  for (const track of tracks) {
    for (const step of track.steps) if (step.on) addOnset(step.index, step.velocity);
    for (const note of track.notes) addOnset(Math.floor(note.startTick / TICKS_PER_STEP), note.velocity);
  }
  return velocities;
}

/** One accent on every beat, for a project without notes. */
export function getEvenRhythm(timeSig: TimeSignature): Rhythm {
  const stepCount = getStepsPerBar(timeSig);
  const stepsPerBeat = stepCount / timeSig[0];
  return [
    Array.from({ length: stepCount }, (_, index) => (index % stepsPerBeat === 0 ? MAXIMUM_VELOCITY : 0)),
  ];
}

/** Returns the first bar of the pattern's drums, or of its first three tracks when it has none. */
export function getPatternRhythm(project: Project, pattern: Pattern): Rhythm {
  const tracks = pattern.tracks.filter((track) => hasTrackEvents(pattern, track));
  const drumVoices = VOICE_ROLES.map((roles) =>
    tracks.filter((track) => roles.includes(findPad(project, track.sourceId)?.role ?? 'other')),
  );
  const hasDrums = drumVoices.some((voice) => voice.length > 0);
  const voices = hasDrums ? drumVoices : tracks.slice(0, VOICE_ROLES.length).map((track) => [track]);
  return voices.map((voice) => getStepVelocities(voice, getStepsPerBar(project.timeSig)));
}

function findFirstPattern(project: Project): Pattern | undefined {
  return project.patterns.find((pattern) => !isPatternEmpty(pattern));
}

export function getProjectRhythm(project: Project): Rhythm {
  const pattern = findFirstPattern(project);
  return pattern ? getPatternRhythm(project, pattern) : getEvenRhythm(project.timeSig);
}

function getPatternLevels(pattern: Pattern): number[] {
  const tracks = pattern.tracks.map((track) => getStepVelocities([track], pattern.lengthSteps));
  return Array.from({ length: pattern.lengthSteps }, (_, index) =>
    sumBy(tracks, (track) => track[index] ?? 0),
  );
}

/** Counts the tracks and audio clips that play in each stretch of the song. */
function getSongLevels(project: Project, barCount: number): number[] {
  const length = Math.min(MAXIMUM_OUTLINE_LENGTH, Math.ceil(barCount));
  const levels = new Array<number>(length).fill(0);
  for (const clip of project.clips) {
    const pattern = clip.kind === 'pattern' ? findById(project.patterns, clip.refId) : undefined;
    const weight = pattern ? pattern.tracks.filter((track) => hasTrackEvents(pattern, track)).length : 1;
    const endIndex = Math.min(length, ((clip.startBar + clip.lengthBars) / barCount) * length);
    for (let index = Math.floor((clip.startBar / barCount) * length); index < endIndex; index += 1) {
      levels[index] = (levels[index] ?? 0) + weight;
    }
  }
  return levels;
}

export function getProjectOverview(project: Project): ProjectOverview {
  const songTicks = getSongTicks(project);
  const pattern = findFirstPattern(project);
  let levels: number[] = [];
  if (songTicks > 0) levels = getSongLevels(project, songTicks / getTicksPerBar(project.timeSig));
  else if (pattern) levels = getPatternLevels(pattern).slice(0, MAXIMUM_OUTLINE_LENGTH);
  const highestLevel = Math.max(1, ...levels);
  return {
    rhythm: getProjectRhythm(project),
    durationSeconds: convertTicksToSeconds(
      songTicks || (pattern ? getPatternTicks(pattern) : 0),
      project.tempo,
    ),
    outline: levels.map((level) => Number((level / highestLevel).toFixed(2))),
  };
}
