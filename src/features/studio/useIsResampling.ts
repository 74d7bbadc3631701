// Whether the output is being recorded into a pad.
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useIsResampling(): boolean {
  return useStore(useRuntime().padRecorder.store, ({ kind }) => kind === 'resample');
}
