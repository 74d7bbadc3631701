// The preview's audio thread: the live engine in an AudioWorklet.
import type { EngineNotification } from '../../src/audio/EngineBinding';
import { WasmEngine, type TextCodec } from '../engine/WasmEngine';
import { connectFiles } from './remoteFiles';

declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort };
declare function registerProcessor(name: string, processor: unknown): void;

export type WorkletRequest = Readonly<
  | { type: 'start'; moduleBytes: ArrayBuffer; filePort: MessagePort }
  | { type: 'command'; json: string }
  | { type: 'event'; args: [number, number, number, number] }
  | { type: 'outputLatency'; seconds: number }
>;
export type WorkletReply = Readonly<
  { type: 'notification'; notification: EngineNotification } | { type: 'status'; values: Float64Array }
>;

/** About 11 ms at 48 kHz. */
const QUANTA_PER_STATUS = 4;

/** Commands hold only ids, paths and numbers, which are ASCII. */
const ASCII_CODEC: TextCodec = {
  encode(text) {
    const bytes = new Uint8Array(text.length);
    for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
    return bytes;
  },
  decode: (bytes) => String.fromCharCode(...bytes),
};

class EngineProcessor extends AudioWorkletProcessor {
  private wasm: WasmEngine | undefined;
  private quantumCount = 0;

  constructor() {
    super();
    this.port.onmessage = ({ data }: MessageEvent<WorkletRequest>) => this.handleRequest(data);
  }

  process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    const [left, right] = outputs[0] ?? [];
    if (!this.wasm || !left || !right) return true;
    this.wasm.serviceStreams();
    const [inputLeft, inputRight] = inputs[0] ?? [];
    if (inputLeft) this.wasm.pushInput(inputLeft, inputRight ?? inputLeft, sampleRate);
    this.wasm.renderAudio(left, right);
    this.quantumCount += 1;
    if (this.quantumCount % QUANTA_PER_STATUS === 0)
      this.postReply({ type: 'status', values: this.wasm.readStatus() });
    return true;
  }

  private postReply(reply: WorkletReply): void {
    this.port.postMessage(reply);
  }

  private handleRequest(request: WorkletRequest): void {
    if (request.type === 'start') {
      this.wasm = new WasmEngine(new WebAssembly.Module(request.moduleBytes), {
        files: connectFiles(request.filePort),
        codec: ASCII_CODEC,
        onNotification: (notification) => this.postReply({ type: 'notification', notification }),
      });
      this.wasm.createEngine(sampleRate);
    } else if (request.type === 'command') {
      this.wasm?.sendCommand(request.json);
    } else if (request.type === 'event') {
      this.wasm?.sendEvent(...request.args);
    } else {
      this.wasm?.setOutputLatency(request.seconds);
    }
  }
}

registerProcessor('tactus-engine', EngineProcessor);
