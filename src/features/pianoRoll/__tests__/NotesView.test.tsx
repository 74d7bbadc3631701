import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { addTestInstrument } from '../../../../test/support/projectFixtures';
import { advanceTime, performAction, press, renderWithRuntime } from '../../../../test/support/renderApp';
import { setPatternLength } from '../../../project/edits/patterns';
import { NotesView } from '../NotesView';

/** With 16 steps, a step is 20 points wide. The track's median pitch is centred at MIDDLE_Y. */
const LAYOUT = { width: 364, height: 496 };
const GRID_LEFT = 38;
const STEP_WIDTH = 20;
const ROW_HEIGHT = 18;
const MIDDLE_Y = 222;
const MIDDLE_C = { startTick: 0, lengthTicks: 960, pitch: 60, velocity: 100 };
const CHORD = [56, 60, 63].map((pitch) => ({ ...MIDDLE_C, pitch }));
/** 40 notes on each of 125 pitches. */
const MANY_NOTES = Array.from({ length: 5000 }, (_, index) => ({
  startTick: (index % 40) * 384,
  lengthTicks: 380,
  pitch: Math.floor(index / 40),
  velocity: 100,
}));

const getPoint = (step, semitones = 0) => ({
  x: GRID_LEFT + step * STEP_WIDTH,
  y: MIDDLE_Y - semitones * ROW_HEIGHT,
});

afterEach(() => jest.restoreAllMocks());

async function renderRoll(notes, lengthSteps = 16) {
  const runtime = await createTestStudio({ engine: 'silent' });
  const { session } = runtime;
  session.applyEdit((project) => {
    addTestInstrument(project, 'Lead', notes);
    setPatternLength(project, 1, lengthSteps);
  });
  const getTrack = () => session.getProject().patterns[0].tracks.at(-1);
  session.select({ trackId: getTrack().id });
  const view = await renderWithRuntime(runtime, <NotesView selector={null} menuItems={[]} />);
  fireEvent(screen.getByLabelText('Piano roll'), 'layout', { nativeEvent: { layout: LAYOUT } });
  await advanceTime();
  return { ...view, runtime, getNotes: () => getTrack().notes };
}

async function tapRoll(point) {
  fireGestureHandler(getByGestureTestId('piano-roll-tap'), [
    { state: State.BEGAN, ...point },
    { state: State.ACTIVE, ...point },
    { state: State.END, ...point },
  ]);
  await advanceTime();
}

async function dragRoll(from, ...points) {
  const moves = [from, ...points].map((point) => ({ state: State.ACTIVE, ...point }));
  fireGestureHandler(getByGestureTestId('piano-roll-drag'), [
    { state: State.BEGAN, ...from },
    ...moves,
    { state: State.END },
  ]);
  await advanceTime();
}

describe('with 5,000 notes', () => {
  test('only the visible ones are drawn', async () => {
    await renderRoll(MANY_NOTES, 64);
    // Each drawn note has one round velocity head.
    const canvas = Skia.PictureRecorder().beginRecording();
    const drawCircle = jest.spyOn(Object.getPrototypeOf(canvas), 'drawCircle');
    await performAction('Piano roll', 'increment');
    const visibleRowCount = 23;
    const { contexts } = drawCircle.mock;
    const callsOfLastPicture = contexts.filter((context) => context === contexts.at(-1));
    expect(callsOfLastPicture).toHaveLength(visibleRowCount * 40);
  });

  test('a drag changes the project once', async () => {
    const { runtime } = await renderRoll(MANY_NOTES, 64);
    const onChange = jest.fn();
    runtime.session.audibleProject.subscribe(onChange);
    await dragRoll(getPoint(0.1), getPoint(1, 1), getPoint(2, 2), getPoint(3, 3));
    expect(onChange).toHaveBeenCalledTimes(1);
  });
});

test('a tap draws a note on the snap', async () => {
  const { getNotes } = await renderRoll([]);
  await tapRoll(getPoint(4.7, 2));
  expect(getNotes()).toMatchObject([{ startTick: 960, lengthTicks: 240, pitch: 62 }]);
});

test('a second tap on a note deletes it', async () => {
  const { getNotes } = await renderRoll([MIDDLE_C]);
  await tapRoll(getPoint(1));
  await tapRoll(getPoint(1));
  expect(getNotes()).toEqual([]);
});

test('a drag moves a note', async () => {
  const { getNotes } = await renderRoll([MIDDLE_C]);
  await dragRoll(getPoint(1), getPoint(3.2, -3));
  expect(getNotes()).toMatchObject([{ startTick: 480, lengthTicks: 960, pitch: 57 }]);
});

test('a drag of its end resizes a note', async () => {
  const { getNotes } = await renderRoll([MIDDLE_C]);
  await dragRoll(getPoint(3.8), getPoint(5.8));
  expect(getNotes()).toMatchObject([{ startTick: 0, lengthTicks: 1440 }]);
});

test('a drag in the velocity lane changes the velocity', async () => {
  const { getNotes } = await renderRoll([MIDDLE_C]);
  await dragRoll({ x: GRID_LEFT, y: 440 }, { x: GRID_LEFT, y: 466 });
  expect(getNotes()).toMatchObject([{ velocity: 50 }]);
});

test('Duplicate copies the notes in a selection box', async () => {
  const { getNotes } = await renderRoll(CHORD);
  await press('Select');
  await dragRoll(getPoint(6, 5), getPoint(1, -1));
  await press('Duplicate');
  expect(getNotes().slice(CHORD.length)).toMatchObject([
    { startTick: 960, pitch: 60 },
    { startTick: 960, pitch: 63 },
  ]);
});

test('a copy that does not fit is refused', async () => {
  const { getNotes, runtime } = await renderRoll([{ ...MIDDLE_C, startTick: 2880 }]);
  await performAction('Piano roll', 'increment');
  await press('Duplicate');
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('does not fit')]);
  expect(getNotes()).toHaveLength(1);
});

test('Quantize moves every note to the snap when none is selected', async () => {
  const { getNotes } = await renderRoll([
    { ...MIDDLE_C, startTick: 250 },
    { ...MIDDLE_C, startTick: 1900 },
  ]);
  await press('Adjust notes');
  await press('Quantize');
  expect(getNotes().map((note) => note.startTick)).toEqual([240, 1920]);
});

test('a screen reader selects a note and moves it', async () => {
  await renderRoll([MIDDLE_C]);
  await performAction('Piano roll', 'increment');
  await performAction('Piano roll', 'Move up');
  expect(screen.getByLabelText('Piano roll')).toHaveAccessibilityValue({
    text: 'C#4, step 1, length 4, velocity 100',
  });
});
