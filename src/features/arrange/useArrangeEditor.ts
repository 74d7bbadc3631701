// The Arrange tab's selection and open sheet, and the commands that its canvas, tools and sheets share.
import { useMemo, useReducer, useRef, useState } from 'react';
import { findById } from '../../core/arrays';
import { UserError } from '../../core/errors';
import { formatCount } from '../../core/text';
import { getTicksPerBar } from '../../core/ticks';
import { addLane, addPoint, removePoint, updatePoint } from '../../project/edits/automation';
import { setLoopRange } from '../../project/edits/bars';
import {
  duplicateClips,
  listClips,
  moveClips,
  removeClips,
  splitClipsAt,
  trimClip,
} from '../../project/edits/clips';
import type { ParameterAddress, Project } from '../../project/schema';
import { getInsertionTick, getSongPlayheadTick } from '../../runtime/playback/songPosition';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EditRecipe } from '../../runtime/session/createSession';
import { useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';
import type { EditDrag } from './timelineDrag';
import { buildTimelineRows, getLaneOwnerId, type TimelineRow } from './timelineRows';

const DOUBLE_TAP_MS = 350;

export type PointSelection = Readonly<{ laneId: string; index: number }>;

export type ArrangeSheet =
  | Readonly<{ kind: 'add' | 'pattern' | 'library'; channelId?: string }>
  | Readonly<{ kind: 'channel' | 'rename'; channelId: string }>
  | Readonly<{ kind: 'clip' | 'replace'; clipId: string }>
  | Readonly<{ kind: 'parameter'; stripId?: string }>
  | Readonly<{ kind: 'lane'; laneId: string }>
  | Readonly<{ kind: 'point'; point: PointSelection }>
  | Readonly<{ kind: 'bars' }>;

export type ArrangeEditor = Readonly<{
  rows: readonly TimelineRow[];
  selectedIds: readonly string[];
  selectedPoint: PointSelection | undefined;
  /** While set, a tap adds a clip to the selection or takes it out. */
  isSelectingSeveral: boolean;
  isSnapOn: boolean;
  sheet: ArrangeSheet | undefined;
  /** What the timeline last had to scroll to; a new object for each request. */
  scrollTarget: Readonly<{ rowId: string; bar?: number }> | undefined;
  /** Changes after every drag, also one that was refused or changed nothing. */
  dragCount: number;
  setSheet(sheet: ArrangeSheet | undefined): void;
  setIsSelectingSeveral(isOn: boolean): void;
  setIsSnapOn(isOn: boolean): void;
  selectClips(clipIds: readonly string[]): void;
  /** Selects the clips that `recipe` returns, and scrolls to the first. */
  createClips(recipe: EditRecipe<readonly string[]>): void;
  revealClip(clipId: string): void;
  selectPoint(point: PointSelection): void;
  tapClip(clipId: string): void;
  tapPoint(point: PointSelection): void;
  addPointAt(laneId: string, bar: number, position: number): void;
  commitDrag(drag: EditDrag): void;
  toggleLanes(rowId: string): void;
  /** Opens the parameter's lane, after adding one if it has none. */
  showLane(address: ParameterAddress): void;
  getPlayheadTick(): number;
  /** The playhead, or the start of its bar while it moves. */
  getInsertionTick(): number;
  seekToBar(bar: number): void;
  splitSelection(): void;
  duplicateSelection(): void;
  removeSelection(): void;
}>;

function applyDrag(project: Project, drag: EditDrag): void {
  if (drag.kind === 'move') moveClips(project, drag.clipIds, drag.shiftBars, drag.shiftChannels);
  else if (drag.kind === 'trim') trimClip(project, drag.clip.id, drag.edge, drag.bar);
  else if (drag.kind === 'point')
    updatePoint(project, drag.laneId, drag.index, { tick: drag.tick, value: drag.value });
  else if (drag.endBar > drag.startBar) setLoopRange(project, drag);
}

function splitClips(project: Project, clipIds: readonly string[], tick: number): string[] {
  const secondIds = splitClipsAt(
    project,
    listClips(project, clipIds),
    tick / getTicksPerBar(project.timeSig),
  );
  if (secondIds.length === 0)
    throw new UserError('Tap the ruler to put the playhead inside the clip, then split.');
  return secondIds;
}

function toggleId(ids: readonly string[], id: string): readonly string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

export function useArrangeEditor(): ArrangeEditor {
  const { session, playback } = useRuntime();
  const showUndoToast = useUndoToast();
  const project = useOpenProject((openProject) => openProject);
  const [selection, setSelection] = useState<
    Readonly<{ clipIds: readonly string[]; point?: PointSelection }>
  >({ clipIds: [] });
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const [isSelectingSeveral, setIsSelectingSeveral] = useState(false);
  const [isSnapOn, setIsSnapOn] = useState(true);
  const [sheet, setSheet] = useState<ArrangeSheet>();
  const [scrollTarget, setScrollTarget] = useState<ArrangeEditor['scrollTarget']>();
  const [dragCount, countDrag] = useReducer((count: number) => count + 1, 0);
  const lastPointTapMs = useRef(0);

  const rows = useMemo(() => buildTimelineRows(project, expandedIds), [project, expandedIds]);
  // Undo may have removed what was selected.
  const selectedIds = useMemo(
    () => listClips(project, selection.clipIds).map(({ id }) => id),
    [project, selection],
  );
  const pointRow = findById(rows, selection.point?.laneId);
  const selectedPoint =
    pointRow?.kind === 'lane' && pointRow.points[selection.point?.index ?? -1] ? selection.point : undefined;
  const ticksPerBar = getTicksPerBar(project.timeSig);

  const selectClips = (clipIds: readonly string[]): void => setSelection({ clipIds });
  const selectPoint = (point: PointSelection): void => setSelection({ clipIds: [], point });

  const getPlayheadTick = (): number => getSongPlayheadTick(playback);

  function revealClip(clipId: string | undefined): void {
    const clip = findById(session.getProject().clips, clipId);
    if (clip) setScrollTarget({ rowId: clip.channelId, bar: clip.startBar });
  }

  function createClips(recipe: EditRecipe<readonly string[]>): void {
    const result = session.applyEdit(recipe);
    if (!result.isApplied) return;
    selectClips(result.value);
    revealClip(result.value[0]);
  }

  function removeSelection(): void {
    if (selectedPoint)
      session.applyEdit((draft) => removePoint(draft, selectedPoint.laneId, selectedPoint.index));
    else if (session.applyEdit((draft) => removeClips(draft, selectedIds)).isApplied)
      showUndoToast(`${formatCount(selectedIds.length, 'clip')} deleted`);
    selectClips([]);
  }

  return {
    rows,
    selectedIds,
    selectedPoint,
    isSelectingSeveral,
    isSnapOn,
    sheet,
    scrollTarget,
    dragCount,
    setSheet,
    setIsSelectingSeveral,
    setIsSnapOn,
    selectClips,
    selectPoint,
    createClips,
    revealClip,
    removeSelection,
    getPlayheadTick,
    getInsertionTick: () => getInsertionTick(playback, session.getProject()),
    toggleLanes: (rowId) => setExpandedIds(toggleId(expandedIds, rowId)),
    splitSelection: () => createClips((draft) => splitClips(draft, selectedIds, getPlayheadTick())),
    duplicateSelection: () => createClips((draft) => duplicateClips(draft, selectedIds)),
    seekToBar(bar) {
      playback.seek(Math.round(bar * ticksPerBar));
      playback.setMode('song');
    },
    tapClip(clipId) {
      if (isSelectingSeveral) selectClips(toggleId(selectedIds, clipId));
      else if (selectedIds.length === 1 && selectedIds[0] === clipId) setSheet({ kind: 'clip', clipId });
      else selectClips([clipId]);
    },
    tapPoint(point) {
      const isSelected = selectedPoint?.laneId === point.laneId && selectedPoint.index === point.index;
      if (isSelected && Date.now() - lastPointTapMs.current < DOUBLE_TAP_MS) removeSelection();
      else selectPoint(point);
      lastPointTapMs.current = Date.now();
    },
    addPointAt(laneId, bar, position) {
      const result = session.applyEdit((draft) => addPoint(draft, laneId, bar * ticksPerBar, position));
      if (result.isApplied) selectPoint({ laneId, index: result.value });
    },
    commitDrag(drag) {
      session.applyEdit((draft) => applyDrag(draft, drag));
      if (drag.kind === 'move') selectClips(drag.clipIds);
      if (drag.kind === 'point') selectPoint({ laneId: drag.laneId, index: drag.index });
      countDrag();
    },
    showLane(address) {
      const result = session.applyEdit((draft) => addLane(draft, address));
      const lane = result.isApplied
        ? findById(session.getProject().automationLanes, result.value)
        : undefined;
      if (!lane) return;
      setExpandedIds((ids) => [...new Set([...ids, getLaneOwnerId(session.getProject(), lane)])]);
      setScrollTarget({ rowId: lane.id });
    },
  };
}
