// Starts the Chromium that is on PATH.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

export type LaunchOptions = Readonly<{
  /** A WAV file that the fake microphone plays in a loop. Without it the microphone beeps. */
  microphoneFile?: string;
}>;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set.`);
  return executablePath;
}

export function launchChromium({ microphoneFile }: LaunchOptions = {}): Promise<Browser> {
  const args = [
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
    '--autoplay-policy=no-user-gesture-required',
  ];
  if (microphoneFile) args.push(`--use-file-for-fake-audio-capture=${path.resolve(microphoneFile)}`);
  return chromium.launch({ executablePath: findChromium(), args });
}
