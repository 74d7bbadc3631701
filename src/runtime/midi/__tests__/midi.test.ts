import { createTestRuntime, createTestStudio } from '../../../../test/support/createTestRuntime';
import { addTestClip } from '../../../../test/support/projectFixtures';
import { findFactoryPreset } from '../../../instruments/presets/factoryPresets';
import { addInstrument } from '../../../project/edits/instruments';
import { addQuickControl } from '../../../project/edits/quickControls';
import { findPad } from '../../../project/lookups';

const KEYBOARD = { id: 'keyboard', name: 'Keyboard', isBluetooth: false };
const SECOND_KEYBOARD = { id: 'second', name: 'Second', isBluetooth: true };
const PERIPHERAL = { id: '00:11', name: 'Air Keys' };

async function createStudio() {
  const studio = await createTestStudio();
  const { session, performance, ports, host } = studio;
  const { sound } = findFactoryPreset('va-init');
  const synthId = session.applyEdit((project) => addInstrument(project, 'Lead', sound)).value;
  performance.setInputTarget({ kind: 'source', sourceId: synthId });
  ports.midiPort.replayEvents(
    ...[KEYBOARD, SECOND_KEYBOARD].map((device) => ({ type: 'deviceAdded', device })),
  );
  const startedNotes = [];
  ports.audioEngine.subscribe(({ notes = [], type }) => {
    if (type === 'notes') startedNotes.push(...notes.filter(({ velocity }) => velocity > 0));
  });
  host.renderFrames(4800);
  function sendMessage(message) {
    ports.midiPort.replayEvents({ deviceId: KEYBOARD.id, channel: 0, ageSeconds: 0, ...message });
    host.renderFrames(512);
  }
  return {
    ...studio,
    synthId,
    startedNotes,
    sendMessage,
    pressKey: (pitch, fields) => sendMessage({ type: 'noteOn', pitch, velocity: 90, ...fields }),
    moveControl: (controller, value) => sendMessage({ type: 'controlChange', controller, value }),
    unplugKeyboard: () => ports.midiPort.replayEvents({ type: 'deviceRemoved', deviceId: KEYBOARD.id }),
    countLastingVoices() {
      host.renderFrames(96000);
      return ports.audioEngine.pollStatus().activeVoiceCount;
    },
  };
}

describe('playing', () => {
  test('a key plays the focused instrument with its velocity', async () => {
    const { pressKey, startedNotes, synthId } = await createStudio();
    pressKey(64);
    expect(startedNotes).toMatchObject([{ sourceId: synthId, pitch: 64, velocity: 90 }]);
  });

  test('General MIDI drum notes on channel 10 play the pads of their roles', async () => {
    const { pressKey, startedNotes, session } = await createStudio();
    [36, 38, 42, 46].forEach((pitch) => pressKey(pitch, { channel: 9 }));
    const roles = startedNotes.map(({ sourceId }) => findPad(session.getProject(), sourceId).role);
    expect(roles).toEqual(['kick', 'snare', 'closedHat', 'openHat']);
  });

  test('a note is recorded at its timestamp', async () => {
    const { settings, performance, playback, session, host, pressKey, synthId } = await createStudio();
    settings.update({ countInBars: 0, isRecordQuantized: false });
    performance.startRecording();
    host.renderFrames(48000);
    const expectedTick = playback.getHeardTick(0.25);
    pressKey(64, { ageSeconds: 0.25 });
    performance.stopRecording();
    const [note] = session.getProject().patterns[0].tracks.find(({ sourceId }) => sourceId === synthId).notes;
    expect(Math.abs(note.startTick - expectedTick)).toBeLessThanOrEqual(1);
  });

  test('the pedal holds a released key', async () => {
    const { pressKey, moveControl, sendMessage, countLastingVoices } = await createStudio();
    moveControl(64, 127);
    pressKey(60);
    sendMessage({ type: 'noteOff', pitch: 60 });
    expect(countLastingVoices()).toBe(1);
  });

  test('bend and modulation keep each other', async () => {
    const { performance, moveControl, sendMessage } = await createStudio();
    const setExpression = jest.spyOn(performance.input, 'setExpression');
    moveControl(1, 127);
    sendMessage({ type: 'pitchBend', bend: -1 });
    expect(setExpression).toHaveBeenLastCalledWith(-2, 1);
  });

  test('all-notes-off ends sustained notes', async () => {
    const { pressKey, moveControl, countLastingVoices } = await createStudio();
    moveControl(64, 127);
    pressKey(60);
    moveControl(123, 0);
    expect(countLastingVoices()).toBe(0);
  });
});

describe('devices', () => {
  test('a disconnect releases the notes and the pedal of that device only', async () => {
    const { pressKey, moveControl, unplugKeyboard, countLastingVoices } = await createStudio();
    moveControl(64, 127);
    pressKey(60);
    pressKey(67, { deviceId: SECOND_KEYBOARD.id });
    unplugKeyboard();
    expect(countLastingVoices()).toBe(1);
  });

  test('a disconnect ends a latched arpeggio', async () => {
    const { session, pressKey, unplugKeyboard, countLastingVoices } = await createStudio();
    session.applyEdit(
      (project) => void Object.assign(project.instruments.at(-1).arp, { on: true, latch: true }),
    );
    pressKey(60);
    unplugKeyboard();
    expect(countLastingVoices()).toBe(0);
  });

  test('a device that is switched off stays silent after it reconnects', async () => {
    const { midi, ports, pressKey, unplugKeyboard, startedNotes } = await createStudio();
    midi.setDeviceEnabled(KEYBOARD, false);
    unplugKeyboard();
    ports.midiPort.replayEvents({ type: 'deviceAdded', device: { ...KEYBOARD, id: 'again' } });
    pressKey(60, { deviceId: 'again' });
    expect(startedNotes).toEqual([]);
  });

  test('connecting a found peripheral ends the search', async () => {
    const { midi, ports } = await createTestRuntime();
    await midi.bluetooth.startSearch();
    ports.midiPort.replayEvents(...Array(2).fill({ type: 'peripheralFound', peripheral: PERIPHERAL }));
    expect(midi.bluetooth.store.getState().peripherals).toEqual([PERIPHERAL]);
    await midi.bluetooth.connectPeripheral(PERIPHERAL);
    expect(ports.midiPort.state).toMatchObject({ isSearching: false, connectedIds: [PERIPHERAL.id] });
  });

  test('a search that fails ends with a message', async () => {
    const { midi, ports, listMessageTexts } = await createStudio();
    await midi.bluetooth.startSearch();
    ports.midiPort.replayEvents({ type: 'searchFailed' });
    expect([midi.bluetooth.store.getState().isSearching, listMessageTexts()]).toEqual([
      false,
      [expect.stringContaining('search stopped')],
    ]);
  });

  test('a denied Bluetooth permission is explained, and USB devices still play', async () => {
    const { midi, ports, pressKey, startedNotes, listMessageTexts } = await createStudio();
    ports.midiPort.state.searchOutcome = 'permissionDenied';
    await midi.bluetooth.startSearch();
    pressKey(60);
    expect([listMessageTexts(), startedNotes.length]).toEqual([[expect.stringContaining('Allow Tactus')], 1]);
  });
});

describe('MIDI learn', () => {
  async function createStudioWithControls() {
    const studio = await createStudio();
    const targetId = studio.session.getProject().strips[0].id;
    const addresses = ['pan', 'volumeDb'].map((param) => ({ targetId, param }));
    studio.session.applyEdit((project) => addresses.forEach((address) => addQuickControl(project, address)));
    function learnController(index, controller) {
      studio.midi.learn.startLearning(addresses[index]);
      studio.moveControl(controller, 0);
    }
    learnController(0, 21);
    return { ...studio, learnController, getPan: () => studio.session.getProject().strips[0].pan };
  }

  test('a learned controller moves its Quick Control', async () => {
    const { moveControl, getPan } = await createStudioWithControls();
    moveControl(21, 127);
    expect(getPan()).toBe(1);
  });

  test('one sweep is one undo step', async () => {
    const { session, moveControl, getPan } = await createStudioWithControls();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    [90, 110, 127].forEach((value) => moveControl(21, value));
    jest.restoreAllMocks();
    session.undo();
    expect(getPan()).toBe(0);
  });

  async function recordControllerSweep() {
    const studio = await createStudioWithControls();
    studio.session.applyEdit((project) => void addTestClip(project, { lengthBars: 4 }));
    studio.automation.startRecording();
    for (const value of [0, 127]) {
      studio.host.renderFrames(24000);
      studio.moveControl(21, value);
    }
    return {
      ...studio,
      listValues: () => studio.session.getProject().automationLanes[0].points.map(({ value }) => value),
    };
  }

  test('a sweep is written to a lane when automation recording ends', async () => {
    const { playback, listValues } = await recordControllerSweep();
    playback.stop();
    expect(listValues()).toEqual(expect.arrayContaining([0, 1]));
  });

  test('a sweep that is recorded when the project closes is not written to the next one', async () => {
    const { projects, session } = await recordControllerSweep();
    await projects.createProject({ name: 'Second' });
    expect(session.store.getState()).toMatchObject({ canUndo: false, project: { automationLanes: [] } });
  });

  test('learning a controller takes it from the slot that had it', async () => {
    const { session, learnController } = await createStudioWithControls();
    learnController(1, 21);
    expect(session.getProject().quickControls[0].slots.map((slot) => slot.midiController)).toEqual([
      undefined,
      21,
    ]);
  });
});
