// The app's runtime with the real engine, over a storage root in the computer's temporary directory.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { UserError } from '../../src/core/errors';
import { createId } from '../../src/core/ids';
import type { PickedFile } from '../../src/platform/FilePicker';
import type { Sample } from '../../src/project/schema';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import { TEMPORARY_DIRECTORY } from '../../src/storage/layout';
import { createNodeAudioEngine } from '../engine/createNodeAudioEngine';
import { createFfmpegDecoder } from '../standIns/createFfmpegDecoder';
import { createStandInPorts } from '../standIns/createStandInPorts';
import { createDiskFileStore } from '../storage/createDiskFileStore';

/** A `hostPath` is a path on the computer; a `storagePath` is relative to the storage root. */
export type Workspace = Readonly<{
  runtime: Runtime;
  /** Copies a file in, by default to where the picker would put it. */
  copyIn(hostPath: string, storagePath?: string): PickedFile;
  copyOut(storagePath: string, hostPath: string): void;
  /** Imports a file as the Library does. */
  importAudio(hostPath: string): Promise<Sample>;
}>;

function copyFile(sourcePath: string, destinationPath: string, failureMessage: string): void {
  try {
    fs.mkdirSync(dirname(destinationPath), { recursive: true });
    fs.copyFileSync(sourcePath, destinationPath);
  } catch (error) {
    throw new UserError(`${failureMessage} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

/** Deletes the storage root when `operation` ends. */
export async function withWorkspace<Result>(
  operation: (workspace: Workspace) => Promise<Result>,
): Promise<Result> {
  const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'tactus-'));
  const fileStore = createDiskFileStore(rootDirectory);
  const runtime = createRuntime({
    ...createStandInPorts(fileStore),
    audioDecoder: createFfmpegDecoder(rootDirectory),
    audioEngine: createNodeAudioEngine(fileStore).audioEngine,
  });

  function copyIn(hostPath: string, storagePath = `${TEMPORARY_DIRECTORY}/${createId()}`): PickedFile {
    copyFile(hostPath, join(rootDirectory, storagePath), `“${hostPath}” could not be read`);
    return { path: storagePath, name: basename(hostPath) };
  }

  try {
    await runtime.start();
    return await operation({
      runtime,
      copyIn,
      copyOut: (storagePath, hostPath) =>
        copyFile(join(rootDirectory, storagePath), hostPath, `“${hostPath}” could not be written`),
      async importAudio(hostPath) {
        const { samples, failures, warnings } = await runtime.importer.importFiles([copyIn(hostPath)]);
        if (!samples[0]) throw new UserError(failures.join('\n'));
        warnings.forEach((warning) => console.warn(warning));
        return samples[0];
      },
    });
  } finally {
    runtime.dispose();
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  }
}
