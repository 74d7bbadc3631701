// A sampled beat, made by touch from a fresh install. Needs ../shared/audio/onsets.
import path from 'node:path';
import { createProject } from '../../../dev/browser/flows';
import { addEmptyKit, importFiles } from '../../../dev/browser/sampler';
import { exportAudio } from '../../e2e/exportAudio';
import { setUpPhones } from '../../e2e/setUpPhones';
import { measureRmsDb } from '../../support/signals';

const LOOP_PATH = path.join(__dirname, '../../../../shared/audio/onsets/loop_breakbeat.flac');
/** At 90 BPM and 48 kHz. */
const BAR_FRAMES = 128000;
const BAR_COUNT = 4;
const BEAT_MS = 667;

const startPhone = setUpPhones();

test('a chopped break is played into a pattern, arranged and heard in every exported bar', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Corner Store', 90);
  await addEmptyKit(phone);
  await phone.tap('Library');
  await importFiles(phone, [LOOP_PATH]);
  await phone.tap('Edit sample');
  await phone.tap('Equal', 'radio');
  await phone.tap('Chop into 8 pads');

  await phone.tap('Record pad hits', 'switch');
  await phone.page.waitForTimeout(4 * BEAT_MS);
  for (const padNumber of [1, 3, 5, 7]) {
    await phone.touch.tap(phone.find('button', new RegExp(`^Pad ${padNumber},`)));
    await phone.page.waitForTimeout(BEAT_MS);
  }
  await phone.tap('Stop');
  await phone.tap('Steps', 'radio');
  for (let count = 0; count < BAR_COUNT; count += 1) await phone.tap('Add to song');

  const { left } = await exportAudio(phone);
  for (let bar = 0; bar < BAR_COUNT; bar += 1)
    expect(measureRmsDb(left.subarray(bar * BAR_FRAMES, (bar + 1) * BAR_FRAMES))).toBeGreaterThan(-40);
});
