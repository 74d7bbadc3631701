// detect-onsets: prints the attacks that auto-chop would find, and the tempo that warp would offer.
import { detectOnsets, selectOnsets } from '../../../src/library/onsets';
import { estimateTempo } from '../../../src/library/tempoEstimation';
import { parseArguments, parseNumber, type Command } from '../Command';

export const detectOnsetsCommand: Command = {
  usage: '<file> [--sensitivity 0-100]',
  async run(commandArguments, workspace) {
    const { paths, values } = parseArguments(commandArguments, ['input'], { sensitivity: 'string' });
    const sensitivity = parseNumber(values, 'sensitivity', 0, 100);
    const { filePath, frameCount, sampleRate } = await workspace.importAudio(paths.input);
    const candidates = await detectOnsets(workspace.runtime.ports.audioEngine, filePath);
    return {
      onsetsSeconds: selectOnsets(candidates, sensitivity === undefined ? undefined : sensitivity / 100).map(
        (onset) => onset.seconds,
      ),
      tempoBpm: estimateTempo(selectOnsets(candidates), frameCount / sampleRate),
    };
  },
};
