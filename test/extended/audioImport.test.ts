// Imports real files of every supported kind. Needs ffmpeg and the test data's audio/import/.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withWorkspace } from '../../dev/cli/workspace';
import { getTestDataPath } from '../../dev/testData';
import { decodeEngineWav } from '../support/signals';

const SOURCE_DIRECTORY = getTestDataPath('audio/import');
/** Decoders of these codecs disagree on padding. */
const PADDED_CODECS = /^(mp3|aac|adpcm)/;
const PADDING_TOLERANCE_FRAMES = 2300;

type Truth = {
  file: string;
  codec: string;
  sampleRate: number;
  channelCount: number;
  frameCount: number;
  rmsDb: number | null;
};

const truths: Truth[] = JSON.parse(fs.readFileSync(join(SOURCE_DIRECTORY, 'manifest.json'), 'utf8'));
const printWarning = jest.spyOn(console, 'warn').mockImplementation();
const outputDirectory = fs.mkdtempSync(join(tmpdir(), 'tactus-test-'));

beforeEach(() => printWarning.mockClear());
afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function importFile(hostPath: string) {
  return withWorkspace(async (workspace) => {
    const outputPath = join(outputDirectory, 'imported.wav');
    workspace.copyOut((await workspace.importAudio(hostPath)).filePath, outputPath);
    return decodeEngineWav(fs.readFileSync(outputPath));
  });
}

function measureRmsDb(channels: Float32Array[]) {
  const energy = channels.reduce(
    (sum, samples) => samples.reduce((inner, sample) => inner + sample * sample, sum),
    0,
  );
  return 10 * Math.log10(energy / (channels.length * channels[0]!.length));
}

test.each(truths)('$file imports with its rate, length and level', async (truth) => {
  const { sampleRate, frameCount, channels } = await importFile(join(SOURCE_DIRECTORY, truth.file));
  expect(printWarning).not.toHaveBeenCalled();
  expect([sampleRate, channels.length]).toEqual([truth.sampleRate, Math.min(2, truth.channelCount)]);
  expect(Math.abs(frameCount - truth.frameCount)).toBeLessThanOrEqual(
    PADDED_CODECS.test(truth.codec) ? PADDING_TOLERANCE_FRAMES : 0,
  );
  if (truth.rmsDb !== null && truth.channelCount <= 2 && !truth.file.startsWith('mediafile')) {
    expect(Math.abs(measureRmsDb(channels) - truth.rmsDb)).toBeLessThan(0.1);
  }
});

test.each(['mp3', 'm4a', 'ogg', 'opus', 'flac'])(
  'a loop encoded as %s imports at its original frame count',
  async (extension) => {
    const path = join(outputDirectory, `loop.${extension}`);
    execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=440:r=48000:d=2', path]);
    expect((await importFile(path)).frameCount).toBe(96000);
  },
);

test.each([
  'vbr_gapless.mp3',
  'aac_cover.m4a',
  'vorbis.ogg',
  'opus.opus',
  'high_rate_24bit.flac',
  'pcm.aiff',
])('the first half of encoded_breakbeat_%s is refused as cut off', async (name) => {
  const bytes = fs.readFileSync(join(SOURCE_DIRECTORY, `encoded_breakbeat_${name}`));
  const path = join(outputDirectory, name);
  fs.writeFileSync(path, bytes.subarray(0, bytes.length >> 1));
  await expect(importFile(path)).rejects.toThrow(`“${name}” is cut off`);
});

test('a recording of an MP3 stream, cut inside a frame at both ends, imports with a warning', async () => {
  const bytes = fs.readFileSync(join(SOURCE_DIRECTORY, 'encoded_breakbeat_mono_no_xing.mp3'));
  const path = join(outputDirectory, 'Radio.mp3');
  fs.writeFileSync(path, bytes.subarray(1000, -1000));
  expect((await importFile(path)).frameCount).toBeGreaterThan(0);
  expect(printWarning).toHaveBeenCalledWith(expect.stringContaining('“Radio.mp3” is cut off'));
});
