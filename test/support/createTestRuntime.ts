// A started runtime over in-memory storage. It is disposed after the test that created it.
import { createNodeAudioEngine } from '../../dev/engine/createNodeAudioEngine';
import { createSilentAudioEngine } from '../../dev/standIns/createSilentAudioEngine';
import { createStandInPorts } from '../../dev/standIns/createStandInPorts';
import { createMemoryFileStore, type MemoryFileStore } from '../../dev/storage/createMemoryFileStore';
import { listFilePaths, readWholeFile, writeFileWithParents } from '../../dev/storage/wholeFiles';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';

export type TestRuntimeOptions = Readonly<{
  /** The real WebAssembly engine by default. */
  engine?: 'real' | 'silent';
  fileStore?: MemoryFileStore;
  storedItems?: Map<string, string>;
}>;

const runtimes: Runtime[] = [];

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.dispose()));

export async function createTestRuntime(options: TestRuntimeOptions = {}) {
  const { fileStore = createMemoryFileStore(), storedItems = new Map<string, string>() } = options;
  const host = createNodeAudioEngine(fileStore);
  const audioEngine = options.engine === 'silent' ? createSilentAudioEngine(fileStore) : host.audioEngine;
  const ports = { ...createStandInPorts(fileStore, storedItems), audioEngine };
  const runtime = createRuntime(ports);
  runtimes.push(runtime);
  await runtime.start();

  return {
    ...runtime,
    ports,
    /** The real engine's device side, such as renderFrames. */
    host,
    fileStore,
    storedItems,
    listMessageTexts: () => runtime.messages.store.getState().messages.map((message) => message.text),
    /** Ends this runtime without saving, as when the process is killed, and starts another on the same storage. */
    restart: () => {
      runtime.dispose();
      return createTestRuntime({ ...options, fileStore, storedItems });
    },
  };
}

export type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;

let kitFiles: MemoryFileStore | undefined;

/** The audio of a new project's kit. It takes 0.1 s to synthesize, so the tests of one file share it. */
async function getKitFiles() {
  if (!kitFiles) {
    const { factorySounds, fileStore, dispose } = await createTestRuntime();
    await factorySounds.loadKit();
    dispose();
    kitFiles = fileStore;
  }
  return kitFiles;
}

/** A test runtime with a new project open. */
export async function createTestStudio(options: TestRuntimeOptions = {}) {
  const isDefault = options.engine !== 'silent' && !options.fileStore;
  const runtime = await createTestRuntime(
    isDefault ? { ...options, fileStore: copyFileStore(await getKitFiles()) } : options,
  );
  await runtime.projects.createProject({ name: 'Night Ferry' });
  return runtime;
}

export function copyFileStore(source: MemoryFileStore) {
  const copy = createMemoryFileStore();
  for (const path of listFilePaths(source)) writeFileWithParents(copy, path, readWholeFile(source, path));
  return copy;
}
