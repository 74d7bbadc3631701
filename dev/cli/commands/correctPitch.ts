// correct-pitch: writes a copy of a recording through the pitch correction effect.
import { KEY_NAMES, SCALE_IDS } from '../../../src/core/scales';
import { renderCorrectedCopy } from '../../../src/recording/renderCorrectedCopy';
import { TEMPORARY_DIRECTORY } from '../../../src/storage/layout';
import { parseArguments, parseChoice, parseNumber, type Command } from '../Command';

const OPTION_TYPES = { key: 'string', scale: 'string', strength: 'string', retune: 'string' } as const;
const CORRECTED_PATH = `${TEMPORARY_DIRECTORY}/corrected.wav`;

export const correctPitchCommand: Command = {
  usage: '<input> <output.wav> [--key C] [--scale major] [--strength 0-100] [--retune 0-400]',
  async run(commandArguments, workspace) {
    const { paths, values } = parseArguments(commandArguments, ['input', 'output'], OPTION_TYPES);
    const scale = parseChoice(values, 'scale', [...SCALE_IDS, 'minor']) ?? 'major';
    const settings = {
      key: parseChoice(values, 'key', KEY_NAMES) ?? 'C',
      scale: scale === 'minor' ? 'naturalMinor' : scale,
      strength: (parseNumber(values, 'strength', 0, 100) ?? 100) / 100,
      retuneMs: parseNumber(values, 'retune', 0, 400) ?? 0,
    } as const;
    const sample = await workspace.importAudio(paths.input);
    await renderCorrectedCopy(workspace.runtime.ports.audioEngine, sample, settings, CORRECTED_PATH);
    workspace.copyOut(CORRECTED_PATH, paths.output);
    return { path: paths.output, frameCount: sample.frameCount, sampleRate: sample.sampleRate };
  },
};
