import { act } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { press, renderApp } from '../../../../test/support/renderApp';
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
