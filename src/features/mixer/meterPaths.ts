// The lines of the level meters, as SVG paths. A dashed stroke turns each line into segments.
import type { MeterReading } from '../../audio/AudioEngine';
import { convertGainToDb, SILENCE_DB } from '../../core/decibels';
import { getLevelY } from './mixerMetrics';

export const COLUMN_WIDTH = 5;
export const SEGMENT_HEIGHT = 2;
export const SEGMENT_GAP = 1;
const COLUMN_PITCH = 7;
const CLIP_CELL_HEIGHT = 7;
const CLIP_CELL_GAP = 4;

/** `x` is the centre of the left column. A silent strip has no reading. */
export type PositionedMeter = Readonly<{ x: number; reading: MeterReading | undefined }>;

export type MeterPaths = Record<'scale' | 'peak' | 'rms' | 'hold' | 'clipCells' | 'clipped', string>;

/** Rounds to whole segments. Levels above full scale stop at 0 dB. */
function getBarHeight(gain: number, height: number): number {
  'worklet';
  const pitch = SEGMENT_HEIGHT + SEGMENT_GAP;
  const barHeight = getLevelY(SILENCE_DB, height) - getLevelY(convertGainToDb(Math.min(1, gain)), height);
  return Math.round(barHeight / pitch) * pitch;
}

export function buildMeterPaths(meters: readonly PositionedMeter[], height: number): MeterPaths {
  'worklet';
  const paths: MeterPaths = { scale: '', peak: '', rms: '', hold: '', clipCells: '', clipped: '' };
  const bottom = Math.round(getLevelY(SILENCE_DB, height));
  const fullHeight = getBarHeight(1, height);
  for (const { x: leftX, reading } of meters) {
    for (let channel = 0; channel < 2; channel += 1) {
      const x = leftX + channel * COLUMN_PITCH;
      const clipLayer = reading && reading.maximum > 1 ? 'clipped' : 'clipCells';
      paths[clipLayer] += `M${x} ${bottom - fullHeight - CLIP_CELL_GAP}v${-CLIP_CELL_HEIGHT}`;
      paths.scale += `M${x} ${bottom}v${-fullHeight}`;
      if (!reading) continue;
      const holdHeight = getBarHeight(reading.hold[channel] ?? 0, height);
      paths.peak += `M${x} ${bottom}v${-getBarHeight(reading.peak[channel] ?? 0, height)}`;
      paths.rms += `M${x} ${bottom}v${-getBarHeight(reading.rms[channel] ?? 0, height)}`;
      if (holdHeight > 0) paths.hold += `M${x} ${bottom - holdHeight + SEGMENT_GAP}v${SEGMENT_HEIGHT}`;
    }
  }
  return paths;
}
