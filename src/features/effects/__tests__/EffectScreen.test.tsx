import { screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { addTestClip } from '../../../../test/support/projectFixtures';
import { press, renderApp } from '../../../../test/support/renderApp';

test("the editor's record button records control moves", async () => {
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.session.applyEdit((project) => addTestClip(project));
  await renderApp(runtime);
  for (const label of ['Mix', 'Add effect', 'Compressor', 'Record automation']) await press(label);
  expect(screen.getByLabelText('Bypass')).toBeOnTheScreen();
  expect(screen.getByText('Recording moves')).toBeOnTheScreen();
});
