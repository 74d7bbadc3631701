// Waveform peaks. The engine reads them from a summary file, and recent results stay in memory.
import type { AudioEngine } from '../audio/AudioEngine';
import { getFileName } from '../core/paths';
import type { Sample } from '../project/schema';
import { CACHE_DIRECTORY } from '../storage/layout';

const MAXIMUM_CACHED_RESULTS = 512;

export type PeaksRequest = Readonly<{
  sample: Pick<Sample, 'filePath' | 'frameCount'>;
  binCount: number;
  /** The whole file by default. */
  startFrame?: number;
  endFrame?: number;
}>;

/** A result holds a minimum and a maximum for each bin. */
export type PeakReader = Readonly<{
  /** Rejects with an EngineError, as when the file is missing or `signal` is aborted. */
  readPeaks(request: PeaksRequest, signal?: AbortSignal): Promise<Float32Array>;
  /** Lets a row that scrolls back into view draw in its first render. */
  findCachedPeaks(request: PeaksRequest): Float32Array | undefined;
}>;

function getPeaksCachePath(filePath: string): string {
  return `${CACHE_DIRECTORY}/peaks/${getFileName(filePath)}.peaks`;
}

function getCacheKey({
  sample,
  binCount,
  startFrame = 0,
  endFrame = sample.frameCount,
}: PeaksRequest): string {
  return `${sample.filePath} ${startFrame} ${endFrame} ${binCount}`;
}

export function createPeakReader(audioEngine: AudioEngine): PeakReader {
  // Audio files are immutable, so an entry never goes stale. The least recently read one comes first.
  const results = new Map<string, Float32Array>();

  async function runPeaksJob(request: PeaksRequest, signal?: AbortSignal): Promise<Float32Array> {
    const { sample, binCount, startFrame = 0, endFrame = sample.frameCount } = request;
    const { filePath: path } = sample;
    const cachePath = getPeaksCachePath(path);
    const jobRequest = { path, startFrame, endFrame, binCount, cachePath };
    return (await audioEngine.runJob('readPeaks', jobRequest, { signal })).values;
  }

  return {
    findCachedPeaks: (request) => results.get(getCacheKey(request)),
    async readPeaks(request, signal) {
      const key = getCacheKey(request);
      const values = results.get(key) ?? (await runPeaksJob(request, signal));
      results.delete(key);
      results.set(key, values);
      if (results.size > MAXIMUM_CACHED_RESULTS) results.delete(results.keys().next().value ?? key);
      return values;
    },
  };
}
