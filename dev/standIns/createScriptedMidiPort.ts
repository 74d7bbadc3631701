// The specification's MidiPort fake, which replays scripted events.
import type { BluetoothSearchOutcome, MidiEvent, MidiPort } from '../../src/midi/MidiPort';

export type ScriptedMidiPort = MidiPort &
  Readonly<{
    state: { searchOutcome: BluetoothSearchOutcome; isSearching: boolean; connectedIds: string[] };
    replayEvents(...events: MidiEvent[]): void;
  }>;

export function createScriptedMidiPort(): ScriptedMidiPort {
  const state: ScriptedMidiPort['state'] = {
    searchOutcome: 'searching',
    isSearching: false,
    connectedIds: [],
  };
  let listener: ((event: MidiEvent) => void) | undefined;
  return {
    state,
    replayEvents: (...events) => events.forEach((event) => listener?.(event)),
    startListening(nextListener) {
      listener = nextListener;
    },
    async startBluetoothSearch() {
      state.isSearching = state.searchOutcome === 'searching';
      return state.searchOutcome;
    },
    stopBluetoothSearch() {
      state.isSearching = false;
    },
    async connectPeripheral(peripheralId) {
      state.connectedIds.push(peripheralId);
    },
  };
}
