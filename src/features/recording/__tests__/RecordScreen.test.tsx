import { act, screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { playAudio, press, renderApp } from '../../../../test/support/renderApp';
import { createSine, measurePeak } from '../../../../test/support/signals';
import { connectInput } from '../../../../test/support/simulatedInput';
import { deleteBars } from '../../../project/edits/bars';

async function openRecordScreen() {
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.ports.audioInput.state.sources.push({
    id: 'apps',
    kind: 'internal',
    name: 'Apps',
    channelCount: 2,
  });
  await renderApp(runtime);
  await press('Arrange');
  await press('Record audio');
  return runtime;
}

test('Idea Rec opens the microphone after Record has captured other apps', async () => {
  const { ports } = await openRecordScreen();
  await press('Internal');
  await press('Back');
  await press('Beat');
  await press('Idea Rec');
  expect(ports.audioInput.state.openSourceId).toBe('microphone');
});

test('Record opens the source that it had last', async () => {
  const { ports } = await openRecordScreen();
  await press('Internal');
  await press('Back');
  await press('Record audio');
  expect(ports.audioInput.state.openSourceId).toBe('apps');
});

test('Loop sets a range when the bars of the stored one have been deleted', async () => {
  const { session } = await openRecordScreen();
  act(() => void session.applyEdit((project) => deleteBars(project, { startBar: 0, endBar: 4 })));
  await press('Loop');
  expect(session.getProject()).toMatchObject({ loopEnabled: true, loopStartTick: 0, loopEndTick: 4 * 3840 });
});

test('monitoring ends when the output moves to the built-in speaker', async () => {
  const runtime = await createTestStudio();
  connectInput(runtime, [createSine(440, 2)]);
  await renderApp(runtime);
  await press('Arrange');
  await press('Record audio');
  const measureOutputPeak = async () => measurePeak((await playAudio(runtime, 0.3)).subarray(-4800));

  await press('Hear yourself');
  expect(await measureOutputPeak()).toBeGreaterThan(0.1);
  await act(async () =>
    runtime.ports.audioInput.changeRoute({ id: 'speaker', kind: 'speaker', name: 'Speaker' }),
  );
  expect(await measureOutputPeak()).toBe(0);
});

test('a Bluetooth route shows a latency warning', async () => {
  const { ports } = await openRecordScreen();
  await act(async () => ports.audioInput.changeRoute({ id: 'buds', kind: 'bluetooth', name: 'Buds' }));
  expect(screen.getByText(/Buds adds a delay/)).toBeTruthy();
});
