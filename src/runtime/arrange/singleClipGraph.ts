// A graph in which only one pattern clip is heard. The other clips still play, to drive its sidechains.
import { buildRenderGraph } from '../../audio/graph/buildRenderGraph';
import { MASTER_FADER_NODE_ID } from '../../audio/graph/graphIds';
import type { GraphNode, RenderGraph } from '../../audio/RenderGraph';
import { removeWhere } from '../../core/arrays';
import { applyRecipe } from '../../core/drafts';
import { getTargetStripId } from '../../project/edits/automation';
import { getChannel } from '../../project/edits/channels';
import { getClip } from '../../project/edits/clips';
import { getStrip } from '../../project/lookups';
import { MASTER_STRIP_ID, type MixerStrip, type Project } from '../../project/schema';

/** The id of the temporary channel that holds the clip, and of its strip. */
const RENDER_CHANNEL_ID = 'renderedClip';
const BYPASSED_STRIP: Partial<MixerStrip> = { volumeDb: 0, pan: 0, mute: false, effects: [] };

/** The clip's channel and the master are bypassed, since the audio clip will pass through them. */
function moveClipToRenderChannel(project: Project, clipId: string): void {
  const clip = getClip(project, clipId);
  const channel = getChannel(project, clip.channelId);
  for (const strip of project.strips) strip.solo = false;
  project.strips.push({
    ...getStrip(project, channel.mixerChannelId),
    ...BYPASSED_STRIP,
    id: RENDER_CHANNEL_ID,
  });
  project.channels.push({ ...channel, id: RENDER_CHANNEL_ID, mixerChannelId: RENDER_CHANNEL_ID });
  clip.channelId = RENDER_CHANNEL_ID;
  removeWhere(
    project.automationLanes,
    ({ targetId }) => getTargetStripId(project, targetId) === MASTER_STRIP_ID,
  );
  Object.assign(getStrip(project, MASTER_STRIP_ID), BYPASSED_STRIP);
}

/** The nodes that the clip's sound passes through. `nodes` has each after those that feed it. */
function collectClipNodeIds(nodes: readonly GraphNode[]): Set<string | undefined> {
  const nodeIds = new Set<string | undefined>([MASTER_FADER_NODE_ID]);
  for (const { id, meter, routeTo, reverbSendTo, delaySendTo } of nodes) {
    if (meter?.stripId !== RENDER_CHANNEL_ID && !nodeIds.has(id)) continue;
    [id, routeTo, reverbSendTo, delaySendTo].forEach((nodeId) => nodeIds.add(nodeId));
  }
  return nodeIds;
}

export function buildSingleClipGraph(project: Project, clipId: string): RenderGraph {
  const graph = buildRenderGraph(
    applyRecipe(project, (draft) => moveClipToRenderChannel(draft, clipId)).next,
  );
  const clipNodeIds = collectClipNodeIds(graph.nodes);
  const disconnectNode = (node: GraphNode): GraphNode => ({
    ...node,
    parameters: clipNodeIds.has(node.routeTo) ? { ...node.parameters, routed: 0 } : node.parameters,
    reverbSendTo: undefined,
    delaySendTo: undefined,
  });
  return {
    ...graph,
    nodes: graph.nodes.map((node) => (clipNodeIds.has(node.id) ? node : disconnectNode(node))),
  };
}
