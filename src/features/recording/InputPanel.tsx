// The live waveform of the input over its level meter, in one canvas.
import { DashPathEffect, Line, Path, Rect, Text as SkiaText, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { convertDbToFaderPosition } from '../../core/decibels';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { formatNumber } from '../controls/parameterText';
import { SkiaPanel, useSkiaFont } from '../controls/SkiaPanel';
import { useLayout } from '../controls/useLayout';
import { buildWaveformPath } from '../controls/Waveform';
import { useInputLevels, type InputLevels, type InputMeter } from './useInputLevels';

const WAVEFORM_HEIGHT = 104;
const COMPACT_WAVEFORM_HEIGHT = 56;
const METER_AREA_HEIGHT = 46;
const METER_GAP = 10;
const METER_HEIGHT = 12;
const SEGMENT_PITCH = 3;
const CLIP_CELL_WIDTH = 10;
/** Where the newest audio is drawn, as a share of the width. */
const NOW_RATIO = 0.77;
const GRID_LINE_COUNT = 6;
const SCALE_MARKS_DB = [-48, -24, -18, -12, -6, -3, 0];
const SCALE_CHARACTER_WIDTH = 6;

type DrawingProps = Readonly<{ levels: InputLevels; width: number; colors: Colors }>;

function getMeterRatio(levelDb: number): number {
  'worklet';
  return Math.min(1, convertDbToFaderPosition(levelDb) / convertDbToFaderPosition(0));
}

function LiveWaveform({
  levels: { history },
  width,
  height,
  colors,
  isRecording,
}: DrawingProps & Readonly<{ height: number; isRecording: boolean }>): ReactElement {
  const nowX = Math.round(width * NOW_RATIO);
  const path = useDerivedValue(() => {
    const peaks: number[] = [];
    // The square root keeps a quiet voice visible.
    for (const peak of history.get()) peaks.push(-Math.sqrt(peak), Math.sqrt(peak));
    return peaks.length === 0 ? 'M0 0' : buildWaveformPath(peaks, nowX, height, 0.9);
  });
  return (
    <>
      <Rect x={0} y={0} width={width} height={height} color={colors.surface} />
      {Array.from({ length: GRID_LINE_COUNT }, (_, index) => (
        <Rect
          key={index}
          x={Math.round(((index + 0.5) * width) / GRID_LINE_COUNT)}
          y={0}
          width={1}
          height={height}
          color={colors.divider}
        />
      ))}
      <Rect x={0} y={height / 2 - 0.5} width={width} height={1} color={colors.border} />
      <Path path={path} color={isRecording ? colors.accent : colors.textDisabled} />
      <Rect
        x={nowX}
        y={0}
        width={1.5}
        height={height}
        color={isRecording ? colors.accent : colors.textSecondary}
      />
      {isRecording && <Path path={`M${nowX - 3.5} 0h8.5l-4.25 6Z`} color={colors.accent} />}
    </>
  );
}

type MeterProps = DrawingProps & Readonly<{ x: number; top: number; font: SkFont | null }>;

function Meter({ levels: { meter }, x, top, width, colors, font }: MeterProps): ReactElement {
  const barWidth = width - CLIP_CELL_WIDTH - SEGMENT_PITCH;
  const y = top + METER_HEIGHT / 2;
  const getX = (level: keyof Omit<InputMeter, 'isClipping'>): number => {
    'worklet';
    return x + Math.round((getMeterRatio(meter.get()[level]) * barWidth) / SEGMENT_PITCH) * SEGMENT_PITCH;
  };
  const peakEnd = useDerivedValue(() => ({ x: getX('peakDb'), y }));
  const rmsEnd = useDerivedValue(() => ({ x: getX('rmsDb'), y }));
  const holdX = useDerivedValue(() => Math.max(x, getX('holdDb') - SEGMENT_PITCH));
  const clipColor = useDerivedValue(() => (meter.get().isClipping ? colors.accent : colors.surfaceRaised));
  const layers = [
    [{ x: x + barWidth, y }, colors.surfaceRaised],
    [peakEnd, colors.textDisabled],
    [rmsEnd, colors.text],
  ] as const;
  return (
    <>
      {layers.map(([end, color]) => (
        <Line key={color} p1={{ x, y }} p2={end} color={color} strokeWidth={METER_HEIGHT}>
          <DashPathEffect intervals={[SEGMENT_PITCH - 1, 1]} />
        </Line>
      ))}
      <Rect x={holdX} y={top} width={SEGMENT_PITCH - 1} height={METER_HEIGHT} color={colors.text} />
      <Rect
        x={x + width - CLIP_CELL_WIDTH}
        y={top}
        width={CLIP_CELL_WIDTH}
        height={METER_HEIGHT}
        color={clipColor}
      />
      {SCALE_MARKS_DB.flatMap((levelDb) => {
        const markX = Math.round(x + getMeterRatio(levelDb) * barWidth);
        const text = formatNumber(levelDb);
        return [
          <Rect key={text} x={markX} y={top + METER_HEIGHT + 2} width={1} height={4} color={colors.border} />,
          <SkiaText
            key={`${text} label`}
            x={markX - (text.length * SCALE_CHARACTER_WIDTH) / 2}
            y={top + METER_HEIGHT + 18}
            text={text}
            font={font}
            color={colors.textSecondary}
          />,
        ];
      })}
    </>
  );
}

type InputPanelProps = Readonly<{
  isRecording: boolean;
  /** The waveform then takes the height that is left. */
  isFilling?: boolean;
}>;

export function InputPanel({ isRecording, isFilling }: InputPanelProps): ReactElement {
  const colors = useColors();
  const levels = useInputLevels();
  const font = useSkiaFont('mono', 10);
  const { margin, isCompactHeight } = useLayout();
  const waveformHeight = isCompactHeight ? COMPACT_WAVEFORM_HEIGHT : WAVEFORM_HEIGHT;
  return (
    <SkiaPanel
      accessible
      accessibilityRole="image"
      accessibilityLabel="Input level"
      style={{ minHeight: waveformHeight + METER_AREA_HEIGHT, flexGrow: isFilling ? 1 : 0 }}
    >
      {({ width, height }) => (
        <>
          <LiveWaveform
            levels={levels}
            width={width}
            height={height - METER_AREA_HEIGHT}
            colors={colors}
            isRecording={isRecording}
          />
          <Meter
            levels={levels}
            x={margin}
            top={height - METER_AREA_HEIGHT + METER_GAP}
            width={width - 2 * margin}
            colors={colors}
            font={font}
          />
        </>
      )}
    </SkiaPanel>
  );
}
