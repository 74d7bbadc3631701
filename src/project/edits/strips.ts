// Creation of mixer strips.
import { UserError } from '../../core/errors';
import { createStrip } from '../defaults';
import { MAXIMUM_STRIP_COUNT } from '../limits';
import { findKitOfPad, findSourceStripId, requireEntity } from '../lookups';
import type { MixerStrip, Project } from '../schema';

/** Returns the new strip's id. */
export function addStrip(
  project: Project,
  type: Exclude<MixerStrip['type'], 'master'>,
  overrides: Partial<MixerStrip> = {},
): string {
  if (project.strips.length >= MAXIMUM_STRIP_COUNT) {
    throw new UserError(
      `A project holds at most ${MAXIMUM_STRIP_COUNT} mixer strips. Remove a track, channel or bus first.`,
    );
  }
  const strip = createStrip(type, overrides);
  project.strips.push(strip);
  return strip.id;
}

/** Returns the strip of a pad or instrument. A pad's first track creates it, routed to the kit's bus. */
export function ensureSourceStrip(project: Project, sourceId: string): string {
  return (
    findSourceStripId(project, sourceId) ??
    addStrip(project, 'track', { routeTo: requireEntity(findKitOfPad(project, sourceId), 'sound').busId })
  );
}
