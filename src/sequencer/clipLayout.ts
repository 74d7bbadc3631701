// One channel's clips as the spans that the engine plays: continuations merged, overlaps crossfaded.
import { convertTicksToSeconds, getTicksPerBar } from '../core/ticks';
import type { Clip, Sample } from '../project/schema';
import { getClipStretchRatio, getSampleMs, type SongGrid } from './clipTiming';

/** Clips closer than this touch. It is far below one frame at any tempo. */
const TICK_TOLERANCE = 1e-3;
const SECONDS_TOLERANCE = 1e-6;
/** The shortest fade that keeps a cut in the middle of a wave from clicking. */
const EDGE_FADE_SECONDS = 0.0015;
/** The crossfade into and out of a clip that lies inside another. */
const PUNCH_FADE_SECONDS = 0.01;

export type PatternSpan = Readonly<{ clip: Clip; startTick: number; endTick: number }>;

/** Times are those of the stretched audio. */
export type AudioSpan = PatternSpan &
  Readonly<{
    id: string;
    sample: Sample;
    ratio: number;
    offsetSeconds: number;
    loopStartSeconds: number;
    loopEndSeconds: number;
    fadeInSeconds: number;
    fadeOutSeconds: number;
  }>;

function createSpan(clip: Clip, grid: SongGrid): PatternSpan {
  // Bars are fractions in the document; the rounding removes their binary residue.
  const convertToTick = (bar: number): number => Math.round(bar * getTicksPerBar(grid.timeSig) * 1e6) / 1e6;
  return {
    clip,
    startTick: convertToTick(clip.startBar),
    endTick: convertToTick(clip.startBar + clip.lengthBars),
  };
}

function isMultipleOf(value: number, period: number, tolerance: number): boolean {
  return Math.abs(value - (period > 0 ? Math.round(value / period) * period : 0)) < tolerance;
}

/** Sorts the spans and joins each one that continues an earlier one, so that a split changes no sound. */
function mergeSpans<Span extends PatternSpan>(
  spans: Span[],
  joinSpans: (first: Span, second: Span) => Span | undefined,
): Span[] {
  const merged: Span[] = [];
  const indexByEnd = new Map<string, number>();
  const getEdgeKey = (span: Span, tick: number): string =>
    `${span.clip.refId} ${Math.round(tick / TICK_TOLERANCE)}`;
  for (const span of spans.sort((first, second) => first.startTick - second.startTick)) {
    const previousIndex = indexByEnd.get(getEdgeKey(span, span.startTick)) ?? -1;
    const previous = merged[previousIndex];
    const joined = previous && joinSpans(previous, span);
    const index = joined ? previousIndex : merged.length;
    merged[index] = joined ?? span;
    if (joined) indexByEnd.delete(getEdgeKey(span, span.startTick));
    indexByEnd.set(getEdgeKey(span, span.endTick), index);
  }
  return merged;
}

/** Pattern clips that overlap all play. */
export function layOutPatternClips(
  clips: readonly Clip[],
  grid: SongGrid,
  getPatternTicks: (patternId: string) => number,
): PatternSpan[] {
  return mergeSpans(
    clips.map((clip) => createSpan(clip, grid)),
    (first, second) => {
      const gapTicks = first.clip.offsetTicks + first.endTick - first.startTick - second.clip.offsetTicks;
      const isContinued = isMultipleOf(gapTicks, getPatternTicks(first.clip.refId), TICK_TOLERANCE);
      return isContinued ? { ...first, endTick: second.endTick } : undefined;
    },
  );
}

function createAudioSpan(clip: Clip, sample: Sample, grid: SongGrid): AudioSpan {
  const ratio = getClipStretchRatio(clip, grid.tempo);
  const sourceMs = getSampleMs(sample);
  const convertToSeconds = (milliseconds: number): number => (milliseconds * ratio) / 1000;
  return {
    ...createSpan(clip, grid),
    id: clip.id,
    sample,
    ratio,
    offsetSeconds: convertToSeconds(clip.offsetMs),
    loopStartSeconds: clip.loop ? convertToSeconds(clip.loopStartMs ?? 0) : 0,
    loopEndSeconds: clip.loop ? convertToSeconds(clip.loopEndMs ?? sourceMs) : 0,
    fadeInSeconds: clip.fadeInMs / 1000,
    fadeOutSeconds: clip.fadeOutMs / 1000,
  };
}

function joinAudioSpans(first: AudioSpan, second: AudioSpan, tempoBpm: number): AudioSpan | undefined {
  const gapSeconds =
    first.offsetSeconds +
    convertTicksToSeconds(first.endTick - first.startTick, tempoBpm) -
    second.offsetSeconds;
  const isContinued =
    (['reversed', 'pitchSemis', 'gainDb'] as const).every(
      (field) => first.clip[field] === second.clip[field],
    ) &&
    (['ratio', 'loopStartSeconds', 'loopEndSeconds'] as const).every(
      (field) => first[field] === second[field],
    ) &&
    first.fadeOutSeconds === 0 &&
    second.fadeInSeconds === 0 &&
    isMultipleOf(gapSeconds, first.loopEndSeconds - first.loopStartSeconds, SECONDS_TOLERANCE);
  return isContinued
    ? { ...first, endTick: second.endTick, fadeOutSeconds: second.fadeOutSeconds }
    : undefined;
}

/** The later clip wins: it crossfades with the earlier one's end, or replaces the part of it that it covers. */
function resolveOverlaps(spans: readonly AudioSpan[], tempoBpm: number): AudioSpan[] {
  const getSeconds = (ticks: number): number => convertTicksToSeconds(ticks, tempoBpm);
  const resolved: AudioSpan[] = [];
  const pending = [...spans].reverse();
  for (let earlier = pending.pop(); earlier; earlier = pending.pop()) {
    const later = pending[pending.length - 1];
    if (!later || later.startTick >= earlier.endTick - TICK_TOLERANCE) {
      resolved.push(earlier);
      continue;
    }
    const isInside = later.endTick < earlier.endTick - TICK_TOLERANCE || later.startTick <= earlier.startTick;
    const punchTicks = Math.min(PUNCH_FADE_SECONDS / getSeconds(1), (later.endTick - later.startTick) / 2);
    const fadeTicks = isInside ? punchTicks : earlier.endTick - later.startTick;
    const isEarlierHeard = later.startTick > earlier.startTick;
    if (isEarlierHeard) {
      const fadeOutSeconds = Math.max(getSeconds(fadeTicks), isInside ? 0 : earlier.fadeOutSeconds);
      resolved.push({ ...earlier, endTick: later.startTick + fadeTicks, fadeOutSeconds });
      pending[pending.length - 1] = {
        ...later,
        fadeInSeconds: Math.max(later.fadeInSeconds, getSeconds(fadeTicks)),
      };
    }
    if (later.endTick >= earlier.endTick - TICK_TOLERANCE) continue;
    const startTick = later.endTick - punchTicks;
    const offsetSeconds = earlier.offsetSeconds + getSeconds(startTick - earlier.startTick);
    // Before any clip that starts with it or after it, so that such a clip wins over it too.
    const index = pending.findIndex((span) => span.startTick < startTick);
    pending.splice(index, 0, {
      ...earlier,
      id: `${earlier.clip.id}~${later.id}`,
      startTick,
      offsetSeconds,
      fadeInSeconds: 0,
    });
  }
  return resolved;
}

/** A clip that starts on its file's first frame keeps its attack. Fades that would cross are shortened in proportion. */
function finishFades(span: AudioSpan, tempoBpm: number): AudioSpan {
  const startsAtFileStart = span.offsetSeconds === 0 && !span.clip.reversed;
  const fadeIn = Math.max(span.fadeInSeconds, startsAtFileStart ? 0 : EDGE_FADE_SECONDS);
  const fadeOut = Math.max(span.fadeOutSeconds, EDGE_FADE_SECONDS);
  const scale = Math.min(
    1,
    convertTicksToSeconds(span.endTick - span.startTick, tempoBpm) / (fadeIn + fadeOut),
  );
  return { ...span, fadeInSeconds: fadeIn * scale, fadeOutSeconds: fadeOut * scale };
}

/** A clip that does not loop ends with its audio, wherever the document has its end. */
function trimToSource(span: AudioSpan, tempoBpm: number): AudioSpan {
  if (span.clip.loop) return span;
  const remainingSeconds =
    (span.sample.frameCount / span.sample.sampleRate) * span.ratio - span.offsetSeconds;
  return {
    ...span,
    endTick: Math.min(span.endTick, span.startTick + remainingSeconds / convertTicksToSeconds(1, tempoBpm)),
  };
}

export function layOutAudioClips(
  clips: readonly Clip[],
  grid: SongGrid,
  samples: ReadonlyMap<string, Sample>,
): AudioSpan[] {
  const spans = clips.flatMap((clip) => {
    const sample = samples.get(clip.refId);
    return sample ? [createAudioSpan(clip, sample, grid)] : [];
  });
  const audibleSpans = mergeSpans(spans, (first, second) => joinAudioSpans(first, second, grid.tempo))
    .map((span) => trimToSource(span, grid.tempo))
    .filter((span) => span.endTick > span.startTick);
  return resolveOverlaps(audibleSpans, grid.tempo).map((span) => finishFades(span, grid.tempo));
}
