// The engines that simulate a vibrating object. Choices are in the order of the C++ enums.
import {
  defineExponential,
  defineFrequency,
  defineLinear,
  definePercent,
  defineQuadratic,
} from '../../core/parameterBuilders';
import { defineChoice } from '../../core/parameters';
import { defineEngine } from './engineDefinition';
import { defineAmplifierSection, POLYPHONIC_SECTION } from './sharedSections';

export const PLUCK_EXCITER = { pick: 0, noise: 1, hammer: 2 } as const;
export const PLUCK_RESONATOR = { string: 0, tube: 1 } as const;
export const SECOND_STRING = { off: 0, unison: 1, octave: 2 } as const;
export const MODEL = {
  piano: 0,
  electricPiano: 1,
  marimba: 2,
  vibraphone: 3,
  kalimba: 4,
  bell: 5,
  guitar: 6,
  uprightBass: 7,
  bowed: 8,
  flute: 9,
} as const;

export const PLUCK_ENGINE = defineEngine({
  label: 'Pluck',
  shortLabel: 'Pluck',
  summary: 'Harps and picked strings',
  mainParameterIds: ['brightness', 'position', 'ring', 'damping', 'body', 'width', 'attack', 'release'],
  sections: [
    {
      id: 'source',
      label: 'Strike',
      graph: 'source',
      parameters: [
        defineChoice('exciter', 'Played with', ['Pick', 'Noise', 'Hammer']),
        definePercent('brightness', 'Brightness', 0.65),
        defineLinear('position', 'Position', 'percent', [0.04, 0.5], 0.18),
      ],
    },
    {
      id: 'resonator',
      label: 'String',
      graph: 'filter',
      parameters: [
        defineChoice('resonator', 'Resonator', ['String', 'Tube']),
        defineExponential('ring', 'Ring', 's', [0.1, 20], 3),
        definePercent('damping', 'Damping', 0.4),
        defineChoice('secondString', 'Second string', ['Off', 'Unison', 'Octave']),
        defineQuadratic('detune', 'Detune', 'cents', [0, 25], 3),
        definePercent('body', 'Body', 0.3),
        definePercent('width', 'Width', 0.5),
      ],
    },
    defineAmplifierSection([0, 2000, 1, 600]),
    POLYPHONIC_SECTION,
  ],
});

export const MODELLED_ENGINE = defineEngine({
  label: 'Modelled',
  shortLabel: 'Modelled',
  summary: 'Piano, guitar, mallets, flute',
  mainParameterIds: ['hardness', 'character', 'noise', 'body', 'tremolo', 'vibrato', 'attack', 'release'],
  sections: [
    {
      id: 'source',
      label: 'Model',
      graph: 'source',
      parameters: [
        defineChoice('model', 'Model', [
          'Piano',
          'Electric piano',
          'Marimba',
          'Vibraphone',
          'Kalimba',
          'Bell',
          'Guitar',
          'Upright bass',
          'Bowed',
          'Flute',
        ]),
        definePercent('hardness', 'Hardness', 0.55),
        definePercent('character', 'Character', 0.5),
        definePercent('ring', 'Ring', 0.5),
        definePercent('noise', 'Noise', 0.25),
      ],
    },
    {
      id: 'body',
      label: 'Body',
      graph: 'filter',
      parameters: [
        definePercent('body', 'Body', 0.6),
        definePercent('width', 'Width', 0.5),
        definePercent('tremolo', 'Tremolo', 0),
        defineFrequency('tremoloRate', 'Tremolo rate', 4.5, [0.5, 12]),
      ],
    },
    defineAmplifierSection([0, 2000, 1, 320]),
    POLYPHONIC_SECTION,
  ],
});
