// list-presets: prints the factory presets.
import { FACTORY_PRESETS } from '../../../src/instruments/presets/factoryPresets';
import { parseArguments, type Command } from '../Command';

export const listPresetsCommand: Command = {
  usage: '',
  async run(commandArguments) {
    parseArguments(commandArguments, []);
    return FACTORY_PRESETS.map(({ id, sound, name }) => ({ id, engine: sound.engine, name }));
  },
};
