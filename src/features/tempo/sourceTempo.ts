// The tempo at which audio was recorded, as a control's parameter.
import { defineExponential } from '../../core/parameterBuilders';
import type { ParameterDefinition } from '../../core/parameters';
import { DEFAULT_TEMPO_BPM } from '../../project/defaults';
import { SOURCE_TEMPO_RANGE_BPM } from '../../project/limits';

export const SOURCE_TEMPO: ParameterDefinition = {
  ...defineExponential('sourceTempoBpm', 'Source tempo', 'BPM', SOURCE_TEMPO_RANGE_BPM, DEFAULT_TEMPO_BPM),
  step: 0.01,
};
