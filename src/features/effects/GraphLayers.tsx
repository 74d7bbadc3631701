// The Skia layers of an effect's graph: grid, spectrum, curves and the live readout.
import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { clampNumber } from '../../core/numbers';
import type { ParameterValues } from '../../core/parameters';
import type { Colors } from '../../theme/colors';
import type { ReadableValue } from '../controls/ReadableValue';
import { traceVerticalLine, type DrawingFrame, type EffectDrawing } from './drawings/effectDrawing';
import { convertHzToRatio } from './drawings/responseDrawings';

const SPECTRUM_FLOOR_DB = -96;
/** The ratio of the height that a full-scale band reaches. */
const SPECTRUM_TOP_RATIO = 0.85;
const SPECTRUM_BAR_WIDTH = 2;
const FULL_REDUCTION_DB = 24;
const REDUCTION_BAR_WIDTH = 10;

export type GraphSignals = Readonly<{
  values: ReadableValue<ParameterValues>;
  spectrumDb: ReadableValue<readonly number[]>;
  readout: ReadableValue<number>;
}>;

type GraphLayersProps = GraphSignals &
  Readonly<{ drawing: EffectDrawing; frame: DrawingFrame; colors: Colors; isBypassed: boolean }>;

function buildGridPath({ xMarks, yMarks }: EffectDrawing, frame: DrawingFrame): string {
  return [
    'M0 0',
    ...xMarks.map(({ ratio }) => traceVerticalLine(frame, ratio, 0, 1)),
    ...yMarks.map(({ ratio }) => `M0 ${(1 - ratio) * frame.height}h${frame.width}`),
  ].join('');
}

function buildSpectrumPath(spectrumDb: readonly number[], frame: DrawingFrame): string {
  'worklet';
  let path = 'M0 0';
  spectrumDb.forEach((levelDb, index) => {
    const levelRatio = clampNumber(1 - levelDb / SPECTRUM_FLOOR_DB, 0, 1);
    path += traceVerticalLine(frame, (index + 0.5) / spectrumDb.length, 0, levelRatio * SPECTRUM_TOP_RATIO);
  });
  return path;
}

function buildReadoutPath(kind: EffectDrawing['readout'], readout: number, frame: DrawingFrame): string {
  'worklet';
  if (kind === undefined || readout === 0) return 'M0 0';
  if (kind === 'cutoff') return traceVerticalLine(frame, convertHzToRatio(readout), 0, 1);
  const reductionRatio = Math.min(1, Math.abs(readout) / FULL_REDUCTION_DB);
  return traceVerticalLine(frame, 1 - REDUCTION_BAR_WIDTH / 2 / frame.width, 1, 1 - reductionRatio);
}

export function GraphLayers({
  drawing,
  frame,
  colors,
  isBypassed,
  values,
  spectrumDb,
  readout,
}: GraphLayersProps): ReactElement {
  const { buildPaths, readout: readoutKind } = drawing;
  const paths = useDerivedValue(() => buildPaths(values.get(), frame));
  const curve = useDerivedValue(() => paths.get().curve);
  const detail = useDerivedValue(() => paths.get().detail);
  const spectrum = useDerivedValue(() => buildSpectrumPath(spectrumDb.get(), frame));
  const readoutPath = useDerivedValue(() => buildReadoutPath(readoutKind, readout.get(), frame));
  return (
    <>
      <Path
        path={buildGridPath(drawing, frame)}
        style="stroke"
        strokeWidth={1}
        color={colors.surfaceRaised}
      />
      <Path path={spectrum} style="stroke" strokeWidth={SPECTRUM_BAR_WIDTH} color={colors.border} />
      <Path path={detail} style="stroke" strokeWidth={1} color={colors.textDisabled} />
      <Path
        path={readoutPath}
        style="stroke"
        strokeWidth={readoutKind === 'reduction' ? REDUCTION_BAR_WIDTH : 1}
        color={colors.accent}
      />
      <Path
        path={curve}
        style="stroke"
        strokeWidth={2.25}
        strokeJoin="round"
        color={isBypassed ? colors.textDisabled : colors.text}
      />
    </>
  );
}
