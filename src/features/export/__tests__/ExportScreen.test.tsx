import { act, screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { enableSteps } from '../../../../test/support/projectFixtures';
import { advanceTime, press, renderWithRuntime } from '../../../../test/support/renderApp';
import { getStrip } from '../../../project/lookups';
import { ExportScreen } from '../../../screens/ExportScreen';

const getKickStrip = (project) => getStrip(project, project.patterns[0].tracks[0].mixerChannelId);

async function createStudio(stepIndexes = [0]) {
  const runtime = await createTestStudio();
  runtime.session.applyEdit((project) => enableSteps(project, 0, stepIndexes));
  return runtime;
}

async function openExport(runtime) {
  await renderWithRuntime(runtime, <ExportScreen route={{}} />);
}

async function runExport(runtime) {
  await press('Export');
  while (['queued', 'rendering'].includes(runtime.exports.store.getState().job?.state)) await advanceTime();
}

const getExportButton = () => screen.getAllByLabelText('Export').at(-1);

test('an empty pattern cannot be exported, and the screen says why', async () => {
  await openExport(await createStudio([]));
  expect(screen.getByText(/Pattern 1 is empty/)).toBeTruthy();
  expect(getExportButton()).toBeDisabled();
});

test('low storage blocks the start', async () => {
  const runtime = await createStudio();
  runtime.fileStore.setFreeBytes(1e6);
  await openExport(runtime);
  expect(screen.getByText('Not enough room')).toBeTruthy();
  expect(getExportButton()).toBeDisabled();
});

test('space that was cleared in another app lifts the block', async () => {
  const runtime = await createStudio();
  runtime.fileStore.setFreeBytes(1e6);
  await openExport(runtime);
  runtime.fileStore.setFreeBytes(1e10);
  await act(async () => runtime.ports.appLifecycle.emitState('foreground'));
  await advanceTime();
  expect(getExportButton()).toBeEnabled();
});

test('an export that ended before the last edit is not offered for sharing', async () => {
  const runtime = await createStudio();
  await runtime.exports.startExport(runtime.exports.getDefaultOptions());
  runtime.session.applyEdit((project) => enableSteps(project, 0, [4]));
  await openExport(runtime);
  expect(screen.queryByLabelText('Share')).toBeNull();
});

test('a soloed track is named before the start', async () => {
  const runtime = await createStudio();
  runtime.session.applyEdit((project) => void (getKickStrip(project).solo = true));
  await openExport(runtime);
  expect(screen.getByText(/only what you hear now: Kick/)).toBeTruthy();
});

test('a missing sample is named before the start', async () => {
  const runtime = await createStudio();
  await runtime.ports.fileSystem.deletePath(runtime.session.getProject().samples[0].filePath);
  await openExport(runtime);
  expect(screen.getByText(/silent for: Kick/)).toBeTruthy();
});

test('a running export shows its progress and time left', async () => {
  const runtime = await createStudio();
  const { plan } = await runtime.exports.checkExport(runtime.exports.getDefaultOptions());
  await openExport(runtime);
  const job = { id: 'job', projectId: runtime.session.getProject().id, plan };
  act(() =>
    runtime.exports.store.setState({ job: { ...job, state: 'rendering', progress: 0.62, secondsLeft: 18 } }),
  );
  await advanceTime();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '62%, 18 s left' });
});

test('an export that fails can be tried again', async () => {
  const runtime = await createStudio();
  await openExport(runtime);
  runtime.fileStore.setFreeBytes(1e6);
  await runExport(runtime);
  runtime.fileStore.setFreeBytes(1e9);
  await press('Try again');
  expect(await screen.findByLabelText('Share')).toBeTruthy();
});

test('stems are shared as one zip', async () => {
  const runtime = await createStudio();
  await openExport(runtime);
  await press('One file for each track');
  await runExport(runtime);
  await press('Share zip');
  expect(runtime.ports.shareSheet.sentFiles.map(({ name }) => name)).toEqual([
    'Night Ferry, Pattern 1, Stems.zip',
  ]);
});

test('a file that clipped is reported with its peak', async () => {
  const runtime = await createStudio();
  runtime.session.applyEdit((project) => {
    project.kits[0].pads[0].gainDb = 24;
    getStrip(project, 'master').effects = [];
  });
  await openExport(runtime);
  await runExport(runtime);
  expect(screen.getByText(/Too loud for the file: Master \(\+\d+\.\d dB\)/)).toBeTruthy();
});
