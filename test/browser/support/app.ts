import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { SWITCH_KEY_PREFIX, type Switches } from '../../../dev/switches';
import { getLaunchOptions } from '../../../tools/chromium';

/** The lexicon, the dictionary and the OCR models load on first use, which is slow on a loaded machine. */
const ACTION_TIMEOUT_MS = 100_000;

let browser: Browser;
let pageErrors: Error[] = [];

beforeAll(async () => {
  browser = await chromium.launch(getLaunchOptions());
});

afterEach(async () => {
  await Promise.all(browser.contexts().map(context => context.close()));
  const [firstError] = pageErrors;
  pageErrors = [];
  if (firstError) {
    throw firstError;
  }
});

afterAll(() => browser.close());

interface AppOptions extends BrowserContextOptions {
  previewUrl?: string;
  switches?: Partial<Switches>;
  /** Initial contents of localStorage. */
  storedValues?: Iterable<[string, string]>;
  /** Runs before navigation, for routes and init scripts. */
  preparePage?(page: Page): Promise<unknown>;
}

function writeSwitches({ prefix, switches, shouldOverwrite }) {
  for (const [name, value] of Object.entries(switches)) {
    if (shouldOverwrite || sessionStorage.getItem(prefix + name) === null) {
      sessionStorage.setItem(prefix + name, JSON.stringify(value));
    }
  }
}

function seedStorage(entries) {
  if (localStorage.length === 0) {
    entries.forEach(([key, value]) => localStorage.setItem(key, value));
  }
}

export function setSwitches(page: Page, switches: Partial<Switches>) {
  return page.evaluate(writeSwitches, { prefix: SWITCH_KEY_PREFIX, switches, shouldOverwrite: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Input at raw coordinates needs this wait; a locator's `click` does it by itself. */
export function waitForDoubleTapTimeout(page: Page) {
  return page.getByTestId('tap-blocker').waitFor({ state: 'detached' });
}

/** From now on, neither a toast nor the double-tap timeout expires, however slow the machine is. */
export function disableLongTimers(page: Page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delay, ...parameters) =>
      setTimeout(delay >= 300 ? () => {} : callback, delay, ...parameters);
  });
}

/** Waits until `text` is visible and resolves with the full text of its element. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().textContent();
}

/** Opens Home in a new browser context. An uncaught page error fails the test. */
export async function openApp({
  previewUrl = process.env.PREVIEW_URL,
  switches = {},
  storedValues = [],
  preparePage,
  ...contextOptions
}: AppOptions = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('pageerror', error => pageErrors.push(error));
  await page.addInitScript(writeSwitches, { prefix: SWITCH_KEY_PREFIX, switches, shouldOverwrite: false });
  await page.addInitScript(seedStorage, [...storedValues]);
  await preparePage?.(page);
  await page.goto(previewUrl);
  await getButton(page, 'Paste').waitFor();
  return page;
}

export async function pasteText(page: Page, text: string) {
  await page.evaluate(clipboardText => navigator.clipboard.writeText(clipboardText), text);
  await pressButton(page, 'Paste');
}

/** Pastes `text` on Home and waits until Reading shows it. */
export async function readPassage(page: Page, text: string) {
  await pasteText(page, text);
  await page.getByTestId('passage').waitFor();
}

export async function openPassage(text: string, options?: AppOptions) {
  const page = await openApp(options);
  await readPassage(page, text);
  return page;
}
