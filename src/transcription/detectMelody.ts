// The notes of a hummed, sung or whistled recording.
import type { AudioEngine } from '../audio/AudioEngine';
import type { JobControls } from '../audio/engineJobs';
import type { TaskRunner } from '../core/slicing';
import NOTE_ONSET_WEIGHTS from './models/noteOnsets.json';
import { scoreNoteOnsets, segmentNotes, type DetectedNote } from './segmentNotes';
import { readVoiceFrames, type VoiceFrame } from './voiceFrames';

export const MAXIMUM_IDEA_SECONDS = 60;

export type AnalysisContext = Readonly<{ audioEngine: AudioEngine; taskRunner: TaskRunner }>;

export type DetectedMelody = Readonly<{
  notes: readonly DetectedNote[];
  /** The pitch every FRAME_SECONDS, or 0 where there is none. */
  contour: readonly number[];
  /** How far the singer is steadily above concert pitch, from -0.5 to 0.5. Subtract it before rounding a pitch. */
  tuningSemitones: number;
}>;

export async function extractVoiceFrames(
  audioEngine: AudioEngine,
  path: string,
  controls?: JobControls,
): Promise<VoiceFrame[]> {
  return readVoiceFrames(
    (
      await audioEngine.runJob(
        'extractVoiceFeatures',
        { path, maximumSeconds: MAXIMUM_IDEA_SECONDS },
        controls,
      )
    ).values,
  );
}

/** The mean of the notes' fractions as angles, so that -0.45 and 0.45 agree. Longer notes count for more. */
function estimateTuning(notes: readonly DetectedNote[]): number {
  const sumOver = (getPart: (angle: number) => number): number =>
    notes.reduce(
      (sum, note) =>
        sum + Math.sqrt(note.offsetSeconds - note.onsetSeconds) * getPart(2 * Math.PI * note.midiPitch),
      0,
    );
  return Math.atan2(sumOver(Math.sin), sumOver(Math.cos)) / (2 * Math.PI);
}

/** Reads the first MAXIMUM_IDEA_SECONDS. Nothing is snapped to a grid or a key. */
export async function detectMelody(
  { audioEngine, taskRunner }: AnalysisContext,
  path: string,
  controls?: JobControls,
): Promise<DetectedMelody> {
  const frames = await extractVoiceFrames(audioEngine, path, controls);
  const notes = segmentNotes(frames, await taskRunner.runTask(scoreNoteOnsets(frames, NOTE_ONSET_WEIGHTS)));
  return { notes, contour: frames.map((frame) => frame.pitch), tuningSemitones: estimateTuning(notes) };
}
