// The factory presets and the user's own as one list.
import { resolveValues } from '../../core/parameters';
import type { UserPreset } from '../../library/schema';
import type { Arp, Instrument, InstrumentEngine, Sound } from '../../project/schema';
import { getSoundParameters } from '../soundParameters';
import { FACTORY_PRESETS, findFactoryPreset } from './factoryPresets';

export type Preset = Readonly<{
  id: string;
  name: string;
  tags: readonly string[];
  sound: Sound;
  arp?: Arp;
  isUser?: boolean;
}>;

function convertUserPreset({ id, name, arp, engine, params, morph, sides }: UserPreset): Preset {
  return { id, name, arp, tags: ['Mine'], isUser: true, sound: { engine, params, morph, sides } };
}

/** The factory presets come first. */
export function listPresets(engine: InstrumentEngine, userPresets: readonly UserPreset[] = []): Preset[] {
  return [...FACTORY_PRESETS, ...userPresets.map(convertUserPreset)].filter(
    ({ sound }) => sound.engine === engine,
  );
}

export function getFirstPreset(engine: InstrumentEngine): Preset {
  const [preset] = listPresets(engine);
  if (!preset) throw new Error(`engine "${engine}" has no factory preset`);
  return preset;
}

/** True for the bass engine, and for another engine's factory preset with the tag "Bass". */
export function isBassInstrument({ engine, presetId = '' }: Instrument): boolean {
  return engine === 'bass' || (findFactoryPreset(presetId)?.tags.includes('Bass') ?? false);
}

export function isSameSound(first: Sound, second: Sound): boolean {
  const parameters = getSoundParameters(first);
  const serializeValues = ({ params, morph }: Sound): string =>
    JSON.stringify(resolveValues(parameters, { ...params, morph }));
  return parameters === getSoundParameters(second) && serializeValues(first) === serializeValues(second);
}
