// Read-only questions about a project. `find` returns undefined for a missing entity; `get` throws a UserError.
import { findById } from '../core/arrays';
import { UserError } from '../core/errors';
import { getStepsPerBar, getTicksPerBar, TICKS_PER_STEP } from '../core/ticks';
import { DELAY_RETURN_ID, REVERB_RETURN_ID } from './schema';
import type { Effect, Kit, MixerStrip, PadSlot, Pattern, Project, Track } from './schema';

/** `label` is the user's word for the entity, such as "track". */
export function requireEntity<Entity>(entity: Entity | undefined, label: string): Entity {
  if (entity === undefined) throw new UserError(`That ${label} no longer exists.`);
  return entity;
}

/** `slot` runs from 1 to 16. */
export function getPattern(project: Project, slot: number): Pattern {
  return requireEntity(project.patterns[slot - 1], 'pattern');
}

export function getTrack(project: Project, slot: number, trackId: string): Track {
  return requireEntity(findById(getPattern(project, slot).tracks, trackId), 'track');
}

export function getKit(project: Project, kitId: string): Kit {
  return requireEntity(findById(project.kits, kitId), 'kit');
}

export function findKitOfPad(project: Project, padId: string): Kit | undefined {
  return project.kits.find((kit) => findById(kit.pads, padId));
}

export function findPad(project: Project, padId: string): PadSlot | undefined {
  return findById(findKitOfPad(project, padId)?.pads ?? [], padId);
}

export function getPad(project: Project, padId: string): PadSlot {
  return requireEntity(findPad(project, padId), 'pad');
}

export function listTracks(project: Project): Track[] {
  return project.patterns.flatMap((pattern) => pattern.tracks);
}

export function listPads(project: Project): PadSlot[] {
  return project.kits.flatMap((kit) => kit.pads);
}

export function listEffects(project: Project): Effect[] {
  return [...project.strips, ...listPads(project)].flatMap((owner) => owner.effects);
}

/** Returns the strip of a pad or an instrument. A pad that no track uses has none. */
export function findSourceStripId(project: Project, sourceId: string): string | undefined {
  const instrument = findById(project.instruments, sourceId);
  return (instrument ?? listTracks(project).find((track) => track.sourceId === sourceId))?.mixerChannelId;
}

/** Returns the pad or instrument that a track strip carries. */
export function findStripSourceId(project: Project, stripId: string): string | undefined {
  const instrument = project.instruments.find(({ mixerChannelId }) => mixerChannelId === stripId);
  return instrument?.id ?? listTracks(project).find((track) => track.mixerChannelId === stripId)?.sourceId;
}

export function getPadName(project: Project, pad: PadSlot): string {
  return pad.name ?? findById(project.samples, pad.sampleId)?.name ?? `Pad ${pad.index + 1}`;
}

/** `sourceId` is a pad or an instrument. */
export function getSourceName(project: Project, sourceId: string): string {
  const pad = findPad(project, sourceId);
  return pad ? getPadName(project, pad) : (findById(project.instruments, sourceId)?.name ?? 'Track');
}

export function getTrackName(project: Project, track: Track): string {
  return getSourceName(project, track.sourceId);
}

export function getStripName(project: Project, strip: MixerStrip): string {
  switch (strip.type) {
    case 'master':
      return 'Master';
    case 'bus':
      return strip.name ?? project.kits.find((kit) => kit.busId === strip.id)?.name ?? 'Bus';
    case 'channel':
      return project.channels.find((channel) => channel.mixerChannelId === strip.id)?.name ?? 'Channel';
    case 'track':
      return getSourceName(project, findStripSourceId(project, strip.id) ?? '');
  }
}

export function isReturnStrip(stripId: string): boolean {
  return stripId === REVERB_RETURN_ID || stripId === DELAY_RETURN_ID;
}

/** Pattern clips play through their tracks' strips, so such a channel's strip carries no signal of its own. */
export function isPatternOnlyChannel(project: Project, stripId: string): boolean {
  const channel = project.channels.find(({ mixerChannelId }) => mixerChannelId === stripId);
  const clips = project.clips.filter(({ channelId }) => channelId === channel?.id);
  return clips.length > 0 && clips.every(({ kind }) => kind === 'pattern');
}

export function getPatternTicks(pattern: Pattern): number {
  return pattern.lengthSteps * TICKS_PER_STEP;
}

/** The last bar may be incomplete. */
export function getPatternBarCount(project: Project, pattern: Pattern): number {
  return Math.ceil(pattern.lengthSteps / getStepsPerBar(project.timeSig));
}

/** Steps and notes past the pattern's end do not count. */
export function hasTrackEvents(pattern: Pattern, track: Track): boolean {
  return (
    track.steps.some((step) => step.on && step.index < pattern.lengthSteps) ||
    track.notes.some((note) => note.startTick < getPatternTicks(pattern))
  );
}

export function isPatternEmpty(pattern: Pattern): boolean {
  return !pattern.tracks.some((track) => hasTrackEvents(pattern, track));
}

/** Unlike hasTrackEvents, this counts what is hidden past the pattern's end. */
export function hasStoredEvents(track: Track): boolean {
  return track.notes.length > 0 || track.steps.some((step) => step.on);
}

/** Returns the end of the last clip, or 0 without clips. */
export function getSongTicks(project: Project): number {
  const endBar = project.clips.reduce((end, clip) => Math.max(end, clip.startBar + clip.lengthBars), 0);
  return Math.round(endBar * getTicksPerBar(project.timeSig));
}

/** Returns the ids of the samples that a pad, a clip or a take refers to. */
export function getUsedSampleIds(project: Project): Set<string> {
  return new Set([
    ...listPads(project).flatMap((pad) => pad.sampleId ?? []),
    ...project.clips.flatMap((clip) => (clip.kind === 'audio' ? clip.refId : [])),
    ...project.takes.map((take) => take.sampleId),
  ]);
}

export function getStrip(project: Project, stripId: string): MixerStrip {
  return requireEntity(findById(project.strips, stripId), 'strip');
}

/** Returns the strip or pad whose chain holds the effect. */
export function findEffectOwner(project: Project, effectId: string): MixerStrip | PadSlot | undefined {
  return [...project.strips, ...listPads(project)].find((owner) => findById(owner.effects, effectId));
}

export function findEffect(project: Project, effectId: string): Effect | undefined {
  return findById(findEffectOwner(project, effectId)?.effects ?? [], effectId);
}
