// The real engine in Node, for tests and the command line. Its audio thread runs only when renderFrames is called.
import fs from 'node:fs';
import path from 'node:path';
import type { AudioEngine } from '../../src/audio/AudioEngine';
import { createAudioEngine } from '../../src/audio/client/createAudioEngine';
import type { EngineBinding, EngineNotification } from '../../src/audio/EngineBinding';
import type { FileStore } from '../storage/FileStore';
import { createHostFiles } from './hostFiles';
import { UTF8_CODEC } from './utf8Codec';
import { WasmEngine } from './WasmEngine';

const MODULE_PATH = path.join(__dirname, '../../.cache/engine/engine.wasm');
const DEFAULT_BUFFER_FRAMES = 256;

export type StereoFrames = readonly [left: Float32Array, right: Float32Array];

export type SimulatedDevice = Readonly<{
  beforeBuffer(frameCount: number): void;
  afterBuffer?(left: Float32Array): void;
}>;

export type NodeAudioEngine = Readonly<{
  audioEngine: AudioEngine;
  wasm: WasmEngine;
  /** Plays `frameCount` frames as a device would, in buffers of `bufferFrames`, and returns them. */
  renderFrames(frameCount: number, bufferFrames?: number | (() => number)): StereoFrames;
  /** The device may call wasm.pushInput before each buffer, and hears the buffer after it. */
  setDevice(device: SimulatedDevice | undefined): void;
  /** Replaces the engine, as a phone does when its output changes rate. */
  changeSampleRate(sampleRate: number): void;
}>;

let compiledModule: WebAssembly.Module | undefined;

export function createNodeAudioEngine(fileStore: FileStore, sampleRate = 48000): NodeAudioEngine {
  let notify: ((notification: EngineNotification) => void) | undefined;
  let device: SimulatedDevice | undefined;
  compiledModule ??= new WebAssembly.Module(fs.readFileSync(MODULE_PATH));
  const wasm = new WasmEngine(compiledModule, {
    files: createHostFiles(fileStore),
    codec: UTF8_CODEC,
    onNotification: (notification) => notify?.(notification),
  });
  wasm.createEngine(sampleRate);

  const binding: EngineBinding = {
    sendCommand: (json) => wasm.sendCommand(json),
    sendEvent: (...args) => wasm.sendEvent(...args),
    startJob: (jobId, json) => void wasm.runJob(jobId, json, () => Promise.resolve()),
    cancelJob: (jobId) => wasm.cancelJob(jobId),
    readStatus: () => wasm.readStatus(),
    setNotificationListener(listener) {
      notify = listener;
    },
    readTextFile: async (filePath) => wasm.readTextFile(filePath),
    writeTextFileAtomically: async (filePath, text) => wasm.writeTextFileAtomically(filePath, text),
  };

  return {
    audioEngine: createAudioEngine(binding),
    wasm,
    renderFrames(frameCount, bufferFrames = DEFAULT_BUFFER_FRAMES) {
      const [left, right] = [new Float32Array(frameCount), new Float32Array(frameCount)];
      for (let start = 0, end = 0; start < frameCount; start = end) {
        end = start + (typeof bufferFrames === 'number' ? bufferFrames : bufferFrames());
        wasm.serviceStreams();
        device?.beforeBuffer(Math.min(end, frameCount) - start);
        wasm.renderAudio(left.subarray(start, end), right.subarray(start, end));
        device?.afterBuffer?.(left.subarray(start, end));
      }
      wasm.serviceStreams();
      return [left, right];
    },
    setDevice(nextDevice) {
      device = nextDevice;
    },
    changeSampleRate(nextSampleRate) {
      wasm.createEngine(nextSampleRate);
      notify?.({ json: JSON.stringify({ type: 'engineReset' }) });
    },
  };
}
