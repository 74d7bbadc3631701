import { screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, performAction, renderWithRuntime } from '../../../../test/support/renderApp';
import { defineLinear } from '../../../core/parameterBuilders';
import { defineChoice } from '../../../core/parameters';
import { ChoiceControl } from '../ChoiceControl';
import { useParameterControl } from '../useParameterControl';

const GAIN = defineLinear('gainDb', 'Gain', 'dB', [-24, 24], 0);
const MODE = defineChoice('mode', 'Mode', ['Low', 'Band', 'High'], 0);

const renderControl = async (element) =>
  renderWithRuntime(await createTestStudio({ engine: 'silent' }), element);

test("a control's number follows automation without a React commit", async () => {
  const automatedPosition = makeMutable(undefined);
  let text;
  function Control() {
    const props = { definition: GAIN, value: 0, automatedPosition, onCommit: jest.fn() };
    ({ text } = useParameterControl(props, { direction: 'vertical', travel: 200 }));
    return null;
  }
  const { getCommitCount } = await renderControl(<Control />);
  const commitCount = getCommitCount();
  automatedPosition.set(0.75);
  await advanceTime();
  expect(text.get()).toContain('12');
  expect(getCommitCount()).toBe(commitCount);
});

test('a row of choices selects the one that automation is playing', async () => {
  await renderControl(
    <ChoiceControl definition={MODE} value={0} automatedPosition={makeMutable(1)} onCommit={jest.fn()} />,
  );
  expect(screen.getByLabelText('High')).toBeChecked();
});

test('a long press on a choice offers automation', async () => {
  const onLongPress = jest.fn();
  await renderControl(
    <ChoiceControl definition={MODE} value={0} onCommit={jest.fn()} onLongPress={onLongPress} />,
  );
  await performAction('Band', 'longpress');
  expect(onLongPress).toHaveBeenCalledTimes(1);
});
