import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSineWav } from '../../../test/support/audioFixtures';
import { createTestProject, enableSteps } from '../../../test/support/projectFixtures';
import { decodeEngineWav, measureCents, measureFrequencyHz } from '../../../test/support/signals';
import type { Command } from '../Command';
import { correctPitchCommand } from '../commands/correctPitch';
import { importAudioCommand } from '../commands/importAudio';
import { renderProjectCommand } from '../commands/renderProject';
import { withWorkspace } from '../workspace';

const PACKAGE_PATH = 'test/fixtures/format-1.tactus';
let directory: string;

beforeEach(() => {
  directory = fs.mkdtempSync(join(tmpdir(), 'tactus-test-'));
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

const runCommand = (command: Command, ...commandArguments: string[]) =>
  withWorkspace((workspace) => command.run(commandArguments, workspace));

function writeInput(name: string, content: Uint8Array | string) {
  fs.writeFileSync(join(directory, name), content);
  return join(directory, name);
}

test('render-project writes Master.wav in the requested format', async () => {
  await runCommand(
    renderProjectCommand,
    PACKAGE_PATH,
    directory,
    '--bit-depth',
    '16',
    '--sample-rate',
    '44100',
  );
  expect(decodeEngineWav(fs.readFileSync(join(directory, 'Master.wav')))).toMatchObject({
    bitDepth: 16,
    sampleRate: 44100,
  });
});

test('render-project names the missing audio of a project document', async () => {
  const project = createTestProject();
  enableSteps(project, 1, [0]);
  const inputPath = writeInput('project.json', JSON.stringify(project));
  await expect(runCommand(renderProjectCommand, inputPath, directory)).rejects.toThrow('“Snare” is missing');
});

test.each([
  [['--bit-depth', '12'], '--bit-depth must be one of: 16, 24'],
  [['--loud'], 'Unknown option --loud'],
  [['--scope'], 'missing value for --scope'],
  [['extra'], 'Wrong number of arguments'],
])('render-project refuses %j', async (options, message) => {
  await expect(runCommand(renderProjectCommand, PACKAGE_PATH, directory, ...options)).rejects.toThrow(
    message,
  );
});

test('import-audio writes the imported WAV', async () => {
  const outputPath = join(directory, 'output.wav');
  await runCommand(importAudioCommand, writeInput('tone.dat', createSineWav()), outputPath);
  expect(decodeEngineWav(fs.readFileSync(outputPath)).frameCount).toBe(4800);
});

test('import-audio writes nothing for a file that is not audio', async () => {
  const importing = runCommand(
    importAudioCommand,
    writeInput('notes.wav', 'text'),
    join(directory, 'output.wav'),
  );
  await expect(importing).rejects.toThrow('“notes.wav” is not an audio file');
  expect(fs.readdirSync(directory)).toEqual(['notes.wav']);
});

test.each([
  [[], 440],
  [['--strength', '0'], 430],
  [['--key', 'F#'], 415.3],
])('correct-pitch with %j moves a tone of 430 Hz to %d Hz', async (options, expectedHz) => {
  const outputPath = join(directory, 'output.wav');
  await runCommand(
    correctPitchCommand,
    writeInput('tone.wav', createSineWav(430, 48000)),
    outputPath,
    ...options,
  );
  const { left } = decodeEngineWav(fs.readFileSync(outputPath));
  expect(measureCents(measureFrequencyHz(left.subarray(12000, 36000)), expectedHz)).toBeLessThan(5);
});
