// Writes the screenshots of one state of the app, in both themes and on any number of displays.
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { VIEWPORTS } from '../browser/openPhone';
import { auditPage } from './auditPage';

/** Longer than any transition. */
const SETTLE_MS = 400;
const COLOR_SCHEMES = ['dark', 'light'] as const;

type Display = Readonly<{ width: number; height: number; fontScale?: number }>;

export const DISPLAYS: Readonly<Record<string, Display>> = {
  ...VIEWPORTS,
  'small-landscape': { width: VIEWPORTS.small.height, height: VIEWPORTS.small.width },
  'large-text': { ...VIEWPORTS.portrait, fontScale: 2 },
  'small-large-text': { ...VIEWPORTS.small, fontScale: 2 },
};

async function setDisplay(page: Page, { width, height, fontScale = 1 }: Display): Promise<void> {
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), `${100 * fontScale}%`);
  await page.setViewportSize({ width, height });
  await page.evaluate(() => visualViewport?.dispatchEvent(new Event('resize')));
  await page.waitForTimeout(SETTLE_MS);
}

/**
 * Chromium sends no change event for a media query that was read since the change, and react-native-web reads the
 * theme's query at every render. The page's own background always follows, so it shows whether the app did.
 */
async function setColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  const backgrounds = await page.evaluate(() =>
    [document.body, ...document.querySelectorAll('#root div')]
      .map((element) => getComputedStyle(element).backgroundColor)
      .filter((color) => color.startsWith('rgb(')),
  );
  if (backgrounds[0] === backgrounds[1]) return;
  await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
  await page.waitForTimeout(SETTLE_MS);
  await setColorScheme(page, colorScheme);
}

async function captureThemes(page: Page, outputDirectory: string, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    const filePath = path.join(outputDirectory, `${name}-${colorScheme}.png`);
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: filePath });
    console.info(filePath);
    const lines = (await auditPage(page)).map((finding) => `${name}-${colorScheme}\t${finding}\n`);
    appendFileSync(path.join(outputDirectory, 'audit.tsv'), lines.join(''));
  }
}

/** Captures the page as it is, then on each of `displayNames`, and restores its size. */
export async function captureState(
  page: Page,
  outputDirectory: string,
  name: string,
  displayNames: readonly string[],
): Promise<void> {
  const initialSize = page.viewportSize();
  // What mounts during a change of theme would miss it.
  await page.waitForTimeout(SETTLE_MS);
  await captureThemes(page, outputDirectory, name);
  if (displayNames.length === 0 || !initialSize) return;
  for (const displayName of displayNames) {
    await setDisplay(page, DISPLAYS[displayName] ?? initialSize);
    await captureThemes(page, outputDirectory, `${name}.${displayName}`);
  }
  await setDisplay(page, initialSize);
}
