// The Haptics stand-in.
import type { HapticKind, Haptics } from '../../src/platform/Haptics';

export type RecordingHaptics = Haptics & Readonly<{ playedKinds: readonly HapticKind[] }>;

export function createRecordingHaptics(): RecordingHaptics {
  const playedKinds: HapticKind[] = [];
  return {
    playedKinds,
    playHaptic(kind) {
      playedKinds.push(kind);
    },
  };
}
