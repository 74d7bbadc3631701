// The browser's microphone as the preview's AudioInput.
import { createEmitter } from '../../src/core/emitter';
import type { AudioInput, AudioInputEvent } from '../../src/platform/AudioInput';

const UNPROCESSED_AUDIO = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

export function createBrowserAudioInput(engineNode: AudioWorkletNode): AudioInput {
  const { emitEvent, subscribe } = createEmitter<AudioInputEvent>();
  let source: MediaStreamAudioSourceNode | undefined;

  function closeInput(): void {
    source?.mediaStream.getTracks().forEach((track) => track.stop());
    source?.disconnect();
    source = undefined;
  }

  function reportLoss(): void {
    closeInput();
    emitEvent({ type: 'inputLost', reason: 'unplugged' });
  }

  return {
    closeInput,
    listSources: async () => [{ id: 'default', kind: 'microphone', name: 'Microphone', channelCount: 1 }],
    // A browser does not say where its output goes, and the speaker is the answer that prevents feedback.
    getRoute: async () => ({ id: 'browser', kind: 'speaker', name: 'Speaker' }),
    async openInput() {
      try {
        const mediaStream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
        closeInput();
        mediaStream.getTracks().forEach((track) => track.addEventListener('ended', reportLoss));
        source = new MediaStreamAudioSourceNode(engineNode.context as AudioContext, { mediaStream });
        source.connect(engineNode);
        return 'opened';
      } catch (error) {
        return (error as DOMException).name === 'NotAllowedError' ? 'permissionDenied' : 'unavailable';
      }
    },
    openSystemSettings: () => window.alert("Allow the microphone in the browser's site settings."),
    subscribe,
  };
}
