// Parameters and presets of the compressor, the limiter and the gate.
import {
  defineExponential,
  defineLinear,
  definePercent,
  defineQuadratic,
} from '../../core/parameterBuilders';
import type { EffectDefinition } from './effectDefinition';

export const COMPRESSOR: EffectDefinition = {
  label: 'Compressor',
  shortLabel: 'Comp',
  hasSidechain: true,
  parameters: [
    defineLinear('threshold', 'Threshold', 'dB', [-60, 0], -18),
    defineExponential('ratio', 'Ratio', 'ratio', [1, 20], 3),
    defineExponential('attack', 'Attack', 'ms', [0.2, 200], 10),
    defineExponential('release', 'Release', 'ms', [10, 2000], 120),
    defineLinear('knee', 'Knee', 'dB', [0, 24], 6),
    defineLinear('makeup', 'Makeup', 'dB', [0, 24], 0),
    definePercent('mix', 'Mix', 1),
  ],
  presets: [
    {
      id: 'glue',
      label: 'Bus glue',
      params: { threshold: -16, ratio: 2, attack: 30, release: 200, makeup: 2 },
    },
    {
      id: 'punch',
      label: 'Drum punch',
      params: { threshold: -20, ratio: 4, attack: 20, release: 80, knee: 2, makeup: 3 },
    },
    {
      id: 'vocal',
      label: 'Even vocal',
      params: { threshold: -24, ratio: 3.5, attack: 4, release: 140, knee: 10, makeup: 6 },
    },
    {
      id: 'parallel',
      label: 'Parallel crush',
      params: { threshold: -36, ratio: 12, attack: 0.5, release: 60, makeup: 16, mix: 0.4 },
    },
    {
      id: 'duck-from-kick',
      label: 'Duck from kick',
      params: { threshold: -24, ratio: 4, attack: 1.5, release: 110, knee: 4 },
      sidechainRole: 'kick',
    },
  ],
};

export const LIMITER: EffectDefinition = {
  label: 'Limiter',
  shortLabel: 'Limit',
  hasSidechain: false,
  parameters: [
    defineLinear('gain', 'Gain', 'dB', [0, 24], 0),
    defineLinear('ceiling', 'Ceiling', 'dB', [-24, 0], -0.3),
    defineExponential('release', 'Release', 'ms', [10, 1000], 80),
  ],
  presets: [
    { id: 'safety', label: 'Safety', params: {} },
    { id: 'streaming', label: 'Streaming', params: { gain: 3, ceiling: -1, release: 150 } },
    { id: 'loud', label: 'Loud', params: { gain: 8, release: 50 } },
  ],
};

export const GATE: EffectDefinition = {
  label: 'Gate',
  shortLabel: 'Gate',
  hasSidechain: true,
  parameters: [
    defineLinear('threshold', 'Threshold', 'dB', [-80, 0], -40),
    defineLinear('range', 'Range', 'dB', [-80, 0], -80),
    defineExponential('attack', 'Attack', 'ms', [0.3, 100], 1),
    defineQuadratic('hold', 'Hold', 'ms', [0, 500], 30),
    defineExponential('release', 'Release', 'ms', [5, 2000], 100),
  ],
  presets: [
    {
      id: 'room-noise',
      label: 'Room noise',
      params: { threshold: -48, range: -18, attack: 2, hold: 120, release: 250 },
    },
    {
      id: 'tight-drums',
      label: 'Tight drums',
      params: { threshold: -22, attack: 0.3, hold: 25, release: 60 },
    },
    {
      id: 'chop-from-hats',
      label: 'Chop from hats',
      params: { threshold: -32, attack: 2, hold: 40, release: 40 },
      sidechainRole: 'closedHat',
    },
  ],
};
