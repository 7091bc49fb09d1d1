import { join } from 'node:path';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { createHtml, getSiteSwitch, setUpBrowser, waitForText, waitForValue } from './harness';

const SERVER_MARKUP = '<p id="reservation"><button>1<!-- -->人で行く</button></p><p id="items"></p>';
const ANNOTATED_TEXTS = {
  '本を読む。': '[本|ほん]を[読|よ]む。',
  '水を飲む。': '[水|みず]を[飲|の]む。',
  'この猫が好き。': 'この[猫|ねこ]が[好|す]き。',
  'はい。': 'はい。',
  '': '',
};

const itemsArbitrary = fc.uniqueArray(
  fc.record({ key: fc.nat(5), text: fc.constantFrom(...Object.keys(ANNOTATED_TEXTS)), isBold: fc.boolean() }),
  { selector: item => item.key, maxLength: 5 },
);

const browser = setUpBrowser();
const [{ text: bundle }] = buildSync({
  entryPoints: [join(__dirname, 'pages', 'reactApp.tsx')],
  bundle: true,
  minify: true,
  jsx: 'automatic',
  tsconfigRaw: '{}',
  write: false,
}).outputFiles;

async function openReactPage() {
  const scriptUrl = browser.serveResource(bundle, { headers: { 'content-type': 'text/javascript' } });
  const page = await browser.openPage(
    createHtml(`${SERVER_MARKUP}<script async src="${scriptUrl}"></script>`),
  );
  await waitForText(page.getByRole('button'), '[1人|ひとり]で[行|い]く');
  return page;
}

function formatAnnotatedText(items) {
  return items.map(item => ANNOTATED_TEXTS[item.text]).join('');
}

test('server-rendered markup hydrates, and its handler updates the text', async () => {
  const page = await openReactPage();
  await page.getByRole('button').click();
  await waitForText(page.getByRole('button'), '[2人|ふたり]で[行|い]く');
});

test('text is never stale or doubled while React updates, moves and removes it', async () => {
  const page = await openReactPage();
  for (const items of fc.sample(itemsArbitrary, { seed: 7, numRuns: 80 })) {
    await page.evaluate(nextItems => renderItems(nextItems), items);
    expect(await page.locator('#items').textContent()).toBe(items.map(item => item.text).join(''));
    await waitForText(page.locator('#items'), formatAnnotatedText(items));
  }
});

test('an analysis that finishes after the next render is discarded', async () => {
  const page = await openReactPage();
  const renders = fc.sample(itemsArbitrary, { seed: 11, numRuns: 200 });
  const displayedTexts = await page.evaluate(async allItems => {
    const texts = [];
    for (const items of allItems) {
      renderItems(items);
      await new Promise(resolve => setTimeout(resolve, items.length));
      texts.push(document.querySelector('#items').textContent);
    }
    return texts;
  }, renders);
  expect(displayedTexts).toEqual(renders.map(items => items.map(item => item.text).join('')));
  await waitForText(page.locator('#items'), formatAnnotatedText(renders.at(-1)));
});

test('React keeps updating after furigana are turned off', async () => {
  const page = await openReactPage();
  await getSiteSwitch(await browser.openPopup(page)).uncheck();
  await waitForValue(() => page.getByRole('button').innerHTML(), '1<!-- -->人で行く');
  await page.getByRole('button').click();
  await waitForText(page.getByRole('button'), '2人で行く');
});
