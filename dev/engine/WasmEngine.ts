// One instance of the WebAssembly engine. engine/bindings/wasm/WasmExports.cpp is the other side.
import type { EngineNotification } from '../../src/audio/EngineBinding';
import { ERROR_NAMES, type ErrorName, type HostFiles } from './hostFiles';

/** renderAudio and pushInput take at most this many frames a call. */
const MAXIMUM_RENDER_FRAMES = 8192;

/** An AudioWorklet has no TextEncoder or TextDecoder, so the host supplies them. */
export type TextCodec = Readonly<{ encode(text: string): Uint8Array; decode(bytes: Uint8Array): string }>;

export type WasmHost = Readonly<{
  files: HostFiles;
  codec: TextCodec;
  onNotification(notification: EngineNotification): void;
}>;

type ExportName =
  | '_initialize'
  | 'allocateBytes'
  | 'freeBytes'
  | 'createEngine'
  | 'sendCommand'
  | 'sendEvent'
  | 'setOutputLatency'
  | 'serviceStreams'
  | 'pushInput'
  | 'renderAudio'
  | 'readStatus'
  | 'getStatusLength'
  | 'startJob'
  | 'runJobStep'
  | 'cancelJob'
  | 'readTextFile'
  | 'getReadText'
  | 'getReadTextLength'
  | 'writeTextFileAtomically';
type WasmExports = Record<ExportName, (...args: number[]) => number> & { memory: WebAssembly.Memory };

export class WasmEngine {
  private readonly host: WasmHost;
  private readonly exports: WasmExports;
  private readonly renderAddress: number;
  /** Held until the call that posted them returns, so that a listener may call the engine. */
  private readonly notifications: EngineNotification[] = [];

  constructor(module: WebAssembly.Module, host: WasmHost) {
    this.host = host;
    // The C library links a few system calls for its abort messages. The engine makes none.
    const wasi = new Proxy(
      {},
      {
        get: (_, name) => () => {
          throw new Error(`The engine aborted in the system call ${String(name)}`);
        },
      },
    );
    this.exports = new WebAssembly.Instance(module, {
      host: this.createImports(),
      wasi_snapshot_preview1: wasi,
    }).exports as WasmExports;
    this.exports._initialize();
    this.renderAddress = this.exports.allocateBytes(
      2 * MAXIMUM_RENDER_FRAMES * Float32Array.BYTES_PER_ELEMENT,
    );
  }

  /** Replaces the live engine. Jobs need none. */
  createEngine(sampleRate: number): void {
    this.callExport('createEngine', sampleRate);
  }

  sendCommand(json: string): void {
    this.callExport('sendCommand', json);
  }

  sendEvent(type: number, handle: number, first: number, second: number): void {
    this.callExport('sendEvent', type, handle, first, second);
  }

  setOutputLatency(seconds: number): void {
    this.callExport('setOutputLatency', seconds);
  }

  serviceStreams(): void {
    this.callExport('serviceStreams');
  }

  pushInput(left: Float32Array, right: Float32Array, sampleRate: number): void {
    const rightAddress = this.renderAddress + left.byteLength;
    new Float32Array(this.exports.memory.buffer, this.renderAddress).set(left);
    new Float32Array(this.exports.memory.buffer, rightAddress).set(right);
    this.exports.pushInput(this.renderAddress, rightAddress, left.length, sampleRate);
  }

  renderAudio(left: Float32Array, right: Float32Array): void {
    const rightAddress = this.renderAddress + left.byteLength;
    this.exports.renderAudio(this.renderAddress, rightAddress, left.length);
    left.set(new Float32Array(this.exports.memory.buffer, this.renderAddress, left.length));
    right.set(new Float32Array(this.exports.memory.buffer, rightAddress, left.length));
  }

  readStatus(): Float64Array {
    const address = this.exports.readStatus();
    return new Float64Array(this.exports.memory.buffer, address, this.exports.getStatusLength()).slice();
  }

  /** Runs the job to its end, awaiting `yieldControl` before each step so that it can be cancelled. */
  async runJob(jobId: number, json: string, yieldControl: () => Promise<void>): Promise<void> {
    this.callExport('startJob', jobId, json);
    do await yieldControl();
    while (this.callExport('runJobStep', jobId));
  }

  cancelJob(jobId: number): void {
    this.callExport('cancelJob', jobId);
  }

  readTextFile(path: string): string {
    this.throwOnError(this.callExport('readTextFile', path), `reading ${path}`);
    return this.host.codec.decode(
      this.getBytes(this.exports.getReadText(), this.exports.getReadTextLength()),
    );
  }

  writeTextFileAtomically(path: string, text: string): void {
    this.throwOnError(this.callExport('writeTextFileAtomically', path, text), `writing ${path}`);
  }

  /** The most memory that the instance has needed so far. */
  getMemoryBytes(): number {
    return this.exports.memory.buffer.byteLength;
  }

  private throwOnError(code: number, detail: string): void {
    if (code !== 0) throw new Error(`${ERROR_NAMES[code]}: ${detail}`);
  }

  private callExport(name: ExportName, ...args: (number | string)[]): number {
    const values = args.map((value) => (typeof value === 'string' ? this.copyText(value) : value));
    const result = this.exports[name](...values);
    values.forEach((address, index) => typeof args[index] === 'string' && this.exports.freeBytes(address));
    for (let next = this.notifications.shift(); next; next = this.notifications.shift())
      this.host.onNotification(next);
    return result;
  }

  private getBytes(address: number, byteCount?: number): Uint8Array {
    return new Uint8Array(this.exports.memory.buffer, address >>> 0, byteCount);
  }

  private copyText(text: string): number {
    const bytes = this.host.codec.encode(`${text}\0`);
    const address = this.exports.allocateBytes(bytes.length);
    this.getBytes(address, bytes.length).set(bytes);
    return address;
  }

  private getText(address: number): string {
    const bytes = this.getBytes(address);
    return this.host.codec.decode(bytes.subarray(0, bytes.indexOf(0)));
  }

  private createImports(): WebAssembly.ModuleImports {
    const { files } = this.host;
    const getCode = (name: ErrorName): number => ERROR_NAMES.indexOf(name);
    return {
      openFile: (path: number, byteCountAddress: number) => {
        const size = files.openFile(this.getText(path));
        if (typeof size === 'string') return getCode(size);
        new DataView(this.exports.memory.buffer).setFloat64(byteCountAddress, size, true);
        return getCode('none');
      },
      createFile: (path: number) => getCode(files.createFile(this.getText(path))),
      readBytes: (path: number, offset: number, address: number, byteCount: number) =>
        getCode(files.readBytes(this.getText(path), offset, this.getBytes(address, byteCount))),
      writeBytes: (path: number, offset: number, address: number, byteCount: number) =>
        getCode(files.writeBytes(this.getText(path), offset, this.getBytes(address, byteCount))),
      renameFile: (source: number, destination: number) =>
        getCode(files.renameFile(this.getText(source), this.getText(destination))),
      removeFile: (path: number) => getCode(files.removeFile(this.getText(path))),
      postNotification: (json: number, address: number, count: number) => {
        const values = new Float32Array(this.exports.memory.buffer, address >>> 0, count).slice();
        this.notifications.push({ json: this.getText(json), values });
      },
    };
  }
}
