// Idea Rec: a hum or a beatbox becomes an editable pattern.
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PropertyBreak, PropertyList } from '../features/controls/PropertyList';
import { Screen } from '../features/controls/Screen';
import { SegmentedControl } from '../features/controls/SegmentedControl';
import { INSTRUMENT_TEXT_SCALE, TextScaleContext } from '../features/controls/Text';
import { useLayout } from '../features/controls/useLayout';
import { EventTools } from '../features/idea/EventTools';
import { IdeaFooter } from '../features/idea/IdeaFooter';
import { IdeaHeader } from '../features/idea/IdeaHeader';
import { IdeaMessage } from '../features/idea/IdeaMessage';
import { IdeaPanel } from '../features/idea/IdeaPanel';
import { IdeaSourceRows } from '../features/idea/IdeaSourceRows';
import { ListeningPanel } from '../features/idea/ListeningPanel';
import { ResultRows, SoundRows } from '../features/idea/ResultRows';
import { useIdeaAudition } from '../features/idea/useIdeaAudition';
import { useIdeaDraft, useIdeaRecorder } from '../features/idea/useIdeaDraft';
import { MicrophoneDenied } from '../features/recording/MicrophoneDenied';
import { useInput, useOpenInput } from '../features/recording/useInput';
import { ProjectGate } from '../features/studio/ProjectGate';
import type { StackScreenProps } from '../navigation/routes';
import type { Sample } from '../project/schema';
import { useRuntime } from '../runtime/RuntimeContext';
import { SPACING } from '../theme/metrics';

const MODE_CHOICES = [
  { value: 'drums', label: 'Beatbox to drums' },
  { value: 'melody', label: 'Hum to notes' },
] as const;

function IdeaRecContent({ navigation }: StackScreenProps<'IdeaRec'>): ReactElement {
  const { ideaRecorder, input } = useRuntime();
  const { isLandscape, isCompactHeight, margin } = useLayout();
  const mode = useIdeaRecorder((state) => state.mode);
  const isRecording = useIdeaRecorder((state) => state.phase === 'recording');
  const isDenied = useInput((state) => state.status === 'denied');
  const draft = useIdeaDraft();
  const heardSeconds = useIdeaAudition(draft);
  const { result } = draft;
  const [selection, setSelection] = useState<Readonly<{ sample?: Sample; eventId?: number }>>({});
  const selectedId = selection.sample === result?.idea.sample ? selection.eventId : undefined;
  useEffect(() => {
    void ideaRecorder.resumeDraft();
    return ideaRecorder.stopRecording;
  }, [ideaRecorder]);
  useOpenInput();

  // Three drum rows need less height than a melody's rows or the input meter.
  const hasLowPanel = mode === 'drums' && result !== undefined && !isRecording && !isCompactHeight;
  const header = <IdeaHeader result={result} onBack={navigation.goBack} />;
  if (isDenied) {
    // An existing recording needs no microphone, so dismissing this stays on the screen.
    return (
      <Screen>
        {header}
        <MicrophoneDenied onDismiss={input.closeInput} />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <View style={isLandscape || hasLowPanel ? styles.fill : styles.upperPane}>
          <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
            {header}
            <View style={{ paddingHorizontal: margin }}>
              <SegmentedControl
                label="Mode"
                choices={MODE_CHOICES}
                value={mode}
                isDisabled={isRecording}
                onChange={(nextMode) => {
                  setSelection({});
                  void ideaRecorder.setMode(nextMode);
                }}
              />
            </View>
            {isRecording ? (
              <ListeningPanel />
            ) : (
              <View style={[styles.panel, { paddingHorizontal: margin }]}>
                <IdeaPanel
                  result={result}
                  heardSeconds={heardSeconds}
                  selectedId={selectedId}
                  onSelect={(eventId) => setSelection({ sample: result?.idea.sample, eventId })}
                >
                  <IdeaMessage />
                </IdeaPanel>
              </View>
            )}
          </TextScaleContext>
        </View>
        <View style={styles.fill}>
          <PropertyList>
            {result && <EventTools result={result} eventId={selectedId} />}
            {result && <ResultRows draft={draft} result={result} />}
            {!result && mode === 'melody' && <SoundRows draft={draft} />}
            {result && <PropertyBreak />}
            <IdeaSourceRows draft={draft} />
          </PropertyList>
          <IdeaFooter draft={draft} />
        </View>
      </View>
    </Screen>
  );
}

export function IdeaRecScreen(props: StackScreenProps<'IdeaRec'>): ReactElement {
  return (
    <ProjectGate title="Idea Rec" purpose="turn your voice into a pattern">
      <IdeaRecContent {...props} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  upperPane: { flex: 1.35 },
  sideBySide: { flexDirection: 'row' },
  panel: { flex: 1, paddingBottom: SPACING.sm },
});
