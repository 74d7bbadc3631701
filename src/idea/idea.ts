// An idea: a recording and the notes or hits that were detected in it.
import { estimateTempo } from '../library/tempoEstimation';
import type { Sample } from '../project/schema';
import { DRUM_LABELS, type DetectedHit } from '../transcription/classifyHits';
import type { DetectedMelody } from '../transcription/detectMelody';

const HIT_SECONDS = 0.08;

export type IdeaMode = 'drums' | 'melody';

export type IdeaEvent = Readonly<{
  id: number;
  onsetSeconds: number;
  durationSeconds: number;
  /** A MIDI pitch in a melody; an index of DRUM_LABELS in drums. */
  row: number;
  velocity: number;
}>;

/** Maps a recording's seconds to musical time. `originSeconds` is the first beat of the first bar. */
export type IdeaTiming = Readonly<{ originSeconds: number; tempoBpm: number }>;

export type IdeaRecording = Readonly<{
  sample: Sample;
  /** Absent for a free recording. */
  metronomeTiming?: IdeaTiming;
}>;

export type Idea = IdeaRecording &
  Readonly<{
    mode: IdeaMode;
    /** Sorted by onset. */
    events: readonly IdeaEvent[];
    /** The pitch every FRAME_SECONDS, moved to concert tuning, or 0 where there is none. Empty for drums. */
    contour: readonly number[];
    /** Absent over the metronome, and with too few events. */
    estimatedTempoBpm?: number;
  }>;

function createIdea(
  recording: IdeaRecording,
  mode: IdeaMode,
  detectedEvents: readonly IdeaEvent[],
  contour: readonly number[],
): Idea {
  const { sample, metronomeTiming } = recording;
  if (metronomeTiming) {
    // What was heard during the count-in is dropped, except for a start up to a sixteenth note early.
    const earliestSeconds = metronomeTiming.originSeconds - 15 / metronomeTiming.tempoBpm;
    const events = detectedEvents.filter((event) => event.onsetSeconds >= earliestSeconds);
    return { sample, metronomeTiming, mode, events, contour };
  }
  const accents = detectedEvents.map((event) => ({ seconds: event.onsetSeconds, strength: event.velocity }));
  return { sample, mode, events: detectedEvents, contour, estimatedTempoBpm: estimateTempo(accents) };
}

export function createMelodyIdea(
  recording: IdeaRecording,
  { notes, contour, tuningSemitones }: DetectedMelody,
): Idea {
  const events = notes.map(({ onsetSeconds, offsetSeconds, midiPitch, velocity }, id) => ({
    id,
    onsetSeconds,
    durationSeconds: offsetSeconds - onsetSeconds,
    row: Math.round(midiPitch - tuningSemitones),
    velocity,
  }));
  return createIdea(
    recording,
    'melody',
    events,
    contour.map((pitch) => (pitch === 0 ? 0 : pitch - tuningSemitones)),
  );
}

export function createDrumIdea(recording: IdeaRecording, hits: readonly DetectedHit[]): Idea {
  const events = hits.map(({ onsetSeconds, label, velocity }, id) => ({
    id,
    onsetSeconds,
    durationSeconds: HIT_SECONDS,
    row: DRUM_LABELS.indexOf(label),
    velocity,
  }));
  return createIdea(recording, 'drums', events, []);
}

export function replaceEvent(idea: Idea, event: IdeaEvent): Idea {
  const events = idea.events.map((other) => (other.id === event.id ? event : other));
  return { ...idea, events: events.sort((first, second) => first.onsetSeconds - second.onsetSeconds) };
}

export function removeEvent(idea: Idea, eventId: number): Idea {
  return { ...idea, events: idea.events.filter((event) => event.id !== eventId) };
}
