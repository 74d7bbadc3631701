// Automation lanes and their points. A parameter has at most one lane.
import { findById, removeWhere } from '../../core/arrays';
import { cloneData } from '../../core/drafts';
import { createId } from '../../core/ids';
import { clampNumber } from '../../core/numbers';
import { convertValueToPosition } from '../../core/parameters';
import { findParameterDefinition } from '../../mixer/parameterTargets';
import { getParameterValue, isSameAddress } from '../../mixer/parameterValues';
import { countPointsUpTo, joinPoints, slicePoints } from '../../sequencer/automationCurves';
import { findEffectOwner, findSourceStripId, requireEntity } from '../lookups';
import type { AutomationLane, AutomationPoint, ParameterAddress, Project } from '../schema';
import { listChannels } from './channels';

export function findLane(project: Project, address: ParameterAddress): AutomationLane | undefined {
  return project.automationLanes.find((lane) => isSameAddress(lane, address));
}

function getLane(project: Project, laneId: string): AutomationLane {
  return requireEntity(findById(project.automationLanes, laneId), 'automation lane');
}

/** The strip that a target is or belongs to. A pad without a strip stands for itself. */
export function getTargetStripId(project: Project, targetId: string): string {
  const ownerId = findEffectOwner(project, targetId)?.id ?? targetId;
  return findSourceStripId(project, ownerId) ?? ownerId;
}

/** The channel that owns the target, or the first one that plays its track. */
function findLaneChannelId(project: Project, targetId: string): string | undefined {
  const stripId = getTargetStripId(project, targetId);
  const patterns = project.patterns.filter(({ tracks }) =>
    tracks.some((track) => track.mixerChannelId === stripId),
  );
  const playingIds = new Set(
    project.clips.filter((clip) => findById(patterns, clip.refId)).map((clip) => clip.channelId),
  );
  return listChannels(project).find(
    ({ id, mixerChannelId }) => mixerChannelId === stripId || playingIds.has(id),
  )?.id;
}

/** The parameter's own value, as a lane position. */
export function getStaticPosition(project: Project, address: ParameterAddress): number {
  const definition = findParameterDefinition(project, address);
  const value = getParameterValue(project, address);
  return definition && value !== undefined ? clampNumber(convertValueToPosition(definition, value), 0, 1) : 0;
}

/** Returns the id of the parameter's lane, after adding an empty one if it has none. */
export function addLane(project: Project, address: ParameterAddress): string {
  const existing = findLane(project, address);
  if (existing) return existing.id;
  requireEntity(findParameterDefinition(project, address), 'parameter');
  const { targetId, param } = address;
  const id = createId();
  const channelId = findLaneChannelId(project, targetId);
  project.automationLanes.push({ id, targetId, param, points: [], ...(channelId && { channelId }) });
  return id;
}

export function removeLane(project: Project, laneId: string): void {
  removeWhere(project.automationLanes, ({ id }) => id === laneId);
}

export function clearLane(project: Project, laneId: string): void {
  getLane(project, laneId).points = [];
}

/** Returns the new point's index. */
export function addPoint(project: Project, laneId: string, tick: number, value: number): number {
  const { points } = getLane(project, laneId);
  const point = { tick: Math.max(0, Math.round(tick)), value: clampNumber(value, 0, 1) };
  const index = countPointsUpTo(points, point.tick);
  points.splice(index, 0, point);
  return index;
}

/** A point stays between its neighbours. */
export function updatePoint(
  project: Project,
  laneId: string,
  index: number,
  changes: Partial<AutomationPoint>,
): void {
  const { points } = getLane(project, laneId);
  const point = Object.assign(requireEntity(points[index], 'point'), changes);
  point.tick = clampNumber(
    Math.round(point.tick),
    points[index - 1]?.tick ?? 0,
    points[index + 1]?.tick ?? Infinity,
  );
  point.value = clampNumber(point.value, 0, 1);
}

export function removePoint(project: Project, laneId: string, index: number): void {
  getLane(project, laneId).points.splice(index, 1);
}

/**
 * Replaces the curve from the first of `recorded` to the last. Outside that range it sounds as it did, except that
 * a recording without duration, such as a tap on a choice, lasts until the lane's next point.
 */
export function overwritePoints(
  project: Project,
  address: ParameterAddress,
  recorded: readonly AutomationPoint[],
): void {
  const [first] = recorded;
  const last = recorded.at(-1);
  if (!first || !last) return;
  const lane = getLane(project, addLane(project, address));
  const points =
    lane.points.length > 0
      ? cloneData(lane.points)
      : [{ tick: 0, value: getStaticPosition(project, address) }];
  // A new lane holds the value that the control was left on.
  const resumesCurve = lane.points.length > 0 && last.tick > first.tick;
  const following = resumesCurve
    ? slicePoints(points, last.tick, Infinity)
    : points.filter(({ tick }) => tick > last.tick);
  lane.points = joinPoints([slicePoints(points, 0, first.tick), recorded, following]);
}
