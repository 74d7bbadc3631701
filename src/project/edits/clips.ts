// Edits that apply to pattern clips and audio clips alike. None of them touches an audio file.
import { findById, removeWhere } from '../../core/arrays';
import { readPlainItems } from '../../core/drafts';
import { UserError } from '../../core/errors';
import { clampNumber, wrapNumber } from '../../core/numbers';
import { getTicksPerBar } from '../../core/ticks';
import { findLoopRange, getEndBar, getSampleMs, getSourceMsPerBar } from '../../sequencer/clipTiming';
import { MAXIMUM_BAR_COUNT } from '../limits';
import { getPatternTicks, hasStoredEvents, requireEntity } from '../lookups';
import type { Clip, Pattern, Project, Sample } from '../schema';
import { addClip, listChannels } from './channels';
import { pastePattern } from './patterns';
import { removeDanglingReferences } from './removal';

/** About 8 ms at 120 BPM in 4/4. */
export const MINIMUM_CLIP_BARS = 1 / 256;
/** Positions closer than this are the same one. It is far below one frame at any tempo. */
export const BAR_TOLERANCE = 1e-7;

export type ClipEdge = 'start' | 'end';

export function getClip(project: Project, clipId: string): Clip {
  return requireEntity(findById(project.clips, clipId), 'clip');
}

export function getClipSample(project: Project, clip: Clip): Sample {
  return requireEntity(findById(project.samples, clip.refId), 'sample');
}

export function getClipPattern(project: Project, clip: Clip): Pattern {
  return requireEntity(findById(project.patterns, clip.refId), 'pattern');
}

export function getClipName(project: Project, clip: Clip): string {
  return clip.kind === 'audio'
    ? getClipSample(project, clip).name
    : `Pattern ${getClipPattern(project, clip).slot}`;
}

export function listClips(project: Project, clipIds: readonly string[]): Clip[] {
  const ids = new Set(clipIds);
  const clips: Clip[] = [];
  readPlainItems(project.clips).forEach(
    ({ id }, index) => ids.has(id) && clips.push(project.clips[index] as Clip),
  );
  return clips;
}

export function isInsideClip(clip: Clip, bar: number): boolean {
  return bar > clip.startBar + BAR_TOLERANCE && bar < getEndBar(clip) - BAR_TOLERANCE;
}

/** How far each edge can be pulled out: to the ends of audio that plays once, otherwise to those of the song. */
export function getEdgeLimits(project: Project, clip: Clip): Readonly<Record<ClipEdge, number>> {
  if (clip.kind === 'pattern' || clip.loop) return { start: 0, end: MAXIMUM_BAR_COUNT };
  const msPerBar = getSourceMsPerBar(clip, project);
  const sourceStartBar = clip.startBar - clip.offsetMs / msPerBar;
  const sourceEndBar = sourceStartBar + getSampleMs(getClipSample(project, clip)) / msPerBar;
  return { start: Math.max(0, sourceStartBar), end: Math.min(MAXIMUM_BAR_COUNT, sourceEndBar) };
}

/** Moves the start and leaves the content where it is in the song. */
function moveClipStart(project: Project, clip: Clip, startBar: number): void {
  const shiftBars = startBar - clip.startBar;
  if (clip.kind === 'pattern') {
    const offsetTicks = clip.offsetTicks + shiftBars * getTicksPerBar(project.timeSig);
    clip.offsetTicks = wrapNumber(offsetTicks, getPatternTicks(getClipPattern(project, clip)));
  } else {
    const offsetMs = clip.offsetMs + shiftBars * getSourceMsPerBar(clip, project);
    const loop = findLoopRange(clip, getClipSample(project, clip));
    clip.offsetMs = loop
      ? loop.startMs + wrapNumber(offsetMs - loop.startMs, loop.endMs - loop.startMs)
      : Math.max(0, offsetMs);
  }
  clip.startBar = startBar;
  clip.lengthBars -= shiftBars;
}

export function trimClip(project: Project, clipId: string, edge: ClipEdge, bar: number): void {
  const clip = getClip(project, clipId);
  const limits = getEdgeLimits(project, clip);
  if (edge === 'end')
    clip.lengthBars = Math.max(MINIMUM_CLIP_BARS, Math.min(bar, limits.end) - clip.startBar);
  else
    moveClipStart(project, clip, Math.max(limits.start, Math.min(bar, getEndBar(clip) - MINIMUM_CLIP_BARS)));
}

/** Splits the clips that `bar` lies inside, and returns the ids of their second halves. */
export function splitClipsAt(project: Project, clips: readonly Clip[], bar: number): string[] {
  return clips
    .filter((clip) => isInsideClip(clip, bar))
    .map((clip) => {
      const second = { ...clip, fadeInMs: 0 };
      moveClipStart(project, second, bar);
      clip.lengthBars = bar - clip.startBar;
      clip.fadeOutMs = 0;
      return addClip(project, second);
    });
}

/** Places the copies right after the last of the clips, and returns their ids. */
export function duplicateClips(project: Project, clipIds: readonly string[]): string[] {
  const clips = listClips(project, clipIds);
  const shiftBars = Math.max(...clips.map(getEndBar)) - Math.min(...clips.map((clip) => clip.startBar));
  return clips.map((clip) => addClip(project, { ...clip, startBar: clip.startBar + shiftBars }));
}

/** The clips move together, so the shift ends where the first of them meets an end of the song or the channels. */
export function moveClips(
  project: Project,
  clipIds: readonly string[],
  shiftBars: number,
  shiftChannels: number,
): void {
  const clips = listClips(project, clipIds);
  const channelIds = listChannels({ channels: readPlainItems(project.channels) }).map(({ id }) => id);
  const indexes = clips.map((clip) => channelIds.indexOf(clip.channelId));
  const bars = clampNumber(
    shiftBars,
    -Math.min(...clips.map((clip) => clip.startBar)),
    MAXIMUM_BAR_COUNT - Math.max(...clips.map(getEndBar)),
  );
  const rows = clampNumber(
    shiftChannels,
    -Math.min(...indexes),
    channelIds.length - 1 - Math.max(...indexes),
  );
  for (const clip of clips) {
    clip.startBar = Math.max(0, clip.startBar + bars);
    clip.channelId = requireEntity(channelIds[channelIds.indexOf(clip.channelId) + rows], 'channel');
  }
}

export function removeClips(project: Project, clipIds: readonly string[]): void {
  const ids = new Set(clipIds);
  removeWhere(project.clips, ({ id }) => ids.has(id));
  removeDanglingReferences(project);
}

/** Gives a pattern clip its own copy of its pattern, in the first free slot. Returns that slot. */
export function makeClipUnique(project: Project, clipId: string): number {
  const clip = getClip(project, clipId);
  const usedIds = new Set(project.clips.map(({ refId }) => refId));
  const copy = project.patterns.find(({ id, tracks }) => !tracks.some(hasStoredEvents) && !usedIds.has(id));
  if (!copy) throw new UserError('Every pattern is in use. Clear one in Beat first.');
  pastePattern(project, copy.slot, getClipPattern(project, clip));
  clip.refId = copy.id;
  return copy.slot;
}
