// Whether the audio before the first transient is silent, so that it needs no pad.
import { getHighestPeak } from '../../core/numbers';
import type { PadSound } from '../../project/edits/pads';
import { useSamplePeaks } from '../studio/useSamplePeaks';
import type { Slices } from './useSlices';

/** 34 dB below the selection's peak: a room's noise, not a sound. */
const SILENT_PEAK_SHARE = 0.02;
/** Peaks come in groups of 256 frames, and the group around the first cut holds the attack. */
const PEAK_MARGIN_FRAMES = 512;

/** Undefined while the levels are being read. Equal slices always cover the whole selection. */
export function useSilentLeadIn(sound: PadSound, { settings, edges }: Slices): boolean | undefined {
  const sample = settings.mode === 'transient' && edges.length > 2 ? sound.sample : undefined;
  const leadInEnd = ((edges[1] ?? 0) - PEAK_MARGIN_FRAMES) / sound.sample.frameCount;
  const leadInPeaks = useSamplePeaks(sample, 1, {
    start: sound.start,
    end: Math.max(sound.start, leadInEnd),
  });
  const selectionPeaks = useSamplePeaks(sample, 1, sound);
  if (!sample) return false;
  if (!leadInPeaks || !selectionPeaks) return undefined;
  return getHighestPeak(leadInPeaks) < SILENT_PEAK_SHARE * getHighestPeak(selectionPeaks);
}
