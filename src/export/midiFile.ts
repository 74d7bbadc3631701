// Writes a type 1 Standard MIDI File from the notes as the engine plays them.
import { writeMidi, type MidiEvent } from 'midi-file';
import type { ResolvedNote } from '../audio/engineJobs';
import type { SlicedTask } from '../core/slicing';
import { encodeUtf8 } from '../core/text';
import { TICKS_PER_QUARTER } from '../core/ticks';
import type { Project } from '../project/schema';
import { arrangeMidiTracks, type MidiTrack } from './midiTracks';

const FILE_HEADER_BYTES = 14;
const TRACK_HEADER_BYTES = 8;
const EVENTS_PER_SLICE = 128;
const MIDI_CLOCKS_PER_WHOLE_NOTE = 96;

function writeTracks(tracks: MidiEvent[][]): number[] {
  return writeMidi({
    header: { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_QUARTER },
    tracks,
  });
}

function listTempoEvents(
  { name, tempo, timeSig: [numerator, denominator] }: Project,
  endTick: number,
): MidiEvent[] {
  const metronome = MIDI_CLOCKS_PER_WHOLE_NOTE / denominator;
  return [
    { deltaTime: 0, type: 'trackName', text: encodeUtf8(name) },
    { deltaTime: 0, type: 'timeSignature', numerator, denominator, metronome, thirtyseconds: 8 },
    { deltaTime: 0, type: 'setTempo', microsecondsPerBeat: Math.round(60e6 / tempo) },
    { deltaTime: endTick, type: 'endOfTrack' },
  ];
}

function* listTrackEvents(
  { name, port, channel, notes }: MidiTrack,
  endTick: number,
): SlicedTask<MidiEvent[]> {
  const events: MidiEvent[] = [
    { deltaTime: 0, type: 'trackName', text: encodeUtf8(name) },
    { deltaTime: 0, type: 'portPrefix', port },
  ];
  // Sorted by end. It holds at most one note a pitch, so keeping it sorted is cheap.
  const soundingNotes: MidiTrack['notes'][number][] = [];
  let tick = 0;

  function addEvent(
    type: 'noteOn' | 'noteOff',
    eventTick: number,
    noteNumber: number,
    velocity: number,
  ): void {
    events.push({ deltaTime: eventTick - tick, type, channel, noteNumber, velocity });
    tick = eventTick;
  }

  function endNotesUpTo(lastTick: number): void {
    for (let note = soundingNotes[0]; note && note.endTick <= lastTick; note = soundingNotes[0]) {
      addEvent('noteOff', note.endTick, note.pitch, 0);
      soundingNotes.shift();
    }
  }

  for (const note of notes) {
    endNotesUpTo(note.startTick);
    addEvent('noteOn', note.startTick, note.pitch, note.velocity);
    soundingNotes.splice(soundingNotes.filter((other) => other.endTick <= note.endTick).length, 0, note);
    yield;
  }
  endNotesUpTo(Infinity);
  events.push({ deltaTime: Math.max(0, endTick - tick), type: 'endOfTrack' });
  return events;
}

/** midi-file copies its whole buffer for each long delta, so a track is encoded in slices and given one header. */
function* appendTrack(bytes: number[], events: readonly MidiEvent[]): SlicedTask<void> {
  const startOffset = bytes.length;
  bytes.push(...writeTracks([[]]).slice(FILE_HEADER_BYTES));
  for (let index = 0; index < events.length; index += EVENTS_PER_SLICE) {
    bytes.push(
      ...writeTracks([events.slice(index, index + EVENTS_PER_SLICE)]).slice(
        FILE_HEADER_BYTES + TRACK_HEADER_BYTES,
      ),
    );
    yield;
  }
  const length = bytes.length - startOffset - TRACK_HEADER_BYTES;
  [24, 16, 8, 0].forEach((shift, index) => {
    bytes[startOffset + 4 + index] = (length >>> shift) & 0xff;
  });
}

/** `notes` are sorted by start. Every track lasts at least `lengthTicks`. */
export function* createMidiFile(
  project: Project,
  notes: readonly ResolvedNote[],
  lengthTicks: number,
): SlicedTask<Uint8Array> {
  const tracks = yield* arrangeMidiTracks(project, notes);
  const bytes = writeTracks([[], ...tracks.map(() => [])]).slice(0, FILE_HEADER_BYTES);
  yield* appendTrack(bytes, listTempoEvents(project, lengthTicks));
  for (const track of tracks) yield* appendTrack(bytes, yield* listTrackEvents(track, lengthTicks));
  return Uint8Array.from(bytes);
}
