// The browser preview. Its one substitution is react-native-web for react-native.
import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { createEnginePlugin } from './engine/enginePlugin.mts';

const ROOT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
/** Libraries ship .web.js files; the app has none. */
const EXTENSIONS = ['.web.js', '.web.mjs', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const isAppSource = /\.tsx?$/.test(filename) && !filename.includes('/node_modules/');
    if (!isAppSource || !WORKLET_SOURCE_PATTERN.test(code)) return null;
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: ROOT_DIRECTORY,
  cacheDir: '../.cache/vite',
  clearScreen: false,
  plugins: [workletsPlugin, createEnginePlugin()],
  define: {
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
    __DEV__: String(mode !== 'production'),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { extensions: EXTENSIONS, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    // Listing the workers' entry points finds their packages at start-up, instead of reloading the page later.
    entries: ['index.html', 'preview/**/*.ts', '!**/__tests__/**'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS } },
  },
  worker: { format: 'es' },
  build: {
    outDir: '../.cache/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
