// A song that starts from Idea Rec, made by touch from a fresh install. Needs ffmpeg and ../shared/audio/melody.
import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createProject } from '../../../dev/browser/flows';
import { exportAudio } from '../../e2e/exportAudio';
import { setUpPhones } from '../../e2e/setUpPhones';
import { measureRmsDb } from '../../support/signals';

const SINGING_PATH = path.join(__dirname, '../../../../shared/audio/melody/vocadito_1.flac');
const RECORDING_MS = 5000;

const microphoneFile = path.join(mkdtempSync(path.join(tmpdir(), 'tactus-')), 'singing.wav');
execFileSync('ffmpeg', ['-v', 'error', '-i', SINGING_PATH, '-ar', '48000', microphoneFile]);
const startPhone = setUpPhones({ microphoneFile });

test('a sung idea becomes a pattern, and a take over it is heard in the export', async () => {
  const phone = await startPhone({ allowsMicrophone: true });
  await createProject(phone, 'Kitchen Light');
  await phone.tap('Idea Rec');
  await phone.tap('Record');
  await phone.page.waitForTimeout(RECORDING_MS);
  await phone.tap('Stop');
  await phone.waitForText(/notes found/);
  await phone.tap('Accept');
  await phone.tap('Steps', 'radio');
  await phone.tap('Add to song');

  await phone.tap('Arrange', 'tab');
  await phone.tap('Record audio');
  await phone.tap('Off', 'radio');
  await phone.tap('Record take 1');
  await phone.page.waitForTimeout(RECORDING_MS);
  await phone.tap('Stop');
  await phone.tap('Send Take 1 to a channel');
  await phone.waitForText(/“Take 1” is in/);
  await phone.tap('Back');
  await phone.tap('Mix', 'tab');
  await phone.tap('Solo Vocal', 'switch');

  expect(measureRmsDb((await exportAudio(phone)).left)).toBeGreaterThan(-50);
});
