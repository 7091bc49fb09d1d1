import { waitForValue } from '../support/waitForValue';
import { findSeriousViolations } from './support/accessibility';
import { findText, openPassage, pressButton, readPassage } from './support/app';
import { readRuby, tapWord } from './support/ruby';

const DICTIONARY_FILE_PATTERN = /dictionary[^/?]*\.sqlite$/;

function getSheet(page) {
  return page.getByRole('dialog', { name: 'Word' });
}

async function openWord(text, baseText, options) {
  const page = await openPassage(text, options);
  await tapWord(page, baseText);
  await findText(page, 'in this sentence');
  return page;
}

test('Acceptance check 4: Word sheet', async () => {
  const sheet = getSheet(await openWord('本を読む', '読'));
  expect((await sheet.innerText()).split('\n')).toEqual(
    expect.arrayContaining(['読む', 'よむ', 'godan verb']),
  );
  expect(await sheet.getByRole('listitem').first().innerText()).toBe('1\nto read\nin this sentence');
});

describe('picking another reading', () => {
  const TEXT = '別れは辛かった';

  async function pickReading() {
    const page = await openWord(TEXT, '辛');
    await page.getByRole('radio', { name: 'からかった', checked: false }).click();
    await page.getByRole('radio', { name: 'からかった', checked: true }).waitFor();
    return page;
  }

  test('changes the ruby and the entry', async () => {
    const page = await pickReading();
    await waitForValue(() => getSheet(page).getByRole('listitem').first().getByText('spicy').count(), 1);
    expect(await readRuby(page)).toContainEqual(['辛', 'から']);
  });

  test('is kept with the passage', async () => {
    const page = await pickReading();
    await page.reload();
    await readPassage(page, TEXT);
    expect(await readRuby(page)).toContainEqual(['辛', 'から']);
  });
});

test('a long entry scrolls to its last sense', async () => {
  const page = await openWord('絵を掛ける', '掛', { viewport: { width: 320, height: 568 } });
  await page.getByRole('button', { name: /^Show all \d+ meanings$/ }).click();
  const lastSense = getSheet(page).getByRole('listitem').last();
  await lastSense.scrollIntoViewIfNeeded();
  expect(await getSheet(page).getByRole('listitem').count()).toBeGreaterThan(20);
  expect((await lastSense.boundingBox()).y).toBeLessThan(568);
});

test('a set phrase expands to its other meanings', async () => {
  const page = await openWord('結果が気になる', '気');
  await getSheet(page)
    .getByRole('button', { name: /^気になる/ })
    .click();
  expect(await findText(page, /to be interested/)).toMatch(/^\d\. to be interested/);
});

test('Try again loads a dictionary that failed to load', async () => {
  const page = await openPassage('本を読む', {
    preparePage: newPage => newPage.route(DICTIONARY_FILE_PATTERN, route => route.abort()),
  });
  await tapWord(page, '本');
  await findText(page, "Couldn't open the dictionary.");
  await page.unroute(DICTIONARY_FILE_PATTERN);
  await pressButton(page, 'Try again');
  expect(await getSheet(page).getByRole('listitem').first().innerText()).toContain('book');
});

test.each(['light', 'dark'])('has no serious accessibility violation in %s mode', async colorScheme => {
  const page = await openWord('結果が気になりました', '気', { colorScheme });
  expect(await findSeriousViolations(page)).toEqual([]);
});
