// Needs the test data's bench/ and audio/, and ffmpeg.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stretchAudioCommand } from '../../dev/cli/commands/stretchAudio';
import { withWorkspace } from '../../dev/cli/workspace';
import { getTestDataPath } from '../../dev/testData';

const directory = fs.mkdtempSync(path.join(tmpdir(), 'tactus-stretch-'));

const runScript = (script: string, ...args: unknown[]) =>
  execFileSync('node', [getTestDataPath(script), ...args.map(String)], { encoding: 'utf8' });

beforeAll(() => runScript('bench/generate-test-signals.mjs', directory));
afterAll(() => fs.rmSync(directory, { recursive: true }));

describe.each([
  [0.5, 0],
  [0.8, 0],
  [1.25, 0],
  [2, 0],
  [1, -7],
  [1, 7],
])('at ratio %d and %i semitones', (ratio, semitones) => {
  async function measureStretched(signal: string, measure: string, ...options: unknown[]) {
    const [input, output] = [path.join(directory, `${signal}.wav`), path.join(directory, 'output.wav')];
    await withWorkspace((workspace) =>
      stretchAudioCommand.run(
        [input, output, '--ratio', String(ratio), '--semitones', String(semitones)],
        workspace,
      ),
    );
    return JSON.parse(runScript('bench/measure-quality.mjs', measure, output, ...options));
  }

  test('the length is exact', async () => {
    const { frameCount } = JSON.parse(
      runScript('bench/measure-quality.mjs', 'levels', path.join(directory, 'tone.wav')),
    );
    expect((await measureStretched('tone', 'levels')).frameCount).toBe(Math.round(frameCount * ratio));
  });

  test('a tone is within 1 cent', async () => {
    expect(
      (await measureStretched('tone', 'pitch', '--frequency', 440 * 2 ** (semitones / 12))).worstErrorCents,
    ).toBeLessThan(1);
  });

  test('every click is kept, on time and sharp within 2 ms', async () => {
    const { missingClickCount, medianTimingErrorMs, medianSmearMs } = await measureStretched(
      'clicks',
      'transients',
      '--ratio',
      ratio,
    );
    expect(missingClickCount).toBe(0);
    expect(Math.max(medianTimingErrorMs, medianSmearMs)).toBeLessThanOrEqual(2);
  });
});

test('onsets in drum recordings score an F-measure of at least 0.97', () => {
  const command = `npx tsx ${path.join(__dirname, '../../dev/cli/main.ts')} detect-onsets {}`;
  const headline = runScript('audio/score.mjs', 'onsets', getTestDataPath('audio'), '--run', command)
    .trim()
    .split('\n')
    .at(-1)!;
  expect(Number(/\d\.\d+/.exec(headline)![0])).toBeGreaterThanOrEqual(0.97);
});
