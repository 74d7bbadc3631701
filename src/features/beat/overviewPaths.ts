// SVG paths of one track's bar, drawn small: its cells, its steps by velocity and its notes by pitch.
import { TICKS_PER_STEP } from '../../core/ticks';
import type { Note, Step } from '../../project/schema';
import { getColumnX, type Bar, type Columns } from './barLayout';
import { VELOCITY } from './beatParameters';

const MINIMUM_FILL_HEIGHT = 3;
const REPEAT_GAP = 1;
const NOTE_HEIGHT = 3;

function buildRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x.toFixed(2)} ${y.toFixed(2)}h${width.toFixed(2)}v${height.toFixed(2)}h${(-width).toFixed(2)}z`;
}

export function getFillHeight(velocity: number, cellHeight: number): number {
  'worklet';
  return Math.max(MINIMUM_FILL_HEIGHT, (velocity / VELOCITY.maximum) * cellHeight);
}

export function buildCellsPath(bar: Bar, columns: Columns, height: number): string {
  return Array.from({ length: bar.stepCount }, (_, column) =>
    buildRectangle(getColumnX(columns, column), 0, columns.cellWidth, height),
  ).join('');
}

/** Splits a box into one part for each repeat. */
export function buildRepeatPath(x: number, y: number, width: number, height: number, repeat: number): string {
  const pitch = (width + REPEAT_GAP) / repeat;
  return Array.from({ length: repeat }, (_, index) =>
    buildRectangle(x + index * pitch, y, pitch - REPEAT_GAP, height),
  ).join('');
}

export function listActiveSteps(steps: readonly Step[], { firstStep, stepCount }: Bar): Step[] {
  return steps.filter(({ on, index }) => on && index >= firstStep && index < firstStep + stepCount);
}

export function buildStepsPath(steps: readonly Step[], bar: Bar, columns: Columns, height: number): string {
  return listActiveSteps(steps, bar)
    .map(({ index, velocity, repeat }) => {
      const fillHeight = getFillHeight(velocity, height);
      return buildRepeatPath(
        getColumnX(columns, index - bar.firstStep),
        height - fillHeight,
        columns.cellWidth,
        fillHeight,
        repeat,
      );
    })
    .join('');
}

/** `position` counts steps from the bar's start, with fractions. */
export function getPositionX(columns: Columns, position: number): number {
  'worklet';
  const column = Math.min(Math.floor(position), columns.count - 1);
  return getColumnX(columns, column) + (position - column) * columns.cellWidth;
}

export function buildNotesPath(notes: readonly Note[], bar: Bar, columns: Columns, height: number): string {
  const lowestPitch = notes.reduce((lowest, note) => Math.min(lowest, note.pitch), Infinity);
  const pitchRange = notes.reduce((range, note) => Math.max(range, note.pitch - lowestPitch), 0);
  return notes
    .map(({ startTick, lengthTicks, pitch }) => {
      const start = Math.max(0, startTick / TICKS_PER_STEP - bar.firstStep);
      const end = Math.min(bar.stepCount, (startTick + lengthTicks) / TICKS_PER_STEP - bar.firstStep);
      if (end <= start) return '';
      const x = getPositionX(columns, start);
      const pitchRatio = pitchRange === 0 ? 0.5 : (pitch - lowestPitch) / pitchRange;
      const y = NOTE_HEIGHT + (1 - pitchRatio) * (height - 3 * NOTE_HEIGHT);
      return buildRectangle(x, y, Math.max(1, getPositionX(columns, end) - x - 2), NOTE_HEIGHT);
    })
    .join('');
}
