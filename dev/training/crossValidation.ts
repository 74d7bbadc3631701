// The public recordings, and scores on performers that a network was not trained on.
import fs from 'node:fs';
import path from 'node:path';
import type { NetworkWeights } from '../../src/transcription/network';
import { getTestDataPath } from '../testData';

const AUDIO_DIRECTORY = getTestDataPath('audio');
const FOLD_COUNT = 5;
const ONSET_TOLERANCE_SECONDS = 0.05;

export type Recording = Readonly<{ file: string; performer: string }>;
export type TimedEvent = Readonly<{ onsetSeconds: number }>;

/** `file` becomes the recording's full path. */
export function readManifest<Entry extends Recording>(name: string): Entry[] {
  const entries = JSON.parse(
    fs.readFileSync(path.join(AUDIO_DIRECTORY, name, 'manifest.json'), 'utf8'),
  ) as Entry[];
  return entries.map((entry) => ({ ...entry, file: path.join(AUDIO_DIRECTORY, name, entry.file) }));
}

export function isSameOnset(first: TimedEvent, second: TimedEvent): boolean {
  return Math.abs(first.onsetSeconds - second.onsetSeconds) <= ONSET_TOLERANCE_SECONDS;
}

/** Matches in time order, which never finds more pairs than the public scorer does. */
export function computeFMeasure<Event extends TimedEvent>(
  expected: readonly Event[],
  detected: readonly Event[],
  isAlike: (first: Event, second: Event) => boolean,
): number {
  const unmatched = new Set(detected);
  const matchCount = expected.filter((event) =>
    unmatched.delete(
      [...unmatched].find((other) => isSameOnset(event, other) && isAlike(event, other)) as Event,
    ),
  ).length;
  return (2 * matchCount) / (expected.length + detected.length);
}

/** Returns the mean over recordings of each score, with every recording scored by a network that never heard its performer. */
export function crossValidate<Entry extends Recording>(
  recordings: readonly Entry[],
  train: (trainingSet: readonly Entry[]) => NetworkWeights,
  score: (recording: Entry, weights: NetworkWeights) => Readonly<Record<string, number>>,
): Record<string, number> {
  const performers = [...new Set(recordings.map((recording) => recording.performer))];
  const getFold = (recording: Entry): number => performers.indexOf(recording.performer) % FOLD_COUNT;
  const networks = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    train(recordings.filter((recording) => getFold(recording) !== fold)),
  );
  const scores = recordings.map((recording) =>
    score(recording, networks[getFold(recording)] as NetworkWeights),
  );
  const getMean = (name: string): number =>
    Number((scores.reduce((sum, each) => sum + (each[name] ?? 0), 0) / scores.length).toFixed(3));
  return Object.fromEntries(Object.keys(scores[0] ?? {}).map((name) => [name, getMean(name)]));
}

export function writeModel(name: string, weights: NetworkWeights): void {
  fs.writeFileSync(
    path.join(__dirname, `../../src/transcription/models/${name}.json`),
    `${JSON.stringify(weights)}\n`,
  );
}
