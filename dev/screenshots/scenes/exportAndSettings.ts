// The states of the Export screen, and Settings with its sheets.
import { createProject, openExport, programBeat } from '../../browser/flows';
import type { Scene } from '../Scene';

const LOW_FREE_BYTES = 9e6;

export const SCENES: Scene[] = [
  {
    names: ['export-empty', 'export-ready', 'export-done', 'export-low-storage'],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      await openExport(phone);
      await capture('export-empty');
      await phone.tap('Close');
      await programBeat(phone);
      await openExport(phone);
      await phone.tap('One file for each track', 'switch');
      await capture('export-ready');
      await phone.tap('Export');
      await phone.find('button', 'Play export').waitFor();
      await capture('export-done');
      await phone.page.evaluate(
        (byteCount) => window.previewEngine?.worker.setFreeBytes(byteCount),
        LOW_FREE_BYTES,
      );
      await phone.tap('WAV 16', 'radio');
      await phone.waitForText('Not enough room');
      await capture('export-low-storage');
    },
  },
  {
    names: ['settings', 'settings-recently-deleted', 'settings-licences'],
    async run(phone, capture) {
      await createProject(phone, 'Marigold');
      await phone.tap('Projects', 'tab');
      await phone.tap('Actions for Marigold');
      await phone.tap('Delete');
      await phone.waitForText('Delete Marigold?');
      await phone.tap('Delete');
      await phone.waitForText('Project deleted');
      await phone.page.getByText('Project deleted').waitFor({ state: 'detached' });
      await phone.tap('Settings');
      await phone.waitForText('Unused and cached');
      await capture('settings');
      await phone.tap('Recently deleted');
      await capture('settings-recently-deleted');
      await phone.tap('Close');
      await phone.tap('Licences');
      await capture('settings-licences');
    },
  },
];
