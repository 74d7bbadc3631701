import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { projectSchema } from '../../project/schema';

async function openDemo() {
  const runtime = await createTestRuntime();
  await runtime.projects.openDemoProject();
  return runtime;
}

test('the demo song is a valid project', async () => {
  const { session } = await openDemo();
  expect(projectSchema.safeParse(session.getProject()).error).toBeUndefined();
});

test('the demo song exports at about two minutes, near full scale and with no clipping', async () => {
  const { exports } = await openDemo();
  const options = exports.getDefaultOptions();
  expect((await exports.checkExport(options)).plan.durationSeconds).toBeCloseTo(120, -1);
  const [master] = (await exports.startExport(options)).files;
  expect(master.clippedSampleCount).toBe(0);
  expect(master.peak).toBeGreaterThan(0.7);
}, 60_000);

test('opening the demo again adds a copy and keeps the edited one', async () => {
  const { projects } = await openDemo();
  await projects.openDemoProject();
  expect(
    projects.store
      .getState()
      .summaries.map(({ name }) => name)
      .sort(),
  ).toEqual(['Harbour Lights', 'Harbour Lights 2']);
});
