import axe from 'axe-core';
import {
  ANNOTATED_SENTENCE,
  createHtml,
  getSiteSwitch,
  readStatus,
  SENTENCE,
  setUpBrowser,
  waitForText,
  waitForValue,
} from './harness';

const JAPANESE_PAGE = createHtml(`<p>${SENTENCE}</p>`);

const browser = setUpBrowser();

async function openPageAndPopup(html = JAPANESE_PAGE) {
  const page = await browser.openPage(html);
  await page.locator('ruby').first().waitFor();
  return { page, popup: await browser.openPopup(page) };
}

test('the site switch acts on every tab of the site without a reload', async () => {
  const otherTab = await browser.openPage(JAPANESE_PAGE);
  await waitForText(otherTab.locator('p'), ANNOTATED_SENTENCE);
  const { popup } = await openPageAndPopup();

  await getSiteSwitch(popup).uncheck();
  await waitForText(otherTab.locator('p'), SENTENCE);

  await getSiteSwitch(popup).check();
  await waitForText(otherTab.locator('p'), ANNOTATED_SENTENCE);
});

test('a site stays off on its next page, and other sites stay on', async () => {
  const { popup } = await openPageAndPopup();
  await getSiteSwitch(popup).uncheck();
  await waitForValue(() => readStatus(popup), 'Furigana are off for this site');

  const nextPage = await browser.openPage(JAPANESE_PAGE);
  const otherSite = await browser.openPage(JAPANESE_PAGE, { host: 'localhost' });

  await waitForText(otherSite.locator('p'), ANNOTATED_SENTENCE);
  expect(await getSiteSwitch(await browser.openPopup(nextPage)).isChecked()).toBe(false);
  expect(await nextPage.locator('p').innerHTML()).toBe(SENTENCE);
});

test('the Furigana switch turns every site off', async () => {
  const otherSite = await browser.openPage(JAPANESE_PAGE, { host: 'localhost' });
  await waitForText(otherSite.locator('p'), ANNOTATED_SENTENCE);
  const { popup } = await openPageAndPopup();
  await popup.getByRole('switch', { name: 'Furigana', exact: true }).uncheck();
  await waitForText(otherSite.locator('p'), SENTENCE);
  await waitForValue(() => readStatus(popup), 'Furigana are off for all sites');
});

test('the grade filter skips a word only when all of its kanji are below the grade', async () => {
  const { page, popup } = await openPageAndPopup(createHtml('<p><b>学校</b>と図書館で本を借りる</p>'));
  await popup.getByLabel('Show furigana on').selectOption('Grade 3 and up');
  await waitForText(page.locator('p'), '学校と[図書館|としょかん]で本を[借|か]りる');
  expect(await page.locator('b').innerHTML()).toBe('学校');
});

test('the preview follows the grade filter', async () => {
  const { popup } = await openPageAndPopup();
  await popup.getByLabel('Show furigana on').selectOption('Secondary and up');
  await waitForText(popup.locator('#preview'), '雨の朝、駅で[傘|かさ]と雑誌を買う。');
});

test('the preview ignores a late analysis for an earlier grade', async () => {
  const { popup } = await openPageAndPopup();
  await popup.evaluate(() => {
    const { sendMessage } = chrome.runtime;
    chrome.runtime.sendMessage = request => {
      chrome.runtime.sendMessage = sendMessage;
      return new Promise(resolve => (window.sendDelayedRequest = () => sendMessage(request).then(resolve)));
    };
  });
  await popup.getByLabel('Show furigana on').selectOption('Grade 2 and up');
  await popup.getByLabel('Show furigana on').selectOption('Secondary and up');
  await waitForValue(() => popup.locator('#preview ruby').allTextContents(), ['傘']);

  await popup.evaluate('sendDelayedRequest()');

  expect(await popup.locator('#preview ruby').allTextContents()).toEqual(['傘']);
});

test('a page that extensions cannot read has no site switch', async () => {
  const popup = await browser.openPopup(await browser.context.newPage());
  expect(await readStatus(popup)).toBe('Soegana can’t read this page');
  expect(await getSiteSwitch(popup).count()).toBe(0);
});

test('a failed save is reported and the switch returns to its stored value', async () => {
  const { popup } = await openPageAndPopup();
  await popup.evaluate(() =>
    chrome.storage.local.set({ filler: 'x'.repeat(chrome.storage.local.QUOTA_BYTES - 10) }),
  );
  await getSiteSwitch(popup).click();
  await waitForValue(() => readStatus(popup), 'Couldn’t save that change');
  expect(await getSiteSwitch(popup).isChecked()).toBe(true);
});

test('the popup fills a 320-pixel touch screen without overflowing', async () => {
  const { popup } = await openPageAndPopup();
  await popup.bringToFront();
  await popup.setViewportSize({ width: 320, height: 568 });
  const session = await browser.context.newCDPSession(popup);
  await session.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  await waitForValue(() => popup.evaluate(() => document.body.scrollWidth), 320);
});

describe.each(['light', 'dark'])('in the %s scheme', colorScheme => {
  test.each([
    ['a Japanese', JAPANESE_PAGE],
    ['an English', createHtml('<p>Hello</p>', 'en')],
  ])('the popup of %s page has no accessibility violation', async (_name, html) => {
    const popup = await browser.openPopup(await browser.openPage(html));
    await popup.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await popup.evaluate(axe.source);
    const { violations } = await popup.evaluate('axe.run()');
    expect(violations).toEqual([]);
  });
});
