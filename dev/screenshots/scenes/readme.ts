// The demo song on each studio tab, for the picture in the README.
import type { Scene } from '../Scene';

export const SCENES: Scene[] = [
  {
    names: ['readme-arrange', 'readme-beat', 'readme-pads', 'readme-keys', 'readme-mix'],
    async run(phone, capture) {
      await phone.tap('Open the demo song');
      await phone.waitForText('Harbour Lights');
      await capture('readme-arrange');
      await phone.tap('Beat', 'tab');
      await capture('readme-beat');
      await phone.tap('Pads', 'radio');
      await capture('readme-pads');
      await phone.tap('Keys', 'tab');
      await capture('readme-keys');
      await phone.tap('Mix', 'tab');
      await phone.tap('Play');
      await phone.page.waitForTimeout(2000);
      await capture('readme-mix');
    },
  },
];
