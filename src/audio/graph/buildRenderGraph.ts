// Turns a project into the graph that playback, WAV export and MIDI export all use.
// Each part is cached on what it reads, so an edit rebuilds only what it touched and the rest keeps its identity.
import { joinLists } from '../../core/arrays';
import { memoizeByInputs, memoizeByKey, memoizeByRange } from '../../core/memoize';
import type { SlicedTask } from '../../core/slicing';
import { getTicksPerBeat } from '../../core/ticks';
import type { MixerStrip, Project } from '../../project/schema';
import type { DerivedAudio, GraphNode, GraphPattern, GraphTiming, RenderGraph } from '../RenderGraph';
import { buildChannelParts, type ChannelPart } from './clipGraph';
import { buildLanes } from './laneGraph';
import { buildNodes, type Sources, type SourceUsage } from './nodeGraph';
import { sortNodes } from './nodeOrder';
import { buildGraphPattern, buildPatternPart, type PatternPart } from './patternGraph';
import { buildSources } from './sourceGraph';

const getSoloKey = memoizeByKey((strips: readonly MixerStrip[]) =>
  strips
    .filter((strip) => strip.solo)
    .map((strip) => strip.id)
    .join(' '),
);

function buildTiming(project: Project, songEndTick: number): GraphTiming {
  return {
    tempoBpm: project.tempo,
    ticksPerBeat: getTicksPerBeat(project.timeSig),
    beatsPerBar: project.timeSig[0],
    seed: project.seed,
    songEndTick,
    loopStartTick: project.loopEnabled ? project.loopStartTick : 0,
    loopEndTick: project.loopEnabled ? project.loopEndTick : 0,
  };
}

function listLayoutInputs({ samples, tempo, timeSig, patterns }: Project): unknown[] {
  return [samples, tempo, timeSig, ...patterns.map((pattern) => pattern.lengthSteps)];
}

const getClips = memoizeByInputs(
  (project: Project) => [project.clips, project.channels, ...listLayoutInputs(project)],
  (project) => {
    const channelParts = buildChannelParts(project, listLayoutInputs(project));
    return {
      channelParts,
      endTick: Math.max(0, ...channelParts.map((part) => part.endTick)),
      usageKey: channelParts
        .map(({ channel, patternIds }) => `${channel.id}:${channel.mixerChannelId}:${patternIds.join()}`)
        .join(' '),
      patternClips: joinLists(channelParts.map((part) => part.patternClips)),
      audioClips: joinLists(channelParts.map((part) => part.audioClips)),
      derivedAudio: joinLists(channelParts.map((part) => part.derivedAudio)),
    };
  },
);

function buildWiring(
  patternParts: readonly PatternPart[],
  channelParts: readonly ChannelPart[],
): Readonly<{ patterns: GraphPattern[]; usage: SourceUsage }> {
  const patterns = patternParts.map((part) => buildGraphPattern(part));
  const channels = channelParts.map(({ channel, patternIds }) => {
    const playedParts = patternParts.filter((part) => patternIds.includes(part.pattern.id));
    patterns.push(...playedParts.map((part) => buildGraphPattern(part, channel.id)));
    const sourceIds = new Set(
      playedParts.flatMap((part) => part.playedTracks.map((track) => track.sourceId)),
    );
    return { channelId: channel.id, stripId: channel.mixerChannelId, sourceIds: [...sourceIds] };
  });
  const tracks = patternParts.flatMap((part) => part.pattern.tracks);
  return {
    patterns,
    usage: {
      stripIdBySource: new Map(tracks.map((track) => [track.sourceId, track.mixerChannelId])),
      channels,
    },
  };
}

const getWiring = memoizeByInputs(
  (patternParts: readonly PatternPart[], clips: ReturnType<typeof getClips>) => [
    clips.usageKey,
    ...patternParts.map((part) => part.wiringKey),
  ],
  (patternParts, clips) => buildWiring(patternParts, clips.channelParts),
);

const getSequences = memoizeByInputs(
  (patternParts: readonly PatternPart[]) => patternParts,
  (patternParts) => joinLists(patternParts.map((part) => part.sequences)),
);

const getSources = memoizeByInputs(
  (project: Project) => [project.kits, project.instruments, project.samples, project.tempo],
  buildSources,
);

const getNodes = memoizeByInputs(
  (...inputs: Parameters<typeof buildNodes>) => inputs,
  (...inputs) => sortNodes(buildNodes(...inputs)),
);

const listEffectChains = memoizeByRange((strip: MixerStrip) => strip.effects);

/** A lane's targets depend on which sources, strips and effects exist, and not on a strip's own values. */
const getLanes = memoizeByInputs(
  (project: Project, _nodes: readonly GraphNode[], sources: Sources, usage: SourceUsage) => [
    project.automationLanes,
    sources,
    usage,
    ...listEffectChains(project.strips),
  ],
  (project, nodes) => buildLanes(project, nodes),
);

const getDerivedAudio = memoizeByInputs(
  (sources: Sources, clipAudio: readonly DerivedAudio[]) => [sources, clipAudio],
  (sources, clipAudio) => {
    const padAudio = [...sources.values()].flatMap(({ part }) => part.derivedAudio ?? []);
    return [...new Map([...padAudio, ...clipAudio].map((audio) => [audio.path, audio])).values()];
  },
);

/** Fills the cache a pattern at a time, so that the first buildRenderGraph of a large project is a short task. */
export function* prepareRenderGraph(project: Project): SlicedTask<void> {
  for (const pattern of project.patterns) {
    buildPatternPart(pattern, getSoloKey(project.strips));
    yield;
  }
}

export function buildRenderGraph(project: Project): RenderGraph {
  const soloKey = getSoloKey(project.strips);
  const patternParts = project.patterns.map((pattern) => buildPatternPart(pattern, soloKey));
  const clips = getClips(project);
  const { patterns, usage } = getWiring(patternParts, clips);
  const sources = getSources(project);
  const nodes = getNodes(project.strips, sources, usage);
  return {
    timing: buildTiming(project, clips.endTick),
    nodes,
    sequences: getSequences(patternParts),
    patterns,
    patternClips: clips.patternClips,
    audioClips: clips.audioClips,
    lanes: getLanes(project, nodes, sources, usage),
    derivedAudio: getDerivedAudio(sources, clips.derivedAudio),
  };
}
