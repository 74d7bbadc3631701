// Which strip may feed which. Routes, sends and sidechains all count as edges, and they may form no cycle.
import { findById } from '../core/arrays';
import {
  findEffectOwner,
  findKitOfPad,
  findSourceStripId,
  isReturnStrip,
  listEffects,
  listPads,
} from '../project/lookups';
import { DELAY_RETURN_ID, REVERB_RETURN_ID, type MixerStrip, type Project } from '../project/schema';

/** By strip id, the ids of the strips that it feeds. */
type Edges = ReadonlyMap<string, readonly string[]>;

function listOutputs(strip: MixerStrip): string[] {
  if (strip.routeTo === undefined) return [];
  // A silent send is an edge too, because automation may raise it.
  return isReturnStrip(strip.id) ? [strip.routeTo] : [strip.routeTo, REVERB_RETURN_ID, DELAY_RETURN_ID];
}

/** A pad plays into its track's strip, or straight into its kit's bus. */
function getOwnerStripId(project: Project, ownerId: string): string {
  return findSourceStripId(project, ownerId) ?? findKitOfPad(project, ownerId)?.busId ?? ownerId;
}

function collectEdges(project: Project): Edges {
  const edges = new Map(project.strips.map((strip) => [strip.id, listOutputs(strip)]));
  for (const owner of [...project.strips, ...listPads(project)]) {
    for (const { sidechainStripId } of owner.effects) {
      if (sidechainStripId !== undefined)
        edges.get(sidechainStripId)?.push(getOwnerStripId(project, owner.id));
    }
  }
  return edges;
}

function isDownstream(edges: Edges, sourceId: string, targetId: string): boolean {
  const reachedIds = new Set(edges.get(sourceId));
  // Iteration also visits the ids that it adds.
  reachedIds.forEach((id) => edges.get(id)?.forEach((nextId) => reachedIds.add(nextId)));
  return reachedIds.has(targetId);
}

/** Tells whether a new route or sidechain from `sourceId` into `destinationId` would close a loop. */
export function wouldCreateCycle(project: Project, sourceId: string, destinationId: string): boolean {
  return sourceId === destinationId || isDownstream(collectEdges(project), destinationId, sourceId);
}

export function hasRoutingCycle(project: Project): boolean {
  const edges = collectEdges(project);
  return project.strips.some((strip) => isDownstream(edges, strip.id, strip.id));
}

/** The master and the buses, but not the returns, which only sends feed. */
export function isRouteDestination(strip: MixerStrip): boolean {
  return strip.type === 'master' || (strip.type === 'bus' && !isReturnStrip(strip.id));
}

export function canRouteStrip(project: Project, stripId: string, destinationId: string): boolean {
  const destination = findById(project.strips, destinationId);
  return (
    !!destination && isRouteDestination(destination) && !wouldCreateCycle(project, stripId, destinationId)
  );
}

/** Tells whether `sourceStripId` can drive the effect's sidechain without closing a loop. */
export function canSidechainEffect(project: Project, effectId: string, sourceStripId: string): boolean {
  const ownerId = findEffectOwner(project, effectId)?.id ?? '';
  return !wouldCreateCycle(project, sourceStripId, getOwnerStripId(project, ownerId));
}

/** A pad that moves, or loses its track, takes its sidechain to another strip. Returns whether any was removed. */
export function removeCyclicSidechains(project: Project): boolean {
  let hasRemoved = false;
  for (const effect of listEffects(project)) {
    const { id, sidechainStripId } = effect;
    if (sidechainStripId === undefined || canSidechainEffect(project, id, sidechainStripId)) continue;
    delete effect.sidechainStripId;
    hasRemoved = true;
  }
  return hasRemoved;
}
