// Trains the note onset network and prints its cross-validated score.
import type { SlicedTask } from '../../src/core/slicing';
import { extractVoiceFrames } from '../../src/transcription/detectMelody';
import type { NetworkWeights } from '../../src/transcription/network';
import { getNoteOnsetInputs } from '../../src/transcription/noteOnsetInputs';
import { ONSET_THRESHOLD, scoreNoteOnsets, segmentNotes } from '../../src/transcription/segmentNotes';
import { FRAME_SECONDS, type VoiceFrame } from '../../src/transcription/voiceFrames';
import type { Workspace } from '../cli/workspace';
import { encodeWav } from '../storage/wavBytes';
import { computeFMeasure, crossValidate, readManifest, writeModel, type Recording } from './crossValidation';
import { createRandomVoice, synthesizeVoice, VOICE_SAMPLE_RATE, type VoiceNote } from './synthesizeVoice';
import { trainNetwork, type Example } from './trainNetwork';

const OPTIONS = {
  hiddenCount: 24,
  stepCount: 700_000,
  learningRate: 0.004,
  weightDecay: 0.0006,
  inputNoise: 0.8,
};
const SYNTHESIZED_VOICE_COUNT = 9;
const TARGET_SPREAD_SECONDS = 0.028;
/** Each recording is also heard slower and faster. */
const TIME_SCALES = [0.8, 1, 1.25];

type Singing = Recording & Readonly<{ notes: VoiceNote[]; secondAnnotatorNotes: VoiceNote[] }>;
type AnalysedSinging = Singing & Readonly<{ frames: VoiceFrame[]; examples: Example[] }>;

/** A frame's target is how near it is to an onset, averaged over the annotators. */
function createExamples(
  frames: readonly VoiceFrame[],
  annotations: readonly (readonly VoiceNote[])[],
  timeScale: number,
): Example[] {
  const scaledFrames = Array.from(
    { length: Math.floor((frames.length - 1) * timeScale) },
    (_, index) => frames[Math.round(index / timeScale)] as VoiceFrame,
  );
  return scaledFrames.flatMap((_, index) => {
    const inputs = getNoteOnsetInputs(scaledFrames, index);
    const getNearness = (notes: readonly VoiceNote[]): number =>
      Math.exp(
        -0.5 *
          (Math.min(...notes.map((note) => Math.abs(note.onsetSeconds * timeScale - index * FRAME_SECONDS))) /
            TARGET_SPREAD_SECONDS) **
            2,
      );
    const target = annotations.reduce((sum, notes) => sum + getNearness(notes), 0) / annotations.length;
    return inputs ? [{ inputs, targets: [1 - target, target] }] : [];
  });
}

function finishTask<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

function scoreSinging({ frames, notes }: AnalysedSinging, weights: NetworkWeights): Record<string, number> {
  const scores = finishTask(scoreNoteOnsets(frames, weights));
  const getNoteF = (threshold: number): number =>
    computeFMeasure(
      notes,
      segmentNotes(frames, scores, threshold),
      (first, second) => Math.abs(first.midiPitch - second.midiPitch) <= 0.5,
    );
  return {
    noteF: getNoteF(ONSET_THRESHOLD),
    noteFAtLowerThreshold: getNoteF(ONSET_THRESHOLD - 0.07),
    noteFAtHigherThreshold: getNoteF(ONSET_THRESHOLD + 0.07),
    onsetF: computeFMeasure(notes, segmentNotes(frames, scores), () => true),
  };
}

export async function trainMelody(workspace: Workspace): Promise<void> {
  const { audioEngine, fileSystem } = workspace.runtime.ports;
  const recordings: AnalysedSinging[] = [];
  for (const singing of readManifest<Singing>('melody')) {
    const frames = await extractVoiceFrames(
      audioEngine,
      (await workspace.importAudio(singing.file)).filePath,
    );
    const annotations = [singing.notes, singing.notes, singing.secondAnnotatorNotes];
    recordings.push({
      ...singing,
      frames,
      examples: TIME_SCALES.flatMap((timeScale) => createExamples(frames, annotations, timeScale)),
    });
  }
  const synthesizedExamples: Example[][] = [];
  for (let seed = 1; seed <= SYNTHESIZED_VOICE_COUNT; seed += 1) {
    const { notes, style } = createRandomVoice(seed);
    await fileSystem.writeBytes(
      'voice.wav',
      encodeWav([synthesizeVoice(notes, style, seed)], VOICE_SAMPLE_RATE),
    );
    synthesizedExamples.push(createExamples(await extractVoiceFrames(audioEngine, 'voice.wav'), [notes], 1));
  }

  const train = (trainingSet: readonly AnalysedSinging[]): NetworkWeights =>
    trainNetwork([...trainingSet.map(({ examples }) => examples), ...synthesizedExamples].flat(), OPTIONS);
  console.log('Melody, cross-validated over performers:', crossValidate(recordings, train, scoreSinging));
  writeModel('noteOnsets', train(recordings));
}
