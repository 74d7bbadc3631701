import {
  addAudioFile,
  addLane,
  getRowPoint,
  seekToBar,
  waitForSheetToClose,
} from '../../dev/browser/arrangeFlows';
import { addEffect, createProject, toggleSteps } from '../../dev/browser/flows';
import { writeTemporaryWav } from '../../dev/browser/microphoneFiles';
import { measureBrightnessHz, measureToneDb } from '../support/signalMeasurements';
import { createSine, joinSamples, measureFrequencyHz } from '../support/signals';
import { exportAudio } from './exportAudio';
import { setUpPhones } from './setUpPhones';

/** At 120 BPM and 48 kHz. */
const BAR_FRAMES = 96000;
/** Longer than the interval at which the preview stores its files. */
const STORAGE_DELAY_MS = 1500;
const VOICE_HZ = 880;
const HAT_TRACK_INDEX = 3;

const startPhone = setUpPhones({
  microphoneFile: writeTemporaryWav('Voice.wav', createSine(VOICE_HZ, 10, 0.3)),
});

const sliceBars = (samples, startBar, endBar) => samples.subarray(startBar * BAR_FRAMES, endBar * BAR_FRAMES);

const exportSong = async (phone) => (await exportAudio(phone)).left;

/** The SHA-256 of each audio file that the preview has stored in IndexedDB, in hexadecimal. */
function hashStoredAudio(phone) {
  return phone.page.evaluate(`(async () => {
    const waitForResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await waitForResult(indexedDB.open('tactus-preview'))).transaction('files').objectStore('files');
    const contents = await waitForResult(files.getAll(IDBKeyRange.bound('audio/', 'audio/~')));
    const digests = await Promise.all(contents.map(async (blob) => crypto.subtle.digest('SHA-256', await blob.arrayBuffer())));
    return digests.map((digest) => [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join(''));
  })()`);
}

test('acceptance check 5: splitting a clip at bar 3 and reversing its second half is heard, and leaves the sample file unchanged', async () => {
  const bars = [220, 330, 440, 660].map((frequencyHz) => createSine(frequencyHz, 2, 0.3));
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry', 120);
  await phone.tap('Arrange', 'tab');
  await addAudioFile(phone, writeTemporaryWav('Steps.wav', joinSamples(...bars)), 'Steps');
  await phone.page.waitForTimeout(STORAGE_DELAY_MS);
  const originalHashes = await hashStoredAudio(phone);
  await seekToBar(phone, 2);
  await phone.tap('Split');
  await phone.tap('Inspect');
  await phone.tap('Reverse', 'switch');
  await phone.tap('Done');
  await waitForSheetToClose(phone);
  const song = await exportSong(phone);
  const barFrequencies = [0, 1, 2, 3].map((bar) =>
    Math.round(measureFrequencyHz(sliceBars(song, bar + 0.25, bar + 0.75))),
  );
  expect(barFrequencies).toEqual([220, 330, 660, 440]);
  expect(originalHashes).not.toHaveLength(0);
  expect(await hashStoredAudio(phone)).toEqual(originalHashes);
});

test('a filter sweep over an intro, a verse and a chorus is measured in the export', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry', 120);
  await toggleSteps(phone, HAT_TRACK_INDEX, [1, 9]);
  await phone.tap('Add to song');
  await phone.tap(/^Pattern 2/, 'radio');
  await toggleSteps(phone, HAT_TRACK_INDEX, [1, 5, 9, 13]);
  for (let count = 0; count < 3; count += 1) await phone.tap('Add to song');
  await phone.tap('Arrange', 'tab');
  await seekToBar(phone, 3);
  await addAudioFile(phone, writeTemporaryWav('Hook.wav', createSine(330, 2, 0.2)), 'Hook');
  await phone.tap('Drums channel');
  await phone.tap('Level and effects');
  await addEffect(phone, 'Filter');
  await phone.tap('Back');
  await phone.tap('Arrange', 'tab');
  await addLane(phone, 'Drums', 'Cutoff');
  await phone.touch.tap(await getRowPoint(phone, 'Cutoff lane', 0.4, 0.76));
  await phone.touch.tap(await getRowPoint(phone, 'Cutoff lane', 3, 0.12));
  const song = await exportSong(phone);
  const [introHz, verseHz, lateVerseHz] = [0, 1, 2].map((bar) =>
    measureBrightnessHz(sliceBars(song, bar, bar + 1)),
  );
  expect(verseHz).toBeGreaterThan(1.15 * introHz);
  expect(lateVerseHz).toBeGreaterThan(1.15 * verseHz);
  expect(measureToneDb(sliceBars(song, 3, 4), 330)).toBeGreaterThan(
    measureToneDb(sliceBars(song, 2, 3), 330) + 40,
  );
});

test('a take that is sung over an imported instrumental is heard with it in the export', async () => {
  const phone = await startPhone({ allowsMicrophone: true });
  await createProject(phone, 'Night Ferry', 120);
  await phone.tap('Arrange', 'tab');
  await addAudioFile(phone, writeTemporaryWav('Instrumental.wav', createSine(220, 8, 0.3)), 'Instrumental');
  await phone.tap('Record audio');
  await phone.tap('Off', 'radio');
  for (const takeNumber of [1, 2]) {
    await phone.tap(`Record take ${takeNumber}`);
    await phone.find('button', 'Next take').waitFor();
    await phone.page.waitForTimeout(2000);
    await phone.tap('Stop');
    await phone.find('radio', new RegExp(`^Take ${takeNumber}`)).waitFor();
  }
  await phone.tap('Send Take 2 to a channel');
  await phone.waitForText(/“Take 2” is in/);
  await phone.tap('Back');
  await phone.find('button', 'Vocal channel').waitFor();
  const sungPart = sliceBars(await exportSong(phone), 0.25, 0.5);
  expect(measureToneDb(sungPart, 220)).toBeGreaterThan(-20);
  expect(measureToneDb(sungPart, VOICE_HZ)).toBeGreaterThan(-35);
});
