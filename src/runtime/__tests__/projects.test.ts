import { strToU8 } from 'fflate';
import { listFilePaths, writeWholeFile } from '../../../dev/storage/wholeFiles';
import { importToPad } from '../../../test/support/audioFixtures';
import {
  copyFileStore,
  createTestRuntime,
  createTestStudio,
  type TestRuntime,
} from '../../../test/support/createTestRuntime';
import { setTempo } from '../../project/edits/settings';

const listNames = (runtime: TestRuntime) =>
  runtime.projects.store
    .getState()
    .summaries.map(({ name }) => name)
    .sort();
const getOpenId = (runtime: TestRuntime) => runtime.session.getProject().id;

test('a fresh install has no projects and no messages', async () => {
  const runtime = await createTestRuntime();
  expect([runtime.projects.store.getState(), runtime.listMessageTexts()]).toEqual([{ summaries: [] }, []]);
});

test('the last project reopens at the next start', async () => {
  const runtime = await createTestStudio();
  expect((await runtime.restart()).session.getProject()).toEqual(runtime.session.getProject());
});

test('an invalid new project leaves the list empty', async () => {
  const runtime = await createTestRuntime();
  await expect(runtime.projects.createProject({ name: 'Song', tempo: 0 })).rejects.toThrow('from 40 to 300');
  expect(listNames(await runtime.restart())).toEqual([]);
});

test('a closed project can be renamed', async () => {
  const runtime = await createTestStudio();
  const id = getOpenId(runtime);
  await runtime.projects.createProject({ name: 'Other' });
  await runtime.projects.renameProject(id, '  Marigold ');
  expect(listNames(await runtime.restart())).toEqual(['Marigold', 'Other']);
});

test('a duplicate holds the unsaved edits under a new id and name', async () => {
  const runtime = await createTestStudio();
  runtime.session.applyEdit((project) => setTempo(project, 90));
  const copy = await runtime.projects.readProject(
    await runtime.projects.duplicateProject(getOpenId(runtime)),
  );
  expect(copy).toMatchObject({
    name: 'Night Ferry copy',
    tempo: 90,
    id: expect.not.stringMatching(getOpenId(runtime)),
  });
});

test('deleting the open project closes it', async () => {
  const runtime = await createTestStudio();
  await runtime.projects.deleteProject(getOpenId(runtime));
  expect([runtime.session.store.getState().project, listNames(runtime)]).toEqual([undefined, []]);
});

test.each([undefined, '{"entries":[{'])('an index of %j is rebuilt from the project files', async (text) => {
  const runtime = await createTestStudio();
  runtime.storedItems.clear();
  if (text) runtime.storedItems.set('projectIndex', text);
  expect(listNames(await runtime.restart())).toEqual(['Night Ferry']);
});

test('a stale index is corrected from the project files', async () => {
  const runtime = await createTestStudio();
  const staleIndex = runtime.storedItems.get('projectIndex')!;
  await runtime.projects.renameProject(getOpenId(runtime), 'Marigold');
  runtime.storedItems.set('projectIndex', staleIndex);
  expect(listNames(await runtime.restart())).toEqual(['Marigold']);
});

test('a damaged save opens the last good version and says so', async () => {
  const runtime = await createTestStudio();
  await runtime.projects.renameProject(getOpenId(runtime), 'Marigold');
  writeWholeFile(runtime.fileStore, `projects/${getOpenId(runtime)}/current.json`, strToU8('{"version":1'));
  const restarted = await runtime.restart();
  expect(restarted.session.getProject().name).toBe('Night Ferry');
  expect(restarted.listMessageTexts()).toEqual([expect.stringContaining('an earlier one was opened')]);
});

test('a project with no good version stays listed, and its files stay untouched', async () => {
  const runtime = await createTestStudio();
  const path = `projects/${getOpenId(runtime)}/current.json`;
  writeWholeFile(runtime.fileStore, path, strToU8('broken'));
  const restarted = await runtime.restart();
  await restarted.saveNow();
  expect(restarted.projects.store.getState().summaries).toMatchObject([
    { name: 'Night Ferry', problem: expect.stringContaining('damaged') },
  ]);
  expect(listFilePaths(runtime.fileStore, 'projects')).toEqual([path]);
  expect(await restarted.ports.audioEngine.readTextFile(path)).toBe('broken');
});

test('a project opens with its imported audio from another storage root', async () => {
  const runtime = await createTestStudio();
  await importToPad(runtime);
  await runtime.saveNow();
  const moved = await createTestRuntime({ fileStore: copyFileStore(runtime.fileStore) });
  await moved.projects.openProject(getOpenId(runtime));
  expect([moved.session.getProject(), moved.listMessageTexts()]).toEqual([runtime.session.getProject(), []]);
});

test('a missing sample is named and its reference is kept', async () => {
  const runtime = await createTestStudio();
  const { filePath } = await importToPad(runtime);
  await runtime.saveNow();
  runtime.fileStore.removePath(filePath);
  const restarted = await runtime.restart();
  expect(restarted.listMessageTexts()).toContain('The audio of “Tone” is missing.');
  expect(restarted.session.getProject()).toEqual(runtime.session.getProject());
});

test('missing factory sounds are synthesized again', async () => {
  const runtime = await createTestStudio();
  const audioPaths = listFilePaths(runtime.fileStore, 'audio');
  runtime.fileStore.removePath('audio');
  await runtime.restart();
  expect(listFilePaths(runtime.fileStore, 'audio')).toEqual(audioPaths);
});
