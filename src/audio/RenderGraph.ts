// Everything that the engine needs to play a project, as plain data. buildRenderGraph makes one.
import type { FrameRange } from '../core/frameRange';
import type { ParameterValues } from '../core/parameters';
import type { Arp, EffectType, PadSlot, SynthEngine } from '../project/schema';

export type GraphTiming = Readonly<{
  tempoBpm: number;
  ticksPerBeat: number;
  beatsPerBar: number;
  seed: number;
  /** The end of the last clip. */
  songEndTick: number;
  /** Equal when the song does not loop. */
  loopStartTick: number;
  loopEndTick: number;
}>;

/** What a source is built from. A change replaces the source; `parameters` move without that. */
export type SourceConfig = Readonly<
  | {
      type: 'sampler';
      path: string;
      /** Fractions of the file's length. */
      start: number;
      end: number;
      /** The file was cut from the middle of another, so its first frame needs a fade. */
      isExcerpt?: boolean;
      reversed: boolean;
      playMode: PadSlot['playMode'];
    }
  | { type: 'synth'; engine: SynthEngine }
  | { type: 'hybrid'; engineA: SynthEngine; engineB: SynthEngine }
>;

export type GraphArpeggiator = Readonly<
  Pick<Arp, 'mode' | 'octaves' | 'gate' | 'latch'> & { rateTicks: number }
>;

/**
 * One playable copy of a pad or instrument. The copy that live notes and pattern playback use has the
 * document's id; each channel that plays the source has a copy of its own.
 */
export type GraphSource = Readonly<{
  id: string;
  documentId: string;
  config: SourceConfig;
  parameters: ParameterValues;
  /** Sources with the same group cut each other off. */
  chokeGroup?: string;
  arpeggiator?: GraphArpeggiator;
}>;

export type GraphEffect = Readonly<{
  id: string;
  documentId: string;
  type: EffectType;
  bypass: boolean;
  parameters: ParameterValues;
  sidechainNodeId?: string;
}>;

export type NodeParameters = Readonly<{
  volumeDb: number;
  pan: number;
  /** 0 or 1: mute and solo, resolved. It also silences the sends. */
  audible: number;
  /** 0 while the strip is heard only through its sends, because a return is soloed. */
  routed: number;
  sendReverb: number;
  sendDelay: number;
  /** 1 takes both sends before the fader. */
  sendPre: number;
}>;

/** Sums its source, its audio clips and the nodes that feed it; then effects, fader and pan. */
export type GraphNode = Readonly<{
  id: string;
  /** The strip whose meter shows this node, or whose clip indicator alone does. */
  meter?: Readonly<{ stripId: string; isClipOnly?: boolean }>;
  source?: GraphSource;
  /** Plays the live input, which is heard as early as it can be and delays no other node. */
  monitorsInput?: boolean;
  effects: readonly GraphEffect[];
  parameters: NodeParameters;
  /** A centred mono signal leaves the node as mono. */
  keepsMono: boolean;
  /** Absent on the master, which is the last node. */
  routeTo?: string;
  reverbSendTo?: string;
  delaySendTo?: string;
}>;

/** The notes of one track, with swing, nudge and repeats applied. */
export type GraphSequence = Readonly<{
  id: string;
  /** Separates this track's probability draws from those of other tracks. */
  seed: number;
  /**
   * For each event, sorted by tick: tick, anchorTick, lengthTicks, pitch, velocity (1-127), probability.
   * anchorTick is the grid position of its step, which decides whether a pass or a clip includes the event.
   */
  events: readonly number[];
}>;

export type GraphPattern = Readonly<{
  id: string;
  lengthTicks: number;
  tracks: readonly Readonly<{ sequenceId: string; sourceId: string }>[];
}>;

export type GraphPatternClip = Readonly<{
  id: string;
  patternId: string;
  startTick: number;
  endTick: number;
  offsetTicks: number;
  /** Orders clips that start on the same tick. */
  order: number;
}>;

/** Source times count from the end of the file when `reversed`. */
export type GraphAudioClip = Readonly<{
  id: string;
  nodeId: string;
  path: string;
  startTick: number;
  endTick: number;
  offsetSeconds: number;
  reversed: boolean;
  /** Equal when the clip does not loop. */
  loopStartSeconds: number;
  loopEndSeconds: number;
  fadeInSeconds: number;
  fadeOutSeconds: number;
  gain: number;
}>;

export type GraphLane = Readonly<{
  id: string;
  /** Ids of nodes, sources or effects. */
  targetIds: readonly string[];
  parameter: string;
  /** The parameter's value at evenly spaced positions from 0 to 1. */
  valueTable: readonly number[];
  /** The parameter's step, or 0. */
  valueStep: number;
  /** For each point: tick, position (0-1), and its segment's exponent (1 is linear, 0 holds the value). */
  points: readonly number[];
}>;

/** A stretched or transposed copy of an audio file, which must exist before the graph can play it. */
export type DerivedAudio = Readonly<{
  path: string;
  sourcePath: string;
  ratio: number;
  semitones: number;
  /** The whole source by default. */
  range?: FrameRange;
}>;

export type RenderGraph = Readonly<{
  timing: GraphTiming;
  /** Each node comes before the nodes that it feeds. */
  nodes: readonly GraphNode[];
  sequences: readonly GraphSequence[];
  patterns: readonly GraphPattern[];
  patternClips: readonly GraphPatternClip[];
  audioClips: readonly GraphAudioClip[];
  lanes: readonly GraphLane[];
  derivedAudio: readonly DerivedAudio[];
}>;
