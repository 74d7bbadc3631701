// render-note: plays one note of a factory preset and writes it, with its release, as a WAV file.
import { buildRenderGraph } from '../../../src/audio/graph/buildRenderGraph';
import { UserError } from '../../../src/core/errors';
import { createId } from '../../../src/core/ids';
import { convertSecondsToTicks, TICKS_PER_STEP } from '../../../src/core/ticks';
import type { FactoryPreset } from '../../../src/instruments/presets/factoryPreset';
import { findFactoryPreset } from '../../../src/instruments/presets/factoryPresets';
import { createProject } from '../../../src/project/createProject';
import { DEFAULT_VELOCITY } from '../../../src/project/defaults';
import { addInstrument } from '../../../src/project/edits/instruments';
import { createEmptyKitTemplate } from '../../../src/project/edits/kits';
import { addTrack } from '../../../src/project/edits/tracks';
import { getPattern, getTrack } from '../../../src/project/lookups';
import { MASTER_STRIP_ID, type Project } from '../../../src/project/schema';
import { TEMPORARY_DIRECTORY } from '../../../src/storage/layout';
import { parseArguments, parseChoice, parseNumber, UsageError, type Command } from '../Command';

const OPTION_TYPES = {
  preset: 'string',
  pitch: 'string',
  seconds: 'string',
  velocity: 'string',
  'sample-rate': 'string',
} as const;
const NOTE_PATH = `${TEMPORARY_DIRECTORY}/note.wav`;

type NoteOptions = Readonly<{ pitch: number; velocity: number; seconds: number }>;

/** The project is never saved, so its pattern can be exactly as long as the note needs. */
function createNoteProject(preset: FactoryPreset, { pitch, velocity, seconds }: NoteOptions): Project {
  const project = createProject({ name: preset.name }, createEmptyKitTemplate());
  const lengthTicks = Math.round(convertSecondsToTicks(seconds, project.tempo));
  const trackId = addTrack(project, 1, addInstrument(project, preset.name, preset.sound, preset.id));
  getTrack(project, 1, trackId).notes.push({ id: createId(), startTick: 0, lengthTicks, pitch, velocity });
  getPattern(project, 1).lengthSteps = Math.ceil(lengthTicks / TICKS_PER_STEP);
  // A fixed seed makes two runs identical.
  project.seed = 1;
  return project;
}

export const renderNoteCommand: Command = {
  usage:
    '<output.wav> --preset ID [--pitch 0-127] [--seconds S] [--velocity 1-127] [--sample-rate 44100|48000]',
  async run(commandArguments, workspace) {
    const { paths, values } = parseArguments(commandArguments, ['output'], OPTION_TYPES);
    if (typeof values.preset !== 'string') throw new UsageError('--preset is required.');
    const preset = findFactoryPreset(values.preset);
    if (!preset) throw new UserError(`There is no preset “${values.preset}”. list-presets prints their ids.`);
    const project = createNoteProject(preset, {
      pitch: Math.round(parseNumber(values, 'pitch', 0, 127) ?? 60),
      velocity: Math.round(parseNumber(values, 'velocity', 1, 127) ?? DEFAULT_VELOCITY),
      seconds: parseNumber(values, 'seconds', 0.01, 600) ?? 2,
    });
    const sampleRate = parseChoice(values, 'sample-rate', [44100, 48000]) ?? project.sampleRate;

    const { frameCount, outputs } = await workspace.runtime.ports.audioEngine.renderOffline(
      buildRenderGraph(project),
      {
        scope: { type: 'pattern', patternId: getPattern(project, 1).id, passCount: 1 },
        sampleRate,
        bitDepth: 24,
        tailMode: 'ring',
        outputs: [{ nodeId: MASTER_STRIP_ID, path: NOTE_PATH }],
      },
    );
    workspace.copyOut(NOTE_PATH, paths.output);
    return { path: paths.output, presetId: preset.id, sampleRate, frameCount, peak: outputs[0]?.peak };
  },
};
