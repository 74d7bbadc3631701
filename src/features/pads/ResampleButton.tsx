// Starts and ends the recording of everything that plays into a pad.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { findKitOfPad, findPad } from '../../project/lookups';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ToolButton } from '../controls/ToolButton';

export function useIsResampling(): boolean {
  return useStore(useRuntime().padRecorder.store, ({ kind }) => kind === 'resample');
}

/** Without `padId`, the result goes to an empty pad. */
export function useResample(): (padId?: string) => Promise<void> {
  const { padRecorder, messages, session } = useRuntime();
  return async (padId) => {
    messages.showToast('Resampling. Play, then tap Finish.');
    const filledPadId = await padRecorder.recordToPad('resample', padId);
    if (filledPadId === undefined) return;
    const project = session.getProject();
    const padNumber = (findPad(project, filledPadId)?.index ?? 0) + 1;
    messages.showToast(`Resampled to pad ${padNumber} of ${findKitOfPad(project, filledPadId)?.name}.`);
  };
}

export function ResampleButton(): ReactElement {
  const { padRecorder } = useRuntime();
  const isResampling = useIsResampling();
  const resample = useResample();
  return (
    <ToolButton
      label="Resample"
      caption={isResampling ? 'Finish' : 'Resample'}
      icon={isResampling ? 'stop' : 'resample'}
      isLatched={isResampling}
      onPress={isResampling ? padRecorder.stopRecording : () => void resample()}
    />
  );
}
