// The Export screen's default export, as a user would share it.
import { readFileSync } from 'node:fs';
import { openExport } from '../../dev/browser/flows';
import type { Phone } from '../../dev/browser/openPhone';
import { decodeEngineWav } from '../support/signals';

/** Starts on any studio tab. */
export async function exportAudio(phone: Phone) {
  await openExport(phone);
  await phone.tap('Export');
  await phone.find('button', 'Play export').waitFor();
  return decodeEngineWav(readFileSync(await phone.receiveFile(() => phone.tap('Share'))));
}
