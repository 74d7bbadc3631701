// `npm run -s screenshots -- <outputDirectory> [name filter] [display...]`: runs the SCENES of every file in scenes/.
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../browser/launchChromium';
import { openPhone } from '../browser/openPhone';
import { servePreview } from '../browser/servePreview';
import { captureState, DISPLAYS } from './captureState';
import type { Scene } from './Scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

type Options = Readonly<{ outputDirectory: string; displayNames: readonly string[] }>;

async function loadScenes(): Promise<Scene[]> {
  const fileNames = readdirSync(SCENE_DIRECTORY);
  const modules: { SCENES: Scene[] }[] = await Promise.all(
    fileNames.map((name) => import(`./scenes/${name}`)),
  );
  return modules.flatMap((module) => module.SCENES);
}

async function runScene(
  scene: Scene,
  url: string,
  { outputDirectory, displayNames }: Options,
): Promise<void> {
  const browser = await launchChromium({ microphoneFile: scene.microphoneFile });
  try {
    const phone = await openPhone(browser, url, { deviceScaleFactor: 2, ...scene.options });
    await scene.run(phone, (name) => captureState(phone.page, outputDirectory, name, displayNames));
    await phone.close();
  } finally {
    await browser.close();
  }
}

async function captureScreenshots(filter: RegExp, options: Options): Promise<void> {
  const scenes = (await loadScenes()).filter((scene) => scene.names.some((name) => filter.test(name)));
  if (scenes.length === 0) throw new Error(`No scene captures a name that matches ${filter}.`);
  mkdirSync(options.outputDirectory, { recursive: true });
  const server = await servePreview();
  for (const scene of scenes) {
    await runScene(scene, server.url, options).catch((error: unknown) => {
      console.error(`The scene of ${scene.names.join(', ')} failed:`, error);
      process.exitCode = 1;
    });
  }
  await server.close();
}

const [outputDirectory, filter = '', ...displayNames] = process.argv.slice(2);
if (outputDirectory && displayNames.every((name) => name in DISPLAYS))
  void captureScreenshots(new RegExp(filter), { outputDirectory, displayNames });
else {
  console.error('Usage: npm run -s screenshots -- <outputDirectory> [name filter] [display...]');
  console.error(`Displays: ${Object.keys(DISPLAYS).join(', ')}`);
  process.exitCode = 1;
}
