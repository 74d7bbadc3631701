import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { findFactoryPreset } from '../../../instruments/presets/factoryPresets';
import { addInstrument } from '../../../project/edits/instruments';
import { createNote, putNotes } from '../../../project/edits/notes';
import { setPatternSwing } from '../../../project/edits/patterns';
import { toggleStep } from '../../../project/edits/steps';
import { addTrack } from '../../../project/edits/tracks';

/** At 120 BPM and 48 kHz. */
const FRAMES_PER_TICK = 25;
const POLL_FRAMES = 512;
const BAR_TICKS = 3840;

async function createStudio(settings = {}) {
  const studio = await createTestStudio();
  const { session, host, ports } = studio;
  studio.settings.update({ countInBars: 0, ...settings });
  const { sound } = findFactoryPreset('va-init');
  const synthId = session.applyEdit((project) => addInstrument(project, 'Lead', sound)).value;
  const playedNotes = [];
  ports.audioEngine.subscribe((event) => event.type === 'notes' && playedNotes.push(...event.notes));
  const getTrack = (sourceId) =>
    session.getProject().patterns[0].tracks.find((track) => track.sourceId === sourceId);
  function advanceTicks(ticks) {
    for (let frames = Math.round((ticks * FRAMES_PER_TICK) / 64) * 64; frames > 0; frames -= POLL_FRAMES) {
      host.renderFrames(Math.min(frames, POLL_FRAMES));
      ports.audioEngine.pollStatus();
    }
  }
  function playNote(sourceId, lengthTicks, pitch = 60) {
    studio.performance.noteOn(sourceId, pitch, 90);
    advanceTicks(lengthTicks);
    studio.performance.noteOff(sourceId, pitch);
  }
  advanceTicks(500);
  return {
    ...studio,
    synthId,
    kickId: session.getProject().kits[0].pads[0].id,
    getTrack,
    advanceTicks,
    playNote,
    listStarts: () => playedNotes.filter((note) => note.velocity > 0),
    listStepIndexes: (sourceId) => getTrack(sourceId).steps.flatMap((step) => (step.on ? step.index : [])),
    countVoices: () => ports.audioEngine.pollStatus().activeVoiceCount,
  };
}

async function startRecording(settings = {}) {
  const studio = await createStudio(settings);
  studio.performance.startRecording();
  return studio;
}

test('undoing a sounding note leaves no voice active', async () => {
  const { session, playback, synthId, advanceTicks, countVoices } = await createStudio();
  const note = createNote({ startTick: 0, lengthTicks: BAR_TICKS, pitch: 60, velocity: 100 });
  session.applyEdit((project) => putNotes(project, 1, addTrack(project, 1, synthId), [note]));
  playback.play();
  advanceTicks(480);
  expect(countVoices()).toBe(1);
  session.undo();
  advanceTicks(1920);
  expect(countVoices()).toBe(0);
});

describe('recording', () => {
  test('a note played in time with the heard output lands on the beat', async () => {
    const { performance, synthId, advanceTicks, getTrack, ports } = await startRecording({
      isRecordQuantized: false,
    });
    const ageSeconds = 0.1;
    advanceTicks(960 + (ports.audioEngine.pollStatus().latencySeconds + ageSeconds) * 1920);
    performance.noteOn(synthId, 64, 90, ageSeconds);
    performance.stopRecording();
    expect(Math.abs(getTrack(synthId).notes[0].startTick - 960)).toBeLessThanOrEqual(2);
  });

  test('a note held when the transport stops gets an end', async () => {
    const { performance, playback, synthId, advanceTicks, getTrack } = await startRecording();
    advanceTicks(480);
    performance.noteOn(synthId, 64, 90);
    advanceTicks(960);
    playback.stop();
    expect(getTrack(synthId).notes[0].lengthTicks).toBeCloseTo(960, -1);
  });

  test('a note held across the end of the pattern keeps its length', async () => {
    const { performance, synthId, advanceTicks, playNote, getTrack } = await startRecording();
    advanceTicks(BAR_TICKS - 480);
    playNote(synthId, 960);
    performance.stopRecording();
    expect(getTrack(synthId).notes).toMatchObject([{ startTick: BAR_TICKS - 480, lengthTicks: 960 }]);
  });

  test('the pedal lengthens a note', async () => {
    const { performance, synthId, advanceTicks, playNote, getTrack } = await startRecording();
    advanceTicks(480);
    performance.setSustain(synthId, true);
    playNote(synthId, 320);
    advanceTicks(640);
    performance.setSustain(synthId, false);
    advanceTicks(320);
    expect(getTrack(synthId).notes).toMatchObject([{ lengthTicks: 960 }]);
  });

  test('the count-in keeps only a note just ahead of the first beat', async () => {
    const { synthId, advanceTicks, playNote, getTrack } = await startRecording({ countInBars: 1 });
    advanceTicks(1000);
    playNote(synthId, BAR_TICKS - 1060, 50);
    playNote(synthId, 480, 62);
    advanceTicks(100);
    expect(getTrack(synthId).notes).toMatchObject([{ pitch: 62, startTick: 0 }]);
  });

  test('a note that is quantized forwards sounds once in its pass, and again in the next', async () => {
    const { kickId, advanceTicks, playNote, listStarts } = await startRecording();
    advanceTicks(880);
    playNote(kickId, 10);
    advanceTicks(1000);
    expect(listStarts()).toHaveLength(1);
    advanceTicks(BAR_TICKS);
    expect(listStarts()).toHaveLength(2);
  });

  test('quantize follows the swing of the pattern', async () => {
    const { session, synthId, advanceTicks, playNote, getTrack } = await startRecording();
    session.applyEdit((project) => setPatternSwing(project, 1, 0.5));
    advanceTicks(380);
    playNote(synthId, 100);
    advanceTicks(100);
    expect(getTrack(synthId).notes).toMatchObject([{ startTick: 300 }]);
  });

  test('a quantized pad hit becomes a step', async () => {
    const { kickId, advanceTicks, playNote, getTrack } = await startRecording();
    advanceTicks(1010);
    playNote(kickId, 50);
    advanceTicks(100);
    expect(getTrack(kickId)).toMatchObject({ steps: [{ index: 4, on: true, velocity: 90 }], notes: [] });
  });

  test('an unquantized pad hit keeps its timing', async () => {
    const { kickId, advanceTicks, playNote, getTrack } = await startRecording({ isRecordQuantized: false });
    advanceTicks(1010);
    playNote(kickId, 50);
    advanceTicks(100);
    expect(getTrack(kickId).notes[0].startTick).toBeCloseTo(1008, -1);
  });

  test('a pass is one undo step', async () => {
    const { performance, session, synthId, kickId, playNote } = await startRecording();
    const { patterns } = session.getProject();
    [synthId, kickId, synthId].forEach((sourceId) => playNote(sourceId, 480));
    performance.stopRecording();
    session.undo();
    expect(session.getProject().patterns).toBe(patterns);
  });

  test('note repeat records each hit', async () => {
    const { performance, kickId, advanceTicks, playNote, getTrack } = await startRecording();
    performance.setNoteRepeat(320);
    advanceTicks(900);
    playNote(kickId, 800);
    performance.stopRecording();
    expect(getTrack(kickId).notes.map((note) => note.startTick)).toEqual([960, 1280, 1600]);
  });
});

test('erase removes only the hits that pass while the pad is held', async () => {
  const { performance, playback, session, kickId, advanceTicks, playNote, getTrack, listStepIndexes } =
    await createStudio();
  for (const index of [0, 4, 8, 12])
    session.applyEdit((project) => toggleStep(project, 1, getTrack(kickId).id, index));
  playback.play();
  performance.setErasing(true);
  advanceTicks(500);
  playNote(kickId, 1800);
  advanceTicks(BAR_TICKS);
  expect(listStepIndexes(kickId)).toEqual([0, 12]);
});

describe('controller input', () => {
  test('plays pad 1 of the kit on pitch 36', async () => {
    const { performance, kickId, advanceTicks, listStarts } = await createStudio();
    performance.input.noteOn(36, 100);
    advanceTicks(50);
    expect(listStarts()).toMatchObject([{ sourceId: kickId, pitch: 60 }]);
  });

  test('a key and the pedal release their voice after the target changes', async () => {
    const { performance, synthId, advanceTicks, countVoices } = await createStudio();
    performance.setInputTarget({ kind: 'source', sourceId: synthId });
    performance.input.setSustain(true);
    performance.input.noteOn(64, 100);
    advanceTicks(100);
    expect(countVoices()).toBe(1);
    performance.setInputTarget({ kind: 'kit' });
    performance.input.noteOff(64);
    performance.input.setSustain(false);
    advanceTicks(2000);
    expect(countVoices()).toBe(0);
  });
});
