// Plays part of a file outside the project, for as long as the screen is focused.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { PreviewOptions } from '../../audio/AudioEngine';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ReadableValue } from '../controls/ReadableValue';
import { useEngineStatus } from '../studio/useEngineStatus';

export type AudioPreview = Readonly<{
  /** Undefined while nothing plays. */
  playing: PreviewOptions | undefined;
  /** Seconds into the file; -1 while nothing plays. */
  positionSeconds: ReadableValue<number>;
  playPreview(options: PreviewOptions): void;
  stopPreview(): void;
}>;

export function useAudioPreview(): AudioPreview {
  const { audioEngine } = useRuntime().ports;
  const isFocused = useIsFocused();
  const [playing, setPlaying] = useState<PreviewOptions>();
  const positionSeconds = useSharedValue(-1);
  useEngineStatus((status) => positionSeconds.set(playing ? (status.previewSeconds ?? -1) : -1));

  if (playing && !isFocused) setPlaying(undefined);

  useEffect(() => {
    if (!playing) return;
    audioEngine.playPreview(playing);
    const unsubscribe = audioEngine.subscribe((event) => {
      const hasFailed = event.type === 'fileError' && event.path === playing.path;
      if (hasFailed || event.type === 'previewEnded' || event.type === 'reset') setPlaying(undefined);
    });
    return () => {
      unsubscribe();
      audioEngine.stopPreview();
      positionSeconds.set(-1);
    };
  }, [audioEngine, playing, positionSeconds]);

  return { playing, positionSeconds, playPreview: setPlaying, stopPreview: () => setPlaying(undefined) };
}
