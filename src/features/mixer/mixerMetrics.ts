// The sizes, in points, by which the strips, the dB scale and the meter canvas line up.
import { convertDbToFaderPosition } from '../../core/decibels';
import { clampNumber } from '../../core/numbers';
import { CELL_GAP, EDGE_FADE_WIDTH, TOUCH_TARGET } from '../../theme/metrics';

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
/** A fader that would be shorter gets a lower cap. */
const REGULAR_FADER_HEIGHT = 200;

export const CAP_WIDTH = 26;
const CAP_HEIGHT = 34;
const DENSE_CAP_HEIGHT = 24;
/** From a strip's left edge to its rail, and to the centre of its left meter column. */
export const RAIL_X = 18;
export const METER_X = 39.5;
export const SCALE_LEVELS_DB = [6, 0, -6, -12, -24, -48, -96];

export function getFaderHeight(stripHeight: number): number {
  return Math.max(2 * CAP_HEIGHT, stripHeight - FADER_TOP - LEVEL_TEXT_HEIGHT - BUTTONS_HEIGHT - BOTTOM_GAP);
}

/** The scroll offset nearest to `scrollX` at which the strip at `index` is clear of the list's edge fades. */
export function getRevealingOffset(
  index: number,
  stripCount: number,
  scrollX: number,
  listWidth: number,
): number {
  const left = index * STRIP_WIDTH - EDGE_FADE_WIDTH;
  const right = (index + 1) * STRIP_WIDTH + EDGE_FADE_WIDTH;
  const offset = clampNumber(scrollX, right - listWidth, left);
  return Math.max(0, Math.min(offset, stripCount * STRIP_WIDTH - listWidth));
}

export function getCapHeight(faderHeight: number): number {
  'worklet';
  return faderHeight < REGULAR_FADER_HEIGHT ? DENSE_CAP_HEIGHT : CAP_HEIGHT;
}

/** The y of a level in a fader or meter that is `height` high. */
export function getLevelY(levelDb: number, height: number): number {
  'worklet';
  const capHeight = getCapHeight(height);
  return capHeight / 2 + (1 - convertDbToFaderPosition(levelDb)) * (height - capHeight);
}
