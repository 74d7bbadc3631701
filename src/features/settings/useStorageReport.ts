// The phone's storage use and Recently deleted, measured when Settings opens and after each change.
import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { DeletedItemRow } from '../../runtime/storage/createRecentlyDeleted';
import type { StorageReport } from '../../runtime/storage/createStorageUsage';

export type StorageState = Readonly<{
  /** Undefined while the first measurement runs, and after a failed one. */
  report: StorageReport | undefined;
  deletedItems: readonly DeletedItemRow[];
  isMeasuring: boolean;
  /** The id that was passed to the running `runTask`. One task runs at a time. */
  activeTaskId: string | undefined;
  /** Reports a failure with `failureText`, and measures again in either case. */
  runTask(taskId: string, task: () => Promise<unknown>, failureText: string): Promise<void>;
  measureAgain(): void;
}>;

type Measurement = Pick<StorageState, 'report' | 'deletedItems'> & Readonly<{ revision: number }>;

export function useStorageReport(): StorageState {
  const { storageUsage, recentlyDeleted, messages } = useRuntime();
  const [revision, setRevision] = useState(0);
  const [measurement, setMeasurement] = useState<Measurement>();
  const [activeTaskId, setActiveTaskId] = useState<string>();
  const measureAgain = (): void => setRevision((previous) => previous + 1);

  useEffect(() => {
    let isCurrent = true;
    void messages
      .reportRejection(
        Promise.all([storageUsage.measureStorage(), recentlyDeleted.listItems()]),
        'Storage could not be measured.',
      )
      .then(
        (result) =>
          isCurrent && setMeasurement({ report: result?.[0], deletedItems: result?.[1] ?? [], revision }),
      );
    return () => {
      isCurrent = false;
    };
  }, [storageUsage, recentlyDeleted, messages, revision]);

  return {
    report: measurement?.report,
    deletedItems: measurement?.deletedItems ?? [],
    isMeasuring: measurement?.revision !== revision,
    activeTaskId,
    measureAgain,
    async runTask(taskId, task, failureText) {
      setActiveTaskId(taskId);
      await messages.reportRejection(task(), failureText);
      setActiveTaskId(undefined);
      measureAgain();
    },
  };
}
