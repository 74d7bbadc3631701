// What Idea Rec says in each phase: its heading, the message across the empty grid, and the recording's clock.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { formatCount } from '../../core/text';
import type { IdeaMode } from '../../idea/idea';
import type { IdeaRecorderState } from '../../runtime/idea/createIdeaRecorder';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { MAXIMUM_IDEA_SECONDS } from '../../transcription/detectMelody';
import { usePatternSlot } from '../beat/useBeatData';
import { BusyBars } from '../controls/BusyBars';
import { ScreenHeader } from '../controls/ScreenHeader';
import { SharedText } from '../controls/SharedText';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { InputPanel } from '../recording/InputPanel';
import { usePlayback } from '../studio/Playhead';
import { useOpenProject } from '../studio/useOpenProject';
import { getIdeaSeconds } from './ideaLayout';
import { useIdeaRecorder, type IdeaResult } from './useIdeaDraft';

const MODE_TEXTS: Readonly<
  Record<IdeaMode, Readonly<{ noun: string; title: string; prompt: string; advice: string }>>
> = {
  melody: {
    noun: 'note',
    title: 'Hum, sing or whistle',
    prompt: 'It becomes notes that you can edit.',
    advice: 'Hold the phone closer and hum\none note at a time.',
  },
  drums: {
    noun: 'hit',
    title: 'Beatbox a rhythm',
    prompt: '“B” is a kick, “ka” a snare and “ts” a hi-hat.',
    advice: 'Hold the phone closer and make\neach sound short and sharp.',
  },
};

function describeStatus({ phase, mode, idea }: IdeaRecorderState): string {
  if (phase === 'ready' && idea) {
    const seconds = getIdeaSeconds(idea.sample.durationMs).toFixed(1);
    return `${formatCount(idea.events.length, MODE_TEXTS[mode].noun)} found · ${seconds} s`;
  }
  if (phase === 'analyzing') return 'Working it out';
  return phase === 'recording' || phase === 'teaching' ? 'Listening' : 'Voice to pattern';
}

export function IdeaHeader({
  result,
  onBack,
}: Readonly<{ result: IdeaResult | undefined; onBack: () => void }>): ReactElement {
  const { playback } = useRuntime();
  const projectName = useOpenProject((project) => project.name);
  const slot = usePatternSlot();
  const status = useIdeaRecorder(describeStatus);
  const isPlaying = usePlayback((state) => state.phase !== 'stopped');
  return (
    <ScreenHeader
      overline={`${projectName} · Pattern ${result?.plan.slots[0] ?? slot}`}
      title="Idea Rec"
      status={status}
      onBack={onBack}
      actions={
        result && [
          {
            icon: isPlaying ? 'stop' : 'play',
            label: isPlaying ? 'Stop' : 'Play',
            isFilled: true,
            onPress: playback.togglePlayback,
          },
        ]
      }
    />
  );
}

function getMessage({
  phase,
  mode,
}: Pick<IdeaRecorderState, 'phase' | 'mode'>): readonly [title: string, detail: string] {
  const { noun, title, prompt, advice } = MODE_TEXTS[mode];
  if (phase === 'ready') return ['Nothing detected, try again', advice];
  if (phase === 'analyzing') return [`Finding the ${noun}s`, 'It all happens on this phone.'];
  if (phase === 'failed') return ['That could not be read', 'Retry it, or make a new recording.'];
  return [title, prompt];
}

export function IdeaMessage(): ReactElement {
  const phase = useIdeaRecorder((state) => state.phase);
  const mode = useIdeaRecorder((state) => state.mode);
  const [title, detail] = getMessage({ phase, mode });
  return (
    <>
      {phase === 'analyzing' && <BusyBars />}
      <Text accessibilityRole="header" variant="name" style={styles.centered}>
        {title}
      </Text>
      <Text variant="note" color="textSecondary" style={styles.centered}>
        {detail}
      </Text>
    </>
  );
}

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
  centered: { textAlign: 'center' },
  listening: { flex: 1 },
  clock: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
