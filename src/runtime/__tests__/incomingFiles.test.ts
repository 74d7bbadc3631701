import { readWholeFile, writeFileWithParents } from '../../../dev/storage/wholeFiles';
import { createSineWav } from '../../../test/support/audioFixtures';
import { createTestRuntime, createTestStudio } from '../../../test/support/createTestRuntime';

/** Resolves at the message that reports the outcome. */
function openWithTactus({ fileStore, messages, ports }, name, bytes) {
  writeFileWithParents(fileStore, 'temporary/incoming', bytes);
  ports.incomingFiles.deliverFiles({ path: 'temporary/incoming', name });
  return new Promise((resolve) =>
    messages.store.subscribe(
      (state) => state.messages.some(({ kind }) => kind !== 'progress') && resolve(state),
    ),
  );
}

test('audio goes to the Library', async () => {
  const runtime = await createTestRuntime();
  await openWithTactus(runtime, 'Tone.wav', createSineWav());
  expect(runtime.library.getLibrary().samples).toMatchObject([{ name: 'Tone' }]);
});

test('a package goes to Projects, whatever its name', async () => {
  const sender = await createTestStudio();
  const path = await sender.packages.exportProject(sender.session.getProject().id);
  const runtime = await createTestRuntime();
  await openWithTactus(runtime, 'attachment.bin', readWholeFile(sender.fileStore, path));
  expect(runtime.projects.store.getState().summaries).toMatchObject([{ name: 'Night Ferry' }]);
});

test('another kind of file gets a message that names it', async () => {
  const runtime = await createTestRuntime();
  await openWithTactus(runtime, 'Notes.txt', new TextEncoder().encode('not audio at all'));
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('Notes.txt')]);
});

test('an unreadable file is named, and the files that came with it import', async () => {
  const runtime = await createTestRuntime();
  writeFileWithParents(runtime.fileStore, 'temporary/tone', createSineWav());
  const { samples, failures } = await runtime.importer.importFiles([
    { path: 'temporary/absent', name: 'Cloud.wav' },
    { path: 'temporary/tone', name: 'Tone.wav' },
  ]);
  expect([samples.length, failures]).toEqual([1, ['“Cloud.wav” could not be read.']]);
});
