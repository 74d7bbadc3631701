// Whether the audio before the first transient is silent, so that it needs no pad.
import type { FrameRange } from '../../core/frameRange';
import { getHighestPeak } from '../../core/numbers';
import type { PadSound } from '../../project/edits/pads';
import { useSamplePeaks } from '../studio/useSamplePeaks';

/** 46 dB below the selection's peak: a room's noise, not a sound. */
const SILENT_PEAK_SHARE = 0.005;
/** Peaks come in groups of 256 frames, and the group around the first cut holds the attack. */
const PEAK_MARGIN_FRAMES = 512;

/** Undefined while the levels are being read. */
export function useSilentLeadIn(sound: PadSound, leadIn: FrameRange | undefined): boolean | undefined {
  const end = ((leadIn?.endFrame ?? 0) - PEAK_MARGIN_FRAMES) / sound.sample.frameCount;
  const sample = end > sound.start ? sound.sample : undefined;
  const leadInPeaks = useSamplePeaks(sample, 1, { start: sound.start, end });
  const selectionPeaks = useSamplePeaks(sample, 1, sound);
  if (!sample) return false;
  if (!leadInPeaks || !selectionPeaks) return undefined;
  return getHighestPeak(leadInPeaks) < SILENT_PEAK_SHARE * getHighestPeak(selectionPeaks);
}
