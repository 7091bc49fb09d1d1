import { isJapanesePage } from '../../extension/page/language';
import {
  ANNOTATED_SENTENCE,
  createHtml,
  readStatus,
  SENTENCE,
  setUpBrowser,
  waitForText,
  waitForValue,
} from './harness';

const ENGLISH_TEXT = 'The word 日本語 means Japanese, and ひらがな is one of the three scripts that it uses.';
const CHINESE_TEXT = '今天天气很好，我们去图书馆看书，然后在奈雪の茶买了两杯饮料。';

describe('in the browser', () => {
  const browser = setUpBrowser();

  test('annotates a page declared Japanese whose text is mostly English', async () => {
    const page = await browser.openPage(createHtml(`<div>${ENGLISH_TEXT}</div><p>${SENTENCE}</p>`, 'ja-JP'));
    await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  });

  test.each(['', 'en', 'zh-CN'])('annotates Japanese text on a page with lang="%s"', async lang => {
    const page = await browser.openPage(createHtml(`<p>${SENTENCE}</p>`, lang));
    await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  });

  test('annotates Japanese text that arrives after the page was found to be English', async () => {
    const page = await browser.openPage(createHtml('<p>Loading</p>', 'en'));
    expect(await readStatus(await browser.openPopup(page))).toBe('This page isn’t in Japanese');
    await page.locator('p').evaluate((paragraph, text) => (paragraph.textContent = text), SENTENCE);
    await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  });

  test.each([
    ['an English', ENGLISH_TEXT, 'en'],
    ['a Chinese', CHINESE_TEXT, 'zh-CN'],
    ['an undeclared Chinese', CHINESE_TEXT, ''],
  ])('leaves %s page alone and says so', async (_name, text, lang) => {
    const page = await browser.openPage(createHtml(`<p>${text}</p>`, lang));
    expect(await readStatus(await browser.openPopup(page))).toBe('This page isn’t in Japanese');
    expect(await page.locator('p').innerHTML()).toBe(text);
  });

  test('removes its ruby when the page switches to Chinese', async () => {
    const page = await browser.openPage(createHtml(`<h1>天気</h1><p>${SENTENCE}</p>`));
    await waitForText(page.locator('h1'), '[天気|てんき]');
    await page.evaluate(text => {
      document.documentElement.lang = 'zh';
      document.querySelector('p').textContent = text;
    }, CHINESE_TEXT);
    await waitForValue(() => page.locator('ruby').count(), 0);
  });
});

describe('isJapanesePage', () => {
  test.each([
    ['a kanji-only menu declared Japanese', 'ja', '刺身定食 千円', false, true],
    ['a kanji-only page without a language', '', '刺身定食 千円', false, false],
    ['a long Chinese text declared Japanese', 'ja', '我们去图书馆看书。'.repeat(30), false, false],
    ['a language tag that only starts with ja', 'jam', ENGLISH_TEXT, false, false],
    ['a Japanese feed that has become mostly English', 'en', ENGLISH_TEXT, true, true],
  ])('classifies %s', (_name, languageTag, text, wasJapanese, expected) => {
    expect(isJapanesePage({ languageTag, text, wasJapanese })).toBe(expected);
  });
});
