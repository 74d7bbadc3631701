// `npm test` runs the logic and components projects. End-to-end and extended tests have their own configs in test/.
const components = require('./test/jest.components');
const logic = require('./test/jest.logic');

module.exports = {
  projects: [logic, components].map((project) => ({
    ...project,
    testPathIgnorePatterns: ['/node_modules/', '/test/(e2e|extended)/'],
  })),
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/jest.sequencer.js',
  // With a cold cache, the first render waits for Babel to transform React Native.
  testTimeout: 120_000,
};
