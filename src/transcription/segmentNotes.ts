// Cuts a voice into notes.
import type { SlicedTask } from '../core/slicing';
import { classifyInputs, type NetworkWeights } from './network';
import { getNoteOnsetInputs } from './noteOnsetInputs';
import { convertLevelToVelocity, getQuantile } from './statistics';
import { FRAME_SECONDS, getMedianPitch, type VoiceFrame } from './voiceFrames';

/** `midiPitch` is as sung, with its fraction. */
export type DetectedNote = Readonly<{
  onsetSeconds: number;
  offsetSeconds: number;
  midiPitch: number;
  velocity: number;
}>;

/** The network runs on every second frame, since an onset is only defined to some tens of milliseconds. */
export const ONSET_STRIDE_FRAMES = 2;
export const ONSET_THRESHOLD = 0.28;
const ONSET_SPACING_FRAMES = 6;
/** A note ends after this long without a pitch. */
const LONGEST_GAP_FRAMES = 6;
const SHORTEST_NOTE_FRAMES = 5;
/** Pitched sound this long is a note even when the network saw no start. */
const SHORTEST_UNMARKED_NOTE_FRAMES = 16;
/** Noise has moments that look periodic, but never this clearly. */
const MINIMUM_NOTE_CLARITY = 0.75;

/** For each frame, the probability that a note starts on it. */
export function* scoreNoteOnsets(
  frames: readonly VoiceFrame[],
  weights: NetworkWeights,
): SlicedTask<number[]> {
  const scores = Array<number>(frames.length).fill(0);
  for (let index = 0; index < frames.length; index += ONSET_STRIDE_FRAMES) {
    const inputs = getNoteOnsetInputs(frames, index);
    scores[index] = inputs ? (classifyInputs(weights, inputs)[1] ?? 0) : 0;
    if (index % 16 === 0) yield;
  }
  return scores;
}

/** Each onset is the centre of mass of a peak. */
function pickOnsets(scores: readonly number[], threshold: number): number[] {
  const getScore = (index: number): number => scores[index] ?? 0;
  const smoothed = scores.map((score, index) =>
    score > 0
      ? score / 2 + (getScore(index - ONSET_STRIDE_FRAMES) + getScore(index + ONSET_STRIDE_FRAMES)) / 4
      : 0,
  );
  return smoothed.flatMap((score, index) => {
    if (score < threshold) return [];
    for (let distance = 1; distance <= ONSET_SPACING_FRAMES; distance += 1) {
      if ((smoothed[index - distance] ?? 0) >= score || (smoothed[index + distance] ?? 0) > score) return [];
    }
    const [before, after] = [getScore(index - ONSET_STRIDE_FRAMES), getScore(index + ONSET_STRIDE_FRAMES)];
    return [index + (ONSET_STRIDE_FRAMES * (after - before)) / (before + getScore(index) + after)];
  });
}

/** The runs of pitched frames from `start` up to `end`, bridging short gaps. */
function listVoicedRuns(
  frames: readonly VoiceFrame[],
  start: number,
  end: number,
): { start: number; end: number }[] {
  const runs: { start: number; end: number }[] = [];
  for (let index = start; index < end; index += 1) {
    if (!frames[index]?.pitch) continue;
    const last = runs[runs.length - 1];
    if (last && index - last.end < LONGEST_GAP_FRAMES) last.end = index + 1;
    else runs.push({ start: index, end: index + 1 });
  }
  return runs;
}

/** The mean of the frames near the median, which leaves out a scoop and averages a vibrato. */
function measureNotePitch(frames: readonly VoiceFrame[], start: number, end: number): number {
  const median = getMedianPitch(frames, start, Math.min(end, start + 150));
  const nearPitches = frames
    .slice(start, end)
    .flatMap(({ pitch }) => (Math.abs(pitch - median) < 1.2 ? [pitch] : []));
  return nearPitches.reduce((sum, pitch) => sum + pitch, 0) / nearPitches.length;
}

export function segmentNotes(
  frames: readonly VoiceFrame[],
  scores: readonly number[],
  threshold = ONSET_THRESHOLD,
): DetectedNote[] {
  const onsets = pickOnsets(scores, threshold);
  const spans = [undefined, ...onsets].flatMap((onset, index) =>
    listVoicedRuns(frames, Math.round(onset ?? 0), Math.round(onsets[index] ?? frames.length)).flatMap(
      (run, runIndex) => {
        const isMarked = onset !== undefined && runIndex === 0;
        const runFrames = frames.slice(run.start, run.end);
        if (runFrames.length < (isMarked ? SHORTEST_NOTE_FRAMES : SHORTEST_UNMARKED_NOTE_FRAMES)) return [];
        if (
          getQuantile(
            runFrames.map((frame) => frame.clarity),
            0.6,
          ) < MINIMUM_NOTE_CLARITY
        )
          return [];
        return [
          {
            ...run,
            onset: isMarked ? onset : run.start,
            levelDb: getQuantile(
              runFrames.map((frame) => frame.levelDb),
              0.8,
            ),
          },
        ];
      },
    ),
  );
  const loudestDb = Math.max(...spans.map((span) => span.levelDb));
  return spans.map(({ onset, start, end, levelDb }) => ({
    onsetSeconds: Math.max(0, onset) * FRAME_SECONDS,
    offsetSeconds: end * FRAME_SECONDS,
    midiPitch: measureNotePitch(frames, start, end),
    velocity: convertLevelToVelocity(levelDb, loudestDb),
  }));
}
