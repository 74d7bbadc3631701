// Needs the test data's audio/, ffmpeg and aubiopitch.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { correctPitchCommand } from '../../dev/cli/commands/correctPitch';
import { withWorkspace } from '../../dev/cli/workspace';
import { getTestDataPath } from '../../dev/testData';
import { SCALES } from '../../src/core/scales';
import { decodeEngineWav, measureLargestDifference } from '../support/signals';

const MELODY_DIRECTORY = getTestDataPath('audio/melody');
const HOP_FRAMES = 128;

type Clip = { file: string; notes: { onsetSeconds: number; offsetSeconds: number; midiPitch: number }[] };

/** MIDI pitches of the frames inside the clip's notes; 0 where aubio finds none. */
function trackPitches(wavPath: string, { notes }: Clip) {
  const options = ['-p', 'yin', '-u', 'midi', '-B', '1024', '-H', String(HOP_FRAMES), '-s', '-60'];
  const rows = execFileSync('aubiopitch', ['-i', wavPath, ...options], { encoding: 'utf8' })
    .trim()
    .split('\n');
  // aubio stamps a frame with the end of its window, and YIN compares the window's first half.
  const delaySeconds = (1024 * 0.7 - HOP_FRAMES) / 22050;
  return rows.flatMap((row) => {
    const [stampSeconds, pitch] = row.split(/\s+/).map(Number);
    const seconds = stampSeconds! - delaySeconds;
    const note = notes.find(
      ({ onsetSeconds, offsetSeconds }) => seconds >= onsetSeconds && seconds <= offsetSeconds,
    );
    return note ? [{ pitch: pitch!, annotated: note.midiPitch }] : [];
  });
}

function getCentsFromScale(pitch: number) {
  return (
    100 * Math.min(...SCALES.major.intervals.map((interval) => Math.abs(((pitch - interval + 6) % 12) - 6)))
  );
}

async function correctClip(clip: Clip, directory: string) {
  const [dryPath, wetPath] = [0, 100].map((strength) => path.join(directory, `${strength}.wav`));
  await withWorkspace(async (workspace) => {
    const input = path.join(MELODY_DIRECTORY, clip.file);
    await correctPitchCommand.run([input, dryPath!, '--strength', '0'], workspace);
    await correctPitchCommand.run(
      [input, wetPath!, '--key', 'C', '--scale', 'major', '--strength', '100'],
      workspace,
    );
  });
  const [dryPitches, wetPitches] = [trackPitches(dryPath!, clip), trackPitches(wetPath!, clip)];
  const measureLargestStep = (wavPath: string) => {
    const { left } = decodeEngineWav(fs.readFileSync(wavPath));
    return measureLargestDifference(left.subarray(1), left);
  };
  return {
    frames: dryPitches
      .map(({ pitch, annotated }, index) => ({ dry: pitch, wet: wetPitches[index]!.pitch, annotated }))
      .filter(({ dry, wet }) => dry > 0 && wet > 0),
    stepRatio: measureLargestStep(wetPath!) / measureLargestStep(dryPath!),
  };
}

let results: Awaited<ReturnType<typeof correctClip>>[];

beforeAll(async () => {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'tactus-pitch-'));
  results = [];
  for (const clip of JSON.parse(fs.readFileSync(path.join(MELODY_DIRECTORY, 'manifest.json'), 'utf8')))
    results.push(await correctClip(clip, directory));
  fs.rmSync(directory, { recursive: true });
}, 600_000);

function getFrameShare(isCounted: (frame: { dry: number; wet: number; annotated: number }) => boolean) {
  const frames = results.flatMap((result) => result.frames);
  return frames.filter(isCounted).length / frames.length;
}

test('at least 90% of the voiced frames inside notes end within 15 cents of the scale', () => {
  const share = getFrameShare(({ wet }) => getCentsFromScale(wet) <= 15);
  process.stderr.write(`Frames within 15 cents: ${share.toFixed(3)}\n`);
  expect(share).toBeGreaterThanOrEqual(0.9);
});

// The tracker makes octave errors of its own, so the dry recording sets the baseline.
test('no more frames are half an octave off their annotated note than before correction', () => {
  const dryShare = getFrameShare(({ dry, annotated }) => Math.abs(dry - annotated) >= 6);
  const wetShare = getFrameShare(({ wet, annotated }) => Math.abs(wet - annotated) >= 6);
  process.stderr.write(
    `Frames half an octave off: ${dryShare.toFixed(4)} dry, ${wetShare.toFixed(4)} corrected\n`,
  );
  expect(wetShare).toBeLessThanOrEqual(dryShare);
});

test("no clip's largest sample step grows by more than a quarter", () => {
  expect(Math.max(...results.map((result) => result.stepRatio))).toBeLessThan(1.25);
});
