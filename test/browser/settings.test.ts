import type { Page } from 'playwright-core';
import { findSeriousViolations } from './support/accessibility';
import { findText, openApp, openPassage, pressButton, readPassage } from './support/app';
import { readRuby } from './support/ruby';

/** 山 is taught in grade 1, 駅 in grade 3 and 猫 in secondary school. */
const TEXT = '山の駅に猫がいる';

async function openSettings(options?: Parameters<typeof openApp>[0]) {
  const page = await openApp(options);
  await pressButton(page, 'Settings');
  return page;
}

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function openRow(page: Page, label: string) {
  return page.getByRole('button', { name: label }).click();
}

async function selectScope(page: Page, name: string) {
  await openRow(page, 'Show furigana on');
  await selectOption(page, name);
}

async function listReadings(page: Page) {
  await page.getByTestId('ruby-row').filter({ visible: true }).first().waitFor();
  return (await readRuby(page)).map(([, reading]) => reading);
}

function readFontSize(page: Page) {
  const base = page.getByTestId('ruby-base').filter({ visible: true }).first();
  return base.evaluate(element => getComputedStyle(element).fontSize);
}

async function reloadAndRead(page: Page) {
  await page.reload();
  await readPassage(page, TEXT);
}

test('turning furigana off removes the ruby from the sample and from Reading', async () => {
  const page = await openSettings();
  await page.getByRole('switch', { name: 'Furigana' }).click();
  expect(await listReadings(page)).toEqual([]);
  await reloadAndRead(page);
  expect(await listReadings(page)).toEqual([]);
});

test('a grade scope hides the ruby of lower grades in the sample and on Reading', async () => {
  const page = await openSettings();
  await selectScope(page, 'Grade 3 and up');
  expect(await listReadings(page)).toEqual(['まど', 'にわ', 'さくら', 'しず', 'なが']);
  await reloadAndRead(page);
  expect(await listReadings(page)).toEqual(['えき', 'ねこ']);
});

test('the font size applies to the sample and to Reading', async () => {
  const page = await openSettings();
  await selectOption(page, 'Large');
  expect(await readFontSize(page)).toBe('28px');
  await reloadAndRead(page);
  expect(await readFontSize(page)).toBe('28px');
});

test("Reading's sheet changes the open passage at once", async () => {
  const page = await openPassage(TEXT);
  await pressButton(page, 'Reading settings');
  await selectScope(page, 'Secondary and up');
  await selectOption(page, 'Small');
  expect(await listReadings(page)).toEqual(['ねこ']);
  expect(await readFontSize(page)).toBe('19px');
});

test.each([
  ['Dark', 'light', 'rgb(241, 242, 244)'],
  ['Light', 'dark', 'rgb(25, 27, 29)'],
  ['System', 'dark', 'rgb(241, 242, 244)'],
] as const)('the %s appearance on a %s system draws text in %s', async (name, colorScheme, expected) => {
  const page = await openSettings({ colorScheme });
  await selectOption(page, name);
  expect(await page.getByText('Appearance').evaluate(label => getComputedStyle(label).color)).toBe(expected);
});

test.each(['light', 'dark'] as const)(
  'Settings and its pages have no serious accessibility violation in %s',
  async colorScheme => {
    const page = await openSettings({ colorScheme });
    await listReadings(page);
    expect(await findSeriousViolations(page)).toEqual([]);
    await openRow(page, 'Browser extension');
    await findText(page, 'Turn it on');
    expect(await findSeriousViolations(page)).toEqual([]);
    await pressButton(page, 'Back');
    await openRow(page, 'About');
    await findText(page, /^Version/);
    expect(await findSeriousViolations(page)).toEqual([]);
  },
);
