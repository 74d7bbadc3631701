// The attached MIDI devices, and the route from their messages to live play and to Quick Controls.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findById } from '../../core/arrays';
import { createEmitter } from '../../core/emitter';
import type { MidiDevice, MidiEvent, MidiInputEvent } from '../../midi/MidiPort';
import type { Automation } from '../automation/createAutomation';
import type { Performance } from '../performance/createPerformance';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import { createBluetoothSearch, type BluetoothSearch } from './createBluetoothSearch';
import { createDevicePlayer, type DevicePlayer } from './createDevicePlayer';
import { createMidiLearn, type MidiLearn } from './createMidiLearn';

export type Midi = Readonly<{
  store: StoreApi<Readonly<{ devices: readonly MidiDevice[] }>>;
  bluetooth: BluetoothSearch;
  learn: MidiLearn;
  startListening(): void;
  /** Remembered by name in `disabledMidiDeviceNames`, because a device's id changes with each connection. */
  setDeviceEnabled(device: MidiDevice, isEnabled: boolean): void;
  /** Reports the id of an enabled device at each of its messages. Returns the function that unsubscribes. */
  subscribeToActivity(listener: (deviceId: string) => void): () => void;
}>;

type Services = Readonly<{ session: Session; performance: Performance; automation: Automation }>;

export function createMidi(context: ServiceContext, { session, performance, automation }: Services): Midi {
  const { messages, midiPort, settings } = context;
  const store = createStore<{ devices: readonly MidiDevice[] }>(() => ({ devices: [] }));
  const bluetooth = createBluetoothSearch(context);
  const learn = createMidiLearn(session, automation);
  const activity = createEmitter<string>();
  /** Only the devices that have sent something. */
  const players = new Map<string, DevicePlayer>();

  /** A latched arpeggio outlives its keys, so it ends once no device is left that could have started it. */
  function releaseDevice(deviceId: string): void {
    players.get(deviceId)?.releaseControls();
    if (players.delete(deviceId) && players.size === 0) performance.releaseAllNotes();
  }

  function removeDevice(deviceId: string): void {
    const { devices } = store.getState();
    const device = findById(devices, deviceId);
    releaseDevice(deviceId);
    store.setState({ devices: devices.filter((other) => other !== device) });
    if (device) messages.showToast(`${device.name} was disconnected.`);
  }

  function playEvent(event: MidiInputEvent): void {
    const device = findById(store.getState().devices, event.deviceId);
    if (!device || settings.store.getState().disabledMidiDeviceNames.includes(device.name)) return;
    const isLearned =
      event.type === 'controlChange' && learn.handleControlChange(event.controller, event.value);
    if (!isLearned && session.store.getState().project) {
      const player = players.get(device.id) ?? createDevicePlayer(session, performance);
      players.set(device.id, player);
      player.playEvent(event);
    }
    activity.emitEvent(device.id);
  }

  function handleEvent(event: MidiEvent): void {
    switch (event.type) {
      case 'deviceAdded':
        return store.setState(({ devices }) => ({ devices: [...devices, event.device] }));
      case 'deviceRemoved':
        return removeDevice(event.deviceId);
      case 'peripheralFound':
        return bluetooth.addPeripheral(event.peripheral);
      case 'searchFailed':
        return bluetooth.handleSearchFailure();
      default:
        return playEvent(event);
    }
  }

  return {
    store,
    bluetooth,
    learn,
    startListening: () => midiPort.startListening(handleEvent),
    subscribeToActivity: activity.subscribe,
    setDeviceEnabled({ name }, isEnabled) {
      const otherNames = settings.store.getState().disabledMidiDeviceNames.filter((other) => other !== name);
      settings.update({ disabledMidiDeviceNames: isEnabled ? otherNames : [...otherNames, name] });
      if (isEnabled) return;
      for (const device of store.getState().devices) if (device.name === name) releaseDevice(device.id);
    },
  };
}
