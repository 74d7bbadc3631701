// MidiTransport over the MIDI TurboModule.
import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { BluetoothSearchOutcome, MidiTransport } from '../midi/MidiPort';
import NativeMidi from './specs/NativeMidi';

const ANDROID_12_API_LEVEL = 31;

/** On iOS the system's own search screen asks. */
async function requestBluetoothPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(statuses).every((status) => status === RESULTS.GRANTED);
}

export const phoneMidiTransport: MidiTransport = {
  startListening(listener) {
    NativeMidi.onDeviceAdded((device) => listener({ type: 'deviceAdded', device }));
    NativeMidi.onDeviceRemoved((deviceId) => listener({ type: 'deviceRemoved', deviceId }));
    NativeMidi.onPeripheralFound((peripheral) => listener({ type: 'peripheralFound', peripheral }));
    NativeMidi.onSearchFailed(() => listener({ type: 'searchFailed' }));
    NativeMidi.onPacket(({ deviceId, bytes, epochMs }) =>
      listener({ type: 'packet', deviceId, bytes, ageSeconds: (Date.now() - epochMs) / 1000 }),
    );
    NativeMidi.startListening();
  },
  startBluetoothSearch: async () =>
    (await requestBluetoothPermission())
      ? (NativeMidi.startBluetoothSearch() as Promise<BluetoothSearchOutcome>)
      : 'permissionDenied',
  stopBluetoothSearch: () => NativeMidi.stopBluetoothSearch(),
  connectPeripheral: (peripheralId) => NativeMidi.connectPeripheral(peripheralId),
};
