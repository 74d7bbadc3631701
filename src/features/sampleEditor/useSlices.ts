// The slices that auto-chop would make of the selection, with any markers that the user has moved.
import { useEffect, useMemo, useState } from 'react';
import type { FrameRange } from '../../core/frameRange';
import { DEFAULT_SENSITIVITY, detectOnsets, type Onset } from '../../library/onsets';
import { listEqualEdges, listTransientEdges } from '../../library/slicing';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';

const DEFAULT_SLICE_COUNT = 8;

export type ChopSettings = Readonly<{ mode: 'transient' | 'equal'; sensitivity: number; sliceCount: number }>;

export type Slices = Readonly<{
  settings: ChopSettings;
  /** Undefined while they are being detected. */
  onsets: readonly Onset[] | undefined;
  edges: readonly number[];
  changeSettings(changes: Partial<ChopSettings>): void;
  /** Lasts until the settings, the selection or the audio change. */
  moveMarkers(edges: readonly number[]): void;
}>;

function useOnsets(path: string): readonly Onset[] | undefined {
  const { messages, ports } = useRuntime();
  const [detected, setDetected] = useState<Readonly<{ path: string; onsets: readonly Onset[] }>>();
  useEffect(() => {
    const controller = new AbortController();
    void messages
      .reportRejection(
        detectOnsets(ports.audioEngine, path, { signal: controller.signal }),
        'The audio could not be read.',
      )
      .then((onsets = []) => controller.signal.aborted || setDetected({ path, onsets }));
    return () => controller.abort();
  }, [messages, ports, path]);
  return detected?.path === path ? detected.onsets : undefined;
}

export function useSlices({ filePath, sampleRate }: Sample, { startFrame, endFrame }: FrameRange): Slices {
  const onsets = useOnsets(filePath);
  const [settings, setSettings] = useState<ChopSettings>({
    mode: 'transient',
    sensitivity: DEFAULT_SENSITIVITY,
    sliceCount: DEFAULT_SLICE_COUNT,
  });
  const [moved, setMoved] = useState<Readonly<{ from: readonly number[]; edges: readonly number[] }>>();
  const automaticEdges = useMemo(
    () =>
      settings.mode === 'equal'
        ? listEqualEdges({ startFrame, endFrame }, settings.sliceCount)
        : listTransientEdges({ startFrame, endFrame }, onsets ?? [], settings.sensitivity, sampleRate),
    [settings, startFrame, endFrame, onsets, sampleRate],
  );
  return {
    settings,
    onsets,
    edges: moved?.from === automaticEdges ? moved.edges : automaticEdges,
    changeSettings: (changes) => setSettings({ ...settings, ...changes }),
    moveMarkers: (edges) => setMoved({ from: automaticEdges, edges }),
  };
}
