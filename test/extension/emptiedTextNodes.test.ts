import { createHtml, getSiteSwitch, setUpBrowser, waitForText } from './harness';

const ANNOTATED_TEXT = '[本|ほん]を[読|よ]む';

const browser = setUpBrowser();

/** Opens an annotated page whose script holds `paragraph`, its first `textNode` and a detached `span`. */
async function openParagraph(markup = '本を読む') {
  const page = await browser.openPage(
    createHtml(`<p>${markup}</p><script>
      var paragraph = document.querySelector('p'), span = document.createElement('span');
      var textNode = paragraph.firstChild;
      function listTextNodes(node = paragraph) {
        return node instanceof Text ? [node] : [...node.childNodes].flatMap(child => listTextNodes(child));
      }
      var textNodes = listTextNodes();
    </script>`),
  );
  await page.locator('ruby').first().waitFor();
  return page;
}

/** Omits format characters, which are invisible. */
async function readVisibleText(page) {
  return (await page.locator('p').textContent()).replace(/\p{Cf}/gu, '');
}

test.each([
  ['textNode.splitText(2).before("今")', '[本|ほん]を[今|いま][読|よ]む'],
  ['textNode.deleteData(2, 2)', '[本|ほん]を'],
  ['textNode.deleteData(0, 1)', 'を[読|よ]む'],
  ['textNode.deleteData(0, textNode.length)', ''],
  ['textNode.deleteData(0, 0)', '[本|ほん]を[読|よ]む'],
  ['textNode.replaceData(0, 0, "猫が")', '[猫|ねこ]が[本|ほん]を[読|よ]む'],
  ['textNode.replaceData(1, 1, "も")', '[本|ほん]も[読|よ]む'],
  ['textNode.replaceData(0, textNode.data.length, "猫")', '[猫|ねこ]'],
  ['textNode.data = textNode.substringData(2, 2)', '[読|よ]む'],
  ['window.Text = class {}; textNode.data += "猫"', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['if (textNode.data) textNode.data = "\\u2060猫"', '\u2060[猫|ねこ]'],
])('applies %s to the original text', async (script, expected) => {
  const page = await openParagraph();
  await page.evaluate(script);
  await waitForText(page.locator('p'), expected);
});

describe('a copy that replaces the node', () => {
  test.each([
    'textNode.replaceWith(new Text(textNode.data))',
    'textNode.replaceWith(textNode.cloneNode())',
    'span.textContent = textNode.data; textNode.replaceWith(span)',
    'span.textContent = textNode.data; textNode.before(span); textNode.remove()',
    'textNode.remove(); paragraph.append(textNode.data)',
    'paragraph.innerHTML = `<b>${textNode.nodeValue}</b>`',
  ])('has its text after %s', async script => {
    const page = await openParagraph();
    await page.evaluate(script);
    await waitForText(page.locator('p'), ANNOTATED_TEXT);
  });

  test.each([
    ['textNodes.forEach(node => node.replaceWith(`(${node.data})`))', '(山)(川)(山)'],
    ['textNodes.forEach(node => { node.before(`(${node.data})`); node.remove(); })', '(山)(川)(山)'],
    ['textNodes[0].remove(); textNodes[1].replaceWith(`(${textNodes[1].data})`)', '(川)山'],
  ])('has its own node’s text after %s', async (script, expected) => {
    const page = await openParagraph('山<!---->川<br>山');
    await page.evaluate(script);
    expect(await page.locator('p').textContent()).toBe(expected);
  });

  test.each([
    'listTextNodes().forEach(node => node.replaceWith(node.data))',
    'paragraph.textContent = listTextNodes().map(node => node.data).join("")',
    'paragraph.replaceChildren(...[...paragraph.childNodes].map(node => node.cloneNode(true)))',
    'textNode.replaceWith(textNode.data); paragraph.normalize()',
  ])('does not double the text after %s', async script => {
    const page = await openParagraph();
    await page.evaluate(script);
    expect(await readVisibleText(page)).toBe('本を読む');
  });
});

describe('data that a script saved', () => {
  test('is written back after the node has held other annotated text', async () => {
    const page = await openParagraph();
    await page.evaluate('var savedData = textNode.data; textNode.data = "猫"');
    await waitForText(page.locator('p'), '[猫|ねこ]');
    await page.evaluate('textNode.data = savedData');
    await waitForText(page.locator('p'), ANNOTATED_TEXT);
  });

  test('is written back after furigana were turned off', async () => {
    const page = await openParagraph();
    await page.evaluate('var savedData = textNode.data');
    await getSiteSwitch(await browser.openPopup(page)).uncheck();
    await waitForText(page.locator('p'), '本を読む');
    await page.evaluate('textNode.data = savedData + "猫"');
    expect(await page.locator('p').innerHTML()).toBe('本を読む猫');
  });
});

test.each(['mark.firstChild', '...mark.childNodes'])(
  'normalize() keeps the text of a highlight that was replaced with %s',
  async replacement => {
    const page = await openParagraph('本を<mark>読</mark>む');
    await page.evaluate(`
      const mark = document.querySelector('mark');
      mark.replaceWith(${replacement});
      paragraph.normalize();
    `);
    await waitForText(page.locator('p'), ANNOTATED_TEXT);
  },
);
