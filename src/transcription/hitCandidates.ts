// Every attack of a beatbox recording, with what the hit network sees of it.
import type { AudioEngine } from '../audio/AudioEngine';
import type { JobControls } from '../audio/engineJobs';
import { clampNumber } from '../core/numbers';
import { detectOnsets, type Onset } from '../library/onsets';
import { getQuantile } from './statistics';

/** The layout that engine/analysis/HitFeaturesJob.cpp writes. */
const BAND_COUNT = 12;
const WINDOW_COUNT = 5;
const MINIMUM_STRENGTH = 0.05;
/** An attack this strong and this near the loudest is surely a hit, and sets what is typical of the recording. */
const TYPICAL_STRENGTH = 0.25;
const TYPICAL_BELOW_LOUDEST_DB = 25;
const NEIGHBOUR_SECONDS = 0.15;

export type HitCandidate = Readonly<{
  seconds: number;
  levelDb: number;
  /** Each band's share of the hit's power, in dB. It tells one performer's sounds apart at any distance. */
  shapeDb: readonly number[];
  inputs: readonly number[];
}>;

/** Band levels in dB: before the attack, then at four times after it. */
export type MeasuredOnset = Onset & Readonly<{ windows: readonly (readonly number[])[] }>;

function sumLevels(levelsDb: readonly number[]): number {
  return 10 * Math.log10(levelsDb.reduce((sum, levelDb) => sum + 10 ** (levelDb / 10), 0));
}

export async function measureOnsets(
  audioEngine: AudioEngine,
  path: string,
  maximumSeconds: number,
  controls?: JobControls,
): Promise<MeasuredOnset[]> {
  const onsets = (await detectOnsets(audioEngine, path, controls)).filter(
    ({ strength, seconds }) => strength >= MINIMUM_STRENGTH && seconds < maximumSeconds,
  );
  const { values } = await audioEngine.runJob(
    'extractHitFeatures',
    { path, frames: onsets.map((onset) => onset.frame) },
    { signal: controls?.signal },
  );
  const readWindow = (start: number): number[] =>
    Array.from(values.subarray(start * BAND_COUNT, (start + 1) * BAND_COUNT));
  return onsets.map((onset, index) => ({
    ...onset,
    windows: Array.from({ length: WINDOW_COUNT }, (_, window) => readWindow(index * WINDOW_COUNT + window)),
  }));
}

function summarizeOnset(
  onset: MeasuredOnset,
): MeasuredOnset & Readonly<{ levelDb: number; bandsDb: number[]; shapeDb: number[] }> {
  const bandsDb = Array.from({ length: BAND_COUNT }, (_, band) =>
    sumLevels(onset.windows.slice(1, 4).map((window) => window[band] ?? 0)),
  );
  const levelDb = sumLevels(bandsDb);
  return { ...onset, levelDb, bandsDb, shapeDb: bandsDb.map((bandDb) => Math.max(-50, bandDb - levelDb)) };
}

/** Microphones and voices differ more than drums do, so most inputs compare a hit with the recording's other hits. */
export function describeCandidates(measuredOnsets: readonly MeasuredOnset[]): HitCandidate[] {
  const onsets = measuredOnsets.map(summarizeOnset);
  const loudestDb = Math.max(...onsets.map((onset) => onset.levelDb));
  const typical = onsets.filter(
    ({ strength, levelDb }) => strength >= TYPICAL_STRENGTH && levelDb > loudestDb - TYPICAL_BELOW_LOUDEST_DB,
  );
  const loudBandsDb = Array.from({ length: BAND_COUNT }, (_, band) =>
    getQuantile(
      typical.map(({ bandsDb }) => bandsDb[band] ?? 0),
      0.85,
      loudestDb,
    ),
  );
  const loudDb = getQuantile(
    typical.map((onset) => onset.levelDb),
    0.85,
    loudestDb,
  );
  const scaleDb = (levelDb: number): number => clampNumber(levelDb / 15, -3, 3);

  return onsets.map(({ seconds, strength, levelDb, bandsDb, shapeDb, windows }, index) => {
    const windowLevelsDb = windows.map(sumLevels);
    const listNeighbours = (direction: number): typeof onsets =>
      [1, 2, 3]
        .flatMap((distance) => onsets[index + direction * distance] ?? [])
        .filter((other) => Math.abs(other.seconds - seconds) < NEIGHBOUR_SECONDS);
    const neighbourInputs = [-1, 1].flatMap((direction) => {
      const strongest = listNeighbours(direction).sort(
        (first, second) => second.strength - first.strength,
      )[0];
      if (!strongest) return [0, 0, 0, 0];
      return [
        1,
        Math.log(strongest.strength / strength),
        scaleDb(strongest.levelDb - levelDb),
        2 - (2 * Math.abs(strongest.seconds - seconds)) / NEIGHBOUR_SECONDS,
      ];
    });
    const inputs = [
      Math.log(strength) + 1,
      scaleDb(levelDb - loudDb) + 1,
      ...neighbourInputs,
      ...windowLevelsDb.map((windowDb) => scaleDb(windowDb - levelDb) + 1),
      ...[0, 4, 8].map(
        (band) =>
          scaleDb(
            sumLevels(bandsDb.slice(band, band + 4)) - sumLevels(windows[0]?.slice(band, band + 4) ?? []),
          ) - 1,
      ),
      ...shapeDb.map((bandDb) => scaleDb(bandDb) + 1),
      ...bandsDb.map((bandDb, band) => scaleDb(bandDb - (loudBandsDb[band] ?? 0)) + 1),
    ];
    return { seconds, levelDb, shapeDb, inputs };
  });
}
