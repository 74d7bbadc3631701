// What the project list draws of a project, small enough to cache for hundreds of them.
import { z } from 'zod';
import { findById, sumBy } from '../core/arrays';
import { convertTicksToSeconds, getStepsPerBar, getTicksPerBar, TICKS_PER_STEP } from '../core/ticks';
import {
  findPad,
  getPattern,
  getPatternTicks,
  getSongTicks,
  hasTrackEvents,
  isPatternEmpty,
} from './lookups';
import { projectSchema, type PadRole, type Pattern, type Project, type Track } from './schema';

const ACTIVITY_BIN_COUNT = 48;
const EVEN_BEATS = [127, 0, 0, 0, 127, 0, 0, 0, 127, 0, 0, 0, 127, 0, 0, 0];
const THUMBNAIL_ROLES: readonly (readonly PadRole[])[] = [
  ['kick'],
  ['snare', 'clap'],
  ['closedHat', 'openHat'],
];

const velocities = z.array(z.number());

export const projectSummarySchema = projectSchema
  .pick({ id: true, name: true, tempo: true, timeSig: true, updatedAt: true })
  .extend({
    /** Of the song, or of the first pattern with content when there are no clips. */
    durationSeconds: z.number(),
    /** For each step of one bar, the velocity (0-127) of three voices. The arrays have one length. */
    thumbnail: z.object({ kick: velocities, snare: velocities, hat: velocities }),
    /** How much plays in equal parts of the duration, from 0 to 1. */
    activity: z.array(z.number()),
    /** Why the project cannot be opened, in the user's words. */
    problem: z.string().optional(),
  });

export type ProjectSummary = z.infer<typeof projectSummarySchema>;
export type ThumbnailVoices = ProjectSummary['thumbnail'];

export const EMPTY_THUMBNAIL: ThumbnailVoices = {
  kick: EVEN_BEATS,
  snare: EVEN_BEATS.map(() => 0),
  hat: EVEN_BEATS.map(() => 0),
};

/** Returns the first pattern with content, or the first pattern. */
export function getLeadingPattern(project: Project): Pattern {
  return project.patterns.find((pattern) => !isPatternEmpty(pattern)) ?? getPattern(project, 1);
}

function listVelocities(tracks: readonly Track[], stepCount: number): number[] {
  const result = new Array<number>(stepCount).fill(0);
  const addHit = (index: number, velocity: number): void => {
    if (index < stepCount) result[index] = Math.max(result[index] ?? 0, velocity);
  };
  for (const { steps, notes } of tracks) {
    steps.forEach((step) => addHit(step.index, step.on ? step.velocity : 0));
    notes.forEach((note) => addHit(Math.round(note.startTick / TICKS_PER_STEP), note.velocity));
  }
  return result;
}

/** Without drums, the first three tracks stand for the three voices. */
export function getThumbnailVoices(project: Project, pattern = getLeadingPattern(project)): ThumbnailVoices {
  const tracks = pattern.tracks.filter((track) => hasTrackEvents(pattern, track));
  if (tracks.length === 0) return EMPTY_THUMBNAIL;
  const drums = THUMBNAIL_ROLES.map((roles) =>
    tracks.filter((track) => roles.includes(findPad(project, track.sourceId)?.role ?? 'other')),
  );
  const voices = drums.flat().length > 0 ? drums : tracks.map((track) => [track]);
  const listVoice = (index: number): number[] =>
    listVelocities(voices[index] ?? [], getStepsPerBar(project.timeSig));
  return { kick: listVoice(0), snare: listVoice(1), hat: listVoice(2) };
}

function listSongActivity(project: Project): number[] {
  const barsPerBin = getSongTicks(project) / getTicksPerBar(project.timeSig) / ACTIVITY_BIN_COUNT;
  const patternWeights = project.patterns.map((pattern) => ({
    id: pattern.id,
    weight: Math.sqrt(pattern.tracks.filter((track) => hasTrackEvents(pattern, track)).length),
  }));
  const bins = new Array<number>(ACTIVITY_BIN_COUNT).fill(0);
  for (const { refId, startBar, lengthBars } of project.clips) {
    const weight = findById(patternWeights, refId)?.weight ?? 1;
    const endIndex = Math.min(ACTIVITY_BIN_COUNT, Math.round((startBar + lengthBars) / barsPerBin));
    for (let index = Math.round(startBar / barsPerBin); index < endIndex; index += 1) {
      bins[index] = (bins[index] ?? 0) + weight;
    }
  }
  return bins;
}

function listPatternActivity({ tracks, lengthSteps }: Pattern): number[] {
  const rows = tracks.map((track) => listVelocities([track], lengthSteps));
  return Array.from({ length: lengthSteps }, (_, index) => sumBy(rows, (row) => row[index] ?? 0));
}

export function summarizeProject(project: Project): ProjectSummary {
  const { id, name, tempo, timeSig, updatedAt } = project;
  const pattern = getLeadingPattern(project);
  const songTicks = getSongTicks(project);
  const levels = songTicks > 0 ? listSongActivity(project) : listPatternActivity(pattern);
  const highestLevel = Math.max(1, ...levels);
  return {
    id,
    name,
    tempo,
    timeSig,
    updatedAt,
    durationSeconds: convertTicksToSeconds(songTicks || getPatternTicks(pattern), tempo),
    thumbnail: getThumbnailVoices(project),
    activity: levels.map((level) => Math.round((100 * level) / highestLevel) / 100),
  };
}
