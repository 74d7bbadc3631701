import { screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { renderWithRuntime } from '../../../../test/support/renderApp';
import { addEffect } from '../../../project/edits/effects';
import { getStrip } from '../../../project/lookups';
import { EffectTiles } from '../EffectTiles';

test("pitch correction names its preset when it is in the project's key", async () => {
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.session.applyEdit((project) => {
    project.key = 'D';
    addEffect(project, 'master', 'pitchCorrect');
  });
  const [effect] = getStrip(runtime.session.getProject(), 'master').effects;
  await renderWithRuntime(runtime, <EffectTiles effect={effect} ownerId="master" />);
  expect(screen.getByLabelText('Preset, Hard tune')).toBeOnTheScreen();
});
