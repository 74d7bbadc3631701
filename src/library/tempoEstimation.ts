// The tempo of a recording, from the times of its attacks.

export type TimedAccent = Readonly<{ seconds: number; strength: number }>;

const SLOWEST_BPM = 60;
const FASTEST_BPM = 190;
const BPM_STEP = 0.25;
/** Listeners favour this tempo, with a spread of about an octave. */
const PREFERRED_BPM = 110;
const PREFERENCE_OCTAVES = 0.8;
const MINIMUM_ACCENT_COUNT = 4;
/** Enough to fix the tempo, and it bounds the work on a long file. */
const MAXIMUM_ACCENT_COUNT = 400;
const LAG_STEP_SECONDS = 0.005;
const LONGEST_LAG_SECONDS = 8.1;
const TIMING_SPREAD_STEPS = 3;
/** Distances in beats at which attacks repeat in duple time, and how much each counts. */
const BEAT_LAG_WEIGHTS = [
  [0.25, 0.3],
  [0.5, 0.6],
  [1, 1],
  [2, 1],
  [3, 0.4],
  [4, 1],
  [8, 0.6],
] as const;
/** A file this near a whole number of bars may be a loop of exactly that length. */
const LOOP_TOLERANCE = 0.015;
/** It is one if its attacks fit that tempo nearly as well, or if that tempo is a whole number. */
const SMALLEST_LOOP_SCORE_SHARE = 0.7;
const WHOLE_TEMPO_TOLERANCE_BPM = 0.01;

/** For each lag, how strongly pairs of accents are that far apart. */
function correlateAccents(accents: readonly TimedAccent[]): Float32Array {
  const correlation = new Float32Array(LONGEST_LAG_SECONDS / LAG_STEP_SECONDS);
  accents.forEach((first, index) => {
    for (const second of accents.slice(index + 1)) {
      const lagIndex = (second.seconds - first.seconds) / LAG_STEP_SECONDS;
      if (lagIndex >= correlation.length) break;
      const weight = Math.sqrt(first.strength * second.strength);
      for (
        let near = Math.ceil(lagIndex - TIMING_SPREAD_STEPS);
        near < lagIndex + TIMING_SPREAD_STEPS;
        near += 1
      ) {
        correlation[near] =
          (correlation[near] ?? 0) + weight * (1 - Math.abs(near - lagIndex) / TIMING_SPREAD_STEPS);
      }
    }
  });
  return correlation;
}

function scoreTempo(correlation: Float32Array, tempoBpm: number): number {
  const fit = BEAT_LAG_WEIGHTS.reduce(
    (sum, [beats, weight]) =>
      sum + weight * (correlation[Math.round((beats * 60) / tempoBpm / LAG_STEP_SECONDS)] ?? 0),
    0,
  );
  return fit * Math.exp(-0.5 * (Math.log2(tempoBpm / PREFERRED_BPM) / PREFERENCE_OCTAVES) ** 2);
}

/** Returns undefined for too few accents. Pass a file's `loopSeconds` to get a loop's tempo exactly. */
export function estimateTempo(accents: readonly TimedAccent[], loopSeconds?: number): number | undefined {
  if (accents.length < MINIMUM_ACCENT_COUNT) return undefined;
  const correlation = correlateAccents(accents.slice(0, MAXIMUM_ACCENT_COUNT));
  let best = { tempoBpm: PREFERRED_BPM, score: 0 };
  for (let tempoBpm = SLOWEST_BPM; tempoBpm <= FASTEST_BPM; tempoBpm += BPM_STEP) {
    const score = scoreTempo(correlation, tempoBpm);
    if (score > best.score) best = { tempoBpm, score };
  }
  if (best.score === 0) return undefined;
  if (loopSeconds === undefined) return best.tempoBpm;
  const barCount = 2 ** Math.round(Math.log2((loopSeconds * best.tempoBpm) / 240));
  const loopTempoBpm = (barCount * 240) / loopSeconds;
  if (Math.abs(loopTempoBpm / best.tempoBpm - 1) >= LOOP_TOLERANCE) return best.tempoBpm;
  const fitsAttacks = scoreTempo(correlation, loopTempoBpm) >= SMALLEST_LOOP_SCORE_SHARE * best.score;
  const isWholeNumber = Math.abs(loopTempoBpm - Math.round(loopTempoBpm)) < WHOLE_TEMPO_TOLERANCE_BPM;
  return fitsAttacks || isWholeNumber ? loopTempoBpm : best.tempoBpm;
}
