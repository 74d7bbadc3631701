// A track's steps and notes as one list of notes, which is what the Piano Roll shows and edits.
import { getPatternTicks } from '../project/lookups';
import type { Note, Pattern, Track } from '../project/schema';
import { listStepEvents } from './trackEvents';

/** `stepIndex` is set on a note that is a hit of that step. */
export type TrackNote = Readonly<Note & { stepIndex?: number }>;

/** Sorted by start, then pitch. Whatever lies past the pattern's end is left out. */
export function listTrackNotes(pattern: Pattern, track: Track): TrackNote[] {
  const stepNotes = track.steps
    .filter((step) => step.on && step.index < pattern.lengthSteps)
    .flatMap((step) =>
      listStepEvents(step, pattern.swing).map(({ tick, lengthTicks, pitch, velocity }, hitIndex) => ({
        id: `step:${step.index}:${hitIndex}`,
        stepIndex: step.index,
        startTick: Math.max(0, Math.round(tick)),
        lengthTicks: Math.round(lengthTicks),
        pitch,
        velocity,
      })),
    );
  const patternTicks = getPatternTicks(pattern);
  return [...stepNotes, ...track.notes.filter((note) => note.startTick < patternTicks)].sort(
    (first, second) => first.startTick - second.startTick || first.pitch - second.pitch,
  );
}
