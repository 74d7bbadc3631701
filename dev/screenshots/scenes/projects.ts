// Projects, its sheets and the new-project form.
import { createProject, programBeat, toggleSteps } from '../../browser/flows';
import type { Scene } from '../Scene';

const SCRIPT_NAMES = [
  '夜のフェリー',
  'عبّارة الليل',
  'रात की नौका',
  'Νυχτερινό πλοίο',
  '밤의 페리 🌙',
  'מעבורת לילה',
  'Ночной паром',
];

export const SCENES: Scene[] = [
  {
    names: ['projects-full', 'new-project-error', 'import-failed'],
    async run(phone, capture) {
      for (const name of SCRIPT_NAMES) await createProject(phone, name);
      await phone.tap('Projects', 'tab');
      await capture('projects-full');
      await phone.tap('New project');
      await phone.tap('Clear name');
      await capture('new-project-error');
      await phone.tap('Close');
      await phone.pickFiles([__filename], () => phone.tap('Import'));
      await phone.waitForText(/not a Tactus package/);
      await capture('import-failed');
    },
  },
  {
    names: ['package-progress'],
    async run(phone, capture) {
      await createProject(phone, 'Marigold');
      await phone.tap('Projects', 'tab');
      await phone.tap('Actions for Marigold');
      await phone.find('button', 'Export package').waitFor();
      // The first checksum then never ends, so the export stays busy.
      for (const worker of phone.page.workers())
        await worker.evaluate('void (crypto.subtle.digest = () => new Promise(() => undefined))');
      await phone.tap('Export package');
      await phone.waitForText('Packing the project');
      await capture('package-progress');
    },
  },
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
