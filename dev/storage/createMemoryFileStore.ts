// A FileStore in memory. It uses no Node API, so it also runs in a Worker.
import { getFileName, getParentPath } from '../../src/core/paths';
import { assertValidPath, createFileError } from './fileErrors';
import type { FileEntry, FileStore } from './FileStore';

const DEFAULT_CAPACITY_BYTES = 8e9;

type FileNode = { type: 'file'; buffer: Uint8Array; sizeBytes: number; modifiedAtMs: number };
type DirectoryNode = { type: 'directory'; children: Map<string, StoreNode>; modifiedAtMs: number };
type StoreNode = FileNode | DirectoryNode;

export type MemoryFileStore = FileStore & Readonly<{ setFreeBytes(freeBytes: number): void }>;

function createDirectoryNode(): DirectoryNode {
  return { type: 'directory', children: new Map(), modifiedAtMs: Date.now() };
}

function measureNode(node: StoreNode | undefined): number {
  if (node?.type !== 'directory') return node?.sizeBytes ?? 0;
  return [...node.children.values()].reduce((sum, child) => sum + measureNode(child), 0);
}

function describeNode(name: string, node: StoreNode): FileEntry {
  const sizeBytes = node.type === 'file' ? node.sizeBytes : 0;
  return { name, isDirectory: node.type === 'directory', sizeBytes, modifiedAtMs: node.modifiedAtMs };
}

export function createMemoryFileStore(capacityBytes = DEFAULT_CAPACITY_BYTES): MemoryFileStore {
  const root = createDirectoryNode();
  let freeBytes = capacityBytes;

  function findNode(path: string): StoreNode | undefined {
    assertValidPath(path);
    let node: StoreNode | undefined = root;
    for (const name of path.split('/').filter(Boolean)) {
      node = node?.type === 'directory' ? node.children.get(name) : undefined;
    }
    return node;
  }

  function getFile(path: string): FileNode {
    const node = findNode(path);
    if (node?.type !== 'file') throw createFileError(node ? 'EIO' : 'ENOENT', `no file at ${path}`);
    return node;
  }

  function getDirectory(path: string): DirectoryNode {
    const node = findNode(path);
    if (node?.type !== 'directory') throw createFileError(node ? 'EIO' : 'ENOENT', `no directory at ${path}`);
    return node;
  }

  function insertNode(path: string, node: StoreNode): void {
    const replaced = findNode(path);
    if (replaced?.type === 'directory') throw createFileError('EIO', `${path} is a directory`);
    getDirectory(getParentPath(path)).children.set(getFileName(path), node);
    freeBytes += measureNode(replaced);
  }

  function getNode(path: string): StoreNode {
    const node = findNode(path);
    if (!node) throw createFileError('ENOENT', `nothing at ${path}`);
    return node;
  }

  function detachNode(path: string): void {
    getDirectory(getParentPath(path)).children.delete(getFileName(path));
  }

  function createDirectory(path: string): void {
    if (findNode(path)?.type === 'directory') return;
    if (findNode(path)) throw createFileError('EIO', `${path} is a file`);
    createDirectory(getParentPath(path));
    insertNode(path, createDirectoryNode());
  }

  return {
    createDirectory,
    createFile(path) {
      insertNode(path, { type: 'file', buffer: new Uint8Array(0), sizeBytes: 0, modifiedAtMs: Date.now() });
    },
    readBytes(path, offset, destination) {
      const file = getFile(path);
      const bytes = file.buffer.subarray(offset, Math.min(file.sizeBytes, offset + destination.length));
      destination.set(bytes);
      return bytes.length;
    },
    writeBytes(path, offset, bytes) {
      const file = getFile(path);
      const sizeBytes = Math.max(file.sizeBytes, offset + bytes.length);
      if (sizeBytes - file.sizeBytes > freeBytes) throw createFileError('ENOSPC', `no space for ${path}`);
      if (sizeBytes > file.buffer.length) {
        const buffer = new Uint8Array(Math.max(sizeBytes, file.buffer.length * 2));
        buffer.set(file.buffer);
        file.buffer = buffer;
      }
      file.buffer.set(bytes, offset);
      freeBytes -= sizeBytes - file.sizeBytes;
      file.sizeBytes = sizeBytes;
      file.modifiedAtMs = Date.now();
    },
    getEntry(path) {
      const node = findNode(path);
      return node && describeNode(getFileName(path), node);
    },
    renamePath(sourcePath, destinationPath) {
      const node = getNode(sourcePath);
      if (sourcePath === destinationPath) return;
      insertNode(destinationPath, node);
      detachNode(sourcePath);
    },
    removePath(path) {
      freeBytes += measureNode(getNode(path));
      detachNode(path);
    },
    listDirectory: (path) => [...getDirectory(path).children].map(([name, node]) => describeNode(name, node)),
    getFreeBytes: () => freeBytes,
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
