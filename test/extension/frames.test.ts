import {
  ANNOTATED_SENTENCE,
  createHtml,
  getSiteSwitch,
  readStatus,
  SENTENCE,
  setUpBrowser,
  waitForText,
} from './harness';

const browser = setUpBrowser();

async function openCrossSiteFrame() {
  const frameUrl = browser.serveResource(createHtml(`<p>${SENTENCE}</p>`), { host: 'localhost' });
  const page = await browser.openPage(createHtml(`<iframe src="${frameUrl}"></iframe>`, 'en'));
  const paragraph = page.frameLocator('iframe').locator('p');
  await waitForText(paragraph, ANNOTATED_SENTENCE);
  return { page, paragraph };
}

test('follows changed text in a frame of another site', async () => {
  const { paragraph } = await openCrossSiteFrame();
  await paragraph.evaluate(element => (element.textContent = '水を飲む'));
  await waitForText(paragraph, '[水|みず]を[飲|の]む');
});

test('a frame follows the switch of the site in the address bar', async () => {
  const { page, paragraph } = await openCrossSiteFrame();
  await getSiteSwitch(await browser.openPopup(page)).uncheck();
  await waitForText(paragraph, SENTENCE);
});

test('the popup counts a page as Japanese when only a frame is', async () => {
  const { page } = await openCrossSiteFrame();
  expect(await readStatus(await browser.openPopup(page))).toBe('Furigana are on');
});

test('annotates a srcdoc frame', async () => {
  const page = await browser.openPage(createHtml(`<iframe srcdoc="<p>${SENTENCE}</p>"></iframe>`));
  await waitForText(page.frameLocator('iframe').locator('p'), ANNOTATED_SENTENCE);
});

test('annotates a frame that a script adds and fills', async () => {
  const page = await browser.openPage(createHtml(''));
  await page.evaluate(text => {
    document.body.appendChild(document.createElement('iframe')).contentDocument.body.append(text);
  }, SENTENCE);
  await waitForText(page.frameLocator('iframe').locator('body'), ANNOTATED_SENTENCE);
});
