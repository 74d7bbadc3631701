// The audio input: which one is open, where the output goes, and how late a recording is on that route.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { InputChannels } from '../../audio/AudioEngine';
import { findById } from '../../core/arrays';
import { createSerialQueue } from '../../core/serialQueue';
import type { LifecycleState } from '../../platform/AppLifecycle';
import type { AudioRoute, InputLossReason, InputSource } from '../../platform/AudioInput';
import type { ServiceContext } from '../ServiceContext';
import type { RecordingOffset } from '../settings';

export type InputState = Readonly<{
  /** `denied` is the microphone permission. */
  status: 'closed' | 'opening' | 'open' | 'denied';
  sources: readonly InputSource[];
  source: InputSource | undefined;
  channels: InputChannels;
  route: AudioRoute | undefined;
}>;

export type Input = Readonly<{
  store: StoreApi<InputState>;
  refreshDevices(): Promise<void>;
  /** Opens `sourceId`, or the source that was open last. Resolves with whether it is open; never rejects. */
  openInput(sourceId?: string): Promise<boolean>;
  /** As openInput, but the built-in microphone stands in for a capture of other apps. */
  openMicrophone(): Promise<boolean>;
  closeInput(): void;
  setChannels(channels: InputChannels): void;
  /** Changes the stored offset of the current route. */
  updateOffset(changes: Partial<RecordingOffset>): void;
  /** What the engine and the device report, without the route's offset. */
  getReportedRoundTripSeconds(): number;
  /** How much later than the engine plays a moment the performer's answer to it reaches a recording. */
  getRoundTripSeconds(): number;
  dispose(): void;
}>;

export const NO_OFFSET: RecordingOffset = { manualMs: 0 };

export function createInput({
  appLifecycle,
  audioEngine,
  audioInput,
  messages,
  settings,
}: ServiceContext): Input {
  const store = createStore<InputState>(() => ({
    status: 'closed',
    sources: [],
    source: undefined,
    channels: 'first',
    route: undefined,
  }));
  const enqueue = createSerialQueue();
  let isOpenRequested = false;
  let isSuspended = false;
  let isBackgrounded = false;

  async function refreshDevices(): Promise<void> {
    const [sources, route] = await Promise.all([audioInput.listSources(), audioInput.getRoute()]);
    const source = findById(sources, store.getState().source?.id);
    if (!source) setChannels('first');
    store.setState({ sources, route, source: source ?? sources[0] });
  }

  function setChannels(channels: InputChannels): void {
    audioEngine.setInputChannels(channels);
    store.setState({ channels });
  }

  function closeInput(): void {
    isOpenRequested = false;
    isSuspended = false;
    audioInput.closeInput();
    store.setState({ status: 'closed' });
  }

  async function openSource(sourceId: string | undefined): Promise<boolean> {
    await refreshDevices();
    const { sources, source: previous } = store.getState();
    const source = findById(sources, sourceId) ?? previous;
    const outcome = source && isOpenRequested ? await audioInput.openInput(source.id) : 'unavailable';
    // The screen closed while the system was asking for permission.
    if (!isOpenRequested) {
      closeInput();
      return false;
    }
    if (outcome === 'unavailable')
      messages.showToast('That input could not be opened. Another app may be using it.');
    const selected = outcome === 'consentDeclined' ? previous : source;
    if (selected?.id !== previous?.id) setChannels(selected?.kind === 'internal' ? 'stereo' : 'first');
    store.setState({
      source: selected,
      status: outcome === 'opened' ? 'open' : outcome === 'permissionDenied' ? 'denied' : 'closed',
    });
    return outcome === 'opened';
  }

  async function openInput(sourceId?: string): Promise<boolean> {
    isOpenRequested = true;
    store.setState({ status: 'opening' });
    const isOpen = await messages.reportRejection(
      enqueue(() => openSource(sourceId)),
      'The input could not be opened.',
    );
    if (isOpen === undefined) closeInput();
    suspendIdleInput();
    return !!isOpen && !isSuspended;
  }

  /** An idle microphone is closed in the background. Capture of other apps stays, as the user leaves to start them. */
  function suspendIdleInput(): void {
    const { status, source } = store.getState();
    if (!isBackgrounded || status !== 'open' || source?.kind === 'internal' || audioEngine.isRecording())
      return;
    closeInput();
    isSuspended = true;
  }

  function followLifecycle(state: LifecycleState): void {
    isBackgrounded = state !== 'foreground';
    if (isBackgrounded) return suspendIdleInput();
    if (isSuspended) void openInput();
    isSuspended = false;
  }

  /** A recording in progress gives its own message when it ends. */
  function handleInputLoss(reason: InputLossReason): void {
    store.setState({ status: 'closed' });
    if (reason === 'silenced' && !audioEngine.isRecording())
      messages.showToast('The microphone is in use by another app, or its privacy switch is off.');
  }

  function getOffset(): RecordingOffset {
    return settings.store.getState().recordingOffsets[store.getState().route?.id ?? ''] ?? NO_OFFSET;
  }

  function getReportedRoundTripSeconds(): number {
    const { latencySeconds, inputLatencySeconds } = audioEngine.pollStatus();
    return latencySeconds + inputLatencySeconds;
  }

  const subscriptions = [
    appLifecycle.subscribe(followLifecycle),
    audioEngine.subscribe(({ type }) => type === 'recordEnded' && suspendIdleInput()),
    audioInput.subscribe((event) => {
      if (event.type === 'inputLost') handleInputLoss(event.reason);
      else void messages.reportRejection(refreshDevices(), 'The audio devices could not be listed.');
    }),
  ];

  return {
    store,
    refreshDevices,
    closeInput,
    setChannels,
    getReportedRoundTripSeconds,
    openInput,
    openMicrophone() {
      const { source, sources } = store.getState();
      return openInput(source?.kind === 'internal' ? sources[0]?.id : undefined);
    },
    updateOffset(changes) {
      const routeId = store.getState().route?.id;
      if (routeId === undefined) return;
      settings.update({
        recordingOffsets: {
          ...settings.store.getState().recordingOffsets,
          [routeId]: { ...getOffset(), ...changes },
        },
      });
    },
    getRoundTripSeconds() {
      const { calibrationMs = 0, manualMs } = getOffset();
      return getReportedRoundTripSeconds() + (calibrationMs + manualMs) / 1000;
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
