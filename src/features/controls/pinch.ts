// Touch points, and the zoom that two fingers ask for.

/** Fingers closer than this along an axis do not zoom it. */
const MINIMUM_PINCH_SPAN = 48;

export type Point = Readonly<{ x: number; y: number }>;
export type FingerPair = readonly [Point, Point];

export function getPinchScale(from: FingerPair, to: FingerPair, axis: 'x' | 'y'): number {
  'worklet';
  const fromSpan = Math.max(MINIMUM_PINCH_SPAN, Math.abs(from[0][axis] - from[1][axis]));
  return Math.max(MINIMUM_PINCH_SPAN, Math.abs(to[0][axis] - to[1][axis])) / fromSpan;
}
