// The project document. A child is nested in its parent, which replaces projectId, patternId and trackId.
import { z } from 'zod';
import { MAXIMUM_FADER_DB, SILENCE_DB } from '../core/decibels';
import { KEY_NAMES, SCALE_IDS } from '../core/scales';
import { NOTE_RATES } from '../core/ticks';
import {
  MAXIMUM_BAR_COUNT,
  MAXIMUM_EFFECTS_PER_CHAIN,
  MAXIMUM_NAME_LENGTH,
  MAXIMUM_PATTERN_STEPS,
  MAXIMUM_QUICK_CONTROL_SLOTS,
  MAXIMUM_STRIP_COUNT,
  MAXIMUM_SWING,
  MAXIMUM_TEMPO_BPM,
  MAXIMUM_VELOCITY,
  MINIMUM_PATTERN_STEPS,
  MINIMUM_TEMPO_BPM,
  PAD_COUNT,
  PATTERN_COUNT,
  PITCH_RANGE_SEMITONES,
  SOURCE_TEMPO_RANGE_BPM,
  TRIM_RANGE_DB,
} from './limits';

export const PROJECT_FORMAT_VERSION = 1;

/** Every project has these three strips. The returns are buses that only sends feed. */
export const MASTER_STRIP_ID = 'master';
export const REVERB_RETURN_ID = 'reverb-return';
export const DELAY_RETURN_ID = 'delay-return';

export const EFFECT_TYPES = [
  'eq',
  'comp',
  'limiter',
  'gate',
  'reverb',
  'delay',
  'filter',
  'distortion',
  'chorus',
  'bitcrusher',
  'pitchCorrect',
  'vocal',
] as const;
export const SYNTH_ENGINES = [
  'wavetable',
  'va',
  'fm',
  'bass',
  'pad',
  'pluck',
  'experimental',
  'modelled',
] as const;
export const INSTRUMENT_ENGINES = [...SYNTH_ENGINES, 'hybrid'] as const;
export const PAD_ROLES = [
  'kick',
  'snare',
  'clap',
  'closedHat',
  'openHat',
  'tom',
  'percussion',
  'other',
] as const;
export const PLAY_MODES = ['oneShot', 'gate', 'loop'] as const;
export const ARP_MODES = ['up', 'down', 'updown', 'random'] as const;
export const LAUNCH_QUANTIZE_MODES = ['none', 'beat', 'bar'] as const;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const nameSchema = z.string().min(1).max(MAXIMUM_NAME_LENGTH);
const id = idSchema;
const name = nameSchema;
const timestamp = z.iso.datetime({ offset: true });
const fraction = z.number().min(0).max(1);
const pan = z.number().min(-1).max(1);
const levelDb = z.number().min(SILENCE_DB).max(MAXIMUM_FADER_DB);
const trimDb = z.number().min(TRIM_RANGE_DB[0]).max(TRIM_RANGE_DB[1]);
const semitones = z.number().min(PITCH_RANGE_SEMITONES[0]).max(PITCH_RANGE_SEMITONES[1]);
const sourceTempoBpm = z.number().min(SOURCE_TEMPO_RANGE_BPM[0]).max(SOURCE_TEMPO_RANGE_BPM[1]);
const tempo = z.number().min(MINIMUM_TEMPO_BPM).max(MAXIMUM_TEMPO_BPM);
const swing = z.number().min(0).max(MAXIMUM_SWING);
const velocity = z.int().min(1).max(MAXIMUM_VELOCITY);
const tick = z.int().min(0);
const milliseconds = z.number().min(0);
const params = z.record(z.string(), z.number());

const effectSchema = z.object({
  id,
  type: z.enum(EFFECT_TYPES),
  bypass: z.boolean(),
  params,
  /** The strip whose pre-fader signal drives a compressor or gate. */
  sidechainStripId: id.optional(),
});
const effects = z.array(effectSchema).max(MAXIMUM_EFFECTS_PER_CHAIN);

export const stepSchema = z.object({
  index: z
    .int()
    .min(0)
    .max(MAXIMUM_PATTERN_STEPS - 1),
  on: z.boolean(),
  velocity,
  /** Semitones from the pad's own pitch, or from middle C on an instrument. */
  pitch: semitones.int(),
  /** Fraction of a step. */
  nudge: z.number().min(-0.5).max(0.5),
  repeat: z.int().min(1).max(8),
  /** Overrides the pattern's swing. */
  swing: swing.optional(),
  probability: fraction,
  lengthTicks: z.int().min(1),
});

/** On a pad track, pitch 60 plays the pad at its own pitch. */
const noteSchema = z.object({
  id,
  startTick: tick,
  lengthTicks: z.int().min(1),
  pitch: z.int().min(0).max(127),
  velocity,
});

const trackSchema = z.object({
  id,
  kind: z.enum(['pad', 'instrument']),
  /** A PadSlot id or an Instrument id. */
  sourceId: id,
  /** The source's one strip, shared by every track that plays that source. */
  mixerChannelId: id,
  muted: z.boolean(),
  /** Sparse and sorted by index: a step that was never edited is absent. */
  steps: z.array(stepSchema).max(MAXIMUM_PATTERN_STEPS),
  notes: z.array(noteSchema),
});

const patternSchema = z.object({
  id,
  slot: z.int().min(1).max(PATTERN_COUNT),
  lengthSteps: z.int().min(MINIMUM_PATTERN_STEPS).max(MAXIMUM_PATTERN_STEPS),
  swing,
  launchQuantize: z.enum(LAUNCH_QUANTIZE_MODES),
  tracks: z.array(trackSchema).max(MAXIMUM_STRIP_COUNT),
});

export const sampleSchema = z.object({
  id,
  name,
  /** An immutable WAV file, relative to the storage root. */
  filePath: z.string().regex(/^audio\/[\w-]+\.wav$/),
  durationMs: z.int().min(0),
  frameCount: z.int().min(1),
  channels: z.int().min(1).max(2),
  sampleRate: z.int().min(1000).max(384000),
  folderId: id.optional(),
  favorite: z.boolean(),
  /** The format that it was imported from, such as "FLAC". */
  sourceFormat: z.string().max(16).optional(),
  sourceTempoBpm: sourceTempoBpm.optional(),
});

const padSlotSchema = z.object({
  id,
  index: z
    .int()
    .min(0)
    .max(PAD_COUNT - 1),
  sampleId: id.optional(),
  /** Shown instead of the sample's name, as on a slice. */
  name: name.optional(),
  /** Fractions of the sample's length. */
  start: fraction,
  end: fraction,
  reversed: z.boolean(),
  gainDb: trimDb,
  pitch: semitones,
  /** Stretches from sourceTempoBpm to the project's tempo; `pitch` then leaves the length alone. */
  warp: z.boolean(),
  sourceTempoBpm: sourceTempoBpm.optional(),
  role: z.enum(PAD_ROLES),
  pan,
  playMode: z.enum(PLAY_MODES),
  /** Pads of one kit with the same group cut each other off. 0 is no group. */
  chokeGroup: z.int().min(0).max(PAD_COUNT),
  attackMs: z.number().min(0).max(2000),
  releaseMs: z.number().min(0).max(5000),
  effects,
});

const kitSchema = z.object({
  id,
  name,
  /** The bus that carries the kit's effects. */
  busId: id,
  pads: z.array(padSlotSchema).length(PAD_COUNT),
});

/** A kit outside any project: a factory kit, or one saved in the library. `effects` are those of its bus. */
export const kitTemplateSchema = kitSchema
  .pick({ name: true, pads: true })
  .extend({ samples: z.array(sampleSchema), effects });

export const arpSchema = z.object({
  on: z.boolean(),
  mode: z.enum(ARP_MODES),
  rate: z.enum(NOTE_RATES),
  octaves: z.int().min(1).max(4),
  /** Note length as a fraction of the rate. */
  gate: z.number().min(0.05).max(1),
  latch: z.boolean(),
});

const hybridSideSchema = z.object({ engine: z.enum(SYNTH_ENGINES), presetId: z.string().optional() });

/** What a preset stores. A hybrid's params are those of its sides, prefixed with "a." and "b.". */
export const soundSchema = z.object({
  engine: z.enum(INSTRUMENT_ENGINES),
  params,
  morph: fraction,
  sides: z.object({ a: hybridSideSchema, b: hybridSideSchema }).optional(),
});

const instrumentSchema = soundSchema.extend({
  id,
  name,
  /** Only a label: the instrument holds its own copy of every value. */
  presetId: z.string().optional(),
  mixerChannelId: id,
  arp: arpSchema,
});

const channelSchema = z.object({ id, name, order: z.int().min(0), mixerChannelId: id });

const clipSchema = z.object({
  id,
  channelId: id,
  kind: z.enum(['pattern', 'audio']),
  /** A Pattern id or a Sample id. */
  refId: id,
  /** Counted from 0; fractions are allowed. */
  startBar: z.number().min(0).max(MAXIMUM_BAR_COUNT),
  lengthBars: z.number().positive().max(MAXIMUM_BAR_COUNT),
  /** Audio clips: source time skipped at the clip's start, counted from the file's end when reversed. */
  offsetMs: milliseconds,
  /** Pattern clips: pattern ticks skipped at the clip's start. A pattern clip always repeats. */
  offsetTicks: z.number().min(0),
  reversed: z.boolean(),
  /** Audio clips: repeats the source range loopStartMs to loopEndMs (by default the whole file). */
  loop: z.boolean(),
  loopStartMs: milliseconds.optional(),
  loopEndMs: milliseconds.optional(),
  fadeInMs: milliseconds,
  fadeOutMs: milliseconds,
  /** Output length divided by source length. */
  stretch: z.number().min(0.25).max(4),
  pitchSemis: semitones,
  gainDb: trimDb,
  /** Set while the clip follows the tempo: it is then stretched by sourceTempoBpm / tempo as well. */
  sourceTempoBpm: sourceTempoBpm.optional(),
  /** The recording whose takes this clip can switch between. */
  recordingSessionId: id.optional(),
});

const stripSchema = z.object({
  id,
  type: z.enum(['track', 'channel', 'bus', 'master']),
  /** Buses only; other strips are named after their pad, instrument or channel. */
  name: name.optional(),
  volumeDb: levelDb,
  pan,
  mute: z.boolean(),
  solo: z.boolean(),
  /** A bus or the master. Absent on the master. */
  routeTo: id.optional(),
  /** Send levels in dB. */
  sendReverb: levelDb,
  sendDelay: levelDb,
  sendPre: z.boolean(),
  folded: z.boolean().optional(),
  effects,
});

/** `targetId` names a strip, an effect, an instrument or a pad; `param` is a ParameterDefinition id. */
const parameterAddressSchema = z.object({ targetId: id, param: z.string().max(64) });

const automationPointSchema = z.object({
  tick,
  value: fraction,
  /** Of the segment that starts at this point. Linear when absent. */
  shape: z.enum(['linear', 'curved', 'stepped']).optional(),
  /** Bend of a curved segment: ratio ** (2 ** (3 * curvature)). */
  curvature: z.number().min(-1).max(1).optional(),
});

const automationLaneSchema = parameterAddressSchema.extend({
  id,
  /** The channel that shows the lane; absent for a lane under a bus or the master. */
  channelId: id.optional(),
  /** Sorted by tick. */
  points: z.array(automationPointSchema),
});

export const takeSchema = z.object({
  id,
  recordingSessionId: id,
  sampleId: id,
  index: z.int().min(0),
  createdAt: timestamp,
  /** The song position at which it was recorded. */
  startTick: z.number().min(0),
  /** Source time that lines up with startTick: pre-roll plus the round-trip latency. */
  offsetMs: z.number(),
});

const quickControlSchema = z.object({
  id,
  slots: z
    .array(parameterAddressSchema.extend({ midiController: z.int().min(0).max(127).optional() }))
    .max(MAXIMUM_QUICK_CONTROL_SLOTS),
});

export const projectSchema = z.object({
  version: z.literal(PROJECT_FORMAT_VERSION),
  id,
  name,
  tempo,
  timeSig: z.tuple([z.int().min(1).max(12), z.literal([4, 8])]),
  sampleRate: z.literal([44100, 48000]),
  createdAt: timestamp,
  updatedAt: timestamp,
  key: z.enum(KEY_NAMES),
  scale: z.enum(SCALE_IDS),
  /** Seeds step probability, the random arpeggio and dither. It survives Duplicate and import, as ids do not. */
  seed: z.int().min(0).max(0xffffffff),
  loopStartTick: tick,
  loopEndTick: tick,
  loopEnabled: z.boolean(),
  /** Index i holds slot i + 1. */
  patterns: z.array(patternSchema).length(PATTERN_COUNT),
  samples: z.array(sampleSchema),
  kits: z.array(kitSchema).min(1),
  instruments: z.array(instrumentSchema),
  strips: z.array(stripSchema).max(MAXIMUM_STRIP_COUNT),
  channels: z.array(channelSchema),
  clips: z.array(clipSchema),
  automationLanes: z.array(automationLaneSchema),
  takes: z.array(takeSchema),
  quickControls: z.array(quickControlSchema),
});

export type Project = z.infer<typeof projectSchema>;
export type Pattern = z.infer<typeof patternSchema>;
export type Track = z.infer<typeof trackSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Note = z.infer<typeof noteSchema>;
export type Sample = z.infer<typeof sampleSchema>;
export type Kit = z.infer<typeof kitSchema>;
export type KitTemplate = z.infer<typeof kitTemplateSchema>;
export type PadSlot = z.infer<typeof padSlotSchema>;
export type Arp = z.infer<typeof arpSchema>;
export type Sound = z.infer<typeof soundSchema>;
export type Instrument = z.infer<typeof instrumentSchema>;
export type Channel = z.infer<typeof channelSchema>;
export type Clip = z.infer<typeof clipSchema>;
export type MixerStrip = z.infer<typeof stripSchema>;
export type Effect = z.infer<typeof effectSchema>;
export type ParameterAddress = z.infer<typeof parameterAddressSchema>;
export type AutomationPoint = z.infer<typeof automationPointSchema>;
export type AutomationLane = z.infer<typeof automationLaneSchema>;
export type Take = z.infer<typeof takeSchema>;
export type QuickControl = z.infer<typeof quickControlSchema>;
export type EffectType = Effect['type'];
export type InstrumentEngine = Sound['engine'];
export type SynthEngine = (typeof SYNTH_ENGINES)[number];
export type PadRole = PadSlot['role'];
export type LaunchQuantize = Pattern['launchQuantize'];
