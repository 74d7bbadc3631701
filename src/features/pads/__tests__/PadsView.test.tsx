import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, performAction, playAudio, press, renderApp } from '../../../../test/support/renderApp';
import { measurePeak } from '../../../../test/support/signals';
import { toggleStep } from '../../../project/edits/steps';

const GRID_LAYOUT = { width: 400, height: 400 };
const FIRST_PAD_TOUCH = { id: 0, x: 50, y: 350 };

async function renderPads() {
  const runtime = await createTestStudio();
  await renderApp(runtime);
  await press('Beat');
  await press('Pads');
  fireEvent(screen.getByTestId('pads'), 'layout', { nativeEvent: { layout: GRID_LAYOUT } });
  await advanceTime();
  return runtime;
}

async function playFor(runtime, seconds) {
  for (let count = 0; count < seconds * 10; count += 1) {
    await act(async () => runtime.host.renderFrames(4800));
    await advanceTime(100);
  }
}

async function holdFirstPad(runtime, seconds) {
  const sendTouch = (callbackName) =>
    getByGestureTestId('pads').config[callbackName]({ changedTouches: [FIRST_PAD_TOUCH] });
  sendTouch('onTouchesDown');
  await advanceTime(20);
  await playFor(runtime, seconds);
  sendTouch('onTouchesUp');
  await advanceTime(20);
}

test('with Repeat on, a held pad plays sixteenth notes', async () => {
  const runtime = await renderPads();
  const notes = [];
  runtime.ports.audioEngine.subscribe((event) => event.type === 'notes' && notes.push(...event.notes));
  await press('Repeat');
  await holdFirstPad(runtime, 0.7);
  expect(notes.filter(({ velocity }) => velocity > 0)).toHaveLength(6);
});

test('with Erase on, a held pad loses the steps that pass', async () => {
  const runtime = await renderPads();
  const getTrack = () => runtime.session.getProject().patterns[0].tracks[0];
  for (const index of [4, 12])
    act(() => void runtime.session.applyEdit((project) => toggleStep(project, 1, getTrack().id, index)));
  await press('Erase');
  await press('Play');
  await holdFirstPad(runtime, 1);
  expect(getTrack().steps.filter((step) => step.on)).toMatchObject([{ index: 12 }]);
});

test('Keys resamples a pad that it plays into an empty pad', async () => {
  const runtime = await renderPads();
  await press('Keys');
  await press('Play a pad');
  fireEvent(screen.getByTestId('keyboard'), 'layout', { nativeEvent: { layout: GRID_LAYOUT } });
  await press('Resample');
  getByGestureTestId('keyboard').config.onTouchesDown({ changedTouches: [FIRST_PAD_TOUCH] });
  await playFor(runtime, 0.3);
  await press('Resample');
  await playFor(runtime, 0.3);
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('Resampled to pad 1')]);
});

/** Leaves the finger down. Returns the slider's gesture callbacks. */
async function startGainDrag(distance) {
  await press('Options for pad 1');
  fireEvent(screen.getByLabelText('Gain'), 'layout', { nativeEvent: { layout: GRID_LAYOUT } });
  const drag = getByGestureTestId('gainDb-drag').config;
  drag.onActivate();
  drag.onUpdate({ changeX: distance, numberOfPointers: 1 });
  await advanceTime(20);
  return drag;
}

test('a pad sounds at the dragged gain before the slider is released', async () => {
  const runtime = await renderPads();
  const drag = await startGainDrag(-1);
  const loudPeak = measurePeak(await playAudio(runtime, 0.7));
  drag.onUpdate({ changeX: -150, numberOfPointers: 1 });
  await playAudio(runtime, 0.03);
  const softPeak = measurePeak(await playAudio(runtime, 0.2));
  expect(softPeak).toBeGreaterThan(0);
  expect(softPeak).toBeLessThan(loudPeak / 2);
});

test('a dragged gain is stored only on release', async () => {
  const runtime = await renderPads();
  const getGainDb = () => runtime.session.getProject().kits[0].pads[0].gainDb;
  const initialGainDb = getGainDb();
  const drag = await startGainDrag(-100);
  expect(getGainDb()).toBe(initialGainDb);
  drag.onDeactivate();
  await advanceTime();
  expect(getGainDb()).toBeLessThan(initialGainDb);
});

test('the options of a warped pad still set its pitch', async () => {
  const runtime = await renderPads();
  act(() => void runtime.session.applyEdit((project) => void (project.kits[0].pads[0].warp = true)));
  await press('Options for pad 1');
  await performAction('Pitch', 'increment');
  expect(runtime.session.getProject().kits[0].pads[0].pitch).toBeGreaterThan(0);
});

test('recording into a pad can be armed again after the input has closed', async () => {
  const runtime = await renderPads();
  await press('Record into a pad');
  act(() => runtime.input.closeInput());
  await press('Arm');
  expect(screen.getByLabelText('Start recording')).toBeEnabled();
});

test('another tab shows a running resample, and can finish it', async () => {
  const runtime = await renderPads();
  await press('Resample');
  await press('Mix');
  expect(screen.getByText('Resampling to a pad')).toBeTruthy();
  await press('Night Ferry menu');
  await press('Finish resampling');
  await playFor(runtime, 0.3);
  expect(runtime.padRecorder.store.getState().kind).toBeUndefined();
});
