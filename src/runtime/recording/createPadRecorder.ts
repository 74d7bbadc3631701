// Records the input, or resamples the output, straight into a pad.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../core/ids';
import { addLibrarySample } from '../../library/edits';
import { createSample } from '../../library/sampleRecords';
import { reserveEmptyPad } from '../../project/edits/pads';
import { findPad } from '../../project/lookups';
import { MASTER_STRIP_ID, type Project, type Sample } from '../../project/schema';
import { putRecordingOnPad } from '../../recording/destinations';
import { findSoundStartMs } from '../../recording/soundStart';
import { discardPath } from '../../storage/files';
import { getAudioPath, RECORDING_FILE_PREFIX } from '../../storage/layout';
import type { LibraryService } from '../library/createLibrary';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import type { Input } from './createInput';
import { startCapture, type Capture } from './startCapture';

export const MAXIMUM_PAD_RECORDING_SECONDS = 120;

export type PadRecordingKind = 'input' | 'resample';

/** `kind` is undefined while nothing records. */
export type PadRecorderState = Readonly<{ kind: PadRecordingKind | undefined; startedAtMs: number }>;

export type PadRecorder = Readonly<{
  store: StoreApi<PadRecorderState>;
  /**
   * Records until stopRecording, then trims the leading silence and selects the pad. Without `padId` it takes an
   * empty pad, in a new kit if need be. Open the input first for `input`. Never rejects; resolves with
   * the id of the pad that took the recording, if one did.
   */
  recordToPad(kind: PadRecordingKind, padId?: string): Promise<string | undefined>;
  stopRecording(): void;
}>;

type Services = Readonly<{ session: Session; library: LibraryService; input: Input }>;

export function createPadRecorder(
  context: ServiceContext,
  { session, library, input }: Services,
): PadRecorder {
  const { audioEngine, fileSystem, messages, sweeper } = context;
  const store = createStore<PadRecorderState>(() => ({ kind: undefined, startedAtMs: 0 }));
  let capture: Capture | undefined;
  let isStopRequested = false;

  /** Returns the pad's id, or undefined when the project or the pad has changed since `before`, or the pad refuses the audio. */
  function assignToPad(
    before: Project,
    padId: string | undefined,
    sample: Sample,
    startMs: number,
  ): string | undefined {
    const project = session.store.getState().project;
    if (project?.id !== before.id) return undefined;
    if (
      padId !== undefined &&
      (!findPad(project, padId) || findPad(project, padId)?.sampleId !== findPad(before, padId)?.sampleId)
    )
      return undefined;
    const result = session.applyEdit((draft) => {
      const targetId = padId ?? reserveEmptyPad(draft, session.selection.getState().kitId);
      putRecordingOnPad(draft, targetId, sample, startMs);
      return targetId;
    });
    if (!result.isApplied) return undefined;
    session.select({ padId: result.value });
    return result.value;
  }

  async function recordSample(
    kind: PadRecordingKind,
    padId: string | undefined,
  ): Promise<string | undefined> {
    const project = session.getProject();
    const path = getAudioPath(RECORDING_FILE_PREFIX + createId());
    const isMono = kind === 'input' && input.store.getState().channels !== 'stereo';
    const nodeId = kind === 'resample' ? MASTER_STRIP_ID : undefined;
    capture = await startCapture(context, {
      path,
      nodeId,
      channelCount: isMono ? 1 : 2,
      maximumSeconds: MAXIMUM_PAD_RECORDING_SECONDS,
    });
    if (isStopRequested) capture.stopCapture();
    const audio = await capture.ended;
    if (audio.peak === 0 || audio.frameCount === 0) {
      await discardPath(fileSystem, path);
      messages.showToast(
        kind === 'resample'
          ? 'Nothing played, so nothing was resampled.'
          : 'Nothing was heard, so the pad is unchanged.',
      );
      return undefined;
    }
    const sample = createSample(kind === 'resample' ? 'Resample' : 'Recording', path, audio);
    const filledPadId = assignToPad(project, padId, sample, await findSoundStartMs(audioEngine, sample));
    if (filledPadId !== undefined) return filledPadId;
    if (library.applyEdit((draft) => void addLibrarySample(draft, sample)).isApplied) {
      messages.showToast('The pad could not take the recording, so it is in the Library.');
    }
    return undefined;
  }

  return {
    store,
    async recordToPad(kind, padId) {
      if (store.getState().kind !== undefined) return undefined;
      isStopRequested = false;
      store.setState({ kind, startedAtMs: Date.now() });
      const filledPadId = await messages.reportRejection(
        sweeper.protectAudio(() => recordSample(kind, padId)),
        'The recording could not be saved.',
      );
      capture = undefined;
      store.setState({ kind: undefined });
      return filledPadId;
    },
    stopRecording() {
      isStopRequested = true;
      capture?.stopCapture();
    },
  };
}
