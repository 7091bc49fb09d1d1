import { waitForValue } from '../support/waitForValue';
import { findText, getButton, openPassage, pressButton, setSwitches } from './support/app';
import { installRecordingVoice } from './support/voice';

const LONG_PASSAGE = '新しい本を読みます。\n'.repeat(200);

/** Resolves with true once the element is entirely inside the passage's viewport. */
async function waitUntilInView(page, locator) {
  const result = await page.waitForFunction(
    ([element, list]) => {
      const [box, listBox] = [element.getBoundingClientRect(), list.getBoundingClientRect()];
      return box.top >= listBox.top && box.bottom <= listBox.bottom;
    },
    [await locator.elementHandle(), await page.getByTestId('passage').elementHandle()],
  );
  return result.jsonValue();
}

test('Acceptance check 5: Offline translation', async () => {
  const page = await openPassage('本を読む。', { switches: { packStatus: 'ready' } });
  await page.context().setOffline(true);
  await pressButton(page, 'Translate');
  expect(await findText(page, '[en]')).toBe('[en] 本を読む。');
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('Acceptance check 6: Missing translation pack', async () => {
  const page = await openPassage('本を読む。', { switches: { packStatus: 'notDownloaded' } });
  await page.context().setOffline(true);
  await pressButton(page, 'Translate');
  expect(await page.getByRole('alert').textContent()).toBe('Connect once to download the language pack');
});

test('Translate brings the panel into view below a long passage', async () => {
  const page = await openPassage(LONG_PASSAGE, { switches: { packStatus: 'ready' } });
  await pressButton(page, 'Translate');
  expect(await waitUntilInView(page, page.getByText('[en]').nth(2))).toBe(true);
});

describe('when the translation arrives later', () => {
  async function openPendingTranslation() {
    const page = await openPassage(LONG_PASSAGE, { switches: { packStatus: 'downloading' } });
    await pressButton(page, 'Translate');
    await waitUntilInView(page, page.getByText('Downloading the language pack'));
    return page;
  }

  function hasRowsInSecondHalf(passage) {
    return passage.evaluate(list =>
      [...list.querySelectorAll('[data-testid="ruby-row"]')].some(
        row => list.scrollTop + row.getBoundingClientRect().top > list.scrollHeight / 2,
      ),
    );
  }

  test('the list follows the growing panel', async () => {
    const page = await openPendingTranslation();
    await setSwitches(page, { packStatus: 'ready' });
    expect(await waitUntilInView(page, page.getByText('[en]').nth(5))).toBe(true);
  });

  test('the list does not scroll if the user has scrolled back to the passage', async () => {
    const page = await openPendingTranslation();
    const passage = page.getByTestId('passage');
    // Scroll events are throttled. The mounted rows show which position the list has received.
    await waitForValue(() => hasRowsInSecondHalf(passage), true);
    await passage.evaluate(list => list.scrollTo({ y: 0, animated: false }));
    await waitForValue(() => hasRowsInSecondHalf(passage), false);
    await setSwitches(page, { packStatus: 'ready' });
    const firstTranslation = await page.getByText('[en]').first().elementHandle();
    await firstTranslation.waitForElementState('stable');
    expect(await passage.evaluate(list => list.scrollTop)).toBe(0);
  });
});

test('changing the font size keeps the scroll position within the translation', async () => {
  const page = await openPassage(LONG_PASSAGE, { switches: { packStatus: 'ready' } });
  await pressButton(page, 'Translate');
  await waitUntilInView(page, page.getByText('[en]').nth(5));
  const anchorTranslation = page.getByText('[en]').nth(20);
  await anchorTranslation.scrollIntoViewIfNeeded();
  await pressButton(page, 'Reading settings');
  await page.getByRole('radio', { name: 'Large' }).click();
  expect(await waitUntilInView(page, anchorTranslation)).toBe(true);
});

test('Acceptance check 7: Speech', async () => {
  const page = await openPassage('新聞を読む。', { preparePage: installRecordingVoice });
  await pressButton(page, 'Speak');
  await pressButton(page, 'Stop');
  await getButton(page, 'Speak').waitFor();
  expect(await page.evaluate(() => window.voiceLog)).toEqual(['local ja-JP: 新聞を読む。', 'cancelled']);
});

test('the spoken sentence stays in view', async () => {
  const page = await openPassage(LONG_PASSAGE, { preparePage: installRecordingVoice });
  await pressButton(page, 'Speak');
  for (let sentenceIndex = 0; sentenceIndex < 25; sentenceIndex++) {
    await page.evaluate(() => window.finishUtterance());
  }
  const highlight = page.getByTestId('ruby-row').nth(25).getByTestId('spoken-highlight');
  expect(await waitUntilInView(page, highlight)).toBe(true);
});
