// Gives the audio worklet the Worker's files over a MessagePort. A read that is not cached yet answers `pending`.
import type { ErrorName, HostFiles } from '../engine/hostFiles';

const CHUNK_BYTES = 256 * 1024;
/** Also fetched with each chunk, so that a long sample loads in few round trips. */
const READ_AHEAD_CHUNKS = 3;
const MAXIMUM_CACHED_CHUNKS = 256;

type ChunkRequest = Readonly<{ type: 'read'; path: string; chunkIndex: number }>;
type WriteRequest = Readonly<{
  type: 'createFile' | 'writeBytes' | 'renameFile' | 'removeFile';
  args: unknown[];
}>;
type Chunk = Readonly<{ size: number | ErrorName; bytes: Uint8Array }>;
type Reply = Readonly<
  { type: 'chunk'; key: string; chunk: Chunk } | { type: 'writeFailed'; path: string; error: ErrorName }
>;

const getChunkKey = (path: string, chunkIndex: number): string => `${path}#${chunkIndex}`;

/** The Worker's side. */
export function serveFiles(port: MessagePort, files: HostFiles): void {
  const postReply = (reply: Reply, transfer: Transferable[] = []): void => port.postMessage(reply, transfer);
  port.onmessage = ({ data: request }: MessageEvent<ChunkRequest | WriteRequest>) => {
    if (request.type !== 'read') {
      const error = (files[request.type] as (...args: unknown[]) => ErrorName)(...request.args);
      if (error !== 'none') postReply({ type: 'writeFailed', path: String(request.args[0]), error });
      return;
    }
    const size = files.openFile(request.path);
    const offset = request.chunkIndex * CHUNK_BYTES;
    const bytes = new Uint8Array(
      typeof size === 'number' ? Math.max(0, Math.min(CHUNK_BYTES, size - offset)) : 0,
    );
    if (bytes.length > 0) files.readBytes(request.path, offset, bytes);
    postReply({ type: 'chunk', key: getChunkKey(request.path, request.chunkIndex), chunk: { size, bytes } }, [
      bytes.buffer,
    ]);
  };
}

/** The worklet's side. A failed write is reported by the next write to that file. */
export function connectFiles(port: MessagePort): HostFiles {
  /** `undefined` while a chunk is on its way. The oldest entries come first. */
  const chunks = new Map<string, Chunk | undefined>();
  const writeErrors = new Map<string, ErrorName>();
  port.onmessage = ({ data: reply }: MessageEvent<Reply>) => {
    if (reply.type === 'writeFailed') writeErrors.set(reply.path, reply.error);
    else chunks.set(reply.key, reply.chunk);
  };

  function getChunk(path: string, chunkIndex: number): Chunk | undefined {
    const key = getChunkKey(path, chunkIndex);
    if (chunks.has(key)) return chunks.get(key);
    if (chunks.size >= MAXIMUM_CACHED_CHUNKS) chunks.delete(chunks.keys().next().value ?? '');
    chunks.set(key, undefined);
    port.postMessage({ type: 'read', path, chunkIndex } satisfies ChunkRequest);
    return undefined;
  }

  function postWrite(type: WriteRequest['type'], path: string, ...args: unknown[]): ErrorName {
    port.postMessage({ type, args: [path, ...args] } satisfies WriteRequest);
    const error = writeErrors.get(path) ?? 'none';
    writeErrors.delete(path);
    return error;
  }

  return {
    openFile(path) {
      const size = getChunk(path, 0)?.size ?? 'pending';
      // The file may appear later.
      if (typeof size === 'string' && size !== 'pending') chunks.delete(getChunkKey(path, 0));
      return size;
    },
    readBytes(path, offset, destination) {
      for (let copiedCount = 0; copiedCount < destination.length;) {
        const chunkIndex = Math.floor((offset + copiedCount) / CHUNK_BYTES);
        const chunk = getChunk(path, chunkIndex);
        if (!chunk) return 'pending';
        if (typeof chunk.size === 'string') return chunk.size;
        const lastIndex = Math.min(chunkIndex + READ_AHEAD_CHUNKS, Math.floor(chunk.size / CHUNK_BYTES));
        for (let aheadIndex = chunkIndex + 1; aheadIndex <= lastIndex; aheadIndex += 1)
          getChunk(path, aheadIndex);
        const start = (offset + copiedCount) % CHUNK_BYTES;
        const bytes = chunk.bytes.subarray(start, start + destination.length - copiedCount);
        if (bytes.length === 0) return 'truncatedFile';
        destination.set(bytes, copiedCount);
        copiedCount += bytes.length;
      }
      return 'none';
    },
    createFile: (path) => postWrite('createFile', path),
    writeBytes: (path, offset, bytes) => postWrite('writeBytes', path, offset, bytes.slice()),
    renameFile: (sourcePath, destinationPath) => postWrite('renameFile', sourcePath, destinationPath),
    removeFile: (path) => postWrite('removeFile', path),
  };
}
