// One browser for a test file, and a fresh install for each test.
import type { Browser } from 'playwright-core';
import { launchChromium, type LaunchOptions } from '../../dev/browser/launchChromium';
import { openPhone, type Phone, type PhoneOptions } from '../../dev/browser/openPhone';

/** Returns a function that starts the app. A test fails if its page raised an error or left the preview. */
export function setUpPhones(launchOptions?: LaunchOptions) {
  let browser: Browser;
  const phones: Phone[] = [];

  beforeAll(async () => {
    browser = await launchChromium(launchOptions);
  });
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));
  afterAll(() => browser.close());

  return async function startPhone(options?: PhoneOptions) {
    const phone = await openPhone(browser, process.env.PREVIEW_URL!, options);
    phones.push(phone);
    return phone;
  };
}
