import { checkPackageCorruptions } from '../support/packageFixtures';

test('1,000 seeded corruptions each end in a whole import or a clean refusal', async () => {
  const { imported, refused } = await checkPackageCorruptions(1000);
  expect(imported).toBeGreaterThan(0);
  expect(refused).toBeGreaterThan(500);
});
