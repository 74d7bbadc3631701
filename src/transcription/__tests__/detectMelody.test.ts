import { HUM, synthesizeVoice, VOICE_SAMPLE_RATE, WHISTLE } from '../../../dev/training/synthesizeVoice';
import { createEngineRig } from '../../../test/support/createEngineRig';
import { createRandomSource } from '../../core/random';
import { createTaskRunner } from '../../core/slicing';
import { detectMelody } from '../detectMelody';

const TUNE = [0, 2, 4, 7, 5];

function createNotes(pitches, { noteSeconds = 0.4, gapSeconds = 0.08 } = {}) {
  return pitches.map((midiPitch, index) => {
    const onsetSeconds = 0.3 + index * (noteSeconds + gapSeconds);
    return {
      onsetSeconds,
      offsetSeconds: 0.3 + (index + 1) * (noteSeconds + gapSeconds) - gapSeconds,
      midiPitch,
    };
  });
}

function analyzeSamples(samples) {
  const rig = createEngineRig();
  const { filePath } = rig.addAudio([samples], VOICE_SAMPLE_RATE);
  return detectMelody({ audioEngine: rig.engine, taskRunner: createTaskRunner() }, filePath);
}

async function detectPitches(notes, style) {
  const melody = await analyzeSamples(synthesizeVoice(notes, style));
  return melody.notes.map((note) => Math.round(note.midiPitch - melody.tuningSemitones));
}

test.each([
  ['a hum from 65 Hz', 36, HUM],
  ['a hum from 220 Hz', 57, HUM],
  ['a whistle from 1 kHz', 84, WHISTLE],
  ['a whistle up to 4 kHz', 100, WHISTLE],
])('%s gives its five notes', async (_, root, style) => {
  const pitches = TUNE.map((interval) => root + interval);
  expect(await detectPitches(createNotes(pitches), style)).toEqual(pitches);
});

test('each note starts within 50 ms of where it was hummed', async () => {
  const expected = createNotes([57, 60, 64]);
  const { notes } = await analyzeSamples(synthesizeVoice(expected, HUM));
  const errors = expected.map((note, index) => Math.abs(notes[index].onsetSeconds - note.onsetSeconds));
  expect(Math.max(...errors)).toBeLessThan(0.05);
});

test('a long note with a wide vibrato is one note', async () => {
  const notes = createNotes([60], { noteSeconds: 2.5 });
  expect(await detectPitches(notes, { ...HUM, vibratoSemitones: 0.7 })).toEqual([60]);
});

test('a slide between two notes adds no third', async () => {
  const notes = createNotes([57, 64], { noteSeconds: 0.6, gapSeconds: 0 });
  expect(await detectPitches(notes, { ...HUM, slideSeconds: 0.04 })).toEqual([57, 64]);
});

test('repeated notes stay apart', async () => {
  expect(await detectPitches(createNotes([60, 60, 60, 60]), HUM)).toEqual([60, 60, 60, 60]);
});

test('a breath between notes is no note', async () => {
  expect(await detectPitches(createNotes([60, 62], { gapSeconds: 0.6 }), { ...HUM, breath: 0.02 })).toEqual([
    60, 62,
  ]);
});

test('a singer who is 40 cents flat keeps the intended notes', async () => {
  const notes = createNotes([59.7, 61.45, 63.6, 66.75, 64.48]);
  expect(await detectPitches(notes, HUM)).toEqual([60, 62, 64, 67, 65]);
});

test('a quieter note gets a lower velocity', async () => {
  const samples = synthesizeVoice(createNotes([60, 64]), HUM);
  const secondNoteFrame = 0.75 * VOICE_SAMPLE_RATE;
  const { notes } = await analyzeSamples(
    samples.map((sample, frame) => (frame > secondNoteFrame ? sample / 4 : sample)),
  );
  expect(notes[1].velocity).toBeLessThan(notes[0].velocity);
});

test.each([
  ['silence', 0],
  ['steady noise', 0.3],
])('%s gives no notes', async (_, gain) => {
  const random = createRandomSource(1);
  const samples = Float32Array.from({ length: 3 * VOICE_SAMPLE_RATE }, () => gain * (random() - 0.5));
  expect((await analyzeSamples(samples)).notes).toEqual([]);
});
