// Exports of the open project: the check before the start, the running job, and sending the result.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EngineError } from '../../audio/EngineError';
import { formatByteCount } from '../../core/byteSizes';
import { throwIfCancelled, UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { getParentPath } from '../../core/paths';
import { planExport, type ExportOptions, type ExportPlan, type PlannedFile } from '../../export/exportPlan';
import { renderExport, type FileLevels } from '../../export/renderExport';
import { findMissingSamples } from '../../library/sampleRecords';
import type { ShareOutcome } from '../../platform/ShareSheet';
import type { Project, Sample } from '../../project/schema';
import { discardPath, sumFileSizes, withTemporaryDirectory } from '../../storage/files';
import { assertFreeSpace, RESERVE_BYTES } from '../../storage/freeSpace';
import { EXPORTS_DIRECTORY } from '../../storage/layout';
import { describeError, isCancellation } from '../errorMessages';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';

const MIME_TYPES = { wav: 'audio/wav', midi: 'audio/midi', zip: 'application/zip' } as const;
/** Before this much is rendered, loading dominates and the time left would mislead. */
const MINIMUM_RATIO_FOR_ESTIMATE = 0.03;

export type ExportCheck = Readonly<{
  plan: ExportPlan;
  freeBytes: number;
  /** Twice the estimate, and never less than the estimate plus the reserve. */
  requiredBytes: number;
  isStorageLow: boolean;
  /** They would be silent. */
  missingSamples: readonly Sample[];
}>;

/** `sizeBytes` is the real size. */
export type ExportedFile = PlannedFile & FileLevels & Readonly<{ path: string }>;

type JobState = Readonly<
  | { state: 'queued' | 'cancelled' }
  | { state: 'rendering'; progress: number; secondsLeft: number | undefined }
  | { state: 'done'; files: readonly ExportedFile[]; elapsedSeconds: number }
  | { state: 'failed'; message: string }
>;

export type ExportJob = Readonly<{
  id: string;
  projectId: string;
  projectUpdatedAt: string;
  plan: ExportPlan;
}> &
  JobState;

export type Exports = Readonly<{
  /** The running or latest job. */
  store: StoreApi<Readonly<{ job: ExportJob | undefined }>>;
  /** The arrangement when it has clips, or else the selected pattern, in the user's default format. */
  getDefaultOptions(): ExportOptions;
  checkExport(options: ExportOptions): Promise<ExportCheck>;
  /** Exports the project as it is now, and resolves with the job in its last state. Rejects while another runs. */
  startExport(options: ExportOptions): Promise<ExportJob>;
  cancelExport(): void;
  /** Forgets a job that has ended. Its files stay until the user cleans up. */
  clearJob(): void;
  /** Sends the finished job's files. Several files are saved as one zip, because a save dialog takes one file. */
  sendFiles(destination: 'share' | 'shareZip' | 'save'): Promise<ShareOutcome>;
}>;

function describeFailure(error: unknown): string {
  const isReadError =
    error instanceof EngineError &&
    ['fileNotFound', 'readFailed', 'corruptFile', 'truncatedFile', 'emptyFile', 'unsupportedFormat'].includes(
      error.code,
    );
  return isReadError
    ? 'One of the project’s sounds could not be read, so nothing was exported.'
    : describeError(error, 'The export could not be written. Try again.');
}

export function createExports(context: ServiceContext, session: Session): Exports {
  const { fileSystem, haptics, settings, shareSheet, sweeper, zipArchive } = context;
  const store = createStore<{ job: ExportJob | undefined }>(() => ({ job: undefined }));
  let runningJob: AbortController | undefined;

  async function checkPlan(plan: ExportPlan): Promise<ExportCheck> {
    const freeBytes = await fileSystem.getFreeBytes();
    const requiredBytes = plan.estimatedBytes + Math.max(plan.estimatedBytes, RESERVE_BYTES);
    const missingSamples = await findMissingSamples(fileSystem, plan.samples);
    return { plan, freeBytes, requiredBytes, isStorageLow: freeBytes < requiredBytes, missingSamples };
  }

  async function runJob(project: Project, job: ExportJob, signal: AbortSignal): Promise<JobState> {
    const { plan } = job;
    if (plan.problem !== undefined) throw new UserError(plan.problem);
    const { isStorageLow, requiredBytes, freeBytes } = await checkPlan(plan);
    if (isStorageLow) {
      throw new UserError(
        `This export needs ${formatByteCount(requiredBytes)} free and the phone has ${formatByteCount(freeBytes)}.`,
      );
    }
    const startMs = Date.now();
    const getElapsedSeconds = (): number => (Date.now() - startMs) / 1000;
    const onProgress = (progress: number): void => {
      const secondsLeft =
        progress < MINIMUM_RATIO_FOR_ESTIMATE ? undefined : (getElapsedSeconds() * (1 - progress)) / progress;
      store.setState({ job: { ...job, state: 'rendering', progress, secondsLeft } });
    };
    onProgress(0);
    // The files reach the exports directory in one rename, so a killed app leaves no partial export.
    return withTemporaryDirectory(fileSystem, async (workDirectory) => {
      const exportDirectory = `${EXPORTS_DIRECTORY}/${job.id}`;
      const levels = await renderExport(context, project, plan, workDirectory, { onProgress, signal });
      const files = await Promise.all(
        plan.files.map(async (file, index) => ({
          ...file,
          ...(levels[index] ?? { peak: 0, clippedSampleCount: 0 }),
          path: `${exportDirectory}/${file.fileName}`,
          sizeBytes: await fileSystem.getFileSize(`${workDirectory}/${file.fileName}`),
        })),
      );
      throwIfCancelled(signal);
      await fileSystem.makeDirectory(EXPORTS_DIRECTORY);
      await fileSystem.moveFile(workDirectory, exportDirectory);
      return { state: 'done', files, elapsedSeconds: getElapsedSeconds() };
    });
  }

  async function packFiles({ id, plan }: ExportJob, files: readonly ExportedFile[]): Promise<string> {
    const zipPath = `${EXPORTS_DIRECTORY}/${id}-zip/${plan.baseName}, Stems.zip`;
    if (await fileSystem.exists(zipPath)) return zipPath;
    await assertFreeSpace(fileSystem, sumFileSizes(files));
    await withTemporaryDirectory(fileSystem, async (workDirectory) => {
      await zipArchive.packDirectory(
        `${EXPORTS_DIRECTORY}/${id}`,
        `${workDirectory}/${plan.baseName}, Stems.zip`,
      );
      await discardPath(fileSystem, getParentPath(zipPath));
      await fileSystem.moveFile(workDirectory, getParentPath(zipPath));
    });
    return zipPath;
  }

  return {
    store,
    getDefaultOptions: () => ({
      scope: session.getProject().clips.length > 0 ? 'arrangement' : 'pattern',
      patternSlot: session.selection.getState().patternSlot,
      format: 'wav',
      bitDepth: settings.store.getState().exportBitDepth,
      sampleRate: settings.store.getState().exportSampleRate,
      stems: false,
      includesBuses: false,
      isLoop: false,
      includesArpeggiator: false,
    }),
    checkExport: async (options) => checkPlan(planExport(session.getProject(), options)),
    async startExport(options) {
      if (runningJob) throw new UserError('Another export is still running.');
      const project = session.getProject();
      const queuedJob: ExportJob = {
        id: createId(),
        projectId: project.id,
        projectUpdatedAt: project.updatedAt,
        plan: planExport(project, options),
        state: 'queued',
      };
      runningJob = new AbortController();
      const { signal } = runningJob;
      store.setState({ job: queuedJob });
      const lastState = await sweeper
        .protectAudio(() => runJob(project, queuedJob, signal))
        .catch((error: unknown): JobState =>
          isCancellation(error)
            ? { state: 'cancelled' }
            : { state: 'failed', message: describeFailure(error) },
        );
      const job = { ...queuedJob, ...lastState };
      runningJob = undefined;
      store.setState({ job });
      if (job.state !== 'cancelled') haptics.playHaptic(job.state === 'done' ? 'success' : 'warning');
      return job;
    },
    cancelExport: () => runningJob?.abort(),
    clearJob() {
      if (!runningJob) store.setState({ job: undefined });
    },
    async sendFiles(destination) {
      const { job } = store.getState();
      if (job?.state !== 'done' || !(await fileSystem.exists(`${EXPORTS_DIRECTORY}/${job.id}`))) {
        throw new UserError('This export is no longer on the phone. Export it again.');
      }
      const isZipped = destination !== 'share' && job.files.length > 1;
      const paths = isZipped ? [await packFiles(job, job.files)] : job.files.map((file) => file.path);
      const mimeType = MIME_TYPES[isZipped ? 'zip' : job.plan.options.format];
      return destination === 'save'
        ? shareSheet.saveFile(paths[0] ?? '', mimeType)
        : shareSheet.shareFiles(paths, mimeType);
    },
  };
}
