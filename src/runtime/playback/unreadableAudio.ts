// Tells the user about audio that the engine could not play.
import type { AudioEngine } from '../../audio/AudioEngine';
import type { EngineErrorCode } from '../../audio/EngineError';
import type { Project } from '../../project/schema';
import type { Messages } from '../messages';

function describeCause(code: EngineErrorCode): string {
  if (code === 'fileNotFound') return 'its audio file is missing';
  if (code === 'storageFull') return 'there is no room to stretch it';
  return code === 'tooLong' ? 'it is too long' : 'its audio file cannot be read';
}

/** Returns the function that unsubscribes. */
export function reportUnreadableAudio(
  audioEngine: AudioEngine,
  messages: Messages,
  getProject: () => Project | undefined,
): () => void {
  return audioEngine.subscribe((event) => {
    if (event.type !== 'fileError') return;
    const sample = getProject()?.samples.find(({ filePath }) => filePath === event.path);
    messages.showToast(
      `${sample ? `“${sample.name}”` : 'This sound'} is silent: ${describeCause(event.code)}.`,
    );
  });
}
