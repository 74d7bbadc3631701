// The parameters of the engines' base classes, engine/instruments/Synth.h and SubtractiveSynth.h.
import {
  defineExponential,
  defineFrequency,
  defineLinear,
  definePercent,
  defineQuadratic,
} from '../../core/parameterBuilders';
import { defineChoice, type ParameterDefinition } from '../../core/parameters';
import { FILTER_MODE_LABELS } from '../../mixer/effects/toneEffects';
import type { SectionSource } from './engineDefinition';

const LONGEST_ATTACK_MS = 6000;
const DECAY_RANGE_MS = [10, 12000] as const;
const RELEASE_RANGE_MS = [8, 10000] as const;

/** Values of `voiceMode`. Mono restarts the envelopes on every note; legato only after a gap. */
export const VOICE_MODE = { mono: 0, legato: 1, poly: 2 } as const;

type EnvelopeDefaults = readonly [attackMs: number, decayMs: number, sustain: number, releaseMs: number];

/** An oscillator needs an attack of 1 ms not to click. An engine whose default is 0 makes its own transient. */
export function defineAmplifierSection([
  attackMs,
  decayMs,
  sustain,
  releaseMs,
]: EnvelopeDefaults): SectionSource {
  return {
    id: 'amplifier',
    label: 'Amp',
    graph: 'envelope',
    parameters: [
      defineQuadratic('attack', 'Attack', 'ms', [Math.min(1, attackMs), LONGEST_ATTACK_MS], attackMs),
      defineExponential('decay', 'Decay', 'ms', DECAY_RANGE_MS, decayMs),
      definePercent('sustain', 'Sustain', sustain),
      defineExponential('release', 'Release', 'ms', RELEASE_RANGE_MS, releaseMs),
      defineLinear('level', 'Level', 'dB', [-24, 12], 0),
    ],
  };
}

function definePlayingSection(voiceMode: ParameterDefinition, glideMs: number): SectionSource {
  return {
    id: 'playing',
    label: 'Playing',
    graph: 'none',
    parameters: [
      voiceMode,
      defineQuadratic('glide', 'Glide', 'ms', [0, 2000], glideMs),
      definePercent('velocity', 'Touch', 0.6),
      defineQuadratic('vibrato', 'Vibrato', 'cents', [0, 100], 0),
      defineFrequency('vibratoRate', 'Vibrato rate', 5.4, [0.2, 12]),
    ],
  };
}

export const POLYPHONIC_SECTION = definePlayingSection(
  defineChoice('voiceMode', 'Voices', ['Mono', 'Legato', 'Poly'], VOICE_MODE.poly),
  0,
);
export const MONOPHONIC_SECTION = definePlayingSection(
  defineChoice('voiceMode', 'Voices', ['Mono', 'Legato'], VOICE_MODE.legato),
  70,
);

export function defineFilterSection(cutoffHz: number): SectionSource {
  return {
    id: 'filter',
    label: 'Filter',
    graph: 'filter',
    parameters: [
      defineChoice('filterMode', 'Filter', FILTER_MODE_LABELS),
      defineFrequency('cutoff', 'Cutoff', cutoffHz),
      definePercent('resonance', 'Resonance', 0.1),
      defineLinear('filterEnvelope', 'Envelope', 'octaves', [-6, 6], 0),
      definePercent('keyTracking', 'Key follow', 0.5),
      definePercent('drive', 'Drive', 0),
    ],
  };
}

export const FILTER_ENVELOPE_SECTION: SectionSource = {
  id: 'filterEnvelope',
  label: 'Filter envelope',
  graph: 'envelope',
  parameters: [
    defineQuadratic('filterAttack', 'Filter attack', 'ms', [1, LONGEST_ATTACK_MS], 1),
    defineExponential('filterDecay', 'Filter decay', 'ms', DECAY_RANGE_MS, 600),
    definePercent('filterSustain', 'Filter sustain', 0),
    defineExponential('filterRelease', 'Filter release', 'ms', RELEASE_RANGE_MS, 600),
  ],
};

/** `targets` are the engine's own LFO amounts. */
export function defineLfoSection(...targets: ParameterDefinition[]): SectionSource {
  return {
    id: 'lfo',
    label: 'LFO',
    graph: 'lfo',
    parameters: [
      defineFrequency('lfoRate', 'LFO rate', 0.5, [0.03, 20]),
      defineLinear('lfoCutoff', 'LFO to cutoff', 'octaves', [0, 4], 0),
      ...targets,
    ],
  };
}
