// End-to-end tests, which drive one build of the preview in Chromium: `npm run test:e2e`.
module.exports = {
  ...require('./jest.logic'),
  displayName: 'e2e',
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  globalSetup: '<rootDir>/test/e2e/startServer.ts',
  globalTeardown: '<rootDir>/test/e2e/stopServer.ts',
  // One test keeps less than one core busy, since it waits for animations and for audio in real time.
  maxWorkers: 2,
  testTimeout: 180_000,
};
