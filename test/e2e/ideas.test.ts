import { createProject } from '../../dev/browser/flows';
import { synthesizeSinging, writeTemporaryWav } from '../../dev/browser/microphoneFiles';
import { getPoint } from '../../dev/browser/touch';
import { convertPitchToHz, measureToneDb } from '../support/signalMeasurements';
import { measurePeak } from '../support/signals';
import { exportAudio } from './exportAudio';
import { startListening } from './listen';
import { setUpPhones } from './setUpPhones';

const SAMPLE_RATE = 48000;
const LEAD_IN_SECONDS = 2;
const RECORDING_MS = 7000;
const ROW_HEIGHT = 18;
/** From the Piano Roll's centre to the centre of its grid. */
const GRID_CENTER_OFFSET = -26;
const CLEAR_DIFFERENCE_DB = 15;

const melody = synthesizeSinging([57, 60, 62, 64, 67]);
const melodyFile = writeTemporaryWav('Melody.wav', melody);
const microphoneSamples = new Float32Array(60 * SAMPLE_RATE);
microphoneSamples.set(melody, LEAD_IN_SECONDS * SAMPLE_RATE);
const startPhone = setUpPhones({ microphoneFile: writeTemporaryWav('hum.wav', microphoneSamples) });

const readRollText = (phone) => phone.find('slider', 'Piano roll').getAttribute('aria-valuetext');

async function generateBeat() {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Beat DNA');
  await phone.tap('House', 'radio');
  await phone.tap('Generate');
  await phone.waitForText('Previewing · Variation 1');
  return phone;
}

async function openWithoutMicrophone() {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Idea Rec');
  await phone.waitForText('The microphone is off');
  await phone.tap('Not now');
  return phone;
}

// The microphone's file starts when the input opens. A late permission makes Record open it, however slow the taps are.
async function recordHum() {
  const phone = await openWithoutMicrophone();
  await phone.page.context().grantPermissions(['microphone']);
  await phone.tap('Record');
  await phone.page.waitForTimeout(RECORDING_MS);
  await phone.tap('Stop');
  await phone.waitForText(/^5 notes found/);
  return phone;
}

test('acceptance check 7: a hummed five-note melody becomes editable notes in the Piano Roll', async () => {
  const phone = await recordHum();
  await phone.tap('Accept');
  await phone.waitForText('Idea written to pattern 1');
  expect(await readRollText(phone)).toBe('5 notes, 0 selected');

  // The roll opens on the median pitch, so a selection box over that row takes the third note.
  const rowEnd = await getPoint(phone.find('slider', 'Piano roll'), 0.99);
  await phone.tap('Select', 'switch');
  await phone.touch.drag(
    { x: rowEnd.x, y: rowEnd.y + GRID_CENTER_OFFSET + ROW_HEIGHT },
    { x: -345, y: -ROW_HEIGHT },
  );
  await phone.waitForText('D4 selected');
  await phone.tap('Adjust notes');
  await phone.tap('Down a semitone');
  await phone.tap('Done');
  expect(await readRollText(phone)).toMatch(/^C#4, /);
});

test.each(['Notes', 'My voice'])('listening to %s plays the melody from its first note', async (choice) => {
  const phone = await openWithoutMicrophone();
  await phone.tap(/^Or use/);
  await phone.pickFiles([melodyFile], () => phone.tap('Import audio'));
  await phone.tap('Use this sample');
  await phone.waitForText(/^5 notes found/);
  await phone.tap(choice, 'radio');
  const readSound = await startListening(phone);
  await phone.tap('Play');
  const opening = Float32Array.from(await readSound(0.2));
  const measureLevelDb = (pitch: number) => measureToneDb(opening, convertPitchToHz(pitch));
  expect(measureLevelDb(57)).toBeGreaterThan(measureLevelDb(60) + CLEAR_DIFFERENCE_DB);
});

test('Idea Rec explains a denied microphone', async () => {
  const phone = await openWithoutMicrophone();
  await phone.waitForText('Hum, sing or whistle');
});

test('a kept Beat DNA pattern has its steps and is heard in an export', async () => {
  const phone = await generateBeat();
  await phone.tap('Keep');
  for (const stepNumber of [1, 5, 9, 13])
    await phone.find('button', new RegExp(`, step ${stepNumber}, on`)).waitFor();
  expect(measurePeak((await exportAudio(phone)).left)).toBeGreaterThan(0.1);
});

test('leaving Beat DNA without Keep changes nothing', async () => {
  const phone = await generateBeat();
  await phone.tap('Back');
  await phone.find('button', /, step 1, off/).waitFor();
  expect(await phone.find('button', 'Undo').isDisabled()).toBe(true);
});
