// Test audio, imported the way a user imports it.
import { encodeWav } from '../../dev/storage/wavBytes';
import { assignPadSample } from '../../src/project/edits/samples';
import type { TestRuntime } from './createTestRuntime';
import { createSine } from './signals';

export function createSineWav(frequencyHz = 440, frameCount = 4800, sampleRate = 48000) {
  return encodeWav([createSine(frequencyHz, frameCount / sampleRate, 0.5, sampleRate)], sampleRate);
}

export async function importTestFile(runtime: TestRuntime, name = 'Tone.wav', bytes = createSineWav()) {
  runtime.ports.filePicker.queueFiles({ name, bytes });
  const [sample] = await runtime.importer.pickAndImportAudio({ allowsMultiple: false });
  if (!sample) throw new Error(`Import of ${name} failed: ${runtime.listMessageTexts().join(' ')}`);
  return sample;
}

/** Imports a file and assigns it to a pad of the first kit. */
export async function importToPad(runtime: TestRuntime, padIndex = 0, name?: string, bytes?: Uint8Array) {
  const sample = await importTestFile(runtime, name, bytes);
  runtime.session.applyEdit((project) =>
    assignPadSample(project, project.kits[0]!.pads[padIndex]!.id, sample),
  );
  return sample;
}
