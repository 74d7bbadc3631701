// The pitches that a pad or instrument is playing, from any origin.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ReadableValue } from '../controls/ReadableValue';

export function useSoundingPitches(sourceId: string): ReadableValue<readonly number[]> {
  const { audioEngine } = useRuntime().ports;
  const isFocused = useIsFocused();
  const soundingPitches = useSharedValue<readonly number[]>([]);

  useEffect(() => {
    soundingPitches.set([]);
    if (!isFocused) return undefined;
    const pitches = new Set<number>();
    return audioEngine.subscribe((event) => {
      const notes = event.type === 'notes' ? event.notes.filter((note) => note.sourceId === sourceId) : [];
      if (event.type === 'reset') pitches.clear();
      else if (notes.length === 0) return;
      for (const { pitch, velocity } of notes) {
        if (velocity > 0) pitches.add(pitch);
        else pitches.delete(pitch);
      }
      soundingPitches.set([...pitches]);
    });
  }, [audioEngine, isFocused, soundingPitches, sourceId]);

  return soundingPitches;
}
