// Runs asynchronous operations one at a time, in the order of the calls.

export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = tail.then(operation);
    // The caller receives the rejection through `result`; the queue only waits for the end.
    tail = result.catch(() => undefined);
    return result;
  };
}
