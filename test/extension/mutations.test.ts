import {
  ANNOTATED_SENTENCE,
  createHtml,
  getSiteSwitch,
  SENTENCE,
  setUpBrowser,
  waitForAnnotationPass,
  waitForText,
  waitForValue,
} from './harness';

const browser = setUpBrowser();

/** Opens a page whose script holds `paragraph` and its `textNode` from before annotation. */
async function openScriptedPage() {
  const page = await browser.openPage(
    createHtml(`<h1>${SENTENCE}</h1><p>本を読む</p><aside></aside><script>
      var paragraph = document.querySelector('p'), aside = document.querySelector('aside');
      var textNode = paragraph.firstChild;
    </script>`),
  );
  await waitForText(page.locator('p'), '[本|ほん]を[読|よ]む');
  return page;
}

test.each([
  ['textNode.data = "水を飲む"', '[水|みず]を[飲|の]む'],
  ['textNode.data = ""', ''],
  ['textNode.data = "\\u2060猫"', '\u2060[猫|ねこ]'],
  ['textNode.data = textNode.data.trim() + "猫"', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['if (textNode.data.trim() === "") textNode.remove()', '[本|ほん]を[読|よ]む'],
  ['if (textNode.data !== "") textNode.data = ""', ''],
  ['textNode.appendData("猫")', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['textNode.insertData(0, "猫が")', '[猫|ねこ]が[本|ほん]を[読|よ]む'],
  ['textNode.data += "猫"', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['textNode.nodeValue += "猫"; textNode.nodeValue += "だ"', '[本|ほん]を[読|よ]む[猫|ねこ]だ'],
  ['textNode.textContent = `「${textNode.textContent}」`', '「[本|ほん]を[読|よ]む」'],
  ['paragraph.firstChild.nodeValue = "水を飲む"', '[水|みず]を[飲|の]む'],
  ['paragraph.lastChild.textContent = "水を飲む"', '[水|みず]を[飲|の]む'],
  ['paragraph.textContent = "水を飲む"', '[水|みず]を[飲|の]む'],
  ['paragraph.textContent += "猫"', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['paragraph.innerText += "猫"', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['paragraph.innerHTML += "<b>猫</b>"', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['paragraph.append("猫")', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['paragraph.removeChild(textNode)', ''],
  ['paragraph.replaceChild(new Text("猫"), textNode)', '[猫|ねこ]'],
  ['paragraph.insertBefore(new Text("猫が"), textNode)', '[猫|ねこ]が[本|ほん]を[読|よ]む'],
  ['aside.append("猫"); textNode.after(aside)', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['paragraph.append("猫"); document.body.normalize()', '[本|ほん]を[読|よ]む[猫|ねこ]'],
])('follows %s', async (script, expected) => {
  const page = await openScriptedPage();
  await page.evaluate(script);
  await waitForText(page.locator('p'), expected);
});

test('drops the old text before the next paint', async () => {
  const page = await openScriptedPage();
  const paintedText = await page.evaluate(async () => {
    textNode.data = '水を飲む';
    await new Promise(requestAnimationFrame);
    return paragraph.textContent;
  });
  expect(paintedText).toBe('水を飲む');
});

test('a moved text node takes its text along', async () => {
  const page = await openScriptedPage();
  await page.evaluate(() => aside.append(textNode));
  await waitForText(page.locator('aside'), '[本|ほん]を[読|よ]む');
  expect(await page.locator('p').innerHTML()).toBe('');
});

test('a detached element gets its own markup back', async () => {
  const page = await openScriptedPage();
  await page.evaluate(() => paragraph.remove());
  expect(await page.evaluate(() => paragraph.innerHTML)).toBe('本を読む');
});

test('text that moved into a new shadow root is not doubled by a later edit', async () => {
  const page = await openScriptedPage();
  await page.evaluate(() => aside.attachShadow({ mode: 'open' }).append(paragraph));
  await page.evaluate(() => (textNode.data = '水を飲む'));
  expect(await page.evaluate(() => paragraph.textContent)).toBe('水を飲む');
});

test('an element that becomes editable loses its ruby', async () => {
  const page = await openScriptedPage();
  await page.evaluate(() => (paragraph.contentEditable = 'true'));
  await waitForValue(() => page.locator('p').innerHTML(), '本を読む');
});

test('a highlight that the page puts in annotated text is kept', async () => {
  const page = await openScriptedPage();
  await page.evaluate(() => {
    const range = new Range();
    range.selectNode(paragraph.querySelectorAll('ruby')[1].firstChild);
    range.surroundContents(document.createElement('mark'));
  });
  await waitForText(page.locator('mark'), '[読|よ]');
  await getSiteSwitch(await browser.openPopup(page)).uncheck();
  await waitForValue(() => page.locator('p').innerHTML(), '本を<mark>読</mark>む');
});

test('text streamed with appendData arrives whole', async () => {
  const page = await openScriptedPage();
  await page.evaluate(async text => {
    const streamedNode = aside.appendChild(new Text());
    for (const character of text) {
      streamedNode.appendData(character);
      await new Promise(resolve => setTimeout(resolve, 30));
    }
  }, SENTENCE);
  await waitForText(page.locator('aside'), ANNOTATED_SENTENCE);
});

test('a replacement that the page applies to every text node keeps the rest of the text', async () => {
  const page = await openScriptedPage();

  await page.evaluate(() => {
    const walker = document.createTreeWalker(paragraph, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      walker.currentNode.nodeValue = walker.currentNode.nodeValue.replace('を', 'も');
    }
  });

  await waitForText(page.locator('p'), '[本|ほん]も[読|よ]む');
});

test('follows text appended to a node in a shadow root', async () => {
  const page = await browser.openPage(
    createHtml('<div><template shadowrootmode="open"><p>本を読む</p></template></div>'),
  );
  await waitForText(page.locator('p'), '[本|ほん]を[読|よ]む');

  await page.locator('p').evaluate(element => (element.firstChild.data += '猫'));

  await waitForText(page.locator('p'), '[本|ほん]を[読|よ]む[猫|ねこ]');
});

test('a reading follows a change in a neighbouring element', async () => {
  const page = await browser.openPage(createHtml('<p><b>来</b><i>る</i></p>'));
  await waitForText(page.locator('p'), '[来|く]る');
  await page.locator('i').evaluate(ending => (ending.textContent = 'ない'));
  await waitForText(page.locator('p'), '[来|こ]ない');
});

test('a number loses its reading when its counter is replaced', async () => {
  const page = await browser.openPage(createHtml('<p><b>2</b><i>人</i></p>'));
  await waitForText(page.locator('p'), '[2|ふたり]人');
  await page.locator('i').evaluate(counter => (counter.textContent = '%'));
  await waitForText(page.locator('p'), '2%');
});

test('does not touch annotated text again', async () => {
  const page = await browser.openPage(
    createHtml(`<p>${SENTENCE}</p><script>
      var callbackCount = 0;
      new MutationObserver(() => callbackCount++)
        .observe(document.querySelector('p'), { subtree: true, childList: true, characterData: true });
    </script>`),
  );
  await waitForText(page.locator('p'), ANNOTATED_SENTENCE);
  await waitForAnnotationPass(page);
  await waitForAnnotationPass(page);
  expect(await page.evaluate('callbackCount')).toBe(1);
});

test('stops after three attempts on text whose ruby the page reverts', async () => {
  const page = await browser.openPage(
    createHtml(`<p>本を読む</p><script>
      var paragraph = document.querySelector('p'), revertCount = 0;
      new MutationObserver(() => {
        if (paragraph.children.length > 0) {
          paragraph.textContent = '本を読む';
          revertCount++;
        }
      }).observe(paragraph, { childList: true });
    </script>`),
  );
  await page.waitForFunction('revertCount >= 3');
  await waitForAnnotationPass(page);
  expect(await page.evaluate('revertCount')).toBe(3);
});

test('follows a custom element that is defined late and then changes', async () => {
  const page = await browser.openPage(createHtml(`<news-card></news-card><h1>${SENTENCE}</h1>`));
  await waitForText(page.locator('h1'), ANNOTATED_SENTENCE);
  await page.evaluate(`customElements.define('news-card', class extends HTMLElement {
    connectedCallback() { this.attachShadow({ mode: 'open' }).innerHTML = '<p>本を読む</p>'; }
  })`);
  await waitForText(page.locator('p'), '[本|ほん]を[読|よ]む');
  await page.locator('p').evaluate(element => (element.firstChild.data = '水を飲む'));
  await waitForText(page.locator('p'), '[水|みず]を[飲|の]む');
});
