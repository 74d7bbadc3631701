// Parses one device's MIDI 1.0 byte stream, however it is split into packets.
import type { MidiMessage } from './MidiPort';

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PITCH_BEND = 0xe0;
const FIRST_STATUS_BYTE = 0x80;
const FIRST_SYSTEM_BYTE = 0xf0;
const FIRST_REAL_TIME_BYTE = 0xf8;
const BEND_CENTER = 8192;

export type MidiParser = (bytes: Iterable<number>) => MidiMessage[];

/** Undefined for the messages that the app ignores: pressure and program changes. */
function decodeMessage(status: number, first: number, second: number): MidiMessage | undefined {
  const channel = status & 0x0f;
  const kind = status & 0xf0;
  if (kind === NOTE_ON && second > 0) return { type: 'noteOn', channel, pitch: first, velocity: second };
  if (kind === NOTE_ON || kind === NOTE_OFF) return { type: 'noteOff', channel, pitch: first };
  if (kind === CONTROL_CHANGE) return { type: 'controlChange', channel, controller: first, value: second };
  if (kind !== PITCH_BEND) return undefined;
  const offset = (second << 7) + first - BEND_CENTER;
  return { type: 'pitchBend', channel, bend: offset / (offset > 0 ? BEND_CENTER - 1 : BEND_CENTER) };
}

export function createMidiParser(): MidiParser {
  /** Undefined inside system exclusive and system common messages, whose data is skipped. */
  let runningStatus: number | undefined;
  let firstDataByte: number | undefined;

  return (bytes) => {
    const messages: MidiMessage[] = [];
    for (const byte of bytes) {
      // Real-time bytes may stand anywhere, even inside another message.
      if (byte >= FIRST_REAL_TIME_BYTE) continue;
      if (byte >= FIRST_STATUS_BYTE) {
        runningStatus = byte < FIRST_SYSTEM_BYTE ? byte : undefined;
        firstDataByte = undefined;
      } else if (firstDataByte === undefined) {
        firstDataByte = byte;
      } else {
        // Every decoded message has two data bytes. The one-byte messages are ignored however they pair up.
        const message = runningStatus && decodeMessage(runningStatus, firstDataByte, byte);
        if (message) messages.push(message);
        firstDataByte = undefined;
      }
    }
    return messages;
  };
}
