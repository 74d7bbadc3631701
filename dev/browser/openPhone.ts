// A fresh install of the app on a touch screen, which records every page error and request that leaves the preview.
import type { Browser, Locator, Page } from 'playwright-core';
import { GESTURE_HINTS } from '../../src/features/studio/gestureHints';
import { createTouch, type Touch } from './touch';

const ACTION_TIMEOUT_MS = 30_000;
const START_TIMEOUT_MS = 180_000;

export const VIEWPORTS = {
  portrait: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
  small: { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
} as const;

export type PhoneOptions = Readonly<{
  viewport?: keyof typeof VIEWPORTS;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** The microphone is denied unless this is set. */
  allowsMicrophone?: boolean;
  /** The one-time hints, which cover the header, start as seen unless this is set. */
  showsHints?: boolean;
}>;

type Role = Parameters<Page['getByRole']>[0];

export type Phone = Readonly<{
  page: Page;
  touch: Touch;
  /** Finds by role and accessible name, in the topmost sheet if one is open. A string must match exactly. */
  find(role: Role, name: string | RegExp): Locator;
  /** Taps the element once it can receive a touch. */
  tap(name: string | RegExp, role?: Role): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Runs `openPicker` and answers the file picker that it opens. */
  pickFiles(paths: readonly string[], openPicker: () => Promise<void>): Promise<void>;
  /** Runs `share` and returns the path of the file that it downloads. */
  receiveFile(share: () => Promise<void>): Promise<string>;
  /** Restarts the app, keeping its storage. */
  reload(): Promise<void>;
  /** Throws if the page raised an error or tried to reach another host. */
  close(): Promise<void>;
}>;

export async function openPhone(browser: Browser, url: string, options: PhoneOptions = {}): Promise<Phone> {
  const { viewport = 'portrait', allowsMicrophone, showsHints, ...display } = options;
  const permissions = allowsMicrophone ? ['microphone'] : [];
  const context = await browser.newContext({
    ...display,
    viewport: VIEWPORTS[viewport],
    hasTouch: true,
    permissions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (!showsHints) {
    const settingsText = JSON.stringify({ seenHintIds: Object.keys(GESTURE_HINTS) });
    await context.addInitScript(`localStorage.settings ??= '${settingsText}'`);
  }
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack || `${error.name}: ${error.message}`));
  await context.route(
    (requestUrl) => requestUrl.origin !== new URL(url).origin,
    (route) => {
      problems.push(`Request outside the preview: ${route.request().url()}`);
      return route.abort();
    },
  );

  function find(role: Role, name: string | RegExp): Locator {
    // Sheets come last in the document.
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function loadApp(): Promise<void> {
    await page.goto(url, { timeout: START_TIMEOUT_MS });
    await find('tab', 'Projects').waitFor({ timeout: START_TIMEOUT_MS });
  }

  await loadApp();
  return {
    page,
    touch: createTouch(page, await context.newCDPSession(page)),
    find,
    tap: (name, role = 'button') => find(role, name).tap(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async pickFiles(paths, openPicker) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(paths);
    },
    async receiveFile(share) {
      const [download] = await Promise.all([page.waitForEvent('download'), share()]);
      return download.path();
    },
    reload: loadApp,
    async close() {
      await context.close();
      if (problems.length > 0) throw new Error(problems.join('\n'));
    },
  };
}
