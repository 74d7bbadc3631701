// Decides which attacks are hits, and whether each is a kick, a snare or a hi-hat.
import type { HitCandidate } from './hitCandidates';
import { classifyInputs, type NetworkWeights } from './network';
import { convertLevelToVelocity } from './statistics';

/** The network's classes are "no hit", then these. */
export const DRUM_LABELS = ['kick', 'snare', 'hihat'] as const;
export type DrumLabel = (typeof DRUM_LABELS)[number];

export type DetectedHit = Readonly<{ onsetSeconds: number; label: DrumLabel; velocity: number }>;

/** The spectral shape of each of the user's own sounds, from learnDrumSound. */
export type TaughtSounds = Readonly<Record<DrumLabel, readonly number[]>>;

const HIT_THRESHOLD = 0.5;
/** Nobody makes two sounds this close together. */
const SHORTEST_GAP_SECONDS = 0.06;
/** Hits whose shapes are within about this are the same sound, and vote on each other's label. */
const SAME_SOUND_DB = 3.5;
/** How much the network still counts beside taught sounds. */
const NETWORK_WEIGHT_WHEN_TAUGHT = 0.15;

export type ScoredHit = HitCandidate &
  Readonly<{ hitProbability: number; labelProbabilities: readonly number[] }>;

export function findHits(candidates: readonly HitCandidate[], weights: NetworkWeights): ScoredHit[] {
  const likelyHits = candidates.flatMap((candidate) => {
    const [noneProbability = 1, ...probabilities] = classifyInputs(weights, candidate.inputs);
    const hitProbability = 1 - noneProbability;
    return hitProbability < HIT_THRESHOLD
      ? []
      : [
          {
            ...candidate,
            hitProbability,
            labelProbabilities: probabilities.map((value) => value / hitProbability),
          },
        ];
  });
  return likelyHits.filter((hit, index) =>
    [likelyHits[index - 1], likelyHits[index + 1]].every(
      (other) =>
        !other ||
        Math.abs(other.seconds - hit.seconds) >= SHORTEST_GAP_SECONDS ||
        other.hitProbability < hit.hitProbability,
    ),
  );
}

/** The mean squared difference, in units of SAME_SOUND_DB. */
function measureDistance(first: readonly number[], second: readonly number[]): number {
  return (
    first.reduce((sum, bandDb, band) => sum + (bandDb - (second[band] ?? 0)) ** 2, 0) /
    first.length /
    SAME_SOUND_DB ** 2
  );
}

function scoreLabels(hit: ScoredHit, hits: readonly ScoredHit[], taught: TaughtSounds | undefined): number[] {
  if (taught) {
    return DRUM_LABELS.map(
      (label, index) =>
        NETWORK_WEIGHT_WHEN_TAUGHT * Math.log((hit.labelProbabilities[index] ?? 0) + 0.01) -
        Math.sqrt(measureDistance(hit.shapeDb, taught[label])),
    );
  }
  const similarities = hits.map((other) => Math.exp(-measureDistance(hit.shapeDb, other.shapeDb)));
  return DRUM_LABELS.map((_, index) =>
    hits.reduce(
      (sum, other, otherIndex) =>
        sum + (similarities[otherIndex] ?? 0) * (other.labelProbabilities[index] ?? 0),
      0,
    ),
  );
}

/** A hi-hat is always quieter than a kick, so each hit's velocity is relative to the loudest of its own kind. */
export function labelHits(hits: readonly ScoredHit[], taught?: TaughtSounds): DetectedHit[] {
  const labels = hits.map((hit) => {
    const scores = scoreLabels(hit, hits, taught);
    return DRUM_LABELS[scores.indexOf(Math.max(...scores))] ?? 'hihat';
  });
  const loudestDbByLabel = new Map(
    DRUM_LABELS.map((label) => [
      label,
      Math.max(...hits.flatMap((hit, index) => (labels[index] === label ? hit.levelDb : []))),
    ]),
  );
  return hits.map(({ seconds, levelDb }, index) => {
    const label = labels[index] ?? 'hihat';
    return {
      onsetSeconds: seconds,
      label,
      velocity: convertLevelToVelocity(levelDb, loudestDbByLabel.get(label) ?? levelDb),
    };
  });
}
