import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { press, renderWithRuntime } from '../../../../test/support/renderApp';
import { ProjectSettingsSheet } from '../ProjectSettingsSheet';

async function chooseTimeSignature(label) {
  const runtime = await createTestStudio({ engine: 'silent' });
  await renderWithRuntime(runtime, <ProjectSettingsSheet onClose={() => undefined} />);
  await press(label);
  return runtime.session;
}

test('choosing a time signature changes the open project', async () => {
  const session = await chooseTimeSignature('6/8');
  expect(session.getProject().timeSig).toEqual([6, 8]);
});
