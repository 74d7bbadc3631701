// A sampled beat of 20 bars, made by touch from a fresh install. Needs the test data's audio/onsets/.
import { waitForSheetToClose } from '../../../dev/browser/arrangeFlows';
import { createProject, toggleSteps } from '../../../dev/browser/flows';
import type { Phone } from '../../../dev/browser/openPhone';
import { addEmptyKit, importFiles } from '../../../dev/browser/sampler';
import { getTestDataPath } from '../../../dev/testData';
import { exportAudio } from '../../e2e/exportAudio';
import { setUpPhones } from '../../e2e/setUpPhones';
import { measureBrightnessHz } from '../../support/signalMeasurements';
import { measurePeak, measureRmsDb } from '../../support/signals';
import { appendSections, copyPattern, createBarReader, tapSteps } from './songSteps';

const LOOP_PATH = getTestDataPath('audio/onsets/loop_breakbeat.flac');
const TEMPO_BPM = 90;
const BEAT_MS = 60_000 / TEMPO_BPM;
const BAR_COUNT = 20;
const [CHOPS_SLOT, VERSE_SLOT, HOOK_SLOT] = [1, 2, 3];
const [CLAP_TRACK_INDEX, OPEN_HAT_TRACK_INDEX] = [2, 4];
const STEPS_BY_SLICE = [
  [1, [1, 9]],
  [2, [3, 11]],
  [3, [5, 13]],
  [6, [7, 15]],
] as const;

const startPhone = setUpPhones();

async function chopLoop(phone: Phone) {
  await addEmptyKit(phone);
  await phone.tap('Library');
  await importFiles(phone, [LOOP_PATH]);
  await phone.tap('Edit sample');
  await phone.tap(`Stretch to ${TEMPO_BPM} BPM`);
  await phone.waitForText(/^2\.67 s/);
  await phone.tap('Equal', 'radio');
  await phone.tap('Chop into 8 pads');
}

async function programSlices(phone: Phone) {
  await phone.tap('Steps', 'radio');
  for (const [sliceNumber, stepNumbers] of STEPS_BY_SLICE) {
    await phone.tap('Add track');
    await phone.tap(new RegExp(`^loop_breakbeat.* ${sliceNumber}$`), 'radio');
    await waitForSheetToClose(phone);
    await tapSteps(phone, stepNumbers);
  }
}

async function recordPadHits(phone: Phone) {
  await phone.tap('Pads', 'radio');
  await phone.tap('Record pad hits', 'switch');
  await phone.page.waitForTimeout(4 * BEAT_MS);
  for (const padNumber of [7, 8]) {
    await phone.touch.tap(phone.find('button', new RegExp(`^Pad ${padNumber},`)));
    await phone.page.waitForTimeout(BEAT_MS);
  }
  await phone.tap('Stop');
  await phone.tap('Steps', 'radio');
}

test('a chopped break becomes an intro, a verse, a hook and an outro', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Corner Store', TEMPO_BPM);
  await chopLoop(phone);
  await programSlices(phone);

  await copyPattern(phone, CHOPS_SLOT, VERSE_SLOT);
  await phone.tap('Beat DNA');
  await phone.tap('Generate');
  await phone.tap('Keep');
  await phone.tap('Stop');

  await copyPattern(phone, VERSE_SLOT, HOOK_SLOT);
  await toggleSteps(phone, CLAP_TRACK_INDEX, [5, 13]);
  await toggleSteps(phone, OPEN_HAT_TRACK_INDEX, [3, 7, 11, 15]);
  await recordPadHits(phone);
  await appendSections(phone, [
    [CHOPS_SLOT, 4],
    [VERSE_SLOT, 8],
    [HOOK_SLOT, 4],
    [CHOPS_SLOT, 4],
  ]);

  const { left } = await exportAudio(phone);
  const readBars = createBarReader(left, TEMPO_BPM);
  for (let bar = 1; bar <= BAR_COUNT; bar += 1) expect(measureRmsDb(readBars(bar))).toBeGreaterThan(-30);
  expect(measurePeak(readBars(5, 12))).toBeGreaterThan(1.5 * measurePeak(readBars(1, 4)));
  expect(measureBrightnessHz(readBars(13, 16))).toBeGreaterThan(measureBrightnessHz(readBars(5, 12)));
  expect(measurePeak(left)).toBeLessThan(1);
});
