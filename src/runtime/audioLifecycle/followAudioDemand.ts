// Tells the audio output what the app is doing, and obeys what the output reports.
import { shallow } from 'zustand/vanilla/shallow';
import type { AudioDemand, AudioOutputEvent } from '../../platform/AudioOutput';
import type { Exports } from '../export/createExports';
import type { Midi } from '../midi/createMidi';
import type { Performance } from '../performance/createPerformance';
import type { Playback } from '../playback/createPlayback';
import type { ServiceContext } from '../ServiceContext';

/** Returns the function that unsubscribes. */
export function followAudioDemand(
  { appLifecycle, audioEngine, audioOutput, messages, settings }: ServiceContext,
  {
    playback,
    performance,
    exports,
    midi,
  }: Readonly<{ playback: Playback; performance: Performance; exports: Exports; midi: Midi }>,
): () => void {
  let isForeground = true;
  let demand: AudioDemand | undefined;

  function isExporting(): boolean {
    const state = exports.store.getState().job?.state;
    return state === 'queued' || state === 'rendering';
  }

  function updateDemand(): void {
    const next = {
      bufferFrameCount: settings.store.getState().bufferFrameCount,
      isForeground,
      isPlaying: playback.store.getState().phase !== 'stopped',
      isPerforming: performance.store.getState().isRecording || midi.store.getState().devices.length > 0,
      isExporting: isExporting(),
    };
    if (shallow(next, demand)) return;
    demand = next;
    audioOutput.setDemand(next);
  }

  function handleOutputEvent(event: AudioOutputEvent): void {
    if (event === 'backgroundTimeExpired') {
      if (!isExporting()) return;
      exports.cancelExport();
      messages.showFailure(
        'export',
        'The phone stopped the export in the background. Export again with Tactus open.',
      );
      return;
    }
    playback.stop();
    performance.releaseAllNotes();
    audioEngine.stopPreview();
    if (event === 'outputFailed')
      messages.showToast('Sound is not available. A call or another app may be using it.');
  }

  const subscriptions = [
    audioOutput.subscribe(handleOutputEvent),
    settings.store.subscribe(updateDemand),
    playback.store.subscribe(updateDemand),
    exports.store.subscribe(updateDemand),
    performance.store.subscribe(updateDemand),
    midi.store.subscribe(updateDemand),
    appLifecycle.subscribe((state) => {
      isForeground = state === 'foreground';
      updateDemand();
    }),
  ];
  updateDemand();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
