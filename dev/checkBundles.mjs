// Builds the release bundle of each phone and compiles it with Hermes, which catches code that only a browser accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

function assertNoToolingCode(sourceMapPath) {
  const sources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map((path) => relative('.', path));
  if (!sources.includes('index.js')) throw new Error(`${sourceMapPath} does not list index.js`);
  const toolingPaths = sources.filter((path) => /^(dev|test|src.*__tests__)[/\\]/.test(path));
  if (toolingPaths.length > 0) throw new Error(`The release bundle holds ${toolingPaths.join(', ')}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bundleOptions = [
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--minify',
    'false',
    '--sourcemap-output',
    `${bundlePath}.map`,
  ];
  execFileSync(
    'npx',
    ['react-native', 'bundle', '--platform', platform, '--bundle-output', bundlePath, ...bundleOptions],
    { stdio: 'inherit' },
  );
  assertNoToolingCode(`${bundlePath}.map`);
  execFileSync(hermesCompiler, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
}
