// A range of an audio file in frames.

export type FrameRange = Readonly<{ startFrame: number; endFrame: number }>;

/** `start` and `end` are fractions of the sample's length, as a pad stores them. */
type SampleFractions = Readonly<{ sample: Readonly<{ frameCount: number }>; start: number; end: number }>;

export function getFrameRange({ sample, start, end }: SampleFractions): FrameRange {
  return { startFrame: Math.round(start * sample.frameCount), endFrame: Math.round(end * sample.frameCount) };
}
