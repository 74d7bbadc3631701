// File helpers of the phone checks. Paths are relative to the project's root.
import { readdirSync, readFileSync } from 'node:fs';

export const KOTLIN_DIRECTORY = 'android/app/src/main/java';
export const JNI_DIRECTORY = 'android/app/src/main/jni';
export const IOS_DIRECTORY = 'ios/Native';
export const IOS_APP_DIRECTORY = 'ios/Tactus';

export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map((path) => `${directory}/${path.replaceAll('\\', '/')}`)
    .filter((path) => pattern.test(path));
}

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** The first capture group of each match. */
export function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** One problem for each entry of `expected` that `actual` lacks. */
export function listMissing(expected, actual, description) {
  return expected.filter((entry) => !actual.includes(entry)).map((entry) => `${description}: ${entry}`);
}
