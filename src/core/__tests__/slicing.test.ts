import { createTaskRunner } from '../slicing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function* runSlowSteps(finishedSteps: number[]) {
  for (const step of [1, 2, 3]) {
    jest.setSystemTime(Date.now() + 20);
    finishedSteps.push(step);
    yield;
  }
}

test('pauses a task that has used up its slice', () => {
  const finishedSteps: number[] = [];
  void createTaskRunner().runTask(runSlowSteps(finishedSteps));
  expect(finishedSteps).toEqual([1]);
});

test('finishes a paused task without any timer once the app is in the background', async () => {
  const runner = createTaskRunner();
  const finishedSteps: number[] = [];
  const task = runner.runTask(runSlowSteps(finishedSteps));
  runner.setBackgrounded(true);
  await task;
  expect(finishedSteps).toEqual([1, 2, 3]);
});
