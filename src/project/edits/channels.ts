// Arrangement channels, and new clips on them.
import { findById } from '../../core/arrays';
import { UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { MAXIMUM_BAR_COUNT } from '../limits';
import { requireEntity } from '../lookups';
import { fitName } from '../names';
import type { Channel, Clip, Project } from '../schema';
import { addStrip } from './strips';

export type NewClip = Pick<Clip, 'channelId' | 'kind' | 'refId' | 'startBar' | 'lengthBars'> &
  Partial<Omit<Clip, 'id'>>;

export function getChannel(project: Project, channelId: string): Channel {
  return requireEntity(findById(project.channels, channelId), 'channel');
}

/** Returns the new channel's id. */
export function addChannel(project: Project, name: string): string {
  const id = createId();
  const order = project.channels.reduce((next, channel) => Math.max(next, channel.order + 1), 0);
  project.channels.push({ id, name: fitName(name), order, mixerChannelId: addStrip(project, 'channel') });
  return id;
}

/** Returns the new clip's id. */
export function addClip(project: Project, fields: NewClip): string {
  getChannel(project, fields.channelId);
  if (fields.startBar + fields.lengthBars > MAXIMUM_BAR_COUNT) {
    throw new UserError(
      `A song is at most ${MAXIMUM_BAR_COUNT} bars long. Shorten the clip or place it earlier.`,
    );
  }
  const id = createId();
  const defaults = {
    offsetMs: 0,
    offsetTicks: 0,
    reversed: false,
    loop: false,
    fadeInMs: 0,
    fadeOutMs: 0,
    stretch: 1,
    pitchSemis: 0,
    gainDb: 0,
  };
  project.clips.push({ ...defaults, ...fields, id });
  return id;
}
