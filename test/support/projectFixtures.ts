// Projects for tests that need no runtime.
import { createId } from '../../src/core/ids';
import { createSample } from '../../src/library/sampleRecords';
import { createProject, type ProjectOptions } from '../../src/project/createProject';
import { createEmptyKitTemplate } from '../../src/project/edits/kits';
import { updateStep } from '../../src/project/edits/steps';
import { addStrip } from '../../src/project/edits/strips';
import { addTrack } from '../../src/project/edits/tracks';
import { getTrack } from '../../src/project/lookups';
import { guessPadRole } from '../../src/project/padRoles';
import type { Clip, KitTemplate, Note, Project } from '../../src/project/schema';

export function createTestSample(name: string, frameCount = 4800) {
  return createSample(name, `audio/${createId()}.wav`, { frameCount, channelCount: 1, sampleRate: 48000 });
}

export function createTestKit(soundNames = ['Kick', 'Snare', 'Hat']): KitTemplate {
  const template = { ...createEmptyKitTemplate(), samples: soundNames.map((name) => createTestSample(name)) };
  template.samples.forEach(({ id, name }, index) => {
    Object.assign(template.pads[index]!, { sampleId: id, role: guessPadRole(name) });
  });
  return template;
}

/** Every pattern has three tracks: Kick, Snare and Hat. Their audio files do not exist. */
export function createTestProject(options: Partial<ProjectOptions> = {}): Project {
  return createProject({ name: 'Night Ferry', ...options }, createTestKit());
}

/** Turns on steps of the track at `trackIndex`. Indexes count from 0. */
export function enableSteps(project: Project, trackIndex: number, stepIndexes: readonly number[], slot = 1) {
  const track = project.patterns[slot - 1]!.tracks[trackIndex]!;
  for (const index of stepIndexes) updateStep(project, slot, track.id, index, { on: true });
}

/** Adds a clip on a new channel. It plays pattern 1 unless `fields` says otherwise. */
export function addTestClip(project: Project, fields: Partial<Clip> = {}) {
  const channelId = createId();
  const order = project.channels.length;
  project.channels.push({
    id: channelId,
    name: `Channel ${order + 1}`,
    order,
    mixerChannelId: addStrip(project, 'channel'),
  });
  project.clips.push({
    id: createId(),
    channelId,
    kind: 'pattern',
    refId: project.patterns[0]!.id,
    startBar: 0,
    lengthBars: 1,
    offsetMs: 0,
    offsetTicks: 0,
    reversed: false,
    loop: false,
    fadeInMs: 0,
    fadeOutMs: 0,
    stretch: 1,
    pitchSemis: 0,
    gainDb: 0,
    ...fields,
  });
}

/** Adds an instrument with a track of these notes to pattern 1, and returns it. */
export function addTestInstrument(project: Project, name: string, notes: readonly Omit<Note, 'id'>[] = []) {
  const id = createId();
  const arp = { on: false, mode: 'up', rate: '1/16', octaves: 1, gate: 0.5, latch: false } as const;
  project.instruments.push({
    id,
    name,
    engine: 'va',
    params: {},
    morph: 0,
    mixerChannelId: addStrip(project, 'track'),
    arp,
  });
  getTrack(project, 1, addTrack(project, 1, id)).notes = notes.map((note) => ({ ...note, id: createId() }));
  return project.instruments.at(-1)!;
}
