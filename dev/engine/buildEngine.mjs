// Builds the engine to WebAssembly when its sources have changed. Run it directly, or import buildEngine.
import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const ENGINE_DIRECTORY = path.join(ROOT_DIRECTORY, 'engine');
const OBJECT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/engine-objects');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, '.cache/engine/engine.wasm');

/** Each compiler takes about 500 MB. */
const MAXIMUM_COMPILER_COUNT = 3;
const COMPILE_FLAGS = [
  '-std=c++20',
  '-O2',
  '-msimd128',
  '-mnontrapping-fptoint',
  '-fno-exceptions',
  '-fno-rtti',
  '-fno-math-errno',
  '-ffp-contract=off',
  '-I.',
];
const LINK_FLAGS = ['-mexec-model=reactor', '-Wl,-z,stack-size=1048576', '-Wl,--strip-debug'];
/** Parsing these is most of a unit's compile time, so they are precompiled once. */
const STANDARD_HEADERS = [
  'algorithm',
  'array',
  'atomic',
  'cmath',
  'cstdint',
  'cstdio',
  'cstdlib',
  'cstring',
  'map',
  'memory',
  'optional',
  'span',
  'string',
  'string_view',
  'vector',
];
const STANDARD_HEADER_FILE = ['standard.h', STANDARD_HEADERS.map((name) => `#include <${name}>\n`).join('')];

function hashParts(parts) {
  return createHash('sha256').update(parts.join('\0')).digest('hex').slice(0, 32);
}

function readSources() {
  const paths = fs
    .readdirSync(ENGINE_DIRECTORY, { recursive: true })
    .map((name) => name.replaceAll(path.sep, '/'));
  const isBuilt = (name) => /\.(h|cpp)$/.test(name) && !/^(tests|bindings\/(?!wasm))/.test(name);
  return new Map(
    paths
      .filter(isBuilt)
      .sort()
      .map((name) => [name, fs.readFileSync(path.join(ENGINE_DIRECTORY, name), 'utf8')]),
  );
}

function collectIncludes(text, sources, included = new Map()) {
  for (const [, name] of text.matchAll(/^#include "(.+)"/gm)) {
    if (included.has(name) || !sources.has(name)) continue;
    included.set(name, sources.get(name));
    collectIncludes(sources.get(name), sources, included);
  }
  return included;
}

/** Each directory is one unit, which spares the compiler its start-up cost for every file. Largest first. */
function planUnits(sources, toolchainHash) {
  const textByDirectory = new Map();
  for (const name of sources.keys()) {
    const directory = path.posix.dirname(name);
    if (name.endsWith('.cpp'))
      textByDirectory.set(directory, `${textByDirectory.get(directory) ?? ''}#include "${name}"\n`);
  }
  const units = [...textByDirectory].map(([directory, text]) => {
    const files = [['unit.cpp', text], ...collectIncludes(text, sources)];
    const contents = files.flat();
    return {
      directory,
      files,
      size: contents.join('').length,
      objectName: `${hashParts([toolchainHash, ...contents])}.o`,
    };
  });
  return units.sort((first, second) => second.size - first.size);
}

function startCompiler() {
  // Optimizing the 100 MB compiler in the background would cost more processor time than it saves.
  const compiler = fork(path.join(ROOT_DIRECTORY, 'dev/engine/compilerProcess.mjs'), {
    execArgv: ['--liftoff-only'],
  });
  const exit = once(compiler, 'exit').then(([code, signal]) => [
    `The compiler exited with ${signal ?? code}`,
  ]);
  async function runClang(task) {
    compiler.send({ ...task, objectDirectory: OBJECT_DIRECTORY });
    const [diagnostics] = await Promise.race([once(compiler, 'message'), exit]);
    if (diagnostics) throw new Error(diagnostics);
  }
  return { runClang, stop: () => compiler.kill() };
}

const isCached = (name) => fs.existsSync(path.join(OBJECT_DIRECTORY, name));

async function compileAndLink(units, headerName, moduleName, onProgress) {
  const staleUnits = units.filter((unit) => !isCached(unit.objectName));
  const compilerCount = Math.max(
    1,
    Math.min(os.availableParallelism(), MAXIMUM_COMPILER_COUNT, staleUnits.length),
  );
  const compilers = Array.from({ length: compilerCount }, startCompiler);
  const totalCount = staleUnits.length + 2;
  let completedCount = 0;
  const runStep = async (label, compiler, task) => {
    onProgress({ label, ratio: completedCount / totalCount });
    if (!isCached(task.outputName)) await compiler.runClang(task);
    completedCount += 1;
  };
  try {
    await runStep('Compiling the standard headers', compilers[0], {
      flags: [...COMPILE_FLAGS, '-fpch-instantiate-templates', '-x', 'c++-header', 'standard.h'],
      files: [STANDARD_HEADER_FILE],
      inputNames: [],
      outputName: headerName,
    });
    const compileRemainingUnits = async (compiler) => {
      for (let unit = staleUnits.shift(); unit; unit = staleUnits.shift()) {
        await runStep(`Compiling engine/${unit.directory}`, compiler, {
          flags: [
            ...COMPILE_FLAGS,
            '-include-pch',
            headerName,
            '-Xclang',
            '-fno-validate-pch',
            '-c',
            'unit.cpp',
          ],
          files: [STANDARD_HEADER_FILE, ...unit.files],
          inputNames: [headerName],
          outputName: unit.objectName,
        });
      }
    };
    await Promise.all(compilers.map(compileRemainingUnits));
    const objectNames = units.map((unit) => unit.objectName);
    await runStep('Linking the engine', compilers[0], {
      flags: [...LINK_FLAGS, ...objectNames],
      files: [],
      inputNames: objectNames,
      outputName: moduleName,
    });
  } finally {
    compilers.forEach((compiler) => compiler.stop());
  }
}

/**
 * Calls `onProgress({ label, ratio })` before each step, and not at all when the module is up to date.
 * Rejects with the compiler's diagnostics.
 */
export async function buildEngine({ onProgress = () => {} } = {}) {
  const { devDependencies } = JSON.parse(fs.readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'));
  const toolchainHash = hashParts([devDependencies['@yowasp/clang'], ...COMPILE_FLAGS, ...STANDARD_HEADERS]);
  const units = planUnits(readSources(), toolchainHash);
  const moduleName = `${hashParts([...LINK_FLAGS, ...units.map((unit) => unit.objectName)])}.wasm`;
  fs.mkdirSync(OBJECT_DIRECTORY, { recursive: true });
  if (!isCached(moduleName)) await compileAndLink(units, `${toolchainHash}.pch`, moduleName, onProgress);

  const module = fs.readFileSync(path.join(OBJECT_DIRECTORY, moduleName));
  if (fs.existsSync(OUTPUT_PATH) && module.equals(fs.readFileSync(OUTPUT_PATH))) return;
  fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  fs.writeFileSync(OUTPUT_PATH, module);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const printProgress = ({ label, ratio }) =>
    console.error(`[${String(Math.round(ratio * 100)).padStart(3)}%] ${label}`);
  await buildEngine({ onProgress: printProgress }).catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
