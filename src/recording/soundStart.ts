// Where the sound in a recording begins.
import type { AudioEngine } from '../audio/AudioEngine';
import { getHighestPeak } from '../core/numbers';
import type { Sample } from '../project/schema';

const BIN_MS = 1;
const MAXIMUM_BIN_COUNT = 60000;
/** Sound starts where the level first comes within 26 dB of the recording's peak. */
const THRESHOLD_RATIO = 0.05;
/** Kept before that, for a soft attack. */
const LEAD_MS = 3;

/** In milliseconds; 0 for silence. */
export async function findSoundStartMs(audioEngine: AudioEngine, sample: Sample): Promise<number> {
  const binCount = Math.max(1, Math.min(MAXIMUM_BIN_COUNT, Math.floor(sample.durationMs / BIN_MS)));
  const { values } = await audioEngine.runJob('readPeaks', {
    path: sample.filePath,
    startFrame: 0,
    endFrame: sample.frameCount,
    binCount,
  });
  const threshold = THRESHOLD_RATIO * getHighestPeak(values);
  const bin = Math.floor(values.findIndex((value) => Math.abs(value) > threshold) / 2);
  return Math.max(0, (bin * sample.durationMs) / binCount - LEAD_MS);
}
