// The nodes of a render graph: one for each copy of a source, and one for each strip.
import { findById, joinLists } from '../../core/arrays';
import { SILENCE_DB } from '../../core/decibels';
import { memoizeByInputs, memoizeByKey, memoizeByRange } from '../../core/memoize';
import { hasSends } from '../../mixer/parameterTargets';
import { getSoloInputKey, resolveSolo, type Audibility, type SoloState } from '../../mixer/solo';
import { DELAY_RETURN_ID, REVERB_RETURN_ID, type MixerStrip } from '../../project/schema';
import type { GraphEffect, GraphNode, NodeParameters } from '../RenderGraph';
import { getCopyId, getFaderNodeId, getSourceNodeId, MASTER_FADER_NODE_ID } from './graphIds';
import { buildEffects, type ProjectSource, type SourcePart } from './sourceGraph';

/** Which source plays into which strip, as the patterns and clips decide it. */
export type SourceUsage = Readonly<{
  stripIdBySource: ReadonlyMap<string, string>;
  channels: readonly Readonly<{ channelId: string; stripId: string; sourceIds: readonly string[] }>[];
}>;

export type Sources = ReadonlyMap<string, ProjectSource>;

export const NEUTRAL_PARAMETERS: NodeParameters = {
  volumeDb: 0,
  pan: 0,
  audible: 1,
  routed: 1,
  sendReverb: SILENCE_DB,
  sendDelay: SILENCE_DB,
  sendPre: 0,
};

const buildLiveSourceNode = memoizeByKey(({ source, effects }: SourcePart, stripId: string): GraphNode => ({
  id: getSourceNodeId(source.id),
  source,
  effects,
  parameters: NEUTRAL_PARAMETERS,
  keepsMono: true,
  routeTo: stripId,
}));

/** A channel's volume, pan and effects act on each track that it plays, before that track's own strip. */
function buildChannelSourceNode(
  part: SourcePart,
  trackStripId: string,
  channelId: string,
  channel: MixerStrip,
  isAudible: boolean,
): GraphNode {
  const sourceId = getCopyId(part.source.id, channelId);
  const copyEffect = (effect: GraphEffect): GraphEffect => ({
    ...effect,
    id: getCopyId(effect.id, sourceId),
  });
  return {
    id: getSourceNodeId(sourceId),
    meter: { stripId: channel.id },
    source: { ...part.source, id: sourceId },
    effects: [...part.effects, ...buildEffects(channel.effects)].map(copyEffect),
    parameters: {
      ...NEUTRAL_PARAMETERS,
      volumeDb: channel.volumeDb,
      pan: channel.pan,
      audible: Number(isAudible),
    },
    keepsMono: true,
    routeTo: trackStripId,
  };
}

const getChannelNodeBuilder = memoizeByKey((channel: MixerStrip, channelId: string) =>
  memoizeByKey((part: SourcePart, trackStripId: string, isAudible: boolean) =>
    buildChannelSourceNode(part, trackStripId, channelId, channel, isAudible),
  ),
);

const buildStripNodes = memoizeByKey((strip: MixerStrip, audibility: Audibility): GraphNode[] => {
  const { id, volumeDb, pan } = strip;
  const effects = buildEffects(strip.effects);
  const parameters: NodeParameters = {
    volumeDb,
    pan,
    audible: Number(audibility !== 'silent'),
    routed: Number(audibility !== 'sendsOnly'),
    sendReverb: audibility === 'routeOnly' ? SILENCE_DB : strip.sendReverb,
    sendDelay: audibility === 'routeOnly' ? SILENCE_DB : strip.sendDelay,
    sendPre: Number(strip.sendPre),
  };
  if (strip.routeTo !== undefined) {
    const sends = hasSends(strip) ? { reverbSendTo: REVERB_RETURN_ID, delaySendTo: DELAY_RETURN_ID } : {};
    return [
      {
        id,
        meter: { stripId: id },
        effects,
        parameters,
        keepsMono: false,
        routeTo: getFaderNodeId(strip.routeTo),
        ...sends,
      },
    ];
  }
  const limiterIndex = effects[effects.length - 1]?.type === 'limiter' ? effects.length - 1 : effects.length;
  return [
    {
      id: MASTER_FADER_NODE_ID,
      meter: { stripId: id, isClipOnly: true },
      effects: effects.slice(0, limiterIndex),
      parameters,
      keepsMono: false,
      routeTo: id,
    },
    {
      id,
      meter: { stripId: id },
      effects: effects.slice(limiterIndex),
      parameters: NEUTRAL_PARAMETERS,
      keepsMono: false,
    },
  ];
});

const listPadSidechainIds = memoizeByKey((sources: Sources) =>
  [...sources.values()].flatMap(({ part }) => part.effects.flatMap((effect) => effect.sidechainNodeId ?? [])),
);

function getTrackStripId(sourceId: string, sources: Sources, usage: SourceUsage): string {
  return usage.stripIdBySource.get(sourceId) ?? sources.get(sourceId)?.defaultStripId ?? '';
}

const indexTrackStripIds = memoizeByKey(
  (usage: SourceUsage, sources: Sources) =>
    new Map(
      usage.channels.map(({ stripId, sourceIds }) => [
        stripId,
        sourceIds.map((id) => getTrackStripId(id, sources, usage)),
      ]),
    ),
);

/** One node for each source that is played live, and one for each channel's copy of a source. */
function buildSourceNodes(
  sources: Sources,
  usage: SourceUsage,
  solo: SoloState,
  channelStrips: readonly MixerStrip[],
): GraphNode[] {
  const nodes: GraphNode[] = [];
  sources.forEach(({ part }, sourceId) =>
    nodes.push(buildLiveSourceNode(part, getTrackStripId(sourceId, sources, usage))),
  );
  for (const { channelId, stripId, sourceIds } of usage.channels) {
    const channel = findById(channelStrips, stripId);
    for (const sourceId of sourceIds) {
      const part = sources.get(sourceId)?.part;
      if (!channel || !part) continue;
      const trackStripId = getTrackStripId(sourceId, sources, usage);
      const isAudible = solo.isChannelTrackAudible(channel, trackStripId);
      nodes.push(getChannelNodeBuilder(channel, channelId)(part, trackStripId, isAudible));
    }
  }
  return nodes;
}

const getSourceNodes = memoizeByInputs(
  (...[sources, usage, solo, channelStrips]: Parameters<typeof buildSourceNodes>) => [
    sources,
    usage,
    solo,
    ...channelStrips,
  ],
  buildSourceNodes,
);

const listSoloInputKeys = memoizeByRange(getSoloInputKey);

const getSolo = memoizeByInputs(
  (...[strips, padSidechainIds, trackStripIds]: Parameters<typeof resolveSolo>) => [
    padSidechainIds,
    trackStripIds,
    ...listSoloInputKeys(strips),
  ],
  resolveSolo,
);

const getStripNodeMapper = memoizeByKey((solo: SoloState) =>
  memoizeByRange((strip: MixerStrip) => buildStripNodes(strip, solo.getAudibility(strip))),
);

export function buildNodes(strips: readonly MixerStrip[], sources: Sources, usage: SourceUsage): GraphNode[] {
  const solo = getSolo(strips, listPadSidechainIds(sources), indexTrackStripIds(usage, sources));
  const channelStrips = strips.filter((strip) => strip.type === 'channel');
  return getSourceNodes(sources, usage, solo, channelStrips).concat(
    joinLists(getStripNodeMapper(solo)(strips)),
  );
}
