import { resolveValues } from '../../../core/parameters';
import { EFFECT_DEFINITIONS } from '../../../mixer/effects/effectDefinitions';
import { EFFECT_DRAWINGS } from '../effectDrawings';

const FRAME = { width: 120, height: 100, sampleRate: 48000 };

describe.each(Object.entries(EFFECT_DEFINITIONS))('%s', (type, { parameters, presets }) => {
  const draw = (params) =>
    JSON.stringify(EFFECT_DRAWINGS[type].buildPaths(resolveValues(parameters, params), FRAME));

  test('draws only finite coordinates at the ends of every range', () => {
    const drawings = parameters.flatMap(({ id, minimum, maximum }) => [
      draw({ [id]: minimum }),
      draw({ [id]: maximum }),
    ]);
    expect(drawings.join()).not.toMatch(/NaN|Infinity|undefined/);
  });

  test('draws its presets differently', () => {
    expect(new Set(presets.map(({ params }) => draw(params))).size).toBeGreaterThan(1);
  });
});
