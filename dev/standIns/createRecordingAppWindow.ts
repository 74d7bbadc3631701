// The AppWindow stand-in.
import type { AppWindow } from '../../src/platform/AppWindow';

export type RecordingAppWindow = AppWindow &
  Readonly<{ state: { isKeptAwake: boolean; gestureExclusion: Readonly<{ top: number; height: number }> } }>;

export function createRecordingAppWindow(): RecordingAppWindow {
  const state = { isKeptAwake: false, gestureExclusion: { top: 0, height: 0 } };
  return {
    state,
    setKeepAwake(isOn) {
      state.isKeptAwake = isOn;
    },
    setGestureExclusion(top, height) {
      state.gestureExclusion = { top, height };
    },
  };
}
