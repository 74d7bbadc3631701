// The one implementation of MidiPort, over any MidiTransport.
import { clampNumber } from '../core/numbers';
import { createMidiParser, type MidiParser } from './createMidiParser';
import type { MidiPort, MidiTransport } from './MidiPort';

/** A greater age comes from a wrong device clock, not from a late delivery. */
const MAXIMUM_AGE_SECONDS = 0.5;

export function createMidiPort(transport: MidiTransport): MidiPort {
  const parsers = new Map<string, MidiParser>();
  return {
    ...transport,
    startListening: (listener) =>
      transport.startListening((event) => {
        if (event.type === 'deviceAdded') parsers.set(event.device.id, createMidiParser());
        if (event.type === 'deviceRemoved') parsers.delete(event.deviceId);
        if (event.type !== 'packet') return listener(event);
        const { deviceId, bytes } = event;
        const ageSeconds = clampNumber(event.ageSeconds, 0, MAXIMUM_AGE_SECONDS);
        parsers
          .get(deviceId)?.(bytes)
          .forEach((message) => listener({ ...message, deviceId, ageSeconds }));
      }),
  };
}
