// Edits of a project's instruments.
import { createId } from '../../core/ids';
import { parseName } from '../names';
import type { Arp, Project, Sound } from '../schema';
import { addStrip } from './strips';

const DEFAULT_ARP: Arp = { on: false, mode: 'up', rate: '1/16', octaves: 1, gate: 0.5, latch: false };

/** Adds an instrument with its own copy of `sound` and its own strip, and returns its id. It has no track yet. */
export function addInstrument(project: Project, name: string, sound: Sound, presetId?: string): string {
  const id = createId();
  project.instruments.push({
    id,
    name: parseName(name),
    engine: sound.engine,
    params: { ...sound.params },
    morph: sound.morph,
    ...(sound.sides && { sides: { a: { ...sound.sides.a }, b: { ...sound.sides.b } } }),
    ...(presetId !== undefined && { presetId }),
    mixerChannelId: addStrip(project, 'track'),
    arp: { ...DEFAULT_ARP },
  });
  return id;
}
