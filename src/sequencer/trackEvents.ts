// A track's steps and notes as timed events, with swing, nudge and repeats applied.
import { TICKS_PER_STEP } from '../core/ticks';
import type { Step, Track } from '../project/schema';

/** The note at which a pad plays at its own pitch, and which an instrument's step plays untransposed. */
export const ROOT_PITCH = 60;

export type TrackEvent = Readonly<{
  /** From the pattern's start. A nudged first step is before 0, and a late last step past the pattern's end. */
  tick: number;
  /** The grid position of the step, or the note's start. */
  anchorTick: number;
  lengthTicks: number;
  pitch: number;
  velocity: number;
  probability: number;
}>;

/** Swing delays every second step. */
export function getSwungTick(stepIndex: number, swing: number): number {
  return (stepIndex + (stepIndex % 2 === 1 ? swing / 2 : 0)) * TICKS_PER_STEP;
}

function getStepTick(step: Step, patternSwing: number): number {
  return getSwungTick(step.index, step.swing ?? patternSwing) + step.nudge * TICKS_PER_STEP;
}

export function listStepEvents(step: Step, patternSwing: number): TrackEvent[] {
  const spacingTicks = TICKS_PER_STEP / step.repeat;
  return Array.from({ length: step.repeat }, (_, hitIndex) => ({
    tick: getStepTick(step, patternSwing) + hitIndex * spacingTicks,
    anchorTick: step.index * TICKS_PER_STEP,
    lengthTicks: step.repeat > 1 ? Math.min(step.lengthTicks, spacingTicks) : step.lengthTicks,
    pitch: ROOT_PITCH + step.pitch,
    velocity: step.velocity,
    probability: step.probability,
  }));
}

/** Sorted by tick. Steps and notes past the pattern's end are left out. Swing moves steps, not notes. */
export function listTrackEvents(track: Track, lengthSteps: number, patternSwing: number): TrackEvent[] {
  const events = track.steps
    .filter((step) => step.on && step.index < lengthSteps)
    .flatMap((step) => listStepEvents(step, patternSwing));
  for (const { startTick, lengthTicks, pitch, velocity } of track.notes) {
    if (startTick >= lengthSteps * TICKS_PER_STEP) continue;
    events.push({ tick: startTick, anchorTick: startTick, lengthTicks, pitch, velocity, probability: 1 });
  }
  return events.sort((first, second) => first.tick - second.tick || first.pitch - second.pitch);
}
