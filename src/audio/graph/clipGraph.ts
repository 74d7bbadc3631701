// The clips of a render graph.
import { findById, findChangedRange } from '../../core/arrays';
import { convertDbToGain } from '../../core/decibels';
import { hasSameInputs, memoizeByKey } from '../../core/memoize';
import { getPatternTicks, getSongTicks } from '../../project/lookups';
import type { Channel, Clip, Project, Sample } from '../../project/schema';
import { layOutAudioClips, layOutPatternClips, type AudioSpan } from '../../sequencer/clipLayout';
import type { DerivedAudio, GraphAudioClip, GraphPatternClip } from '../RenderGraph';
import { describeDerivedAudio } from './derivedAudio';
import { getCopyId } from './graphIds';

export type ChannelPart = Readonly<{
  channel: Channel;
  /** The patterns that the channel plays, in slot order. */
  patternIds: readonly string[];
  endTick: number;
  patternClips: readonly GraphPatternClip[];
  audioClips: readonly GraphAudioClip[];
  derivedAudio: readonly DerivedAudio[];
}>;

export const indexSamples = memoizeByKey(
  (samples: readonly Sample[]): ReadonlyMap<string, Sample> =>
    new Map(samples.map((sample) => [sample.id, sample])),
);

function findDerivedAudio(span: AudioSpan): DerivedAudio | undefined {
  return describeDerivedAudio(span.sample.filePath, span.ratio, span.clip.pitchSemis);
}

function buildAudioClip(span: AudioSpan, channel: Channel): GraphAudioClip {
  const {
    id,
    startTick,
    endTick,
    offsetSeconds,
    loopStartSeconds,
    loopEndSeconds,
    fadeInSeconds,
    fadeOutSeconds,
  } = span;
  return {
    id,
    nodeId: channel.mixerChannelId,
    path: findDerivedAudio(span)?.path ?? span.sample.filePath,
    startTick,
    endTick,
    offsetSeconds,
    reversed: span.clip.reversed,
    loopStartSeconds,
    loopEndSeconds,
    fadeInSeconds,
    fadeOutSeconds,
    gain: convertDbToGain(span.clip.gainDb),
  };
}

function buildChannelPart(project: Project, channel: Channel, clips: Clip[]): ChannelPart {
  const playedPatterns = project.patterns.filter(({ id }) => clips.some((clip) => clip.refId === id));
  const patternSpans = layOutPatternClips(
    clips.filter((clip) => clip.kind === 'pattern'),
    project,
    (patternId) => {
      const pattern = findById(playedPatterns, patternId);
      return pattern ? getPatternTicks(pattern) : 0;
    },
  );
  const audioSpans = layOutAudioClips(
    clips.filter((clip) => clip.kind === 'audio'),
    project,
    indexSamples(project.samples),
  );
  return {
    channel,
    patternIds: playedPatterns.map(({ id }) => id),
    endTick: getSongTicks({ ...project, clips }),
    patternClips: patternSpans.map(({ clip, startTick, endTick }, order) => ({
      id: clip.id,
      patternId: getCopyId(clip.refId, channel.id),
      startTick,
      endTick,
      offsetTicks: clip.offsetTicks,
      order: startTick === patternSpans[order - 1]?.startTick ? order : 0,
    })),
    audioClips: audioSpans.map((span) => buildAudioClip(span, channel)),
    derivedAudio: audioSpans.flatMap((span) => findDerivedAudio(span) ?? []),
  };
}

let latestClips: readonly Clip[] = [];
const clipsByChannel = new Map<string, Clip[]>();

/** Regroups only the channels that have a clip in the range that differs from the latest call's. */
function groupClips(clips: readonly Clip[]): ReadonlyMap<string, Clip[]> {
  const { start, previousEnd, nextEnd } = findChangedRange(latestClips, clips);
  const changedClips = latestClips.slice(start, previousEnd).concat(clips.slice(start, nextEnd));
  latestClips = clips.slice();
  const regrouped = new Map(changedClips.map((clip) => [clip.channelId, [] as Clip[]]));
  clips.forEach((clip) => regrouped.get(clip.channelId)?.push(clip));
  regrouped.forEach((channelClips, channelId) => {
    if (channelClips.length === 0) clipsByChannel.delete(channelId);
    else if (!hasSameInputs(clipsByChannel.get(channelId) ?? [], channelClips))
      clipsByChannel.set(channelId, channelClips);
  });
  return clipsByChannel;
}

const partsByChannel = new WeakMap<Channel, Readonly<{ inputs: readonly unknown[]; part: ChannelPart }>>();

/** `layoutInputs` is everything but the clips that a layout depends on. An unchanged channel keeps its part. */
export function buildChannelParts(project: Project, layoutInputs: readonly unknown[]): ChannelPart[] {
  const groupedClips = groupClips(project.clips);
  return project.channels.map((channel) => {
    const clips = groupedClips.get(channel.id);
    const inputs = layoutInputs.concat([clips]);
    const cached = partsByChannel.get(channel);
    if (cached && hasSameInputs(cached.inputs, inputs)) return cached.part;
    const part = buildChannelPart(project, channel, clips ?? []);
    partsByChannel.set(channel, { inputs, part });
    return part;
  });
}
