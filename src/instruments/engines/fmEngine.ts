// The four-operator FM engine.
import { defineExponential, definePercent, defineQuadratic } from '../../core/parameterBuilders';
import { defineChoice } from '../../core/parameters';
import { defineEngine, type SectionSource } from './engineDefinition';
import { defineAmplifierSection, POLYPHONIC_SECTION } from './sharedSections';

/** Values of `algorithm`. kTargets in engine/instruments/FmSynth.cpp draws each one. */
export const FM_ALGORITHM = {
  stack: 0,
  merge: 1,
  branch: 2,
  pairs: 3,
  funnel: 4,
  fan: 5,
  trio: 6,
  organ: 7,
} as const;
const RATIO_STEP = 0.25;

function defineOperatorSection(operatorNumber: number, level: number): SectionSource {
  const prefix = `op${operatorNumber}`;
  const name = `Op ${operatorNumber}`;
  return {
    id: prefix,
    label: `Operator ${operatorNumber}`,
    graph: 'envelope',
    parameters: [
      { ...defineQuadratic(`${prefix}Ratio`, `${name} ratio`, 'none', [0.5, 16], 1), step: RATIO_STEP },
      definePercent(`${prefix}Level`, `${name} level`, level),
      defineExponential(`${prefix}Decay`, `${name} decay`, 'ms', [10, 12000], 1500),
      definePercent(`${prefix}Sustain`, `${name} sustain`, operatorNumber === 1 ? 1 : 0.3),
    ],
  };
}

export const FM_ENGINE = defineEngine({
  label: 'FM',
  shortLabel: 'FM',
  summary: 'Tines, bells and metal',
  mainParameterIds: ['depth', 'op2Ratio', 'op2Decay', 'feedback', 'attack', 'decay', 'sustain', 'release'],
  sections: [
    {
      id: 'source',
      label: 'Algorithm',
      graph: 'source',
      parameters: [
        defineChoice('algorithm', 'Algorithm', [
          'Stack',
          'Merge',
          'Branch',
          'Pairs',
          'Funnel',
          'Fan',
          'Trio',
          'Organ',
        ]),
        definePercent('depth', 'Depth', 0.5),
        definePercent('feedback', 'Feedback', 0),
        defineQuadratic('detune', 'Detune', 'cents', [0, 50], 0),
        defineQuadratic('modulatorAttack', 'Swell', 'ms', [0, 4000], 0),
      ],
    },
    defineOperatorSection(2, 0.5),
    defineAmplifierSection([1, 3000, 0.6, 300]),
    defineOperatorSection(1, 1),
    defineOperatorSection(3, 0.25),
    defineOperatorSection(4, 0.25),
    POLYPHONIC_SECTION,
  ],
});
