// What is drawn inside clips: the notes of each pattern and the levels of each sample.
import { useEffect, useMemo, useState } from 'react';
import { memoizeByKey } from '../../core/memoize';
import { clampNumber } from '../../core/numbers';
import type { PeakReader } from '../../library/peaks';
import { MAXIMUM_VELOCITY } from '../../project/limits';
import { getPatternTicks } from '../../project/lookups';
import type { Pattern, Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { listTrackNotes } from '../../sequencer/trackNotes';
import { useOpenProject } from '../studio/useOpenProject';

const MAXIMUM_SKETCH_NOTES = 256;
const MS_PER_BIN = 5;
const MINIMUM_BIN_COUNT = 64;
const MAXIMUM_BIN_COUNT = 8192;
/** Quiet audio is enlarged by at most 18 dB, so that noise still looks like silence. */
const LOWEST_FULL_SCALE = 0.125;

/** `start` and `length` are fractions of the pattern; `y` runs from 0 (top) to 1. A hit has no length. */
export type SketchNote = Readonly<{ start: number; length: number; y: number; strength: number }>;

/** By pattern id and sample id. A sample that is still loading has no entry. */
export type ClipSketches = Readonly<{
  notes: Readonly<Record<string, readonly SketchNote[]>>;
  levels: Readonly<Record<string, readonly number[] | 'missing'>>;
}>;

/** Pitched notes lie above the drum tracks, whose first is at the bottom. */
export const sketchPattern = memoizeByKey((pattern: Pattern): readonly SketchNote[] => {
  const patternTicks = getPatternTicks(pattern);
  const tracks = pattern.tracks
    .map((track) => ({ kind: track.kind, notes: listTrackNotes(pattern, track) }))
    .filter(({ notes }) => notes.length > 0);
  const padTracks = tracks.filter(({ kind }) => kind === 'pad');
  const pitched = tracks.flatMap(({ kind, notes }) => (kind === 'pad' ? [] : notes));
  const pitchedShare = padTracks.length === 0 ? 1 : Math.min(0.5, pitched.length);
  const highest = pitched.reduce((pitch, note) => Math.max(pitch, note.pitch), 0);
  const lowest = pitched.reduce((pitch, note) => Math.min(pitch, note.pitch), highest);
  const sketch = [
    ...pitched.map(({ startTick, lengthTicks, pitch }) => ({
      start: startTick / patternTicks,
      length: Math.min(lengthTicks, patternTicks - startTick) / patternTicks,
      y: (pitchedShare * (highest - pitch + 0.5)) / (highest - lowest + 1),
      strength: 0,
    })),
    ...padTracks.flatMap(({ notes }, index) => {
      const rowHeight = (1 - pitchedShare) / padTracks.length;
      const y = 1 - (index + 0.5) * rowHeight;
      return notes.map(({ startTick, velocity }) => ({
        start: startTick / patternTicks,
        length: 0,
        y,
        strength: (Math.min(rowHeight, 0.4) * velocity) / MAXIMUM_VELOCITY,
      }));
    }),
  ];
  const stride = Math.ceil(sketch.length / MAXIMUM_SKETCH_NOTES);
  return sketch.filter((_, index) => index % stride === 0);
});

const convertPeaksToLevels = memoizeByKey((peaks: Float32Array): readonly number[] => {
  const levels = Array.from({ length: peaks.length / 2 }, (_, bin) =>
    Math.max(-(peaks[2 * bin] ?? 0), peaks[2 * bin + 1] ?? 0),
  );
  const fullScale = levels.reduce((first, second) => Math.max(first, second), LOWEST_FULL_SCALE);
  return levels.map((level) => level / fullScale);
});

function readLevels(peaks: PeakReader, sample: Sample): Promise<readonly number[]> {
  const binCount = clampNumber(
    Math.ceil(sample.durationMs / MS_PER_BIN),
    MINIMUM_BIN_COUNT,
    MAXIMUM_BIN_COUNT,
  );
  return peaks.readPeaks({ sample, binCount }).then(convertPeaksToLevels);
}

export function useClipSketches(): ClipSketches {
  const { peaks, ports } = useRuntime();
  const patterns = useOpenProject((project) => project.patterns);
  const samples = useOpenProject((project) => project.samples);
  const clips = useOpenProject((project) => project.clips);
  const usedKey = useMemo(() => [...new Set(clips.map(({ refId }) => refId))].sort().join(' '), [clips]);
  const [levels, setLevels] = useState<ClipSketches['levels']>({});

  useEffect(() => {
    let isCurrent = true;
    const usedIds = usedKey.split(' ');
    async function loadLevels(sample: Sample): Promise<void> {
      // The peaks of a deleted file may still be cached, so the file itself is looked for.
      const isPresent = await ports.fileSystem.exists(sample.filePath);
      const loaded = isPresent ? await readLevels(peaks, sample).catch(() => 'missing' as const) : 'missing';
      if (isCurrent)
        setLevels((known) => (known[sample.id] === loaded ? known : { ...known, [sample.id]: loaded }));
    }
    for (const sample of samples) if (usedIds.includes(sample.id)) void loadLevels(sample);
    return () => {
      isCurrent = false;
    };
  }, [peaks, ports, samples, usedKey]);

  return useMemo(() => {
    const used = patterns.filter(({ id }) => usedKey.includes(id));
    return { levels, notes: Object.fromEntries(used.map((pattern) => [pattern.id, sketchPattern(pattern)])) };
  }, [levels, patterns, usedKey]);
}
