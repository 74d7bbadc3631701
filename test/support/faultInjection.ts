// Runs an action once for each of its file operations, with a fault at that operation.
import type { MemoryFileStore } from '../../dev/storage/createMemoryFileStore';
import { createFileError } from '../../dev/storage/fileErrors';
import { copyFileStore, createTestRuntime, type TestRuntime } from './createTestRuntime';

/** `fail` refuses one operation. `kill` cuts one off, a write halfway, and lets no later one reach the disk. */
export const FAULT_MODES = ['fail', 'kill'] as const;

const CHANGING_OPERATIONS = [
  'createFile',
  'writeBytes',
  'renamePath',
  'removePath',
  'createDirectory',
] as const;

export type FaultScenario = Readonly<{
  mode: (typeof FAULT_MODES)[number];
  /** Its saved state is the start of every run. */
  initial: TestRuntime;
  /** May reject. */
  runAction(runtime: TestRuntime): Promise<unknown>;
  /** Receives a runtime started on whatever the action left. */
  checkRestarted(runtime: TestRuntime): Promise<void>;
}>;

function createFaultyStore(disk: MemoryFileStore, mode: FaultScenario['mode']) {
  let operationsUntilFault = Infinity;
  const fileStore = { ...disk };
  for (const name of CHANGING_OPERATIONS) {
    fileStore[name] = (...parameters: unknown[]) => {
      operationsUntilFault -= 1;
      if (operationsUntilFault === -1 && name === 'writeBytes') {
        const [path, offset, bytes] = parameters as Parameters<typeof disk.writeBytes>;
        disk.writeBytes(path, offset, bytes.subarray(0, bytes.length >> 1));
      }
      const isRefused = mode === 'kill' ? operationsUntilFault < 0 : operationsUntilFault === -1;
      if (isRefused) throw createFileError('EIO', `injected fault in ${name}`);
      Reflect.apply(disk[name], disk, parameters);
    };
  }
  return {
    fileStore,
    armFault: (operationIndex: number) => (operationsUntilFault = operationIndex),
    hasFaulted: () => operationsUntilFault < 0,
  };
}

/** Returns the number of faults injected. The last run has none. */
export async function runWithEachFault({ mode, initial, runAction, checkRestarted }: FaultScenario) {
  await initial.saveNow();
  for (let operationIndex = 0; ; operationIndex += 1) {
    const disk = copyFileStore(initial.fileStore);
    const storedItems = new Map(initial.storedItems);
    const { fileStore, armFault, hasFaulted } = createFaultyStore(disk, mode);
    const runtime = await createTestRuntime({ fileStore, storedItems });
    armFault(operationIndex);
    await runAction(runtime).catch(() => undefined);
    runtime.dispose();
    await checkRestarted(await createTestRuntime({ fileStore: disk, storedItems }));
    if (!hasFaulted()) return operationIndex;
  }
}
