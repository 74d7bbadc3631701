// The kicks, snares and hi-hats of a beatbox recording.
import type { AudioEngine } from '../audio/AudioEngine';
import type { JobControls } from '../audio/engineJobs';
import { findHits, labelHits, type DetectedHit, type ScoredHit, type TaughtSounds } from './classifyHits';
import { MAXIMUM_IDEA_SECONDS } from './detectMelody';
import { describeCandidates, measureOnsets } from './hitCandidates';
import HIT_WEIGHTS from './models/hits.json';
import { getQuantile } from './statistics';

/** A file that opens on steady sound has an attack on its first frame, which is no hit unless it then dies away. */
const FILE_START_SECONDS = 0.02;
const SMALLEST_DECAY_DB = 3;

async function findFileHits(
  audioEngine: AudioEngine,
  path: string,
  controls?: JobControls,
): Promise<ScoredHit[]> {
  const onsets = await measureOnsets(audioEngine, path, MAXIMUM_IDEA_SECONDS, controls);
  const getPeakDb = (window: readonly number[] = []): number => Math.max(...window);
  const attacks = onsets.filter(
    ({ seconds, windows }) =>
      seconds > FILE_START_SECONDS || getPeakDb(windows[1]) - getPeakDb(windows[4]) > SMALLEST_DECAY_DB,
  );
  return findHits(describeCandidates(attacks), HIT_WEIGHTS);
}

/** Reads the first MAXIMUM_IDEA_SECONDS. Nothing is snapped to a grid. */
export async function detectDrums(
  audioEngine: AudioEngine,
  path: string,
  taught?: TaughtSounds,
  controls?: JobControls,
): Promise<DetectedHit[]> {
  return labelHits(await findFileHits(audioEngine, path, controls), taught);
}

/** From a recording of one sound, made a few times. Returns its entry for TaughtSounds, or undefined without a hit. */
export async function learnDrumSound(audioEngine: AudioEngine, path: string): Promise<number[] | undefined> {
  const hits = await findFileHits(audioEngine, path);
  return hits[0]?.shapeDb.map((_, band) =>
    getQuantile(
      hits.map((hit) => hit.shapeDb[band] ?? 0),
      0.5,
    ),
  );
}
