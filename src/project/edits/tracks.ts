// Edits of a pattern's track list.
import { findById, moveItem, removeWhere } from '../../core/arrays';
import { createId } from '../../core/ids';
import { getPattern, getTrack, requireEntity } from '../lookups';
import type { Project } from '../schema';
import { removeDanglingReferences } from './removal';
import { ensureSourceStrip } from './strips';

/** Returns the id of the pattern's track for a pad or instrument, after adding one if there is none. */
export function addTrack(project: Project, slot: number, sourceId: string): string {
  const { tracks } = getPattern(project, slot);
  const existing = tracks.find((track) => track.sourceId === sourceId);
  if (existing) return existing.id;
  const id = createId();
  const kind = findById(project.instruments, sourceId) ? 'instrument' : 'pad';
  const mixerChannelId = ensureSourceStrip(project, sourceId);
  tracks.push({ id, kind, sourceId, mixerChannelId, muted: false, steps: [], notes: [] });
  return id;
}

/** A pad's strip goes with the last track that uses it. */
export function removeTrack(project: Project, slot: number, trackId: string): void {
  removeWhere(getPattern(project, slot).tracks, (track) => track.id === trackId);
  removeDanglingReferences(project);
}

export function moveTrack(project: Project, slot: number, trackId: string, toIndex: number): void {
  const { tracks } = getPattern(project, slot);
  moveItem(tracks, tracks.indexOf(getTrack(project, slot, trackId)), toIndex);
}

/** Affects this pattern only. */
export function setTrackMuted(project: Project, slot: number, trackId: string, isMuted: boolean): void {
  getTrack(project, slot, trackId).muted = isMuted;
}

/** Solo belongs to the track's strip, so it holds in every pattern. */
export function setTrackSolo(project: Project, slot: number, trackId: string, isSoloed: boolean): void {
  const strip = findById(project.strips, getTrack(project, slot, trackId).mixerChannelId);
  requireEntity(strip, 'track').solo = isSoloed;
}

export function clearTrack(project: Project, slot: number, trackId: string): void {
  const track = getTrack(project, slot, trackId);
  track.steps.splice(0);
  track.notes.splice(0);
}
