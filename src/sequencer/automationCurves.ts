// The shape of an automation lane between its points. The engine evaluates the same formula.
import { interpolateLinear } from '../core/numbers';
import type { AutomationPoint } from '../project/schema';

/** 1 is linear and 0 holds the value until the next point. */
export function getSegmentExponent(point: AutomationPoint): number {
  'worklet';
  if (point.shape === 'stepped') return 0;
  return point.shape === 'curved' ? 2 ** (3 * (point.curvature ?? 0)) : 1;
}

/** Returns how many points lie at or before `tick`, which is also the index of the first one after it. */
export function countPointsUpTo(points: readonly AutomationPoint[], tick: number): number {
  'worklet';
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((points[middle]?.tick ?? 0) <= tick) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a position, 0-1, or undefined without points. The first and last points hold their values outwards. */
export function getLanePosition(points: readonly AutomationPoint[], tick: number): number | undefined {
  'worklet';
  const index = countPointsUpTo(points, tick);
  const previous = points[index - 1];
  const next = points[index];
  if (!previous || !next) return (previous ?? next)?.value;
  const exponent = getSegmentExponent(previous);
  const ratio = (tick - previous.tick) / (next.tick - previous.tick);
  return exponent === 0 ? previous.value : interpolateLinear(previous.value, next.value, ratio ** exponent);
}

/** The part of the curve from `startTick` to `endTick`, with a point on each finite end. */
export function slicePoints(
  points: readonly AutomationPoint[],
  startTick: number,
  endTick: number,
): AutomationPoint[] {
  if (points.length === 0 || startTick >= endTick) return [];
  const startIndex = countPointsUpTo(points, startTick);
  const endIndex = countPointsUpTo(points, endTick - 1);
  // A jump on endTick belongs to the next slice, so the value there is the one that the curve arrives at.
  const isHeld = points[endIndex - 1]?.shape === 'stepped';
  const arriving = isHeld
    ? points[endIndex - 1]
    : points[endIndex]?.tick === endTick
      ? points[endIndex]
      : undefined;
  return [
    { ...points[startIndex - 1], tick: startTick, value: getLanePosition(points, startTick) ?? 0 },
    ...points.slice(startIndex, endIndex),
    { tick: endTick, value: arriving?.value ?? getLanePosition(points, endTick) ?? 0 },
  ].filter(({ tick }) => Number.isFinite(tick));
}

/** Concatenates consecutive slices, without the end points that do not change the curve. */
export function joinPoints(slices: readonly (readonly AutomationPoint[])[]): AutomationPoint[] {
  const ends = new Set(slices.flatMap((slice) => [slice[0], slice.at(-1)]));
  const joined: AutomationPoint[] = [];
  slices.flat().forEach((point, index, points) => {
    const previous = joined.at(-1);
    const next = points[index + 1];
    const isFlat = (previous ?? point).value === point.value && (next ?? point).value === point.value;
    const isRepeated = next?.tick === point.tick && next.value === point.value;
    const isRedundant = ends.has(point) && (isRepeated || (isFlat && (previous ?? next) !== undefined));
    if (!isRedundant) joined.push(point);
  });
  return joined;
}
