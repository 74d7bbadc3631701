// Full sweeps, long renders and tests that need outside tools: `npm run test:extended`.
const components = require('./jest.components');
const { globalSetup, globalTeardown } = require('./jest.e2e');
const logic = require('./jest.logic');

module.exports = {
  rootDir: logic.rootDir,
  testTimeout: 1_800_000,
  projects: [
    { ...logic, displayName: 'extended', testMatch: ['<rootDir>/test/extended/*.test.ts'] },
    { ...components, displayName: 'screens', testMatch: ['<rootDir>/test/extended/*.test.tsx'] },
    // These drive the preview, which is built only when one of them runs.
    {
      ...logic,
      displayName: 'songs',
      testMatch: ['<rootDir>/test/extended/songs/*.test.ts'],
      globalSetup,
      globalTeardown,
    },
  ],
};
