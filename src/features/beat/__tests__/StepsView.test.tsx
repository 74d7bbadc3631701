import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, performAction, press, renderApp } from '../../../../test/support/renderApp';
import { getFirstPreset } from '../../../instruments/presets/presetCatalog';
import { addInstrumentTrack } from '../../../project/edits/instruments';
import { updateStep } from '../../../project/edits/steps';

const HINT_AND_AUTOSAVE_MS = 9000;

async function renderBeat(engine = 'silent') {
  const runtime = await createTestStudio({ engine });
  const view = await renderApp(runtime);
  await press('Beat');
  return { ...view, runtime, getPattern: (slot = 1) => runtime.session.getProject().patterns[slot - 1] };
}

test('playback moves the position and causes no React commit', async () => {
  const { getCommitCount, runtime } = await renderBeat('real');
  const playFor = async (tenthsOfSecond) => {
    for (let count = 0; count < tenthsOfSecond; count += 1) {
      await act(async () => runtime.host.renderFrames(4800));
      await advanceTime(100);
    }
  };
  await performAction(/, step 1, /, 'activate');
  await advanceTime(HINT_AND_AUTOSAVE_MS);
  await press('Play');
  await playFor(3);
  const readPosition = () =>
    screen.getByTestId('transport-position', { includeHiddenElements: true }).props.jestAnimatedProps.value
      .text;
  const countBefore = getCommitCount();
  const positionBefore = readPosition();
  await playFor(25);
  expect(readPosition()).not.toBe(positionBefore);
  expect(getCommitCount()).toBe(countBefore);
});

test('a step toggle renders only what shows that step', async () => {
  await renderBeat();
  await performAction(/, step 1, /, 'activate');
  // A component that renders again gives its host element a new props object.
  const listLabelled = () => screen.getAllByLabelText(/./);
  const propsBefore = new Set(listLabelled().map((element) => element.props));
  await performAction(/, step 5, /, 'activate');
  const renderedLabels = listLabelled()
    .filter(({ props }) => !propsBefore.has(props))
    .map(({ props }) => props.accessibilityLabel);
  expect(renderedLabels).toEqual(['Pattern 1', 'Kick', 'Kick, step 5, on, velocity 100']);
});

test('changing a step that is off turns it on', async () => {
  const { getPattern } = await renderBeat();
  await performAction(/, step 3, /, 'longpress');
  await press('Repeat 4');
  expect(getPattern().tracks[0].steps).toMatchObject([{ index: 2, on: true, repeat: 4 }]);
});

describe('on a bass track', () => {
  async function renderBassTrack(storedStep) {
    const { runtime, getPattern } = await renderBeat();
    await act(async () => {
      const { trackId } = runtime.session.applyEdit((project) =>
        addInstrumentTrack(project, 1, getFirstPreset('bass')),
      ).value;
      if (storedStep) runtime.session.applyEdit((project) => updateStep(project, 1, trackId, 0, storedStep));
      runtime.session.select({ trackId });
    });
    return () => getPattern().tracks.at(-1).steps;
  }

  test('a new step plays and shows a bass note', async () => {
    const getSteps = await renderBassTrack();
    await performAction(/, step 1, /, 'activate');
    expect(getSteps()).toMatchObject([{ on: true, pitch: -24 }]);
    expect(screen.getByText('C2')).toBeTruthy();
  });

  test('a stored step keeps its pitch when it is turned on', async () => {
    const getSteps = await renderBassTrack({ on: false, pitch: 0 });
    await performAction(/, step 1, /, 'activate');
    expect(getSteps()).toMatchObject([{ on: true, pitch: 0 }]);
  });

  test('a cleared step starts on a bass note again', async () => {
    const getSteps = await renderBassTrack({ on: true, pitch: 7 });
    await performAction(/, step 1, /, 'longpress');
    await press('Clear');
    await press('Repeat 2');
    expect(getSteps()).toMatchObject([{ on: true, pitch: -24 }]);
  });
});

test('a copied pattern can be pasted into another slot', async () => {
  const { getPattern } = await renderBeat();
  await performAction(/, step 1, /, 'activate');
  await performAction('Pattern 1', 'longpress');
  await press('Copy');
  await performAction('Pattern 2, empty', 'longpress');
  await press('Paste');
  expect(getPattern(2).tracks[0].steps).toEqual(getPattern(1).tracks[0].steps);
});

test('pasting while stopped selects the pasted pattern', async () => {
  const { runtime } = await renderBeat();
  await performAction('Pattern 1, empty', 'longpress');
  await press('Copy');
  await performAction('Pattern 2, empty', 'longpress');
  await press('Paste');
  expect(runtime.session.selection.getState().patternSlot).toBe(2);
});

test('a track moves down the list', async () => {
  const { getPattern } = await renderBeat();
  const [first, second] = getPattern().tracks;
  await press(/^Tracks, /);
  await press('Move Kick down');
  expect(getPattern().tracks.slice(0, 2)).toEqual([second, first]);
});

test('removing every track offers to add one', async () => {
  const { getPattern } = await renderBeat();
  await press(/^Tracks, /);
  for (let count = getPattern().tracks.length; count > 0; count -= 1) await press('Remove track');
  expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
});

describe('the hint about gestures', () => {
  const findHint = () => screen.queryByText(/^Hold a step/, { includeHiddenElements: true });

  test('appears with the first step', async () => {
    await renderBeat();
    expect(findHint()).toBeNull();
    await performAction(/, step 1, /, 'activate');
    expect(findHint()).not.toBeNull();
  });

  test('leaves at a tap', async () => {
    await renderBeat();
    await performAction(/, step 1, /, 'activate');
    fireEvent.press(findHint());
    expect(findHint()).toBeNull();
  });

  test('leaves by itself and does not return', async () => {
    await renderBeat();
    await performAction(/, step 1, /, 'activate');
    await advanceTime(HINT_AND_AUTOSAVE_MS);
    await press('Projects');
    await press('Beat');
    expect(findHint()).toBeNull();
  });
});
