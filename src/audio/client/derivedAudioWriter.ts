// Writes the stretched and transposed files that a graph needs, one at a time and each once.
import { createSerialQueue } from '../../core/serialQueue';
import type { SpaceCheck } from '../AudioEngine';
import { EngineError } from '../EngineError';
import type { AudioFileInfo, JobControls } from '../engineJobs';
import type { DerivedAudio } from '../RenderGraph';
import type { StartJob } from './jobClient';

/** A stretch is written as 32-bit float. */
const BYTES_PER_SAMPLE = 4;

export type DerivedAudioWriter = Readonly<{
  /** Resolves once the file exists. */
  ensureFile(audio: DerivedAudio, controls?: JobControls): Promise<void>;
  /** For playback: writes what `required` adds and cancels what it drops. */
  followGraph(required: readonly DerivedAudio[]): void;
  /** Writes the files of the current graph again that failed with `storageFull`. */
  retryFiles(): void;
  setSpaceCheck(hasSpace: SpaceCheck): void;
}>;

type Callbacks = Readonly<{ onWritten(): void; onFailed(audio: DerivedAudio, error: EngineError): void }>;

export function createDerivedAudioWriter(
  startJob: StartJob,
  { onWritten, onFailed }: Callbacks,
): DerivedAudioWriter {
  const enqueue = createSerialQueue();
  const liveFiles = new Map<string, AbortController>();
  const retryableFiles = new Map<string, DerivedAudio>();
  let hasSpace: SpaceCheck = async () => true;

  function ensureFile(
    { path, sourcePath, ratio, semitones, range }: DerivedAudio,
    controls?: JobControls,
  ): Promise<void> {
    return enqueue(async () => {
      try {
        await startJob('readAudioInfo', { path }, { signal: controls?.signal });
      } catch {
        const { frameCount, channelCount } = await startJob<AudioFileInfo>(
          'readAudioInfo',
          { path: sourcePath },
          { signal: controls?.signal },
        );
        const sourceFrameCount = range ? range.endFrame - range.startFrame : frameCount;
        const byteCount = Math.ceil(sourceFrameCount * ratio) * channelCount * BYTES_PER_SAMPLE;
        if (!(await hasSpace(byteCount)))
          throw new EngineError('storageFull', `No space for the ${byteCount} bytes of ${path}`);
        await startJob(
          'stretchAudio',
          { inputPath: sourcePath, outputPath: path, ratio, semitones, range },
          controls,
        );
      }
    });
  }

  function startLiveFile(audio: DerivedAudio): void {
    const controller = new AbortController();
    liveFiles.set(audio.path, controller);
    retryableFiles.delete(audio.path);
    ensureFile(audio, { signal: controller.signal }).then(onWritten, (error: EngineError) => {
      if (controller.signal.aborted || error.code === 'cancelled') return;
      if (error.code === 'storageFull') retryableFiles.set(audio.path, audio);
      onFailed(audio, error);
    });
  }

  function followGraph(required: readonly DerivedAudio[]): void {
    liveFiles.forEach((controller, path) => {
      if (required.some((audio) => audio.path === path)) return;
      controller.abort();
      liveFiles.delete(path);
      retryableFiles.delete(path);
    });
    required.filter(({ path }) => !liveFiles.has(path)).forEach(startLiveFile);
  }

  return {
    ensureFile,
    followGraph,
    retryFiles: () => [...retryableFiles.values()].forEach(startLiveFile),
    setSpaceCheck(check) {
      hasSpace = check;
    },
  };
}
