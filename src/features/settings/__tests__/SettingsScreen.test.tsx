import { act, screen } from '@testing-library/react-native';
import licenses from '../../../../assets/licenses.json';
import { dependencies } from '../../../../package.json';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, press, renderApp } from '../../../../test/support/renderApp';

const listProjectNames = (runtime) => runtime.projects.store.getState().summaries.map(({ name }) => name);

async function openSettings({ deletesProject = false } = {}) {
  const runtime = await createTestStudio({ engine: 'silent' });
  if (deletesProject) await runtime.projects.deleteProject(runtime.session.getProject().id);
  await renderApp(runtime);
  await press('Settings');
  return runtime;
}

test('a buffer size shows its delay', async () => {
  await openSettings();
  await press('1024');
  expect(screen.getByText(/^21\.3 ms of delay/)).toBeTruthy();
});

test('the default bit depth reaches the next export', async () => {
  const runtime = await openSettings();
  await press('16-bit');
  expect(runtime.exports.getDefaultOptions().bitDepth).toBe(16);
});

test('a deleted project can be restored', async () => {
  const runtime = await openSettings({ deletesProject: true });
  await press('Recently deleted');
  await press('Restore Night Ferry');
  expect(listProjectNames(runtime)).toEqual(['Night Ferry']);
});

test('Delete now empties Recently deleted after a confirmation', async () => {
  const runtime = await openSettings({ deletesProject: true });
  await press('Recently deleted');
  await press('Delete now');
  await press('Delete');
  expect(await runtime.recentlyDeleted.listItems()).toEqual([]);
});

test('a backup goes to the save dialog', async () => {
  const runtime = await openSettings();
  await press('Back up everything');
  expect(runtime.ports.shareSheet.sentFiles.map(({ action }) => action)).toEqual(['save']);
});

test('a project whose save fails can be deleted after discarding its changes', async () => {
  const runtime = await createTestStudio({ engine: 'silent' });
  await renderApp(runtime);
  // Enough room for the entry in Recently deleted, but not for the project's document.
  runtime.fileStore.setFreeBytes(2000);
  act(() => void runtime.session.applyEdit((project) => void (project.tempo = 90)));
  await advanceTime();
  await press('Actions for Night Ferry');
  await press('Delete');
  await press('Delete');
  await press('Discard');
  expect(listProjectNames(runtime)).toEqual([]);
});

test('every dependency is in the list of licences, which `npm run licenses` writes', () => {
  const libraryNames = licenses.filter(({ category }) => category === 'Libraries').map(({ name }) => name);
  expect(libraryNames).toEqual(Object.keys(dependencies));
});
