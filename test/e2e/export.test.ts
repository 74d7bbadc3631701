import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { addInstrument, createProject, drawNotes, openExport, toggleSteps } from '../../dev/browser/flows';
import { TICKS_PER_STEP } from '../../src/core/ticks';
import { readMidiTracks } from '../support/midiFiles';
import { createSine, decodeEngineWav, measureFrequencyHz } from '../support/signals';
import { encodeWav } from '../../dev/storage/wavBytes';
import { exportAudio } from './exportAudio';
import { setUpPhones } from './setUpPhones';

const SAMPLE_RATE = 48000;
const FRAMES_PER_BEAT = SAMPLE_RATE / 2;

const startPhone = setUpPhones();

/** The frame near `expectedFrame` at which the signal first jumps. The previous kick's tail moves far more slowly. */
function findOnsetNear(samples, expectedFrame) {
  const getSlope = (frame) => (samples[frame] ?? 0) - (samples[frame - 1] ?? 0);
  let frame = Math.max(0, expectedFrame - 200);
  while (frame < samples.length && Math.abs(getSlope(frame) - getSlope(frame - 1)) < 0.001) frame += 1;
  return frame;
}

test('four kicks at 120 BPM are exported within one frame of each beat, and the project survives a reload', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry', 120);
  await toggleSteps(phone, 0, [1, 5, 9, 13]);
  await phone.tap('Play');
  await phone.find('button', 'Stop').waitFor();
  const { left } = await exportAudio(phone);
  for (const beatFrame of [0, 1, 2, 3].map((beat) => beat * FRAMES_PER_BEAT)) {
    expect(Math.abs(findOnsetNear(left, beatFrame) - beatFrame)).toBeLessThanOrEqual(1);
  }
  await phone.reload();
  await phone.tap('Beat', 'tab');
  await phone.find('button', /, step 13, on/).waitFor();
});

test('a 24-bit WAV file on a pad is heard in the export', async () => {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'tactus-')), 'Tone.wav');
  writeFileSync(filePath, encodeWav([createSine(660, 1, 0.5, 44100)], 44100, 24));
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap(/^Tracks, /);
  await phone.pickFiles([filePath], () => phone.tap('Replace sound'));
  await phone.find('button', 'Move Tone down').waitFor();
  await phone.tap('Done');
  await toggleSteps(phone, 0, [1]);
  const { left } = await exportAudio(phone);
  expect(measureFrequencyHz(left.subarray(4800, 43200))).toBeCloseTo(660, 0);
});

test('acceptance check 10: an arrangement with stems gives a 24-bit file for each track and the master', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await toggleSteps(phone, 0, [1, 9]);
  await toggleSteps(phone, 1, [5, 13]);
  await phone.tap('Add to song');
  await openExport(phone);
  await phone.tap('Arrangement', 'radio');
  await phone.tap('WAV 24', 'radio');
  await phone.tap('One file for each track', 'switch');
  await phone.tap('Export');
  const files = unzipSync(readFileSync(await phone.receiveFile(() => phone.tap('Share zip'))));
  expect(Object.keys(files).sort()).toEqual(
    ['Kick', 'Master', 'Snare'].map((name) => `Night Ferry, ${name}.wav`),
  );
  expect(Object.values(files).map((bytes) => decodeEngineWav(bytes).bitDepth)).toEqual([24, 24, 24]);
});

test('acceptance check 11: an exported MIDI file has the notes of the Piano Roll', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await addInstrument(phone, 'Virtual analog');
  await drawNotes(phone, [
    [1, 0],
    [5, 4],
    [11, -5],
  ]);
  await openExport(phone);
  await phone.tap('MIDI', 'radio');
  await phone.tap('Export');
  const tracks = readMidiTracks(readFileSync(await phone.receiveFile(() => phone.tap('Share'))));
  expect(tracks.flatMap(({ notes }) => notes)).toMatchObject([
    { startTick: 0, lengthTicks: TICKS_PER_STEP, pitch: 60 },
    { startTick: 4 * TICKS_PER_STEP, lengthTicks: TICKS_PER_STEP, pitch: 64 },
    { startTick: 10 * TICKS_PER_STEP, lengthTicks: TICKS_PER_STEP, pitch: 55 },
  ]);
});
