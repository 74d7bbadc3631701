import { createSilentAudioEngine } from '../../../dev/standIns/createSilentAudioEngine';
import { createStandInPorts } from '../../../dev/standIns/createStandInPorts';
import { createMemoryFileStore } from '../../../dev/storage/createMemoryFileStore';
import { listFilePaths, writeFileWithParents } from '../../../dev/storage/wholeFiles';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { createRuntime } from '../createRuntime';

function createStoreWithTemporaryFile() {
  const fileStore = createMemoryFileStore();
  writeFileWithParents(fileStore, 'temporary/export/stem.wav', new Uint8Array(1));
  return fileStore;
}

test('the temporary files of an earlier run are deleted', async () => {
  const { fileStore } = await createTestRuntime({ fileStore: createStoreWithTemporaryFile() });
  await new Promise(setImmediate);
  expect(listFilePaths(fileStore, 'temporary')).toEqual([]);
});

test('start-up does not wait for their deletion', async () => {
  const fileStore = createStoreWithTemporaryFile();
  const ports = { ...createStandInPorts(fileStore), audioEngine: createSilentAudioEngine(fileStore) };
  jest.spyOn(ports.fileSystem, 'deletePath').mockReturnValue(new Promise(() => {}));
  const runtime = createRuntime(ports);
  await expect(runtime.start()).resolves.toBeUndefined();
  runtime.dispose();
});
