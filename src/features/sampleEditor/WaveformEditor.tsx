// The sample's waveform. A drag moves an edge or scrolls, a pinch zooms and a tap plays a slice.
import { useEffect, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { FrameRange } from '../../core/frameRange';
import { formatCount } from '../../core/text';
import { findZeroCrossing } from '../../library/audioEdits';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useColors } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { SkiaPanel, useSkiaFont } from '../controls/SkiaPanel';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { useSamplePeaks } from '../studio/useSamplePeaks';
import { WaveformDrawing, type LoadedPeaks } from './WaveformDrawing';
import {
  convertXToFrame,
  findEdgeAt,
  findSliceIndex,
  FLAG_TOP,
  getFramesPerPoint,
  listRulerMarks,
  moveEdge,
  createConstrainedView,
  SIDE_INSET,
} from './waveformView';

const OVERVIEW_BIN_COUNT = 360;
const BINS_PER_VIEW = 600;
const DRAG_DISTANCE = 4;
/** An edge snaps by no more than both of these, so that a deep zoom reaches any frame. */
const SNAP_SECONDS = 0.005;
const SNAP_POINTS = 6;

type Drag = Readonly<{ x: number; view: FrameRange; isOnOverview: boolean; edgeIndex: number }>;
type Pinch = Readonly<{ spread: number; spanFrames: number; anchorFrame: number }>;

/** Reads the view and as much again on each side, so that a scroll has something to show. */
function useDetailPeaks({ filePath, frameCount }: Sample, view: FrameRange): LoadedPeaks | undefined {
  const { peaks, messages } = useRuntime();
  const [loaded, setLoaded] = useState<LoadedPeaks>();
  useEffect(() => {
    const controller = new AbortController();
    const span = view.endFrame - view.startFrame;
    const startFrame = Math.max(0, Math.floor(view.startFrame - span));
    const endFrame = Math.min(frameCount, Math.ceil(view.endFrame + span));
    const binCount = Math.ceil((endFrame - startFrame) * Math.min(1, BINS_PER_VIEW / span));
    void messages
      .reportRejection(
        peaks.readPeaks(
          { sample: { filePath, frameCount }, startFrame, endFrame, binCount },
          controller.signal,
        ),
        'The audio could not be read.',
      )
      .then((values) => controller.signal.aborted || setLoaded(values && { startFrame, endFrame, values }));
    return () => controller.abort();
  }, [peaks, messages, filePath, frameCount, view]);
  return loaded;
}

type WaveformEditorProps = Readonly<{
  sample: Sample;
  view: FrameRange;
  /** The selection's start, the slice markers and the selection's end, in frames. */
  edges: readonly number[];
  sliceLabels: readonly string[];
  positionSeconds: ReadableValue<number>;
  isDisabled: boolean;
  onViewChange: (view: FrameRange) => void;
  onEdgesChange: (edges: readonly number[]) => void;
  onPlaySlice: (index: number) => void;
  style: StyleProp<ViewStyle>;
}>;

export function WaveformEditor(props: WaveformEditorProps): ReactElement {
  const { sample, view, edges, sliceLabels, positionSeconds, isDisabled, onViewChange, onPlaySlice } = props;
  const { frameCount, sampleRate } = sample;
  const { messages, ports } = useRuntime();
  const colors = useColors();
  const font = useSkiaFont('monoMedium', 10);
  const [{ width }, handleLayout] = useMeasuredSize();
  const overviewPeaks = useSamplePeaks(sample, OVERVIEW_BIN_COUNT);
  const detailPeaks = useDetailPeaks(sample, view);
  const liveView = useSharedValue(view);
  const liveEdges = useSharedValue(edges);
  const drag = useSharedValue<Drag | undefined>(undefined);
  const pinch = useSharedValue<Pinch | undefined>(undefined);
  const playheadFrame = useDerivedValue(() => positionSeconds.get() * sampleRate);
  useEffect(() => liveView.set(view), [liveView, view]);
  useEffect(() => liveEdges.set(edges), [liveEdges, edges]);

  async function snapEdge(index: number, movedEdges: readonly number[]): Promise<void> {
    const frame = (index === edges.length - 1 ? movedEdges.at(-1) : movedEdges[index]) ?? 0;
    const radius = Math.floor(
      Math.min(SNAP_SECONDS * sampleRate, SNAP_POINTS * getFramesPerPoint(view, width)),
    );
    const snapped = await messages.reportRejection(
      findZeroCrossing(ports.audioEngine, sample, frame, radius),
    );
    // The drawing returns to the saved edges if the change is refused.
    liveEdges.set(edges);
    props.onEdgesChange(moveEdge(edges, index, snapped ?? frame, frameCount));
  }
  const commitEdge = (index: number, movedEdges: readonly number[]): void => void snapEdge(index, movedEdges);

  const pan = usePanGesture({
    testID: 'waveform-drag',
    minDistance: DRAG_DISTANCE,
    onBegin: ({ x, y }) => {
      const isOnOverview = y < FLAG_TOP;
      const edgeIndex = isOnOverview || isDisabled ? -1 : findEdgeAt(edges, liveView.get(), width, x);
      drag.set({ x, view: liveView.get(), isOnOverview, edgeIndex });
    },
    onTouchesDown: () => pinch.set(undefined),
    onTouchesMove: ({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      const spread = Math.max(SIDE_INSET, Math.abs(first.x - second.x));
      const centerX = (first.x + second.x) / 2;
      const current = liveView.get();
      const start = pinch.get() ?? {
        spread,
        spanFrames: current.endFrame - current.startFrame,
        anchorFrame: convertXToFrame(current, width, centerX),
      };
      const anchorRatio = (centerX - SIDE_INSET) / (width - 2 * SIDE_INSET);
      pinch.set(start);
      drag.set(undefined);
      liveEdges.set(edges);
      liveView.set(
        createConstrainedView(
          frameCount,
          (start.spanFrames * start.spread) / spread,
          start.anchorFrame,
          anchorRatio,
        ),
      );
    },
    onUpdate: ({ x }) => {
      const start = drag.get();
      if (!start) return;
      const shownRange = start.isOnOverview ? { startFrame: 0, endFrame: frameCount } : start.view;
      const shift = (x - start.x) * getFramesPerPoint(shownRange, width);
      const { startFrame, endFrame } = start.view;
      if (start.edgeIndex >= 0)
        liveEdges.set(moveEdge(edges, start.edgeIndex, (edges[start.edgeIndex] ?? 0) + shift, frameCount));
      else
        liveView.set(
          createConstrainedView(
            frameCount,
            endFrame - startFrame,
            startFrame + (start.isOnOverview ? shift : -shift),
            0,
          ),
        );
    },
    onDeactivate: () => {
      const edgeIndex = drag.get()?.edgeIndex ?? -1;
      if (edgeIndex >= 0) scheduleOnRN(commitEdge, edgeIndex, liveEdges.get());
      else scheduleOnRN(onViewChange, liveView.get());
    },
    // A symmetric pinch never moves far enough to activate the pan.
    onFinalize: () => {
      if (pinch.get()) scheduleOnRN(onViewChange, liveView.get());
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_DISTANCE,
    onActivate: ({ x, y }) => {
      const index = findSliceIndex(edges, convertXToFrame(liveView.get(), width, x));
      if (y >= FLAG_TOP && index >= 0) scheduleOnRN(onPlaySlice, index);
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <SkiaPanel
        accessible
        accessibilityRole="image"
        accessibilityLabel={`Waveform, ${formatCount(edges.length - 1, 'slice')}`}
        accessibilityActions={sliceLabels.map((_, index) => ({
          name: `${index}`,
          label: `Play slice ${index + 1}`,
        }))}
        onAccessibilityAction={({ nativeEvent }) => onPlaySlice(Number(nativeEvent.actionName))}
        onLayout={handleLayout}
        style={props.style}
      >
        {(size) => (
          <WaveformDrawing
            scene={{ ...size, colors, font, frameCount, view: liveView, edges: liveEdges, playheadFrame }}
            overviewPeaks={overviewPeaks}
            detailPeaks={detailPeaks}
            sliceLabels={sliceLabels}
            rulerMarks={listRulerMarks(view, sampleRate)}
          />
        )}
      </SkiaPanel>
    </GestureDetector>
  );
}
