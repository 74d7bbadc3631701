// The message across Idea Rec's empty grid.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IdeaRecorderState } from '../../runtime/idea/createIdeaRecorder';
import { BusyBars } from '../controls/BusyBars';
import { Text } from '../controls/Text';
import { MODE_TEXTS } from './modeTexts';
import { useIdeaRecorder } from './useIdeaDraft';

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

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
