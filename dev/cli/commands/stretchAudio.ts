// stretch-audio: changes a file's length and pitch as a warped pad or a clip does.
import { TEMPORARY_DIRECTORY } from '../../../src/storage/layout';
import { parseArguments, parseNumber, type Command } from '../Command';

const STRETCHED_PATH = `${TEMPORARY_DIRECTORY}/stretched.wav`;

export const stretchAudioCommand: Command = {
  usage: '<input> <output.wav> [--ratio 0.1-10] [--semitones -24-24]',
  async run(commandArguments, workspace) {
    const { paths, values } = parseArguments(commandArguments, ['input', 'output'], {
      ratio: 'string',
      semitones: 'string',
    });
    const ratio = parseNumber(values, 'ratio', 0.1, 10) ?? 1;
    const semitones = parseNumber(values, 'semitones', -24, 24) ?? 0;
    const inputPath = (await workspace.importAudio(paths.input)).filePath;
    const { audioEngine } = workspace.runtime.ports;
    const { frameCount, sampleRate } = await audioEngine.runJob('stretchAudio', {
      inputPath,
      outputPath: STRETCHED_PATH,
      ratio,
      semitones,
    });
    workspace.copyOut(STRETCHED_PATH, paths.output);
    return { path: paths.output, frameCount, sampleRate };
  },
};
