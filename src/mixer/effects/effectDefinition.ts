// The shape of an effect's definition.
import type { ParameterDefinition, ParameterValues } from '../../core/parameters';
import type { PadRole } from '../../project/schema';

export type EffectPreset = Readonly<{
  id: string;
  label: string;
  /** Values that differ from the defaults. */
  params: ParameterValues;
  /** Applying the preset also points the sidechain at the strip of a pad with this role. */
  sidechainRole?: PadRole;
}>;

export type EffectDefinition = Readonly<{
  label: string;
  /** At most 6 characters, for a mixer slot. */
  shortLabel: string;
  parameters: readonly ParameterDefinition[];
  /** Fixed values that the engine needs beside the parameters. */
  constants?: ParameterValues;
  presets: readonly EffectPreset[];
  hasSidechain: boolean;
}>;
