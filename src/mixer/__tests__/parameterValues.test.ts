import { addTestInstrument, createTestProject } from '../../../test/support/projectFixtures';
import { addEffect } from '../../project/edits/effects';
import { projectSchema } from '../../project/schema';
import { getTargetName, listTargetGroups } from '../parameterGroups';
import { listTargetParameters } from '../parameterTargets';
import { getParameterValue, setParameterValue } from '../parameterValues';

function createProjectWithEveryTarget() {
  const project = createTestProject();
  addTestInstrument(project, 'Keys');
  addTestInstrument(project, 'Blend');
  project.instruments[1].engine = 'hybrid';
  addEffect(project, project.kits[0].pads[0].id, 'comp');
  return project;
}

function listParameters(project) {
  return listTargetGroups(project)
    .flatMap((group) => group.targets)
    .flatMap(({ targetId }) =>
      listTargetParameters(project, targetId).map((definition) => ({
        targetId,
        param: definition.id,
        definition,
      })),
    );
}

test('every listed parameter reads back the value that was written', () => {
  const project = createProjectWithEveryTarget();
  const parameters = listParameters(project);
  parameters.forEach((parameter) => setParameterValue(project, parameter, parameter.definition.minimum));
  expect(parameters.map((parameter) => getParameterValue(project, parameter))).toEqual(
    parameters.map(({ definition }) => definition.minimum),
  );
});

test('values beyond the range leave the project valid', () => {
  const project = createProjectWithEveryTarget();
  listParameters(project).forEach((parameter) => setParameterValue(project, parameter, 1e9));
  expect(projectSchema.safeParse(project).error).toBeUndefined();
});

test("a hybrid's morph is stored on the instrument, where the engine reads it", () => {
  const project = createProjectWithEveryTarget();
  setParameterValue(project, { targetId: project.instruments[1].id, param: 'morph' }, 0.9);
  expect(project.instruments[1].morph).toBe(0.9);
});

test('a parameter that was never set reads as its default', () => {
  const project = createTestProject();
  expect(getParameterValue(project, { targetId: addEffect(project, 'master', 'comp'), param: 'ratio' })).toBe(
    3,
  );
});

test('a field that is not a parameter cannot be written', () => {
  expect(() => setParameterValue(createTestProject(), { targetId: 'master', param: 'type' }, 1)).toThrow(
    'no longer exists',
  );
});

test("an effect is named after its chain's owner", () => {
  const project = createProjectWithEveryTarget();
  expect(getTargetName(project, project.kits[0].pads[0].effects[0].id)).toBe('Kick · Compressor');
});
