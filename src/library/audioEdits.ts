// Edits that change a sample's audio. Each writes a new file and leaves the old one as it is.
import type { AudioEngine } from '../audio/AudioEngine';
import type { AudioFileInfo, EngineJobs } from '../audio/engineJobs';
import { UserError } from '../core/errors';
import type { FrameRange } from '../core/frameRange';
import { createId } from '../core/ids';
import { getHighestPeak } from '../core/numbers';
import type { Sample } from '../project/schema';
import type { StorageContext } from '../storage/documentStore';
import { assertFreeSpace } from '../storage/freeSpace';
import { getAudioPath } from '../storage/layout';
import { createSample } from './sampleRecords';

/** -0.1 dBFS. */
const NORMALIZED_PEAK = 0.9886;
/** -100 dBFS. Raising anything quieter would only give noise. */
const SILENT_PEAK = 1e-5;
const LARGEST_BYTES_PER_SAMPLE = 4;

export type RangeEdit = 'crop' | 'reverse' | 'normalize' | 'fadeIn' | 'fadeOut';

type EditOptions = Partial<EngineJobs['editAudio']['request']>;
type FileContext = Pick<StorageContext, 'audioEngine' | 'fileSystem'>;

const FIXED_OPTIONS: Readonly<Record<Exclude<RangeEdit, 'normalize'>, EditOptions>> = {
  crop: { crops: true },
  reverse: { reverses: true },
  fadeIn: { startGain: 0, endGain: 1 },
  fadeOut: { startGain: 1, endGain: 0 },
};

async function measureNormalizingGain(
  audioEngine: AudioEngine,
  path: string,
  range: FrameRange,
): Promise<EditOptions> {
  const { values } = await audioEngine.runJob('readPeaks', { path, ...range, binCount: 1 });
  const peak = getHighestPeak(values);
  if (peak < SILENT_PEAK) throw new UserError('The selection is silent, so there is nothing to normalize.');
  return { startGain: NORMALIZED_PEAK / peak, endGain: NORMALIZED_PEAK / peak };
}

async function writeEditedSample(
  { fileSystem }: FileContext,
  sample: Sample,
  frameCount: number,
  writeFile: (outputPath: string) => Promise<AudioFileInfo>,
): Promise<Sample> {
  await assertFreeSpace(fileSystem, frameCount * sample.channels * LARGEST_BYTES_PER_SAMPLE);
  const outputPath = getAudioPath(createId());
  const edited = createSample(sample.name, outputPath, await writeFile(outputPath));
  return sample.sourceTempoBpm === undefined ? edited : { ...edited, sourceTempoBpm: sample.sourceTempoBpm };
}

/** Call inside sweeper.protectAudio. */
export async function editSampleRange(
  context: FileContext,
  sample: Sample,
  range: FrameRange,
  edit: RangeEdit,
): Promise<Sample> {
  const { audioEngine } = context;
  const inputPath = sample.filePath;
  if (range.endFrame <= range.startFrame) throw new UserError('Select some audio first.');
  const options =
    edit === 'normalize' ? await measureNormalizingGain(audioEngine, inputPath, range) : FIXED_OPTIONS[edit];
  const frameCount = edit === 'crop' ? range.endFrame - range.startFrame : sample.frameCount;
  return writeEditedSample(context, sample, frameCount, (outputPath) =>
    audioEngine.runJob('editAudio', { ...options, ...range, inputPath, outputPath }),
  );
}

/** `ratio` is the new length divided by the old one. Call inside sweeper.protectAudio. */
export function stretchSample(
  context: FileContext,
  sample: Sample,
  ratio: number,
  semitones: number,
): Promise<Sample> {
  return writeEditedSample(context, sample, ratio * sample.frameCount, (outputPath) =>
    context.audioEngine.runJob('stretchAudio', { inputPath: sample.filePath, outputPath, ratio, semitones }),
  );
}

/** Returns the frame nearest to `frame` at which the signal changes sign, or `frame` if none is within the radius. */
export async function findZeroCrossing(
  audioEngine: AudioEngine,
  sample: Sample,
  frame: number,
  radiusFrames: number,
): Promise<number> {
  if (frame <= 0 || frame >= sample.frameCount) return frame;
  const startFrame = Math.max(0, frame - radiusFrames - 1);
  const endFrame = Math.min(sample.frameCount, frame + radiusFrames + 1);
  const binCount = endFrame - startFrame;
  const { values } = await audioEngine.runJob('readPeaks', {
    path: sample.filePath,
    startFrame,
    endFrame,
    binCount,
  });
  // A bin of one frame holds its lower and its higher channel, whose sum has the sign of the mono mix.
  const getLevel = (at: number): number =>
    (values[2 * (at - startFrame)] ?? NaN) + (values[2 * (at - startFrame) + 1] ?? NaN);
  for (let distance = 0; distance <= radiusFrames; distance += 1) {
    const crossing = [frame - distance, frame + distance].find((at) => getLevel(at - 1) * getLevel(at) <= 0);
    if (crossing !== undefined) return crossing;
  }
  return frame;
}
