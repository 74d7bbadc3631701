import { definePresetChecks } from '../../../test/support/presetChecks';
import { constrainValue } from '../../core/parameters';
import { createRandomSource } from '../../core/random';
import { INSTRUMENT_ENGINES, soundSchema } from '../../project/schema';
import { ENGINE_DEFINITIONS } from '../engines/engineDefinitions';
import { FACTORY_PRESETS } from '../presets/factoryPresets';
import { getSoundParameters } from '../soundParameters';

const listPresets = (engine: string) => FACTORY_PRESETS.filter(({ sound }) => sound.engine === engine);

test('there are at least 96 presets', () => {
  expect(FACTORY_PRESETS.length).toBeGreaterThanOrEqual(96);
});

test.each(INSTRUMENT_ENGINES)('%s has at least 8 presets', (engine) => {
  expect(listPresets(engine).length).toBeGreaterThanOrEqual(8);
});

test.each(['id', 'name'] as const)('no two presets have the same %s', (key) => {
  expect(new Set(FACTORY_PRESETS.map((preset) => preset[key])).size).toBe(FACTORY_PRESETS.length);
});

test('every preset is a sound that a project can hold', () => {
  expect(FACTORY_PRESETS.filter(({ sound }) => !soundSchema.safeParse(sound).success)).toEqual([]);
});

test('presets set only defined parameters, to allowed values', () => {
  const invalidEntries = FACTORY_PRESETS.flatMap(({ id: presetId, sound }) =>
    Object.entries(sound.params)
      .filter(
        ([id, value]) =>
          !getSoundParameters(sound).some(
            (definition) => definition.id === id && constrainValue(definition, value) === value,
          ),
      )
      .map(([id]) => `${presetId} ${id}`),
  );
  expect(invalidEntries).toEqual([]);
});

test.each(Object.entries(ENGINE_DEFINITIONS))('%s has eight main knobs among its parameters', (_, engine) => {
  expect(engine.parameters.filter(({ id }) => engine.mainParameterIds.includes(id))).toHaveLength(8);
});

test('a hybrid returns the same parameter list for the same sides', () => {
  const createSound = () =>
    ({ engine: 'hybrid', sides: { a: { engine: 'fm' }, b: { engine: 'pad' } } }) as const;
  expect(getSoundParameters(createSound())).toBe(getSoundParameters(createSound()));
});

describe('one preset of each engine', () => {
  const getRandom = createRandomSource(4);
  for (const engine of INSTRUMENT_ENGINES) {
    const presets = listPresets(engine);
    const preset = presets[Math.floor(getRandom() * presets.length)]!;
    definePresetChecks(preset, {
      pitches: [36, 60],
      sampleRates: [getRandom() < 0.5 ? 44100 : 48000],
      extremeCount: 2,
    });
  }
});
