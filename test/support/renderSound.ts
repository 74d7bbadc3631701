// Renders one effect or one sound on the real engine, in a graph with nothing else in it.
import { createNodeAudioEngine } from '../../dev/engine/createNodeAudioEngine';
import { createMemoryFileStore } from '../../dev/storage/createMemoryFileStore';

import { readWholeFile, writeWholeFile } from '../../dev/storage/wholeFiles';
import type { GraphLane, GraphNode, RenderGraph, SourceConfig } from '../../src/audio/RenderGraph';
import { SILENCE_DB } from '../../src/core/decibels';
import { resolveValues, type ParameterValues } from '../../src/core/parameters';
import { convertSecondsToTicks } from '../../src/core/ticks';
import type { DrumRecipe } from '../../src/instruments/kits/drumRecipe';
import { getSoundParameters } from '../../src/instruments/soundParameters';
import { EFFECT_DEFINITIONS } from '../../src/mixer/effects/effectDefinitions';
import type { EffectType, Sound } from '../../src/project/schema';
import { SAMPLE_RATE } from './signalMeasurements';
import { decodeEngineWav, encodeFloatWav } from './signals';

const TEMPO_BPM = 120;
const OUTPUT_PATH = 'output.wav';
const UNITY_STRIP = {
  volumeDb: 0,
  pan: 0,
  audible: 1,
  routed: 1,
  sendReverb: SILENCE_DB,
  sendDelay: SILENCE_DB,
  sendPre: 0,
};

/** Automation that jumps between two values of a parameter. */
export type ParameterJump = Readonly<{ id: string; from: number; to: number; seconds: number }>;
export type TestNote = Readonly<{ pitch: number; seconds: number; startSeconds?: number; velocity?: number }>;

const fileStore = createMemoryFileStore();
const { audioEngine } = createNodeAudioEngine(fileStore);

const convertToTicks = (seconds: number) => convertSecondsToTicks(seconds, TEMPO_BPM);
const readOutput = () => decodeEngineWav(readWholeFile(fileStore, OUTPUT_PATH)).channels;

function createNode(id: string, fields: Partial<GraphNode> = {}): GraphNode {
  return { id, effects: [], parameters: UNITY_STRIP, keepsMono: false, routeTo: 'master', ...fields };
}

function createLanes(jump: ParameterJump | undefined): GraphLane[] {
  if (!jump) return [];
  const points = [0, 0, 0, convertToTicks(jump.seconds), 1, 0];
  return [
    {
      id: 'lane',
      targetIds: ['target'],
      parameter: jump.id,
      valueTable: [jump.from, jump.to],
      valueStep: 0,
      points,
    },
  ];
}

async function renderGraph(
  parts: Partial<RenderGraph>,
  seconds: number,
  sampleRate: number,
  tempoBpm = TEMPO_BPM,
) {
  const endTick = convertSecondsToTicks(seconds, tempoBpm);
  const graph: RenderGraph = {
    timing: {
      tempoBpm,
      ticksPerBeat: 960,
      beatsPerBar: 4,
      seed: 1,
      songEndTick: endTick,
      loopStartTick: 0,
      loopEndTick: 0,
    },
    sequences: [],
    patterns: [],
    patternClips: [],
    audioClips: [],
    lanes: [],
    derivedAudio: [],
    ...parts,
    nodes: [...(parts.nodes ?? []), createNode('master', { routeTo: undefined })],
  };
  const outputs = [{ nodeId: 'master', path: OUTPUT_PATH }];
  const { faultCount } = await audioEngine.renderOffline(graph, {
    scope: { type: 'song', startTick: 0, endTick },
    sampleRate,
    bitDepth: 32,
    tailMode: 'cut',
    outputs,
  });
  const [left, right] = readOutput();
  return { left: left!, right: right!, faultCount };
}

let clipCount = 0;

function createClip(nodeId: string, samples: Float32Array, tempoBpm: number) {
  // The engine treats a path's audio as immutable.
  clipCount += 1;
  const path = `input-${clipCount}.wav`;
  writeWholeFile(fileStore, path, encodeFloatWav([samples, samples], SAMPLE_RATE));
  return {
    id: nodeId,
    nodeId,
    path,
    startTick: 0,
    endTick: convertSecondsToTicks(samples.length / SAMPLE_RATE, tempoBpm),
    offsetSeconds: 0,
    reversed: false,
    loopStartSeconds: 0,
    loopEndSeconds: 0,
    fadeInSeconds: 0,
    fadeOutSeconds: 0,
    gain: 1,
  };
}

type EffectOptions = Readonly<{
  seconds?: number;
  sidechain?: Float32Array;
  jump?: ParameterJump;
  tempoBpm?: number;
}>;

/** `input` plays on both channels. The effect's latency is compensated. */
export function renderEffect(
  type: EffectType,
  params: ParameterValues,
  input: Float32Array,
  options: EffectOptions = {},
) {
  const { seconds = input.length / SAMPLE_RATE, sidechain, jump, tempoBpm = TEMPO_BPM } = options;
  const parameters = resolveValues(EFFECT_DEFINITIONS[type].parameters, params);
  const effect = {
    id: 'target',
    documentId: 'target',
    type,
    bypass: false,
    parameters,
    sidechainNodeId: sidechain && 'key',
  };
  const nodes = [
    createNode('key', { parameters: { ...UNITY_STRIP, audible: 0 } }),
    createNode('track', { effects: [effect] }),
  ];
  const audioClips = [
    createClip('track', input, tempoBpm),
    ...(sidechain ? [createClip('key', sidechain, tempoBpm)] : []),
  ];
  return renderGraph({ nodes, audioClips, lanes: createLanes(jump) }, seconds, SAMPLE_RATE, tempoBpm);
}

/** The response to a unit impulse, which is played clear of the fade at a clip's edge. */
export async function renderImpulseResponse(
  type: EffectType,
  params: ParameterValues,
  seconds: number,
  tempoBpm?: number,
) {
  const impulseFrame = 4096;
  const input = new Float32Array(2 * impulseFrame).fill(1, impulseFrame, impulseFrame + 1);
  const { left, right } = await renderEffect(type, params, input, {
    seconds: seconds + impulseFrame / SAMPLE_RATE,
    tempoBpm,
  });
  return { left: left.subarray(impulseFrame), right: right.subarray(impulseFrame) };
}

type SoundOptions = Readonly<{ sampleRate?: number; jump?: ParameterJump }>;

/** `notes` are sorted by start. */
export function renderNotes(
  sound: Sound,
  notes: readonly TestNote[],
  seconds: number,
  { sampleRate = SAMPLE_RATE, jump }: SoundOptions = {},
) {
  const config: SourceConfig =
    sound.engine === 'hybrid'
      ? { type: 'hybrid', engineA: sound.sides!.a.engine, engineB: sound.sides!.b.engine }
      : { type: 'synth', engine: sound.engine };
  const parameters = resolveValues(getSoundParameters(sound), { ...sound.params, morph: sound.morph });
  const events = notes.flatMap(({ pitch, seconds: noteSeconds, startSeconds = 0, velocity = 100 }) => {
    const startTick = convertToTicks(startSeconds);
    return [startTick, startTick, convertToTicks(noteSeconds), pitch, velocity, 1];
  });
  const lengthTicks = Math.ceil(convertToTicks(seconds));
  const parts = {
    nodes: [createNode('track', { source: { id: 'target', documentId: 'target', config, parameters } })],
    sequences: [{ id: 'notes', seed: 1, events }],
    patterns: [{ id: 'pattern', lengthTicks, tracks: [{ sequenceId: 'notes', sourceId: 'target' }] }],
    patternClips: [{ id: 'clip', patternId: 'pattern', startTick: 0, endTick: lengthTicks, offsetTicks: 0 }],
    lanes: createLanes(jump),
  };
  return renderGraph(parts, seconds, sampleRate);
}

export async function renderDrum(recipe: DrumRecipe) {
  await audioEngine.runJob('synthesizeDrum', { recipe, outputPath: OUTPUT_PATH });
  return readOutput()[0]!;
}
