import {
  ANNOTATED_SENTENCE,
  getSiteSwitch,
  NEWS_PAGE,
  SENTENCE,
  setUpBrowser,
  waitForText,
  waitForValue,
} from './harness';

const browser = setUpBrowser();

test('Acceptance check 11: Browser extension', async () => {
  const page = await browser.openPage(NEWS_PAGE);
  await waitForText(page.locator('#lead'), ANNOTATED_SENTENCE);
  const kanjiBox = await page.locator('#lead ruby').first().boundingBox();
  const readingBox = await page.locator('#lead rt').first().boundingBox();
  expect(readingBox.width).toBeGreaterThan(0);
  expect(readingBox.y + readingBox.height / 2).toBeLessThan(kanjiBox.y);

  await getSiteSwitch(await browser.openPopup(page)).uncheck();

  await waitForValue(() => page.locator('ruby').count(), 0);
  await waitForText(page.locator('#lead'), SENTENCE);
});
