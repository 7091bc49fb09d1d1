import { createHtml, SENTENCE, setUpBrowser, waitForAnnotationPass, waitForValue } from './harness';

const LINE_COUNT = 40;
const LINES = `<span>${SENTENCE}</span><br>`.repeat(LINE_COUNT);

const browser = setUpBrowser();

const countSeparators = page => page.locator('soegana-separator').count();

async function openLongBlock(lineHeight = 'normal') {
  const page = await browser.openPage(
    createHtml(`<main style="text-indent: 1em; line-height: ${lineHeight}">${LINES}</main>`),
  );
  await waitForValue(() => page.locator('soegana-text').count(), LINE_COUNT);
  return page;
}

test('a block is divided after every sixteenth line', async () => {
  expect(await countSeparators(await openLongBlock())).toBe(2);
});

test.each(['normal', '1.2', '1.5', '2'])(
  'a separator keeps lines evenly spaced at line height %s',
  async lineHeight => {
    const page = await openLongBlock(lineHeight);
    const [first, second, third] = await Promise.all(
      [14, 15, 16].map(index => page.locator('span').nth(index).boundingBox()),
    );
    expect(third.x).toBe(second.x);
    expect(Math.abs(third.y - second.y - (second.y - first.y))).toBeLessThanOrEqual(2);
  },
);

test('separators add no line to copied text', async () => {
  const page = await openLongBlock();
  await browser.context.grantPermissions(['clipboard-read']);
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+C');
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText.trim().split('\n')).toEqual(Array(LINE_COUNT).fill(SENTENCE));
});

test('a block that becomes editable has no separators', async () => {
  const page = await openLongBlock();
  await page.locator('main').evaluate(main => (main.contentEditable = 'true'));
  expect(await countSeparators(page)).toBe(0);
});

test('lines that the page has joined keep their text when the separators are removed', async () => {
  const page = await browser.openPage(
    createHtml(`<main>${`${SENTENCE}<br>`.repeat(LINE_COUNT)}</main><p></p>`),
  );
  await waitForValue(() => page.locator('soegana-text').count(), LINE_COUNT);
  await page.locator('br').evaluateAll(lineBreaks => lineBreaks.forEach(lineBreak => lineBreak.remove()));
  await waitForValue(() => page.locator('soegana-text').count(), 3);

  await page.locator('p').evaluate(paragraph => (paragraph.contentEditable = 'true'));
  await page.locator('main').evaluate(main => main.parentNode.prepend(main));
  await waitForAnnotationPass(page);

  expect(await page.locator('main').textContent()).toBe(SENTENCE.repeat(LINE_COUNT));
});
