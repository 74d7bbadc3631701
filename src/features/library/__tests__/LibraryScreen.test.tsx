import { act, screen } from '@testing-library/react-native';
import { createSineWav, importTestFile } from '../../../../test/support/audioFixtures';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, press, renderApp } from '../../../../test/support/renderApp';

async function openLibrary(runtime) {
  await renderApp(runtime);
  await press('Beat');
  await press('Pads');
  await press('Library');
}

test('the header counts a file that two samples share once', async () => {
  const runtime = await createTestStudio();
  const { filePath } = await importTestFile(runtime, 'A.wav');
  await importTestFile(runtime, 'B.wav');
  const kilobytes = Math.ceil((await runtime.ports.fileSystem.getFileSize(filePath)) / 1000);
  await openLibrary(runtime);
  expect(screen.getByText(`2 samples · ${kilobytes} kB`)).toBeTruthy();
});

test('Cancel import ends the batch without a message', async () => {
  const runtime = await createTestStudio();
  await openLibrary(runtime);
  let finishRead;
  const { getFileSize } = runtime.ports.fileSystem;
  jest
    .spyOn(runtime.ports.fileSystem, 'getFileSize')
    .mockImplementationOnce(
      (path) => new Promise((resolve) => (finishRead = () => resolve(getFileSize(path)))),
    );
  runtime.ports.filePicker.queueFiles({ name: 'A.wav', bytes: createSineWav() });
  await press(/^Import audio/);
  await press(/^Cancel import/);
  await act(async () => finishRead());
  await advanceTime();
  expect(screen.getByLabelText(/^Import audio/)).toBeTruthy();
  expect([runtime.library.getLibrary().samples, runtime.listMessageTexts()]).toEqual([[], []]);
});
