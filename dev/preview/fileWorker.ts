// The preview's Worker. It owns the files and runs the engine's jobs.
import { expose, proxy } from 'comlink';
import type { EngineNotification } from '../../src/audio/EngineBinding';
import { createHostFiles } from '../engine/hostFiles';
import { UTF8_CODEC } from '../engine/utf8Codec';
import { WasmEngine } from '../engine/WasmEngine';
import { createFileSystem } from '../storage/createFileSystem';
import { createZipArchive } from '../storage/createZipArchive';
import { readWholeFile, writeFileWithParents } from '../storage/wholeFiles';
import { openPersistentFileStore } from './persistentFileStore';
import { serveFiles } from './remoteFiles';

/** Lets messages in between two job steps, without the 4 ms that a timer would add. */
function yieldToMessages(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(undefined);
  });
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The FileWorker type is derived from it.
async function openServices(
  module: WebAssembly.Module,
  workletPort: MessagePort,
  notificationPort: MessagePort,
) {
  const store = await openPersistentFileStore();
  const files = createHostFiles(store);
  const onNotification = (notification: EngineNotification): void =>
    notificationPort.postMessage(notification);
  const wasm = new WasmEngine(module, { files, codec: UTF8_CODEC, onNotification });
  serveFiles(workletPort, files);
  const ports = { fileSystem: createFileSystem(store), zipArchive: createZipArchive(store) };
  return proxy({
    ...ports,
    listMethodNames: (port: keyof typeof ports) => Object.keys(ports[port]),
    startJob: (jobId: number, json: string) => wasm.runJob(jobId, json, yieldToMessages),
    cancelJob: (jobId: number) => wasm.cancelJob(jobId),
    readTextFile: (path: string) => wasm.readTextFile(path),
    async writeTextFileAtomically(path: string, text: string): Promise<void> {
      wasm.writeTextFileAtomically(path, text);
      await store.persistChanges();
    },
    readFile: (path: string) => readWholeFile(store, path),
    writeFile: (path: string, bytes: Uint8Array) => writeFileWithParents(store, path, bytes),
    setFreeBytes: store.setFreeBytes,
  });
}

export type OpenServices = typeof openServices;

expose(openServices);
