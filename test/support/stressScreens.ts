// Operates random controls of the whole app while the real engine plays, and checks it after each.
import { act, screen } from '@testing-library/react-native';
import { createRandomSource } from '../../src/core/random';
import { createSineWav, importTestFile } from './audioFixtures';
import { createTestStudio, type TestRuntime } from './createTestRuntime';
import { advanceTime, renderApp } from './renderApp';
import { createSine, measurePeak } from './signals';
import { connectInput } from './simulatedInput';
import { createRandomEdit } from './stressActions';
import { listScreenActions, type ScreenAction } from './stressControls';
import { expectNoStuckNote, expectValidProject } from './stressRun';

const INITIAL_EDIT_COUNT = 60;
const FRAMES_PER_ACTION = 2048;
/** Some actions land during the previous one's transition, as a quick tap does. */
const ACTION_INTERVALS_MS = [20, 20, 300];
/** Of an edit through the session, which often deletes what a hidden tab or the open screen shows. */
const EDIT_PROBABILITY = 0.15;
const NAVIGATION_PROBABILITY = 0.06;
const PLAY_PROBABILITY = 0.3;
const CANDIDATE_COUNT = 4;
const REPORTED_ACTION_COUNT = 25;

/** Equal for controls that differ only in a number or a value, such as the steps of a track. */
const getActionKind = ({ description }: ScreenAction) => description.replace(/\d+|,.*/g, '');

/** Picks a kind first, and of a few the least used, so that the run spreads over the screens. */
function createActionPicker(random: () => number, useCounts: Map<string, number>) {
  const pickItem = <Item>(items: Item[]) => items[Math.floor(random() * items.length)]!;
  const getUseCount = (kind: string) => useCounts.get(kind) ?? 0;
  return (actions: ScreenAction[]) => {
    const kinds = [...new Set(actions.map(getActionKind))];
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => pickItem(kinds));
    const kind =
      random() < 0.5
        ? candidates[0]!
        : candidates.sort((first, second) => getUseCount(first) - getUseCount(second))[0]!;
    useCounts.set(kind, getUseCount(kind) + 1);
    const tabs = actions.filter(({ description }) =>
      /^press "(Back|Beat|Keys|Arrange|Mix)"/.test(description),
    );
    return pickItem(
      tabs.length > 0 && random() < NAVIGATION_PROBABILITY
        ? tabs
        : actions.filter((action) => getActionKind(action) === kind),
    );
  };
}

async function createFilledStudio(random: () => number) {
  const runtime = await createTestStudio();
  const editRandomly = createRandomEdit(random);
  await importTestFile(runtime);
  for (let count = 0; count < INITIAL_EDIT_COUNT; count += 1) runtime.session.applyEdit(editRandomly);
  for (const name of ['First.wav', 'Second.wav'])
    runtime.ports.filePicker.queueFiles({ name, bytes: createSineWav() });
  connectInput(runtime, [createSine(220, 1)]);
  return runtime;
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
