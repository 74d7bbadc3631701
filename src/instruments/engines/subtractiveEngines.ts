// The engines whose source passes through the resonant filter. Choices are in the order of the C++ enums.
import {
  defineExponential,
  defineFrequency,
  defineInteger,
  defineLinear,
  definePercent,
  defineQuadratic,
} from '../../core/parameterBuilders';
import { defineChoice } from '../../core/parameters';
import { defineEngine } from './engineDefinition';
import {
  defineAmplifierSection,
  defineFilterSection,
  defineLfoSection,
  FILTER_ENVELOPE_SECTION,
  MONOPHONIC_SECTION,
  POLYPHONIC_SECTION,
} from './sharedSections';

export const ANALOG_WAVE = { saw: 0, pulse: 1, triangle: 2, sine: 3 } as const;
export const WAVETABLE = {
  classic: 0,
  resonant: 1,
  vowels: 2,
  organ: 3,
  sync: 4,
  glass: 5,
  digital: 6,
  reed: 7,
} as const;
export const PAD_TIMBRE = { strings: 0, choir: 1, glass: 2, hollow: 3, organ: 4, warm: 5 } as const;
export const EXPERIMENTAL_METHOD = { fold: 0, formant: 1, grains: 2 } as const;

const WAVE_LABELS = ['Saw', 'Pulse', 'Triangle', 'Sine'];

export const WAVETABLE_ENGINE = defineEngine({
  label: 'Wavetable',
  shortLabel: 'Wavetable',
  summary: 'Moving, modern tones',
  mainParameterIds: [
    'position',
    'positionEnvelope',
    'detune',
    'cutoff',
    'attack',
    'decay',
    'sustain',
    'release',
  ],
  sections: [
    {
      id: 'source',
      label: 'Table',
      graph: 'source',
      parameters: [
        defineChoice('table', 'Table', [
          'Classic',
          'Resonant',
          'Vowels',
          'Organ',
          'Sync',
          'Glass',
          'Digital',
          'Reed',
        ]),
        definePercent('position', 'Position', 0.4),
        defineLinear('positionEnvelope', 'Sweep', 'percent', [-1, 1], 0),
        defineInteger('unison', 'Unison', 'none', [1, 7], 3),
        defineQuadratic('detune', 'Detune', 'cents', [0, 50], 8),
        definePercent('width', 'Width', 0.7),
      ],
    },
    defineFilterSection(12000),
    defineAmplifierSection([3, 800, 0.8, 300]),
    FILTER_ENVELOPE_SECTION,
    defineLfoSection(definePercent('lfoPosition', 'LFO to position', 0)),
    POLYPHONIC_SECTION,
  ],
});

export const ANALOG_ENGINE = defineEngine({
  label: 'Virtual analog',
  shortLabel: 'Analog',
  summary: 'Brass, strings and leads',
  mainParameterIds: [
    'cutoff',
    'resonance',
    'filterEnvelope',
    'drive',
    'attack',
    'decay',
    'sustain',
    'release',
  ],
  sections: [
    {
      id: 'source',
      label: 'Osc',
      graph: 'source',
      parameters: [
        defineChoice('wave1', 'Wave 1', WAVE_LABELS),
        defineChoice('wave2', 'Wave 2', WAVE_LABELS),
        definePercent('balance', 'Balance', 0.5),
        defineInteger('interval', 'Interval', 'semitones', [-24, 24], 0),
        defineQuadratic('detune', 'Detune', 'cents', [0, 50], 5),
        defineLinear('pulseWidth', 'Pulse width', 'percent', [0.05, 0.95], 0.5),
        definePercent('sub', 'Sub', 0),
        definePercent('noise', 'Noise', 0),
      ],
    },
    defineFilterSection(4000),
    defineAmplifierSection([3, 800, 0.8, 250]),
    FILTER_ENVELOPE_SECTION,
    defineLfoSection(definePercent('lfoWidth', 'LFO to width', 0)),
    POLYPHONIC_SECTION,
  ],
});

export const BASS_ENGINE = defineEngine({
  label: 'Bass',
  shortLabel: 'Bass',
  summary: '808, acid and reese',
  mainParameterIds: ['shape', 'sub', 'drive', 'glide', 'cutoff', 'resonance', 'filterEnvelope', 'decay'],
  sections: [
    {
      id: 'source',
      label: 'Osc',
      graph: 'source',
      parameters: [
        definePercent('shape', 'Shape', 0.5),
        defineQuadratic('reese', 'Reese', 'cents', [0, 60], 0),
        definePercent('sub', 'Sub', 0),
        defineLinear('punch', 'Punch', 'semitones', [0, 36], 0),
        defineExponential('punchTime', 'Punch time', 'ms', [3, 200], 14),
      ],
    },
    defineFilterSection(1200),
    defineAmplifierSection([1, 1200, 0.85, 70]),
    FILTER_ENVELOPE_SECTION,
    defineLfoSection(),
    MONOPHONIC_SECTION,
  ],
});

export const PAD_ENGINE = defineEngine({
  label: 'Pad',
  shortLabel: 'Pad',
  summary: 'Wide, slow chords',
  mainParameterIds: ['ensemble', 'movement', 'shimmer', 'air', 'cutoff', 'width', 'attack', 'release'],
  sections: [
    {
      id: 'source',
      label: 'Ensemble',
      graph: 'source',
      parameters: [
        defineChoice('timbre', 'Timbre', ['Strings', 'Choir', 'Glass', 'Hollow', 'Organ', 'Warm']),
        defineQuadratic('ensemble', 'Ensemble', 'cents', [0, 40], 10),
        definePercent('movement', 'Movement', 0.4),
        defineFrequency('movementRate', 'Movement rate', 0.25, [0.03, 6]),
        definePercent('shimmer', 'Shimmer', 0),
        definePercent('air', 'Air', 0),
        definePercent('width', 'Width', 0.9),
      ],
    },
    defineFilterSection(4000),
    defineAmplifierSection([500, 2000, 1, 2000]),
    FILTER_ENVELOPE_SECTION,
    defineLfoSection(),
    POLYPHONIC_SECTION,
  ],
});

export const EXPERIMENTAL_ENGINE = defineEngine({
  label: 'Experimental',
  shortLabel: 'Experimental',
  summary: 'Folds, vowels and grains',
  mainParameterIds: [
    'color',
    'texture',
    'colorEnvelope',
    'lfoColor',
    'lfoRate',
    'cutoff',
    'attack',
    'release',
  ],
  sections: [
    {
      id: 'source',
      label: 'Source',
      graph: 'source',
      parameters: [
        defineChoice('method', 'Method', ['Fold', 'Formant', 'Grains']),
        definePercent('color', 'Color', 0.4),
        definePercent('texture', 'Texture', 0.4),
        defineLinear('colorEnvelope', 'Sweep', 'percent', [-1, 1], 0),
        definePercent('width', 'Width', 0.7),
      ],
    },
    defineFilterSection(12000),
    defineAmplifierSection([3, 1000, 0.9, 400]),
    FILTER_ENVELOPE_SECTION,
    defineLfoSection(definePercent('lfoColor', 'Motion', 0)),
    POLYPHONIC_SECTION,
  ],
});
