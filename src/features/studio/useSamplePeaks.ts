// The peaks of a sample, for a Waveform.
import { useEffect, useMemo, useState } from 'react';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { Peaks } from '../controls/Waveform';

/** Fractions of the sample's length, as a pad stores them. */
type SampleRange = Readonly<{ start: number; end: number }>;

const WHOLE_SAMPLE: SampleRange = { start: 0, end: 1 };

/** Returns undefined while they load, and for a missing file, which opening the project has already reported. */
export function useSamplePeaks(
  sample: Sample | undefined,
  binCount: number,
  { start, end } = WHOLE_SAMPLE,
): Peaks | undefined {
  const { peaks } = useRuntime();
  const [loaded, setLoaded] = useState<Readonly<{ sample: Sample; values: Peaks }>>();
  const request = useMemo(
    () =>
      sample && {
        sample,
        binCount,
        startFrame: Math.floor(start * sample.frameCount),
        endFrame: Math.ceil(end * sample.frameCount),
      },
    [sample, binCount, start, end],
  );

  useEffect(() => {
    if (!request) return;
    // Each job holds an open file, so the jobs of rows that have scrolled away must not accumulate.
    const controller = new AbortController();
    const { signal } = controller;
    peaks.readPeaks(request, signal).then(
      (values) => signal.aborted || setLoaded({ sample: request.sample, values }),
      () => signal.aborted || setLoaded(undefined),
    );
    return () => controller.abort();
  }, [peaks, request]);

  return (
    (request && peaks.findCachedPeaks(request)) ?? (loaded?.sample === sample ? loaded?.values : undefined)
  );
}
