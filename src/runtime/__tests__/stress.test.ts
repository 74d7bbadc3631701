import { runStress } from '../../../test/support/stressRun';

test('400 random actions during playback leave a valid project, finite audio and no stuck note', async () => {
  expect(await runStress(1, 2, 200)).toHaveLength(2);
}, 120_000);
