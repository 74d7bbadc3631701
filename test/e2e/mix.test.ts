import { addBus, addEffect, createProject, toggleSteps } from '../../dev/browser/flows';
import { findSoundingSteps, startListening } from './listen';
import { setUpPhones } from './setUpPhones';

const HAT_TRACK = 3;

const startPhone = setUpPhones();

async function startOnMix(hatSteps = []) {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await toggleSteps(phone, HAT_TRACK, hatSteps);
  await phone.tap('Mix', 'tab');
  return phone;
}

function readValue(phone, name) {
  return phone.find('slider', name).getAttribute('aria-valuetext');
}

test('acceptance check 8: a track that is muted and soloed is audible', async () => {
  const phone = await startOnMix([1, 5]);
  await phone.tap('Mute Hat', 'switch');
  await phone.tap('Solo Hat', 'switch');
  const readSound = await startListening(phone);
  await phone.tap('Play');
  expect(findSoundingSteps(await readSound(1), 120)).toEqual([0, 4]);
});

test('acceptance check 9: with bus A routed to bus B, the route from B to A is disabled', async () => {
  const phone = await startOnMix();
  await addBus(phone, 'Bus B');
  await addBus(phone, 'Bus A');
  await phone.tap('Bus A goes to, Master');
  await phone.tap('Bus B', 'radio');
  await phone.tap('Done');
  await phone.tap('Bus B strip');
  await phone.tap('Bus B goes to, Master');
  await phone.waitForText('Would make a loop');
  expect(await phone.find('radio', 'Bus A').isDisabled()).toBe(true);
});

test('a fader follows the finger', async () => {
  const phone = await startOnMix();
  await phone.touch.drag(phone.find('slider', 'Snare volume'), { x: 0, y: 220 });
  await phone.find('button', 'Undo').and(phone.page.locator(':enabled')).waitFor();
  expect(await readValue(phone, 'Snare volume')).toBe('−∞ dB');
});

test('dragging an equalizer node sets its frequency and gain as one undo step', async () => {
  const phone = await startOnMix();
  await addEffect(phone, 'Equalizer');
  await phone.touch.drag(phone.find('button', /^Band 3 node/), { x: 60, y: -70 });
  await phone.find('button', /^Band 3 node, [23](\.\d)? kHz\s+\+[5-9]\.\d dB/).waitFor();
  await phone.tap('Undo');
  expect([await readValue(phone, 'Frequency'), await readValue(phone, 'Gain')]).toEqual([
    '1.1 kHz',
    '0.0 dB',
  ]);
});

test('spreading two fingers widens the selected equalizer band', async () => {
  const phone = await startOnMix();
  await addEffect(phone, 'Equalizer');
  await phone.touch.pinch({ x: 195, y: 190 }, { x: 40, y: 0 }, 3);
  expect(await readValue(phone, 'Width')).toMatch(/^Q 0\.[234]/);
});
