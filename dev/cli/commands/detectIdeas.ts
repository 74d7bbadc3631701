// detect-melody and detect-drums: print what Idea Rec hears, before any snapping.
import { createTaskRunner } from '../../../src/core/slicing';
import { detectDrums } from '../../../src/transcription/detectDrums';
import { detectMelody } from '../../../src/transcription/detectMelody';
import { parseArguments, type Command } from '../Command';
import type { Workspace } from '../workspace';

async function importInput(commandArguments: string[], workspace: Workspace): Promise<string> {
  return (await workspace.importAudio(parseArguments(commandArguments, ['input']).paths.input)).filePath;
}

export const detectMelodyCommand: Command = {
  usage: '<file>',
  async run(commandArguments, workspace) {
    const context = { audioEngine: workspace.runtime.ports.audioEngine, taskRunner: createTaskRunner() };
    const { notes, tuningSemitones } = await detectMelody(
      context,
      await importInput(commandArguments, workspace),
    );
    return { notes, tuningSemitones };
  },
};

export const detectDrumsCommand: Command = {
  usage: '<file>',
  async run(commandArguments, workspace) {
    return {
      events: await detectDrums(
        workspace.runtime.ports.audioEngine,
        await importInput(commandArguments, workspace),
      ),
    };
  },
};
