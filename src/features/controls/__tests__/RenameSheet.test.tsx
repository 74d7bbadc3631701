import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { press, renderWithRuntime } from '../../../../test/support/renderApp';
import { RenameSheet } from '../RenameSheet';

function SheetOwner({ onSubmit, onClose }) {
  const [isOpen, setIsOpen] = useState(true);
  function closeSheet() {
    setIsOpen(false);
    onClose();
  }
  return isOpen && <RenameSheet name="Kick" onSubmit={onSubmit} onClose={closeSheet} />;
}

async function renderSheet(typedName) {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderWithRuntime(await createTestStudio(), <SheetOwner {...handlers} />);
  fireEvent.changeText(screen.getAllByLabelText('Name').at(-1), typedName);
  return handlers;
}

test('an unchanged name closes with no question', async () => {
  const { onClose } = await renderSheet('Kick');
  await press('Close');
  expect(onClose).toHaveBeenCalled();
});

test('a typed name can still be saved after Close and Go back', async () => {
  const { onSubmit } = await renderSheet('Boom');
  await press('Close');
  await press('Go back');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith('Boom');
});

test('Discard closes the sheet without saving', async () => {
  const { onSubmit, onClose } = await renderSheet('Boom');
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalled();
  expect(onSubmit).not.toHaveBeenCalled();
});
