import type { Page } from 'playwright-core';
import { waitForDoubleTapTimeout } from './app';

/** Returns the drawn text and horizontal extent of every run, for each visible ruby row. */
export async function measureRows(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  return page
    .getByTestId('ruby-row')
    .filter({ visible: true })
    .evaluateAll(rows => {
      const measureRuns = (row, testId) =>
        Array.from(row.querySelectorAll(`[data-testid="${testId}"]`), run => {
          const range = document.createRange();
          range.selectNodeContents(run);
          const { left, right, top } = range.getBoundingClientRect();
          return { text: run.textContent, left, right, top };
        });
      return rows.map(row => ({
        bases: measureRuns(row, 'ruby-base'),
        readings: measureRuns(row, 'ruby-reading'),
      }));
    });
}

/** Returns `[base, reading]` for each ruby on screen, pairing it with the base text it is centered above. */
export async function readRuby(page: Page) {
  const getCenter = run => (run.left + run.right) / 2;
  return (await measureRows(page)).flatMap(({ bases, readings }) =>
    readings.map(reading => [
      bases.find(base => base.top > reading.top && Math.abs(getCenter(base) - getCenter(reading)) < 3)?.text,
      reading.text,
    ]),
  );
}

/** Taps the first run of base text that equals `baseText`: a kanji run, or the kana between two. */
export async function tapWord(page: Page, baseText: string) {
  const run = page
    .getByTestId('passage')
    .getByTestId('ruby-base')
    .getByText(baseText, { exact: true })
    .first();
  await waitForDoubleTapTimeout(page);
  const box = await run.boundingBox();
  await page.mouse.click(box.x + 8, box.y + box.height / 2);
}
