// Sorts nodes so that each comes after the nodes that feed it.
import { memoizeByInputs, memoizeByKey, memoizeByRange } from '../../core/memoize';
import { MASTER_STRIP_ID } from '../../project/schema';
import type { GraphNode } from '../RenderGraph';

function listTargetIds(node: GraphNode): string[] {
  return [node.routeTo, node.reverbSendTo, node.delaySendTo].flatMap((id) => id ?? []);
}

function listSidechainIds(node: GraphNode): string[] {
  return node.effects.flatMap((effect) => effect.sidechainNodeId ?? []);
}

const getRoutingKey = memoizeByKey((node: GraphNode) =>
  [node.id, ...listTargetIds(node), '<', ...listSidechainIds(node)].join(' '),
);

/** A depth-first walk back from the master, which keeps a source next to its strip and never depends on ids. */
function sortIndices(nodes: readonly GraphNode[]): number[] {
  const indexById = new Map(nodes.map((node, index) => [node.id, index]));
  const inputIndices = nodes.map((): number[] => []);
  nodes.forEach((node, index) =>
    listTargetIds(node).forEach((id) => inputIndices[indexById.get(id) ?? -1]?.push(index)),
  );

  const order: number[] = [];
  const visitedIndices = new Set<number>();
  const activeIds = new Set<string>();
  // A sidechain from a node that waits for this one cannot come first; the engine hears it one block late.
  const isFedByActiveNode = (index: number): boolean =>
    activeIds.has(nodes[index]?.id ?? '') ||
    (!visitedIndices.has(index) && !!inputIndices[index]?.some(isFedByActiveNode));
  function visitNode(index: number): void {
    const node = nodes[index];
    if (!node || visitedIndices.has(index)) return;
    visitedIndices.add(index);
    activeIds.add(node.id);
    const sidechainIndices = listSidechainIds(node).map((id) => indexById.get(id) ?? -1);
    sidechainIndices.filter((sidechainIndex) => !isFedByActiveNode(sidechainIndex)).forEach(visitNode);
    inputIndices[index]?.forEach(visitNode);
    activeIds.delete(node.id);
    order.push(index);
  }
  visitNode(indexById.get(MASTER_STRIP_ID) ?? -1);
  return order;
}

const getSortedIndices = memoizeByInputs(memoizeByRange(getRoutingKey), sortIndices);

/** A node that does not reach the master is left out. */
export function sortNodes(nodes: readonly GraphNode[]): GraphNode[] {
  return getSortedIndices(nodes).map((index) => nodes[index] as GraphNode);
}
