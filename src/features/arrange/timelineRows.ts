// The timeline's rows as plain data, which the UI thread draws and hit-tests.
import { findById } from '../../core/arrays';
import { convertDbToGain } from '../../core/decibels';
import { memoizeByKey } from '../../core/memoize';
import { getTicksPerBar } from '../../core/ticks';
import { getOwnerName } from '../../mixer/parameterGroups';
import { getStaticPosition, getTargetStripId } from '../../project/edits/automation';
import { listChannels } from '../../project/edits/channels';
import {
  getClipName,
  getClipPattern,
  getClipSample,
  getEdgeLimits,
  type ClipEdge,
} from '../../project/edits/clips';
import { MAXIMUM_BAR_COUNT } from '../../project/limits';
import { getPatternTicks, getSongTicks, isReturnStrip } from '../../project/lookups';
import {
  DELAY_RETURN_ID,
  MASTER_STRIP_ID,
  REVERB_RETURN_ID,
  type AutomationLane,
  type AutomationPoint,
  type Clip,
  type Project,
} from '../../project/schema';
import {
  findLoopRange,
  getBarMs,
  getSampleMs,
  getSourceMsPerBar,
  type LoopRange,
} from '../../sequencer/clipTiming';

export const CHANNEL_HEIGHT = 61;
const STRIP_HEIGHT = 45;
const LANE_HEIGHT = 90;
/** Empty bars after the song, to drag clips into. */
const SPARE_BAR_COUNT = 16;

export type PatternContent = Readonly<{ kind: 'pattern'; offsetBars: number; periodBars: number }>;
export type AudioContent = Readonly<{
  kind: 'audio';
  offsetMs: number;
  msPerBar: number;
  sampleMs: number;
  loop: LoopRange | undefined;
  isReversed: boolean;
  gain: number;
  fadeInBars: number;
  fadeOutBars: number;
}>;

export type ShownClip = Pick<Clip, 'id' | 'refId' | 'startBar' | 'lengthBars'> &
  Readonly<{
    name: string;
    edgeLimits: Readonly<Record<ClipEdge, number>>;
    content: PatternContent | AudioContent;
  }>;

/** `top` counts from the first row. */
type RowBox = Readonly<{ id: string; top: number; height: number }>;
/** A channel, or a strip that only holds lanes: a bus, the master, or a track that no channel plays. */
export type OwnerRow = RowBox &
  Readonly<{
    kind: 'channel' | 'strip';
    name: string;
    stripId: string;
    flag: 'mute' | 'solo' | undefined;
    laneCount: number;
    isExpanded: boolean;
    /** Sorted by start, so a later clip is drawn over an earlier one. */
    clips: readonly ShownClip[];
  }>;
export type LaneRow = RowBox &
  Readonly<{ kind: 'lane'; stripId: string; points: readonly AutomationPoint[]; staticPosition: number }>;
export type TimelineRow = OwnerRow | LaneRow;

function getClipContent(project: Project, clip: Clip): ShownClip['content'] {
  if (clip.kind === 'pattern') {
    const ticksPerBar = getTicksPerBar(project.timeSig);
    const periodBars = getPatternTicks(getClipPattern(project, clip)) / ticksPerBar;
    return { kind: 'pattern', offsetBars: clip.offsetTicks / ticksPerBar, periodBars };
  }
  const sample = getClipSample(project, clip);
  return {
    kind: 'audio',
    offsetMs: clip.offsetMs,
    msPerBar: getSourceMsPerBar(clip, project),
    sampleMs: getSampleMs(sample),
    loop: findLoopRange(clip, sample),
    isReversed: clip.reversed,
    gain: convertDbToGain(clip.gainDb),
    fadeInBars: clip.fadeInMs / getBarMs(project),
    fadeOutBars: clip.fadeOutMs / getBarMs(project),
  };
}

export function describeClip(project: Project, clip: Clip): ShownClip {
  const { id, refId, startBar, lengthBars } = clip;
  const name = getClipName(project, clip).toUpperCase();
  return {
    id,
    refId,
    startBar,
    lengthBars,
    name,
    edgeLimits: getEdgeLimits(project, clip),
    content: getClipContent(project, clip),
  };
}

const groupClips = memoizeByKey((clips: readonly Clip[]): ReadonlyMap<string, readonly Clip[]> => {
  const clipsByChannel = new Map<string, Clip[]>();
  for (const clip of [...clips].sort((first, second) => first.startBar - second.startBar)) {
    const group = clipsByChannel.get(clip.channelId) ?? [];
    group.push(clip);
    clipsByChannel.set(clip.channelId, group);
  }
  return clipsByChannel;
});

/** The id of the row that the lane expands under. */
export function getLaneOwnerId(project: Project, lane: AutomationLane): string {
  return lane.channelId ?? getTargetStripId(project, lane.targetId);
}

/** Channels, then strips with lanes of their own, the buses and the master. Each is followed by its open lanes. */
export function buildTimelineRows(project: Project, expandedIds: readonly string[]): TimelineRow[] {
  const lanes = project.automationLanes.map((lane) => ({ lane, ownerId: getLaneOwnerId(project, lane) }));
  const busIds = project.strips
    .filter(({ id, type }) => type === 'bus' && !isReturnStrip(id))
    .map(({ id }) => id);
  const fixedIds = [...busIds, REVERB_RETURN_ID, DELAY_RETURN_ID, MASTER_STRIP_ID];
  const trackIds = lanes
    .filter(({ lane, ownerId }) => lane.channelId === undefined && !fixedIds.includes(ownerId))
    .map(({ ownerId }) => ownerId);
  const owners = [
    ...listChannels(project).map(({ id, name, mixerChannelId }) => ({
      kind: 'channel' as const,
      id,
      name,
      stripId: mixerChannelId,
      height: CHANNEL_HEIGHT,
    })),
    ...[...new Set(trackIds), ...fixedIds].map((id) => ({
      kind: 'strip' as const,
      id,
      name: getOwnerName(project, id),
      stripId: id,
      height: STRIP_HEIGHT,
    })),
  ];
  const rows: TimelineRow[] = [];
  for (const owner of owners) {
    const { id, stripId } = owner;
    const strip = findById(project.strips, stripId);
    const ownLanes = lanes.filter(({ ownerId }) => ownerId === id).map(({ lane }) => lane);
    const isExpanded = ownLanes.length > 0 && expandedIds.includes(id);
    const clips = (groupClips(project.clips).get(id) ?? []).map((clip) => describeClip(project, clip));
    const flag = (['solo', 'mute'] as const).find((name) => strip?.[name]);
    rows.push({ ...owner, top: getRowsHeight(rows), flag, laneCount: ownLanes.length, isExpanded, clips });
    for (const lane of isExpanded ? ownLanes : []) {
      const staticPosition = getStaticPosition(project, lane);
      rows.push({
        kind: 'lane',
        id: lane.id,
        stripId,
        top: getRowsHeight(rows),
        height: LANE_HEIGHT,
        points: lane.points,
        staticPosition,
      });
    }
  }
  return rows;
}

export function getRowsHeight(rows: readonly TimelineRow[]): number {
  const last = rows.at(-1);
  return last ? last.top + last.height : 0;
}

export function getScrollableBarCount(project: Project): number {
  const laneEndTicks = project.automationLanes.map(({ points }) => points.at(-1)?.tick ?? 0);
  const endBar =
    Math.max(getSongTicks(project), project.loopEndTick, ...laneEndTicks) / getTicksPerBar(project.timeSig);
  return Math.min(MAXIMUM_BAR_COUNT, Math.ceil(endBar) + SPARE_BAR_COUNT);
}
