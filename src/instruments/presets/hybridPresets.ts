// Factory presets of the hybrid engine, each a pair of other presets.
import type { ParameterValues } from '../../core/parameters';
import type { SynthEngine } from '../../project/schema';
import { createPresetId, type FactoryPreset, type PresetTags } from './factoryPreset';
import { SYNTH_PRESETS } from './synthPresets';

type HybridSide = Readonly<{ engine: SynthEngine; presetId: string; params: ParameterValues }>;

/** `levelDb` is added to the side's own level. */
function createSide(prefix: 'a' | 'b', presetId: string, levelDb: number): HybridSide {
  const sound = SYNTH_PRESETS.find((preset) => preset.id === presetId)?.sound;
  if (sound === undefined || sound.engine === 'hybrid')
    throw new Error(`presetId "${presetId}" is not a synth preset`);
  const params = { ...sound.params, level: (sound.params.level ?? 0) + levelDb };
  const entries = Object.entries(params).map(([id, value]) => [`${prefix}.${id}`, value] as const);
  return { engine: sound.engine, presetId, params: Object.fromEntries(entries) };
}

function defineHybrid(
  name: string,
  tags: PresetTags,
  [presetIdA, presetIdB]: readonly [string, string],
  morph: number,
  levelDb: number,
): FactoryPreset {
  const { params: paramsA, ...a } = createSide('a', presetIdA, levelDb);
  const { params: paramsB, ...b } = createSide('b', presetIdB, levelDb);
  return {
    id: createPresetId('hybrid', name),
    name,
    tags,
    sound: { engine: 'hybrid', params: { ...paramsA, ...paramsB }, morph, sides: { a, b } },
  };
}

export const HYBRID_PRESETS: readonly FactoryPreset[] = [
  defineHybrid(
    'Glass and Gut',
    ['Airy', 'Plucked'],
    ['wavetable-glass-choir', 'modelled-nylon-guitar'],
    0.6,
    0,
  ),
  defineHybrid(
    'Piano in Mist',
    ['Piano', 'Cinematic'],
    ['modelled-concert-grand', 'fm-frost-pad'],
    0.35,
    0.5,
  ),
  defineHybrid(
    'Tines and Stars',
    ['Keys', 'Sparkling'],
    ['fm-tine-ballad', 'experimental-star-chart'],
    0.35,
    0.5,
  ),
  defineHybrid(
    'Wood and Wire',
    ['Mallet', 'Short'],
    ['modelled-rosewood-marimba', 'wavetable-night-pluck'],
    0.5,
    -0.5,
  ),
  defineHybrid('Brass Section', ['Brass', 'Huge'], ['va-harbour-brass', 'wavetable-festival-saws'], 0.35, -1),
  defineHybrid('Talking Sub', ['Bass', 'Vocal'], ['bass-pure-sub', 'experimental-robot-vowels'], 0.45, 1),
  defineHybrid(
    'Harp and Halo',
    ['Ringing', 'Shimmer'],
    ['pluck-silver-harp', 'pad-northern-lights'],
    0.4,
    1.5,
  ),
  defineHybrid('Chamber Strings', ['Bowed', 'Rich'], ['modelled-solo-cello', 'va-amber-strings'], 0.45, -1),
  defineHybrid(
    'Breath and Bamboo',
    ['Wind', 'Hollow'],
    ['modelled-pan-pipes', 'pluck-bamboo-drop'],
    0.6,
    -1.5,
  ),
  defineHybrid('Clockwork Choir', ['Tiny', 'Choir'], ['fm-music-box', 'pad-cloister-voices'], 0.4, 1.5),
];
