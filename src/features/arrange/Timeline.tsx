// The timeline: one canvas for the overview, ruler, clips and lanes, under a column of row headers.
import { createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { findById } from '../../core/arrays';
import { clampNumber } from '../../core/numbers';
import { getTicksPerBar, getTicksPerBeat } from '../../core/ticks';
import { useColors } from '../../theme/useColors';
import { SkiaPanel, useSkiaFont } from '../controls/SkiaPanel';
import { useLayout } from '../controls/useLayout';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import type { ZoomHandle } from '../controls/useZoomMenu';
import { usePlayhead } from '../studio/Playhead';
import { useDerivedProjectData, useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import type { ClipSketches } from './clipSketches';
import { useTitleParagraphs } from './clipTitles';
import { RowHeaders } from './RowHeaders';
import { getTimelineAccessibilityProps } from './timelineAccessibility';
import { previewRow, type TimelineDrag } from './timelineDrag';
import { drawOverview, drawPlayhead, drawTimeline } from './timelineDrawing';
import {
  HEADER_WIDTH,
  listVisibleRows,
  RULER_HEIGHT,
  zoomViewport,
  type TimelineFrame,
} from './timelineGeometry';
import { getRowsHeight, getScrollableBarCount, type TimelineRow } from './timelineRows';
import type { ArrangeEditor } from './useArrangeEditor';
import { useTimelineGestures } from './useTimelineGestures';
import { useTimelineViewport } from './useTimelineViewport';

const OVERVIEW_AREA_HEIGHT = 41;

type TimelineProps = Readonly<{ editor: ArrangeEditor; sketches: ClipSketches; ref: Ref<ZoomHandle> }>;

export function Timeline({ editor, sketches, ref }: TimelineProps): ReactElement {
  const { selectedIds, selectedPoint, isSnapOn, scrollTarget, dragCount } = editor;
  const colors = useColors();
  const labelFont = useSkiaFont('monoMedium', 10);
  const titleParagraphs = useTitleParagraphs(editor.rows, sketches);
  const paint = useMemo(() => Skia.Paint(), []);
  const { margin, isLandscape } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const timeSig = useOpenProject((project) => project.timeSig);
  const barCount = useOpenProject(getScrollableBarCount);
  const rowsHeight = getRowsHeight(editor.rows);
  const frame = useMemo((): TimelineFrame => {
    const rulerTop = isLandscape ? 0 : OVERVIEW_AREA_HEIGHT;
    const grid = { ticksPerBar: getTicksPerBar(timeSig), ticksPerBeat: getTicksPerBeat(timeSig), isSnapOn };
    return { ...size, ...grid, margin, rulerTop, rowsTop: rulerTop + RULER_HEIGHT, rowsHeight, barCount };
  }, [size, margin, isLandscape, rowsHeight, barCount, timeSig, isSnapOn]);
  const loop = useDerivedProjectData(({ loopEnabled, loopStartTick, loopEndTick }) =>
    loopEnabled
      ? { startBar: loopStartTick / frame.ticksPerBar, endBar: loopEndTick / frame.ticksPerBar }
      : undefined,
  );
  const playhead = usePlayhead(usePlayback(({ mode }) => mode === 'song'));
  const restingTick = usePlayback(({ startTick }) => startTick);
  const shownTick = useDerivedValue(() => playhead.get() ?? restingTick);

  const rows = useSharedValue<readonly TimelineRow[]>([]);
  const sharedSketches = useSharedValue<ClipSketches>({ notes: {}, levels: {} });
  const drag = useSharedValue<TimelineDrag | undefined>(undefined);
  const isTouched = useSharedValue(false);
  const control = useTimelineViewport(frame, playhead, isTouched);
  const { viewport, setViewport, revealBar } = control;
  const gesture = useTimelineGestures({ rows, drag, isTouched }, control, frame, editor);

  useEffect(() => sharedSketches.set(sketches), [sketches, sharedSketches]);
  useEffect(() => {
    rows.set(editor.rows);
    if (!isTouched.get()) drag.set(undefined);
  }, [editor.rows, dragCount, rows, drag, isTouched]);

  const scrollToTarget = useEffectEvent(() => {
    const row = findById(editor.rows, scrollTarget?.rowId);
    if (!row || frame.width === 0) return;
    const { top, height } = row;
    const bar = scrollTarget?.bar;
    scheduleOnUI(() => {
      const lowestScrollY = top + height - (frame.height - frame.rowsTop);
      setViewport({ ...viewport.get(), scrollY: clampNumber(viewport.get().scrollY, lowestScrollY, top) });
      if (bar !== undefined) revealBar(bar);
    });
  });
  // A target that was set while the tab was hidden gets its row only when the tab is shown again.
  const hasTargetRow = findById(editor.rows, scrollTarget?.rowId) !== undefined;
  useEffect(() => scrollToTarget(), [scrollTarget, hasTargetRow, size]);

  const zoomBy = (scale: number): void =>
    scheduleOnUI(() =>
      setViewport(zoomViewport({ frame, viewport: viewport.get() }, scale, HEADER_WIDTH, HEADER_WIDTH)),
    );
  useImperativeHandle(ref, () => ({ zoomBy }));

  const visibleRows = useDerivedValue(() =>
    listVisibleRows({ frame, viewport: viewport.get() }, rows.get()).map((row) =>
      previewRow(rows.get(), row, drag.get()),
    ),
  );
  const overviewPicture = useDerivedValue(() =>
    createPicture((canvas) => drawOverview({ canvas, paint, colors, labelFont }, frame, rows.get()), size),
  );
  const timelinePicture = useDerivedValue(() => {
    const current = drag.get();
    const scene = {
      frame,
      viewport: viewport.get(),
      rows: visibleRows.get(),
      sketches: sharedSketches.get(),
      titleParagraphs,
      selectedIds: current?.kind === 'move' ? current.clipIds : selectedIds,
      selectedPoint: current?.kind === 'point' ? current : selectedPoint,
      loop: current?.kind === 'loop' ? current : loop,
    };
    return createPicture((canvas) => drawTimeline({ canvas, paint, colors, labelFont }, scene), size);
  });
  const playheadPicture = useDerivedValue(() =>
    createPicture((canvas) => {
      drawPlayhead(
        { canvas, paint, colors, labelFont },
        { frame, viewport: viewport.get() },
        visibleRows.get(),
        shownTick.get(),
      );
    }, size),
  );

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <SkiaPanel
          {...getTimelineAccessibilityProps(editor, frame, zoomBy)}
          onLayout={handleLayout}
          style={styles.fill}
        >
          {() => (
            <>
              <Picture picture={overviewPicture} />
              <Picture picture={timelinePicture} />
              <Picture picture={playheadPicture} />
            </>
          )}
        </SkiaPanel>
      </GestureDetector>
      <RowHeaders editor={editor} frame={frame} control={control} shownTick={shownTick} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
