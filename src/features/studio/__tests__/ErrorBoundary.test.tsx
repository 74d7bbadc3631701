import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../../test/support/createTestRuntime';
import { renderWithRuntime } from '../../../../test/support/renderApp';
import { ErrorBoundary } from '../ErrorBoundary';

function BrokenScreen(): never {
  throw new Error('Render failed');
}

async function renderBrokenScreen(saveWork) {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderWithRuntime(
    await createTestRuntime({ engine: 'silent' }),
    <ErrorBoundary saveWork={saveWork}>
      <BrokenScreen />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
}

test('a failed render saves the work and says so', async () => {
  await renderBrokenScreen(async () => true);
  expect(screen.getByText(/Your work is saved/)).toBeOnTheScreen();
});

test('a save that also fails is not reported as saved', async () => {
  await renderBrokenScreen(async () => false);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
