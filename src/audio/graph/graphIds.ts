// The ids of graph objects that have no id of their own in the document.
import { MASTER_STRIP_ID } from '../../project/schema';

/** The master is two nodes, so that its fader comes before its final limiter. This is the first. */
export const MASTER_FADER_NODE_ID = `${MASTER_STRIP_ID}:fader`;

/** The node that takes a strip's inputs and holds its fader. */
export function getFaderNodeId(stripId: string): string {
  return stripId === MASTER_STRIP_ID ? MASTER_FADER_NODE_ID : stripId;
}

export function getSourceNodeId(sourceId: string): string {
  return `${sourceId}:node`;
}

/** The copy of a source, effect or pattern that belongs to `ownerId`. */
export function getCopyId(id: string, ownerId: string): string {
  return `${id}@${ownerId}`;
}
