// The pitch that a track gives to a step that was never edited.
import { findById } from '../core/arrays';
import { wrapNumber } from '../core/numbers';
import { SEMITONES_PER_OCTAVE } from '../core/pitches';
import { KEY_NAMES } from '../core/scales';
import { TICKS_PER_STEP } from '../core/ticks';
import { isBassInstrument } from '../instruments/presets/presetCatalog';
import { PITCH_RANGE_SEMITONES } from '../project/limits';
import { getPattern, getTrack } from '../project/lookups';
import type { Pattern, Project } from '../project/schema';
import { listTrackEvents, ROOT_PITCH, type TrackEvent } from './trackEvents';

/** The lowest pitch of the octave that holds the key's root, in semitones from ROOT_PITCH: C2 and G3. */
const BASS_OCTAVE_START = -24;
const MELODY_OCTAVE_START = -5;

/** Returns the key's root in the instrument's register, or 0 for a pad. In semitones from ROOT_PITCH. */
export function getSourceRootPitch(project: Project, sourceId: string): number {
  const instrument = findById(project.instruments, sourceId);
  if (!instrument) return 0;
  const octaveStart = isBassInstrument(instrument) ? BASS_OCTAVE_START : MELODY_OCTAVE_START;
  return octaveStart + wrapNumber(KEY_NAMES.indexOf(project.key) - octaveStart, SEMITONES_PER_OCTAVE);
}

function listSourceEvents({ tracks, lengthSteps, swing }: Pattern, sourceId: string): TrackEvent[] {
  const track = tracks.find((candidate) => candidate.sourceId === sourceId);
  return track ? listTrackEvents(track, lengthSteps, swing) : [];
}

/** The last event up to `tick`, or else the first one. Of a chord, the lowest note. */
function findPrecedingEvent(events: readonly TrackEvent[], tick: number): TrackEvent | undefined {
  const preceding = events.filter(({ anchorTick }) => anchorTick <= tick).at(-1) ?? events[0];
  return events.find((event) => event.tick === preceding?.tick);
}

function findFirstSourceEvent({ patterns }: Project, sourceId: string): TrackEvent | undefined {
  for (const pattern of patterns) {
    const [event] = listSourceEvents(pattern, sourceId);
    if (event) return event;
  }
  return undefined;
}

function transposeIntoStepRange(semitones: number): number {
  const [minimum, maximum] = PITCH_RANGE_SEMITONES;
  if (semitones < minimum) return minimum + wrapNumber(semitones - minimum, SEMITONES_PER_OCTAVE);
  if (semitones > maximum) return maximum - wrapNumber(maximum - semitones, SEMITONES_PER_OCTAVE);
  return semitones;
}

/**
 * On an instrument: the pitch of the preceding note, else of its first note in any pattern, else the key's root.
 * On a pad: 0. In semitones from ROOT_PITCH.
 */
export function getNewStepPitch(project: Project, slot: number, trackId: string, index: number): number {
  const { kind, sourceId } = getTrack(project, slot, trackId);
  if (kind === 'pad') return 0;
  const event =
    findPrecedingEvent(listSourceEvents(getPattern(project, slot), sourceId), index * TICKS_PER_STEP) ??
    findFirstSourceEvent(project, sourceId);
  return event ? transposeIntoStepRange(event.pitch - ROOT_PITCH) : getSourceRootPitch(project, sourceId);
}
