// The command line: JSON results on standard output, everything else on standard error, exit code 1 on failure.
import { describeError } from '../../src/runtime/errorMessages';
import { UsageError, type Command } from './Command';
import { correctPitchCommand } from './commands/correctPitch';
import { detectDrumsCommand, detectMelodyCommand } from './commands/detectIdeas';
import { detectOnsetsCommand } from './commands/detectOnsets';
import { exportDemoCommand } from './commands/exportDemo';
import { importAudioCommand } from './commands/importAudio';
import { listPresetsCommand } from './commands/listPresets';
import { renderNoteCommand } from './commands/renderNote';
import { renderProjectCommand } from './commands/renderProject';
import { stretchAudioCommand } from './commands/stretchAudio';
import { withWorkspace } from './workspace';

const COMMANDS = new Map<string, Command>([
  ['render-project', renderProjectCommand],
  ['export-demo', exportDemoCommand],
  ['import-audio', importAudioCommand],
  ['list-presets', listPresetsCommand],
  ['render-note', renderNoteCommand],
  ['stretch-audio', stretchAudioCommand],
  ['detect-onsets', detectOnsetsCommand],
  ['correct-pitch', correctPitchCommand],
  ['detect-melody', detectMelodyCommand],
  ['detect-drums', detectDrumsCommand],
]);

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function runCommandLine([name = '', ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) {
    const lines = [...COMMANDS].map(([commandName, { usage }]) => `  ${commandName} ${usage}`);
    return reportFailure(['Usage: npm run -s cli -- <command>', ...lines].join('\n'));
  }
  try {
    console.log(JSON.stringify(await withWorkspace((workspace) => command.run(commandArguments, workspace))));
  } catch (error) {
    const usage = error instanceof UsageError ? `\nUsage: ${name} ${command.usage}` : '';
    reportFailure(describeError(error, String(error)) + usage);
  }
}

void runCommandLine(process.argv.slice(2));
