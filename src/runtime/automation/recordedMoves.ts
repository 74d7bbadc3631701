// Turns the values that a control sends while it moves into a short list of automation points.
import { interpolateLinear } from '../../core/numbers';
import { TICKS_PER_STEP } from '../../core/ticks';
import type { AutomationPoint, Project } from '../../project/schema';

/** A control that sends nothing for longer than this was resting, and not moving slowly. */
const LONGEST_MOVE_TICKS = TICKS_PER_STEP;
/** The heard position may step back by less than this when the output's latency changes. */
const JITTER_TICKS = TICKS_PER_STEP;
/** A fraction of the parameter's range. */
const VALUE_TOLERANCE = 0.004;

/** Appends to the last of `segments`, or starts another when playback has jumped back. */
export function appendMove(
  segments: AutomationPoint[][],
  point: AutomationPoint,
  { loopEnabled, loopStartTick, loopEndTick }: Pick<Project, 'loopEnabled' | 'loopStartTick' | 'loopEndTick'>,
): void {
  const segment = segments.at(-1);
  const last = segment?.at(-1);
  if (!segment || !last) segments.push([point]);
  else if (point.tick >= last.tick - JITTER_TICKS) {
    if (point.tick - last.tick > LONGEST_MOVE_TICKS)
      segment.push({ ...last, tick: point.tick - LONGEST_MOVE_TICKS });
    segment.push({ ...point, tick: Math.max(point.tick, last.tick) });
  } else if (loopEnabled && last.tick <= loopEndTick && point.tick >= loopStartTick) {
    segment.push({ ...last, tick: loopEndTick });
    segments.push([{ ...last, tick: loopStartTick }, point]);
  } else segments.push([point]);
}

function isOnLine(point: AutomationPoint, start: AutomationPoint, end: AutomationPoint): boolean {
  const ratio = (point.tick - start.tick) / Math.max(1, end.tick - start.tick);
  return Math.abs(interpolateLinear(start.value, end.value, ratio) - point.value) <= VALUE_TOLERANCE;
}

/** Drops the points that a straight line between the remaining ones passes through. */
export function simplifyPoints(points: readonly AutomationPoint[]): AutomationPoint[] {
  const keptPoints: AutomationPoint[] = [];
  let skipped: AutomationPoint[] = [];
  points.forEach((point, index) => {
    const start = keptPoints.at(-1);
    const next = points[index + 1];
    skipped.push(point);
    if (start && next && point.shape !== 'stepped' && skipped.every((other) => isOnLine(other, start, next)))
      return;
    keptPoints.push(point);
    skipped = [];
  });
  return keptPoints;
}
