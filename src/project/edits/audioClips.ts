// Edits of how an audio clip plays its source.
import { UserError } from '../../core/errors';
import { wrapNumber } from '../../core/numbers';
import {
  findLoopRange,
  getBarMs,
  getClipStretchRatio,
  getSampleMs,
  getSourceMsPerBar,
  wrapSourceMs,
} from '../../sequencer/clipTiming';
import { MAXIMUM_BAR_COUNT } from '../limits';
import type { Clip, Project, Sample } from '../schema';
import { addClip, assertSongFits } from './channels';
import { getClip, getClipSample, MINIMUM_CLIP_BARS, removeClips, trimClip } from './clips';
import { removeDanglingReferences } from './removal';
import { addSample } from './samples';
import { setTempo } from './settings';

const MINIMUM_LOOP_MS = 1;

export type ClipValueField = 'fadeInMs' | 'fadeOutMs' | 'gainDb' | 'pitchSemis';

export function setClipValue(project: Project, clipId: string, field: ClipValueField, value: number): void {
  getClip(project, clipId)[field] = value;
}

function getSourceEndMs(project: Project, clip: Clip): number {
  return clip.offsetMs + clip.lengthBars * getSourceMsPerBar(clip, project);
}

/** The clip plays the same part of its source in the other direction. */
export function reverseClip(project: Project, clipId: string): void {
  const clip = getClip(project, clipId);
  const sample = getClipSample(project, clip);
  const sampleMs = getSampleMs(sample);
  const loop = findLoopRange(clip, sample);
  const endMs = getSourceEndMs(project, clip);
  clip.reversed = !clip.reversed;
  if (loop) {
    clip.loopStartMs = Math.max(0, sampleMs - loop.endMs);
    clip.loopEndMs = sampleMs - loop.startMs;
    clip.offsetMs = clip.loopStartMs + wrapNumber(loop.endMs - endMs, loop.endMs - loop.startMs);
  } else clip.offsetMs = Math.max(0, sampleMs - endMs);
}

/** A loop repeats the part of the source that the clip plays when it is switched on. */
export function setClipLoop(project: Project, clipId: string, isLooped: boolean): void {
  const clip = getClip(project, clipId);
  const sample = getClipSample(project, clip);
  if (clip.loop === isLooped) return;
  if (isLooped) {
    const endMs = Math.min(getSampleMs(sample), getSourceEndMs(project, clip));
    if (endMs - clip.offsetMs < MINIMUM_LOOP_MS) throw new UserError('This clip has no audio to loop.');
    Object.assign(clip, { loop: true, loopStartMs: clip.offsetMs, loopEndMs: endMs });
    return;
  }
  clip.offsetMs = wrapSourceMs(clip.offsetMs, findLoopRange(clip, sample));
  clip.loop = false;
  delete clip.loopStartMs;
  delete clip.loopEndMs;
  trimClip(project, clipId, 'end', clip.startBar + clip.lengthBars);
}

/** Applies `change`, then resizes the clip so that it plays the same part of its source. */
function changeClipSpeed(project: Project, clip: Clip, change: () => void): void {
  const previousRatio = getClipStretchRatio(clip, project.tempo);
  change();
  clip.lengthBars *= getClipStretchRatio(clip, project.tempo) / previousRatio;
  assertSongFits(clip.startBar + clip.lengthBars);
}

export function setClipStretch(project: Project, clipId: string, stretch: number): void {
  const clip = getClip(project, clipId);
  changeClipSpeed(project, clip, () => (clip.stretch = stretch));
}

/** `sourceTempoBpm` is the tempo of the audio; undefined stops following the project's. */
export function setClipSourceTempo(
  project: Project,
  clipId: string,
  sourceTempoBpm: number | undefined,
): void {
  const clip = getClip(project, clipId);
  changeClipSpeed(project, clip, () => {
    if (sourceTempoBpm === undefined) delete clip.sourceTempoBpm;
    else clip.sourceTempoBpm = sourceTempoBpm;
  });
}

/** The clip then plays unstretched, in time with the project. */
export function setTempoFromClip(project: Project, clipId: string, tempoBpm: number): void {
  setTempo(project, tempoBpm);
  setClipStretch(project, clipId, 1);
  if (getClip(project, clipId).sourceTempoBpm !== undefined)
    setClipSourceTempo(project, clipId, project.tempo);
}

/** Moves the clip so that what plays at `bar` plays on the nearest bar line that keeps the clip in the song. */
export function alignClipToBar(project: Project, clipId: string, bar: number): void {
  const clip = getClip(project, clipId);
  const startBar = clip.startBar + Math.round(bar) - bar;
  clip.startBar = startBar < 0 ? startBar + 1 : startBar;
  assertSongFits(clip.startBar + clip.lengthBars);
}

/** Every clip of the replaced sample plays `sample` instead, from the same position if it is long enough. */
export function replaceClipSample(project: Project, clipId: string, sample: Sample): void {
  const replacedId = getClip(project, clipId).refId;
  const sampleId = addSample(project, sample);
  for (const clip of project.clips.filter(({ refId }) => refId === replacedId)) {
    clip.refId = sampleId;
    delete clip.recordingSessionId;
    if (Math.max(clip.offsetMs, clip.loopEndMs ?? 0) >= getSampleMs(sample)) {
      clip.offsetMs = 0;
      delete clip.loopStartMs;
      delete clip.loopEndMs;
    }
    trimClip(project, clip.id, 'end', clip.startBar + clip.lengthBars);
  }
  removeDanglingReferences(project);
}

/** Replaces a pattern clip with its rendered audio, tail included. Returns the audio clip's id. */
export function replaceClipWithRender(project: Project, clipId: string, sample: Sample): string {
  const { channelId, startBar } = getClip(project, clipId);
  const lengthBars = Math.min(
    Math.max(MINIMUM_CLIP_BARS, getSampleMs(sample) / getBarMs(project)),
    MAXIMUM_BAR_COUNT - startBar,
  );
  const refId = addSample(project, sample);
  const id = addClip(project, {
    channelId,
    kind: 'audio',
    refId,
    startBar,
    lengthBars,
    sourceTempoBpm: project.tempo,
  });
  removeClips(project, [clipId]);
  return id;
}
