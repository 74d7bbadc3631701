// Where auto-chop cuts a range of frames. Edges ascend from the range's start to its end, so slices have no gaps.
import { PAD_COUNT } from '../project/limits';
import { selectOnsets, type Onset } from './onsets';

/** An attack this near an end of the range belongs to that end. */
const SHORTEST_SLICE_SECONDS = 0.03;

export type FrameRange = Readonly<{ startFrame: number; endFrame: number }>;

/** A range of fewer frames than `sliceCount` gives one slice a frame. */
export function listEqualEdges({ startFrame, endFrame }: FrameRange, sliceCount: number): number[] {
  const count = Math.max(1, Math.min(sliceCount, endFrame - startFrame));
  return Array.from(
    { length: count + 1 },
    (_, index) => startFrame + Math.round((index * (endFrame - startFrame)) / count),
  );
}

/** Keeps the strongest attacks when there are more than a kit has pads. */
export function listTransientEdges(
  { startFrame, endFrame }: FrameRange,
  onsets: readonly Onset[],
  sensitivity: number,
  sampleRate: number,
): number[] {
  const marginFrames = SHORTEST_SLICE_SECONDS * sampleRate;
  const frames = selectOnsets(onsets, sensitivity)
    .filter(({ frame }) => frame > startFrame + marginFrames && frame < endFrame - marginFrames)
    .sort((first, second) => second.strength - first.strength)
    .slice(0, PAD_COUNT - 1)
    .map(({ frame }) => frame);
  return [startFrame, ...frames.sort((first, second) => first - second), endFrame];
}
