// ZipArchive over react-native-zip-archive.
import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';
import type { ZipArchive } from '../platform/ZipArchive';
import { resolvePath } from './storageRoot';

export const phoneZipArchive: ZipArchive = {
  async packDirectory(directoryPath, archivePath) {
    // Audio barely compresses, so a higher level only costs time.
    await zip(resolvePath(directoryPath), resolvePath(archivePath), BEST_SPEED);
  },
  listEntries: async (archivePath) =>
    (await listContents(resolvePath(archivePath))).map(({ path, size, isDirectory }) => ({
      path,
      sizeBytes: size,
      isDirectory,
    })),
  async unpackArchive(archivePath, directoryPath) {
    await unzip(resolvePath(archivePath), resolvePath(directoryPath));
  },
};
