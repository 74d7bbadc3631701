import { createMemoryFileStore } from '../../storage/createMemoryFileStore';
import { readWholeFile } from '../../storage/wholeFiles';
import { createStandInPorts } from '../createStandInPorts';

const FILE = { name: '../a/b.wav', bytes: Uint8Array.of(1, 2) };

function createPorts() {
  const fileStore = createMemoryFileStore();
  return { ...createStandInPorts(fileStore), fileStore };
}

describe('KeyValueStore', () => {
  test('returns null for an unknown key', async () => {
    expect(await createPorts().keyValueStore.getItem('key')).toBeNull();
  });

  test('returns the latest value', async () => {
    const { keyValueStore } = createPorts();
    await Promise.all([keyValueStore.setItem('key', 'old'), keyValueStore.setItem('key', 'new')]);
    expect(await keyValueStore.getItem('key')).toBe('new');
  });
});

describe('FilePicker', () => {
  test('resolves with no files on a cancel', async () => {
    expect(await createPorts().filePicker.pickFiles({ kind: 'audio', allowsMultiple: true })).toEqual([]);
  });

  test('copies a file into temporary/ whatever its name is', async () => {
    const { filePicker, fileStore } = createPorts();
    filePicker.queueFiles(FILE);
    const [picked] = await filePicker.pickFiles({ kind: 'audio', allowsMultiple: true });
    expect(picked).toEqual({ name: FILE.name, path: expect.stringMatching(/^temporary\/\w+$/) });
    expect(readWholeFile(fileStore, picked!.path)).toEqual(FILE.bytes);
  });

  test('returns one file unless several are allowed', async () => {
    const { filePicker } = createPorts();
    filePicker.queueFiles(FILE, FILE);
    expect(await filePicker.pickFiles({ kind: 'audio', allowsMultiple: false })).toHaveLength(1);
  });
});

describe('ShareSheet', () => {
  test.each([[[]], [['missing.wav']]])('refuses the paths %j', async (paths) => {
    await expect(createPorts().shareSheet.shareFiles(paths, 'audio/wav')).rejects.toThrow();
  });
});

describe('AudioDecoder', () => {
  test('rejects a source that it cannot decode', async () => {
    await expect(createPorts().audioDecoder.decodeToWav('in', 'out.wav', 60)).rejects.toThrow('No decoder');
  });
});

describe('AppLifecycle', () => {
  test('reports states until the listener unsubscribes', () => {
    const { appLifecycle } = createPorts();
    const states: string[] = [];
    const unsubscribe = appLifecycle.subscribe((state) => states.push(state));
    appLifecycle.emitState('background');
    unsubscribe();
    appLifecycle.emitState('foreground');
    expect(states).toEqual(['background']);
  });
});
