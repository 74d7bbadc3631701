// Audio files and first steps for the sampler's end-to-end tests and screenshot scenes.
import { createRandomSource } from '../../src/core/random';
import { writeTemporaryWav } from './microphoneFiles';
import type { Phone } from './openPhone';

const SAMPLE_RATE = 48000;

/** Writes evenly spaced decaying hits, one for each frequency, and returns the file's path. */
export function writeHitsFile(name: string, frequenciesHz: readonly number[], hitSeconds: number): string {
  const hitFrames = Math.round(hitSeconds * SAMPLE_RATE);
  const getRandom = createRandomSource(1);
  const samples = Float32Array.from({ length: hitFrames * frequenciesHz.length }, (_, frame) => {
    const frequencyHz = frequenciesHz[Math.floor(frame / hitFrames)] ?? 0;
    const position = (frame % hitFrames) / hitFrames;
    const tone = Math.sin(2 * Math.PI * frequencyHz * position * hitSeconds);
    return 0.7 * tone * Math.exp(-4.5 * position) + 0.4 * (getRandom() - 0.5) * Math.exp(-14 * position);
  });
  return writeTemporaryWav(`${name}.wav`, samples);
}

/** Starts on Beat and ends on Pads, with a kit named "Kit". */
export async function addEmptyKit(phone: Phone): Promise<void> {
  await phone.tap('Pads', 'radio');
  await phone.page.getByRole('button', { name: /^(Boom|Club|Dust|Studio)/ }).tap();
  await phone.tap('New empty kit');
  await phone.find('button', 'Pad 1, empty').waitFor();
}

/** Starts and ends in the Library, with the first file selected. */
export async function importFiles(phone: Phone, paths: readonly string[]): Promise<void> {
  await phone.pickFiles(paths, () => phone.tap('Import audio'));
  await phone.find('button', 'Edit sample').waitFor();
}
