// Records the microphone straight into a pad. Closing the sheet keeps what has been recorded.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PadSlot } from '../../project/schema';
import { MAXIMUM_PAD_RECORDING_SECONDS } from '../../runtime/recording/createPadRecorder';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { SheetPanel, type SheetFooter } from '../controls/BottomSheet';
import { Overlay, useOverlay } from '../controls/Overlay';
import { InputPanel } from '../recording/InputPanel';
import { MicrophoneDenied } from '../recording/MicrophoneDenied';
import { useInput, useOpenInput } from '../recording/useInput';

/** Without `pad`, the recording goes to an empty one. */
type PanelProps = Readonly<{ pad?: PadSlot }>;

function RecordPanel({ pad }: PanelProps): ReactElement {
  const { input, padRecorder } = useRuntime();
  const { dismiss } = useOverlay();
  const inputStatus = useInput((state) => state.status);
  const sourceName = useInput((state) => state.source?.name);
  const isRecording = useStore(padRecorder.store, ({ kind }) => kind === 'input');
  useEffect(() => padRecorder.stopRecording, [padRecorder]);
  useOpenInput();
  const heading = { overline: 'Record into', title: pad ? `Pad ${pad.index + 1}` : 'A new pad' };

  async function recordPad(): Promise<void> {
    if (await padRecorder.recordToPad('input', pad?.id)) dismiss();
  }

  if (inputStatus === 'denied')
    return (
      <SheetPanel {...heading} hasOwnScrolling>
        <MicrophoneDenied onDismiss={() => dismiss()} />
      </SheetPanel>
    );
  const readyNote = pad?.sampleId ? 'Replaces this pad’s sound' : 'Opening silence is trimmed';
  const recordFooter: SheetFooter = {
    label: isRecording ? 'Stop recording' : 'Start recording',
    note: isRecording ? `Up to ${MAXIMUM_PAD_RECORDING_SECONDS / 60} minutes` : readyNote,
    icon: isRecording ? 'stop' : 'record',
    isLive: true,
    onPress: isRecording ? padRecorder.stopRecording : () => void recordPad(),
  };
  // A call or an unplugged headset closes the input.
  const armFooter: SheetFooter = {
    label: 'Arm',
    note: 'Opens the input',
    icon: 'microphone',
    isBusy: inputStatus === 'opening',
    onPress: () => void input.openMicrophone(),
  };
  return (
    <SheetPanel
      {...heading}
      hasAxis={false}
      status={isRecording ? 'Recording' : sourceName}
      footer={isRecording || inputStatus === 'open' ? recordFooter : armFooter}
    >
      <View style={styles.input}>
        <InputPanel isRecording={isRecording} />
      </View>
    </SheetPanel>
  );
}

export function PadRecordSheet({
  pad,
  onClose,
}: PanelProps & Readonly<{ onClose: () => void }>): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <RecordPanel pad={pad} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ input: { paddingVertical: SPACING.md } });
