// Parameters and presets of the effects that are built on delay lines: reverb, delay and chorus.
import {
  defineExponential,
  defineFrequency,
  defineLinear,
  definePercent,
  defineQuadratic,
} from '../../core/parameterBuilders';
import { defineChoice } from '../../core/parameters';
import type { EffectDefinition } from './effectDefinition';

/** Choices of the delay's `time`, in the order of kDelayQuarters in engine/effects/Delay.cpp. */
export const DELAY_TIMES = [
  { label: '1/32', quarters: 1 / 8 },
  { label: '1/16T', quarters: 1 / 6 },
  { label: '1/16', quarters: 1 / 4 },
  { label: '1/8T', quarters: 1 / 3 },
  { label: '1/16.', quarters: 3 / 8 },
  { label: '1/8', quarters: 1 / 2 },
  { label: '1/4T', quarters: 2 / 3 },
  { label: '1/8.', quarters: 3 / 4 },
  { label: '1/4', quarters: 1 },
  { label: '1/4.', quarters: 3 / 2 },
  { label: '1/2', quarters: 2 },
] as const;
const DELAY_TIME_LABELS = DELAY_TIMES.map((time) => time.label);

export const REVERB: EffectDefinition = {
  label: 'Reverb',
  shortLabel: 'Reverb',
  hasSidechain: false,
  parameters: [
    definePercent('size', 'Size', 0.6),
    defineExponential('decay', 'Decay', 's', [0.2, 20], 1.8),
    definePercent('damping', 'Damping', 0.45),
    defineQuadratic('preDelay', 'Pre-delay', 'ms', [0, 200], 12),
    defineFrequency('lowCut', 'Low cut', 120, [20, 1000]),
    definePercent('width', 'Width', 1),
    definePercent('mix', 'Mix', 0.25),
  ],
  presets: [
    {
      id: 'room',
      label: 'Drum room',
      params: { size: 0.2, decay: 0.55, damping: 0.5, preDelay: 3, width: 0.8 },
    },
    {
      id: 'plate',
      label: 'Vocal plate',
      params: { size: 0.45, decay: 1.7, damping: 0.2, preDelay: 35, lowCut: 220 },
    },
    {
      id: 'hall',
      label: 'Concert hall',
      params: { size: 0.8, decay: 2.8, damping: 0.55, preDelay: 24, lowCut: 80 },
    },
    {
      id: 'cathedral',
      label: 'Cathedral',
      params: { size: 1, decay: 7, damping: 0.65, preDelay: 55, mix: 0.35 },
    },
    {
      id: 'endless',
      label: 'Endless',
      params: { size: 1, decay: 20, damping: 0.3, preDelay: 90, lowCut: 300, mix: 0.5 },
    },
  ],
};

export const DELAY: EffectDefinition = {
  label: 'Delay',
  shortLabel: 'Delay',
  hasSidechain: false,
  parameters: [
    defineChoice('time', 'Time', DELAY_TIME_LABELS, DELAY_TIME_LABELS.indexOf('1/8.')),
    defineChoice('mode', 'Mode', ['Stereo', 'Ping-pong']),
    defineLinear('feedback', 'Feedback', 'percent', [0, 0.95], 0.4),
    defineFrequency('lowCut', 'Low cut', 120, [20, 2000]),
    defineFrequency('highCut', 'High cut', 7000, [500, 20000]),
    definePercent('mix', 'Mix', 0.25),
  ],
  presets: [
    { id: 'dotted', label: 'Dotted eighth', params: {} },
    {
      id: 'slapback',
      label: 'Slapback',
      params: { time: DELAY_TIME_LABELS.indexOf('1/16T'), feedback: 0.08, highCut: 4500 },
    },
    {
      id: 'ping-pong',
      label: 'Ping-pong',
      params: { time: DELAY_TIME_LABELS.indexOf('1/8'), mode: 1, feedback: 0.55 },
    },
    {
      id: 'dub',
      label: 'Dub echo',
      params: {
        time: DELAY_TIME_LABELS.indexOf('1/4T'),
        feedback: 0.8,
        lowCut: 350,
        highCut: 2400,
        mix: 0.35,
      },
    },
  ],
};

export const CHORUS: EffectDefinition = {
  label: 'Chorus',
  shortLabel: 'Chorus',
  hasSidechain: false,
  parameters: [
    defineFrequency('rate', 'Rate', 0.6, [0.05, 8]),
    definePercent('depth', 'Depth', 0.4),
    defineExponential('delay', 'Delay', 'ms', [1, 30], 9),
    defineLinear('feedback', 'Feedback', 'percent', [0, 0.85], 0),
    definePercent('width', 'Width', 1),
    definePercent('mix', 'Mix', 0.5),
  ],
  presets: [
    { id: 'classic', label: 'Classic', params: { rate: 0.5, depth: 0.55, delay: 4 } },
    { id: 'doubler', label: 'Doubler', params: { rate: 0.25, depth: 0.3, delay: 24, mix: 0.4 } },
    {
      id: 'flanger',
      label: 'Flanger',
      params: { rate: 0.15, depth: 0.95, delay: 2, feedback: 0.7, width: 0.4 },
    },
    { id: 'tape-wobble', label: 'Tape wobble', params: { rate: 1.1, depth: 0.2, width: 0, mix: 1 } },
  ],
};
