// A new project: the master, the two returns, one kit, and its main tracks in every pattern.
import { createId } from '../core/ids';
import { createSeed } from '../core/random';
import { getTicksPerBar, type TimeSignature } from '../core/ticks';
import { createEffect, createStrip, DEFAULT_TEMPO_BPM } from './defaults';
import { addKit } from './edits/kits';
import { getDefaultPatternSteps, setTempo, setTimeSignature } from './edits/settings';
import { addTrack } from './edits/tracks';
import { PATTERN_COUNT } from './limits';
import { getKit } from './lookups';
import { parseName } from './names';
import { DELAY_RETURN_ID, MASTER_STRIP_ID, PROJECT_FORMAT_VERSION, REVERB_RETURN_ID } from './schema';
import type { KitTemplate, Pattern, Project } from './schema';

const MAIN_TRACK_COUNT = 8;
const DEFAULT_LOOP_BARS = 4;
const FULLY_WET = { mix: 1 };

export type ProjectOptions = Readonly<{ name: string; tempo?: number; timeSig?: TimeSignature }>;

function createPatterns(timeSig: TimeSignature): Pattern[] {
  return Array.from({ length: PATTERN_COUNT }, (_, index) => ({
    id: createId(),
    slot: index + 1,
    lengthSteps: getDefaultPatternSteps(timeSig),
    swing: 0,
    launchQuantize: 'bar',
    tracks: [],
  }));
}

/** Throws a UserError for an invalid name, tempo or time signature. */
export function createProject(options: ProjectOptions, kitTemplate: KitTemplate): Project {
  const createdAt = new Date().toISOString();
  const project: Project = {
    version: PROJECT_FORMAT_VERSION,
    id: createId(),
    name: parseName(options.name),
    tempo: DEFAULT_TEMPO_BPM,
    timeSig: [4, 4],
    sampleRate: 48000,
    createdAt,
    updatedAt: createdAt,
    key: 'C',
    scale: 'naturalMinor',
    seed: createSeed(),
    loopStartTick: 0,
    loopEndTick: 0,
    loopEnabled: false,
    patterns: createPatterns([4, 4]),
    samples: [],
    kits: [],
    instruments: [],
    strips: [
      createStrip('master', { id: MASTER_STRIP_ID, effects: [createEffect('limiter')] }),
      createStrip('bus', {
        id: REVERB_RETURN_ID,
        name: 'Reverb',
        effects: [createEffect('reverb', { ...FULLY_WET })],
      }),
      createStrip('bus', {
        id: DELAY_RETURN_ID,
        name: 'Delay',
        effects: [createEffect('delay', { ...FULLY_WET })],
      }),
    ],
    channels: [],
    clips: [],
    automationLanes: [],
    takes: [],
    quickControls: [],
  };
  setTempo(project, options.tempo ?? project.tempo);
  setTimeSignature(project, options.timeSig ?? project.timeSig);
  project.loopEndTick = DEFAULT_LOOP_BARS * getTicksPerBar(project.timeSig);

  const { pads } = getKit(project, addKit(project, kitTemplate));
  const mainPads = pads.filter((pad) => pad.sampleId !== undefined).slice(0, MAIN_TRACK_COUNT);
  for (const { slot } of project.patterns) mainPads.forEach((pad) => addTrack(project, slot, pad.id));
  return project;
}
