import { createSineWav, importToPad } from '../../../test/support/audioFixtures';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { FAULT_MODES, runWithEachFault } from '../../../test/support/faultInjection';
import {
  createToneStudio,
  describeWithoutIds,
  exportOpenProject,
  importPackageBytes,
} from '../../../test/support/packageFixtures';
import { createSine } from '../../../test/support/signals';
import { connectInput, runAudio } from '../../../test/support/simulatedInput';
import { findMissingSamples } from '../../library/sampleRecords';
import { setTempo } from '../../project/edits/settings';

/** Restores what was deleted, sweeps, and returns every project after checking that no audio is missing. */
async function readWholeProjects({ recentlyDeleted, sweeper, projects, library, ports }: TestRuntime) {
  for (const { id } of await recentlyDeleted.listItems()) await recentlyDeleted.restoreItem(id);
  await sweeper.sweepAudio();
  const documents = await Promise.all(
    projects.store.getState().summaries.map(({ id }) => projects.readProject(id)),
  );
  const samples = [library.getLibrary(), ...documents].flatMap((document) => document.samples);
  expect(await findMissingSamples(ports.fileSystem, samples)).toEqual([]);
  return documents;
}

// The runtime logs each injected fault.
beforeAll(() => jest.spyOn(console, 'warn').mockReturnValue());

describe.each(FAULT_MODES)('with a %s at each file operation', (mode) => {
  test('a save leaves the old or the new project', async () => {
    const tempos = new Set<number>();
    await runWithEachFault({
      mode,
      initial: await createToneStudio(),
      runAction(runtime) {
        runtime.session.applyEdit((project) => setTempo(project, 90));
        return runtime.saveNow();
      },
      async checkRestarted(runtime) {
        expect(runtime.listMessageTexts()).toEqual([]);
        tempos.add(runtime.session.getProject().tempo);
      },
    });
    expect(tempos).toEqual(new Set([120, 90]));
  });

  test('an audio import leaves the old or the new sound on the pad', async () => {
    const names = new Set<string>();
    await runWithEachFault({
      mode,
      initial: await createToneStudio(),
      runAction: (runtime) =>
        importToPad(runtime, 0, 'New.wav', createSineWav(100, 480)).then(runtime.saveNow),
      async checkRestarted(runtime) {
        names.add((await readWholeProjects(runtime))[0]!.samples[0]!.name);
      },
    });
    expect(names).toEqual(new Set(['Tone', 'New']));
  });

  test('a recording leaves no take or one whose audio is whole', async () => {
    const takeCounts = new Set<number>();
    await runWithEachFault({
      mode,
      initial: await createToneStudio(),
      async runAction(runtime) {
        runtime.settings.update({ countInBars: 0 });
        await runtime.input.openInput();
        connectInput(runtime, [createSine(440, 1)]);
        const recording = runtime.recorder.recordTakes();
        await runAudio(runtime, 0.7);
        runtime.recorder.stopRecording();
        await runAudio(runtime, 0.3);
        await recording;
      },
      async checkRestarted(runtime) {
        takeCounts.add((await readWholeProjects(runtime))[0]!.takes.length);
      },
    });
    expect(takeCounts).toEqual(new Set([0, 1]));
  });

  test('a package import leaves no project or the whole one', async () => {
    const source = await createToneStudio();
    const bytes = await exportOpenProject(source);
    const outcomes = new Set<string>();
    await runWithEachFault({
      mode,
      initial: await createTestRuntime(),
      runAction: (runtime) => importPackageBytes(runtime, bytes),
      async checkRestarted(runtime) {
        outcomes.add((await readWholeProjects(runtime)).map(describeWithoutIds).join());
      },
    });
    expect(outcomes).toEqual(new Set(['', describeWithoutIds(source.session.getProject())]));
  });

  test('a project that is deleted and restored is never lost', async () => {
    const initial = await createToneStudio();
    const project = initial.session.getProject();
    const faultCount = await runWithEachFault({
      mode,
      initial,
      runAction: ({ projects, recentlyDeleted }) =>
        projects.deleteProject(project.id).then(recentlyDeleted.restoreItem),
      checkRestarted: async (runtime) => expect(await readWholeProjects(runtime)).toEqual([project]),
    });
    expect(faultCount).toBeGreaterThan(5);
  });

  test('deleting a sample for good never breaks the project that uses it', async () => {
    const initial = await createToneStudio();
    const sampleId = initial.library.getLibrary().samples[0]!.id;
    const faultCount = await runWithEachFault({
      mode,
      initial,
      runAction: ({ library, recentlyDeleted }) =>
        library.deleteItem('sample', sampleId).then(recentlyDeleted.deleteNow),
      checkRestarted: async (runtime) =>
        expect(await readWholeProjects(runtime)).toEqual([initial.session.getProject()]),
    });
    expect(faultCount).toBeGreaterThan(5);
  });
});
