// The port to the audio engine. Velocities are 1-127 and pitches are MIDI note numbers.
import type { LaunchQuantize } from '../project/schema';
import type { EngineErrorCode } from './EngineError';
import type {
  AudioFileInfo,
  EngineJobs,
  JobControls,
  JobResult,
  ListEventsOptions,
  RenderOptions,
  RenderResult,
  ResolvedNote,
} from './engineJobs';
import type { RenderGraph } from './RenderGraph';

export const INPUT_METER_ID = ':input';

/** Which of an input's channels is metered, monitored and recorded. The first two are mono. */
export const INPUT_CHANNELS = ['first', 'second', 'stereo'] as const;
export type InputChannels = (typeof INPUT_CHANNELS)[number];

export type TransportMode = 'pattern' | 'song';
/** `starting` covers the count-in and the wait for audio to load. */
export type TransportPhase = 'stopped' | 'starting' | 'playing';

export type PlayOptions = Readonly<{
  mode: TransportMode;
  /** Song position, or position within the pattern. */
  startTick: number;
  countInBars?: number;
  /** For recording: the song runs on past its last clip, and is heard during the count-in. */
  runsPastEnd?: boolean;
}>;

/** Linear levels, left then right. RMS is over 300 ms; `hold` keeps the highest peak for 1.5 s. */
export type MeterReading = Readonly<{
  rms: readonly [number, number];
  peak: readonly [number, number];
  hold: readonly [number, number];
  /** The highest level since resetClipIndicators; above 1 is clipping. The master's is taken before its limiter. */
  maximum: number;
}>;

export type PlayedNote = Readonly<{
  /** A pad or instrument id. */
  sourceId: string;
  pitch: number;
  /** 0 marks the end of a note. */
  velocity: number;
  /** Transport position at which the engine played it. */
  tick: number;
  origin: 'sequence' | 'live' | 'repeat' | 'arpeggiator';
}>;

export type EngineStatus = Readonly<{
  phase: TransportPhase;
  /** The position being rendered, which is heard `latencySeconds` later. Below the start during a count-in. */
  positionTick: number;
  /** The graph's latency plus the output device's. */
  latencySeconds: number;
  /** From the device's input to the engine. A take is late by this plus `latencySeconds`. */
  inputLatencySeconds: number;
  /** The input's linear peak over the last 20 ms. */
  inputPeak: number;
  sampleRate: number;
  activeVoiceCount: number;
  /** Seconds into the file that playPreview plays; undefined when none plays. */
  previewSeconds: number | undefined;
  /** By strip id, or INPUT_METER_ID. A silent strip that has never clipped is absent. */
  meters: ReadonlyMap<string, MeterReading>;
  /** By effect id, such as gain reduction in dB. Absent when 0. */
  effectReadouts: ReadonlyMap<string, number>;
  /** dBFS of evenly spaced logarithmic bands from 20 Hz to 20 kHz; empty without setSpectrumTap. */
  spectrumDb: readonly number[];
}>;

export type RecordOptions = Readonly<{
  path: string;
  channelCount: 1 | 2;
  maximumSeconds: number;
  /** Records this node's output, which never has the metronome. Without it, records the input. */
  nodeId?: string;
}>;

/** A 24-bit WAV file, which holds what was recorded also when `errorCode` says why it ended early. */
export type RecordedAudio = AudioFileInfo &
  Readonly<{ path: string; peak: number; errorCode?: EngineErrorCode }>;

export type EngineEvent = Readonly<
  | { type: 'status'; status: EngineStatus }
  | { type: 'transport'; phase: TransportPhase; patternId: string | undefined; positionTick: number }
  | { type: 'notes'; notes: readonly PlayedNote[] }
  | { type: 'previewEnded' }
  /** The transport started, looped or switched pattern at this time of the file, which may be negative. */
  | { type: 'recordMarker'; path: string; seconds: number; positionTick: number }
  /** About twice a second, once that much is readable on disk. The last `silentSeconds` hold only zeros. */
  | { type: 'recordProgress'; path: string; seconds: number; silentSeconds: number }
  | { type: 'recordEnded' }
  | { type: 'fileError'; path: string; code: EngineErrorCode }
  | { type: 'underrun' }
  /** The device's sample rate changed. The graph has been loaded again and the transport is stopped. */
  | { type: 'reset' }
>;

export type PreviewOptions = Readonly<{ path: string; startSeconds?: number; endSeconds?: number }>;

export type SpaceCheck = (byteCount: number) => Promise<boolean>;

export type AudioEngine = Readonly<{
  /** Sends only what differs from the previous graph. `undefined` unloads it. */
  setGraph(graph: RenderGraph | undefined): void;
  /** Writes the graph's stretched audio that found no room earlier. */
  retryDerivedAudio(): void;
  /** A stretch whose size `hasSpace` refuses fails with `storageFull`. */
  setDerivedAudioSpaceCheck(hasSpace: SpaceCheck): void;

  /** While playing, moves to `options.startTick`. */
  play(options: PlayOptions): void;
  /** Also fades out every sounding pad. */
  stop(): void;
  /** Lasts until the next graph with a different tempo. */
  setTempo(tempoBpm: number): void;
  /** Takes effect at once while stopped. */
  schedulePattern(patternId: string, quantize: LaunchQuantize): void;
  setMetronome(isEnabled: boolean): void;

  /** noteOn and noteOff at the pad's own pitch. */
  triggerPad(padId: string, velocity: number): void;
  releasePad(padId: string): void;
  /** `sourceId` is an instrument or a pad. Velocity 0 is a note-off. */
  noteOn(sourceId: string, pitch: number, velocity: number): void;
  noteOff(sourceId: string, pitch: number): void;
  /** Pads held from now on repeat on this grid; 0 turns note repeat off. */
  setNoteRepeat(rateTicks: number): void;
  setSustain(sourceId: string, isDown: boolean): void;
  /** `modulation` runs from 0 to 1. */
  setExpression(sourceId: string, pitchBendSemitones: number, modulation: number): void;
  /** Ends every live note, and clears sustain and latched arpeggios. */
  releaseAllNotes(): void;

  /** Streams a file to the output, outside the graph and the transport. */
  playPreview(options: PreviewOptions): void;
  stopPreview(): void;

  setInputChannels(channels: InputChannels): void;
  /** Resolves once the file is complete: after stopRecord, at `maximumSeconds` (`tooLong`) or after a failed write. */
  startRecord(options: RecordOptions): Promise<RecordedAudio>;
  /** Asks for a `recordMarker` at the frame being recorded now. */
  markRecord(path: string): void;
  stopRecord(path: string): void;
  isRecording(): boolean;

  /** Reads the status, emits it as a `status` event and returns it. Call it once a frame. */
  pollStatus(): EngineStatus;
  resetClipIndicators(): void;
  /** Analyses the output of this effect. */
  setSpectrumTap(effectId: string | undefined): void;
  subscribe(listener: (event: EngineEvent) => void): () => void;

  // The calls below reject with an EngineError.
  /** Renders on a fresh engine, after writing whatever derived audio the graph lacks. */
  renderOffline(graph: RenderGraph, options: RenderOptions, controls?: JobControls): Promise<RenderResult>;
  /** Sorted by start. */
  listEvents(graph: RenderGraph, options: ListEventsOptions): Promise<ResolvedNote[]>;
  runJob<Type extends keyof EngineJobs>(
    type: Type,
    request: EngineJobs[Type]['request'],
    controls?: JobControls,
  ): Promise<JobResult<Type>>;
  readTextFile(path: string): Promise<string>;
  /** Writes `<path>.tmp`, syncs it and renames it over `path`. Calls finish in the order they were made. */
  writeTextFileAtomically(path: string, text: string): Promise<void>;
}>;
