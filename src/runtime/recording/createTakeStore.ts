// Turns a recording and its journal into takes of a project, while recording and after a crash alike.
import type { AudioFileInfo } from '../../audio/engineJobs';
import { createSerialQueue } from '../../core/serialQueue';
import { getFileName } from '../../core/paths';
import { addLibrarySample } from '../../library/edits';
import { createSample } from '../../library/sampleRecords';
import type { Sample } from '../../project/schema';
import { addTake } from '../../recording/takeEdits';
import {
  listTakeRanges,
  takeJournalSchema,
  type TakeJournal,
  type TakeRange,
} from '../../recording/takeJournal';
import { deleteIfPresent, listFiles } from '../../storage/files';
import { assertFreeSpace } from '../../storage/freeSpace';
import { getAudioPath, RECORDING_FILE_PREFIX, RECORDINGS_DIRECTORY } from '../../storage/layout';
import type { LibraryService } from '../library/createLibrary';
import type { Projects } from '../projects/createProjects';
import type { ServiceContext } from '../ServiceContext';

const BYTES_PER_SAMPLE = 3;
const RECOVERY_FAILURE_TEXT =
  'An unfinished take could not be recovered yet. Tactus will try again at the next start.';

/** Calls run one at a time, in order. `journal.starts` may grow between them. */
export type TakeStore = Readonly<{
  saveJournal(journal: TakeJournal): Promise<void>;
  /** Adds the takes that have ended within the first `recordedSeconds`. */
  storeEndedTakes(journal: TakeJournal, recordedSeconds: number): Promise<void>;
  /** Adds every remaining take and removes the journal. Returns the number of takes added. */
  finishRecording(journal: TakeJournal): Promise<number>;
  /** Finishes the recordings that a crash left. Never rejects. */
  recoverRecordings(): Promise<void>;
}>;

function getJournalPath({ audioPath }: TakeJournal): string {
  return `${RECORDINGS_DIRECTORY}/${getFileName(audioPath)}.json`;
}

export function createTakeStore(
  context: ServiceContext,
  projects: Projects,
  library: LibraryService,
): TakeStore {
  const { audioEngine, fileSystem, messages, sweeper } = context;
  const enqueue = createSerialQueue();
  const runProtected = <Result>(operation: () => Promise<Result>): Promise<Result> =>
    enqueue(() => sweeper.protectAudio(operation));
  const writeJournal = (journal: TakeJournal): Promise<void> =>
    audioEngine.writeTextFileAtomically(getJournalPath(journal), JSON.stringify(journal));

  function hasProject(projectId: string): boolean {
    return projects.store.getState().summaries.some(({ id }) => id === projectId);
  }

  async function cutTake(journal: TakeJournal, range: TakeRange, info: AudioFileInfo): Promise<Sample> {
    const [startFrame, endFrame] = [
      Math.round(range.fromSeconds * info.sampleRate),
      Math.round(range.toSeconds * info.sampleRate),
    ];
    await assertFreeSpace(fileSystem, (endFrame - startFrame) * info.channelCount * BYTES_PER_SAMPLE);
    const outputPath = getAudioPath(RECORDING_FILE_PREFIX + range.takeId);
    return createSample(
      'Take',
      outputPath,
      await audioEngine.runJob('editAudio', {
        inputPath: journal.audioPath,
        outputPath,
        startFrame,
        endFrame,
        crops: true,
      }),
    );
  }

  /** A take leaves the journal only once a saved document has it. */
  async function storeTake(journal: TakeJournal, range: TakeRange, sample: Sample): Promise<void> {
    const skippedSeconds =
      sample.filePath === journal.audioPath
        ? 0
        : Math.round(range.fromSeconds * sample.sampleRate) / sample.sampleRate;
    const take = {
      id: range.takeId,
      recordingSessionId: journal.recordingSessionId,
      startTick: range.startTick,
      offsetMs: 1000 * (range.offsetSeconds - skippedSeconds),
    };
    if (hasProject(journal.projectId))
      await projects.editProject(journal.projectId, (project) => addTake(project, take, sample), {
        isUndoable: false,
      });
    else if (library.applyEdit((draft) => void addLibrarySample(draft, sample)).isApplied)
      messages.showToast('The take’s project is gone, so it is in the Library.');
    else throw new Error(`take ${take.id} has neither its project nor the library`);
    if (!(await (hasProject(journal.projectId) ? projects : library).autosave.flush()))
      throw new Error(`the document with take ${take.id} is not saved`);
  }

  /** An earlier attempt, on a full disk, may have stored a take that plays the whole recording. */
  async function isRecordingUsed({ projectId, audioPath }: TakeJournal): Promise<boolean> {
    const { samples } = hasProject(projectId)
      ? await projects.readProject(projectId)
      : library.store.getState().library;
    return samples.some(({ filePath }) => filePath === audioPath);
  }

  async function finishRecording(journal: TakeJournal): Promise<number> {
    const info = await audioEngine
      .runJob('readAudioInfo', { path: journal.audioPath })
      .catch((error: { code?: string }) => {
        // The recording ended before its first frames reached the disk.
        if (error.code === 'emptyFile' || error.code === 'fileNotFound') return undefined;
        throw error;
      });
    const ranges = info ? listTakeRanges(journal, info.frameCount / info.sampleRate, true) : [];
    for (const range of ranges) {
      // Without room for a copy, the take plays its part of the whole recording.
      const copy = await cutTake(journal, range, info as AudioFileInfo).catch(() => undefined);
      await storeTake(journal, range, copy ?? createSample('Take', journal.audioPath, info as AudioFileInfo));
    }
    await deleteIfPresent(fileSystem, getJournalPath(journal));
    if (!(await isRecordingUsed(journal))) await deleteIfPresent(fileSystem, journal.audioPath);
    return ranges.length;
  }

  async function storeEndedTakes(journal: TakeJournal, recordedSeconds: number): Promise<void> {
    for (const range of listTakeRanges(journal, recordedSeconds, false)) {
      await storeTake(
        journal,
        range,
        await cutTake(journal, range, await audioEngine.runJob('readAudioInfo', { path: journal.audioPath })),
      );
      journal.starts = journal.starts.filter((start) => start.seconds > range.seconds);
      await writeJournal(journal);
    }
  }

  async function recoverRecording(journalPath: string): Promise<void> {
    const journal = takeJournalSchema.parse(JSON.parse(await audioEngine.readTextFile(journalPath)));
    if ((await finishRecording(journal)) > 0)
      messages.showFailure(
        'recovered-take',
        'Tactus closed while recording. The take was recovered and is in Record.',
      );
  }

  async function recoverRecordings(): Promise<void> {
    for (const { path } of await listFiles(fileSystem, RECORDINGS_DIRECTORY)) {
      if (path.endsWith('.json'))
        await messages.reportRejection(recoverRecording(path), RECOVERY_FAILURE_TEXT);
    }
  }

  return {
    saveJournal: (journal) => enqueue(() => writeJournal(journal)),
    storeEndedTakes: (journal, recordedSeconds) =>
      runProtected(() => storeEndedTakes(journal, recordedSeconds)),
    finishRecording: (journal) => runProtected(() => finishRecording(journal)),
    recoverRecordings: () => messages.reportRejection(runProtected(recoverRecordings), RECOVERY_FAILURE_TEXT),
  };
}
