// Edits of a project's instruments.
import { findById, removeWhere } from '../../core/arrays';
import { cloneData } from '../../core/drafts';
import { createId } from '../../core/ids';
import type { Preset } from '../../instruments/presets/presetCatalog';
import { DEFAULT_HYBRID_SIDES } from '../../instruments/soundParameters';
import { getSynthPart, type HybridSide } from '../../instruments/synthParts';
import { requireEntity } from '../lookups';
import { createUniqueName, parseName } from '../names';
import type { Arp, Instrument, Project, Sound } from '../schema';
import { removeDanglingReferences } from './removal';
import { addStrip } from './strips';
import { addTrack } from './tracks';

const DEFAULT_ARP: Arp = { on: false, mode: 'up', rate: '1/16', octaves: 1, gate: 0.5, latch: false };

/** Adds an instrument with its own copy of `sound` and its own strip, and returns its id. It has no track yet. */
export function addInstrument(project: Project, name: string, sound: Sound, presetId?: string): string {
  const id = createId();
  project.instruments.push({
    id,
    name: parseName(name),
    engine: sound.engine,
    params: { ...sound.params },
    morph: sound.morph,
    ...(sound.sides && { sides: { a: { ...sound.sides.a }, b: { ...sound.sides.b } } }),
    ...(presetId !== undefined && { presetId }),
    mixerChannelId: addStrip(project, 'track'),
    arp: { ...DEFAULT_ARP },
  });
  return id;
}

function getInstrument(project: Project, instrumentId: string): Instrument {
  return requireEntity(findById(project.instruments, instrumentId), 'instrument');
}

function createInstrumentName(project: Project, name: string, instrumentId?: string): string {
  const others = project.instruments.filter(({ id }) => id !== instrumentId);
  return createUniqueName(
    name,
    others.map((other) => other.name),
  );
}

/** Adds an instrument that is named after its preset, with a track in the pattern at `slot`. */
export function addInstrumentTrack(
  project: Project,
  slot: number,
  preset: Preset,
): Readonly<{ instrumentId: string; trackId: string }> {
  const instrumentId = addInstrument(
    project,
    createInstrumentName(project, preset.name),
    preset.sound,
    preset.id,
  );
  return { instrumentId, trackId: addTrack(project, slot, instrumentId) };
}

/** An instrument that is still named after `previous`, with or without a number, takes the new preset's name. */
export function loadPreset(project: Project, instrumentId: string, preset: Preset, previous?: Preset): void {
  const instrument = getInstrument(project, instrumentId);
  const { engine, params, morph, sides } = cloneData(preset.sound);
  Object.assign(instrument, { engine, params, morph, sides, presetId: preset.id });
  if (preset.arp) instrument.arp = { ...preset.arp };
  if (previous && [instrument.name, instrument.name.replace(/ \d+$/, '')].includes(previous.name)) {
    instrument.name = createInstrumentName(project, preset.name, instrumentId);
  }
}

/** Replaces one side of a hybrid, and leaves the other side and the morph alone. */
export function loadHybridSide(
  project: Project,
  instrumentId: string,
  side: HybridSide,
  preset: Preset,
): void {
  const instrument = getInstrument(project, instrumentId);
  const { engine, values } = getSynthPart(preset.sound);
  instrument.sides = {
    ...(instrument.sides ?? DEFAULT_HYBRID_SIDES),
    [side]: { engine, presetId: preset.id },
  };
  instrument.params = Object.fromEntries([
    ...Object.entries(instrument.params).filter(([id]) => !id.startsWith(`${side}.`)),
    ...Object.entries(values).map(([id, value]) => [`${side}.${id}`, value] as const),
  ]);
}

export function updateArpeggiator(project: Project, instrumentId: string, changes: Partial<Arp>): void {
  Object.assign(getInstrument(project, instrumentId).arp, changes);
}

export function renameInstrument(project: Project, instrumentId: string, name: string): void {
  getInstrument(project, instrumentId).name = parseName(name);
}

/** Its tracks in every pattern, its strip and its automation go with it. */
export function removeInstrument(project: Project, instrumentId: string): void {
  removeWhere(project.instruments, ({ id }) => id === instrumentId);
  removeDanglingReferences(project);
}
