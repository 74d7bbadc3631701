// A file of the longest supported length in the preview, whose IndexedDB limits the size of a value.
import { rmSync } from 'node:fs';
import { createProject } from '../../../dev/browser/flows';
import { writeTemporaryWav } from '../../../dev/browser/microphoneFiles';
import { importFiles } from '../../../dev/browser/sampler';
import { setUpPhones } from '../../e2e/setUpPhones';

const longPath = writeTemporaryWav('Long.wav', new Float32Array(30 * 60 * 48000));
const startPhone = setUpPhones();

afterAll(() => rmSync(longPath));

test('a 30-minute file is still in the Library after a restart', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Pads', 'radio');
  await phone.tap('Library');
  await importFiles(phone, [longPath]);
  await phone.reload();
  await phone.tap('Beat', 'tab');
  await phone.tap('Pads', 'radio');
  await phone.tap('Library');
  await phone.waitForText(/^1 sample · \d{3} MB/);
});
