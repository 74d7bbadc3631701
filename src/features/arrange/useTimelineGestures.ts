// The timeline's gestures. They run on the UI thread, and a drag reaches the project once, on release.
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useRuntime } from '../../runtime/RuntimeContext';
import { LONG_PRESS_MS } from '../../theme/motion';
import { getPinchScale, type FingerPair, type Point } from '../controls/pinch';
import type { ReadableValue } from '../controls/ReadableValue';
import {
  beginDrag,
  beginLongPressDrag,
  updateDrag,
  type DragOrigin,
  type EditDrag,
  type TimelineDrag,
} from './timelineDrag';
import {
  convertXToBar,
  convertYToPosition,
  findClipAt,
  findPointAt,
  findRowAt,
  getOverviewPointsPerBar,
  getVisibleBarCount,
  HEADER_WIDTH,
  snapBar,
  zoomViewport,
  type TimelineFrame,
  type TimelineView,
  type Viewport,
} from './timelineGeometry';
import type { TimelineRow } from './timelineRows';
import type { ArrangeEditor } from './useArrangeEditor';
import type { ViewportControl } from './useTimelineViewport';

const DRAG_DISTANCE = 6;
/** A clip that is held this near an edge of the rows scrolls them. */
const EDGE_SCROLL_WIDTH = 20;
const EDGE_SCROLL_POINTS_PER_MS = 0.3;

export type TimelineState = Readonly<{
  rows: ReadableValue<readonly TimelineRow[]>;
  /** Stays set after an edit's release, until the committed rows arrive. */
  drag: SharedValue<TimelineDrag | undefined>;
  isTouched: SharedValue<boolean>;
}>;

function getEdgeDirection(position: number, start: number, end: number): number {
  'worklet';
  if (position < start + EDGE_SCROLL_WIDTH) return 1;
  return position > end - EDGE_SCROLL_WIDTH ? -1 : 0;
}

function isEditDrag(drag: TimelineDrag | undefined): drag is EditDrag {
  'worklet';
  return drag !== undefined && drag.kind !== 'scroll' && drag.kind !== 'overview';
}

function handleTap(editor: ArrangeEditor, view: TimelineView, point: Point): void {
  const row = findRowAt(view, editor.rows, point.y);
  const bar = snapBar(view, convertXToBar(view.viewport, point.x));
  if (point.y < view.frame.rowsTop) editor.seekToBar(bar);
  else if (row?.kind === 'lane') {
    const index = findPointAt(view, row, point);
    if (index === undefined) editor.addPointAt(row.id, bar, convertYToPosition(view, row, point.y));
    else editor.tapPoint({ laneId: row.id, index });
  } else {
    const clip = row && findClipAt(view.viewport, row, point.x);
    if (clip) editor.tapClip(clip.id);
    else if (editor.selectedIds.length > 0 || editor.selectedPoint) editor.selectClips([]);
    else editor.seekToBar(bar);
  }
}

export function useTimelineGestures(
  { rows, drag, isTouched }: TimelineState,
  { viewport, setViewport, scrollBy, startFling }: ViewportControl,
  frame: TimelineFrame,
  editor: ArrangeEditor,
): ComposedGesture {
  const { haptics } = useRuntime().ports;
  const { selectedIds } = editor;
  const origin = useSharedValue<DragOrigin>({ x: 0, y: 0, bar: 0 });
  const finger = useSharedValue<Point | undefined>(undefined);
  /** Set from a second finger's first move until the next gesture. */
  const pinch = useSharedValue<Readonly<{ viewport: Viewport; fingers: FingerPair }> | undefined>(undefined);

  const getView = (): TimelineView => {
    'worklet';
    return { frame, viewport: viewport.get() };
  };
  const centerOnOverview = (x: number): void => {
    'worklet';
    const halfBars = getVisibleBarCount(frame, viewport.get().pointsPerBar) / 2;
    setViewport({
      ...viewport.get(),
      startBar: (x - frame.margin) / getOverviewPointsPerBar(frame) - halfBars,
    });
  };

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    const point = finger.get();
    if (!point || !isEditDrag(current)) return;
    const distance = (timeSincePreviousFrame ?? 0) * EDGE_SCROLL_POINTS_PER_MS;
    const x = distance * getEdgeDirection(point.x, HEADER_WIDTH, frame.width);
    const y = current.kind === 'move' ? distance * getEdgeDirection(point.y, frame.rowsTop, frame.height) : 0;
    if (x === 0 && y === 0) return;
    scrollBy({ x, y });
    drag.set(updateDrag(getView(), rows.get(), current, origin.get(), point));
  }, false);

  const startEdit = (isLifted: boolean): void => {
    edgeScrolling.setActive(true);
    if (isLifted) haptics.playHaptic('impact');
  };
  const finishEdit = (ended: EditDrag | undefined): void => {
    edgeScrolling.setActive(false);
    if (ended) editor.commitDrag(ended);
  };
  const tapTimeline = (view: TimelineView, point: Point): void => handleTap(editor, view, point);

  const startDrag = (begun: TimelineDrag): void => {
    'worklet';
    drag.set(begun);
    if (isEditDrag(begun)) scheduleOnRN(startEdit, begun.kind === 'move');
  };
  const moveFinger = ({
    x,
    y,
    changeX,
    changeY,
    numberOfPointers,
  }: Point & Readonly<{ changeX: number; changeY: number; numberOfPointers: number }>): void => {
    'worklet';
    const current = drag.get();
    if (!current || numberOfPointers > 1) return;
    finger.set({ x, y });
    if (isEditDrag(current)) drag.set(updateDrag(getView(), rows.get(), current, origin.get(), { x, y }));
    else if (current.kind === 'overview') centerOnOverview(x);
    else scrollBy({ x: changeX, y: changeY });
  };
  const endDrag = ({
    canceled,
    velocityX,
    velocityY,
  }: Readonly<{ canceled: boolean; velocityX: number; velocityY: number }>): void => {
    'worklet';
    const ended = canceled ? undefined : drag.get();
    finger.set(undefined);
    isTouched.set(false);
    if (!isEditDrag(ended)) drag.set(undefined);
    if (ended?.kind === 'scroll') startFling({ x: velocityX, y: velocityY });
    scheduleOnRN(finishEdit, isEditDrag(ended) ? ended : undefined);
  };

  const pan = usePanGesture({
    testID: 'timeline-drag',
    minDistance: DRAG_DISTANCE,
    onBegin: ({ x, y }) => {
      scrollBy({ x: 0, y: 0 });
      origin.set({ x, y, bar: convertXToBar(viewport.get(), x) });
      pinch.set(undefined);
    },
    onTouchesDown: () => pinch.set(undefined),
    onTouchesMove: ({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      const fingers: FingerPair = [
        { x: first.x, y: first.y },
        { x: second.x, y: second.y },
      ];
      const start = pinch.get() ?? { viewport: viewport.get(), fingers };
      const fromX = (start.fingers[0].x + start.fingers[1].x) / 2;
      pinch.set(start);
      drag.set(undefined);
      setViewport(
        zoomViewport(
          { frame, viewport: start.viewport },
          getPinchScale(start.fingers, fingers, 'x'),
          fromX,
          (first.x + second.x) / 2,
        ),
      );
    },
    onActivate: () => {
      isTouched.set(true);
      if (!pinch.get()) startDrag(beginDrag(getView(), rows.get(), selectedIds, origin.get()));
    },
    onUpdate: moveFinger,
    onDeactivate: endDrag,
  });
  const longPressPan = usePanGesture({
    testID: 'timeline-long-press',
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: ({ x, y }) => {
      isTouched.set(true);
      origin.set({ x, y, bar: convertXToBar(viewport.get(), x) });
      startDrag(beginLongPressDrag(getView(), rows.get(), selectedIds, { x, y }));
    },
    onUpdate: moveFinger,
    onDeactivate: endDrag,
  });
  const tap = useTapGesture({
    testID: 'timeline-tap',
    maxDistance: 2 * DRAG_DISTANCE,
    onActivate: ({ x, y }) => {
      if (pinch.get()) return;
      if (y < frame.rulerTop) centerOnOverview(x);
      else scheduleOnRN(tapTimeline, getView(), { x, y });
    },
  });
  return useCompetingGestures(pan, longPressPan, tap);
}
