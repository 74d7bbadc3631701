// An idea's events in musical time: fitted to a tempo, and snapped to a grid and a key.
import { SEMITONES_PER_OCTAVE, snapPitchToScale } from '../core/pitches';
import { convertSecondsToTicks } from '../core/ticks';
import { getQuantile } from '../transcription/statistics';
import type { Idea, IdeaTiming } from './idea';

/** C2: the median note of a bass line moves into the octave above it. */
const LOWEST_BASS_PITCH = 36;

export type QuantizedEvent = Readonly<{
  id: number;
  startTick: number;
  lengthTicks: number;
  row: number;
  velocity: number;
}>;

export type SnapOptions = Readonly<{
  /** 0 leaves the timing as it was performed. */
  gridTicks: number;
  /** Without them, pitches stay as they were sung. */
  pitchClasses?: readonly number[];
}>;

/** An estimate cannot tell a tempo from its double or its half, so this returns the one nearest `projectTempoBpm`. */
export function getPerformedTempo({ estimatedTempoBpm }: Idea, projectTempoBpm: number): number | undefined {
  if (estimatedTempoBpm === undefined) return undefined;
  return estimatedTempoBpm * 2 ** Math.round(Math.log2(projectTempoBpm / estimatedTempoBpm));
}

/** A free recording starts at its first event. With `isTempoFitted` its beats become the project's beats. */
export function getIdeaTiming(idea: Idea, projectTempoBpm: number, isTempoFitted: boolean): IdeaTiming {
  if (idea.metronomeTiming) return idea.metronomeTiming;
  const fittedTempoBpm = isTempoFitted ? getPerformedTempo(idea, projectTempoBpm) : undefined;
  return { originSeconds: idea.events[0]?.onsetSeconds ?? 0, tempoBpm: fittedTempoBpm ?? projectTempoBpm };
}

/** Of several events that land on one row and tick, the loudest stays. */
function removeCollisions(events: readonly QuantizedEvent[]): QuantizedEvent[] {
  const eventsByPosition = new Map<string, QuantizedEvent>();
  for (const event of events) {
    const position = `${event.row} ${event.startTick}`;
    if (event.velocity > (eventsByPosition.get(position)?.velocity ?? 0))
      eventsByPosition.set(position, event);
  }
  return [...eventsByPosition.values()];
}

/** A voice sings one note at a time, so a note ends no later than the next one starts. */
function trimOverlaps(events: readonly QuantizedEvent[]): QuantizedEvent[] {
  return events.map((event) => {
    const nextTick = events.find((other) => other.startTick > event.startTick)?.startTick ?? Infinity;
    return { ...event, lengthTicks: Math.min(event.lengthTicks, nextTick - event.startTick) };
  });
}

/** Sorted by start. */
export function quantizeIdea(
  idea: Idea,
  timing: IdeaTiming,
  { gridTicks, pitchClasses }: SnapOptions,
): QuantizedEvent[] {
  const resolutionTicks = Math.max(1, gridTicks);
  const snapSeconds = (seconds: number): number =>
    Math.max(
      0,
      Math.round(convertSecondsToTicks(seconds - timing.originSeconds, timing.tempoBpm) / resolutionTicks),
    ) * resolutionTicks;
  const isMelody = idea.mode === 'melody';
  const events = idea.events.map(({ id, onsetSeconds, durationSeconds, row, velocity }) => {
    const startTick = snapSeconds(onsetSeconds);
    return {
      id,
      startTick,
      lengthTicks: Math.max(resolutionTicks, snapSeconds(onsetSeconds + durationSeconds) - startTick),
      row: isMelody && pitchClasses ? snapPitchToScale(row, pitchClasses) : row,
      velocity,
    };
  });
  return isMelody ? trimOverlaps(removeCollisions(events)) : removeCollisions(events);
}

/** Moves a melody by whole octaves. */
export function transposeToBass(events: readonly QuantizedEvent[]): QuantizedEvent[] {
  const medianPitch = getQuantile(
    events.map((event) => event.row),
    0.5,
  );
  const semitones =
    SEMITONES_PER_OCTAVE * Math.floor((medianPitch - LOWEST_BASS_PITCH) / SEMITONES_PER_OCTAVE);
  return events.map((event) => ({ ...event, row: event.row - semitones }));
}
