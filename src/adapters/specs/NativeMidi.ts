// The MIDI TurboModule. It reports devices and raw bytes, and parses nothing.
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type NativeDevice = { id: string; name: string; isBluetooth: boolean };
type NativePeripheral = { id: string; name: string };
/** `epochMs` is the message's timestamp on the clock of Date.now(). */
type NativePacket = { deviceId: string; bytes: number[]; epochMs: number };

export interface Spec extends TurboModule {
  /** Opens every device that sends MIDI, now and whenever one is attached. */
  startListening(): void;
  /** Resolves with a BluetoothSearchOutcome. */
  startBluetoothSearch(): Promise<string>;
  stopBluetoothSearch(): void;
  connectPeripheral(peripheralId: string): Promise<void>;
  readonly onDeviceAdded: CodegenTypes.EventEmitter<NativeDevice>;
  readonly onDeviceRemoved: CodegenTypes.EventEmitter<string>;
  readonly onPacket: CodegenTypes.EventEmitter<NativePacket>;
  readonly onPeripheralFound: CodegenTypes.EventEmitter<NativePeripheral>;
  /** Android only: the scan failed to start after startBluetoothSearch had resolved. */
  readonly onSearchFailed: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMidi');
