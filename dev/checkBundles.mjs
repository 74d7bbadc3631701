// Builds the release bundle of each phone and compiles it with Hermes, which catches code that only a browser accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bundleOptions = ['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
  execFileSync(
    'npx',
    ['react-native', 'bundle', '--platform', platform, '--bundle-output', bundlePath, ...bundleOptions],
    { stdio: 'inherit' },
  );
  execFileSync(hermesCompiler, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
}
