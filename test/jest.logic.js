// The Jest project for *.test.ts: plain Node, with no React Native or Skia.
const path = require('node:path');

const babelOptions = {
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

module.exports = {
  displayName: 'logic',
  rootDir: path.join(__dirname, '..'),
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(ts|mjs)$': ['babel-jest', babelOptions] },
  globals: { __DEV__: true },
  // Jest's sandbox intercepts each read of a global. These become local variables of every module instead.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Float32Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
    'Uint8Array',
  ],
};
