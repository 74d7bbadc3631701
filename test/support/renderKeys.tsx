// The Keys view with one instrument, alone or inside the app.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeysView } from '../../src/features/keys/KeysView';
import { getFirstPreset } from '../../src/instruments/presets/presetCatalog';
import { addInstrumentTrack } from '../../src/project/edits/instruments';
import { createTestStudio } from './createTestRuntime';
import { advanceTime, press, renderApp, renderWithRuntime } from './renderApp';

/** Each white key is 50 points wide. */
export const KEYBOARD_LAYOUT = { width: 400, height: 139 };

export async function renderKeys({ engine = 'va', isInApp = false } = {}) {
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
