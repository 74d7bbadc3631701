// The attacks of an audio file, and which of them a sensitivity keeps.
import type { AudioEngine } from '../audio/AudioEngine';
import type { JobControls } from '../audio/engineJobs';

export type Onset = Readonly<{
  /** Of the sharpest rise, which is where the sound is heard to fall in time. */
  frame: number;
  seconds: number;
  /** Where the sound starts, so where a cut leaves it whole. Up to about 36 ms before `frame`. */
  startFrame: number;
  /** About 0.1 for a ghost note and above 1 for a hit out of silence. */
  strength: number;
}>;

export const DEFAULT_SENSITIVITY = 0.7;

/** The weakest onset that a sensitivity of 0 and of 1 keeps. */
const STRICTEST_THRESHOLD = 1.5;
const LOOSEST_THRESHOLD = 0.025;
const VALUES_PER_ONSET = 4;

/** Returns every candidate, in time order. */
export async function detectOnsets(
  audioEngine: AudioEngine,
  path: string,
  controls?: JobControls,
): Promise<Onset[]> {
  const { values, sampleRate } = await audioEngine.runJob('detectOnsets', { path }, controls);
  return Array.from({ length: values.length / VALUES_PER_ONSET }, (_, index) => {
    const [wholeSeconds = 0, remainingFrames = 0, leadFrames = 0, strength = 0] = values.subarray(
      index * VALUES_PER_ONSET,
    );
    const frame = wholeSeconds * sampleRate + remainingFrames;
    return { frame, seconds: frame / sampleRate, startFrame: frame - leadFrames, strength };
  });
}

/** `sensitivity` runs from 0 (only the hardest hits) to 1 (ghost notes too). */
export function selectOnsets(onsets: readonly Onset[], sensitivity = DEFAULT_SENSITIVITY): Onset[] {
  const threshold = STRICTEST_THRESHOLD * (LOOSEST_THRESHOLD / STRICTEST_THRESHOLD) ** sensitivity;
  return onsets.filter((onset) => onset.strength >= threshold);
}
