import { createHtml, getSiteSwitch, SENTENCE, setUpBrowser, waitForValue } from './harness';

const PARAGRAPH = SENTENCE.repeat(8);
const PARAGRAPH_COUNT = 600;
const RUBY_COUNT_PER_PARAGRAPH = 32;

const browser = setUpBrowser();

function hasVisibleRuby(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('ruby')].some(ruby => {
      const { top } = ruby.getBoundingClientRect();
      return top >= 0 && top < innerHeight;
    }),
  );
}

function countRuby(page) {
  return page.evaluate(() => document.querySelectorAll('ruby').length);
}

describe.each([
  ['paragraphs', `<p>${PARAGRAPH}</p>`.repeat(PARAGRAPH_COUNT)],
  ['lines in one block', `${PARAGRAPH}<br>`.repeat(PARAGRAPH_COUNT)],
  ['one text node', `<div style="white-space: pre-wrap">${`${PARAGRAPH}\n`.repeat(PARAGRAPH_COUNT)}</div>`],
])('a long page of %s', (_name, markup) => {
  test('gets ruby where it is scrolled to, not throughout', async () => {
    const page = await browser.openPage(createHtml(markup));
    await waitForValue(() => hasVisibleRuby(page), true);
    await page.evaluate(() => scrollTo(0, document.body.scrollHeight));
    await waitForValue(() => hasVisibleRuby(page), true);
    expect(await countRuby(page)).toBeLessThan(PARAGRAPH_COUNT * RUBY_COUNT_PER_PARAGRAPH);
  });

  test('is restored when furigana are turned off', async () => {
    const page = await browser.openPage(createHtml(markup));
    await waitForValue(() => hasVisibleRuby(page), true);
    await getSiteSwitch(await browser.openPopup(page)).uncheck();
    await waitForValue(() => countRuby(page), 0);
    await waitForValue(() => page.locator('body').innerHTML(), markup);
  });
});

test('an article gets all of its ruby without scrolling', async () => {
  const page = await browser.openPage(createHtml(`<p style="height: 100vh">${PARAGRAPH}</p>`.repeat(20)));
  await waitForValue(() => countRuby(page), 20 * RUBY_COUNT_PER_PARAGRAPH);
});
