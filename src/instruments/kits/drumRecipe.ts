// The description from which engine/drums/ synthesizes one drum sound.
import type { PadRole } from '../../project/schema';

type LayerShape = Readonly<{
  /** Peak of the layer, relative to the other layers. */
  level: number;
  /** Time to fall by 60 dB, after the hold. */
  decayMs: number;
  attackMs?: number;
  holdMs?: number;
  /** Short repeats of the attack before the decay, as in a hand clap. */
  burstCount?: number;
  burstMs?: number;
  highPassHz?: number;
  lowPassHz?: number;
  /** Of both filters. */
  q?: number;
  /** The pitch of `modes`, or else the low-pass cutoff, starts this far above its final value. */
  sweepOctaves?: number;
  /** Time constant of the sweep. */
  sweepMs?: number;
}>;

type LayerSource =
  | Readonly<{ source: 'noise' }>
  /** Sines at `ratios` times the frequency. Mode n has 1 / ratio ** rolloff of the level and decays ratio ** damping times faster. */
  | Readonly<{
      source: 'modes';
      frequencyHz: number;
      ratios?: readonly number[];
      rolloff?: number;
      damping?: number;
    }>
  /** Band-limited square waves, the metal of analog drum machines. */
  | Readonly<{ source: 'squares'; frequencyHz: number; ratios: readonly number[] }>
  /** `modeCount` sines at random frequencies from `frequencyHz` to `topHz`: a cymbal or jingles. */
  | Readonly<{ source: 'plate'; frequencyHz: number; topHz: number; modeCount: number; damping?: number }>;

export type DrumLayer = LayerShape & LayerSource;

/** The stages after the layers run in the order of these fields. The result peaks at -1 dBFS. */
export type DrumRecipe = Readonly<{
  layers: readonly DrumLayer[];
  /** Gain into a tanh saturator; absent for none. */
  drive?: number;
  /** Amplitude of a small room's reverberation, relative to the direct sound. */
  roomLevel?: number;
  roomMs?: number;
  /** Sample-and-hold rate and bit depth of an early sampler. */
  holdRateHz?: number;
  bitDepth?: number;
  lowPassHz?: number;
}>;

export type FactoryPad = Readonly<{
  name: string;
  role: PadRole;
  chokeGroup: number;
  gainDb: number;
  recipe: DrumRecipe;
}>;
export type FactoryKit = Readonly<{
  id: string;
  name: string;
  description: string;
  pads: readonly FactoryPad[];
}>;

const HAT_CHOKE_GROUP = 1;

/** Modes of an ideal circular membrane. */
export const MEMBRANE_RATIOS = [1, 1.59, 2.14, 2.3, 2.65, 2.92, 3.16, 3.5, 4.06];

export function definePad(
  name: string,
  role: PadRole,
  gainDb: number,
  layers: readonly DrumLayer[],
  stages: Omit<DrumRecipe, 'layers'> = {},
): FactoryPad {
  const chokeGroup = role === 'closedHat' || role === 'openHat' ? HAT_CHOKE_GROUP : 0;
  return { name, role, chokeGroup, gainDb, recipe: { layers, ...stages } };
}
