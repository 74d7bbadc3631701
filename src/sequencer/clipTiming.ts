// The relation between a clip's bars and the time of its source.
import { wrapNumber } from '../core/numbers';
import { convertTicksToSeconds, getTicksPerBar } from '../core/ticks';
import type { Clip, Project, Sample } from '../project/schema';

export type SongGrid = Pick<Project, 'tempo' | 'timeSig'>;

export type LoopRange = Readonly<{ startMs: number; endMs: number }>;

export function getEndBar(clip: Pick<Clip, 'startBar' | 'lengthBars'>): number {
  'worklet';
  return clip.startBar + clip.lengthBars;
}

/** Exact, unlike the sample's rounded `durationMs`. */
export function getSampleMs(sample: Sample): number {
  return (sample.frameCount / sample.sampleRate) * 1000;
}

export function getBarMs({ tempo, timeSig }: SongGrid): number {
  return 1000 * convertTicksToSeconds(getTicksPerBar(timeSig), tempo);
}

/** The source time that an audio clip plays in one bar. */
export function getSourceMsPerBar(clip: Clip, grid: SongGrid): number {
  return getBarMs(grid) / getClipStretchRatio(clip, grid.tempo);
}

export function findLoopRange(clip: Clip, sample: Sample): LoopRange | undefined {
  return clip.loop
    ? { startMs: clip.loopStartMs ?? 0, endMs: clip.loopEndMs ?? getSampleMs(sample) }
    : undefined;
}

/** Maps a source time past the loop's end into the loop. */
export function wrapSourceMs(sourceMs: number, loop: LoopRange | undefined): number {
  'worklet';
  if (!loop || sourceMs < loop.endMs) return sourceMs;
  return loop.startMs + wrapNumber(sourceMs - loop.startMs, loop.endMs - loop.startMs);
}

/** Output length divided by source length. */
export function getClipStretchRatio(clip: Clip, tempoBpm: number): number {
  return clip.stretch * (clip.sourceTempoBpm === undefined ? 1 : clip.sourceTempoBpm / tempoBpm);
}
