// Bounds the cache of stretched audio, keeps it out of the space reserved for saves, and retries a stretch that found no room.
import { buildRenderGraph } from '../../audio/graph/buildRenderGraph';
import { BYTES_PER_MEGABYTE } from '../../core/byteSizes';
import { createSerialQueue } from '../../core/serialQueue';
import { discardPath, listFiles, sumFileSizes } from '../../storage/files';
import { RESERVE_BYTES } from '../../storage/freeSpace';
import { DERIVED_AUDIO_DIRECTORY } from '../../storage/layout';
import type { Exports } from '../export/createExports';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import type { Playback } from './createPlayback';

/** Files that the open project does not play are kept up to this size, for undo and for other projects. */
const MAXIMUM_UNUSED_BYTES = 200 * BYTES_PER_MEGABYTE;

type Services = Readonly<{ session: Session; playback: Playback; exports: Exports }>;

/** Returns the function that unsubscribes. */
export function manageDerivedAudio(
  { appLifecycle, audioEngine, fileSystem, messages }: ServiceContext,
  { session, playback, exports }: Services,
): () => void {
  const enqueue = createSerialQueue();
  let checkedPathsKey = '';

  function listRequiredPaths(): string[] {
    const { project } = session.audibleProject.getState();
    return project ? buildRenderGraph(project).derivedAudio.map(({ path }) => path) : [];
  }

  async function deleteExcessFiles(): Promise<void> {
    const files = await listFiles(fileSystem, DERIVED_AUDIO_DIRECTORY);
    const isStorageLow = (await fileSystem.getFreeBytes()) < RESERVE_BYTES + MAXIMUM_UNUSED_BYTES;
    const requiredPaths = listRequiredPaths();
    const unusedFiles = files.filter(
      ({ path }) => !requiredPaths.includes(path) && !path.endsWith('.partial'),
    );
    if (!isStorageLow && sumFileSizes(unusedFiles) <= MAXIMUM_UNUSED_BYTES) return;
    // An export reads the files of the project as it was when the export started.
    const exportState = exports.store.getState().job?.state;
    if (exportState === 'queued' || exportState === 'rendering') return;
    await Promise.all(unusedFiles.map(({ path }) => discardPath(fileSystem, path)));
    audioEngine.retryDerivedAudio();
  }

  // Queued, so that it sees the space that a deletion in progress frees.
  audioEngine.setDerivedAudioSpaceCheck((byteCount) =>
    enqueue(async () => byteCount + RESERVE_BYTES <= (await fileSystem.getFreeBytes())),
  );

  const subscriptions = [
    session.store.subscribe(() => {
      const pathsKey = listRequiredPaths().join();
      if (pathsKey === checkedPathsKey) return;
      checkedPathsKey = pathsKey;
      void messages.reportRejection(enqueue(deleteExcessFiles), 'Old stretched audio could not be deleted.');
    }),
    appLifecycle.subscribe((state) => state === 'foreground' && audioEngine.retryDerivedAudio()),
    playback.store.subscribe(
      ({ phase }, previous) =>
        phase !== 'stopped' && previous.phase === 'stopped' && audioEngine.retryDerivedAudio(),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
