import {
  addTestInstrument,
  createTestKit,
  createTestProject,
  enableSteps,
} from '../../../test/support/projectFixtures';
import { getFirstPreset } from '../../instruments/presets/presetCatalog';
import { removeKit, addKit } from '../../project/edits/kits';
import { findRoleTrack } from '../../project/edits/rolePads';
import { getPattern } from '../../project/lookups';
import { projectSchema, type Project } from '../../project/schema';
import { planIdea, writeIdea, type IdeaSound } from '../writeIdea';

const BAR_TICKS = 3840;
const PRESET: IdeaSound = { kind: 'preset', preset: getFirstPreset('fm') };
const DRUMS: IdeaSound = { kind: 'drums', factoryKit: createTestKit() };

const createEvents = (startTicks: number[], row = 60) =>
  startTicks.map((startTick, id) => ({ id, startTick, lengthTicks: 240, row, velocity: 90 }));
const listNoteStarts = (project: Project, slot: number) =>
  getPattern(project, slot).tracks.flatMap((track) => track.notes.map((note) => note.startTick));
const listKickSteps = (project: Project) => findRoleTrack(project, 1, 'kick')!.steps;

function acceptIdea(project: Project, events, sound: IdeaSound) {
  writeIdea(project, planIdea(project, 1, events, sound), events, sound);
  expect(projectSchema.safeParse(project).error).toBeUndefined();
}

test('an empty pattern takes the whole bars of the idea', () => {
  const project = createTestProject();
  acceptIdea(project, createEvents([0, 2 * BAR_TICKS]), PRESET);
  expect(getPattern(project, 1).lengthSteps).toBe(48);
});

test('a beat in the pattern repeats under a longer melody', () => {
  const project = createTestProject();
  enableSteps(project, 0, [0]);
  acceptIdea(project, createEvents([0, BAR_TICKS]), PRESET);
  expect(listKickSteps(project).map((step) => step.index)).toEqual([0, 16]);
});

test('an idea over 64 steps continues in the next empty pattern with the same instrument', () => {
  const project = createTestProject();
  enableSteps(project, 0, [0], 2);
  acceptIdea(project, createEvents([0, 4 * BAR_TICKS + 480]), PRESET);
  expect([1, 2, 3].map((slot) => listNoteStarts(project, slot))).toEqual([[0], [], [480]]);
  expect(project.instruments).toHaveLength(1);
});

test('in 3/4 a long idea splits at a bar line', () => {
  const project = createTestProject({ timeSig: [3, 4] });
  acceptIdea(project, createEvents([0, 60 * 240]), PRESET);
  expect([getPattern(project, 1).lengthSteps, listNoteStarts(project, 2)]).toEqual([60, [0]]);
});

test('the plan reports too few empty patterns', () => {
  const project = createTestProject();
  for (let slot = 2; slot <= 15; slot += 1) enableSteps(project, 0, [0], slot);
  expect(planIdea(project, 1, createEvents([0, 8 * BAR_TICKS]), PRESET)).toMatchObject({
    slots: [1, 16],
    requiredSlotCount: 3,
  });
});

test('the plan reports notes that would be replaced, also past the end of the pattern', () => {
  const project = createTestProject();
  addTestInstrument(project, 'Lead', [
    { startTick: 2 * BAR_TICKS, lengthTicks: 240, pitch: 72, velocity: 90 },
  ]);
  const sound: IdeaSound = { kind: 'instrument', instrumentId: project.instruments[0]!.id };
  expect(planIdea(project, 1, createEvents([0]), sound).isReplacing).toBe(true);
});

test('a beatbox without a kick leaves the kick track alone', () => {
  const project = createTestProject();
  enableSteps(project, 0, [3]);
  acceptIdea(project, createEvents([0], 2), DRUMS);
  expect(listKickSteps(project).map((step) => step.index)).toEqual([3]);
});

test('a hit between two steps is a nudged step with its velocity', () => {
  const project = createTestProject();
  acceptIdea(project, createEvents([300], 0), DRUMS);
  expect(listKickSteps(project)).toMatchObject([{ index: 1, on: true, nudge: 0.25, velocity: 90 }]);
});

test('a second hit on one step is kept as a note', () => {
  const project = createTestProject();
  acceptIdea(project, createEvents([120, 240], 0), DRUMS);
  expect([listKickSteps(project).length, listNoteStarts(project, 1)]).toEqual([1, [240]]);
});

test('a kit without a kick gets the factory kick', () => {
  const project = createTestProject();
  addKit(project, createTestKit(['Vocal']));
  removeKit(project, project.kits[0]!.id);
  acceptIdea(project, createEvents([0], 0), DRUMS);
  expect(listKickSteps(project)).toHaveLength(1);
});
