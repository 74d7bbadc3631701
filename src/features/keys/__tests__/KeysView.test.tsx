import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import {
  advanceTime,
  performAction,
  press,
  renderApp,
  renderWithRuntime,
} from '../../../../test/support/renderApp';
import { getFirstPreset } from '../../../instruments/presets/presetCatalog';
import { addInstrumentTrack } from '../../../project/edits/instruments';
import { KeysView } from '../KeysView';

/** Each white key is 50 points wide. */
const KEYBOARD_LAYOUT = { width: 400, height: 139 };
const C_KEY = { id: 0, x: 10, y: 100 };
const E_KEY = { id: 0, x: 130, y: 100 };

async function renderKeys({ engine = 'va', isInApp = false } = {}) {
  const runtime = await createTestStudio();
  const notes = [];
  runtime.ports.audioEngine.subscribe((event) => event.type === 'notes' && notes.push(...event.notes));
  runtime.session.applyEdit((project) => addInstrumentTrack(project, 1, getFirstPreset(engine)));
  const view = await (isInApp ? renderApp(runtime) : renderWithRuntime(runtime, <KeysView />));
  if (isInApp) await press('Keys');
  fireEvent(screen.getByTestId('keyboard'), 'layout', { nativeEvent: { layout: KEYBOARD_LAYOUT } });
  const renderSeconds = (seconds) => act(async () => void runtime.host.renderFrames(seconds * 48000));
  return {
    ...view,
    runtime,
    notes,
    renderSeconds,
    getInstruments: () => runtime.session.getProject().instruments,
    countVoices: () => runtime.ports.audioEngine.pollStatus().activeVoiceCount,
    async sendTouch(callbackName, touch) {
      getByGestureTestId('keyboard').config[callbackName]({ changedTouches: [touch] });
      await advanceTime(20);
      await renderSeconds(0.016);
    },
  };
}

async function submitName(name, buttonLabel = 'Save') {
  fireEvent.changeText(screen.getAllByLabelText('Name').at(-1), name);
  await press(buttonLabel);
}

describe('the keyboard', () => {
  test('sounds on touch-down with no React commit', async () => {
    const { sendTouch, notes, getCommitCount } = await renderKeys();
    const countBefore = getCommitCount();
    await sendTouch('onTouchesDown', C_KEY);
    expect(notes).toMatchObject([{ pitch: 60 }]);
    expect(getCommitCount()).toBe(countBefore);
  });

  test('is louder lower on a key', async () => {
    const { sendTouch, notes } = await renderKeys();
    await sendTouch('onTouchesDown', { ...C_KEY, y: 0 });
    await sendTouch('onTouchesDown', { ...E_KEY, id: 1, y: KEYBOARD_LAYOUT.height });
    expect(notes.map((note) => note.velocity)).toEqual([40, 127]);
  });

  test('follows a finger that slides to another key', async () => {
    const { sendTouch, notes } = await renderKeys();
    await sendTouch('onTouchesDown', C_KEY);
    await sendTouch('onTouchesMove', E_KEY);
    expect(notes.map(({ pitch, velocity }) => `${pitch} ${velocity > 0 ? 'on' : 'off'}`).sort()).toEqual([
      '60 off',
      '60 on',
      '64 on',
    ]);
  });

  test('with scale lock plays E flat on the E key in C minor', async () => {
    const { sendTouch, notes } = await renderKeys();
    await press('Expression');
    await press(/^Lock to C natural minor/);
    await sendTouch('onTouchesDown', E_KEY);
    expect(notes).toMatchObject([{ pitch: 63 }]);
  });

  test.each([
    ['an octave change', 'Octave up'],
    ['a preset change', 'Next preset'],
    ['an engine change', 'FM'],
    ['an instrument change', 'Pad: Kick'],
  ])('releases its voice after %s', async (_name, label) => {
    const { sendTouch, renderSeconds, countVoices } = await renderKeys();
    await sendTouch('onTouchesDown', C_KEY);
    await press(label);
    await sendTouch('onTouchesUp', C_KEY);
    await renderSeconds(2);
    expect(countVoices()).toBe(0);
  });

  test('releases its voice when the screen changes', async () => {
    const { sendTouch, renderSeconds, countVoices } = await renderKeys({ isInApp: true });
    await sendTouch('onTouchesDown', C_KEY);
    expect(countVoices()).toBe(1);
    await press('Projects');
    await renderSeconds(1);
    expect(countVoices()).toBe(0);
  });

  test('releases its voice when the touch is cancelled', async () => {
    const { sendTouch, renderSeconds, countVoices } = await renderKeys();
    await sendTouch('onTouchesDown', C_KEY);
    await sendTouch('onTouchesCancel', C_KEY);
    await renderSeconds(1);
    expect(countVoices()).toBe(0);
  });
});

test('a new sound for the second instrument leaves the first alone', async () => {
  const { getInstruments } = await renderKeys();
  const [first] = getInstruments();
  await press('Add instrument');
  await press('Bass');
  await press('Pluck');
  expect(getInstruments()).toEqual([first, expect.objectContaining({ engine: 'pluck' })]);
});

test('a renamed instrument keeps its name when the preset changes', async () => {
  const { getInstruments } = await renderKeys();
  await press('More');
  await press('Rename instrument');
  await submitName('Hook');
  await press('Next preset');
  expect(getInstruments()).toMatchObject([{ name: 'Hook', presetId: 'va-amber-strings' }]);
});

test('removing the last instrument shows the empty state', async () => {
  await renderKeys();
  await press('More');
  await press('Remove instrument');
  expect(screen.getByText('Find a sound')).toBeOnTheScreen();
});

describe('a user preset', () => {
  async function savePreset() {
    const view = await renderKeys();
    await performAction('Cutoff', 'increment');
    fireEvent.press(screen.getAllByLabelText('Harbour Brass')[0]);
    await advanceTime();
    await press('Save preset');
    await submitName('Slack Water');
    return { ...view, getPresets: () => view.runtime.library.getLibrary().presets };
  }

  test('holds the edited sound', async () => {
    const { getPresets, getInstruments } = await savePreset();
    const [{ params, presetId }] = getInstruments();
    expect(params.cutoff).toBeGreaterThan(620);
    expect(getPresets()).toMatchObject([{ id: presetId, name: 'Slack Water', params }]);
  });

  test('can be renamed', async () => {
    const { getPresets } = await savePreset();
    await press('Slack Water actions');
    await press('Rename');
    await submitName('High Water');
    expect(getPresets()).toMatchObject([{ name: 'High Water' }]);
  });

  test('can be deleted, and the instrument keeps its sound', async () => {
    const { getPresets, getInstruments } = await savePreset();
    const instruments = getInstruments();
    await press('Slack Water actions');
    await press('Delete');
    expect(getPresets()).toEqual([]);
    expect(getInstruments()).toBe(instruments);
  });
});

test('choosing side B of a hybrid keeps side A', async () => {
  const { getInstruments } = await renderKeys({ engine: 'hybrid' });
  const { sides } = getInstruments()[0];
  await press(/^Side B/);
  await press('Analog');
  await press('Amber Strings');
  expect(getInstruments()[0].sides).toEqual({
    a: sides.a,
    b: { engine: 'va', presetId: 'va-amber-strings' },
  });
});

test('the flute has no Ring control', async () => {
  await renderKeys({ engine: 'modelled' });
  await press('Edit Model');
  expect(screen.getByLabelText('Ring')).toBeOnTheScreen();
  await press('Flute');
  expect(screen.queryByLabelText('Ring')).toBeNull();
});

test.each([
  ['Beat', true],
  ['Arrange', false],
  ['Mix', false],
])('after a switch to %s, note recording is armed: %s', async (tabName, expected) => {
  const { runtime } = await renderKeys({ isInApp: true });
  await press('Record notes');
  await press(tabName);
  expect(runtime.performance.store.getState().isRecording).toBe(expected);
});
