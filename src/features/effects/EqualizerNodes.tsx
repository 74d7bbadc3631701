// The equalizer's nodes over its graph. A drag sets a band's frequency and gain, and a pinch sets its width.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../core/numbers';
import { defineFrequency } from '../../core/parameterBuilders';
import type { ParameterValues } from '../../core/parameters';
import { EQ_BAND_TYPE, getEqBandParameterIds } from '../../mixer/effects/equalizer';
import { readEqBands, type EqBand } from '../../mixer/effects/filterResponse';
import type { ParameterChange } from '../../runtime/automation/createAutomation';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { formatDecibels, formatNumber, formatParameterValue } from '../controls/parameterText';
import type { ReadableValue } from '../controls/ReadableValue';
import { SharedText } from '../controls/SharedText';
import { Text } from '../controls/Text';
import { useParameterWriter } from '../studio/useParameter';
import type { DrawingFrame } from './drawings/effectDrawing';
import {
  convertGainToRatio,
  convertHzToRatio,
  convertRatioToHz,
  GAIN_SPAN_DB,
} from './drawings/responseDrawings';

const NODE_SIZE = 24;
const SELECTED_NODE_SIZE = 28;
const DRAG_START_DISTANCE = 2;
const FREQUENCY = defineFrequency('frequency', 'Frequency', 1000);

type NodesProps = Readonly<{
  effectId: string;
  /** As committed. */
  bands: readonly EqBand[];
  selectedIndex: number;
  onSelect: (bandIndex: number) => void;
  frame: DrawingFrame;
  values: ReadableValue<ParameterValues>;
}>;

export function isCutBand({ type }: EqBand): boolean {
  'worklet';
  return type === EQ_BAND_TYPE.lowCut || type === EQ_BAND_TYPE.highCut;
}

/** A cut has no gain, so its node shows its resonance: the response at the cutoff. */
function getNodeDb(band: EqBand): number {
  'worklet';
  return isCutBand(band) ? 20 * Math.log10(band.q) : band.gainDb;
}

function describeBand(band: EqBand): string {
  'worklet';
  const setting = isCutBand(band) ? `Q ${formatNumber(band.q, 2)}` : formatDecibels(band.gainDb);
  return `${formatParameterValue(FREQUENCY, band.frequencyHz)}  ${setting}`;
}

function BandNode({
  effectId,
  band,
  bandIndex,
  selectedIndex,
  onSelect,
  frame,
  values,
}: NodesProps & Readonly<{ band: EqBand; bandIndex: number }>): ReactElement {
  const styles = useStyles();
  const { previewChanges, commitChanges } = useParameterWriter();
  const isSelected = bandIndex === selectedIndex;

  const listChanges = (offsetX: number, offsetY: number): ParameterChange[] => {
    const ids = getEqBandParameterIds(bandIndex);
    const frequencyHz = convertRatioToHz(convertHzToRatio(band.frequencyHz) + offsetX / frame.width);
    const nodeDb = getNodeDb(band) - (offsetY / frame.height) * GAIN_SPAN_DB;
    const level = isCutBand(band)
      ? { param: ids.q, value: 10 ** (nodeDb / 20) }
      : { param: ids.gain, value: nodeDb };
    return [{ param: ids.frequency, value: frequencyHz }, level].map((change) => ({
      ...change,
      targetId: effectId,
    }));
  };
  const previewOffset = (offsetX: number, offsetY: number): void =>
    previewChanges(listChanges(offsetX, offsetY));
  const commitOffset = (offsetX: number, offsetY: number): void =>
    commitChanges(listChanges(offsetX, offsetY));
  const selectBand = (): void => onSelect(bandIndex);

  const drag = usePanGesture({
    minDistance: DRAG_START_DISTANCE,
    maxPointers: 1,
    onBegin: () => scheduleOnRN(selectBand),
    onUpdate: (event) => scheduleOnRN(previewOffset, event.translationX, event.translationY),
    onDeactivate: (event) => scheduleOnRN(commitOffset, event.translationX, event.translationY),
  });
  const placement = useAnimatedStyle(() => {
    const audibleBand = readEqBands(values.get())[bandIndex] ?? band;
    const yRatio = clampNumber(convertGainToRatio(getNodeDb(audibleBand)), 0, 1);
    return {
      transform: [
        { translateX: convertHzToRatio(audibleBand.frequencyHz) * frame.width },
        { translateY: (1 - yRatio) * frame.height },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        accessibilityRole="button"
        accessibilityLabel={`Band ${bandIndex + 1} node, ${describeBand(band)}`}
        accessibilityHint="Selects the band for the knobs below"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={selectBand}
        style={[styles.target, isSelected && styles.selectedTarget, placement]}
      >
        <View style={[styles.node, isSelected && styles.selectedNode]}>
          <Text
            variant="smallValue"
            color={isSelected ? 'background' : 'text'}
            maxFontSizeMultiplier={1}
            selectable={false}
          >
            {bandIndex + 1}
          </Text>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

export function EqualizerNodes(props: NodesProps): ReactElement {
  const { effectId, bands, selectedIndex, values } = props;
  const styles = useStyles();
  const { previewChanges, commitChanges } = useParameterWriter();
  const pinchScale = useSharedValue(1);
  const text = useDerivedValue(() => {
    const band = readEqBands(values.get())[selectedIndex];
    return band ? describeBand(band) : '';
  });

  // Spreading the fingers widens the band, which lowers its Q.
  const listChanges = (scale: number): ParameterChange[] => [
    {
      targetId: effectId,
      param: getEqBandParameterIds(selectedIndex).q,
      value: (bands[selectedIndex]?.q ?? 1) / scale,
    },
  ];
  const previewScale = (scale: number): void => previewChanges(listChanges(scale));
  const commitScale = (scale: number): void => commitChanges(listChanges(scale));
  const pinch = usePinchGesture({
    onActivate: () => pinchScale.set(1),
    onUpdate: (event) => {
      pinchScale.set(event.scale);
      scheduleOnRN(previewScale, event.scale);
    },
    onDeactivate: () => scheduleOnRN(commitScale, pinchScale.get()),
  });

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={styles.layer}>
        <SharedText text={text} variant="smallValue" align="right" style={styles.readout} />
        {bands.map((band, bandIndex) => (
          <BandNode key={bandIndex} {...props} band={band} bandIndex={bandIndex} />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', inset: 0 },
  readout: { paddingTop: SPACING.sm, paddingRight: SPACING.lg },
  target: {
    position: 'absolute',
    top: -TOUCH_TARGET / 2,
    left: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedTarget: { zIndex: 1, borderWidth: 1, borderColor: colors.textDisabled },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  selectedNode: { width: SELECTED_NODE_SIZE, height: SELECTED_NODE_SIZE, backgroundColor: colors.text },
}));
