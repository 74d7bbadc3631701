// The automation lanes of a render graph.
import { memoizeByKey } from '../../core/memoize';
import { convertPositionToValue, type ParameterDefinition } from '../../core/parameters';
import { findParameterDefinition } from '../../mixer/parameterTargets';
import type { AutomationLane, Project } from '../../project/schema';
import { getSegmentExponent } from '../../sequencer/automationCurves';
import type { GraphLane, GraphNode } from '../RenderGraph';
import { getFaderNodeId } from './graphIds';

/** Every corner of the fader scale falls on one of these positions. */
const VALUE_TABLE_SIZE = 101;

const buildValueTable = memoizeByKey((definition: ParameterDefinition): number[] => {
  const continuous = { ...definition, step: undefined };
  const size = definition.curve === 'linear' ? 2 : VALUE_TABLE_SIZE;
  return Array.from({ length: size }, (_, index) => convertPositionToValue(continuous, index / (size - 1)));
});

const buildLane = memoizeByKey(
  (lane: AutomationLane, definition: ParameterDefinition, targetKey: string): GraphLane => ({
    id: lane.id,
    targetIds: targetKey.split(' '),
    parameter: lane.param,
    valueTable: buildValueTable(definition),
    valueStep: definition.step ?? 0,
    points: lane.points.flatMap((point) => [point.tick, point.value, getSegmentExponent(point)]),
  }),
);

/** By document id, the ids of its copies in the graph. A channel's strip maps to the nodes of its pattern tracks. */
function indexCopies(nodes: readonly GraphNode[]): ReadonlyMap<string, string> {
  const copyIds = new Map<string, string>();
  const addCopy = (documentId: string, id: string): unknown =>
    copyIds.set(documentId, `${copyIds.get(documentId) ?? ''} ${id}`);
  for (const node of nodes) {
    if (node.source) addCopy(node.source.documentId, node.source.id);
    if (node.source && node.meter) addCopy(node.meter.stripId, node.id);
    for (const effect of node.effects) addCopy(effect.documentId, effect.id);
  }
  return copyIds;
}

export function buildLanes(project: Project, nodes: readonly GraphNode[]): GraphLane[] {
  if (project.automationLanes.length === 0) return [];
  const copyIds = indexCopies(nodes);
  const stripIds = new Set(project.strips.map(({ id }) => id));
  return project.automationLanes.flatMap((lane) => {
    const definition = findParameterDefinition(project, lane);
    if (!definition || lane.points.length === 0) return [];
    const stripNodeId = stripIds.has(lane.targetId) ? getFaderNodeId(lane.targetId) : '';
    return [buildLane(lane, definition, `${stripNodeId}${copyIds.get(lane.targetId) ?? ''}`.trim())];
  });
}
