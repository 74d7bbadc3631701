import { runScreenStress } from '../../../test/support/stressScreens';

test('random controls across the screens cause no error, invalid project, non-finite sample or stuck note', async () => {
  const useCounts = await runScreenStress(1, 50);
  expect(useCounts.size).toBeGreaterThan(20);
});
