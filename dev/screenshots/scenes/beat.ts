// Beat's Steps view and its sheets, and the project settings.
import { createProject, programBeat, toggleSteps } from '../../browser/flows';
import type { Phone } from '../../browser/openPhone';
import type { Scene } from '../Scene';

async function openBeat(phone: Phone): Promise<void> {
  await createProject(phone, 'Night Ferry', 92);
  await phone.tap(/^Pattern 2/, 'radio');
  await toggleSteps(phone, 0, [1, 7, 9, 15]);
  await toggleSteps(phone, 3, [3, 7, 11, 15]);
  await phone.tap('Pattern 1, empty', 'radio');
  await programBeat(phone);
  await phone.touch.drag(phone.find('button', /, step 3, /), { x: 0, y: 50 });
  await phone.touch.drag(phone.find('button', /, step 11, /), { x: 0, y: 30 });
}

async function editLastStep(phone: Phone): Promise<void> {
  await phone.touch.longPress(phone.find('button', /, step 16, /));
  await phone.tap('Repeat 3', 'radio');
  await phone.touch.drag(phone.find('slider', 'Pitch'), { x: 20, y: 0 });
}

export const SCENES: Scene[] = [
  {
    names: [
      'beat',
      'beat-queued',
      'step-editor',
      'track-list',
      'beat-menu',
      'factory-kits',
      'pattern-actions',
      'project-settings',
    ],
    async run(phone, capture) {
      await openBeat(phone);
      await editLastStep(phone);
      await capture('step-editor');
      await phone.tap('Done');
      await phone.tap('Play');
      await capture('beat');
      await phone.tap('Stop');
      await phone.tap('Play');
      await phone.tap('Pattern 2', 'radio');
      await capture('beat-queued');
      await phone.tap('Stop');
      await phone.tap('Pattern 1', 'radio');
      await phone.tap(/^Tracks, /);
      await capture('track-list');
      await phone.tap('Done');
      await phone.tap(/ menu$/);
      await capture('beat-menu');
      await phone.tap('Change kit');
      await phone.waitForText('Factory kits');
      await capture('factory-kits');
      await phone.tap('Done');
      await phone.tap('Tempo', 'slider');
      await capture('project-settings');
      await phone.tap('Done');
      await phone.tap(/ menu$/);
      await phone.tap('Edit pattern');
      await phone.waitForText('Copy a pattern first');
      await capture('pattern-actions');
    },
  },
  {
    names: ['beat-five-four'],
    async run(phone, capture) {
      await phone.tap('New project');
      await phone.tap('5/4', 'radio');
      await phone.tap('Create project');
      await toggleSteps(phone, 0, [1, 7, 13, 17]);
      await capture('beat-five-four');
    },
  },
  ...(['landscape', 'small'] as const).map((viewport): Scene => ({
    names: [`beat-${viewport}`, `step-editor-${viewport}`],
    options: { viewport },
    async run(phone, capture) {
      await openBeat(phone);
      await phone.tap('Length', 'slider');
      await phone.tap('32 steps', 'radio');
      await phone.tap('Play');
      await capture(`beat-${viewport}`);
      await phone.tap('Stop');
      await editLastStep(phone);
      await capture(`step-editor-${viewport}`);
    },
  })),
];
