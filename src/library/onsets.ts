// The attacks of an audio file, and which of them a sensitivity keeps.
import type { AudioEngine } from '../audio/AudioEngine';
import type { JobControls } from '../audio/engineJobs';

/** `strength` is about 0.1 for a ghost note and above 1 for a hit out of silence. */
export type Onset = Readonly<{ frame: number; seconds: number; strength: number }>;

export const DEFAULT_SENSITIVITY = 0.7;

/** The weakest onset that a sensitivity of 0 and of 1 keeps. */
const STRICTEST_THRESHOLD = 1.5;
const LOOSEST_THRESHOLD = 0.025;

/** Returns every candidate, in time order. */
export async function detectOnsets(
  audioEngine: AudioEngine,
  path: string,
  controls?: JobControls,
): Promise<Onset[]> {
  const { values, sampleRate } = await audioEngine.runJob('detectOnsets', { path }, controls);
  return Array.from({ length: values.length / 3 }, (_, index) => {
    const frame = (values[3 * index] ?? 0) * sampleRate + (values[3 * index + 1] ?? 0);
    return { frame, seconds: frame / sampleRate, strength: values[3 * index + 2] ?? 0 };
  });
}

/** `sensitivity` runs from 0 (only the hardest hits) to 1 (ghost notes too). */
export function selectOnsets(onsets: readonly Onset[], sensitivity = DEFAULT_SENSITIVITY): Onset[] {
  const threshold = STRICTEST_THRESHOLD * (LOOSEST_THRESHOLD / STRICTEST_THRESHOLD) ** sensitivity;
  return onsets.filter((onset) => onset.strength >= threshold);
}
