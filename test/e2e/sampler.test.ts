import { createProject } from '../../dev/browser/flows';
import { addEmptyKit, importFiles, writeHitsFile } from '../../dev/browser/sampler';
import { getPoint } from '../../dev/browser/touch';
import { measureToneDb } from '../support/signalMeasurements';
import { exportAudio } from './exportAudio';
import { setUpPhones } from './setUpPhones';

const SLICE_FREQUENCIES_HZ = [200, 310, 470, 690, 1010, 1490, 2210, 3290];
const CLEAR_DIFFERENCE_DB = 15;
const loopPath = writeHitsFile('Loop', SLICE_FREQUENCIES_HZ, 1);

const startPhone = setUpPhones();

async function openLoopInEditor(phone) {
  await phone.tap('Library');
  await importFiles(phone, [loopPath]);
  await phone.tap('Edit sample');
}

async function listPadLabels(phone) {
  const pads = phone.page.getByRole('button', { name: /^Pad \d+, / });
  await pads.first().waitFor();
  return pads.evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label')));
}

async function recordPads(phone, padNames) {
  await phone.tap('More');
  await phone.tap('Recording options');
  await phone.tap('Off', 'radio');
  await phone.tap('Done');
  await phone.tap('Record pad hits', 'switch');
  await phone.waitForText('Recording pads');
  await phone.touch.press(...padNames.map((name) => phone.find('button', name)));
  await phone.page.waitForTimeout(300);
  await phone.touch.release();
  await phone.tap('Stop');
}

test('acceptance check 4: an 8 s loop chopped into 8 equal slices fills pads 1-8, which play their slices', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await addEmptyKit(phone);
  await openLoopInEditor(phone);
  await phone.tap('Equal', 'radio');
  await phone.tap('Chop into 8 pads');

  const expectedLabels = Array.from(
    { length: 16 },
    (_, index) => `Pad ${index + 1}, ${index < 8 ? `Loop ${index + 1}` : 'empty'}`,
  );
  expect((await listPadLabels(phone)).sort()).toEqual(expectedLabels.sort());

  await recordPads(phone, ['Pad 3, Loop 3']);
  const [left] = (await exportAudio(phone)).channels;
  const [secondDb, thirdDb, fourthDb] = SLICE_FREQUENCIES_HZ.slice(1, 4).map((frequencyHz) =>
    measureToneDb(left, frequencyHz),
  );
  expect(thirdDb - Math.max(secondDb, fourthDb)).toBeGreaterThan(CLEAR_DIFFERENCE_DB);
});

test('a full kit shows "No empty pads" and chops into a new kit with one tap', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Pads', 'radio');
  await openLoopInEditor(phone);
  await phone.waitForText('No empty pads');
  await phone.tap('Chop to new kit');
  expect(await listPadLabels(phone)).toContain('Pad 8, Loop 8');
});

test('a dragged start is cropped into a Library copy', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Pads', 'radio');
  await openLoopInEditor(phone);
  await phone.touch.drag(await getPoint(phone.find('img', /^Waveform/), 0.035, 0.8), { x: 173, y: 0 });
  await phone.tap('Crop');
  await phone.waitForText(/^(3\.9\d|4\.0\d) s · Copy in Library/);
  await phone.tap('Back');
  await phone.find('button', 'Loop edit').waitFor();
});

test('two pads played together are resampled into a new pad', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Pads', 'radio');
  await phone.tap('Resample', 'switch');
  await phone.touch.press(phone.find('button', /^Pad 1,/), phone.find('button', /^Pad 2,/));
  await phone.page.waitForTimeout(400);
  await phone.touch.release();
  await phone.tap('Resample', 'switch');
  await phone.find('button', 'Recordings').waitFor();
  expect(await listPadLabels(phone)).toContain('Pad 1, Resample');
});

test('sliding on a held loop pad opens its options', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Pads', 'radio');
  await phone.tap('Options for pad 1');
  await phone.tap('Loop', 'radio');
  await phone.tap('Close');
  await phone.find('button', 'Clear pad').waitFor({ state: 'detached' });
  await phone.touch.press(phone.find('button', /^Pad 1,/));
  await phone.waitForText('Slide for options');
  await phone.touch.moveBy({ x: 0, y: -70 });
  await phone.touch.release();
  await phone.find('button', 'Clear pad').waitFor();
});

test('an imported sample at the end of a long list is scrolled into view', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Pads', 'radio');
  await phone.tap('Library');
  await importFiles(
    phone,
    Array.from({ length: 30 }, (_, index) => writeHitsFile(`Hit ${index}`, [100 + index], 0.05)),
  );
  await phone.pickFiles([loopPath], () => phone.tap('Import audio'));
  await phone.find('button', 'Loop').waitFor();
});
