// The device's audio inputs. An open input flows straight into the engine, which meters and records it.

/** `internal` is the audio that other apps play. It is listed only where the system supports it. */
export type InputKind = 'microphone' | 'external' | 'internal';

export type InputSource = Readonly<{ id: string; kind: InputKind; name: string; channelCount: number }>;

/** Where the output is heard. `id` stays the same for one device, so that a latency offset can be stored for it. */
export type AudioRoute = Readonly<{ id: string; kind: 'speaker' | 'wired' | 'bluetooth'; name: string }>;

export type InputLossReason = 'unplugged' | 'outputUnplugged' | 'interrupted' | 'silenced' | 'consentRevoked';

export type AudioInputEvent = Readonly<
  /** The input has been closed. */
  | { type: 'inputLost'; reason: InputLossReason }
  /** listSources or getRoute has a new answer. */
  | { type: 'devicesChanged' }
>;

export type OpenInputOutcome = 'opened' | 'permissionDenied' | 'consentDeclined' | 'unavailable';

export type AudioInput = Readonly<{
  /** The built-in microphone comes first. */
  listSources(): Promise<readonly InputSource[]>;
  getRoute(): Promise<AudioRoute>;
  /**
   * Asks for the microphone permission when it is undecided, and for consent each time with an internal source.
   * Replaces an input that is open. The system's gain control and noise suppression are off.
   */
  openInput(sourceId: string): Promise<OpenInputOutcome>;
  closeInput(): void;
  openSystemSettings(): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: AudioInputEvent) => void): () => void;
}>;
