// Decides the MIDI track, port, channel and pitch of every played note.
import type { ResolvedNote } from '../audio/engineJobs';
import type { SlicedTask } from '../core/slicing';
import { DRUM_CHANNEL, PITCHES_BY_ROLE } from '../midi/generalMidiDrums';
import { getSourceName, listPads, listTracks } from '../project/lookups';
import type { PadSlot, Project } from '../project/schema';
import { ROOT_PITCH } from '../sequencer/trackEvents';

const MELODIC_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];
const ROLE_PITCHES = Object.values(PITCHES_BY_ROLE).flat();
/** From the crash cymbal upwards, then from the bottom. */
const SPARE_PITCHES = Array.from({ length: 128 }, (_, index) => (index + 49) % 128).filter(
  (pitch) => !ROLE_PITCHES.includes(pitch),
);

export type MidiNote = Readonly<{ startTick: number; endTick: number; pitch: number; velocity: number }>;

/** No two notes of one pitch overlap. A port holds 15 melodic channels. */
export type MidiTrack = Readonly<{ name: string; port: number; channel: number; notes: readonly MidiNote[] }>;

/** A pad that is played in the Piano Roll, or a pitched pad with no drum role, keeps its pitches. */
function isPlayedAsDrum(project: Project, pad: PadSlot, notes: readonly ResolvedNote[]): boolean {
  const pitchedNotes =
    pad.role === 'other'
      ? notes
      : listTracks(project).flatMap((track) => (track.sourceId === pad.id ? track.notes : []));
  return pitchedNotes.every((note) => note.pitch === ROOT_PITCH);
}

/** Ends a note where the next of its pitch starts. Of two that start together, the longer one stays. */
function* separateNotes(
  notes: readonly ResolvedNote[],
  drumPitch: number | undefined,
): SlicedTask<MidiNote[]> {
  const separated: { -readonly [Key in keyof MidiNote]: MidiNote[Key] }[] = [];
  const latestByPitch = new Map<number, (typeof separated)[number]>();
  for (const note of notes) {
    const pitch = drumPitch ?? Math.round(note.pitch);
    const startTick = Math.max(0, Math.round(note.startTick));
    const endTick = Math.max(startTick + 1, Math.round(note.startTick + note.lengthTicks));
    const latest = latestByPitch.get(pitch);
    if (latest?.startTick === startTick) {
      latest.endTick = Math.max(latest.endTick, endTick);
    } else {
      if (latest) latest.endTick = Math.min(latest.endTick, startTick);
      const separatedNote = { startTick, endTick, pitch, velocity: Math.round(note.velocity) };
      separated.push(separatedNote);
      latestByPitch.set(pitch, separatedNote);
    }
    yield;
  }
  return separated;
}

/** `notes` are sorted by start. */
export function* arrangeMidiTracks(
  project: Project,
  notes: readonly ResolvedNote[],
): SlicedTask<MidiTrack[]> {
  const pads = new Map(listPads(project).map((pad) => [pad.id, pad]));
  const sourceIds = [...pads.keys(), ...project.instruments.map(({ id }) => id)];
  const notesBySource = new Map(sourceIds.map((id) => [id, [] as ResolvedNote[]]));
  for (const note of notes) {
    notesBySource.get(note.sourceId)?.push(note);
    yield;
  }
  const tracks: MidiTrack[] = [];
  const usedDrumPitches = new Set<number | undefined>();
  let melodicCount = 0;
  for (const [sourceId, sourceNotes] of notesBySource) {
    if (sourceNotes.length === 0) continue;
    const pad = pads.get(sourceId);
    const candidates =
      pad && isPlayedAsDrum(project, pad, sourceNotes)
        ? [...PITCHES_BY_ROLE[pad.role], ...SPARE_PITCHES]
        : [];
    // A drum that finds no free note gets a channel of its own, like an instrument.
    const drumPitch = candidates.find((pitch) => !usedDrumPitches.has(pitch));
    usedDrumPitches.add(drumPitch);
    const address =
      drumPitch === undefined
        ? {
            port: Math.floor(melodicCount / MELODIC_CHANNELS.length),
            channel: MELODIC_CHANNELS[melodicCount % MELODIC_CHANNELS.length] ?? 0,
          }
        : { port: 0, channel: DRUM_CHANNEL };
    if (drumPitch === undefined) melodicCount += 1;
    tracks.push({
      name: getSourceName(project, sourceId),
      ...address,
      notes: yield* separateNotes(sourceNotes, drumPitch),
    });
  }
  return tracks;
}
