// Edits of single pads, and the spreading of slices over empty ones.
import { findById } from '../../core/arrays';
import { cloneData } from '../../core/drafts';
import { UserError } from '../../core/errors';
import { createEmptyPad } from '../defaults';
import { PAD_COUNT } from '../limits';
import { findKitOfPad, getKit, getPad, listPads, listTracks, requireEntity } from '../lookups';
import { fitName, parseName } from '../names';
import type { Kit, PadSlot, Project, Sample } from '../schema';
import { addKit, copyEffects, createEmptyKitTemplate } from './kits';
import { removeDanglingReferences } from './removal';
import { addSample, assertPadAudioFits } from './samples';

/** What a pad plays of a sample. `start` and `end` are fractions of its length. */
export type PadSound = Readonly<Pick<PadSlot, 'start' | 'end' | 'pitch' | 'warp'> & { sample: Sample }>;

function replacePad(project: Project, padId: string, content: PadSlot): void {
  const { index } = getPad(project, padId);
  requireEntity(findKitOfPad(project, padId), 'kit').pads[index] = { ...content, id: padId, index };
  removeDanglingReferences(project);
}

export function updatePad(
  project: Project,
  padId: string,
  changes: Partial<Pick<PadSlot, 'reversed' | 'playMode' | 'chokeGroup' | 'role' | 'pitch'>>,
): void {
  Object.assign(getPad(project, padId), changes);
}

export function renamePad(project: Project, padId: string, name: string): void {
  getPad(project, padId).name = parseName(name);
}

/** Tracks that play the pad keep their steps. */
export function clearPad(project: Project, padId: string): void {
  replacePad(project, padId, createEmptyPad(0));
}

export function copyPad(project: Project, padId: string, destinationId: string): void {
  const pad = cloneData(getPad(project, padId));
  replacePad(project, destinationId, { ...pad, effects: copyEffects(pad.effects) });
}

/** Exchanges the positions of two pads of one kit. Tracks follow their sounds. */
export function swapPads(project: Project, padId: string, otherId: string): void {
  const pad = getPad(project, padId);
  const other = getPad(project, otherId);
  const kit = requireEntity(findKitOfPad(project, padId), 'kit');
  if (kit.id !== findKitOfPad(project, otherId)?.id) throw new UserError('A pad moves only within its kit.');
  [pad.index, other.index] = [other.index, pad.index];
  kit.pads.sort((first, second) => first.index - second.index);
}

/** Other users of the pad's previous sample are unchanged. */
export function setPadSound(project: Project, padId: string, { sample, ...playback }: PadSound): void {
  const pad = getPad(project, padId);
  Object.assign(pad, playback, { sampleId: addSample(project, sample) });
  if (sample.sourceTempoBpm === undefined) delete pad.sourceTempoBpm;
  else pad.sourceTempoBpm = sample.sourceTempoBpm;
  assertPadAudioFits(project);
  removeDanglingReferences(project);
}

export function listEmptyPads(kit: Pick<Kit, 'pads'>): PadSlot[] {
  return kit.pads.filter((pad) => pad.sampleId === undefined);
}

export function findUnusedChokeGroup(kit: Kit): number {
  const usedGroups = new Set(
    kit.pads.filter((pad) => pad.sampleId !== undefined).map((pad) => pad.chokeGroup),
  );
  let group = 1;
  while (group < PAD_COUNT && usedGroups.has(group)) group += 1;
  return group;
}

/**
 * Puts the slices between consecutive `edgeFrames` on the kit's empty pads, in one choke group. Slices beyond the
 * last empty pad are left out. Returns the ids of the pads that it filled.
 */
export function chopToPads(
  project: Project,
  kitId: string,
  sound: PadSound,
  edgeFrames: readonly number[],
): string[] {
  const kit = getKit(project, kitId);
  const pads = listEmptyPads(kit).slice(0, edgeFrames.length - 1);
  if (pads.length === 0) throw new UserError('No empty pads');
  const chokeGroup = findUnusedChokeGroup(kit);
  const fractions = edgeFrames.map((frame) => frame / sound.sample.frameCount);
  return pads.map((pad, index) => {
    const name = fitName(sound.sample.name, ` ${index + 1}`);
    Object.assign(pad, { name, chokeGroup, playMode: 'oneShot', reversed: false });
    setPadSound(project, pad.id, { ...sound, start: fractions[index] ?? 0, end: fractions[index + 1] ?? 1 });
    return pad.id;
  });
}

/** The first empty pad that no track plays, of `kitId` if it has one. When there is none, adds a kit. */
export function reserveEmptyPad(project: Project, kitId: string | undefined): string {
  const playedIds = new Set(listTracks(project).map((track) => track.sourceId));
  const isFree = (pad: PadSlot): boolean => pad.sampleId === undefined && !playedIds.has(pad.id);
  const pad =
    findById(project.kits, kitId)?.pads.find(isFree) ??
    listPads(project).find(isFree) ??
    getKit(project, addKit(project, { ...createEmptyKitTemplate(), name: 'Recordings' })).pads[0];
  return requireEntity(pad, 'pad').id;
}
