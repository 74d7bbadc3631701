// The MIDI group of Settings, with two scripted controllers in place of Web MIDI's.
import type { Scene } from '../Scene';

const SCRIPTED_WEB_MIDI = `
  const inputs = ['Stage Keys 37', 'Pocket Pads'].map((name) => ({ id: name, name, state: 'connected' }));
  navigator.requestMIDIAccess = async () => ({ inputs });
  setInterval(() => inputs[0].onmidimessage?.({ data: [0xb0, 21, 64], timeStamp: performance.now() }), 100);
`;

export const SCENES: readonly Scene[] = [
  {
    names: ['settings-midi'],
    async run(phone, capture) {
      await phone.page.addInitScript(SCRIPTED_WEB_MIDI);
      await phone.reload();
      await phone.tap('Settings');
      await phone.tap('Pocket Pads', 'switch');
      await phone.find('button', 'Find Bluetooth devices').scrollIntoViewIfNeeded();
      await capture('settings-midi');
    },
  },
];
