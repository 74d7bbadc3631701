// The phone's audio hardware. It reports events and obeys; src/audio/lifecycle/ decides.
import type { AudioRoute, InputSource } from './AudioInput';

export type StreamSettings = Readonly<{ bufferFrameCount: number; inputId: string | undefined }>;

export type BackgroundWork = Readonly<{ isPlaying: boolean; isRecording: boolean; isExporting: boolean }>;

export type AudioDeviceEvent =
  /** A call, an alarm or another app took the audio. `interruptionEnded` may never follow. */
  | 'interruptionBegan'
  | 'interruptionEnded'
  /** Headphones or a Bluetooth output went away. */
  | 'outputUnplugged'
  | 'devicesChanged'
  /** The open streams have stopped for good, as after a change of route or sample rate. */
  | 'streamFailed'
  /** The system feeds the input zeros, for another app or its privacy switch. The streams must be replaced. */
  | 'inputSilenced'
  /** The system's audio service restarted. */
  | 'servicesReset'
  /** The user or the system ended the capture of other apps' audio. */
  | 'captureEnded'
  /** The user pressed Stop in the notification. */
  | 'stopRequested'
  | 'backgroundTimeExpired';

export type AudioDevice = Readonly<{
  /** Opens the output and, with `inputId`, that input. No stream may be open. A rejection leaves none open. */
  openStreams(settings: StreamSettings): Promise<void>;
  /** Accepts streams that are closed or have failed. */
  closeStreams(): Promise<void>;
  /** Resolves with false when the system refuses, as during a call. */
  requestFocus(): Promise<boolean>;
  abandonFocus(): void;
  /** Asks for consent, then feeds other apps' audio to the engine. Resolves with false when the user declines. */
  startCapture(): Promise<boolean>;
  stopCapture(): void;
  /** Keeps the process running in the background. Work must be declared while the app is on screen. */
  setBackgroundWork(work: BackgroundWork): void;
  listInputs(): Promise<readonly InputSource[]>;
  getRoute(): Promise<AudioRoute>;
  requestMicrophonePermission(): Promise<boolean>;
  openSystemSettings(): void;
  setEventListener(listener: (event: AudioDeviceEvent) => void): void;
}>;
