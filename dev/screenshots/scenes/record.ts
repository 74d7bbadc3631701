// The Record screen: armed, recording and denied.
import { createProject } from '../../browser/flows';
import { synthesizeSinging, writeTemporaryWav } from '../../browser/microphoneFiles';
import type { Phone } from '../../browser/openPhone';
import type { Scene } from '../Scene';

const microphoneFile = writeTemporaryWav('singing.wav', synthesizeSinging([57, 60, 62, 64, 67, 64, 60]));

async function openRecord(phone: Phone): Promise<void> {
  await createProject(phone, 'Night Ferry', 92);
  await phone.tap('Record audio');
}

export const SCENES: Scene[] = [
  {
    names: ['record', 'record-armed', 'record-empty', 'record-pitch', 'record-take'],
    options: { allowsMicrophone: true },
    microphoneFile,
    async run(phone, capture) {
      await openRecord(phone);
      await phone.tap('Off', 'radio');
      await capture('record-empty');
      await phone.tap('Record take 1');
      for (const takeNumber of [1, 2, 3]) {
        await phone.page.waitForTimeout(2000);
        await phone.tap('Next take');
        await phone.find('radio', new RegExp(`^Take ${takeNumber}`)).waitFor();
      }
      await capture('record');
      await phone.tap('Stop');
      await phone.find('button', 'Record take 5').waitFor();
      await capture('record-armed');
      await phone.tap('Options for Take 4');
      await capture('record-take');
      await phone.tap('Done');
      await phone.tap('Correct to the scale', 'switch');
      await phone.find('switch', 'Hear yourself').scrollIntoViewIfNeeded();
      await capture('record-pitch');
    },
  },
  {
    names: ['record-permission-denied'],
    async run(phone, capture) {
      await openRecord(phone);
      await phone.waitForText('The microphone is off');
      await capture('record-permission-denied');
    },
  },
  ...(['small', 'landscape'] as const).map((viewport): Scene => ({
    names: [`record-${viewport}`],
    options: { allowsMicrophone: true, viewport },
    microphoneFile,
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      if (viewport === 'landscape') await phone.tap('More');
      await phone.tap('Record audio');
      await phone.find('button', 'Record take 1').waitFor();
      await capture(`record-${viewport}`);
    },
  })),
];
