import {
  ANNOTATED_SENTENCE,
  createHtml,
  getSiteSwitch,
  SENTENCE,
  setUpBrowser,
  waitForText,
  waitForValue,
} from './harness';

const MARKUP = `<h1 class="title">  新しい&nbsp;本 </h1>
  <ul><li>2<!-- count -->人で<a href="#">東京</a>へ行く😀</li><li hidden="">か\u3099っこうの先生</li></ul>
  <ruby>本気<rt>マジ</rt></ruby>の話<p>${SENTENCE}</p>`;

const browser = setUpBrowser();

async function disableSite(page) {
  await getSiteSwitch(await browser.openPopup(page)).uncheck();
  await waitForValue(() => page.locator('soegana-text').count(), 0);
}

test('turning furigana off restores the markup exactly', async () => {
  const page = await browser.openPage(createHtml(MARKUP));
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  await disableSite(page);
  expect(await page.content()).toBe(
    `<!DOCTYPE html><html lang="ja"><head></head><body>${MARKUP}</body></html>`,
  );
});

test('turning furigana off leaves the page’s own text nodes with their own data', async () => {
  const page = await browser.openPage(createHtml('<p></p>'));
  const textNodes = await page.locator('p').evaluateHandle(paragraph => {
    paragraph.append('今', '日は新しい', '', '本を読みます。');
    return [...paragraph.childNodes];
  });
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  await disableSite(page);
  const children = await page
    .locator('p')
    .evaluate(
      (paragraph, nodes) =>
        [...paragraph.childNodes].map((node, index) => node === nodes[index] && node.data),
      textNodes,
    );
  expect(children).toEqual(['今', '日は新しい', '', '本を読みます。']);
});

test('turning furigana off leaves no property on the page’s text nodes', async () => {
  const page = await browser.openPage(createHtml(`<p>${SENTENCE}</p>`));
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);

  await disableSite(page);

  expect(await page.locator('p').evaluate(paragraph => Reflect.ownKeys(paragraph.firstChild))).toEqual([]);
});

test('turning furigana off restores a clone of an annotated element', async () => {
  const page = await browser.openPage(createHtml(`<p>${SENTENCE}</p>`));
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  await page.locator('p').evaluate(paragraph => paragraph.after(paragraph.cloneNode(true)));
  await disableSite(page);
  expect(await page.locator('body').innerHTML()).toBe(`<p>${SENTENCE}</p><p>${SENTENCE}</p>`);
});
