// The drawings of a sound's sections and of a hybrid's morph, as SVG paths.
import { clampNumber, getHighestPeak, interpolateLinear } from '../../core/numbers';
import type { ParameterValues } from '../../core/parameters';
import type { EngineSection } from '../../instruments/engines/engineDefinition';
import type { SynthPart } from '../../instruments/synthParts';
import { WAVE_SKETCHES } from '../../instruments/waveSketches';
import { getFilterResponseDb } from '../../mixer/effects/filterResponse';

const POINT_COUNT = 96;
const CYCLE_COUNT = 2;
const SURFACE_LINE_COUNT = 18;
const FILTER_SAMPLE_RATE = 48000;
const FILTER_RANGE_HZ = [40, 20000] as const;
const FILTER_RANGE_DB = [-42, 22] as const;
const PARTIAL_COUNT = 14;
const PARTIAL_SPACING_HZ = 130;
const HANDLE_RADIUS = 3;

export type Frame = Readonly<{ x: number; y: number; width: number; height: number }>;
/** From back to front: a filled area, thin lines, the main line and round handles. */
export type Drawing = Readonly<{ area?: string; thinLines?: string; line: string; handles?: string }>;
/** Fractions of a frame, from its left and from its bottom. */
type Point = readonly [x: number, y: number];

function listRatios(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}

function formatPoint(frame: Frame, [x, y]: Point): string {
  const top = 1 - clampNumber(y, 0, 1);
  return `${(frame.x + x * frame.width).toFixed(1)} ${(frame.y + top * frame.height).toFixed(1)}`;
}

function buildLine(frame: Frame, points: readonly Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(frame, point)}`).join('');
}

function buildCurve(frame: Frame, getY: (x: number) => number): string {
  return buildLine(
    frame,
    listRatios(POINT_COUNT).map((x) => [x, getY(x)]),
  );
}

function buildStems(frame: Frame, points: readonly Point[]): string {
  return points.map((point) => buildLine(frame, [[point[0], 0], point])).join('');
}

function buildHandles(frame: Frame, points: readonly Point[]): string {
  const buildArc = (offset: number): string => `a${HANDLE_RADIUS} ${HANDLE_RADIUS} 0 1 0 ${offset} 0`;
  const circle = `m${-HANDLE_RADIUS} 0${buildArc(2 * HANDLE_RADIUS)}${buildArc(-2 * HANDLE_RADIUS)}`;
  return points.map((point) => `M${formatPoint(frame, point)}${circle}`).join('');
}

/** Returns POINT_COUNT samples from -1 to 1. */
function sampleWave({ engine, values }: SynthPart, cycleCount: number): number[] {
  const sketch = WAVE_SKETCHES[engine](values);
  const samples = listRatios(POINT_COUNT).map((ratio) => sketch(ratio * cycleCount));
  const peak = Math.max(0.001, getHighestPeak(samples));
  return samples.map((sample) => sample / peak);
}

function buildWave(frame: Frame, samples: readonly number[], gain = 1): string {
  return buildLine(
    frame,
    samples.map((sample, index) => [index / (POINT_COUNT - 1), 0.5 + 0.4 * gain * sample]),
  );
}

function drawSource(frame: Frame, part: SynthPart): Drawing {
  const { detune = 0, ensemble = 0, reese = 0 } = part.values;
  const samples = sampleWave(part, CYCLE_COUNT);
  const spread = Math.sqrt(detune + ensemble + reese) / 30;
  const detunedWave = spread > 0 ? buildWave(frame, sampleWave(part, CYCLE_COUNT * (1 + spread)), 0.75) : '';
  return { line: buildWave(frame, samples), thinLines: buildWave(frame, samples, 0) + detunedWave };
}

function drawFilter(frame: Frame, { filterMode = 0, cutoff = 0, resonance = 0 }: ParameterValues): Drawing {
  const [lowestHz, highestHz] = FILTER_RANGE_HZ;
  const [lowestDb, highestDb] = FILTER_RANGE_DB;
  const filter = { mode: filterMode, cutoffHz: cutoff, resonance };
  const getX = (hz: number): number =>
    clampNumber(Math.log(hz / lowestHz) / Math.log(highestHz / lowestHz), 0, 1);
  const getY = (x: number): number =>
    (getFilterResponseDb(filter, lowestHz * (highestHz / lowestHz) ** x, FILTER_SAMPLE_RATE) - lowestDb) /
    (highestDb - lowestDb);
  const partials = Array.from({ length: PARTIAL_COUNT }, (_, index): Point => {
    const x = getX(PARTIAL_SPACING_HZ * (index + 1) ** 1.5);
    return [x, getY(x) - 0.1];
  });
  return {
    line: buildCurve(frame, getY),
    thinLines: buildStems(frame, partials),
    handles: buildHandles(frame, [[getX(cutoff), getY(getX(cutoff))]]),
  };
}

/** How long each partial of a string rings. */
function drawResonator(frame: Frame, { ring = 0, damping = 0 }: ParameterValues): Drawing {
  const getY = (x: number): number => (0.2 + Math.log1p(ring) / 4) * Math.exp(-x * (0.3 + 4 * damping));
  const partials = listRatios(PARTIAL_COUNT).map((x): Point => [x, getY(x)]);
  return { line: buildCurve(frame, getY), thinLines: buildStems(frame, partials) };
}

/** The body's resonances, over the tremolo. */
function drawBody(frame: Frame, { body = 0, tremolo = 0, tremoloRate = 0 }: ParameterValues): Drawing {
  const getResonances = (x: number): number =>
    [0.2, 0.42, 0.62, 0.8].reduce((sum, center) => sum + (1 - center) / (1 + ((x - center) / 0.05) ** 2), 0);
  return {
    line: buildCurve(frame, (x) => 0.35 + 0.75 * body * getResonances(x)),
    thinLines: buildCurve(frame, (x) => 0.15 + 0.14 * tremolo * Math.sin(2 * Math.PI * x * tremoloRate)),
  };
}

/** The times are in milliseconds. Each stage's width follows the square root of its time. */
export function drawEnvelope(
  frame: Frame,
  { attack = 0, decay = 0, sustain = 0, release = 0 }: ParameterValues,
): Drawing {
  const sustainWidth = 22;
  const totalWidth = Math.sqrt(attack) + Math.sqrt(decay) + sustainWidth + Math.sqrt(release);
  const peak: Point = [Math.sqrt(attack) / totalWidth, 1];
  const sustainStart: Point = [peak[0] + Math.sqrt(decay) / totalWidth, sustain];
  const sustainEnd: Point = [sustainStart[0] + sustainWidth / totalWidth, sustain];
  const listFall = (from: Point, to: Point): Point[] =>
    listRatios(12).map((ratio) => [
      interpolateLinear(from[0], to[0], ratio),
      interpolateLinear(to[1], from[1], (1 - ratio) ** 3),
    ]);
  const line = buildLine(frame, [[0, 0], ...listFall(peak, sustainStart), ...listFall(sustainEnd, [1, 0])]);
  const corners = [peak, sustainStart, sustainEnd];
  return { line, area: line, thinLines: buildStems(frame, corners), handles: buildHandles(frame, corners) };
}

function getEnvelopeValues(sectionId: string, values: ParameterValues): ParameterValues {
  if (sectionId === 'amplifier') return values;
  const prefix = sectionId === 'filterEnvelope' ? 'filter' : sectionId;
  return {
    attack: values[`${prefix}Attack`] ?? values.modulatorAttack ?? 0,
    decay: values[`${prefix}Decay`] ?? 0,
    sustain: values[`${prefix}Sustain`] ?? 0,
    release: values[`${prefix}Release`] ?? values.release ?? 0,
  };
}

function drawOscillation(frame: Frame, rateHz = 0): Drawing {
  return { line: buildCurve(frame, (x) => 0.5 + 0.35 * Math.sin(2 * Math.PI * x * (1 + Math.sqrt(rateHz)))) };
}

export function drawSection(frame: Frame, part: SynthPart, { id, graph }: EngineSection): Drawing {
  const { values } = part;
  if (graph === 'source') return drawSource(frame, part);
  if (graph === 'envelope') return drawEnvelope(frame, getEnvelopeValues(id, values));
  if (graph !== 'filter')
    return drawOscillation(frame, graph === 'lfo' ? values.lfoRate : values.vibratoRate);
  if (id === 'filter') return drawFilter(frame, values);
  return id === 'body' ? drawBody(frame, values) : drawResonator(frame, values);
}

/** A surface from A's wave in front to B's behind. The main line is the blend that sounds. */
export function drawMorph(frame: Frame, a: SynthPart, b: SynthPart, morph: number): Drawing {
  const [samplesA, samplesB] = [sampleWave(a, 1), sampleWave(b, 1)];
  const buildBlend = (depth: number): string =>
    buildLine(
      frame,
      samplesA.map((sample, index) => [
        0.45 * depth + (0.55 * index) / (POINT_COUNT - 1),
        0.2 + 0.58 * depth + 0.19 * interpolateLinear(sample, samplesB[index] ?? 0, depth),
      ]),
    );
  return { line: buildBlend(morph), thinLines: listRatios(SURFACE_LINE_COUNT).map(buildBlend).join('') };
}
