// The AppWindow stand-in.
import type { AppWindow, HorizontalInsets } from '../../src/platform/AppWindow';

export type RecordingAppWindow = AppWindow &
  Readonly<{
    state: {
      isKeptAwake: boolean;
      gestureExclusion: Readonly<{ top: number; height: number }>;
      gestureInsets: HorizontalInsets;
    };
  }>;

export function createRecordingAppWindow(): RecordingAppWindow {
  const state = {
    isKeptAwake: false,
    gestureExclusion: { top: 0, height: 0 },
    gestureInsets: { left: 0, right: 0 },
  };
  return {
    state,
    setKeepAwake(isOn) {
      state.isKeptAwake = isOn;
    },
    setGestureExclusion(top, height) {
      state.gestureExclusion = { top, height };
    },
    getGestureInsets: async () => state.gestureInsets,
  };
}
