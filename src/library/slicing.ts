// Where auto-chop cuts a range of frames. Edges ascend from the range's start to its end, so slices have no gaps.
import type { FrameRange } from '../core/frameRange';
import { PAD_COUNT } from '../project/limits';
import { selectOnsets, type Onset } from './onsets';

/** A sound that starts this near an earlier one, or an end of the range, gets no slice of its own. */
const SHORTEST_SLICE_SECONDS = 0.03;

/** A range of fewer frames than `sliceCount` gives one slice a frame. */
export function listEqualEdges({ startFrame, endFrame }: FrameRange, sliceCount: number): number[] {
  const count = Math.max(1, Math.min(sliceCount, endFrame - startFrame));
  return Array.from(
    { length: count + 1 },
    (_, index) => startFrame + Math.round((index * (endFrame - startFrame)) / count),
  );
}

type Cut = Readonly<{ frame: number; strength: number }>;

/** A cut at the start of each sound that `sensitivity` keeps, in time order. */
export function listCuts(onsets: readonly Onset[], sampleRate: number, sensitivity?: number): Cut[] {
  const cuts: Cut[] = [];
  for (const { startFrame, strength } of selectOnsets(onsets, sensitivity)) {
    const previous = cuts.at(-1);
    if (previous && startFrame - previous.frame < SHORTEST_SLICE_SECONDS * sampleRate)
      cuts[cuts.length - 1] = { frame: previous.frame, strength: Math.max(previous.strength, strength) };
    else cuts.push({ frame: startFrame, strength });
  }
  return cuts;
}

/** From the start of `range` to its first cut. Undefined when it has no cut, or starts with one. */
export function findLeadIn(
  { startFrame, endFrame }: FrameRange,
  onsets: readonly Onset[],
  sensitivity: number,
  sampleRate: number,
): FrameRange | undefined {
  const marginFrames = SHORTEST_SLICE_SECONDS * sampleRate;
  const firstCut = listCuts(onsets, sampleRate, sensitivity).find(
    ({ frame }) => frame >= startFrame - marginFrames,
  );
  const isInside =
    firstCut && firstCut.frame > startFrame + marginFrames && firstCut.frame < endFrame - marginFrames;
  return isInside ? { startFrame, endFrame: firstCut.frame } : undefined;
}

/** Keeps the strongest attacks when there are more than a kit has pads. */
export function listTransientEdges(
  { startFrame, endFrame }: FrameRange,
  onsets: readonly Onset[],
  sensitivity: number,
  sampleRate: number,
): number[] {
  const marginFrames = SHORTEST_SLICE_SECONDS * sampleRate;
  const frames = listCuts(onsets, sampleRate, sensitivity)
    .filter(({ frame }) => frame > startFrame + marginFrames && frame < endFrame - marginFrames)
    .sort((first, second) => second.strength - first.strength)
    .slice(0, PAD_COUNT - 1)
    .map(({ frame }) => frame);
  return [startFrame, ...frames.sort((first, second) => first - second), endFrame];
}
