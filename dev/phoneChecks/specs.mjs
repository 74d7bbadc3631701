// Runs codegen for both platforms, and compares each native module with the interface that codegen wrote for it.
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { basename } from 'node:path';
import {
  IOS_DIRECTORY,
  JNI_DIRECTORY,
  KOTLIN_DIRECTORY,
  listFiles,
  listMatches,
  listMissing,
  readText,
} from './sourceFiles.mjs';

const OUTPUT_DIRECTORY = '.cache/codegen';
/** The compiler checks this module in the binding test. */
const CXX_MODULE_NAME = 'NativeAudioEngine';
const JNI_TYPES = { Int: 'jint', Boolean: 'jboolean', ByteBuffer: 'jobject', Unit: 'void' };

function runCodegen() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  execFileSync(process.execPath, [script, '-p', '.', '-t', 'all', '-o', OUTPUT_DIRECTORY]);
}

function readGeneratedFile(pattern) {
  return readText(listFiles(OUTPUT_DIRECTORY, pattern)[0]);
}

/** Reduces a Java or Kotlin method to "name(type,type)" in lowercase, which is the same in both. */
function formatSignature(declaration, typePattern) {
  const [name, parameters] = declaration.split('(');
  return `${name}(${listMatches(parameters, typePattern).join().toLowerCase()})`;
}

function checkKotlinModule(name) {
  const spec = readGeneratedFile(new RegExp(`/${name}Spec\\.java$`));
  const sources = listFiles(KOTLIN_DIRECTORY, /\.kt$/).map(readText);
  const source = sources.find((text) => text.includes(`: ${name}Spec(`)) ?? '';
  const expected = listMatches(spec, /public abstract \w+ (\w+\(.*)\);/g).map((text) =>
    formatSignature(text, /(\w+) \w+/g),
  );
  const actual = listMatches(source, /^ {2}override fun (\w+\([^)]*)\)/gm).map((text) =>
    formatSignature(text, /: (\w+)/g),
  );
  const emitPattern = /\b(emitOn\w+)\(/g;
  return [
    ...listMissing(expected, actual, `Android's ${name} lacks`),
    ...listMissing(actual, [...expected, 'invalidate()'], `Android's ${name} has a method outside its spec`),
    ...listMissing(listMatches(source, emitPattern), listMatches(spec, emitPattern), `${name} has no event`),
    ...listMissing([`${name}Spec.NAME to`], sources.join(), 'TactusPackage.kt lacks'),
  ];
}

function listObjectiveCMethods(text) {
  return listMatches(text, /^- (\([^;{]*)/gm).map((method) => method.replace(/\s+/g, ''));
}

function checkObjectiveCModule(name, className) {
  const header = readGeneratedFile(/\/ios\/.*\/TactusSpecs\.h$/);
  const [protocol, baseClass] = header.split(`@protocol ${name}Spec `)[1].split('@end');
  const source = readText(`${IOS_DIRECTORY}/${className}.mm`);
  const emitPattern = /\b(emitOn\w+:?)/g;
  return [
    ...listMissing(listObjectiveCMethods(protocol), listObjectiveCMethods(source), `${className} lacks`),
    ...listMissing(
      listMatches(source, emitPattern),
      listMatches(baseClass, emitPattern),
      `${name} has no event`,
    ),
    ...listMissing(
      [`@implementation ${className}`, `@"${name}"`, `${name}SpecJSI`],
      source,
      `${className} lacks`,
    ),
  ];
}

function checkJniFunctions() {
  const definitions = listFiles(JNI_DIRECTORY, /\.cpp$/)
    .map(readText)
    .join();
  const actual = [...definitions.matchAll(/JNIEXPORT (\w+) JNICALL\s+(Java_\w+)\(([^)]*)\)/g)].map(
    ([, result, name, parameters]) => `${result} ${name}(${listMatches(parameters, /\b(j[a-z]+) \w/g)})`,
  );
  const expected = listFiles(KOTLIN_DIRECTORY, /\.kt$/).flatMap((path) => {
    const prefix = `Java${path.slice(KOTLIN_DIRECTORY.length, -'.kt'.length).replaceAll('/', '_')}`;
    return [...readText(path).matchAll(/external fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
      ([, name, parameters, result = 'Unit']) => {
        const types = listMatches(parameters, /: (\w+)/g).map((type) => JNI_TYPES[type]);
        return `${JNI_TYPES[result]} ${prefix}_${name}(${types})`;
      },
    );
  });
  return listMissing(expected, actual, 'No JNI function');
}

export function checkSpecs() {
  runCodegen();
  const { jsSrcsDir, ios } = JSON.parse(readText('package.json')).codegenConfig;
  const names = listFiles(jsSrcsDir, /\.ts$/).map((path) => basename(path, '.ts'));
  const unregistered = listMissing(names, Object.keys(ios.modulesProvider), 'ios.modulesProvider lacks');
  if (unregistered.length > 0) return unregistered;
  return names
    .filter((name) => name !== CXX_MODULE_NAME)
    .flatMap((name) => [
      ...checkKotlinModule(name),
      ...checkObjectiveCModule(name, ios.modulesProvider[name]),
    ])
    .concat(checkJniFunctions());
}
