// The clock and the input's level while Idea Rec records.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { SPACING } from '../../theme/metrics';
import { MAXIMUM_IDEA_SECONDS } from '../../transcription/detectMelody';
import { SharedText } from '../controls/SharedText';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { InputPanel } from '../recording/InputPanel';
import { usePlayback } from '../studio/usePlayback';
import { MODE_TEXTS } from './modeTexts';
import { useIdeaRecorder } from './useIdeaDraft';

export function ListeningPanel(): ReactElement {
  const startedAtMs = useIdeaRecorder((state) => state.startedAtMs);
  const mode = useIdeaRecorder((state) => state.mode);
  const isCountingIn = usePlayback((state) => state.phase === 'starting');
  const { isCompactHeight } = useLayout();
  const clockText = useSharedValue('0.0');
  useFrameCallback(() =>
    clockText.set(Math.min(MAXIMUM_IDEA_SECONDS, (Date.now() - startedAtMs) / 1000).toFixed(1)),
  );
  return (
    <View style={styles.listening}>
      <View style={styles.clock}>
        <SharedText text={clockText} variant={isCompactHeight ? 'readout' : 'largeReadout'} align="center" />
        <Text variant="label" color="accent" accessibilityLiveRegion="polite">
          {isCountingIn ? 'Counting in' : MODE_TEXTS[mode].title}
        </Text>
      </View>
      <InputPanel isRecording />
    </View>
  );
}

const styles = StyleSheet.create({
  listening: { flex: 1 },
  clock: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
