// Small numeric helpers that worklets may call.

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateLinear(start: number, end: number, ratio: number): number {
  'worklet';
  return start + (end - start) * ratio;
}

/** The remainder from 0 up to `period`, also for a negative `value`. */
export function wrapNumber(value: number, period: number): number {
  'worklet';
  return ((value % period) + period) % period;
}

/** Returns the highest absolute value, or 0 when `values` is empty. */
export function getHighestPeak(values: ArrayLike<number>): number {
  'worklet';
  return Array.from(values).reduce((highest, value) => Math.max(highest, Math.abs(value)), 0);
}
