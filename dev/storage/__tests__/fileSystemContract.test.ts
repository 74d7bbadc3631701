import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskFileStore } from '../createDiskFileStore';
import { createFileSystem } from '../createFileSystem';
import { createMemoryFileStore } from '../createMemoryFileStore';

const ABC = new TextEncoder().encode('abc');
const testDirectory = fs.mkdtempSync(join(tmpdir(), 'tactus-test-'));

afterAll(() => fs.rmSync(testDirectory, { recursive: true }));

describe.each([
  ['memory', () => createMemoryFileStore()],
  ['disk', () => createDiskFileStore(fs.mkdtempSync(join(testDirectory, 'root-')))],
])('FileSystem over the %s store', (_name, createFileStore) => {
  async function createFileSystemWithFile() {
    const fileSystem = createFileSystem(createFileStore());
    await fileSystem.makeDirectory('a/b');
    await fileSystem.writeBytes('a/b/file', ABC);
    return fileSystem;
  }

  test('lists names, kinds and sizes', async () => {
    const fileSystem = await createFileSystemWithFile();
    expect(await fileSystem.listDirectory('a')).toEqual([{ name: 'b', isDirectory: true, sizeBytes: 0 }]);
    expect(await fileSystem.listDirectory('a/b')).toEqual([
      { name: 'file', isDirectory: false, sizeBytes: 3 },
    ]);
  });

  test('returns a short read at the end of a file', async () => {
    expect(await (await createFileSystemWithFile()).readBytes('a/b/file', 1, 10)).toEqual(ABC.slice(1));
  });

  test('hashes with SHA-256', async () => {
    expect(await (await createFileSystemWithFile()).hashFile('a/b/file')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('moves a directory with its contents', async () => {
    const fileSystem = await createFileSystemWithFile();
    await fileSystem.moveFile('a', 'c');
    expect([await fileSystem.exists('a'), await fileSystem.exists('c/b/file')]).toEqual([false, true]);
  });

  test('deletes a directory with its contents', async () => {
    const fileSystem = await createFileSystemWithFile();
    await fileSystem.deletePath('a');
    expect(await fileSystem.exists('a/b/file')).toBe(false);
  });

  test.each(['moveFile', 'copyFile'] as const)('%s refuses an existing destination', async (method) => {
    const fileSystem = await createFileSystemWithFile();
    await fileSystem.writeBytes('other', ABC);
    await expect(fileSystem[method]('other', 'a/b/file')).rejects.toThrow('already exists');
  });

  test.each(['moveFile', 'copyFile'] as const)('%s refuses a missing parent', async (method) => {
    await expect((await createFileSystemWithFile())[method]('a/b/file', 'x/file')).rejects.toThrow('ENOENT');
  });

  test.each(['deletePath', 'listDirectory', 'getFileSize', 'hashFile'] as const)(
    '%s refuses a missing path',
    async (method) => {
      await expect((await createFileSystemWithFile())[method]('missing')).rejects.toThrow('ENOENT');
    },
  );

  test.each(['../outside', '/absolute', 'é'.repeat(128)])('refuses the path %s', async (path) => {
    await expect((await createFileSystemWithFile()).writeBytes(path, ABC)).rejects.toThrow('invalid path');
  });
});

test('the memory store refuses a write past its capacity', async () => {
  await expect(createFileSystem(createMemoryFileStore(2)).writeBytes('file', ABC)).rejects.toThrow('ENOSPC');
});
