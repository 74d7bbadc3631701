import { FACTORY_PRESETS } from '../../src/instruments/presets/factoryPresets';
import { definePresetChecks } from '../support/presetChecks';

for (const preset of FACTORY_PRESETS) {
  definePresetChecks(preset, {
    pitches: [36, 48, 60, 72, 84],
    sampleRates: [44100, 48000],
    extremeCount: 12,
  });
}
