import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createSineWav, importTestFile } from '../../../../test/support/audioFixtures';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, press, renderApp } from '../../../../test/support/renderApp';
import { getTicksPerBar } from '../../../core/ticks';
import { addFolder, renameItem } from '../../../library/edits';

async function openLibrary(runtime) {
  await renderApp(runtime);
  await press('More');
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

test('To song places the sample at the playhead', async () => {
  const runtime = await createTestStudio();
  await importTestFile(runtime, 'Rain.wav');
  runtime.playback.seek(8 * getTicksPerBar([4, 4]));
  await openLibrary(runtime);
  await press('Rain');
  await press('To song');
  expect(runtime.session.getProject().clips).toMatchObject([{ kind: 'audio', startBar: 8 }]);
});

test('an open folder can be deleted without a long press', async () => {
  const runtime = await createTestStudio();
  runtime.library.applyEdit((library) => addFolder(library, 'Drums'));
  await openLibrary(runtime);
  await press('Open folder Drums');
  await press('Options for folder Drums');
  await press(/^Delete/);
  expect(runtime.library.getLibrary().folders).toEqual([]);
});

describe('with 5,000 samples', () => {
  const listMountedNames = () => screen.getAllByText(/^Hit \d+$/).map(({ props }) => props.children);

  async function openLargeLibrary() {
    const runtime = await createTestStudio();
    const sample = await importTestFile(runtime);
    const samples = Array.from({ length: 5000 }, (_, index) => ({
      ...sample,
      id: `id${index}`,
      name: `Hit ${index}`,
    }));
    runtime.library.applyEdit((library) => void Object.assign(library, { samples }));
    await openLibrary(runtime);
    return runtime;
  }

  async function listRenderedRows(action) {
    // A row that renders again gives its host element a new props object.
    const listRows = () => screen.getAllByLabelText(/^Hit \d+$/);
    const propsBefore = new Set(listRows().map(({ props }) => props));
    await action();
    return listRows()
      .filter(({ props }) => !propsBefore.has(props))
      .map(({ props }) => props.accessibilityLabel);
  }

  async function typeQuery(query) {
    fireEvent.changeText(screen.getByPlaceholderText('Search by name'), query);
    await advanceTime();
  }

  test('scrolling far down mounts only a window of rows', async () => {
    await openLargeLibrary();
    fireEvent.scroll(screen.getByTestId('samples'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 2500 * 100 },
        contentSize: { width: 400, height: 5000 * 100 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
    await advanceTime();
    expect(listMountedNames()).toContainEqual(expect.stringMatching(/^Hit \d{4}$/));
    expect(listMountedNames().length).toBeLessThan(40);
  });

  test('search finds the last one', async () => {
    await openLargeLibrary();
    await press('Search');
    await typeQuery('4999');
    expect(listMountedNames()).toEqual(['Hit 4999']);
  });

  test('a new query scrolls to its first match', async () => {
    await openLargeLibrary();
    await press('Search');
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await typeQuery('1');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 0, y: 0, animated: false });
  });

  test('a keystroke that keeps the same matches renders no row', async () => {
    await openLargeLibrary();
    await press('Search');
    expect(await listRenderedRows(() => typeQuery('hit'))).toEqual([]);
  });

  test.each(['Hit 2', 'Favorite Hit 2'])('a tap on "%s" renders only that row', async (label) => {
    await openLargeLibrary();
    expect(await listRenderedRows(() => press(label))).toEqual(['Hit 2']);
  });

  test('a renamed sample moves to its new position', async () => {
    const { library } = await openLargeLibrary();
    act(() => void library.applyEdit((draft) => renameItem(draft, 'sample', 'id0', 'Hit 9999')));
    await advanceTime();
    expect(listMountedNames()).not.toContain('Hit 9999');
  });
});
