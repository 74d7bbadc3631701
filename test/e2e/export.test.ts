import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createProject, toggleSteps } from '../../dev/browser/flows';
import { createSine, measureFrequencyHz } from '../support/signals';
import { encodeWav } from '../../dev/storage/wavBytes';
import { exportAudio } from './exportAudio';
import { setUpPhones } from './setUpPhones';

const SAMPLE_RATE = 48000;
const FRAMES_PER_BEAT = SAMPLE_RATE / 2;

const startPhone = setUpPhones();

/** The frame near `expectedFrame` at which the signal first jumps. The previous kick's tail moves far more slowly. */
function findOnsetNear(samples, expectedFrame) {
  const getSlope = (frame) => (samples[frame] ?? 0) - (samples[frame - 1] ?? 0);
  let frame = Math.max(0, expectedFrame - 200);
  while (frame < samples.length && Math.abs(getSlope(frame) - getSlope(frame - 1)) < 0.001) frame += 1;
  return frame;
}

test('four kicks at 120 BPM are exported within one frame of each beat, and the project survives a reload', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry', 120);
  await toggleSteps(phone, 0, [1, 5, 9, 13]);
  await phone.tap('Play');
  await phone.find('button', 'Stop').waitFor();
  const { left } = await exportAudio(phone);
  for (const beatFrame of [0, 1, 2, 3].map((beat) => beat * FRAMES_PER_BEAT)) {
    expect(Math.abs(findOnsetNear(left, beatFrame) - beatFrame)).toBeLessThanOrEqual(1);
  }
  await phone.reload();
  await phone.tap('Beat', 'tab');
  await phone.find('button', /, step 13, on/).waitFor();
});

test('a 24-bit WAV file on a pad is heard in the export', async () => {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'tactus-')), 'Tone.wav');
  writeFileSync(filePath, encodeWav([createSine(660, 1, 0.5, 44100)], 44100, 24));
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap(/^Tracks, /);
  await phone.pickFiles([filePath], () => phone.tap('Replace sound'));
  await phone.find('button', 'Move Tone down').waitFor();
  await phone.tap('Done');
  await toggleSteps(phone, 0, [1]);
  const { left } = await exportAudio(phone);
  expect(measureFrequencyHz(left.subarray(4800, 43200))).toBeCloseTo(660, 0);
});
