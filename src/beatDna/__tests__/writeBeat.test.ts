import { createTestStudio } from '../../../test/support/createTestRuntime';
import { addTestInstrument, createTestProject, enableSteps } from '../../../test/support/projectFixtures';
import { describeMissingRoles } from '../../project/edits/rolePads';
import { getPattern } from '../../project/lookups';
import { projectSchema, type KitTemplate, type Project } from '../../project/schema';
import { generateBeat, type PartName } from '../generateBeat';
import { BEAT_STYLES } from '../styles';
import { findPartTrack, writeBeat } from '../writeBeat';

const HOUSE = BEAT_STYLES[2]!;
let factoryKit: KitTemplate;

beforeAll(async () => {
  factoryKit = await (await createTestStudio({ engine: 'silent' })).factorySounds.loadKit();
});

function writeStyle(project: Project, style = HOUSE, lockedNames: PartName[] = []) {
  const beat = generateBeat({ ...project, style, density: 100, seed: 1, lengthSteps: 16 }, lockedNames);
  writeBeat(project, 1, beat, factoryKit);
}

test.each(BEAT_STYLES)('$name writes a valid project with a bass line', (style) => {
  const project = createTestProject();
  writeStyle(project, style);
  expect(projectSchema.safeParse(project).error).toBeUndefined();
  expect(findPartTrack(project, 1, 'bass')?.notes.length).toBeGreaterThan(0);
});

test('a role that the kit lacks is named and gets a factory sound', () => {
  const project = createTestProject();
  expect(describeMissingRoles(project, 1, ['kick', 'clap'])).toBe(
    'Your kit has no clap, so a factory sound plays it.',
  );
  writeStyle(project);
  expect(findPartTrack(project, 1, 'clap')?.steps.map((step) => step.index)).toContain(4);
});

test('a track that is locked before the first beat keeps the steps of the user', () => {
  const project = createTestProject();
  enableSteps(project, 0, [3]);
  writeStyle(project, HOUSE, ['kick']);
  expect(findPartTrack(project, 1, 'kick')?.steps.map((step) => step.index)).toEqual([3]);
});

test('a melody in the pattern stays', () => {
  const project = createTestProject();
  addTestInstrument(project, 'Lead', [{ startTick: 0, lengthTicks: 240, pitch: 72, velocity: 90 }]);
  writeStyle(project);
  expect(
    getPattern(project, 1)
      .tracks.flatMap((track) => track.notes)
      .map((note) => note.pitch),
  ).toContain(72);
});

test('a second beat reuses the bass instrument', () => {
  const project = createTestProject();
  writeStyle(project);
  writeStyle(project, BEAT_STYLES[1]);
  expect(project.instruments).toHaveLength(1);
});
