// The playing position as bar.beat.step, over one mark for each beat of the bar.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getTicksPerBar, getTicksPerBeat, TICKS_PER_STEP, type TimeSignature } from '../../core/ticks';
import { CELL_GAP, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { SharedText } from '../controls/SharedText';
import { usePlayhead } from './Playhead';
import { useOpenProject } from './useOpenProject';
import { usePlayback } from './usePlayback';

const MARKS_WIDTH = 52;
/** Fits "999.4.4". */
const TEXT_WIDTH = 64;

export function formatPosition(tick: number, timeSig: TimeSignature): string {
  'worklet';
  const bar = Math.floor(tick / getTicksPerBar(timeSig));
  const beat = Math.floor((tick % getTicksPerBar(timeSig)) / getTicksPerBeat(timeSig));
  const step = Math.floor((tick % getTicksPerBeat(timeSig)) / TICKS_PER_STEP);
  return `${bar + 1}.${beat + 1}.${step + 1}`;
}

export function TransportPosition(): ReactElement {
  const styles = useStyles();
  const playhead = usePlayhead();
  const timeSig = useOpenProject((project) => project.timeSig);
  const restingTick = usePlayback(({ mode, startTick }) => (mode === 'song' ? startTick : 0));
  const [beatCount] = timeSig;
  const markPitch = (MARKS_WIDTH + CELL_GAP) / beatCount;
  const markSize = { width: markPitch - CELL_GAP };

  const text = useDerivedValue(() => formatPosition(playhead.get() ?? restingTick, timeSig));
  const beatIndex = useDerivedValue(() => {
    const tick = playhead.get();
    return tick === undefined ? -1 : Math.floor(tick / getTicksPerBeat(timeSig)) % beatCount;
  });
  const liveMarkStyle = useAnimatedStyle(() => ({
    opacity: beatIndex.get() < 0 ? 0 : 1,
    transform: [{ translateX: beatIndex.get() * markPitch }],
  }));

  return (
    <View style={styles.position}>
      <SharedText testID="transport-position" text={text} variant="largeValue" />
      <View style={styles.marks}>
        {Array.from({ length: beatCount }, (_, index) => (
          <View key={index} style={[styles.mark, markSize]} />
        ))}
        <Animated.View style={[styles.mark, styles.liveMark, markSize, liveMarkStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { width: TEXT_WIDTH, marginLeft: SPACING.sm, gap: SPACING.xs, paddingBottom: SPACING.xs },
  marks: { flexDirection: 'row', gap: CELL_GAP },
  mark: { height: 4, backgroundColor: colors.border },
  liveMark: { position: 'absolute', backgroundColor: colors.accent },
}));
