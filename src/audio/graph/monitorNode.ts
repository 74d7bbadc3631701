// Adds the live input to a render graph, for a performer to hear themselves.
import type { Effect } from '../../project/schema';
import type { RenderGraph } from '../RenderGraph';
import { getCopyId, MASTER_FADER_NODE_ID } from './graphIds';
import { NEUTRAL_PARAMETERS } from './nodeGraph';
import { buildEffects } from './sourceGraph';

const MONITOR_NODE_ID = ':monitor';

export function addMonitorNode(graph: RenderGraph, effects: readonly Effect[]): RenderGraph {
  const monitorNode = {
    id: MONITOR_NODE_ID,
    monitorsInput: true,
    // A bypassed effect would still add its latency.
    effects: buildEffects(effects).flatMap((effect) =>
      effect.bypass ? [] : [{ ...effect, id: getCopyId(effect.id, MONITOR_NODE_ID) }],
    ),
    parameters: NEUTRAL_PARAMETERS,
    keepsMono: false,
    routeTo: MASTER_FADER_NODE_ID,
  };
  return { ...graph, nodes: [monitorNode, ...graph.nodes] };
}
