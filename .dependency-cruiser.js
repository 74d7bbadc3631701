// The layer rules: screens -> features -> runtime -> domain -> core, and adapters only from index.js.
const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-haptic-feedback',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
];
const INTERFACE_LAYERS = '^src/(navigation|screens|features|theme)/';

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('app-imports-no-tooling', { path: '^(src/|App|index)' }, { path: '^(dev|test)/' }),
    forbid('app-imports-no-node-module', { path: '^(src/|App|index)' }, { dependencyTypes: ['core'] }),
    forbid('core-imports-no-layer', { path: '^src/core/' }, { path: '^src/', pathNot: '^src/core/' }),
    forbid('theme-imports-no-layer', { path: '^src/theme/' }, { path: '^src/', pathNot: '^src/theme/' }),
    forbid(
      'domain-imports-no-runtime',
      { path: '^src/', pathNot: [INTERFACE_LAYERS, '^src/runtime/'] },
      { path: '^src/runtime/' },
    ),
    forbid(
      'logic-imports-no-interface',
      { path: '^src/', pathNot: INTERFACE_LAYERS },
      { path: INTERFACE_LAYERS },
    ),
    forbid(
      'logic-imports-no-react',
      { path: '^src/', pathNot: [INTERFACE_LAYERS, '^src/adapters/', '^src/runtime/RuntimeContext'] },
      { path: '^node_modules/(react|react-native)/' },
    ),
    forbid('features-import-no-screen', { path: '^src/features/' }, { path: '^src/screens/' }),
    forbid(
      'only-the-entry-point-imports-adapters',
      // The Hermes benchmark times the phone's own engine binding.
      { pathNot: '^(src/adapters/|index\\.js|dev/bench/hermes/services\\.ts)' },
      { path: ['^src/adapters/', `^node_modules/(${PHONE_ONLY_PACKAGES.join('|')})/`] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/__tests__/' },
    tsPreCompilationDeps: true,
  },
};
