// Record: takes over the song, and where they go.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../features/controls/Screen';
import { useLayout } from '../features/controls/useLayout';
import { InputPanel } from '../features/recording/InputPanel';
import { MicrophoneDenied } from '../features/recording/MicrophoneDenied';
import { RecordFooter } from '../features/recording/RecordFooter';
import { RecordForm } from '../features/recording/RecordForm';
import { RecordHeader } from '../features/recording/RecordHeader';
import { useInput, useOpenInput } from '../features/recording/useInput';
import { ProjectGate } from '../features/studio/ProjectGate';
import type { StackScreenProps } from '../navigation/routes';
import { useRuntime } from '../runtime/RuntimeContext';

function RecordContent({ navigation, route }: StackScreenProps<'Record'>): ReactElement {
  const { playback, recorder, session } = useRuntime();
  const { isLandscape } = useLayout();
  const isDenied = useInput((state) => state.status === 'denied');
  const isRecording = useStore(recorder.store, (state) => state.phase === 'recording');
  useEffect(() => {
    if (session.getProject().clips.length > 0 && playback.store.getState().phase === 'stopped')
      playback.setMode('song');
    return recorder.stopRecording;
  }, [playback, recorder, session]);
  useOpenInput({ allowsInternal: true });

  const header = <RecordHeader onBack={navigation.goBack} />;
  if (isDenied) {
    return (
      <Screen>
        {header}
        <MicrophoneDenied onDismiss={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <View style={isLandscape && styles.fill}>
          {header}
          <InputPanel isRecording={isRecording} isFilling={isLandscape} />
        </View>
        <View style={styles.fill}>
          <RecordForm channelId={route.params?.channelId} />
          <RecordFooter />
        </View>
      </View>
    </Screen>
  );
}

export function RecordScreen(props: StackScreenProps<'Record'>): ReactElement {
  return (
    <ProjectGate title="Record" purpose="record takes">
      <RecordContent {...props} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
