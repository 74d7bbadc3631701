// Runs long computations in slices, so that pads and keys are handled between them.

const SLICE_DURATION_MS = 8;

/** A computation that yields wherever it may be paused. */
export type SlicedTask<Result> = Generator<void, Result, void>;

export type TaskRunner = Readonly<{
  runTask<Result>(task: SlicedTask<Result>): Promise<Result>;
  /** Android stops timers in the background, so tasks then run to their end, paused ones included. */
  setBackgrounded(isBackgrounded: boolean): void;
}>;

export function createTaskRunner(): TaskRunner {
  const pausedTasks = new Set<() => void>();
  let isPausingAllowed = true;

  function waitForNextSlice(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resumeTask, 0);
      function resumeTask(): void {
        clearTimeout(timer);
        pausedTasks.delete(resumeTask);
        resolve();
      }
      pausedTasks.add(resumeTask);
    });
  }

  return {
    async runTask(task) {
      let sliceStartMs = Date.now();
      for (;;) {
        const step = task.next();
        if (step.done) return step.value;
        if (isPausingAllowed && Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
          await waitForNextSlice();
          sliceStartMs = Date.now();
        }
      }
    },
    setBackgrounded(isBackgrounded) {
      isPausingAllowed = !isBackgrounded;
      if (isBackgrounded) pausedTasks.forEach((resumeTask) => resumeTask());
    },
  };
}
