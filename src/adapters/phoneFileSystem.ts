// FileSystem over react-native-fs.
import * as files from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../platform/FileSystem';
import { resolvePath } from './storageRoot';

/** Android would overwrite the destination, where iOS and the port refuse. */
async function resolveNewPath(path: string): Promise<string> {
  if (await files.exists(resolvePath(path))) throw new Error(`EEXIST: destination '${path}' exists`);
  return resolvePath(path);
}

export const phoneFileSystem: FileSystem = {
  exists: (path) => files.exists(resolvePath(path)),
  listDirectory: async (path) =>
    (await files.readDir(resolvePath(path))).map((entry) => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.isDirectory() ? 0 : entry.size,
    })),
  makeDirectory: (path) => files.mkdir(resolvePath(path)),
  moveFile: async (sourcePath, destinationPath) =>
    files.moveFile(resolvePath(sourcePath), await resolveNewPath(destinationPath)),
  copyFile: async (sourcePath, destinationPath) =>
    files.copyFile(resolvePath(sourcePath), await resolveNewPath(destinationPath)),
  deletePath: (path) => files.unlink(resolvePath(path)),
  getFileSize: async (path) => (await files.stat(resolvePath(path))).size,
  async readBytes(path, byteOffset, byteCount) {
    // A length of 0 reads the whole file on iOS, and a read at the end of the file fails on Android.
    const length = Math.min(byteCount, (await phoneFileSystem.getFileSize(path)) - byteOffset);
    if (length <= 0) return new Uint8Array();
    // The library's "ascii" is Latin-1: one character a byte.
    const text = await files.read(resolvePath(path), length, byteOffset, 'ascii');
    return Uint8Array.from(text, (character) => character.charCodeAt(0));
  },
  writeBytes: (path, bytes) =>
    files.writeFile(
      resolvePath(path),
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
      'ascii',
    ),
  hashFile: (path) => files.hash(resolvePath(path), 'sha256'),
  getFreeBytes: async () => (await files.getFSInfo()).freeSpace,
};
