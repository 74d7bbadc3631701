// Reads the flat numbers that the engine uses for its status and for lists of notes.
import type { EngineStatus, MeterReading, PlayedNote } from '../AudioEngine';
import type { ResolvedNote } from '../engineJobs';
import type { HandleTable } from './handleTable';
import { NOTE_ORIGINS, TRANSPORT_PHASES } from './protocol';

const HEADER_SIZE = 8;
const METER_RECORD = { type: 0, size: 9 };
const READOUT_RECORD = { type: 1, size: 3 };
const PLAYED_NOTE_SIZE = 5;
const LISTED_NOTE_SIZE = 6;

const SILENT_READING: MeterReading = { rms: [0, 0], peak: [0, 0], hold: [0, 0], maximum: 0 };

/** A channel's meter shows several nodes. Their powers add, and the highest peak stands for all. */
function addMeterRecord(
  reading: MeterReading,
  getValue: (index: number) => number,
  isClipOnly: boolean,
): MeterReading {
  const maximum = Math.max(reading.maximum, getValue(6));
  if (isClipOnly) return { ...reading, maximum };
  const { rms, peak, hold } = reading;
  return {
    rms: [Math.hypot(rms[0], getValue(0)), Math.hypot(rms[1], getValue(1))],
    peak: [Math.max(peak[0], getValue(2)), Math.max(peak[1], getValue(3))],
    hold: [Math.max(hold[0], getValue(4)), Math.max(hold[1], getValue(5))],
    maximum,
  };
}

/** The layout is written by Engine::readStatus: a header, meter and readout records, then the spectrum. */
export function decodeStatus(values: Float64Array, handles: HandleTable): EngineStatus {
  const getValue = (index: number): number => values[index] ?? 0;
  const meters = new Map<string, MeterReading>();
  const effectReadouts = new Map<string, number>();
  let offset = HEADER_SIZE;
  for (; values[offset] === METER_RECORD.type; offset += METER_RECORD.size) {
    const owner = handles.getOwner(getValue(offset + 1));
    const firstIndex = offset + 2;
    if (!owner) continue;
    const reading = meters.get(owner.documentId) ?? SILENT_READING;
    meters.set(
      owner.documentId,
      addMeterRecord(reading, (index) => getValue(firstIndex + index), owner.isClipOnly ?? false),
    );
  }
  for (; values[offset] === READOUT_RECORD.type; offset += READOUT_RECORD.size) {
    const effectId = handles.getOwner(getValue(offset + 1))?.documentId ?? '';
    const readout = getValue(offset + 2);
    if (Math.abs(readout) > Math.abs(effectReadouts.get(effectId) ?? 0))
      effectReadouts.set(effectId, readout);
  }
  return {
    phase: TRANSPORT_PHASES[getValue(0)] ?? 'stopped',
    positionTick: getValue(1),
    latencySeconds: getValue(2),
    sampleRate: getValue(3),
    previewSeconds: (values[4] ?? -1) < 0 ? undefined : getValue(4),
    activeVoiceCount: getValue(5),
    inputLatencySeconds: getValue(6),
    inputPeak: getValue(7),
    meters,
    effectReadouts,
    spectrumDb: Array.from(values.subarray(offset + 1)),
  };
}

/** The layout is written by Engine::postPlayedNotes. */
export function decodePlayedNotes(values: Float32Array, handles: HandleTable): PlayedNote[] {
  const notes: PlayedNote[] = [];
  for (let offset = 0; offset < values.length; offset += PLAYED_NOTE_SIZE) {
    const [handle = 0, pitch = 0, velocity = 0, tick = 0, origin = 0] = values.subarray(
      offset,
      offset + PLAYED_NOTE_SIZE,
    );
    const sourceId = handles.getOwner(handle)?.documentId ?? '';
    notes.push({ sourceId, pitch, velocity, tick, origin: NOTE_ORIGINS[origin] ?? 'sequence' });
  }
  return notes;
}

/** Pairs the starts and ends that the listEvents job writes. */
export function decodeListedNotes(values: Float32Array, handles: HandleTable): ResolvedNote[] {
  const notes: { -readonly [Field in keyof ResolvedNote]: ResolvedNote[Field] }[] = [];
  const soundingNotes = new Map<string, (typeof notes)[number]>();
  for (let offset = 0; offset < values.length; offset += LISTED_NOTE_SIZE) {
    const [handle = 0, wholeTicks = 0, fraction = 0, pitch = 0, velocity = 0, noteId = 0] = values.subarray(
      offset,
      offset + LISTED_NOTE_SIZE,
    );
    const tick = wholeTicks + fraction;
    const key = `${handle} ${noteId}`;
    const soundingNote = soundingNotes.get(key);
    if (soundingNote) {
      soundingNote.lengthTicks = tick - soundingNote.startTick;
      soundingNotes.delete(key);
    } else {
      const note = {
        sourceId: handles.getOwner(handle)?.documentId ?? '',
        startTick: tick,
        lengthTicks: 0,
        pitch,
        velocity,
      };
      soundingNotes.set(key, note);
      notes.push(note);
    }
  }
  return notes.sort((first, second) => first.startTick - second.startTick);
}
