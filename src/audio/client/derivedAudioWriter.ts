// Writes the stretched and transposed files that a graph needs, one at a time and each once.
import { createSerialQueue } from '../../core/serialQueue';
import type { EngineError } from '../EngineError';
import type { JobControls } from '../engineJobs';
import type { DerivedAudio } from '../RenderGraph';
import type { StartJob } from './jobClient';

export type DerivedAudioWriter = Readonly<{
  /** Resolves once the file exists. */
  ensureFile(audio: DerivedAudio, controls?: JobControls): Promise<void>;
  /** For playback: writes what `required` adds and cancels what it drops. */
  followGraph(required: readonly DerivedAudio[]): void;
}>;

type Callbacks = Readonly<{ onWritten(): void; onFailed(audio: DerivedAudio, error: EngineError): void }>;

export function createDerivedAudioWriter(
  startJob: StartJob,
  { onWritten, onFailed }: Callbacks,
): DerivedAudioWriter {
  const enqueue = createSerialQueue();
  const liveFiles = new Map<string, AbortController>();

  function ensureFile(
    { path, sourcePath, ratio, semitones }: DerivedAudio,
    controls?: JobControls,
  ): Promise<void> {
    return enqueue(async () => {
      try {
        await startJob('readAudioInfo', { path }, { signal: controls?.signal });
      } catch {
        await startJob(
          'stretchAudio',
          { inputPath: sourcePath, outputPath: path, ratio, semitones },
          controls,
        );
      }
    });
  }

  function followGraph(required: readonly DerivedAudio[]): void {
    liveFiles.forEach((controller, path) => {
      if (required.some((audio) => audio.path === path)) return;
      controller.abort();
      liveFiles.delete(path);
    });
    for (const audio of required.filter(({ path }) => !liveFiles.has(path))) {
      const controller = new AbortController();
      liveFiles.set(audio.path, controller);
      ensureFile(audio, { signal: controller.signal }).then(onWritten, (error: EngineError) => {
        if (error.code !== 'cancelled') onFailed(audio, error);
      });
    }
  }

  return { ensureFile, followGraph };
}
