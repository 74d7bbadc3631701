// Inputs for the real engine in a test runtime, and a clock that lets the runtime's promises run between buffers.
import type { NodeAudioEngine } from '../../dev/engine/createNodeAudioEngine';
import type { TestRuntime } from './createTestRuntime';

const getHost = (runtime: TestRuntime) => runtime.host as NodeAudioEngine;

/** Feeds `channels` in a loop at `sampleRate`. The returned `dropFrames` loses that many frames on the way. */
export function connectInput(runtime: TestRuntime, channels: Float32Array[], sampleRate = 48000) {
  const host = getHost(runtime);
  let outputFrame = 0;
  let dropEndFrame = 0;
  host.setDevice({
    beforeBuffer(frameCount) {
      // A resampled input runs a little ahead, as a device's jitter buffer allows.
      const getInputFrame = (frame: number) =>
        Math.floor((frame * sampleRate) / 48000) + (sampleRate === 48000 || frame === 0 ? 0 : 24);
      const [start, end] = [getInputFrame(outputFrame), getInputFrame(outputFrame + frameCount)];
      const read = (samples: Float32Array) =>
        new Float32Array(end - start).map((_, index) => samples[(start + index) % samples.length]!);
      if (outputFrame >= dropEndFrame)
        host.wasm.pushInput(read(channels[0]!), read(channels.at(-1)!), sampleRate);
      outputFrame += frameCount;
    },
  });
  return { dropFrames: (frameCount: number) => (dropEndFrame = outputFrame + frameCount) };
}

/** The input hears the output `roundTripFrames` later, which must be at least one buffer. */
export function connectLoopback(
  runtime: TestRuntime,
  roundTripFrames: number,
  reportedSeconds = roundTripFrames / 48000,
) {
  const host = getHost(runtime);
  const pending: number[] = Array(roundTripFrames).fill(0);
  host.wasm.setOutputLatency(reportedSeconds);
  host.setDevice({
    beforeBuffer(frameCount) {
      const samples = Float32Array.from(pending.splice(0, frameCount));
      host.wasm.pushInput(samples, samples, 48000);
    },
    afterBuffer: (left) => void pending.push(...left),
  });
}

export const settlePromises = () => new Promise((resolve) => setImmediate(resolve));

/** Returns the left output. */
export async function runAudio(runtime: TestRuntime, seconds: number, bufferFrames = 256) {
  const stepFrames = Math.ceil(4800 / bufferFrames) * bufferFrames;
  const output = new Float32Array(Math.ceil((seconds * 48000) / stepFrames) * stepFrames);
  for (let frame = 0; frame < output.length; frame += stepFrames) {
    await settlePromises();
    output.set(getHost(runtime).renderFrames(stepFrames, bufferFrames)[0], frame);
  }
  await settlePromises();
  return output;
}
