// The search for Bluetooth MIDI devices.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findById } from '../../core/arrays';
import type { BluetoothPeripheral, BluetoothSearchOutcome } from '../../midi/MidiPort';
import type { ServiceContext } from '../ServiceContext';

const REFUSAL_TEXTS: Partial<Record<BluetoothSearchOutcome, string>> = {
  permissionDenied: 'Allow Tactus to find nearby devices, then search again.',
  bluetoothOff: 'Turn on Bluetooth, then search again.',
  locationOff: 'This phone finds Bluetooth devices only while Location is on.',
  unsupported: 'Bluetooth MIDI is not available on this device.',
};

type SearchState = Readonly<{
  isSearching: boolean;
  peripherals: readonly BluetoothPeripheral[];
  connectingId: string | undefined;
}>;

export type BluetoothSearch = Readonly<{
  store: StoreApi<SearchState>;
  /** Neither of these two rejects: a refusal or a failure becomes a message. */
  startSearch(): Promise<void>;
  connectPeripheral(peripheral: BluetoothPeripheral): Promise<void>;
  stopSearch(): void;
  addPeripheral(peripheral: BluetoothPeripheral): void;
  handleSearchFailure(): void;
}>;

export function createBluetoothSearch({ audioInput, messages, midiPort }: ServiceContext): BluetoothSearch {
  const store = createStore<SearchState>(() => ({
    isSearching: false,
    peripherals: [],
    connectingId: undefined,
  }));

  function stopSearch(): void {
    midiPort.stopBluetoothSearch();
    store.setState({ isSearching: false, peripherals: [] });
  }

  return {
    store,
    stopSearch,
    async startSearch() {
      const outcome = await messages.reportRejection(
        midiPort.startBluetoothSearch(),
        'The search could not start.',
      );
      store.setState({ isSearching: outcome === 'searching' });
      const text = outcome && REFUSAL_TEXTS[outcome];
      const action = { label: 'Settings', run: audioInput.openSystemSettings };
      if (text) messages.showToast(text, outcome === 'permissionDenied' ? action : undefined);
    },
    async connectPeripheral({ id, name }) {
      store.setState({ connectingId: id });
      await messages.reportRejection(
        midiPort.connectPeripheral(id).then(stopSearch),
        `${name} could not be connected.`,
      );
      store.setState({ connectingId: undefined });
    },
    handleSearchFailure() {
      stopSearch();
      messages.showToast('The search stopped. Turn Bluetooth off and on, then search again.');
    },
    addPeripheral(peripheral) {
      const { peripherals } = store.getState();
      if (!findById(peripherals, peripheral.id))
        store.setState({ peripherals: [...peripherals, peripheral] });
    },
  };
}
