import { addTestClip, createTestProject, enableSteps } from '../../../test/support/projectFixtures';
import { createTaskRunner } from '../../core/slicing';
import { decodeDocument } from '../../storage/documentFormat';
import { copyProject } from '../copyProject';
import { createEffect } from '../defaults';
import { addStrip } from '../edits/strips';
import { PROJECT_FORMAT } from '../projectFormat';
import type { Project } from '../schema';

const { runTask } = createTaskRunner();

function createArrangedProject() {
  const project = createTestProject();
  enableSteps(project, 0, [0, 4]);
  addTestClip(project);
  project.automationLanes.push({ id: 'lane', targetId: project.strips[4]!.id, param: 'pan', points: [] });
  return project;
}

function decodeChangedProject(change: (project: Project) => unknown) {
  const project = createArrangedProject();
  change(project);
  return runTask(decodeDocument(PROJECT_FORMAT, project));
}

function routeBusesInLoop(project: Project) {
  const firstId = addStrip(project, 'bus');
  const secondId = addStrip(project, 'bus', { routeTo: firstId });
  project.strips.at(-2)!.routeTo = addStrip(project, 'bus', { routeTo: secondId });
}

test('a valid project decodes unchanged', async () => {
  const project = createArrangedProject();
  expect(await runTask(decodeDocument(PROJECT_FORMAT, project))).toEqual({
    document: project,
    sourceVersion: 1,
    repairs: [],
  });
});

test.each<[string, (project: Project) => unknown]>([
  ['newer version of Tactus', (project) => Object.assign(project, { version: 2 })],
  ['the value at tempo is not valid', (project) => (project.tempo = 0)],
  [
    'patterns.0.tracks.0.steps.1.velocity',
    (project) => (project.patterns[0]!.tracks[0]!.steps[1]!.velocity = 500),
  ],
  ['the value at patterns is not valid', (project) => project.patterns.pop()],
  ['samples.0.filePath', (project) => (project.samples[0]!.filePath = '../secret.wav')],
  ['unknown effect', (project) => Object.assign(project.strips[0]!.effects[0]!, { type: 'phaser' })],
  ['forms a loop', routeBusesInLoop],
  ['routed to a missing bus', (project) => (project.strips[4]!.routeTo = 'gone')],
  ['missing pad or instrument', (project) => (project.patterns[3]!.tracks[0]!.sourceId = 'gone')],
  [
    'no mixer strip of its own',
    (project) => (project.patterns[3]!.tracks[0]!.mixerChannelId = project.strips[5]!.id),
  ],
  ['missing sample', (project) => project.samples.pop()],
  ['missing channel, pattern or sample', (project) => (project.clips[0]!.refId = 'gone')],
  ['have one id', (project) => (project.strips[5]!.id = project.strips[4]!.id)],
])('a project is refused with "%s"', async (message, change) => {
  await expect(decodeChangedProject(change)).rejects.toThrow(message);
});

test('an effect value out of range is clamped and reported', async () => {
  const { document, repairs } = await decodeChangedProject((project) =>
    project.strips[4]!.effects.push(createEffect('delay', { feedback: 50 })),
  );
  expect(document.strips[4]!.effects[0]!.params.feedback).toBeLessThan(1);
  expect(repairs).toEqual([expect.stringContaining('out of range')]);
});

test('automation of a missing target is removed and reported', async () => {
  const { document, repairs } = await decodeChangedProject(
    (project) => (project.automationLanes[0]!.targetId = 'gone'),
  );
  expect([document.automationLanes, repairs]).toEqual([[], [expect.stringContaining('pointed at nothing')]]);
});

test('a copy is valid and shares only the ids of the three fixed strips', async () => {
  const project = createArrangedProject();
  const { document: copy, repairs } = await runTask(
    decodeDocument(PROJECT_FORMAT, await runTask(copyProject(project))),
  );
  const listIds = (value: Project) =>
    [...JSON.stringify(value).matchAll(/"id":"(.+?)"/g)].map((match) => match[1]);
  expect(repairs).toEqual([]);
  expect(listIds(copy).filter((id) => listIds(project).includes(id))).toEqual([
    'master',
    'reverb-return',
    'delay-return',
  ]);
});
