// `npm run -s screenshots -- <outputDirectory> [name filter]`: runs the SCENES of every file in scenes/.
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../browser/launchChromium';
import { openPhone } from '../browser/openPhone';
import { servePreview } from '../browser/servePreview';
import type { Scene } from './Scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
/** Longer than any transition. */
const SETTLE_MS = 400;

async function loadScenes(): Promise<Scene[]> {
  const fileNames = readdirSync(SCENE_DIRECTORY);
  const modules: { SCENES: Scene[] }[] = await Promise.all(
    fileNames.map((name) => import(`./scenes/${name}`)),
  );
  return modules.flatMap((module) => module.SCENES);
}

async function runScene(scene: Scene, url: string, outputDirectory: string): Promise<void> {
  const browser = await launchChromium({ microphoneFile: scene.microphoneFile });
  try {
    const phone = await openPhone(browser, url, { deviceScaleFactor: 2, ...scene.options });
    await scene.run(phone, async (name) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        const filePath = path.join(outputDirectory, `${name}-${colorScheme}.png`);
        await phone.page.emulateMedia({ colorScheme });
        await phone.page.waitForTimeout(SETTLE_MS);
        await phone.page.screenshot({ path: filePath });
        console.info(filePath);
      }
    });
    await phone.close();
  } finally {
    await browser.close();
  }
}

async function captureScreenshots(outputDirectory: string, filter: RegExp): Promise<void> {
  const scenes = (await loadScenes()).filter((scene) => scene.names.some((name) => filter.test(name)));
  if (scenes.length === 0) throw new Error(`No scene captures a name that matches ${filter}.`);
  mkdirSync(outputDirectory, { recursive: true });
  const server = await servePreview();
  for (const scene of scenes) {
    await runScene(scene, server.url, outputDirectory).catch((error: unknown) => {
      console.error(`The scene of ${scene.names.join(', ')} failed:`, error);
      process.exitCode = 1;
    });
  }
  await server.close();
}

const [outputDirectory, filter = ''] = process.argv.slice(2);
if (outputDirectory) void captureScreenshots(outputDirectory, new RegExp(filter));
else {
  console.error('Usage: npm run -s screenshots -- <outputDirectory> [name filter]');
  process.exitCode = 1;
}
