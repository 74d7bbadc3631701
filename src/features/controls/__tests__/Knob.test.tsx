import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestRuntime } from '../../../../test/support/createTestRuntime';
import { advanceTime, performAction, renderWithRuntime } from '../../../../test/support/renderApp';
import { Knob } from '../Knob';

const DEFINITION = {
  id: 'drive',
  label: 'Drive',
  unit: 'percent',
  minimum: 0,
  maximum: 1,
  defaultValue: 0.1,
  curve: 'linear',
} as const;

async function renderKnob(props = {}) {
  const handlers = { onPreview: jest.fn(), onCommit: jest.fn() };
  const runtime = await createTestRuntime({ engine: 'silent' });
  const view = await renderWithRuntime(
    runtime,
    <Knob definition={DEFINITION} value={0.25} {...handlers} {...props} />,
  );
  return { ...handlers, ...view };
}

async function dragUp(distances, numberOfPointers = 1) {
  const updates = distances.map((distance) => ({
    state: State.ACTIVE,
    translationY: -distance,
    numberOfPointers,
  }));
  fireGestureHandler(getByGestureTestId('drive-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY: 0 },
    ...updates,
    { state: State.END },
  ]);
  await advanceTime();
}

test('a drag previews each value and commits only the last', async () => {
  const { onPreview, onCommit } = await renderKnob();
  await dragUp([50, 100]);
  expect(onPreview.mock.calls).toEqual([[0.5], [0.75]]);
  expect(onCommit.mock.calls).toEqual([[0.75]]);
});

test('a drag causes one React commit, at its end', async () => {
  const { getCommitCount } = await renderKnob();
  const countBefore = getCommitCount();
  await dragUp([10, 20, 30, 40, 50]);
  expect(getCommitCount() - countBefore).toBe(1);
});

test('a second finger drags ten times finer', async () => {
  const { onCommit } = await renderKnob();
  await dragUp([100], 2);
  expect(onCommit).toHaveBeenCalledWith(expect.closeTo(0.3));
});

test('a screen reader hears the value with its unit', async () => {
  await renderKnob();
  expect(screen.getByRole('adjustable', { name: 'Drive' })).toHaveAccessibilityValue({ text: '25%' });
});

test('a screen reader can raise the value', async () => {
  const { onCommit } = await renderKnob();
  await performAction('Drive', 'increment');
  expect(onCommit).toHaveBeenCalledWith(expect.closeTo(0.3));
});

test('a disabled knob ignores a screen reader', async () => {
  const { onCommit } = await renderKnob({ isDisabled: true });
  await performAction('Drive', 'increment');
  expect(onCommit).not.toHaveBeenCalled();
});
