import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  ANNOTATED_SENTENCE,
  createHtml,
  getSiteSwitch,
  SENTENCE,
  setUpBrowser,
  waitForText,
} from './harness';
import { copyPackage } from './packageCopy';

const FILTERED_SENTENCE = '[今日|きょう]は[新|あたら]しい本を[読|よ]みます。';

/** Stands in for the Swift handler: answers with `appSettings`, or fails while that is null. */
const WORKER_SCRIPT = `
  chrome.runtime.sendNativeMessage = async (applicationId, message) => {
    self.lastNativeCall = { applicationId, message };
    return self.appSettings ?? Promise.reject(new Error('SFErrorDomain error 3'));
  };
  importScripts('background.js');
`;

/** Chromium runs the Safari scripts unchanged, but needs a service worker in place of the event page. */
function createChromiumCopy() {
  const directory = copyPackage('safari');
  const manifestPath = join(directory, 'manifest.json');
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  writeFileSync(manifestPath, JSON.stringify({ ...manifest, background: { service_worker: 'worker.js' } }));
  writeFileSync(join(directory, 'worker.js'), WORKER_SCRIPT);
  return directory;
}

const browser = setUpBrowser(createChromiumCopy());

function setAppSettings(settings) {
  return browser.context.serviceWorkers()[0].evaluate(value => (self.appSettings = value), settings);
}

async function openPageWithAppSettings(settings) {
  await setAppSettings(settings);
  return browser.openPage(createHtml(`<p>${SENTENCE}</p>`));
}

test('applies the grade filter that the app shares through native messaging', async () => {
  const page = await openPageWithAppSettings({ furiganaOn: true, furiganaMinGrade: 2 });
  await waitForText(page.locator('p'), FILTERED_SENTENCE);
  expect(await browser.context.serviceWorkers()[0].evaluate('self.lastNativeCall')).toEqual({
    applicationId: 'app.soegana',
    message: { type: 'getFuriganaSettings' },
  });
});

test('uses the defaults before the app has shared any settings', async () => {
  const page = await openPageWithAppSettings({});
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
});

test('applies a change made in the app when the page becomes visible again', async () => {
  const page = await openPageWithAppSettings({ furiganaOn: true, furiganaMinGrade: 0 });
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  await setAppSettings({ furiganaOn: false, furiganaMinGrade: 0 });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await waitForText(page.locator('p'), SENTENCE);
});

test('keeps the last shared settings when the native handler fails', async () => {
  const firstPage = await openPageWithAppSettings({ furiganaOn: true, furiganaMinGrade: 2 });
  await waitForText(firstPage.locator('p'), FILTERED_SENTENCE);
  const page = await openPageWithAppSettings(null);
  await waitForText(page.locator('p'), FILTERED_SENTENCE);
});

test('the popup displays the app’s settings and offers only the site switch', async () => {
  const popup = await browser.openPopup(
    await openPageWithAppSettings({ furiganaOn: true, furiganaMinGrade: 3 }),
  );
  expect(await popup.getByRole('definition').allTextContents()).toEqual(['On', 'Grade 3 and up']);
  expect(await popup.getByRole('switch').or(popup.getByRole('combobox')).count()).toBe(1);
  expect(await getSiteSwitch(popup).isChecked()).toBe(true);
});
