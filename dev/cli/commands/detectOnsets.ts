// detect-onsets: prints where auto-chop would cut, and the tempo that warp would offer.
import { detectOnsets, selectOnsets } from '../../../src/library/onsets';
import { listCuts } from '../../../src/library/slicing';
import { estimateTempo } from '../../../src/library/tempoEstimation';
import { parseArguments, parseNumber, type Command } from '../Command';

export const detectOnsetsCommand: Command = {
  usage: '<file> [--sensitivity 0-100]',
  async run(commandArguments, workspace) {
    const { paths, values } = parseArguments(commandArguments, ['input'], { sensitivity: 'string' });
    const sensitivity = parseNumber(values, 'sensitivity', 0, 100);
    const { filePath, frameCount, sampleRate } = await workspace.importAudio(paths.input);
    const candidates = await detectOnsets(workspace.runtime.ports.audioEngine, filePath);
    const cuts = listCuts(candidates, sampleRate, sensitivity === undefined ? undefined : sensitivity / 100);
    return {
      onsetsSeconds: cuts.map(({ frame }) => frame / sampleRate),
      tempoBpm: estimateTempo(selectOnsets(candidates), frameCount / sampleRate),
    };
  },
};
