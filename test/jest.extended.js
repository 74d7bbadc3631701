// Full sweeps, long renders and tests that need outside tools: `npm run test:extended`.
module.exports = {
  ...require('./jest.logic'),
  displayName: 'extended',
  testMatch: ['<rootDir>/test/extended/**/*.test.ts'],
  testTimeout: 1_800_000,
};
