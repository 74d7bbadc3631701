// Idea Rec and Beat DNA.
import { createProject } from '../../browser/flows';
import { synthesizeBeatbox, synthesizeSinging, writeTemporaryWav } from '../../browser/microphoneFiles';
import type { Phone, PhoneOptions } from '../../browser/openPhone';
import { getPoint } from '../../browser/touch';
import type { Scene } from '../Scene';

const RECORDING_MS = 3600;
const humFile = writeTemporaryWav('hum.wav', synthesizeSinging([57, 60, 62, 64, 67, 64, 62, 60, 57]));

async function openTool(phone: Phone, name: string, viewport?: PhoneOptions['viewport']): Promise<void> {
  await createProject(phone, 'Night Ferry', 92);
  if (viewport === 'landscape') await phone.tap('More');
  await phone.tap(name);
}

async function recordIdea(phone: Phone, beforeStop?: () => Promise<void>): Promise<void> {
  await phone.tap('Record');
  await phone.page.waitForTimeout(RECORDING_MS);
  await beforeStop?.();
  await phone.tap('Stop');
  await phone.waitForText(/ found · /);
}

export const SCENES: Scene[] = [
  {
    names: ['idea-rec', 'idea-rec-start', 'idea-rec-fix', 'idea-rec-listening'],
    options: { allowsMicrophone: true },
    microphoneFile: humFile,
    async run(phone, capture) {
      await openTool(phone, 'Idea Rec');
      await capture('idea-rec-start');
      await recordIdea(phone);
      await phone.tap('Play');
      await phone.page.waitForTimeout(1000);
      await capture('idea-rec');
      await phone.tap('Stop');
      for (const heightRatio of [0.2, 0.35, 0.5, 0.65]) {
        if (await phone.find('button', 'Move up').isVisible()) break;
        await phone.touch.press(await getPoint(phone.find('slider', 'Detected events'), 0.5, heightRatio));
        await phone.touch.release();
        await phone.page.waitForTimeout(300);
      }
      await capture('idea-rec-fix');
      await phone.tap('Try again');
      await phone.page.waitForTimeout(RECORDING_MS);
      await capture('idea-rec-listening');
    },
  },
  {
    names: ['idea-rec-beatbox', 'idea-rec-teach'],
    options: { allowsMicrophone: true },
    microphoneFile: writeTemporaryWav('beatbox.wav', synthesizeBeatbox('khshkksh')),
    async run(phone, capture) {
      await openTool(phone, 'Idea Rec');
      await phone.tap('Beatbox to drums', 'radio');
      await recordIdea(phone);
      await capture('idea-rec-beatbox');
      await phone.tap('Your sounds, Teach it');
      await phone.tap('Record kick');
      await phone.page.waitForTimeout(2000);
      await phone.tap('Stop');
      await phone.find('button', 'Record snare').waitFor();
      await capture('idea-rec-teach');
    },
  },
  {
    names: ['idea-rec-empty'],
    options: { allowsMicrophone: true },
    microphoneFile: writeTemporaryWav(
      'room.wav',
      new Float32Array(48000).map(() => 0.002 * (Math.random() - 0.5)),
    ),
    async run(phone, capture) {
      await openTool(phone, 'Idea Rec');
      await recordIdea(phone);
      await capture('idea-rec-empty');
    },
  },
  {
    names: ['beat-dna', 'beat-dna-start'],
    async run(phone, capture) {
      await openTool(phone, 'Beat DNA');
      await capture('beat-dna-start');
      await phone.tap('Generate');
      await phone.waitForText('Previewing · Variation 1');
      await phone.tap('Lock Kick', 'switch');
      await phone.tap('Regenerate');
      await capture('beat-dna');
    },
  },
  ...(['small', 'landscape'] as const).map((viewport): Scene => ({
    names: [`idea-rec-${viewport}`, `beat-dna-${viewport}`],
    options: { allowsMicrophone: true, viewport },
    microphoneFile: humFile,
    async run(phone, capture) {
      await openTool(phone, 'Idea Rec', viewport);
      await recordIdea(phone);
      await capture(`idea-rec-${viewport}`);
      await phone.tap('Back');
      if (viewport === 'landscape') await phone.tap('More');
      await phone.tap('Beat DNA');
      await phone.tap('Generate');
      await phone.waitForText('Previewing · Variation 1');
      await capture(`beat-dna-${viewport}`);
    },
  })),
];
