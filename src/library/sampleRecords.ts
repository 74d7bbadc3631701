// Sample records for WAV files in the audio directory.
import type { AudioFileInfo } from '../audio/engineJobs';
import { createId } from '../core/ids';
import type { FileSystem } from '../platform/FileSystem';
import { fitName } from '../project/names';
import type { Sample } from '../project/schema';

export function createSample(name: string, filePath: string, info: AudioFileInfo): Sample {
  const { frameCount, channelCount, sampleRate } = info;
  const durationMs = Math.round((1000 * frameCount) / sampleRate);
  return {
    id: createId(),
    name: fitName(name),
    filePath,
    durationMs,
    frameCount,
    channels: channelCount,
    sampleRate,
    favorite: false,
  };
}

export async function findMissingSamples(
  fileSystem: FileSystem,
  samples: readonly Sample[],
): Promise<Sample[]> {
  const isPresent = await Promise.all(samples.map((sample) => fileSystem.exists(sample.filePath)));
  return samples.filter((_, index) => !isPresent[index]);
}

/** Returns a sentence that names the first few samples. `samples` is not empty. */
export function describeMissingSamples(samples: readonly Sample[]): string {
  const names = samples.slice(0, 3).map(({ name }) => `“${name}”`);
  const otherCount = samples.length - names.length;
  return `The audio of ${names.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''} is missing.`;
}
