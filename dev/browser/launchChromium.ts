// Starts the Chromium that is on PATH.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** Chromium reads only the last --disable-features, so this repeats those of Playwright's that apply here. */
const DISABLED_FEATURES = [
  // Every window, even a headless one, would load the address bar's popups: 1.5 s of processor time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Playwright's, for reliable input and navigation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
  // Playwright's, against background requests.
  'AimEnabled',
  'DialMediaRouteProvider',
  'GlobalMediaControls',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'Translate',
];

export type LaunchOptions = Readonly<{
  /** A WAV file that the fake microphone plays in a loop. Without it the microphone beeps. */
  microphoneFile?: string;
  /** Runs JavaScript in V8's interpreter alone, since Hermes compiles none to machine code either. */
  isInterpreted?: boolean;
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

export function launchChromium({ microphoneFile, isInterpreted }: LaunchOptions = {}): Promise<Browser> {
  const args = [
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
    '--autoplay-policy=no-user-gesture-required',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ];
  if (microphoneFile) args.push(`--use-file-for-fake-audio-capture=${path.resolve(microphoneFile)}`);
  if (isInterpreted) args.push('--js-flags=--max-opt=0');
  return chromium.launch({ executablePath: findChromium(), args });
}
