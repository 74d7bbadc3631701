import { press } from '../../../../test/support/renderApp';
import { renderKeys } from '../../../../test/support/renderKeys';

test.each([
  ['Beat', true],
  ['Arrange', false],
  ['Mix', false],
])('after a switch to %s, note recording is armed: %s', async (tabName, expected) => {
  const { runtime } = await renderKeys({ isInApp: true });
  await press('Record notes');
  await press(tabName);
  expect(runtime.performance.store.getState().isRecording).toBe(expected);
});
