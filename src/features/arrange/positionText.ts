// Reads a position that was typed as bar.beat.step.
import { getTicksPerBar, getTicksPerBeat, TICKS_PER_STEP, type TimeSignature } from '../../core/ticks';

/** Returns the tick, or undefined for a beat or step that the bar lacks. A part that is left out counts as 1. */
export function parsePosition(text: string, timeSig: TimeSignature): number | undefined {
  // Some keypads have only a comma.
  if (!/^\d+([.,]\d+){0,2}$/.test(text.trim())) return undefined;
  const [bar = 1, beat = 1, step = 1] = text.split(/[.,]/).map(Number);
  const ticksPerBeat = getTicksPerBeat(timeSig);
  if (Math.min(bar, beat, step) < 1 || beat > timeSig[0] || step > ticksPerBeat / TICKS_PER_STEP)
    return undefined;
  return (bar - 1) * getTicksPerBar(timeSig) + (beat - 1) * ticksPerBeat + (step - 1) * TICKS_PER_STEP;
}
