import { fireEvent, screen } from '@testing-library/react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { createTestStudio } from '../../../test/support/createTestRuntime';
import { enableSteps } from '../../../test/support/projectFixtures';
import { advanceTime, playAudio, press, renderApp, renderWithRuntime } from '../../../test/support/renderApp';
import { BusyBars } from '../../features/controls/BusyBars';

// Reanimated reads the system's setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const FRAME_MS = 32;

/** The transform of everything on screen that Reanimated moves. */
function listTransforms() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.jestAnimatedStyle,
  ).map((element) => element.props.jestAnimatedStyle.value.transform);
}

async function renderProjects(engine: 'real' | 'silent' = 'silent') {
  const runtime = await createTestStudio({ engine });
  runtime.session.applyEdit((project) => enableSteps(project, 0, [0, 4]));
  await renderApp(runtime);
  return runtime;
}

test('a sheet opens in place', async () => {
  await renderProjects();
  fireEvent.press(screen.getByLabelText('More'));
  await advanceTime(FRAME_MS);
  const firstTransforms = listTransforms();
  await advanceTime();
  expect(listTransforms()).toEqual(firstTransforms);
});

test('stacked screens fade instead of sliding', async () => {
  await renderProjects();
  await press('Settings');
  const stackScreens = screen.UNSAFE_root.findAll(({ props }) => props.stackAnimation !== undefined);
  expect(new Set(stackScreens.map(({ props }) => props.stackAnimation))).toEqual(new Set(['fade']));
});

test('a project’s mark stands still while it plays', async () => {
  const runtime = await renderProjects('real');
  await press('Play Night Ferry');
  await playAudio(runtime, 0.2);
  const firstTransforms = listTransforms();
  await playAudio(runtime, 0.2);
  expect(listTransforms()).toEqual(firstTransforms);
});

test('the busy bars stand still', async () => {
  // ReducedMotionConfig warns that it overrides the system's setting.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await renderWithRuntime(
    await createTestStudio({ engine: 'silent' }),
    <>
      <ReducedMotionConfig mode={ReduceMotion.Always} />
      <BusyBars />
    </>,
  );
  const firstTransforms = listTransforms();
  await advanceTime(5 * FRAME_MS);
  expect(listTransforms()).toEqual(firstTransforms);
});
