// Checks that every native source and font is part of its build, and what the Android release may ask for.
import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import {
  JNI_DIRECTORY,
  KOTLIN_DIRECTORY,
  listFiles,
  listMatches,
  listMissing,
  readText,
} from './sourceFiles.mjs';

const RELEASE_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_MICROPHONE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];

/** Supports `**`, `*` and `{a,b}`. */
function matchesGlob(path, glob) {
  const replacements = { '**/': '(.*/)?', '*': '[^/]*', '.': '\\.', '{': '(', ',': '|', '}': ')' };
  return new RegExp(`^${glob.replace(/\*\*\/|[*.{,}]/g, (token) => replacements[token])}$`).test(path);
}

function checkIosSources(engineSources) {
  const podspec = readText('TactusNative.podspec');
  const listGlobs = (field) => listMatches(podspec.match(new RegExp(`spec\\.${field} = .*`))[0], /"(.+?)"/g);
  const isInField = (path, field) => listGlobs(field).some((glob) => matchesGlob(path, glob));
  const project = readText('ios/Tactus.xcodeproj/project.pbxproj');
  const appSources = ['ios/Native', 'ios/Tactus'].flatMap((directory) =>
    listFiles(directory, /\.(c|cpp|m|mm|swift)$/),
  );
  return [...engineSources, ...appSources]
    .filter((path) => !isInField(path, 'source_files') || isInField(path, 'exclude_files'))
    .filter((path) => !project.includes(`/* ${basename(path)} in Sources */,`))
    .map((path) => `${path} is in neither TactusNative.podspec nor the Xcode project`);
}

function checkAndroidSources(engineSources) {
  const buildFiles = ['engine', 'engine/bindings', JNI_DIRECTORY].map((directory) =>
    readText(`${directory}/CMakeLists.txt`),
  );
  // Engine sources outside bindings/ and the top level of the JNI directory are compiled through globs.
  const bindingGlobs = listMatches(buildFiles.join(' '), /\b((?:host|posix|turbo)\/[\w*]+\.cpp)/g);
  const isBuilt = (path) => bindingGlobs.some((glob) => matchesGlob(path, `engine/bindings/${glob}`));
  const misplacedKotlin = listFiles('android/app/src', /\.kt$/).filter((path) => {
    const packagePath = readText(path)
      .match(/^package (.+)/m)?.[1]
      .replaceAll('.', '/');
    return path !== `${KOTLIN_DIRECTORY}/${packagePath}/${basename(path)}`;
  });
  return [
    ...engineSources.filter((path) => path.startsWith('engine/bindings/') && !isBuilt(path)),
    ...listFiles('android/app/src', /\.(c|cpp)$/).filter(
      (path) => !matchesGlob(path, `${JNI_DIRECTORY}/*.cpp`),
    ),
    ...misplacedKotlin,
  ].map((path) => `${path} is not where the Android build expects it`);
}

function checkAndroidResources() {
  const resourcePaths = listFiles('android/app/src/main/res', /\.(xml|png)$/);
  const valueFiles = resourcePaths.filter((path) => path.includes('/values/')).map(readText);
  const names = [
    ...resourcePaths.map((path) => basename(path).split('.')[0]),
    ...listMatches(valueFiles.join(), /name="(\w+)"/g),
  ];
  const kotlin = listFiles(KOTLIN_DIRECTORY, /\.kt$/).map(readText).join();
  return listMissing(listMatches(kotlin, /(?<![\w.])R\.\w+\.(\w+)/g), names, 'No Android resource');
}

export function checkBuildFiles() {
  const engineSources = listFiles('engine', /\.cpp$/).filter(
    (path) => !/^engine\/(tests|bindings\/wasm)\//.test(path),
  );
  const fontNames = listFiles('assets/fonts', /\.ttf$/).map((path) => basename(path));
  return [
    ...checkIosSources(engineSources),
    ...checkAndroidSources(engineSources),
    ...checkAndroidResources(),
    ...listMissing(fontNames, readText('ios/Tactus/Info.plist'), 'UIAppFonts lacks'),
  ];
}

/** Merges the manifests of the app and its npm dependencies. Those of Maven dependencies need the real build. */
export function checkPermissions() {
  const libraries = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const elements = [
    'android/app/src/main',
    'android/app/src/release',
    ...libraries.map((name) => `node_modules/${name}/android/src/main`),
  ]
    .flatMap((directory) => [`${directory}/AndroidManifest.xml`, `${directory}/AndroidManifestNew.xml`])
    .filter(existsSync)
    .flatMap((path) => listMatches(readText(path), /<uses-permission([^>]*)>/g));
  const listNames = (someElements) => listMatches(someElements.join(), /android:name="[\w.]*\.(\w+)"/g);
  const removedNames = listNames(elements.filter((element) => element.includes('tools:node="remove"')));
  const names = listNames(elements).filter((name) => !removedNames.includes(name));
  return [
    ...listMissing(names, RELEASE_PERMISSIONS, 'The release manifest has an unexpected permission'),
    ...listMissing(RELEASE_PERMISSIONS, names, 'The release manifest lacks'),
  ];
}
