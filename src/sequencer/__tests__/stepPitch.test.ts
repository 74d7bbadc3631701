import { addTestInstrument, createTestProject } from '../../../test/support/projectFixtures';
import { formatPitch } from '../../core/pitches';
import { updateStep } from '../../project/edits/steps';
import { addTrack } from '../../project/edits/tracks';
import { getNewStepPitch } from '../stepPitch';
import { ROOT_PITCH } from '../trackEvents';

function createInstrumentTrack({ key = 'C', fields = {}, pitches = [] } = {}) {
  const project = Object.assign(createTestProject(), { key });
  const notes = pitches.map((pitch) => ({ startTick: 0, lengthTicks: 100, pitch, velocity: 100 }));
  const instrument = Object.assign(addTestInstrument(project, 'Synth', notes), fields);
  const trackId = project.patterns[0].tracks.at(-1).id;
  return {
    project,
    setStep: (index, changes) => updateStep(project, 1, trackId, index, { on: true, ...changes }),
    getNewNoteName: (index, slot = 1) =>
      formatPitch(ROOT_PITCH + getNewStepPitch(project, slot, addTrack(project, slot, instrument.id), index)),
  };
}

test.each([
  ['C', { engine: 'bass' }, 'C2'],
  ['A', { engine: 'bass' }, 'A2'],
  ['E', { engine: 'fm', presetId: 'fm-solid-bass' }, 'E2'],
  ['C', {}, 'C4'],
  ['F#', {}, 'F#4'],
  ['A', {}, 'A3'],
])('the first step in %s on %j is %s', (key, fields, expectedName) => {
  expect(createInstrumentTrack({ key, fields }).getNewNoteName(0)).toBe(expectedName);
});

test('a new step repeats the preceding step', () => {
  const { setStep, getNewNoteName } = createInstrumentTrack();
  setStep(0, { pitch: -12 });
  setStep(4, { pitch: -5 });
  setStep(8, { pitch: 2 });
  expect(getNewNoteName(6)).toBe('G3');
});

test('a new step before every note takes the first note', () => {
  const { setStep, getNewNoteName } = createInstrumentTrack();
  setStep(4, { pitch: -5 });
  setStep(8, { pitch: 2 });
  expect(getNewNoteName(0)).toBe('G3');
});

test('a step that is off does not give its pitch', () => {
  const { setStep, getNewNoteName } = createInstrumentTrack();
  setStep(0, { on: false, pitch: 7 });
  expect(getNewNoteName(1)).toBe('C4');
});

test('a new step after a chord takes its lowest note', () => {
  expect(createInstrumentTrack({ pitches: [64, 57, 60] }).getNewNoteName(4)).toBe('A3');
});

test("the first step of a pattern takes the instrument's note from another pattern", () => {
  expect(createInstrumentTrack({ pitches: [50] }).getNewNoteName(0, 2)).toBe('D3');
});

test.each([
  [28, 'E2'],
  [98, 'D5'],
])('pitch %d moves by octaves into the range of a step', (pitch, expectedName) => {
  expect(createInstrumentTrack({ pitches: [pitch] }).getNewNoteName(4)).toBe(expectedName);
});

test("a new step on a pad has the pad's own pitch", () => {
  const { project } = createInstrumentTrack({ key: 'A' });
  const trackId = project.patterns[0].tracks[0].id;
  updateStep(project, 1, trackId, 0, { on: true, pitch: 5 });
  expect(getNewStepPitch(project, 1, trackId, 1)).toBe(0);
});
