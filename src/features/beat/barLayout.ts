// Where the steps of one bar sit, in the overview and in the step grid.
import { getStepsPerBar, type TimeSignature } from '../../core/ticks';
import { CELL_GAP } from '../../theme/metrics';

const MAXIMUM_PORTRAIT_COLUMNS = 8;

/** One bar of a pattern. The last bar may have fewer steps than `stepsPerBar`. */
export type Bar = Readonly<{
  index: number;
  firstStep: number;
  stepCount: number;
  stepsPerBar: number;
  groupSize: number;
}>;

/** Equal columns, with `groupGap` in place of the cell gap between groups. */
export type Columns = Readonly<{ count: number; groupSize: number; cellWidth: number; groupGap: number }>;

/** Steps in one felt beat: a quarter, a dotted quarter in compound time, otherwise an eighth. */
function getGroupSize([beatCount, beatUnit]: TimeSignature): number {
  if (beatUnit === 4) return 4;
  return beatCount % 3 === 0 ? 6 : 2;
}

/** A `requestedIndex` past the pattern's end gives its last bar. */
export function getBar(timeSig: TimeSignature, lengthSteps: number, requestedIndex: number): Bar {
  const stepsPerBar = getStepsPerBar(timeSig);
  const index = Math.min(requestedIndex, Math.ceil(lengthSteps / stepsPerBar) - 1);
  const firstStep = index * stepsPerBar;
  return {
    index,
    firstStep,
    stepCount: Math.min(stepsPerBar, lengthSteps - firstStep),
    stepsPerBar,
    groupSize: getGroupSize(timeSig),
  };
}

/** As many whole groups as fit a phone's width. */
export function getPortraitColumnCount({ groupSize }: Bar): number {
  return Math.floor(MAXIMUM_PORTRAIT_COLUMNS / groupSize) * groupSize;
}

export function layOutColumns(width: number, count: number, groupSize: number, groupGap: number): Columns {
  const gapsWidth = (count - 1) * CELL_GAP + (Math.ceil(count / groupSize) - 1) * (groupGap - CELL_GAP);
  return { count, groupSize, groupGap, cellWidth: Math.max(0, (width - gapsWidth) / count) };
}

export function getColumnX({ cellWidth, groupSize, groupGap }: Columns, column: number): number {
  'worklet';
  return column * (cellWidth + CELL_GAP) + Math.floor(column / groupSize) * (groupGap - CELL_GAP);
}

/** Returns the nearest column, so the gaps between cells take touches too. */
export function findColumn(columns: Columns, x: number): number {
  'worklet';
  let column = 0;
  while (column < columns.count - 1 && x >= getColumnX(columns, column + 1) - CELL_GAP / 2) column += 1;
  return column;
}
