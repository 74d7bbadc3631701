import { strFromU8, strToU8, zipSync } from 'fflate';
import { createMemoryFileStore } from '../createMemoryFileStore';
import { createZipArchive } from '../createZipArchive';
import { listFilePaths, readWholeFile, writeFileWithParents } from '../wholeFiles';

function createArchiveWithFile(path: string, bytes: Uint8Array) {
  const fileStore = createMemoryFileStore();
  writeFileWithParents(fileStore, path, bytes);
  return { fileStore, zipArchive: createZipArchive(fileStore) };
}

test('unpacks what it packed', async () => {
  const { fileStore, zipArchive } = createArchiveWithFile('in/audio/é 🎹.wav', strToU8('abc'));
  await zipArchive.packDirectory('in', 'a.zip');
  await zipArchive.unpackArchive('a.zip', 'out');
  expect(strFromU8(readWholeFile(fileStore, 'out/audio/é 🎹.wav'))).toBe('abc');
});

test('lists unsafe paths as the archive spells them, with their declared sizes', async () => {
  const { zipArchive } = createArchiveWithFile('a.zip', zipSync({ '../a': new Uint8Array(500) }));
  expect(await zipArchive.listEntries('a.zip')).toEqual([
    { path: '../a', sizeBytes: 500, isDirectory: false },
  ]);
});

test('refuses an entry outside the directory and leaves the earlier entries', async () => {
  const { fileStore, zipArchive } = createArchiveWithFile(
    'a.zip',
    zipSync({ safe: strToU8('a'), '../b': strToU8('b') }),
  );
  await expect(zipArchive.unpackArchive('a.zip', 'out')).rejects.toThrow('invalid path');
  expect(listFilePaths(fileStore)).toEqual(['a.zip', 'out/safe']);
});

test('refuses an entry with a wrong checksum', async () => {
  const bytes = zipSync({ a: [strToU8('content'), { level: 0 }] });
  bytes[strFromU8(bytes, true).indexOf('content')] = 0;
  await expect(
    createArchiveWithFile('a.zip', bytes).zipArchive.unpackArchive('a.zip', 'out'),
  ).rejects.toThrow('CRC');
});

test('refuses a file that is not a zip', async () => {
  await expect(
    createArchiveWithFile('a.zip', strToU8('text')).zipArchive.listEntries('a.zip'),
  ).rejects.toThrow();
});
