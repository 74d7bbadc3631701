// Which pad a touch lands on, and how hard it plays.
import { clampNumber, interpolateLinear } from '../../core/numbers';
import { MAXIMUM_VELOCITY } from '../../project/limits';

export const PADS_PER_ROW = 4;
/** Pad indexes from the top row down: pad 1 is at the bottom left. */
export const PAD_ROWS = [12, 8, 4, 0].map((first) => [first, first + 1, first + 2, first + 3]);

const SOFTEST_VELOCITY = 30;

/** The ratios are fractions of the grid's size. The top of a pad is loudest. */
export function findPadPress(xRatio: number, yRatio: number): Readonly<{ index: number; velocity: number }> {
  const getCell = (ratio: number): number =>
    clampNumber(Math.floor(ratio * PADS_PER_ROW), 0, PADS_PER_ROW - 1);
  const row = getCell(yRatio);
  const depth = clampNumber(yRatio * PADS_PER_ROW - row, 0, 1);
  return {
    index: (PADS_PER_ROW - 1 - row) * PADS_PER_ROW + getCell(xRatio),
    velocity: Math.round(interpolateLinear(MAXIMUM_VELOCITY, SOFTEST_VELOCITY, depth)),
  };
}
