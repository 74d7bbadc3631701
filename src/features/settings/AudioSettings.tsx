// The audio buffer size with its delay, and the default export format.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { BUFFER_FRAME_COUNTS } from '../../runtime/settings';
import { SPACING } from '../../theme/metrics';
import { formatNumber } from '../controls/parameterText';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Text } from '../controls/Text';
import { useSampleRate } from '../studio/useSampleRate';

const BUFFER_CHOICES = BUFFER_FRAME_COUNTS.map((value) => ({ value, label: String(value) }));
const BIT_DEPTH_CHOICES = ([16, 24] as const).map((value) => ({ value, label: `${value}-bit` }));

export function BufferSetting(): ReactElement {
  const { settings } = useRuntime();
  const frameCount = useStore(settings.store, (values) => values.bufferFrameCount);
  const delayMs = (1000 * frameCount) / useSampleRate();
  return (
    <PropertyRow label="Buffer">
      <SegmentedControl
        label="Buffer size"
        choices={BUFFER_CHOICES}
        value={frameCount}
        onChange={(bufferFrameCount) => settings.update({ bufferFrameCount })}
      />
      <Text variant="note" color="textSecondary" style={styles.note}>
        {`${formatNumber(delayMs, 1)} ms of delay. Choose a larger buffer if you hear crackles.`}
      </Text>
    </PropertyRow>
  );
}

export function BitDepthSetting(): ReactElement {
  const { settings } = useRuntime();
  const bitDepth = useStore(settings.store, (values) => values.exportBitDepth);
  return (
    <PropertyRow label="Export">
      <SegmentedControl
        label="Default bit depth"
        choices={BIT_DEPTH_CHOICES}
        value={bitDepth}
        onChange={(exportBitDepth) => settings.update({ exportBitDepth })}
      />
    </PropertyRow>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: SPACING.xs, paddingBottom: SPACING.md } });
