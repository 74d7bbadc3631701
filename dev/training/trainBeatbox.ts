// Trains the beatbox hit network and prints its cross-validated scores.
import { createRandomSource } from '../../src/core/random';
import { DRUM_LABELS, findHits, labelHits, type DrumLabel } from '../../src/transcription/classifyHits';
import { describeCandidates, measureOnsets, type MeasuredOnset } from '../../src/transcription/hitCandidates';
import type { NetworkWeights } from '../../src/transcription/network';
import type { Workspace } from '../cli/workspace';
import {
  computeFMeasure,
  crossValidate,
  isSameOnset,
  readManifest,
  writeModel,
  type Recording,
} from './crossValidation';
import { trainNetwork, type Example } from './trainNetwork';

const OPTIONS = {
  hiddenCount: 24,
  stepCount: 250_000,
  learningRate: 0.01,
  weightDecay: 0.002,
  inputNoise: 1,
};
const MICROPHONE_COUNT = 8;
const LARGEST_TILT_DB = 12;

type Hit = Readonly<{ onsetSeconds: number; label: DrumLabel }>;
type Beatbox = Recording & Readonly<{ events: Hit[]; unscoredOnsetsSeconds?: number[] }>;
type AnalysedBeatbox = Beatbox & Readonly<{ onsets: MeasuredOnset[] }>;

/** Breaths and effects, which the annotators marked as neither a hit nor a mistake. */
function isUnscored({ events, unscoredOnsetsSeconds = [] }: Beatbox, onsetSeconds: number): boolean {
  const isNear = (seconds: number): boolean => isSameOnset({ onsetSeconds }, { onsetSeconds: seconds });
  return unscoredOnsetsSeconds.some(isNear) && !events.some((event) => isNear(event.onsetSeconds));
}

/** The same take through a microphone with more or less bass and treble. */
function changeMicrophone(onsets: readonly MeasuredOnset[], random: () => number): MeasuredOnset[] {
  const [bassDb, trebleDb] = [LARGEST_TILT_DB * (2 * random() - 1.3), LARGEST_TILT_DB * (random() - 0.5)];
  const getGainDb = (band: number): number => bassDb * Math.max(0, 1 - band / 3) + trebleDb * (band / 11);
  return onsets.map((onset) => ({
    ...onset,
    windows: onset.windows.map((window) => window.map((levelDb, band) => levelDb + getGainDb(band))),
  }));
}

/** Of the candidates near an annotated hit, the strongest is that hit. */
function createExamples(recording: AnalysedBeatbox, onsets: readonly MeasuredOnset[]): Example[] {
  const labels = new Map(
    recording.events.map((event) => {
      const nearOnsets = onsets.filter(({ seconds }) => isSameOnset(event, { onsetSeconds: seconds }));
      return [nearOnsets.sort((first, second) => second.strength - first.strength)[0]?.seconds, event.label];
    }),
  );
  return describeCandidates(onsets)
    .filter(({ seconds }) => !isUnscored(recording, seconds))
    .map(({ seconds, inputs }) => ({
      inputs,
      targets: [undefined, ...DRUM_LABELS].map((label) => Number(labels.get(seconds) === label)),
    }));
}

function trainOnRecordings(recordings: readonly AnalysedBeatbox[]): NetworkWeights {
  const random = createRandomSource(1);
  const examples = recordings.flatMap((recording) =>
    Array.from({ length: MICROPHONE_COUNT }, () =>
      createExamples(recording, changeMicrophone(recording.onsets, random)),
    ).flat(),
  );
  return trainNetwork(examples, OPTIONS);
}

function scoreBeatbox(recording: AnalysedBeatbox, weights: NetworkWeights): Record<string, number> {
  const hits = labelHits(findHits(describeCandidates(recording.onsets), weights)).filter(
    (hit) => !isUnscored(recording, hit.onsetSeconds),
  );
  return {
    labelledF: computeFMeasure<Hit>(recording.events, hits, (first, second) => first.label === second.label),
    onsetF: computeFMeasure<Hit>(recording.events, hits, () => true),
  };
}

export async function trainBeatbox(workspace: Workspace): Promise<void> {
  const recordings: AnalysedBeatbox[] = [];
  for (const beatbox of readManifest<Beatbox>('beatbox')) {
    recordings.push({
      ...beatbox,
      onsets: await measureOnsets(
        workspace.runtime.ports.audioEngine,
        (await workspace.importAudio(beatbox.file)).filePath,
        Infinity,
      ),
    });
  }
  console.log(
    'Beatbox, cross-validated over performers:',
    crossValidate(recordings, trainOnRecordings, scoreBeatbox),
  );
  writeModel('hits', trainOnRecordings(recordings));
}
