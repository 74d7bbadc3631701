import { strToU8 } from 'fflate';
import { z } from 'zod';
import { createSilentAudioEngine } from '../../../dev/standIns/createSilentAudioEngine';
import { createFileSystem } from '../../../dev/storage/createFileSystem';
import { createMemoryFileStore } from '../../../dev/storage/createMemoryFileStore';
import { listFilePaths, writeFileWithParents } from '../../../dev/storage/wholeFiles';
import { createTaskRunner } from '../../core/slicing';
import { createDocumentStore } from '../documentStore';

const FORMAT = {
  label: 'note',
  version: 2,
  schema: z.object({ version: z.literal(2), text: z.string() }),
  migrations: { 1: ({ body }: Record<string, unknown>) => ({ text: body }) },
};

function createStore(files: Record<string, string> = {}) {
  const fileStore = createMemoryFileStore();
  for (const [name, text] of Object.entries(files))
    writeFileWithParents(fileStore, `note/${name}`, strToU8(text));
  const audioEngine = createSilentAudioEngine(fileStore);
  const context = { fileSystem: createFileSystem(fileStore), audioEngine, taskRunner: createTaskRunner() };
  const readTexts = () => Promise.all(listFilePaths(fileStore).map((path) => audioEngine.readTextFile(path)));
  return { ...createDocumentStore(context, FORMAT), readTexts };
}

const createNote = (text: string) => ({ version: 2 as const, text });
const encodeNote = (text: string) => JSON.stringify(createNote(text));

test('overlapping saves end with the latest document, and keep the one before', async () => {
  const store = createStore();
  await Promise.all(['a', 'b', 'c'].map((text) => store.saveDocument('note', createNote(text))));
  expect(await store.readTexts()).toEqual([encodeNote('c'), encodeNote('b')]);
});

test('falls back to the previous save', async () => {
  const store = createStore({
    'current.json': '{',
    'previous.json': encodeNote('previous'),
    'opened.json': encodeNote('opened'),
  });
  expect(await store.openDocument('note')).toMatchObject({
    document: createNote('previous'),
    isRecovered: true,
  });
});

test('falls back to the version that last opened when both saves are damaged', async () => {
  const store = createStore({
    'current.json': '',
    'previous.json': '[]',
    'opened.json': encodeNote('opened'),
  });
  expect((await store.openDocument('note'))?.document).toEqual(createNote('opened'));
});

test('later saves never overwrite the damaged file', async () => {
  const store = createStore({ 'current.json': '{"cut', 'previous.json': encodeNote('previous') });
  await store.openDocument('note');
  for (const text of ['a', 'b', 'c']) await store.saveDocument('note', createNote(text));
  expect(await store.readTexts()).toContain('{"cut');
});

test('a newer format asks for an update and does not fall back', async () => {
  const store = createStore({ 'current.json': '{"version":3}', 'previous.json': encodeNote('previous') });
  await expect(store.openDocument('note')).rejects.toThrow('Update Tactus');
});

test('a migration keeps its source', async () => {
  const source = '{"version":1,"body":"old"}';
  const store = createStore({ 'current.json': source });
  const { document } = (await store.openDocument('note'))!;
  for (let count = 0; count < 3; count += 1) await store.saveDocument('note', document);
  await store.openDocument('note');
  expect(document).toEqual(createNote('old'));
  expect(await store.readTexts()).toContain(source);
});
