import { FACTORY_KITS } from '../../src/instruments/kits/factoryKits';
import { measureCutDelays } from '../support/drumSequence';

const HIT_COUNT = 500;

describe.each(FACTORY_KITS)('$name', (kit) => {
  describe.each([0.1, 0.15, 0.25, 0.5])('with a hit every %d s', (spacingSeconds) => {
    let delays: Awaited<ReturnType<typeof measureCutDelays>>;
    beforeAll(async () => {
      delays = await measureCutDelays(kit, {
        hitCount: HIT_COUNT,
        spacingSeconds,
        seed: 100 * spacingSeconds,
      });
    });

    test('at least 97% of the hits are cut', () => {
      expect(delays.length / HIT_COUNT).toBeGreaterThanOrEqual(0.97);
    });

    test('no cut is over 2 ms late', () => {
      expect(delays.filter(({ delayMs }) => delayMs > 2)).toEqual([]);
    });

    test('at most 5% of the cuts are over 5 ms early', () => {
      expect(delays.filter(({ delayMs }) => delayMs < -5).length / HIT_COUNT).toBeLessThanOrEqual(0.05);
    });
  });
});
