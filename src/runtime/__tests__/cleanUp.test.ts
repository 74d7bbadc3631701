import { strToU8 } from 'fflate';
import { writeFileWithParents } from '../../../dev/storage/wholeFiles';
import { createSineWav, importTestFile, importToPad } from '../../../test/support/audioFixtures';
import {
  createTestRuntime,
  createTestStudio,
  type TestRuntime,
} from '../../../test/support/createTestRuntime';
import { addFolder, moveSample } from '../../library/edits';
import { addSample } from '../../project/edits/samples';

const DAY_MS = 24 * 60 * 60 * 1000;
const STRAY_PATH = 'audio/stray.wav';

afterEach(() => jest.restoreAllMocks());

const hasFile = (runtime: TestRuntime, path: string) => runtime.fileStore.getEntry(path) !== undefined;
const getOpenId = (runtime: TestRuntime) => runtime.session.getProject().id;

/** The open project is then the only user of the returned audio file. */
async function addProjectOnlyAudio(runtime: TestRuntime) {
  const { id, filePath } = await importToPad(runtime);
  await runtime.library.deleteItem('sample', id);
  await runtime.recentlyDeleted.deleteNow();
  return filePath;
}

async function addTake(runtime: TestRuntime) {
  const sample = await importTestFile(runtime, 'Take 1.wav');
  const take = {
    id: 'take',
    recordingSessionId: 'session',
    index: 0,
    createdAt: new Date().toISOString(),
    startTick: 0,
    offsetMs: 0,
  };
  runtime.session.applyEdit((project) =>
    project.takes.push({ ...take, sampleId: addSample(project, sample) }),
  );
  return take.id;
}

describe('unused audio', () => {
  test('is deleted once its library sample is deleted for good', async () => {
    const runtime = await createTestRuntime();
    const { id, filePath } = await importTestFile(runtime);
    await runtime.recentlyDeleted.deleteNow(await runtime.library.deleteItem('sample', id));
    expect(hasFile(runtime, filePath)).toBe(false);
  });

  test('is deleted once its take is deleted for good', async () => {
    const runtime = await createTestStudio();
    const takeId = await addTake(runtime);
    const { id, filePath } = runtime.library.getLibrary().samples[0]!;
    await runtime.library.deleteItem('sample', id);
    await runtime.saveNow();
    await runtime.recentlyDeleted.deleteTake(takeId);
    const restarted = await runtime.restart();
    await restarted.recentlyDeleted.deleteNow();
    expect(hasFile(restarted, filePath)).toBe(false);
  });

  test('does not include a deleted sample that a project uses', async () => {
    const runtime = await createTestStudio();
    expect(hasFile(runtime, await addProjectOnlyAudio(runtime))).toBe(true);
  });

  test('does not include what only the undo history uses', async () => {
    const runtime = await createTestStudio();
    const filePath = await addProjectOnlyAudio(runtime);
    runtime.session.undo();
    await runtime.sweeper.sweepAudio();
    expect(hasFile(runtime, filePath)).toBe(true);
  });

  test('does not include what the duplicate of a deleted project uses', async () => {
    const runtime = await createTestStudio();
    const filePath = await addProjectOnlyAudio(runtime);
    await runtime.projects.duplicateProject(getOpenId(runtime));
    await runtime.recentlyDeleted.deleteNow(await runtime.projects.deleteProject(getOpenId(runtime)));
    expect(hasFile(runtime, filePath)).toBe(true);
  });

  test('does not include what Recently deleted uses', async () => {
    const runtime = await createTestStudio();
    const filePath = await addProjectOnlyAudio(runtime);
    await runtime.projects.deleteProject(getOpenId(runtime));
    await runtime.sweeper.sweepAudio();
    expect(hasFile(runtime, filePath)).toBe(true);
  });

  test('is kept while a document is unreadable', async () => {
    const runtime = await createTestRuntime();
    writeFileWithParents(runtime.fileStore, STRAY_PATH, createSineWav());
    writeFileWithParents(runtime.fileStore, 'projects/broken/current.json', strToU8('{"samples":['));
    await expect(runtime.sweeper.sweepAudio()).rejects.toThrow('cannot be read');
    expect(hasFile(runtime, STRAY_PATH)).toBe(true);
  });

  test('is kept while a job runs', async () => {
    const runtime = await createTestRuntime();
    await runtime.sweeper.protectAudio(async () => {
      writeFileWithParents(runtime.fileStore, STRAY_PATH, createSineWav());
      await expect(runtime.sweeper.sweepAudio()).rejects.toThrow('still working');
    });
    expect(hasFile(runtime, STRAY_PATH)).toBe(true);
  });
});

describe('Recently deleted', () => {
  test('restores a project after a restart', async () => {
    const runtime = await createTestStudio();
    const project = runtime.session.getProject();
    const itemId = await runtime.projects.deleteProject(project.id);
    const { recentlyDeleted, projects } = await runtime.restart();
    await recentlyDeleted.restoreItem(itemId);
    expect([await projects.readProject(project.id), await recentlyDeleted.listItems()]).toEqual([
      project,
      [],
    ]);
  });

  test('restores a folder with its contents', async () => {
    const runtime = await createTestRuntime();
    const sample = await importTestFile(runtime);
    runtime.library.applyEdit((library) =>
      moveSample(library, sample.id, addFolder(library, 'Kicks', addFolder(library, 'Drums'))),
    );
    const before = runtime.library.getLibrary();
    const itemId = await runtime.library.deleteItem('folder', before.folders[0]!.id);
    expect(runtime.library.getLibrary()).toMatchObject({ folders: [], samples: [] });
    await runtime.recentlyDeleted.restoreItem(itemId);
    expect(runtime.library.getLibrary()).toEqual(before);
  });

  test('restores a take to its project while another is open', async () => {
    const runtime = await createTestStudio();
    const projectId = getOpenId(runtime);
    const itemId = await runtime.recentlyDeleted.deleteTake(await addTake(runtime));
    await runtime.projects.createProject({ name: 'Other' });
    await runtime.recentlyDeleted.restoreItem(itemId);
    expect((await runtime.projects.readProject(projectId)).takes).toHaveLength(1);
  });

  test('restores a take to the library when its project is gone', async () => {
    const runtime = await createTestStudio();
    const itemId = await runtime.recentlyDeleted.deleteTake(await addTake(runtime));
    await runtime.projects.deleteProject(getOpenId(runtime));
    await runtime.recentlyDeleted.restoreItem(itemId);
    expect(runtime.library.getLibrary().samples.map(({ name }) => name)).toEqual(['Take 1', 'Take 1']);
  });

  test.each([
    [29.5, [1]],
    [30.5, []],
  ])('after %d days the days left are %j', async (dayCount, expectedDaysLeft) => {
    const runtime = await createTestStudio();
    await runtime.projects.deleteProject(getOpenId(runtime));
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);
    const items = await (await runtime.restart()).recentlyDeleted.listItems();
    expect(items.map((item) => item.daysLeft)).toEqual(expectedDaysLeft);
  });
});

describe('storage usage', () => {
  test('counts each file once', async () => {
    const runtime = await createTestStudio();
    await importToPad(runtime);
    await runtime.saveNow();
    const { totalBytes, freeBytes } = await runtime.storageUsage.measureStorage();
    expect(totalBytes + freeBytes).toBe((await createTestRuntime()).fileStore.getFreeBytes());
  });

  test('counts the audio of a deleted sample as recently deleted', async () => {
    const runtime = await createTestRuntime();
    const { id, filePath } = await importTestFile(runtime);
    await runtime.library.deleteItem('sample', id);
    const { bytesByKind } = await runtime.storageUsage.measureStorage();
    expect(bytesByKind.recentlyDeleted).toBeGreaterThan(runtime.fileStore.getEntry(filePath)!.sizeBytes);
  });

  test('clean-up frees what was reported as unused audio and exports', async () => {
    const { fileStore, storageUsage } = await createTestRuntime();
    writeFileWithParents(fileStore, STRAY_PATH, new Uint8Array(300));
    writeFileWithParents(fileStore, 'exports/job/Song.wav', new Uint8Array(500));
    expect((await storageUsage.measureStorage()).bytesByKind).toMatchObject({
      unusedAudio: 300,
      exports: 500,
    });
    await Promise.all([storageUsage.deleteUnusedAudio(), storageUsage.deleteExports()]);
    expect((await storageUsage.measureStorage()).totalBytes).toBe(0);
  });
});
