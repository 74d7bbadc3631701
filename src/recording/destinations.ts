// The edits that send a recording to a pad, a track or a channel. `effect` is pitch correction, when it is on.
import { findById, removeWhere } from '../core/arrays';
import { UserError } from '../core/errors';
import { createId } from '../core/ids';
import { convertSecondsToTicks, getTicksPerBar, TICKS_PER_STEP } from '../core/ticks';
import { DEFAULT_VELOCITY } from '../project/defaults';
import { addClip, getChannel } from '../project/edits/channels';
import { findUnusedChokeGroup } from '../project/edits/pads';
import { assignPadSample } from '../project/edits/samples';
import { addNamedChannel } from '../project/edits/songPlacement';
import { updateStep } from '../project/edits/steps';
import { addTrack } from '../project/edits/tracks';
import { MAXIMUM_EFFECTS_PER_CHAIN } from '../project/limits';
import {
  findKitOfPad,
  getPad,
  getPattern,
  getPatternTicks,
  getTrack,
  requireEntity,
} from '../project/lookups';
import type { Effect, Project, Sample } from '../project/schema';
import { ROOT_PITCH } from '../sequencer/trackEvents';
import { getTake, getTakeSample, setClipOffset } from './takeEdits';

/** One correction a chain: a second would only add latency. The first keeps its id, and with it its automation. */
export function putPitchEffect(effects: Effect[], effect: Effect | undefined): void {
  if (!effect) return;
  const existing = effects.find(({ type }) => type === effect.type);
  if (existing) Object.assign(existing, { params: effect.params, bypass: false });
  else if (effects.length < MAXIMUM_EFFECTS_PER_CHAIN) effects.unshift(effect);
  else
    throw new UserError(
      `A chain holds at most ${MAXIMUM_EFFECTS_PER_CHAIN} effects. Remove one to make room for pitch correction.`,
    );
}

/** `startMs` is where the pad starts in the sample. */
export function putRecordingOnPad(
  project: Project,
  padId: string,
  sample: Sample,
  startMs: number,
  effect?: Effect,
): void {
  const pad = getPad(project, padId);
  removeWhere(pad.effects, ({ type }) => type === 'pitchCorrect');
  assignPadSample(project, padId, sample);
  pad.start = Math.min(1, Math.max(0, (startMs / 1000) * (sample.sampleRate / sample.frameCount)));
  putPitchEffect(pad.effects, effect);
}

/** The track triggers the take at the position in the pattern where it was recorded. Returns the track's id. */
export function sendTakeToTrack(
  project: Project,
  takeId: string,
  slot: number,
  padId: string,
  effect?: Effect,
): string {
  const take = getTake(project, takeId);
  putRecordingOnPad(project, padId, { ...getTakeSample(project, take) }, take.offsetMs, effect);
  // A take that is longer than the pattern is cut off by its own next start.
  getPad(project, padId).chokeGroup = findUnusedChokeGroup(
    requireEntity(findKitOfPad(project, padId), 'kit'),
  );
  const trackId = addTrack(project, slot, padId);
  // A pad cannot start before its audio does, so a negative offset delays the trigger.
  const delayTicks = convertSecondsToTicks(Math.max(0, -take.offsetMs) / 1000, project.tempo);
  const startTick = Math.round(take.startTick + delayTicks) % getPatternTicks(getPattern(project, slot));
  // Swing would move every second step, and moves no note.
  if (startTick % (2 * TICKS_PER_STEP) === 0)
    updateStep(project, slot, trackId, startTick / TICKS_PER_STEP, { on: true });
  else
    getTrack(project, slot, trackId).notes.push({
      id: createId(),
      startTick,
      lengthTicks: TICKS_PER_STEP,
      pitch: ROOT_PITCH,
      velocity: DEFAULT_VELOCITY,
    });
  return trackId;
}

/** Without `channelId`, adds a channel. Returns the channel's id. */
export function sendTakeToChannel(
  project: Project,
  takeId: string,
  channelId: string | undefined,
  effect?: Effect,
): string {
  const take = getTake(project, takeId);
  const sample = getTakeSample(project, take);
  const channel = getChannel(project, channelId ?? addNamedChannel(project, 'Vocal'));
  const ticksPerBar = getTicksPerBar(project.timeSig);
  const lengthTicks = convertSecondsToTicks(
    sample.frameCount / sample.sampleRate - take.offsetMs / 1000,
    project.tempo,
  );
  const clipId = addClip(project, {
    channelId: channel.id,
    kind: 'audio',
    refId: sample.id,
    startBar: take.startTick / ticksPerBar,
    lengthBars: Math.max(lengthTicks, 1) / ticksPerBar,
    recordingSessionId: take.recordingSessionId,
  });
  setClipOffset(project, requireEntity(findById(project.clips, clipId), 'clip'), take.offsetMs);
  putPitchEffect(requireEntity(findById(project.strips, channel.mixerChannelId), 'channel').effects, effect);
  return channel.id;
}
