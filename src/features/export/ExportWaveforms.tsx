// One waveform for each file of an export, inked up to the render position, with a cursor.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PlannedFile } from '../../export/exportPlan';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { AxisRow } from '../controls/PropertyList';
import type { ReadableValue } from '../controls/ReadableValue';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { Waveform, type Peaks } from '../controls/Waveform';

const MASTER_HEIGHT = 60;
const SINGLE_FILE_HEIGHT = 132;
const STEM_HEIGHT = 22;
const CURSOR_HEAD_SIZE = 5;

type ExportWaveformsProps = Readonly<{
  files: readonly PlannedFile[];
  peaks: readonly Peaks[] | undefined;
  /** 0-1. The part beyond it is dimmed. */
  progress: number;
  /** 0-1, or undefined for no cursor. */
  cursorRatio: ReadableValue<number | undefined>;
}>;

function getRowHeight(index: number, fileCount: number): number {
  if (index > 0) return STEM_HEIGHT;
  return fileCount === 1 ? SINGLE_FILE_HEIGHT : MASTER_HEIGHT;
}

const WaveformRows = memo(function WaveformRows({
  files,
  peaks,
}: Pick<ExportWaveformsProps, 'files' | 'peaks'>) {
  const styles = useStyles();
  return files.map(({ stripId }, index) => (
    <View key={stripId} style={[styles.row, { height: getRowHeight(index, files.length) }]}>
      <Waveform peaks={peaks?.[index]} style={styles.waveform} />
    </View>
  ));
});

export function ExportWaveforms({ files, peaks, progress, cursorRatio }: ExportWaveformsProps): ReactElement {
  const styles = useStyles();
  // The button variant has less tracking, for the narrow column that large text leaves.
  const { hasLargeText } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  const cursorStyle = useAnimatedStyle(() => {
    const ratio = cursorRatio.get();
    return { opacity: ratio === undefined ? 0 : 1, transform: [{ translateX: (ratio ?? 0) * width }] };
  });
  const labels = files.map(({ stripId, label }, index) => (
    <View key={stripId} style={[styles.label, { height: getRowHeight(index, files.length) }]}>
      <Text
        variant={hasLargeText ? 'button' : 'label'}
        weight={index === 0 ? 'medium' : undefined}
        color={index === 0 ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {label}
      </Text>
    </View>
  ));
  return (
    <AxisRow leading={labels}>
      <View onLayout={handleLayout}>
        <WaveformRows files={files} peaks={peaks} />
        <View style={[styles.unrendered, { left: progress * width }]} />
        <Animated.View style={[styles.cursor, cursorStyle]}>
          <View style={styles.cursorHead} />
        </Animated.View>
      </View>
    </AxisRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { maxWidth: '100%', paddingLeft: SPACING.xs, justifyContent: 'center' },
  row: { paddingVertical: 3 },
  waveform: { flex: 1 },
  unrendered: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    opacity: 0.78,
    backgroundColor: colors.background,
  },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1.5,
    alignItems: 'center',
    backgroundColor: colors.accent,
  },
  cursorHead: {
    marginTop: -CURSOR_HEAD_SIZE,
    borderTopWidth: CURSOR_HEAD_SIZE + 1,
    borderLeftWidth: CURSOR_HEAD_SIZE,
    borderRightWidth: CURSOR_HEAD_SIZE,
    borderColor: 'transparent',
    borderTopColor: colors.accent,
  },
}));
