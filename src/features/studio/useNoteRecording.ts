// Connects a view that is played live to controllers and to the TransportBar's record button.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { getSourceName } from '../../project/lookups';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { RecordOptionsSheet } from './RecordOptionsSheet';
import type { RecordAction } from './TransportBar';
import { useOpenProject } from './useOpenProject';

/** While the view is focused, controllers play `sourceId`, or the selected kit without it. */
export function useNoteRecording(sourceId?: string): RecordAction {
  const { performance } = useRuntime();
  const isFocused = useIsFocused();
  const isArmed = useStore(performance.store, (state) => state.isRecording);
  const slot = useSelection((selection) => selection.patternSlot);
  const targetName = useOpenProject((project) => (sourceId ? getSourceName(project, sourceId) : 'pad hits'));

  useEffect(() => {
    if (isFocused) performance.setInputTarget(sourceId ? { kind: 'source', sourceId } : { kind: 'kit' });
  }, [isFocused, performance, sourceId]);

  function startRecording(): void {
    performance.startRecording();
    AccessibilityInfo.announceForAccessibility(`Recording ${targetName} into pattern ${slot}`);
  }

  return {
    label: sourceId ? 'Record notes' : 'Record pad hits',
    isArmed,
    armedStatus: `Recording ${sourceId ? 'notes' : 'pads'} · Pattern ${slot}`,
    OptionsSheet: RecordOptionsSheet,
    onPress: isArmed ? performance.stopRecording : startRecording,
  };
}
