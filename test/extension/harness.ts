import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Locator, Page } from 'playwright-core';
import { launchExtensionBrowser, type ExtensionBrowser } from '../../tools/extension/extensionBrowser';
import { waitForValue } from '../support/waitForValue';

export { waitForValue };

export const SENTENCE = '今日は新しい本を読みます。';
export const ANNOTATED_SENTENCE = '[今日|きょう]は[新|あたら]しい[本|ほん]を[読|よ]みます。';
export const NEWS_PAGE = readFileSync(join(__dirname, 'pages', 'news.html'), 'utf8');

export function createHtml(body: string, lang = 'ja') {
  return `<!doctype html><html lang="${lang}"><body>${body}</body></html>`;
}

/**
 * Launches one browser for the test file. After each test it fails on any uncaught page error,
 * closes the pages and clears the extension's storage.
 */
export function setUpBrowser(packageDirectory?: string) {
  const pageErrors: string[] = [];
  const browser = {
    async openPage(html: string, serveOptions?) {
      const page = await browser.context.newPage();
      await page.goto(browser.serveResource(html, serveOptions));
      return page;
    },
  } as ExtensionBrowser & { openPage(html: string, serveOptions?): Promise<Page> };

  beforeAll(async () => {
    Object.assign(browser, await launchExtensionBrowser(packageDirectory));
    browser.context.on('weberror', webError => pageErrors.push(webError.error().message));
  });

  afterEach(async () => {
    const [initialPage, ...testPages] = browser.context.pages();
    await Promise.all(testPages.map(page => page.close()));
    await initialPage.goto(`${browser.extensionOrigin}/manifest.json`);
    await initialPage.evaluate(() => chrome.storage.local.clear());
    expect(pageErrors.splice(0)).toEqual([]);
  });

  afterAll(() => browser.close());
  return browser;
}

/** Returns the element's text with each ruby that the extension displays written as `[base|reading]`. */
function readAnnotatedText(locator: Locator) {
  return locator.evaluate(function formatNode(node) {
    const text =
      node.nodeType === Node.TEXT_NODE
        ? node.substringData(0, node.length)
        : [...node.childNodes].map(formatNode).join('');
    const isAddedRuby = node.localName === 'ruby' && node.lastElementChild.dataset.reading;
    return isAddedRuby
      ? `[${text}|${getComputedStyle(node.lastElementChild, '::before').content.slice(1, -1)}]`
      : text;
  });
}

export function waitForText(locator: Locator, expected: string) {
  return waitForValue(() => readAnnotatedText(locator), expected);
}

/** Resolves after the extension has annotated a new element, and so has seen all earlier mutations. */
export async function waitForAnnotationPass(page: Page) {
  await page.evaluate(() => document.body.appendChild(document.createElement('footer')).append('水を飲む'));
  await waitForText(page.locator('footer').last(), '[水|みず]を[飲|の]む');
}

export function getSiteSwitch(popup: Page) {
  return popup.getByRole('switch', { name: 'Furigana on this site' });
}

export function readStatus(popup: Page) {
  return popup.getByRole('status').locator('p').first().textContent();
}
