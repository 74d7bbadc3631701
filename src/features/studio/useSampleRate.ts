// The sample rate at which the engine runs, which follows the output device.
import { useState } from 'react';
import { useEngineStatus } from './useEngineStatus';

/** Holds until the first status arrives. */
const DEFAULT_SAMPLE_RATE = 48000;

export function useSampleRate(): number {
  const [sampleRate, setSampleRate] = useState(DEFAULT_SAMPLE_RATE);
  useEngineStatus((status) => {
    if (status.sampleRate > 0 && status.sampleRate !== sampleRate) setSampleRate(status.sampleRate);
  });
  return sampleRate;
}
