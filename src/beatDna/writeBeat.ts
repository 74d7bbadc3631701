// The edit that puts a generated beat into a pattern.
import { findFactoryPreset } from '../instruments/presets/factoryPresets';
import { addInstrumentTrack } from '../project/edits/instruments';
import { createNote, putNotes } from '../project/edits/notes';
import { setPatternSwing } from '../project/edits/patterns';
import { ensureRoleTrack, findRoleTrack } from '../project/edits/rolePads';
import { updateStep } from '../project/edits/steps';
import { addTrack, clearTrack } from '../project/edits/tracks';
import { getPattern, requireEntity } from '../project/lookups';
import type { KitTemplate, Project, Track } from '../project/schema';
import { getSwungTick } from '../sequencer/trackEvents';
import { PART_NAMES, type BassNote, type Beat, type PartName } from './generateBeat';
import { DRUM_ROLES, type BeatStyle } from './styles';

/** Keeps a mono bass from gliding between notes that touch. */
const NOTE_GAP_TICKS = 20;

function listBassIds(project: Project): string[] {
  return project.instruments.filter(({ engine }) => engine === 'bass').map(({ id }) => id);
}

export function findPartTrack(project: Project, slot: number, name: PartName): Track | undefined {
  if (name !== 'bass') return findRoleTrack(project, slot, name);
  const bassIds = listBassIds(project);
  return getPattern(project, slot).tracks.find((track) => bassIds.includes(track.sourceId));
}

function ensureBassTrack(project: Project, slot: number, style: BeatStyle): string {
  const instrumentId = findPartTrack(project, slot, 'bass')?.sourceId ?? listBassIds(project)[0];
  if (instrumentId !== undefined) return addTrack(project, slot, instrumentId);
  return addInstrumentTrack(project, slot, requireEntity(findFactoryPreset(style.bass.presetId), 'preset'))
    .trackId;
}

function writeBassNotes(
  project: Project,
  slot: number,
  style: BeatStyle,
  bassNotes: readonly BassNote[],
): void {
  // A pattern's swing moves steps only, so the notes are written already swung.
  const notes = bassNotes.map(({ index, lengthSteps, pitch, velocity }) => {
    const startTick = getSwungTick(index, style.swing);
    const lengthTicks = getSwungTick(index + lengthSteps, style.swing) - startTick - NOTE_GAP_TICKS;
    return createNote({ startTick, lengthTicks, pitch, velocity });
  });
  putNotes(project, slot, ensureBassTrack(project, slot, style), notes);
}

/** Replaces the tracks of the beat's parts and the pattern's swing. Other tracks stay. */
export function writeBeat(
  project: Project,
  slot: number,
  { style, parts }: Beat,
  factoryKit: KitTemplate,
): void {
  setPatternSwing(project, slot, style.swing);
  for (const name of PART_NAMES) {
    const track = findPartTrack(project, slot, name);
    if (!track || !parts[name]) continue;
    clearTrack(project, slot, track.id);
    track.muted = false;
  }
  for (const role of DRUM_ROLES) {
    const hits = parts[role] ?? [];
    if (hits.length === 0) continue;
    const trackId = ensureRoleTrack(project, slot, role, factoryKit);
    for (const { index, velocity, repeat } of hits)
      updateStep(project, slot, trackId, index, { on: true, velocity, repeat });
  }
  if (parts.bass?.length) writeBassNotes(project, slot, style, parts.bass);
}
