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
    let isCurrent = true;
    peaks.readPeaks(request).then(
      (values) => isCurrent && setLoaded({ sample: request.sample, values }),
      () => isCurrent && setLoaded(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [peaks, request]);

  return (
    (request && peaks.findCachedPeaks(request)) ?? (loaded?.sample === sample ? loaded?.values : undefined)
  );
}
