import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createTestRuntime } from '../../../../test/support/createTestRuntime';
import { advanceTime, press, renderWithRuntime } from '../../../../test/support/renderApp';
import { BottomSheet } from '../BottomSheet';
import { TextButton } from '../TextButton';
import { ToastHost } from '../Toast';

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <BottomSheet title="Step 1" onClose={jest.fn()} />
  ) : (
    <TextButton label="Open" onPress={() => setIsOpen(true)} />
  );
}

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

test('opening a sheet does not restart a toast’s time', async () => {
  const messages = await renderHost(<SheetOpener />);
  act(() => messages.showToast('Clip deleted'));
  await advanceTime(3000);
  await press('Open');
  await advanceTime(500);
  expect(screen.queryByText('Clip deleted')).toBeNull();
});
