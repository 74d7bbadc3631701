import { createProject, toggleSteps } from '../../dev/browser/flows';
import { writeTemporaryWav } from '../../dev/browser/microphoneFiles';
import { measureToneDb } from '../support/signalMeasurements';
import { createSine } from '../support/signals';
import { exportAudio } from './exportAudio';
import { setUpPhones } from './setUpPhones';

const VOICE_HZ = 880;
const TAKE_MS = 1500;

const startPhone = setUpPhones({
  microphoneFile: writeTemporaryWav('tone.wav', createSine(VOICE_HZ, 5, 0.3)),
});

test('acceptance check 6: with the microphone denied, Record explains why and links to the settings', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Record audio');
  await phone.waitForText('The microphone is off');
  expect(await phone.find('button', 'Open settings').isVisible()).toBe(true);
});

// A phone refuses every request that leaves the preview, and fails the test if there was one.
test('acceptance check 12: with no network, a project is created, recorded into and exported', async () => {
  const phone = await startPhone({ allowsMicrophone: true });
  await createProject(phone, 'Night Ferry');
  await toggleSteps(phone, 0, [1]);
  await phone.tap('Record audio');
  await phone.tap('Off', 'radio');
  await phone.tap('Record take 1');
  await phone.page.waitForTimeout(TAKE_MS);
  await phone.tap('Stop');
  await phone.tap('Send Take 1 to a channel');
  await phone.waitForText(/Take 1” is in/);
  await phone.tap('Back');
  const { left } = await exportAudio(phone);
  expect(measureToneDb(left, VOICE_HZ)).toBeGreaterThan(measureToneDb(left, 1.3 * VOICE_HZ) + 20);
});
