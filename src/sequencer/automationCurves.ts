// The shape of an automation lane between its points. The engine evaluates the same formula.
import type { AutomationPoint } from '../project/schema';

/** 1 is linear and 0 holds the value until the next point. */
export function getSegmentExponent(point: AutomationPoint): number {
  'worklet';
  if (point.shape === 'stepped') return 0;
  return point.shape === 'curved' ? 2 ** (3 * (point.curvature ?? 0)) : 1;
}
