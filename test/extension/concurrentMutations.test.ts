import { enableAnalysisEvents } from './analysisEvents';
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

/** Adds `textNode` to `paragraph`, and runs `script` while that text is being analyzed. */
async function runDuringAnalysis(script) {
  const page = await browser.openPage(createHtml(`<h1>${SENTENCE}</h1><p></p><pre></pre>`));
  await waitForText(page.locator('h1'), ANNOTATED_SENTENCE);
  await enableAnalysisEvents(page);
  await page.evaluate(`new Promise(resolve => {
    const paragraph = document.querySelector('p'), pre = document.querySelector('pre');
    const textNode = paragraph.appendChild(new Text('本を読む'));
    document.addEventListener('analysis-response', () => { ${script}; resolve(); }, { once: true });
  })`);
  await waitForAnnotationPass(page);
  return page;
}

test.each([
  ['textNode.before("猫が")', '[猫|ねこ]が[本|ほん]を[読|よ]む'],
  ['textNode.before("猫が", new Comment())', '[猫|ねこ]が[本|ほん]を[読|よ]む'],
  ['textNode.after("猫")', '[本|ほん]を[読|よ]む[猫|ねこ]'],
  ['textNode.data = "水を飲む"', '[水|みず]を[飲|の]む'],
  ['textNode.splitText(2)', '[本|ほん]を[読|よ]む'],
  ['textNode.remove()', ''],
])('follows %s during an analysis', async (script, expected) => {
  const page = await runDuringAnalysis(script);
  await waitForText(page.locator('p'), expected);
});

test('turning furigana off restores text that was extended during its analysis', async () => {
  const page = await runDuringAnalysis('textNode.before("猫が")');
  await getSiteSwitch(await browser.openPopup(page)).uncheck();
  await waitForValue(() => page.locator('p').innerHTML(), '猫が本を読む');
});

test('text that moves into a skipped element during its analysis stays plain', async () => {
  const page = await runDuringAnalysis('pre.append(textNode)');
  expect(await page.locator('pre').innerHTML()).toBe('本を読む');
});

test('an element that becomes editable during its analysis is never changed', async () => {
  const page = await runDuringAnalysis(`
    paragraph.contentEditable = 'true';
    window.mutationCount = 0;
    new MutationObserver(() => mutationCount++).observe(paragraph, { childList: true });
  `);
  expect(await page.evaluate('mutationCount')).toBe(0);
});
