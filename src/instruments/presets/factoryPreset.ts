// The shape of a factory preset, and shorthands for writing one.
import type { ParameterValues } from '../../core/parameters';
import type { InstrumentEngine, Sound, SynthEngine } from '../../project/schema';

export type PresetTags = readonly [string, string];

export type FactoryPreset = Readonly<{
  id: string;
  name: string;
  tags: PresetTags;
  /** Its params hold only the values that differ from the engine's defaults. */
  sound: Sound;
}>;

export type PresetSource = Readonly<{
  name: string;
  tags: PresetTags;
  /** The measured correction that makes the preset as loud as the others. See docs/sound.md. */
  levelDb: number;
  params: ParameterValues;
  /** By default the engine and the name, as in "va-harbour-brass". */
  id?: string;
}>;

export function createPresetId(engine: InstrumentEngine, name: string): string {
  return `${engine}-${name.toLowerCase().replace(/\W+/g, '-')}`;
}

export function definePresets(engine: SynthEngine, sources: readonly PresetSource[]): FactoryPreset[] {
  return sources.map(({ name, tags, levelDb, params, id = createPresetId(engine, name) }) => ({
    id,
    name,
    tags,
    sound: { engine, params: { ...params, level: levelDb }, morph: 0 },
  }));
}

/** Times are in milliseconds. */
export function setAmplifier(
  attack: number,
  decay: number,
  sustain: number,
  release: number,
): ParameterValues {
  return { attack, decay, sustain, release };
}

/** `filterEnvelope` is in octaves. */
export function setFilter(
  filterMode: number,
  cutoff: number,
  resonance: number,
  filterEnvelope = 0,
): ParameterValues {
  return { filterMode, cutoff, resonance, filterEnvelope };
}

/** Times are in milliseconds. */
export function setFilterEnvelope(
  filterAttack: number,
  filterDecay: number,
  filterSustain: number,
  filterRelease: number,
): ParameterValues {
  return { filterAttack, filterDecay, filterSustain, filterRelease };
}
