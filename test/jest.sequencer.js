// The order of test files: one component test, the logic tests, and then the other component tests.
// With a cold cache, the first component test spends a minute in Babel. A second one beside it would repeat that work.
const DefaultSequencer = require('@jest/test-sequencer').default;

const isComponentTest = ({ path }) => path.endsWith('.tsx');

module.exports = class Sequencer extends DefaultSequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    const componentTests = sortedTests.filter(isComponentTest);
    const logicTests = sortedTests.filter((test) => !isComponentTest(test));
    return [...componentTests.slice(0, 1), ...logicTests, ...componentTests.slice(1)];
  }
};
