// Follows the engine's status, which arrives once a frame, while the screen is focused.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { EngineStatus } from '../../audio/AudioEngine';
import { useRuntime } from '../../runtime/RuntimeContext';

/** `onStatus` writes shared values; it must not cause a React commit for each call. */
export function useEngineStatus(onStatus: (status: EngineStatus) => void): void {
  const { audioEngine } = useRuntime().ports;
  const isFocused = useIsFocused();
  const handleStatus = useEffectEvent(onStatus);
  useEffect(() => {
    if (!isFocused) return;
    return audioEngine.subscribe((event) => {
      if (event.type === 'status') handleStatus(event.status);
    });
  }, [audioEngine, isFocused]);
}
