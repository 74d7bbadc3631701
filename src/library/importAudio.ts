// Turns one file of any supported format into a WAV file in the audio directory.
import { EngineError, type EngineErrorCode } from '../audio/EngineError';
import type { AudioFileInfo, JobControls } from '../audio/engineJobs';
import { throwIfCancelled, UserError } from '../core/errors';
import { getParentPath } from '../core/paths';
import type { DecodedAudio } from '../platform/AudioDecoder';
import type { PickedFile } from '../platform/FilePicker';
import type { Ports } from '../platform/Ports';
import { sampleSchema, type Sample } from '../project/schema';
import { storeAudioFile } from '../storage/audioFiles';
import { withTemporaryDirectory } from '../storage/files';
import { assertFreeSpace } from '../storage/freeSpace';
import { probeAudioFile, type AudioProbe } from './audioFormats';
import { createSample } from './sampleRecords';

const MAXIMUM_AUDIO_MINUTES = 30;
/** The size decoded to 32-bit float over the compressed size: at 128 kbit/s, and for 16-bit FLAC. */
const LOSSY_EXPANSION_RATIO = 22;
const FLAC_EXPANSION_RATIO = 4;
/** The part of a compressed file's progress that decoding takes. Conversion takes the rest. */
const DECODING_PROGRESS_RATIO = 0.8;

const CAUSES: Readonly<Partial<Record<EngineErrorCode, string>>> = {
  emptyFile: 'has no sound in it',
  truncatedFile: 'is cut off before its end',
  corruptFile: 'is damaged',
  unsupportedFormat: 'is damaged, or in an encoding that this phone cannot read',
  tooLong: `is longer than ${MAXIMUM_AUDIO_MINUTES} minutes. Shorten it and import it again`,
  fileNotFound: 'could not be read',
  readFailed: 'could not be read',
};

/** `warning` is a sentence that names the file. */
type ImportedAudio = Readonly<{ sample: Sample; warning: string | undefined }>;

type ImportPorts = Pick<Ports, 'audioDecoder' | 'audioEngine' | 'fileSystem'>;
type Conversion = Readonly<{
  inputPath: string;
  outputPath: string;
  probe: AudioProbe;
  controls: JobControls;
}>;

function scaleProgress(
  { onProgress, signal }: JobControls,
  startRatio: number,
  endRatio: number,
): JobControls {
  return { signal, onProgress: (ratio) => onProgress?.(startRatio + ratio * (endRatio - startRatio)) };
}

async function decodeFile(
  { audioDecoder, fileSystem }: ImportPorts,
  { inputPath, outputPath, probe, controls }: Conversion,
): Promise<DecodedAudio> {
  const expansionRatio = probe.format === 'FLAC' ? FLAC_EXPANSION_RATIO : LOSSY_EXPANSION_RATIO;
  await assertFreeSpace(fileSystem, expansionRatio * (await fileSystem.getFileSize(inputPath)));
  // iOS chooses its parser by the extension, and a picked copy has none.
  const sourcePath = `${getParentPath(outputPath)}/source.${probe.format.toLowerCase()}`;
  await fileSystem.moveFile(inputPath, sourcePath);
  try {
    // One second past the limit, so that the engine refuses a longer file.
    return await audioDecoder.decodeToWav(sourcePath, outputPath, MAXIMUM_AUDIO_MINUTES * 60 + 1, controls);
  } catch (error) {
    // A decoder rejects alike when it is cancelled, when the disk is full and when the file is damaged.
    throwIfCancelled(controls.signal);
    await assertFreeSpace(fileSystem, 0);
    throw error instanceof UserError ? error : new EngineError('unsupportedFormat', String(error));
  }
}

async function decodeAndConvert(ports: ImportPorts, conversion: Conversion): Promise<AudioFileInfo> {
  const { audioEngine } = ports;
  const { inputPath, outputPath, probe, controls } = conversion;
  const decodedPath = `${getParentPath(outputPath)}/decoded.wav`;
  const { leadingPaddingFrames, trailingPaddingFrames } = await decodeFile(ports, {
    ...conversion,
    outputPath: decodedPath,
    controls: scaleProgress(controls, 0, DECODING_PROGRESS_RATIO),
  });
  const decoded = await audioEngine.runJob('readAudioInfo', { path: decodedPath });
  const maximumFrameCount = decoded.frameCount - leadingPaddingFrames - trailingPaddingFrames;
  if (maximumFrameCount <= 0) throw new EngineError('emptyFile', `${inputPath} holds only padding`);
  const request = {
    inputPath: decodedPath,
    outputPath,
    skipFrameCount: leadingPaddingFrames,
    maximumFrameCount,
  };
  const info = await audioEngine.runJob(
    'convertAudio',
    request,
    scaleProgress(controls, DECODING_PROGRESS_RATIO, 1),
  );
  if (info.frameCount < probe.declaredFrameCount) {
    throw new EngineError(
      'truncatedFile',
      `Decoded ${info.frameCount} of ${probe.declaredFrameCount} frames`,
    );
  }
  return info;
}

async function convertToWav(ports: ImportPorts, conversion: Conversion): Promise<AudioFileInfo> {
  const { inputPath, outputPath, probe, controls } = conversion;
  if (probe.isTruncated)
    throw new EngineError('truncatedFile', `${inputPath} is shorter than its header declares`);
  if (probe.format !== 'WAV' && probe.format !== 'AIFF') return decodeAndConvert(ports, conversion);
  await assertFreeSpace(ports.fileSystem, await ports.fileSystem.getFileSize(inputPath));
  try {
    return await ports.audioEngine.runJob('convertAudio', { inputPath, outputPath }, controls);
  } catch (error) {
    // These containers also hold compressed audio, such as MP3 or Apple's ADPCM.
    if (error instanceof EngineError && error.code === 'unsupportedFormat')
      return decodeAndConvert(ports, conversion);
    throw error;
  }
}

/**
 * Call it inside sweeper.protectAudio. It may delete `file`.
 * Rejects with a UserError that names the file, and then leaves no new file.
 */
export async function importAudioFile(
  ports: ImportPorts,
  file: PickedFile,
  controls: JobControls = {},
): Promise<ImportedAudio> {
  const { fileSystem } = ports;
  const createRefusal = (cause: string): UserError => new UserError(`“${file.name}” ${cause}.`);
  if (!(await fileSystem.exists(file.path))) throw createRefusal('could not be read');
  if ((await fileSystem.getFileSize(file.path)) === 0) throw createRefusal('is empty');
  const probe = await probeAudioFile(fileSystem, file.path);
  if (!probe)
    throw createRefusal('is not an audio file that Tactus knows. Use WAV, AIFF, MP3, FLAC, OGG, Opus or M4A');

  return withTemporaryDirectory(fileSystem, async (directory) => {
    const outputPath = `${directory}/converted.wav`;
    const info = await convertToWav(ports, { inputPath: file.path, outputPath, probe, controls }).catch(
      (error: unknown) => {
        const cause = error instanceof EngineError ? CAUSES[error.code] : undefined;
        throw cause ? createRefusal(cause) : error;
      },
    );
    if (info.frameCount === 0) throw createRefusal('has no sound in it');
    if (!sampleSchema.shape.sampleRate.safeParse(info.sampleRate).success) {
      throw createRefusal(`has a sample rate of ${info.sampleRate} Hz, which Tactus cannot play`);
    }
    // The estimates above may have been too low.
    await assertFreeSpace(fileSystem, 0);
    const { path } = await storeAudioFile(fileSystem, outputPath);
    const name = file.name.replace(/(.)\.\w{1,5}$/, '$1');
    return {
      sample: { ...createSample(name, path, info), sourceFormat: probe.format },
      warning: probe.endsInsideFrame
        ? `“${file.name}” ${CAUSES.truncatedFile}. The part before the cut was imported.`
        : undefined,
    };
  });
}
