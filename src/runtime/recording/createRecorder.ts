// Records takes over the transport. One file runs through all of them, and each is cut from it as it ends.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../core/ids';
import { convertSecondsToTicks, convertTicksToSeconds } from '../../core/ticks';
import type { Project } from '../../project/schema';
import { createTakeJournal, type TakeJournal } from '../../recording/takeJournal';
import { getAudioPath, RECORDING_FILE_PREFIX } from '../../storage/layout';
import type { Playback } from '../playback/createPlayback';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import type { Input } from './createInput';
import type { TakeStore } from './createTakeStore';
import { MAXIMUM_CAPTURE_SECONDS, startCapture, type Capture, type CaptureOptions } from './startCapture';

/** The next file starts this long before one reaches its limit, so that no audio falls between them. */
const FILE_OVERLAP_SECONDS = 1;

export type RecorderState = Readonly<{
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  /** When the current take started or will start, on the clock of Date.now. */
  takeStartedAtMs: number;
}>;

export type Recorder = Readonly<{
  store: StoreApi<RecorderState>;
  /** Starts the transport with the count-in, or joins it. Resolves once the last take is stored; never rejects. */
  recordTakes(): Promise<void>;
  /** Ends the take and starts another, without stopping the transport. */
  startNextTake(): void;
  stopRecording(): void;
}>;

type Services = Readonly<{ session: Session; playback: Playback; input: Input; takeStore: TakeStore }>;

/** The time in a file at which the engine played a position. */
type Marker = Readonly<{ seconds: number; positionTick: number }>;
type RecordingFile = { journal: TakeJournal; capture?: Capture; hasMarker: boolean };

/** Takes from one position are alternatives of each other, and a clip can switch between them. */
function chooseRecordingSessionId(project: Project, startTick: number): string {
  return project.takes.find((take) => take.startTick === startTick)?.recordingSessionId ?? createId();
}

export function createRecorder(
  context: ServiceContext,
  { session, playback, input, takeStore }: Services,
): Recorder {
  const { messages, settings } = context;
  const store = createStore<RecorderState>(() => ({ phase: 'idle', takeStartedAtMs: 0 }));
  let files: RecordingFile[] = [];
  let isStopRequested = false;
  const getTempo = (): number => session.store.getState().project?.tempo ?? 120;

  function addTakeStart(file: RecordingFile, seconds: number, startTick: number): void {
    file.journal.starts = [
      ...file.journal.starts,
      { takeId: createId(), seconds, startTick: Math.max(0, startTick) },
    ];
    store.setState({ takeStartedAtMs: Date.now() + 1000 * (file.journal.starts.length > 1 ? 0 : seconds) });
    // The journal on disk is then one start behind, which after a crash joins two takes and loses nothing.
    takeStore.saveJournal(file.journal).catch(() => undefined);
  }

  /** `firstTick` is where the first take starts; without it, the take starts with the file. */
  function handleMarker(file: RecordingFile, marker: Marker, firstTick: number | undefined): void {
    if (file.hasMarker) return addTakeStart(file, marker.seconds, marker.positionTick);
    file.hasMarker = true;
    file.journal.starts = [];
    const startTick = firstTick ?? marker.positionTick - convertSecondsToTicks(marker.seconds, getTempo());
    addTakeStart(
      file,
      marker.seconds + convertTicksToSeconds(startTick - marker.positionTick, getTempo()),
      startTick,
    );
  }

  /** Resolves once this file and those that continue it are stored. */
  async function recordFile(
    journalFields: Pick<TakeJournal, 'projectId' | 'recordingSessionId' | 'roundTripSeconds'>,
    firstTick?: number,
  ): Promise<void> {
    const audioPath = getAudioPath(RECORDING_FILE_PREFIX + createId());
    // Until the engine's first marker gives the exact time, the take is taken to start with the file.
    const starts = [
      { takeId: createId(), seconds: 0, startTick: Math.max(0, firstTick ?? playback.getHeardTick()) },
    ];
    const file: RecordingFile = {
      journal: createTakeJournal({ ...journalFields, audioPath, starts }),
      hasMarker: false,
    };
    let nextFile: Promise<void> | undefined;
    const onEvent: CaptureOptions['onEvent'] = (event) => {
      if (event.type === 'recordMarker') return handleMarker(file, event, firstTick);
      // A take that cannot be stored now is stored when the recording ends, which reports a failure.
      if (file.journal.starts.length > 1)
        takeStore.storeEndedTakes(file.journal, event.seconds).catch(() => undefined);
      if (event.seconds >= MAXIMUM_CAPTURE_SECONDS - FILE_OVERLAP_SECONDS)
        nextFile ??= runReported(recordFile(journalFields));
    };

    await takeStore.saveJournal(file.journal);
    try {
      const channelCount = input.store.getState().channels === 'stereo' ? 2 : 1;
      file.capture = await startCapture(context, {
        path: audioPath,
        channelCount,
        maximumSeconds: MAXIMUM_CAPTURE_SECONDS,
        onEvent,
      });
      files.push(file);
      if (isStopRequested) file.capture.stopCapture();
      else if (store.getState().phase === 'starting') startTransport(firstTick !== undefined);
      if ((await file.capture.ended).wasAborted) stopRecording();
    } finally {
      await takeStore.finishRecording(file.journal);
      await nextFile;
    }
  }

  function runReported(recording: Promise<void>): Promise<void> {
    return messages.reportRejection(
      recording,
      'The take could not be saved yet. Tactus will try again at the next start.',
    );
  }

  function startTransport(isStopped: boolean): void {
    if (isStopped) playback.play({ countInBars: settings.store.getState().countInBars, runsPastEnd: true });
    store.setState({ phase: 'recording' });
  }

  function stopRecording(): void {
    if (isStopRequested || store.getState().phase === 'idle') return;
    isStopRequested = true;
    store.setState({ phase: 'saving' });
    files.forEach((file) => file.capture?.stopCapture());
    playback.stop();
  }

  async function recordTakes(): Promise<void> {
    const project = session.store.getState().project;
    if (!project || store.getState().phase !== 'idle') return;
    store.setState({ phase: 'starting', takeStartedAtMs: Infinity });
    isStopRequested = false;
    const unsubscribe = playback.store.subscribe(
      ({ phase }) => phase === 'stopped' && store.getState().phase === 'recording' && stopRecording(),
    );
    if (input.store.getState().status === 'open' || (await input.openInput())) {
      const { phase } = playback.store.getState();
      const startTick = playback.getHeardTick();
      const fields = {
        projectId: project.id,
        recordingSessionId: chooseRecordingSessionId(project, startTick),
        roundTripSeconds: input.getRoundTripSeconds(),
      };
      await runReported(recordFile(fields, phase === 'stopped' ? startTick : undefined));
    }
    unsubscribe();
    files = [];
    store.setState({ phase: 'idle' });
  }

  return {
    store,
    recordTakes,
    stopRecording,
    startNextTake() {
      const audioPath = files[files.length - 1]?.journal.audioPath;
      if (audioPath && playback.store.getState().phase === 'playing')
        context.audioEngine.markRecord(audioPath);
    },
  };
}
