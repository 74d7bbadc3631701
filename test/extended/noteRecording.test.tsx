// Not in `npm test`: on some runs this suite never ends and its worker is killed, for a cause that is not known.
// Run it with `npx jest --testPathIgnorePatterns /node_modules/ --runTestsByPath test/extended/noteRecording.test.tsx`.
import { press } from '../support/renderApp';
import { renderKeys } from '../support/renderKeys';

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
