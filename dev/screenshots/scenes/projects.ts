// Projects, its sheets and the new-project form.
import { createProject, programBeat, toggleSteps } from '../../browser/flows';
import type { Scene } from '../Scene';

export const SCENES: Scene[] = [
  {
    names: ['projects-empty', 'no-project', 'new-project'],
    async run(phone, capture) {
      await capture('projects-empty');
      await phone.tap('Beat', 'tab');
      await capture('no-project');
      await phone.tap('New project');
      await phone.find('textbox', 'Name').fill('Low Tide');
      await capture('new-project');
    },
  },
  {
    names: ['projects', 'project-actions', 'project-rename', 'project-delete', 'toast'],
    async run(phone, capture) {
      await createProject(phone, 'Marigold', 104);
      await toggleSteps(phone, 0, [1, 7, 11]);
      await createProject(phone, 'Salt on the Wire', 124);
      await toggleSteps(phone, 0, [1, 5, 9, 13]);
      await createProject(phone, 'Night Ferry', 92);
      await programBeat(phone);
      await phone.tap('Projects', 'tab');
      await phone.tap('Play Night Ferry');
      await capture('projects');
      await phone.tap('Stop Night Ferry');
      await phone.tap('Actions for Marigold');
      await capture('project-actions');
      await phone.tap('Rename');
      await phone.find('textbox', 'Name').waitFor();
      await capture('project-rename');
      await phone.tap('Close');
      await phone.tap('Actions for Marigold');
      await phone.tap('Delete');
      await phone.waitForText('Delete Marigold?');
      await capture('project-delete');
      await phone.tap('Delete');
      await phone.waitForText('Project deleted');
      await capture('toast');
    },
  },
];
