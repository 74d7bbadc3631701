import { act, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../../test/support/createTestRuntime';
import { advanceTime, renderWithRuntime } from '../../../../test/support/renderApp';
import { BottomSheet } from '../BottomSheet';
import { ToastHost } from '../Toast';

async function renderHost(sheet = null) {
  const runtime = await createTestRuntime({ engine: 'silent' });
  await renderWithRuntime(
    runtime,
    <>
      <ToastHost bottomOffset={0} />
      {sheet}
    </>,
  );
  return runtime.messages;
}

test('a toast leaves after four seconds', async () => {
  const messages = await renderHost();
  act(() => messages.showToast('Clip deleted'));
  expect(screen.getByText('Clip deleted')).toBeOnTheScreen();
  await advanceTime(4000);
  expect(screen.queryByText('Clip deleted')).toBeNull();
});

test('a failure stays', async () => {
  const messages = await renderHost();
  act(() => messages.showFailure('save', 'Could not save'));
  await advanceTime(10_000);
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

test('a message shows once while a sheet is open', async () => {
  const messages = await renderHost(<BottomSheet title="Step 1" onClose={jest.fn()} />);
  act(() => messages.showToast('Clip deleted'));
  expect(screen.getAllByText('Clip deleted')).toHaveLength(1);
});
