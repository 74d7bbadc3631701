import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeEngineWav, measureFrequencyHz } from '../../../test/support/signals';
import { listPresetsCommand } from '../commands/listPresets';
import { renderNoteCommand } from '../commands/renderNote';
import { withWorkspace } from '../workspace';

const directory = fs.mkdtempSync(join(tmpdir(), 'tactus-note-'));
const outputPath = join(directory, 'note.wav');
afterAll(() => fs.rmSync(directory, { recursive: true }));

const renderNote = (...options: string[]) =>
  withWorkspace((workspace) => renderNoteCommand.run([outputPath, ...options], workspace));

test('list-presets gives the id, engine and name of each preset', async () => {
  const presets = await withWorkspace((workspace) => listPresetsCommand.run([], workspace));
  expect(presets).toContainEqual({ id: 'va-init', engine: 'va', name: 'Plain Saw' });
});

test('render-note writes the requested pitch', async () => {
  await renderNote('--preset', 'bass-pure-sub', '--pitch', '45', '--seconds', '1');
  const { left } = decodeEngineWav(fs.readFileSync(outputPath));
  expect(measureFrequencyHz(left.subarray(9600, 48000))).toBeCloseTo(110, 1);
});

test.each([
  [[], '--preset is required'],
  [['--preset', 'kazoo'], 'There is no preset “kazoo”'],
  [['--preset', 'va-init', '--pitch', '128'], '--pitch must be a number from 0 to 127'],
])('render-note refuses %j', async (options, message) => {
  await expect(renderNote(...options)).rejects.toThrow(message);
});
