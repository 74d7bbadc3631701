// MidiTransport over Web MIDI. The computer's own settings pair Bluetooth controllers.
import type { MidiTransport, MidiTransportEvent } from '../../src/midi/MidiPort';

function followInputs(access: MIDIAccess, listener: (event: MidiTransportEvent) => void): void {
  const connectedIds = new Set<string>();

  function reportInput(input: MIDIInput): void {
    const deviceId = input.id;
    if (input.state === 'disconnected') {
      if (connectedIds.delete(deviceId)) listener({ type: 'deviceRemoved', deviceId });
      return;
    }
    if (connectedIds.has(deviceId)) return;
    connectedIds.add(deviceId);
    listener({
      type: 'deviceAdded',
      device: { id: deviceId, name: input.name ?? 'MIDI device', isBluetooth: false },
    });
    input.onmidimessage = ({ data, timeStamp }) =>
      listener({
        type: 'packet',
        deviceId,
        bytes: data ?? [],
        ageSeconds: (performance.now() - timeStamp) / 1000,
      });
  }

  access.inputs.forEach(reportInput);
  access.onstatechange = ({ port }) => port instanceof MIDIInput && reportInput(port);
}

export const browserMidiTransport: MidiTransport = {
  startListening(listener) {
    navigator.requestMIDIAccess().then(
      (access) => followInputs(access, listener),
      (error: unknown) => console.info('Web MIDI is not available:', error),
    );
  },
  startBluetoothSearch: async () => 'unsupported',
  stopBluetoothSearch: () => undefined,
  connectPeripheral: (peripheralId) => Promise.reject(new Error(`Web MIDI cannot connect '${peripheralId}'`)),
};
