import { renderDrum } from '../../../test/support/renderSound';
import { measureBrightnessHz, measurePeakDb, sliceSeconds } from '../../../test/support/signalMeasurements';
import { measurePeak } from '../../../test/support/signals';
import { PAD_COUNT } from '../../project/limits';
import { FACTORY_KITS } from '../kits/factoryKits';

describe.each(FACTORY_KITS)('$name', ({ pads }) => {
  const sounds: Float32Array[] = [];
  const listPadNames = (matches: (samples: Float32Array) => boolean) =>
    pads.filter((_, index) => matches(sounds[index]!)).map(({ name }) => name);

  beforeAll(async () => {
    for (const { recipe } of pads) sounds.push(await renderDrum(recipe));
  });

  test('fills every pad', () => {
    expect(pads).toHaveLength(PAD_COUNT);
  });

  test('starts with kick, snare, clap and hats', () => {
    expect(pads.slice(0, 5).map(({ role }) => role)).toEqual([
      'kick',
      'snare',
      'clap',
      'closedHat',
      'openHat',
    ]);
  });

  test('chokes the open hat with the closed hat', () => {
    expect(pads[3]!.chokeGroup).toBeGreaterThan(0);
    expect(pads[4]!.chokeGroup).toBe(pads[3]!.chokeGroup);
  });

  test('has sounds that peak at -1 dBFS', () => {
    expect(listPadNames((samples) => Math.abs(measurePeakDb(samples) + 1) > 0.05)).toEqual([]);
  });

  test('has sounds that reach -26 dBFS within half a millisecond', () => {
    expect(listPadNames((samples) => measurePeakDb(sliceSeconds(samples, 0, 0.0005)) < -26)).toEqual([]);
  });

  test('has sounds that die away before they end', () => {
    expect(listPadNames((samples) => measurePeak(samples.subarray(-48)) > 0.002)).toEqual([]);
  });

  test('has a low kick, a snare in the middle and a high hat', () => {
    const [kickHz, snareHz, , hatHz] = sounds.slice(0, 4).map(measureBrightnessHz);
    expect(kickHz).toBeLessThan(400);
    expect(snareHz).toBeGreaterThan(3 * kickHz!);
    expect(hatHz).toBeGreaterThan(Math.max(5000, snareHz!));
  });

  test('synthesizes the same samples each time', async () => {
    expect(await renderDrum(pads[1]!.recipe)).toEqual(sounds[1]);
  });
});
