// The Skia drawing of the waveform editor. It follows the view, the edges and the playhead on the UI thread.
import { Group, Path, Rect, Text, type SkFont } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { FrameRange } from '../../core/frameRange';
import { clampNumber } from '../../core/numbers';
import type { Colors } from '../../theme/colors';
import type { ReadableValue } from '../controls/ReadableValue';
import { buildWaveformPath, type Peaks } from '../controls/Waveform';
import {
  convertFrameToX,
  findSliceIndex,
  FLAG_HEIGHT,
  FLAG_TOP,
  HANDLE_HEIGHT,
  HANDLE_WIDTH,
  OVERVIEW_HEIGHT,
  RULER_HEIGHT,
  SIDE_INSET,
  WAVEFORM_TOP,
  type RulerMark,
} from './waveformView';

const FLAG_WIDTH = 20;
const CHARACTER_WIDTH = 6;
const TICKS_PER_RULER_MARK = 5;
/** The guide lines mark half of full scale. */
const GUIDE_LEVEL = 0.5;
/** The part of the height that full scale fills. */
const WAVEFORM_SCALE = 0.94;
/** Keeps the coordinates of what is off screen small at the deepest zoom. */
const OFFSCREEN_DISTANCE = 100;

export type LoadedPeaks = FrameRange & Readonly<{ values: Peaks }>;

type Scene = Readonly<{
  width: number;
  height: number;
  colors: Colors;
  font: SkFont | null;
  frameCount: number;
  view: ReadableValue<FrameRange>;
  edges: ReadableValue<readonly number[]>;
  /** Negative while nothing plays. */
  playheadFrame: ReadableValue<number>;
}>;

type Box = Readonly<{ x: number; y: number; width: number; height: number }>;

/** Extends each bin to the axis, so that a low tone is a solid shape instead of a hairline. */
function extendToAxis(peaks: Peaks): number[] {
  return Array.from(peaks, (peak, index) => (index % 2 === 0 ? Math.min(0, peak) : Math.max(0, peak)));
}

function getClampedX(view: FrameRange, width: number, frame = 0): number {
  'worklet';
  return clampNumber(convertFrameToX(view, width, frame), -OFFSCREEN_DISTANCE, width + OFFSCREEN_DISTANCE);
}

/** The waveform's area between two frames. */
function useRangeBox(
  { view, width, height }: Scene,
  range: ReadableValue<readonly (number | undefined)[]>,
): DerivedValue<Box> {
  return useDerivedValue(() => {
    const [startFrame, endFrame] = range.get();
    const x = getClampedX(view.get(), width, startFrame);
    return {
      x,
      y: WAVEFORM_TOP,
      width: getClampedX(view.get(), width, endFrame) - x,
      height: height - WAVEFORM_TOP - RULER_HEIGHT,
    };
  });
}

function Overview({ scene, peaks }: Readonly<{ scene: Scene; peaks: Peaks | undefined }>): ReactElement {
  const { width, colors, frameCount, view } = scene;
  const innerWidth = width - 2 * SIDE_INSET;
  const path = useMemo(
    () => peaks && buildWaveformPath(extendToAxis(peaks), innerWidth, OVERVIEW_HEIGHT),
    [peaks, innerWidth],
  );
  const window = useDerivedValue(() => ({
    x: (innerWidth * view.get().startFrame) / frameCount,
    y: 0.5,
    width: Math.max(2, (innerWidth * (view.get().endFrame - view.get().startFrame)) / frameCount),
    height: OVERVIEW_HEIGHT,
  }));
  return (
    <Group transform={[{ translateX: SIDE_INSET }]}>
      {path && <Path path={path} color={colors.border} />}
      <Group clip={window}>{path && <Path path={path} color={colors.textSecondary} />}</Group>
      <Rect rect={window} style="stroke" strokeWidth={1} color={colors.text} />
    </Group>
  );
}

function Detail({ scene, peaks }: Readonly<{ scene: Scene; peaks: LoadedPeaks }>): ReactElement {
  const { width, height, colors, view, edges, playheadFrame } = scene;
  const { startFrame, endFrame, values } = peaks;
  const binCount = values.length / 2;
  const waveformHeight = height - WAVEFORM_TOP - RULER_HEIGHT;
  // One unit of the path's x is one bin.
  const path = useMemo(
    () => buildWaveformPath(extendToAxis(values), binCount - 1, waveformHeight, WAVEFORM_SCALE),
    [values, binCount, waveformHeight],
  );
  const transform = useDerivedValue(() => {
    const left = convertFrameToX(view.get(), width, startFrame);
    const scaleX = (convertFrameToX(view.get(), width, endFrame) - left) / binCount;
    return [{ translateX: left }, { translateY: WAVEFORM_TOP }, { scaleX }];
  });
  const selectedRange = useDerivedValue(() => [edges.get()[0], edges.get()[edges.get().length - 1]]);
  const playingRange = useDerivedValue(() => {
    const index = findSliceIndex(edges.get(), playheadFrame.get());
    return index < 0 ? [0, 0] : edges.get().slice(index, index + 2);
  });
  const selectedBox = useRangeBox(scene, selectedRange);
  const playingBox = useRangeBox(scene, playingRange);
  const drawWaveform = (color: string): ReactElement => (
    <Group transform={transform}>
      <Path path={path} color={color} />
    </Group>
  );
  return (
    <>
      {drawWaveform(colors.border)}
      <Rect rect={selectedBox} color={colors.surface} />
      {[-GUIDE_LEVEL, GUIDE_LEVEL].map((level) => (
        <Rect
          key={level}
          x={0}
          y={WAVEFORM_TOP + (waveformHeight * (1 + level * WAVEFORM_SCALE)) / 2}
          width={width}
          height={1}
          color={colors.divider}
        />
      ))}
      <Group clip={selectedBox}>{drawWaveform(colors.text)}</Group>
      <Group clip={playingBox}>{drawWaveform(colors.accent)}</Group>
    </>
  );
}

function SliceFlag({
  scene,
  index,
  label,
}: Readonly<{ scene: Scene; index: number; label: string }>): ReactElement {
  const { width, colors, font, view, edges, playheadFrame } = scene;
  const transform = useDerivedValue(() => [
    {
      translateX:
        index < edges.get().length - 1
          ? getClampedX(view.get(), width, edges.get()[index])
          : -OFFSCREEN_DISTANCE,
    },
  ]);
  const isPlaying = useDerivedValue(() => findSliceIndex(edges.get(), playheadFrame.get()) === index);
  const fill = useDerivedValue(() => (isPlaying.get() ? colors.accent : colors.surfaceActive));
  const labelColor = useDerivedValue(() => (isPlaying.get() ? colors.onAccent : colors.text));
  return (
    <Group transform={transform}>
      <Rect x={0} y={FLAG_TOP} width={FLAG_WIDTH} height={FLAG_HEIGHT} color={fill} />
      <Text
        x={(FLAG_WIDTH - CHARACTER_WIDTH * label.length) / 2}
        y={FLAG_TOP + 15}
        text={label}
        font={font}
        color={labelColor}
      />
    </Group>
  );
}

function Edges({ scene }: Readonly<{ scene: Scene }>): ReactElement {
  const { width, height, colors, view, edges, playheadFrame } = scene;
  const bottom = height - RULER_HEIGHT;
  const edgeXs = useDerivedValue(() => edges.get().map((frame) => getClampedX(view.get(), width, frame)));
  const handleXs = useDerivedValue(() => [
    (edgeXs.get()[0] ?? 0) - HANDLE_WIDTH,
    edgeXs.get()[edgeXs.get().length - 1] ?? 0,
  ]);
  const lines = useDerivedValue(() =>
    edgeXs
      .get()
      .map((x) => `M${x.toFixed(1)} ${FLAG_TOP}V${bottom}`)
      .join(''),
  );
  const handles = useDerivedValue(() =>
    handleXs
      .get()
      .map((x) => `M${x.toFixed(1)} ${bottom}v${-HANDLE_HEIGHT}h${HANDLE_WIDTH}v${HANDLE_HEIGHT}Z`)
      .join(''),
  );
  const trimLines = useDerivedValue(() =>
    [edgeXs.get()[0] ?? 0, edgeXs.get()[edgeXs.get().length - 1] ?? 0]
      .map((x) => `M${x.toFixed(1)} ${FLAG_TOP}V${bottom}`)
      .join(''),
  );
  const grips = useDerivedValue(() =>
    handleXs
      .get()
      .map((x) => `M${(x + 7).toFixed(1)} ${bottom - 14}v-16m4 0v16`)
      .join(''),
  );
  const playheadX = useDerivedValue(() =>
    playheadFrame.get() < 0 ? -OFFSCREEN_DISTANCE : getClampedX(view.get(), width, playheadFrame.get()),
  );
  return (
    <>
      <Path path={lines} style="stroke" strokeWidth={1} color={colors.textSecondary} />
      <Path path={trimLines} style="stroke" strokeWidth={2} color={colors.text} />
      <Path path={handles} color={colors.text} />
      <Path path={grips} style="stroke" strokeWidth={1} color={colors.background} />
      <Rect x={playheadX} y={WAVEFORM_TOP} width={1.5} height={bottom - WAVEFORM_TOP} color={colors.accent} />
    </>
  );
}

function RulerTicks({ scene, marks }: Readonly<{ scene: Scene; marks: readonly RulerMark[] }>): ReactElement {
  const { width, height, colors, frameCount, view } = scene;
  const frames = marks
    .flatMap(({ frame, intervalFrames }) =>
      Array.from(
        { length: TICKS_PER_RULER_MARK },
        (_, index) => frame + (index * intervalFrames) / TICKS_PER_RULER_MARK,
      ),
    )
    .filter((frame) => frame <= frameCount);
  const ticks = useDerivedValue(
    () =>
      frames
        .map((frame) => `M${getClampedX(view.get(), width, frame).toFixed(1)} ${height - RULER_HEIGHT}v3`)
        .join('') || 'M0 0',
  );
  return <Path path={ticks} style="stroke" strokeWidth={1} color={colors.border} />;
}

function RulerLabel({
  scene,
  frame,
  label,
}: Readonly<{ scene: Scene; frame: number; label: string }>): ReactElement {
  const { width, height, colors, font, view } = scene;
  const transform = useDerivedValue(() => [{ translateX: getClampedX(view.get(), width, frame) }]);
  return (
    <Group transform={transform}>
      <Rect x={-0.5} y={height - RULER_HEIGHT} width={1} height={7} color={colors.border} />
      <Text
        x={(-CHARACTER_WIDTH * label.length) / 2}
        y={height - 5}
        text={label}
        font={font}
        color={colors.textSecondary}
      />
    </Group>
  );
}

type WaveformDrawingProps = Readonly<{
  scene: Scene;
  overviewPeaks: Peaks | undefined;
  detailPeaks: LoadedPeaks | undefined;
  sliceLabels: readonly string[];
  rulerMarks: readonly RulerMark[];
}>;

export function WaveformDrawing({
  scene,
  overviewPeaks,
  detailPeaks,
  sliceLabels,
  rulerMarks,
}: WaveformDrawingProps): ReactElement {
  return (
    <>
      <Overview scene={scene} peaks={overviewPeaks} />
      {detailPeaks && <Detail scene={scene} peaks={detailPeaks} />}
      {sliceLabels.map((label, index) => (
        <SliceFlag key={index} scene={scene} index={index} label={label} />
      ))}
      <Edges scene={scene} />
      <RulerTicks scene={scene} marks={rulerMarks} />
      {rulerMarks.map((mark) => (
        <RulerLabel key={mark.label} scene={scene} {...mark} />
      ))}
    </>
  );
}
