// What the note onset network sees of a frame: its surroundings, relative to the note that would start there.
import { clampNumber } from '../core/numbers';
import { getMedianPitch, type VoiceFrame } from './voiceFrames';

const CONTEXT_OFFSETS = [-20, -14, -10, -7, -5, -3, -1, 1, 3, 5, 7, 10, 14, 20];
/** Frames on each side whose median pitches are compared: a slide, a short note, and a cycle of vibrato. */
const STEP_SPANS = [5, 10, 20];
const NOTE_SPAN = 12;
const SILENT_FRAME: VoiceFrame = {
  pitch: 0,
  clarity: 0,
  levelDb: -60,
  brightnessDb: 0,
  riseDb: 0,
  fallDb: 0,
};

/** From -1 to 1, steepest around 0. An octave counts as no distance, because it is usually a tracking error. */
function compressInterval(pitch: number, referencePitch: number): number {
  if (pitch === 0 || referencePitch === 0) return 0;
  const distance = pitch - referencePitch;
  const folded = Math.abs(Math.abs(distance) - 12) < 1 ? distance - 12 * Math.sign(distance) : distance;
  return folded / (Math.abs(folded) + 0.8);
}

/** Returns undefined where no pitch follows, so that no note can start. */
export function getNoteOnsetInputs(frames: readonly VoiceFrame[], index: number): number[] | undefined {
  const notePitch = getMedianPitch(frames, index + 2, index + NOTE_SPAN);
  if (notePitch === 0) return undefined;
  const centre = frames[index] ?? SILENT_FRAME;
  const noteFrame = frames[index + NOTE_SPAN / 2] ?? SILENT_FRAME;
  const inputs = [Math.max(-40, noteFrame.levelDb) / 20, Math.max(-40, centre.levelDb) / 20];
  for (const offset of CONTEXT_OFFSETS) {
    const { pitch, clarity, levelDb, brightnessDb, riseDb, fallDb } = frames[index + offset] ?? SILENT_FRAME;
    const interval = compressInterval(pitch, notePitch);
    const levelChangeDb = levelDb - noteFrame.levelDb;
    inputs.push(
      pitch > 0 ? 2 * clarity - 1 : -1,
      2 * interval,
      2 * Math.abs(interval) - 0.5,
      (2 * levelChangeDb) / (Math.abs(levelChangeDb) + 6),
      clampNumber((brightnessDb - noteFrame.brightnessDb) / 8, -2, 2),
      Math.sqrt(riseDb) - 1,
      Math.sqrt(fallDb) - 1,
    );
  }
  for (const span of STEP_SPANS) {
    const step = compressInterval(
      getMedianPitch(frames, index, index + span),
      getMedianPitch(frames, index - span, index),
    );
    inputs.push(2 * step, 3 * Math.abs(step) - 0.5);
  }
  return inputs;
}
