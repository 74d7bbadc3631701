// Visits each screen that moves during playback or has a drag, and counts React commits.
import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { GESTURE_HINTS } from '../../src/features/studio/gestureHints';
import { createTestStudio } from '../support/createTestRuntime';
import { addTestClip, addTestInstrument, enableSteps } from '../support/projectFixtures';
import { advanceTime, playAudio, press, renderApp } from '../support/renderApp';

const LAYOUT = { x: 0, y: 0, width: 360, height: 400 };
/** Long enough to save an edit made on the way to the screen, which Projects shows. */
const AUTOSAVE_MS = 5000;
const DRAG_FRAME_COUNT = 12;
const NOTES = [{ startTick: 0, lengthTicks: 960, pitch: 60, velocity: 100 }];

/** The labels to press, from Projects. */
const SCREENS = {
  Projects: [],
  Steps: ['Beat'],
  Pads: ['Beat', 'Pads'],
  'Piano Roll': ['Beat', 'Notes'],
  'Beat DNA': ['Beat', 'Beat DNA'],
  Record: ['Beat', 'Record audio'],
  'Sample Editor': ['Beat', 'Pads', 'Options for pad 1', /^Edit sample/],
  Keys: ['Keys'],
  Arrange: ['Arrange'],
  Mix: ['Mix'],
  Equalizer: ['Mix', 'Add effect', 'Equalizer'],
  Compressor: ['Mix', 'Add effect', 'Compressor'],
};

const listShown = (elements) => elements.filter((element) => !isHiddenFromAccessibility(element));

async function openScreen(labels) {
  const runtime = await createTestStudio();
  // A one-time tip commits when it times out.
  runtime.settings.update({ seenHintIds: Object.keys(GESTURE_HINTS) });
  runtime.session.applyEdit((project) => {
    enableSteps(project, 0, [0, 1, 2, 3, 4, 5, 6, 7]);
    addTestInstrument(project, 'Lead', NOTES);
    addTestClip(project, { lengthBars: 4 });
  });
  // The autosave of this edit is on a real timer, and Projects would commit whenever that fired.
  await runtime.projects.autosave.flush();
  const view = await renderApp(runtime);
  for (const label of labels) await press(label);
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  for (const element of listShown(measured))
    fireEvent(element, 'layout', { nativeEvent: { layout: LAYOUT }, persist() {} });
  await advanceTime();
  return { ...view, runtime };
}

function listDragGestures() {
  const flattenGesture = (gesture) => gesture.gestures?.flatMap(flattenGesture) ?? [gesture];
  return listShown(screen.UNSAFE_queryAllByType(GestureDetector))
    .flatMap(({ props }) => flattenGesture(props.gesture))
    .filter(({ type }) => type === 'PanGestureHandler' || type === 'PinchGestureHandler');
}

/** Moves one finger a point a frame, beside a resting one when `fingerCount` is 2, and returns the count of frames that had a commit. */
async function dragFingers({ config }, fingerCount, getCommitCount) {
  const createEvent = (distance) => {
    const point = { x: 120 + distance, y: 120 - distance };
    const touches = [
      { id: 0, ...point },
      { id: 1, x: 90, y: 200 },
    ].slice(0, fingerCount);
    const movement = { translationX: distance, translationY: -distance, changeX: 1, changeY: -1 };
    return {
      ...point,
      ...movement,
      velocityX: 0,
      velocityY: 0,
      numberOfPointers: fingerCount,
      scale: 1 + distance / 100,
      scaleChange: 1.01,
      allTouches: touches,
      changedTouches: touches,
    };
  };
  const sendEvents = async (names, event) => {
    act(() => names.forEach((name) => config[name]?.(event)));
    await advanceTime(16);
  };
  await sendEvents(['onBegin', 'onTouchesDown', 'onActivate'], createEvent(0));
  let committingFrameCount = 0;
  for (let distance = 1; distance <= DRAG_FRAME_COUNT; distance += 1) {
    const countBefore = getCommitCount();
    await sendEvents(['onTouchesMove', 'onUpdate'], createEvent(distance));
    if (getCommitCount() > countBefore) committingFrameCount += 1;
  }
  await sendEvents(['onTouchesCancel', 'onDeactivate', 'onFinalize'], {
    ...createEvent(DRAG_FRAME_COUNT),
    canceled: true,
  });
  return committingFrameCount;
}

describe.each(Object.entries(SCREENS))('on %s', (name, labels) => {
  test('playback causes no React commit', async () => {
    const { runtime, getCommitCount } = await openScreen(labels);
    act(() => runtime.playback.play());
    await playAudio(runtime, 0.1);
    await advanceTime(AUTOSAVE_MS);
    const countBefore = getCommitCount();
    const samples = await playAudio(runtime, 0.4);
    expect(samples.some((sample) => sample !== 0)).toBe(true);
    expect(getCommitCount()).toBe(countBefore);
  });

  // Projects has nothing to drag.
  if (name === 'Projects') return;

  test.each([
    ['drag', 1],
    ['pinch', 2],
  ])('no %s commits in more than one of its frames', async (_gestureName, fingerCount) => {
    const { getCommitCount } = await openScreen(labels);
    const counts = [];
    for (const gesture of listDragGestures())
      counts.push(await dragFingers(gesture, fingerCount, getCommitCount));
    expect(counts).not.toEqual([]);
    expect(Math.max(...counts)).toBeLessThanOrEqual(1);
  });
});

test.each(['Keys', 'Mix', 'Equalizer', 'Compressor'])('the simulated drags on %s are heard', async (name) => {
  const { runtime, getCommitCount } = await openScreen(SCREENS[name]);
  const onAudibleChange = jest.fn();
  runtime.session.audibleProject.subscribe(onAudibleChange);
  for (const gesture of listDragGestures()) await dragFingers(gesture, 1, getCommitCount);
  expect(onAudibleChange.mock.calls.length).toBeGreaterThan(DRAG_FRAME_COUNT);
});
