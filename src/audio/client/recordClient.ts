// The recording calls of AudioEngine.
import type { AudioEngine, RecordedAudio } from '../AudioEngine';

export type RecordClient = Pick<AudioEngine, 'startRecord' | 'markRecord' | 'stopRecord' | 'isRecording'> &
  Readonly<{ handleEnd(recording: RecordedAudio): void }>;

export function createRecordClient(sendCommand: (command: object) => void): RecordClient {
  const resolvers = new Map<string, (recording: RecordedAudio) => void>();

  return {
    startRecord: (options) =>
      new Promise((resolve) => {
        resolvers.set(options.path, resolve);
        sendCommand({ type: 'startRecord', ...options });
      }),
    markRecord: (path) => sendCommand({ type: 'markRecord', path }),
    stopRecord: (path) => sendCommand({ type: 'stopRecord', path }),
    isRecording: () => resolvers.size > 0,
    handleEnd(recording) {
      resolvers.get(recording.path)?.(recording);
      resolvers.delete(recording.path);
    },
  };
}
