import { renderEffect } from '../../../../test/support/renderSound';
import {
  createTone,
  measureLargestStep,
  measurePeakDb,
  sliceSeconds,
} from '../../../../test/support/signalMeasurements';
import { measurePeak } from '../../../../test/support/signals';
import { constrainValue, type ParameterValues } from '../../../core/parameters';
import { createRandomSource } from '../../../core/random';
import { EFFECT_DEFINITIONS } from '../effectDefinitions';

const CLICK_RATIO = 4;
const SMALLEST_NORMAL_FLOAT = 2 ** -126;

/** Values under which every parameter of the effect has something to act on. */
const RESPONSIVE_PARAMS = {
  eq: { band1Gain: 3, band2Gain: 3, band3Gain: 3, band4Gain: 3, band5Gain: 3 },
  comp: { threshold: -12 },
  limiter: { ceiling: -12 },
  gate: { threshold: -20 },
  reverb: { decay: 0.4 },
  delay: { time: 0, feedback: 0.2 },
  filter: { lfoDepth: 1 },
  distortion: { drive: 3 },
  chorus: { feedback: 0.2 },
  bitcrusher: { bits: 14 },
} satisfies Record<string, ParameterValues>;
const TYPES = Object.keys(RESPONSIVE_PARAMS) as (keyof typeof RESPONSIVE_PARAMS)[];

const BURST = createTone(440, 0.4, (time) => (time < 0.15 ? -6 : -40));

describe.each(TYPES)('%s', (type) => {
  const { parameters, presets } = EFFECT_DEFINITIONS[type]!;
  const params = RESPONSIVE_PARAMS[type];

  test('has presets that set only defined parameters, to allowed values', () => {
    const invalidEntries = presets.flatMap((preset) =>
      Object.entries(preset.params).filter(
        ([id, value]) =>
          !parameters.some(
            (definition) => definition.id === id && constrainValue(definition, value) === value,
          ),
      ),
    );
    expect(invalidEntries).toEqual([]);
  });

  test('responds to every parameter', async () => {
    const inertIds = [];
    for (const { id, minimum, maximum } of parameters) {
      const lowest = await renderEffect(type, { ...params, [id]: minimum }, BURST);
      const highest = await renderEffect(type, { ...params, [id]: maximum }, BURST);
      if (lowest.right.every((sample, frame) => sample === highest.right[frame])) inertIds.push(id);
    }
    expect(inertIds).toEqual([]);
  });

  test('stays finite with its parameters at their limits', async () => {
    const getRandom = createRandomSource(1);
    for (let run = 0; run < 12; run += 1) {
      const extremes = Object.fromEntries(
        parameters.map(({ id, minimum, maximum }) => [id, getRandom() < 0.5 ? minimum : maximum]),
      );
      expect(measurePeakDb((await renderEffect(type, extremes, BURST)).left)).toBeLessThan(80);
    }
  });

  test('has a tail that reaches exact zero without a subnormal sample', async () => {
    const { left } = await renderEffect(type, params, BURST, { seconds: 3 });
    expect(measurePeak(sliceSeconds(left, 2.8))).toBe(0);
    expect(left.some((sample) => sample !== 0 && Math.abs(sample) < SMALLEST_NORMAL_FLOAT)).toBe(false);
  });

  test('makes no click when a parameter jumps between its limits', async () => {
    const sine = createTone(100, 0.5, -12);
    const measureStep = async (overrides: ParameterValues, options = {}) =>
      measureLargestStep((await renderEffect(type, { ...params, ...overrides }, sine, options)).left);
    const clickingIds = [];
    for (const { id, minimum, maximum } of parameters) {
      // A setting may sharpen the sine by itself, as distortion does.
      const steadyStep = Math.max(
        measureLargestStep(sine),
        await measureStep({ [id]: minimum }),
        await measureStep({ [id]: maximum }),
      );
      const risingStep = await measureStep({}, { jump: { id, from: minimum, to: maximum, seconds: 0.2525 } });
      const fallingStep = await measureStep(
        {},
        { jump: { id, from: maximum, to: minimum, seconds: 0.2525 } },
      );
      if (Math.max(risingStep, fallingStep) > CLICK_RATIO * steadyStep) clickingIds.push(id);
    }
    expect(clickingIds).toEqual([]);
  });
});
