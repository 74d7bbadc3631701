import { runStress } from '../support/stressRun';

test('through 10,000 random actions the engine stops growing', async () => {
  const memoryBytes = await runStress(2, 20, 500);
  process.stderr.write(
    `Engine memory by round, MiB: ${memoryBytes.map((bytes) => Math.round(bytes / 2 ** 20))}\n`,
  );
  expect(memoryBytes[19]! / memoryBytes[9]!).toBeLessThan(1.25);
}, 1_200_000);
