// Connects the TransportBar's record button to the recording of control moves.
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { RecordAction } from '../studio/TransportBar';

export function useAutomationRecording(): RecordAction {
  const { automation } = useRuntime();
  const isArmed = useStore(automation.store, (state) => state.isRecording);

  function startRecording(): void {
    if (automation.startRecording())
      AccessibilityInfo.announceForAccessibility('Recording control moves into the song');
  }

  return {
    label: 'Record automation',
    isArmed,
    armedStatus: 'Recording moves',
    onPress: isArmed ? automation.stopRecording : startRecording,
  };
}
