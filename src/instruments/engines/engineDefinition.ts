// The shape of a synth engine's definition.
import type { ParameterDefinition } from '../../core/parameters';

/** A group of parameters that the panel opens together. `graph` names what the panel draws for it. */
export type EngineSection = Readonly<{
  id: string;
  label: string;
  graph: 'source' | 'filter' | 'envelope' | 'lfo' | 'none';
  parameterIds: readonly string[];
}>;

export type EngineDefinition = Readonly<{
  label: string;
  /** For the row of engine names. */
  shortLabel: string;
  /** What it is good for, in a musician's words. */
  summary: string;
  parameters: readonly ParameterDefinition[];
  /** Every parameter is in exactly one. The panel shows the first three. */
  sections: readonly EngineSection[];
  /** The eight knobs on the panel. */
  mainParameterIds: readonly string[];
}>;

export type SectionSource = Omit<EngineSection, 'parameterIds'> &
  Readonly<{ parameters: readonly ParameterDefinition[] }>;
type EngineSource = Omit<EngineDefinition, 'parameters' | 'sections'> &
  Readonly<{ sections: readonly SectionSource[] }>;

export function defineEngine(source: EngineSource): EngineDefinition {
  return {
    ...source,
    parameters: source.sections.flatMap((section) => section.parameters),
    sections: source.sections.map(({ parameters, ...section }) => ({
      ...section,
      parameterIds: parameters.map(({ id }) => id),
    })),
  };
}
