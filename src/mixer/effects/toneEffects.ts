// Parameters and presets of the filter, the distortion and the bitcrusher.
import { defineFrequency, defineLinear, definePercent } from '../../core/parameterBuilders';
import { defineChoice } from '../../core/parameters';
import type { EffectDefinition } from './effectDefinition';

/** In the order of FilterMode in engine/dsp/StateVariableFilter.h, which the synths use too. */
export const FILTER_MODE = { lowPass12: 0, lowPass24: 1, bandPass: 2, highPass: 3, notch: 4 } as const;
export const FILTER_MODE_LABELS = ['LP 12', 'LP 24', 'Band', 'High', 'Notch'];

/** Choices of the filter's `lfoRate`, in the order of kLfoQuarters in engine/effects/Filter.cpp. */
const LFO_RATE_LABELS = ['8 bars', '4 bars', '2 bars', '1 bar', '1/2', '1/4', '1/8', '1/8T', '1/16'];

export const DISTORTION_SHAPE = { soft: 0, tube: 1, hard: 2, fold: 3 } as const;

export const FILTER: EffectDefinition = {
  label: 'Filter',
  shortLabel: 'Filter',
  hasSidechain: false,
  parameters: [
    defineChoice('mode', 'Mode', FILTER_MODE_LABELS, FILTER_MODE.lowPass24),
    defineFrequency('cutoff', 'Cutoff', 2400),
    definePercent('resonance', 'Resonance', 0.25),
    defineLinear('lfoDepth', 'LFO depth', 'octaves', [0, 4], 0),
    defineChoice('lfoRate', 'LFO rate', LFO_RATE_LABELS, LFO_RATE_LABELS.indexOf('1 bar')),
    defineChoice('lfoShape', 'LFO shape', ['Sine', 'Triangle', 'Ramp', 'Square']),
    definePercent('mix', 'Mix', 1),
  ],
  presets: [
    { id: 'next-door', label: 'Next door', params: { cutoff: 380, resonance: 0.15 } },
    { id: 'thin', label: 'Thin out', params: { mode: FILTER_MODE.highPass, cutoff: 700, resonance: 0.3 } },
    {
      id: 'slow-sweep',
      label: 'Slow sweep',
      params: { cutoff: 1500, resonance: 0.45, lfoDepth: 2.2, lfoRate: LFO_RATE_LABELS.indexOf('4 bars') },
    },
    {
      id: 'wobble',
      label: 'Wobble',
      params: { cutoff: 600, resonance: 0.5, lfoDepth: 2, lfoRate: LFO_RATE_LABELS.indexOf('1/8') },
    },
    {
      id: 'phase',
      label: 'Moving notch',
      params: { mode: FILTER_MODE.notch, cutoff: 1100, resonance: 0, lfoDepth: 2, lfoShape: 1 },
    },
  ],
};

export const DISTORTION: EffectDefinition = {
  label: 'Distortion',
  shortLabel: 'Drive',
  hasSidechain: false,
  parameters: [
    defineChoice('shape', 'Shape', ['Soft', 'Tube', 'Hard', 'Fold']),
    defineLinear('drive', 'Drive', 'dB', [0, 42], 12),
    defineFrequency('tone', 'Tone', 12000, [500, 20000]),
    defineLinear('output', 'Output', 'dB', [-24, 12], 0),
    definePercent('mix', 'Mix', 1),
  ],
  presets: [
    { id: 'tape', label: 'Warm tape', params: { drive: 7, tone: 11000, output: -1 } },
    {
      id: 'tube',
      label: 'Tube amp',
      params: { shape: DISTORTION_SHAPE.tube, drive: 20, tone: 5500, output: -3 },
    },
    {
      id: 'clipper',
      label: 'Drum clipper',
      params: { shape: DISTORTION_SHAPE.hard, drive: 8, tone: 20000, output: -2 },
    },
    { id: 'fuzz', label: 'Fuzz', params: { shape: DISTORTION_SHAPE.hard, drive: 36, tone: 3800 } },
    {
      id: 'fold',
      label: 'Folded',
      params: { shape: DISTORTION_SHAPE.fold, drive: 18, tone: 8000, output: -4, mix: 0.7 },
    },
  ],
};

export const BITCRUSHER: EffectDefinition = {
  label: 'Bitcrusher',
  shortLabel: 'Crush',
  hasSidechain: false,
  parameters: [
    defineLinear('bits', 'Depth', 'bits', [2, 16], 8),
    defineFrequency('rate', 'Rate', 12000, [400, 48000]),
    definePercent('mix', 'Mix', 1),
  ],
  presets: [
    { id: 'sampler', label: '12-bit sampler', params: { bits: 12, rate: 26040 } },
    { id: 'console', label: 'Game console', params: { bits: 5, rate: 8000 } },
    { id: 'broken', label: 'Broken radio', params: { bits: 4, rate: 2200, mix: 0.7 } },
  ],
};
