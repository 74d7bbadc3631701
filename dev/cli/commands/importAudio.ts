// import-audio: writes the WAV file that the Library would keep for an audio file.
import { parseArguments, type Command } from '../Command';

export const importAudioCommand: Command = {
  usage: '<file> <output.wav>',
  async run(commandArguments, workspace) {
    const { paths } = parseArguments(commandArguments, ['input', 'output']);
    const { filePath, name, sourceFormat, frameCount, channels, sampleRate } = await workspace.importAudio(
      paths.input,
    );
    workspace.copyOut(filePath, paths.output);
    return { path: paths.output, name, sourceFormat, frameCount, channelCount: channels, sampleRate };
  },
};
