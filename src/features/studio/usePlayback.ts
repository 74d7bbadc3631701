// Reads the transport's state.
import { useStore } from 'zustand';
import type { PlaybackState } from '../../runtime/playback/createPlayback';
import { useRuntime } from '../../runtime/RuntimeContext';

export function usePlayback<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useRuntime().playback.store, selector);
}
