// The slices that auto-chop would make of the selection, with any markers that the user has moved.
import { useEffect, useMemo, useState } from 'react';
import { getFrameRange } from '../../core/frameRange';
import { DEFAULT_SENSITIVITY, detectOnsets, type Onset } from '../../library/onsets';
import { findLeadIn, listEqualEdges, listTransientEdges } from '../../library/slicing';
import type { PadSound } from '../../project/edits/pads';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useSilentLeadIn } from './useSilentLeadIn';

const DEFAULT_SLICE_COUNT = 8;

export type ChopSettings = Readonly<{ mode: 'transient' | 'equal'; sensitivity: number; sliceCount: number }>;

export type Slices = Readonly<{
  settings: ChopSettings;
  /** Undefined while they are being detected. */
  onsets: readonly Onset[] | undefined;
  edges: readonly number[];
  /** It is silent, so it gets no pad. */
  skipsFirstSlice: boolean;
  isReady: boolean;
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

export function useSlices(sound: PadSound): Slices {
  const { filePath, sampleRate } = sound.sample;
  const { startFrame, endFrame } = getFrameRange(sound);
  const onsets = useOnsets(filePath);
  const [settings, setSettings] = useState<ChopSettings>({
    mode: 'transient',
    sensitivity: DEFAULT_SENSITIVITY,
    sliceCount: DEFAULT_SLICE_COUNT,
  });
  const [moved, setMoved] = useState<Readonly<{ from: readonly number[]; edges: readonly number[] }>>();
  const { mode, sensitivity, sliceCount } = settings;
  const leadIn = useMemo(
    () =>
      mode === 'transient' && onsets
        ? findLeadIn({ startFrame, endFrame }, onsets, sensitivity, sampleRate)
        : undefined,
    [mode, startFrame, endFrame, onsets, sensitivity, sampleRate],
  );
  const isLeadInSilent = useSilentLeadIn(sound, leadIn);
  const skippedEndFrame = isLeadInSilent ? leadIn?.endFrame : undefined;
  const automaticEdges = useMemo(() => {
    if (mode === 'equal') return listEqualEdges({ startFrame, endFrame }, sliceCount);
    const choppedRange = { startFrame: skippedEndFrame ?? startFrame, endFrame };
    const edges = listTransientEdges(choppedRange, onsets ?? [], sensitivity, sampleRate);
    return skippedEndFrame === undefined ? edges : [startFrame, ...edges];
  }, [mode, sliceCount, startFrame, endFrame, skippedEndFrame, onsets, sensitivity, sampleRate]);
  return {
    settings,
    onsets,
    edges: moved?.from === automaticEdges ? moved.edges : automaticEdges,
    skipsFirstSlice: skippedEndFrame !== undefined,
    isReady: mode === 'equal' || (onsets !== undefined && isLeadInSilent !== undefined),
    changeSettings: (changes) => setSettings({ ...settings, ...changes }),
    moveMarkers: (edges) => setMoved({ from: automaticEdges, edges }),
  };
}
