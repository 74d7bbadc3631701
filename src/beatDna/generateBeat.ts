// A style, a density and a seed to drum hits and a bass line.
import { listScalePitchClasses, SEMITONES_PER_OCTAVE, snapPitchToScale } from '../core/pitches';
import { createRandomSource } from '../core/random';
import { KEY_NAMES } from '../core/scales';
import { getStepsPerBar } from '../core/ticks';
import type { Project } from '../project/schema';
import { DRUM_ROLES, type BeatStyle, type DrumRole } from './styles';

export const MAXIMUM_DENSITY = 100;
export const PART_NAMES = [...DRUM_ROLES, 'bass'] as const;

/** At full density a hit of weight 6 or more is certain. */
const CHANCE_PER_WEIGHT = 1 / 6;
const LETTER_WEIGHTS: Readonly<Record<string, number>> = { X: Infinity, x: Infinity, g: 4, r: 7, '.': 0 };
const LETTER_VELOCITIES: Readonly<Record<string, number>> = { X: 118, x: 98, g: 40, r: 72 };
const OPTIONAL_VELOCITY = 78;
const VELOCITY_SPREAD = 16;
const MAXIMUM_ROLL_REPEAT = 4;
/** A1. The root of every key lies in the octave above it. */
const LOWEST_ROOT_PITCH = 33;

export type PartName = DrumRole | 'bass';
export type DrumHit = Readonly<{ index: number; velocity: number; repeat: number }>;
export type BassNote = Readonly<{ index: number; lengthSteps: number; pitch: number; velocity: number }>;

/** An absent part leaves its track as it is; an empty one clears it. */
export type BeatParts = Readonly<
  Partial<Record<DrumRole, readonly DrumHit[]> & { bass: readonly BassNote[] }>
>;
export type Beat = Readonly<{ style: BeatStyle; parts: BeatParts }>;

export type BeatOptions = Pick<Project, 'timeSig' | 'key' | 'scale'> &
  Readonly<{ style: BeatStyle; density: number; seed: number; lengthSteps: number }>;

/** `variation` is uniform from 0 to 1. */
type RowHit = Readonly<{ index: number; symbol: string; velocity: number; variation: number }>;

/** The random draws do not depend on `density`, so raising it only adds hits. */
function drawRowHits(row: string, partName: PartName, options: BeatOptions): RowHit[] {
  const symbols = row.replaceAll(' ', '');
  const stepsPerBar = getStepsPerBar(options.timeSig);
  const random = createRandomSource(options.seed * PART_NAMES.length + PART_NAMES.indexOf(partName));
  const draws = Array.from({ length: options.lengthSteps }, () => ({
    threshold: random(),
    accent: random(),
    variation: random(),
  }));
  return draws.flatMap((ownDraw, index) => {
    const position = index % stepsPerBar;
    // Every bar opens like the first, so that a long pattern is one groove with changing endings.
    const { threshold, accent, variation } =
      (position < stepsPerBar / 2 ? draws[position] : undefined) ?? ownDraw;
    const symbol = symbols.charAt(position % symbols.length);
    const weight = LETTER_WEIGHTS[symbol] ?? Number(symbol);
    const isHit =
      weight === Infinity || threshold < (weight * CHANCE_PER_WEIGHT * options.density) / MAXIMUM_DENSITY;
    const velocity = Math.round(
      (LETTER_VELOCITIES[symbol] ?? OPTIONAL_VELOCITY) + (accent - 0.5) * VELOCITY_SPREAD,
    );
    return isHit ? { index, symbol, velocity, variation } : [];
  });
}

function generateDrumHits(role: DrumRole, options: BeatOptions): DrumHit[] {
  const row = options.style.drums[role];
  if (row === undefined) return [];
  const rollRange = (MAXIMUM_ROLL_REPEAT * options.density) / MAXIMUM_DENSITY;
  return drawRowHits(row, role, options).map(({ index, symbol, velocity, variation }) => ({
    index,
    velocity,
    repeat: symbol === 'r' ? 1 + Math.floor(variation * rollRange) : 1,
  }));
}

function generateBassNotes(options: BeatOptions): BassNote[] {
  const { row, intervals, longestNoteSteps } = options.style.bass;
  const pitchClasses = listScalePitchClasses(options.key, options.scale);
  const semitonesAboveLowest = KEY_NAMES.indexOf(options.key) - KEY_NAMES.indexOf('A') + SEMITONES_PER_OCTAVE;
  const rootPitch = LOWEST_ROOT_PITCH + (semitonesAboveLowest % SEMITONES_PER_OCTAVE);
  return drawRowHits(row, 'bass', options).map(({ index, velocity, variation }, hitIndex, hits) => {
    const interval = hitIndex === 0 ? 0 : (intervals[Math.floor(variation * intervals.length)] ?? 0);
    const nextIndex = hits[hitIndex + 1]?.index ?? options.lengthSteps;
    return {
      index,
      velocity,
      pitch: snapPitchToScale(rootPitch + interval, pitchClasses),
      lengthSteps: Math.min(longestNoteSteps, nextIndex - index),
    };
  });
}

/** Each of `lockedNames` stays as it is in `previous`, or as it is in the project when there is no previous beat. */
export function generateBeat(
  options: BeatOptions,
  lockedNames: readonly PartName[] = [],
  previous?: Beat,
): Beat {
  const entries = PART_NAMES.map((name) => {
    if (lockedNames.includes(name)) return [name, previous?.parts[name]];
    return [name, name === 'bass' ? generateBassNotes(options) : generateDrumHits(name, options)];
  });
  return { style: options.style, parts: Object.fromEntries(entries) };
}
