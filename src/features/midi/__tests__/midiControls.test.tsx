import { act, screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, press, renderWithRuntime } from '../../../../test/support/renderApp';
import { addQuickControl } from '../../../project/edits/quickControls';
import { QuickControlEditor } from '../../quickControls/QuickControlEditor';
import { MidiSettings } from '../MidiSettings';

const KNOB_MOVE = {
  type: 'controlChange',
  deviceId: 'keys',
  channel: 0,
  controller: 21,
  value: 5,
  ageSeconds: 0,
};

async function renderWithKeyboard(element) {
  const runtime = await createTestStudio({ engine: 'silent' });
  const replayEvent = (event) => act(() => runtime.ports.midiPort.replayEvents(event));
  runtime.session.applyEdit((project) =>
    addQuickControl(project, { targetId: project.strips[0].id, param: 'pan' }),
  );
  await renderWithRuntime(runtime, element);
  replayEvent({ type: 'deviceAdded', device: { id: 'keys', name: 'Stage Keys', isBluetooth: false } });
  return { ...runtime, replayEvent };
}

test('a device shows that it is receiving, then rests', async () => {
  const { replayEvent } = await renderWithKeyboard(<MidiSettings />);
  replayEvent(KNOB_MOVE);
  expect(screen.getByText('USB · Receiving')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText('USB · Ready')).toBeOnTheScreen();
});

test('the switch turns a device off', async () => {
  await renderWithKeyboard(<MidiSettings />);
  await press('Stage Keys');
  expect(screen.getByText('USB · Off')).toBeOnTheScreen();
});

test('a found Bluetooth device connects on a tap', async () => {
  const { ports, replayEvent } = await renderWithKeyboard(<MidiSettings />);
  await press('Find Bluetooth devices');
  replayEvent({ type: 'peripheralFound', peripheral: { id: 'air', name: 'Air Keys' } });
  await press('Air Keys');
  expect(ports.midiPort.state.connectedIds).toEqual(['air']);
});

test('leaving Settings ends the search', async () => {
  const { ports } = await renderWithKeyboard(<MidiSettings />);
  await press('Find Bluetooth devices');
  screen.unmount();
  expect(ports.midiPort.state.isSearching).toBe(false);
});

test('Learn shows the controller that moves next', async () => {
  const { replayEvent } = await renderWithKeyboard(<QuickControlEditor onClose={jest.fn()} />);
  await press(/^MIDI learn/);
  replayEvent(KNOB_MOVE);
  expect(screen.getByText('CC 21')).toBeOnTheScreen();
});
