// Needs the test data's audio/ and ffmpeg. The networks were trained on these recordings, so these tests guard the path from
// a file to its events; `npm run train` gives the scores for unseen performers.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { getTestDataPath } from '../../dev/testData';

const AUDIO_DIRECTORY = getTestDataPath('audio');
const TIMEOUT_MS = 600_000;

function scoreCommand(setName: string, commandName: string) {
  const command = `npx tsx ${path.join(__dirname, '../../dev/cli/main.ts')} ${commandName} {}`;
  const scoreArguments = [
    path.join(AUDIO_DIRECTORY, 'score.mjs'),
    setName,
    AUDIO_DIRECTORY,
    '--run',
    command,
  ];
  return JSON.parse(execFileSync('node', [...scoreArguments, '--json'], { encoding: 'utf8' })).mean;
}

test(
  'sung notes score an F-measure of at least 0.70',
  () => {
    expect(scoreCommand('melody', 'detect-melody').noteF50ms).toBeGreaterThanOrEqual(0.7);
  },
  TIMEOUT_MS,
);

test(
  'beatbox hits score an F-measure of at least 0.75 with labels and 0.92 without',
  () => {
    const { labelledF, onsetF } = scoreCommand('beatbox', 'detect-drums');
    expect(labelledF).toBeGreaterThanOrEqual(0.75);
    expect(onsetF).toBeGreaterThanOrEqual(0.92);
  },
  TIMEOUT_MS,
);
