// A voice every 10 ms, from the engine's features, with what does not depend on the recording's level.
import { clampNumber } from '../core/numbers';
import { getQuantile } from './statistics';

export const FRAME_SECONDS = 0.01;

/** The layout that engine/analysis/VoiceFeaturesJob.cpp writes. */
const FEATURE_COUNT = 12;
const FIRST_BAND_INDEX = 4;
const VOICED_CLARITY = 0.6;
/** Quieter than this, relative to the loud parts or absolutely, a frame is silence. */
const SILENCE_BELOW_LOUD_DB = 35;
const SILENCE_DB = -75;
const BAND_FLOOR_BELOW_LOUD_DB = 20;

export type VoiceFrame = Readonly<{
  /** MIDI pitch, or 0 where the voice has none. */
  pitch: number;
  clarity: number;
  /** Relative to the recording's loud parts. */
  levelDb: number;
  /** The level of the highs relative to the whole: high on a consonant. */
  brightnessDb: number;
  /** The mean rise and fall of the bands across this frame. */
  riseDb: number;
  fallDb: number;
}>;

export function readVoiceFrames(values: Float32Array): VoiceFrame[] {
  const frameCount = values.length / FEATURE_COUNT;
  const getValue = (frame: number, index: number): number =>
    values[clampNumber(frame, 0, frameCount - 1) * FEATURE_COUNT + index] as number;
  const loudDb = getQuantile(
    Array.from({ length: frameCount }, (_, frame) => getValue(frame, 2)),
    0.95,
  );
  const getBandDb = (frame: number, index: number): number =>
    Math.max(getValue(frame, index), loudDb - BAND_FLOOR_BELOW_LOUD_DB);

  return Array.from({ length: frameCount }, (_, frame) => {
    const [clarity, levelDb] = [getValue(frame, 1), getValue(frame, 2)];
    let [riseDb, fallDb] = [0, 0];
    for (let index = FIRST_BAND_INDEX; index < FEATURE_COUNT; index += 1) {
      const changeDb =
        (getBandDb(frame + 1, index) - getBandDb(frame - 1, index)) / (FEATURE_COUNT - FIRST_BAND_INDEX);
      if (changeDb > 0) riseDb += changeDb;
      else fallDb -= changeDb;
    }
    const isVoiced =
      clarity > VOICED_CLARITY && levelDb > Math.max(loudDb - SILENCE_BELOW_LOUD_DB, SILENCE_DB);
    return {
      pitch: isVoiced ? getValue(frame, 0) : 0,
      clarity,
      levelDb: levelDb - loudDb,
      brightnessDb: getValue(frame, 3) - levelDb,
      riseDb,
      fallDb,
    };
  });
}

/** The median pitch of the voiced frames from `start` up to `end`, or 0 when there are none. */
export function getMedianPitch(frames: readonly VoiceFrame[], start: number, end: number): number {
  const pitches: number[] = [];
  for (let index = Math.max(0, start); index < Math.min(end, frames.length); index += 1) {
    const { pitch } = frames[index] as VoiceFrame;
    if (pitch === 0) continue;
    let slot = pitches.length;
    for (; slot > 0 && (pitches[slot - 1] as number) > pitch; slot -= 1)
      pitches[slot] = pitches[slot - 1] as number;
    pitches[slot] = pitch;
  }
  return pitches[pitches.length >> 1] ?? 0;
}
