// The audio output, which stays open for as long as the app's activity needs it.

export type AudioDemand = Readonly<{
  bufferFrameCount: number;
  isForeground: boolean;
  isPlaying: boolean;
  /** Notes are being recorded or a controller is connected, so the screen may go untouched while in use. */
  isPerforming: boolean;
  isExporting: boolean;
}>;

export type AudioOutputEvent =
  /** Playback must stop: after a call, unplugged headphones or the notification's Stop. */
  | 'pauseRequired'
  /** No stream could be opened. The next sound tries again. */
  | 'outputFailed'
  /** The system is about to suspend a backgrounded export. */
  | 'backgroundTimeExpired';

export type AudioOutput = Readonly<{
  setDemand(demand: AudioDemand): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: AudioOutputEvent) => void): () => void;
}>;
