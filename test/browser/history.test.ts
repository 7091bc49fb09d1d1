import type { Page } from 'playwright-core';
import { addSampleHistory } from '../../dev/samples/sampleHistory';
import type { Store } from '../../src/store/store';
import { createEmptyStore, createNumberedText, recordNumberedPassages } from '../app/store/support';
import { findSeriousViolations } from './support/accessibility';
import {
  disableLongTimers,
  findText,
  getButton,
  openApp,
  pressButton,
  readPassage,
  setSwitches,
} from './support/app';
import { readRuby } from './support/ruby';

function createStoredValues(populateStore: (store: Store) => unknown) {
  const { store, storage } = createEmptyStore();
  populateStore(store);
  return storage.values;
}

function openAppWithPassages(count: number) {
  return openApp({ storedValues: createStoredValues(store => recordNumberedPassages(store, count)) });
}

function getPreviews(page: Page) {
  return page.getByTestId('history-list').getByTestId('passage-preview');
}

async function readPreviews(page: Page) {
  await getPreviews(page).first().waitFor();
  return getPreviews(page).allTextContents();
}

function showFavorites(page: Page) {
  return page.getByRole('radio', { name: 'Favorites' }).click();
}

async function scrollToPreview(page: Page, preview: string) {
  const list = await page.getByTestId('history-list').elementHandle();
  await page.waitForFunction(
    ({ element, text }) => {
      element.scrollTop += element.clientHeight;
      return element.textContent.includes(text);
    },
    { element: list, text: preview },
  );
}

async function swipeRow(page: Page, preview: string, distance: number) {
  const box = await getPreviews(page).getByText(preview).boundingBox();
  const [startX, y] = [box.x + box.width - 10, box.y + box.height / 2];
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y, { steps: 10 });
  await page.mouse.up();
}

test('Acceptance check 1: Fresh install, empty app', async () => {
  const page = await openApp();
  await pressButton(page, 'History');
  expect(await findText(page, 'No passages')).toBe('No passages yet');
  await showFavorites(page);
  expect(await findText(page, 'No favorites')).toBe('No favorites yet');
});

test('Acceptance check 9: Favorites survive pruning', async () => {
  const storedValues = createStoredValues(store => {
    store.updateSettings({ historyLimit: 100 });
    store.setFavorite(recordNumberedPassages(store, 100)[0].id, true);
  });
  const page = await openApp({ storedValues });
  await readPassage(page, '新しい本を読む');
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  expect((await readPreviews(page))[0]).toBe('新しい本を読む');
  await scrollToPreview(page, createNumberedText(0));
  expect((await readPreviews(page)).slice(-3)).toEqual([3, 2, 0].map(createNumberedText));
});

test('Acceptance check 10: Duplicate text', async () => {
  const page = await openAppWithPassages(2);
  await readPassage(page, `  \u3000${createNumberedText(0)}   \n`);
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  expect(await readPreviews(page)).toEqual([0, 1].map(createNumberedText));
});

test('a passage starred on Reading is in Favorites after a reload', async () => {
  const page = await openAppWithPassages(2);
  await readPassage(page, '本を読む');
  await pressButton(page, 'Favorite');
  await page.reload();
  await pressButton(page, 'History');
  await showFavorites(page);
  expect(await readPreviews(page)).toEqual(['本を読む']);
});

test('a failed save shows the toast, and leaves reading and the history intact', async () => {
  const page = await openAppWithPassages(2);
  await setSwitches(page, { shouldFailStorage: true });
  await disableLongTimers(page);
  await readPassage(page, '本を読む');
  expect(await findText(page, "Couldn't save")).toBe("Couldn't save to history");
  await page.getByTestId('ruby-row').waitFor();
  expect(await readRuby(page)).toContainEqual(['本', 'ほん']);
  await page.reload();
  await pressButton(page, 'History');
  expect(await readPreviews(page)).toEqual([1, 0].map(createNumberedText));
});

test('a short swipe reveals Delete, and Undo restores the passage', async () => {
  const page = await openAppWithPassages(3);
  await pressButton(page, 'History');
  await swipeRow(page, createNumberedText(1), 110);
  await disableLongTimers(page);
  await pressButton(page, 'Delete');
  await getButton(page, 'Undo').waitFor();
  expect(await readPreviews(page)).toEqual([2, 0].map(createNumberedText));
  await pressButton(page, 'Undo');
  await getPreviews(page).nth(2).waitFor();
  expect(await readPreviews(page)).toEqual([2, 1, 0].map(createNumberedText));
});

test('swiping a second row closes the first, which then opens on a tap', async () => {
  const page = await openAppWithPassages(3);
  await pressButton(page, 'History');
  await swipeRow(page, createNumberedText(1), 110);
  await swipeRow(page, createNumberedText(2), 110);
  const row = page.getByTestId('history-list').getByRole('button', { name: createNumberedText(1) });
  await getButton(page, 'Delete').nth(1).waitFor({ state: 'hidden' });
  await row.click();
  await page.getByTestId('passage').waitFor();
  expect(await getButton(page, 'Back to History').isVisible()).toBe(true);
});

test('a full swipe deletes the passage', async () => {
  const page = await openAppWithPassages(3);
  await pressButton(page, 'History');
  await disableLongTimers(page);
  await swipeRow(page, createNumberedText(1), 300);
  await findText(page, 'Passage deleted');
  expect(await readPreviews(page)).toEqual([2, 0].map(createNumberedText));
});

test('search finds text beyond the preview of a passage beyond the first page', async () => {
  const storedValues = createStoredValues(store => {
    store.recordPassage(`${'あ'.repeat(3000)}生ビール`, 'photo');
    recordNumberedPassages(store, 200);
  });
  const page = await openApp({ storedValues });
  await pressButton(page, 'History');
  await page.getByRole('searchbox').fill('びーる');
  await findText(page, 'ビール');
  expect(await readPreviews(page)).toEqual([`…${'あ'.repeat(11)}生ビール`]);
});

test('a row shows all of its 60 characters at 320 points wide', async () => {
  const storedValues = createStoredValues(store => store.recordPassage('漢'.repeat(100), 'paste'));
  const page = await openApp({ storedValues, viewport: { width: 320, height: 568 } });
  await pressButton(page, 'History');
  const overflow = await getPreviews(page).evaluate(preview => [
    preview.scrollWidth - preview.clientWidth,
    preview.scrollHeight - preview.clientHeight,
  ]);
  expect(await readPreviews(page)).toEqual([`${'漢'.repeat(60)}…`]);
  expect(overflow).toEqual([0, 0]);
});

test.each(['light', 'dark'] as const)(
  'History has no serious accessibility violation in %s',
  async colorScheme => {
    const { storage } = createEmptyStore();
    addSampleHistory(storage);
    const page = await openApp({ storedValues: storage.values, colorScheme });
    await pressButton(page, 'History');
    await readPreviews(page);
    expect(await findSeriousViolations(page)).toEqual([]);
  },
);
