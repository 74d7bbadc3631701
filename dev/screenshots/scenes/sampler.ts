// Pads, the Library and the Sample Editor.
import { createProject } from '../../browser/flows';
import { addEmptyKit, importFiles, writeHitsFile } from '../../browser/sampler';
import type { Scene } from '../Scene';

const loopPath = writeHitsFile('Tines, late take', [220, 330, 262, 392, 294, 440, 247, 330], 0.65);
const hitPaths = [
  writeHitsFile('Dockside kick', [28], 0.48),
  writeHitsFile('Brush snare', [410], 0.36),
  writeHitsFile('Stairwell clap', [900, 700, 800], 0.2),
  writeHitsFile('Floor tom, felt', [40], 0.94),
];

export const SCENES: Scene[] = [
  {
    names: ['pads', 'pad-options', 'pad-options-more', 'pad-move', 'pad-record', 'pad-repeat', 'kits'],
    options: { allowsMicrophone: true },
    microphoneFile: loopPath,
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      await phone.tap('Pads', 'radio');
      await phone.touch.tap(phone.find('button', /^Pad 11,/));
      await phone.touch.press(phone.find('button', /^Pad 1,/), phone.find('button', /^Pad 4,/));
      await capture('pads');
      await phone.touch.release();
      await phone.touch.longPress(phone.find('button', /^Pad 2,/));
      await capture('pad-options');
      await phone.find('button', 'Move to another pad').scrollIntoViewIfNeeded();
      await capture('pad-options-more');
      await phone.tap('Move to another pad');
      await capture('pad-move');
      await phone.tap(/^Pad 16,/);
      await phone.waitForText('Moved to pad 16.');
      await phone.tap('Record into a pad');
      await phone.tap('Start recording');
      await phone.page.waitForTimeout(2000);
      await capture('pad-record');
      await phone.tap('Stop recording');
      await phone.tap('Recordings');
      await capture('kits');
      await phone.tap('Close');
      await phone.page.getByText('New empty kit').waitFor({ state: 'detached' });
      await phone.touch.longPress(phone.find('switch', 'Repeat'));
      await capture('pad-repeat');
    },
  },
  {
    names: [
      'library-empty',
      'library',
      'library-kits',
      'sample-editor',
      'sample-editor-warp',
      'pads-chopped',
      'sample-picker',
    ],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      await addEmptyKit(phone);
      await phone.tap('Library');
      await capture('library-empty');
      for (const name of ['Drums', 'Loops', 'Voice']) {
        await phone.tap('New folder');
        await phone.find('textbox', 'Name').fill(name);
        await phone.tap('Add folder');
        await phone.find('button', `Open folder ${name}`).waitFor();
      }
      await importFiles(phone, [...hitPaths, loopPath]);
      await phone.tap('Favorite Dockside kick', 'switch');
      await phone.tap('Kits', 'radio');
      await capture('library-kits');
      await phone.tap('Folders', 'radio');
      await phone.tap('Tines, late take');
      await capture('library');
      await phone.tap('Edit sample');
      await phone.find('button', 'Chop into 8 pads').waitFor();
      await phone.tap('Preview');
      await capture('sample-editor');
      await phone.find('button', 'Set project tempo from this').scrollIntoViewIfNeeded();
      await capture('sample-editor-warp');
      await phone.tap('Chop into 8 pads');
      await capture('pads-chopped');
      await phone.tap('Pad 9, empty');
      await phone.tap('Choose a sample');
      await phone.tap('Brush snare');
      await capture('sample-picker');
    },
  },
  ...(['small', 'landscape'] as const).map((viewport): Scene => ({
    names: [`pads-${viewport}`, `sample-editor-${viewport}`],
    options: { viewport },
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      await phone.tap('Pads', 'radio');
      await capture(`pads-${viewport}`);
      await phone.tap('Options for pad 1');
      await phone.tap('Edit sample');
      await phone.find('button', 'Chop to new kit').tap({ trial: true });
      await capture(`sample-editor-${viewport}`);
    },
  })),
];
