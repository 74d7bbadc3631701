// The long tasks that the engine runs off the JavaScript and audio threads. Paths are relative to the storage
// root. A job that writes a file writes all of it or, after a failure or a cancel, leaves nothing.
import type { FrameRange } from '../core/frameRange';

export type AudioFileInfo = Readonly<{ frameCount: number; channelCount: number; sampleRate: number }>;

export type RenderScope = Readonly<
  | { type: 'pattern'; patternId: string; passCount: number }
  | { type: 'song'; startTick: number; endTick: number }
>;

export type RenderOptions = Readonly<{
  scope: RenderScope;
  sampleRate: number;
  /** 16 is dithered; 32 is floating point. */
  bitDepth: 16 | 24 | 32;
  tailMode: 'ring' | 'wrap' | 'cut';
  /** One WAV file for each post-fader node. A strip's node has the strip's id. `isMono` suits a node that stays mono. */
  outputs: readonly Readonly<{ nodeId: string; path: string; isMono?: boolean }>[];
}>;

export type RenderResult = Readonly<{
  /** Blocks that a node silenced because they were not finite. Any is a bug in a source or an effect. */
  faultCount: number;
  frameCount: number;
  /** In the order of RenderOptions.outputs. `peak` is measured before over-range samples are clamped. */
  outputs: readonly Readonly<{ peak: number; clippedSampleCount: number }>[];
}>;

export type ListEventsOptions = Readonly<{ scope: RenderScope; includesArpeggiator: boolean }>;

/** A note as the engine plays it. `sourceId` is a pad or instrument id; ticks count from the scope's start. */
export type ResolvedNote = Readonly<{
  sourceId: string;
  startTick: number;
  lengthTicks: number;
  pitch: number;
  velocity: number;
}>;

/** The request and the result of each job type. Every result also has `values`, which most leave empty. */
export type EngineJobs = {
  /** Decodes WAV or AIFF to a plain mono or stereo WAV at its own rate, without the frames to skip. */
  convertAudio: {
    request: { inputPath: string; outputPath: string; skipFrameCount?: number; maximumFrameCount?: number };
    result: AudioFileInfo;
  };
  readAudioInfo: { request: { path: string }; result: AudioFileInfo };
  /**
   * `values` holds a minimum and a maximum for each bin, over all channels. With `cachePath`, wide bins are read
   * from that summary file, which the first call writes.
   */
  readPeaks: {
    request: { path: string; startFrame: number; endFrame: number; binCount: number; cachePath?: string };
    result: AudioFileInfo;
  };
  /**
   * `ratio` is output length divided by input length. The output has exactly that many frames, rounded.
   * With `range`, the output is of those frames only.
   */
  stretchAudio: {
    request: { inputPath: string; outputPath: string; ratio: number; semitones: number; range?: FrameRange };
    result: AudioFileInfo;
  };
  /** `values` holds, for each attack: whole seconds, the frames past them, the lead of its sound, and the strength. */
  detectOnsets: { request: { path: string }; result: AudioFileInfo };
  /** Copies a file. The range is reversed, then multiplied by a linear ramp; `crops` leaves out the rest. */
  editAudio: {
    request: {
      inputPath: string;
      outputPath: string;
      startFrame: number;
      endFrame: number;
      crops?: boolean;
      reverses?: boolean;
      startGain?: number;
      endGain?: number;
    };
    result: AudioFileInfo;
  };
  /** src/transcription/ reads the `values` of these two. */
  extractVoiceFeatures: { request: { path: string; maximumSeconds: number }; result: AudioFileInfo };
  extractHitFeatures: { request: { path: string; frames: readonly number[] }; result: AudioFileInfo };
  synthesizeDrum: { request: { recipe: object; outputPath: string }; result: AudioFileInfo };
};

export type JobResult<Type extends keyof EngineJobs> = EngineJobs[Type]['result'] &
  Readonly<{ values: Float32Array }>;

export type JobControls = Readonly<{
  /** `ratio` runs from 0 to 1. */
  onProgress?: (ratio: number) => void;
  signal?: AbortSignal;
}>;
