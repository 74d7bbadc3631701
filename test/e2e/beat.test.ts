import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createProject, toggleSteps } from '../../dev/browser/flows';
import { encodeWav } from '../../dev/storage/wavBytes';
import { findSoundingSteps, measurePeak, OUTPUT_SAMPLE_RATE, startListening } from './listen';
import { setUpPhones } from './setUpPhones';

const KICK_TRACK = 0;
const HAT_TRACK = 3;
/** Longer than the sound that a toggled step plays. */
const AUDITION_WAIT_MS = 2500;

const startPhone = setUpPhones();

async function startOnBeat(tempoBpm = 120) {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry', tempoBpm);
  return phone;
}

async function playAndListen(phone) {
  await phone.page.waitForTimeout(AUDITION_WAIT_MS);
  const readSound = await startListening(phone);
  await phone.tap('Play');
  return readSound;
}

function writeTemporaryFile(name, content) {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'tactus-')), name);
  writeFileSync(filePath, content);
  return filePath;
}

function countActiveSteps(phone) {
  return phone.page.getByRole('button', { name: /, step \d+, on/ }).count();
}

test('acceptance check 2: steps 1, 5, 9 and 13 at 120 BPM play a kick on each beat', async () => {
  const phone = await startOnBeat();
  await toggleSteps(phone, KICK_TRACK, [1, 5, 9, 13]);
  const readSound = await playAndListen(phone);
  expect(findSoundingSteps(await readSound(4), 120)).toEqual([0, 4, 8, 12, 16, 20, 24, 28]);
});

test('acceptance check 3: a pattern selected mid-bar starts at the next bar', async () => {
  const phone = await startOnBeat(50);
  await phone.tap('Pattern 2, empty', 'radio');
  await toggleSteps(phone, HAT_TRACK, [1, 2]);
  await phone.tap('Pattern 1, empty', 'radio');
  await toggleSteps(phone, HAT_TRACK, [1, 5, 9, 13]);
  const readSound = await playAndListen(phone);
  await readSound(1.3);
  await phone.tap('Pattern 2', 'radio');
  await phone.waitForText('Pattern 2 starts next bar');
  expect(findSoundingSteps(await readSound(6.6), 50)).toEqual([0, 4, 8, 12, 16, 17]);
  await phone.find('radio', 'Pattern 2, playing').waitFor();
});

test('a horizontal drag paints steps as one undo step', async () => {
  const phone = await startOnBeat();
  await phone.touch.drag(phone.find('button', /, step 1, /), { x: 135, y: 0 });
  await phone.find('button', /, step 4, on/).waitFor();
  expect(await countActiveSteps(phone)).toBe(4);
  await phone.tap('Undo');
  expect(await countActiveSteps(phone)).toBe(0);
});

test('a vertical drag sets the velocity of a step', async () => {
  const phone = await startOnBeat();
  await phone.touch.drag(phone.find('button', /, step 9, /), { x: 0, y: -80 });
  await phone.find('button', /, step 9, on, velocity 127/).waitFor();
});

test("a WAV file replaces a track's sound", async () => {
  const tone = Float32Array.from({ length: OUTPUT_SAMPLE_RATE }, (_, frame) => 0.5 * Math.sin(frame / 10));
  const filePath = writeTemporaryFile('Steady tone.wav', encodeWav([tone], OUTPUT_SAMPLE_RATE));
  const phone = await startOnBeat();
  await phone.tap(/^Tracks, /);
  await phone.pickFiles([filePath], () => phone.tap('Replace sound'));
  await phone.find('button', 'Move Steady tone down').waitFor();
  await phone.tap('Done');
  const readSound = await startListening(phone);
  await phone.tap('Hear Steady tone');
  const sound = await readSound(0.9);
  expect(measurePeak(sound, 40000)).toBeCloseTo(measurePeak(sound, 4000, 8000), 2);
});

test('a file that is not audio gets a message and changes nothing', async () => {
  const phone = await startOnBeat();
  await phone.tap(/^Tracks, /);
  await phone.pickFiles([writeTemporaryFile('Lyrics.wav', 'la la la')], () => phone.tap('Replace sound'));
  await phone.page
    .getByRole('alert')
    .getByText(/Lyrics/)
    .waitFor();
  await phone.tap('Done');
  expect(await phone.find('button', 'Undo').isDisabled()).toBe(true);
});
