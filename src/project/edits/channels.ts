// Arrangement channels, and new clips on them.
import { findById, moveItem, removeWhere } from '../../core/arrays';
import { UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { MAXIMUM_BAR_COUNT } from '../limits';
import { requireEntity } from '../lookups';
import { fitName, parseName } from '../names';
import type { Channel, Clip, Project } from '../schema';
import { removeDanglingReferences } from './removal';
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

/** From top to bottom. */
export function listChannels(project: Readonly<{ channels: readonly Channel[] }>): Channel[] {
  return [...project.channels].sort((first, second) => first.order - second.order);
}

export function renameChannel(project: Project, channelId: string, name: string): void {
  getChannel(project, channelId).name = parseName(name);
}

export function moveChannel(project: Project, channelId: string, toIndex: number): void {
  const channels = listChannels(project);
  moveItem(channels, channels.indexOf(getChannel(project, channelId)), toIndex);
  channels.forEach((channel, index) => (channel.order = index));
}

/** Removes its clips and its strip too. */
export function removeChannel(project: Project, channelId: string): void {
  removeWhere(project.channels, ({ id }) => id === channelId);
  removeDanglingReferences(project);
}

export function assertSongFits(endBar: number): void {
  if (endBar > MAXIMUM_BAR_COUNT) {
    throw new UserError(
      `A song is at most ${MAXIMUM_BAR_COUNT} bars long. Shorten the clip or place it earlier.`,
    );
  }
}

/** Returns the new clip's id. */
export function addClip(project: Project, fields: NewClip): string {
  getChannel(project, fields.channelId);
  assertSongFits(fields.startBar + fields.lengthBars);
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
