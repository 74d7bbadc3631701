// Independent tools read what the command line exports. Needs sox, ffprobe, midicsv, zip and unzip.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { renderProjectCommand } from '../../dev/cli/commands/renderProject';
import { withWorkspace } from '../../dev/cli/workspace';
import { exportFiles } from '../support/exportFixtures';
import { createToneStudio, exportOpenProject } from '../support/packageFixtures';

const PACKAGE_PATH = 'test/fixtures/format-1.tactus';
let directory: string;

beforeEach(() => {
  directory = fs.mkdtempSync(join(tmpdir(), 'tactus-test-'));
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

const runTool = (tool: string, ...toolArguments: string[]) =>
  execFileSync(tool, toolArguments, { cwd: directory, encoding: 'utf8' }).trim();
const renderProject = (inputPath: string, ...options: string[]) =>
  withWorkspace((workspace) => renderProjectCommand.run([inputPath, directory, ...options], workspace));

test.each([
  [16, 44100],
  [24, 48000],
])('sox and ffprobe read a %i-bit loop at %i Hz with its length', async (bitDepth, sampleRate) => {
  await renderProject(
    PACKAGE_PATH,
    '--scope',
    'pattern',
    '--loop',
    '--bit-depth',
    `${bitDepth}`,
    '--sample-rate',
    `${sampleRate}`,
  );
  expect(['-b', '-r', '-c', '-s'].map((flag) => Number(runTool('sox', '--i', flag, 'Master.wav')))).toEqual([
    bitDepth,
    sampleRate,
    2,
    2 * sampleRate,
  ]);
  expect(
    runTool(
      'ffprobe',
      '-v',
      'warning',
      '-show_entries',
      'stream=codec_name,duration',
      '-of',
      'csv=p=0',
      'Master.wav',
    ),
  ).toBe(`pcm_s${bitDepth}le,2.000000`);
});

test('midicsv reads the header, the tempo and the notes', async () => {
  await renderProject(PACKAGE_PATH, '--scope', 'pattern', '--format', 'midi');
  const lines = runTool('midicsv', 'Master.mid').split('\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/Header, 1, \d, 960/),
      '1, 0, Tempo, 500000',
      '2, 0, Title_t, "Tone"',
    ]),
  );
  expect(lines.filter((line) => /^2, .*Note_on/.test(line))).toEqual(
    [0, 960, 1920, 2880].map((tick) => `2, ${tick}, Note_on_c, 9, 49, 100`),
  );
});

test('unzip reads the zip of stems', async () => {
  const runtime = await createToneStudio();
  const files = await exportFiles(runtime, { stems: true });
  await runtime.exports.sendFiles('shareZip');
  fs.writeFileSync(join(directory, 'stems.zip'), runtime.ports.shareSheet.sentFiles[0]!.bytes);
  runTool('unzip', 'stems.zip');
  for (const { fileName, bytes } of files)
    expect(fs.readFileSync(join(directory, fileName)).equals(bytes)).toBe(true);
});

test('a package that went through unzip and zip renders as before', async () => {
  fs.writeFileSync(join(directory, 'song.tactus'), await exportOpenProject(await createToneStudio()));
  runTool('unzip', 'song.tactus', '-d', 'My Song');
  runTool('zip', '-r', 'again.zip', 'My Song');
  const mixes = [];
  for (const input of ['song.tactus', 'again.zip', 'My Song/manifest.json']) {
    await renderProject(join(directory, input));
    mixes.push(runTool('sha256sum', 'Master.wav'));
  }
  expect(new Set(mixes).size).toBe(1);
});
