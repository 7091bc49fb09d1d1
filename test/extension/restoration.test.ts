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

describe('while a long page is being restored', () => {
  const PARAGRAPH_COUNT = 200;

  /** Turns furigana off, and runs `script` after the first batch on a `paragraph` that still has ruby. */
  async function runDuringRestoration(script) {
    const page = await browser.openPage(createHtml(`<p>${SENTENCE}</p>`.repeat(PARAGRAPH_COUNT)));
    await waitForValue(() => page.locator('soegana-text').count(), PARAGRAPH_COUNT);
    await page.evaluate(`new MutationObserver((records, observer) => {
      observer.disconnect();
      const paragraph = document.querySelector('p:has(ruby)');
      ${script};
    }).observe(document.body, { subtree: true, childList: true })`);
    await disableSite(page);
    return page;
  }

  test('a clone of an annotated element is restored too', async () => {
    const page = await runDuringRestoration('document.body.append(paragraph.cloneNode(true))');
    expect(await page.locator('body').innerHTML()).toBe(`<p>${SENTENCE}</p>`.repeat(PARAGRAPH_COUNT + 1));
  });

  test('a copy gets the page’s own markup', async () => {
    const page = await runDuringRestoration(`
      getSelection().selectAllChildren(paragraph);
      paragraph.oncopy = () => (window.copiedMarkup = paragraph.innerHTML);
      paragraph.dispatchEvent(new Event('copy'));
    `);
    expect(await page.evaluate('copiedMarkup')).toBe(SENTENCE);
  });
});
