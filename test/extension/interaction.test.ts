import { evaluateInContentScript } from './analysisEvents';
import {
  ANNOTATED_SENTENCE,
  createHtml,
  getSiteSwitch,
  SENTENCE,
  setUpBrowser,
  waitForText,
} from './harness';

const browser = setUpBrowser();

async function openAnnotatedPage(body: string) {
  const page = await browser.openPage(createHtml(body));
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  return page;
}

async function clickFirstKanji(page) {
  const { x, y, width, height } = await page.locator('ruby').first().boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

async function copyParagraphInto(page, selector: string) {
  await page.locator('p').selectText();
  await page.keyboard.press('ControlOrMeta+C');
  await page.locator(selector).click();
  await page.keyboard.press('ControlOrMeta+V');
}

function readSelection(page) {
  return page.evaluate(() => getSelection().toString());
}

test('a link opens when its kanji is clicked', async () => {
  const page = await openAnnotatedPage('<p><a href="#today">今日</a>は新しい本を読みます。</p>');
  await clickFirstKanji(page);
  expect(await page.evaluate(() => location.hash)).toBe('#today');
});

test.each(['span', 'button'])('a click handler sees its own %s and text as the target', async tag => {
  const page = await openAnnotatedPage(
    `<p onclick="document.title = event.target.localName + event.target.textContent"><${tag}>${SENTENCE}</${tag}></p>`,
  );
  await clickFirstKanji(page);
  expect(await page.title()).toBe(tag + SENTENCE);
});

test('a button keeps its accessible name', async () => {
  const page = await openAnnotatedPage(`<p><button>${SENTENCE}</button></p>`);
  const session = await browser.context.newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  expect(nodes.find(node => node.role.value === 'button').name.value).toBe(SENTENCE);
});

test('copied text has no readings', async () => {
  const page = await openAnnotatedPage(`<p>${SENTENCE}</p><textarea></textarea>`);
  await copyParagraphInto(page, 'textarea');
  expect(await page.locator('textarea').inputValue()).toBe(SENTENCE);
});

test('text copied into a rich text editor has no ruby markup', async () => {
  const page = await openAnnotatedPage(`<p>${SENTENCE}</p><div contenteditable></div>`);
  await copyParagraphInto(page, '[contenteditable]');
  expect(await page.locator('[contenteditable]').innerHTML()).toBe(SENTENCE);
});

test('the ruby and the selection are unchanged after copying', async () => {
  const page = await openAnnotatedPage(`<p>${SENTENCE}</p>`);
  await page.locator('p').selectText();
  await page.keyboard.press('ControlOrMeta+C');
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  expect(await readSelection(page)).toBe(SENTENCE);
});

test('a reading that changes between a copy and the next frame is kept', async () => {
  const page = await browser.openPage(createHtml('<p><b>来</b><i>る</i></p>'));
  await waitForText(page.locator('p'), '[来|く]る');
  await evaluateInContentScript(page, 'requestAnimationFrame = callback => (self.runFrame = callback)');
  await page.locator('p').selectText();
  await page.keyboard.press('ControlOrMeta+C');
  await page.locator('i').evaluate(ending => (ending.textContent = 'ない'));
  await waitForText(page.locator('p'), '[来|こ]ない');

  await evaluateInContentScript(page, 'runFrame()');

  await waitForText(page.locator('p'), '[来|こ]ない');
});

test('dragging the mouse selects annotated text', async () => {
  const page = await openAnnotatedPage(`<p>${SENTENCE}</p>`);
  const startBox = await page.locator('ruby').first().boundingBox();
  const endBox = await page.locator('ruby').nth(2).boundingBox();
  await page.mouse.move(startBox.x + 1, startBox.y + startBox.height / 2);
  await page.mouse.down();
  await page.mouse.move(endBox.x + endBox.width - 1, endBox.y + endBox.height / 2, { steps: 3 });
  await page.mouse.up();
  expect(await readSelection(page)).toBe('今日は新しい本');
});

test('the selection survives removing and adding ruby', async () => {
  const page = await openAnnotatedPage(`<p>${SENTENCE}</p>`);
  const siteSwitch = getSiteSwitch(await browser.openPopup(page));
  await page
    .locator('ruby')
    .evaluateAll(rubies => getSelection().setBaseAndExtent(rubies[0].firstChild, 1, rubies[2].firstChild, 1));

  await siteSwitch.uncheck();
  await waitForText(page.locator('p'), SENTENCE);
  expect(await readSelection(page)).toBe('日は新しい本');

  await siteSwitch.check();
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  expect(await readSelection(page)).toBe('日は新しい本');
});

test('find in page matches text across ruby', async () => {
  const page = await openAnnotatedPage(`<p>${SENTENCE}</p>`);
  expect(await page.evaluate(() => window.find('新しい本を読み'))).toBe(true);
});
