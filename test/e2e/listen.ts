// Records what the preview's engine sends to the speaker.
import type { Phone } from '../../dev/browser/openPhone';

export const OUTPUT_SAMPLE_RATE = 48000;
const SOUND_THRESHOLD = 0.005;

const RECORDER_SOURCE = `registerProcessor('recorder', class extends AudioWorkletProcessor {
  process([[left]]) {
    if (left) this.port.postMessage(left);
    return true;
  }
});`;

/** Returns a function that resolves with `seconds` of the left channel, counted from the first sound after this call. */
export async function startListening({ page }: Phone) {
  const recording = await page.evaluateHandle(
    async ([source, threshold]) => {
      const { node } = window.previewEngine;
      await node.context.audioWorklet.addModule(
        URL.createObjectURL(new Blob([source], { type: 'text/javascript' })),
      );
      const recorder = new AudioWorkletNode(node.context, 'recorder');
      const samples = [];
      recorder.port.onmessage = ({ data }) => {
        for (const sample of data)
          if (samples.length > 0 || Math.abs(sample) > threshold) samples.push(sample);
      };
      node.connect(recorder).connect(node.context.destination);
      return samples;
    },
    [RECORDER_SOURCE, SOUND_THRESHOLD],
  );

  return async function readSound(seconds: number): Promise<number[]> {
    const frameCount = Math.round(seconds * OUTPUT_SAMPLE_RATE);
    await page.waitForFunction(([samples, count]) => samples.length >= count, [recording, frameCount]);
    return JSON.parse(
      await recording.evaluate((samples, count) => JSON.stringify(samples.slice(0, count)), frameCount),
    );
  };
}

export function measurePeak(samples: readonly number[], startFrame = 0, endFrame = samples.length) {
  return samples
    .slice(Math.max(0, startFrame), endFrame)
    .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the steps, counted from 0, at whose start the level jumps. */
export function findSoundingSteps(samples: readonly number[], tempoBpm: number) {
  const framesPerStep = (OUTPUT_SAMPLE_RATE * 15) / tempoBpm;
  const windowFrames = OUTPUT_SAMPLE_RATE * 0.025;
  const guardFrames = OUTPUT_SAMPLE_RATE * 0.001;
  return Array.from({ length: Math.floor(samples.length / framesPerStep) }, (_, step) => step).filter(
    (step) => {
      const frame = step * framesPerStep;
      const peakBefore = step === 0 ? 0 : measurePeak(samples, frame - windowFrames, frame - guardFrames);
      return measurePeak(samples, frame, frame + windowFrames) > 1.5 * peakBefore + SOUND_THRESHOLD;
    },
  );
}
