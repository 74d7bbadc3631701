// Suggests a larger audio buffer at the first underrun, and never again.
import type { AudioEngine } from '../audio/AudioEngine';
import type { Messages } from './messages';
import { BUFFER_FRAME_COUNTS, type Settings } from './settings';

/** Returns the function that unsubscribes. */
export function suggestBufferOnUnderrun(
  audioEngine: AudioEngine,
  settings: Settings,
  messages: Messages,
): () => void {
  return audioEngine.subscribe((event) => {
    if (event.type !== 'underrun') return;
    const { bufferFrameCount, hasSuggestedLargerBuffer } = settings.store.getState();
    const largerFrameCount = BUFFER_FRAME_COUNTS.find((frameCount) => frameCount > bufferFrameCount);
    if (hasSuggestedLargerBuffer || largerFrameCount === undefined) return;
    settings.update({ hasSuggestedLargerBuffer: true });
    messages.showToast('Hearing crackles? A larger buffer in Settings helps.', {
      label: `Use ${largerFrameCount}`,
      run: () => settings.update({ bufferFrameCount: largerFrameCount }),
    });
  });
}
