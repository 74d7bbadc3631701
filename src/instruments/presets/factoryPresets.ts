// The presets that ship with the app, engine by engine. An engine's first preset is a good one to start on.
import type { FactoryPreset } from './factoryPreset';
import { HYBRID_PRESETS } from './hybridPresets';
import { SYNTH_PRESETS } from './synthPresets';

export const FACTORY_PRESETS: readonly FactoryPreset[] = [...SYNTH_PRESETS, ...HYBRID_PRESETS];

export function findFactoryPreset(presetId: string): FactoryPreset | undefined {
  return FACTORY_PRESETS.find((preset) => preset.id === presetId);
}
