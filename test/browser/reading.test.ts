import { NEWS_ARTICLE } from '../../dev/samples/sampleTexts';
import { waitForValue } from '../support/waitForValue';
import { findSeriousViolations } from './support/accessibility';
import {
  disableLongTimers,
  findText,
  getButton,
  openApp,
  openPassage,
  pasteText,
  pressButton,
  readPassage,
  setSwitches,
} from './support/app';
import { measureRows, readRuby, tapWord } from './support/ruby';

/** A run across midnight would list a new passage under Yesterday. */
const NOON = new Date(2027, 0, 7, 12);

async function copyPassage(page) {
  await disableLongTimers(page);
  await pressButton(page, 'Copy');
  await findText(page, 'Copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

test('Acceptance check 2: Paste and read', async () => {
  const page = await openPassage('今日は新しい本を読みます', {
    preparePage: newPage => newPage.clock.setSystemTime(NOON),
  });
  expect(await readRuby(page)).toEqual([
    ['今日', 'きょう'],
    ['新', 'あたら'],
    ['本', 'ほん'],
    ['読', 'よ'],
  ]);
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  expect(await page.getByRole('button', { name: /今日は新しい本を読みます/ }).count()).toBe(1);
});

test('Acceptance check 3: Context reading', async () => {
  const page = await openPassage('日本に行く');
  expect(await readRuby(page)).toEqual([
    ['日本', 'にほん'],
    ['行', 'い'],
  ]);
  await pressButton(page, 'Back');
  await readPassage(page, '日曜日');
  expect(await readRuby(page)).toEqual([['日曜日', 'にちようび']]);
});

test('Acceptance check 12: Length limit', async () => {
  const text = '新しい本を読みます。'.repeat(600);
  const page = await openPassage(text);
  expect(await findText(page, /was cut/)).toBe('Text was cut to 5,000 characters');
  expect(await copyPassage(page)).toBe(text.slice(0, 5000));
});

test('a 10 MB paste is truncated', async () => {
  const page = await openPassage('本を読む。'.repeat(700_000));
  expect(await copyPassage(page)).toHaveLength(5000);
});

test('a system paste into the field opens Reading', async () => {
  const page = await openApp();
  await page.getByRole('textbox').focus();
  await page.keyboard.insertText('今日は新しい本を読みます');
  await page.getByTestId('passage').waitFor();
  expect(await readRuby(page)).toHaveLength(4);
});

test('IME composition is not interrupted', async () => {
  const page = await openApp();
  const devTools = await page.context().newCDPSession(page);
  const kana = 'きょうはあたらしいほんをよみます';
  await page.getByRole('textbox').focus();
  for (let length = 1; length <= kana.length; length++) {
    await devTools.send('Input.imeSetComposition', {
      text: kana.slice(0, length),
      selectionStart: length,
      selectionEnd: length,
    });
  }
  await page.keyboard.insertText('今日は新しい本を読みます');
  expect(await page.getByRole('textbox').inputValue()).toBe('今日は新しい本を読みます');
});

test('unnormalized text is shown as pasted, with the readings of clean text', async () => {
  const text = 'ｶﾞｲﾄﾞの⽇本語\r\n泳く\u3099';
  const page = await openPassage(`\uFEFF${text}`);
  expect((await readRuby(page)).map(([, reading]) => reading)).toEqual(['にほんご', 'およ']);
  expect((await measureRows(page)).map(row => row.bases.map(base => base.text).join(''))).toEqual(
    text.split('\r\n'),
  );
});

test.each(['<img src=x onerror="alert(1)">本', "本'); DROP TABLE entries;--", '😀🎌👨‍👩‍👧'])(
  '%s stays text',
  async text => {
    const page = await openPassage(text);
    const shownText = (await measureRows(page)).flatMap(row => row.bases.map(base => base.text)).join('');
    expect(shownText).toBe(text.replace(/ /g, ''));
  },
);

test.each([320, 390, 820])('drawn runs neither overlap nor leave the margins at width %i', async width => {
  const page = await openPassage(NEWS_ARTICLE, { viewport: { width, height: 900 } });
  for (const runs of (await measureRows(page)).flatMap(row => [row.bases, row.readings])) {
    const edges = [20, ...runs.flatMap(run => [run.left, run.right]), width - 20];
    edges.slice(1).forEach((edge, index) => expect(edge).toBeGreaterThan(edges[index] - 1));
  }
});

test('selecting a word moves no text', async () => {
  const page = await openPassage('今日は新しい本を読みます');
  const rowsBeforeTap = await measureRows(page);
  await tapWord(page, '新');
  await page.getByTestId('selection-highlight').waitFor();
  expect(await measureRows(page)).toEqual(rowsBeforeTap);
});

describe('the selection is cleared', () => {
  async function selectWord() {
    const page = await openPassage('本を読む');
    await tapWord(page, '本');
    await page.getByTestId('selection-highlight').waitFor();
    return page;
  }

  test('by a tap below the passage', async () => {
    const page = await selectWord();
    await page.getByTestId('passage').click({ position: { x: 200, y: 160 } });
    expect(await page.getByTestId('selection-highlight').count()).toBe(0);
  });

  test('by opening the reading settings', async () => {
    const page = await selectWord();
    await pressButton(page, 'Reading settings');
    expect(await page.getByTestId('selection-highlight').count()).toBe(0);
  });
});

test('a reading picked while storage was full is saved by Favorite', async () => {
  const text = '別れは辛かった';
  const page = await openPassage(text, { switches: { shouldFailStorage: true } });
  await tapWord(page, '辛');
  await page.getByRole('radio', { name: 'からかった', checked: false }).click();
  await pressButton(page, 'Close');
  await setSwitches(page, { shouldFailStorage: false });
  await pressButton(page, 'Favorite');
  await page.reload();
  await readPassage(page, text);
  expect(await readRuby(page)).toContainEqual(['辛', 'から']);
});

test('right-to-left text does not overlap the next word', async () => {
  const [{ bases }] = await measureRows(await openPassage('مرحبا 山'));
  expect(bases[0].right).toBeLessThanOrEqual(bases[1].left);
});

test('changing the font size keeps the first visible line', async () => {
  const text = Array.from({ length: 150 }, (_, index) => `No${index}は今日も新しい本を読む`).join('\n');
  const page = await openPassage(text);
  const passage = page.getByTestId('passage');
  const anchorLine = passage.getByRole('group', { name: 'No60は' });
  await passage.evaluate(list => list.scrollTo({ y: 16 + 60 * 49, animated: false }));
  const topBeforeChange = (await anchorLine.boundingBox()).y;
  await pressButton(page, 'Reading settings');
  await page.getByRole('radio', { name: 'Large' }).click();
  await waitForValue(
    () => anchorLine.boundingBox().then(box => [box?.height, box?.y]),
    [60, topBeforeChange],
  );
});

test('a double tap on Paste opens one Reading screen', async () => {
  const page = await openApp();
  await page.evaluate(() => navigator.clipboard.writeText('本を読む'));
  await getButton(page, 'Paste').evaluate(button => [button.click(), button.click()]);
  await page.getByTestId('passage').first().waitFor();
  expect(await page.getByTestId('passage').count()).toBe(1);
});

test.each([
  ['missing', route => route.fulfill({ status: 404 })],
  [
    'truncated',
    async route => route.fulfill({ body: (await (await route.fetch()).body()).subarray(0, 100_000) }),
  ],
])('a %s lexicon shows the failed state, and a retry recovers', async (_description, respond) => {
  const lexiconUrl = /lexicon[^?]*\.bin$/;
  const page = await openApp({ preparePage: newPage => newPage.route(lexiconUrl, respond) });
  await pasteText(page, '本');
  await findText(page, "Couldn't add furigana");
  await page.unrouteAll({ behavior: 'wait' });
  await pressButton(page, 'Try again');
  await page.getByTestId('passage').waitFor();
  expect(await readRuby(page)).toEqual([['本', 'ほん']]);
});

test.each(['light', 'dark'])(
  'Home and Reading have no serious accessibility violation in %s',
  async colorScheme => {
    const page = await openPassage(NEWS_ARTICLE, { colorScheme, switches: { isOffline: true } });
    await pressButton(page, 'Translate');
    await findText(page, 'Connect once');
    expect(await findSeriousViolations(page)).toEqual([]);
    await pressButton(page, 'Back');
    expect(await findSeriousViolations(page)).toEqual([]);
  },
);
