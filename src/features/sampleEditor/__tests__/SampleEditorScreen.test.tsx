import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, press, renderApp } from '../../../../test/support/renderApp';
import { createSine } from '../../../../test/support/signals';
import { connectInput, runAudio } from '../../../../test/support/simulatedInput';

async function openTakeInEditor() {
  const runtime = await createTestStudio();
  runtime.settings.update({ countInBars: 0 });
  connectInput(runtime, [createSine(440, 0.5)]);
  const recording = runtime.recorder.recordTakes();
  await runAudio(runtime, 0.5);
  runtime.recorder.stopRecording();
  await Promise.all([recording, runAudio(runtime, 0.1)]);
  await renderApp(runtime);
  await press('Beat');
  await press('Pads');
  await press('Library');
  await press('Record');
  await press(/^Take 1, /);
  await press('Options for Take 1');
  await press(/^Edit sample/);
  return runtime;
}

test('an edit of a take goes to a Library copy and leaves the project unchanged', async () => {
  const runtime = await openTakeInEditor();
  const projectBefore = runtime.session.getProject();
  await press('Reverse');
  expect(runtime.library.getLibrary().samples).toMatchObject([{ name: 'Take 1 edit' }]);
  expect(runtime.session.getProject()).toBe(projectBefore);
});

test('chopping into a new kit waits for a running edit', async () => {
  await openTakeInEditor();
  fireEvent.press(screen.getByLabelText('Reverse'));
  expect(screen.getByLabelText('Chop into a new kit')).toBeDisabled();
  await advanceTime();
  expect(screen.getByLabelText('Chop into a new kit')).toBeEnabled();
});
