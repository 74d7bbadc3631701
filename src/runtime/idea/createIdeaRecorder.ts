// Idea Rec as a service: records or takes a recording, analyses it, and holds the idea until it is accepted.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../core/ids';
import { getParentPath } from '../../core/paths';
import { createSerialQueue } from '../../core/serialQueue';
import { convertTicksToSeconds } from '../../core/ticks';
import {
  createDrumIdea,
  createMelodyIdea,
  type Idea,
  type IdeaEvent,
  type IdeaMode,
  type IdeaRecording,
  type IdeaTiming,
} from '../../idea/idea';
import type { IdeaSound } from '../../idea/writeIdea';
import type { FactorySounds } from '../../library/factorySounds';
import { createSample } from '../../library/sampleRecords';
import { clearPattern } from '../../project/edits/patterns';
import type { Sample } from '../../project/schema';
import { discardPath } from '../../storage/files';
import { TEMPORARY_DIRECTORY } from '../../storage/layout';
import { detectDrums, learnDrumSound } from '../../transcription/detectDrums';
import { detectMelody, MAXIMUM_IDEA_SECONDS } from '../../transcription/detectMelody';
import type { Playback } from '../playback/createPlayback';
import type { Input } from '../recording/createInput';
import { startCapture, type Capture, type CaptureOptions } from '../recording/startCapture';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import { createIdeaAudioPath, discardIdeaAudio, readIdeaDraft, writeIdeaDraft } from './ideaDraft';

const MAXIMUM_TEACHING_SECONDS = 8;

export type IdeaRecorderState = Readonly<{
  mode: IdeaMode;
  phase: 'idle' | 'recording' | 'teaching' | 'analyzing' | 'ready' | 'failed';
  startedAtMs: number;
  /** Kept after a failed analysis, so that it can be tried again. */
  recording: IdeaRecording | undefined;
  idea: Idea | undefined;
  /** The sound of a drum idea. */
  drumSound: IdeaSound | undefined;
}>;

export type IdeaRecorder = Readonly<{
  store: StoreApi<IdeaRecorderState>;
  /** Loads the recording that the last run left, without analysing it. Never rejects. */
  loadDraft(): Promise<void>;
  /** Analyses a recording that `loadDraft` loaded, once. */
  resumeDraft(): Promise<void>;
  /** Analyses the recording again, if there is one. */
  setMode(mode: IdeaMode): Promise<void>;
  /** Records until stopRecording or MAXIMUM_IDEA_SECONDS, then analyses. Never rejects. */
  recordIdea(hasMetronome: boolean): Promise<void>;
  /** Records one beatbox sound, made a few times. Resolves with its spectrum, or undefined without a hit. */
  recordDrumSound(): Promise<number[] | undefined>;
  stopRecording(): void;
  openSample(sample: Sample): Promise<void>;
  /** Never rejects: a failure becomes the `failed` phase. */
  analyzeRecording(): Promise<void>;
  updateIdea(idea: Idea): void;
  discardIdea(): void;
}>;

type Services = Readonly<{
  session: Session;
  playback: Playback;
  input: Input;
  factorySounds: FactorySounds;
}>;

export function createIdeaRecorder(
  context: ServiceContext,
  { session, playback, input, factorySounds }: Services,
): IdeaRecorder {
  const { audioEngine, fileSystem, messages, settings, sweeper } = context;
  const store = createStore<IdeaRecorderState>(() => ({
    mode: 'melody',
    phase: 'idle',
    startedAtMs: 0,
    recording: undefined,
    idea: undefined,
    drumSound: undefined,
  }));
  let capture: Capture | undefined;
  let isStopRequested = false;
  let latestAnalysisId = 0;
  let editedEvents: readonly IdeaEvent[] | undefined;
  const enqueueWrite = createSerialQueue();
  sweeper.addRoots(() => [store.getState().recording?.sample.filePath ?? []].flat());

  function saveDraft(): void {
    const { mode, recording } = store.getState();
    const draft = { mode, recording, editedEvents };
    void messages.reportRejection(
      enqueueWrite(() => writeIdeaDraft(context, draft)),
      'The idea could not be saved. Accept it before you close the app.',
    );
  }

  async function loadDraft(): Promise<void> {
    const draft = await messages.reportRejection(readIdeaDraft(context), 'Your last idea could not be read.');
    if (!draft) return;
    editedEvents = draft.editedEvents;
    store.setState({ mode: draft.mode, recording: draft.recording });
  }

  function setRecording(recording: IdeaRecording | undefined): void {
    const previousPath = store.getState().recording?.sample.filePath;
    void enqueueWrite(() => discardIdeaAudio(context, previousPath));
    latestAnalysisId += 1;
    store.setState({ phase: 'idle', recording, idea: undefined });
    editedEvents = undefined;
    saveDraft();
  }

  async function detectIdea(recording: IdeaRecording, mode: IdeaMode): Promise<Partial<IdeaRecorderState>> {
    const path = recording.sample.filePath;
    if (mode === 'melody') return { idea: createMelodyIdea(recording, await detectMelody(context, path)) };
    const hits = await detectDrums(audioEngine, path, settings.store.getState().taughtDrumSounds);
    return {
      idea: createDrumIdea(recording, hits),
      drumSound: { kind: 'drums', factoryKit: await factorySounds.loadKit() },
    };
  }

  async function analyzeRecording(): Promise<void> {
    const { recording, mode } = store.getState();
    if (!recording) return;
    const analysisId = (latestAnalysisId += 1);
    store.setState({ phase: 'analyzing', idea: undefined });
    const result = await detectIdea(recording, mode).catch(() => undefined);
    if (analysisId !== latestAnalysisId) return;
    const idea = result?.idea && { ...result.idea, events: editedEvents ?? result.idea.events };
    store.setState({ ...result, idea, phase: result ? 'ready' : 'failed' });
  }

  async function captureSample(
    options: Pick<CaptureOptions, 'path' | 'maximumSeconds' | 'onEvent'>,
    onStart?: () => void,
  ): Promise<Sample | undefined> {
    if (input.store.getState().status !== 'open' && !(await input.openMicrophone())) return undefined;
    const { path } = options;
    await fileSystem.makeDirectory(getParentPath(path));
    capture = await startCapture(context, { ...options, channelCount: 1 });
    if (isStopRequested) capture.stopCapture();
    else onStart?.();
    const audio = await capture.ended;
    capture = undefined;
    if (audio.frameCount > 0) return createSample('Idea', path, audio);
    await discardPath(fileSystem, path);
    return undefined;
  }

  function startMetronome(): void {
    session.previewEdit((project) => clearPattern(project, session.selection.getState().patternSlot));
    playback.setMode('pattern');
    audioEngine.setMetronome(true);
    playback.play({ countInBars: 1 });
  }

  function stopMetronome(): void {
    playback.stop();
    audioEngine.setMetronome(settings.store.getState().isMetronomeOn);
    session.clearPreview();
  }

  async function captureIdea(hasMetronome: boolean): Promise<IdeaRecording | undefined> {
    const tempoBpm = session.getProject().tempo;
    let metronomeTiming: IdeaTiming | undefined;
    const onEvent: CaptureOptions['onEvent'] = (event) => {
      if (!hasMetronome || event.type !== 'recordMarker') return;
      const downbeatSeconds = event.seconds - convertTicksToSeconds(event.positionTick, tempoBpm);
      metronomeTiming ??= { tempoBpm, originSeconds: downbeatSeconds + input.getRoundTripSeconds() };
    };
    try {
      const sample = await captureSample(
        { path: createIdeaAudioPath(), maximumSeconds: MAXIMUM_IDEA_SECONDS, onEvent },
        hasMetronome ? startMetronome : undefined,
      );
      return sample && { sample, metronomeTiming };
    } finally {
      if (hasMetronome) stopMetronome();
    }
  }

  async function captureDrumSound(): Promise<number[] | undefined> {
    const path = `${TEMPORARY_DIRECTORY}/idea-${createId()}.wav`;
    const sample = await captureSample({ path, maximumSeconds: MAXIMUM_TEACHING_SECONDS });
    return (
      sample &&
      learnDrumSound(audioEngine, sample.filePath).finally(() => discardPath(fileSystem, sample.filePath))
    );
  }

  /** Afterwards the phase is what it was, so a recording that fails loses nothing. */
  async function runCapture<Result>(
    phase: 'recording' | 'teaching',
    record: () => Promise<Result>,
  ): Promise<Result | undefined> {
    const previousPhase = store.getState().phase;
    if (!['idle', 'ready', 'failed'].includes(previousPhase)) return undefined;
    isStopRequested = false;
    playback.stop();
    store.setState({ phase, startedAtMs: Date.now() });
    const result = await messages.reportRejection(record(), 'The recording could not be made.');
    store.setState({ phase: previousPhase });
    return result;
  }

  return {
    store,
    analyzeRecording,
    loadDraft,
    resumeDraft: () => (store.getState().phase === 'idle' ? analyzeRecording() : Promise.resolve()),
    setMode(mode) {
      if (mode === store.getState().mode) return Promise.resolve();
      store.setState({ mode });
      editedEvents = undefined;
      saveDraft();
      return analyzeRecording();
    },
    async recordIdea(hasMetronome) {
      const recording = await runCapture('recording', () => captureIdea(hasMetronome));
      if (!recording) return;
      setRecording(recording);
      await analyzeRecording();
    },
    recordDrumSound: () => runCapture('teaching', captureDrumSound),
    stopRecording() {
      isStopRequested = true;
      capture?.stopCapture();
    },
    openSample(sample) {
      if (sample.durationMs > MAXIMUM_IDEA_SECONDS * 1000)
        messages.showToast(`Only the first ${MAXIMUM_IDEA_SECONDS} seconds are used.`);
      setRecording({ sample });
      return analyzeRecording();
    },
    updateIdea(idea) {
      store.setState({ idea });
      editedEvents = idea.events;
      saveDraft();
    },
    discardIdea: () => setRecording(undefined),
  };
}
