// 10,000 random actions across the screens, in rounds that can each be repeated alone: `-t "seed 104"`.
import { runScreenStress } from '../support/stressScreens';

const ACTIONS_PER_ROUND = 250;
const SEEDS = Array.from({ length: 40 }, (_, index) => 101 + index);

// React Native's mocks record every call with its arguments, which would exhaust the heap over all rounds.
afterEach(() => jest.clearAllMocks());

test.each(SEEDS)('random controls leave the app healthy with seed %i', async (seed) => {
  const useCounts = await runScreenStress(seed, ACTIONS_PER_ROUND);
  expect(useCounts.size).toBeGreaterThan(50);
});
