// Removal of whatever refers to a deleted entity.
import { removeCyclicSidechains } from '../../mixer/routing';
import { removeWhere } from '../../core/arrays';
import { getUsedSampleIds, listEffects, listPads, listTracks } from '../lookups';
import { MASTER_STRIP_ID, type Project } from '../schema';

function getIds(entities: readonly Readonly<{ id: string }>[]): Set<string> {
  return new Set(entities.map(({ id }) => id));
}

function removeOrphanedContent(project: Project): void {
  const sourceIds = getIds([...listPads(project), ...project.instruments]);
  for (const pattern of project.patterns)
    removeWhere(pattern.tracks, (track) => !sourceIds.has(track.sourceId));
  const channelIds = getIds(project.channels);
  removeWhere(project.clips, (clip) => !channelIds.has(clip.channelId));
  for (const lane of project.automationLanes) {
    if (lane.channelId !== undefined && !channelIds.has(lane.channelId)) delete lane.channelId;
  }
}

function removeOrphanedStrips(project: Project): void {
  const owners = [...listTracks(project), ...project.instruments, ...project.channels];
  const ownedIds = new Set(owners.map((owner) => owner.mixerChannelId));
  removeWhere(
    project.strips,
    ({ id, type }) => (type === 'track' || type === 'channel') && !ownedIds.has(id),
  );
}

function removeOrphanedControls(project: Project): void {
  const stripIds = getIds(project.strips);
  const effects = listEffects(project);
  for (const strip of project.strips) {
    if (strip.routeTo !== undefined && !stripIds.has(strip.routeTo)) strip.routeTo = MASTER_STRIP_ID;
  }
  for (const effect of effects) {
    if (effect.sidechainStripId !== undefined && !stripIds.has(effect.sidechainStripId)) {
      delete effect.sidechainStripId;
    }
  }
  const targetIds = getIds([...project.strips, ...effects, ...project.instruments, ...listPads(project)]);
  removeWhere(project.automationLanes, (lane) => !targetIds.has(lane.targetId));
  for (const page of project.quickControls) removeWhere(page.slots, (slot) => !targetIds.has(slot.targetId));
}

/**
 * Call after deleting a track, kit, instrument, channel, clip, take, bus or effect. Removes the tracks, clips,
 * strips, automation lanes, Quick Control slots, sidechains and sample records that depended on it, and routes
 * the sources of a deleted bus to the master.
 */
export function removeDanglingReferences(project: Project): void {
  removeOrphanedContent(project);
  removeOrphanedStrips(project);
  removeOrphanedControls(project);
  const usedSampleIds = getUsedSampleIds(project);
  removeWhere(project.samples, (sample) => !usedSampleIds.has(sample.id));
  removeCyclicSidechains(project);
}
