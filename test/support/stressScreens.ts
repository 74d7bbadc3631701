// Operates random controls of the whole app while the real engine plays, and checks it after each.
import { act, screen } from '@testing-library/react-native';
import { createRandomSource } from '../../src/core/random';
import { createSineWav, importTestFile } from './audioFixtures';
import { createTestStudio, type TestRuntime } from './createTestRuntime';
import { advanceTime, renderApp } from './renderApp';
import { createSine, measurePeak } from './signals';
import { connectInput } from './simulatedInput';
import { createRandomEdit } from './stressActions';
import { listScreenActions } from './stressControls';
import { createActionPicker } from './stressPicker';
import { expectNoStuckNote, expectValidProject } from './stressRun';

const INITIAL_EDIT_COUNT = 60;
const FRAMES_PER_ACTION = 2048;
/** Some actions land during the previous one's transition, as a quick tap does. */
const ACTION_INTERVALS_MS = [20, 20, 300];
/** Of an edit through the session, which often deletes what a hidden tab or the open screen shows. */
const EDIT_PROBABILITY = 0.15;
const PLAY_PROBABILITY = 0.3;
const REPORTED_ACTION_COUNT = 25;

async function createFilledStudio(random: () => number) {
  const runtime = await createTestStudio();
  const editRandomly = createRandomEdit(random);
  await importTestFile(runtime);
  for (let count = 0; count < INITIAL_EDIT_COUNT; count += 1) runtime.session.applyEdit(editRandomly);
  for (const name of ['First.wav', 'Second.wav'])
    runtime.ports.filePicker.queueFiles({ name, bytes: createSineWav() });
  runtime.settings.update({ countInBars: 0 });
  connectInput(runtime, [createSine(220, 1)]);
  return runtime;
}

/**
 * A phone runs worklets in the order in which they were scheduled. In Jest each is a timer of 0 ms, which fake timers
 * delay by 1 ms only when it is set inside another timer. Delaying all of them restores the order.
 */
function orderZeroDelayTimers() {
  const setFakeTimeout = globalThis.setTimeout;
  return jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs, ...values) => setFakeTimeout(callback, delayMs || 1, ...values));
}

function expectHealthyApp(runtime: TestRuntime, loggedProblems: unknown[]) {
  act(() => expect(measurePeak(runtime.host.renderFrames(FRAMES_PER_ACTION)[0])).toBeLessThan(Infinity));
  expect(loggedProblems).toEqual([]);
  if (runtime.session.store.getState().project) expectValidProject(runtime);
}

/** Returns how often each kind of action ran. React logs an error that a boundary catches, so that fails too. */
export async function runScreenStress(seed: number, actionCount: number) {
  const random = createRandomSource(seed);
  const runtime = await createFilledStudio(random);
  const useCounts = new Map<string, number>();
  const pickAction = createActionPicker(random, useCounts);
  const descriptions: string[] = [];
  const loggedProblems: unknown[] = [];
  const spies = (['error', 'warn'] as const).map((level) =>
    jest
      .spyOn(console, level)
      .mockImplementation(
        (...values) => void loggedProblems.push(values.map((value) => value?.stack ?? value)),
      ),
  );
  try {
    await renderApp(runtime);
    spies.push(orderZeroDelayTimers());
    for (let index = 0; index < actionCount; index += 1) {
      if (random() < PLAY_PROBABILITY && runtime.playback.store.getState().phase === 'stopped')
        act(() => runtime.playback.play());
      if (random() < EDIT_PROBABILITY && runtime.session.store.getState().project) {
        descriptions.push('a random edit');
        act(() => void runtime.session.applyEdit(createRandomEdit(random)));
      }
      const action = pickAction(listScreenActions(random));
      descriptions.push(`${index}: ${action.description}`);
      action.run();
      await advanceTime(ACTION_INTERVALS_MS[Math.floor(random() * ACTION_INTERVALS_MS.length)]);
      expectHealthyApp(runtime, loggedProblems);
    }
    screen.unmount();
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expectNoStuckNote(runtime);
  } catch (error) {
    error.message += `\n\nSeed ${seed}, after:\n${descriptions.slice(-REPORTED_ACTION_COUNT).join('\n')}`;
    throw error;
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
  return useCounts;
}
