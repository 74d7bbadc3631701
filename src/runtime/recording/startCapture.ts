// One recording to one file, which ends by itself, keeping its audio, when the input or the disk fails.
import type { EngineEvent, RecordedAudio } from '../../audio/AudioEngine';
import type { InputLossReason } from '../../platform/AudioInput';
import { assertFreeSpace, RESERVE_BYTES } from '../../storage/freeSpace';
import type { ServiceContext } from '../ServiceContext';

export const MAXIMUM_CAPTURE_SECONDS = 30 * 60;
const BYTES_PER_SAMPLE = 3;
/** A recording does not start with room for less than this. */
const MINIMUM_CAPTURE_SECONDS = 5;
/** An input that has given only zeros for this long is muted or taken by another app. */
const SILENCE_WARNING_SECONDS = 2;

type EndReason = InputLossReason | 'storageFull' | 'writeFailed' | 'deviceChanged';

const END_TEXTS: Readonly<Record<EndReason, string>> = {
  unplugged: 'the input was unplugged',
  interrupted: 'a call or another app took the audio',
  silenced: 'another app or the privacy switch took the microphone',
  outputUnplugged: 'the headphones were unplugged',
  consentRevoked: 'capture was turned off',
  storageFull: 'the phone is out of room',
  writeFailed: 'the file could not be written',
  deviceChanged: 'the audio device changed',
};

export type CaptureOptions = Readonly<{
  path: string;
  channelCount: 1 | 2;
  maximumSeconds: number;
  /** Records this node instead of the input. */
  nodeId?: string;
  onEvent?: (event: Extract<EngineEvent, { type: 'recordMarker' | 'recordProgress' }>) => void;
}>;

/** `wasAborted` is true when something other than stopCapture or `maximumSeconds` ended it; the user has been told. */
export type Capture = Readonly<{
  stopCapture(): void;
  ended: Promise<RecordedAudio & Readonly<{ wasAborted: boolean }>>;
}>;

/** Rejects with a UserError when there is no room. */
export async function startCapture(
  { audioEngine, audioInput, fileSystem, messages }: ServiceContext,
  options: CaptureOptions,
): Promise<Capture> {
  const { path, channelCount, nodeId, onEvent } = options;
  const bytesPerSecond = (audioEngine.pollStatus().sampleRate || 48000) * channelCount * BYTES_PER_SAMPLE;
  await assertFreeSpace(fileSystem, MINIMUM_CAPTURE_SECONDS * bytesPerSecond);
  const maximumSeconds = Math.min(
    options.maximumSeconds,
    ((await fileSystem.getFreeBytes()) - RESERVE_BYTES) / bytesPerSecond,
  );
  const { id: routeId } = await audioInput.getRoute();
  let endReason: EndReason | undefined;
  let isStopRequested = false;
  let hasWarnedOfSilence = nodeId !== undefined;

  function stopCapture(): void {
    isStopRequested = true;
    audioEngine.stopRecord(path);
  }

  function abortCapture(reason: EndReason): void {
    endReason ??= reason;
    stopCapture();
  }

  /** Another route has another latency, which would misalign the rest of the recording. */
  async function checkRoute(): Promise<void> {
    if ((await audioInput.getRoute()).id !== routeId) abortCapture('deviceChanged');
  }

  const subscriptions = [
    audioInput.subscribe((event) => {
      if (nodeId !== undefined) return;
      if (event.type === 'inputLost') abortCapture(event.reason);
      else checkRoute().catch(() => abortCapture('deviceChanged'));
    }),
    audioEngine.subscribe((event) => {
      if (event.type === 'reset') endReason = 'deviceChanged';
      if ((event.type !== 'recordMarker' && event.type !== 'recordProgress') || event.path !== path) return;
      onEvent?.(event);
      if (
        event.type !== 'recordProgress' ||
        event.silentSeconds < SILENCE_WARNING_SECONDS ||
        hasWarnedOfSilence
      )
        return;
      hasWarnedOfSilence = true;
      messages.showToast(
        'The input is completely silent. Check that it is not muted or used by another app.',
      );
    }),
  ];

  function findEndReason({ errorCode }: RecordedAudio): EndReason | undefined {
    if (errorCode === 'tooLong') return maximumSeconds < options.maximumSeconds ? 'storageFull' : undefined;
    if (errorCode) return errorCode === 'storageFull' ? errorCode : 'writeFailed';
    return endReason ?? (isStopRequested ? undefined : 'deviceChanged');
  }

  const ended = audioEngine.startRecord({ path, channelCount, maximumSeconds, nodeId }).then((audio) => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    const reason = findEndReason(audio);
    if (reason)
      messages.showFailure(
        'recording',
        `Recording stopped because ${END_TEXTS[reason]}. What was recorded is kept.`,
      );
    return { ...audio, wasAborted: reason !== undefined };
  });
  return { stopCapture, ended };
}
