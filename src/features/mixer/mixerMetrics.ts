// The sizes, in points, by which the strips, the dB scale and the meter canvas line up.
import { convertDbToFaderPosition } from '../../core/decibels';
import { CELL_GAP, TOUCH_TARGET } from '../../theme/metrics';

export const STRIP_WIDTH = 55;
export const SCALE_WIDTH = 34;
/** Holds the rule between the scrolling strips and the master. */
export const MASTER_GAP = 5;
export const BRACKET_HEIGHT = 9;
export const NAME_HEIGHT = TOUCH_TARGET;
export const LEVEL_TEXT_HEIGHT = 20;
export const BUTTONS_HEIGHT = 2 * TOUCH_TARGET + CELL_GAP;
export const BOTTOM_GAP = 6;
export const FADER_TOP = BRACKET_HEIGHT + NAME_HEIGHT;
/** Everything in a strip but its fader. */
export const FIXED_STRIP_HEIGHT = FADER_TOP + LEVEL_TEXT_HEIGHT + BUTTONS_HEIGHT + BOTTOM_GAP;

export const CAP_WIDTH = 26;
export const CAP_HEIGHT = 34;
/** From a strip's left edge to its rail, and to the centre of its left meter column. */
export const RAIL_X = 18;
export const METER_X = 39.5;
export const SCALE_LEVELS_DB = [6, 0, -6, -12, -24, -48, -96];

/** The y of a level in a fader or meter that is `height` high. */
export function getLevelY(levelDb: number, height: number): number {
  'worklet';
  return CAP_HEIGHT / 2 + (1 - convertDbToFaderPosition(levelDb)) * (height - CAP_HEIGHT);
}
