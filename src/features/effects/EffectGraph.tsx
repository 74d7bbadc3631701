// An effect's drawing in one canvas, with its axes and what the engine reports about it.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { ParameterValues } from '../../core/parameters';
import type { Effect } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { formatDecibels } from '../controls/parameterText';
import type { ReadableValue } from '../controls/ReadableValue';
import { SharedText } from '../controls/SharedText';
import { SkiaPanel } from '../controls/SkiaPanel';
import { Text, useTextScale } from '../controls/Text';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { useEngineStatus } from '../studio/useEngineStatus';
import { useSampleRate } from '../studio/useSampleRate';
import type { DrawingFrame, EffectDrawing } from './drawings/effectDrawing';
import { GraphLayers, type GraphSignals } from './GraphLayers';
import { useAudibleValues } from './useAudibleValues';

const MINIMUM_HEIGHT = 168;
const REDUCTION_WIDTH = 60;
const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 14;
/** The labels lie outside the plot, where no curve can cross them. */
const Y_AXIS_WIDTH = 36;
const X_AXIS_HEIGHT = LABEL_HEIGHT + SPACING.sm;

type EffectGraphProps = Readonly<{
  effect: Effect;
  drawing: EffectDrawing;
  /** Controls that lie over the graph. They replace its caption. */
  renderOverlay?: (frame: DrawingFrame, values: ReadableValue<ParameterValues>) => ReactNode;
}>;

function useGraphSignals(effect: Effect, hasSpectrum = false): GraphSignals {
  const { audioEngine } = useRuntime().ports;
  const isFocused = useIsFocused();
  const spectrumDb = useSharedValue<readonly number[]>([]);
  const readout = useSharedValue(0);
  useEffect(() => {
    if (!hasSpectrum || !isFocused) return;
    audioEngine.setSpectrumTap(effect.id);
    return () => audioEngine.setSpectrumTap(undefined);
  }, [audioEngine, effect.id, hasSpectrum, isFocused]);
  useEngineStatus((status) => {
    if (hasSpectrum) spectrumDb.set(status.spectrumDb);
    readout.set(status.effectReadouts.get(effect.id) ?? 0);
  });
  return { values: useAudibleValues(effect), spectrumDb, readout };
}

function ReductionText({ readout }: Pick<GraphSignals, 'readout'>): ReactElement {
  const text = useDerivedValue(() => formatDecibels(-Math.abs(readout.get())));
  return (
    <>
      <Text variant="label" color="textSecondary">
        Reduction
      </Text>
      <SharedText
        text={text}
        variant="smallValue"
        align="right"
        style={{ width: REDUCTION_WIDTH * useTextScale() }}
      />
    </>
  );
}

export function EffectGraph({ effect, drawing, renderOverlay }: EffectGraphProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const signals = useGraphSignals(effect, drawing.hasSpectrum);
  const [size, handleLayout] = useMeasuredSize();
  const frame = { ...size, sampleRate: useSampleRate() };
  return (
    <View style={styles.graph}>
      {!renderOverlay && (
        <View aria-hidden style={styles.captionRow}>
          <Text variant="label" color="textSecondary" style={styles.caption}>
            {drawing.caption}
          </Text>
          {drawing.readout === 'reduction' && <ReductionText readout={signals.readout} />}
        </View>
      )}
      <View onLayout={handleLayout} style={styles.plot}>
        <SkiaPanel accessibilityRole="image" accessibilityLabel={drawing.caption} style={styles.canvas}>
          {() =>
            size.width > 0 && (
              <GraphLayers
                {...signals}
                drawing={drawing}
                frame={frame}
                colors={colors}
                isBypassed={effect.bypass}
              />
            )
          }
        </SkiaPanel>
        {size.width > 0 && renderOverlay?.(frame, signals.values)}
      </View>
      <View aria-hidden style={[styles.yAxis, { height: size.height }]}>
        {drawing.yMarks.map(({ ratio, label }) => (
          <Text
            key={label}
            variant="scale"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            style={[styles.yLabel, { bottom: ratio * size.height - LABEL_HEIGHT / 2 }]}
          >
            {label}
          </Text>
        ))}
      </View>
      <View aria-hidden style={styles.xAxis}>
        {drawing.xMarks.map(({ ratio, label }) => (
          <Text
            key={label}
            variant="scale"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            style={[styles.xLabel, { left: ratio * size.width - LABEL_WIDTH / 2 }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  graph: { flex: 1, minHeight: MINIMUM_HEIGHT, paddingLeft: Y_AXIS_WIDTH },
  plot: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  canvas: { position: 'absolute', inset: 0 },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
    marginRight: SPACING.sm,
  },
  caption: { flex: 1 },
  yAxis: { position: 'absolute', left: 0, bottom: X_AXIS_HEIGHT, width: Y_AXIS_WIDTH },
  yLabel: { position: 'absolute', right: SPACING.xs + SPACING.xxs },
  xAxis: { height: X_AXIS_HEIGHT },
  xLabel: { position: 'absolute', top: SPACING.xs, width: LABEL_WIDTH, textAlign: 'center' },
}));
