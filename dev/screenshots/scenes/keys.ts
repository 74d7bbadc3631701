// Keys: its empty state, panels and sheets.
import { addInstrument, createProject, pressKeys } from '../../browser/flows';
import type { Scene } from '../Scene';

export const SCENES: Scene[] = [
  {
    names: [
      'keys-empty',
      'keys',
      'keys-section',
      'keys-presets',
      'keys-modelled',
      'keys-morph',
      'keys-hybrid',
      'keys-pad',
    ],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry');
      await phone.tap('Keys', 'tab');
      await capture('keys-empty');
      await addInstrument(phone, 'Virtual analog');
      await pressKeys(phone, ['C4', 'E4', 'A4']);
      await capture('keys');
      await phone.touch.release();
      await phone.tap('Edit Filter');
      await capture('keys-section');
      await phone.tap('Done');
      await phone.tap('Harbour Brass');
      await capture('keys-presets');
      await phone.tap('Close');
      await phone.tap('Modelled', 'radio');
      await phone.tap('Expression', 'switch');
      await phone.tap(/^Lock to/, 'switch');
      await capture('keys-modelled');
      await phone.tap('Hybrid', 'radio');
      await phone.tap('Expression', 'switch');
      await capture('keys-morph');
      await phone.tap('Arpeggiator settings', 'switch');
      await phone.tap('Up/down', 'radio');
      await capture('keys-hybrid');
      await phone.tap(/^Pad: /, 'radio');
      await capture('keys-pad');
    },
  },
  {
    names: ['beat-bass', 'step-editor-bass'],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry');
      await addInstrument(phone, 'Bass');
      await phone.tap('Beat', 'tab');
      for (const stepNumber of [1, 4, 11]) await phone.tap(new RegExp(`, step ${stepNumber}, `));
      await phone.touch.longPress(phone.find('button', /, step 11, /));
      await phone.touch.drag(phone.find('slider', 'Pitch'), { x: 30, y: 0 });
      await phone.touch.drag(phone.find('slider', 'Nudge'), { x: 30, y: 0 });
      await capture('step-editor-bass');
      await phone.tap('Done');
      await capture('beat-bass');
    },
  },
  ...(['landscape', 'small'] as const).map((viewport): Scene => ({
    names: [`keys-${viewport}`, `keys-arpeggiator-${viewport}`],
    options: { viewport },
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry');
      await addInstrument(phone, 'Wavetable');
      await capture(`keys-${viewport}`);
      await phone.tap('Hybrid', 'radio');
      await phone.tap('Arpeggiator settings', 'switch');
      await capture(`keys-arpeggiator-${viewport}`);
    },
  })),
];
