// An audio clip's waveform with the audio either side of it, and handles for its trim and fades.
import { createPicture, Picture, Skia, type SkPoint } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../core/numbers';
import { getTicksPerBar } from '../../core/ticks';
import { setClipValue } from '../../project/edits/audioClips';
import { trimClip } from '../../project/edits/clips';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getBarMs, getEndBar } from '../../sequencer/clipTiming';
import { useColors } from '../../theme/useColors';
import { fillRect, strokeLines, type DrawingContext } from '../controls/canvasDrawing';
import type { Point } from '../controls/pinch';
import { SkiaPanel } from '../controls/SkiaPanel';
import { useLayout } from '../controls/useLayout';
import { useMeasuredSize, type Size } from '../controls/useMeasuredSize';
import { usePlayhead } from '../studio/Playhead';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import { getSourceLevel } from './clipDrawing';
import type { AudioContent, ShownClip } from './timelineRows';

const HEIGHT = 108;
const COMPACT_HEIGHT = 80;
const TOP = 10;
const TRIM_HANDLE_WIDTH = 14;
const TRIM_HANDLE_HEIGHT = 36;
const FADE_HANDLE_RADIUS = 5.5;
const TOUCH_RADIUS = 32;
const DRAG_DISTANCE = 4;
/** The share of the clip's length that is shown either side of it. */
const CONTEXT_RATIO = 0.12;
const FADE_CURVE_POINTS = 16;

/** The x of each handle. */
type Handles = Readonly<{ start: number; end: number; fadeIn: number; fadeOut: number }>;
type HandleName = keyof Handles;

function findHandle(handles: Handles, { x, y }: Point, height: number): HandleName | undefined {
  'worklet';
  const [first, second] = y < height / 3 ? (['fadeIn', 'fadeOut'] as const) : (['start', 'end'] as const);
  const name = Math.abs(handles[first] - x) <= Math.abs(handles[second] - x) ? first : second;
  return Math.abs(handles[name] - x) <= TOUCH_RADIUS ? name : undefined;
}

/** A trim handle takes its fade along. */
function moveHandle(
  handles: Handles,
  name: HandleName,
  x: number,
  minimumX: number,
  maximumX: number,
): Handles {
  'worklet';
  const { start, end, fadeIn, fadeOut } = handles;
  if (name === 'fadeIn') return { ...handles, fadeIn: clampNumber(x, start, fadeOut) };
  if (name === 'fadeOut') return { ...handles, fadeOut: clampNumber(x, fadeIn, end) };
  const edge = name === 'start' ? clampNumber(x, minimumX, end - 2) : clampNumber(x, start + 2, maximumX);
  return name === 'start'
    ? { ...handles, start: edge, fadeIn: Math.min(end, fadeIn + edge - start) }
    : { ...handles, end: edge, fadeOut: Math.max(start, fadeOut + edge - end) };
}

function drawEditor(
  context: DrawingContext,
  { height }: Size,
  columns: readonly SkPoint[],
  handles: Handles,
): void {
  'worklet';
  const { colors, canvas, paint } = context;
  const { start, end, fadeIn, fadeOut } = handles;
  fillRect(context, colors.surface, start, TOP, end - start, height - TOP);
  strokeLines(
    context,
    colors.border,
    columns.filter(({ x }) => x < start || x > end),
    1,
  );
  strokeLines(
    context,
    colors.text,
    columns.filter(({ x }) => x >= start && x <= end),
    1,
  );
  const listCurve = (edgeX: number, fullX: number): SkPoint[] =>
    Array.from({ length: FADE_CURVE_POINTS + 1 }, (_, index) => ({
      x: edgeX + ((fullX - edgeX) * index) / FADE_CURVE_POINTS,
      y: height - (height - TOP) * Math.sin(((index / FADE_CURVE_POINTS) * Math.PI) / 2),
    }));
  strokeLines(
    context,
    colors.textSecondary,
    [...listCurve(start, fadeIn), ...listCurve(end, fadeOut).reverse()],
    1,
    true,
  );
  for (const [edgeX, left] of [
    [start, start - TRIM_HANDLE_WIDTH],
    [end, end],
  ] as const) {
    fillRect(context, colors.text, edgeX - 1, TOP, 2, height - TOP);
    fillRect(context, colors.text, left, height - TRIM_HANDLE_HEIGHT, TRIM_HANDLE_WIDTH, TRIM_HANDLE_HEIGHT);
    fillRect(context, colors.background, left + TRIM_HANDLE_WIDTH / 2 - 0.5, height - 25, 1, 14);
  }
  for (const x of [fadeIn, fadeOut]) {
    paint.setColor(Skia.Color(colors.text));
    canvas.drawCircle(x, TOP, FADE_HANDLE_RADIUS, paint);
    paint.setColor(Skia.Color(colors.background));
    canvas.drawCircle(x, TOP, FADE_HANDLE_RADIUS - 1.5, paint);
  }
}

type EditorProps = Readonly<{
  clip: ShownClip;
  content: AudioContent;
  levels: readonly number[];
  onSeek: (bar: number) => void;
}>;

/** Hidden from screen readers: the rows under it set the same values. */
export function ClipWaveformEditor({ clip, content, levels, onSeek }: EditorProps): ReactElement {
  const { session } = useRuntime();
  const colors = useColors();
  const paint = useMemo(() => Skia.Paint(), []);
  const { margin, isCompactHeight } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const ticksPerBar = useOpenProject((project) => getTicksPerBar(project.timeSig));
  const playhead = usePlayhead(usePlayback(({ mode }) => mode === 'song'));
  const restingTick = usePlayback(({ startTick }) => startTick);
  const pointsPerBar = Math.max(1, size.width) / (clip.lengthBars * (1 + 2 * CONTEXT_RATIO));
  const firstBar = clip.startBar - CONTEXT_RATIO * clip.lengthBars;
  const minimumX = (clip.edgeLimits.start - firstBar) * pointsPerBar;
  const maximumX = (clip.edgeLimits.end - firstBar) * pointsPerBar;

  const restingHandles = useMemo((): Handles => {
    const start = (clip.startBar - firstBar) * pointsPerBar;
    const end = (getEndBar(clip) - firstBar) * pointsPerBar;
    const fadeScale =
      pointsPerBar * Math.min(1, clip.lengthBars / (content.fadeInBars + content.fadeOutBars));
    return {
      start,
      end,
      fadeIn: start + content.fadeInBars * fadeScale,
      fadeOut: end - content.fadeOutBars * fadeScale,
    };
  }, [clip, content, firstBar, pointsPerBar]);
  const columns = useMemo(() => {
    const middleY = (size.height + TOP) / 2;
    const columnMs = content.msPerBar / pointsPerBar;
    return Array.from({ length: size.width }, (_, x) => x + 0.5)
      .filter((x) => x >= minimumX && x <= maximumX)
      .flatMap((x) => {
        const level = getSourceLevel(
          content,
          levels,
          content.offsetMs + (x - restingHandles.start) * columnMs,
          columnMs,
        );
        const halfHeight = 0.4 + level * (size.height - TOP) * 0.4;
        return [
          { x, y: middleY - halfHeight },
          { x, y: middleY + halfHeight },
        ];
      });
  }, [size, content, levels, pointsPerBar, minimumX, maximumX, restingHandles]);

  const handles = useSharedValue(restingHandles);
  const heldName = useSharedValue<HandleName | undefined>(undefined);
  useEffect(() => handles.set(restingHandles), [handles, restingHandles]);

  function commitHandle(name: HandleName, moved: Handles): void {
    session.applyEdit((project) => {
      const convertToMs = (width: number): number => (width / pointsPerBar) * getBarMs(project);
      if (name === 'fadeIn')
        setClipValue(project, clip.id, 'fadeInMs', convertToMs(moved.fadeIn - moved.start));
      else if (name === 'fadeOut')
        setClipValue(project, clip.id, 'fadeOutMs', convertToMs(moved.end - moved.fadeOut));
      else trimClip(project, clip.id, name, firstBar + moved[name] / pointsPerBar);
    });
  }

  const pan = usePanGesture({
    testID: 'clip-waveform-drag',
    activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE],
    onBegin: ({ x, y }) => heldName.set(findHandle(restingHandles, { x, y }, size.height)),
    onUpdate: ({ translationX }) => {
      const name = heldName.get();
      if (name)
        handles.set(
          moveHandle(restingHandles, name, restingHandles[name] + translationX, minimumX, maximumX),
        );
    },
    onDeactivate: ({ canceled }) => {
      const name = heldName.get();
      if (canceled) handles.set(restingHandles);
      else if (name) scheduleOnRN(commitHandle, name, handles.get());
    },
  });
  const tap = useTapGesture({
    testID: 'clip-waveform-tap',
    maxDistance: 2 * DRAG_DISTANCE,
    onActivate: ({ x }) => scheduleOnRN(onSeek, Math.max(0, firstBar + x / pointsPerBar)),
  });

  const picture = useDerivedValue(() =>
    createPicture(
      (canvas) => drawEditor({ canvas, paint, colors, labelFont: null }, size, columns, handles.get()),
      size,
    ),
  );
  const playheadPicture = useDerivedValue(() =>
    createPicture((canvas) => {
      const x = ((playhead.get() ?? restingTick) / ticksPerBar - firstBar) * pointsPerBar;
      fillRect({ canvas, paint, colors, labelFont: null }, colors.accent, x - 0.75, TOP, 1.5, size.height);
    }, size),
  );

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)} touchAction="pan-y">
      <SkiaPanel
        aria-hidden
        testID="clip-waveform"
        onLayout={handleLayout}
        style={{ height: isCompactHeight ? COMPACT_HEIGHT : HEIGHT, marginHorizontal: margin }}
      >
        {() => (
          <>
            <Picture picture={picture} />
            <Picture picture={playheadPicture} />
          </>
        )}
      </SkiaPanel>
    </GestureDetector>
  );
}
