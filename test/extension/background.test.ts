import { copyFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { getPackageDirectory } from '../../tools/extension/paths';
import {
  ANNOTATED_SENTENCE,
  createHtml,
  NEWS_PAGE,
  readStatus,
  SENTENCE,
  setUpBrowser,
  waitForText,
  waitForValue,
} from './harness';
import { copyPackage } from './packageCopy';

const packageDirectory = copyPackage('chrome');
const lexiconPath = join(packageDirectory, 'lexicon.bin');
const browser = setUpBrowser(packageDirectory);

async function stopBackground() {
  const session = await browser.context.newCDPSession(browser.context.pages()[0]);
  let runningStatus;
  session.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
    runningStatus = versions.at(-1)?.runningStatus ?? runningStatus;
  });
  await session.send('ServiceWorker.enable');
  await waitForValue(() => session.send('ServiceWorker.stopAllWorkers').then(() => runningStatus), 'stopped');
  await session.detach();
}

async function openAnnotatedNewsPage() {
  const page = await browser.openPage(NEWS_PAGE);
  await waitForText(page.locator('#lead'), ANNOTATED_SENTENCE);
  return page;
}

function recordRequestUrls() {
  const urls: string[] = [];
  browser.context.on('request', request => urls.push(request.url()));
  return urls;
}

test('the lexicon loads once for all tabs, when the first Japanese page needs it', async () => {
  const urls = recordRequestUrls();
  const countLexiconRequests = () => urls.filter(url => url.endsWith('/lexicon.bin')).length;

  await browser.openPage(createHtml('<p>Hello</p>', 'en'));
  expect(countLexiconRequests()).toBe(0);

  await Promise.all([openAnnotatedNewsPage(), openAnnotatedNewsPage()]);
  expect(countLexiconRequests()).toBe(1);
});

test('the extension requests nothing outside its package', async () => {
  const urls = recordRequestUrls();
  const page = await openAnnotatedNewsPage();
  await (await browser.openPopup(page)).locator('#preview ruby').first().waitFor();
  expect(urls.filter(url => !url.startsWith(browser.extensionOrigin))).toEqual([page.url()]);
});

test('the browser refuses a request from the background to a server', async () => {
  const [worker] = browser.context.serviceWorkers();
  const request = worker.evaluate(url => fetch(url, { mode: 'no-cors' }), browser.serveResource(''));
  await expect(request).rejects.toThrow('Failed to fetch');
});

test('an open page gets ruby after the background was shut down', async () => {
  const page = await openAnnotatedNewsPage();
  await stopBackground();
  await page.locator('#lead').evaluate(lead => (lead.textContent = '水を飲む'));
  await waitForText(page.locator('#lead'), '[水|みず]を[飲|の]む');
});

test('a lexicon that fails to load leaves the page alone until a retry succeeds', async () => {
  await stopBackground();
  truncateSync(lexiconPath, 1000);
  const failureLogged = browser.context.waitForEvent('console', message => message.type() === 'warning');
  const page = await browser.openPage(NEWS_PAGE);
  await failureLogged;
  const popup = await browser.openPopup(page);
  expect(await readStatus(popup)).toBe('Couldn’t add furigana');
  expect(await page.locator('#lead').innerHTML()).toBe(SENTENCE);
  // The preview requests the lexicon too, and a retry would share that pending request.
  await popup.locator('#preview soegana-text').waitFor();

  copyFileSync(join(getPackageDirectory('chrome'), 'lexicon.bin'), lexiconPath);
  await popup.getByRole('button', { name: 'Try again' }).click();

  await waitForText(page.locator('#lead'), ANNOTATED_SENTENCE);
  await waitForValue(() => readStatus(popup), 'Furigana are on');
});
