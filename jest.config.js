// `npm test` runs the logic and components projects. End-to-end and extended tests have their own configs in test/.
const logic = require('./test/jest.logic');

const components = {
  displayName: 'components',
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setupComponents.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|immer|standard-navigation))',
  ],
};

module.exports = {
  projects: [{ ...logic, testPathIgnorePatterns: ['/node_modules/', '/test/(e2e|extended)/'] }, components],
  // With a cold cache, the first render waits for Babel to transform React Native.
  testTimeout: 120_000,
};
