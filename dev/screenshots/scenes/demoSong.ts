// The demo song, which is the fullest project, on every tab and in Export; and names at their longest.
import { addBus, openExport } from '../../browser/flows';
import type { Phone } from '../../browser/openPhone';
import type { Scene } from '../Scene';

const TABS = ['Beat', 'Keys', 'Arrange', 'Mix', 'Projects'];
const LONG_NAME = 'Wandering Home Along the Harbour Wall at Midnight (Ночная версия) 夜';

const listNames = (prefix: string): string[] => TABS.map((tab) => `${prefix}-${tab.toLowerCase()}`);

async function openDemoSong(phone: Phone): Promise<void> {
  await phone.tap('Open the demo song');
  await phone.find('button', 'Play').waitFor();
}

async function captureTabs(
  phone: Phone,
  capture: (name: string) => Promise<void>,
  prefix: string,
): Promise<void> {
  for (const tab of TABS) {
    await phone.tap(tab, 'tab');
    await capture(`${prefix}-${tab.toLowerCase()}`);
  }
}

export const SCENES: Scene[] = [
  ...(['portrait', 'large', 'small', 'landscape'] as const).map((viewport): Scene => ({
    names: listNames(`demo-${viewport}`),
    options: { viewport },
    async run(phone, capture) {
      await openDemoSong(phone);
      await captureTabs(phone, capture, `demo-${viewport}`);
    },
  })),
  {
    names: [...listNames('long-names'), 'long-names-discard', 'long-names-export'],
    options: { viewport: 'small' },
    async run(phone, capture) {
      await openDemoSong(phone);
      await phone.tap('Mix', 'tab');
      await addBus(phone, 'Wandering Background Vocals and Strings');
      await phone.tap('Projects', 'tab');
      await phone.tap(/^Actions for /);
      await phone.tap('Rename');
      await phone.find('textbox', 'Name').fill(LONG_NAME);
      await phone.tap('Close');
      await capture('long-names-discard');
      await phone.tap('Go back');
      await phone.tap('Save');
      await captureTabs(phone, capture, 'long-names');
      await phone.tap('Mix', 'tab');
      await openExport(phone);
      await capture('long-names-export');
    },
  },
  ...(['portrait', 'landscape'] as const).map((viewport): Scene => ({
    names: listNames(`hint-${viewport}`),
    options: { viewport, showsHints: true },
    async run(phone, capture) {
      await openDemoSong(phone);
      await captureTabs(phone, capture, `hint-${viewport}`);
    },
  })),
  {
    names: ['export-rendering', 'export-failed'],
    async run(phone, capture) {
      await openDemoSong(phone);
      await openExport(phone);
      await phone.tap('One file for each track', 'switch');
      await phone.tap('Export');
      await phone.waitForText(/ left$/);
      await capture('export-rendering');
      await phone.page.evaluate(() => window.previewEngine?.worker.setFreeBytes(0));
      await phone.waitForText('It did not finish');
      await capture('export-failed');
    },
  },
];
