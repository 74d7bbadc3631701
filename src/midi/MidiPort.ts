// The port to MIDI controllers, and the byte transport that it is built on.

export type MidiDevice = Readonly<{ id: string; name: string; isBluetooth: boolean }>;

/** A Bluetooth LE device in range. Connecting it adds a MidiDevice. */
export type BluetoothPeripheral = Readonly<{ id: string; name: string }>;

/** `channel` is 0-15, `bend` runs from -1 to 1, and the other values are 0-127. */
export type MidiMessage = Readonly<
  { channel: number } & (
    | { type: 'noteOn'; pitch: number; velocity: number }
    | { type: 'noteOff'; pitch: number }
    | { type: 'controlChange'; controller: number; value: number }
    | { type: 'pitchBend'; bend: number }
  )
>;

type ConnectionEvent = Readonly<
  | { type: 'deviceAdded'; device: MidiDevice }
  | { type: 'deviceRemoved'; deviceId: string }
  | { type: 'peripheralFound'; peripheral: BluetoothPeripheral }
  | { type: 'searchFailed' }
>;

/** `ageSeconds` is the time since the message's timestamp. */
type Arrival = Readonly<{ deviceId: string; ageSeconds: number }>;

export type MidiInputEvent = MidiMessage & Arrival;
export type MidiEvent = ConnectionEvent | MidiInputEvent;
export type MidiTransportEvent =
  ConnectionEvent | (Readonly<{ type: 'packet'; bytes: Iterable<number> }> & Arrival);

/** `searching` reports peripherals until it is stopped. `finished` means that the system shows its own screen. */
export type BluetoothSearchOutcome =
  'searching' | 'finished' | 'permissionDenied' | 'bluetoothOff' | 'locationOff' | 'unsupported';

type MidiSource<Event> = Readonly<{
  /** Call it once. Devices that are attached already are reported as added. */
  startListening(listener: (event: Event) => void): void;
  /** Asks for the permission when it is undecided. */
  startBluetoothSearch(): Promise<BluetoothSearchOutcome>;
  stopBluetoothSearch(): void;
  connectPeripheral(peripheralId: string): Promise<void>;
}>;

export type MidiPort = MidiSource<MidiEvent>;
export type MidiTransport = MidiSource<MidiTransportEvent>;
