import fc from 'fast-check';
import { createMidiParser } from '../createMidiParser';
import { createMidiPort } from '../createMidiPort';

const parseBytes = (...bytes) => createMidiParser()(bytes);
const MIDDLE_C = { type: 'noteOn', channel: 0, pitch: 60, velocity: 100 };

test('a note-on carries its channel', () => {
  expect(parseBytes(0x93, 60, 100)).toEqual([{ ...MIDDLE_C, channel: 3 }]);
});

test('a note-on with velocity 0 is a note-off', () => {
  expect(parseBytes(0x90, 60, 0)).toEqual([{ type: 'noteOff', channel: 0, pitch: 60 }]);
});

test('running status repeats the last status', () => {
  expect(parseBytes(0x90, 60, 100, 64, 100)).toEqual([MIDDLE_C, { ...MIDDLE_C, pitch: 64 }]);
});

test('real-time bytes inside a message are skipped', () => {
  expect(parseBytes(0x90, 0xf8, 60, 0xfe, 100)).toEqual([MIDDLE_C]);
});

test('system exclusive data is skipped and ends running status', () => {
  expect(parseBytes(0x90, 60, 100, 0xf0, 1, 2, 3, 0xf7, 64, 100)).toEqual([MIDDLE_C]);
});

test('a one-byte message does not shift the next message', () => {
  expect(parseBytes(0xc0, 5, 0x90, 60, 100)).toEqual([MIDDLE_C]);
});

test('pitch bend runs from -1 through 0 to 1', () => {
  expect(parseBytes(0xe0, 0, 0, 0, 64, 127, 127).map(({ bend }) => bend)).toEqual([-1, 0, 1]);
});

test('any bytes give the same messages however they are split', () => {
  const property = fc.property(fc.array(fc.uint8Array()), (packets) => {
    const parse = createMidiParser();
    expect(packets.flatMap(parse)).toEqual(parseBytes(...packets.flatMap((packet) => [...packet])));
  });
  fc.assert(property, { seed: 1 });
});

test('the packets of two devices do not mix', () => {
  const events = [];
  const createPacket = (deviceId, bytes) => ({ type: 'packet', deviceId, bytes, ageSeconds: 0.01 });
  const script = [
    ...['first', 'second'].map((id) => ({ type: 'deviceAdded', device: { id } })),
    createPacket('first', [0x90, 60]),
    createPacket('second', [0xb0, 1]),
    createPacket('first', [100]),
  ];
  createMidiPort({ startListening: (listener) => script.forEach(listener) }).startListening((event) =>
    events.push(event),
  );
  expect(events.slice(2)).toEqual([{ ...MIDDLE_C, deviceId: 'first', ageSeconds: 0.01 }]);
});
