// The ZipArchive stand-in over a FileStore. Like the phone's library, it verifies each entry's CRC-32.
import { gzipSync, unzipSync, zipSync, type Zippable } from 'fflate';
import type { ZipArchive, ZipEntry } from '../../src/platform/ZipArchive';
import type { FileStore } from './FileStore';
import { listFilePaths, readWholeFile, writeFileWithParents, writeWholeFile } from './wholeFiles';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const CENTRAL_HEADER_BYTES = 46;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readEntries(archive: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  unzipSync(archive, {
    filter({ name, originalSize }) {
      entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
      return false;
    },
  });
  return entries;
}

/** Returns the CRC-32 of each entry, in the order of the central directory. fflate does not report them. */
function readChecksums(archive: Uint8Array): number[] {
  const view = createView(archive);
  let endOffset = archive.length - END_RECORD_BYTES;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;
  let offset = view.getUint32(endOffset + 16, true);
  return Array.from({ length: view.getUint16(endOffset + 8, true) }, () => {
    const checksum = view.getUint32(offset + 16, true);
    const variableLengths = [28, 30, 32].map((fieldOffset) => view.getUint16(offset + fieldOffset, true));
    offset += variableLengths.reduce((sum, length) => sum + length, CENTRAL_HEADER_BYTES);
    return checksum;
  });
}

/** A gzip stream ends with the CRC-32 and the length of its input. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = gzipSync(bytes, { level: 0 });
  return createView(stream).getUint32(stream.length - 8, true);
}

export function createZipArchive(fileStore: FileStore): ZipArchive {
  return {
    async packDirectory(directoryPath, archivePath) {
      const files: Zippable = {};
      for (const path of listFilePaths(fileStore, directoryPath)) {
        const level = path.endsWith('.wav') ? 0 : 6;
        files[path.slice(directoryPath.length + 1)] = [readWholeFile(fileStore, path), { level }];
      }
      writeWholeFile(fileStore, archivePath, zipSync(files));
    },
    listEntries: async (archivePath) => readEntries(readWholeFile(fileStore, archivePath)),
    async unpackArchive(archivePath, directoryPath) {
      const archive = readWholeFile(fileStore, archivePath);
      const files = unzipSync(archive);
      const checksums = readChecksums(archive);
      fileStore.createDirectory(directoryPath);
      readEntries(archive).forEach(({ path, isDirectory }, index) => {
        if (isDirectory) return;
        const bytes = files[path];
        if (!bytes || computeChecksum(bytes) !== checksums[index]) throw new Error(`CRC mismatch in ${path}`);
        writeFileWithParents(
          fileStore,
          `${directoryPath}/${path.replace(/\\/g, '/').replace(/^\.\//, '')}`,
          bytes,
        );
      });
    },
  };
}
