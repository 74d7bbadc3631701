// The Record screen's heading, with the state of the input and the time of the take.
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getTicksPerBar } from '../../core/ticks';
import { getNextTakeNumber } from '../../recording/takeEdits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../controls/Icon';
import { ScreenHeader } from '../controls/ScreenHeader';
import { SharedText } from '../controls/SharedText';
import { Text, TextScaleContext } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { usePlayhead } from '../studio/Playhead';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import { useInput } from './useInput';

const CLOCK_WIDTH = 118;

function formatClock(milliseconds: number): string {
  'worklet';
  const tenths = Math.floor(Math.max(0, milliseconds) / 100);
  return `${Math.floor(tenths / 600)}:${String(Math.floor(tenths / 10) % 60).padStart(2, '0')}.${tenths % 10}`;
}

function TakeClock(): ReactElement {
  const { phase, takeStartedAtMs } = useStore(useRuntime().recorder.store);
  const isRecording = phase === 'recording';
  const { margin, isCompactWidth } = useLayout();
  const ticksPerBar = useOpenProject((project) => getTicksPerBar(project.timeSig));
  const startTick = usePlayback((state) => (state.mode === 'song' ? state.startTick : 0));
  const playhead = usePlayhead();
  const nowMs = useSharedValue(0);
  const { setActive } = useFrameCallback(() => nowMs.set(Date.now()), false);
  useEffect(() => setActive(isRecording), [isRecording, setActive]);
  const clockText = useDerivedValue(() => formatClock(isRecording ? nowMs.get() - takeStartedAtMs : 0));
  const barText = useDerivedValue(() => `Bar ${Math.floor((playhead.get() ?? startTick) / ticksPerBar) + 1}`);
  return (
    <View style={[styles.clock, { right: margin }]}>
      <SharedText
        text={clockText}
        variant="readout"
        align="right"
        color={isRecording ? 'text' : 'textSecondary'}
        style={!isCompactWidth && styles.largeClock}
      />
      <SharedText text={barText} variant="label" align="right" color="textSecondary" />
    </View>
  );
}

function useStatusText(): Readonly<{ text: string; isLive: boolean }> {
  const status = useInput((state) => state.status);
  const phase = useStore(useRuntime().recorder.store, (state) => state.phase);
  const isCountingIn = usePlayback((state) => state.phase === 'starting');
  const takeNumber = useOpenProject(getNextTakeNumber);
  if (phase === 'saving') return { text: 'Saving the take', isLive: false };
  if (phase !== 'idle')
    return { text: isCountingIn ? 'Counting in' : `Recording take ${takeNumber}`, isLive: true };
  if (status === 'open') return { text: 'Armed · check your level', isLive: true };
  return {
    text: { denied: 'No input', opening: 'Opening the input', closed: 'Not armed' }[status],
    isLive: false,
  };
}

export function RecordHeader({ onBack }: Readonly<{ onBack: () => void }>): ReactElement {
  const projectName = useOpenProject((project) => project.name);
  const isDenied = useInput((state) => state.status === 'denied');
  const { text, isLive } = useStatusText();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  const status = (
    <View style={styles.status}>
      {isLive && <Icon name="record" size={11} color="accent" />}
      <Text variant="label" color={isLive ? 'accent' : 'textSecondary'} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
  return (
    <View>
      <ScreenHeader overline={projectName} title="Record" status={status} onBack={onBack} />
      <TextScaleContext value={1}>{!isDenied && <TakeClock />}</TextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  clock: { position: 'absolute', bottom: SPACING.xs, width: CLOCK_WIDTH, pointerEvents: 'none' },
  largeClock: { fontSize: 28, lineHeight: 34, height: 34 },
});
