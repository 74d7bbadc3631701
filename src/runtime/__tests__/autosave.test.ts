import { createTestStudio, type TestRuntime } from '../../../test/support/createTestRuntime';
import { setTempo } from '../../project/edits/settings';
import { createAutosave } from '../storage/autosave';

describe('timing', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function createRecordingAutosave(failureCount = 0) {
    const savedValues: number[] = [];
    let attemptCount = 0;
    const autosave = createAutosave<number>({
      async saveDocument(value) {
        attemptCount += 1;
        if (attemptCount <= failureCount) throw new Error('refused');
        savedValues.push(value);
      },
      onSaved: () => undefined,
      onFailed: () => undefined,
    });
    return { ...autosave, savedValues };
  }

  test('saves once, a second after the last edit', async () => {
    const { scheduleSave, savedValues } = createRecordingAutosave();
    scheduleSave('key', 1);
    await jest.advanceTimersByTimeAsync(900);
    scheduleSave('key', 2);
    await jest.advanceTimersByTimeAsync(1000);
    expect(savedValues).toEqual([2]);
  });

  test('saves every 30 seconds while edits never pause', async () => {
    const { scheduleSave, savedValues } = createRecordingAutosave();
    for (let halfSeconds = 1; halfSeconds <= 120; halfSeconds += 1) {
      scheduleSave('key', halfSeconds);
      await jest.advanceTimersByTimeAsync(500);
    }
    expect(savedValues).toEqual([60, 120]);
  });

  test('retries a failed save', async () => {
    const { scheduleSave, savedValues } = createRecordingAutosave(2);
    scheduleSave('key', 1);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(savedValues).toEqual([1]);
  });

  test('needs no timer for an edit made in the background', async () => {
    const { scheduleSave, setBackgrounded, savedValues } = createRecordingAutosave();
    setBackgrounded(true);
    scheduleSave('key', 1);
    await jest.advanceTimersByTimeAsync(0);
    expect(savedValues).toEqual([1]);
  });
});

describe('the open project', () => {
  async function editOnFullDisk() {
    const runtime = await createTestStudio();
    runtime.fileStore.setFreeBytes(0);
    runtime.session.applyEdit((project) => setTempo(project, 90));
    await runtime.saveNow();
    return runtime;
  }

  const readSavedTempo = async (runtime: TestRuntime) => (await runtime.restart()).session.getProject().tempo;

  test('is saved when the app goes to the background', async () => {
    const runtime = await createTestStudio();
    runtime.session.applyEdit((project) => setTempo(project, 90));
    const listUpdate = new Promise((resolve) => runtime.projects.store.subscribe(resolve));
    runtime.ports.appLifecycle.emitState('background');
    runtime.dispose();
    await listUpdate;
    expect(await readSavedTempo(runtime)).toBe(90);
  });

  test('shows a failure and keeps its previous save when the disk is full', async () => {
    const runtime = await editOnFullDisk();
    expect(runtime.listMessageTexts()).toEqual([
      expect.stringMatching(/“Night Ferry” is not saved. The phone is full/),
    ]);
    expect(await readSavedTempo(runtime)).toBe(120);
  });

  test('stays in memory after another is opened, and is saved once there is room', async () => {
    const runtime = await editOnFullDisk();
    const { id } = runtime.session.getProject();
    await runtime.projects.createProject({ name: 'Other' });
    await runtime.projects.openProject(id);
    runtime.fileStore.setFreeBytes(1e9);
    await runtime.saveNow();
    expect(runtime.listMessageTexts()).toEqual([]);
    expect(await readSavedTempo(runtime)).toBe(90);
  });

  test('returns to its last save when the user discards the changes', async () => {
    const { projects, session } = await editOnFullDisk();
    const { id } = session.getProject();
    await projects.discardChanges(id);
    await projects.openProject(id);
    expect(session.getProject().tempo).toBe(120);
  });
});
