// Reads exported MIDI files.
import { parseMidi } from 'midi-file';

type ReadNote = { startTick: number; lengthTicks: number; pitch: number; velocity: number };

/** Throws unless note-on and note-off alternate for each pitch of a track. The tempo track is left out. */
export function readMidiTracks(bytes: Uint8Array) {
  return parseMidi(bytes)
    .tracks.slice(1)
    .map((events) => {
      const track = { name: '', port: 0, channel: 0, notes: [] as ReadNote[] };
      const soundingNotes = new Map<number, ReadNote>();
      let tick = 0;
      for (const event of events) {
        tick += event.deltaTime;
        if (event.type === 'trackName') track.name = Buffer.from(event.text, 'latin1').toString('utf8');
        if (event.type === 'portPrefix') track.port = event.port;
        if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
        const sounding = soundingNotes.get(event.noteNumber);
        if ((event.type === 'noteOff') !== Boolean(sounding))
          throw new Error(`Unexpected ${event.type} at tick ${tick}`);
        if (sounding) {
          sounding.lengthTicks = tick - sounding.startTick;
          soundingNotes.delete(event.noteNumber);
        } else {
          const note = { startTick: tick, lengthTicks: 0, pitch: event.noteNumber, velocity: event.velocity };
          soundingNotes.set(event.noteNumber, note);
          track.notes.push(note);
          track.channel = event.channel;
        }
      }
      if (soundingNotes.size > 0) throw new Error(`Track ${track.name} ends with a sounding note`);
      return track;
    });
}
