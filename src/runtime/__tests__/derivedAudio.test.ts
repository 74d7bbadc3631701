import { listFilePaths } from '../../../dev/storage/wholeFiles';
import { createSineWav, importToPad } from '../../../test/support/audioFixtures';
import { createTestStudio } from '../../../test/support/createTestRuntime';
import { runAudio } from '../../../test/support/simulatedInput';
import { setTempo } from '../../project/edits/settings';
import { RESERVE_BYTES } from '../../storage/freeSpace';

async function createWarpedStudio() {
  const runtime = await createTestStudio();
  await importToPad(runtime, 0, 'Loop.wav', createSineWav(440, 48000));
  runtime.session.applyEdit(
    (project) => void Object.assign(project.kits[0].pads[0], { warp: true, sourceTempoBpm: 120 }),
  );
  return {
    ...runtime,
    async changeTempo(tempoBpm) {
      runtime.session.applyEdit((project) => setTempo(project, tempoBpm));
      await runAudio(runtime, 1);
    },
    listDerivedPaths: () => listFilePaths(runtime.fileStore).filter((path) => path.includes('/derived/')),
  };
}

test.each([
  ['the app returns to the foreground', ({ ports }) => ports.appLifecycle.emitState('foreground')],
  ['playback starts', ({ playback }) => playback.play()],
])('a stretch that found no room is written when %s', async (_, retry) => {
  const studio = await createWarpedStudio();
  studio.fileStore.setFreeBytes(50_000);
  await studio.changeTempo(60);
  expect(studio.listMessageTexts()).toContain('“Loop” is silent: there is no room to stretch it.');
  studio.fileStore.setFreeBytes(10 * RESERVE_BYTES);
  retry(studio);
  await runAudio(studio, 1);
  expect(studio.listDerivedPaths()).toHaveLength(1);
});

test('the stretch of an earlier tempo is kept while there is room', async () => {
  const { changeTempo, listDerivedPaths } = await createWarpedStudio();
  await changeTempo(60);
  await changeTempo(80);
  expect(listDerivedPaths()).toHaveLength(2);
});

test('the stretch of an earlier tempo is deleted when free space is low', async () => {
  const { changeTempo, fileStore, listDerivedPaths } = await createWarpedStudio();
  await changeTempo(60);
  fileStore.setFreeBytes(1.5 * RESERVE_BYTES);
  await changeTempo(80);
  expect(listDerivedPaths()).toEqual([expect.stringContaining('/1.5_')]);
});

test('a stretch does not use the space that is reserved for saves', async () => {
  const { changeTempo, fileStore, listDerivedPaths } = await createWarpedStudio();
  fileStore.setFreeBytes(RESERVE_BYTES + 50_000);
  await changeTempo(60);
  expect(listDerivedPaths()).toEqual([]);
});
